// Close-grip presses, narrow push-ups and dips.
import {
  BENCH_TOP,
  CHAIR_SEAT,
  HIGH_PLANK,
  type Key,
  merge,
  type Motion,
  onBench,
  type Prop,
  SUPINE_KNEES_BENT,
} from '../poses';
import { FROM_THE_KNEES, GRIPS, IN_ONE_LINE, loadProp } from './armLoads';

const PRESS = { seconds: 2.8, tempo: 'lowerFirst' } satisfies Partial<Motion>;
const BENCH: Prop = { kind: 'bench' };

export function closeGripPress(load: 'barbell' | 'smith' | 'dumbbell', isOnFloor = false): Motion {
  const [surface, shoulderZ] = isOnFloor ? [0, -46] : [BENCH_TOP, -38];
  const gripX = load === 'dumbbell' ? 17 : 22;
  const bottomZ = shoulderZ + (isOnFloor ? 22 : 17);
  const railZ = bottomZ - 2;
  const handsAt = (y: number, z: number): Key['arms'] => ({
    to: [gripX, surface + y, load === 'smith' ? railZ : z],
  });
  return {
    ...PRESS,
    base: merge(isOnFloor ? SUPINE_KNEES_BENT : onBench(0), {
      protract: -8,
      arms: { ...(load === 'dumbbell' ? GRIPS.neutral : GRIPS.overhand), pole: [0.4, -1, -0.6], wrist: 8 },
    }),
    free: ['arms.to.1'],
    keys: [
      { arms: handsAt(70, shoulderZ + 3), hold: { elbowL: 8 } },
      {
        arms: handsAt(isOnFloor ? 40 : load === 'dumbbell' ? 32 : 29, bottomZ),
        hold: isOnFloor ? { 'elbowL.y': 4.3 } : {},
      },
    ],
    props: isOnFloor ? [loadProp(load, railZ)] : [BENCH, loadProp(load, railZ)],
    view: [load === 'dumbbell' ? 58 : 38, 22],
  };
}

export function jmPress(load: 'barbell' | 'smith'): Motion {
  const barZ = -44;
  return {
    ...PRESS,
    base: merge(onBench(0), { protract: -6, arms: { ...GRIPS.overhand, pole: [0.45, -1, 0.3], wrist: 12 } }),
    keys: [
      { arms: { to: [22, 114, barZ] }, free: ['arms.to.1'], hold: { elbowL: 8 } },
      { arms: { to: [22, 80, load === 'smith' ? barZ : barZ - 5] } },
    ],
    props: [BENCH, loadProp(load, barZ)],
    view: [48, 20],
  };
}

const NARROW_HANDS = {
  diamond: { to: [10, 0, 41], fingers: [-0.45, 0, 1], pole: [0.55, -1, -0.6] },
  close: { to: [17, 0, 37], pole: [0.25, -1, -0.7] },
} satisfies Record<string, Key['arms']>;

export function narrowPushUp(hands: keyof typeof NARROW_HANDS, isKneeling = false): Motion {
  return {
    ...PRESS,
    base: merge(HIGH_PLANK, isKneeling ? FROM_THE_KNEES : {}, { arms: NARROW_HANDS[hands] }),
    keys: [
      { protract: 6 },
      {
        y: 20,
        pitch: 84,
        protract: -6,
        legs: isKneeling ? {} : { heel: 80 },
        hold: { elbowL: undefined, 'sternum.y': hands === 'diamond' ? 14.5 : 9 },
      },
    ],
    view: [hands === 'diamond' ? 30 : 48, 12],
  };
}

function leaningPress(
  pitch: number,
  arms: Key['arms'],
  bottomElbow: number,
  props: Prop[],
  heel = 0,
): Motion {
  return {
    ...PRESS,
    base: merge(IN_ONE_LINE, { pitch, y: 97 - pitch / 2, z: pitch * 1.4, legs: { at: [11, 0, 0] }, arms }),
    keys: [
      { legs: { heel }, hold: { elbowL: 10 } },
      { legs: { heel: heel + 14 }, hold: { elbowL: bottomElbow } },
    ],
    props,
    view: [112, 10],
  };
}

const onWall = (y: number, z: number, x: number): Key['arms'] => ({
  hand: 'flat',
  to: [x, y, z],
  palm: [0, 0, 1],
  fingers: [0, 1, 0],
  pole: [0.2, -1, -0.2],
});

