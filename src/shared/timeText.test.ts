import { clockText, durationText } from './timeText';

it('writes durations and clocks', () => {
  expect([40, 2880, 3599, 3900].map(durationText)).toEqual(['40 s', '48 min', '1 h', '1 h 5 min']);
  expect([0, 90, 3725].map(clockText)).toEqual(['0:00', '1:30', '1:02:05']);
});
