import { EXERCISES } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { createSearch, plainFirst } from '@/catalog/search';
import { CATEGORIES, type Category } from '@/training/categories';
import { passesEquipment, type Equipment } from '@/training/equipment';

export type Filters = { query: string; category?: Category; onlyMine: boolean };

const search = createSearch(EXERCISES);
let staplesFirst: readonly Exercise[] | undefined;

/** Builds the index while the keyboard opens, so that the first keystroke is as quick as the rest. */
export function prepareSearch(): void {
  search('');
}

/** Staples first, and one from each category in turn, so that the first screen shows the library's range. */
function wholeCatalog(): readonly Exercise[] {
  staplesFirst ??= CATEGORIES.flatMap(category =>
    EXERCISES.filter(exercise => exercise.category === category)
      .sort(plainFirst)
      .map((exercise, place) => ({ exercise, place })),
  )
    .sort((first, second) => second.exercise.staple - first.exercise.staple || first.place - second.place)
    .map(({ exercise }) => exercise);
  return staplesFirst;
}

/** `hidden` counts the matches that only the equipment filter keeps out. `within` limits and orders the choice. */
export function browse(
  { query, category, onlyMine }: Filters,
  owned: readonly Equipment[],
  within?: readonly Exercise[],
): { shown: Exercise[]; hidden: number } {
  const found = query.trim()
    ? search(query).filter(exercise => within?.includes(exercise) ?? true)
    : (within ?? wholeCatalog());
  const matches = found.filter(exercise => !category || exercise.category === category);
  const shown = onlyMine ? matches.filter(exercise => passesEquipment(exercise, owned)) : matches;
  return { shown, hidden: matches.length - shown.length };
}
