import { engine, model } from '@/shell/testing/model';
import { cardMessage, samplePlan, userMessage } from '@/shell/testing/samples';
import { EQUIPMENT } from '@/training/equipment';
import { DEFAULT_SETTINGS } from '@/training/records';
import { deleteAllData, replaceAllData } from './allData';
import { chatForCoach, getChat } from './chat';
import { saveCards } from './chatCards';
import { alternativesFor, clearChat, sendToCoach, stopCoach, swapItem } from './coach';
import { deletePlan, getPlans } from './plans';
import { updateSettings } from './settings';

const settings = { ...DEFAULT_SETTINGS, equipment: [...EQUIPMENT] };
const seed = records => replaceAllData({ settings, plans: [], sessions: [], chat: [], ...records });
const planNames = () => getPlans().map(({ name }) => name);

/** Resolves once the model is at work on the request. */
async function startSlowReply() {
  model.reply = { delayMs: 60_000 };
  const asked = engine.requests.length;
  const replies = sendToCoach('30 minute leg day');
  while (engine.requests.length === asked) await new Promise(resolve => setTimeout(resolve));
  return { replies };
}

beforeEach(() => seed());

describe('sending', () => {
  it('refuses a blank message, and one over 1,000 characters', () => {
    expect([' \n', 'x'.repeat(1001)].map(sendToCoach)).toEqual([undefined, undefined]);
    expect(getChat()).toEqual([]);
  });

  it('takes one request at a time, and keeps a stopped reply', async () => {
    const { replies } = await startSlowReply();
    expect(sendToCoach('arms')).toBeUndefined();
    stopCoach();
    await replies;
    expect(getChat().map(({ role, status }) => `${role} ${status}`)).toEqual(['user done', 'coach stopped']);
  });

  it.each([
    ['Clear chat', clearChat, []],
    ['Delete all', deleteAllData, []],
    ['an import', () => seed({ chat: [userMessage('imported', 'arms')] }), ['imported']],
  ])('drops a reply that is under way at %s', async (_name, interrupt, ids) => {
    const { replies } = await startSlowReply();
    interrupt();
    await replies;
    expect(getChat().map(({ id }) => id)).toEqual(ids);
  });

  it('keeps the thread’s identity through a write to other data', () => {
    seed({ chat: [userMessage('ask', 'arms')] });
    const before = getChat();
    updateSettings({ unit: 'lb' });
    expect(getChat()).toBe(before);
  });
});

describe('a long chat', () => {
  const requests = count =>
    Array.from({ length: count }, (_, serial) => userMessage(`ask-${serial}`, 'arms'));

  it('goes to the coach whole until a reply carries its memory, and then as its last 40 messages', async () => {
    seed({ chat: requests(100) });
    expect(chatForCoach()).toHaveLength(100);
    await sendToCoach('I have chest pain');
    expect(chatForCoach()).toEqual(getChat().slice(-40));
  });

  it('swaps on a card that is beyond the coach’s reach, and saves it', async () => {
    seed({ chat: [cardMessage('card', 'Push Day'), ...requests(100)] });
    await sendToCoach('I have chest pain');
    const [alternative] = alternativesFor(getChat()[0], 1);
    swapItem(getChat()[0], 1, alternative.id);
    saveCards([getChat()[0]], 'asNew');
    expect(getPlans().map(({ items }) => items[1].exerciseId)).toEqual([alternative.id]);
  });
});

describe('saving a card', () => {
  it('saves once however often it is tapped, and again after that plan is deleted', () => {
    seed({ chat: [cardMessage('card', 'Push Day')] });
    const cards = getChat();
    saveCards(cards, 'asNew');
    saveCards(cards, 'asNew');
    expect(planNames()).toEqual(['Push Day']);
    deletePlan(getPlans()[0].id);
    saveCards(cards, 'asNew');
    expect(planNames()).toEqual(['Push Day']);
  });

  it.each([
    ['update', [['Push A', 3]]],
    [
      'asNew',
      [
        ['Push A', 1],
        ['Push A 2', 3],
      ],
    ],
  ])('with "%s" over a saved plan leaves %j', (mode, expected) => {
    const base = samplePlan({ items: samplePlan().items.slice(0, 1) });
    seed({ plans: [base], chat: [cardMessage('card', 'Push A', { basePlanId: base.id })] });
    saveCards(getChat(), mode);
    expect(getPlans().map(({ name, items }) => [name, items.length])).toEqual(expected);
  });

  it('offers to update the saved plan after a swap, and changes it only then', () => {
    seed({ chat: [cardMessage('card', 'Push Day')] });
    saveCards(getChat(), 'asNew');
    const [alternative] = alternativesFor(getChat()[0], 1);
    swapItem(getChat()[0], 1, alternative.id);
    expect(getPlans()[0].items[1].exerciseId).toBe('push_up');
    saveCards(getChat(), 'update');
    expect(getPlans().map(({ items }) => items[1].exerciseId)).toEqual([alternative.id]);
  });
});
