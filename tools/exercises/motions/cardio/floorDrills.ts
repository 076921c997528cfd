// Burpees, climbers and crawls.
import { CHAIR_SEAT, HIGH_PLANK, type Key, merge, type Motion, type Prop } from '../../poses';
import { midStep, tapOut } from './footwork';

const FEET: Key = { legs: { at: [21, 0, 0], out: 14 } };
const freeArms = (raise: number): Key => ({
  arms: { hand: 'open', axes: 'world', raise, plane: 12, elbow: 12, turn: 40 },
});
const STANDING: Key = {
  y: 96,
  arms: { hand: 'open', axes: 'world', raise: 14, plane: 50, elbow: 12, turn: 40 },
};
const REACHING = merge(freeArms(168), { y: 96 });
const HALFWAY_DOWN = merge(freeArms(42), { y: 72, z: -22, pitch: 38, bend: 12, neck: -12 });
const TAKE_OFF = merge(freeArms(120), { y: 101, z: 0, legs: { heel: 32 } });
const IN_THE_AIR = merge(freeArms(168), {
  air: true,
  y: 122,
  z: 0,
  legs: { at: [19, 19, 0], heel: 40, toes: 0 },
});

const HANDS_DOWN: Key = {
  neck: -14,
  free: ['pitch'],
  hold: { elbowL: 12 },
  arms: { hand: 'flat', to: [18, 0, 33], pole: [0.4, -1, -0.6] },
};
const CROUCH = merge(HANDS_DOWN, {
  y: 54,
  z: -22,
  pitch: 54,
  bend: 44,
  neck: -30,
  legs: { heel: 8, kneeOut: 10 },
});
const FEET_FLYING = merge(HANDS_DOWN, {
  y: 70,
  z: -17,
  pitch: 96,
  bend: 14,
  legs: { at: [14, 16, -56], heel: 52, out: 4 },
});
const BACK_FOOT: Key['legs'] = { at: [10, 0, -105], out: 0, heel: 72 };
const PLANK = merge(HIGH_PLANK, HANDS_DOWN, { z: -10, neck: -8, legs: BACK_FOOT });
const CHEST_DOWN = merge(PLANK, {
  y: 20,
  pitch: 86,
  protract: -8,
  legs: { heel: 82 },
  hold: { elbowL: 110 },
});

/** Goes through the keys and back, each reached so many seconds after the one before. */
function timed(first: Key, steps: [seconds: number, key: Key][], props?: Prop[]): Motion {
  const elapsed = steps.map((_, index) =>
    steps.slice(0, index + 1).reduce((sum, [seconds]) => sum + seconds, 0),
  );
  const total = elapsed[elapsed.length - 1];
  return {
    base: FEET,
    keys: [first, ...steps.map(([, key]) => key)],
    times: [0, ...elapsed.map(time => time / total)],
    thereAndBack: true,
    dynamic: true,
    seconds: 2 * total,
    view: [66, 8],
    props,
  };
}

const JUMP_TO_PLANK: [number, Key][] = [
  [0.22, TAKE_OFF],
  [0.28, HALFWAY_DOWN],
  [0.34, CROUCH],
  [0.26, FEET_FLYING],
  [0.28, PLANK],
];
export const burpee: Motion = { ...timed(IN_THE_AIR, [...JUMP_TO_PLANK, [0.12, PLANK]]), peak: 0 };
export const pushUpBurpee = timed(IN_THE_AIR, [...JUMP_TO_PLANK, [0.55, CHEST_DOWN]]);
export const squatThrust = timed(STANDING, [[0.4, HALFWAY_DOWN], ...JUMP_TO_PLANK.slice(2), [0.12, PLANK]]);
export const stepBackBurpee = timed(REACHING, [
  [0.6, HALFWAY_DOWN],
  [0.4, CROUCH],
  [0.3, merge(CROUCH, { y: 57, legL: { at: [15, 9, -56], heel: 66, out: 4, kneeOut: 0 } })],
  [0.3, merge(CROUCH, { y: 50, bend: 36, legL: { ...BACK_FOOT, heel: 62, kneeOut: 0 } })],
  [
    0.32,
    merge(HANDS_DOWN, {
      y: 58,
      z: -18,
      pitch: 86,
      bend: 10,
      legL: BACK_FOOT,
      legR: { at: [15, 9, -58], heel: 68, out: 4 },
    }),
  ],
  [0.32, PLANK],
  [0.12, PLANK],
]);

const FACING_CHAIR: Prop[] = [{ kind: 'chair', at: [0, 62], turn: 180 }];
const HANDS_ON_SEAT = merge(HANDS_DOWN, { neck: -8, arms: { to: [16, CHAIR_SEAT, 48] } });
const INCLINE_FOOT: Key['legs'] = { at: [10, 0, -76], out: 0, heel: 46 };
const INCLINE_PLANK = merge(HIGH_PLANK, HANDS_ON_SEAT, { y: 66, z: -2, pitch: 52, legs: INCLINE_FOOT });
const LEANING = merge(HANDS_ON_SEAT, { y: 78, z: -16, pitch: 56, bend: 10 });
export const chairBurpee: Motion = {
  ...timed(
    REACHING,
    [
      [0.55, merge(freeArms(66), { y: 88, z: -14, pitch: 28 })],
      [0.4, LEANING],
      [0.28, merge(LEANING, { y: 79, legL: { at: [15, 8, -40], heel: 30, out: 4 } })],
      [0.28, merge(LEANING, { y: 74, z: -12, legL: INCLINE_FOOT })],
      [
        0.28,
        merge(LEANING, { y: 73, z: -10, legL: INCLINE_FOOT, legR: { at: [15, 8, -42], heel: 34, out: 4 } }),
      ],
      [0.28, INCLINE_PLANK],
      [0.12, INCLINE_PLANK],
    ],
    FACING_CHAIR,
  ),
  view: [100, 8],
};

