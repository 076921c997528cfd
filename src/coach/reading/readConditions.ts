import { toKg } from '@/training/units';
import type { Condition } from '../brief';
import type { Mark } from '../language/roles';
import { marksOf, type Sentence, wordsOfMark } from '../language/sentence';
import { unique, without } from '../lists';
import { FOR_NOW, type Reach } from './reach';
import { lacksOnlyTheRack } from './readGear';

const OLDER_FROM_AGE = 65;
const ADULT_LOADS_FROM_AGE = 16;
const HEAVY_FROM_KG = { starting: 110, anyone: 135 };

const DESCRIBED: readonly (readonly [Condition, RegExp])[] = [
  ['seatedOnly', /\bcrutches\b/],
  ['hipReplacement', /\bhips? (\w+ ){0,2}replaced\b/],
  ['youth', /\bfor (my |our |an? )?((\d|1[0-5]) years? olds?|kids?|child|children)\b/],
  [
    'offFeet',
    /^(?!.*\b(months?|years?|ago|old|last|fine|better|healed)\b).*\b((sprained|twisted|rolled|broke|broken) (my |an? )?(left |right )?(ankle|foot|toe)|walking boot)\b/,
  ],
];

const isYoung = (sentence: Sentence): boolean =>
  marksOf(sentence, 'age').some(
    mark =>
      mark.years < ADULT_LOADS_FROM_AGE &&
      /^im\b/.test(`${mark.before} ${wordsOfMark(sentence, mark)}`.trim()),
  );

/** Carrying a lot of weight, and with no word of being fit. */
export function isHeavy({ text }: Sentence): boolean {
  const [, amount, unit] =
    /\b(?:i weigh|weighing|im) (?:about |around |over )?(\d{3}) (kg|lb)\b/.exec(text) ?? [];
  const isStarting = /\b(start\w*|begin\w*|lose|losing)\b/.test(text);
  return (
    /\b(obese|very overweight)\b/.test(text) ||
    toKg(Number(amount), unit as 'kg' | 'lb') >= (isStarting ? HEAVY_FROM_KG.starting : HEAVY_FROM_KG.anyone)
  );
}

function conditionsDescribed(sentence: Sentence): Condition[] {
  return [
    ...DESCRIBED.flatMap(([condition, pattern]) => (pattern.test(sentence.text) ? condition : [])),
    ...(marksOf(sentence, 'age').some(({ years }) => years >= OLDER_FROM_AGE) ? (['older'] as const) : []),
    ...(lacksOnlyTheRack(sentence) ? (['noRack'] as const) : []),
    ...(isYoung(sentence) ? (['youth'] as const) : []),
    ...(isHeavy(sentence) ? (['noJumping'] as const) : []),
    ...(marksOf(sentence, 'bare').some(mark => /park|beach|camp|out/.test(wordsOfMark(sentence, mark)))
      ? (['outdoors'] as const)
      : []),
  ];
}

export function conditionsAfter(
  sentence: Sentence,
  conditions: readonly Condition[],
  reach: Reach,
): Condition[] {
  const activities = marksOf(sentence, 'activity');
  // In "seated cable row" the first word is part of a name.
  const startsAName = (mark: Mark): boolean =>
    /^(seated|standing)$/.test(wordsOfMark(sentence, mark)) &&
    sentence.marks.some(next => next.start === mark.end && (next.kind === 'gym' || next.kind === 'exercise'));
  const situations = marksOf(sentence, 'condition').filter(mark => !startsAName(mark));
  const isOver = (mark: Mark): boolean =>
    (mark.role === 'fine' && !/\bi can( do)?$/.test(mark.before)) ||
    /\b(not|no longer|isnt)$/.test(mark.before);
  // "Don't wake the neighbours" refuses noise, not the limit, and "no standing" asks for the opposite of "standing".
  const isDenied = (mark: Mark): boolean =>
    isOver(mark) || (mark.role === 'refused' && /^(standing|seated)$/.test(wordsOfMark(sentence, mark)));
  const lifted = [
    ...activities.filter(
      mark =>
        (mark.role === 'fine' && !/no longer$/.test(mark.before)) ||
        (mark.role === 'wanted' && /\b(with|add|some|include|more|of)$/.test(mark.before)),
    ),
    ...situations.filter(isOver),
  ];
  const added = [
    ...activities.filter(
      mark =>
        mark.role === 'refused' ||
        mark.role === 'hurting' ||
        /^(\w+ ){0,4}(hard|difficult|tough|a struggle|tricky|a problem|impossible|wet|soaking|soaked|muddy|filthy|freezing|gross|dirty|disgusting)\b/.test(
          mark.after,
        ) ||
        /\b(no longer|trouble|difficulty|hard to|hard for me to)\b/.test(mark.before),
    ),
    ...situations.filter(mark => !isDenied(mark)),
  ].map(mark => mark.condition);
  if (situations.some(mark => mark.role === 'refused' && wordsOfMark(sentence, mark) === 'standing'))
    added.push('seatedOnly');
  if (/\b(mud|muddy|wet|soaking|filthy|gravel|poo)\b/.test(sentence.text) && added.includes('noLying'))
    added.push('noFloor');
  added.push(...conditionsDescribed(sentence));
  // "Standing or seated" rules out only the floor.
  const isEither =
    added.includes('standingOnly') &&
    (added.includes('seatedOnly') || /\b(chair|sitting)\b/.test(sentence.text));
  const stated: Condition[] = isEither
    ? [...without(added, ['standingOnly', 'seatedOnly']), 'noFloor']
    : added;

  const aboutTheBody: Condition[] = [
    'pregnancy',
    'osteoporosis',
    'older',
    'unsteady',
    'hipReplacement',
    'postnatal',
  ];
  const holdsOn =
    reach !== 'lasting' ||
    (!FOR_NOW.test(sentence.text) &&
      /\b(cant|unable|never|always|hurts?|live|neighbou?rs?|wheelchair|remember)\b/.test(sentence.text));
  const opposed: Condition[] = stated.includes('seatedOnly')
    ? ['standingOnly']
    : stated.includes('standingOnly')
      ? ['seatedOnly']
      : [];
  return unique([
    ...without(conditions, [...lifted.map(mark => mark.condition), ...opposed]),
    ...stated.filter(
      condition =>
        holdsOn || aboutTheBody.includes(condition) || (condition === 'youth' && isYoung(sentence)),
    ),
  ]);
}
