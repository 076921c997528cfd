// Pieces that the core and mobility families share.
import { cosine, sine } from '../../demos/math';
import {
  ELBOW_HEIGHT,
  FOREARM_PLANK,
  type Key,
  KNEE_HEIGHT,
  merge,
  type Motion,
  SUPINE,
  type Triple,
} from '../poses';

type Settings = Partial<Motion>;

/** A position that only breathes. */
export function stillHold(pose: Key, view: Motion['view'], settings: Settings = {}): Motion {
  return { base: pose, keys: [{}], tempo: 'hold', seconds: 3, view, ...settings };
}

/** Eases through the keys and stays in the last. */
export function easedHold(base: Key, keys: Key[], view: Motion['view'], settings: Settings = {}): Motion {
  return { base, keys, tempo: 'hold', seconds: 5, view, ...settings };
}

/** There and back through the keys. */
export function reps(base: Key, keys: Key[], view: Motion['view'], settings: Settings = {}): Motion {
  return { base, keys, thereAndBack: true, seconds: 2.8, view, ...settings };
}

/** There and back on one side, then on the other. */
export function alternating(base: Key, keys: Key[], view: Motion['view'], settings: Settings = {}): Motion {
  return reps(base, keys, view, { alternate: true, tempo: 'even', seconds: 4.4, ...settings });
}

/** Eight keys round a circle, from the cosine and sine of each one's angle. */
export function circleKeys(keyAt: (cosine: number, sine: number) => Key): Key[] {
  return [0, 45, 90, 135, 180, 225, 270, 315].map(angle => keyAt(cosine(angle), sine(angle)));
}

/** Hands `gap` either side of a point that is measured from the breastbone, with x to the left. */
export function handsAround([x, y, z]: Triple, gap = 3.5): Key {
  return { armL: { from: 'sternum', to: [gap + x, y, z] }, armR: { from: 'sternum', to: [gap - x, y, z] } };
}

/** A palm against a wall in front. */
export const palmOnWall = (to: Triple): Key['arms'] => ({
  hand: 'flat',
  from: 'world',
  to,
  palm: [0, 0, 1],
  fingers: [0, 1, 0],
  handAxes: 'world',
  pole: [0.5, -1, -0.3],
});
/** A palm against a wall on the arm's own side. */
export const palmOnSideWall = (to: Triple): Key['arms'] => ({
  hand: 'flat',
  from: 'world',
  to,
  palm: [1, 0, 0],
  fingers: [0, 1, 0.2],
  handAxes: 'world',
  pole: [0, -1, -0.3],
});

export const TABLETOP: Key = merge(SUPINE, { legs: { hip: 90, knee: 90, point: 20, hipOut: -1 } });
export const LEGS_UP: Key = merge(SUPINE, { legs: { hip: 88, knee: 5, point: 20, hipOut: -2 } });
/** Keeps the lower back on the floor while the upper back curls. */
export const LOW_BACK_DOWN: Key = { hold: { 'sacrum.y': 0, 'midBack.y': 0.5 }, free: ['y', 'pitch'] };
/** Keeps the shoulders and head on the floor while the hips move. */
export const SHOULDERS_DOWN: Key = {
  hold: { 'upperBack.y': 0.3, 'upperBack.z': -45, 'upperBack.x': 0, 'skull.y': 10.5 },
  free: ['pitch', 'x', 'z', 'neck'],
};
/** Lying on the back with the arms out and the palms up. */
export const ARMS_WIDE: Key = { arms: { hand: 'open', raise: 82, plane: 99, elbow: 6, turn: -75 } };
export const FOREARMS_DOWN: Key = {
  hold: { 'elbowL.y': ELBOW_HEIGHT },
  arms: FOREARM_PLANK.arms,
};
/** Holds for `ALL_FOURS` while the right arm and the left leg work. */
export const ON_LEFT_HAND: Key = { hold: { elbowR: undefined, elbowL: 8, 'kneeR.y': KNEE_HEIGHT } };
export const FEET_CLOSE: Key = { y: 96.5, legs: { at: [10, 0, 0] } };
/** From `FEET_CLOSE`, in balance over the right foot. */
export const OVER_RIGHT_FOOT: Key = {
  x: -8,
  hold: { 'com.x': -8, 'com.z': 0, kneeR: 12 },
  free: ['x', 'y', 'z'],
};
