import fc from 'fast-check';
import { EXERCISES } from './catalog';
import { createSearch } from './search';

const search = createSearch(EXERCISES);
const namesFor = query => search(query).map(({ name }) => name);

it.each([
  ['pullup', 'Pull-Up'],
  ['pull-up', 'Pull-Up'],
  ['pull ups', 'Pull-Up'],
  ['press bench', 'Barbell Bench Press'],
  ['RDL', 'Barbell Romanian Deadlift'],
  ['db row', 'One-Arm Dumbbell Row'],
  ['  PRESS-UPS ', 'Push-Up'],
  ['dedlift', 'Barbell Deadlift'],
  ['romanain dedlift', 'Barbell Romanian Deadlift'],
  ['dumbell curl', 'Dumbbell Biceps Curl'],
])('puts the plain version first for "%s"', (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

it('puts every exercise first for its own name', () => {
  expect(EXERCISES.filter(exercise => search(exercise.name)[0] !== exercise).map(({ name }) => name)).toEqual(
    [],
  );
});

it.each([
  ['pullup', 'Pull-Up'],
  ['single leg romanian', 'Single-Leg Romanian Deadlift'],
  ['barbell bench press', 'Barbell Bench Press'],
])('keeps the exercise in the results at each keystroke of "%s"', (query, name) => {
  const keystrokes = [...query].map((_, index) => query.slice(0, index + 1));
  expect(keystrokes.filter(typed => !namesFor(typed).includes(name))).toEqual([]);
});

it('lists ab work before abduction for "abs"', () => {
  expect(
    search('abs')
      .slice(0, 10)
      .map(({ primaryMuscles }) => primaryMuscles.includes('abs')),
  ).not.toContain(false);
});

it('finds nothing for nonsense, and takes any text without repeats', () => {
  expect(['', '???', 'qwzx plmk'].flatMap(namesFor)).toEqual([]);
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 80 }),
      query => new Set(search(query)).size === search(query).length,
    ),
    { seed: 1 },
  );
});
