import type { FamilySource } from '../../family';
import { trapBarDeadlift } from '../../motions/legs/hinges';
import { GRIP_GIVES_OUT, KNEES_CAVE, LEANS_BACK_AT_TOP } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Trap bar deadlift',
  summary:
    'A deadlift from inside a six-sided bar with the handles at your sides. Your knees bend more and your trunk stays more upright than with a straight bar.',
  feel: 'In your thighs and glutes, with your back and grip holding firm.',
  cues: ['Push the floor away and stand tall.', 'Keep your back flat.', 'Keep your arms long.'],
  breathing: 'Breathe in and brace before each pull, and breathe out at the top.',
  faults: [
    {
      sign: 'Your lower back rounds or aches.',
      fix: 'Lower your hips, lift your chest and brace before you pull. Use the high handles or less weight.',
      words: ['back rounds', 'lower back hurts', 'back pain'],
    },
    {
      sign: 'The bar tips forward or back.',
      fix: 'Grip the very middle of the handles, in line with the plates.',
      words: ['bar tilts', 'swings', 'lopsided'],
    },
    KNEES_CAVE,
    LEANS_BACK_AT_TOP,
    GRIP_GIVES_OUT,
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Stand in the center, feet hip-width apart, with the middle of your feet in line with the plates.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'hinge',
    primaryMuscles: ['glutes', 'quads', 'hamstrings'],
    secondaryMuscles: ['lowerBack', 'traps', 'forearms'],
    position: 'standing',
    loads: ['lowBack', 'knee', 'hip'],
    traits: ['deepHipBend'],
    implement: 'barbell',
    alsoNeeds: ['trapBar'],
    level: 2,
  },
  variants: [
    {
      name: 'Trap Bar Deadlift',
      aliases: ['hex bar deadlift'],
      steps: [
        'Stand in the middle of the trap bar with your feet hip-width apart.',
        'Bend your hips and knees and grip the handles with a flat back.',
        'Push through your feet and stand tall.',
        'Lower the bar to the floor the same way.',
      ],
      motion: trapBarDeadlift,
    },
  ],
};
