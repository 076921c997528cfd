import {
  BALANCE_GOES,
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  STRETCH_HURTS,
} from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Shin stretch',
  summary: 'A held stretch with your toes pointed, which lengthens the front of your ankle and shin.',
  feel: 'You should feel it across the top of your foot and up your shin.',
  cues: ['Point your foot straight back.', 'Use light pressure.', 'Stay tall.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your foot cramps.',
      fix: 'Come out, pull your toes up for a moment and try again more gently.',
      words: ['cramp', 'arch cramps'],
    },
    BALANCE_GOES,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['shins'],
    position: 'standing',
    loads: ['ankle'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Shin Stretch',
      aliases: ['shin stretch', 'ankle stretch', 'tibialis stretch', 'toe drag stretch'],
      steps: [
        "Stand with one hand on a wall and rest the tops of one foot's toes on the floor behind you.",
        'Bend both knees a little to ease the front of that ankle forward.',
        HOLD_AND_SWITCH,
      ],
    },
  ],
};
