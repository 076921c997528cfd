import type { PlanItem } from '@/training/records';
import { t } from '@/wording';

/** "45 s", "90 s", "2 min", "2 min 30 s". Rests and holds under two minutes are spoken of in seconds. */
export function secondsText(total: number): string {
  if (total < 120) return t('common.seconds', { count: total });
  const minutes = t('common.minutes', { count: Math.floor(total / 60) });
  return total % 60 === 0 ? minutes : `${minutes} ${t('common.seconds', { count: total % 60 })}`;
}

/** "3 × 10", "3 × 45 s", or "20 min" for one timed effort. */
export function doseText({
  sets,
  targetReps,
  targetSeconds,
}: Pick<PlanItem, 'sets' | 'targetReps' | 'targetSeconds'>): string {
  if (targetSeconds !== undefined) return `${sets > 1 ? `${sets} × ` : ''}${secondsText(targetSeconds)}`;
  return targetReps === undefined ? t('common.sets', { count: sets }) : `${sets} × ${targetReps}`;
}

/** Rest falls between sets, so a single set has none. */
export function restText({ sets, restSec }: Pick<PlanItem, 'sets' | 'restSec'>): string | undefined {
  return sets > 1 && restSec > 0 ? t('exercise.rest', { time: secondsText(restSec) }) : undefined;
}
