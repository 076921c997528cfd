import { findExercise } from '@/catalog/catalog';
import { counted } from '@/coach/words';
import type { PrintedPlan, PrintedReply } from './conversation';

function planLines({ name, estimatedMinutes, removed, items }: PrintedPlan): string[] {
  const rows = items.map(({ exerciseId, sets, targetReps, targetSeconds, restSec, note }, index) => {
    const dose = `${sets} × ${targetSeconds === undefined ? targetReps : `${targetSeconds} s`}, rest ${restSec} s`;
    return `${String(index + 1).padStart(2)}. ${(findExercise(exerciseId)?.name ?? exerciseId).padEnd(36)} ${dose.padEnd(22)} ${note ?? ''}`.trimEnd();
  });
  return [
    '',
    `${name}: ${counted(items.length, 'exercise')}, ${estimatedMinutes} min${removed > 0 ? `, ${counted(removed, 'item')} removed` : ''}`,
    ...rows,
  ];
}

export function replyText({ text, plan, morePlans, exerciseIds }: PrintedReply): string {
  const demos = exerciseIds.map(id => `Demo: assets/demos/${findExercise(id)?.videoFile}`);
  return [text, ...[plan ?? [], morePlans].flat().flatMap(planLines), ...demos].join('\n');
}
