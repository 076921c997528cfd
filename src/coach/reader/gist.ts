import storedNetwork from '@assets/reader/network.json';
import storedTable from '@assets/reader/phrases.json';
import type { Mark } from '../language/roles';
import type { Sentence } from '../language/sentence';
import { lazy } from '../lists';
import { phrasesOf, tokensOf } from './features';
import {
  type Act,
  ACTS,
  type Context,
  CONTEXTS,
  type Detail,
  type DetailedAct,
  DETAILS,
  LABELS,
  type Tag,
  WORD_ROLES,
  type WordRole,
} from './labels';
import { sigmoid, softmax } from './matrix';
import { networkOf, type StoredNetwork } from './network';
import { phraseTableOf, type StoredTable } from './phraseTable';

/** How likely each option is, from 0 to 1. */
export type Odds<Option extends string> = Record<Option, number>;

/** The odds below which a label is ignored, from which it is acted on, and from which it is trusted with much. */
export const FAINT = 0.1;
export const LIKELY = 0.5;
export const SURE = 0.8;

/** What the trained reader makes of a message. */
export type Gist = {
  acts: Odds<Act>;
  /** Supposing that the message is of this act. */
  details<Of extends DetailedAct>(act: Of): Odds<Detail<Of>>;
  /** Supposing that the message is a request. */
  tag(tag: Tag): number;
  roles(word: number): Odds<WordRole>;
};

export type Reader = (sentence: Sentence, context: Context) => Gist;

/** The two parts err on different messages, so together they read better than either. */
const SHARES = { network: 0.5, table: 2.2 };

function oddsOf<Option extends string>(options: readonly Option[], scores: Float32Array): Odds<Option> {
  const shares = softmax(scores);
  return Object.fromEntries(options.map((option, index) => [option, shares[index]])) as Odds<Option>;
}

/** The mean over the words that a mark spans. */
export function roleOdds({ start, end }: Mark, gist: Gist): Odds<WordRole> {
  const words = Array.from({ length: end - start }, (_, offset) => gist.roles(start + offset));
  return Object.fromEntries(
    WORD_ROLES.map(role => [role, words.reduce((sum, odds) => sum + odds[role] / words.length, 0)]),
  ) as Odds<WordRole>;
}

export function likeliest<Option extends string>(
  odds: Odds<Option>,
  among: readonly Option[] = Object.keys(odds) as Option[],
): Option {
  return among.reduce((best, option) => (odds[option] > odds[best] ? option : best));
}

export function readerOf(stored: { network: StoredNetwork; table: StoredTable }): Reader {
  const [network, table] = [networkOf(stored.network), phraseTableOf(stored.table)];
  return (sentence, context) => {
    const setting = Float32Array.from(CONTEXTS, known => Number(known === context));
    const { labels, rolesAt } = network(tokensOf(sentence), setting);
    const scores = table(phrasesOf(sentence), setting).map(
      (score, index) => SHARES.table * score + SHARES.network * labels[index],
    );
    function choice<Option extends string>(group: string, options: readonly Option[]): Odds<Option> {
      const first = LABELS.indexOf(`${group}:${options[0]}`);
      return oddsOf(options, scores.subarray(first, first + options.length));
    }
    return {
      acts: choice('act', ACTS),
      details: act => choice<Detail<typeof act>>(act, DETAILS[act]),
      tag: tag => sigmoid(scores[LABELS.indexOf(tag)]),
      roles: word => oddsOf(WORD_ROLES, rolesAt(word)),
    };
  };
}

const trained = lazy(() => readerOf({ network: storedNetwork, table: storedTable }));

export const gistOf: Reader = (sentence, context) => trained()(sentence, context);
