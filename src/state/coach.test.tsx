import { engine, model } from '@/shell/testing/model';
import { cardMessage, coachMessage, samplePlan, userMessage } from '@/shell/testing/samples';
import { CHAT_PAGE } from '@/storage/thread';
import { EQUIPMENT } from '@/training/equipment';
import { DEFAULT_SETTINGS } from '@/training/records';
import { deleteAllData, replaceAllData } from './allData';
import { chatForCoach, getChat, showEarlierChat } from './chat';
import { saveCards } from './chatCards';
import { alternativesFor, clearChat, sendToCoach, stopCoach, swapItem } from './coach';
import { readMessages } from './messages';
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

beforeEach(async () => {
  await seed();
  getChat();
});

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
    await interrupt();
    await replies;
    expect(getChat().map(({ id }) => id)).toEqual(ids);
  });

  it('keeps the thread’s identity through a write to other data', async () => {
    await seed({ chat: [userMessage('ask', 'arms')] });
    const before = getChat();
    updateSettings({ unit: 'lb' });
    expect(getChat()).toBe(before);
  });
});

describe('a long chat', () => {
  const requests = count =>
    Array.from({ length: count }, (_, serial) => userMessage(`ask-${serial}`, 'arms'));

  it('goes to the coach whole until a reply carries its memory, and then as its last 40 messages', async () => {
    await seed({ chat: requests(100) });
    expect(chatForCoach()).toHaveLength(100);
    await sendToCoach('I have chest pain');
    expect(chatForCoach()).toEqual(readMessages().slice(-40));
  });

  it('is shown a page at a time, and a new message pushes none out', async () => {
    const chat = requests(CHAT_PAGE * 2 + 5);
    await seed({ chat });
    expect(getChat()).toEqual(chat.slice(-CHAT_PAGE));
    await sendToCoach('I have chest pain');
    expect(getChat().slice(0, -2)).toEqual(chat.slice(-CHAT_PAGE));
    showEarlierChat();
    expect(getChat().slice(0, -2)).toEqual(chat.slice(5));
    showEarlierChat();
    expect(getChat()).toEqual(readMessages());
    await seed({ chat: requests(1000) });
    expect(getChat()).toHaveLength(CHAT_PAGE);
  });

  it('shows the replies to one request together or not at all', async () => {
    const later = requests(CHAT_PAGE - 1);
    await seed({
      chat: [userMessage('week', 'two days'), coachMessage('one', '1'), coachMessage('two', '2'), ...later],
    });
    expect(getChat()).toEqual(later);
  });

  it('swaps on a card that is beyond the coach’s reach, and saves it', async () => {
    await seed({ chat: [cardMessage('card', 'Push Day'), ...requests(100)] });
    await sendToCoach('I have chest pain');
    const [card] = readMessages();
    const [alternative] = alternativesFor(card, 1);
    swapItem(card, 1, alternative.id);
    saveCards([card], 'asNew');
    expect(getPlans().map(({ items }) => items[1].exerciseId)).toEqual([alternative.id]);
  });
});

describe('saving a card', () => {
  it('saves once however often it is tapped, and again after that plan is deleted', async () => {
    await seed({ chat: [cardMessage('card', 'Push Day')] });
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
  ])('with "%s" over a saved plan leaves %j', async (mode, expected) => {
    const base = samplePlan({ items: samplePlan().items.slice(0, 1) });
    await seed({ plans: [base], chat: [cardMessage('card', 'Push A', { basePlanId: base.id })] });
    saveCards(getChat(), mode);
    expect(getPlans().map(({ name, items }) => [name, items.length])).toEqual(expected);
  });

  it('never cuts an emoji in two to make a name unique', async () => {
    const name = `${'a'.repeat(57)}💪b`;
    await seed({ plans: [samplePlan({ name })], chat: [cardMessage('card', name)] });
    saveCards(getChat(), 'asNew');
    expect(planNames()).toEqual([name, `${'a'.repeat(57)} 2`]);
  });

  it('offers to update the saved plan after a swap, and changes it only then', async () => {
    await seed({ chat: [cardMessage('card', 'Push Day')] });
    saveCards(getChat(), 'asNew');
    const [alternative] = alternativesFor(getChat()[0], 1);
    swapItem(getChat()[0], 1, alternative.id);
    expect(getPlans()[0].items[1].exerciseId).toBe('push_up');
    saveCards(getChat(), 'update');
    expect(getPlans().map(({ items }) => items[1].exerciseId)).toEqual([alternative.id]);
  });
});
