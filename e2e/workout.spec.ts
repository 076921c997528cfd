import { EXERCISES } from '@/catalog/catalog';
import {
  daysAgo,
  exampleMessage,
  examplePlan,
  exampleSession,
  lift,
  MOMENT,
} from '@/training/testing/examples';
import { button, expectAccessible, expectPlaying, openApp, openTab, storedData } from './support/app';
import { expect, test } from './support/test';
import {
  cell,
  dialog,
  finish,
  GYM,
  logLift,
  nameOf,
  openWorkout,
  shownText,
  SQUAT,
  startPlan,
  tick,
} from './support/training';

const LEGS = examplePlan('Legs', [[SQUAT, { targetReps: 8, restSec: 90 }]]);
const weight = (page, number, unit = 'kg') => cell(page, `Weight in ${unit}`, SQUAT, number);
const storedSets = async page => (await storedData(page)).workout().entries[0].sets;
const cardOf = planDraft =>
  exampleMessage('Here it is.', MOMENT, { role: 'coach', planDraft: { ...planDraft, source: 'coach' } });

async function retype(field, text) {
  await field.clear();
  await field.pressSequentially(text);
}

test('Check 5: after a squat of 100 kg × 5, the first set shows placeholders 100 and 5', async ({ page }) => {
  await openWorkout(page, LEGS);
  await logLift(page, SQUAT, 1, '100', '5');
  await finish(page);

  await startPlan(page, 'Legs');
  await expect(weight(page, 1)).toHaveAttribute('placeholder', '100');
  await expect(cell(page, 'Reps', SQUAT, 1)).toHaveAttribute('placeholder', '5');
  await expect(weight(page, 1)).toHaveValue('');
  await tick(page, SQUAT, 1).click();
  await expect(weight(page, 1)).toHaveValue('100');

  // A tap selects the number, so typing replaces it.
  await weight(page, 1).click();
  await page.keyboard.type('95');
  await expect(weight(page, 1)).toHaveValue('95');
});

test('Check 6: cardio of 600 s and 2000 m shows in Session Detail and adds no volume', async ({ page }) => {
  const cardio = EXERCISES.find(exercise => exercise.pattern === 'steadyCardio').id;
  await openWorkout(
    page,
    examplePlan('Mixed', [
      [SQUAT, { sets: 1 }],
      [cardio, { sets: 1, targetSeconds: 900 }],
    ]),
  );
  await logLift(page, SQUAT, 1, '100', '5');
  await cell(page, 'Seconds', cardio, 1).fill('600');

  await retype(cell(page, 'Distance in metres', cardio, 1), '2,000');
  await tick(page, cardio, 1).click();
  await expect(page.getByRole('alert')).toContainText('thousands mark');
  await expect(tick(page, cardio, 1)).not.toBeChecked();

  await retype(cell(page, 'Distance in metres', cardio, 1), '2000');
  await tick(page, cardio, 1).click();
  await finish(page);
  await page.getByRole('button', { name: /^Mixed, / }).click();
  await expect(shownText(page, '600 s (10 min) · 2000 m')).toBeVisible();
  await expect(page.getByTestId('summary')).toContainText('Volume500 kg');
});

test('Check 11: a workout resumes with its logged sets after a force-close', async ({ page }) => {
  const row = 'dumbbell_bent_over_row';
  const unsaved = examplePlan('Rows', [[row, { sets: 4, targetReps: 12, restSec: 120 }]]);
  await openApp(page, { settings: GYM, chat: [exampleMessage('Rows 4x12'), cardOf(unsaved)] });
  await page.getByRole('button', { name: /^Start/ }).click();
  await logLift(page, row, 1, '20', '12');
  await logLift(page, row, 2, '22,5', '10');
  await cell(page, 'Weight in kg', row, 3).fill('25');
  await button(page, 'Back').click();
  await button(page, 'Clear chat').click();
  await dialog(page)
    .getByRole('button', { name: /^Clear/ })
    .click();

  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  const values = await page.getByRole('textbox').evaluateAll(fields => fields.map(field => field.value));
  expect(values).toEqual(['20', '12', '22.5', '10', '25', '', '', '']);
  await expect(shownText(page, '4 × 12 · 2 min rest')).toBeVisible();
  await expect(shownText(page, 'Weight of one dumbbell.')).toBeVisible();
  await expect(page.getByRole('timer')).toBeVisible();
  await expectAccessible(page);
});

test('weights are read key by key with a comma or a point, and refused text is never logged', async ({
  page,
}) => {
  await openWorkout(page, LEGS);
  for (const [text, kg] of [
    ['32,5', 32.5],
    ['32.5', 32.5],
    [',5', 0.5],
    ['32,', 32],
  ]) {
    await retype(weight(page, 1), text);
    await expect(weight(page, 1)).toHaveValue(text);
    expect((await storedSets(page))[0].weightKg).toBe(kg);
  }
  for (const [text, reason] of [
    ['1e3', 'one decimal point'],
    ['-20', 'assisted'],
    ['1.2.3', 'one decimal point'],
    ['1001', '0 to 1000 kg'],
  ]) {
    await retype(weight(page, 2), text);
    await tick(page, SQUAT, 2).click();
    await expect(page.getByRole('alert')).toContainText(reason);
    expect((await storedSets(page))[1]).toEqual({ index: 1, done: false });
  }
  await expectAccessible(page);
});

