import { without } from '../lists';
import { countsEachSide, marksOf, mergedScheme } from '../language/sentence';
import { type Gist, LIKELY, likeliest, roleOdds } from '../reader/gist';
import type { EditTag, WordRole } from '../reader/labels';
import { readMinutes } from '../reading/readMinutes';
import { areasImplied } from '../reading/implied';
import { type Clause, isInPlan, type Pointer } from './editClause';
import type { Edit, NumberChange, NumberField } from './edits';
import { additionOf, placeIn, wishOf } from './readExerciseEdits';
import { stepOf, TIME_FACTORS } from './readNumbers';
import { joinTargets } from './targets';

/** The whole message, with its pointers sorted by what the reader heard of each. */
export type Heard = Clause & {
  gist: Gist;
  withRole: (...roles: WordRole[]) => Pointer[];
  outgoing: Pointer[];
  incoming: Pointer[];
};

export function heardIn(whole: Clause, gist: Gist): Heard {
  const withRole = (...roles: WordRole[]): Pointer[] =>
    whole.pointers.filter(({ mark }) => roles.includes(likeliest(roleOdds(mark, gist))));
  const outgoing = whole.pointers.filter(({ mark }) => {
    const { refused, hurting } = roleOdds(mark, gist);
    return refused + hurting > LIKELY;
  });
  return {
    ...whole,
    gist,
    withRole,
    outgoing,
    incoming: withRole('wanted').filter(({ mark }) => mark.kind !== 'position'),
  };
}

/** The rows whose numbers, effort or place are to change. None means all. */
function changedIn(heard: Heard): Pointer[] {
  const named = heard.pointers.filter(({ mark }) => mark.kind === 'exercise' || mark.kind === 'position');
  const changed = heard.withRole('changed');
  return changed.length > 0 || named.length !== 1 || heard.withRole('refused').length > 0 ? changed : named;
}

function numbersEdit(heard: Heard, field: NumberField, sign: number): Edit[] {
  const given =
    mergedScheme(marksOf(heard, 'scheme'))[field] ?? Number(heard.words.findLast(word => /^\d+$/.test(word)));
  const change: NumberChange = sign === 0 ? { field, how: 'to', value: given } : stepOf(field, sign);
  const target = joinTargets(changedIn(heard).map(pointer => pointer.target));
  return Number.isNaN(change.value)
    ? []
    : [{ kind: 'numbers', target, changes: [change], eachSide: countsEachSide(heard) }];
}

function additions(heard: Heard): Edit[] {
  const named = heard.incoming;
  if (named.length > 0) return named.map(({ mark }) => additionOf(mark, heard, named.length));
  const [focus] = areasImplied(heard.gist);
  const count = marksOf(heard, 'count').at(0)?.count ?? 1;
  return [
    focus ? { kind: 'add', wish: { focus }, count, scheme: {} } : { kind: 'count', how: 'by', value: count },
  ];
}

export function editsFor(tag: EditTag, heard: Heard): Edit[] {
  const [, name, sign] = /^(sets|reps|rest)(.)$/.exec(tag) ?? [];
  if (name)
    return numbersEdit(heard, name === 'rest' ? 'restSec' : (name as NumberField), '-=+'.indexOf(sign) - 1);
  const changed = changedIn(heard).filter(isInPlan);
  const outgoing = heard.outgoing.length > 0 ? heard.outgoing : changed;
  const incoming = without(heard.incoming, outgoing);
  switch (tag) {
    case 'remove':
      return outgoing.map(({ target }) => ({ kind: 'remove', target }));
    case 'swap':
      return outgoing.map(({ target }, index) => ({
        kind: 'swap',
        target,
        wish: wishOf(incoming[index]?.mark),
        scheme: {},
      }));
    case 'add':
      return additions(heard);
    case 'move':
      return changed.slice(0, 1).flatMap(({ mark, target }) => {
        const place = placeIn(heard, mark);
        return place ? { kind: 'move', target, place } : [];
      });
    case 'shorter':
    case 'longer':
      return [{ kind: 'time', how: 'times', value: TIME_FACTORS[tag] }];
    case 'time=':
    case 'count=': {
      const isTime = tag === 'time=';
      const value =
        (isTime ? readMinutes(heard) : marksOf(heard, 'count').at(-1)?.count) ??
        Number(heard.words.findLast(word => (isTime ? /^(5|\d\d)$/ : /^(\d|1[0-2])$/).test(word)));
      return value ? [{ kind: isTime ? 'time' : 'count', how: 'to', value }] : [];
    }
    case 'fewer':
      return [{ kind: 'count', how: 'by', value: -2 }];
    case 'easier':
    case 'harder':
      return [{ kind: 'effort', way: tag, target: joinTargets(changed.map(({ target }) => target)) }];
    case 'deload':
      return [{ kind: 'deload' }];
    default:
      return [];
  }
}
