import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export async function requestNotificationPermission() {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Orders and waitlist',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

/** Returns the APNs or FCM token, or null while notifications are not allowed. */
export async function getPushToken() {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
}

export async function showLocalNotification({ title, body, path }) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (granted)
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: null,
    });
}

/** Calls `openPath` for a tapped notification, including one that launched the app. */
export function subscribeToNotificationTaps(openPath) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  function handleResponse(response) {
    const path = response?.notification.request.content.data?.path;
    if (!path) return;
    Notifications.clearLastNotificationResponse();
    openPath(path);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
