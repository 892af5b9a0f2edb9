// Safari on iOS has the Notification API only once the app is on the home screen.
const isSupported = 'Notification' in window;

export async function requestNotificationPermission() {
  if (isSupported) await Notification.requestPermission();
}

/** Browsers get local notifications only. */
export async function getPushToken() {
  return null;
}

export async function showLocalNotification({ title, body, path }) {
  if (!isSupported || Notification.permission !== 'granted') return;
  // Mobile browsers allow notifications only through a service worker.
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration?.active) await registration.showNotification(title, { body, tag: path });
  else new Notification(title, { body, tag: path });
}

/** A browser notification is raised by the screen that it is about, so a tap has nothing to open. */
export function subscribeToNotificationTaps() {}
