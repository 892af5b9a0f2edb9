// Renders every icon from assets/mark.svg. Run it from the project's root after changing the mark.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const { fixedColors } = JSON.parse(await readFile('lib/tokens.json', 'utf8'));
const TRANSPARENT = '#00000000';

// Android and maskable web icons are cropped to a circle, so their marks are smaller.
const ICONS = [
  { path: 'assets/icon.png', size: 1024, markRatio: 0.76, background: fixedColors.fill },
  { path: 'assets/mark.png', size: 1024, markRatio: 0.6, background: TRANSPARENT },
  { path: 'assets/mark-small.png', size: 440, markRatio: 1, background: TRANSPARENT },
  { path: 'public/icon-192.png', size: 192, markRatio: 0.72, background: fixedColors.fill },
  { path: 'public/icon-512.png', size: 512, markRatio: 0.72, background: fixedColors.fill },
];

for (const { path, size, markRatio, background } of ICONS) {
  const mark = await sharp('assets/mark.svg')
    .resize(Math.round(size * markRatio))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(path);
}
