import { exercisesOn, namesOn, startChat } from '../testing/conversation';

const daysOf = text => startChat().sendAll(text);

it.each([
  ['3 day split: chest and triceps, back and biceps, legs', ['Chest & Triceps', 'Back & Biceps', 'Legs']],
  ['2 upper days and 1 leg day', ['Upper Body', 'Legs', 'Upper Body']],
  ['4 days a week, 2 lifting and 2 cardio', ['Full Body', 'Cardio', 'Full Body', 'Cardio']],
  ['I run 3 times a week and want 2 strength days', ['Full Body', 'Full Body']],
  ['I want to get stronger', ['Full Body', 'Full Body', 'Full Body']],
  ['12 week program', ['Full Body', 'Full Body', 'Full Body']],
  ['glute program 4 days a week', ['Glutes', 'Upper Body', 'Glutes', 'Upper Body']],
  ['7 day workout plan', ['Push', 'Pull', 'Legs', 'Push', 'Pull', 'Legs', 'Full Body Stretch']],
])('lays out %j', async (text, names) => {
  expect((await daysOf(text)).map(day => day.planDraft.name.split(': ')[1])).toEqual(names);
});

it('builds a powerlifting week on the three lifts', async () => {
  const names = (await daysOf('powerlifting program 3 days')).flatMap(namesOn);
  const times = name => names.filter(other => other === name).length;
  expect(['Barbell Back Squat', 'Barbell Bench Press', 'Barbell Deadlift'].map(times)).toEqual([2, 2, 1]);
});

it.each([
  ['workout for my 10 year old', exercise => exercise.equipment.includes('freeWeights')],
  ['I sprained my ankle, give me a workout', exercise => exercise.position === 'standing'],
  ['seated workout, I use a wheelchair', exercise => exercise.pattern === 'squat'],
  ['core workout, I have a bad back', exercise => exercise.traits.includes('roundsSpine')],
  [
    'I weigh 300 lb and want to start with some cardio',
    exercise => exercise.impact === 'high' || /Burpee/.test(exercise.name),
  ],
  ['standing only workout', exercise => exercise.position !== 'standing'],
  ['I have osteoporosis, give me a workout', exercise => exercise.implement === 'barbell'],
  ['no equipment workout at the park', exercise => /Doorway/.test(exercise.name)],
])('leaves out what does not suit %j', async (text, isUnfit) => {
  expect(exercisesOn(await startChat().send(text)).filter(isUnfit)).toEqual([]);
});
