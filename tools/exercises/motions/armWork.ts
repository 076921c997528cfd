// What chest and shoulder motions share: where the body stays while the arms work, and what they hold.
import { cosine, range, sine } from '../../demos/math';
import { STANDING_TRUNK } from '../../demos/pose/pose';
import { type Key, merge, type Motion, ON_CHAIR, type Prop, STANCES, type Triple } from '../poses';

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
