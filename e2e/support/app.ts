import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { Database } from '@/storage/database';
import { memoryDisk } from '@/storage/memoryDisk';
import { DEFAULT_SETTINGS } from '@/training/records';
import { browserStorageOf, KEY_PREFIX } from '../../tools/bench/browserStorage';

/** Opens the app past first launch, on the given `{ settings, plans, sessions, chat }`. A reload keeps later changes. */
export async function openApp(page, { settings = {}, ...records } = {}) {
  const stored = browserStorageOf({
    plans: [],
    sessions: [],
    chat: [],
    ...records,
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings },
  });
  await page.addInitScript(entries => {
    if (sessionStorage.getItem('seeded')) return;
    sessionStorage.setItem('seeded', 'yes');
    for (const { name, value } of entries) localStorage.setItem(name, value);
  }, stored);
  await page.goto('/');
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

/** What the app has stored, read through its own database. */
export async function storedData(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return new Database(
    memoryDisk(new Map(entries.map(([key, text]) => [key.slice(KEY_PREFIX.length), text]))),
  );
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Runs axe on the screen as it stands, in light and in dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveClass(new RegExp(colorScheme));
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.map(({ id, nodes }) => ({ colorScheme, id, nodes: nodes.map(({ html }) => html) })),
    ).toEqual([]);
  }
}

/** The visible demo is a muted loop whose clock really moves. Returns its address. */
export async function expectPlaying(scope) {
  const video = scope.locator('video').filter({ visible: true });
  await expect(video).toHaveJSProperty('paused', false);
  const startedAt = await video.evaluate(element => element.currentTime);
  await expect
    .poll(() => video.evaluate(element => element.currentTime), { intervals: [70] })
    .not.toBe(startedAt);
  const { muted, loop, videoWidth, src } = await video.evaluate(({ muted, loop, videoWidth, src }) => ({
    muted,
    loop,
    videoWidth,
    src,
  }));
  expect({ muted, loop, hasPicture: videoWidth > 0 }).toEqual({ muted: true, loop: true, hasPicture: true });
  return src;
}
