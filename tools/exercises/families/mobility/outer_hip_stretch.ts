import {
  BALANCE_GOES,
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { HANDS_ON_HIPS, merge } from '../../poses';

const CROSSED = merge(HANDS_ON_HIPS, {
  x: -2,
  y: 92.5,
  z: -6,
  legL: { at: [-12, 0, -17], out: 0 },
  legR: { at: [-8, 0, 8] },
  armL: { hand: 'open', raise: 168, plane: 90, roll: 80, elbow: 14, turn: 10 },
});

export const family: FamilySource = {
  name: 'Outer hip stretch',
  summary:
    'A held stretch that takes one leg across your midline to lengthen the outside of that hip and thigh.',
  feel: 'You should feel it along the outside of your hip.',
  cues: [
    'Keep your hips facing the same way as your chest.',
    'Keep the stretched leg long.',
    'Ease in slowly.',
  ],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You feel it only in your waist.',
      fix: 'Push the stretched hip out to the side before you lean.',
      words: ['feel nothing', 'only side'],
    },
    BALANCE_GOES,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['abductors'],
    secondaryMuscles: ['obliques', 'glutes'],
    position: 'standing',
    loads: ['hip'],
    traits: ['deepHipBend'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing IT Band Stretch',
      aliases: ['it band stretch', 'itb stretch', 'outer hip stretch', 'tfl stretch'],
      steps: [
        'Stand tall and cross one leg behind the other.',
        'Push the hip of the back leg out to its side, and reach that arm up and over the other way.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        CROSSED,
        [{}, { x: 7, y: 89.5, roll: -3, side: -26, armL: { raise: 176, elbow: 26 } }],
        [20, 6],
        { tint: 'L' },
      ),
    },
  ],
};
