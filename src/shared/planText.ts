import { estimateMinutes } from '@/training/estimate';
import type { Plan, PlanItem } from '@/training/records';
import { t } from '@/wording';
import { exerciseName } from './exerciseText';

const NAMES_SHOWN = 3;

/** "Squat, Push-Up, Plank and 2 more". */
export function namesText(items: readonly { exerciseId: string }[]): string {
  const names = items
    .slice(0, NAMES_SHOWN)
    .map(item => exerciseName(item.exerciseId))
    .join(', ');
  return items.length > NAMES_SHOWN ? t('log.more', { names, count: items.length - NAMES_SHOWN }) : names;
}

function sizeOf(items: readonly PlanItem[]): { exercises: string; minutes: number } {
  // One short hold would round to no time at all.
  const minutes = Math.max(Math.min(1, items.length), estimateMinutes(items));
  return { exercises: t('common.exercises', { count: items.length }), minutes };
}

/** "5 exercises · 32 min". */
export function planSizeText(items: readonly PlanItem[]): string {
  const { exercises, minutes } = sizeOf(items);
  return `${exercises} · ${t('common.minutes', { count: minutes })}`;
}

/** The same with the name, for a screen reader. */
export function spokenPlanText({ name, items }: Plan): string {
  return t('coach.card.spoken', { name, ...sizeOf(items) });
}
