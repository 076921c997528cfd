import type { Exercise } from '@/catalog/exercise';
import type { Pattern, Position } from '@/catalog/tags';
import { isCompound } from './dose';

const FRESH_LEGS_FIRST: readonly Pattern[] = ['jump', 'olympicLift'];
const POSITIONS: readonly Position[] = [
  'standing',
  'hanging',
  'seated',
  'reclined',
  'benchSupine',
  'benchProne',
  'plank',
  'kneeling',
  'allFours',
  'floorSeated',
  'prone',
  'sideLying',
  'supine',
];

/** Lower comes earlier: power, big lifts, small lifts, trunk, cardio, then stretches from standing down to lying. */
export function stageOf(exercise: Exercise): number {
  if (exercise.category === 'mobility') return 9 + POSITIONS.indexOf(exercise.position) / 100;
  if (FRESH_LEGS_FIRST.includes(exercise.pattern)) return 0;
  if (exercise.isCardio) return 8;
  if (exercise.category === 'core') return 7;
  if (exercise.category === 'arms')
    return exercise.pattern === 'forearm' ? 6 : isCompound(exercise) ? 4.5 : 5;
  if (exercise.pattern === 'calfRaise') return 6;
  if (!isCompound(exercise)) return 4;
  if (exercise.implement !== 'barbell' || exercise.pattern === 'bridge') return 2;
  return exercise.pattern === 'squat' || (exercise.pattern === 'hinge' && exercise.category === 'back')
    ? 0.5
    : 1;
}

export function inTrainingOrder<Item>(items: readonly Item[], exerciseOf: (item: Item) => Exercise): Item[] {
  return [...items].sort((first, second) => stageOf(exerciseOf(first)) - stageOf(exerciseOf(second)));
}
