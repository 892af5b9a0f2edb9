import { createStore } from './createStore';

const STORAGE_KEY = 'preferences';

export const EMPTY_BASKET = { eventId: null, lines: [], note: '', destination: null };

// These belong to one account. The others are kept when a signed-out visitor signs in.
export const ACCOUNT_DEFAULTS = {
  accountId: null,
  workspace: null,
  workingEventId: null,
  basket: EMPTY_BASKET,
  pendingPayments: {},
  formDrafts: {},
  notifiedOrderId: null,
};
export const VISITOR_DEFAULTS = { city: null, promoterCodes: {} };

export async function loadPreferences({ cacheStorage, crashReporter }) {
  const savedState = JSON.parse(await cacheStorage.get(STORAGE_KEY));
  const store = createStore({
    theme: 'system',
    ...ACCOUNT_DEFAULTS,
    ...VISITOR_DEFAULTS,
    ...savedState,
  });
  store.subscribe(() =>
    cacheStorage.set(STORAGE_KEY, JSON.stringify(store.getState())).catch(crashReporter.record),
  );
  return store;
}
