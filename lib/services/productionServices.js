import { Platform } from 'react-native';
import { getPushToken } from '../device/notifications';
import { cacheStorage } from './cacheStorage';
import { createCrashReporter } from './crashReporter';
import { notifier } from './notifier';
import { tokenStorage } from './tokenStorage';

function getServerUrl() {
  if (Platform.OS === 'web') return window.location.origin;
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl)
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set when building for iOS or Android');
  return serverUrl.replace(/\/$/, '');
}

/**
 * `billing` (for guests) and `cardReader` (for staff) are the operator's adapters. Each has
 * `purchase(productRef, quoteId)`, which resolves to `{ status: succeeded | failed | cancelled, providerRef }`.
 */
export function createProductionServices({ billing = null, cardReader = null } = {}) {
  return {
    serverUrl: getServerUrl(),
    billing,
    cardReader,
    notifier,
    getPushToken,
    crashReporter: createCrashReporter(),
    tokenStorage,
    cacheStorage,
  };
}
