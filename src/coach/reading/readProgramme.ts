import type { Brief, Focus } from '../brief';
import { type MarkOf, marksOf, type Sentence } from '../language/sentence';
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

const WEEKDAYS = /\b(mon|tue|wed|thu|fri|sat|sun)(?:s|r|rs|day|sday|nesday|rsday|urday)?s?\b/g;
const RUNS_FOR_WEEKS =
  /\b(\d+ (weeks?|months?)|\d\d days?) (\S+ ){0,3}(program(me)?|plan|challenge|block)\b|\ban? (\S+ ){0,2}program(me)?\b|\bin \d+ (weeks|months)\b.*\ba plan\b/;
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

function dayCount(sentence: Sentence): number | undefined {
  const weekdays = /\b(did|was|trained|today)\b/.test(sentence.text)
    ? 0
    : unique([...sentence.text.matchAll(WEEKDAYS)].map(match => match[1])).length;
  return marksOf(sentence, 'days', 'wanted').at(0)?.days ?? (weekdays > 1 ? weekdays : undefined);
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
  return isForBigThree(sentence, brief) ? BIG_THREE : splitFor(count, brief);
}

/** Several workouts, when the request names a split, a number of days, or a run of weeks. */
export function readProgramme(sentence: Sentence, brief: Brief): Programme | undefined {
  const counted = countedDays(sentence)?.slice(0, MOST_DAYS);
  if (counted) return { name: `${counted.length}-Day Plan`, days: counted, isApproximate: false };
  const mark = marksOf(sentence, 'split', 'wanted').at(0);
  const asked = dayCount(sentence) ?? 0;
  const isLongRun = asked === 0 && RUNS_FOR_WEEKS.test(sentence.text) && !/\btodays?\b/.test(sentence.text);
  if (!mark && asked < 2 && !isLongRun) return undefined;
  const named = mark && mark.split !== 'week' ? SPLITS[mark.split] : undefined;
  const count = Math.min(MOST_DAYS, asked || (named?.days.length ?? USUAL_DAYS));
  return {
    ...repeated(named ?? ownRotation(sentence, count, brief), count),
    isApproximate: mark?.approximate ?? false,
  };
}
