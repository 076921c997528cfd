import { PHRASE_BUCKETS, phrasesOf, tokensOf } from '@/coach/reader/features';
import { type Act, CHOICES, CONTEXTS, EDIT_TAGS, LABELS, TAGS, WORD_ROLES } from '@/coach/reader/labels';
import { vectorRowOf } from '@/coach/reader/wordVectors';
import type { Example } from './examples';

const UNLABELLED = -1;
export const REQUESTS: readonly Act[] = ['plan', 'edit', 'redo', 'note'];

/** How often an example is shown in each of CONTEXTS. An edit is sometimes shown without a card, so that its wording counts too. */
const CONTEXT_SHARES = {
  any: [0.5, 0.35, 0.15],
  new: [0.85, 0, 0.15],
  card: [0.06, 0.82, 0.12],
  move: [0.05, 0.05, 0.9],
};

function encoded({ sentence, context, act, detail = '', tags, roles }: Example): Record<string, unknown> {
  const tokens = tokensOf(sentence);
  const isRequest = REQUESTS.includes(act);
  const namesPlan = roles.includes('planName');
  const applies = (tag: string): boolean =>
    EDIT_TAGS.some(edit => edit === tag) ? act === 'edit' : isRequest;
  return {
    vectors: tokens.map(({ word }) => vectorRowOf(word) ?? UNLABELLED),
    phrases: phrasesOf(sentence),
    clues: tokens.map(({ clues }) => clues),
    contexts: CONTEXT_SHARES[namesPlan || !context ? 'any' : context],
    choices: Object.entries(CHOICES).map(([group, names]) =>
      names.indexOf(group === 'act' ? act : group === act ? detail : ''),
    ),
    tags: TAGS.map(tag => (applies(tag) ? Number(tags.includes(tag)) : UNLABELLED)),
    roles: roles.map(role => (isRequest ? WORD_ROLES.indexOf(role) : UNLABELLED)),
  };
}

/** What the fitting scripts read. */
export function trainingData(examples: readonly Example[]): Record<string, unknown> {
  return {
    labels: LABELS,
    sizes: {
      choices: Object.values(CHOICES).map(names => names.length),
      phrases: PHRASE_BUCKETS,
      tags: TAGS.length,
      roles: WORD_ROLES.length,
      contexts: CONTEXTS.length,
    },
    examples: examples.map(encoded),
  };
}
