import type { Exercise } from '@/catalog/exercise';
import { singular } from '@/catalog/nameTokens';
import { closeMatches, type Mention, tokensOf } from '../language/mentions';
import type { Mark } from '../language/roles';
import { type Sentence, wordsOfMark } from '../language/sentence';
import { belongsTo } from '../planning/areas';
import type { Row } from '../planning/dose';
import { gearOf } from '../planning/eligibility';
import { sectionOf } from '../planning/sections';
import type { Target } from './edits';

const placesOf = (rows: readonly Row[], fits: (exercise: Exercise, row: Row) => boolean): number[] =>
  rows.flatMap((row, index) => (fits(row.exercise, row) ? index : []));

/** The rows that a name points at: the very exercise, else its kind, else anything that shares the word. */
export function rowsNamed(
  mention: Mention,
  rows: readonly Row[],
  scope: 'one' | 'kind' | 'all' = 'one',
): number[] {
  const close = closeMatches(mention);
  const [likeliest] = mention.matches;
  const lastWord = mention.name.split(' ').at(-1) ?? '';
  const widening: ((exercise: Exercise) => boolean)[] = [
    exercise => exercise === mention.exact,
    exercise => close.includes(exercise),
    exercise => mention.matches.includes(exercise),
    exercise => exercise.familyId === likeliest.familyId,
    exercise => exercise.pattern === likeliest.pattern && tokensOf(exercise).includes(lastWord),
  ];
  const tried = widening.slice(scope === 'all' || mention.name === 'press' ? 2 : scope === 'kind' ? 1 : 0);
  return tried.map(fits => placesOf(rows, fits)).find(places => places.length > 0) ?? [];
}

/** The rows that a mark stands for, when it is of a kind that can stand for rows. */
export function targetOf(mark: Mark, clause: Sentence, rows: readonly Row[]): Target | undefined {
  const label = wordsOfMark(clause, mark);
  switch (mark.kind) {
    case 'exercise':
      return {
        label,
        mention: mark.mention,
        rows: rowsNamed(
          mark.mention,
          rows,
          /\b(all|both|any|every|no|hate|dont|cant)\b/.test(mark.before)
            ? 'all'
            : singular(label) !== label && !label.includes(' ')
              ? 'kind'
              : 'one',
        ),
      };
    case 'position': {
      return {
        label: `exercise at that place`,
        rows: mark.rows
          .map(row => (row < 0 ? rows.length + row : row))
          .filter(row => row >= 0 && row < rows.length),
      };
    }
    case 'body': {
      const { focus } = mark;
      return focus && mark.role !== 'hurting'
        ? { label: `${label} work`, rows: placesOf(rows, exercise => belongsTo(exercise, focus)) }
        : undefined;
    }
    case 'gym':
      return mark.nearest && mark.role === 'wanted' ? { label, rows: [] } : undefined;
    case 'section':
      return { label, rows: placesOf(rows, (_, row) => sectionOf(row, rows) === mark.section) };
    case 'gear':
      return /^(one|ones|exercises?|moves?|stuff|work|lifts?)\b/.test(mark.after) &&
        /\b(the|all)$/.test(mark.before)
        ? {
            label: `${label} work`,
            rows: placesOf(rows, exercise => gearOf(exercise).some(gear => mark.gear.includes(gear))),
          }
        : undefined;
    default:
      return undefined;
  }
}

export function joinTargets(targets: readonly Target[]): Target | undefined {
  return targets.length > 0
    ? {
        rows: targets.flatMap(target => target.rows),
        label: targets.map(target => target.label).join(' or '),
      }
    : undefined;
}