/** The hips ride a little high, so that a knee can pass under them. */
const CLIMBING = merge(HIGH_PLANK, {
  y: 54,
  z: -6,
  pitch: 84,
  legs: { at: [9, 0, -89], heel: 66 },
  hold: { sag: undefined, kneeL: undefined },
});
const LOADED_ARMS: Key = { ...CLIMBING, free: ['pitch'] };
export const mountainClimber: Motion = {
  base: LOADED_ARMS,
  keys: [
    { bend: 14, protract: 5, legL: { at: [10, 5, -26], heel: 56 } },
    { bend: 12, protract: 5, legL: { at: [10, 6, -31], heel: 58 } },
    { air: true, protract: 5, y: 56, bend: 10, legs: { at: [9, 11, -66], heel: 76 } },
  ],
  times: [0, 0.44, 0.74],
  alternate: true,
  dynamic: true,
  peak: 0,
  seconds: 1.4,
  view: [76, 4],
};
export const crossClimber: Motion = {
  base: LOADED_ARMS,
  keys: [
    {},
    { y: 55, bend: 6, legL: { at: [9, 9, -62], heel: 76 } },
    { y: 54, bend: 18, spin: -20, twist: 20, legL: { at: [4, 16, -32], heel: 70, kneeOut: -22 } },
  ],
  thereAndBack: true,
  alternate: true,
  dynamic: true,
  seconds: 2,
  view: [-48, 8],
};
export const inclineClimber: Motion = {
  base: merge(HANDS_ON_SEAT, { y: 69, z: -6, pitch: 56, legs: INCLINE_FOOT }),
  keys: [{}, { y: 70, bend: 10, legL: { at: [10, 22, -12], heel: 50 } }],
  alternate: true,
  dynamic: true,
  seconds: 1.7,
  props: FACING_CHAIR,
  view: [100, 8],
};

const LEVEL_PLANK: Key = {
  ...CLIMBING,
  y: 44,
  z: -3,
  pitch: 76,
  legL: HIGH_PLANK.legs,
  legR: HIGH_PLANK.legs,
  free: ['pitch'],
};
const WIDE_FOOT: Key['legs'] = { at: [42, 0, -89], out: 8 };
export const plankJack: Motion = {
  base: LEVEL_PLANK,
  keys: [
    {},
    merge(midStep(LEVEL_PLANK, {}, { legs: WIDE_FOOT }, ['L', 'R']), { air: true, y: 48 }),
    { legs: WIDE_FOOT },
  ],
  thereAndBack: true,
  dynamic: true,
  seconds: 0.92,
  view: [128, 28],
};
export const stepPlankJack = tapOut(
  LEVEL_PLANK,
  {},
  { legL: { at: [52, 0, -85], out: 10 } },
  { seconds: 2, view: [128, 28] },
);

type Crawl = {
  base: Key;
  stride: number;
  hands: [x: number, z: number];
  feet: [x: number, z: number];
  hipsZ: number;
  seconds: number;
};

/** The right hand and left foot step past the other two. */
function crawl({ base, stride, hands, feet, hipsZ, seconds }: Crawl): Motion {
  const at = ([x, z]: number[], y: number, strides: number): [number, number, number] => [
    x,
    y,
    z + strides * stride,
  ];
  const planted: Key = { armL: { to: at(hands, 0, 0.5) }, legR: { at: at(feet, 0, 0.5) } };
  return {
    base: merge(base, planted),
    keys: [
      { z: hipsZ, armR: { to: at(hands, 0, -0.5) }, legL: { at: at(feet, 0, -0.5) } },
      { z: hipsZ + stride / 2, armR: { to: at(hands, 7, 0.5) }, legL: { at: at(feet, 7, 0.5) } },
    ],
    alternate: true,
    travel: [0, 2 * stride],
    dynamic: true,
    peak: 0,
    seconds,
    view: [70, 12],
  };
}
export const bearCrawl = crawl({
  base: {
    y: 56,
    pitch: 92,
    neck: -14,
    legs: { out: 0, heel: 60 },
    arms: { hand: 'flat', pole: [0.3, -1, -0.2] },
  },
  stride: 24,
  hands: [23, 28],
  feet: [12, -70],
  hipsZ: -25,
  seconds: 1.5,
});
export const crabWalk = crawl({
  base: {
    y: 29,
    pitch: -62,
    neck: 34,
    protract: -8,
    arms: { hand: 'flat', pole: [0.2, 0.3, -1], fingers: [0.6, 0, 1] },
  },
  stride: 20,
  hands: [26, -44],
  feet: [14, 48],
  hipsZ: 0,
  seconds: 1.5,
});
