import { NO_LIMITS } from '../brief';
import { MOST_ROWS } from '../planning/blueprint';
import { marksOf } from '../language/sentence';
import { bestFirst, overlaps } from '../lists';
import type { Row } from '../planning/dose';
import { FAINT, type Gist, LIKELY, roleOdds, SURE } from '../reader/gist';
import { EDIT_TAGS, type EditTag } from '../reader/labels';
import { changesLimits } from '../reading/readLimits';
import { TIME_FACTORS } from './readNumbers';
import { type Clause, type Pointer, isReallyIn } from './editClause';
import type { Edit } from './edits';
import { additionOf } from './readExerciseEdits';
import { tagsOf, RIVALS } from './editTags';
import { type Heard, heardIn, editsFor } from './editsForTag';

/** The likeliest tag needs less than a further one. */
const LIKELY_ALONE = 0.4;
const LIKELY_TOO = 0.6;

/** The tags that the reader hears and no edit answers. With nothing else to go on, its best guess counts. */
function tagsMissed(read: readonly Edit[], heard: Heard): EditTag[] {
  const { gist, words } = heard;
  const answered = read.flatMap(tagsOf);
  const isAboutSets = words.includes('sets') && !words.includes('exercises');
  const isRedosed = ({ target }: Pointer): boolean =>
    read.some(edit => edit.kind === 'numbers' && overlaps(edit.target?.rows ?? [], target.rows));
  const hasTooMuch = /^(theres |thats )?too (much|many) \w+( \w+)?$/.test(heard.text);
  const addsNothing = hasTooMuch || (heard.pointers.length > 0 && heard.pointers.every(isRedosed));
  const possible = EDIT_TAGS.filter(
    tag =>
      !(tag === 'fewer' && isAboutSets) &&
      !(tag === 'add' && (addsNothing || (heard.outgoing.length > 0 && heard.incoming.length === 0))),
  );
  const [best] = bestFirst(possible, gist.tag);
  const numbers = words.filter(word => /^\d/.test(word)).map(Number);
  const isBlank = read.length === 0 && !changesLimits(heard, NO_LIMITS);
  if (
    isBlank &&
    gist.tag(best) < LIKELY &&
    numbers.length === 1 &&
    heard.pointers.length + marksOf(heard, 'otherNumber').length === 0
  )
    return [numbers[0] < MOST_ROWS ? 'count=' : 'time='];
  const least = (tag: EditTag): number => (tag !== best ? LIKELY_TOO : isBlank ? FAINT : LIKELY_ALONE);
  if (read.some(edit => 'scheme' in edit && Object.keys(edit.scheme).length > 0))
    answered.push('sets=', 'reps=', 'rest=');
  // In "too easy, more reps" the reps are the remedy.
  if (read.some(edit => edit.kind === 'numbers') && /\btoo (easy|hard|light|tough)\b/.test(heard.text))
    answered.push('harder', 'easier');
  if (read.some(edit => isFactor(edit) && hasOwnAmount(edit))) answered.push('shorter', 'longer');
  const isNumberTaken =
    numbers.length === 1 && read.some(edit => edit.kind === 'numbers' || edit.kind === 'time');
  const isOutdone = (tag: EditTag): boolean =>
    RIVALS.some(
      rivals =>
        rivals.includes(tag) &&
        rivals.some(
          rival =>
            (possible.includes(rival) && gist.tag(rival) > gist.tag(tag)) ||
            (answered.includes(rival) && gist.tag(rival) > LIKELY_ALONE),
        ),
    );
  return possible.filter(
    tag =>
      gist.tag(tag) > least(tag) &&
      !answered.includes(tag) &&
      !isOutdone(tag) &&
      !(isNumberTaken && tag.endsWith('=')),
  );
}

