import { randomUUID } from 'expo-crypto';
import { consoleReporter } from '../../lib/services/consoleReporter';
import { notifier, showReadyNotification } from '../../lib/services/notifier';
import { createSheetBilling } from './PaymentSheet';
import { cacheStorage, tokenStorage } from './storage';

const PUSH_TOKEN_KEY = 'dev-push-token';
// Unset in the web export that browser tests load from the API's own address.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

async function getPushToken() {
  const token = (await cacheStorage.get(PUSH_TOKEN_KEY)) ?? `device-${randomUUID().slice(0, 8)}`;
  await cacheStorage.set(PUSH_TOKEN_KEY, token);
  return token;
}

export const devServices = {
  serverUrl,
  billing: createSheetBilling(serverUrl, 'Test payment'),
  cardReader: createSheetBilling(serverUrl, 'Test card reader'),
  notifier: { register: notifier.register, onReady: showReadyNotification },
  getPushToken,
  crashReporter: consoleReporter,
  tokenStorage,
  cacheStorage,
};
