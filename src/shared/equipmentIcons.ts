import type { IconName } from '@/kit';
import type { Equipment } from '@/training/equipment';

export const EQUIPMENT_ICONS: Record<Equipment, IconName> = {
  freeWeights: 'dumbbell',
  bench: 'bench',
  smithMachine: 'rack',
  resistanceBands: 'band',
  bodyweight: 'body',
  mat: 'mat',
  mobility: 'stretch',
};
