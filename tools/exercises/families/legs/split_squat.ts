import type { FamilySource } from '../../family';
import { splitSquat } from '../../motions/legs/lunges';
import {
  BACK_KNEE_BANGS,
  BAR_ON_BACK,
  DUMBBELLS_AT_SIDES,
  FRONT_HEEL_LIFTS,
  FRONT_KNEE_ACHES,
  FRONT_KNEE_CAVES,
  KETTLEBELL_AT_CHEST,
  LUNGE_WOBBLE,
  SMITH_BAR_ON_BACK,
  SWITCH_SIDES,
  LUNGE_LEAN,
  WEIGHT_ON_FRONT_LEG,
} from '../../wording/legs';

const STRIDE = 'Stand in a long stride with your front foot flat and your back heel lifted.';
const LOWER = 'Bend both knees and lower until your back knee is just above the floor.';
const RISE = 'Push through your front foot to rise, leaving your feet where they are.';

export const family: FamilySource = {
  name: 'Split squat',
  summary:
    'You stand in a long stride and move straight down and up. Unlike a lunge, your feet stay put, so it is easier to balance.',
  feel: 'In the thigh and glute of your front leg, with a stretch at the front of your back hip.',
  cues: [
    'Drop straight down and push through your front foot.',
    'Keep your back heel lifted.',
    'Keep your feet hip-width apart.',
  ],
  breathing: 'Breathe in as you lower and out as you rise.',
  faults: [LUNGE_WOBBLE, FRONT_KNEE_CAVES, FRONT_HEEL_LIFTS, FRONT_KNEE_ACHES, BACK_KNEE_BANGS],
  tips: [
    {
      topic: 'stance',
      text: 'To find your stride, kneel on one knee with both knees at right angles, tuck your back toes and stand up from there.',
    },
    {
      topic: 'range',
      text: 'Lower until your back knee is an inch or two above the floor, or as far as is comfortable.',
    },
    WEIGHT_ON_FRONT_LEG,
    LUNGE_LEAN,
  ],
  tags: {
    category: 'legs',
    pattern: 'lunge',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors'],
    position: 'standing',
    loads: ['knee', 'hip'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Split Squat',
      aliases: ['static lunge', 'stationary lunge', 'bodyweight split squat'],
      staple: 3,
      steps: [STRIDE, LOWER, RISE, SWITCH_SIDES],
      easier: ['Chair-Supported Split Squat', 'Bodyweight Squat'],
      harder: ['Reverse Lunge', 'Bulgarian Split Squat', 'Dumbbell Split Squat'],
      substitutes: ['Reverse Lunge', 'Step-Up'],
      motion: splitSquat('hips'),
    },
    {
      name: 'Chair-Supported Split Squat',
      aliases: ['supported lunge', 'assisted lunge', 'assisted split squat'],
      steps: [
        'Stand beside a sturdy chair with one hand on its back.',
        STRIDE,
        'Bend both knees and lower as far as is comfortable.',
        RISE,
        SWITCH_SIDES,
      ],
      motion: splitSquat('besideChair'),
    },
    {
      name: 'Dumbbell Split Squat',
      aliases: ['db split squat', 'dumbbell static lunge'],
      implement: 'dumbbell',
      steps: [DUMBBELLS_AT_SIDES, STRIDE, LOWER, RISE, SWITCH_SIDES],
      motion: splitSquat('dumbbells'),
    },
    {
      name: 'Kettlebell Split Squat',
      aliases: ['goblet split squat'],
      implement: 'kettlebell',
      steps: [KETTLEBELL_AT_CHEST, STRIDE, LOWER, RISE, SWITCH_SIDES],
      motion: splitSquat('kettlebellGoblet'),
    },
    {
      name: 'Barbell Split Squat',
      aliases: ['barbell static lunge'],
      implement: 'barbell',
      level: 2,
      loads: ['knee', 'hip', 'lowBack', 'neck'],
      steps: [BAR_ON_BACK, STRIDE, LOWER, RISE, SWITCH_SIDES],
      motion: splitSquat('barbell'),
    },
    {
      name: 'Smith Machine Split Squat',
      aliases: ['smith split squat'],
      implement: 'smith',
      staple: 3,
      loads: ['knee', 'hip', 'lowBack', 'neck'],
      steps: [
        SMITH_BAR_ON_BACK,
        'Take a long stride with your hips under the bar and your back heel lifted.',
        LOWER,
        RISE,
        SWITCH_SIDES,
      ],
      easier: ['Split Squat'],
      harder: ['Smith Machine Bulgarian Split Squat'],
      substitutes: ['Dumbbell Split Squat', 'Smith Machine Reverse Lunge'],
      motion: splitSquat('smith'),
    },
    {
      name: 'Band Split Squat',
      aliases: ['banded split squat', 'band static lunge'],
      implement: 'band',
      staple: 3,
      steps: [
        'Put your front foot on the middle of a long band and hold an end at each shoulder.',
        STRIDE,
        LOWER,
        RISE,
        SWITCH_SIDES,
      ],
      easier: ['Split Squat'],
      harder: ['Band Reverse Lunge'],
      substitutes: ['Dumbbell Split Squat', 'Split Squat'],
      motion: splitSquat('bandUnderLeft'),
    },
    {
      name: 'Dumbbell Front-Foot-Elevated Split Squat',
      aliases: ['front-foot-elevated split squat', 'ffess', 'deficit split squat'],
      implement: 'dumbbell',
      level: 2,
      staple: 1,
      traits: ['deepHipBend'],
      steps: [
        DUMBBELLS_AT_SIDES,
        'Take a long stride with your whole front foot on a low step.',
        LOWER,
        RISE,
        SWITCH_SIDES,
      ],
      motion: splitSquat('dumbbells', 12),
    },
  ],
};
