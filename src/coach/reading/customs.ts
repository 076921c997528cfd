import type { Extra } from '@/catalog/tags';
import type { Brief, Focus, Scheme } from '../brief';
import { mentionOf } from '../language/mentions';
import { marksOf, type Sentence } from '../language/sentence';
import { unique } from '../lists';
import { AREAS } from '../planning/areas';
import { isCompound, isLoaded } from '../planning/dose';
import { isStrengthened } from './readLimits';

/** What a trainer would take for granted in a request, or nothing where it does not apply. */
type Custom = (brief: Brief, sentence: Sentence) => Partial<Brief> | undefined;

const hints = (names: readonly string[]): Brief['wanted'] =>
  names.map(name => ({ name, scheme: {}, isHint: true }));

const intervals = (minutes: number, seconds: number, restSec: number): Scheme => ({
  sets: Math.floor((60 * minutes + restSec) / (seconds + restSec)),
  seconds,
  restSec,
});

const forSport: Custom = ({ wanted }, sentence) => {
  const moves = marksOf(sentence, 'purpose', 'wanted').flatMap(mark => mark.moves ?? []);
  const namesArea = marksOf(sentence, 'body', 'wanted').some(
    mark => mark.end > mark.start && mark.focus !== 'cardio',
  );
  return moves.length > 0 && !namesArea ? { wanted: [...wanted, ...hints(unique(moves))] } : undefined;
};

const forPilates: Custom = ({ format, focus, wanted, limits }) =>
  format === 'pilates'
    ? {
        focus: focus.length > 0 && focus[0] !== 'fullBody' ? focus : ['core', 'glutes'],
        wanted: [...wanted, ...hints(['glute bridge', 'dead bug', 'bird dog'])],
        limits: { ...limits, onlyGear: limits.onlyGear ?? [] },
      }
    : undefined;

/** A minute of running to two of walking. */
const forNewRunner: Custom = ({ format, minutes = 24 }) =>
  format === 'runWalk'
    ? {
        focus: ['steadyCardio'],
        count: 1,
        wanted: [
          {
            name: 'running',
            scheme: intervals(minutes, 60, 120),
          },
        ],
      }
    : undefined;

const ON_MACHINES: Partial<Record<Extra, string>> = {
  bike: 'cycling',
  rower: 'indoor rowing',
  treadmill: 'treadmill running',
};

const onCardioMachine: Custom = ({ focus, wanted, goal, minutes = 20, limits }, sentence) => {
  const [move] = marksOf(sentence, 'extra', 'wanted').flatMap(({ extra }) => ON_MACHINES[extra] ?? []);
  if (
    !move ||
    wanted.length + marksOf(sentence, 'gear', 'wanted').length > 0 ||
    focus.some(area => area !== 'cardio')
  )
    return undefined;
  if (goal === 'conditioning')
    return {
      focus: ['steadyCardio'],
      count: 1,
      wanted: [{ name: move, scheme: intervals(minutes, 30, 60) }],
    };
  const walks = limits.level === 1 || limits.joints.length + limits.conditions.length > 0;
  return {
    focus: ['steadyCardio'],
    minutes,
    wanted: hints([walks ? move.replace('running', 'walking') : move]),
  };
};

/** "5x5", with no area or move named. */
export const isFives = ({ scheme: { sets, reps }, focus, wanted }: Brief): boolean =>
  sets === 5 && reps === 5 && focus.length + wanted.length === 0;

const fiveByFive: Custom = brief =>
  isFives(brief) && !brief.minutes ? { count: brief.count ?? 3 } : undefined;

const HELPERS: Partial<Record<string, Focus[]>> = {
  chestPress: ['chest', 'upperBack', 'triceps'],
  overheadPress: ['shoulders', 'triceps'],
  hinge: ['posteriorChain'],
  squat: ['legs'],
};

/** "A workout to increase my bench" is heavy, and trains what helps that lift. */
const toRaiseALift: Custom = ({ wanted, goal }, sentence) => {
  const lift = wanted.length === 1 ? mentionOf(wanted[0].name)?.matches[0] : undefined;
  const isRaised = marksOf(sentence, 'exercise', 'wanted').some(mark =>
    /\b(increase|improve|raise|boost|better at|build up)( my| the)?$/.test(mark.before),
  );
  const namesArea = marksOf(sentence, 'body', 'wanted').some(mark => mark.end > mark.start);
  if (!lift || !isRaised || !isLoaded(lift) || !isCompound(lift) || namesArea) return undefined;
  return { goal: goal === 'general' ? 'strength' : goal, focus: HELPERS[lift.pattern] ?? [] };
};

/** Fat is not lost in one spot, and strength for a sport or for balance takes the whole body. */
const forWholeBody: Custom = ({ goal, focus, wanted }, sentence) => {
  const named = marksOf(sentence, 'body', 'wanted').filter(
    mark => mark.end > mark.start && mark.focus !== 'balance',
  );
  const isForSpot =
    goal === 'fatLoss' &&
    focus.length > 0 &&
    focus.every(area => AREAS[area].categories.join() === 'core') &&
    !/\b(abs?|core)\b/.test(sentence.text);
  const isForAll =
    goal === 'strength' &&
    named.length + wanted.length === 0 &&
    /\bstronger\b/.test(sentence.text) &&
    focus.length > 0;
  return isForSpot || isForAll ? { focus: unique(['fullBody', ...focus]) } : undefined;
};

/** A walk or a ride with no length named is worth half an hour, and a rope is jumped in rounds. */
const forSteadyCardio: Custom = ({ wanted, focus, minutes, scheme, format }) => {
  const isAlone =
    wanted.length === 1 &&
    mentionOf(wanted[0].name)?.matches[0].pattern === 'steadyCardio' &&
    focus.every(area => area === 'cardio');
  if (isAlone && /rope/.test(wanted[0].name) && !wanted[0].scheme.sets)
    return { count: 1, wanted: [{ ...wanted[0], scheme: intervals(Math.min(minutes ?? 15, 30), 60, 30) }] };
  return isAlone && !format && !minutes && !(scheme.seconds ?? wanted[0].scheme.seconds)
    ? { minutes: 30 }
    : undefined;
};

/** Those who ask to strengthen a joint are mostly sore or new. */
const forWeakJoint: Custom = ({ effort = 'gentle' }, sentence) =>
  marksOf(sentence, 'body').some(
    mark =>
      ['knee', 'lowBack'].includes(mark.joint ?? '') &&
      mark.focus !== 'back' &&
      isStrengthened(mark, sentence),
  )
    ? { effort }
    : undefined;

const CUSTOMS = [
  forWeakJoint,
  forWholeBody,
  forSteadyCardio,
  forSport,
  forPilates,
  forNewRunner,
  onCardioMachine,
  fiveByFive,
  toRaiseALift,
];

export function withCustoms(asked: Brief, sentence: Sentence): Brief {
  return CUSTOMS.reduce((brief, custom) => ({ ...brief, ...custom(brief, sentence) }), asked);
}
