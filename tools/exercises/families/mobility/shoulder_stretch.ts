import {
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  SHOULDERS_CREEP_UP,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { type Key } from '../../poses';

const HELD_ACROSS: Key = {
  armL: { hand: 'open', raise: 84, plane: -24, elbow: 6, roll: -50 },
  armR: {
    hand: 'cupped',
    from: 'otherElbow',
    to: [-5, 3, 3],
    pole: [0.3, -1, 0.4],
    palm: [-0.5, 0.2, -0.85],
    fingers: [-0.4, 1, 0.45],
  },
};

export const family: FamilySource = {
  name: 'Shoulder stretch',
  summary: 'A held stretch that draws your arm across your body to lengthen the back of your shoulder.',
  feel: 'You should feel it behind your shoulder and around the shoulder blade, with no pinch in front.',
  cues: ['Keep the shoulder down.', 'Keep your chest facing forward.', 'Ease the arm across.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your trunk turns with your arm.',
      fix: 'Keep your chest square so the stretch stays in the shoulder.',
      words: ['twisting', 'feel nothing'],
    },
    SHOULDERS_CREEP_UP,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['rearDelts', 'sideDelts'],
    secondaryMuscles: ['upperBack', 'rotatorCuff'],
    position: 'standing',
    loads: [],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Cross-Body Shoulder Stretch',
      aliases: ['shoulder stretch', 'cross-arm stretch', 'rear delt stretch'],
      staple: 3,
      steps: [
        'Stand tall and bring one straight arm across your chest.',
        'Use your other arm to draw it closer, pressing just above the elbow.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        HELD_ACROSS,
        [
          {},
          {
            protract: 8,
            armL: { plane: -64, roll: -80 },
            armR: { to: [-3, 3, 4], palm: [-0.35, 0.2, -1], fingers: [-0.3, 1, 0.3] },
          },
        ],
        [34, 10],
        { tint: 'L' },
      ),
    },
  ],
};
