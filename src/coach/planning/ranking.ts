import { EXERCISES } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import type { Implement } from '@/catalog/tags';
import type { Equipment } from '@/training/equipment';
import type { Brief, Level } from '../brief';
import { lazy, overlaps } from '../lists';
import { belongsTo } from './areas';
import { obstacleTo } from './eligibility';

/** Everything that choosing exercises depends on. */
export type Chooser = {
  brief: Brief;
  equipment: readonly Equipment[];
  logged: ReadonlySet<string>;
  /** On recent cards, so that asking again gives variety. */
  seen: ReadonlySet<string>;
  /** Turned down just now, or used on another day of a programme. */
  stale?: ReadonlySet<string>;
  seed: number;
};

export function levelOf({ limits, effort }: Brief): Level {
  if (effort === 'gentle' || overlaps(limits.conditions, ['older', 'pregnancy', 'hipReplacement'])) return 1;
  return limits.level ?? 2;
}

/** The exercises that the coach may offer unasked. */
export function poolFor({ brief, equipment }: Chooser): Exercise[] {
  const level = levelOf(brief);
  return EXERCISES.filter(
    exercise =>
      exercise.level <= level &&
      !(level === 1 && exercise.traits.includes('explosive') && exercise.implement !== 'none') &&
      !(brief.effort === 'gentle' && exercise.impact === 'high') &&
      !brief.skipped.some(focus => belongsTo(exercise, focus)) &&
      !obstacleTo(exercise, equipment, brief.limits),
  );
}

/** Steps down from a move that already suits a beginner, such as the wall push-up. */
const regressions = lazy(() => new Set(EXERCISES.filter(({ level, implement }) => level === 1 && implement === 'none').flatMap(({ easier }) => easier)));

const LOAD_BONUS: Record<Implement, number> = { barbell: 3, dumbbell: 3, kettlebell: 1.5, smith: 0.5, plate: 0, band: 1, none: 0, roller: -1, strap: -1 };

function implementScore(exercise: Exercise, brief: Brief): number {
  if (brief.preferredGear.some(gear => gear === exercise.implement)) return 9;
  if (['core', 'cardio', 'mobility'].includes(exercise.category)) return exercise.implement === 'none' ? 1 : 0;
  const bonus = LOAD_BONUS[exercise.implement];
  if (exercise.implement !== 'barbell') return bonus;
  if (levelOf(brief) === 1 || ['endurance', 'conditioning', 'fatLoss'].includes(brief.goal) || brief.format) return 0;
  return bonus + (brief.goal === 'strength' ? 3 : 0.5);
}

function difficultyScore(exercise: Exercise, brief: Brief): number {
  const isRegression = exercise.implement === 'none' && regressions().has(exercise.id);
  if (levelOf(brief) === 1) return exercise.impact === 'high' ? -3 : 0;
  const wantsChallenge = brief.effort === 'hard' || levelOf(brief) === 3 || brief.goal === 'strength';
  const isBrisk = exercise.isCardio && exercise.impact === 'high' && (wantsChallenge || brief.goal === 'conditioning');
  return (isRegression ? -2.5 : 0) + (wantsChallenge && exercise.implement === 'none' ? 2 * (exercise.level - 1) : 0) + (isBrisk ? 2 : 0) - (exercise.position === 'seated' && exercise.implement === 'none' ? 3 : 0);
}

/** A steady number from 0 to 1 for this exercise and turn. */
function jitter(id: string, seed: number): number {
  let hash = seed + 1;
  for (let index = 0; index < id.length; index++) hash = Math.imul(hash ^ id.charCodeAt(index), 0x9e3779b1);
  return (hash >>> 8) / 2 ** 24;
}

const STAPLE_SCORE = { 1: -2, 2: 4, 3: 7 } as const;

/** How good a choice the exercise is, before what is already in the plan counts against it. */
export function meritOf(exercise: Exercise, { brief, logged, seen, stale, seed }: Chooser): number {
  const isLift = !['core', 'cardio', 'mobility'].includes(exercise.category);
  const hasGivenReps = brief.scheme.reps !== undefined;
  return (
    STAPLE_SCORE[exercise.staple] +
    implementScore(exercise, brief) +
    difficultyScore(exercise, brief) +
    (logged.has(exercise.id) ? 2 : 0) +
    (exercise.alsoNeeds.length > 0 ? 2 : 0) -
    (stale?.has(exercise.id) ? 7 : seen.has(exercise.id) ? 3 : 0) -
    (exercise.isTimed && (isLift || hasGivenReps) ? 3 : 0) -
    (exercise.isOneSided ? (hasGivenReps ? 2 : 0.7) : 0) +
    jitter(exercise.id, seed)
  );
}

/** What being like the exercises already chosen costs: no three versions of one move. */
export function sameness(exercise: Exercise, chosen: readonly Exercise[]): number {
  const relatives = chosen.filter(other => other.familyId === exercise.familyId);
  const twins = relatives.filter(other => other.implement === exercise.implement).length;
  const sameMuscle = exercise.isCardio || exercise.category === 'mobility' ? chosen.filter(other => other.primaryMuscles[0] === exercise.primaryMuscles[0]).length : 0;
  const heavyOnBack = exercise.implement === 'barbell' && exercise.loads.includes('lowBack') ? chosen.filter(other => other.implement === 'barbell' && other.loads.includes('lowBack')).length : 0;
  return 7 * relatives.length ** 2 + twins + sameMuscle + (heavyOnBack >= 2 ? 4 : 0);
}
