/** Renders the icons and splash images in assets/. Run with `npm run icons`. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

const GREEN = '#1E7040';
const MINT = '#5FD08A';
const LIGHT_PAGE = '#F4F7F1';
const DARK_PAGE = '#0E1318';

interface Palette {
  base: string;
  /** The colour of the handle and of the raised beads. */
  accent: string;
}

interface Asset {
  fileName: string;
  palette: Palette;
  /** The size of the basket relative to its size in the iOS icon. */
  scale: number;
  /** The top and bottom colours. The background is transparent without them. */
  background?: [string, string];
}

const ROD_SPACING = 168;
const ROD_TOP = 400;
const ROD_BOTTOM = 800;
const BEADS_PER_ROD = 2;
const BEAD_HALF_WIDTH = 70;
const BEAD_HEIGHT = 100;
const FIRST_BEAD_Y = 494;
const LAST_BEAD_Y = 716;
const RAISED_BEAD_COUNTS = [1, 0, 2];

/** Draws a soroban bead: a double cone seen from the side, with its lower half in shade. */
function drawBead(x: number, y: number, color: string): string {
  const drawCone = (
    height: number,
  ) => `M${-BEAD_HALF_WIDTH} 0 q0 ${height * 0.12} 6 ${height * 0.22}
    L-27 ${height * 0.9} Q-22 ${height} -14 ${height} H14 Q22 ${height} 27 ${height * 0.9}
    L${BEAD_HALF_WIDTH - 6} ${height * 0.22} q6 ${height * -0.1} 6 ${height * -0.22}`;
  const lowerCone = drawCone(BEAD_HEIGHT / 2);
  return `<g transform="translate(${x} ${y})">
    <path d="${drawCone(-BEAD_HEIGHT / 2)} ${lowerCone}" fill="${color}"/>
    <path d="${lowerCone}" fill="#000" opacity="0.14"/>
  </g>`;
}

function drawRod(x: number, raisedCount: number, palette: Palette): string {
  const beads = Array.from({ length: BEADS_PER_ROD }, (_, index) =>
    index < raisedCount
      ? drawBead(x, FIRST_BEAD_Y + index * BEAD_HEIGHT, palette.accent)
      : drawBead(x, LAST_BEAD_Y - (BEADS_PER_ROD - 1 - index) * BEAD_HEIGHT, palette.base),
  );
  return `<path d="M${x} ${ROD_TOP} V${ROD_BOTTOM}" stroke="${palette.base}" stroke-width="24"/>
    ${beads.join('')}`;
}

function drawBasket(palette: Palette): string {
  const rods = RAISED_BEAD_COUNTS.map((raisedCount, index) =>
    drawRod(CENTER + (index - 1) * ROD_SPACING, raisedCount, palette),
  );
  return `<g fill="none" stroke-linecap="round" stroke-linejoin="round" stroke-width="54">
    <path d="M326 390 L378 238 Q394 192 442 192 H582 Q630 192 646 238 L698 390"
      stroke="${palette.accent}"/>
    ${rods.join('')}
    <path d="M186 400 L222 736 Q230 808 302 808 H722 Q794 808 802 736 L838 400"
      stroke="${palette.base}"/>
    <rect x="126" y="346" width="772" height="84" rx="42" fill="${palette.base}"/>
  </g>`;
}

function drawAsset({ palette, scale, background }: Asset): string {
  const backgroundShape = background
    ? `<linearGradient id="background" x2="0" y2="1">
        <stop stop-color="${background[0]}"/><stop offset="1" stop-color="${background[1]}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#background)"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    ${backgroundShape}
    <g transform-origin="${CENTER} ${CENTER}" transform="scale(${scale})">${drawBasket(palette)}</g>
  </svg>`;
}

const ON_GREEN: Palette = { base: '#FFF', accent: '#7FE3A4' };
const ON_LIGHT: Palette = { base: GREEN, accent: '#45BD75' };
const ON_DARK: Palette = { base: LIGHT_PAGE, accent: MINT };
const GRAYSCALE: Palette = { base: '#FFF', accent: '#AAA' };
const MONOCHROME: Palette = { base: '#FFF', accent: '#FFF' };

/** Android launchers may mask everything outside a circle of 61% of the canvas. */
const ADAPTIVE_SCALE = 0.6;

const ASSETS: Asset[] = [
  { fileName: 'icon.png', palette: ON_GREEN, scale: 1, background: ['#278A50', '#185C34'] },
  { fileName: 'icon-dark.png', palette: ON_DARK, scale: 1, background: ['#1A222D', DARK_PAGE] },
  { fileName: 'icon-tinted.png', palette: GRAYSCALE, scale: 1, background: ['#000', '#000'] },
  { fileName: 'adaptive-foreground.png', palette: ON_GREEN, scale: ADAPTIVE_SCALE },
  { fileName: 'adaptive-monochrome.png', palette: MONOCHROME, scale: ADAPTIVE_SCALE },
  { fileName: 'splash.png', palette: ON_LIGHT, scale: 1 },
  { fileName: 'splash-dark.png', palette: ON_DARK, scale: 1 },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
    for (const asset of ASSETS) {
      await page.setContent(`<body style="margin: 0">${drawAsset(asset)}</body>`);
      const outputPath = path.join(OUTPUT_DIRECTORY, asset.fileName);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
