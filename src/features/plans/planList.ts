import type { Plan } from '@/training/records';

/** Plans, then favorite lists, each under its heading and latest first. */
export function planListOf(plans: readonly Plan[]): (Plan | Plan['kind'])[] {
  const latestFirst = [...plans].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  return (['plan', 'favorites'] as const).flatMap(kind => {
    const own = latestFirst.filter(plan => plan.kind === kind);
    return own.length > 0 ? [kind, ...own] : [];
  });
}
