import type { Exercise } from '@/catalog/exercise';
import { FLOOR_POSITIONS, type Joint, type Position, type Trait } from '@/catalog/tags';
import { type Equipment, passesEquipment } from '@/training/equipment';
import { type Condition, type Gear, type Limits, FULL_VERSION } from '../brief';
import { mentionOf } from '../language/mentions';
import { overlaps } from '../lists';
import { isLoaded } from './dose';

const hasTrait = (exercise: Exercise, ...traits: Trait[]): boolean => overlaps(exercise.traits, traits);
const isIn = (exercise: Exercise, ...positions: Position[]): boolean => positions.includes(exercise.position);
const isHardOnJoints = (exercise: Exercise): boolean =>
  exercise.impact === 'high' || exercise.pattern === 'jump';
const isKneeling = (exercise: Exercise): boolean =>
  hasTrait(exercise, 'kneels') || isIn(exercise, 'kneeling', 'allFours');
const isLyingFlat = (exercise: Exercise): boolean =>
  isIn(exercise, 'supine', 'prone', 'benchSupine', 'benchProne');

const RULED_OUT_BY: Record<Condition, (exercise: Exercise) => boolean> = {
  noJumping: isHardOnJoints,
  noFloor: exercise => isIn(exercise, ...FLOOR_POSITIONS, 'benchProne') || hasTrait(exercise, 'leansLow'),
  noKneeling: isKneeling,
  noOverhead: exercise => hasTrait(exercise, 'overhead') || exercise.pattern === 'overheadPress',
  noLying: exercise => isLyingFlat(exercise) || isIn(exercise, 'sideLying'),
  noTwisting: exercise => hasTrait(exercise, 'twistsSpine'),
  noBending: exercise =>
    hasTrait(exercise, 'roundsSpine') ||
    exercise.pattern === 'hinge' ||
    (isIn(exercise, 'standing') && exercise.loads.includes('lowBack')),
  seatedOnly: exercise => !isIn(exercise, 'seated') || exercise.pattern === 'squat',
  standingOnly: exercise => !isIn(exercise, 'standing') || hasTrait(exercise, 'leansLow'),
  smallSpace: exercise => hasTrait(exercise, 'travels'),
  pregnancy: exercise =>
    isHardOnJoints(exercise) ||
    isLyingFlat(exercise) ||
    isIn(exercise, 'plank', 'hanging') ||
    hasTrait(exercise, 'explosive', 'unsteady', 'roundsSpine', 'twistsSpine') ||
    ['crunch', 'legRaise'].includes(exercise.pattern) ||
    exercise.implement === 'barbell',
  osteoporosis: exercise =>
    isHardOnJoints(exercise) ||
    hasTrait(exercise, 'roundsSpine', 'twistsSpine', 'unsteady', 'explosive') ||
    exercise.pattern === 'crunch' ||
    exercise.implement === 'barbell' ||
    (isLoaded(exercise) && exercise.loads.includes('lowBack')),
  older: exercise =>
    isHardOnJoints(exercise) || hasTrait(exercise, 'explosive', 'unsteady') || /\bDip$/.test(exercise.name),
  unsteady: exercise =>
    isHardOnJoints(exercise) || hasTrait(exercise, 'unsteady', 'explosive') || exercise.pattern === 'lunge',
  hipReplacement: exercise =>
    isHardOnJoints(exercise) ||
    hasTrait(exercise, 'deepHipBend', 'unsteady') ||
    exercise.loads.includes('hip'),
  youth: isLoaded,
  postnatal: exercise =>
    isHardOnJoints(exercise) ||
    isIn(exercise, 'plank', 'hanging') ||
    hasTrait(exercise, 'explosive') ||
    (exercise.category === 'core' &&
      (hasTrait(exercise, 'roundsSpine', 'twistsSpine') || exercise.loads.includes('lowBack'))),
  offFeet: exercise =>
    isIn(exercise, 'standing', 'plank') || ['squat', 'lunge', 'calfRaise'].includes(exercise.pattern),
  noRack: exercise => exercise.implement === 'barbell' && /\brack\b/i.test(exercise.instructions),
  outdoors: exercise => exercise.name.includes('Doorway'),
};

