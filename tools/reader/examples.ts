import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSentence, type Sentence } from '@/coach/language/sentence';
import { wordsOf } from '@/coach/language/words';
import {
  type Act,
  ACTS,
  type Context,
  CONTEXTS,
  DETAILS,
  type Tag,
  TAGS,
  type WordRole,
} from '@/coach/reader/labels';
import { newPlan } from '@/training/plans';

const EXAMPLES_FOLDER = join(__dirname, 'examples');

export type Example = {
  /** With its spans. */
  marked: string;
  message: string;
  sentence: Sentence;
  /** Left out when the message reads the same whatever came before. */
  context?: Context;
  act: Act;
  detail?: string;
  tags: Tag[];
  /** One for each word. */
  roles: WordRole[];
};

const ROLE_BY_SIGN: Record<string, WordRole> = {
  '+': 'wanted',
  '-': 'refused',
  '!': 'hurting',
  '%': 'stiff',
  '=': 'fine',
  '~': 'elsewhen',
  '@': 'occasion',
  '>': 'changed',
  '#': 'length',
  $: 'planName',
};
const SPAN = /\{([-+!%=~@>#$])([^{}]+)\}/g;
const plain = (text: string): string => text.replace(SPAN, '$2');

/** Reading changes the number of words ("half an hour" is two), so a span is found by the words around it. */
function rolesOf(marked: string, words: readonly string[]): WordRole[] {
  const roles = words.map((): WordRole => 'aside');
  for (const { 0: span, 1: sign, index } of marked.matchAll(SPAN)) {
    const end = words.length - wordsOf(plain(marked.slice(index + span.length))).filter(Boolean).length;
    const start = wordsOf(plain(marked.slice(0, index))).filter(Boolean).length;
    roles.fill(ROLE_BY_SIGN[sign], Math.min(start, end - 1), end);
  }
  return roles;
}

/** One line: `CONTEXT ACT label ... | the message with {+marked} spans`. */
export function parseExample(line: string): Example {
  const [head, marked = ''] = line.split(/ *\| */, 2);
  const [when, actName, ...labels] = head.split(/ +/);
  const act = ACTS.find(known => known === actName);
  const context = CONTEXTS.find(known => known === when);
  const message = plain(marked);
  if (!act || (!context && when !== 'any') || !message || /[{}]/.test(message))
    throw new Error(`Not an example: ${line}`);
  const details: readonly string[] | undefined = DETAILS[act as keyof typeof DETAILS];
  const known: readonly string[] = details ?? TAGS;
  if (labels.some(label => !known.includes(label)) || (details && labels.length !== 1))
    throw new Error(`Wrong labels for ${act}: ${line}`);

  const plans = [...marked.matchAll(/\{\$([^{}]+)\}/g)].map(([, name]) =>
    newPlan({ name, kind: 'plan', source: 'manual', items: [] }, { id: name, at: '' }),
  );
  const sentence = parseSentence(message, plans);
  return {
    marked,
    message,
    sentence,
    context,
    act,
    detail: details && labels[0],
    tags: details ? [] : (labels as Tag[]),
    roles: rolesOf(marked, sentence.words),
  };
}

export function exampleLines(): string[] {
  return readdirSync(EXAMPLES_FOLDER)
    .sort()
    .flatMap(file => readFileSync(join(EXAMPLES_FOLDER, file), 'utf8').split(/\r?\n/))
    .filter(Boolean);
}
