import { readdirSync } from 'node:fs';
import path from 'node:path';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from '../../../components/shell/AppProviders';
import { createProductionServices } from '../../../lib/services/productionServices';
import { user } from '../standIn/records.js';
import { phone } from './phone.js';

export const SESSION_TOKEN = 'session-token-1';
const APP_DIRECTORY = path.join(__dirname, '../../../app');
// Each step lets one request finish and React render its reply, which may start the next request.
const TIME_STEP_MS = 50;
const SETTLE_DURATION_MS = 10 * TIME_STEP_MS;

export const ROUTE_FILE_NAMES = readdirSync(APP_DIRECTORY, { recursive: true }).filter((fileName) =>
  fileName.endsWith('.js'),
);

// The equivalent of Metro's require.context.
const routes = Object.assign((key) => require(path.join(APP_DIRECTORY, key)), {
  keys: () => ROUTE_FILE_NAMES.map((fileName) => `./${fileName}`),
});

/** Advances the fake clock, rendering on the way. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
  }
}

export async function renderWithProviders(element, services = createProductionServices()) {
  await renderAsync(
    <AppProviders services={services} routes={routes}>
      {element}
    </AppProviders>,
  );
  await advanceTime();
}

/** Cold-starts the app with its production services. `link` is a path, a URL, or null for the app icon. */
export async function launchApp(link = null, { isSignedIn = true, preferences } = {}) {
  const services = createProductionServices();
  if (isSignedIn) {
    await services.tokenStorage.set('session-token', SESSION_TOKEN);
    await services.cacheStorage.set(
      'preferences',
      JSON.stringify({ accountId: user.id, ...preferences }),
    );
  }
  phone.launchUrl = link?.startsWith('/') ? `handstamp://${link}` : link;
  await renderWithProviders(<ExpoRoot context={routes} />, services);
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function expectText(text) {
  expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text, { exact: false })).not.toBeOnTheScreen();
}
