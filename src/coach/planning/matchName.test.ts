import { EQUIPMENT } from '@/training/equipment';
import { trimToLimit } from './fit';
import { matchName } from './matchName';

it.each([
  ['Push-Up', 'Push-Up'],
  ['PUSH UPS', 'Push-Up'],
  ['RDLs', 'Barbell Romanian Deadlift'],
  ['Bench Press (Dumbbell)', 'Dumbbell Bench Press'],
  ['Slow Barbell Back Squat', 'Barbell Back Squat'],
  ['Flying Zebra Curl', undefined],
  ['', undefined],
])('matches %j', (name, expected) => expect(matchName(name, EQUIPMENT)?.name).toBe(expected));

it('never matches by adding a riskier word', () => {
  expect(matchName('Wall Push-Ups Variation', EQUIPMENT)?.name).toBe('Wall Push-Up');
  expect(matchName('Barbell Neck Press', EQUIPMENT)?.name ?? '').not.toMatch(/behind/i);
});

const lasting = minutes => ({ sets: 1, targetSeconds: minutes * 60, restSec: 0 });

it('keeps a 33-minute plan whole when the trainee asked for 30, and trims one a minute longer', () => {
  expect(trimToLimit([lasting(20), lasting(13)], 30)).toHaveLength(2);
  expect(trimToLimit([lasting(20), lasting(14)], 30)).toEqual([lasting(20)]);
});

it('shrinks the only item instead of dropping it', () => {
  expect(trimToLimit([{ sets: 5, targetReps: 5, restSec: 300 }], 15)).toMatchObject([
    { sets: 3, targetReps: 5 },
  ]);
});
