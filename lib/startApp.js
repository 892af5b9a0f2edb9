import { configureClient } from './api/client';
import { loadPreferences } from './preferences';
import { loadQueryCache } from './queryCache';
import { loadSession } from './session';

/** Restores what the device has stored and connects the API client to the session. */
export async function startApp({ services, routes }) {
  const [preferences, queryCache] = await Promise.all([
    loadPreferences(services),
    loadQueryCache(services),
  ]);
  const session = await loadSession({ services, preferences, ...queryCache });
  configureClient({
    serverUrl: services.serverUrl,
    crashReporter: services.crashReporter,
    session,
  });
  return { services, routes, preferences, session, queryClient: queryCache.queryClient };
}
