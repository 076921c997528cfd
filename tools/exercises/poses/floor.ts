// Positions on the floor. Those that solve for their own height bring their holds and free numbers with them.
import type { Key, Leg } from '../../demos/motion';
import { merge } from '../../demos/pose/pose';

export const KNEE_HEIGHT = 5.5;
export const ELBOW_HEIGHT = 4.3;

/** Face up with the head towards -Z, the legs long and the palms down. */
export const SUPINE: Key = {
  pitch: -90,
  y: 9.5,
  z: 0,
  legs: { at: [11, 0, 102.9], heel: -62, out: 0 },
  arms: { hand: 'flat', to: [30, 0, 8], pole: [1, 0, -0.3] },
};
export const SUPINE_KNEES_BENT: Key = merge(SUPINE, { legs: { at: [13, 0, 52], heel: 0, out: 4 } });

/** The top of the foot on the floor. */
export const TOES_POINTED: Partial<Leg> = { out: 0, heel: 150, toes: 0 };

/** Face down with the head towards +Z and the arms by the sides. */
export const PRONE: Key = {
  pitch: 87,
  y: 13,
  z: 0,
  neck: -12,
  legs: { hip: 3, knee: 3, point: 62, hipOut: 1 },
  arms: { hand: 'open', raise: 12, plane: 80, elbow: 6, turn: 80 },
};

/** On the right side with the head towards -X, facing +Z, the head on the lower arm and the left limbs free to work. */
export const SIDE_LYING: Key = {
  roll: -81,
  y: 18.5,
  z: 0,
  neckSide: -16,
  legR: { hip: 8, knee: 8, hipOut: -8 },
  legL: { hip: 4, knee: 4, hipOut: -2 },
  armR: { hand: 'open', raise: 163, plane: 30, elbow: 8, roll: 0, turn: 0 },
  armL: { hand: 'flat', to: [-30, 0, 32], pole: [1, -0.6, 0], fingers: [-1, 0, 0.3] },
};

export const ALL_FOURS: Key = {
  y: 49,
  z: -25,
  pitch: 80,
  free: ['y', 'z', 'pitch'],
  hold: { 'kneeR.y': KNEE_HEIGHT, 'hipR-kneeR.z': 0, elbowR: 8 },
  legs: { ...TOES_POINTED, at: [11, 0, -90] },
  arms: { hand: 'flat', to: [21, 0, 25], pole: [0.3, -1, 0] },
};

/** Tall on both knees, which are at z 0. */
export const KNEELING: Key = { y: 49.2, z: 0, legs: { ...TOES_POINTED, at: [11, 0, -65] } };
/** The left foot forward, and the right knee down at z -20. */
export const HALF_KNEELING: Key = {
  y: 49.2,
  z: -19,
  legL: { at: [13, 0, 31] },
  legR: { ...TOES_POINTED, at: [11, 0, -85] },
};

/** Sitting tall with the legs long. */
export const FLOOR_SEATED: Key = {
  y: 9,
  z: 0,
  pitch: -10,
  bend: 12,
  legs: { at: [12, 0, 102.6], heel: -72, out: 0 },
  arms: { hand: 'flat', from: 'thigh', to: [1, 8, 2], pole: [0.5, -0.3, -1] },
};

/** On straight arms and toes, in one line. Hold `elbowL` in each key for a push-up. */
export const HIGH_PLANK: Key = {
  pitch: 75,
  y: 38,
  z: 0,
  neck: -8,
  free: ['y', 'z', 'pitch'],
  hold: { sag: 0, kneeL: 4, elbowL: 10 },
  legs: { at: [9, 0, -95], out: 0, heel: 72 },
  arms: { hand: 'flat', to: [23, 0, 43], pole: [0.5, -1, -0.7] },
};

export const FOREARM_PLANK: Key = {
  pitch: 84,
  y: 26,
  z: 0,
  neck: -6,
  free: ['y', 'z', 'pitch'],
  hold: { sag: 0, kneeL: 4, 'elbowL.y': ELBOW_HEIGHT },
  legs: { at: [9, 0, -95], out: 0, heel: 80 },
  arms: { hand: 'fist', axes: 'world', raise: 0, plane: 0, elbow: 91, roll: -14, turn: 0 },
};

/** On the left forearm with the head towards +X, facing +Z. */
export const SIDE_PLANK: Key = {
  roll: 76,
  y: 32,
  free: ['x', 'y', 'roll'],
  hold: { 'ankleL.y': 6, 'ankleL.x': -85, 'elbowL.y': ELBOW_HEIGHT },
  legs: { hip: 0, hipOut: -4, point: 0 },
  armL: { axes: 'world', raise: 0, elbow: 91, hand: 'fist', turn: 0 },
  armR: { raise: 95, plane: 90, hand: 'open', roll: 80 },
};
