import type { Exercise } from '@/catalog/exercise';
import type { Muscle, Pattern } from '@/catalog/tags';
import { estimateSeconds } from '@/training/estimate';
import type { Brief, Focus } from '../brief';
import { bestFirst, inGroupsOf, interleave, overlaps, unique } from '../lists';
import { AREAS, fitsSlot, type Slot } from './areas';
import { exercisesOf, fullest, HEAVY_REPS, isCompound, type Row, rowFor, withScheme } from './dose';
import { FULL_ENOUGH } from './fit';
import { type Chooser, isFiller, meritOf, poolFor, sameness } from './ranking';

export const MOST_ROWS = 16;

/** How many exercises a workout of this length usually has. */
export const usualRows = (minutes: number): number => Math.min(9, Math.round(3 + minutes / 8));
const MOST_TRAINING_ROWS = 12;
const MOST_CHOICES = 3;
/** The model is offered only what ranks this close to the best, so that any choice of its makes a sound plan. */
const CLOSE_ENOUGH = 2.5;

type Opening = {
  accepts: (exercise: Exercise) => boolean;
  muscles: readonly Muscle[];
  firstChoice?: Pattern;
  isSpare?: boolean;
};

function trainingOpenings(focus: Focus, isSeated = false): Opening[] {
  const { categories, muscles, slots } = AREAS[focus];
  // Someone who stays seated extends the knee in place of squatting.
  const isSeatedSquat = (exercise: Exercise, slot: Slot): boolean =>
    isSeated && slot.patterns[0] === 'squat' && exercise.pattern === 'legExtension';
  const opening = (slot: Slot): Opening => ({
    accepts: exercise =>
      categories.includes(exercise.category) && (fitsSlot(exercise, slot) || isSeatedSquat(exercise, slot)),
    muscles,
    firstChoice: slot.patterns[0],
  });
  return Array.from({ length: Math.ceil(MOST_ROWS / slots.length) + 1 }, () => slots.map(opening)).flat();
}

/** Takes the muscles in turn, so that stretches and drills cover the whole area. */
function looseningOpenings(muscles: readonly Muscle[], brief: Brief): Opening[] {
  const patterns: Slot['patterns'] =
    brief.style === 'warmUp' ? ['dynamicMobility'] : ['stretch', 'dynamicMobility', 'release'];
  const around = (wanted: readonly Muscle[], isSpare?: boolean): Opening => ({
    accepts: exercise => fitsSlot(exercise, { patterns, muscles: wanted }),
    muscles: wanted,
    firstChoice: patterns[0],
    isSpare,
  });
  const raisesPulse: Opening = {
    accepts: exercise =>
      exercise.pattern === 'cardioDrill' &&
      exercise.impact !== 'high' &&
      /^(March|Jog|Step)/.test(exercise.name) &&
      exercise.position === 'standing' &&
      exercise.level === 1,
    muscles,
  };
  const nearby: Opening = {
    accepts: exercise => patterns.includes(exercise.pattern) && overlaps(exercise.secondaryMuscles, muscles),
    muscles,
    isSpare: true,
  };
  return [
    ...(brief.style === 'warmUp' ? [raisesPulse] : []),
    ...Array.from({ length: MOST_ROWS }, (_, index) => around([muscles[index % muscles.length]])),
    ...Array<Opening>(MOST_ROWS).fill(nearby),
    ...AREAS.mobility.muscles.map(muscle => around([muscle], true)),
  ];
}

const isWide = (area: Focus): boolean => ['fullBody', 'upperBody', 'push', 'pull'].includes(area);

function openingsFor(brief: Brief): Opening[] {
  const { focus } = brief;
  if (brief.style !== 'training')
    return looseningOpenings(unique(interleave(focus.map(area => AREAS[area].muscles))), brief);
  // A wide area takes two places for each one of a narrow area beside it.
  const turns = focus.map(area =>
    inGroupsOf(
      isWide(area) && brief.goal !== 'conditioning' ? 2 : 1,
      trainingOpenings(area, brief.limits.conditions.includes('seatedOnly')),
    ),
  );
  const spare = focus.map((area): Opening => {
    const { categories, muscles } = AREAS[area];
    return {
      accepts: exercise =>
        categories.includes(exercise.category) &&
        overlaps(exercise.primaryMuscles, muscles) &&
        !['jump', 'olympicLift', 'steadyCardio'].includes(exercise.pattern),
      muscles,
      isSpare: true,
    };
  });
  // From 65, a whole-body workout has a place for balance.
  const balance =
    focus.includes('fullBody') && brief.limits.conditions.includes('older')
      ? trainingOpenings('balance').slice(0, 1)
      : [];
  return [
    ...interleave(turns)
      .flat()
      .toSpliced(4, 0, ...balance),
    ...interleave(spare.map(opening => Array<Opening>(MOST_ROWS).fill(opening))),
  ];
}

/** The fewest exercises that still cover what was asked. */
export function fewestRows({ focus, count, minutes = 30, goal }: Brief): number {
  if (count !== undefined) return count;
  if (focus.length === 1 && focus[0] === 'steadyCardio') return 1;
  const forTime =
    minutes <= 4
      ? 1
      : minutes <= 7
        ? 2
        : minutes <= 14 || (goal === 'strength' && minutes < 45)
          ? 3
          : minutes <= 25 || goal === 'strength'
            ? 4
            : 5;
  const forAreas = focus.reduce((sum, area) => sum + (isWide(area) ? 3 : 1), 0);
  return Math.max(forTime, Math.min(forAreas, Math.ceil(minutes / 2)));
}

