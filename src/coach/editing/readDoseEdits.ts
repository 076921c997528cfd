import { countsEachSide, marksOf } from '../language/sentence';
import type { Row } from '../planning/dose';
import { readGoal } from '../reading/readBrief';
import { workingRows } from './draft';
import type { Edit } from './edits';
import { readNumberChanges, readTimeEdit } from './readNumbers';
import { joinTargets } from './targets';
import { SWAP, type Clause, wayIn, isInPlan, isReallyIn } from './editClause';

const DELOAD = /\b(deload\w*|de load|recovery week|back off week|light week|easy week|taper)\b/;

export function readNumbers(clause: Clause, rows: readonly Row[]): Edit[] | undefined {
  if (/\bheav(y|ier)\b.*\b(fewer|less|low|lower) reps\b/.test(clause.text) && clause.pointers.length === 0)
    return [{ kind: 'goal', goal: 'strength' }];
  const changes = readNumberChanges(clause);
  const named = clause.pointers.filter(({ mark }) => mark.kind === 'exercise');
  const bringsNewMove =
    named.some(pointer => !isReallyIn(pointer, rows)) &&
    /\b(add|include|throw|chuck|put|finish|end|swap|replace|instead|switch|sub|stick|tack)\b/.test(
      clause.outline,
    ) &&
    !/\b(sets?|SCHEME) (to|on|onto) (the |my )?(EXERCISE|POSITION)/.test(clause.outline);
  if (
    changes.length === 0 ||
    bringsNewMove ||
    (named.length > 1 &&
      SWAP.test(clause.outline) &&
      /EXERCISE (for|with|to) (SCHEME (of )?)?(an? )?EXERCISE/.test(clause.outline))
  )
    return undefined;
  const target = joinTargets(clause.pointers.map(pointer => pointer.target));
  const others = workingRows(rows)
    .map(row => rows.indexOf(row))
    .filter(index => !target?.rows.includes(index));
  const isSpared = clause.pointers.some(({ mark }) =>
    /\b(except|apart from|other than|(everything|all) but)( for)?( the)?$/.test(mark.before),
  );
  return [
    {
      kind: 'numbers',
      target: isSpared ? { rows: others, label: 'other exercises' } : target,
      changes,
      eachSide: countsEachSide(clause),
    },
  ];
}

export function readCount({ outline, ...clause }: Clause): Edit[] | undefined {
  const count = marksOf(clause, 'count').at(-1)?.count;
  const bare =
    /^(?:(?:just|only|make it|maybe|actually) )*([1-9])(?: (?:is|are|would be|will do|will be) ?(?:plenty|enough|fine)?| max| tops| please)?(?: actually| thanks)?$/.exec(
      clause.text,
    );
  if (bare) return [{ kind: 'count', how: 'to', value: Number(bare[1]) }];
  if (
    clause.pointers.length > 0 ||
    (count === undefined &&
      !/\b(exercises?|moves?|movements?)\b|\b(add|lose|drop|remove|cut|take) (one|something|another)( out| off| away)?$|\badd (one|something|another)\b|\b(one|2) (more|less|fewer|extra)$/.test(
        outline,
      ))
  )
    return undefined;
  const takesAway = /\b(fewer|less|too many|remove|drop|cut|lose|take)\b/.test(clause.text);
  const adds = /\b(add|more|another|extra|throw in)\b/.test(clause.text);
  if (
    count !== undefined &&
    (/\b(to|only|just|max|make it)\b(?! (it|this|the|my|PLAN))/.test(outline) || !(takesAway || adds))
  )
    return [{ kind: 'count', how: 'to', value: count }];
  return takesAway || adds
    ? [
        {
          kind: 'count',
          how: 'by',
          value:
            (takesAway ? -1 : 1) * (count ?? (/\b(exercises|moves|movements|2)\b/.test(outline) ? 2 : 1)),
        },
      ]
    : undefined;
}

export function readEffort(clause: Clause): Edit[] | undefined {
  if (DELOAD.test(clause.text)) return [{ kind: 'deload' }];
  const effort = marksOf(clause, 'effort', 'wanted').at(-1)?.effort;
  const level = marksOf(clause, 'level', 'wanted').at(-1)?.level;
  const goal = readGoal(clause);
  const way =
    wayIn(clause) ??
    (effort === 'hard' || level === 3 ? 'harder' : effort === 'gentle' || level === 1 ? 'easier' : undefined);
  if (goal && goal !== 'general' && !wayIn(clause)) return [{ kind: 'goal', goal }];
  return (
    way && [
      {
        kind: 'effort',
        way,
        target: joinTargets(clause.pointers.filter(isInPlan).map(({ target }) => target)),
      },
    ]
  );
}

export function readTime(clause: Clause): Edit[] | undefined {
  const edit = readTimeEdit(clause);
  if (!edit) return undefined;
  const target = joinTargets(
    clause.pointers
      .filter(({ mark }) => mark.kind === 'exercise' || mark.kind === 'position')
      .map(pointer => pointer.target),
  );
  if (!target || edit.kind !== 'time') return [edit];
  // "Make the plank longer" is about that row.
  return [
    {
      kind: 'numbers',
      target,
      changes: [
        { field: 'seconds', how: edit.how, value: edit.how === 'times' ? edit.value : 60 * edit.value },
      ],
      eachSide: false,
    },
  ];
}

/** A circuit or supersets can be made of the rows that are there. */
export function readFormat(clause: Clause): Edit[] {
  return marksOf(clause, 'format', 'wanted').flatMap(({ format }) =>
    format === 'circuit' || format === 'superset' ? { kind: 'format', format } : [],
  );
}
