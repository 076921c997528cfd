import type { FamilySource } from '../../family';
import { dumbbellSnatch, kettlebellSnatch } from '../../motions/cardio/bellLifts';
import { powerSnatch } from '../../motions/cardio/barbellLifts';
import { BACK_ROUNDS, PULLS_WITH_ARMS, WEIGHT_SWINGS_OUT } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Snatch',
  summary:
    'One fast pull that takes a weight from below the hips to a straight arm overhead, with no stop at the shoulder.',
  feel: 'In your glutes, hamstrings, upper back and shoulders.',
  cues: [
    'Drive with your hips, then punch up.',
    'Keep the weight close.',
    'Finish with the weight over your shoulder.',
  ],
  breathing: 'Breathe in and brace before each pull, and breathe out once you are standing.',
  faults: [
    PULLS_WITH_ARMS,
    BACK_ROUNDS,
    WEIGHT_SWINGS_OUT,
    {
      sign: 'You have to press the weight out at the top.',
      fix: 'Go lighter, drive harder with your hips and straighten your arm as the weight floats.',
      words: ['press out', 'soft elbow', 'shoulder hurts', 'wobbles overhead'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'You need to hold the weight overhead comfortably first. Learn it light, ideally with a coach, with clear space around you.',
    },
  ],
  tags: {
    category: 'cardio',
    pattern: 'olympicLift',
    position: 'standing',
    impact: 'low',
    primaryMuscles: ['glutes', 'hamstrings', 'frontDelts'],
    secondaryMuscles: ['quads', 'traps', 'lowerBack'],
    loads: ['lowBack', 'knee', 'hip', 'shoulder', 'wrist', 'elbow', 'neck'],
    traits: ['explosive', 'overhead'],
    level: 3,
  },
  variants: [
    {
      name: 'Dumbbell Snatch',
      aliases: ['one-arm dumbbell snatch', 'dumbbell power snatch'],
      implement: 'dumbbell',
      level: 2,
      isOneSided: true,
      steps: [
        'Squat with a flat back and grip a dumbbell between your feet with one hand.',
        'Stand up fast, pulling it close to your body with a high elbow.',
        'Punch it overhead as you dip under it, then stand.',
        'Lower it with control. Change sides halfway.',
      ],
      motion: dumbbellSnatch,
    },
    {
      name: 'Kettlebell Snatch',
      implement: 'kettlebell',
      isOneSided: true,
      impact: 'none',
      steps: [
        'Hold a kettlebell in one hand and hike it back between your legs.',
        'Snap your hips forward and guide it up close to your body.',
        'Punch your hand through so that it settles on your forearm overhead.',
        'Let it fall into the next backswing. Change sides halfway.',
      ],
      motion: kettlebellSnatch,
    },
    {
      name: 'Barbell Power Snatch',
      aliases: ['snatch', 'power snatch', 'barbell snatch'],
      implement: 'barbell',
      staple: 1,
      steps: [
        'Take a very wide grip on the bar, with your hips low and your back flat.',
        'Lift it past your knees.',
        'Straighten your hips and knees fast, and shrug.',
        'Dip under and catch it overhead on straight arms.',
        'Stand, then lower it to your thighs and to the floor.',
      ],
      motion: powerSnatch,
    },
  ],
};
