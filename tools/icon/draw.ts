// Draws the app icon: a C of chalk whose line runs on into a loaded bar. Run with `npx tsx tools/icon/draw.ts`.
import { chromium } from '@playwright/test';
import { findChromium } from '../preview/chromium';

const [SLAB, CHALK, EMBER] = ['#2A2520', '#F7F2EA', '#F27A49'];

const MARK = `
  <path d="M668 318A250 250 0 1 0 668 706" fill="none" stroke="${CHALK}" stroke-width="104" stroke-linecap="round"/>
  <g fill="${EMBER}">
    <rect x="470" y="490" width="360" height="44" rx="22"/>
    <rect x="672" y="416" width="52" height="192" rx="22"/>
    <rect x="740" y="448" width="44" height="128" rx="20"/>
  </g>`;

const scaled = (scale: number): string =>
  `<g transform="translate(512 512) scale(${scale}) translate(-519 -512)">${MARK}</g>`;
const ground = (radius: number): string => `<rect width="1024" height="1024" rx="${radius}" fill="${SLAB}"/>`;

const ICONS = [
  { file: 'icon.png', size: 1024, drawing: ground(0) + scaled(1.08), isOpaque: true },
  // Android may crop all but the middle 61%.
  { file: 'adaptive-icon.png', size: 1024, drawing: scaled(0.74), isOpaque: false },
  { file: 'favicon.png', size: 96, drawing: ground(240) + scaled(1.2), isOpaque: false },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { file, size, drawing, isOpaque } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 1024 1024">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${file}`, omitBackground: !isOpaque });
  }
  await browser.close();
}

void draw();
