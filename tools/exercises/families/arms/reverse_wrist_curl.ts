import type { FamilySource } from '../../family';
import { reverseWristCurl } from '../../motions/forearms';

const REST = 'Rest your forearms on your thighs, palms down, with your wrists just past your knees.';
const LIFT = 'Let your hands drop, then lift your knuckles as high as you can.';

export const family: FamilySource = {
  name: 'Reverse wrist curl',
  summary:
    'With your palms down and forearms still, you lift the backs of your hands. It trains the top of the forearm, which is much weaker than the palm side.',
  feel: 'You should feel it along the top of your forearms, not at the bony outside of the elbow.',
  cues: ['Lift your knuckles and keep your forearms down.', 'Use a very light load.', 'Lower slowly.'],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    {
      sign: 'Your forearms lift.',
      fix: 'Press them into your thighs and go lighter.',
      words: ['elbows bend', 'cheating'],
    },
    {
      sign: 'Your wrist or outer elbow hurts.',
      fix: 'Cut the load and the range. Stop if the pain is sharp or lasts.',
      words: ['wrist pain', 'elbow pain', 'tendon'],
    },
    {
      sign: 'Your hands barely move.',
      fix: 'Use about half of your wrist curl weight, so that your knuckles rise above your forearms.',
      words: ['short reps', 'too heavy'],
    },
  ],
  tips: [],
  tags: {
    category: 'arms',
    pattern: 'forearm',
    primaryMuscles: ['forearms'],
    position: 'seated',
    loads: ['wrist', 'elbow'],
  },
  variants: [
    {
      name: 'Dumbbell Reverse Wrist Curl',
      aliases: ['reverse wrist curl', 'wrist extension'],
      implement: 'dumbbell',
      steps: ['Sit on a chair with a very light dumbbell in each hand.', REST, LIFT],
      motion: reverseWristCurl('dumbbell'),
    },
    {
      name: 'Barbell Reverse Wrist Curl',
      implement: 'barbell',
      staple: 1,
      steps: ['Sit on a chair holding a light barbell overhand.', REST, LIFT],
      motion: reverseWristCurl('barbell'),
    },
    {
      name: 'Band Reverse Wrist Curl',
      aliases: ['band wrist extension'],
      implement: 'band',
      steps: [
        'Sit on a chair with a light band under your feet, and grip it short on each side.',
        REST,
        LIFT,
      ],
      motion: reverseWristCurl('band'),
    },
  ],
};
