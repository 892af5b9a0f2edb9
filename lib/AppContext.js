import { createContext, useContext, useSyncExternalStore } from 'react';

/** Holds what `startApp` returns. */
export const AppContext = createContext(null);

export function useApp() {
  return useContext(AppContext);
}

/** The services that the entry point handed in. */
export function useServices() {
  return useApp().services;
}

export function useStoreValue(store, name) {
  return useSyncExternalStore(store.subscribe, () => store.getState()[name]);
}

/** Like useState, for a value that survives a restart. `preferences.js` lists the names. */
export function usePreference(name) {
  const { preferences } = useApp();
  function setValue(value) {
    preferences.setState({
      [name]: typeof value === 'function' ? value(preferences.getState()[name]) : value,
    });
  }
  return [useStoreValue(preferences, name), setValue];
}

export function useSessionToken() {
  return useStoreValue(useApp().session.store, 'token');
}

export function useIsSignedIn() {
  return useSessionToken() !== null;
}
