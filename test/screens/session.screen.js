import { getItemAsync } from 'expo-secure-store';
import { expectText, launchApp } from './support/app.js';
import { takeCrashReports } from './support/phone.js';

test('an unreadable keychain starts the app signed out', async () => {
  getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  await launchApp('/wallet');

  expectText('Sign in to continue');
  expect(takeCrashReports()).toEqual(['Could not decrypt the value']);
});
