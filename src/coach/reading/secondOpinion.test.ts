import { marksOf, parseSentence } from '../language/sentence';
import { withRefusalsHeard } from './secondOpinion';

it.each([
  [0.3, 'negative', 'refused'],
  [0.3, 'positive', 'wanted'],
  [0.01, 'negative', 'wanted'],
])('with a refusal at odds of %d, a model that says %s leaves the move %s', async (refused, answer, role) => {
  const turn = { gist: { roles: () => ({ refused }) }, model: { fill: async () => answer } };
  const sentence = await withRefusalsHeard(parseSentence('lunges, my old friend. leg day'), turn);
  expect(marksOf(sentence, 'exercise').map(mark => mark.role)).toEqual([role]);
});
