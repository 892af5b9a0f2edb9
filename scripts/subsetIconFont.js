// The whole Ionicons font would be a quarter of the first screen, so the app ships only what it uses.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { findUsedGlyphs, resolveIoniconsFile } from './iconNames.js';

const glyphs = await findUsedGlyphs();
const font = await readFile(resolveIoniconsFile('Fonts/Ionicons.ttf'));
await writeFile(
  'assets/ionicons.ttf',
  await subsetFont(font, String.fromCodePoint(...Object.values(glyphs))),
);
await writeFile('assets/ionicons.json', `${JSON.stringify(glyphs, null, 2)}\n`);