/** Moves that are plainly wanted or unwanted, and that no edit has touched: "shrugs out, face pulls in". */
function leftOver(edits: readonly Edit[], heard: Heard, rows: readonly Row[]): Edit[] {
  const touched = edits.flatMap(edit => [
    'target' in edit && edit.target?.mention,
    'wish' in edit && edit.wish.mention,
  ]);
  const touchedRows = edits.flatMap(edit => ('target' in edit ? (edit.target?.rows ?? []) : []));
  return heard.pointers.flatMap((pointer): Edit | Edit[] => {
    const { mark, target } = pointer;
    if (mark.kind !== 'exercise' || touched.includes(mark.mention)) return [];
    const { wanted, refused } = roleOdds(mark, heard.gist);
    if (!isReallyIn(pointer, rows)) return wanted > SURE ? additionOf(mark, heard, 1) : [];
    return refused > SURE && !overlaps(touchedRows, target.rows)
      ? { kind: 'swap', target, wish: {}, scheme: {} }
      : [];
  });
}

const rowsTakenOut = (edit: Edit): number[] =>
  edit.kind === 'remove' || edit.kind === 'swap' ? edit.target.rows : [];

const isFactor = (edit: Edit): boolean => edit.kind === 'time' && edit.how === 'times';

/** "Twice as long" and "just 4" give their own amount, where "too long" does not. */
const hasOwnAmount = (edit: Edit): boolean =>
  (edit.kind === 'time' && !Object.values(TIME_FACTORS).includes(edit.value)) ||
  (edit.kind === 'count' && edit.how === 'to');

/** The odds below which an edit is dropped when others remain. A loose remark is often only the reason for another edit. */
function leastOdds(edit: Edit, isAlone: boolean): number {
  if (edit.kind === 'goal' || edit.kind === 'format' || (isAlone && hasOwnAmount(edit))) return 0;
  const isStep = edit.kind === 'numbers' && edit.changes.every(change => change.isStep);
  if (isFactor(edit) || isStep || edit.kind === 'effort' || edit.kind === 'count') return 0.35;
  return rowsTakenOut(edit).length > 0 ? 0.005 : 0.03;
}

/** "Can't do push-ups, got a gentler sort?" asks for one easier row, not for an easier plan. */
function withWayInSwap(edits: readonly Edit[]): Edit[] {
  const swap = edits.find(edit => edit.kind === 'swap');
  const effort = edits.find(edit => edit.kind === 'effort');
  return edits.length === 2 && swap && effort && !swap.wish.mention && !swap.wish.way
    ? [{ ...swap, wish: { ...swap.wish, way: effort.way } }]
    : [...edits];
}

/** The edits that the patterns read, with those that they missed in place of those that the reader rules out. */
export function withEditsHeard(
  read: readonly Edit[],
  whole: Clause,
  rows: readonly Row[],
  gist: Gist,
): Edit[] {
  const heard = heardIn(whole, gist);
  const oddsOf = (edit: Edit): number => Math.max(...tagsOf(edit).map(gist.tag));
  const all = [...read, ...tagsMissed(read, heard).flatMap(tag => editsFor(tag, heard))];
  const plausible = all.filter(edit => oddsOf(edit) >= leastOdds(edit, read.length === 1));
  // A row goes once and a move comes once, in the likelier way. What was said in so many words has a head start.
  const weightOf = (edit: Edit): number => oddsOf(edit) * (read.includes(edit) ? 2 : 1);
  const clash = (one: Edit, other: Edit): boolean =>
    overlaps(rowsTakenOut(one), rowsTakenOut(other)) ||
    (one.kind === 'add' &&
      other.kind === 'swap' &&
      one.wish.mention !== undefined &&
      one.wish.mention === other.wish.mention);
  const kept = (plausible.length > 0 ? plausible : all).filter(
    (edit, _, others) =>
      !others.some(other => clash(edit, other) && (edit.kind === 'add' || weightOf(other) > weightOf(edit))),
  );
  const isOneThought = !whole.words.includes('and');
  return [...(isOneThought ? withWayInSwap(kept) : kept), ...leftOver(kept, heard, rows)];
}
