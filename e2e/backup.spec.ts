import { truncate, writeFile } from 'node:fs/promises';
import { EXERCISES } from '@/catalog/catalog';
import { MAX_BACKUP_BYTES } from '@/training/backup';
import {
  daysAgo,
  exampleBackup,
  exampleMessage,
  examplePlan,
  exampleSession,
  lift,
  MOMENT,
} from '@/training/testing/examples';
import { button, expectAccessible, openApp, openTab, storedData } from './support/app';
import { expect, test } from './support/test';
import {
  allData,
  deleteAllData,
  dialog,
  downloadFrom,
  finish,
  importFile,
  logLift,
  openWorkout,
  replaceWith,
  sheet,
  shownText,
  SQUAT,
  tick,
} from './support/training';

const INVALID = 'This file is not a valid backup';
const SOME_DATA = {
  plans: [examplePlan('Push A', [['push_up']])],
  sessions: [exampleSession(daysAgo(2), [[SQUAT, [lift(100, 5)]]])],
  chat: [exampleMessage('Leg day, please')],
};
const storedTexts = page => page.evaluate(() => ({ ...localStorage }));
const exportText = async page => (await downloadFrom(page, button(page, 'Export backup'))).text;

async function openSettings(page, data) {
  await openApp(page, data);
  await openTab(page, 'Settings');
}

test('Check 9: export, delete all and Replace restore plans, sessions and chat unchanged', async ({
  page,
}) => {
  const cardio = EXERCISES.find(exercise => exercise.isCardio).id;
  await openApp(page, {
    settings: { unit: 'lb', equipment: ['freeWeights', 'mat'] },
    plans: [
      ...SOME_DATA.plans,
      examplePlan('Favorites', [['plank', { targetSeconds: 30 }]], { kind: 'favorites' }),
    ],
    sessions: [
      exampleSession(daysAgo(2), [
        [cardio, [{ durationSec: 600, distanceM: 2000.5 }]],
        ['plank', [{ durationSec: 45 }]],
      ]),
      exampleSession(daysAgo(0.01), [[SQUAT, [lift(100, 5), { weightKg: 90, done: false }]]], {
        name: 'Today',
        status: 'active',
      }),
    ],
    chat: [
      ...SOME_DATA.chat,
      exampleMessage('Here it is. 💪', MOMENT, {
        role: 'coach',
        planDraft: examplePlan('From the coach', [[SQUAT]]),
      }),
    ],
  });
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  const before = await allData(page);
  const file = await downloadFrom(page, button(page, 'Export backup'));
  expect(file.name).toMatch(/^chalkline-backup-\d{4}-\d\d-\d\d\.json$/);

  await deleteAllData(page);
  expect(await allData(page)).toMatchObject({ plans: [], sessions: [], chat: [] });
  await replaceWith(page, file.text);

  expect(await allData(page)).toEqual(before);
  await expect(page.getByRole('radio', { name: 'Pounds (lb)' })).toBeChecked();
  await expect(button(page, 'Resume Today')).toBeVisible();
  for (const [tab, text] of [
    ['Plans', 'Push A'],
    ['History', 'Leg day'],
    ['Coach', 'From the coach'],
  ]) {
    await openTab(page, tab);
    await expect(shownText(page, text)).toBeVisible();
  }
});

test('Check 10: a text file renamed to .json is refused, and the data is unchanged', async ({ page }) => {
  await openSettings(page, SOME_DATA);
  await expectAccessible(page);
  const before = await storedTexts(page);
  await importFile(page, 'Milk, eggs, chalk\n');
  await expect(page.getByRole('alert')).toContainText(INVALID);
  await expect(page.getByRole('alert')).toBeInViewport();
  await expectAccessible(page);
  expect(await storedTexts(page)).toEqual(before);
});

test('every wrong kind of file is refused with its cause', async ({ page }, testInfo) => {
  const fileOfSize = async (name, bytes) => {
    const path = testInfo.outputPath(name);
    await writeFile(path, Buffer.from([0, 0, 0, 0x20, 0x66, 0x74, 0x79, 0x70, 0xff]));
    await truncate(path, bytes);
    return { path };
  };
  const good = JSON.stringify(exampleBackup(SOME_DATA));
  await openSettings(page, SOME_DATA);
  const before = await storedTexts(page);
  for (const [file, cause] of [
    ['date,kg\n2026-01-01,100', 'not JSON'],
    ['', 'empty'],
    ['null', 'no schemaVersion'],
    [good.slice(0, good.length / 2), 'cut short'],
    ['[]', 'no schemaVersion'],
    [JSON.stringify(exampleBackup({ sessions: [null] })), 'sessions[0]'],
    [JSON.stringify(exampleBackup({ schemaVersion: 2 })), 'newer version'],
    [await fileOfSize('video.mp4', 50_000_000), 'not JSON'],
    [await fileOfSize('huge.json', MAX_BACKUP_BYTES + 1), 'larger than 200 MB'],
  ]) {
    await importFile(page, file);
    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(page.getByRole('alert')).toContainText(INVALID);
  }
  await page.evaluate(() => (Blob.prototype.text = () => Promise.reject(new Error('Unreadable'))));
  await importFile(page, good);
  await expect(page.getByText('The file could not be read')).toBeVisible();
  expect(await storedTexts(page)).toEqual(before);
});

