import type { Category } from './categories';
import type { PlanItem, SetLog } from './records';

export const SET_FIELDS = ['weightKg', 'reps', 'durationSec', 'distanceM'] as const;
export type SetField = (typeof SET_FIELDS)[number];
export type SetValues = Pick<SetLog, SetField>;

/** What the rules need to know of a catalog exercise. */
export type Movement = {
  id: string;
  category: Category;
  implement: string;
  pattern: string;
  isCardio: boolean;
  isTimed: boolean;
  isOneSided: boolean;
};

const LOADS = ['dumbbell', 'barbell', 'kettlebell', 'plate', 'smith'];

/** The fields of a set row. For an exercise that this version lacks, its target decides. */
export function fieldsOf(
  movement: Movement | undefined,
  target: Pick<PlanItem, 'targetSeconds'>,
): SetField[] {
  if (!movement) return target.targetSeconds === undefined ? ['weightKg', 'reps'] : ['durationSec'];
  if (movement.isCardio) return ['durationSec', 'distanceM'];
  const isLoaded = LOADS.includes(movement.implement);
  if (movement.isTimed) return isLoaded ? ['weightKg', 'durationSec'] : ['durationSec'];
  // A band, whether it resists or assists, has no weight to log; nor has a mobility drill.
  const isWeightless = movement.implement === 'band' || (movement.category === 'mobility' && !isLoaded);
  return isWeightless ? ['reps'] : ['weightKg', 'reps'];
}

/** A weight alone is not a set. */
export function recordsWork({ reps, durationSec, distanceM }: SetValues): boolean {
  return reps !== undefined || durationSec !== undefined || distanceM !== undefined;
}

export function hasValues(set: SetValues): boolean {
  return SET_FIELDS.some(field => set[field] !== undefined);
}
