import { planSizeText } from './planText';

it('gives the shortest plan a minute, and an empty one none', () => {
  expect(planSizeText([{ sets: 1, targetSeconds: 20, restSec: 0 }])).toBe('1 exercise · 1 min');
  expect(planSizeText([])).toBe('0 exercises · 0 min');
});
