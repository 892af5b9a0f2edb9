import { test as base } from '@playwright/test';
import getPort from 'get-port';
import { DEV_WEB_DIRECTORY } from '../../../scripts/exportApp.js';

import { startTestServer } from '../../support/testServer.js';
import { resetDesk } from '../../../dev/server/client/index.js';
import { writeCameraVideo } from './fakeCamera.js';

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  // Far from every test venue, so that a time shown in the phone's zone would be noticed.
  timezoneId: 'Asia/Tokyo',
};

// Signs the tab in once; a later reload keeps whatever the app has stored since.
function storeSession({ token, accountId }) {
  if (!location.href.startsWith('http') || sessionStorage.getItem('preferences')) return;
  sessionStorage.setItem('session-token', token);
  sessionStorage.setItem('preferences', JSON.stringify({ accountId }));
}

/** Opens `path` on a phone of its own, signed in as `client`, or signed out for null. */
export async function openPhonePage(browser, server, client, path, contextOptions) {
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    baseURL: server.url,
    ...contextOptions,
  });
  if (client)
    await context.addInitScript(storeSession, { token: client.token, accountId: client.user.id });
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

export const test = base.extend({
  server: [
    // Playwright reads a fixture's dependencies from this pattern, so it is required even when empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const port = await getPort({ host: '127.0.0.1' });
      const server = await startTestServer({
        port,
        webDirectory: DEV_WEB_DIRECTORY,
        settings: { publicUrl: `http://127.0.0.1:${port}` },
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** `openPhone(client, path, contextOptions?)`. An uncaught error on any phone fails the test. */
  async openPhone({ browser, server }, provide) {
    const pages = [];
    await provide(async (...pageArguments) => {
      pages.push(await openPhonePage(browser, server, ...pageArguments));
      return pages.at(-1);
    });
    const pageErrors = (await Promise.all(pages.map((page) => page.pageErrors()))).flat();
    await Promise.all(pages.map((page) => page.context().close()));
    await resetDesk(server);
    base.expect(pageErrors).toEqual([]);
  },

  /** `openCameraPhone(client, path, qrLocator)` points the phone's camera at a QR on another screen. */
  async openCameraPhone({ playwright, launchOptions, server }, provide, testInfo) {
    let browser;
    await provide(async (client, path, qrLocator) => {
      const videoPath = testInfo.outputPath('camera.y4m');
      await writeCameraVideo(videoPath, await qrLocator.screenshot());
      browser = await playwright.chromium.launch({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ],
      });
      return openPhonePage(browser, server, client, path, { permissions: ['camera'] });
    });
    await browser?.close();
  },
});
