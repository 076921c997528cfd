import type { FamilySource } from '../../family';
import { forwardLunge } from '../../motions/legs/lunges';
import {
  ALTERNATE_LEGS,
  BACK_KNEE_BANGS,
  BAR_ON_BACK,
  DUMBBELLS_AT_SIDES,
  FRONT_HEEL_LIFTS,
  FRONT_KNEE_ACHES,
  FRONT_KNEE_CAVES,
  HANDS_AT_CHEST,
  LUNGE_WOBBLE,
  LUNGE_LEAN,
  WEIGHT_ON_FRONT_LEG,
} from '../../wording/legs';

const STEP_AND_LOWER = 'Take a long step forward and lower until your back knee is just above the floor.';
const PUSH_BACK = 'Push off your front foot to return to standing.';

export const family: FamilySource = {
  name: 'Forward lunge',
  summary:
    'You step forward, lower until both knees are bent to about a right angle, and push back to where you started. Braking the step makes it harder on the front knee than a reverse lunge.',
  feel: 'In the thigh and glute of your front leg, with some stretch at the front of your back hip.',
  cues: [
    'Take a long step, drop straight down and push back.',
    'Keep your front heel planted.',
    'Keep your feet hip-width apart.',
  ],
  breathing: 'Breathe in as you step and lower, and out as you push back.',
  faults: [FRONT_KNEE_CAVES, FRONT_KNEE_ACHES, LUNGE_WOBBLE, FRONT_HEEL_LIFTS, BACK_KNEE_BANGS],
  tips: [
    {
      topic: 'stance',
      text: 'Step far enough that both knees reach about a right angle. A longer step uses more glute, a shorter one more quad.',
    },
    {
      topic: 'range',
      text: 'Lower until your back knee is an inch or two above the floor. Your front knee may pass your toes if the heel stays down.',
    },
    WEIGHT_ON_FRONT_LEG,
    LUNGE_LEAN,
  ],
  tags: {
    category: 'legs',
    pattern: 'lunge',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings'],
    position: 'standing',
    loads: ['knee', 'hip', 'ankle'],
    traits: ['unsteady'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Forward Lunge',
      aliases: ['lunge', 'bodyweight lunge', 'front lunge', 'alternating lunge'],
      steps: [HANDS_AT_CHEST, STEP_AND_LOWER, PUSH_BACK, ALTERNATE_LEGS],
      easier: ['Reverse Lunge', 'Split Squat'],
      harder: ['Walking Lunge', 'Dumbbell Lunge'],
      substitutes: ['Reverse Lunge', 'Step-Up', 'Split Squat'],
      motion: forwardLunge('none'),
    },
    {
      name: 'Dumbbell Lunge',
      aliases: ['dumbbell forward lunge', 'db lunge', 'weighted lunge'],
      implement: 'dumbbell',
      level: 2,
      steps: [DUMBBELLS_AT_SIDES, STEP_AND_LOWER, PUSH_BACK, ALTERNATE_LEGS],
      motion: forwardLunge('dumbbells'),
    },
    {
      name: 'Barbell Lunge',
      aliases: ['barbell forward lunge'],
      implement: 'barbell',
      level: 2,
      loads: ['knee', 'hip', 'ankle', 'lowBack', 'neck'],
      steps: [BAR_ON_BACK, STEP_AND_LOWER, PUSH_BACK, ALTERNATE_LEGS],
      motion: forwardLunge('barbell'),
    },
  ],
};
