import type { FamilySource } from '../../family';
import {
  bandReverseLunge,
  lungeToKneeDrive,
  reverseLunge,
  smithReverseLunge,
} from '../../motions/legs/lunges';
import {
  ALTERNATE_LEGS,
  BACK_KNEE_BANGS,
  BAR_ON_BACK,
  DUMBBELLS_AT_SIDES,
  FRONT_KNEE_ACHES,
  FRONT_KNEE_CAVES,
  HANDS_AT_CHEST,
  KETTLEBELL_AT_CHEST,
  LUNGE_WOBBLE,
  SMITH_BAR_ON_BACK,
  SWITCH_SIDES,
} from '../../wording/legs';

const STEP_BACK = 'Take a long step back and lower until your back knee is just above the floor.';
const RETURN = 'Push through your front foot and bring your feet together again.';

export const family: FamilySource = {
  name: 'Reverse lunge',
  summary:
    'You step backward into a lunge and return to standing. Your front foot never moves, so it is steadier and usually kinder to the knee than a forward lunge.',
  feel: 'In the glute and thigh of your front leg. The back leg mostly balances you.',
  cues: [
    'Step back, drop straight down and drive through your front foot.',
    'Keep your weight on your front leg.',
    'Keep your feet hip-width apart.',
  ],
  breathing: 'Breathe in as you step back and out as you stand.',
  faults: [
    LUNGE_WOBBLE,
    FRONT_KNEE_CAVES,
    FRONT_KNEE_ACHES,
    BACK_KNEE_BANGS,
    {
      sign: 'You feel it mostly in your back leg.',
      fix: 'Lean forward a little and land lightly on your back toes, then stand by pushing the floor away with your front foot.',
      words: ['back leg', 'push off back foot', "can't feel glutes", 'toes hurt'],
    },
  ],
  tips: [
    { topic: 'stance', text: 'Step back far enough that both knees reach about a right angle.' },
    {
      topic: 'range',
      text: 'Lower until your back knee is an inch or two above the floor, or as far as is comfortable.',
    },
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
      name: 'Reverse Lunge',
      aliases: ['backward lunge', 'step-back lunge', 'rear lunge'],
      staple: 3,
      steps: [HANDS_AT_CHEST, STEP_BACK, RETURN, ALTERNATE_LEGS],
      easier: ['Split Squat', 'Chair-Supported Split Squat'],
      harder: ['Walking Lunge', 'Bulgarian Split Squat', 'Dumbbell Reverse Lunge'],
      substitutes: ['Split Squat', 'Step-Up', 'Forward Lunge'],
      motion: reverseLunge('none'),
    },
    {
      name: 'Reverse Lunge to Knee Drive',
      aliases: ['lunge with knee drive', 'reverse lunge with knee lift'],
      level: 2,
      secondaryMuscles: ['hipFlexors', 'hamstrings'],
      steps: [
        HANDS_AT_CHEST,
        STEP_BACK,
        'Stand up on your front leg and lift the back knee to hip height in front of you.',
        SWITCH_SIDES,
      ],
      motion: lungeToKneeDrive,
    },
    {
      name: 'Dumbbell Reverse Lunge',
      aliases: ['db reverse lunge', 'dumbbell rear lunge'],
      implement: 'dumbbell',
      staple: 3,
      steps: [DUMBBELLS_AT_SIDES, STEP_BACK, RETURN, ALTERNATE_LEGS],
      easier: ['Reverse Lunge', 'Dumbbell Split Squat'],
      harder: ['Dumbbell Walking Lunge', 'Dumbbell Bulgarian Split Squat'],
      substitutes: ['Kettlebell Reverse Lunge', 'Dumbbell Step-Up', 'Reverse Lunge'],
      motion: reverseLunge('dumbbells'),
    },
    {
      name: 'Kettlebell Reverse Lunge',
      aliases: ['kettlebell lunge', 'goblet lunge', 'goblet reverse lunge'],
      implement: 'kettlebell',
      staple: 3,
      steps: [KETTLEBELL_AT_CHEST, STEP_BACK, RETURN, ALTERNATE_LEGS],
      easier: ['Reverse Lunge', 'Kettlebell Split Squat'],
      harder: ['Kettlebell Bulgarian Split Squat'],
      substitutes: ['Dumbbell Reverse Lunge', 'Kettlebell Step-Up', 'Reverse Lunge'],
      motion: reverseLunge('kettlebellGoblet'),
    },
    {
      name: 'Barbell Reverse Lunge',
      aliases: ['barbell rear lunge'],
      implement: 'barbell',
      level: 2,
      loads: ['knee', 'hip', 'ankle', 'lowBack', 'neck'],
      steps: [BAR_ON_BACK, STEP_BACK, RETURN, ALTERNATE_LEGS],
      motion: reverseLunge('barbell'),
    },
    {
      name: 'Smith Machine Reverse Lunge',
      aliases: ['smith lunge', 'smith machine lunge', 'smith reverse lunge'],
      implement: 'smith',
      level: 2,
      traits: [],
      loads: ['knee', 'hip', 'ankle', 'lowBack', 'neck'],
      steps: [
        SMITH_BAR_ON_BACK,
        'Set your feet hip-width apart, a little ahead of the bar.',
        STEP_BACK,
        RETURN,
        ALTERNATE_LEGS,
      ],
      motion: smithReverseLunge,
    },
    {
      name: 'Band Reverse Lunge',
      aliases: ['band lunge', 'resistance band lunge'],
      implement: 'band',
      level: 2,
      steps: [
        'Stand with one foot on the middle of a long band and hold an end at each shoulder.',
        'With the free leg, take a long step back and lower until that knee is just above the floor.',
        RETURN,
        SWITCH_SIDES,
      ],
      motion: bandReverseLunge,
    },
  ],
};
