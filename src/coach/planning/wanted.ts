import { EXERCISES, findExercise } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { closeMatches, type Mention } from '../language/mentions';
import { bestFirst, overlaps } from '../lists';
import { type Obstacle, obstacleTo, obstacleToNamed } from './eligibility';
import { isCompound, levelOf } from './dose';
import { type Chooser, meritOf, poolFor, sameness } from './ranking';

/** How well one exercise does another's job. Zero or less is not at all. */
export function likeness(candidate: Exercise, original: Exercise): number {
  const sharesMuscle = overlaps(candidate.primaryMuscles, original.primaryMuscles);
  const isSameKind = candidate.category === original.category;
  const isPreparation = (exercise: Exercise): boolean =>
    exercise.isCardio || exercise.category === 'mobility';
  if (
    !isSameKind &&
    (isPreparation(candidate) ||
      isPreparation(original) ||
      (candidate.primaryMuscles[0] !== original.primaryMuscles[0] &&
        !(original.pattern === 'hinge' && sharesMuscle)))
  )
    return 0;
  if (original.category === 'arms' && !sharesMuscle) return 0;
  return (
    (candidate.pattern === original.pattern ? 9 : 0) +
    (original.isCardio
      ? candidate.position === original.position
        ? 4
        : 0
      : candidate.primaryMuscles[0] === original.primaryMuscles[0]
        ? 5
        : 0) +
    (sharesMuscle ? (original.isCardio ? 1 : 3) : 0) +
    (isCompound(original) && isCompound(candidate) ? 3 : 0) +
    (isSameKind ? 6 : 0) +
    (original.substitutes.includes(candidate.id) ? 2 : 0)
  );
}

/** What could take an exercise's place beside the others, best first. */
export function standInsFor(original: Exercise, others: readonly Exercise[], chooser: Chooser): Exercise[] {
  const candidates = poolFor(chooser).filter(
    exercise => exercise !== original && !others.includes(exercise) && likeness(exercise, original) > 0,
  );
  return bestFirst(
    candidates,
    exercise => likeness(exercise, original) + meritOf(exercise, chooser) - sameness(exercise, others),
  );
}

/** The easier or harder versions that this trainee can do, nearest first. */
export function stepsFrom(
  exercise: Exercise,
  way: 'easier' | 'harder',
  { equipment, brief }: Chooser,
): Exercise[] {
  const relatives = EXERCISES.filter(
    other =>
      other.familyId === exercise.familyId &&
      other.staple > 1 &&
      (way === 'easier' ? other.level < exercise.level : other.level > exercise.level),
  );
  return [...exercise[way].flatMap(id => findExercise(id) ?? []), ...relatives].filter(
    other => !obstacleTo(other, equipment, brief.limits),
  );
}

export type Granted = {
  asked: Exercise;
  /** Missing when no version of it is possible. */
  given?: Exercise;
  /** Why the one that was asked for is not the one given. */
  obstacle?: Obstacle;
};

/** The version of a named exercise that suits this trainee: "squats" with no weights is the bodyweight squat. */
export function grant(mention: Mention, chooser: Chooser, taken: readonly Exercise[] = []): Granted {
  const { brief, equipment } = chooser;
  const versions = closeMatches(mention);
  const [asked] = versions;
  const possible = versions.filter(
    exercise => !(exercise === asked ? obstacleToNamed : obstacleTo)(exercise, equipment, brief.limits),
  );
  const namesImplement = mention.name.split(' ').includes(asked.implement);
  const isOpenToChoice =
    !namesImplement && (brief.preferredGear.length > 0 || (levelOf(brief) === 1 && asked.level > 1));
  const fitting = (exercise: Exercise): number =>
    meritOf(exercise, { ...chooser, seen: new Set() }) +
    (exercise.familyId === asked.familyId ? 2 : 0) -
    (exercise.level > levelOf(brief) ? 6 : 0) -
    (taken.includes(exercise) ? 99 : 0) -
    versions.indexOf(exercise) / 4;
  const given = possible.includes(asked) && !isOpenToChoice ? asked : bestFirst(possible, fitting).at(0);
  return {
    asked,
    given,
    obstacle: given && !namesImplement ? undefined : obstacleToNamed(asked, equipment, brief.limits),
  };
}
