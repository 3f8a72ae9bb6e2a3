import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Resvg } from '@resvg/resvg-js';

const require = createRequire(import.meta.url);
const FONT_FILE = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
const GREEN = '#15803D';

// Every drawing is on a canvas of 100 by 100 units.
function drawMark(color) {
  return `<rect x="14" y="14" width="14" height="14" rx="1.5" fill="${color}"/>
    <text x="54" y="77" font-size="68" text-anchor="middle" fill="${color}">P</text>`;
}

function scaleDrawing(drawing, factor) {
  const offset = 50 * (1 - factor);
  return `<g transform="translate(${offset} ${offset}) scale(${factor})">${drawing}</g>`;
}

const SIGN = `<rect width="100" height="100" rx="22" fill="${GREEN}"/>${drawMark('white')}`;
const SILHOUETTE = `<mask id="mark"><rect width="100" height="100" fill="white"/>${drawMark('black')}</mask>
  <rect width="100" height="100" rx="22" fill="white" mask="url(#mark)"/>`;

const ICONS = [
  { fileName: 'icon.png', size: 1024, drawing: drawMark('white'), background: GREEN },
  // Android masks an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', size: 1024, drawing: scaleDrawing(drawMark('white'), 0.54) },
  { fileName: 'notification-icon.png', size: 96, drawing: scaleDrawing(SILHOUETTE, 0.84) },
  { fileName: 'splash-icon.png', size: 512, drawing: SIGN },
];

for (const { fileName, size, drawing, background } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${drawing}</svg>`;
  const renderer = new Resvg(svg, {
    background,
    fitTo: { mode: 'width', value: size },
    font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
  });
  await writeFile(new URL(`../assets/${fileName}`, import.meta.url), renderer.render().asPng());
}
