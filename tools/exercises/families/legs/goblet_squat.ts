import type { FamilySource } from '../../family';
import { heelsRaisedSquat, squat } from '../../motions/legs/squats';
import {
  BUTT_WINK,
  HEELS_LIFT,
  KETTLEBELL_AT_CHEST,
  KNEES_CAVE,
  SQUAT_DOWN,
  SQUAT_KNEES_ACHE,
  SQUAT_STANCE,
  SQUAT_UP,
} from '../../wording/legs';

const CUP_DUMBBELL = 'Hold one dumbbell upright against your chest, cupping its top end in both hands.';

export const family: FamilySource = {
  name: 'Goblet squat',
  summary:
    'You squat holding one weight in front of your chest. It acts as a counterweight, which keeps you upright and makes depth easier than with a bar on your back.',
  feel: 'In the front of your thighs and your glutes, with your stomach and upper back holding you tall.',
  cues: [
    'Keep the weight at your chest and sit between your knees.',
    'Keep your elbows pointing down.',
    'Push through your whole foot.',
  ],
  breathing: 'Breathe in and brace before you go down, and breathe out as you stand.',
  faults: [
    {
      sign: 'The weight pulls you forward.',
      fix: 'Hold it against your breastbone with your elbows tucked under it. If your upper back still rounds, go lighter.',
      words: ['lean forward', 'fall forward', 'upper back rounds', 'weight drifts', 'chest drops'],
    },
    KNEES_CAVE,
    HEELS_LIFT,
    BUTT_WINK,
    SQUAT_KNEES_ACHE,
    {
      sign: 'Your arms tire before your legs.',
      fix: 'Rest the weight against your chest and stack your forearms under it. When it is too heavy to hold, move on to split squats or a barbell.',
      words: ['arms tire', 'feel it in my arms', 'biceps', 'wrists hurt', 'too heavy to hold'],
    },
  ],
  tips: [
    {
      topic: 'grip',
      text: 'Stand the dumbbell on end and cup its top head in both palms.',
      only: ['dumbbell'],
    },
    {
      topic: 'grip',
      text: 'Hold the kettlebell by the sides of its handle with the ball hanging below your hands.',
      only: ['kettlebell'],
    },
    {
      topic: 'stance',
      text: 'Stand about shoulder-width with your toes turned out a little, leaving room for your elbows between your knees.',
    },
    {
      topic: 'range',
      text: 'Go down until your thighs are level or your elbows reach the inside of your knees, as long as your heels stay down.',
    },
    {
      topic: 'path',
      text: 'Keep your torso nearly upright, with the weight against your chest and over the middle of your feet.',
    },
    { topic: 'tempo', text: 'Take about two seconds to go down and one to stand.' },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'abs'],
    position: 'standing',
    loads: ['knee', 'hip'],
    traits: ['deepHipBend'],
    implement: 'dumbbell',
  },
  variants: [
    {
      name: 'Goblet Squat',
      aliases: ['dumbbell goblet squat', 'db goblet squat', 'goblet'],
      staple: 3,
      steps: [CUP_DUMBBELL, SQUAT_STANCE, SQUAT_DOWN, SQUAT_UP],
      easier: ['Bodyweight Squat', 'Chair Squat'],
      harder: ['Dumbbell Front Squat', 'Barbell Back Squat'],
      substitutes: [
        'Kettlebell Goblet Squat',
        'Dumbbell Squat',
        'Barbell Back Squat',
        'Band Squat',
        'Bodyweight Squat',
      ],
      motion: squat('goblet', { lean: 26 }),
    },
    {
      name: 'Kettlebell Goblet Squat',
      aliases: ['kettlebell squat', 'kb squat', 'kb goblet squat'],
      implement: 'kettlebell',
      staple: 3,
      steps: [KETTLEBELL_AT_CHEST, SQUAT_STANCE, SQUAT_DOWN, SQUAT_UP],
      easier: ['Bodyweight Squat'],
      harder: ['Double Kettlebell Front Squat'],
      substitutes: ['Goblet Squat', 'Band Squat', 'Bodyweight Squat'],
      motion: squat('kettlebellGoblet', { lean: 26 }),
    },
    {
      name: 'Heels-Elevated Goblet Squat',
      aliases: ['cyclist squat', 'heel-raised squat'],
      level: 2,
      primaryMuscles: ['quads'],
      secondaryMuscles: ['glutes'],
      note: 'Stay upright and let your knees travel forward.',
      steps: [
        'Stand with your feet hip-width apart and your heels on a firm block about two inches high.',
        CUP_DUMBBELL,
        'Sit straight down, letting your knees travel well forward.',
        'Push through your feet and stand up tall.',
      ],
      motion: heelsRaisedSquat,
    },
  ],
};
