import { CATEGORIES, type Category } from './categories';
import type { Session, SessionEntry, SetLog } from './records';

export type CategoryOf = (exerciseId: string) => Category | undefined;
export type CategoryWork = { category: Category; volumeKg: number; sets: number };

export function doneSets(entries: readonly SessionEntry[]): SetLog[] {
  return entries.flatMap(entry => entry.sets.filter(set => set.done));
}

export function wasPerformed(entry: SessionEntry): boolean {
  return entry.sets.some(set => set.done);
}

/** Σ weight × reps over done sets. Cardio adds none. */
export function volumeKg(entries: readonly SessionEntry[], categoryOf: CategoryOf): number {
  const lifts = entries.filter(entry => categoryOf(entry.exerciseId) !== 'cardio');
  return doneSets(lifts).reduce((sum, { weightKg = 0, reps = 0 }) => sum + weightKg * reps, 0);
}

/** Only the categories that were trained, in the library's order. */
export function workByCategory(entries: readonly SessionEntry[], categoryOf: CategoryOf): CategoryWork[] {
  return CATEGORIES.map(category => {
    const own = entries.filter(entry => categoryOf(entry.exerciseId) === category);
    return { category, volumeKg: volumeKg(own, categoryOf), sets: doneSets(own).length };
  }).filter(work => work.sets > 0);
}

/** When the last set was ticked, and never before the start. */
export function lastActivityAt(session: Session): string {
  return doneSets(session.entries).reduce(
    (latest, { completedAt = latest }) =>
      Date.parse(completedAt) > Date.parse(latest) ? completedAt : latest,
    session.startedAt,
  );
}

export function durationSeconds(session: Session): number {
  const elapsed = Date.parse(session.endedAt ?? lastActivityAt(session)) - Date.parse(session.startedAt);
  return Math.max(0, Math.round(elapsed / 1000));
}
