// Curls, extensions and straight-leg raises.
import {
  ARMS_CROSSED,
  BENCH_TOP,
  HANDS_ON_HIPS,
  type Key,
  KNEE_HEIGHT,
  KNEELING,
  merge,
  type Motion,
  ON_BENCH_END,
  type Prop,
  SUPINE_KNEES_BENT,
} from '../../poses';
import { atChair, legMove } from './hips';
import { HOLDING_SEAT, PRONE_ON_HANDS, withProps } from './shared';

export const standingLegCurl = (knee = 108): Motion =>
  atChair('behindChair', { hip: 5, knee: 18, point: -12 }, { hip: -2, knee, point: 10 }, [108, 8]);
export const proneLegCurl = legMove(
  PRONE_ON_HANDS,
  { hip: 3, knee: 4, point: 62 },
  { knee: 108, point: 15 },
  [98, 20],
);

export const bandLyingLegCurl: Motion = {
  base: PRONE_ON_HANDS,
  keys: [{ legs: { knee: 12, point: 30 } }, { legs: { knee: 105, point: 10 } }],
  seconds: 2.8,
  props: [{ kind: 'band', anchor: [0, 14, -145], to: ['ankleL', 'ankleR'] }],
  view: [92, 20],
};

export const bandSeatedLegCurl: Motion = {
  base: merge(HOLDING_SEAT, { y: 54, z: 4, legs: { hip: 88, point: 0 } }),
  keys: [{ legs: { knee: 24 } }, { legs: { knee: 86, hip: 92, point: -4 } }],
  seconds: 2.8,
  props: [{ kind: 'chair' }, { kind: 'band', anchor: [0, 22, 150], to: ['ankleL', 'ankleR'] }],
  view: [92, 4],
};

const dumbbellBetweenFeet = (heading: [number, number, number]): Prop => ({
  kind: 'oneDumbbell',
  grip: 'handle',
  heading,
  on: { at: 'archL', towards: 'archR' },
});

export const dumbbellLegCurl: Motion = {
  base: {
    pitch: 88,
    y: BENCH_TOP + 12.5,
    z: 0,
    bend: -8,
    neck: -18,
    legs: { hip: 2, hipOut: -3, point: 20 },
    arms: { hand: 'fist', to: [17, BENCH_TOP - 4, 68], turn: 0, pole: [1, -0.6, 0] },
  },
  keys: [{ legs: { knee: 14 } }, { legs: { knee: 88 } }],
  seconds: 3,
  props: [{ kind: 'bench', at: [0, -4], turn: 180 }, dumbbellBetweenFeet([0, 1, -0.8])],
  view: [106, 16],
};

const KNEES_PINNED: Key = { free: ['y', 'z'], hold: { 'kneeL.y': KNEE_HEIGHT, kneeSag: 0 } };

export const reverseNordic: Motion = {
  base: merge(KNEELING, ARMS_CROSSED, KNEES_PINNED, { legs: { pole: [0, -1, 1] } }),
  keys: [
    { hold: { kneeSag: undefined, 'kneeL-hipL.z': 0 } },
    { y: 38, z: -28, pitch: -41, neck: 16, hold: { kneeSag: undefined, 'kneeL-hipL.z': 29 } },
  ],
  seconds: 3.4,
  view: [68, 10],
};

const nordicAt = (pitch: number, arms: Key['arms']): Key => ({
  pitch,
  y: KNEE_HEIGHT + 43.7 * Math.cos((pitch * Math.PI) / 180),
  z: 43.7 * Math.sin((pitch * Math.PI) / 180),
  arms,
  hold: { 'hipL-kneeL.z': 43.7 * Math.sin((pitch * Math.PI) / 180) },
});

export const nordicCurl: Motion = {
  base: merge(KNEELING, KNEES_PINNED, {
    hold: { kneeSag: undefined },
    legs: { pole: [0, -1, 0.6] },
    arms: { hand: 'flat', pole: [0.6, -1, -0.4], palm: [0, 0, 1], fingers: [0, 1, 0], handAxes: 'chest' },
  }),
  keys: [
    nordicAt(0, { to: [25, 84, 28] }),
    nordicAt(38, { to: [25, 52, 78] }),
    nordicAt(68, { to: [26, 1, 92], palm: [0, -0.37, 0.93], fingers: [0, 0.93, 0.37] }),
  ],
  thereAndBack: true,
  times: [0, 0.6, 1],
  seconds: 4,
  peak: 1,
  props: [
    { kind: 'rod', from: [-30, 15.5, -42], to: [30, 15.5, -42], radius: 4.5, colour: 'pad' },
    ...[-32, 32].map((x): Prop => ({ kind: 'block', at: [x, 10, -42], size: [4, 20, 8], colour: 'frame' })),
  ],
  dynamic: true,
  view: [104, 14],
};

export const seatedLegExtension: Motion = {
  ...legMove(HOLDING_SEAT, { hip: 91, knee: 86, point: 0 }, { knee: 4, point: -5 }, [62, 14]),
  props: [{ kind: 'chair' }],
};
export const bandLegExtension = withProps(seatedLegExtension, {
  kind: 'band',
  through: [[19, 8, -19], 'ankleL'],
});

export const dumbbellLegExtension: Motion = {
  base: merge(ON_BENCH_END, {
    z: -2,
    pitch: -12,
    neck: 10,
    legs: { axes: 'world', hip: 99, hipOut: -3, point: 10 },
    arms: { hand: 'fist', to: [19, BENCH_TOP - 1, -20], thumb: [0, 0, 1], pole: [0.5, 0, -1] },
  }),
  keys: [{ legs: { knee: 66 } }, { legs: { knee: 8 } }],
  seconds: 3,
  props: [{ kind: 'bench' }, dumbbellBetweenFeet([0, 1, -0.6])],
  view: [58, 14],
};

export const terminalKneeExtension: Motion = {
  base: merge(HANDS_ON_HIPS, { y: 96, z: -6, legR: { at: [13, 0, -12] } }),
  keys: [
    { y: 95.2, legL: { at: [12, 0, 4], heel: 20 } },
    { y: 96.8, legL: { at: [12, 0, 4], heel: 0 } },
  ],
  seconds: 2.6,
  tint: 'L',
  props: [
    {
      kind: 'band',
      anchor: [12, 55, 90],
      to: [
        { at: 'kneeL', offset: [6, 2, 0] },
        { at: 'kneeL', offset: [-6, 2, 0] },
      ],
    },
    {
      kind: 'rod',
      from: { at: 'kneeL', towards: 'hipL', share: 0 },
      to: { at: 'kneeL', towards: 'hipL', share: 0.1 },
      radius: 7,
      colour: 'band',
    },
  ],
  view: [72, 8],
};

export const straightLegRaise = legMove(
  SUPINE_KNEES_BENT,
  { hip: 0, knee: 2, point: 0 },
  { hip: 48 },
  [76, 22],
);
export const seatedStraightLegRaise: Motion = {
  ...legMove(
    merge(HOLDING_SEAT, { z: 18, legR: { at: [15, 0, 64] }, arms: { to: [24, 46, 10] } }),
    { hip: 61, knee: 3, point: 0 },
    { hip: 88 },
    [66, 12],
  ),
  props: [{ kind: 'chair' }],
};
export const frontLegRaise = atChair('besideChair', { hip: 8, knee: 4, point: 0 }, { hip: 48 }, [68, 8]);
