import { namesOn, startChat } from '../testing/conversation';

async function afterProgramme(...texts) {
  const { send, sendAll } = startChat();
  const before = await sendAll('3-day push pull legs, 30 minutes each');
  await send(...texts.slice(0, -1));
  return { before, after: await sendAll(texts.at(-1)) };
}
const changedDays = days => days.flatMap((day, index) => (day.card.changes.length > 0 ? index + 1 : []));

it.each([
  [['make day 2 shorter'], [2]],
  [['make the push day harder'], [1]],
  [['add planks to the last day'], [3]],
  [['make days 1 and 3 20 minutes'], [1, 3]],
  [['swap the squats'], [3]],
  [['add concentration curls'], [2]],
  [['make them all 45 minutes'], [1, 2, 3]],
  [['remove the second one', 'day 1'], [1]],
])('%j changes only the days meant, and gives the programme whole', async (texts, days) => {
  const { before, after } = await afterProgramme(...texts);
  expect(changedDays(after)).toEqual(days);
  expect(after.map(day => day.planDraft.name)).toEqual(before.map(day => day.planDraft.name));
  expect(new Set(after.map(day => day.card.programmeId)).size).toBe(1);
  for (const [index, day] of after.entries())
    if (!days.includes(index + 1)) expect(day.planDraft.items).toEqual(before[index].planDraft.items);
});

it('undoes a change to every day', async () => {
  const { before, after } = await afterProgramme('make it 45 minutes', 'undo');
  expect(after.map(day => day.planDraft.items)).toEqual(before.map(day => day.planDraft.items));
});

it('plans afresh for another number of days, in the same time', async () => {
  const { after } = await afterProgramme('make it 4 days');
  expect(after.map(day => day.card.understood.includes('30 min'))).toEqual([true, true, true, true]);
});

it('takes "a leg day" for a new workout', async () => {
  const { after } = await afterProgramme('give me a leg day for tomorrow');
  expect(after).toHaveLength(1);
  expect(namesOn(after[0]).join()).toMatch(/Squat/);
});

it.each([
  [['remove leg day'], ['1: Push', '2: Pull']],
  [['swap day 1 and day 2'], ['1: Pull', '2: Push', '3: Legs']],
  [['add a cardio day'], ['1: Push', '2: Pull', '3: Legs', '4: Cardio']],
  [
    ['remove day 1', 'undo'],
    ['1: Push', '2: Pull', '3: Legs'],
  ],
])('%j changes the days themselves', async (texts, names) => {
  const { after } = await afterProgramme(...texts);
  expect(after.map(day => day.planDraft.name)).toEqual(names.map(name => `PPL, Day ${name}`));
});
