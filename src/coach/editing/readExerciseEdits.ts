import type { Mark } from '../language/roles';
import { mentionNamed } from '../language/mentions';
import { marksOf } from '../language/sentence';
import type { Row } from '../planning/dose';
import { SECTION_MINUTES } from '../reading/readSections';
import type { Edit, Place, Wish } from './edits';
import { targetOf } from './targets';
import {
  REMOVE,
  SWAP,
  ADD,
  type Pointer,
  type Clause,
  schemeIn,
  wayIn,
  isInPlan,
  isReallyIn,
} from './editClause';

export function wishOf(mark: Mark | undefined): Wish {
  if (mark?.kind === 'exercise') return { mention: mark.mention };
  const nearest = mark?.kind === 'gym' && mark.nearest && mentionNamed(mark.nearest);
  if (nearest) return { mention: nearest };
  return mark?.kind === 'body' ? { focus: mark.focus } : {};
}

export function placeIn(clause: Clause, moved: Mark): Place | undefined {
  const outline = clause.outline.replace(/\b(not|instead of|rather than) .*/, '');
  const anchor = clause.pointers.find(
    ({ mark }) => mark !== moved && /\b(before|after|ahead of|following)\b/.test(mark.before),
  );
  if (anchor)
    return { at: /\b(before|ahead)\b/.test(anchor.mark.before) ? 'before' : 'after', target: anchor.target };
  const position =
    marksOf(clause, 'position').find(mark => mark !== moved)?.rows[0] ??
    ['first', 'second', 'third', 'fourth', 'fifth'].findIndex(
      (word, index) => index > 0 && clause.outline.split(' ').includes(word),
    );
  if (/\b(first|start|begin|beginning|top|front|open|lead|kick off)\b/.test(outline) || position === 0)
    return { at: 'start' };
  if (
    /\b(last|end|finish|finisher|bottom|close)\b/.test(outline) ||
    marksOf(clause, 'position').some(mark => mark !== moved && mark.rows[0] === -1)
  )
    return { at: 'end' };
  return position > 0 ? { at: 'row', row: position } : undefined;
}

/** "Sub A for B" and "swap B for A" both take out whichever is in the plan. */
function sidesOfSwap({ pointers, outline }: Clause): [outgoing: Pointer[], incoming: Pointer[]] {
  const pivot = pointers.findIndex(
    ({ mark }, index) =>
      index > 0 && /\b(for|with|to|into|of|than|over|do|use|give me|put in)\b/.test(mark.before),
  );
  if (pivot < 0) return [pointers, []];
  const [first, second] = [pointers.slice(0, pivot), pointers.slice(pivot)];
  const link = second[0].mark.before;
  const isSecondIn = second.some(pointer => isInPlan(pointer) && pointer.mark.kind !== 'body');
  const subsIn = /\b(sub|substitute|swap in)\b(?! out)/.test(outline) && /\bfor\b/.test(link);
  const namesNewFirst =
    /\b(instead of|than|in place of|over)\b/.test(link) || (isSecondIn && (subsIn || !first.some(isInPlan)));
  return namesNewFirst ? [second, first] : [first, second];
}

export function readExchange({ pointers, outline }: Clause): Edit[] | undefined {
  const isExchange =
    pointers.length === 2 &&
    pointers.every(isInPlan) &&
    /\b(swap|switch|flip)\b/.test(outline) &&
    !/\b(for|with|to|out|something|different|other)\b/.test(outline);
  return isExchange
    ? [{ kind: 'exchange', first: pointers[0].target, second: pointers[1].target }]
    : undefined;
}

export function readSwap(clause: Clause, rows: readonly Row[]): Edit[] | undefined {
  const { pointers, outline } = clause;
  const gear = marksOf(clause, 'gear', 'wanted')
    .filter(mark => !pointers.some(pointer => pointer.mark === mark))
    .map(mark => mark.gear);
  const isUnwelcome = ({ mark }: Pointer): boolean =>
    mark.kind !== 'body' && mark.kind !== 'section' && (mark.role === 'refused' || mark.role === 'hurting');
  const asksForVersion = gear.length > 0 && pointers.some(isInPlan) && !/\b(add|include)\b/.test(outline);
  if (
    pointers.length === 0 ||
    !(SWAP.test(outline) || asksForVersion || (pointers.some(isUnwelcome) && !REMOVE.test(outline)))
  )
    return undefined;

  const scheme = schemeIn(clause);
  const [only] = pointers;
  // "Front squats instead" names only what comes in; what goes is the move like it.
  if (
    pointers.length === 1 &&
    /(?<!of )EXERCISE instead(?! of)|\b(to|use|prefer) EXERCISE/.test(outline) &&
    !isReallyIn(only, rows)
  ) {
    const target = { rows: only.target.rows.slice(0, 1), label: only.target.label };
    return isInPlan(only) ? [{ kind: 'swap', target, wish: wishOf(only.mark), scheme }] : undefined;
  }
  const [outgoing, incoming] = sidesOfSwap(clause);
  const manner = {
    gear: gear.length > 0 ? gear.flat() : undefined,
    way: wayIn(clause),
  };
  return outgoing.map(({ target }, index) => ({
    kind: 'swap',
    target,
    scheme,
    wish: { ...wishOf((incoming[index] ?? incoming.at(-1))?.mark), ...manner },
  }));
}

