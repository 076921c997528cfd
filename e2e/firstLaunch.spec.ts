import { EXERCISES } from '@/catalog/catalog';
import { cardMessage, userMessage } from '@/shell/testing/samples';
import { button, expectAccessible, expectPlaying, openApp, openTab } from './support/app';
import { expect, test } from './support/test';

test('Check 1: a fresh install shows the picker, then Coach, with Plans and History empty', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('switch')).toHaveCount(7);
  await expect(page.getByRole('switch', { checked: true })).toHaveAccessibleName('Bodyweight');
  await expect(page.getByText(`Coach and ${EXERCISES.length} videos are on this device`)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Bodyweight' }).click();
  await expect(page.getByText('Keep at least one kind of equipment on')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Bodyweight' })).toBeChecked();

  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Coach' })).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Plans');
  await expect(page.getByText('No saved plans yet')).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByText('No workouts yet')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Coach' })).toBeVisible();
});

test.describe('with no model', () => {
  test.use({ hasModel: false });

  test('Check 12: Coach says that it is unavailable, and Library still plays videos', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Coach unavailable on this device')).toBeVisible();
    await button(page, 'Continue').click();
    await expect(page.getByRole('heading', { name: 'Coach' })).toBeVisible();
    await button(page, 'Try again').click();
    await expect(page.getByText('Coach unavailable on this device')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await expectAccessible(page);

    await openTab(page, 'Library');
    await page.getByTestId('exercise-tile').first().click();
    await expectPlaying(page);
  });

  test('an old card flags what the equipment no longer allows, and still starts', async ({ page }) => {
    await openApp(page, { chat: [userMessage('ask', 'push day'), cardMessage('card', 'Push Day')] });
    await expect(page.getByTestId('plan-item').first()).toContainText('Needs Free Weights, Bench');
    await button(page, 'Start Push Day').click();
    await expect(button(page, 'Add set, Push-Up')).toBeVisible();
  });
});
