import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { EXERCISES } from '@/catalog/catalog';
import type { Focus } from '@/coach/brief';
import { marksOf, parseSentence } from '@/coach/language/sentence';
import { unique } from '@/coach/lists';
import { AREAS } from '@/coach/planning/areas';
import { type Tag, TAGS } from '@/coach/reader/labels';
import { PHRASES } from '@/coach/vocabulary/vocabulary';
import { type Example, parseExample } from './examples';

const FILLS_A_PATTERN = 70;

const listOf = (words: string): string[] => words.split(', ');
const oneOf = (words: readonly string[]): fc.Arbitrary<string> => fc.constantFrom(...words);
const mostly = (usual: string, rare: readonly string[]): fc.Arbitrary<string> =>
  fc.oneof({ arbitrary: oneOf(listOf(usual)), weight: 2 }, { arbitrary: oneOf(rare), weight: 1 });

const TRAINED_AREAS = PHRASES().filter(
  ({ concept }) =>
    concept.kind === 'body' &&
    concept.focus &&
    !concept.joint &&
    !/cardio|mobility|posture|power|balance/i.test(concept.focus),
);

const SLOTS: Record<string, fc.Arbitrary<string>> = {
  area: mostly(
    'legs, arms, chest, back, shoulders, core, abs, glutes, biceps, triceps, full body, upper body, push, pull, cardio',
    TRAINED_AREAS.map(({ phrase }) => phrase),
  ),
  move: mostly(
    'squats, lunges, deadlifts, rdls, bench press, rows, curls, dips, planks, push-ups, pull ups, chin-ups, burpees, crunches, hip thrusts, ohp, calf raises, lateral raises, leg raises',
    EXERCISES.filter(({ staple }) => staple > 1).map(({ name }) => name.toLowerCase()),
  ),
  joint: oneOf(
    listOf(
      'knee, knees, left knee, lower back, back, shoulder, rotator cuff, wrist, wrists, elbow, neck, hip, ankle',
    ),
  ),
  part: oneOf(listOf('knees, elbows, hips, heels, hip flexors, forearms, arms, quads, traps')),
  gear: oneOf(listOf('dumbbells, barbell, bands, kettlebell, smith, smith machine, rack, a bench')),
  minutes: oneOf(listOf('10 min, 15 minutes, 20 mins, 30 min, half an hour, 40 minutes, 45 min, an hour')),
  scheme: oneOf(listOf('3x10, 5x5, 4 x 8, 4 by 12, 3 sets of 12')),
  row: oneOf(listOf('first one, second one, third exercise, last one, last exercise, last two')),
  plan: oneOf(listOf('Push A, Monday Pull, Garage Legs, Hotel One')),
  age: oneOf(listOf('19, 27, 34, 45, 58')),
};

/** `[one/other]` is a choice, and `<slot>` a word of that kind. */
function fillsOf(pattern: string): fc.Arbitrary<string> {
  const parts = pattern.split(/(\[[^\]]*\]|<\w+>)/).map(part => {
    if (part.startsWith('[')) return fc.oneof(...part.slice(1, -1).split('/').map(fillsOf));
    return /^<\w+>$/.test(part) ? SLOTS[part.slice(1, -1)] : fc.constant(part);
  });
  return fc.tuple(...parts).map(words => words.join(''));
}

const OWN_TAGS: Partial<Record<Focus, string>> = {
  fullBody: 'full',
  upperBody: 'upper',
  push: 'push',
  pull: 'pull',
  glutes: 'glutes',
};

/** The tags that follow from the areas and joints that were filled in. */
function tagsIn(marked: string): Tag[] {
  const tags = [...marked.matchAll(/\{([+%!])([^}]+)\}/g)].flatMap(([, sign, words]) =>
    marksOf(parseSentence(words), 'body').map(({ focus, joint }) =>
      sign === '!' ? `j:${joint}` : `f:${focus && (OWN_TAGS[focus] ?? AREAS[focus].categories[0])}`,
    ),
  );
  return TAGS.filter(tag => tags.includes(tag));
}

const MOST_REPEATS = 6;

/** A pattern with few wordings repeats them, which gives such a message as "help" its weight. */
const isWithinRepeats = (line: string, index: number, lines: string[]): boolean =>
  lines.slice(0, index).filter(other => other === line).length < MOST_REPEATS;

/** Plain messages from patterns.txt. Written examples favour colour, and would leave the commonest wordings rare. */
export function patternExamples(fills = FILLS_A_PATTERN): Example[] {
  const patterns = readFileSync(join(__dirname, 'patterns.txt'), 'utf8').trim().split(/\r?\n/);
  return patterns.flatMap((pattern, seed) =>
    fc
      .sample(fillsOf(pattern), { seed, numRuns: fills, unbiased: true })
      .filter(isWithinRepeats)
      .map(line => {
        const example = parseExample(line.replace(/ +(?=,)/g, ''));
        return { ...example, tags: unique([...example.tags, ...tagsIn(example.marked)]) };
      }),
  );
}
