import { followUpsOf, isUnfinished, linesOf, turnsOf } from './thread';

const user = id => ({ id, role: 'user', status: 'done' });
const coach = (id, extra) => ({ id, role: 'coach', status: 'done', ...extra });
const cardLasting = (minutes, changes = []) =>
  coach('card', {
    planDraft: { items: [{ sets: 1, targetSeconds: minutes * 60, restSec: 0 }] },
    card: { changes },
  });

it('groups each request with all of its replies, and loses no message', () => {
  const turns = turnsOf([coach('a'), user('b'), coach('c'), coach('d'), user('e')]);
  expect(turns.map(({ request, replies }) => [request?.id, replies.map(({ id }) => id)])).toEqual([
    [undefined, ['a']],
    ['b', ['c', 'd']],
    ['e', []],
  ]);
});

it('counts a request with no reply, or a stopped one, as unfinished', () => {
  const turns = turnsOf([user('a'), user('b'), coach('c', { status: 'stopped' }), user('d'), coach('e')]);
  expect(turns.map(isUnfinished)).toEqual([true, true, false]);
});

it('offers only follow-ups that make sense for the card', () => {
  expect(followUpsOf({ replies: [cardLasting(20)] })).toEqual(['harder', 'easier', 'shorter', 'different']);
  expect(followUpsOf({ replies: [cardLasting(19, ['Removed Plank'])] })).toEqual([
    'undo',
    'harder',
    'easier',
    'longer',
    'different',
  ]);
  expect(followUpsOf({ replies: [cardLasting(30), cardLasting(30)] })).toEqual([]);
  expect(followUpsOf({ replies: [coach('text')] })).toEqual([]);
});

it('tells list lines from sentences that open with a number', () => {
  expect(linesOf('Try this:\r\n\r\n1. Brace.\n• Sit back.\n2.5 kg is enough.')).toEqual([
    { text: 'Try this:', startsParagraph: false },
    { marker: '1.', text: 'Brace.', startsParagraph: true },
    { marker: '•', text: 'Sit back.', startsParagraph: false },
    { text: '2.5 kg is enough.', startsParagraph: false },
  ]);
});
