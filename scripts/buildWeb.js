import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { exportApp, readProductionSources } from './exportApp.js';

const OUTPUT_DIRECTORY = 'dist';
// The entry, the common bundle with the UI kit, and every screen outside the staff areas.
const GUEST_SOURCE =
  /^\/(index\.js$|components\/ui\/index\.js$|app\/(?!(door|bar|manage|promoter)\/))/;
const COMPRESSIBLE_FILE = /\.(js|css|html|json|ttf|wasm)$/;
const COMPRESSOR_BY_EXTENSION = { br: promisify(brotliCompress), gz: promisify(gzip) };

// Guest screens are stored up front, so the app opens offline. The rest is stored on first use.
function writeServiceWorker(sourcesByBundle) {
  const isForGuests = ({ url }) =>
    url.includes('metro-runtime') ||
    (sourcesByBundle.get(url)?.some((source) => GUEST_SOURCE.test(source)) ?? true);
  return generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: [
      'index.html',
      'manifest.json',
      'icon-192.png',
      'assets/assets/*.png',
      '**/*.{js,css,ttf}',
    ],
    // The default ignores node_modules, which is in the path of the fonts.
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    manifestTransforms: [(entries) => ({ manifest: entries.filter(isForGuests) })],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    runtimeCaching: [
      {
        urlPattern: /\/(_expo|assets|api\/photos)\//,
        handler: 'CacheFirst',
        options: { cacheName: 'on-demand', expiration: { maxEntries: 200 } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(OUTPUT_DIRECTORY, 'service-worker.js'),
  });
}

async function finishFile(path) {
  if (path.endsWith('.map')) await rm(path);
  if (!COMPRESSIBLE_FILE.test(path)) return;
  const content = await readFile(path);
  for (const [extension, compress] of Object.entries(COMPRESSOR_BY_EXTENSION)) {
    await writeFile(`${path}.${extension}`, await compress(content));
  }
}

exportApp(['--platform', 'web', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
await writeServiceWorker(await readProductionSources(OUTPUT_DIRECTORY));
const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(fileNames.map((name) => finishFile(join(OUTPUT_DIRECTORY, name))));
console.log(`Built the web app into ${OUTPUT_DIRECTORY}/`);
