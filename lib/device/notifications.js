import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The `defaultChannel` of app.config.js.
const CHANNEL_ID = 'default';

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Orders and waitlist',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function requestNotificationPermission() {
  // Android 13 shows the permission prompt only once a channel exists.
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync();
}

/** Returns the APNs or FCM token, or null while notifications are not allowed. */
export async function getPushToken() {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return null;
  // Before Android 13 the permission needs no prompt, so the channel may not exist yet.
  await createAndroidChannel();
  return (await Notifications.getDevicePushTokenAsync()).data;
}

export async function showLocalNotification({ title, body, path }) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (granted)
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: { channelId: CHANNEL_ID },
    });
}

// The custom keys of an APNs payload are in `trigger.payload`; all other data is in `content.data`.
function getNotificationPath({ content, trigger }) {
  return content.data?.path ?? trigger?.payload?.path;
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
    const path = response && getNotificationPath(response.notification.request);
    if (!path) return;
    Notifications.clearLastNotificationResponse();
    openPath(path);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
