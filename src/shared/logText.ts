import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { findExercise } from '@/catalog/catalog';
import { estimateMinutes } from '@/training/estimate';
import { numberText } from '@/training/numberInput';
import type { PlanItem } from '@/training/records';
import type { CategoryOf } from '@/training/sessionFacts';
import type { SetField, SetValues } from '@/training/setFields';
import { shownWeight, type WeightUnit } from '@/training/units';
import { t } from '@/wording';
import { secondsText } from './dose';
import { exerciseName } from './exerciseText';

const VOLUME_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });
const TIME_FORMAT: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const NAMES_SHOWN = 3;

export const categoryOf: CategoryOf = exerciseId => findExercise(exerciseId)?.category;

/** "100 kg", "12 reps", "45 s", "2000 m". */
export function valueText(field: SetField, value: number, unit: WeightUnit): string {
  switch (field) {
    case 'weightKg':
      return `${shownWeight(value, unit)} ${unit}`;
    case 'reps':
      return t('log.reps', { count: value });
    case 'durationSec':
      return secondsText(value);
    case 'distanceM':
      return t('log.metres', { value: numberText(value, {}) });
  }
}

/** Seconds as they were typed, and in minutes too once that helps: "600 s (10 min)". */
function typedSecondsText(seconds: number): string {
  const [typed, spoken] = [t('common.seconds', { count: seconds }), secondsText(seconds)];
  return typed === spoken ? typed : `${typed} (${spoken})`;
}

/** "100 kg × 5", "12 reps", "45 s", "600 s (10 min) · 2000 m". */
export function setText({ weightKg, reps, durationSec, distanceM }: SetValues, unit: WeightUnit): string {
  const weight = weightKg ? valueText('weightKg', weightKg, unit) : undefined;
  const repsText = reps === undefined ? undefined : valueText('reps', reps, unit);
  const parts = [
    weight && repsText ? `${weight} × ${reps}` : (weight ?? repsText),
    durationSec && typedSecondsText(durationSec),
    distanceM && valueText('distanceM', distanceM, unit),
  ];
  return parts.filter(Boolean).join(' · ') || t('log.none');
}

/** Undefined for none, so that work without weight never reads as "0 kg". */
export function volumeText(volumeKg: number, unit: WeightUnit): string | undefined {
  return volumeKg > 0 ? `${VOLUME_FORMAT.format(shownWeight(volumeKg, unit))} ${unit}` : undefined;
}

/** "6 sets · 2,400 kg". The count gives work without weight its due. */
export function workText(work: { sets: number; volumeKg: number }, unit: WeightUnit): string {
  return [t('common.sets', { count: work.sets }), volumeText(work.volumeKg, unit)]
    .filter(Boolean)
    .join(' · ');
}

/** "40 s", "48 min", "1 h 5 min". */
export function durationText(seconds: number): string {
  if (seconds < 60) return t('common.seconds', { count: seconds });
  const minutes = Math.round(seconds / 60);
  const parts = [
    minutes >= 60 && t('log.hours', { count: Math.floor(minutes / 60) }),
    minutes % 60 > 0 && t('common.minutes', { count: minutes % 60 }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** "1:30", "1:02:05". */
export function clockText(seconds: number): string {
  const padded = (part: number): string => String(Math.floor(part) % 60).padStart(2, '0');
  return seconds < 3600
    ? `${Math.floor(seconds / 60)}:${padded(seconds)}`
    : `${Math.floor(seconds / 3600)}:${padded(seconds / 60)}:${padded(seconds)}`;
}

/** The local day: "Tue, Jan 5", or "Jan 5, 2024" in another year. */
export function dayText(moment: string): string {
  const date = new Date(moment);
  return isThisYear(date) ? format(date, 'EEE, MMM d') : dateText(moment);
}

/** The same without the weekday, for a span of dates. */
export function dateText(moment: string): string {
  const date = new Date(moment);
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** The local time, on the device's own 12- or 24-hour clock. */
export function timeText(moment: string): string {
  return new Date(moment).toLocaleTimeString(undefined, TIME_FORMAT);
}

/** "Squat, Push-Up, Plank and 2 more". */
export function namesText(items: readonly { exerciseId: string }[]): string {
  const names = items
    .slice(0, NAMES_SHOWN)
    .map(item => exerciseName(item.exerciseId))
    .join(', ');
  return items.length > NAMES_SHOWN ? t('log.more', { names, count: items.length - NAMES_SHOWN }) : names;
}

/** "5 exercises · 32 min". */
export function planSizeText(items: readonly PlanItem[]): string {
  const minutes = t('common.minutes', { count: estimateMinutes(items) });
  return `${t('common.exercises', { count: items.length })} · ${minutes}`;
}

/** How to count an exercise whose weight or reps could be read in two ways. */
export function conventionText(exerciseId: string, fields: readonly SetField[]): string {
  const exercise = findExercise(exerciseId);
  if (!exercise) return '';
  const { implement, isOneSided, isTimed } = exercise;
  const hasWeightRule = implement === 'dumbbell' || implement === 'kettlebell' || implement === 'barbell';
  const parts = [
    hasWeightRule && fields.includes('weightKg') && t(`log.convention.${implement}`),
    isOneSided && t(isTimed ? 'log.convention.timeBothSides' : 'log.convention.repsBothSides'),
  ];
  return parts.filter(Boolean).join(' ');
}
