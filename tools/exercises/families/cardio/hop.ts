import type { FamilySource } from '../../family';
import { lateralHop, pogo, singleLegHop } from '../../motions/cardio/hops';
import { LANDS_HARD, SHINS_ACHE } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Hop',
  summary:
    'Small, quick bounces that come from the ankles more than the knees. It builds spring in the calves and feet.',
  feel: 'In your calves and feet.',
  cues: [
    'Bounce off the floor quickly and quietly.',
    'Stay on the balls of your feet.',
    'Keep your knees slightly bent.',
  ],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [
    LANDS_HARD,
    SHINS_ACHE,
    {
      sign: 'You sink into every landing.',
      fix: 'Hop lower and faster, keeping your ankles firm.',
      words: ['slow', 'heels drop', 'no spring'],
    },
  ],
  tips: [{ topic: 'safety', text: 'Start with short sets. Tendons adapt more slowly than muscles.' }],
  tags: {
    category: 'cardio',
    pattern: 'jump',
    position: 'standing',
    loads: ['knee', 'ankle', 'hip'],
    impact: 'high',
    primaryMuscles: ['calves'],
    secondaryMuscles: ['quads', 'shins'],
    traits: ['explosive'],
  },
  variants: [
    {
      name: 'Pogo Hop',
      aliases: ['pogo jump', 'ankle hop', 'pogo'],
      steps: [
        'Stand tall with your feet hip-width apart.',
        'Bounce straight up from your ankles.',
        'Leave the floor again as soon as you touch it.',
      ],
      motion: pogo,
    },
    {
      name: 'Lateral Hop',
      aliases: ['line hop', 'side-to-side hop', 'ski hop', 'lateral jump'],
      secondaryMuscles: ['quads', 'abductors'],
      steps: [
        'Stand with your feet together beside a line on the floor.',
        'Hop sideways over it with both feet.',
        'Hop straight back, and keep going.',
      ],
      motion: lateralHop,
    },
    {
      name: 'Single-Leg Hop',
      aliases: ['one-leg hop'],
      level: 3,
      staple: 1,
      isOneSided: true,
      traits: ['explosive', 'unsteady'],
      steps: [
        'Stand on one foot with the knee soft.',
        'Hop on the spot, keeping your hips level.',
        'Do half the time, then change feet.',
      ],
      motion: singleLegHop,
    },
  ],
};