/** Beyond an exercise's own `loads`: what is hard on a joint by its kind. */
const ALSO_HARD_ON: Partial<Record<Joint, (exercise: Exercise) => boolean>> = {
  knee: exercise => isHardOnJoints(exercise) || isKneeling(exercise),
  ankle: exercise => isHardOnJoints(exercise) || hasTrait(exercise, 'unsteady'),
  hip: isHardOnJoints,
  elbow: exercise =>
    exercise.pattern === 'carry' ||
    (exercise.implement === 'barbell' && ['row', 'hinge', 'shrug'].includes(exercise.pattern)),
  shoulder: exercise =>
    hasTrait(exercise, 'overhead') ||
    (exercise.implement === 'barbell' && ['squat', 'lunge'].includes(exercise.pattern)),
  lowBack: exercise =>
    isHardOnJoints(exercise) || (exercise.category === 'core' && hasTrait(exercise, 'roundsSpine')),
};

export function isHardOn(joint: Joint, exercise: Exercise): boolean {
  return exercise.loads.includes(joint) || (ALSO_HARD_ON[joint]?.(exercise) ?? false);
}

export function isAtHand(gear: Gear, { missingGear, onlyGear }: Limits): boolean {
  return !missingGear.includes(gear) && (onlyGear?.includes(gear) ?? true);
}

export function gearOf(exercise: Exercise): Gear[] {
  return [
    ...(exercise.implement === 'none' ? [] : [exercise.implement]),
    ...(exercise.equipment.includes('bench') ? (['bench'] as const) : []),
  ];
}

/** "No flat bench" covers its dumbbell twin too; "no barbell bench" does not. */
function isCoveredBy(name: string, exercise: Exercise): boolean {
  const { matches = [], exact } = mentionOf(name.replace(FULL_VERSION, '')) ?? {};
  if (name.startsWith(FULL_VERSION) && exact?.easier.includes(exercise.id)) return false;
  return (
    matches.includes(exercise) ||
    (exact?.familyId === exercise.familyId && exact.implement !== 'none' && !name.includes(exact.implement))
  );
}

export type Obstacle =
  | { kind: 'equipment' | 'gear' | 'extra' | 'avoided' }
  | { kind: 'joint'; joint: Joint }
  | { kind: 'condition'; condition: Condition };

/** The sore joint or condition that rules an exercise out, whatever gear is at hand. */
export function bodyObstacleTo(exercise: Exercise, limits: Limits): Obstacle | undefined {
  const joint = limits.joints.find(sore => isHardOn(sore, exercise));
  if (joint) return { kind: 'joint', joint };
  const condition = limits.conditions.find(name => RULED_OUT_BY[name](exercise));
  return condition && { kind: 'condition', condition };
}

/** Why this trainee should not be given the exercise, if there is a reason. */
export function obstacleTo(
  exercise: Exercise,
  equipment: readonly Equipment[],
  limits: Limits,
): Obstacle | undefined {
  if (!passesEquipment(exercise, equipment)) return { kind: 'equipment' };
  const bodily = bodyObstacleTo(exercise, limits);
  if (bodily) return bodily;
  if (!gearOf(exercise).every(gear => isAtHand(gear, limits))) return { kind: 'gear' };
  if (limits.avoided.some(name => isCoveredBy(name, exercise))) return { kind: 'avoided' };
  return exercise.alsoNeeds.every(extra => limits.extras.includes(extra)) ? undefined : { kind: 'extra' };
}

/** Naming a move says that its bar or rope is there, and that this one is welcome though its kind is not. */
export function obstacleToNamed(
  exercise: Exercise,
  equipment: readonly Equipment[],
  limits: Limits,
): Obstacle | undefined {
  const obstacle = obstacleTo(exercise, equipment, limits);
  return obstacle?.kind === 'extra' || obstacle?.kind === 'avoided' ? undefined : obstacle;
}
