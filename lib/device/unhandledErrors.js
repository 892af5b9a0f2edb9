/* global HermesInternal */

// Crashlytics installs its own handler for uncaught exceptions, but does not see the unhandled
// rejections of Hermes' promises.
export function reportUnhandledErrors(crashReporter) {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => crashReporter.record(reason),
  });
}
