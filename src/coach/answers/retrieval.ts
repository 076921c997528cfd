import MiniSearch from 'minisearch';
import { singular } from '@/catalog/nameTokens';
import { wordsOf } from '../language/words';
import { unique } from '../lists';
import type { Note } from './trainingNotes';

const STOP_WORDS = new Set(
  'i im ive my me you your the a an it its is are was be been to of in on at for and or but when while do doe doing did with that this what whats how why should can could would get got keep so just really always bit little any some please help tip as if from they them have has there am like look seem tend kind lot very every each , . ?'.split(
    ' ',
  ),
);

/** Everyday words for one thing, by the word that stands for them all. */
const SAME_AS = new Map(
  Object.entries({
    hurt: 'pain painful ache achy sore pinch bother discomfort kill twinge complain strain tweak irritate niggle uncomfortable',
    lift: 'rise raise pop peel',
    cave: 'collapse buckle inward valgus knock',
    wobble: 'wobbly unstable unsteady topple shaky sway tipping',
    round: 'hunch slump',
    sag: 'droop sink',
    cant: 'unable cannot couldnt struggle',
    low: 'lower lumbar',
    deep: 'depth',
    hinge: 'lean',
    floor: 'ground',
    trunk: 'torso',
    twist: 'rotate rotation',
    uneven: 'lopsided crooked tilt wonky',
    butt: 'bum arse ass backside',
    stomach: 'belly tummy',
    swing: 'momentum heave',
    workout: 'session train training exercise',
    weight: 'load',
  }).flatMap(([word, others]) => others.split(' ').map(other => [other, word] as const)),
);

function termOf(word: string): string {
  const one = singular(word);
  const stem = one.length > 5 ? one.replace(/(ing|ed)$/, '').replace(/([^ls])\1$/, '$1') : one;
  return (SAME_AS.get(one) ?? SAME_AS.get(stem) ?? SAME_AS.get(`${stem}e`) ?? stem).replace(/(?<=...)e$/, '');
}

/** Single terms, and neighbouring pairs so that "knee pain" outweighs "knee" and "pain" apart. */
function termsOf(text: string): string[] {
  return text.split('|').flatMap(phrase => {
    const terms = wordsOf(phrase)
      .filter(word => !STOP_WORDS.has(singular(word)) && !STOP_WORDS.has(word))
      .map(termOf);
    // Soreness is a kind of pain, and also a topic of its own.
    return [
      ...terms,
      ...(/\bsore/i.test(phrase) ? ['soreness'] : []),
      ...terms.slice(1).map((term, index) => [terms[index], term].sort().join('_')),
    ];
  });
}

/** `shared` for two neighbouring words: each word, and the pair. */
export const A_PAIR_OF_WORDS = 3;

export type Hit<Entry> = {
  entry: Entry;
  score: number;
  /** How many of the question's terms and pairs it holds. */ shared: number;
};

/** A search over entries, each described by a few phrases. Best first. */
export function searchOver<Entry>(
  entries: readonly Entry[],
  phrasesOf: (entry: Entry) => readonly string[],
): (question: string) => Hit<Entry>[] {
  const index = new MiniSearch({ fields: ['text'], tokenize: termsOf, processTerm: term => term });
  index.addAll(entries.map((entry, id) => ({ id, text: phrasesOf(entry).join('|') })));
  return question =>
    index.search(question).map(({ id, score, queryTerms }) => ({
      entry: entries[id as number],
      score,
      shared: queryTerms.length,
    }));
}

/** A note, led by the sentence that best matches the question where its sentences can be moved. */
export function noteText({ text, isList }: Note, question: string): string {
  const sentences = text.split(/(?<=\.) (?=[A-Z])/);
  const [best] = isList ? searchOver(sentences, sentence => [sentence])(question) : [];
  return best ? unique([best.entry, ...sentences]).join(' ') : text;
}
