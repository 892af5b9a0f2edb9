import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/browser/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.js',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: getLaunchOptions() },
});
