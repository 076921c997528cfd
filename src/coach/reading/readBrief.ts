import { clamp } from '@/training/limits';
import type { Brief, Goal, Limits } from '../brief';
import type { Mark } from '../language/roles';
import {
  countsEachSide,
  marksOf,
  mergedScheme,
  outlineOf,
  type Sentence,
  wordsOfMark,
} from '../language/sentence';
import { without } from '../lists';
import { withCustoms } from './customs';
import { isBuiltUpTo, readAbility } from './readAbility';
import { readFocus } from './readFocus';
import { LONGEST_WORKOUT_MINUTES, readMinutes } from './readMinutes';
import { SECTION_MINUTES, isWholeWorkout, readSection, stretchesAreAddedOn } from './readSections';

const QUICK_MINUTES = 15;
/** A more specific goal outranks a looser one said with it. */
const GOAL_ORDER: readonly Goal[] = ['conditioning', 'endurance', 'strength', 'size', 'fatLoss', 'general'];
/** Numbers beside one exercise are its own; numbers beside a list, or standing alone, are for everything. */
function readWanted(sentence: Sentence): Pick<Brief, 'wanted' | 'scheme'> {
  const exercises = marksOf(sentence, 'exercise').filter(
    mark => mark.role === 'wanted' || isBuiltUpTo(mark, sentence),
  );
  const schemes = marksOf(sentence, 'scheme').filter(mark => mark.role !== 'elsewhen');
  const eachSide = countsEachSide(sentence) ? { eachSide: true } : {};
  const numbersLead = schemes.length > 0 && schemes[0].start < (exercises[0]?.start ?? 0);
  const gap = (first: Mark, second: Mark): string =>
    first.end <= second.start ? sentence.words.slice(first.end, second.start).join(' ') : 'none';
  const belongs = (scheme: Mark, exercise: Mark): boolean =>
    /^(of|for|on|at|@)?$/.test(numbersLead ? gap(scheme, exercise) : gap(exercise, scheme));
  const attached = schemes.filter(
    scheme => scheme.scheme.restSec === undefined && exercises.some(exercise => belongs(scheme, exercise)),
  );
  const own = attached.length === 1 && exercises.length > 1 ? [] : attached;
  const { seconds, ...general } = mergedScheme(without(schemes, own));
  // In "rests no longer than 30 seconds" the number is far from its word.
  const isRest =
    general.restSec === undefined &&
    /\b(rests?|breaks?)\b/.test(sentence.text) &&
    !/\bholds?\b/.test(sentence.text);
  return {
    wanted: exercises.map(exercise => ({
      name: exercise.mention.name,
      scheme: { ...mergedScheme(own.filter(scheme => belongs(scheme, exercise))), ...eachSide },
      mostReps: readAbility(exercise, sentence),
    })),
    scheme: { ...general, ...(seconds && (isRest ? { restSec: seconds } : { seconds })), ...eachSide },
  };
}

/** Dumbbells this light call for high reps. */
function hasLightWeights({ text }: Sentence): boolean {
  const [, amount, unit] =
    /\bdumbbells? (?:\w+ ){0,3}?(\d+) (kg|lb)\b/.exec(text) ??
    /\b(\d+) (kg|lb) dumbbells?\b/.exec(text) ??
    [];
  return Number(amount) <= (unit === 'kg' ? 5 : 10);
}

export function readGoal(sentence: Sentence): Goal | undefined {
  if (hasLightWeights(sentence) && marksOf(sentence, 'goal').length === 0) return 'endurance';
  const goals = marksOf(sentence, 'goal', 'wanted').map(mark => mark.goal);
  return (
    GOAL_ORDER.find(goal => goals.includes(goal)) ??
    (/\b(burn|lose|drop) (\S+ ){0,3}(calories|kg|lb)\b/.test(sentence.text) ? 'fatLoss' : undefined)
  );
}

function readEffort(sentence: Sentence): Brief['effort'] {
  if (marksOf(sentence, 'effort', 'refused').some(mark => mark.effort === 'hard')) return 'gentle';
  const said = marksOf(sentence, 'effort', 'wanted').filter(
    mark =>
      !/^(is|are)$/.test(mark.before) &&
      !(readGoal(sentence) === 'endurance' ? /^(slow|light)$/ : /^slow$/).test(wordsOfMark(sentence, mark)),
  );
  return (
    said.at(-1)?.effort ??
    (/\b(take it|go) easy\b(?! on (?!me\b))|\bnothing (too )?(crazy|mad|wild)\b/.test(sentence.text)
      ? 'gentle'
      : undefined)
  );
}

