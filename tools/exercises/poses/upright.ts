// Standing, sitting, lying on a bench and hanging.
import { cosine, sine } from '../../demos/math';
import type { Key, Triple } from '../../demos/motion';
import { BENCH_TOP, CHAIR_SEAT, DECLINE_TOP, PULL_UP_BAR_HEIGHT } from '../../demos/props/furniture';
import { OVERHAND } from './carries';

export const STANCES = {
  together: { legs: { at: [7, 0, 0], out: 3 } },
  narrow: { legs: { at: [14, 0, 0], out: 8 } },
  shoulder: { y: 96, legs: { at: [22, 0, 0], out: 18 } },
  wide: { y: 93, legs: { at: [36, 0, 0], out: 34 } },
  split: { y: 92, z: -6, legL: { at: [12, 0, 22] }, legR: { at: [12, 0, -32], heel: 14 } },
  onRightLeg: { x: -8, legR: { at: [9, 0, 0] }, legL: { hip: 20, knee: 60, point: 20 } },
} satisfies Record<string, Key>;

/** A flat back tipped forward over soft knees, in balance. */
export function hinged(pitch: number, knee = 30): Key {
  return { pitch, bend: -10, y: 90, z: -pitch / 3, free: ['y', 'z'], hold: { kneeL: knee, 'com.z': -1 } };
}

/** Back on the pad of `{ kind: 'bench', angle }`: 0 is flat, 85 upright, and below 0 a decline. */
export function onBench(angle: number): Key {
  const hipsOverPad = 9;
  if (angle < 0) {
    return {
      pitch: angle - 90,
      y: DECLINE_TOP + hipsOverPad * cosine(angle),
      z: hipsOverPad * sine(angle) + 4,
      neck: -4,
      legs: { ankle: [12, DECLINE_TOP - 11, 73], point: 0 },
    };
  }
  const z = angle ? (hipsOverPad - hipsOverPad * cosine(angle)) / sine(angle) : 8;
  return {
    pitch: angle - 90,
    y: BENCH_TOP + hipsOverPad,
    z,
    neck: angle > 60 ? 4 : -4,
    legs: { at: [27, 0, 52], out: 14 },
  };
}

/** Chest on the pad of `{ kind: 'bench', angle, turn: 180 }`, for angles of 25 to 45, with the toes on the floor. */
export function chestOnBench(angle: number): Key {
  const [alongPad, overPad] = [44, 13.5];
  const z = alongPad * cosine(angle) - overPad * sine(angle);
  return {
    pitch: 88 - angle,
    y: BENCH_TOP + alongPad * sine(angle) + overPad * cosine(angle),
    z,
    legs: { at: [26, 0, z - 48], heel: 45 },
  };
}

/** Sitting tall on `{ kind: 'chair' }`, or on the end of `{ kind: 'bench' }`. */
export const ON_CHAIR: Key = { y: CHAIR_SEAT + 8.5, z: 4, legs: { at: [15, 0, 52] } };
export const ON_BENCH_END: Key = { y: BENCH_TOP + 8.5, z: 16, legs: { at: [19, 0, 63], out: 10 } };
export const HANDS_ON_THIGHS: Key = {
  arms: { hand: 'flat', from: 'thigh', to: [1, 8, 2], pole: [0.5, -0.3, -1] },
};

/** Hanging from `{ kind: 'pullUpBar' }`. Hold `elbowL` in each key to rise and sink. */
export function hanging(gripX = 30, thumb: Triple = OVERHAND): Key {
  return {
    y: 116,
    z: 0,
    free: ['y'],
    hold: { elbowL: 8 },
    legs: { hip: 6, knee: 10, point: 30, hipOut: -2 },
    arms: { hand: 'fist', to: [gripX, PULL_UP_BAR_HEIGHT, 0], thumb, pole: [1, -0.4, 0.6] },
  };
}
