import type { Exercise } from '@/catalog/exercise';
import { newStamp } from '@/device/ids';
import { type Draft, EMPTY_DRAFT, hasUnsavedWork, planOf, withExercise } from '@/training/draft';
import { withPlan } from '@/training/plans';
import { commit, database, useStored } from './database';

export function getDraft(): Draft {
  return database.draft();
}

export function useDraft(): Draft {
  return useStored(getDraft);
}

export function hasUnsavedDraft(): boolean {
  return hasUnsavedWork(getDraft(), database.plans());
}

export function useHasUnsavedDraft(): boolean {
  return useStored(hasUnsavedDraft);
}

/** A plan that was opened and left unchanged must not catch the next "Add to workout". */
export function dropDraftIfUnchanged(): void {
  if (getDraft().planId && !hasUnsavedDraft()) changeDraft(() => EMPTY_DRAFT);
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
