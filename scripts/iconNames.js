import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const SOURCE_DIRECTORIES = ['app', 'components', 'lib'];
const require = createRequire(import.meta.url);

export function resolveIoniconsFile(path) {
  return require.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${path}`);
}

async function readSources(directory) {
  const fileNames = (await readdir(directory, { recursive: true })).filter((name) =>
    name.endsWith('.js'),
  );
  return Promise.all(fileNames.map((name) => readFile(join(directory, name), 'utf8')));
}

/** Maps every Ionicons name that the source holds as a string, and its outline form, to its code point. */
export async function findUsedGlyphs() {
  const sourceText = (await Promise.all(SOURCE_DIRECTORIES.map(readSources))).flat().join('\n');
  const strings = new Set(sourceText.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const glyphs = Object.entries(require(resolveIoniconsFile('glyphmaps/Ionicons.json')));
  return Object.fromEntries(
    glyphs.filter(([name]) => strings.has(name) || strings.has(name.replace(/-outline$/, ''))),
  );
}
