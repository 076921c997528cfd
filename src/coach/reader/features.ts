import type { Mark } from '../language/roles';
import { outlineOf, type Sentence } from '../language/sentence';
import { unique } from '../lists';

/** A word as the reader takes it in. `clues` are what the vocabulary and the cue words have made of it. */
export type Token = { word: string; clues: string[] };

/** What the trainee calls a plan or a move says nothing about what they want done with it. */
const NAMES: readonly Mark['kind'][] = ['plan', 'exercise'];

function senseOf(mark: Mark): unknown {
  switch (mark.kind) {
    case 'body':
      return mark.focus ?? mark.joint;
    case 'complaint':
      return mark.joint;
    case 'activity':
    case 'condition':
      return mark.condition;
    case 'gear':
      return mark.gear.length > 0;
    case 'goal':
      return mark.goal;
    case 'level':
      return mark.level;
    case 'effort':
      return mark.effort;
    case 'section':
      return mark.section;
    case 'scheme':
      return Object.keys(mark.scheme);
    case 'minutes':
      return mark.minutes > 90;
    case 'age':
      return mark.years >= 65;
    default:
      return '';
  }
}

export function tokensOf({ words, marks }: Sentence): Token[] {
  // An emoji alone leaves no word, and is read as one unknown word.
  return (words.length > 0 ? words : ['']).map((spelled, index) => {
    const mark = marks.find(({ start, end }) => start <= index && index < end);
    const word = mark?.kind === 'plan' ? '' : spelled.replace(/^\d.*/, '0');
    const own = mark && NAMES.includes(mark.kind) ? [] : [`word ${word}`];
    return {
      word,
      clues: mark
        ? [...own, `kind ${mark.kind}`, `sense ${mark.kind} ${senseOf(mark)}`, `role ${mark.role}`]
        : [...own, `ending ${word.slice(-3)}`],
    };
  });
}

export const PHRASE_BUCKETS = 2 ** 17;

/** FNV-1a. */
function bucketOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0) % PHRASE_BUCKETS;
}

const pairsOf = (words: readonly string[]): string[] =>
  [...words, '$'].map((word, index) => `${words[index - 1] ?? '^'} ${word}`);

const PIECE_LENGTHS = [3, 5];

/** Pieces of a word carry over to its misspellings and its other forms. */
function piecesOf(word: string): string[] {
  const bounded = `<${word.slice(0, 16)}>`;
  return PIECE_LENGTHS.flatMap(length =>
    Array.from({ length: bounded.length - length + 1 }, (_, start) => bounded.slice(start, start + length)),
  );
}

/** The message as a bag of words, pairs of words and pieces of words, each by its bucket. */
export function phrasesOf(sentence: Sentence): number[] {
  const tokens = tokensOf(sentence);
  const words = tokens.map(({ word }) => word);
  const phrases = [
    ...tokens.flatMap(({ clues }) => clues.filter(clue => !clue.startsWith('ending'))),
    ...pairsOf(words),
    ...pairsOf(outlineOf(sentence).split(' ')),
    ...words.flatMap(piecesOf),
  ];
  return unique(phrases.map(bucketOf));
}
