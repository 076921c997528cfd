export const EQUIPMENT = [
  'freeWeights',
  'bench',
  'smithMachine',
  'resistanceBands',
  'bodyweight',
  'mat',
  'mobility',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

type Equipped = { equipment: readonly Equipment[]; isBodyweight: boolean };

export function passesEquipment(exercise: Equipped, owned: readonly Equipment[]): boolean {
  if (exercise.isBodyweight && owned.includes('bodyweight')) return true;
  return exercise.equipment.every(kind => owned.includes(kind));
}
