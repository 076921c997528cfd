import type { Plan } from '@/training/records';
import { rowsOf } from '../editing/draft';
import type { Edit } from '../editing/edits';
import { type EditReading, readEdits } from '../editing/readEdits';
import { savedSubject, type Subject } from '../editing/subject';
import { marksOf, outlineOf, type Sentence } from '../language/sentence';
import { without } from '../lists';
import { belongsTo } from '../planning/areas';
import { LIKELY } from '../reader/gist';
import type { Turn } from '../turn';
import type { Intent } from './intent';
import { reread } from './reread';

export type Change =
  /** A new workout in place of a card, keeping its time and limits. */
  | { kind: 'replan'; sentence: Sentence; subject: Subject }
  | { kind: 'edit'; sentence: Sentence; subject: Subject; reading: EditReading };

const IN_ITS_PLACE =
  /\b(instead|make (it|this|that)|change (it|this|that)|switch|turn (it|this)|actually|rather|i meant|what about|how about|same)\b/;

/** "Actually, make it chest" and "turn it into a tabata" leave nothing of the plan to edit. */
function asksForOtherKind(
  subject: Subject,
  sentence: Sentence,
  edits: readonly Edit[],
  { gist }: Turn,
): boolean {
  const namesRow = edits.some(edit => 'target' in edit && edit.target?.rows.length);
  if (namesRow || gist.tag('add') > LIKELY || !IN_ITS_PLACE.test(sentence.text)) return false;
  const areas = marksOf(sentence, 'body', 'wanted').flatMap(mark =>
    mark.before === 'my' ? [] : (mark.focus ?? []),
  );
  const isCovered = rowsOf(subject.plan.items).every(row =>
    areas.some(area => belongsTo(row.exercise, area)),
  );
  const needsOtherMoves =
    marksOf(sentence, 'format', 'wanted').length > 0 && !edits.some(edit => edit.kind === 'format');
  return needsOtherMoves || (areas.length > 0 && !isCovered);
}

/** "Use dumbbells again" has no row to act on when the card has no equipment at all. */
function bringsGear({ plan }: Subject, sentence: Sentence, edits: readonly Edit[]): boolean {
  const isBare = rowsOf(plan.items).every(row => row.exercise.implement === 'none');
  return (
    isBare &&
    edits.length === 0 &&
    marksOf(sentence, 'gear', 'wanted', 'fine').some(mark => without(mark.gear, ['bench']).length > 0)
  );
}

export function changeIntent(subject: Subject, wantsAllNew: boolean, turn: Turn): Change {
  const sentence = reread(turn.sentence, turn.gist, true);
  const asNew = reread(turn.sentence, turn.gist, false);
  const reading = readEdits(sentence, rowsOf(subject.plan.items), turn.gist);
  const pointsAtRow = marksOf(sentence, 'position').length > 0 && reading.edits.length > 0;
  // A beginner needs other moves, not just fewer sets.
  const isNewToIt = /^(im|i am) (an? )?(total |complete )?LEVEL( \.)?$/.test(outlineOf(turn.sentence));
  const isUnsaved = subject.basePlanId === undefined;
  return (wantsAllNew && !pointsAtRow) ||
    (isUnsaved && (bringsGear(subject, asNew, reading.edits) || isNewToIt)) ||
    asksForOtherKind(subject, asNew, reading.edits, turn)
    ? { kind: 'replan', subject, sentence: asNew }
    : { kind: 'edit', subject, sentence, reading };
}

export function savedPlanIntent(
  plans: readonly Plan[],
  card: Subject | undefined,
  wantsAllNew: boolean,
  turn: Turn,
): Intent {
  if (plans.length > 1) return { kind: 'whichPlan', plans, sentence: turn.sentence };
  // A second change to a saved plan builds on the first, until that card is saved.
  const [plan] = plans;
  const isUnsavedEdit = card?.basePlanId === plan.id && card.plan.updatedAt > plan.updatedAt;
  return changeIntent(card && isUnsavedEdit ? card : savedSubject(plan), wantsAllNew, turn);
}