test('Merge reports what it added, and Replace names what it would erase', async ({ page }) => {
  const incoming = JSON.stringify(
    exampleBackup({ ...SOME_DATA, plans: [...SOME_DATA.plans, examplePlan('Pull A', [['pull_up']])] }),
  );
  await openSettings(page, SOME_DATA);
  await importFile(page, `\uFEFF${incoming}`);
  await expect(sheet(page)).toContainText('2 plans, 1 workout and 1 chat message');
  await expectAccessible(page);
  await button(sheet(page), 'Merge').click();
  await expect(page.getByText('1 added, 3 skipped')).toBeVisible();

  await importFile(page, JSON.stringify(exampleBackup()));
  await button(sheet(page), 'Replace').click();
  await expect(dialog(page)).toContainText('This erases 2 plans, 1 workout and 1 chat message');
  await expectAccessible(page);
  expect((await downloadFrom(page, button(dialog(page), 'Export first'))).text).toContain('Pull A');
  await button(dialog(page), 'Cancel').click();
  expect((await storedData(page)).plans()).toHaveLength(2);
});

test('pounds come back as typed after 20 switches of unit, an export and an import', async ({ page }) => {
  const pounds = ['135', '225', '2.5'];
  await openWorkout(page, examplePlan('Legs', [[SQUAT]]), { settings: { unit: 'lb' } });
  for (const [index, weight] of pounds.entries()) await logLift(page, SQUAT, index + 1, weight, '5', 'lb');
  await finish(page);
  await openTab(page, 'Settings');
  for (let round = 0; round < 10; round++) {
    for (const name of ['Kilograms (kg)', 'Pounds (lb)']) await page.getByRole('radio', { name }).click();
  }
  await replaceWith(page, await exportText(page));
  await openTab(page, 'History');
  await page.getByRole('button', { name: /^Legs, / }).click();
  await expect(shownText(page, /lb × 5$/)).toHaveText(pounds.map(weight => `${weight} lb × 5`));
});

test('a write that fails says so and changes nothing', async ({ page }) => {
  await openWorkout(page, examplePlan('Legs', [[SQUAT]]));
  const before = await storedTexts(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await tick(page, SQUAT, 1).click();
  await expect(page.getByText('That could not be saved')).toBeVisible();
  await expect(tick(page, SQUAT, 1)).not.toBeChecked();
  expect(await storedTexts(page)).toEqual(before);
});

test('damaged settings reopen the picker, keep the rest, and can be shared as text', async ({ page }) => {
  await openApp(page, SOME_DATA);
  await page.evaluate(() => localStorage.setItem('chalkline\\settings', '{"unit":"l'));
  await page.reload();
  await expect(page.getByText('Some stored data was damaged')).toBeVisible();
  await button(page, 'Continue').click();
  await openTab(page, 'Settings');
  expect((await downloadFrom(page, button(page, 'Share damaged data'))).text).toContain('{"unit":"l');
  expect(await allData(page)).toMatchObject({ plans: SOME_DATA.plans, sessions: SOME_DATA.sessions });
});

test('the data of a newer version is left alone', async ({ page }) => {
  await openApp(page, SOME_DATA);
  await page.evaluate(() => localStorage.setItem('chalkline\\schemaVersion', '2'));
  const before = await storedTexts(page);
  await page.reload();
  await expect(page.getByText('Update Chalkline to continue')).toBeVisible();
  expect(await storedTexts(page)).toEqual(before);
});

test('Settings shows the licence of the model', async ({ page }) => {
  await openSettings(page);
  await button(page, 'Coach model').click();
  await expect(sheet(page)).toBeVisible();
  await expectAccessible(page);
});

test('Settings shows the licence of the word vectors', async ({ page }) => {
  await openSettings(page);
  await button(page, 'Coach reader').click();
  await expect(sheet(page)).toContainText('TERMS AND CONDITIONS');
});

test('a long import covers the app until it is done', async ({ page }) => {
  const sessions = Array.from({ length: 60 }, (_, day) =>
    exampleSession(daysAgo(day + 1), [[SQUAT, [lift(100, 5)]]]),
  );
  await openSettings(page, SOME_DATA);
  await importFile(page, JSON.stringify(exampleBackup({ sessions })));
  // Each write takes 20 ms, and the import makes no headway once `isHeld` is set.
  await page.evaluate(() => {
    const [write, later] = [Storage.prototype.setItem, setTimeout];
    Storage.prototype.setItem = function (key, text) {
      for (const until = Date.now() + 20; Date.now() < until;);
      window.isHeld ??= key.includes('sessions/') || undefined;
      write.call(this, key, text);
    };
    window.setTimeout = (task, ms) =>
      window.isHeld && ms === undefined && !window.resume ? void (window.resume = task) : later(task, ms);
  });
  await button(sheet(page), 'Merge').click();
  await page.waitForFunction(() => window.resume);
  await expect(dialog(page)).toContainText('Importing your backup…');
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(dialog(page).locator('> div')).toHaveCSS('opacity', '1');
  await expectAccessible(page);
  // As a launch would find it, were the app killed now.
  expect((await allData(page)).sessions).toEqual(SOME_DATA.sessions);

  await page.evaluate(() => void window.resume());
  await expect(page.getByText('60 added, 0 skipped')).toBeVisible();
  await expect(dialog(page)).toHaveCount(0);
  expect((await allData(page)).sessions).toHaveLength(61);
});
