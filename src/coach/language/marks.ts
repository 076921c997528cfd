import { singular } from '@/catalog/nameTokens';
import type { Plan } from '@/training/records';
import type { Concept } from '../vocabulary/concepts';
import { conceptOf } from '../vocabulary/vocabulary';
import { type Mention, mentionOf } from './mentions';
import { findQuantities, type Found, type Quantity } from './quantities';

export type Meaning = Concept | Quantity | { kind: 'exercise'; mention: Mention } | { kind: 'plan'; plans: Plan[] };

const LONGEST_PHRASE = 7;

/** "Bench" is furniture in "no bench" and "the bench is taken", and a lift in "squat and bench". */
const BENCH_BEFORE = /\b(a|no|without( the| my)?|(have|got|need|use|using|own)( the| my| any)?|(dumbbell|barbell|band|kettlebell|weight|rack|smith|machine|mat)s?( ,| and| or| plus)+( the)?) $/;
const BENCH_AFTER = /^ ((is|are|was|s|all) )*(taken|busy|broken|broke|occupied|in use|unavailable|not available|available|free|being used)\b|^ (,|and|or) (a )?(dumbbell|band|kettlebell|rack)s?( [,.]| only| $)/;

function meaningOf(words: readonly string[], start: number, end: number): Meaning | undefined {
  const phrase = words.slice(start, end);
  const tokens = phrase.map(singular).join(' ');
  if (tokens === 'bench') {
    const isFurniture = BENCH_BEFORE.test(`${words.slice(0, start).join(' ')} `) || BENCH_AFTER.test(` ${words.slice(end).join(' ')} `) || phrase[0] === 'benches';
    if (isFurniture) return { kind: 'gear', gear: ['bench'] };
  }
  const concept = conceptOf(phrase.join(' '), tokens);
  if (concept) return concept;
  const mention = mentionOf(tokens);
  return mention && { kind: 'exercise', mention };
}

/** Everything that the coach knows in these words, in order. Longer phrases take their words first. */
export function findMeanings(words: readonly string[], reserved: readonly Found<Meaning>[]): Found<Meaning>[] {
  const found = [...reserved];
  const isFree = (start: number, end: number): boolean => found.every(other => other.end <= start || other.start >= end);
  const quantities = findQuantities(words);
  found.push(...quantities.filter(({ start, end }) => isFree(start, end)));

  for (let length = LONGEST_PHRASE; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const meaning = isFree(start, start + length) && meaningOf(words, start, start + length);
      if (meaning) found.push({ ...meaning, start, end: start + length });
    }
  }
  return found.sort((a, b) => a.start - b.start);
}
