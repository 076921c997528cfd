import { unique } from '@/coach/lists';
import type { Act } from '@/coach/reader/labels';
import { type Example, parseExample } from './examples';

/** Two messages in one, read as the first is, and how many of each pairing are made. */
const PAIRINGS: readonly { main: Act[]; beside: Act[]; count: number }[] = [
  { main: ['flag'], beside: ['plan', 'edit', 'form', 'ask'], count: 1200 },
  { main: ['plan', 'edit', 'form', 'ask', 'log'], beside: ['off', 'chat'], count: 3000 },
  { main: ['plan'], beside: ['note'], count: 1000 },
  { main: ['edit'], beside: ['edit'], count: 800 },
];
const LONGEST_PART = 16;
/** Large primes step through a list in an order that is mixed, and the same on every run. */
const STEPS = [7919, 104_729];

function joined(main: Example, beside: Example, isFirst: boolean): Example {
  const labels = main.detail ? [main.detail] : unique([...main.tags, ...beside.tags]);
  const parts = isFirst ? [main.marked, beside.marked] : [beside.marked, main.marked];
  return parseExample(`${[main.context ?? 'any', main.act, ...labels].join(' ')} | ${parts.join('. ')}`);
}

/** Adds joined messages. They teach that one warning sign outweighs any request, and that chatter changes nothing. */
export function withJoined(examples: readonly Example[]): Example[] {
  const shortOnes = (acts: readonly Act[]): Example[] =>
    examples.filter(
      ({ act, sentence, roles }) =>
        acts.includes(act) && sentence.words.length <= LONGEST_PART && !roles.includes('planName'),
    );
  const made = PAIRINGS.flatMap(({ main, beside, count }) => {
    const lists = [shortOnes(main), shortOnes(beside)];
    return Array.from({ length: count }, (_, index) => {
      const [first, second] = lists.map((list, side) => list[(index * STEPS[side]) % list.length]);
      return joined(first, second, index % 3 === 0);
    });
  });
  return [...examples, ...made];
}
