import fc from 'fast-check';
import { ticksFor } from './chartScale';

it('picks round ticks', () => {
  expect(ticksFor([100, 105])).toEqual([95, 100, 105]);
  expect(ticksFor([8, 10, 12])).toEqual([6, 8, 10, 12]);
});

it('encloses any values in a few whole ticks, with the lowest value above the floor', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 0.01, max: 1e6, noNaN: true }), { minLength: 1 }), values => {
      const ticks = ticksFor(values);
      expect(ticks[0]).toBeLessThan(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(ticks.every(Number.isInteger)).toBe(true);
    }),
    { seed: 2026, numRuns: 500 },
  );
});
