import type { Scheme } from '../brief';
import type { Mark } from '../language/roles';
import { marksOf, mergedScheme, outlineOf, type Sentence } from '../language/sentence';
import { LONGEST_REST_MINUTES, readMinutes } from '../reading/readMinutes';
import type { Edit, NumberChange, NumberField } from './edits';

const UP =
  'more|extra|another|additional|add|adding|increase|raise|bump|up|higher|longer|lengthen|extend|boost|tack on';
const DOWN =
  'fewer|less|shorter|shorten|lower|reduce|decrease|cut|drop|remove|take|trim|shave|knock|down|off|lose|minimal|quicker|faster|tighten';
const NUMBER_FIELDS = ['sets', 'reps', 'seconds', 'restSec'] as const;
const STEPS: Record<NumberField, number> = { sets: 1, reps: 2, seconds: 10, restSec: 30 };
const FIELD_WORDS: readonly (readonly [NumberField, RegExp])[] = [
  [
    'restSec',
    /\b(rests?|resting|breaks?|recovery|downtime|between (the )?(sets|rounds)|(catch|get) my breath|waiting around|standing around)\b/,
  ],
  ['sets', /\b(sets?|rounds?|volume)\b/],
  ['reps', /\breps?\b/],
  ['seconds', /\bholds?\b/],
];

export const TIME_FACTORS = { shorter: 0.7, longer: 1.3 };

/** "More sets" or "less rest", with no amount given. */
export function stepOf(field: NumberField, sign: number): NumberChange {
  return { field, how: 'by', value: sign * STEPS[field], isStep: true };
}

const says = (text: string, words: string): boolean => new RegExp(`\\b(${words})\\b`).test(text);

/** +1, -1, or 0 when the words ask for neither. A complaint asks for the opposite: "too long", "not enough". */
function directionOf(text: string): number {
  if (/\btoo (long|many|much|high)\b|\bdont need (so|that|as) (much|many)\b/.test(text)) return -1;
  if (
    /\btoo (short|few|little|low|quick)\b|\b(not|isnt|arent)( long)? enough\b|\b(barely|cant|hardly) (get|catch) my breath/.test(
      text,
    )
  )
    return 1;
  if (says(text, 'off|knock|shave')) return -1;
  if (says(text, 'more|extra|another|longer|add') && !says(text, 'less|fewer|shorter|no more')) return 1;
  return says(text, DOWN) ? -1 : Number(says(text, UP));
}

const factorOf = (text: string): number | undefined =>
  says(text, 'double|2 times (as|that|the)') ? 2 : says(text, 'halve|half') ? 0.5 : undefined;
const isRelative = (text: string): boolean =>
  /\b(by|more|extra|another|additional|less|fewer|shorter|longer|off)\b(?! than)/.test(
    text.replace(/\d+ by \d+/, ''),
  ) ||
  (/\b(add|remove|shave|tack on)\b/.test(text) && !/\bto \d/.test(text)) ||
  /\b(drop|cut|lose|trim) \d+ (sets?|reps|minutes)\b/.test(text);

/** The numbers that the clause asks for, without those that it complains of. */
function numbersGiven(clause: Sentence, named: NumberField | undefined): [NumberField, number][] {
  const isComplaint = ({ before, after }: Mark): boolean =>
    /\b(instead of|rather than|not|from|(dont|cant)( want| do| need)?( to do)?)$/.test(before) ||
    /^(is|are|seems?|feels?) .*\b(too|not|much)\b|^isnt\b/.test(after);
  const { seconds, ...scheme } = mergedScheme(marksOf(clause, 'scheme').filter(mark => !isComplaint(mark)));
  // "Rest on the rows to 90 seconds" parts the number from its word, and "12s for reps" are no seconds.
  const placed: Scheme =
    (named === 'restSec' || named === 'reps') && scheme[named] === undefined && seconds !== undefined
      ? { ...scheme, [named]: seconds }
      : { ...scheme, seconds };
  const given = NUMBER_FIELDS.flatMap((field): [NumberField, number][] =>
    placed[field] === undefined ? [] : [[field, placed[field]]],
  );
  if (given.length > 0) return given;

  const minutes = marksOf(clause, 'minutes').at(-1)?.minutes;
  if (minutes !== undefined)
    return named === 'restSec' && minutes <= LONGEST_REST_MINUTES ? [['restSec', 60 * minutes]] : [];
  const namesMove = clause.marks.some(mark => mark.kind === 'exercise' || mark.kind === 'position');
  const bare = named
    ? /\b(?:to|by|at|be|make (?:it|that)|just|only|try) (\d+)\b(?! x)/.exec(clause.text)
    : namesMove &&
      /\b(?:to|put|make (?:it|them|that)|do|try|just|only|say|maybe|at) (\d\d?)(?: instead| please| each(?: side| leg| arm)?| max)?$/.exec(
        clause.text,
      );
  return bare ? [[named ?? 'reps', Number(bare[1])]] : [];
}

/** Sets, reps, holds and rests: "rows 4x12", "one more set", "less rest", "halve the rests". */
export function readNumberChanges(clause: Sentence): NumberChange[] {
  const { text } = clause;
  const direction = directionOf(text);
  const named = FIELD_WORDS.find(([, pattern]) => pattern.test(text))?.[0];
  const given = numbersGiven(clause, named);
  // "Add squats 5x5" gives the whole dose, though the squats are there already.
  const isWholeDose = marksOf(clause, 'scheme').some(
    ({ scheme }) => scheme.sets && (scheme.reps ?? scheme.seconds),
  );
  const isDifference = direction !== 0 && !isWholeDose && isRelative(text) && !/\bto \d+\b/.test(text);
  if (given.length > 0)
    return given.map(([field, value]) =>
      isDifference ? { field, how: 'by', value: direction * value } : { field, how: 'to', value },
    );

  if (!named || /\bEXERCISE\b.*\bfor\b.*\bEXERCISE\b/.test(outlineOf(clause))) return [];
  if (named === 'restSec' && /\b(no|without|zero) (rests?|breaks?)\b/.test(text))
    return [{ field: named, how: 'to', value: 0 }];
  const factor = factorOf(text);
  if (factor) return [{ field: named, how: 'times', value: factor }];
  return direction === 0 ? [] : [stepOf(named, direction)];
}

/** "Only got 20 now" is a new limit; "10 minutes shorter" is a difference. */
export function readTimeEdit(clause: Sentence): Edit | undefined {
  const { text } = clause;
  const minutes = readMinutes(clause);
  const direction = directionOf(text);
  if (minutes !== undefined) {
    const isDifference =
      direction !== 0 &&
      isRelative(text) &&
      !/\b(to|under|than|within|max|at most|or less)\b/.test(
        text.replace(/\bto (it|this|that|the|my)\b.*/, ''),
      );
    return {
      kind: 'time',
      how: isDifference ? 'by' : 'to',
      value: isDifference ? direction * minutes : minutes,
    };
  }
  const factor = factorOf(text);
  if (factor) return { kind: 'time', how: 'times', value: factor };
  if (
    /\b(shorter|shorten|too long|quicker|faster|less time|short on time|running late|in a (hurry|rush)|(cut|trim) (\w+ ){0,3}(down|short)|condense|quick version|short version)\b/.test(
      text,
    )
  )
    return { kind: 'time', how: 'times', value: TIME_FACTORS.shorter };
  return /\b(longer|lengthen|extend|too short|more time)\b/.test(text.replace('no longer', ''))
    ? { kind: 'time', how: 'times', value: TIME_FACTORS.longer }
    : undefined;
}
