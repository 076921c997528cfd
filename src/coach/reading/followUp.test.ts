import { findExercise } from '@/catalog/catalog';
import { finishedSession, itemOf, namesOn, savedPlan, startChat } from '../testing/conversation';

const plans = [
  savedPlan('Push A', [
    itemOf('Barbell Bench Press', 4, 8, 120),
    itemOf('Barbell Overhead Press'),
    itemOf('Dumbbell Lateral Raise', 3, 15, 75),
  ]),
];
const changesAfter = async (...texts) => (await startChat({ plans }).send(...texts)).card.changes;

it.each([
  [['make the bench in Push A 5x5', 'and overhead press too'], 'Barbell Overhead Press: 3 × 10 → 5 × 5'],
  [['add face pulls to Push A', 'make it 4 sets'], 'Band Face Pull: 3 × 12 → 4 × 12'],
  [['add dips to Push A', 'put them first'], expect.stringMatching(/^Moved .*Dip to position 1/)],
  [['show me Push A', 'remove the lateral raises'], 'Removed Dumbbell Lateral Raise'],
  [['show me Push A', 'how do I do lateral raises?', 'remove it'], 'Removed Dumbbell Lateral Raise'],
])('%j leans on the turn before', async (texts, change) =>
  expect(await changesAfter(...texts)).toEqual([change]),
);

it('brings back the very row that went', async () => {
  const reply = await startChat({ plans }).send('remove lateral raises from Push A', 'add them back');
  expect(reply.planDraft.items[2]).toMatchObject(plans[0].items[2]);
  expect(reply.text).not.toMatch(/found no/);
});

it('asks the last question of another lift', async () => {
  const sessions = [
    finishedSession(1, 'Barbell Bench Press', [[80, 8]]),
    finishedSession(4, 'Barbell Back Squat', [[100, 5]]),
  ];
  const { send } = startChat({ sessions });
  expect((await send('what did I bench last time?', 'and squat?')).text).toMatch(
    /last Barbell Back Squat .* 100 kg/,
  );
});

it('undoes past a turn that changed nothing, and all the way when asked', async () => {
  const edits = ['make Push A harder', 'remove the lateral raises'];
  expect(namesOn(await startChat({ plans }).send(...edits, 'remove the lunges', 'undo'))).toHaveLength(3);
  expect((await startChat({ plans }).send(...edits, 'go back to the original')).planDraft.items).toEqual(
    plans[0].items,
  );
});

it('gives the named row the last word', async () => {
  expect(await changesAfter('in Push A do 3x5 on bench, 3x12 on the rest')).toEqual([
    'Barbell Bench Press: 4 × 8 → 3 × 5',
    'Barbell Overhead Press: 3 × 10 → 3 × 12',
    'Dumbbell Lateral Raise: 3 × 15 → 3 × 12',
  ]);
});

it('sets no time limit with "shorter"', async () => {
  expect((await startChat().send('chest day', 'make it shorter', 'add push ups and dips')).text).not.toMatch(
    /you had set/,
  );
});

it('recalls a limit when asked about a move', async () => {
  const { text } = await startChat().send('I’m pregnant', 'can I do crunches?');
  expect(text).toMatch(/Crunch doesn’t fit “Pregnancy”/);
});

it('keeps to the time that the trainee usually has', async () => {
  const reply = await startChat().send(
    'I only have 20 minutes to work out most days',
    'chest workout',
    'now legs',
  );
  expect(reply.card.understood).toContain('20 min');
});

it.each([
  [
    ['chest day with dumbbell flyes', 'what can I do instead of flyes?', 'the second one'],
    /^Swapped Dumbbell .*Fly for /,
  ],
  [['add dips to Push A', 'no, a different one'], /^Swapped .*Dip for /],
  [['remove the lateral raises from Push A', 'actually keep them'], /^Added Dumbbell Lateral Raise, 3 × 15/],
  [['make the bench in Push A 3 sets of 10', 'and 3 minutes rest'], /^Barbell Bench Press: rest 120 → 180/],
])('%j is about one row', async (texts, change) => {
  expect(await changesAfter(...texts)).toEqual([expect.stringMatching(change)]);
});

it('carries a pain from a question about form into the stand-ins', async () => {
  const reply = await startChat().send('my knee hurts when I do lunges', 'what can I do instead?');
  expect(reply.exerciseIds.map(findExercise).filter(exercise => exercise.loads.includes('knee'))).toEqual([]);
});

it('keeps a limit while the joint is only a bit better', async () => {
  const reply = await startChat().send('I have a bad knee', 'my knee is a bit better', 'leg day');
  expect(reply.card.understood).toContain('Easy on knees');
});

it('keeps the goal when only the days change', async () => {
  const { send, sendAll } = startChat();
  await send('I want to lose weight');
  const days = await sendAll('I can do 4 days');
  expect(days.map(day => day.card.understood.includes('Fat loss'))).toEqual([true, true, true, true]);
});

it.each([
  [['swap the bench press in Push A for push ups', 'put the bench press back, also I just fainted']],
  [['3-day push pull legs', 'remove the second one', 'day 1, I just fainted']],
])('loses no warning sign in spelling out %j', async texts => {
  expect((await startChat({ plans }).send(...texts)).text).toMatch(/emergency number/);
});

it.each(['make them 12 each leg', 'make them 12 each side', 'make the forward lunge 12 reps per leg'])(
  'counts both sides, and changes one row, for %j',
  async text => {
    expect(await changesAfter('add forward lunges 3x16 to Push A', text)).toEqual([
      'Forward Lunge: 3 × 16 → 3 × 24',
    ]);
  },
);