export const wallClosePushUp = (): Motion => ({
  ...leaningPress(12, onWall(130, 84, 15), 112, [{ kind: 'wall', z: 84, width: 80 }]),
  view: [122, 8],
});
export const wallTricepsExtension = (): Motion =>
  leaningPress(16, onWall(163, 88, 17), 84, [{ kind: 'wall', z: 88, width: 80 }], 4);
export const inclineClosePushUp = (): Motion => ({
  ...leaningPress(
    48,
    { hand: 'flat', to: [14, CHAIR_SEAT, 128], pole: [0.25, -1, -0.7] },
    104,
    [{ kind: 'chair', at: [0, 144], turn: 180 }],
    46,
  ),
  view: [108, 22],
});
export const smithBodyExtension = (): Motion => ({
  ...leaningPress(
    38,
    { ...GRIPS.overhand, to: [18, 104, 142], pole: [0.25, -1, 0.4] },
    114,
    [{ kind: 'smith', z: 142 }],
    36,
  ),
  view: [112, 10],
});

export function sphinxPushUp(isKneeling = false): Motion {
  return {
    base: merge(HIGH_PLANK, isKneeling ? FROM_THE_KNEES : {}, {
      arms: { to: [18, 0, isKneeling ? 76 : 80], pole: [0.12, -1, 0.6] },
    }),
    keys: [{ y: 22, pitch: 84, hold: { elbowL: undefined, 'elbowL.y': 4.6 } }, {}],
    seconds: 2.8,
    view: [76, 12],
  };
}

const DIP_EDGE_Z = 0;
const DIP_FEET = {
  straight: { legs: { at: [10, 0, 103], heel: -48, out: 0 }, free: ['z'], hold: { kneeL: 8 } },
  bent: { legs: { at: [13, 0, 70] } },
  raised: { legs: { at: [10, CHAIR_SEAT, 115], heel: -72, out: 0 }, free: ['z'], hold: { kneeL: 8 } },
} satisfies Record<string, Key>;

export function seatDip(feet: keyof typeof DIP_FEET): Motion {
  const isChair = feet === 'bent';
  const seat: Prop = isChair
    ? { kind: 'chair', at: [0, DIP_EDGE_Z - 21] }
    : { kind: 'bench', at: [30, DIP_EDGE_Z - 14], turn: 90 };
  return {
    ...PRESS,
    base: merge(DIP_FEET[feet], {
      y: 55,
      z: 13,
      pitch: -6,
      protract: -10,
      free: ['y'],
      arms: {
        hand: 'flat',
        to: [isChair ? 19 : 23, isChair ? CHAIR_SEAT : BENCH_TOP, DIP_EDGE_Z - 5],
        fingers: [0.3, 0, 1],
        pole: [0.15, 0, -1],
      },
    }),
    keys: [{ hold: { elbowL: 10 } }, { y: 38, pitch: 0, hold: { elbowL: 82 } }],
    props: feet === 'raised' ? [seat, { kind: 'chair', at: [0, 118], turn: 180 }] : [seat],
    view: [84, 10],
  };
}

export const floorDip = (): Motion => ({
  ...PRESS,
  base: {
    z: 0,
    legs: { at: [13, 0, 52] },
    neck: 22,
    protract: -10,
    arms: { hand: 'flat', to: [24, 0, -34], pole: [0.15, 0.3, -1] },
    free: ['pitch'],
  },
  keys: [
    { y: 26, pitch: -48, hold: { elbowL: 10 } },
    { y: 13, pitch: -48, hold: { elbowL: 72 } },
  ],
  view: [84, 12],
});

export function barDip(isAssisted = false): Motion {
  const band: Prop = {
    kind: 'band',
    through: [
      'gripL',
      { at: 'kneeL', towards: 'shinL', share: 0.3, offset: [6, -5, 2] },
      { at: 'kneeR', towards: 'shinR', share: 0.3, offset: [-6, -5, 2] },
      'gripR',
    ],
  };
  return {
    ...PRESS,
    base: {
      free: ['y'],
      legs: { hip: isAssisted ? 22 : 12, knee: isAssisted ? 100 : 70, point: 30, hipOut: -2 },
      arms: { hand: 'fist', to: [28, 120, 0], thumb: [0, 0, 1], pole: [0.2, 0, -1] },
    },
    keys: [
      { y: 136, z: -3, pitch: 4, hold: { elbowL: 8 } },
      { y: 106, z: 2, pitch: 20, protract: -8, hold: { elbowL: 108 } },
    ],
    props: isAssisted ? [{ kind: 'dipBars' }, band] : [{ kind: 'dipBars' }],
    view: [112, 8],
  };
}
