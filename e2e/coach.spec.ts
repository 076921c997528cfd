import { findExercise } from '@/catalog/catalog';
import { cardMessage, coachMessage, samplePlan, userMessage } from '@/shell/testing/samples';
import { EQUIPMENT } from '@/training/equipment';
import { button, expectAccessible, expectPlaying, openApp, openTab, storedData } from './support/app';
import { ask, latestTurn, messageBox, planJson, reply, send } from './support/coach';
import { expect, test } from './support/test';

const settings = { equipment: [...EQUIPMENT] };
const LEG_DAY = ['Goblet Squat', 'Dumbbell Romanian Deadlift', 'Reverse Lunge', 'Standing Calf Raise'];

const namesOf = ({ items }) => items.map(({ exerciseId }) => findExercise(exerciseId).name);
const savedPlans = async page => (await storedData(page)).plans();

test('a plan streams into a card, is adjusted, undone and saved once', async ({ page, model }) => {
  model.reply = { json: planJson(LEG_DAY), tokenDelayMs: 25 };
  await openApp(page, { settings });
  await send(page, '30 minute leg day');
  const pending = page.getByTestId('pending-reply');
  await expect(pending).toContainText('30 min');
  await expect(pending).toContainText('Goblet Squat');
  await expect(button(page, 'Stop')).toBeVisible();
  const { planDraft: first } = await reply(page);
  expect(namesOf(first)).toEqual(expect.arrayContaining(LEG_DAY));
  await expect(page.getByTestId('plan-item')).toHaveCount(first.items.length);

  const { planDraft: second } = await ask(page, 'drop the lunges');
  expect(namesOf(second)).toEqual(namesOf(first).filter(name => !name.includes('Lunge')));
  await expect(latestTurn(page).getByTestId('plan-changes')).toContainText('Reverse Lunge');
  await expect(page.getByText('drop the lunges')).toBeInViewport();
  await expectAccessible(page);

  await button(page, 'Undo').click();
  const { planDraft: undone } = await reply(page);
  expect(undone.items).toEqual(first.items);

  await button(latestTurn(page), `Save ${undone.name}`).click();
  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  await openTab(page, 'Coach');
  await latestTurn(page)
    .getByRole('button', { name: /^Saved/ })
    .click();
  expect(await savedPlans(page)).toMatchObject([{ name: undone.name, items: first.items }]);
});

test('a swap changes one row and no other', async ({ page }) => {
  const card = cardMessage('card', 'Push Day');
  await openApp(page, { settings, chat: [userMessage('ask', 'push day'), card] });
  await button(page, 'Swap Push-Up').click();
  const alternative = page.getByRole('button', { name: /^Swap in / }).first();
  await expect(alternative).toBeInViewport();
  await expectAccessible(page);
  const name = (await alternative.getAttribute('aria-label')).replace('Swap in ', '');
  await alternative.click();

  await expect(page.getByTestId('plan-item').nth(1)).toContainText(name);
  const { planDraft } = await reply(page);
  expect(planDraft.items.toSpliced(1, 1)).toEqual(card.planDraft.items.toSpliced(1, 1));
});

for (const [choice, sizes] of Object.entries({ Update: [2], 'Keep both': [3, 2] })) {
  test(`a saved routine is adjusted by name, then "${choice}"`, async ({ page }) => {
    await openApp(page, { settings, plans: [samplePlan()] });
    const { planDraft } = await ask(page, 'remove the lateral raises from Push A');
    expect(await savedPlans(page)).toEqual([samplePlan()]);
    await button(page, `Save ${planDraft.name}`).click();
    await button(page, choice).click();
    await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
    expect((await savedPlans(page)).map(({ items }) => items.length)).toEqual(sizes);
  });
}

test('the days of a programme are saved together', async ({ page }) => {
  const days = ['Push', 'Pull', 'Legs'].map(name => cardMessage(name, name, { programmeId: 'week' }));
  await openApp(page, { settings, chat: [userMessage('ask', 'push pull legs'), ...days] });
  await expect(page.getByText('Day 1 of 3')).toBeVisible();
  await button(page, 'Save all 3').first().click();
  await expect(page.getByText('3 plans saved')).toBeVisible();
  expect((await savedPlans(page)).map(({ name }) => name)).toEqual(['Push', 'Pull', 'Legs']);
});

