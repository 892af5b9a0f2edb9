import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices, useSessionToken } from '../AppContext';
import {
  requestNotificationPermission,
  subscribeToNotificationTaps,
} from '../device/notifications';

async function registerDevice({ getPushToken, notifier }) {
  const pushToken = await getPushToken();
  if (pushToken) await notifier.register(pushToken);
}

/** Registers the device for each session, and opens the screen of a tapped notification. */
export function usePushNotifications() {
  const services = useServices();
  const token = useSessionToken();

  useEffect(() => {
    if (token) registerDevice(services).catch(services.crashReporter.record);
  }, [token, services]);

  useEffect(() => subscribeToNotificationTaps((path) => router.navigate(path)), []);
}

/** Returns a function that asks for permission. Call it when the guest has something to wait for. */
export function useNotificationPrompt() {
  const services = useServices();
  return function promptForNotifications() {
    requestNotificationPermission()
      .then(() => registerDevice(services))
      .catch(services.crashReporter.record);
  };
}
