import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { findUsedGlyphs } from '../../scripts/iconNames.js';

test('the icon font has every icon that the source names', async () => {
  const shippedGlyphs = JSON.parse(await readFile('assets/ionicons.json', 'utf8'));
  const missingNames = Object.keys(await findUsedGlyphs()).filter((name) => !shippedGlyphs[name]);
  assert.deepEqual(missingNames, [], 'Run `npm run assets` to add them');
});
