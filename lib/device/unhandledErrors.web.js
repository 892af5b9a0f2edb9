export function reportUnhandledErrors(crashReporter) {
  window.addEventListener('error', (event) =>
    crashReporter.record(event.error ?? new Error(event.message)),
  );
  window.addEventListener('unhandledrejection', (event) => crashReporter.record(event.reason));
}
