import { EXERCISES } from '@/catalog/catalog';
import type { Exercise } from '@/catalog/exercise';
import { nameTokens } from '@/catalog/nameTokens';
import { type Equipment, passesEquipment } from '@/training/equipment';
import { exerciseNamed } from '../language/mentions';
import { bestFirst, lazy } from '../lists';

const LEAST_OVERLAP = 0.6;
/** A match may never add one of these: "Push-ups" must not become a handstand push-up. */
const RISKIER = new Set([
  'handstand',
  'jump',
  'behind',
  'neck',
  'one',
  'clap',
  'plyo',
  'deficit',
  'pistol',
  'archer',
  'weighted',
  'explosive',
]);

const byName = lazy(() => new Map(EXERCISES.map(exercise => [exercise.name, exercise])));
const spellings = lazy(() =>
  EXERCISES.flatMap(exercise =>
    [exercise.name, ...exercise.aliases].map(name => ({ exercise, tokens: new Set(nameTokens(name)) })),
  ),
);

/** The catalog's exercise for a name that a model wrote: exact, then ignoring case, then by shared words. */
export function matchName(name: string, equipment: readonly Equipment[]): Exercise | undefined {
  const same = byName().get(name) ?? exerciseNamed(name);
  if (same) return same;
  const wanted = new Set(nameTokens(name));
  const close = spellings().flatMap(({ exercise, tokens }) => {
    const added = [...tokens].filter(token => !wanted.has(token));
    const overlap = (tokens.size - added.length) / (wanted.size + added.length);
    return overlap > LEAST_OVERLAP && !added.some(token => RISKIER.has(token)) ? [{ exercise, overlap }] : [];
  });
  const tieBreak = (exercise: Exercise): number =>
    (passesEquipment(exercise, equipment) ? 10 : 0) + exercise.staple - exercise.level / 10;
  return bestFirst(close, ({ exercise, overlap }) => overlap + tieBreak(exercise) / 1e4)[0]?.exercise;
}
