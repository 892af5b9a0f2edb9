import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` with active, inactive or background. Returns the function that unsubscribes. */
export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useAppState() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}