/** `among` is how many things the clause adds. */
export function additionOf(mark: Mark, clause: Clause, among: number): Edit {
  const minutes = marksOf(clause, 'minutes').at(0)?.minutes;
  if (mark.kind === 'section')
    return { kind: 'section', section: mark.section, minutes: minutes ?? SECTION_MINUTES };
  const count =
    marksOf(clause, 'count').at(0)?.count ??
    Number(/\b([1-5]) (more |extra )?(BODY|EXERCISE)/.exec(clause.outline)?.[1]);
  const isOne =
    mark.kind === 'exercise' ||
    among > 1 ||
    (/\b(a|an|one|another|something)\b/.test(mark.before) &&
      !/\b(bit|little|few|couple)\b/.test(mark.before));
  return {
    kind: 'add',
    wish: wishOf(mark),
    count: count || (isOne ? 1 : 2),
    scheme: schemeIn(clause),
    place: placeIn(clause, mark),
    minutes,
  };
}

export function readAdd(clause: Clause): Edit[] | undefined {
  if (wayIn(clause) || /\b(make|cut|trim|shorten|keep|extend)\b.*\bMINUTES\b/.test(clause.outline))
    return undefined;
  if (clause.pointers.length === 0 && /\bfinisher\b/.test(clause.text) && !REMOVE.test(clause.outline))
    return [{ kind: 'add', wish: { focus: 'cardio' }, count: 1, scheme: {}, place: { at: 'end' } }];
  const wanted = clause.pointers.filter(
    ({ mark }) =>
      mark.role === 'wanted' && mark.kind !== 'position' && !/\b(before|after)\b/.test(mark.before),
  );
  const adds = wanted.length > 0 && (ADD.test(clause.outline) || !wanted.some(isInPlan));
  return adds ? wanted.map(({ mark }) => additionOf(mark, clause, wanted.length)) : undefined;
}

export function readMove(clause: Clause): Edit[] | undefined {
  if (/\b(reverse|flip|invert) (the )?(order|it)\b|\bbackwards\b/.test(clause.text))
    return [{ kind: 'reverse' }];
  const moved = clause.pointers.find(({ mark }) => mark.role === 'wanted' || mark.role === 'fine');
  const place =
    moved &&
    isInPlan(moved) &&
    !/\b(add|include|more|another|some)\b/.test(clause.outline) &&
    !REMOVE.test(clause.outline) &&
    placeIn(clause, moved.mark);
  return place &&
    /\b(move|put|do|start|begin|finish|end|open|lead|shift|bump|should|want|go|goes|make|bring|save|leave|have)\b|^(the )?(EXERCISE|BODY) (first|last|before|after|at the|to the)/.test(
      clause.outline,
    )
    ? [{ kind: 'move', target: moved.target, place }]
    : undefined;
}

export function readRemove(clause: Clause): Edit[] | undefined {
  const isRefused = clause.pointers.some(
    ({ mark }) => mark.role === 'refused' && (mark.kind === 'body' || mark.kind === 'section'),
  );
  const takesOut =
    (REMOVE.test(clause.outline) || isRefused) &&
    !/\b(swap|replace|switch|sub|substitute|trade|instead|for (something|an?|EXERCISE))\b/.test(
      clause.outline,
    ) &&
    !/\bMINUTES\b/.test(clause.outline);
  if (/\b(less|fewer|too much|too many) BODY/.test(clause.outline))
    return clause.pointers.map(({ target }) => ({
      kind: 'remove',
      target: { ...target, rows: target.rows.slice(-1) },
    }));
  return takesOut && clause.pointers.length > 0
    ? clause.pointers.map(({ target }) => ({ kind: 'remove', target }))
    : undefined;
}

/** "Just the first three" removes all the others. */
export function readKeep(clause: Clause, rows: readonly Row[]): Edit[] | undefined {
  const kept = clause.marks.flatMap(mark =>
    mark.kind === 'position' || mark.kind === 'exercise' ? (targetOf(mark, clause, rows)?.rows ?? []) : [],
  );
  const isOnly =
    /\b(keep (only|just)|(only|just) (keep|do|want|give me)|everything (but|except))\b|^(just|only) (the )?(POSITION|EXERCISE)( and (the )?(POSITION|EXERCISE))*$|^(the )?POSITION only$|\bkeep\b.*\bonly$/.test(
      clause.outline,
    ) && !/SCHEME|\b(swap|replace|change)\b/.test(clause.outline);
  return isOnly && kept.length > 0
    ? [
        {
          kind: 'remove',
          target: {
            label: 'other exercises',
            rows: rows.map((_, index) => index).filter(index => !kept.includes(index)),
          },
        },
      ]
    : undefined;
}
