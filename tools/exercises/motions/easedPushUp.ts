// Push-ups made lighter: from the knees, on a raised surface or at a wall.
import {
  ALL_FOURS,
  HANDS_ON_HIPS,
  type Key,
  KNEE_HEIGHT,
  merge,
  type Motion,
  type Prop,
  TOES_POINTED,
} from '../poses';
import { pushUp, TOP, WIDE_ARMS } from './chestPushUp';

/** The knees are at z 0, and the hands on a surface of this height. */
export function kneePushUp({ height = 0, isWide = false } = {}): Motion {
  const handsZ = 80 - height / 5;
  return {
    base: {
      y: 32,
      z: 35,
      pitch: 53,
      neck: -8,
      free: ['y', 'z', 'pitch'],
      hold: { kneeSag: 0, 'kneeL.y': KNEE_HEIGHT },
      legs: { ...TOES_POINTED, at: [10, 0, -65] },
      arms: {
        hand: 'flat',
        to: [isWide ? 46 : 29, height, handsZ],
        pole: [0.75, -1, -0.7],
        ...(isWide && WIDE_ARMS),
      },
    },
    keys: [
      TOP,
      {
        y: 19 + height / 3,
        z: 45 - height / 6,
        pitch: 72 - height / 2,
        protract: -8,
        hold: { 'sternum.y': height + 9 },
      },
    ],
    seconds: 2.6,
    props: height ? [{ kind: 'box', size: [80, height, 34], at: [0, handsZ + 9] }] : [],
    mat: true,
    view: isWide ? [36, 14] : [62, 10],
  };
}

export const BOX_PUSH_UP: Motion = {
  base: merge(ALL_FOURS, {
    neck: -10,
    hold: { elbowR: undefined },
    arms: { to: [29, 0, 32], pole: [0.8, -1, -0.4] },
  }),
  keys: [TOP, { pitch: 112, protract: -6, neck: -24, hold: { 'hipR-kneeR.z': 9, 'sternum.y': 21 } }],
  seconds: 2.6,
  view: [74, 10],
};

/** On a box of this height, or on the bar of a Smith machine. */
export function inclinePushUp(height: number, on: 'box' | 'smith' = 'box'): Motion {
  const handsZ = Math.sqrt((137 - height / 10) ** 2 - height ** 2) - 88;
  const lean = 78 - height * 0.42;
  const isBar = on === 'smith';
  const prop: Prop = isBar
    ? { kind: 'smith', z: handsZ }
    : { kind: 'box', size: [84, height, 40], at: [0, handsZ + 14] };
  return pushUp({
    base: {
      y: 35 + height / 2,
      z: -height / 4,
      pitch: lean,
      legs: { heel: lean - 22 },
      arms: { to: [30, height, handsZ], ...(isBar && { hand: 'fist', thumb: [-1, 0, 0], wrist: 25 }) },
    },
    bottom: {
      y: 22 + height / 2,
      pitch: lean + 12,
      legs: { heel: lean - 6 },
      hold: { 'sternum.y': height + (isBar ? 8 : 10) },
    },
    props: [prop],
    view: isBar ? [52, 14] : [74, 8],
  });
}

export function wallPushUp(hands: 'standard' | 'wide' | 'one' = 'standard'): Motion {
  const width = { standard: 28, wide: 47, one: 14 }[hands];
  const wallZ = hands === 'wide' ? 76 : 84;
  const oneHand: Key = { legs: { at: [24, 0, 0] }, armR: { ...HANDS_ON_HIPS.arms } };
  return {
    base: merge(
      { pitch: 12, z: 14, free: ['y', 'z', 'pitch'], hold: { sag: 0, kneeL: 4 } },
      {
        arms: {
          hand: 'flat',
          to: [width, 134, wallZ],
          palm: [0, 0, 1],
          fingers: [0, 1, 0],
          pole: [hands === 'wide' ? 1.2 : 0.7, -1, -0.5],
        },
      },
      hands === 'one' ? oneHand : {},
    ),
    keys: [{ hold: { elbowL: 10 } }, { legs: { heel: 12 }, hold: { 'forehead.z': wallZ - 7 } }],
    seconds: 2.6,
    props: [{ kind: 'wall', z: wallZ, width: 120 }],
    tint: hands === 'one' ? 'L' : undefined,
    view: [hands === 'wide' ? 122 : 100, 8],
  };
}
