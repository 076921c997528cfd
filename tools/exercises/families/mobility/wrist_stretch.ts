import {
  BREATHE_STRETCHING,
  HOLD_AND_RELEASE,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  SHOULDERS_CREEP_UP,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { type Key, merge } from '../../poses';

const ARM_OUT: Key = {
  twist: 12,
  neckTurn: -12,
  armL: { hand: 'open', raise: 76, plane: -28, elbow: 4, roll: -20 },
  armR: { from: 'otherGrip', pole: [0.6, -1, 0], turn: 10, wrist: -25 },
};

export const family: FamilySource = {
  name: 'Wrist stretch',
  summary: 'A held stretch in which one hand bends the other wrist to lengthen the muscles of your forearm.',
  feel: 'You should feel it along your forearm, and no pinch in the wrist.',
  cues: ['Use light pressure.', 'Keep your shoulders relaxed.', 'Ease in slowly.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You bend only your fingers.',
      fix: 'Spread the pressure over your whole hand so the bend comes from the wrist.',
      words: ['fingers hurt', 'feel nothing'],
    },
    SHOULDERS_CREEP_UP,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['forearms'],
    position: 'standing',
    loads: ['wrist'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Wrist Flexor Stretch',
      aliases: ['wrist stretch', 'forearm stretch'],
      steps: [
        'Hold one arm straight in front of you with your palm facing away and your fingers up.',
        'Use your other hand to ease the fingers and palm back toward you.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(ARM_OUT, { armR: { to: [0, 5, 2] } }),
        [
          { armL: { palm: [0, -0.7, 0.7], fingers: [0, 0.7, 0.7] } },
          { armL: { palm: [0, 0, 1], fingers: [0, 1, 0] } },
        ],
        [72, 8],
        { tint: 'L', closeUp: 'upper' },
      ),
    },
    {
      name: 'Wrist Extensor Stretch',
      aliases: ['forearm extensor stretch'],
      steps: [
        'Hold one arm straight in front of you, palm down, and let the hand drop.',
        'Use your other hand to ease the back of that hand toward you.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(ARM_OUT, { armR: { to: [0, 0, 7] } }),
        [
          { armL: { palm: [0, -0.6, -0.8], fingers: [0, -0.8, 0.6] } },
          { armL: { palm: [0, 0, -1], fingers: [0, -1, 0] } },
        ],
        [72, 8],
        { tint: 'L', closeUp: 'upper' },
      ),
    },
    {
      name: 'Prayer Stretch',
      aliases: ['prayer wrist stretch'],
      isOneSided: false,
      steps: [
        'Press your palms together in front of your chin, fingers up.',
        'Lower your hands and let your elbows spread, keeping your palms together.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        {
          arms: {
            hand: 'flat',
            from: 'sternum',
            palm: [-1, 0, 0],
            fingers: [0, 1, 0.45],
            pole: [1, -0.7, 0.2],
          },
        },
        [{ arms: { to: [0.3, 17, 17] } }, { arms: { to: [0.3, -4, 16] } }],
        [24, 6],
        { closeUp: 'upper' },
      ),
    },
  ],
};
