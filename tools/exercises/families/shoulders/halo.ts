import type { FamilySource } from '../../family';
import { halo } from '../../motions/shoulderRaise';
import { LEANING_BACK } from '../../wording/pressing';

const CIRCLE_STEPS = [
  'Circle it past one ear and behind your head, keeping it close.',
  'Bring it past the other ear and back to the front.',
  'Change direction halfway through the set.',
];

export const family: FamilySource = {
  name: 'Halo',
  summary:
    'You circle a light weight closely around your head with both hands. It takes the shoulders through a wide range while your trunk stays still, and makes a good warm-up.',
  feel: 'All around your shoulders and upper back, with your stomach braced.',
  cues: [
    'Move the weight around your head, not your head.',
    'Keep the circle tight and slow.',
    'Keep your ribs down.',
  ],
  breathing: 'Breathe steadily, about one breath for each circle.',
  faults: [
    {
      sign: 'You duck your head out of the way.',
      fix: 'Go lighter, look straight ahead and lift your elbows higher as the weight passes behind you.',
      words: ['hits my head', 'neck hurts', 'ducking', 'head moves'],
    },
    LEANING_BACK,
    {
      sign: 'Your shoulders catch behind your head.',
      fix: 'Make the circle higher and smaller, and stop if it hurts.',
      words: ['shoulder hurts', 'tight shoulders', 'pinch', 'clicking'],
    },
  ],
  tips: [],
  tags: {
    category: 'shoulders',
    pattern: 'rotatorCuff',
    primaryMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['rotatorCuff', 'triceps', 'traps'],
    position: 'standing',
    loads: ['shoulder', 'neck'],
    traits: ['overhead'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Kettlebell Halo',
      aliases: ['halo', 'kb halo'],
      implement: 'kettlebell',
      steps: [
        'Stand holding a light kettlebell upside down by the sides of its handle, in front of your chin.',
        ...CIRCLE_STEPS,
      ],
      motion: halo('kettlebell'),
    },
    {
      name: 'Dumbbell Halo',
      aliases: ['db halo'],
      implement: 'dumbbell',
      steps: ['Stand holding a light dumbbell by its ends in front of your chin.', ...CIRCLE_STEPS],
      motion: halo('dumbbell'),
    },
  ],
};
