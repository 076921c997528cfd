import { findExercise } from '@/catalog/catalog';
import type { PlanItem } from '@/training/records';
import { doseOf } from '../planning/describe';

const nameOf = (item: PlanItem): string => findExercise(item.exerciseId)?.name ?? 'Unknown exercise';

function numberChange(before: PlanItem, after: PlanItem): string[] {
  const parts = [
    ...(doseOf(before) === doseOf(after) ? [] : [`${doseOf(before)} → ${doseOf(after)}`]),
    ...(before.restSec === after.restSec ? [] : [`rest ${before.restSec} → ${after.restSec} s`]),
  ];
  return parts.length > 0 ? [`${nameOf(after)}: ${parts.join(', ')}`] : [];
}

function orderChange(kept: readonly (readonly [PlanItem, PlanItem])[], after: readonly PlanItem[]): string[] {
  const isInOrder = (pairs: typeof kept): boolean =>
    pairs.every(([, item], index) => index === 0 || after.indexOf(pairs[index - 1][1]) < after.indexOf(item));
  if (isInOrder(kept)) return [];
  const moved = kept.findLast(pair => isInOrder(kept.filter(other => other !== pair)));
  return [
    moved ? `Moved ${nameOf(moved[1])} to position ${after.indexOf(moved[1]) + 1}` : 'Changed the order',
  ];
}

/** The real difference between two plans, a line for each change. */
export function changesBetween(before: readonly PlanItem[], after: readonly PlanItem[]): string[] {
  const added = [...after];
  const removed: PlanItem[] = [];
  const kept: [PlanItem, PlanItem][] = [];
  for (const item of before) {
    const index = added.findIndex(other => other.exerciseId === item.exerciseId);
    if (index < 0) removed.push(item);
    else kept.push([item, added.splice(index, 1)[0]]);
  }
  // An item that follows the same kept items as the one that left has taken its place.
  const gapOf = (item: PlanItem, list: readonly PlanItem[], side: 0 | 1): number =>
    kept.filter(pair => list.indexOf(pair[side]) < list.indexOf(item)).length;
  const departures = removed.map(item => {
    const index = added.findIndex(other => gapOf(other, after, 1) === gapOf(item, before, 0));
    return index < 0
      ? `Removed ${nameOf(item)}`
      : `Swapped ${nameOf(item)} for ${nameOf(added.splice(index, 1)[0])}`;
  });
  return [
    ...departures,
    ...added.map(item => `Added ${nameOf(item)}, ${doseOf(item)}`),
    ...kept.flatMap(([old, now]) => numberChange(old, now)),
    ...orderChange(kept, after),
  ];
}

/** The exercise that a line of `changesBetween` is about; of a swap, the one that came in. */
export function exerciseNameIn(change: string): string | undefined {
  return /^(?!Renamed|Changed the)(?:Added |Removed |Moved |Swapped .* for )?(.+?)(?:[,:]| to position|$)/.exec(
    change,
  )?.[1];
}
