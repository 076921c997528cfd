import { exerciseNamed } from '../language/mentions';
import { finishedSession, startChat } from '../testing/conversation';
import { PHRASES } from '../vocabulary/vocabulary';
import { converted, estimatedMax } from './sums';

it.each([
  ['how many sets of curls should I do', /3 × 12 reps/],
  ['how often should I deadlift', /1 or 2 times a week/],
  ['can I deadlift and squat on the same day', /can share a day/],
  ['how much should I squat as a beginner', /empty bar/],
  ['my bench has been stuck at 80kg for months', /10% off/],
  ['how do I increase my deadlift', /smallest step/],
  ['are crunches enough for abs', /none is enough alone/],
  ['are squats bad for your knees', /does load your knees/],
  ['what can I do instead of leg press', /Instead of the leg press, try Goblet Squat/],
  ['substitute for seated cable row', /Instead of the cable row, try .*Row/],
  ['what is my 1RM if I can bench 80kg for 8', /near 101 kg/],
  ['convert 225 lb to kg', /102\.1 kg/],
  ['hola, quiero una rutina de piernas', /only English/],
  ['тренировка ног', /only English/],
])('answers %j with an empty log', async (question, answer) => {
  expect((await startChat().send(question)).text).toMatch(answer);
});

it('takes a load from the log when there is one', async () => {
  const sessions = [finishedSession(3, 'Barbell Back Squat', [[100, 5]])];
  expect((await startChat({ sessions }).send('what weight should I use for squats')).text).toMatch(
    /Try 100 kg/,
  );
});

it.each([
  ['225 x 5', '225 kg for 5 puts your one-rep max near 263 kg'],
  ['my 1 rm from 5 reps at 135 lb', '135 lb for 5 puts your one-rep max near 158 lb'],
  ['62.5 kg for 1', '62.5 kg for 1 puts your one-rep max near 63 kg'],
  ['40 kg for 25', 'A set of over 12 reps'],
])('estimates a max from %j', (text, start) => expect(estimatedMax(text, 'kg')).toContain(start));

it('does no sum without its numbers', () => {
  expect([estimatedMax('whats my 1 rm for 100 kg', 'kg'), converted('kg to lb')]).toEqual([
    undefined,
    undefined,
  ]);
});

it('has a real move for each machine', () => {
  const names = PHRASES().flatMap(({ concept }) => concept.nearest ?? []);
  expect(names.length).toBeGreaterThan(0);
  expect(names.filter(name => !exerciseNamed(name))).toEqual([]);
});

it.each([
  ['what is my streak', /2 weeks in a row, and 2 days in a row/],
  ['which muscles am I neglecting', /no sets for back, shoulders, arms and core/],
  ['what is my estimated 1 rep max on squat', /near 117 kg/],
  ['compare this week to last week', /This week so far: 2 workouts.*\n.*Last week: 1 workout/],
])('answers %j from the log', async (question, answer) => {
  const sessions = [0, 1, 7, 30].map(days =>
    finishedSession(days, days === 1 ? 'Barbell Bench Press' : 'Barbell Back Squat', [[100, 5]]),
  );
  expect((await startChat({ sessions }).send(question)).text).toMatch(answer);
});
