import type { Exercise } from '@/catalog/exercise';
import { newStamp } from '@/device/ids';
import { isFavorite, newPlan, withFavoriteToggled, withPlan } from '@/training/plans';
import type { Plan } from '@/training/records';
import { commit, database, useStored } from './database';

export function getPlans(): readonly Plan[] {
  return database.plans();
}

export function usePlans(): readonly Plan[] {
  return useStored(getPlans);
}

/** Adds the plans under their own ids, so saving one twice keeps one. */
export function savePlans(plans: readonly Plan[]): boolean {
  return commit(() => database.savePlans(plans.reduce(withPlan, getPlans())));
}

/** Saves under a new id. */
export function saveAsNewPlan(plan: Pick<Plan, 'name' | 'kind' | 'source' | 'items'>): boolean {
  return savePlans([newPlan(plan, newStamp())]);
}

export function deletePlan(id: string): boolean {
  return commit(() => database.savePlans(getPlans().filter(plan => plan.id !== id)));
}

export function useIsFavorite(exerciseId: string): boolean {
  return useStored(() => isFavorite(getPlans(), exerciseId));
}

export function toggleFavorite(exercise: Exercise): boolean {
  return commit(() => database.savePlans(withFavoriteToggled(getPlans(), exercise, newStamp())));
}
