import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createHttpApp } from '../../server/http/createHttpApp.js';
import { registerWebApp } from '../../server/http/webApp.js';

const PAYMENT_ORIGIN = 'https://pay.example.com';
const APPLE_LINKS_PATH = '.well-known/apple-app-site-association';

const webDirectory = await mkdtemp(join(tmpdir(), 'handstamp-web-'));
await mkdir(join(webDirectory, '.well-known'));
await writeFile(join(webDirectory, 'index.html'), '<!doctype html>');
await writeFile(join(webDirectory, '.env'), 'SECRET=1');
await writeFile(join(webDirectory, APPLE_LINKS_PATH), '{"applinks":{}}');

const app = await createHttpApp({ logLevel: 'error', appOrigins: [] });
app.register(registerWebApp, { webDirectory, paymentOrigins: [PAYMENT_ORIGIN] });
const url = await app.listen({ port: 0, host: '127.0.0.1' });
after(() => Promise.all([app.close(), rm(webDirectory, { recursive: true })]));

test("Apple's app link file is served as JSON", async () => {
  const response = await fetch(`${url}/${APPLE_LINKS_PATH}`);
  assert.match(response.headers.get('content-type'), /^application\/json/);
  assert.deepEqual(await response.json(), { applinks: {} });
});

for (const path of ['.env', '.well-known/assetlinks.json']) {
  test(`the hidden or missing file ${path} is not found`, async () => {
    assert.equal((await fetch(`${url}/${path}`)).status, 404);
  });
}

test('a payment origin may supply scripts, frames and requests, and nothing else', async () => {
  const policy = (await fetch(url)).headers.get('content-security-policy');
  const directives = policy.split(';').filter((directive) => directive.includes(PAYMENT_ORIGIN));
  assert.deepEqual(
    directives.map((directive) => directive.split(' ')[0]),
    ['script-src', 'connect-src', 'frame-src'],
  );
});
