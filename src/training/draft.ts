import { z } from 'zod';
import { defaultItem, newPlan } from './plans';
import { type Plan, type PlanItem, planItemSchema, planSchema, type Stamp } from './records';
import type { Movement } from './setFields';

/** The Builder's plan in the making. A row's key stays with it when rows move. */
export const draftSchema = z.object({
  /** The saved plan that is being edited. */
  planId: planSchema.shape.id.optional(),
  name: z.string(),
  kind: planSchema.shape.kind,
  rows: z.array(planItemSchema.omit({ order: true }).extend({ key: z.int() })),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftRow = Draft['rows'][number];

export const EMPTY_DRAFT: Draft = { name: '', kind: 'plan', rows: [] };

const toRow = ({ order, ...item }: PlanItem): DraftRow => ({ ...item, key: order });

export function draftOf(plan: Plan): Draft {
  return { planId: plan.id, name: plan.name, kind: plan.kind, rows: plan.items.map(toRow) };
}

function isBlank(draft: Draft): boolean {
  return draft.rows.length === 0 && draft.name.trim() === '';
}

/** The row gets a new key, as its old one may have been taken since it was removed. */
export function withRowAt(draft: Draft, row: DraftRow, position: number): Draft {
  const key = Math.max(-1, ...draft.rows.map(other => other.key)) + 1;
  return { ...draft, rows: draft.rows.toSpliced(position, 0, { ...row, key }) };
}

export function withExercise(draft: Draft, movement: Movement): Draft {
  return withRowAt(draft, toRow(defaultItem(movement, 0)), draft.rows.length);
}

export function withRowChanged(draft: Draft, key: number, change: Partial<DraftRow>): Draft {
  return { ...draft, rows: draft.rows.map(row => (row.key === key ? { ...row, ...change } : row)) };
}

export function withoutRow(draft: Draft, key: number): Draft {
  return { ...draft, rows: draft.rows.filter(row => row.key !== key) };
}

export function withRowMoved(draft: Draft, from: number, to: number): Draft {
  if (to < 0 || to >= draft.rows.length) return draft;
  return { ...draft, rows: draft.rows.toSpliced(from, 1).toSpliced(to, 0, draft.rows[from]) };
}

export function itemsOf(draft: Draft): PlanItem[] {
  return draft.rows.map(({ key, note, ...item }, order) => ({
    ...item,
    order,
    note: note?.trim() || undefined,
  }));
}

/** The plan that Save stores: the edited one if it still exists, or else a new one. */
export function planOf(draft: Draft, plans: readonly Plan[], stamp: Stamp): Plan {
  const fresh = newPlan(
    { name: draft.name.trim(), kind: draft.kind, source: 'manual', items: itemsOf(draft) },
    stamp,
  );
  const edited = plans.find(plan => plan.id === draft.planId);
  return edited ? { ...fresh, id: edited.id, source: edited.source, createdAt: edited.createdAt } : fresh;
}

/** Whether replacing the draft would lose anything. */
export function hasUnsavedWork(draft: Draft, plans: readonly Plan[]): boolean {
  const edited = plans.find(plan => plan.id === draft.planId);
  if (!edited) return !isBlank(draft);
  const outline = (each: Draft): string =>
    JSON.stringify([
      each.name,
      each.kind,
      itemsOf(each).map(item => [
        item.exerciseId,
        item.sets,
        item.targetReps,
        item.targetSeconds,
        item.restSec,
        item.note,
      ]),
    ]);
  return outline(draft) !== outline(draftOf(edited));
}
