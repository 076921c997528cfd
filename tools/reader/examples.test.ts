import { gistOf, likeliest } from '@/coach/reader/gist';
import { exampleLines, parseExample } from './examples';
import { patternExamples } from './patterns';

it('finds the words of a span, though reading changes their number', () => {
  const { sentence, roles } = parseExample(
    'any plan f:legs j:knee | {#half an hour} of {+legs}, bad {!knee}',
  );
  expect(sentence.words.map((word, index) => `${word} ${roles[index]}`)).toEqual([
    '30 length',
    'minutes length',
    'of aside',
    'legs wanted',
    ', aside',
    'bad aside',
    'knee hurting',
  ]);
});

it.each(['any plan f:toes | legs', 'any form | how do I squat', 'later plan | legs', 'any plan | {+legs'])(
  'refuses the line %j',
  line => expect(() => parseExample(line)).toThrow(line),
);

// This fails when the features or the arithmetic change and the reader is not trained again.
it.each([
  [
    'written examples',
    () =>
      exampleLines()
        .filter((_, index) => index % 60 === 0)
        .map(parseExample),
  ],
  ['patterns', () => patternExamples(4)],
])('ships a reader that agrees with its %s', (_, examplesOf) => {
  const examples = examplesOf();
  const agreed = examples.filter(
    ({ sentence, context = 'new', act }) => likeliest(gistOf(sentence, context).acts) === act,
  );
  expect(agreed.length / examples.length).toBeGreaterThan(0.97);
});
