// Push-ups and dips.
import { type Arm, HIGH_PLANK, type Key, merge, type Motion, type Prop } from '../poses';

const PLANK = merge(HIGH_PLANK, {
  hold: { elbowL: undefined },
  arms: { to: [29, 0, 43], pole: [0.75, -1, -0.7] },
});
export const TOP: Key = { protract: 6, hold: { elbowL: 10 } };
const BOTTOM: Key = { y: 20, pitch: 86, protract: -8, legs: { heel: 82 }, hold: { 'sternum.y': 8 } };
export const WIDE_ARMS: Partial<Arm> = { pole: [1, -0.45, -0.7], fingers: [0.35, 0, 1] };

const ON_RIGHT_FOOT = { kneeL: undefined, sag: undefined, kneeR: 4, hipR: 2 };

type Changes = { base?: Key; top?: Key; bottom?: Key } & Partial<Omit<Motion, 'base' | 'keys'>>;

export function pushUp({ base = {}, top = {}, bottom = {}, ...rest }: Changes = {}): Motion {
  return {
    base: merge(PLANK, base),
    keys: [merge(TOP, top), merge(BOTTOM, bottom)],
    seconds: 2.6,
    view: [52, 10],
    ...rest,
  };
}

export const WIDE_PUSH_UP = pushUp({ base: { arms: { ...WIDE_ARMS, to: [46, 0, 46] } }, view: [28, 12] });

export const DECLINE_PUSH_UP = pushUp({
  base: { y: 55, pitch: 92, neck: -16, legs: { at: [9, 40, -95], heel: 82 }, arms: { to: [29, 0, 50] } },
  bottom: { y: 38, pitch: 102, legs: { heel: 92 }, hold: { 'sternum.y': 16 } },
  props: [{ kind: 'box', size: [50, 40, 36], at: [0, -94] }],
  view: [60, 8],
});

export const STAGGERED_PUSH_UP = pushUp({
  top: { hold: { elbowR: 12 }, free: ['spin'] },
  base: { armL: { to: [28, 0, 32], fingers: [0.6, 0, 1] }, armR: { to: [28, 0, 70] } },
  bottom: { hold: { 'sternum.y': 10 } },
  view: [92, 24],
});

export const SINGLE_LEG_PUSH_UP = pushUp({
  base: { hold: ON_RIGHT_FOOT, legL: { hip: -17, knee: 3, point: 30 } },
  view: [62, 10],
});

export const SPIDERMAN_PUSH_UP: Motion = {
  base: merge(PLANK, { hold: ON_RIGHT_FOOT }),
  keys: [
    TOP,
    merge(BOTTOM, {
      hold: { 'sternum.y': 12 },
      legL: { from: 'hip', ankle: [24, -7, -24], pole: [1, -0.1, 0.8], point: 10 },
    }),
  ],
  alternate: true,
  seconds: 5.2,
  view: [58, 28],
};

const TAP: Key = {
  protract: 6,
  hold: { elbowR: 10 },
  armL: {
    hand: 'open',
    from: 'otherShoulder',
    to: [7, -3, 3],
    pole: [0.3, -1, 0.8],
    palm: [0, 1, 0],
    fingers: [-1, 0, 0.4],
  },
};
export const SHOULDER_TAP_PUSH_UP: Motion = {
  base: merge(PLANK, { legs: { at: [20, 0, -95] }, arms: { to: [25, 0, 43] } }),
  keys: [TOP, BOTTOM, TOP, TAP, TAP],
  times: [0, 0.27, 0.48, 0.67, 0.78],
  alternate: true,
  dynamic: true,
  peak: 3,
  seconds: 6,
  view: [35, 8],
};

const ON_THE_FLOOR = merge(BOTTOM, { neck: -18, hold: { 'sternum.y': 0, sag: 2 } });
export const HAND_RELEASE_PUSH_UP: Motion = {
  base: merge(PLANK, { arms: { to: [33, 0, 43] } }),
  keys: [TOP, ON_THE_FLOOR, merge(ON_THE_FLOOR, { protract: -18, arms: { to: [42, 14, 43] } })],
  thereAndBack: true,
  times: [0, 0.7, 1],
  tempo: 'even',
  seconds: 3.4,
  view: [30, 6],
};

export const PSEUDO_PLANCHE_PUSH_UP = pushUp({
  base: { legs: { heel: 95 }, arms: { to: [27, 0, 20], fingers: [1, 0, -0.2], pole: [0.2, -1, -0.5] } },
  bottom: { legs: { heel: 98 }, hold: { 'sternum.y': 12 } },
  view: [72, 8],
});

export const BAND_PUSH_UP = pushUp({
  props: [
    {
      kind: 'band',
      through: [
        'gripL',
        { at: 'shoulderL', offset: [10, 6, -1] },
        { at: 'upperBack', offset: [14, 0, -2] },
        { at: 'upperBack', offset: [-14, 0, -2] },
        { at: 'shoulderR', offset: [-10, 6, -1] },
        'gripR',
      ],
    },
  ],
  view: [52, 16],
});

