const { existsSync } = require('node:fs');
const path = require('node:path');
const { name } = require('./app.config');

// Prebuild copies the files here. Gradle and CocoaPods do not load .env, so its variables cannot decide.
const FIREBASE_FILE_BY_PLATFORM = {
  android: 'android/app/google-services.json',
  ios: `ios/${name}/GoogleService-Info.plist`,
};

// Without its config plugins, Firebase fails `pod install`. A platform set to null is not autolinked.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_FILE_BY_PLATFORM)
    .filter(([, filePath]) => !existsSync(path.join(__dirname, filePath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