/** Parts add up: "2 exercises for chest and 2 for back", "squats and 3 more". */
function readCount(sentence: Sentence): number | undefined {
  const counts = marksOf(sentence, 'count').map(mark => mark.count);
  const further = [...outlineOf(sentence).matchAll(/(?:and|,) (\d) (?:for |of )?BODY/g)].map(match =>
    Number(match[1]),
  );
  const named = marksOf(sentence, 'exercise', 'wanted').length;
  const others =
    /\b(\d) (?:more|others?|extra)\b(?! (?:sets?|reps|minutes))|\b(?:other|another) (\d)\b(?! (?:sets?|reps|minutes))/.exec(
      sentence.text,
    );
  if (named > 0 && others) return named + Number(others[1] ?? others[2]);
  if (counts.length === 0) return undefined;
  const areas = /COUNT (?:each|per|for each)/.test(outlineOf(sentence))
    ? Math.max(1, marksOf(sentence, 'body', 'wanted').length)
    : 1;
  return Math.max(1, areas * [...counts, ...further].reduce((sum, count) => sum + count));
}

function readStyle(sentence: Sentence, stretches: boolean): Brief['style'] {
  const whole = marksOf(sentence, 'section').find(mark => isWholeWorkout(mark, sentence));
  const comesFirst = sentence.marks.some(
    mark =>
      mark.role === 'occasion' &&
      /\b(before|pre|ahead)\b/.test(mark.before) &&
      !(mark.kind === 'purpose' && mark.stretch),
  );
  if (whole?.section === 'warmUp' || (stretches && (comesFirst || /\bdynamic\b/.test(sentence.text))))
    return 'warmUp';
  return whole || stretches ? 'stretch' : 'training';
}

const QUICK =
  /\b(quick|quickie|(?<!too |im |fall )short(?! rests?| breaks?| of)|speedy|express|in a (hurry|rush)|not much time|little time|pressed for time)\b/;

function readTimeLimit(sentence: Sentence, style: Brief['style']): number | undefined {
  const minutes = readMinutes(sentence);
  if (minutes !== undefined) return clamp(minutes, { min: 1, max: LONGEST_WORKOUT_MINUTES });
  return QUICK.test(sentence.text) && style !== 'warmUp' ? QUICK_MINUTES : undefined;
}

/** A new workout, as far as code can read it. */
export function readBrief(sentence: Sentence, limits: Limits): Brief {
  const { focus, skipped, stretches } = readFocus(sentence);
  const style = readStyle(sentence, stretches);
  const format = marksOf(sentence, 'format', 'wanted').at(0)?.format;
  const isIntervals =
    format === 'tabata' ||
    (format &&
      ['circuit', 'emom', 'amrap'].includes(format) &&
      (focus.includes('cardio') || focus.length === 0));
  const brief: Brief = {
    ...readWanted(sentence),
    focus,
    skipped,
    style,
    minutes: readTimeLimit(sentence, style) ?? (style === 'training' ? limits.minutes : undefined),
    goal: readGoal(sentence) ?? (isIntervals ? 'conditioning' : 'general'),
    effort: readEffort(sentence),
    preferredGear: without(
      marksOf(sentence, 'gear', 'wanted').flatMap(mark => mark.gear),
      ['bench'],
    ),
    count: readCount(sentence),
    format,
    limits,
  };
  if (style === 'training') {
    const opens = marksOf(sentence, 'body').some(
      mark => mark.focus === 'mobility' && /\b(open|start|begin)\w*\b/.test(mark.before),
    );
    const stretching = stretchesAreAddedOn(sentence) ? 2 * SECTION_MINUTES : undefined;
    return {
      ...withCustoms(brief, sentence),
      warmUp: readSection(sentence, 'warmUp') ?? (opens ? stretching : undefined),
      coolDown: readSection(sentence, 'coolDown') ?? (opens ? undefined : stretching),
    };
  }
  // In "stretch before squats" the lift names the area to prepare.
  const prepared = marksOf(sentence, 'exercise', 'occasion').map(mark => ({
    name: mark.mention.name,
    scheme: {},
  }));
  return {
    ...brief,
    wanted: [...brief.wanted, ...prepared],
    format: /\byoga\b(?! mat)/.test(sentence.text) ? 'yoga' : format,
  };
}
