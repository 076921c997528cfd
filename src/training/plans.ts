import { clamp, PLAN_LIMITS } from './limits';
import { renumbered } from './order';
import type { Plan, PlanItem, Session, SessionEntry, Stamp } from './records';
import { doneSets, wasPerformed } from './sessionFacts';
import type { Movement } from './setFields';

export const DEFAULT_REST_SEC = 60;
const DEFAULT_REPS = 10;
const DEFAULT_HOLD_SEC = 30;
const DEFAULT_SETS = 3;
const DEFAULT_CARDIO_SEC = 600;

/** The list that the Favorite toggle keeps is found by this name. */
const FAVORITES_NAME = 'Favorites';

export function defaultItem(movement: Movement, order: number): PlanItem {
  const item = { exerciseId: movement.id, order, sets: DEFAULT_SETS, restSec: DEFAULT_REST_SEC };
  if (movement.pattern === 'steadyCardio') return { ...item, sets: 1, targetSeconds: DEFAULT_CARDIO_SEC };
  // One-sided work is stored as the total of both sides.
  const sides = movement.isOneSided ? 2 : 1;
  return movement.isTimed
    ? { ...item, targetSeconds: DEFAULT_HOLD_SEC * sides }
    : { ...item, targetReps: DEFAULT_REPS * sides };
}

/** The name with the suffix, cut to fit a plan's name. */
export function fittedName(name: string, suffix = ''): string {
  // The cut must not leave half of a surrogate pair behind.
  return name.slice(0, PLAN_LIMITS.nameLength.max - suffix.length).replace(/[\uD800-\uDBFF]$/, '') + suffix;
}

export function newPlan(
  { name, kind, source, items }: Pick<Plan, 'name' | 'kind' | 'source' | 'items'>,
  stamp: Stamp,
): Plan {
  return {
    id: stamp.id,
    name: fittedName(name),
    kind,
    source,
    items: renumbered(items, 'order'),
    createdAt: stamp.at,
    updatedAt: stamp.at,
  };
}

/** Adds the plan, or puts it in the place of the one with its id. */
export function withPlan(plans: readonly Plan[], plan: Plan): Plan[] {
  return plans.some(({ id }) => id === plan.id)
    ? plans.map(other => (other.id === plan.id ? plan : other))
    : [...plans, plan];
}

function favoritesOf(plans: readonly Plan[]): Plan | undefined {
  return plans.find(plan => plan.kind === 'favorites' && plan.name === FAVORITES_NAME);
}

export function isFavorite(plans: readonly Plan[], exerciseId: string): boolean {
  return favoritesOf(plans)?.items.some(item => item.exerciseId === exerciseId) ?? false;
}

export function withFavoriteToggled(plans: readonly Plan[], movement: Movement, stamp: Stamp): Plan[] {
  const list =
    favoritesOf(plans) ??
    newPlan({ name: FAVORITES_NAME, kind: 'favorites', source: 'manual', items: [] }, stamp);
  const items = isFavorite(plans, movement.id)
    ? list.items.filter(item => item.exerciseId !== movement.id)
    : [...list.items, defaultItem(movement, list.items.length)];
  if (items.length === 0) return plans.filter(plan => plan !== list);
  return withPlan(plans, { ...list, items: renumbered(items, 'order'), updatedAt: stamp.at });
}

function targetOf(entry: SessionEntry): Pick<PlanItem, 'targetReps' | 'targetSeconds'> {
  if (entry.targetSeconds !== undefined) return { targetSeconds: entry.targetSeconds };
  if (entry.targetReps !== undefined) return { targetReps: entry.targetReps };
  // An imported workout may have no targets, so its first set stands in.
  const [{ reps, durationSec }] = doneSets([entry]);
  if (durationSec !== undefined) return { targetSeconds: durationSec };
  return reps === undefined ? {} : { targetReps: clamp(reps, PLAN_LIMITS.reps) };
}

/** What Repeat last and Save as plan copy: the exercises with a done set, and as many sets as were done. */
export function performedItems(session: Session): PlanItem[] {
  return session.entries.filter(wasPerformed).map((entry, order) => ({
    exerciseId: entry.exerciseId,
    order,
    sets: clamp(doneSets([entry]).length, PLAN_LIMITS.sets),
    ...targetOf(entry),
    restSec: entry.restSec ?? DEFAULT_REST_SEC,
    note: entry.note,
  }));
}
