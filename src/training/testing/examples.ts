import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS } from '../records';

export const MOMENT = '2026-03-10T18:00:00.000Z';

export const minutesAfter = (moment, minutes) =>
  new Date(Date.parse(moment) + minutes * 60_000).toISOString();

export const daysAgo = days => minutesAfter(new Date().toISOString(), -days * 24 * 60);

/** A plan from `[exerciseId, changes]` pairs, each 3 × 10 with 60 s rest unless changed. */
export function examplePlan(name, rows, changes = {}) {
  const items = rows.map(([exerciseId, item = {}], order) => ({
    exerciseId,
    order,
    sets: 3,
    restSec: 60,
    ...(item.targetSeconds ? {} : { targetReps: 10 }),
    ...item,
  }));
  return {
    id: randomUUID(),
    name,
    kind: 'plan',
    source: 'manual',
    items,
    createdAt: MOMENT,
    updatedAt: MOMENT,
    ...changes,
  };
}

/** A finished 45-minute workout from `[exerciseId, sets]` pairs. A set is done unless it says otherwise. */
export function exampleSession(startedAt, rows, changes = {}) {
  const entries = rows.map(([exerciseId, sets], order) => ({
    exerciseId,
    order,
    sets: sets.map((set, index) => ({
      index,
      ...(set.done === false
        ? {}
        : { done: true, completedAt: minutesAfter(startedAt, 1 + order * 5 + index) }),
      ...set,
    })),
  }));
  const endedAt = changes.status === 'active' ? undefined : minutesAfter(startedAt, 45);
  return { id: randomUUID(), name: 'Leg day', startedAt, endedAt, status: 'finished', entries, ...changes };
}

export function exampleMessage(text, createdAt = MOMENT, changes = {}) {
  return { id: randomUUID(), role: 'user', text, createdAt, status: 'done', ...changes };
}

export function exampleBackup(changes = {}) {
  const settings = { ...DEFAULT_SETTINGS, onboarded: true };
  return { schemaVersion: 1, exportedAt: MOMENT, settings, plans: [], sessions: [], chat: [], ...changes };
}

export const lift = (weightKg, reps) => ({ weightKg, reps });
