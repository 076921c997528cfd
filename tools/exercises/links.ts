import type { Exercise } from '@/catalog/exercise';

export const LINK_KINDS = ['easier', 'harder', 'substitutes'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

const MOST_LINKS: Record<LinkKind, number> = { easier: 3, harder: 3, substitutes: 5 };

/** How well `other` does the job of `exercise`; zero when it does another job. */
function likeness(exercise: Exercise, other: Exercise): number {
  const isSibling = other.familyId === exercise.familyId;
  const sharesMainMuscle = other.primaryMuscles.includes(exercise.primaryMuscles[0]);
  const sharesPattern = other.pattern === exercise.pattern;
  if (!isSibling && !(sharesPattern && (sharesMainMuscle || (exercise.isCardio && other.isCardio)))) return 0;
  return (
    (isSibling ? 5 : 0) +
    (sharesPattern ? 2 : 0) +
    (other.primaryMuscles[0] === exercise.primaryMuscles[0] ? 2 : 0) +
    other.staple * 2 -
    other.alsoNeeds.filter(extra => !exercise.alsoNeeds.includes(extra)).length -
    Math.abs(other.level - exercise.level) / 2
  );
}

/** Links for a variant that names none of its own, best first. */
export function suggestLinks(kind: LinkKind, exercise: Exercise, catalog: Exercise[]): string[] {
  const fits = (other: Exercise) => {
    if (kind === 'easier') return other.level < exercise.level;
    if (kind === 'harder') return other.level > exercise.level;
    return other.level <= Math.max(exercise.level, 2);
  };
  // A progression keeps to the same implement; a substitute is mostly wanted for lack of it.
  const implementBonus = (other: Exercise) =>
    (other.implement === exercise.implement) === (kind !== 'substitutes') ? 2 : 0;
  return catalog
    .filter(other => other !== exercise && fits(other) && likeness(exercise, other) > 0)
    .map(other => ({ id: other.id, score: likeness(exercise, other) + implementBonus(other) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MOST_LINKS[kind])
    .map(({ id }) => id);
}
