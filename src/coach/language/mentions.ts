import { EXERCISES, familyOf } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { nameTokens } from '@/catalog/nameTokens';
import { bestFirst, lazy, unique } from '../lists';
import { conceptOf } from '../vocabulary/vocabulary';

/** An exercise as the trainee named it, which may be as loose as "squats". */
export type Mention = {
  /** Singular tokens joined by spaces; `mentionOf` turns it back into this mention. */
  name: string;
  /** The exercise with this very name or alias. */
  exact?: Exercise;
  /** Every exercise that the words cover, likeliest first. */
  matches: Exercise[];
};

type Naming = { exercise: Exercise; tokens: string[]; isOwnName: boolean };

/** Words that name a movement when they stand alone. */
const MOVEMENT_NOUNS = new Set(
  'press raise fly extension curl row squat lunge bridge crunch twist swing thrust carry kickback pulldown pushdown pullover dip shrug plank deadlift burpee snatch hinge crawl jack'.split(
    ' ',
  ),
);
const JOINING_WORDS = new Set(
  'the a to and with of on in at for over up out down no not without all good easy last first my more'.split(
    ' ',
  ),
);

const index = lazy(() => {
  const exact = new Map<string, Exercise>();
  const byLastToken = new Map<string, Naming[]>();
  const ownTokens = new Map<Exercise, string[]>();
  for (const exercise of EXERCISES) {
    const implement = exercise.implement === 'none' ? 'bodyweight' : exercise.implement;
    const own = [exercise.name, ...exercise.aliases];
    for (const name of [...own, familyOf(exercise).name]) {
      const tokens = nameTokens(name);
      const naming = { exercise, tokens: [implement, ...tokens], isOwnName: own.includes(name) };
      const key = tokens.join(' ');
      if (name === exercise.name) ownTokens.set(exercise, naming.tokens);
      if (name === exercise.name || (naming.isOwnName && !exact.has(key))) exact.set(key, exercise);
      const last = tokens[tokens.length - 1];
      if (!byLastToken.has(last)) byLastToken.set(last, []);
      byLastToken.get(last)?.push(naming);
    }
  }
  return { exact, byLastToken, ownTokens };
});

export function exerciseNamed(name: string): Exercise | undefined {
  return index().exact.get(nameTokens(name).join(' '));
}

/** The tokens of an exercise's own name. */
export function tokensOf(exercise: Exercise): string[] {
  return index().ownTokens.get(exercise)?.slice(1) ?? [];
}

function couldNameAMove(tokens: readonly string[]): boolean {
  const last = tokens[tokens.length - 1];
  if (tokens.length === 1) return MOVEMENT_NOUNS.has(last);
  // "Hip stretches" asks for an area, not for one move, and "one push-up" is not done on one arm.
  return (
    last !== 'stretch' &&
    !/^(one|single) (?!arm|leg)/.test(tokens.join(' ')) &&
    conceptOf(last, last)?.kind !== 'body' &&
    !JOINING_WORDS.has(tokens[0]) &&
    new Set(tokens).size === tokens.length
  );
}

const mentions = new Map<string, Mention>();

function buildMention(tokens: readonly string[]): Mention | undefined {
  const name = tokens.join(' ');
  const { exact: exactNames, byLastToken, ownTokens } = index();
  const exact = exactNames.get(name);
  if (!exact && !couldNameAMove(tokens)) return undefined;
  const covers = (others: readonly string[]): boolean => tokens.every(token => others.includes(token));
  const namings = (byLastToken.get(tokens[tokens.length - 1]) ?? []).filter(naming => covers(naming.tokens));
  if (namings.length === 0) return undefined;

  const containing = EXERCISES.filter(exercise => covers(ownTokens.get(exercise) ?? []));
  const likeness = (exercise: Exercise): number =>
    (exercise === exact ? 100 : 0) +
    (exercise.familyId === exact?.familyId ? 8 : 0) +
    (exercise.pattern === exact?.pattern ? 20 : 0) +
    (namings.some(naming => naming.exercise === exercise && naming.isOwnName) ? 3 : 0) +
    2 * exercise.staple -
    tokensOf(exercise).length;
  return {
    name,
    exact,
    matches: bestFirst(unique([...namings.map(naming => naming.exercise), ...containing]), likeness),
  };
}

export function mentionOf(name: string): Mention | undefined {
  const mention = mentions.get(name) ?? buildMention(name.split(' '));
  if (mention) mentions.set(name, mention);
  return mention;
}

/** The matches that are the same kind of move as the likeliest one: "curl" keeps biceps curls and drops leg curls. */
export function closeMatches({ matches }: Mention): Exercise[] {
  return matches.filter(
    exercise => exercise.pattern === matches[0].pattern || exercise.familyId === matches[0].familyId,
  );
}

/** The mention of an exercise's name as the catalog spells it. */
export const mentionNamed = (name: string): Mention | undefined => mentionOf(nameTokens(name).join(' '));
