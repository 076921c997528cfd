import { findExercise } from '@/catalog/catalog';
import { numberText } from '@/training/numberInput';
import type { CategoryOf } from '@/training/sessionFacts';
import type { SetField, SetValues } from '@/training/setFields';
import { shownWeight, type WeightUnit } from '@/training/units';
import { t } from '@/wording';
import { secondsText } from './dose';

const VOLUME_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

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
