import { readdir } from 'node:fs/promises';
import axe from 'axe-core';
import { seedDemoData } from '../../dev/server/demo/seedDemoData.js';
import { listDemoVisits } from './support/demoRoutes.js';
import { expect, expectText, getByRole, test } from './support/index.js';

const WALK_TIMEOUT_MS = 15 * 60_000;

function toPathPattern(routeFileName) {
  const path = routeFileName
    .replace(/\(tabs\)\/|\/?index\.js$|\.js$/g, '')
    .replace('+not-found', 'no-such-screen');
  return new RegExp(`^/${path.replace(/\[\w+\]/g, '[\\w-]{20,}')}(\\?|$)`);
}

async function listAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  // A fading list would be measured at the wrong contrast.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

// Calls `inspectPage(page, path, loadedText)` on every screen, each opened by its address.
async function walkRoutes({ server, openPhone }, contextOptions, inspectPage) {
  test.setTimeout(WALK_TIMEOUT_MS);
  for (const [client, path, loadedText] of await listDemoVisits(server)) {
    await test.step(path, async () => {
      const page = await openPhone(client, path, contextOptions);
      await expectText(page, loadedText);
      await inspectPage(page, path, loadedText);
      await page.goto('about:blank');
    });
  }
}

test.describe.configure({ mode: 'parallel' });
test.beforeAll(({ server }) => seedDemoData(server));

test('the walk covers every screen', async ({ server }) => {
  const paths = (await listDemoVisits(server)).map(([, path]) => path);
  const screenFiles = (await readdir('app', { recursive: true })).filter(
    (name) => name.endsWith('.js') && !name.endsWith('_layout.js'),
  );
  expect(
    screenFiles.filter((name) => !paths.some((path) => toPathPattern(name).test(path))),
  ).toEqual([]);
});

for (const [colorScheme, width] of [
  ['dark', 320],
  ['light', 1024],
]) {
  test(`no screen has a serious accessibility violation in ${colorScheme} at ${width} wide`, async ({
    server,
    openPhone,
  }) => {
    await walkRoutes(
      { server, openPhone },
      { colorScheme, viewport: { width, height: 768 } },
      async (page, path) => {
        expect.soft(await listAccessibilityViolations(page), path).toEqual([]);
      },
    );
  });
}

test('no screen logs an error or calls an outside host', async ({ server, openPhone }) => {
  await walkRoutes({ server, openPhone }, {}, async (page, path) => {
    const errors = (await page.consoleMessages()).filter((message) => message.type() === 'error');
    const urls = (await page.requests()).map((request) => request.url());
    expect
      .soft(
        [
          ...errors.map((message) => message.text()),
          ...urls.filter((url) => !url.startsWith(server.url)),
        ],
        path,
      )
      .toEqual([]);
  });
});

test('every screen survives a reload and then has a way back', async ({ server, openPhone }) => {
  await walkRoutes({ server, openPhone }, {}, async (page, path, loadedText) => {
    await page.reload();
    await expectText(page, loadedText);
    const backButton = getByRole(page, 'button', 'Back');
    if (await backButton.isVisible()) await backButton.click();
    const homeControls = page
      .getByRole('tablist')
      .or(getByRole(page, 'button', 'Switch role or venue'));
    await expect(homeControls.first(), path).toBeVisible();
  });
});
