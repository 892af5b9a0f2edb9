// Draws the demo venues' photos. It runs apart from the server, which disables sharp's SVG decoder.
import sharp from 'sharp';
import { BUSY_VENUE, getPhotoPath, OTHER_VENUES } from './catalog.js';

const WIDTH = 1200;
const HEIGHT = 800;

// Evenly scattered values from 0 to 1, the same on every run.
function scatterValue(index) {
  return (index * 0.618034) % 1;
}

function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

function drawBeam(index, hue) {
  const top = 100 + index * 125;
  const bottom = scatterValue(index + hue) * WIDTH * 1.4 - 240;
  return `<path d="M${top} -20L${bottom - 110} ${HEIGHT}H${bottom + 110}z" fill="url(#beam${index % 2})" filter="url(#soft)"/>`;
}

function drawSparkle(index) {
  return `<circle cx="${scatterValue(index) * WIDTH}" cy="${scatterValue(index * index) * 520}" r="${1 + (index % 4)}" fill="#fff" opacity=".5"/>`;
}

function drawDancer(index, { top, spacing, scale, color }) {
  const arm =
    index % 3 === 0
      ? `<path d="M30 60L62 -10L${index % 2 ? 50 : 74} -78" fill="none" stroke="${color}" stroke-width="19" stroke-linecap="round" stroke-linejoin="round"/>`
      : '';
  return `<g transform="translate(${index * spacing} ${top + scatterValue(index) * 44}) scale(${index % 2 ? scale : -scale} ${scale})" fill="${color}">
    <ellipse rx="25" ry="30"/><rect x="-52" y="28" width="104" height="320" rx="40"/>${arm}</g>`;
}

/** Draws a dance floor under lights of the given hue. */
function drawDanceFloor(hue) {
  const drawBeamGradient = (index) => `<linearGradient id="beam${index}" x2="0" y2="1">
    <stop stop-color="hsl(${(hue + index * 36) % 360},100%,74%)" stop-opacity=".8"/><stop offset="1" stop-color="hsl(${hue},100%,50%)" stop-opacity="0"/></linearGradient>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="glow" cy=".62" r=".75"><stop stop-color="hsl(${hue},90%,48%)"/><stop offset="1" stop-color="hsl(${hue},70%,6%)"/></radialGradient>
    <filter id="soft"><feGaussianBlur stdDeviation="5"/></filter>${repeatShape(2, drawBeamGradient)}
    <rect width="100%" height="100%" fill="url(#glow)"/>
    ${repeatShape(9, (index) => drawBeam(index, hue))}${repeatShape(70, drawSparkle)}
    ${repeatShape(24, (index) => drawDancer(index, { top: 540, spacing: 54, scale: 0.6, color: `hsl(${hue},60%,13%)` }))}
    ${repeatShape(14, (index) => drawDancer(index, { top: 620, spacing: 96, scale: 1, color: `hsl(${hue},50%,4%)` }))}</svg>`;
}

for (const hue of [BUSY_VENUE, ...OTHER_VENUES].flatMap((venue) => venue.photoHues)) {
  await sharp(Buffer.from(drawDanceFloor(hue))).toFile(getPhotoPath(hue));
}
