import type { FamilySource } from '../../family';
import { fireHydrant } from '../../motions/legs/hips';
import { THIGH_BAND, withProps } from '../../motions/legs/shared';
import { ALL_FOURS_ACHE, LEG_SWINGS, LOOP_ABOVE_KNEES, ON_ALL_FOURS, SWITCH_SIDES } from '../../wording/legs';

const LIFT = 'Keeping the knee bent, lift one leg out to the side.';
const LOWER = 'Pause, then lower it slowly.';

export const family: FamilySource = {
  name: 'Fire hydrant',
  summary:
    'On all fours, you lift one bent leg out to the side. It works your outer hip while your trunk resists turning.',
  feel: 'In the side and back of the lifting hip.',
  cues: [
    'Lift your knee out to the side with your back level.',
    'Keep your elbows straight.',
    'Keep the knee bent.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    {
      sign: 'Your whole body tips away.',
      fix: 'Press evenly through both hands and lift only as high as your back stays level.',
      words: ['hips twist', 'lean', 'rotate'],
    },
    LEG_SWINGS,
    ALL_FOURS_ACHE,
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'hipAbduction',
    primaryMuscles: ['abductors', 'glutes'],
    secondaryMuscles: ['obliques'],
    position: 'allFours',
    loads: ['wrist', 'hip'],
    traits: ['kneels'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Fire Hydrant',
      aliases: ['hydrant', 'quadruped hip abduction', 'dirty dog'],
      steps: [ON_ALL_FOURS, LIFT, LOWER, SWITCH_SIDES],
      motion: fireHydrant(),
    },
    {
      name: 'Band Fire Hydrant',
      aliases: ['banded fire hydrant'],
      implement: 'band',
      steps: [LOOP_ABOVE_KNEES, ON_ALL_FOURS, LIFT, LOWER, SWITCH_SIDES],
      motion: withProps(fireHydrant(58), THIGH_BAND),
    },
  ],
};
