import type { Scheme } from '../brief';

export type Quantity =
  | { kind: 'minutes'; minutes: number }
  | { kind: 'scheme'; scheme: Scheme }
  | { kind: 'count'; count: number }
  | { kind: 'days'; days: number }
  | { kind: 'age'; years: number }
  /** Rows of a card, from 0; a negative one counts from the end. */
  | { kind: 'position'; rows: number[] }
  /** A number that is none of these: "20 weeks", "60 kg". */
  | { kind: 'otherNumber' };

type Rule = readonly [pattern: string, read: (groups: string[]) => Quantity];

const NUMBER = '(\\d+(?:\\.\\d+)?)';
/** A range of time uses its top, a range of reps its low end. */
const UP_TO = `(?:\\d+ (?:to|or) )?${NUMBER}(?: ish)?`;
const FROM = '(\\d+)(?: (?:to|or) \\d+)?';
const SPAN = `${UP_TO} (seconds?|s|minutes|m)`;
const REST = '(?:rests?|resting|breaks?|recovery|pauses?)(?: (?:times?|periods?))?';
export const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
  'tenth',
];
const SMALL_SETS = ['singles', 'doubles', 'triples'];
const ORDINAL = `(${ORDINALS.join('|')})`;
const ROW = '(?:ones?|exercise|move|movement|lift|item|thing|stretch)';
const NOT_A_ROW =
  '(?! (?:time|week|month|year|night|day|workout|session|set|rep|trimester|thing in|of all|half|floor|ever|place|minutes|monday|tuesday|wednesday|thursday|friday|saturday|sunday|change|edit|version|plan|card)s?\\b)';

const seconds = (value: string, unit: string): number =>
  Math.round(Number(value) * (unit.startsWith('m') ? 60 : 1));
const scheme = (fields: Scheme): Quantity => ({ kind: 'scheme', scheme: fields });
const minutes = (value: number): Quantity => ({ kind: 'minutes', minutes: Math.round(2 * value) / 2 });
const rows = (...indices: number[]): Quantity => ({ kind: 'position', rows: indices });
const range = (length: number, first: number): number[] =>
  Array.from({ length: Math.min(length, 20) }, (_, index) => first + index);

