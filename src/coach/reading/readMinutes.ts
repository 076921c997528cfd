import { PLAN_LIMITS } from '@/training/limits';
import type { Mark } from '../language/roles';
import { marksOf, outlineOf, type Sentence, wordsOfMark } from '../language/sentence';
import { isBeside, isWholeWorkout } from './readSections';

export const LONGEST_WORKOUT_MINUTES = 180;
export const LONGEST_REST_MINUTES = PLAN_LIMITS.restSec.max / 60;
const HALF_A_DAY = 720;
const SPENT_ELSEWHERE =
  /\b(sat|slept|drove|driven|driving|worked|stood|spent|walked|cycled|swam|played|flew|been \w+ing|commut\w+|sitting|standing|on my feet|usually|normally|used to|takes me)\b/;
const OF_SOMETHING_ELSE =
  /^(of )?(sleep|shift|drive|flight|commute|meeting|car|train ride|bus|nap|ago|away|at (my|a|the) desk|in (the|a) car)\b/;

/** The time limit in the trainee's words. Parts add up: "20 minutes of legs and 10 minutes of abs". */
export function readMinutes(sentence: Sentence): number | undefined {
  const isPartOfWorkout = (mark: Mark): boolean =>
    marksOf(sentence, 'section').some(
      section => isBeside(mark, section) && !isWholeWorkout(section, sentence),
    );
  const isPast = (mark: Mark, previous?: Mark): boolean =>
    mark.role === 'elsewhen' ||
    (previous?.role === 'elsewhen' &&
      /^(for)?$/.test(mark.before) &&
      previous.after === mark.before &&
      previous.end + 1 >= mark.start &&
      !/,|\./.test(sentence.words[previous.end]));
  const said = marksOf(sentence, 'minutes').filter(
    mark =>
      !isPartOfWorkout(mark) &&
      !/\b(instead of|rather than|not|from)$/.test(mark.before) &&
      !isPast(mark, sentence.marks[sentence.marks.indexOf(mark) - 1]),
  );
  const ownTime = said.filter(
    mark => !SPENT_ELSEWHERE.test(mark.before) && !OF_SOMETHING_ELSE.test(mark.after),
  );
  const plausible = ownTime.filter(
    mark =>
      mark.minutes <= LONGEST_WORKOUT_MINUTES ||
      /minutes$/.test(wordsOfMark(sentence, mark)) ||
      /^(\w+ )?(workout|session)/.test(mark.after),
  );
  const stated = plausible.filter(
    mark =>
      plausible.length === 1 ||
      !/\b(in|every|last|final|first)$/.test(mark.before) ||
      plausible.every(other => /\b(in|every|last|final|first)$/.test(other.before)),
  );
  const leadsAnArea = (mark: Mark): boolean =>
    /^(of|on|for)?$/.test(mark.after) && sentence.marks[sentence.marks.indexOf(mark) + 1]?.kind === 'body';
  if (
    stated.length > 1 &&
    stated.every(leadsAnArea) &&
    !/\b(total|including|last|final)\b/.test(sentence.text)
  )
    return stated.reduce((sum, mark) => sum + mark.minutes, 0);
  const firm = /(?<!\d )\b([1-9][05]|5) (?:tops|max|of (?:that|it|those|BODY))\b/.exec(outlineOf(sentence));
  if (firm) return Number(firm[1]);
  const secondThought =
    /\b(?:no wait|wait no|actually|scratch that|sorry|make (?:it|that))\b(?: [a-z,.]+){0,5} ([1-9][05])(?: minutes)?(?= [,.]|$)/.exec(
      sentence.text,
    );
  if (secondThought) return Number(secondThought[1]);
  const corrected = stated.findLast(mark =>
    /\b(only|just|actually|make (it|that)|today|now)\b/.test(mark.before),
  );
  const ofWorkout = stated.filter(mark => leadsAnArea(mark) || /^(workout|session|routine)/.test(mark.after));
  if (stated.length > 0)
    return (
      corrected?.minutes ??
      (ofWorkout.length === 1 && !/\b(lifting|weights|total|including|last|final)\b/.test(sentence.text)
        ? ofWorkout[0].minutes
        : undefined) ??
      Math.max(...stated.map(mark => mark.minutes))
    );
  const [from, until] = [...sentence.text.matchAll(/\bclock (\d\d?)(\d\d)\b/g)].map(
    ([, hour, minute]) => 60 * Number(hour) + Number(minute),
  );
  if (until !== undefined) return (until - from + HALF_A_DAY) % HALF_A_DAY || undefined;

  const bare =
    /\b(?:got|have|only|another|knock|shave|about|around|in|for|under|within|to|make it|just|like) (?:\d+ to )?([1-9]\d|5)(?: ish)?(?= [,.?]| now| today| tops| max| off| to spare| before| please| instead| and| so|$)|(?:^| )([1-9]\d) ish\b|(?:^| )([1-9][05])(?= [,.]|$| please)(?<!\b(?:at|im|is|of|x|by|and|@|bench|squat|deadlift|press|over|number) \d\d)/.exec(
      sentence.text,
    );
  const start = bare && sentence.text.slice(0, bare.index + bare[0].length).split(' ').length - 1;
  if (bare && !sentence.marks.some(mark => start !== null && mark.start <= start && start < mark.end))
    return Number(bare[1] ?? bare[2] ?? bare[3]);
  return undefined;
}
