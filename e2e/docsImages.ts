// Retakes the coach's and the workout's pictures in docs/images from the app that `npm start` is serving, with its real model:
// npx tsx e2e/docsImages.ts [ADDRESS]
import { chromium } from '@playwright/test';
import { syntheticHistory } from '../tools/bench/syntheticHistory';
import { findChromium } from '../tools/preview/chromium';
import { ROOT } from '../tools/project';
import { button, openApp } from './support/app';
import { startPlan } from './support/training';

const SETTLE_MS = 1000;

async function capture(page, name, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${ROOT}/docs/images/${name}.png` });
}

async function retake(baseURL = 'http://127.0.0.1:8088') {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      baseURL,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
    });
    page.setDefaultTimeout(120_000);
    await openApp(page, { ...syntheticHistory(40), chat: [] });
    await button(page, '30-minute leg day, easy on knees').click();
    await page.getByTestId('plan-card').waitFor();
    await capture(page, 'coach-dark', 'dark');
    await capture(page, 'coach-light', 'light');

    await startPlan(page, 'Leg Day');
    for (const set of [0, 1]) await page.getByRole('checkbox').nth(set).click();
    await capture(page, 'workout', 'light');
  } finally {
    await browser.close();
  }
}

void retake(process.argv[2]);
