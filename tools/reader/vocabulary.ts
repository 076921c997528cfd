import { EXERCISES } from '@/catalog/catalog';
import { english } from '@/coach/language/spelling';
import { wordsOf } from '@/coach/language/words';
import { unique } from '@/coach/lists';
import { tokensOf } from '@/coach/reader/features';
import { PHRASES } from '@/coach/vocabulary/vocabulary';
import type { Example } from './examples';

/** The words that wordVectors.py is offered: those in use in the project, and the dictionary. */
export function wordsToEmbed(examples: readonly Example[]): { used: string[]; dictionary: string[] } {
  const phrases = [...EXERCISES.map(({ name }) => name), ...PHRASES().map(({ phrase }) => phrase)];
  const used = [
    ...examples.flatMap(({ sentence }) => tokensOf(sentence).map(({ word }) => word)),
    ...phrases.flatMap(wordsOf).filter(word => !/\d/.test(word)),
  ];
  return {
    used: unique(used).filter(Boolean),
    dictionary: [...english()].filter(word => /^[a-z]+$/.test(word)),
  };
}
