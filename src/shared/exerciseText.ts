import { findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { passesEquipment, type Equipment } from '@/training/equipment';
import { t } from '@/wording';

/** An imported backup may hold an id that this version lacks. */
export function exerciseName(exerciseId: string): string {
  return findExercise(exerciseId)?.name ?? t('exercise.unknown');
}

export function equipmentText(kinds: readonly Equipment[]): string {
  return kinds.map(kind => t(`exercise.equipment.${kind}`)).join(', ');
}

/** "Needs Bench" when the exercise fails the equipment filter. */
export function missingEquipmentText(exercise: Exercise, owned: readonly Equipment[]): string | undefined {
  if (passesEquipment(exercise, owned)) return undefined;
  const missing = exercise.equipment.filter(kind => !owned.includes(kind));
  return t('exercise.needs', { equipment: equipmentText(missing) });
}
