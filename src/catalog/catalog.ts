import exerciseData from '@assets/exercises.json';
import familyData from '@assets/families.json';
import type { Exercise, Family } from './exercise';

// The catalog's own test checks both files against these types.
export const EXERCISES = exerciseData as readonly Exercise[];
export const FAMILIES = familyData as readonly Family[];

const exercisesById = new Map(EXERCISES.map(exercise => [exercise.id, exercise]));
const familiesById = new Map(FAMILIES.map(family => [family.id, family]));

/** Undefined for an id that this version lacks, which an imported backup may hold. */
export function findExercise(id: string): Exercise | undefined {
  return exercisesById.get(id);
}

export function familyOf(exercise: Exercise): Family {
  return familiesById.get(exercise.familyId)!;
}

export function stepsOf(exercise: Exercise): string[] {
  return exercise.instructions.split('\n');
}

/** The family's faults or tips that apply to this variant. */
export function applyingTo<Entry extends { only?: readonly string[] }>(
  exercise: Exercise,
  entries: readonly Entry[],
): Entry[] {
  return entries.filter(entry => entry.only?.includes(exercise.implement) ?? true);
}
