import type { PlanItem } from '@/training/records';
import { laidOver } from '../brief';
import { without } from '../lists';
import { newPlan } from '../planning/newPlan';
import type { Change } from '../reading/changeIntent';
import { readBrief } from '../reading/readBrief';
import { readLimits } from '../reading/readLimits';
import type { Answer, Turn } from '../turn';
import { adjust } from './adjust';
import { limitsFor, type Subject } from './subject';

async function replan(subject: Subject, turn: Turn, beside: readonly PlanItem[]): Promise<Answer> {
  const said = readBrief(
    turn.sentence,
    readLimits(turn.sentence, limitsFor(subject, turn.memory.today), 'workout'),
  );
  const laid = laidOver(subject.brief, said);
  // In "different leg moves" the moves are turned down, and in "not legs" the area is.
  const isAboutMoves = /\b(different|other|new) (\S+ )?(moves|exercises|ones)\b/.test(turn.sentence.text);
  const brief = isAboutMoves
    ? { ...laid, skipped: without(laid.skipped, laid.focus) }
    : { ...laid, focus: without(laid.focus, laid.skipped) };
  const answer = await newPlan(brief, turn, {
    stale: [...subject.plan.items, ...beside].map(item => item.exerciseId),
  });
  return { ...answer, card: answer.card && { ...answer.card, undoesTo: subject.reference } };
}

/** `beside` is what the other days of a programme hold. */
export async function change(wanted: Change, turn: Turn, beside: readonly PlanItem[] = []): Promise<Answer> {
  return wanted.kind === 'edit'
    ? adjust(wanted.subject, wanted.reading, turn)
    : replan(wanted.subject, turn, beside);
}
