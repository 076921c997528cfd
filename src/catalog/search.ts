import MiniSearch from 'minisearch';
import type { Exercise } from './exercise';
import { foldText, nameTokens } from './nameTokens';
import type { Implement, Muscle } from './tags';

export type ExerciseSearch = (query: string) => Exercise[];

const FILLERS = new Set(['a', 'the', 'and', 'with', 'for', 'on', 'exercise']);
const SHORTEST_TYPO = 4;

const COMMON_FIRST: readonly Implement[] = [
  'none',
  'dumbbell',
  'barbell',
  'kettlebell',
  'band',
  'smith',
  'plate',
  'roller',
  'strap',
];

const EVERYDAY_NAMES: Partial<Record<Muscle, string>> = {
  chest: 'pecs',
  abs: 'stomach abdominals',
  glutes: 'butt booty',
  quads: 'quadriceps thighs',
  hamstrings: 'hammies',
  adductors: 'inner thighs groin',
  abductors: 'outer hips',
};

/** Fillers count only when there is nothing else, as "a" may be the start of a word. */
function wordsOf(text: string): string[] {
  const words = nameTokens(text).filter(Boolean);
  const telling = words.filter(word => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

function tagsOf({ category, implement, primaryMuscles, alsoNeeds, pattern }: Exercise): string[] {
  const muscles = primaryMuscles.flatMap(muscle => [muscle, EVERYDAY_NAMES[muscle] ?? '']);
  const tags = [
    category,
    implement === 'none' ? 'bodyweight' : implement,
    pattern === 'stretch' ? pattern : '',
  ];
  return wordsOf([...tags, ...muscles, ...alsoNeeds].join(' ').replace(/[A-Z]/g, ' $&'));
}

/** What a half-typed word may be the start of, before it gets its one spelling: "singl", "pullu". */
function rawFormsOf(name: string): string[] {
  const words = foldText(name).split(/[^a-z0-9]+/);
  return [...words, ...words.slice(1).map((word, index) => words[index] + word)];
}

/** Staples before oddities, easy before hard, then the commoner implement and the name with fewer modifiers. */
export function plainFirst(first: Exercise, second: Exercise): number {
  return (
    second.staple - first.staple ||
    first.level - second.level ||
    COMMON_FIRST.indexOf(first.implement) - COMMON_FIRST.indexOf(second.implement) ||
    first.name.length - second.name.length
  );
}

/** Lower is better. `names` holds the exercise's own name, then its aliases. */
function rankOf(names: readonly string[][], tags: readonly string[], words: readonly string[]): number {
  const [own] = names;
  const holders = names.filter(name => words.every(word => name.includes(word)));
  const bestFirst = [
    // Order alone tells a high-to-low fly from a low-to-high one.
    holders.some(name => name.join() === words.join()),
    holders.some(name => name.length === words.length),
    holders.includes(own),
    words.every(word => tags.includes(word) || own.includes(word)),
    words.every(word => own.some(part => part.startsWith(word))),
    true,
  ];
  return bestFirst.indexOf(true);
}

function buildSearch(catalog: readonly Exercise[]): ExerciseSearch {
  // An entry's id is its place in this order, which breaks ties within a rank.
  const entries = [...catalog].sort(plainFirst).map((exercise, id) => {
    const names = [exercise.name, ...exercise.aliases].map(wordsOf);
    const tags = tagsOf(exercise);
    const text = [...new Set([...names.flat(), ...tags, ...rawFormsOf(exercise.name)])].join(' ');
    return { id, exercise, names, tags, text };
  });
  const vocabulary = new Set(entries.flatMap(({ names, tags }) => [...names.flat(), ...tags]));
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: text => text.split(' '),
    // A whole word that is followed by another is finished, so it is not taken as the start of a longer one.
    searchOptions: {
      combineWith: 'AND',
      prefix: (word, at, all) => at === all.length - 1 || !vocabulary.has(word),
    },
  });
  index.addAll(entries);

  const typosAllowed = (word: string): number | false =>
    vocabulary.has(word) || word.length < SHORTEST_TYPO ? false : word.length === SHORTEST_TYPO ? 1 : 2;

  return query => {
    const words = wordsOf(query);
    const asTyped = index.search(words.join(' '));
    // Typos are forgiven only when the words as typed find nothing.
    const results = asTyped.length > 0 ? asTyped : index.search(words.join(' '), { fuzzy: typosAllowed });
    return results
      .map(({ id, terms }) => {
        const meant = asTyped.length > 0 ? words : terms.filter(term => vocabulary.has(term));
        return rankOf(entries[id].names, entries[id].tags, meant) * entries.length + id;
      })
      .sort((first, second) => first - second)
      .map(place => entries[place % entries.length].exercise);
  };
}

/** Builds its index at the first search, so that start-up does not pay for it. */
export function createSearch(catalog: readonly Exercise[]): ExerciseSearch {
  let search: ExerciseSearch | undefined;
  return query => (search ??= buildSearch(catalog))(query);
}
