import { findExercise } from '@/catalog/catalog';
import { createNodeEngine } from '@/engines/node';
import { EQUIPMENT, passesEquipment } from '@/training/equipment';
import { t } from '@/wording';
import { TEST_MODEL } from '../tools/models/manifest';
import { obtainModel } from '../tools/models/obtain';
import { button, expectPlaying } from './support/app';
import { ask } from './support/coach';
import { expect, test as scripted } from './support/test';

const test = scripted.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  engine: async ({}, use) => {
    const { path } = await obtainModel(process.env.CHALKLINE_MODEL ?? TEST_MODEL);
    const engine = createNodeEngine({ modelPath: path });
    await use(engine);
    await engine.release();
  },
});

// One model at a time, with room for its first download.
test.describe.configure({ mode: 'default', timeout: 600_000 });

for (const [setup, equipment] of Object.entries({
  'Bodyweight only': ['bodyweight'],
  'all equipment': EQUIPMENT,
})) {
  test(`Check 3: the real model plans a 30-minute leg day that spares the knees, on ${setup}`, async ({
    page,
    engine,
  }) => {
    expect(await engine.isAvailable()).toBe(true);
    await page.goto('/');
    for (const kind of equipment.filter(kind => kind !== 'bodyweight')) {
      await page.getByRole('switch', { name: t(`exercise.equipment.${kind}`) }).click();
    }
    await button(page, 'Continue').click();

    const generated = page.waitForResponse('**/coach/generate');
    const { planDraft, status } = await ask(page, '30-minute leg day, easy on knees', 100_000);
    expect([status, (await generated).ok()]).toEqual(['done', true]);
    const [, count, minutes] = /(\d+) exercises\D+(\d+) min/.exec(
      await page.getByTestId('plan-size').textContent(),
    );
    expect(Number(count)).toBe(planDraft.items.length);
    expect(Number(count)).toBeGreaterThanOrEqual(3);
    expect(Number(minutes)).toBeLessThanOrEqual(33);

    for (const exercise of planDraft.items.map(({ exerciseId }) => findExercise(exerciseId))) {
      expect(exercise).toMatchObject({ category: 'legs', loads: expect.not.arrayContaining(['knee']) });
      expect(passesEquipment(exercise, equipment)).toBe(true);
      await button(page, `${exercise.name}, open demo`).click();
      await expect(page.getByRole('heading', { name: exercise.name, exact: true })).toBeVisible();
      expect(await expectPlaying(page)).toContain(`/${exercise.id}.`);
      await button(page, 'Back').click();
    }
  });
}
