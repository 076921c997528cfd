import type { Exercise } from '@/catalog/exercise';
import type { Pattern } from '@/catalog/tags';
import { type Bounds, clamp, PLAN_LIMITS } from '@/training/limits';
import type { PlanItem } from '@/training/records';
import type { Brief, Goal, Level, Scheme } from '../brief';
import { overlaps } from '../lists';

export type Dose = Pick<PlanItem, 'sets' | 'targetReps' | 'targetSeconds' | 'restSec'>;

/** A plan item while the coach is working on it, with the room that fitting it to a time may use. */
export type Row = Dose & {
  exercise: Exercise;
  room: { sets: Bounds; restSec: Bounds; targetSeconds?: Bounds };
  /** Asked for by name, or a warm-up or cool-down: dropped only when nothing else is left. */
  isKept?: boolean;
  note?: string;
  /** Its place in the finished plan that it came from, if it did. */
  source?: number;
};

const COMPOUND: readonly Pattern[] = [
  'olympicLift',
  'squat',
  'hinge',
  'lunge',
  'bridge',
  'chestPress',
  'inclinePress',
  'dip',
  'row',
  'verticalPull',
  'overheadPress',
  'tricepsPress',
];
/** Small or postural muscles, which are not trained with heavy fives whatever the goal. */
const LIGHT: readonly Pattern[] = [
  'calfRaise',
  'lateralRaise',
  'rearDelt',
  'rotatorCuff',
  'scapular',
  'hipAbduction',
  'hipAdduction',
  'kickback',
  'forearm',
  'legExtension',
];

export const isCompound = (exercise: Exercise): boolean => COMPOUND.includes(exercise.pattern);
export const isLoaded = (exercise: Exercise): boolean =>
  exercise.equipment.includes('freeWeights') || exercise.implement === 'smith';

export function levelOf({ limits, effort }: Brief): Level {
  if (
    effort === 'gentle' ||
    overlaps(limits.conditions, [
      'older',
      'pregnancy',
      'hipReplacement',
      'youth',
      'postnatal',
      'osteoporosis',
    ])
  )
    return 1;
  return limits.level ?? 2;
}

/** Sets, reps, rest, and the least and most rest. */
type Prescription = readonly [
  sets: number,
  reps: number,
  restSec: number,
  leastRest: number,
  mostRest: number,
];

const LIFTS: Record<Goal, { main: Prescription; accessory: Prescription }> = {
  general: { main: [3, 10, 90, 75, 120], accessory: [3, 12, 60, 30, 75] },
  strength: { main: [4, 5, 180, 120, 240], accessory: [3, 8, 120, 90, 120] },
  size: { main: [3, 8, 120, 75, 150], accessory: [3, 12, 60, 45, 90] },
  endurance: { main: [3, 15, 45, 30, 60], accessory: [3, 15, 45, 30, 60] },
  fatLoss: { main: [3, 12, 45, 30, 60], accessory: [3, 12, 45, 30, 45] },
  conditioning: { main: [3, 12, 30, 15, 45], accessory: [3, 12, 30, 15, 45] },
};

export const between = (min: number, max: number): Bounds => ({ min, max });
export const exactly = (value: number): Bounds => between(value, value);

const isLight = (exercise: Exercise): boolean =>
  LIGHT.includes(exercise.pattern) || exercise.category === 'core';
export const isDeadlift = (exercise: Exercise): boolean =>
  exercise.implement === 'barbell' && exercise.pattern === 'hinge' && exercise.category === 'back';

/** The most reps that most people can do well, where the move itself sets that. */
function mostReps(exercise: Exercise, goal: Goal): number {
  if (exercise.pattern === 'olympicLift') return 6;
  const isOwnWeight = !isLoaded(exercise) && exercise.implement !== 'band';
  const liftsWholeBody =
    ['verticalPull', 'dip', 'overheadPress'].includes(exercise.pattern) && exercise.level > 1;
  if (isOwnWeight && (exercise.level === 3 || liftsWholeBody)) return 6;
  if (goal === 'endurance') return Infinity;
  if (isDeadlift(exercise)) return 6;
  return !isLoaded(exercise) && isCompound(exercise) && exercise.level === 2 ? 10 : Infinity;
}

/** Both sides together, for a one-sided move. */
function repsFor(exercise: Exercise, usual: number, goal: Goal, isNovice: boolean): number {
  const light = isLight(exercise);
  const fewest = light ? (exercise.pattern === 'calfRaise' ? 15 : 12) : 1;
  const forNovice = isNovice && goal !== 'endurance' ? (light ? 12 : 10) : Infinity;
  const reps = Math.min(Math.max(usual, fewest), forNovice, mostReps(exercise, goal));
  if (!exercise.isOneSided) return reps;
  return (
    2 * Math.min(reps, goal === 'endurance' ? 12 : LIGHT.includes(exercise.pattern) && !isNovice ? 10 : 8)
  );
}

function restFor(
  exercise: Exercise,
  [, , restSec, least, most]: Prescription,
): { restSec: number; room: Bounds } {
  if (isLight(exercise)) {
    const room = between(Math.min(least, 30), Math.min(most, 60));
    return { restSec: clamp(45, room), room };
  }
  const room = between(isDeadlift(exercise) ? Math.min(most, 120) : least, most);
  return { restSec: clamp(restSec, room), room };
}

