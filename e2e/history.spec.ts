import { daysAgo, examplePlan, exampleSession, lift } from '@/training/testing/examples';
import { button, expectAccessible, openApp, openTab, storedData } from './support/app';
import { expect, test } from './support/test';
import {
  cell,
  dialog,
  finish,
  logLift,
  nameOf,
  openWorkout,
  setButton,
  shownText,
  SQUAT,
  startPlan,
  tick,
} from './support/training';

const cards = page => page.getByRole('button', { name: /^Leg day, / });

async function chooseExercise(page, exerciseId) {
  await page.getByRole('button', { name: /Choose another/ }).click();
  await page.getByRole('button', { name: new RegExp(`^${nameOf(exerciseId)},`) }).click();
}

test('Check 7: after two workouts, the line chart of the exercise shows 2 points', async ({ page }) => {
  const bench = 'barbell_bench_press';
  await openWorkout(
    page,
    examplePlan('Full', [
      [bench, { sets: 1 }],
      [SQUAT, { sets: 2 }],
    ]),
  );
  await logLift(page, SQUAT, 1, '100', '5');
  await logLift(page, SQUAT, 2, '80', '5');
  await finish(page);
  await startPlan(page, 'Full');
  await logLift(page, bench, 1, '60', '5');
  await logLift(page, SQUAT, 1, '105', '5');
  await finish(page);
  await expectAccessible(page);

  await button(page, 'Progress').click();
  await expect(page.getByTestId('chart-point')).toHaveCount(1);
  await chooseExercise(page, SQUAT);
  await expect(page.getByTestId('chart-point')).toHaveCount(2);
  await expect(page.getByText(/^2 workouts: from 100 kg on .* to 105 kg on/)).toBeVisible();
  await expect(page.getByText('2 workouts, 4 sets and 1,725 kg in all. Most volume: Legs.')).toBeVisible();
  await expectAccessible(page);
});

test('Progress says what to do while there is no history', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'History');
  await expectAccessible(page);
  await button(page, 'Progress').click();
  await expect(page.getByText('Finish a workout to see progress.')).toBeVisible();
  await expectAccessible(page);
});

test('push-ups of 8, 10 and 12 draw a rising line of reps', async ({ page }) => {
  await openApp(page, {
    sessions: [8, 10, 12].map((reps, day) => exampleSession(daysAgo(5 - day), [['push_up', [{ reps }]]])),
  });
  await openTab(page, 'History');
  await button(page, 'Progress').click();
  await expect(page.getByText(/from 8 reps on .* to 12 reps/)).toBeVisible();
  await expect(page.getByTestId('chart-point')).toHaveCount(3);
  const [first, second, third] = await page
    .getByTestId('chart-point')
    .evaluateAll(dots => dots.map(dot => dot.getBoundingClientRect().y));
  expect([second < first, third < second]).toEqual([true, true]);
});

test('editing a set recomputes the workout and leaves an untouched weight exact', async ({ page }) => {
  const session = exampleSession(daysAgo(1), [[SQUAT, [lift(100, 5), lift(50, 5)]]]);
  await openApp(page, { settings: { unit: 'lb' }, sessions: [session] });
  await openTab(page, 'History');
  await cards(page).click();
  await setButton(page, 'Edit', SQUAT, 1).click();
  await expect(cell(page, 'Weight in lb', SQUAT, 1)).toHaveValue('220.46');
  await cell(page, 'Reps', SQUAT, 1).fill('');
  await setButton(page, 'Save', SQUAT, 1).click();
  await expect(page.getByRole('alert')).toContainText('Enter a number');
  await expectAccessible(page);
  await cell(page, 'Reps', SQUAT, 1).fill('10');
  await button(page, 'Back').click();
  await button(dialog(page), 'Cancel').click();
  await setButton(page, 'Save', SQUAT, 1).click();
  expect((await storedData(page)).history.find(session.id).entries[0].sets[0]).toMatchObject(lift(100, 10));

  await setButton(page, 'Delete', SQUAT, 2).click();
  await button(dialog(page), 'Delete').click();
  await button(page, 'Back').click();
  await expect(cards(page)).toContainText('2,204.6 lb');

  await cards(page).click();
  await setButton(page, 'Delete', SQUAT, 1).click();
  await expect(dialog(page)).toContainText('Delete this workout?');
  await button(dialog(page), 'Delete').click();
  await expect(page.getByText('No workouts yet')).toBeVisible();
});

test('a long history draws few cards, and scrolls back to its oldest workout', async ({ page }) => {
  const sessions = Array.from({ length: 100 }, (_, day) =>
    exampleSession(daysAgo(day + 1), [['no_such_exercise', [lift(day + 1, 1)]]]),
  );
  await openApp(page, { sessions });
  await openTab(page, 'History');
  await expect(cards(page).first()).toContainText('Unknown exercise');
  // Under another page the list has no size, and must not take that for its end.
  await button(page, 'Progress').click();
  await expect(page.getByText(/^60 workouts/)).toBeVisible();
  expect(await page.locator('[aria-label^="Leg day, "]').count()).toBeLessThan(30);
  await button(page, 'Back').click();

  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 6000);
    await expect(shownText(page, '100 kg')).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await cards(page).count()).toBeLessThan(30);
});

for (const [timezoneId, startedAt, day] of [
  ['Asia/Kolkata', '2026-03-01T00:30:00+05:30', 'Sun, Mar 1'],
  ['America/Los_Angeles', '2026-02-28T23:30:00-08:00', 'Sat, Feb 28'],
  // The clocks go forward half an hour into this one.
  ['America/New_York', '2026-03-08T01:30:00-05:00', 'Sun, Mar 8'],
]) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`a workout in ${timezoneId} has its local day, its true duration and its four weeks`, async ({
      page,
    }) => {
      const start = Date.parse(startedAt);
      await page.clock.setFixedTime(start);
      await openWorkout(page, examplePlan('Leg day', [['glute_bridge', { sets: 1 }]]));
      await page.clock.setFixedTime(start + 45 * 60_000);
      await tick(page, 'glute_bridge', 1).click();
      await finish(page);
      await expect(button(page, `Leg day, ${day}`)).toContainText('45 min');

      const noonOfLocalDay = Date.parse(`${startedAt.slice(0, 10)}T12:00${startedAt.slice(-6)}`);
      for (const [daysLater, caption] of [
        [27, '1 workout'],
        [28, '0 workouts'],
      ]) {
        await page.clock.setFixedTime(noonOfLocalDay + daysLater * 86_400_000);
        await page.reload();
        await openTab(page, 'History');
        await expect(page.getByText(`${caption} in the last 4 weeks`)).toBeVisible();
      }
    });
  });
}
