import { EXERCISES } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import type { Implement } from '@/catalog/tags';
import type { Equipment } from '@/training/equipment';
import type { Brief, Gear } from '../brief';
import { lazy, overlaps } from '../lists';
import { mentionOf } from '../language/mentions';
import { belongsTo } from './areas';
import { isCompound, isLoaded, levelOf } from './dose';
import { isAtHand, obstacleTo } from './eligibility';

/** Everything that choosing exercises depends on. */
export type Chooser = {
  brief: Brief;
  equipment: readonly Equipment[];
  logged: ReadonlySet<string>;
  /** On recent cards or another day of the programme, so that asking again gives variety. */
  seen: ReadonlySet<string>;
  /** Turned down, or taken out of an earlier version. */
  stale?: ReadonlySet<string>;
  seed: number;
};

const AMPLE_REPS = 15;

/** The exercises that the coach may offer unasked. */
export function poolFor({ brief, equipment }: Chooser): Exercise[] {
  const level = levelOf(brief);
  // Someone who can do few of a move gets no harder version of it.
  const atTheirLimit = brief.wanted.flatMap(({ name, mostReps }) =>
    (mostReps ?? Infinity) >= AMPLE_REPS ? [] : (mentionOf(name)?.matches[0] ?? []),
  );
  return EXERCISES.filter(
    exercise =>
      exercise.level <= level &&
      !atTheirLimit.some(
        move => !isLoaded(exercise) && move.pattern === exercise.pattern && exercise.level >= move.level,
      ) &&
      !atTheirLimit.some(move => move.harder.includes(exercise.id)) &&
      !(level === 1 && exercise.traits.includes('explosive') && exercise.implement !== 'none') &&
      !(brief.effort === 'gentle' && exercise.impact === 'high') &&
      !brief.skipped.some(focus => belongsTo(exercise, focus)) &&
      !obstacleTo(exercise, equipment, brief.limits),
  );
}

/** Steps down from a move that already suits a beginner, such as the wall push-up. */
const regressions = lazy(
  () =>
    new Set(
      EXERCISES.filter(
        ({ level, implement, staple }) => level === 1 && implement === 'none' && staple === 3,
      ).flatMap(({ easier }) => easier),
    ),
);

const LOAD_BONUS: Record<Implement, number> = {
  barbell: 3,
  dumbbell: 3,
  kettlebell: 1.5,
  smith: 0.5,
  plate: 0,
  band: 1,
  none: 0,
  roller: -1,
  strap: -1,
};

const SHORT_SESSION_MINUTES = 15;

function implementScore(exercise: Exercise, brief: Brief): number {
  if (brief.preferredGear.some(gear => gear === exercise.implement)) return 9;
  if (['core', 'cardio', 'mobility'].includes(exercise.category))
    return exercise.implement === 'none' ? 1 : 0;
  const bonus = LOAD_BONUS[exercise.implement];
  if (exercise.implement !== 'barbell') return bonus;
  if (!isCompound(exercise) || exercise.category === 'arms') return 2;
  if (levelOf(brief) === 1 || ['endurance', 'conditioning', 'fatLoss'].includes(brief.goal) || brief.format)
    return 0;
  // A bar takes too long to load and warm up for in a short session.
  if ((brief.minutes ?? Infinity) <= SHORT_SESSION_MINUTES && brief.goal !== 'strength') return 0;
  return bonus + (brief.goal === 'strength' ? 3 : 0.5);
}

const FRAIL = ['older', 'unsteady', 'hipReplacement'] as const;

/** Getting down to the floor and up again is the hard part for those who need cardio kept easy, or who are frail. */
function floorScore(exercise: Exercise, brief: Brief): number {
  const { joints, conditions } = brief.limits;
  const goesLow =
    !['standing', 'seated'].includes(exercise.position) ||
    exercise.traits.includes('leansLow') ||
    /Burpee/.test(exercise.name);
  if (exercise.isCardio && goesLow) return levelOf(brief) === 1 || joints.length > 0 ? -6 : 0;
  if (exercise.isCardio)
    return exercise.position === 'seated' && levelOf(brief) === 1 && !conditions.includes('unsteady')
      ? -4
      : 0;
  if (!overlaps(conditions, FRAIL)) return 0;
  return (
    (goesLow ? -4 : 0) -
    (exercise.loads.includes('lowBack') ? 3 : 0) +
    (exercise.position === 'seated' ? 2 : 0)
  );
}

function difficultyScore(exercise: Exercise, brief: Brief): number {
  const isRegression = exercise.implement === 'none' && regressions().has(exercise.id);
  const isFrail = brief.effort === 'gentle' || overlaps(brief.limits.conditions, FRAIL);
  if (levelOf(brief) === 1)
    return (
      (exercise.impact === 'high' ? -3 : 0) +
      (isRegression && isFrail ? 1.5 : 0) +
      (isRegression && exercise.pattern === 'chestPress' ? 1.5 : 0)
    );
  const wantsChallenge = brief.effort === 'hard' || levelOf(brief) === 3 || brief.goal === 'strength';
  const isBrisk =
    exercise.isCardio && exercise.impact === 'high' && (wantsChallenge || brief.goal === 'conditioning');
  return (
    (isRegression ? -2.5 : 0) +
    (exercise.implement === 'none' ? (wantsChallenge ? 2 : -0.7) * (exercise.level - 1) : 0) +
    (isBrisk ? 2 : 0) -
    (exercise.position === 'seated' && exercise.implement === 'none' ? 3 : 0)
  );
}

