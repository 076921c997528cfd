import { doseText, restText } from './dose';

it.each([
  [{ sets: 3, targetReps: 10 }, '3 × 10'],
  [{ sets: 3, targetSeconds: 45 }, '3 × 45 s'],
  [{ sets: 1, targetSeconds: 1200 }, '20 min'],
  [{ sets: 2, targetSeconds: 150 }, '2 × 2 min 30 s'],
  [{ sets: 1 }, '1 set'],
])('writes %j as %s', (item, text) => {
  expect(doseText(item)).toBe(text);
});

it('names a rest only where one is taken', () => {
  expect(restText({ sets: 3, restSec: 90 })).toBe('90 s rest');
  expect(restText({ sets: 1, restSec: 90 })).toBeUndefined();
  expect(restText({ sets: 3, restSec: 0 })).toBeUndefined();
});
