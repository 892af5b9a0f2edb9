import { useKeepAwake } from 'expo-keep-awake';
import { useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// A browser drops its wake lock when the tab is hidden. A tag that follows the app's state takes it again.
export function useScreenAwake() {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  useKeepAwake(`${useId()}:${appState}`, { suppressDeactivateWarnings: true });
}
