import { execFileSync } from 'node:child_process';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PRODUCTION_WEB_DIRECTORY } from '../../server/http/webApp.js';
import { startTestServer } from '../support/testServer.js';
import {
  addPassHolder,
  createScenario,
  expect,
  expectGreenResult,
  expectText,
  getByRole,
  openTab,
  pressButton,
  submitTypedCode,
  test as base,
} from './support/index.js';

// The production web build, served from a copy that a test may change.
const test = base.extend({
  async release({ page }, provide, testInfo) {
    const webDirectory = testInfo.outputPath('web');
    await cp(PRODUCTION_WEB_DIRECTORY, webDirectory, { recursive: true });
    const server = await startTestServer({ webDirectory });
    const scenario = await createScenario(server);
    async function openAs(client, path) {
      await page.addInitScript(
        (token) => localStorage.setItem('session-token', token),
        client.token,
      );
      await page.goto(server.url + path);
      await page.waitForFunction(() => navigator.serviceWorker.controller);
    }
    await provide({ ...scenario, ...(await addPassHolder(scenario)), webDirectory, openAs });
    await page.context().close();
    await server.close();
  },
});

async function editBuiltFile(path, editText) {
  await writeFile(path, editText(await readFile(path, 'utf8')));
  await Promise.all([rm(`${path}.br`), rm(`${path}.gz`)]);
}

test.beforeAll(() => {
  test.setTimeout(10 * 60_000);
  execFileSync(process.execPath, ['scripts/buildWeb.js']);
});

test("after one visit to Tonight, a reload in airplane mode still shows the Wallet's QR", async ({
  page,
  release,
}) => {
  await release.openAs(release.guest, '/');
  await page.waitForFunction(() => localStorage.getItem('wallet'));

  await page.context().setOffline(true);
  await page.reload();

  await openTab(page, 'Wallet');
  await pressButton(page, /Cover pass/);
  await expect(getByRole(page, 'img', 'Cover pass QR code')).toBeVisible();
});

test('a guest downloads no staff screen', async ({ page, release }) => {
  const scriptUrls = new Set();
  page
    .context()
    .on('request', (request) => request.url().endsWith('.js') && scriptUrls.add(request.url()));
  await release.openAs(release.guest, '/');
  await expectText(page, 'Test Night');

  const scripts = await Promise.all([...scriptUrls].map(async (url) => (await fetch(url)).text()));
  const staffTexts = [
    'Call next',
    'Edit or tip',
    'Revenue per night',
    'Your links, lists and commission',
    'Close table',
    'Import list',
    'Set a last call',
    'Payout account',
    'Allow camera',
  ];
  expect(staffTexts.filter((text) => scripts.some((script) => script.includes(text)))).toEqual([]);
});

test('staff screens load on demand', async ({ page, release }) => {
  await release.openAs(release.manager, '/door');
  await submitTypedCode(page, release.pass.code);
  await expectGreenResult(page, 'Test Guest');
});

test('a new release replaces the cached one', async ({ page, release }) => {
  await release.openAs(release.guest, '/');
  await editBuiltFile(join(release.webDirectory, 'index.html'), (html) =>
    html.replace('<html', '<html data-release="2"'),
  );
  await editBuiltFile(join(release.webDirectory, 'service-worker.js'), (script) =>
    script.replace(/(index\.html",revision:")\w+/, '$1changed'),
  );

  await expect(async () => {
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-release', '2', { timeout: 5000 });
  }).toPass();
});

test('without a billing adapter, paying says so and charges nothing', async ({ page, release }) => {
  await release.openAs(release.guest, `/event/${release.event.id}`);
  await pressButton(page, 'Buy Cover');
  await pressButton(page, 'Pay');
  await expectText(page, "Card payments aren't set up on this device. Nothing was charged.");
});
