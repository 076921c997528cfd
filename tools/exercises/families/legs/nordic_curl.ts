import type { FamilySource } from '../../family';
import { nordicCurl } from '../../motions/legs/knees';

export const family: FamilySource = {
  name: 'Nordic curl',
  summary:
    'Kneeling with your ankles held down, you lower your straight body forward as slowly as you can. It is one of the hardest hamstring exercises, and most of the work is in the lowering.',
  feel: 'Intensely in the backs of your thighs. Stop at any sharp pull.',
  cues: [
    'Fall as slowly as you can with your hips straight.',
    'Pull your heels up into the anchor.',
    'Keep your hands ready.',
  ],
  breathing: 'Breathe in at the top and out slowly as you lower.',
  faults: [
    {
      sign: 'You bend at the hips.',
      fix: 'Squeeze your glutes and use a shorter range that you can hold in a straight line.',
      words: ['hips bend', 'butt sticks out'],
    },
    {
      sign: 'You drop after a few inches.',
      fix: 'That is usual at first. Lower toward a raised surface, and build up with sliding leg curls.',
      words: ["can't do one", 'fall', 'too hard'],
    },
    {
      sign: 'Your knees hurt or your hamstrings cramp.',
      fix: 'Pad your knees well, warm up first and keep to three to five reps.',
      words: ['knee pain', 'cramp', 'sore'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Use an anchor that can hold your full weight. Begin with very few reps, because soreness can last for days.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'legCurl',
    primaryMuscles: ['hamstrings'],
    secondaryMuscles: ['glutes', 'calves'],
    position: 'kneeling',
    loads: ['knee', 'wrist'],
    traits: ['kneels'],
    level: 3,
  },
  variants: [
    {
      name: 'Nordic Hamstring Curl',
      aliases: ['nordic curl', 'nordic', 'russian leg curl', 'natural glute-ham raise'],
      steps: [
        'Kneel on padding with your ankles fixed under something solid.',
        'Keeping straight from knees to head, lean forward as slowly as you can.',
        'Catch yourself on your hands.',
        'Push off lightly and pull yourself upright with your hamstrings.',
      ],
      motion: nordicCurl,
    },
  ],
};
