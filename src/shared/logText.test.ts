import { conventionText, setText, volumeText } from './logText';

it.each([
  [{ weightKg: 100, reps: 5 }, 'kg', '100 kg × 5'],
  [{ weightKg: 100, reps: 5 }, 'lb', '220.46 lb × 5'],
  [{ reps: 12 }, 'kg', '12 reps'],
  [{ weightKg: 0, reps: 1 }, 'kg', '1 rep'],
  [{ durationSec: 45 }, 'kg', '45 s'],
  [{ weightKg: 24, durationSec: 40 }, 'kg', '24 kg · 40 s'],
  [{ durationSec: 600, distanceM: 2000 }, 'lb', '600 s (10 min) · 2000 m'],
])('writes the set %j in %s as %s', (set, unit, text) => {
  expect(setText(set, unit)).toBe(text);
});

it('has no text for a volume of nothing', () => {
  expect([0, 162.5, 12_450].map(volume => volumeText(volume, 'kg'))).toEqual([
    undefined,
    '162.5 kg',
    '12,450 kg',
  ]);
});

it('says how to count a dumbbell and two sides', () => {
  expect(conventionText('one_arm_dumbbell_row', ['weightKg', 'reps'])).toBe(
    'Weight of one dumbbell. Reps are the total of both sides.',
  );
  expect(conventionText('dumbbell_bench_press', ['weightKg', 'reps'])).toBe('Weight of one dumbbell.');
  expect(conventionText('push_up', ['weightKg', 'reps'])).toBe('');
});
