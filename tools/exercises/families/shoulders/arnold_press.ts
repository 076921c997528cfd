import type { FamilySource } from '../../family';
import { arnoldPress } from '../../motions/shoulderPress';
import { LEANING_BACK, OVERHEAD_PINCH, PRESS_BREATHING } from '../../wording/pressing';

const PRESS_STEPS = [
  'Hold dumbbells in front of your shoulders with your palms facing you.',
  'Open your elbows and turn your palms forward as you press overhead.',
  'Reverse the turn as you lower, until your palms face you again.',
];

export const family: FamilySource = {
  name: 'Arnold press',
  summary:
    'A dumbbell overhead press that starts with your palms facing you and turns them forward on the way up. It has a longer range than an ordinary shoulder press.',
  feel: 'In the front and sides of your shoulders, as one smooth effort.',
  cues: [
    'Turn and press in one smooth motion.',
    'Start with your elbows in front of you.',
    'Keep your ribs down.',
  ],
  breathing: PRESS_BREATHING,
  faults: [
    {
      sign: 'The turn and the press become two jerky moves.',
      fix: 'Go lighter and start rising as soon as your elbows open, so your palms face forward by the time they pass your head.',
      words: ['jerky', 'when to rotate', 'awkward', 'dumbbells collide', 'timing'],
    },
    LEANING_BACK,
    OVERHEAD_PINCH,
  ],
  tips: [{ topic: 'setup', text: 'Use about three quarters of your usual shoulder press weight.' }],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['triceps'],
    position: 'seated',
    loads: ['shoulder', 'neck'],
    traits: ['overhead'],
    implement: 'dumbbell',
    level: 2,
  },
  variants: [
    {
      name: 'Seated Dumbbell Arnold Press',
      aliases: ['arnold press', 'dumbbell arnold press', 'arnie press'],
      needsBench: true,
      steps: ['Sit on a bench with the backrest nearly upright and your feet flat.', ...PRESS_STEPS],
      motion: arnoldPress('bench'),
    },
    {
      name: 'Standing Dumbbell Arnold Press',
      aliases: ['standing arnold press'],
      position: 'standing',
      steps: ['Stand with your feet hip-width apart and your stomach braced.', ...PRESS_STEPS],
      motion: arnoldPress('standing'),
    },
  ],
};
