import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { order, pass } from './standIn/records.js';
import { server } from './standIn/standInServer.js';
import { advanceTime, expectNoText, expectText, launchApp } from './support/app.js';
import { phone, setAppState, takeCrashReports } from './support/phone.js';

const TRACKER_HREF = `/tracker/${order.id}`;
const POLL_INTERVAL_MS = 3000;
const OFFLINE_BANNER = 'Offline. Showing saved data.';
const NETWORK_ERROR_REPORT = expect.stringContaining('Network Error');

function countPolls() {
  return server.listRequests('GET /orders/:id').length;
}

test('a slow first load shows a skeleton until the reply arrives', async () => {
  server.switches.delayMs = 2000;

  await launchApp(TRACKER_HREF);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await advanceTime(2000);
  expectText(order.pickupCode);
});

test('a refusal shows the message of the server', async () => {
  server.switches.refusal = { status: 409, code: 'refused', message: 'The bar is closed.' };

  await launchApp(TRACKER_HREF);

  expectText('The bar is closed.');
});

test('a pass shows its QR code after an offline restart', async () => {
  await launchApp('/wallet');
  await screen.unmountAsync();
  server.switches.offline = true;

  await launchApp(`/pass/${pass.id}`);

  expect(screen.getByLabelText('Cover pass QR code')).toBeOnTheScreen();
  expect(takeCrashReports()).toEqual([NETWORK_ERROR_REPORT]);
});

describe('on a loaded screen', () => {
  beforeEach(async () => {
    await launchApp(TRACKER_HREF);
    server.reset();
  });

  test('polling runs in the foreground', async () => {
    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(countPolls()).toBe(3);
  });

  test('polling pauses in the background', async () => {
    await setAppState('background');
    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(server.requests).toEqual([]);
  });

  test('returning to the foreground refetches at once', async () => {
    await setAppState('background');
    await setAppState('active');

    expect(countPolls()).toBe(1);
  });

  test('a slow server shows a spinner over the cached data', async () => {
    server.switches.delayMs = 10_000;
    await advanceTime(2 * POLL_INTERVAL_MS);

    expectText('Updating…');
    expectText(order.pickupCode);
  });

  test('an unreachable server shows a banner over the cached data until it returns', async () => {
    server.switches.offline = true;
    await advanceTime(2 * POLL_INTERVAL_MS);

    expectText(OFFLINE_BANNER);
    expectText(order.pickupCode);
    expect(takeCrashReports()).toEqual([NETWORK_ERROR_REPORT]);

    server.switches.offline = false;
    await advanceTime(POLL_INTERVAL_MS);
    expectNoText(OFFLINE_BANNER);
  });

  test('airplane mode shows the banner before the next poll', async () => {
    const [reportNetworkState] = NetInfo.addEventListener.mock.lastCall;
    server.switches.offline = true;

    await act(async () => reportNetworkState({ isConnected: false }));

    expectText(OFFLINE_BANNER);
  });

  test('a 401 deletes the session token and opens sign-in', async () => {
    server.switches.refusal = { status: 401, code: 'unauthorized', message: 'Sign in again.' };
    await advanceTime(POLL_INTERVAL_MS);

    expectText('You were signed out.');
    expect(phone.keychain.size).toBe(0);
  });
});
