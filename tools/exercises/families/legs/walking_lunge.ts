import type { FamilySource } from '../../family';
import { walkingLunge } from '../../motions/legs/lunges';
import {
  BACK_KNEE_BANGS,
  BAR_ON_BACK,
  DUMBBELLS_AT_SIDES,
  FRONT_HEEL_LIFTS,
  FRONT_KNEE_ACHES,
  FRONT_KNEE_CAVES,
  GRIP_GIVES_OUT,
  HANDS_AT_CHEST,
  LUNGE_WOBBLE,
  LUNGE_LEAN,
  WEIGHT_ON_FRONT_LEG,
} from '../../wording/legs';

const STEP_AND_LOWER = 'Take a long step forward and lower until your back knee is just above the floor.';
const STEP_THROUGH = 'Push through your front foot and bring your back leg through into the next lunge.';
const KEEP_WALKING = 'Keep moving forward, changing legs with each step.';

export const family: FamilySource = {
  name: 'Walking lunge',
  summary:
    'You lunge forward and rise straight into the next step, traveling across the floor. Unlike a forward lunge, you never push back to the start.',
  feel: 'In the thigh and glute of your front leg. Your breathing will pick up as well.',
  cues: [
    'Step long, lower softly and drive up through your front foot.',
    'Keep your feet on two tracks.',
    'Keep your trunk tall.',
  ],
  breathing: 'Breathe in as you lower and out as you rise into the next step.',
  faults: [
    LUNGE_WOBBLE,
    FRONT_KNEE_CAVES,
    FRONT_KNEE_ACHES,
    FRONT_HEEL_LIFTS,
    BACK_KNEE_BANGS,
    GRIP_GIVES_OUT,
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Step far enough that both knees reach about a right angle. Bring your feet together between steps if you need to steady yourself.',
    },
    { topic: 'range', text: 'Lower until your back knee is an inch or two above the floor.' },
    { topic: 'setup', text: 'Clear a path of at least six long steps, and turn around standing tall.' },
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
    traits: ['unsteady', 'travels'],
    isOneSided: true,
    level: 2,
  },
  variants: [
    {
      name: 'Walking Lunge',
      aliases: ['bodyweight walking lunge', 'traveling lunge', 'lunge walk'],
      steps: [HANDS_AT_CHEST, STEP_AND_LOWER, STEP_THROUGH, KEEP_WALKING],
      motion: walkingLunge('none'),
    },
    {
      name: 'Dumbbell Walking Lunge',
      aliases: ['db walking lunge', 'weighted walking lunge'],
      implement: 'dumbbell',
      staple: 3,
      steps: [DUMBBELLS_AT_SIDES, STEP_AND_LOWER, STEP_THROUGH, KEEP_WALKING],
      easier: ['Walking Lunge', 'Dumbbell Reverse Lunge', 'Dumbbell Split Squat'],
      harder: ['Dumbbell Bulgarian Split Squat', 'Barbell Walking Lunge'],
      substitutes: ['Dumbbell Reverse Lunge', 'Dumbbell Step-Up', 'Bulgarian Split Squat', 'Walking Lunge'],
      motion: walkingLunge('dumbbells'),
    },
    {
      name: 'Barbell Walking Lunge',
      implement: 'barbell',
      level: 3,
      staple: 1,
      loads: ['knee', 'hip', 'ankle', 'lowBack', 'neck'],
      steps: [BAR_ON_BACK, STEP_AND_LOWER, STEP_THROUGH, KEEP_WALKING],
      motion: walkingLunge('barbell'),
    },
  ],
};
