import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Downward dog',
  summary:
    'An upside-down V on your hands and feet that stretches the backs of your legs and opens your shoulders.',
  feel: 'You should feel your calves, hamstrings and the sides of your back lengthen.',
  cues: ['Push your hips up and back.', 'Keep your back long.', 'Press through your whole hand.'],
  breathing: 'Breathe slowly and evenly.',
  faults: [
    {
      sign: 'Your back rounds.',
      fix: 'Bend your knees and push your chest toward your thighs. A long back matters more than straight legs.',
      words: ['back rounds', 'tight hamstrings'],
    },
    {
      sign: 'Your heels do not reach the floor.',
      fix: 'They do not have to. Let them sink as far as they go.',
      words: ['heels up', 'tight calves'],
    },
    {
      sign: 'Your wrists hurt or your hands slip.',
      fix: 'Spread your fingers and shift weight back toward your feet, or use the wall lat stretch instead.',
      words: ['wrists hurt', 'slipping', 'shoulders tire'],
    },
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['hamstrings', 'calves'],
    secondaryMuscles: ['lats'],
    position: 'plank',
    loads: ['wrist', 'shoulder'],
    traits: ['overhead', 'deepHipBend'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Downward Dog',
      aliases: ['downward-facing dog', 'down dog'],
      staple: 3,
      steps: [
        'Start in a high plank with your hands shoulder-width apart.',
        'Push your hips up and back until your arms and back make one line.',
        'Let your heels sink toward the floor and hold.',
      ],
    },
    {
      name: 'Plank to Downward Dog',
      aliases: ['downward dog to plank'],
      pattern: 'dynamicMobility',
      isTimed: false,
      secondaryMuscles: ['lats', 'abs'],
      steps: [
        'Start in a high plank with your hands shoulder-width apart.',
        'Push your hips up and back and let your heels sink.',
        'Glide forward to the plank again and repeat.',
      ],
    },
  ],
};
