import type { Exercise } from '@/catalog/exercise';
import { newStamp } from '@/device/ids';
import { type Draft, EMPTY_DRAFT, planOf, withExercise } from '@/training/draft';
import { withPlan } from '@/training/plans';
import { commit, database, useStored } from './database';

export function useDraft(): Draft {
  return useStored(() => database.draft());
}

export function changeDraft(change: (draft: Draft) => Draft): boolean {
  return commit(() => database.saveDraft(change(database.draft())));
}

export function addToDraft(exercise: Exercise): boolean {
  return changeDraft(draft => withExercise(draft, exercise));
}

/** Stores the draft as a plan and empties it. */
export function saveDraftAsPlan(): boolean {
  return commit(() => {
    const plans = database.plans();
    database.savePlans(withPlan(plans, planOf(database.draft(), plans, newStamp())));
    database.saveDraft(EMPTY_DRAFT);
  });
}
