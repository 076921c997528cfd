import { marksOf, type Sentence } from '../language/sentence';
import type { Memory } from '../memory';
import { LIKELY } from '../reader/gist';
import type { Turn } from '../turn';
import type { Warning } from './redFlags';
import { CLEARED, IS_WELL_AGAIN } from './signs';
import { NOTHING_HEAVY, STILL_FLAGGED, STILL_ILL } from './wording';

type Alarm = Memory['alarm'];

/** These hold back workouts for the rest of the day, so that rewording the request does not get one. Gravest first. */
const HOLDS_BACK = ['emergency', 'urgent', 'pregnancy', 'illness'];
/** After the others a moderate workout is given, with a reminder. */
const LINGERING = [...HOLDS_BACK, 'symptom', 'clearance'];

const WAS_CHECKED = '(?:got|been|was) checked';
const WAS_NOT_MEANT =
  'false alarm|hypothetical\\w*|(?:only|just) (?:joking|kidding)|(?:(?:only|just) (?:asking|testing)|was nothing|(?:was|is|its) not (?:about )?me)(?= [,.]| $| for a friend)';
/** "I mean" and "it was just" begin all kinds of sentences, so they count only with a harmless cause. */
const WAS_HARMLESS =
  '(?:i meant?|(?:it|that) was (?:just|only)) (?:\\w+ ){0,4}(?:doms|soreness|(?:pecs?|muscles?) (?:\\w+ ){0,2}sore|sore (?:pecs?|muscles?)|a stitch|a joke|a typo|figure of speech)';
const NOT_DENIED = '(?<! (?:not|isnt|wasnt|havent|hasnt|never|if|whether)(?: \\w+){0,2})';
const ALL_CLEAR = new RegExp(`${NOT_DENIED} (?:${CLEARED}|${WAS_CHECKED}|${WAS_NOT_MEANT}|${WAS_HARMLESS}) `);
const GOES_ON =
  /\b(still (there|here|hurts?|hurting|going on|happening|got it|have it)|(?<!no |not |not any )worse|(hasnt|wont|not) (stop|stopped|gone|go away))\b/;

/** The warning that stands after a new one, which never takes the place of a graver one. */
export function raised(alarm: Alarm, { flag, isCertain }: Warning, at: number): Alarm {
  const isGravest = !alarm || LINGERING.indexOf(flag) <= LINGERING.indexOf(alarm.kind);
  return isCertain && LINGERING.includes(flag) && isGravest ? { kind: flag, since: at } : alarm;
}

/** The warning that stands after a message with no sign in it. */
export function standing(alarm: Alarm, { text }: Sentence): Alarm {
  const hasPassed = ['illness', 'symptom'].includes(alarm?.kind ?? '') && IS_WELL_AGAIN.test(text);
  return (hasPassed || ALL_CLEAR.test(` ${text} `)) && !GOES_ON.test(text) ? undefined : alarm;
}

/** What is said in place of a workout while a warning stands. */
export function refusalAfter(alarm: Alarm, { sentence, gist }: Turn): string | undefined {
  if (!alarm) return undefined;
  if (HOLDS_BACK.includes(alarm.kind)) return alarm.kind === 'illness' ? STILL_ILL : STILL_FLAGGED;
  const wantsMore =
    /\bheav(y|ier)\b/.test(sentence.text) ||
    marksOf(sentence, 'goal', 'wanted').some(mark => mark.goal === 'conditioning') ||
    gist.acts.edit * gist.tag('harder') + gist.acts.plan * gist.tag('hard') > LIKELY;
  return wantsMore ? NOTHING_HEAVY : undefined;
}
