import type { FamilySource } from '../../family';
import { lateralStepUp, lowStepUp, stepUp, stepUpToKneeDrive } from '../../motions/legs/steps';
import {
  BAR_ON_BACK,
  DUMBBELLS_AT_SIDES,
  FRONT_KNEE_CAVES,
  KETTLEBELL_AT_CHEST,
  SWITCH_SIDES,
} from '../../wording/legs';

const FOOT_UP = 'Face a sturdy step below knee height and put one whole foot on it.';
const RISE = 'Push through that foot until you stand tall on the step.';
const LOWER = 'Lower the trailing foot slowly back to the floor.';

export const family: FamilySource = {
  name: 'Step-up',
  summary:
    'You put one foot on a raised surface and lift yourself with that leg. The height of the step sets how hard it is.',
  feel: 'In the thigh and glute of the leg on the step, not the calf of the leg on the floor.',
  cues: [
    'Push through the top foot and lower slowly.',
    'Keep your whole foot on the step.',
    'Stand fully tall at the top.',
  ],
  breathing: 'Breathe out as you step up and in as you come down.',
  faults: [
    {
      sign: 'You spring off your bottom foot.',
      fix: 'Lean forward until your weight is over the top foot before you rise. Use a lower step if you still need the push.',
      words: ['push off', 'bounce', 'calf', 'cheat', "can't feel glutes"],
    },
    FRONT_KNEE_CAVES,
    {
      sign: 'You drop on the way down.',
      fix: 'Keep your weight on the top leg and take two seconds to reach the floor.',
      words: ['land hard', 'thud', 'fall', 'lose balance'],
    },
    {
      sign: 'Your knee aches.',
      fix: 'Use a lower step and keep your heel down. Stop if the pain is sharp or keeps building.',
      words: ['knee hurts', 'knee pain', 'kneecap'],
    },
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Use a solid step that cannot tip or slide, no higher than your knee. A bottom stair is a good start.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'lunge',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['hamstrings', 'calves'],
    position: 'standing',
    loads: ['knee', 'hip', 'ankle'],
    traits: ['unsteady'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Step-Up',
      aliases: ['box step-up', 'bodyweight step-up'],
      steps: [FOOT_UP, RISE, LOWER, SWITCH_SIDES],
      easier: ['Wall-Supported Low Step-Up'],
      harder: ['Dumbbell Step-Up', 'Step-Up to Knee Drive'],
      substitutes: ['Reverse Lunge', 'Split Squat'],
      motion: stepUp('none'),
    },
    {
      name: 'Wall-Supported Low Step-Up',
      aliases: ['low step-up', 'stair step-up', 'supported step-up'],
      traits: [],
      loads: ['knee'],
      steps: [
        'Stand at a low step or bottom stair with one hand on the wall, and put one whole foot on it.',
        RISE,
        LOWER,
        SWITCH_SIDES,
      ],
      motion: lowStepUp,
    },
    {
      name: 'Step-Up to Knee Drive',
      aliases: ['step-up with knee raise'],
      level: 2,
      secondaryMuscles: ['hipFlexors', 'calves'],
      steps: [FOOT_UP, 'Stand up on that leg and lift your other knee to hip height.', LOWER, SWITCH_SIDES],
      motion: stepUpToKneeDrive,
    },
    {
      name: 'Lateral Step-Up',
      aliases: ['side step-up'],
      secondaryMuscles: ['abductors', 'adductors'],
      steps: [
        'Stand beside a sturdy step and put the nearer foot on it, leaving room for the other.',
        RISE,
        LOWER,
        SWITCH_SIDES,
      ],
      motion: lateralStepUp,
    },
    {
      name: 'Dumbbell Step-Up',
      aliases: ['weighted step-up', 'db step-up'],
      implement: 'dumbbell',
      level: 2,
      steps: [DUMBBELLS_AT_SIDES, FOOT_UP, RISE, LOWER, SWITCH_SIDES],
      motion: stepUp('dumbbells'),
    },
    {
      name: 'Kettlebell Step-Up',
      aliases: ['goblet step-up'],
      implement: 'kettlebell',
      level: 2,
      steps: [KETTLEBELL_AT_CHEST, FOOT_UP, RISE, LOWER, SWITCH_SIDES],
      motion: stepUp('kettlebellGoblet'),
    },
    {
      name: 'Barbell Step-Up',
      implement: 'barbell',
      level: 3,
      staple: 1,
      loads: ['knee', 'hip', 'ankle', 'lowBack', 'neck'],
      steps: [BAR_ON_BACK, FOOT_UP, RISE, LOWER, SWITCH_SIDES],
      motion: stepUp('barbell'),
    },
  ],
};