test('the rest timer runs by the clock through a lock and a restart, and leaves typing alone', async ({
  page,
}) => {
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await openWorkout(page, LEGS, { settings: { unit: 'lb' } });
  await tick(page, SQUAT, 1).click();
  await expect(page.getByRole('timer')).toContainText('1:30');

  await weight(page, 2, 'lb').pressSequentially('12');
  await page.clock.setFixedTime(start + 60_000);
  await expect(page.getByRole('timer')).toContainText('0:30');
  await page.keyboard.type('.5');
  await expect(weight(page, 2, 'lb')).toHaveValue('12.5');

  await page.reload();
  await expect(page.getByRole('timer')).toContainText('0:30');
  await button(page, 'Rest 15 seconds more').click();
  await expect(page.getByRole('timer')).toContainText('0:45');
  await page.clock.setFixedTime(start + 120_000);
  await expect(page.getByText('Rest is over')).toBeVisible();
});

test('Finish asks about typed sets, sums up, and saves what was done as a plan', async ({ page }) => {
  await openWorkout(page, examplePlan('Full', [['push_up', { sets: 1 }], [SQUAT]]));
  await button(page, 'Finish').click();
  await expect(dialog(page)).toContainText('nothing to save');
  await button(dialog(page), 'Keep going').click();

  await button(page, `Skip ${nameOf(SQUAT)}`).click();
  await button(page, `Add set, ${nameOf('push_up')}`).click();
  await tick(page, 'push_up', 1).click();
  await cell(page, 'Reps', 'push_up', 2).fill('12');
  await button(page, 'Finish').click();
  await button(dialog(page), 'Tick and finish').click();

  await expect(shownText(page, '12 reps')).toBeVisible();
  await expect(shownText(page, /0 kg|NaN/)).toHaveCount(0);
  await button(page, 'Save as plan').click();
  await expect(button(page, 'Saved to Plans')).toBeDisabled();
  await expectAccessible(page);
  expect((await storedData(page)).plans()[1]).toMatchObject({
    name: expect.stringMatching(/^Full \(\w+ \d+\)$/),
    source: 'session',
    items: [{ exerciseId: 'push_up', sets: 2 }],
  });
});

test('a workout left overnight can end at its last set', async ({ page }) => {
  await openApp(page, {
    sessions: [exampleSession(daysAgo(0.6), [[SQUAT, [lift(100, 5), lift(100, 5)]]], { status: 'active' })],
  });
  await button(page, 'Finish').click();
  await dialog(page)
    .getByRole('button', { name: /^End at/ })
    .click();
  await expect(page.getByTestId('summary')).toContainText('Duration2 min');
});

test('the demo plays on tap, the coach is a tap away, and every tab leads back', async ({ page }) => {
  await openWorkout(page, LEGS);
  await button(page, `${nameOf(SQUAT)}, demo`).click();
  await expectPlaying(page);
  await expectAccessible(page);
  await button(page, 'Ask the coach').click();
  await expect.poll(async () => (await storedData(page)).chat.messages()[0]?.text).toContain(nameOf(SQUAT));
  for (const tab of ['Library', 'Plans', 'History', 'Settings', 'Coach']) {
    await openTab(page, tab);
    await expect(button(page, 'Resume Legs')).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Resume Legs').click();
  await expect(tick(page, SQUAT, 1)).toBeVisible();
});

test('starting another plan never overwrites the workout under way', async ({ page }) => {
  const [bench, floor] = ['barbell_bench_press', 'dumbbell_floor_press'];
  const chat = [exampleMessage('The bench is taken'), cardOf(examplePlan('No bench', [[floor]]))];
  await openWorkout(page, examplePlan('Push', [[bench]]), { chat });
  await logLift(page, bench, 1, '60', '8');
  await button(page, 'Back').click();
  await openTab(page, 'Coach');
  await page.getByRole('button', { name: /^Start/ }).click();
  await expectAccessible(page);
  await button(dialog(page), 'Switch, keep my sets').click();
  await expect(tick(page, bench, 1)).toBeChecked();
  await expect(page.getByRole('checkbox', { name: nameOf(floor) })).toHaveCount(3);

  await button(page, 'Back').click();
  await startPlan(page, 'Push');
  await button(dialog(page), 'Discard it').click();
  await button(dialog(page), 'Keep going').click();
  expect((await storedSets(page))[0]).toMatchObject(lift(60, 8));

  await startPlan(page, 'Push');
  await button(dialog(page), 'Finish it first').click();
  await expect(cell(page, 'Weight in kg', bench, 1)).toHaveAttribute('placeholder', '60');
});
