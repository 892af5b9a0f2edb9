import { fireEventAsync, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { advanceTime, expectNoText, expectText, launchApp, pressControl } from './support/app.js';

// While a Modal is open, Android's back button calls its onRequestClose instead of BackHandler.
async function pressHardwareBack() {
  await fireEventAsync(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');
  await advanceTime();
}

function typeName() {
  return fireEventAsync.changeText(screen.getByLabelText('Name'), 'Noor Haddad');
}

beforeEach(async () => {
  await launchApp('/door/waitlist');
  await pressControl('Walk-up');
});

test('the back button closes a sheet and keeps its screen', async () => {
  expectText('Add a walk-up');

  await pressHardwareBack();

  expectNoText('Add a walk-up');
  expectText('Call next');
});

test('the back button asks before discarding typed text', async () => {
  await typeName();

  await pressHardwareBack();

  expectText('Discard your changes?');
});

test('the back button closes a dialog and keeps the sheet under it', async () => {
  await typeName();
  await pressControl('Close');

  await pressHardwareBack();

  expectNoText('Discard your changes?');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor Haddad');
});

test('on iOS, a dialog shares the Modal of the sheet under it', async () => {
  await typeName();
  await pressControl('Close');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
});

test('discarding closes the dialog and the sheet', async () => {
  await typeName();
  await pressControl('Close');

  await pressControl('Discard');

  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});
