import type { FamilySource } from '../../family';
import { goodMorning } from '../../motions/legs/hinges';
import {
  BAR_HURTS_NECK,
  BAR_ON_BACK,
  HINGE_BACK_ROUNDS,
  HINGE_BECOMES_SQUAT,
  SMITH_BAR_ON_BACK,
} from '../../wording/legs';

const BOW = 'With soft knees, push your hips back and tip your flat back toward level.';
const STAND = 'Drive your hips forward to stand tall.';

export const family: FamilySource = {
  name: 'Good morning',
  summary:
    'A hip hinge with your hands, and any load, up at your shoulders instead of hanging below you. The long lever makes a light load hard for your hamstrings and back.',
  feel: 'A stretch in your hamstrings, with your glutes and the muscles beside your spine working.',
  cues: [
    'Push your hips back and bow with a flat back.',
    'Keep your knees soft.',
    'Keep your neck in line with your spine.',
  ],
  breathing: 'Breathe in and brace at the top, and breathe out as you come up.',
  faults: [
    HINGE_BACK_ROUNDS,
    HINGE_BECOMES_SQUAT,
    {
      sign: 'Your lower back takes over.',
      fix: 'Go lighter, bow less far and start each rep by moving your hips back.',
      words: ['lower back hurts', 'feel it in my back', 'back pain'],
    },
    BAR_HURTS_NECK,
  ],
  tips: [
    {
      topic: 'range',
      text: 'Stop when your hamstrings are tight, and no lower than a trunk level with the floor.',
    },
    {
      topic: 'safety',
      text: 'Start with the empty bar and set the safety arms or stops just below your lowest position.',
      only: ['barbell', 'smith'],
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'hinge',
    primaryMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['lowerBack'],
    position: 'standing',
    loads: ['lowBack'],
  },
  variants: [
    {
      name: 'Barbell Good Morning',
      aliases: ['good morning'],
      implement: 'barbell',
      level: 2,
      loads: ['lowBack', 'neck'],
      steps: [BAR_ON_BACK, 'Set your feet hip-width apart and brace.', BOW, STAND],
      motion: goodMorning('barbell'),
    },
    {
      name: 'Bodyweight Good Morning',
      aliases: ['prisoner good morning'],
      steps: [
        'Stand with your feet hip-width apart and your fingers behind your head, elbows wide.',
        BOW,
        STAND,
      ],
      motion: goodMorning('prisoner'),
    },
    {
      name: 'Dumbbell Good Morning',
      aliases: ['goblet good morning'],
      implement: 'dumbbell',
      staple: 1,
      steps: [
        'Stand with your feet hip-width apart, holding one dumbbell upright against your chest with both hands.',
        BOW,
        STAND,
      ],
      motion: goodMorning('huggedDumbbell'),
    },
    {
      name: 'Band Good Morning',
      aliases: ['banded good morning'],
      implement: 'band',
      steps: [
        'Stand on a long band with your feet hip-width apart and hold an end at each shoulder.',
        BOW,
        STAND,
      ],
      motion: goodMorning('band'),
    },
    {
      name: 'Smith Machine Good Morning',
      aliases: ['smith good morning'],
      implement: 'smith',
      level: 2,
      staple: 1,
      loads: ['lowBack', 'neck'],
      steps: [SMITH_BAR_ON_BACK, 'Set your feet hip-width apart under the bar.', BOW, STAND],
      motion: goodMorning('smith'),
    },
  ],
};