function hasEnough(rows: readonly Row[], brief: Brief, budgetSec: number | undefined): boolean {
  if (brief.count !== undefined) return rows.length >= Math.min(brief.count, MOST_ROWS);
  const isLoosening = brief.style !== 'training';
  if (rows.length >= (isLoosening ? MOST_ROWS : MOST_TRAINING_ROWS)) return true;
  if (budgetSec === undefined) {
    const isSmallArea =
      brief.focus.length === 1 && AREAS[brief.focus[0]].slots.length <= 3 && brief.focus[0] !== 'cardio';
    const usual = isLoosening
      ? 6
      : isSmallArea
        ? 4
        : brief.goal === 'strength' ||
            (brief.focus.length === 1 &&
              !isWide(brief.focus[0]) &&
              !['legs', 'cardio'].includes(brief.focus[0]))
          ? 5
          : 6;
    return rows.length >= Math.max(brief.focus[0] === 'steadyCardio' ? 1 : usual, brief.focus.length);
  }
  if (rows.length < fewestRows(brief)) return false;
  const comfortable = isLoosening ? 12 : usualRows(budgetSec / 60);
  const canFill = estimateSeconds(rows.map(fullest)) >= 1.05 * budgetSec;
  return (
    estimateSeconds(rows) >= FULL_ENOUGH * budgetSec ||
    (canFill && (rows.length >= comfortable || rows.some(row => row.exercise.pattern === 'steadyCardio')))
  );
}

const plainName = ({ name, category }: Exercise): string =>
  name.replace(category === 'mobility' ? /^(Standing|Seated|Band|Strap) / : /^(Standing|Seated) /, '');

const isSameButForPosture = (first: Exercise, second: Exercise): boolean =>
  plainName(first) === plainName(second) && first.pattern !== 'calfRaise';

export type Choice = { best: Exercise; others: Exercise[] };

/**
 * The exercises to add to those already there, in the order that they matter, each with a few that would do as well.
 * `budgetSec` is the time for all of them together.
 */
export function draftChoices(
  chooser: Chooser,
  present: readonly Row[],
  budgetSec: number | undefined,
): Choice[] {
  const { brief } = chooser;
  const merit = new Map(poolFor(chooser).map(exercise => [exercise, meritOf(exercise, chooser)]));
  const pool = [...merit.keys()];
  const rows = [...present];
  const unplaced = exercisesOf(present);
  const ranked: Exercise[][] = [];

  // Threes and fives are for the big two-sided lifts, while there are any.
  const suitsReps = (exercise: Exercise): boolean =>
    (brief.scheme.reps ?? Infinity) > HEAVY_REPS || (isCompound(exercise) && !exercise.isOneSided);

  const tryOpenings = (mostOfAFamily: number, suits: (exercise: Exercise) => boolean): void => {
    for (const { accepts, muscles, firstChoice, isSpare } of openingsFor(brief)) {
      if (hasEnough(rows, brief, budgetSec)) return;
      const alreadyThere = isSpare ? -1 : unplaced.findIndex(accepts);
      if (alreadyThere >= 0) {
        unplaced.splice(alreadyThere, 1);
        continue;
      }
      const chosen = exercisesOf(rows);
      const hasRoom = (exercise: Exercise): boolean =>
        chosen.filter(other => other.familyId === exercise.familyId).length < mostOfAFamily &&
        !chosen.some(other => isSameButForPosture(exercise, other));
      const score = (exercise: Exercise): number =>
        (merit.get(exercise) ?? 0) -
        sameness(exercise, chosen) +
        (muscles.includes(exercise.primaryMuscles[0]) ? 1.5 : 0) +
        (exercise.pattern === firstChoice
          ? exercise.isCardio && brief.preferredGear.length > 0
            ? 0
            : 3
          : 0);
      const candidates = bestFirst(
        pool.filter(
          exercise =>
            accepts(exercise) &&
            !chosen.includes(exercise) &&
            hasRoom(exercise) &&
            suits(exercise) &&
            (exercise.staple > 1 || isSpare),
        ),
        score,
      );
      if (candidates.length === 0) continue;
      ranked.push(candidates.filter(exercise => score(exercise) >= score(candidates[0]) - CLOSE_ENOUGH));
      rows.push(withScheme(rowFor(candidates[0], brief), brief.scheme));
    }
  };
  tryOpenings(2, exercise => suitsReps(exercise) && !isFiller(exercise, chooser));
  if (rows.length < fewestRows(brief)) tryOpenings(3, exercise => !isFiller(exercise, chooser));
  if (rows.length < fewestRows(brief)) tryOpenings(4, () => true);

  const offered = exercisesOf(rows);
  return ranked.map(([best, ...rest]) => {
    const families = offered.filter(exercise => exercise !== best).map(exercise => exercise.familyId);
    const others = rest
      .filter(exercise => !offered.includes(exercise) && !families.includes(exercise.familyId))
      .slice(0, MOST_CHOICES - 1);
    offered.push(...others);
    return { best, others };
  });
}
