// What chest and shoulder motions share: where the body stays while the arms work, and what they hold.
import { RADIANS, range } from '../../demos/math';
import { STANDING_TRUNK } from '../../demos/pose/pose';
import {
  HANDS_ON_HIPS,
  type Key,
  merge,
  mirror,
  type Motion,
  ON_CHAIR,
  type Prop,
  STANCES,
  type Triple,
} from '../poses';

export type Station = { key: Key; props: Prop[] };

export const STANDING: Station = { key: STANCES.narrow, props: [] };
export const STAGGERED: Station = { key: merge(STANCES.split, { pitch: 7 }), props: [] };
export const CHAIR: Station = { key: ON_CHAIR, props: [{ kind: 'chair' }] };

export const BARBELL: Prop = { kind: 'barbell' };
export const LIGHT_BARBELL: Prop = { kind: 'barbell', plateRadius: 13 };
export const DUMBBELLS: Prop = { kind: 'dumbbell' };
export const KETTLEBELLS: Prop = { kind: 'kettlebell' };
export const HANGING_KETTLEBELLS: Prop = { kind: 'kettlebell', heading: [0, -1, 0] };
export const BAND_UNDER_FEET: Prop = { kind: 'band', anchor: 'feet' };

export const sine = (degrees: number): number => Math.sin(degrees * RADIANS);
export const cosine = (degrees: number): number => Math.cos(degrees * RADIANS);

export function pitched([x, y, z]: Triple, pitch: number): Triple {
  return [x, y * cosine(pitch) - z * sine(pitch), y * sine(pitch) + z * cosine(pitch)];
}

/** The world position of a point given from the hips: outward, up the spine and out of the chest. */
export function onTrunk(key: Key, point: Triple): Triple {
  const { y, z, pitch } = { ...STANDING_TRUNK, ...key };
  const [outward, up, forward] = pitched(point, pitch);
  return [outward, y + up, z + forward];
}

/** Keys at even angles, so that hands which are placed by target travel on an arc. */
export function arcKeys(
  from: number,
  to: number,
  keyAt: (degrees: number) => Key,
): Pick<Motion, 'keys' | 'times' | 'thereAndBack'> {
  return {
    keys: range(5).map(step => keyAt(from + ((to - from) * step) / 4)),
    times: [0, 0.32, 0.5, 0.68, 1],
    thereAndBack: true,
  };
}

const LEFT_ARM_MUSCLES: Motion['tint'] = Object.fromEntries(
  [
    'chest',
    'frontDelts',
    'sideDelts',
    'rearDelts',
    'rotatorCuff',
    'triceps',
    'forearms',
    'traps',
    'upperBack',
  ].map(muscle => [muscle, 'L']),
);

function leftArmOnly(key: Key): Key {
  const { armL, free, ...rest } = merge(key);
  return { ...rest, armL, armR: {}, free: free?.map(path => path.replace('arms.', 'armL.')) };
}

/** The same motion with the left arm alone. */
export function oneArm(motion: Motion, freeArm = HANDS_ON_HIPS.arms): Motion {
  const isPerHand = (prop: Prop) =>
    prop.kind === 'dumbbell' || prop.kind === 'kettlebell' || 'anchor' in prop;
  return {
    ...motion,
    base: merge(leftArmOnly(motion.base ?? {}), { armR: freeArm }),
    keys: motion.keys.map(leftArmOnly),
    props: motion.props?.map(prop => (isPerHand(prop) ? ({ ...prop, sides: 'L' } as Prop) : prop)),
    tint: LEFT_ARM_MUSCLES,
  };
}

/** The same motion with one arm at a time, while the other waits where it began. */
export function alternating(motion: Motion): Motion {
  const [start, ...rest] = motion.keys;
  const { armR, hold, free } = mirror(leftArmOnly(start));
  const waiting = { armR, hold, free };
  return {
    ...motion,
    keys: [start, ...rest].map(key => merge(leftArmOnly(key), waiting)),
    alternate: true,
    seconds: 5,
  };
}
