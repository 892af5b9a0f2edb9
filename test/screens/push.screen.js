import { setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { order, venue } from './standIn/records.js';
import { server } from './standIn/standInServer.js';
import { advanceTime, expectText, launchApp, pressControl, SESSION_TOKEN } from './support/app.js';
import { phone, setAppState, takeCrashReports, tapNotification } from './support/phone.js';

const path = `/tracker/${order.id}`;

// What expo-notifications reports for the APNs payload `{ aps, path }` and the FCM data `{ path }`.
const PUSH_RESPONSE = {
  notification: {
    request: Platform.select({
      ios: { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, path } } },
      android: { content: { data: { path } }, trigger: { type: 'push', channelId: null } },
    }),
  },
};
const LOCAL_RESPONSE = {
  notification: { request: { content: { data: { path } }, trigger: null } },
};

function listRegistrations() {
  return server.listRequests('POST /me/devices');
}

describe('a tapped notification', () => {
  test.each([
    ['push', PUSH_RESPONSE],
    ['local notification', LOCAL_RESPONSE],
  ])('a %s opens its screen in a running app', async (_kind, response) => {
    await launchApp();

    await tapNotification(response);
    await advanceTime();

    expectText(order.pickupCode);
  });

  test('a push opens its screen on a cold start, above the home screen', async () => {
    phone.lastNotificationResponse = PUSH_RESPONSE;

    await launchApp();

    expectText(order.pickupCode);
    await pressControl('Back');
    expectText('On tonight');
  });

  test('a push opens its screen on a cold start that resumes a staff area', async () => {
    phone.lastNotificationResponse = PUSH_RESPONSE;

    await launchApp(null, { preferences: { workspace: { role: 'door', venueId: venue.id } } });

    expectText(order.pickupCode);
  });
});

describe('the device token', () => {
  test('is registered with the session and the platform', async () => {
    phone.notificationPermission = 'granted';

    await launchApp();

    expect(listRegistrations()).toMatchObject([
      {
        authorization: `Bearer ${SESSION_TOKEN}`,
        body: { token: phone.pushToken, platform: Platform.OS },
      },
    ]);
  });

  test('gets a notification channel on Android only', async () => {
    phone.notificationPermission = 'granted';

    await launchApp();

    expect(setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 }),
    );
  });

  test('is not registered for a signed-out visitor', async () => {
    phone.notificationPermission = 'granted';

    await launchApp(null, { isSignedIn: false });

    expect(listRegistrations()).toEqual([]);
  });

  test('is registered once a denied permission is granted in the settings', async () => {
    phone.notificationPermission = 'denied';
    await launchApp();
    expect(listRegistrations()).toEqual([]);

    await setAppState('background');
    phone.notificationPermission = 'granted';
    await setAppState('active');

    expect(listRegistrations()).toHaveLength(1);
  });

  test('is registered on reconnecting after an offline start', async () => {
    phone.notificationPermission = 'granted';
    server.switches.offline = true;
    await launchApp();
    expect(takeCrashReports()).toContainEqual(expect.stringContaining('Network Error'));

    server.reset();
    await advanceTime(3000);

    expect(listRegistrations()).toHaveLength(1);
  });
});
