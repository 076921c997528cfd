import type { FamilySource } from '../../family';
import { bulgarianSplitSquat } from '../../motions/legs/lunges';
import {
  BAR_ON_BACK,
  DUMBBELLS_AT_SIDES,
  FRONT_HEEL_LIFTS,
  FRONT_KNEE_ACHES,
  FRONT_KNEE_CAVES,
  KETTLEBELL_AT_CHEST,
  LUNGE_WOBBLE,
  SMITH_BAR_ON_BACK,
  SWITCH_SIDES,
} from '../../wording/legs';

const FOOT_ON_CHAIR =
  'Stand a long stride in front of a sturdy chair or bench and rest the top of one foot on it.';
const FOOT_ON_BENCH = 'Rest the top of one foot on a bench a long stride behind you.';
const LOWER = 'Lower until your front thigh is about level with the floor.';
const RISE = 'Push through your front foot to rise.';

export const family: FamilySource = {
  name: 'Bulgarian split squat',
  summary:
    'A split squat with your back foot raised behind you. Nearly all of your weight goes on the front leg, through a deeper range.',
  feel: 'In the thigh and glute of your front leg, with a stretch down the front of your back thigh.',
  cues: [
    'Lower straight down with your weight on your front leg.',
    'Use your back foot only for balance.',
    'Lean forward a little from your hips.',
  ],
  breathing: 'Breathe in as you lower and out as you drive up.',
  faults: [
    LUNGE_WOBBLE,
    FRONT_KNEE_CAVES,
    FRONT_HEEL_LIFTS,
    FRONT_KNEE_ACHES,
    {
      sign: 'Your back hip pulls or your lower back arches.',
      fix: 'Use a lower support, bring your front foot in a little and lean forward with your ribs down.',
      words: ['back leg hurts', 'hip flexor', 'lower back hurts', 'arch', 'feel it in my back leg'],
    },
    {
      sign: 'Your back foot cramps or hurts.',
      fix: 'Rest the top of your foot on a folded towel and put less weight on it.',
      words: ['foot cramp', 'ankle hurts', 'toes hurt'],
    },
  ],
  tips: [
    { topic: 'setup', text: 'Use a support at knee height or lower that cannot slide.' },
    {
      topic: 'stance',
      text: 'Sit on the edge of the support and straighten one leg: where that heel lands is about where your front foot goes. A longer stance and more lean use more glute.',
    },
    {
      topic: 'range',
      text: 'Lower until your front thigh is about level and your back knee is a few inches from the floor.',
    },
    {
      topic: 'path',
      text: 'Lean your torso a little forward and travel straight down and up. The front leg takes nearly all of your weight.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'lunge',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors', 'hamstrings'],
    position: 'standing',
    loads: ['knee', 'hip', 'ankle'],
    traits: ['deepHipBend', 'unsteady'],
    isOneSided: true,
    level: 2,
  },
  variants: [
    {
      name: 'Bulgarian Split Squat',
      aliases: [
        'bulgarian',
        'bss',
        'rear-foot-elevated split squat',
        'rfess',
        'bulgarian squat',
        'bulgarian lunge',
      ],
      staple: 3,
      steps: [FOOT_ON_CHAIR, LOWER, RISE, SWITCH_SIDES],
      easier: ['Split Squat', 'Reverse Lunge'],
      harder: ['Dumbbell Bulgarian Split Squat', 'Skater Squat'],
      substitutes: ['Dumbbell Bulgarian Split Squat', 'Reverse Lunge', 'Step-Up'],
      motion: bulgarianSplitSquat('none'),
    },
    {
      name: 'Dumbbell Bulgarian Split Squat',
      aliases: ['db bulgarian split squat', 'weighted bulgarian split squat'],
      implement: 'dumbbell',
      steps: [DUMBBELLS_AT_SIDES, FOOT_ON_CHAIR, LOWER, RISE, SWITCH_SIDES],
      motion: bulgarianSplitSquat('dumbbells'),
    },
    {
      name: 'Kettlebell Bulgarian Split Squat',
      aliases: ['goblet bulgarian split squat'],
      implement: 'kettlebell',
      steps: [KETTLEBELL_AT_CHEST, FOOT_ON_CHAIR, LOWER, RISE, SWITCH_SIDES],
      motion: bulgarianSplitSquat('kettlebellGoblet'),
    },
    {
      name: 'Barbell Bulgarian Split Squat',
      implement: 'barbell',
      needsBench: true,
      level: 3,
      staple: 1,
      loads: ['knee', 'hip', 'ankle', 'lowBack', 'neck'],
      steps: [BAR_ON_BACK, FOOT_ON_BENCH, LOWER, RISE, SWITCH_SIDES],
      motion: bulgarianSplitSquat('barbell'),
    },
    {
      name: 'Smith Machine Bulgarian Split Squat',
      aliases: ['smith bulgarian split squat'],
      implement: 'smith',
      needsBench: true,
      traits: ['deepHipBend'],
      loads: ['knee', 'hip', 'ankle', 'lowBack', 'neck'],
      steps: [SMITH_BAR_ON_BACK, FOOT_ON_BENCH, LOWER, RISE, SWITCH_SIDES],
      motion: bulgarianSplitSquat('smith'),
    },
  ],
};