function liftRow(exercise: Exercise, brief: Brief): Omit<Row, 'exercise'> {
  const isNovice = levelOf(brief) === 1;
  const goal = isNovice && ['strength', 'size'].includes(brief.goal) ? 'general' : brief.goal;
  const isMain = isCompound(exercise) && isLoaded(exercise);
  const prescription = LIFTS[goal][isMain ? 'main' : 'accessory'];
  const [usualSets, usualReps] = prescription;
  const mostSets = isNovice ? 3 : isMain && goal === 'strength' ? 5 : 4;
  const sets = isNovice
    ? 2
    : Math.min(
        mostSets,
        usualSets + Number((brief.effort === 'hard' || levelOf(brief) === 3) && isCompound(exercise)),
      );
  const rest = restFor(exercise, prescription);
  const row = { sets, restSec: rest.restSec, room: { sets: between(2, mostSets), restSec: rest.room } };
  if (!exercise.isTimed) return { ...row, targetReps: repsFor(exercise, usualReps, goal, isNovice) };
  const hold = { 1: 20, 2: 30, 3: 45 }[levelOf(brief)] * (exercise.isOneSided ? 2 : 1);
  return {
    ...row,
    targetSeconds: hold,
    room: { ...row.room, targetSeconds: between(hold, hold + (exercise.isOneSided ? 20 : 15)) },
  };
}

function cardioRow(exercise: Exercise, brief: Brief): Omit<Row, 'exercise'> {
  if (exercise.pattern === 'steadyCardio') {
    return {
      sets: 1,
      targetSeconds: 600,
      restSec: 0,
      room: { sets: exactly(1), restSec: exactly(0), targetSeconds: between(60, 10_800) },
    };
  }
  if (brief.format === 'tabata')
    return { sets: 8, targetSeconds: 20, restSec: 10, room: { sets: between(4, 8), restSec: exactly(10) } };
  const isTaxing = exercise.pattern === 'jump' || exercise.pattern === 'olympicLift';
  if (isTaxing && brief.goal !== 'conditioning')
    return {
      sets: 3,
      targetSeconds: 20,
      restSec: 90,
      room: { sets: between(2, 5), restSec: between(60, 120) },
    };
  const isNovice = levelOf(brief) === 1;
  return {
    sets: 3,
    targetSeconds: isNovice ? 30 : 40,
    restSec: isNovice ? 30 : 20,
    room: {
      sets: between(2, isNovice ? 3 : 5),
      restSec: between(15, isNovice ? 45 : 30),
      targetSeconds: between(30, exercise.impact === 'high' ? 45 : 60),
    },
  };
}

function mobilityRow(exercise: Exercise, isBrief: boolean): Omit<Row, 'exercise'> {
  const sides = exercise.isOneSided ? 2 : 1;
  const sets = isBrief ? 1 : 2;
  const room = { sets: between(1, sets + 1), restSec: between(10, 15) };
  if (!exercise.isTimed) return { sets, targetReps: exercise.isOneSided ? 12 : 10, restSec: 10, room };
  const hold = exercise.pattern === 'stretch' ? 30 * sides : 40;
  return {
    sets,
    targetSeconds: hold,
    restSec: 10,
    room: { ...room, targetSeconds: between(hold, Math.max(60, 45 * sides)) },
  };
}

/** One easy set, for a warm-up or a cool-down. */
export function easyRow(exercise: Exercise): Row {
  const row = exercise.isCardio
    ? { sets: 1, targetSeconds: 60, restSec: 10, room: { sets: between(1, 2), restSec: exactly(10) } }
    : mobilityRow(exercise, true);
  return { exercise, ...row };
}

export const exercisesOf = (rows: readonly Row[]): Exercise[] => rows.map(row => row.exercise);

export const HEAVY_REPS = 6;

export const isHeavyRow = ({ exercise, targetReps }: Row): boolean =>
  isLoaded(exercise) && (targetReps ?? Infinity) <= HEAVY_REPS;

/** The row with the trainee's own numbers, which fitting then leaves alone. */
export function withScheme(row: Row, { sets, reps, seconds, restSec, eachSide }: Scheme): Row {
  const sides = eachSide && row.exercise.isOneSided ? 2 : 1;
  const next = { ...row, room: { ...row.room } };
  if (sets !== undefined) next.room.sets = exactly((next.sets = clamp(sets, PLAN_LIMITS.sets)));
  if (restSec !== undefined)
    next.room.restSec = exactly((next.restSec = clamp(restSec, PLAN_LIMITS.restSec)));
  // Fives on a big lift need the rest of a heavy set, unless the workout is a brisk one.
  const isHeavy = (reps ?? Infinity) <= HEAVY_REPS && isLoaded(row.exercise) && isCompound(row.exercise);
  const [, , heavyRest, leastRest, mostRest] = LIFTS.strength.main;
  if (isHeavy && restSec === undefined && row.room.restSec.min > 60) {
    next.restSec = heavyRest;
    next.room.restSec = between(leastRest, mostRest);
  }
  // The exercise decides between reps and seconds.
  if (reps !== undefined && !row.exercise.isTimed) next.targetReps = clamp(reps * sides, PLAN_LIMITS.reps);
  if (seconds !== undefined && row.exercise.isTimed)
    next.room.targetSeconds = exactly((next.targetSeconds = clamp(seconds * sides, PLAN_LIMITS.seconds)));
  return next;
}

/** What a trainer would prescribe for this exercise, goal and level. */
export function rowFor(exercise: Exercise, brief: Brief): Row {
  if (brief.style === 'warmUp') return easyRow(exercise);
  if (exercise.category === 'mobility') return { exercise, ...mobilityRow(exercise, false) };
  return { exercise, ...(exercise.isCardio ? cardioRow(exercise, brief) : liftRow(exercise, brief)) };
}

/** The longest that the row can take. */
export function fullest(row: Row): Dose {
  return {
    ...row,
    sets: row.room.sets.max,
    restSec: row.room.restSec.max,
    targetSeconds: row.room.targetSeconds?.max ?? row.targetSeconds,
  };
}
