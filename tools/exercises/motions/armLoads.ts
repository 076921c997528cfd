// Loads, grips and body lines that back and arm work share.
import { type Key, KNEE_HEIGHT, type Motion, OVERHAND, type Prop, TOES_POINTED, UNDERHAND } from '../poses';
import { BAND_UNDER_FEET, BARBELL, DUMBBELLS, KETTLEBELLS } from './armWork';

export const ARM_LOADS = {
  barbell: BARBELL,
  ezBar: { kind: 'ezBar' },
  dumbbell: DUMBBELLS,
  kettlebell: KETTLEBELLS,
  band: BAND_UNDER_FEET,
} satisfies Record<string, Prop>;
export type ArmLoad = keyof typeof ARM_LOADS;

export type Grip = 'overhand' | 'underhand' | 'neutral';
export const GRIPS = {
  overhand: { hand: 'fist', thumb: OVERHAND },
  underhand: { hand: 'fist', thumb: UNDERHAND },
  neutral: { hand: 'fist', turn: 0 },
} satisfies Record<Grip, Key['arms']>;

/** Held by the horns, the bell hangs down and clear of the forearms, on the side away from the face. */
export const BELL_BY_HORNS: Prop = { kind: 'oneKettlebell', grip: 'horns', heading: [0, -1, -0.75] };

/** For moves that are told apart by the grip, or that are too small to see at full length. */
export const closeUp = (motion: Motion, view = motion.view): Motion => ({
  ...motion,
  view,
  closeUp: 'upper',
});

export const TOWEL_BETWEEN_HANDS: Prop = { kind: 'towel', through: ['gripL', 'gripR'] };

export const IN_ONE_LINE: Key = { free: ['y', 'z', 'pitch'], hold: { sag: 0, kneeL: 4 } };
/** Laid over a plank. The hips ride a little high, since a level pelvis reads as a sagging back. */
export const FROM_THE_KNEES: Key = {
  y: 36,
  pitch: 64,
  legs: { ...TOES_POINTED, at: [11, 0, -98] },
  hold: { sag: undefined, kneeL: undefined, kneeSag: -10, 'kneeL.y': KNEE_HEIGHT },
};

export function loadProp(load: ArmLoad | 'smith', smithZ: number): Prop {
  return load === 'smith' ? { kind: 'smith', z: smithZ } : ARM_LOADS[load];
}
