import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import type { Session } from '@/training/records';
import { take } from '../lists';
import { capitalized, WEEKDAY_NAMES } from '../words';

/** Local time, from `from` up to but not including `to`. */
export type Period = { from: Date; to: Date; label: string };

export const mondayOf = (date: Date | string): Date => startOfWeek(date, { weekStartsOn: 1 });

/** The stretch of time that a question about the log names. */
export function readPeriod(text: string, now: Date): Period | undefined {
  const today = startOfDay(now);
  const day = (daysAgo: number, label: string): Period => ({
    from: addDays(today, -daysAgo),
    to: addDays(today, 1 - daysAgo),
    label,
  });
  const since = (from: Date, label: string): Period => ({ from, to: addDays(today, 1), label });
  const monday = mondayOf(now);

  const span = /\b(?:last|past) (\d{1,3}) (day|week|month)s?\b/.exec(text);
  if (span)
    return since(
      addDays(today, 1 - Number(span[1]) * { day: 1, week: 7, month: 30 }[span[2] as 'day']),
      `in the last ${span[1]} ${span[2]}s`,
    );
  const ago = /\b(\d{1,3}) days ago\b/.exec(text);
  if (ago) return day(Number(ago[1]), ago[0]);
  const weekday = WEEKDAY_NAMES.findIndex(name => text.includes(name));
  if (weekday >= 0)
    return day((now.getDay() - weekday + 7) % 7 || 7, `on ${capitalized(WEEKDAY_NAMES[weekday])}`);
  if (/\b(yesterdays?|last night)\b/.test(text)) return day(1, 'yesterday');
  if (/\b(today|this morning)\b/.test(text)) return day(0, 'today');
  if (/\b(this|my) week\b/.test(text)) return since(monday, 'this week');
  if (/\bhow many\b.*(?<!the )\blast week\b/.test(text))
    return { from: addDays(monday, -7), to: monday, label: 'last week' };
  // Outside a count, "last week" covers both the calendar week and the last seven days.
  if (/\b(last|past) week\b/.test(text)) return since(addDays(monday, -7), 'since the start of last week');
  if (/\b(this|my) month\b/.test(text)) return since(startOfMonth(now), 'this month');
  if (/\b(last|past) month\b/.test(text))
    return since(addMonths(startOfMonth(now), -1), 'since the start of last month');
  return /\bthis year\b/.test(text) ? since(startOfYear(now), 'this year') : undefined;
}

/** Reads no further back than the period. */
export function during(sessions: Iterable<Session>, period: Period | undefined): Session[] {
  if (!period) return [...sessions];
  return take(sessions, session => new Date(session.startedAt) >= period.from).filter(
    session => new Date(session.startedAt) < period.to,
  );
}
