// Browsers offer service workers only on HTTPS and localhost.
if (navigator.serviceWorker) {
  window.addEventListener('load', () => navigator.serviceWorker.register('/service-worker.js'));

  // A new release takes over at once, unless that would interrupt someone; then at the next start.
  const hadController = navigator.serviceWorker.controller !== null;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (hadController && !navigator.userActivation?.hasBeenActive) location.reload();
  });
}
