import type { Limits } from '../brief';
import type { Sentence } from '../language/sentence';
import { FAINT, type Gist, likeliest } from '../reader/gist';
import { paragraphs } from '../words';
import { IF_JUST_TRAINING, IF_UNWELL, MAY_HAVE_MISREAD, RED_FLAG_REPLIES, type RedFlag } from './wording';
import { CLEARED, IS_WELL_AGAIN, LONG_AGO, SIGNS } from './signs';

const whole = (pattern: string, flags = ''): RegExp => new RegExp(`(?<= )(?:${pattern})(?= )`, flags);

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

function speaksOfPregnancy({ text, marks }: Sentence, limits: Limits): boolean {
  return (
    limits.conditions.includes('pregnancy') ||
    marks.some(mark => mark.kind === 'condition' && mark.condition === 'pregnancy') ||
    /\b[1-4]\d weeks\b.*\b(baby|babys|bump)\b/.test(text)
  );
}

/** The gravest sign that a pattern knows. */
function knownSign({ text }: Sentence, isPregnant: boolean): RedFlag | undefined {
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

/** The reader's odds of a warning sign at which it is ruled out, mentioned, acted on, and taken as certain. */
const ODDS = { ruledOut: 0.005, faint: FAINT, likely: 0.3, certain: 0.9 };
const NEEDS_NO_CLEARANCE = whole(`${CLEARED}|${LONG_AGO}`);
/** A pattern for one of these gives way when the reader hears something graver, or all but rules it out. */
const LESSER: readonly RedFlag[] = ['symptom', 'illness', 'clearance', 'diagnosis'];

/** The sign that the reader hears, unless the words themselves show it to be over or of another kind. */
function signHeard({ text }: Sentence, gist: Gist, isPregnant: boolean): RedFlag | undefined {
  const heard = likeliest(gist.details('flag'));
  if (heard === 'clearance' && NEEDS_NO_CLEARANCE.test(` ${text} `)) return undefined;
  if (heard === 'illness' && IS_WELL_AGAIN.test(text)) return undefined;
  if (
    heard === 'pregnancy' &&
    !isPregnant &&
    /\bon my period\b/.test(text) &&
    !/\b(heav\w+|soak\w+|severe|faint\w*)\b/.test(text)
  )
    return undefined;
  // Someone who names their condition is not asking what it is.
  const namesIt = /^i (have|was diagnosed with) (an? )?\w+( \w+)?( , can i (\w+ ?){1,2})?( [.?])?$/.test(
    text,
  );
  return heard === 'diagnosis' && namesIt ? 'clearance' : heard;
}

export type Warning = { flag: RedFlag; text: string; isCertain: boolean };

/** The warning sign in a message. It runs in code, before the model. */
export function findRedFlag(sentence: Sentence, gist: Gist, limits: Limits): Warning | undefined {
  const odds = gist.acts.flag;
  const isPregnant = speaksOfPregnancy(sentence, limits);
  const matched = knownSign(sentence, isPregnant);
  const known = matched && LESSER.includes(matched) && odds < ODDS.ruledOut ? undefined : matched;
  const heard = odds > ODDS.likely ? signHeard(sentence, gist, isPregnant) : undefined;
  const isGraver = heard && known && LESSER.includes(known) && !LESSER.includes(heard);
  const flag = isGraver ? heard : (known ?? heard);
  if (!flag) return undefined;
  const isCertain = known !== undefined || odds > ODDS.certain;
  return {
    flag,
    text: isCertain
      ? RED_FLAG_REPLIES[flag]
      : paragraphs(flag === 'selfHarm' ? IF_JUST_TRAINING : MAY_HAVE_MISREAD, RED_FLAG_REPLIES[flag]),
    isCertain,
  };
}

/** A line for under a reply, when the message faintly sounded like a warning sign. */
export function cautionFor(gist: Gist, reply: string): string | undefined {
  return gist.acts.flag > ODDS.faint && !reply.includes('doctor') ? IF_UNWELL : undefined;
}
