// Cleans, snatches and high pulls with a bar. The hands roll round it, so each key gives their angle.
import { cosine, sine } from '../../../demos/math';
import { type Key, merge, type Motion, type Prop, type Triple } from '../../poses';
import { pitched } from '../armWork';

const PLATE_RADIUS = 22.5;

export function holdingBar(gripX = 31): Key {
  return { free: ['arms.to.0'], hold: { 'gripL.x': gripX }, arms: { hand: 'fist', from: 'shoulder' } };
}

/** `roll` is 0 with the knuckles down, 90 with them forward and 180 with them up. */
function bar(to: Triple, roll: number, pole: Triple): Key {
  return {
    arms: { to, pole, fingers: [0, -cosine(roll), sine(roll)], palm: [0, -sine(roll), -cosine(roll)] },
  };
}

const onLongArms = (z: number, roll = 0): Key =>
  merge(bar([10, -60, 0], roll, [1, 0, -0.7]), {
    free: ['arms.to.1', 'arms.to.2'],
    hold: { elbowL: 12, 'gripL.z': z },
  });

/** On the front of the shoulders of a trunk that leans by `pitch`. */
export function barRacked(pitch: number): Key {
  return merge(bar(pitched([11, 9, 2], pitch), 304 - pitch, [-0.05, -0.3, 1]), {
    protract: 16,
    chinTuck: 10,
  });
}
export const barPressing = merge(bar([11, 30, 15], 200, [0.7, -0.8, 0.7]), { chinTuck: 16, pitch: -3 });
export const barOverhead = bar([11, 61, 1], 190, [1, -0.2, 0.4]);

/** The body's part in a fast pull. */
export const PULL = {
  floor: { y: 58, z: -32, pitch: 56, bend: -4, neck: -22 },
  knees: { y: 87, z: -25, pitch: 50, bend: -6, neck: -22 },
  tall: { y: 96, z: -4 },
  extended: { y: 100.5, z: -2, pitch: -5, shrug: 10, legs: { heel: 24 } },
  dropping: { y: 94, z: -9, pitch: 2, legs: { heel: 6 } },
  catching: { y: 80, z: -18, pitch: 12 },
} satisfies Record<string, Key>;

export type Timeline = [secondsToReach: number, key: Key][];

/** A cycle whose first entry gives the time taken to come round to it again. */
export function lift(
  base: Key,
  timeline: Timeline,
  peak: number,
  props: Prop[],
  view: Motion['view'] = [48, 6],
): Motion {
  const seconds = timeline.reduce((sum, [duration]) => sum + duration, 0);
  const times = timeline.map(
    (_, index) => timeline.slice(1, index + 1).reduce((sum, [duration]) => sum + duration, 0) / seconds,
  );
  return {
    base: merge({ legs: { at: [16, 0, 0], out: 10 } }, base),
    keys: timeline.map(([, key]) => key),
    times,
    seconds,
    peak,
    props,
    view,
    dynamic: true,
  };
}

const BARBELL: Prop[] = [{ kind: 'barbell', plateRadius: PLATE_RADIUS }];
const AT_FLOOR = merge(PULL.floor, onLongArms(13), { free: ['y'], hold: { 'gripL.y': PLATE_RADIUS } });
const AT_KNEES = merge(PULL.knees, onLongArms(14));
const AT_THIGHS = merge(PULL.tall, onLongArms(13, 10));
const EXTENDED = merge(PULL.extended, onLongArms(16, 15));
const ELBOWS_HIGH = bar([11, -24, 20], 28, [0.75, 0.25, -0.8]);
const TURNING_OVER = bar([11, -5, 25], 130, [0.6, -1, -0.1]);
const ELBOWS_THROUGH = merge(bar([11, 4, 13], 210, [0.5, -0.8, 0.7]), { chinTuck: 8 });
const RACKED_TALL = merge(PULL.tall, barRacked(0));

const CLEANING: Timeline = [
  [0.32, EXTENDED],
  [0.2, merge(PULL.extended, ELBOWS_HIGH)],
  [0.16, merge(PULL.dropping, TURNING_OVER)],
  [0.13, merge(PULL.dropping, ELBOWS_THROUGH, { y: 86, z: -14, pitch: 7 })],
  [0.15, merge(PULL.catching, barRacked(12))],
  [0.55, RACKED_TALL],
];
const TO_THIGHS: Timeline = [
  [0.3, merge(PULL.tall, ELBOWS_THROUGH)],
  [0.18, merge(PULL.tall, TURNING_OVER)],
  [0.2, merge(PULL.tall, ELBOWS_HIGH)],
  [0.34, AT_THIGHS],
];
const FROM_FLOOR: Timeline = [
  [0.5, AT_FLOOR],
  [0.15, AT_FLOOR],
  [0.45, AT_KNEES],
];
const PRESSING: Timeline = [
  [0.35, merge(PULL.tall, barPressing)],
  [0.4, merge(PULL.tall, barOverhead)],
  [0.5, merge(PULL.tall, barPressing)],
  [0.35, RACKED_TALL],
];

export const powerClean = lift(
  holdingBar(),
  [...FROM_FLOOR, ...CLEANING, ...TO_THIGHS, [0.45, AT_KNEES]],
  7,
  BARBELL,
);
export const hangClean = lift(holdingBar(), [[0.65, AT_KNEES], ...CLEANING, ...TO_THIGHS], 5, BARBELL);
export const cleanAndPress = lift(
  holdingBar(),
  [...FROM_FLOOR, ...CLEANING, ...PRESSING, ...TO_THIGHS, [0.45, AT_KNEES]],
  10,
  BARBELL,
);
export const barbellHighPull = lift(
  holdingBar(36),
  [
    [0.6, AT_KNEES],
    [0.28, EXTENDED],
    [0.26, merge(PULL.extended, bar([15, -13, 20], 24, [0.7, 0.7, -0.6]))],
    [0.55, AT_THIGHS],
  ],
  2,
  BARBELL,
  [30, 6],
);

const WIDE_PULL = bar([26, -16, 20], 35, [0.6, 0.5, -0.8]);
const WIDE_TURN = bar([26, 24, 24], 150, [0.9, -0.8, 0]);
const WIDE_OVERHEAD = merge(bar([26, 58, -1], 192, [1, -0.6, 0.2]), {
  free: ['arms.to.1'],
  hold: { elbowL: 10 },
});
export const powerSnatch = lift(
  holdingBar(46),
  [
    ...FROM_FLOOR,
    [0.26, EXTENDED],
    [0.18, merge(PULL.extended, WIDE_PULL)],
    [0.18, merge(PULL.dropping, WIDE_TURN)],
    [0.22, merge(PULL.catching, WIDE_OVERHEAD)],
    [0.6, merge(PULL.tall, WIDE_OVERHEAD)],
    [0.45, merge(PULL.tall, WIDE_TURN)],
    [0.25, merge(PULL.tall, WIDE_PULL)],
    [0.34, AT_THIGHS],
    [0.45, AT_KNEES],
  ],
  6,
  BARBELL,
  [36, 6],
);
