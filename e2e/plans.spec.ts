import { daysAgo, examplePlan, exampleSession, lift } from '@/training/testing/examples';
import { button, expectAccessible, openApp, openTab, storedData } from './support/app';
import { expect, test } from './support/test';
import {
  addExercises,
  cell,
  dialog,
  finish,
  GYM,
  nameOf,
  sheet,
  shownText,
  SQUAT,
  tick,
} from './support/training';

const field = (page, label, exerciseId) =>
  page.getByRole('textbox', { name: `${label}, ${nameOf(exerciseId)}`, exact: true });
const draftIds = async page => (await storedData(page)).draft().rows.map(row => row.exerciseId);

async function drag(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  // Long enough for a row to lift.
  await page.waitForTimeout(400);
  await page.mouse.move(to.x, to.y, { steps: 20 });
  await page.waitForTimeout(100);
  await page.mouse.up();
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('Check 4: a Builder draft saved as "Push A" is listed in Plans after a restart', async ({ page }) => {
  await openApp(page, { settings: GYM });
  await openTab(page, 'Plans');
  await expect(button(page, 'Repeat last workout')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'New plan').click();
  await addExercises(page, ['barbell_bench_press', 'push_up']);
  await button(page, 'Save').click();
  await expect(page.getByText('Give the plan a name to save it.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Plan name' }).fill('Push A');
  await button(page, 'Save').click();

  await page.reload();
  await openTab(page, 'Plans');
  await expect(shownText(page, /^2 exercises/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Push A, preview').click();
  await expect(sheet(page)).toContainText(nameOf('barbell_bench_press'));
  await expect(sheet(page)).toContainText(nameOf('push_up'));
  await expectAccessible(page);
});

test('Check 8: Repeat last workout starts the same exercises with the same set counts', async ({ page }) => {
  const last = exampleSession(daysAgo(1), [
    [SQUAT, [lift(100, 5), lift(100, 5), lift(90, 8), { done: false }]],
    ['glute_bridge', [{ done: false }]],
    ['push_up', [{ reps: 12 }, { reps: 10 }]],
  ]);
  await openApp(page, { sessions: [exampleSession(daysAgo(3), [['plank', [{ durationSec: 30 }]]]), last] });
  await openTab(page, 'Plans');
  await button(page, 'Repeat last workout').click();

  await expect(page.getByRole('checkbox', { name: nameOf(SQUAT), checked: false })).toHaveCount(3);
  await expect(page.getByRole('checkbox', { name: nameOf('push_up'), checked: false })).toHaveCount(2);
  await expect(page.getByRole('checkbox')).toHaveCount(5);
  expect((await storedData(page)).workout().id).not.toBe(last.id);
});

test('a plank stays 3 × 45 s from the Builder to the workout, history, hint and repeat', async ({ page }) => {
  await openApp(page, {
    plans: [examplePlan('Core', [['plank', { targetSeconds: 45 }]], { source: 'coach' })],
  });
  await openTab(page, 'Plans');
  await button(page, 'Core, preview').click();
  await button(sheet(page), 'Edit').click();
  await expect(field(page, 'Seconds', 'plank')).toHaveValue('45');
  await expect(sheet(page)).toHaveCount(0);
  await button(page, 'Start').click();
  for (const number of [1, 2, 3]) await tick(page, 'plank', number).click();
  await expect(page.getByRole('textbox')).toHaveCount(3);
  await button(page, 'Finish').click();
  await expect(shownText(page, '45 s')).toHaveCount(3);
  await button(page, 'Done').click();

  await openTab(page, 'Plans');
  await button(page, 'Repeat last workout').click();
  await expect(cell(page, 'Seconds', 'plank', 3)).toHaveAttribute('placeholder', '45');
  await expect(shownText(page, '3 × 45 s · 60 s rest')).toBeVisible();
  await tick(page, 'plank', 1).click();
  await finish(page);
});

test('the Builder reorders, removes, refuses numbers past its limits and survives a restart', async ({
  page,
}) => {
  const plan = examplePlan('Mix', [['push_up'], ['glute_bridge'], ['crunch']]);
  await openApp(page, { plans: [plan] });
  await openTab(page, 'Plans');
  await button(page, 'Mix, preview').click();
  await button(sheet(page), 'Edit').click();

  await button(page, `Move ${nameOf('glute_bridge')} up`).click();
  expect(await draftIds(page)).toEqual(['glute_bridge', 'push_up', 'crunch']);
  const handle = await centreOf(page.getByTestId('drag-handle').first());
  await drag(page, handle, { ...handle, y: handle.y + 300 });
  await expect.poll(() => draftIds(page)).toEqual(['push_up', 'glute_bridge', 'crunch']);
  await button(page, `Remove ${nameOf('glute_bridge')}`).click();
  await button(page, 'Undo').click();
  await button(page, `Remove ${nameOf('push_up')}`).click();

  await field(page, 'Sets', 'crunch').selectText();
  await page.keyboard.type('21');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter 1 to 20.')).toBeVisible();
  expect((await storedData(page)).plans()).toEqual([plan]);
  await field(page, 'Sets', 'crunch').fill('4');

  await page.reload();
  await openTab(page, 'Plans');
  await button(page, 'New plan').click();
  await button(dialog(page), 'Open the draft').click();
  await button(page, 'Save').click();
  expect((await storedData(page)).plans()).toMatchObject([
    {
      id: plan.id,
      items: [
        { exerciseId: 'glute_bridge', sets: 3 },
        { exerciseId: 'crunch', sets: 4 },
      ],
    },
  ]);
});

test('a plan is duplicated, flagged when equipment is off, and deleted by swipe or button', async ({
  page,
}) => {
  await openApp(page, { plans: [examplePlan('Legs', [[SQUAT]])] });
  await openTab(page, 'Plans');
  await button(page, 'Legs, preview').click();
  await expect(sheet(page)).toContainText('Needs Free Weights');
  await button(sheet(page), 'Duplicate').click();
  await button(page, 'Legs (copy), preview').hover();

  const row = await centreOf(button(page, 'Legs (copy), preview'));
  await drag(page, row, { ...row, x: row.x - 150 });
  await expect(dialog(page)).toContainText('Delete “Legs (copy)”?');
  await expectAccessible(page);
  await button(dialog(page), 'Delete').click();
  await expect(sheet(page)).toHaveCount(0);

  await button(page, 'Legs, preview').click();
  await button(sheet(page), 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(page.getByText('No saved plans yet')).toBeVisible();
});
