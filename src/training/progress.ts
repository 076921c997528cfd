import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { Session } from './records';
import { doneSets, wasPerformed } from './sessionFacts';
import { SET_FIELDS, type SetField } from './setFields';
import type { TrainingLog } from './trainingLog';

const RECENT_DAYS = 28;

/** How many workouts the line chart opens with. */
export const TREND_PAGE = 60;

type TrendPoint = { startedAt: string; value: number };
export type Trend = { field: SetField; points: TrendPoint[] };

/** The newest few, and whether there are more. Nothing past them is read. */
export function newest(
  sessions: Iterable<Session>,
  count: number,
): { sessions: Session[]; hasMore: boolean } {
  const taken: Session[] = [];
  for (const session of sessions) {
    if (taken.length === count) return { sessions: taken, hasMore: true };
    taken.push(session);
  }
  return { sessions: taken, hasMore: false };
}

/** The workouts of the last 28 local days, today included. */
export function recentSessions(log: TrainingLog, now: Date): Session[] {
  const today = startOfDay(now);
  const [from, until] = [subDays(today, RECENT_DAYS - 1).getTime(), subDays(today, -1).getTime()];
  const recent: Session[] = [];
  for (const session of log.sessions()) {
    const time = Date.parse(session.startedAt);
    if (time < from) break;
    if (time < until) recent.push(session);
  }
  return recent;
}

/**
 * The best set of each workout, oldest first, for every measure that was logged. Weight comes first, and
 * an exercise done without weight has only its reps or time.
 */
export function trendsOf(newestFirst: readonly Session[], exerciseId: string): Trend[] {
  const workouts = newestFirst.toReversed().map(({ startedAt, entries }) => ({
    startedAt,
    sets: doneSets(entries.filter(entry => entry.exerciseId === exerciseId)),
  }));
  return SET_FIELDS.map(field => ({
    field,
    points: workouts
      .map(({ startedAt, sets }) => ({ startedAt, value: Math.max(0, ...sets.map(set => set[field] ?? 0)) }))
      .filter(point => point.value > 0),
  })).filter(trend => trend.points.length > 0);
}

/** What Progress opens on: the workout's first lift with a weight, which passes over its warm-up. */
export function mainExerciseOf({ entries }: Session): string | undefined {
  const lift = entries.find(entry => doneSets([entry]).some(set => set.weightKg));
  return (lift ?? entries.find(wasPerformed))?.exerciseId;
}
