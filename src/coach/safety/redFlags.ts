import type { Limits } from '../brief';
import type { Sentence } from '../language/sentence';
import type { RedFlag } from './wording';
import { CLEARED, SIGNS } from './signs';

export const whole = (pattern: string, flags = ''): RegExp => new RegExp(`(?<= )(?:${pattern})(?= )`, flags);

const COMPILED = SIGNS.map(sign => ({
  flag: sign.flag,
  says: whole(sign.says, 'g'),
  with: sign.with && whole(sign.with),
  unless: sign.unless && whole(sign.unless),
}));

/** Words that people slip into any phrase. */
const HEDGES =
  /\b(?:really|actually|honestly|literally|kinda|kind of|sorta|sort of|basically|totally|sometimes)\b ?/g;
const DENIAL =
  / (?:no|not|without|zero|dont (?:have|get|feel)|didnt (?:have|get|feel)|havent had|isnt|not feeling|free of)(?: (?:any|a|more|real|history of|signs? of))?(?: (?:\w+ ){1,2}(?:,|or|nor)(?: or)?)* $/;
const DENIED_WITHIN = /\b(?:no|not|isnt|doesnt|dont) (?:\w+ )?(?:tight\w*|hurt\w*|pains?|swollen|numb|dark)$/;

/** The gravest warning sign in a message. It runs in code, before the model. */
export function findRedFlag({ text, marks }: Sentence, limits: Limits): RedFlag | undefined {
  const isPregnant =
    limits.conditions.includes('pregnancy') ||
    marks.some(mark => mark.kind === 'condition' && mark.condition === 'pregnancy') ||
    /\b[1-4]\d weeks\b.*\b(baby|babys|bump)\b/.test(text);
  const padded = ` ${text.replace(HEDGES, '')} ${isPregnant ? '. PREGNANT ' : ''}`;
  const isAffirmed = (match: RegExpExecArray): boolean =>
    !DENIAL.test(padded.slice(Math.max(0, match.index - 80), match.index)) && !DENIED_WITHIN.test(match[0]);
  return COMPILED.find(
    sign =>
      [...padded.matchAll(sign.says)].some(isAffirmed) &&
      (!sign.with || sign.with.test(padded)) &&
      !(sign.unless && sign.unless.test(padded)),
  )?.flag;
}

const ALL_CLEAR = whole(
  `${CLEARED}|(?:got|been|was) checked|false alarm|(?:only|just) (?:joking|kidding|asking|testing)|(?:it|that) was (?:just|only|nothing)|i meant|not (?:about )?me|hypothetical\\w*`,
);

export function givesAllClear({ text }: Sentence): boolean {
  return ALL_CLEAR.test(` ${text} `);
}

/** These hold back workouts for the rest of the day, so that rewording the request does not get one. */
export const LINGERING_FLAGS: readonly RedFlag[] = ['emergency', 'urgent', 'pregnancy'];
