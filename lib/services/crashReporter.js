import Constants from 'expo-constants';
import { consoleReporter } from './consoleReporter';

export function createCrashReporter() {
  if (!Constants.expoConfig.extra.hasCrashlytics) return consoleReporter;
  // Required here because importing Firebase throws in a build that has no Firebase configuration.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return {
    record: (error) =>
      recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
  };
}
