import { EXERCISES } from '@/catalog/catalog';
import { sampleSession } from '@/shell/testing/samples';
import { EQUIPMENT } from '@/training/equipment';
import { button, expectAccessible, expectPlaying, openApp, openTab, storedData } from './support/app';
import { reply } from './support/coach';
import { expect, test } from './support/test';

const tiles = page => page.getByTestId('exercise-tile');
const tile = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) });

async function openExercise(page, name) {
  await openTab(page, 'Library');
  await page.getByRole('searchbox').fill(name);
  await tile(page, name).click();
}

test('Check 2: on Bodyweight only, Library lists nothing that needs a bench or free weights', async ({
  page,
}) => {
  // A tall, wide window gets through the whole grid in few steps.
  await page.setViewportSize({ width: 720, height: 2400 });
  await openApp(page, { settings: { equipment: ['bodyweight'] } });
  await openTab(page, 'Library');
  await expect(page.getByRole('switch', { name: 'Only my equipment' })).toBeChecked();
  const count = parseInt(await page.getByText(`of ${EXERCISES.length} exercises`).textContent());
  expect(count).toBeGreaterThanOrEqual(220);
  expect(await tiles(page).count()).toBeLessThan(count / 2);

  const listed = new Set();
  await page.mouse.move(360, 1200);
  await expect
    .poll(
      async () => {
        const labels = await tiles(page).evaluateAll(all => all.map(each => each.ariaLabel));
        const isNew = labels.some(label => !listed.has(label));
        labels.forEach(label => listed.add(label));
        if (isNew) await page.mouse.wheel(0, 1500);
        return listed.size;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(count);
  expect(
    [...listed].filter(label => /, (Bench|Free Weights|Smith Machine|Resistance Bands)\b/.test(label)),
  ).toEqual([]);
});

test('search, chips and the equipment switch narrow the grid', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Library');
  await button(page, 'Chest').click();
  await expect(tile(page, 'Push-Up')).toBeVisible();
  await expect(tiles(page).filter({ hasNotText: 'Chest' })).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('searchbox').pressSequentially('smith bench');
  await expect(page.getByText('No exercises match; turn off equipment filter?')).toBeVisible();
  await button(page, 'Turn off filter').click();
  await expect(tile(page, 'Smith Machine Bench Press')).toBeVisible();
});

test('Exercise Detail plays, shows the last performance, and leads on to favorites, the Builder and the coach', async ({
  page,
}) => {
  await openApp(page, { settings: { equipment: [...EQUIPMENT] }, sessions: [sampleSession()] });
  await openExercise(page, 'Barbell Bench Press');
  expect(await expectPlaying(page)).toContain('barbell_bench_press');
  await expect(page.getByText('80 kg × 5')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Pause demo of Barbell Bench Press').click();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);

  await button(page, 'Favorite').click();
  await expect(button(page, 'Favorite')).toHaveAttribute('aria-pressed', 'true');
  expect((await storedData(page)).plans()).toMatchObject([{ kind: 'favorites' }]);

  await button(page, 'Add to workout').click();
  await button(page, 'Open').click();
  await expect(page.getByLabel('Sets, Barbell Bench Press')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Ask the coach').click();
  expect((await reply(page)).exerciseIds[0]).toBe('barbell_bench_press');
  await expect(page.getByText('How do I do Barbell Bench Press?')).toBeVisible();
});

test('the grid keeps its place, and mounts no more tiles, under Exercise Detail', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Library');
  await expect(tiles(page).first()).toBeVisible();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  const tileInView = () =>
    page.evaluate(() =>
      [500, 540]
        .map(y => document.elementFromPoint(100, y).closest('[data-testid=exercise-tile]')?.ariaLabel)
        .find(Boolean),
    );
  await expect.poll(tileInView).toBeTruthy();
  const name = await tileInView();
  await button(page, name).click();
  await expectPlaying(page);
  expect(await tiles(page).count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(button(page, name)).toBeInViewport();
});

test('a missing video leaves the thumbnail and says so', async ({ page, expectedErrors }) => {
  expectedErrors.push(/404/);
  await page.route('**/*.mp4', route => route.fulfill({ status: 404 }));
  await openApp(page);
  await openExercise(page, 'Push-Up');
  await expect(page.getByText('The video for Push-Up is missing')).toBeVisible();
  await expect(page.getByTestId('demo').locator('img')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});
