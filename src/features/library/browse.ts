import { EXERCISES } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { createSearch } from '@/catalog/search';
import type { Category } from '@/training/categories';
import { passesEquipment, type Equipment } from '@/training/equipment';

export type Filters = { query: string; category?: Category; onlyMine: boolean };

const search = createSearch(EXERCISES);
let staplesFirst: readonly Exercise[] | undefined;

function wholeCatalog(): readonly Exercise[] {
  staplesFirst ??= [...EXERCISES].sort(
    (first, second) => second.staple - first.staple || (first.name < second.name ? -1 : 1),
  );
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