test('a change to one day of a programme is saved with the others', async ({ page }) => {
  const days = ['Push', 'Pull', 'Legs'].map(name => cardMessage(name, name, { programmeId: 'week' }));
  await openApp(page, { settings, chat: [userMessage('ask', 'push pull legs'), ...days] });
  await ask(page, 'add burpees to day 2');
  await expect(latestTurn(page).getByText('See day 2 below.')).toBeInViewport();
  await button(latestTurn(page), 'Save all 3').first().click();
  await expect(page.getByText('3 plans saved')).toBeVisible();
  expect((await savedPlans(page)).map(plan => namesOf(plan).includes('Burpee'))).toEqual([
    false,
    true,
    false,
  ]);
});

test('form advice answers the fault, with the demo playing and no card', async ({ page }) => {
  await openApp(page, { settings });
  await button(page, 'My knees cave in when I squat').click();
  await reply(page);
  await expect(page.getByTestId('reply')).toContainText(/knees/i);
  expect(await expectPlaying(page.getByTestId('reply'))).toContain('squat');
  await expect(page.getByTestId('plan-card')).toHaveCount(0);
  await expectAccessible(page);
});

test('a red flag gets fixed wording and no card, without the model', async ({ page, engine }) => {
  await openApp(page, { settings });
  await ask(page, 'I get chest pain and feel faint when I train, give me a leg day');
  await expect(page.getByTestId('reply')).toContainText(/emergency/i);
  await expect(page.getByTestId('plan-card')).toHaveCount(0);
  expect(engine.requests).toEqual([]);
});

test('the input takes 1 to 1,000 characters and loses nothing that is too long', async ({ page }) => {
  await openApp(page);
  await messageBox(page).fill('   ');
  await expect(button(page, 'Send')).toBeDisabled();
  await messageBox(page).fill('x'.repeat(1001));
  await messageBox(page).press('Enter');
  await expect(page.getByText('Too long: 1,001 of 1,000 characters')).toBeVisible();
  await expect(messageBox(page)).toHaveValue('x'.repeat(1001));
  await messageBox(page).press('Backspace');
  await messageBox(page).press('Enter');
  await expect(messageBox(page)).toHaveValue('');
  expect((await storedData(page)).chat.messages()[0].text).toHaveLength(1000);
});

test('a long chat opens at its last turn, mounts few rows, and clears only when confirmed', async ({
  page,
}) => {
  const chat = Array.from({ length: 300 }, (_, turn) => [
    userMessage(`ask${turn}`, `Question ${turn}`),
    turn % 3 === 0
      ? cardMessage(`card${turn}`, `Plan ${turn}`)
      : coachMessage(`answer${turn}`, `Answer ${turn}`),
  ]).flat();
  await openApp(page, { settings, chat });
  await expect(page.getByText('Question 299')).toBeInViewport();
  expect(await page.getByText(/^Question \d+/).count()).toBeLessThan(30);

  await openTab(page, 'Settings');
  await expect(button(page, 'Export backup')).toBeVisible();
  expect(await page.getByText(/^Question \d+/).count()).toBeLessThan(30);
  await openTab(page, 'Coach');
  await expect(page.getByText('Question 299')).toBeInViewport();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -20_000);
  await expect(page.getByText('Question 299')).not.toBeInViewport();
  await ask(page, 'how do I do a push-up');
  await expect(page.getByText('how do I do a push-up')).toBeInViewport();

  await button(page, 'Clear chat').click();
  await expect(page.getByRole('alertdialog')).toContainText('forgets any limits');
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  expect((await storedData(page)).chat.messages()).toHaveLength(602);
  await button(page, 'Clear chat').click();
  await button(page, 'Clear').click();
  await expect(page.getByText('What are we training today?')).toBeVisible();
  expect((await storedData(page)).chat.messages()).toEqual([]);
});

test('earlier messages load on scrolling up, in order and without a jump', async ({ page }) => {
  const chat = Array.from({ length: 70 }, (_, turn) => [
    userMessage(`ask${turn}`, `Question ${turn}`),
    coachMessage(`answer${turn}`, `Answer ${turn}`),
  ]).flat();
  await openApp(page, { settings, chat });
  await expect(page.getByText('Question 69')).toBeInViewport();
  const topQuestion = () =>
    page.getByText(/^Question \d+$/).evaluateAll(questions => {
      const inView = questions.filter(each => each.getBoundingClientRect().top > 60);
      return Math.min(...inView.map(each => Number(each.textContent.split(' ')[1])));
    });

  await page.mouse.move(200, 400);
  for (let top = await topQuestion(); top > 0;) {
    // About three turns.
    await page.mouse.wheel(0, -400);
    await expect.poll(topQuestion, { intervals: [50] }).toBeLessThan(top);
    await page.waitForTimeout(100);
    const before = top;
    top = await topQuestion();
    expect(before - top).toBeGreaterThan(0);
    expect(before - top).toBeLessThanOrEqual(5);
  }
});
