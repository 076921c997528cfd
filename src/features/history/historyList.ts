import { format } from 'date-fns/format';
import type { Session } from '@/training/records';

/** How many workouts History reads at a time. */
export const HISTORY_PAGE = 30;

/** The workouts, with the name of each local month before its first. */
export function historyListOf(newestFirst: readonly Session[]): (Session | string)[] {
  const months = newestFirst.map(session => format(new Date(session.startedAt), 'MMMM yyyy'));
  return newestFirst.flatMap((session, position) =>
    months[position] === months[position - 1] ? [session] : [months[position], session],
  );
}
