import type { FamilySource } from '../../family';
import { barbellHighPull } from '../../motions/cardio/barbellLifts';
import { sumoHighPull } from '../../motions/cardio/bellLifts';
import { BACK_ROUNDS, PULLS_WITH_ARMS, WEIGHT_SWINGS_OUT } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'High pull',
  summary:
    'A fast drive of the hips that floats a weight to chest height, with the elbows leading. It is the pull of a clean without the catch.',
  feel: 'In your glutes, hamstrings and the top of your shoulders.',
  cues: ['Hips first, then elbows.', 'Keep your elbows above your hands.', 'Keep the weight close.'],
  breathing: 'Breathe in and brace before each pull, and breathe out once you are standing.',
  faults: [
    PULLS_WITH_ARMS,
    BACK_ROUNDS,
    WEIGHT_SWINGS_OUT,
    {
      sign: 'Your shoulders pinch at the top.',
      fix: 'Stop at the lower chest, and let your hips do more.',
      words: ['shoulder hurts', 'impingement'],
    },
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'olympicLift',
    position: 'standing',
    impact: 'low',
    primaryMuscles: ['traps', 'glutes'],
    secondaryMuscles: ['sideDelts', 'hamstrings', 'quads'],
    loads: ['lowBack', 'knee', 'hip', 'shoulder', 'wrist', 'neck'],
    traits: ['explosive'],
    level: 2,
  },
  variants: [
    {
      name: 'Barbell High Pull',
      aliases: ['high pull', 'hang high pull'],
      implement: 'barbell',
      level: 3,
      steps: [
        'Hold the bar at your thighs, then hinge until it is just above your knees.',
        'Straighten your hips and knees fast, and shrug.',
        'Lead with your elbows as the bar rises to your chest.',
        'Lower it to your thighs with soft knees.',
      ],
      motion: barbellHighPull,
    },
    {
      name: 'Kettlebell Sumo High Pull',
      aliases: ['kettlebell high pull', 'sumo deadlift high pull', 'sdhp'],
      implement: 'kettlebell',
      pattern: 'conditioning',
      impact: 'none',
      steps: [
        'Stand wide over a kettlebell and grip it with both hands, back flat.',
        'Stand up fast.',
        'Lead with your elbows as the bell rises to your chest.',
        'Straighten your arms, then lower it to the floor.',
      ],
      motion: sumoHighPull,
    },
  ],
};
