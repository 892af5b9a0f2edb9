import { consoleReporter } from './consoleReporter';

// Crashlytics has no browser SDK.
export function createCrashReporter() {
  return consoleReporter;
}
