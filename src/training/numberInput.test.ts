import fc from 'fast-check';
import { numberText, readNumber, setRules } from './numberInput';
import { SEEDED } from './testing/arbitraries';

const [KG, LB] = [setRules('kg'), setRules('lb')];

it.each([
  ['32,5', 32.5],
  ['32.5', 32.5],
  [',5', 0.5],
  ['32,', 32],
  [' 007 ', 7],
  ['0', 0],
  ['1000', 1000],
  ['', undefined],
  [',', undefined],
])('reads the weight %j as %s', (text, value) => {
  expect(readNumber(text, KG.weightKg)).toEqual({ value });
});

it.each([
  ['weightKg', '1e3', 'notNumber'],
  ['weightKg', '1.2.3', 'notNumber'],
  ['weightKg', '0x10', 'notNumber'],
  ['weightKg', '-20', 'negative'],
  ['weightKg', '1000.01', 'outOfRange'],
  ['weightKg', '1,000', 'ambiguous'],
  ['distanceM', '2,000', 'ambiguous'],
  ['distanceM', '2.000', 'ambiguous'],
  ['distanceM', '1000001', 'outOfRange'],
  ['reps', '8.5', 'notWhole'],
  ['reps', '501', 'outOfRange'],
  ['durationSec', '0', 'outOfRange'],
  ['durationSec', '36001', 'outOfRange'],
  ['durationSec', '1:75', 'notNumber'],
])('refuses %s %j as %s', (field, text, fault) => {
  expect(readNumber(text, KG[field])).toEqual({ fault });
});

it('takes a time as seconds or as a clock shows it', () => {
  expect(['600', '10:00', '10:', '1:00:30'].map(text => readNumber(text, KG.durationSec).value)).toEqual([
    600, 600, 600, 3630,
  ]);
});

it('checks pounds against the limit in kilograms', () => {
  expect(readNumber('2204.62', LB.weightKg).fault).toBeUndefined();
  expect(readNumber('2204.63', LB.weightKg).fault).toBe('outOfRange');
});

it('shows 100 kg in pounds with two decimals', () => {
  expect(numberText(100, LB.weightKg)).toBe('220.46');
});

it('gives back any weight in pounds as it was typed, also through JSON', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 220_462 }), hundredths => {
      const typed = String(hundredths / 100);
      const stored = JSON.parse(JSON.stringify(readNumber(typed.replace('.', ','), LB.weightKg).value));
      expect(numberText(stored, LB.weightKg)).toBe(typed);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

it('never yields a value out of bounds, whatever is typed', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,:-e '), maxLength: 9 });
  fc.assert(
    fc.property(typed, fc.constantFrom(...Object.values(LB)), (text, rule) => {
      const { value = rule.bounds.min } = readNumber(text, rule);
      return (
        value >= rule.bounds.min &&
        value <= rule.bounds.max &&
        (rule.kind === 'decimal' || Number.isInteger(value))
      );
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});
