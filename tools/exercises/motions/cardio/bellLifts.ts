// Cleans, snatches and high pulls with dumbbells and kettlebells.
import type { Catch } from '../../../demos/props/prop';
import { type Arm, type Key, merge, type Motion, type Prop, STANCES, type Triple } from '../../poses';
import { lift, PULL, type Timeline } from './barbellLifts';
import { ON_SHOULDERS, PRESSED } from './thrusters';

const DUMBBELLS: Prop[] = [{ kind: 'dumbbell' }];
const FEET_NARROW: Key = { legs: { at: [13, 0, 0], out: 4 } };
const byGravity = (arm: Partial<Arm>): Key => ({ arms: { ...arm, axes: 'world' } });
const HANGING = byGravity({ hand: 'fist', raise: 13, plane: 85, elbow: 8, roll: 0, turn: 0 });
const AT_SHOULDERS = byGravity(ON_SHOULDERS);
const DUMBBELL_CLEAN: Timeline = [
  [0.6, merge(PULL.knees, HANGING, { y: 82 })],
  // The arms stay long until the hips have finished.
  [0.34, merge(PULL.extended, HANGING)],
  [0.1, merge(PULL.extended, HANGING, { shrug: 14 })],
  [0.2, merge(PULL.extended, HANGING, { y: 98, arms: { raise: 52, plane: 148, elbow: 108 } })],
  [0.3, merge(PULL.catching, AT_SHOULDERS, { pitch: 6, z: -14 })],
  [0.5, merge(PULL.tall, AT_SHOULDERS)],
];
const LOWERED: Timeline = [[0.65, merge(PULL.tall, HANGING)]];

export const dumbbellClean = lift(FEET_NARROW, [...DUMBBELL_CLEAN, ...LOWERED], 4, DUMBBELLS, [32, 6]);
export const dumbbellCleanAndPress = lift(
  FEET_NARROW,
  [
    ...DUMBBELL_CLEAN,
    [0.65, merge(PULL.tall, byGravity(PRESSED))],
    [0.8, merge(PULL.tall, AT_SHOULDERS)],
    ...LOWERED,
  ],
  6,
  DUMBBELLS,
  [32, 6],
);

const ONE_ARM: Key = {
  legs: { at: [25, 0, 0], out: 16 },
  armL: { hand: 'fist', from: 'shoulder' },
  armR: { axes: 'world', raise: 38, plane: 95, elbow: 14 },
};
const left = (to: Triple, pole: Triple, turn: number): Key => ({ armL: { to, pole, turn } });
const ONE_SIDED: Motion['tint'] = { frontDelts: 'L', traps: 'L' };
const TALL: Key = { y: 95.5, z: -5 };
const HIKED = merge(
  { y: 84, z: -28, pitch: 64, bend: -8, neck: -10 },
  left([-17, -54, -26], [0.8, -0.3, -0.6], 60),
);
const PASSING = merge({ y: 94, z: -9, pitch: 10 }, left([-15, -54, 26], [0.8, -0.4, -0.6], 50));
const OVERHEAD = left([0, 62, 1], [1, -0.2, 0.6], 40);

function swungTo(caught: Catch, keys: Key[], times: number[], seconds: number): Motion {
  return {
    base: ONE_ARM,
    keys: [HIKED, PASSING, ...keys],
    times,
    thereAndBack: true,
    dynamic: true,
    tint: ONE_SIDED,
    seconds,
    props: [{ kind: 'kettlebell', sides: 'L', caught }],
    view: [62, 6],
  };
}
const RACK = merge(TALL, left([-12, 4, 19], [0.25, -1, 0.2], 25));
export const kettlebellClean = swungTo(
  'shoulder',
  [merge(TALL, left([-9, -27, 29], [0.5, -0.7, -0.8], 25)), RACK, RACK],
  [0, 0.38, 0.58, 0.85, 1],
  2.3,
);
export const kettlebellSnatch = swungTo(
  'overhead',
  [
    merge(TALL, left([-7, -4, 52], [1, -0.3, -0.2], 45)),
    merge(TALL, left([-3, 40, 38], [1, -0.2, 0.1], 45)),
    merge(TALL, OVERHEAD),
    merge(TALL, OVERHEAD),
  ],
  [0, 0.33, 0.54, 0.7, 0.87, 1],
  2.7,
);

const LOW_SQUAT: Key = { y: 53, z: -29, pitch: 52, bend: 4, neck: -24, legs: { kneeOut: 10 } };
const DUMBBELL_LOW = merge(LOW_SQUAT, { twist: -12 }, left([-16, -61, 5], [1, 0, -0.5], 45));
const DUMBBELL_HIGH = left([-2, -8, 30], [1, 0.3, -0.3], 30);
export const dumbbellSnatch: Motion = {
  ...lift(
    ONE_ARM,
    [
      [0.7, DUMBBELL_LOW],
      [0.42, merge({ y: 88, z: -15, pitch: 20 }, left([-14, -55, 20], [1, 0, -0.5], 45))],
      [0.24, merge(PULL.extended, { y: 99 }, DUMBBELL_HIGH)],
      [0.32, merge(PULL.catching, OVERHEAD)],
      [0.55, merge(TALL, OVERHEAD)],
      [0.6, merge(TALL, left([5, 6, 30], [0.8, -1, 0], 30))],
      [0.45, merge({ y: 92, z: -11, pitch: 12 }, left([-14, -52, 26], [1, -0.2, -0.5], 45))],
    ],
    3,
    [{ kind: 'dumbbell', sides: 'L' }],
    [40, 6],
  ),
  tint: ONE_SIDED,
};

const twoHands = (to: Triple, pole: Triple): Key => ({ arms: { to, pole } });
export const sumoHighPull: Motion = {
  base: merge(STANCES.wide, {
    free: ['arms.to.0'],
    hold: { 'gripL.x': 5 },
    arms: { hand: 'fist', from: 'shoulder', turn: 55 },
  }),
  keys: [
    merge({ y: 58, z: -25, pitch: 46, neck: -22 }, twoHands([-15, -60, 0], [1, 0, -0.4])),
    merge({ y: 91, z: -8, pitch: 6 }, twoHands([-15, -54, 24], [1, 0, -0.4])),
    merge({ y: 93, z: -6, pitch: -3, shrug: 8 }, twoHands([-15, -12, 30], [1, 0.5, -0.1])),
  ],
  times: [0, 0.58, 1],
  thereAndBack: true,
  tempo: 'liftFirst',
  dynamic: true,
  seconds: 2.3,
  props: [{ kind: 'oneKettlebell', heading: [0, -1, 0] }],
  view: [26, 6],
};
