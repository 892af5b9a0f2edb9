import { useKeepAwake } from 'expo-keep-awake';
import { useId } from 'react';
import { useAppState } from '../device/appState';

// A browser drops its wake lock when the tab is hidden. A tag that follows the app's state takes it again.
export function useScreenAwake() {
  const appState = useAppState();
  useKeepAwake(`${useId()}:${appState}`, { suppressDeactivateWarnings: true });
}
