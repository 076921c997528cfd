import MiniSearch, { type SearchOptions } from 'minisearch';
import type { Exercise } from './exercise';
import { nameTokens } from './nameTokens';

export type ExerciseSearch = (query: string) => Exercise[];

type Entry = { id: number; name: string; aliases: string; tags: string };

const SHORTEST_TYPO = 4;
const FILLERS = new Set(['', 'a', 'the', 'and', 'with', 'for', 'on', 'exercise']);

const AS_TYPED: SearchOptions = { combineWith: 'AND', prefix: true, tokenize: text => text.split(' ') };
// Typos are forgiven only when the words as typed find nothing, or "row" would also list every "bow" and "low".
const FORGIVING: SearchOptions = {
  ...AS_TYPED,
  fuzzy: word => (word.length < SHORTEST_TYPO ? false : word.length === SHORTEST_TYPO ? 1 : 2),
};

function wordsOf(text: string): string[] {
  return nameTokens(text).filter(word => !FILLERS.has(word));
}

/** The same for any order of the same words. */
function keyOf(words: readonly string[]): string {
  return [...words].sort().join(' ');
}

function entryOf(exercise: Exercise, id: number): Entry {
  const { name, aliases, category, implement, primaryMuscles, alsoNeeds, pattern } = exercise;
  const tags = [category, implement === 'none' ? 'bodyweight' : implement, ...primaryMuscles, ...alsoNeeds];
  if (pattern === 'stretch') tags.push('stretch');
  return { id, name, aliases: aliases.join(', '), tags: tags.join(' ').replace(/[A-Z]/g, ' $&') };
}

/** Staples before oddities, then the shorter name, which has fewer modifiers. */
export function plainFirst(first: Exercise, second: Exercise): number {
  return second.staple - first.staple || first.level - second.level || first.name.length - second.name.length;
}

function buildSearch(catalog: readonly Exercise[]): ExerciseSearch {
  // An entry's id is its place in this order, so that ranking compares numbers only.
  const exercises = [...catalog].sort(plainFirst);
  const names = exercises.map(({ name, aliases }) => [name, ...aliases].map(wordsOf));
  const keys = names.map(spellings => spellings.map(keyOf));
  const index = new MiniSearch<Entry>({ fields: ['name', 'aliases', 'tags'], tokenize: wordsOf });
  index.addAll(exercises.map(entryOf));

  return query => {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    const text = words.join(' ');
    let results = index.search(text, AS_TYPED);
    if (results.length === 0) results = index.search(text, FORGIVING);

    const typedKey = keyOf(words);
    const rankOf = (id: number, matched: string[]): number => {
      const [name] = names[id];
      if (keys[id].includes(typedKey)) return 0;
      const inName = matched.filter(word => name.includes(word));
      const isNamed = inName.length >= words.length;
      if (keys[id].includes(keyOf(isNamed ? inName : matched))) return 1;
      return isNamed ? 2 : 3;
    };
    return results
      .map(({ id, terms }) => rankOf(id, terms) * exercises.length + id)
      .sort((first, second) => first - second)
      .map(place => exercises[place % exercises.length]);
  };
}

/** Builds its index at the first search, so that start-up does not pay for it. */
export function createSearch(catalog: readonly Exercise[]): ExerciseSearch {
  let search: ExerciseSearch | undefined;
  return query => (search ??= buildSearch(catalog))(query);
}
