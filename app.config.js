const path = require('node:path');
const { version } = require('./package.json');
const { palettes, fixedColors } = require('./lib/tokens.json');

const APP_ID = process.env.APP_ID ?? 'app.handstamp';
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
// With only one file, the Firebase plugins refuse to prebuild the other platform.
const hasCrashlytics = Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST);
const CAMERA_REASON = 'Handstamp uses the camera to scan passes and drink tokens.';

const crashlyticsPlugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

// Lets promoter, pass and booth links on the server's HTTPS address open the app.
function createLinkSettings() {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl?.startsWith('https://')) return {};
  const { host } = new URL(serverUrl);
  const data = ['/event', '/claim', '/join'].map((pathPrefix) => ({
    scheme: 'https',
    host,
    pathPrefix,
  }));
  return {
    ios: { associatedDomains: [`applinks:${host}`] },
    android: {
      intentFilters: [
        { action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data },
      ],
    },
  };
}

function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

const linkSettings = createLinkSettings();

module.exports = {
  name: 'Handstamp',
  slug: 'handstamp',
  scheme: 'handstamp',
  version,
  icon: getAssetPath('icon.png'),
  userInterfaceStyle: 'automatic',
  backgroundColor: palettes.dark.page,
  extra: { hasCrashlytics },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    ...linkSettings.ios,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: getAssetPath('mark.png'),
      backgroundColor: fixedColors.fill,
    },
    googleServicesFile: GOOGLE_SERVICES_JSON,
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'WRITE_SETTINGS',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    ...linkSettings.android,
  },
  web: { bundler: 'metro', output: 'single', favicon: getAssetPath('icon.png') },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('mark.png'), imageWidth: 220, backgroundColor: palettes.dark.page },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Handstamp uses the photos that you choose on your venue page.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Handstamp uses your location to list events near you, or to fill in where your venue is.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: getAssetPath('mark.png'), color: fixedColors.accent, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ...(hasCrashlytics ? crashlyticsPlugins : []),
  ],
};
