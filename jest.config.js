// Far from the fixtures' venue and from UTC, so that a time shown in the phone's zone fails a test.
process.env.TZ = 'Asia/Tokyo';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.screen.js'],
    setupFiles: ['<rootDir>/test/screens/support/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/lifecycle.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, the first test of a file also transforms the app.
  testTimeout: 180_000,
};
