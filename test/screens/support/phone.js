import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordError } from '@react-native-firebase/crashlytics';
import { act } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { Camera } from 'expo-camera';
import { getLinkingURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AppState, DeviceEventEmitter, Dimensions, Linking, Platform } from 'react-native';

export const SYSTEM_BRIGHTNESS = 0.3;
const WINDOW_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** The state behind the mocked native modules. Tests read and write it. */
export const phone = {};

function toPermission(status) {
  return { status, granted: status === 'granted' };
}

function mockBrightness() {
  Brightness.getBrightnessAsync.mockImplementation(async () => phone.brightness);
  Brightness.setBrightnessAsync.mockImplementation(async (brightness) => {
    phone.brightness = brightness;
  });
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') phone.brightness = SYSTEM_BRIGHTNESS;
  });
}

function mockCamera() {
  Camera.getCameraPermissionsAsync.mockImplementation(async () =>
    toPermission(phone.cameraPermission),
  );
  Camera.requestCameraPermissionsAsync.mockResolvedValue(toPermission('granted'));
}

function mockNotifications() {
  Notifications.getPermissionsAsync.mockImplementation(async () =>
    toPermission(phone.notificationPermission),
  );
  Notifications.getDevicePushTokenAsync.mockImplementation(async () => ({
    type: Platform.OS,
    data: phone.pushToken,
  }));
  Notifications.getLastNotificationResponse.mockImplementation(
    () => phone.lastNotificationResponse,
  );
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    phone.lastNotificationResponse = null;
  });
}

function mockKeychain() {
  SecureStore.getItemAsync.mockImplementation(async (key) => phone.keychain.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => phone.keychain.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => phone.keychain.delete(key));
}

function mockSystemEvents() {
  const addListener = (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation(addListener);
  Linking.addEventListener.mockImplementation(addListener);
  // The router reads the launch URL synchronously on iOS and asynchronously on Android.
  getLinkingURL.mockImplementation(() => phone.launchUrl);
  Linking.getInitialURL.mockImplementation(async () => phone.launchUrl);
}

export async function resetPhone() {
  Object.assign(phone, {
    brightness: SYSTEM_BRIGHTNESS,
    cameraPermission: 'granted',
    notificationPermission: 'undetermined',
    pushToken: 'push-token-1',
    lastNotificationResponse: null,
    launchUrl: null,
    keychain: new Map(),
    crashReports: [],
  });
  await AsyncStorage.clear();
  Dimensions.set({ window: WINDOW_SIZE, screen: WINDOW_SIZE });
  recordError.mockImplementation((_crashlytics, error) => {
    phone.crashReports.push(error.message);
  });
  mockBrightness();
  mockCamera();
  mockNotifications();
  mockKeychain();
  mockSystemEvents();
}

/** Returns the messages sent to Crashlytics and clears them. A report that no test takes fails the test. */
export function takeCrashReports() {
  return phone.crashReports.splice(0);
}

function emitEvent(eventName, payload) {
  return act(async () => DeviceEventEmitter.emit(eventName, payload));
}

export function setAppState(appState) {
  AppState.currentState = appState;
  return emitEvent('change', appState);
}

export function openLink(url) {
  return emitEvent('url', { url });
}

export function tapNotification(response) {
  return emitEvent('notificationResponse', response);
}
