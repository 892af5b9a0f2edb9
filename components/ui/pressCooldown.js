import { useSyncExternalStore } from 'react';
import { createStore } from '../../lib/createStore';

// After some taps another button moves under the finger, such as the next party's Admit. Such controls
// share one cooldown, so that a double tap acts once.
const COOLDOWN_MS = 500;
const cooldownStore = createStore({ isActive: false });

export function startCooldown() {
  cooldownStore.setState({ isActive: true });
  setTimeout(() => cooldownStore.setState({ isActive: false }), COOLDOWN_MS);
}

export function useIsCoolingDown(hasCooldown) {
  return useSyncExternalStore(
    cooldownStore.subscribe,
    () => Boolean(hasCooldown) && cooldownStore.getState().isActive,
  );
}
