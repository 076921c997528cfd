import {
  BALANCE_GOES,
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold, palmOnSideWall } from '../../motions/floorWork';
import { type Key } from '../../poses';

const TOES_DOWN: Key = {
  x: -6,
  legR: { at: [10, 0, 0] },
  legL: { at: [12, 3, -52], out: 0, toes: 0 },
  hold: { soleL: 0 },
  free: ['legL.at.1'],
  armR: palmOnSideWall([64, 128, 12]),
};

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
      motion: easedHold(
        TOES_DOWN,
        [
          { y: 95, legL: { heel: 105 } },
          { y: 86, z: -6, pitch: 5, legL: { heel: 122 } },
        ],
        [72, 6],
        { tint: 'L', props: [{ kind: 'wall', x: -64 }] },
      ),
    },
  ],
};
