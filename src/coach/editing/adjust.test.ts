import { exercisesOn, itemOf, namesOn, savedPlan, startChat } from '../testing/conversation';

const pushA = savedPlan('Push A', [
  itemOf('Barbell Bench Press', 4, 8, 120),
  itemOf('Barbell Overhead Press'),
  itemOf('Dumbbell Lateral Raise'),
  itemOf('Bench Dip'),
]);
const mondayPull = savedPlan('Monday Pull', [
  itemOf('Barbell Deadlift', 3, 5, 180),
  itemOf('Barbell Bent-Over Row', 4, 8, 120),
  itemOf('Dumbbell Hammer Curl'),
]);
const plans = [pushA, mondayPull];

it.each([
  ['Monday Pull: rows 4x12', ['Barbell Bent-Over Row: 4 × 8 → 4 × 12']],
  [
    'take the dips out of push a and add a set to lateral raises',
    ['Removed Bench Dip', 'Dumbbell Lateral Raise: 3 × 10 → 4 × 10'],
  ],
  ['in Push A, swap the bench press for dumbbells', ['Swapped Barbell Bench Press for Dumbbell Bench Press']],
  ['Push A: sub push-ups for dips', ['Swapped Bench Dip for Push-Up']],
  ['Push A: swap dips for push-ups', ['Swapped Bench Dip for Push-Up']],
  ['Push A with push-ups instead of dips', ['Swapped Bench Dip for Push-Up']],
  ['put hammer curls first in Monday Pull', ['Moved Dumbbell Hammer Curl to position 1']],
  ['remove exercises 2 and 4 from Push A', ['Removed Barbell Overhead Press', 'Removed Bench Dip']],
  ['increase the rest on deadlifts to 4 minutes in Monday Pull', ['Barbell Deadlift: rest 180 → 240 s']],
  ['add a plank 3x45s to Monday Pull', ['Added Plank, 3 × 45 s']],
  ['rename Push A to Chest Monday', ['Renamed to Chest Monday']],
])('%s', async (text, changes) => {
  expect((await startChat({ plans }).send(text)).card.changes).toEqual(changes);
});

it('offers to update the saved plan, and leaves it as it is meanwhile', async () => {
  const before = JSON.stringify(pushA);
  const { send } = startChat({ plans });
  const reply = await send('drop the dips from Push A', 'also drop the overhead press from Push A');
  expect(reply.card.basePlanId).toBe(pushA.id);
  expect(namesOn(reply)).toEqual(['Barbell Bench Press', 'Dumbbell Lateral Raise']);
  expect(JSON.stringify(pushA)).toBe(before);
});

it('says so when nothing changed', async () => {
  const reply = await startChat({ plans }).send('drop the lunges from Push A');
  expect(reply.text).toBe('I found no lunges in this plan. Nothing changed.');
  expect(reply.planDraft.items).toEqual(pushA.items);
});

it('asks which plan when two fit, and then makes the change', async () => {
  const { send } = startChat({ plans: [pushA, { ...pushA, id: 'b', name: 'Push B' }] });
  expect((await send('remove the dips from my push workout')).text).toBe(
    'Which plan do you mean: Push A or Push B?',
  );
  expect((await send('Push B')).card).toMatchObject({ basePlanId: 'b', changes: ['Removed Bench Dip'] });
});

it('undoes one change at a time', async () => {
  const { send } = startChat({ plans });
  await send('drop the dips from Push A', 'drop the first one');
  expect(namesOn(await send('undo'))).toHaveLength(3);
  expect((await send('undo')).planDraft.items).toEqual(pushA.items);
});

it('finds bench-free moves for the same muscles when the bench is taken', async () => {
  const reply = await startChat().send('chest day', 'bench is taken');
  expect(
    exercisesOn(reply).filter(
      exercise => exercise.equipment.includes('bench') || exercise.category !== 'chest',
    ),
  ).toEqual([]);
});

it('lets an addition raise the time limit, and says so', async () => {
  const reply = await startChat().send('20 minute back workout', 'add some core');
  expect(reply.card.changes).toEqual([expect.stringMatching(/^Added/), expect.stringMatching(/^Added/)]);
  expect(reply.text).toContain('past the 20 minutes');
});

it('keeps an exercise that this version does not know', async () => {
  const imported = savedPlan('Old Plan', [
    itemOf('Push-Up'),
    itemOf('Plank'),
    { ...itemOf('Push-Up'), exerciseId: 'from_the_future' },
  ]);
  const reply = await startChat({ plans: [imported] }).send('remove the push-ups from Old Plan');
  expect(reply.planDraft.items.map(item => item.exerciseId)).toEqual(['plank', 'from_the_future']);
});

it('swaps one row in one tap, for something that keeps the limits', async () => {
  const { send, coach, trainee } = startChat();
  const card = await send('leg day, easy on knees');
  const alternatives = coach.alternatives(card, 1, trainee);
  expect(alternatives.length).toBeGreaterThan(1);
  expect(
    alternatives.filter(exercise => exercise.loads.includes('knee') || exercise.category !== 'legs'),
  ).toEqual([]);
  const swapped = coach.swap(card, 1, alternatives[0].id, trainee);
  expect(namesOn(swapped)).toEqual(namesOn(card).with(1, alternatives[0].name));
});

it.each([
  ['add bench press 5x5 to Push A', ['Barbell Bench Press: 4 × 8 → 5 × 5']],
  ['add lateral raises 4x15 to Push A', ['Dumbbell Lateral Raise: 3 × 10 → 4 × 15']],
  [
    'turn Push A into supersets',
    ['Barbell Bench Press: rest 120 → 15 s', 'Dumbbell Lateral Raise: rest 60 → 15 s'],
  ],
])('keeps the rows that are there: %j', async (text, changes) => {
  expect((await startChat({ plans }).send(text)).card.changes).toEqual(changes);
});

it.each([
  ['Push A: 90 seconds rest on everything except bench press', 3, /^(?!Barbell Bench).*rest 60 → 90/],
  ['Push A is too easy, bump up the reps', 4, /: \d × \d+ → \d × \d+$/],
  ['in Push A keep the first 2 and drop the rest', 2, /^Removed/],
])('%j makes just the changes meant', async (text, count, change) => {
  expect((await startChat({ plans }).send(text)).card.changes).toEqual(
    Array(count).fill(expect.stringMatching(change)),
  );
});

it('never takes a weight for reps', async () => {
  const reply = await startChat({ plans }).send('increase the bench weight in Push A to 85');
  expect([reply.planDraft, reply.text]).toEqual([undefined, expect.stringContaining('not weights')]);
});