export const DUMBBELL_PUSH_UP = pushUp({
  base: { arms: { hand: 'fist', to: [29, 6.2, 38], thumb: [0, 0, 1] } },
  bottom: { hold: { 'sternum.y': 13 } },
  props: [{ kind: 'dumbbell' }],
});

export const SCAPULAR_PUSH_UP: Motion = {
  base: HIGH_PLANK,
  keys: [
    { protract: 20, curl: 12 },
    { protract: -22, curl: -6 },
  ],
  tempo: 'even',
  seconds: 2.4,
  view: [62, 20],
};

export const ARCHER_PUSH_UP: Motion = {
  base: merge(PLANK, {
    legs: { at: [16, 0, -95] },
    arms: { to: [58, 0, 46], pole: [0.6, -1, -0.7], fingers: [1, 0, 0.6] },
  }),
  keys: [
    { hold: { elbowR: 12 } },
    { x: 13, y: 22, pitch: 85, yaw: 8, free: ['x', 'yaw'], hold: { elbowR: 12, kneeR: 4, 'sternum.y': 10 } },
  ],
  alternate: true,
  seconds: 5.4,
  view: [14, 16],
};

export const ONE_ARM_PUSH_UP = pushUp({
  base: {
    legs: { at: [38, 0, -90] },
    armL: { to: [19, 0, 36], pole: [0.45, -1, -0.7] },
    armR: { raise: 8, plane: 130, elbow: 14, hand: 'relaxed' },
  },
  bottom: { spin: 8, hold: { 'sternum.y': 13 } },
  tint: 'L',
  view: [32, 14],
});

export function plyometricPushUp(claps: boolean): Motion {
  const inAir: Partial<Arm> = claps
    ? { to: [2.5, 32, 46], palm: [-1, 0, 0], fingers: [0, -0.8, 1] }
    : { to: [30, 29, 46], palm: [0, -1, -0.4] };
  const takeOff = merge(TOP, { hold: { elbowL: 25 } });
  return {
    base: merge(PLANK, { arms: { palm: [0, -1, 0] } }),
    keys: [
      BOTTOM,
      takeOff,
      { y: 52, pitch: 65, protract: 6, legs: { heel: 66 }, hold: { 'shoulderL.y': 78 }, arms: inAir },
      takeOff,
    ],
    times: [0, 0.3, 0.49, 0.68],
    dynamic: true,
    peak: 2,
    seconds: 1.9,
    view: [52, 4],
    mat: true,
  };
}

export const HINDU_PUSH_UP: Motion = {
  base: {
    free: ['y', 'z', 'pitch'],
    hold: { kneeL: 6 },
    legs: { at: [18, 0, -85], out: 0 },
    arms: { hand: 'flat', to: [27, 0, 50], pole: [0.5, -0.6, -0.4] },
  },
  keys: [
    {
      y: 85,
      z: -35,
      pitch: 132,
      legs: { heel: 30 },
      arms: { pole: [1, -0.2, 0.6] },
      hold: { elbowL: 10, raiseL: 160 },
    },
    {
      y: 58,
      z: -5,
      pitch: 120,
      neck: -25,
      bend: -10,
      legs: { heel: 58 },
      arms: { pole: [0.6, -1, 0.2] },
      hold: { 'sternum.y': 19, 'hips.y': 56 },
    },
    {
      y: 27,
      z: 10,
      pitch: 100,
      neck: -25,
      bend: -18,
      legs: { heel: 80 },
      hold: { 'sternum.y': 11, 'hips.y': 27 },
    },
    { y: 24, z: 10, pitch: 68, neck: -15, bend: -36, legs: { heel: 84 }, hold: { elbowL: 10, 'hips.y': 24 } },
    {
      y: 62,
      z: -8,
      pitch: 95,
      legs: { heel: 58 },
      arms: { pole: [0.8, -1, -0.1] },
      hold: { elbowL: 10, 'hips.y': 62 },
    },
  ],
  times: [0, 0.22, 0.37, 0.58, 0.8],
  peak: 1,
  seconds: 4.2,
  view: [72, 8],
};

export function chestDip(isAssisted = false): Motion {
  const band: Prop = {
    kind: 'band',
    through: ['gripL', { at: 'kneeL', offset: [6, -5, -4] }, { at: 'kneeR', offset: [-6, -5, -4] }, 'gripR'],
  };
  return {
    base: {
      free: ['y', 'z'],
      neck: -10,
      legs: { hip: 30, hipOut: -2, knee: 85, point: 30 },
      arms: { hand: 'fist', to: [28, 120, 0], thumb: [0, 0, 1], pole: [0.4, 0, -1] },
    },
    keys: [
      { y: 138, z: -12, pitch: 18, shrug: -4, hold: { elbowL: 10, 'shoulderL.z': 3 } },
      { y: 118, z: -16, pitch: 38, legs: { hip: 44 }, hold: { elbowL: 104, 'shoulderL.z': 20 } },
    ],
    seconds: 2.8,
    props: isAssisted ? [{ kind: 'dipBars' }, band] : [{ kind: 'dipBars' }],
    view: [isAssisted ? 38 : 58, 6],
  };
}
