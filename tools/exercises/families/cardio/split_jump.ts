import type { FamilySource } from '../../family';
import { jumpLunge } from '../../motions/cardio/jumps';
import { splitJack } from '../../motions/cardio/hops';
import { KNEES_CAVE, LANDS_HARD, OUT_OF_BREATH, WOBBLES } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Split jump',
  summary: 'Jumping from a split stance and changing legs in the air.',
  feel: 'In your thighs, glutes and calves, and in your breathing.',
  cues: ['Land softly on both feet at once.', 'Keep your chest up.', 'Keep your feet hip-width apart.'],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [LANDS_HARD, KNEES_CAVE, WOBBLES, OUT_OF_BREATH],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'jump',
    position: 'standing',
    loads: ['knee', 'ankle', 'hip'],
    impact: 'high',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['calves', 'hamstrings'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Jump Lunge',
      aliases: ['jumping lunge', 'split squat jump', 'plyo lunge', 'lunge jump'],
      level: 3,
      traits: ['explosive', 'unsteady'],
      easier: ['Split Jack', 'Jump Squat'],
      steps: [
        'Start in a lunge with both knees bent.',
        'Jump straight up and switch legs in the air.',
        'Land softly in a lunge on the other side.',
      ],
      motion: jumpLunge,
    },
    {
      name: 'Split Jack',
      aliases: ['scissor jump', 'cross-country skier', 'spotty dog'],
      pattern: 'cardioDrill',
      primaryMuscles: ['calves', 'quads'],
      secondaryMuscles: ['frontDelts', 'glutes'],
      steps: [
        'Stand with one foot a short step ahead and the opposite arm forward.',
        'Hop and switch your feet and arms.',
        'Keep switching, with your knees soft.',
      ],
      motion: splitJack,
    },
  ],
};