/** A floor press is what one does for want of a bench, and a towel row for want of weights. */
function isMakeshift(exercise: Exercise, brief: Brief, equipment: readonly Equipment[]): boolean {
  const { joints } = brief.limits;
  const has = (kind: Equipment, gear: Gear): boolean =>
    equipment.includes(kind) && isAtHand(gear, brief.limits);
  if (exercise.isBodyweight)
    return (
      ['back', 'shoulders', 'arms'].includes(exercise.category) &&
      (has('freeWeights', 'dumbbell') || has('resistanceBands', 'band'))
    );
  return (
    has('bench', 'bench') &&
    isLoaded(exercise) &&
    exercise.position === 'supine' &&
    exercise.category !== 'core' &&
    levelOf(brief) > 1 &&
    !joints.includes('shoulder')
  );
}

const YOGA_NAME = /\b(pose|dog|cat-cow|cobra|pigeon|fold|warrior|baby|asana)\b/i;

const isYoga = ({ name, aliases }: Exercise): boolean =>
  [name, ...aliases].some(known => YOGA_NAME.test(known));

/** Not worth a place while there is better: a clamshell among barbell lifts, a wall push-up after full ones. */
export function isFiller(exercise: Exercise, { brief, equipment }: Chooser): boolean {
  const { joints, conditions } = brief.limits;
  if (exercise.name.startsWith('Double Kettlebell')) return true;
  if (brief.format === 'yoga') return !isYoga(exercise);
  if (exercise.implement !== 'none' || levelOf(brief) === 1 || joints.length + conditions.length > 0)
    return false;
  if (exercise.category === 'chest')
    return exercise.level === 1 && (exercise.staple < 3 || regressions().has(exercise.id));
  if (exercise.pattern === 'squat')
    return regressions().has(exercise.id) || /^(Wall|Chair) /.test(exercise.name);
  const lifts = equipment.includes('freeWeights') && isAtHand('dumbbell', brief.limits);
  const isSmall =
    ['hipAbduction', 'hipAdduction', 'kickback', 'legExtension'].includes(exercise.pattern) ||
    (exercise.pattern === 'legCurl' && exercise.position === 'standing');
  return lifts && isSmall && brief.focus.includes('legs');
}

/** A steady number from 0 to 1 for this exercise and turn. */
function jitter(id: string, seed: number): number {
  let hash = seed + 1;
  for (let index = 0; index < id.length; index++) hash = Math.imul(hash ^ id.charCodeAt(index), 0x9e3779b1);
  return (hash >>> 8) / 2 ** 24;
}

const STAPLE_SCORE = { 1: -2, 2: 4, 3: 7 } as const;

/** How good a choice the exercise is, before what is already in the plan counts against it. */
export function meritOf(
  exercise: Exercise,
  { brief, equipment, logged, seen, stale, seed }: Chooser,
): number {
  const { joints } = brief.limits;
  const isLift = !['core', 'cardio', 'mobility'].includes(exercise.category);
  const hasGivenReps = brief.scheme.reps !== undefined;
  return (
    STAPLE_SCORE[exercise.staple] +
    implementScore(exercise, brief) +
    difficultyScore(exercise, brief) +
    floorScore(exercise, brief) +
    (logged.has(exercise.id) ? 2 : 0) +
    (exercise.alsoNeeds.length > 0 ? 3 : 0) +
    (brief.format === 'yoga' && isYoga(exercise) ? 5 : 0) -
    (isMakeshift(exercise, brief, equipment) ? (exercise.isBodyweight ? 6 : 3.5) : 0) -
    (joints.length > 0 && exercise.traits.includes('unsteady') ? 3 : 0) -
    (stale?.has(exercise.id) ? 7 : seen.has(exercise.id) ? 3 : 0) -
    (exercise.isTimed && (isLift || hasGivenReps) ? 3 : 0) -
    (exercise.category === 'mobility' ? 0.8 * (exercise.primaryMuscles.length - 1) : 0) -
    (exercise.isOneSided && exercise.category !== 'mobility' ? (hasGivenReps ? 2 : 0.7) : 0) +
    jitter(exercise.id, seed)
  );
}

/** What being like the exercises already chosen costs: no three versions of one move. */
export function sameness(exercise: Exercise, chosen: readonly Exercise[]): number {
  const relatives = chosen.filter(other => other.familyId === exercise.familyId);
  const twins = relatives.filter(other => other.implement === exercise.implement).length;
  const sameMuscle =
    exercise.isCardio || exercise.category === 'mobility'
      ? chosen.filter(other => other.primaryMuscles[0] === exercise.primaryMuscles[0]).length
      : 0;
  const heavyOnBack =
    exercise.implement === 'barbell' && exercise.loads.includes('lowBack')
      ? chosen.filter(other => other.implement === 'barbell' && other.loads.includes('lowBack')).length
      : 0;
  const isLift = !exercise.isCardio && exercise.category !== 'mobility';
  const alike = isLift
    ? chosen.filter(
        other =>
          other.pattern === exercise.pattern &&
          other.implement === exercise.implement &&
          other.position === exercise.position,
      ).length
    : 0;
  const barbells =
    exercise.implement === 'barbell' ? chosen.filter(other => other.implement === 'barbell').length : 0;
  const isStepDown =
    exercise.implement === 'none' && chosen.some(other => other.easier.includes(exercise.id));
  return (
    7 * relatives.length ** 2 +
    twins +
    sameMuscle +
    2.5 * alike +
    0.7 * barbells +
    (heavyOnBack >= 2 ? 4 : 0) +
    (isStepDown ? 3 : 0)
  );
}
