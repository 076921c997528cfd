import type { Brief, Focus } from '../brief';
import { type MarkOf, marksOf, outlineOf, type Sentence } from '../language/sentence';
import { interleave, unique } from '../lists';
import { MOST_DAYS, type Programme } from '../planning/programme';
import {
  BIG_THREE,
  CARDIO_DAY,
  type Day,
  repeated,
  type Rotation,
  splitFor,
  SPLITS,
  USUAL_DAYS,
} from '../planning/splits';
import { capitalized, WEEKDAY_NAMES } from '../words';
import { isFives } from './customs';

const WEEKDAYS = /\b(mon|tue|wed|thu|fri|sat|sun)(?:s|r|rs|day|sday|nesday|rsday|urday)?s?\b/g;
const RUNS_FOR_WEEKS =
  /\b(\d+ (weeks?|months?)|\d\d days?) (\S+ ){0,3}(program(me)?|plan|challenge|block)\b|(?<!^|[,.] |you |to )\bprogram(me)?\b(?! me)|\bin \d+ (weeks|months)\b/;
const COUNTED_KIND =
  /\b([1-6]) (?:days? (?:of |for )?)?(weights|lifting|strength|gym|cardio|running|upper|lower|legs?|push|pull|yoga|mobility|stretching|full body)\b/g;

const KINDS: Partial<Record<string, Day>> = {
  cardio: CARDIO_DAY,
  running: { focus: ['steadyCardio'] },
  upper: { focus: ['upperBody'] },
  ...Object.fromEntries(['lower', 'leg', 'legs'].map(word => [word, { focus: ['legs'] }])),
  push: { focus: ['push'] },
  pull: { focus: ['pull'] },
  ...Object.fromEntries(
    ['yoga', 'mobility', 'stretching'].map(word => [word, { focus: ['mobility'], style: 'stretch' }]),
  ),
};

/** "I want to get stronger", and no more: a goal that takes weeks, with no one workout asked for. */
export function statesAGoal(sentence: Sentence): boolean {
  return /^(im \w+ and |i )(just |really )?(want|need|would like) to (get |be |get rid of )?(some |more |my )?GOAL( and (get )?GOAL)?( \.)?$/.test(
    outlineOf(sentence),
  );
}

export const weekdaysIn = ({ text }: Sentence): string[] =>
  unique(
    [...text.matchAll(WEEKDAYS)].map(match =>
      capitalized(WEEKDAY_NAMES.find(day => day.startsWith(match[1])) ?? ''),
    ),
  );

function dayCount(sentence: Sentence): number | undefined {
  const weekdays = /\b(did|was|trained|today)\b/.test(sentence.text) ? 0 : weekdaysIn(sentence).length;
  return marksOf(sentence, 'days', 'wanted', 'fine').at(0)?.days ?? (weekdays > 1 ? weekdays : undefined);
}

/** "4 days a week", or "I can train on Tuesday and Saturday". */
export function statesOnlyDays(sentence: Sentence): boolean {
  const others = outlineOf(sentence).replace(WEEKDAYS, '').split(/\W+/);
  return (
    (dayCount(sentence) ?? 0) > 1 &&
    others.every(word =>
      /^(DAYS|i|can|only|do|train|lift|work|out|have|got|on|and|just|actually|)$/.test(word),
    ) &&
    !/\?|^can i/.test(sentence.text)
  );
}

/** "3 days of weights and 2 of cardio" */
function countedDays({ text }: Sentence): Day[] | undefined {
  const kinds = [...text.matchAll(COUNTED_KIND)].map(([, count, kind]) =>
    Array<Day>(Number(count)).fill({
      style: 'training',
      goal: 'general',
      ...(KINDS[kind] ?? { focus: ['fullBody'] }),
    }),
  );
  return kinds.length > 1 && /\b(days?|week)\b/.test(text) && !/\b(exercises|moves)\b/.test(text)
    ? interleave(kinds)
    : undefined;
}

/** "Chest and triceps, back and biceps, legs": the areas between the commas, when they make up the days. */
function listedDays(sentence: Sentence, count: number): Day[] | undefined {
  const groups: Focus[][] = [];
  let previous: MarkOf<'body'> | undefined;
  for (const mark of marksOf(sentence, 'body', 'wanted')) {
    if (!mark.focus) continue;
    const gap = sentence.words.slice(previous?.end, mark.start);
    if (!previous || gap.some(word => /^([,.]|then|\w*day)$/.test(word))) groups.push([]);
    groups[groups.length - 1].push(mark.focus);
    previous = mark;
  }
  if (groups.length === 1 && groups[0].length === count) return groups[0].map(area => ({ focus: [area] }));
  return groups.length === count ? groups.map(focus => ({ focus })) : undefined;
}

function isForBigThree({ text }: Sentence, { wanted }: Brief): boolean {
  return (
    /\bpowerlift/.test(text) ||
    ['squat', 'bench', 'deadlift'].every(lift => wanted.some(({ name }) => name.includes(lift)))
  );
}

function ownRotation(sentence: Sentence, count: number, brief: Brief): Rotation {
  const days = listedDays(sentence, count);
  if (days) return { name: `${count}-Day Plan`, days };
  if (count === USUAL_DAYS && brief.focus.length === 0 && /\bsplit\b/.test(sentence.text))
    return SPLITS.pushPullLegs;
  return isForBigThree(sentence, brief) ? BIG_THREE : splitFor(count, brief);
}

function isLongRun(sentence: Sentence, { style, format, goal, minutes, focus, wanted }: Brief): boolean {
  const isForOneDay =
    style !== 'training' || format === 'runWalk' || /\b(todays?|tonight|session|due)\b/.test(sentence.text);
  const isForGoal =
    goal !== 'general' &&
    !minutes &&
    focus.length + wanted.length === 0 &&
    /\ban? (\w+ )?plan\b/.test(sentence.text);
  return !isForOneDay && (isForGoal || RUNS_FOR_WEEKS.test(sentence.text) || statesAGoal(sentence));
}

/** Several workouts, when the request names a split, a number of days, or a run of weeks. */
export function readProgramme(sentence: Sentence, brief: Brief): Programme | undefined {
  if (/\btoday(s| is) (my )?BODY/.test(outlineOf(sentence))) return undefined;
  const counted = countedDays(sentence)?.slice(0, MOST_DAYS);
  if (counted)
    return { name: `${counted.length}-Day Plan`, days: counted, isApproximate: false, weekdays: [] };
  const mark = marksOf(sentence, 'split', 'wanted').at(0);
  const asked = dayCount(sentence) ?? 0;
  if (!mark && asked < 2 && (asked > 0 || !isLongRun(sentence, brief))) return undefined;
  const named =
    mark && mark.split !== 'week' ? SPLITS[mark.split] : isFives(brief) ? SPLITS.fiveByFive : undefined;
  const count = Math.min(
    MOST_DAYS,
    asked || (named && named !== SPLITS.fiveByFive ? named.days.length : USUAL_DAYS),
  );
  return {
    ...repeated(named ?? ownRotation(sentence, count, brief), count),
    isApproximate: mark?.approximate ?? false,
    weekdays: weekdaysIn(sentence),
  };
}
