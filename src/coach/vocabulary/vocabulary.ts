import { nameTokens } from '@/catalog/nameTokens';
import { lazy } from '../lists';
import { BODY_WORDS } from './body';
import type { Concept } from './concepts';
import { GEAR_WORDS } from './gear';
import { TRAINING_WORDS } from './training';

export const PHRASES = lazy(() =>
  [...BODY_WORDS, ...GEAR_WORDS, ...TRAINING_WORDS].flatMap(([phrases, concept]) =>
    phrases.split(', ').map(phrase => ({ phrase, concept })),
  ),
);

/** Their singular is an everyday word with another sense. */
const PLURAL_ONLY = new Set([
  'weights',
  'wheels',
  'pins',
  'stems',
  'wings',
  'pipes',
  'pythons',
  'sleeves',
  'cheeks',
  'buns',
  'hams',
  'props',
  'tools',
  'gains',
  'the splits',
  'stairs',
  'pecks',
]);

const byTokens = lazy(() => new Map(PHRASES().map(entry => [nameTokens(entry.phrase).join(' '), entry])));

/** `tokens` are the singular forms of `words`. */
export function conceptOf(words: string, tokens: string): Concept | undefined {
  const entry = byTokens().get(tokens);
  return entry && (!PLURAL_ONLY.has(entry.phrase) || entry.phrase === words) ? entry.concept : undefined;
}
