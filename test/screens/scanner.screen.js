import { fireEventAsync, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { AccessibilityInfo, Linking } from 'react-native';
import { server } from './standIn/standInServer.js';
import { advanceTime, expectText, launchApp, pressControl } from './support/app.js';
import { phone, setAppState, takeCrashReports } from './support/phone.js';

const FRAME_COUNT = 30;
const FRAME_INTERVAL_MS = 33;

function queryCamera() {
  return screen.UNSAFE_queryByType(CameraView);
}

async function reportFrame(code) {
  await fireEventAsync(queryCamera(), 'barcodeScanned', { type: 'qr', data: code });
  await advanceTime(FRAME_INTERVAL_MS);
}

/** Reports `code` 30 times in a second. Returns the number of frames after which the result was green. */
async function holdCode(code) {
  let greenFrameCount = 0;
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
    await reportFrame(code);
    if (screen.queryByLabelText('Scan accepted')) greenFrameCount += 1;
  }
  return greenFrameCount;
}

function listScannedCodes() {
  return server.listRequests('POST /events/:id/scans').map(({ body }) => body.code);
}

describe('with camera permission', () => {
  beforeEach(() => launchApp('/door'));

  test('a code reported 30 times in a second gives one request and a steady green', async () => {
    const greenFrameCount = await holdCode('first-code');

    expect(listScannedCodes()).toEqual(['first-code']);
    expect(greenFrameCount).toBe(FRAME_COUNT);
  });

  test('a different code is read on its first frame', async () => {
    await holdCode('first-code');
    await reportFrame('second-code');

    expect(listScannedCodes()).toEqual(['first-code', 'second-code']);
  });

  test('a code that left the view and returns is read again', async () => {
    await reportFrame('first-code');
    await advanceTime(4000);
    await reportFrame('first-code');

    expect(listScannedCodes()).toEqual(['first-code', 'first-code']);
  });

  test('a result is announced to screen readers', async () => {
    await reportFrame('first-code');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Maya Okafor · Cover · Admitted'],
    ]);
  });

  test('an offline scan is refused with "No connection"', async () => {
    server.switches.offline = true;
    await reportFrame('first-code');

    expect(screen.getByLabelText('Scan refused')).toHaveTextContent(/No connection/);
    expect(takeCrashReports()).toEqual([expect.stringContaining('Network Error')]);
  });
});

describe('without camera permission', () => {
  test('allowing the camera starts it', async () => {
    phone.cameraPermission = 'undetermined';
    await launchApp('/door');
    expect(queryCamera()).toBeNull();

    await pressControl('Allow camera');

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('a denial offers the settings and manual entry', async () => {
    phone.cameraPermission = 'denied';
    await launchApp('/door');

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Type a code')).toBeOnTheScreen();
  });

  test('a permission granted in the settings starts the camera on return', async () => {
    phone.cameraPermission = 'denied';
    await launchApp('/door');
    expectText('Camera access is off');

    await setAppState('background');
    phone.cameraPermission = 'granted';
    await setAppState('active');

    expect(queryCamera()).toBeOnTheScreen();
  });
});
