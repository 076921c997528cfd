// Rows and curls in which the body is the load.
import {
  CHAIR_SEAT,
  HANDS_ON_HIPS,
  HIGH_PLANK,
  type Key,
  merge,
  type Motion,
  type Prop,
  SUPINE_KNEES_BENT,
  type Triple,
} from '../poses';
import { FROM_THE_KNEES, type Grip, GRIPS, IN_ONE_LINE } from './armLoads';
import { leftArmOnly } from './oneArm';

const BAR_Y = 90;
const FOOTINGS = {
  straight: merge(IN_ONE_LINE, { legs: { at: [9, 0, 116], heel: -55, out: 0 } }),
  bent: { free: ['y', 'z', 'pitch'], hold: { kneeSag: 0, 'shoulderL.z': -10 }, legs: { at: [13, 0, 82] } },
  raised: merge(IN_ONE_LINE, { legs: { at: [9, CHAIR_SEAT, 133], heel: -78, out: 0 } }),
} satisfies Record<string, Key>;

export function invertedRow(
  footing: keyof typeof FOOTINGS,
  grip: Grip = 'overhand',
  bar: 'lowBar' | 'smith' = 'lowBar',
): Motion {
  const barY = footing === 'straight' ? BAR_Y : BAR_Y + 8;
  const isUnderhand = grip === 'underhand';
  const props: Prop[] = [bar === 'smith' ? { kind: 'smith', z: 0 } : { kind: 'lowBar', y: barY, z: 0 }];
  if (footing === 'raised') props.push({ kind: 'chair', at: [0, 130], turn: 180 });
  const tilt = footing === 'straight' ? 0 : -18;
  return {
    base: merge(FOOTINGS[footing], {
      arms: {
        ...GRIPS[grip],
        to: [isUnderhand ? 23 : 32, barY, 0],
        pole: [isUnderhand ? 0.3 : 0.8, -0.8, -1],
      },
    }),
    keys: [
      { y: 22, z: 22, pitch: -82 + tilt / 2, protract: 6, hold: { elbowL: 8 } },
      { y: 50, z: 26, pitch: -58 + tilt, protract: -14, hold: { [`sternum~0,${barY},0`]: 7 } },
    ],
    seconds: 2.8,
    props,
    view: [bar === 'smith' ? 128 : 118, 8],
  };
}

const POST_Z = 26;
/** The figure faces one post of the frame, with the opening beyond it. */
const doorFrameAt = (x: number): Prop => ({ kind: 'doorFrame', at: [x, POST_Z + 47], turn: 90 });

function leanBack(arms: Key['arms'], topElbow: number, props: Prop[], footZ: number, footX = 15): Motion {
  return {
    base: { ...IN_ONE_LINE, legs: { at: [footX, 0, footZ] }, arms },
    keys: [
      { pitch: -18, y: 92, z: -22, protract: 8, hold: { elbowL: 8 } },
      { pitch: -5, z: -6, protract: -14, hold: { elbowL: topElbow } },
    ],
    seconds: 2.8,
    tempo: 'liftFirst',
    props,
    view: [112, 8],
  };
}

export const doorwayRow = (): Motion =>
  leanBack({ ...GRIPS.neutral, to: [6, 122, POST_Z], pole: [0.6, -0.7, -1] }, 108, [doorFrameAt(0)], 14);

function onePostGrip(height: number, topElbow: number, pole: Triple): Motion {
  const motion = leanBack(
    { ...GRIPS.neutral, to: [17, height, POST_Z], pole },
    topElbow,
    [doorFrameAt(11)],
    14,
  );
  return leftArmOnly(motion, HANDS_ON_HIPS.arms);
}
export const oneArmDoorwayRow = (): Motion => onePostGrip(120, 108, [0.3, -0.7, -1]);
export const doorwayCurl = (): Motion => ({ ...onePostGrip(146, 118, [0.1, -1, 0]), view: [78, 8] });

export function postTowelRow(): Motion {
  const postZ = 39;
  return leanBack(
    { ...GRIPS.neutral, to: [19, 122, 8], pole: [0.3, -0.7, -1] },
    104,
    [
      { kind: 'wall', z: postZ, width: 9 },
      { kind: 'towel', through: ['gripL', [6, 128, postZ + 7], [-6, 128, postZ + 7], 'gripR'] },
    ],
    26,
    10,
  );
}

export function smithBodyCurl(): Motion {
  return {
    base: merge(IN_ONE_LINE, {
      legs: { at: [11, 0, 112], heel: -30, out: 0 },
      arms: { ...GRIPS.underhand, to: [22, 140, 0], pole: [0.1, -1, 0.2] },
    }),
    keys: [
      { y: 60, z: 34, pitch: -54, hold: { elbowL: 10 } },
      { y: 76, z: 48, pitch: -40, hold: { elbowL: 118 } },
    ],
    seconds: 2.8,
    props: [{ kind: 'smith', z: 0 }],
    view: [142, 24],
    closeUp: 'upper',
  };
}

export function plankRow(load: 'dumbbell' | 'none', isKneeling = false): Motion {
  const planted: Key['arms'] =
    load === 'dumbbell'
      ? { hand: 'fist', thumb: [0, 0, 1], to: [16, 6.2, isKneeling ? 36 : 42] }
      : { to: [19, 0, 43] };
  const legs: Key = isKneeling ? FROM_THE_KNEES : { legs: { at: [22, 0, -93] } };
  return {
    base: merge(HIGH_PLANK, legs, {
      arms: { ...planted, pole: [0.25, -0.6, -1] },
      hold: { elbowL: undefined, elbowR: 10 },
    }),
    keys: [
      {},
      {
        twist: 4,
        armL: {
          hand: 'fist',
          thumb: [0, 0, 1],
          to: [25, load === 'dumbbell' ? 48 : 40, isKneeling ? 8 : 22],
        },
      },
    ],
    alternate: true,
    seconds: 4.6,
    props: load === 'dumbbell' ? [{ kind: 'dumbbell' }] : [],
    view: [68, 22],
  };
}

export function wallElbowPress(): Motion {
  const wallZ = -50;
  return {
    base: merge(IN_ONE_LINE, {
      pitch: -12,
      neck: 14,
      curl: 4,
      z: -25,
      arms: { hand: 'fist', raise: 52, plane: 115, elbow: 95, turn: 0 },
      free: ['arms.plane', 'arms.roll', 'arms.elbow'],
      hold: { 'elbowL.z': wallZ + 4, 'wristL-elbowL.x': 0, 'wristL-elbowL.y': 0 },
    }),
    keys: [
      { hold: { 'upperBack.z': wallZ + 0.5 } },
      { protract: -16, arms: { plane: 140 }, hold: { 'upperBack.z': wallZ + 16 } },
    ],
    seconds: 2.6,
    tempo: 'liftFirst',
    props: [{ kind: 'wall', z: wallZ, width: 90 }],
    view: [88, 14],
    closeUp: 'upper',
  };
}

export function floorElbowPress(): Motion {
  return {
    base: merge(SUPINE_KNEES_BENT, {
      arms: { hand: 'fist', raise: 55, plane: 105, elbow: 95, turn: 0 },
      free: ['arms.plane', 'arms.roll', 'arms.elbow'],
      hold: { 'elbowL.y': 4.3, 'wristL-elbowL.x': 0, 'wristL-elbowL.z': 0 },
    }),
    keys: [{}, { pitch: -74, y: 10, protract: -16, arms: { plane: 135 } }],
    seconds: 2.6,
    view: [98, 12],
  };
}
