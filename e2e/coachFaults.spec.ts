import { button, openApp } from './support/app';
import { ask, latestTurn, planJson, reply, send } from './support/coach';
import { expect, test } from './support/test';

const REQUEST = '20 minute leg day';
const SOUND_PLAN = planJson(['Bodyweight Squat', 'Glute Bridge', 'Standing Calf Raise']);
const SOUND_TEXT = JSON.stringify(SOUND_PLAN);
const CUT_OFF = SOUND_TEXT.slice(0, SOUND_TEXT.indexOf('Glute') + 3);
const NEVER = { delayMs: 600_000 };

/** No card, no raw output, and the next request works. */
async function expectTextOnlyThenRecovery(page, model) {
  await expect(latestTurn(page).getByTestId('reply')).toBeVisible();
  await expect(latestTurn(page)).not.toContainText(/[{}]|exerciseName/);
  await expect(page.getByTestId('plan-card')).toHaveCount(0);
  model.reply = { json: SOUND_PLAN };
  await ask(page, REQUEST);
  await expect(latestTurn(page).getByTestId('plan-card')).toContainText('Glute Bridge');
}

const FAULTS = [
  { name: 'garbage', output: '}{ lorem ### {"exerciseName' },
  { name: 'cut-off JSON', output: CUT_OFF },
  { name: 'only invented names', output: { json: planJson(['Moon Hop', 'Quantum Wobble']) } },
  {
    name: 'a throw',
    output: { text: CUT_OFF, throws: new Error('Out of memory') },
    status: 'error',
    shown: 'Did not finish',
  },
  { name: 'the 800-token limit', output: CUT_OFF + ' '.repeat(4000), status: 'stopped', shown: 'Stopped' },
];

for (const { name, output, status, shown } of FAULTS) {
  test(`${name} ends in text alone, and the chat goes on`, async ({ page, model }) => {
    model.reply = output;
    await openApp(page);
    const message = await ask(page, REQUEST);
    if (status) {
      expect(message.status).toBe(status);
      await expect(page.getByText(shown, { exact: true })).toBeVisible();
    }
    await expectTextOnlyThenRecovery(page, model);
  });
}

test('invented names and missing equipment are dropped and counted', async ({ page, model }) => {
  model.reply = { json: planJson(['Bodyweight Squat', 'Moon Hop', 'Barbell Back Squat', 'Glute Bridge']) };
  await openApp(page);
  await ask(page, REQUEST);
  await expect(page.getByText('2 items removed')).toBeVisible();
  await expect(page.getByTestId('plan-card')).not.toContainText(/Moon|Barbell|99 min/);
});

test('the 90-second limit ends in an error', async ({ page, model, engine }) => {
  model.reply = NEVER;
  await page.clock.install();
  await openApp(page);
  await send(page, REQUEST);
  await expect.poll(() => engine.requests.length).toBe(1);
  await page.clock.fastForward(60_000);
  await expect(page.getByText('Generating…')).toBeVisible();
  await page.clock.fastForward(30_000);
  expect((await reply(page)).status).toBe('error');
  await expectTextOnlyThenRecovery(page, model);
});

test('Stop before the first token keeps a stopped reply', async ({ page, model }) => {
  model.reply = NEVER;
  await openApp(page);
  await send(page, REQUEST);
  await button(page, 'Stop').click();
  expect((await reply(page)).status).toBe('stopped');
  await expectTextOnlyThenRecovery(page, model);
});

test('Stop after the first row leaves no card posing as complete', async ({ page, model }) => {
  model.reply = { text: CUT_OFF + ' '.repeat(2000), tokenDelayMs: 30 };
  await openApp(page);
  await send(page, REQUEST);
  await expect(page.getByTestId('pending-reply')).toContainText('Bodyweight Squat');
  await button(page, 'Stop').click();
  expect((await reply(page)).status).toBe('stopped');
  await expectTextOnlyThenRecovery(page, model);
});

test('a reply cut off by closing the app shows as stopped, and can be asked again', async ({
  page,
  model,
}) => {
  model.reply = NEVER;
  await openApp(page);
  await send(page, REQUEST);
  await expect(page.getByText('Generating…')).toBeVisible();
  // Aborting the request first would let the page store an error, which a killed app cannot do.
  const relaunched = await page.context().newPage();
  await page.close();
  await relaunched.goto('/');
  await expect(relaunched.getByText('Stopped', { exact: true })).toBeVisible();
  model.reply = { json: SOUND_PLAN };
  await button(relaunched, 'Try again').click();
  await expect(relaunched.getByTestId('plan-card')).toBeVisible();
});
