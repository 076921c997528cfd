// Draws the app icon: a C of chalk around a dumbbell. Run with `npx tsx tools/icon/draw.ts`.
import { chromium } from '@playwright/test';
import { findChromium } from '../preview/chromium';

const [SLAB, CHALK, EMBER] = ['#2A2520', '#F7F2EA', '#F27A49'];

const MARK = `
  <path d="M721 310A282 282 0 1 0 721 714" fill="none" stroke="${CHALK}" stroke-width="92" stroke-linecap="round"/>
  <g fill="${EMBER}">
    <rect x="440" y="492" width="260" height="40" rx="12"/>
    <rect x="368" y="460" width="42" height="104" rx="18"/>
    <rect x="420" y="420" width="58" height="184" rx="24"/>
    <rect x="662" y="420" width="58" height="184" rx="24"/>
    <rect x="730" y="460" width="42" height="104" rx="18"/>
  </g>`;

const scaled = (scale: number): string =>
  `<g transform="translate(512 512) scale(${scale}) translate(-496 -512)">${MARK}</g>`;
const ground = (radius: number): string => `<rect width="1024" height="1024" rx="${radius}" fill="${SLAB}"/>`;

const ICONS = [
  { file: 'icon.png', size: 1024, drawing: ground(0) + scaled(1.04), isOpaque: true },
  // Android may crop all but the middle 61%.
  { file: 'adaptive-icon.png', size: 1024, drawing: scaled(0.74), isOpaque: false },
  { file: 'favicon.png', size: 96, drawing: ground(240) + scaled(1.15), isOpaque: false },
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
