import * as Brightness from 'expo-brightness';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../AppContext';
import { subscribeToAppState } from '../device/appState';

let savedBrightness = null;
// Changes run one after another, so a restore never overtakes the raise before it.
let lastChange = Promise.resolve();

async function applyBrightness(isRaised) {
  if (!(await Brightness.isAvailableAsync())) return;
  if (isRaised) {
    savedBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  } else if (savedBrightness !== null) {
    // iOS ignores restoreSystemBrightnessAsync.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(savedBrightness);
    savedBrightness = null;
  }
}

/** Holds the screen at full brightness while it is focused and the app is in the foreground. */
export function useFullBrightness() {
  const { crashReporter } = useServices();
  useFocusEffect(
    useCallback(() => {
      function setRaised(isRaised) {
        lastChange = lastChange.then(() => applyBrightness(isRaised)).catch(crashReporter.record);
      }
      setRaised(true);
      const unsubscribe = subscribeToAppState((state) => setRaised(state === 'active'));
      return () => {
        unsubscribe();
        setRaised(false);
      };
    }, [crashReporter]),
  );
}
