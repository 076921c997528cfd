import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { Session, SetLog } from '@/training/records';
import { shownWeight } from '@/training/units';
import { unique } from '../lists';
import type { Situation } from '../turn';
import { counted } from '../words';

export function when({ startedAt }: Session, now: Date): string {
  const days = differenceInCalendarDays(now, startedAt);
  return days === 0
    ? 'today'
    : days === 1
      ? 'yesterday'
      : `${days} days ago (${format(startedAt, 'EEE d MMM')})`;
}

export function setText(
  { weightKg, reps, durationSec, distanceM }: SetLog,
  { settings: { unit } }: Situation,
): string {
  const amount =
    durationSec === undefined
      ? counted(reps ?? 0, 'rep')
      : durationSec >= 120
        ? `${Math.round(durationSec / 6) / 10} min`
        : `${durationSec} s`;
  if (weightKg) return `${shownWeight(weightKg, unit)} ${unit} for ${amount}`;
  return distanceM ? `${Math.round(distanceM)} m in ${amount}` : amount;
}

export function setsText(sets: readonly SetLog[], situation: Situation): string {
  const texts = sets.map(set => setText(set, situation));
  return unique(texts)
    .map(text => `${counted(texts.filter(other => other === text).length, 'set')} of ${text}`)
    .join(', ');
}
