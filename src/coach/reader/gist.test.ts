import fc from 'fast-check';
import table from '@assets/reader/phrases.json';
import { parseSentence } from '../language/sentence';
import { gistOf } from './gist';
import { CONTEXTS, LABELS } from './labels';

const total = odds => Object.values(odds).reduce((sum, share) => sum + share, 0);

it('has weights for the labels as they stand, in their order', () => {
  expect(table.labels).toEqual(LABELS);
});

it('gives odds that add up, for any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 200 }),
      fc.constantFrom(...CONTEXTS),
      (text, context) => {
        const gist = gistOf(parseSentence(text), context);
        for (const odds of [gist.acts, gist.details('flag'), gist.roles(0)])
          expect(total(odds)).toBeCloseTo(1, 3);
      },
    ),
    { seed: 7, numRuns: 100 },
  );
});
