import { router } from 'expo-router';
import { useEffect } from 'react';
import { connection } from '../api/client';
import { useServices, useSessionToken, useStoreValue } from '../AppContext';
import { useAppState } from '../device/appState';
import {
  requestNotificationPermission,
  subscribeToNotificationTaps,
} from '../device/notifications';
import { useIsNavigationReady } from '../navigation';

async function registerDevice({ getPushToken, notifier }) {
  const pushToken = await getPushToken();
  if (pushToken) await notifier.register(pushToken);
}

/** Registers the device for each session, and opens the screen of a tapped notification. */
export function usePushNotifications() {
  const services = useServices();
  const token = useSessionToken();
  const isActive = useAppState() === 'active';
  const isOffline = useStoreValue(connection, 'isOffline');

  // While the app is in the background, the permission may be granted or the push token replaced.
  useEffect(() => {
    if (token && isActive && !isOffline)
      registerDevice(services).catch(services.crashReporter.record);
  }, [token, isActive, isOffline, services]);

  const isNavigationReady = useIsNavigationReady();
  useEffect(() => {
    if (!isNavigationReady) return undefined;
    return subscribeToNotificationTaps((path) => router.navigate(path));
  }, [isNavigationReady]);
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