/** Earlier rules take their words first. */
const RULES: readonly Rule[] = [
  [
    '(\\d\\d) (?:years? old|years young|yo|y o|f|female|male)|(?:im|aged?|turned|turning|shes|hes|(?:mom|mum|dad|mother|father|wife|husband|who) is) (\\d\\d)(?! (?:minutes|weeks?|months?|kg|lb|hours|m|days?|percent|stone|st|reps|sets|miles?|k|km)\\b)',
    ([before, after]) => ({ kind: 'age', years: Number(before ?? after) }),
  ],
  ['clock (\\d+)', () => ({ kind: 'otherNumber' })],
  [
    `${NUMBER} (?:seconds|s)? ?(?:on|of work|work) (?:, |and )?${NUMBER} (?:seconds|s)? ?(?:off|of rest|rest)`,
    ([work, rest]) => scheme({ seconds: Math.round(Number(work)), restSec: Math.round(Number(rest)) }),
  ],
  [
    `${SPAN} (?:of )?(?:${REST}(?! day| workout| session| routine| flow| stretch)(?<!minutes recovery|\\d\\d minutes break)|between(?! meetings| calls| classes))`,
    ([value, unit]) => scheme({ restSec: seconds(value, unit) }),
  ],
  [
    `${REST}(?<!lunch break|recovery) (?:(?:between (?:the )?sets|of|for|to|at|is|be|about|around|only|just|under|down to|up to|should be|,) )*${SPAN}(?<!\\d\\d minutes)`,
    ([value, unit]) => scheme({ restSec: seconds(value, unit) }),
  ],
  [`${REST} (?:to|at|of) (\\d\\d+)(?! minutes)`, ([value]) => scheme({ restSec: Number(value) })],
  [
    `(\\d\\d?) (?:x|by|(?:sets?|rounds?) (?:of|x|for)) ${SPAN}`,
    ([sets, value, unit]) => scheme({ sets: Number(sets), seconds: seconds(value, unit) }),
  ],
  [
    `(\\d\\d?) (?:x|by|(?:sets?|rounds?) (?:of|x)) ${FROM}(?: reps?)?`,
    ([sets, reps]) => scheme({ sets: Number(sets), reps: Number(reps) }),
  ],
  [
    `(?:(\\d\\d?) (?:heavy )?|(?<=, |heavy |for ))(${SMALL_SETS.join('|')})`,
    ([sets, size]) => scheme({ ...(sets && { sets: Number(sets) }), reps: SMALL_SETS.indexOf(size) + 1 }),
  ],
  [
    '(\\d) (?:x|times|days?|sessions|workouts) (?:a |per |each |every |this |in a )?week(?:ly)?|(\\d) (?:(?:strength|lifting|gym|training|weights) )?(?:days?|sessions|workouts)(?! (?:ago|in a row|off|since|straight|running|now|later|after|of rest))(?<!(?:for|last|past|in) \\d days?)|(\\d) x(?= [.,?]| $| split)',
    groups => ({ kind: 'days', days: Number(groups.find(Boolean)) }),
  ],
  [
    `${UP_TO} (?:(?:more|extra|fewer|less|working|hard) )?(?:sets?|rounds?)`,
    ([sets]) => scheme({ sets: Math.round(Number(sets)) }),
  ],
  [
    `${FROM} (?:(?:more|extra|fewer|less) )?reps?|(?<=sets? )of ${FROM}|rep range (?:of )?${FROM}`,
    groups => scheme({ reps: Number(groups.find(Boolean)) }),
  ],
  [`${UP_TO} (?:seconds?|s)`, ([value]) => scheme({ seconds: Math.round(Number(value)) })],
  [
    `(\\d) (?:hours|h) (?:and )?(\\d\\d?)(?: minutes| m)?(?! (?:exercises|moves|days?|sets|reps|x))`,
    ([hours, extra]) => minutes(60 * Number(hours) + Number(extra)),
  ],
  [
    `${UP_TO} (?:hours|h)(?! (?:ago|of sleep|sleep|a day|shift|drive|flight))`,
    ([hours]) => minutes(60 * Number(hours)),
  ],
  [
    `${UP_TO} (?:(?:more|extra|spare|free|quick|short|gentle|easy|hard|solid|good|whole|little|quiet|sweaty) )?(?:minutes|m|minuter)(?! ago)`,
    ([value]) => minutes(Number(value)),
  ],
  [`(?:the )?(?:second (?:to |from )?last|next to last|penultimate)(?: ${ROW})?`, () => rows(-2)],
  [
    `(first|top|last|final|bottom) (\\d)(?: ${ROW}s?)?(?! (?:weeks?|months?|days?|workouts|sessions|sets|reps|times))`,
    ([end, many]) => rows(...range(Number(many), end === 'first' || end === 'top' ? 0 : -Number(many))),
  ],
  [
    `(?<!number )(?!1 exercise (?:routine|plan|program\\w*|session))${UP_TO} (?:(?!minutes|and|with|for|of|the)[a-z]+ ){0,2}?(?<=\\d |ish |different |more |extra |good |total |easy |simple |basic |quick )(?:exercises?|moves?|movements?|lifts|stretches|things|drills)`,
    ([value]) => ({ kind: 'count', count: Math.round(Number(value)) }),
  ],
  [
    '(?<!number )(\\d\\d?)(?= (?:[a-z]+ ){1,3}(?:exercises|moves|movements|lifts|stretches|drills))(?! (?:weeks?|months?|years?|days?|kg|lb)\\b)',
    ([value]) => ({ kind: 'count', count: Number(value) }),
  ],
  [
    `(?:${ROW} )?number (\\d\\d?)${NOT_A_ROW}(?: ${ROW})?|(?:exercise|move|item|position|spot|number)s? (\\d\\d?)${NOT_A_ROW}|(?<=(?:exercise|move|item|number)s? \\d(?: , \\d)* (?:and|,) )(\\d)`,
    groups => rows(Number(groups.find(Boolean)) - 1),
  ],
  [
    `(?<=(?:the|that) )${ORDINAL}${NOT_A_ROW}(?: ${ROW})?|${ORDINAL} ${ROW}(?! in the morning)|(?<=(?:${ORDINALS.join('|')}) (?:one )?(?:and|with) )${ORDINAL}`,
    groups => rows(ORDINALS.indexOf(groups.find(Boolean) ?? '')),
  ],
  [
    '(?<=(?:swap|switch|remove|replace) )(\\d)(?= and \\d (?:$|[,.?]))|(?<=(?:swap|switch|remove|replace) \\d and )(\\d)(?= $| [,.?])',
    groups => rows(Number(groups.find(Boolean)) - 1),
  ],
  [`(?<=(?:the|that) )(?:last|final)${NOT_A_ROW}(?: ${ROW})?|(?:last|final|bottom) ${ROW}`, () => rows(-1)],
  [`(?:the )?(?:opener|top one)|the ${ROW} at the (?:very )?(?:top|start)|whatevers first`, () => rows(0)],
  [`the ${ROW} at the (?:very )?(?:bottom|end)|whatevers last`, () => rows(-1)],
  [
    `${UP_TO} (?:weeks?|months?|years?|days?|kg|lb|k|km|miles?|calories|percent|plates?|am|pm|times|hours|minutes|degrees?|feet|ft|cm|steps)(?! along| off)(?<!(?:5|10) k)`,
    () => ({ kind: 'otherNumber' }),
  ],
];

const COMPILED = RULES.map(([pattern, read]) => ({
  pattern: new RegExp(`(?<= )(?:${pattern})(?= )`, 'g'),
  read,
}));

export type Found<Meaning> = Meaning & { start: number; end: number };

/** Numbers with their meaning, and the words that each one spans. */
export function findQuantities(words: readonly string[]): Found<Quantity>[] {
  const text = ` ${words.join(' ')} `;
  const wordAt = (offset: number): number => text.slice(0, offset).split(' ').length - 2;
  const found: Found<Quantity>[] = [];
  for (const { pattern, read } of COMPILED) {
    for (const match of text.matchAll(pattern)) {
      const start = wordAt(match.index);
      const end = start + match[0].split(' ').length;
      if (found.every(other => other.end <= start || other.start >= end))
        found.push({ ...read(match.slice(1)), start, end });
    }
  }
  return found;
}
