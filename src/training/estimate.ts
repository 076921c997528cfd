import type { PlanItem } from './records';

export const SECONDS_PER_REP = 4;

type Timed = Pick<PlanItem, 'sets' | 'targetReps' | 'targetSeconds' | 'restSec'>;

export function itemSeconds({ sets, targetReps = 0, targetSeconds, restSec }: Timed): number {
  return sets * (targetSeconds ?? targetReps * SECONDS_PER_REP) + (sets - 1) * restSec;
}

export function estimateSeconds(items: readonly Timed[]): number {
  return items.reduce((sum, item) => sum + itemSeconds(item), 0);
}

export function estimateMinutes(items: readonly Timed[]): number {
  return Math.round(estimateSeconds(items) / 60);
}
