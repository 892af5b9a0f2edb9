import { event, pass } from './standIn/records.js';
import { advanceTime, launchApp, pressControl } from './support/app.js';
import { openLink, phone, setAppState, SYSTEM_BRIGHTNESS } from './support/phone.js';

beforeEach(() => launchApp(`/pass/${pass.id}`));

test('a pass is shown at full brightness', () => {
  expect(phone.brightness).toBe(1);
});

test('closing the pass restores the brightness', async () => {
  await pressControl('Back');

  expect(phone.brightness).toBe(SYSTEM_BRIGHTNESS);
});

test('a screen that covers the pass restores the brightness', async () => {
  await openLink(`handstamp://event/${event.id}`);
  await advanceTime();

  expect(phone.brightness).toBe(SYSTEM_BRIGHTNESS);
});

test('going to the background restores the brightness', async () => {
  await setAppState('background');

  expect(phone.brightness).toBe(SYSTEM_BRIGHTNESS);
});

test('returning to the foreground raises the brightness again', async () => {
  await setAppState('background');
  await setAppState('active');

  expect(phone.brightness).toBe(1);
});
