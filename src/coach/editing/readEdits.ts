import type { Mark } from '../language/roles';
import { marksOf, outlineOf, type Sentence } from '../language/sentence';
import type { Row } from '../planning/dose';
import type { Gist } from '../reader/gist';
import { withEditsHeard } from './heardEdits';
import { isTooHard } from '../reading/readAbility';
import { troubledJoint } from '../reading/readLimits';
import { clausesOf } from './clauses';
import type { Edit } from './edits';
import { targetOf } from './targets';
import type { Clause } from './editClause';
import { readNumbers, readCount, readEffort, readFormat, readTime } from './readDoseEdits';
import { readExchange, readSwap, readAdd, readMove, readRemove, readKeep } from './readExerciseEdits';

/** Earlier readers take a clause first; effort and time may also share one: "harder and shorter". */
const READERS: readonly ((clause: Clause, rows: readonly Row[]) => Edit[] | undefined)[] = [
  readKeep,
  readNumbers,
  readRemove,
  readExchange,
  readSwap,
  readMove,
  readAdd,
  readCount,
];

export type EditReading = {
  edits: Edit[];
  /** The clauses that name no row, and so may set limits for the whole plan. */
  general: Sentence[];
};

/** A sore knee, "the leg day" and "keep the squats" name things that are not to be changed. */
function isAside(mark: Mark, sentence: Sentence): boolean {
  if (
    mark.role !== 'refused' &&
    /\b(keep|leave|love|liked?)( the| my)?$/.test(mark.before) &&
    !/\bid like|would like|dont like/.test(mark.before)
  )
    return !/^(out|off|to|for last|at)\b/.test(mark.after);
  if (mark.kind !== 'body')
    return mark.kind === 'exercise' && mark.role === 'fine' && !/^(to|at|with|for)\b/.test(mark.after);
  const namesThePlan =
    /^(day|workout|session|routine|plan)\b/.test(mark.after) && /\b(the|this|that|my)$/.test(mark.before);
  return (
    namesThePlan ||
    mark.role === 'fine' ||
    mark.role === 'elsewhen' ||
    troubledJoint(mark, sentence) !== undefined
  );
}

function editsIn(clause: Clause, rows: readonly Row[]): Edit[] {
  for (const read of READERS) {
    const found = read(clause, rows);
    // "Move dips to the end and do 2 sets" is one clause about one row.
    if (found) return read === readNumbers ? [...found, ...(readMove(clause) ?? [])] : found;
  }
  return [...readFormat(clause), ...(readEffort(clause) ?? []), ...(readTime(clause) ?? [])];
}

/** "Short on time, scrap the dips" gives its reason and its remedy; only the remedy is an edit. */
function withoutReasons(edits: readonly Edit[], { text }: Sentence): Edit[] {
  const once = [
    ...new Map(
      edits.map((edit, index) => [
        'wish' in edit || ('target' in edit && edit.target) ? index : JSON.stringify(edit),
        edit,
      ]),
    ).values(),
  ];
  const hasExactTime = once.some(edit => edit.kind === 'time' && edit.how !== 'times');
  const isReason = (edit: Edit): boolean =>
    edit.kind === 'time'
      ? edit.how === 'times' &&
        (hasExactTime || !/\b(shorter|shorten|longer|half|halve|double|quicker)\b/.test(text))
      : edit.kind === 'effort' &&
        !/\b(harder|easier|lighter|tougher|gentler|(more|less|up|down)(?! (the )?(reps|sets|rest)))\b/.test(
          text,
        );
  return once.every(isReason) ? once : once.filter(edit => !isReason(edit));
}

/** A move that is too hard gives way to its easier version, unless the message names another. */
function withEasierWish(edit: Edit, sentence: Sentence): Edit {
  const isOpen = edit.kind === 'swap' && !edit.wish.mention && !edit.wish.way;
  const isTooHardHere =
    isOpen &&
    marksOf(sentence, 'exercise').some(mark => mark.mention === edit.target.mention && isTooHard(mark));
  return isTooHardHere ? { ...edit, wish: { ...edit.wish, way: 'easier' } } : edit;
}

export function readEdits(sentence: Sentence, rows: readonly Row[], gist: Gist): EditReading {
  const withPointers = (clause: Sentence): Clause => {
    const pointers = clause.marks.flatMap(mark => {
      const target = isAside(mark, sentence) ? undefined : targetOf(mark, clause, rows);
      return target ? [{ mark, target }] : [];
    });
    return { ...clause, outline: outlineOf(clause), pointers };
  };
  const clauses = clausesOf(sentence).map(withPointers);
  const read = withoutReasons(
    clauses.flatMap(clause => editsIn(clause, rows)),
    sentence,
  );
  return {
    edits: withEditsHeard(read, withPointers(sentence), rows, gist).map(edit =>
      withEasierWish(edit, sentence),
    ),
    general: clauses.filter(
      clause => !clause.pointers.some(({ mark }) => mark.kind === 'exercise' || mark.kind === 'position'),
    ),
  };
}
