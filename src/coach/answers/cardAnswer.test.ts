import { finishedSession, itemOf, savedPlan, startChat } from '../testing/conversation';

const plans = [
  savedPlan('Push A', [
    itemOf('Barbell Bench Press', 4, 8, 120),
    itemOf('Barbell Overhead Press'),
    itemOf('Dumbbell Lateral Raise', 3, 15, 45),
  ]),
];
const LISTED = 'bench press 4x8, overhead press 3x10, lateral raises 3x15';

it.each([
  ['why did you choose these exercises', /Dumbbell Lateral Raise: side delts/],
  ['what muscles does this work?', /works your chest/],
  ['does this hit my calves?', /nothing just for calves/],
  ['what equipment do I need for this', /uses: barbell, bench and dumbbells/],
  ['how long will it take', /takes about \d+ minutes/],
  ['what was the first exercise again?', /1\. Barbell Bench Press: 4 × 8/],
  ['what comes after the bench press', /2\. Barbell Overhead Press/],
  ['how many sets is that in total', /10 working sets/],
  ['is this ok with a bad shoulder?', /leave out .*Barbell Overhead Press/],
  ['can I do this every day?', /2 or 3 times a week/],
  ['how many calories will this burn', /roughly \d+ to \d+ calories/],
  ['I don’t know any of these exercises', /Tap any exercise/],
])('answers %j from the card, and changes nothing', async (question, answer) => {
  const reply = await startChat().send(LISTED, question);
  expect(reply.text).toMatch(answer);
  expect(reply.planDraft).toBeUndefined();
});

it('answers about a saved plan', async () => {
  expect((await startChat({ plans }).send('what is in Push A?')).text).toMatch(
    /3\. Dumbbell Lateral Raise: 3 × 15/,
  );
});

it('gives a load only where the log supports one', async () => {
  const sessions = [finishedSession(3, 'Barbell Bench Press', [[60, 8]])];
  const { text } = await startChat({ sessions }).send(LISTED, 'how heavy should I go on these?');
  expect(text.match(/.*\d+ kg/g)).toEqual(['• Barbell Bench Press: Try 60 kg']);
});
