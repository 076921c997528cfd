import { millisecondsInDay } from 'date-fns/constants';
import type { Exercise } from '@/catalog/exercise';
import type { Session, SetLog } from '@/training/records';
import { doneSets } from '@/training/sessionFacts';
import { shownWeight, type WeightUnit } from '@/training/units';
import { take } from '../lists';
import type { Situation } from '../turn';

const LONG_BREAK_DAYS = 28;

export function setsOf(session: Session, exerciseId: string): SetLog[] {
  return doneSets(session.entries.filter(entry => entry.exerciseId === exerciseId));
}

/** The sets at a workout's heaviest weight, and the fewest reps done at it. */
function topOf(sets: readonly SetLog[]): { weightKg: number; leastReps: number; mostReps: number } {
  const weightKg = Math.max(...sets.map(set => set.weightKg ?? 0));
  const reps = sets.filter(set => (set.weightKg ?? 0) === weightKg).map(set => set.reps ?? 0);
  return { weightKg, leastReps: Math.min(...reps), mostReps: Math.max(...reps) };
}

function smallestStep(exercise: Exercise, unit: WeightUnit): number {
  if (unit === 'lb') return 5;
  return { dumbbell: 2, kettlebell: 4 }[exercise.implement as string] ?? 2.5;
}

/** The estimate of a max drifts with more reps than this. */
export const MOST_REPS_FOR_MAX = 12;

/** Epley's formula. */
export const oneRepMax = (weight: number, reps: number): number =>
  reps > 1 ? weight * (1 + reps / 30) : weight;

export type LoadAdvice = {
  /** For a plan item's note. */
  short: string;
  /** For an answer, with its reason. */
  long: string;
};

/** The next load, from done sets alone. With `targetReps` it is carried over to that many reps. */
export function suggestLoad(
  exercise: Exercise,
  targetReps: number | undefined,
  { log, settings: { unit }, now }: Situation,
): LoadAdvice | undefined {
  const [last, before] = take(log.sessionsWith(exercise.id), (_, taken) => taken < 2);
  const top = last && topOf(setsOf(last, exercise.id));
  if (!top?.weightKg || !top.leastReps) return undefined;

  const step = smallestStep(exercise, unit);
  const weight = shownWeight(top.weightKg, unit);
  const advise = (load: number, reps: number, reason: string): LoadAdvice => ({
    short: `Try ${load} ${unit}.`,
    long: `Try ${load} ${unit} for ${reps} reps. ${reason}`,
  });
  const roundedDown = (load: number): number => (load < step ? weight : Math.floor(load / step) * step);
  const reps = targetReps ?? top.mostReps;

  if (now.getTime() - Date.parse(last.startedAt) > LONG_BREAK_DAYS * millisecondsInDay) {
    return advise(
      roundedDown(0.9 * weight),
      reps,
      'It has been over four weeks, so start about 10% lighter and build back.',
    );
  }
  if (Math.abs(reps - top.leastReps) > 2 && reps !== top.mostReps) {
    // Never more than 10% above a weight that was really lifted.
    const carriedOver = oneRepMax(weight, top.leastReps) / oneRepMax(1, reps);
    return advise(
      roundedDown(Math.min(carriedOver, 1.1 * weight)),
      reps,
      'That is your last load, adjusted for these reps.',
    );
  }
  const earlier = before && topOf(setsOf(before, exercise.id));
  const hitEverySet = top.leastReps >= reps;
  if (!hitEverySet) return advise(weight, reps, 'Stay there until every set reaches that.');
  if (!earlier || earlier.weightKg < top.weightKg || earlier.leastReps < reps) {
    return advise(weight, reps, `Hit that on every set once more, then add ${step} ${unit}.`);
  }
  if (step > 0.1 * weight)
    return advise(weight, reps + 1, 'The next weight up is a big jump, so add reps first.');
  return advise(
    Math.round((weight + step) * 100) / 100,
    reps,
    'You hit every set two workouts running, so take the smallest step up.',
  );
}
