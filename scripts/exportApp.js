import { execFileSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const DEV_WEB_DIRECTORY = fileURLToPath(new URL('../dev/dist', import.meta.url));
const NON_PRODUCTION_SOURCE = /^\/(dev|test|bench)\//;

/** Runs `expo export` with these arguments, without contacting Expo's servers. */
export function exportApp(cliArguments) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCli, 'export', ...cliArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Maps each bundle of an export with source maps to its modules. Throws if one is not production code. */
export async function readProductionSources(outputDirectory) {
  const mapNames = (await readdir(outputDirectory, { recursive: true })).filter((name) =>
    name.endsWith('.js.map'),
  );
  if (mapNames.length === 0) throw new Error(`No source maps in ${outputDirectory}`);
  const sourcesByBundle = new Map();
  for (const mapName of mapNames) {
    const { sources } = JSON.parse(await readFile(join(outputDirectory, mapName), 'utf8'));
    const forbiddenSource = sources.find((source) => NON_PRODUCTION_SOURCE.test(source));
    if (forbiddenSource)
      throw new Error(`Production bundle ${mapName} contains ${forbiddenSource}`);
    sourcesByBundle.set(mapName.replace(/\.map$/, ''), sources);
  }
  return sourcesByBundle;
}

/** Exports the web app with the dev stand-ins to DEV_WEB_DIRECTORY, for browser tests and benchmarks. */
export function exportDevWebApp() {
  exportApp(['--platform', 'web', '--output-dir', 'dist', 'dev']);
}
