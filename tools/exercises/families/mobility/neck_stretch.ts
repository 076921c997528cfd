import { SIT_ON_CHAIR, STAND_TALL } from '../../wording/core';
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
import { type Key, merge, ON_CHAIR } from '../../poses';

const HAND_ON_HEAD: Key = {
  armL: { hand: 'open', from: 'crown', to: [-4, 0, 0], pole: [1, 0.3, 0.3], turn: 0, wrist: -52 },
};

export const family: FamilySource = {
  name: 'Neck stretch',
  summary: 'A gentle held tilt of your head that lengthens the muscles between your neck and shoulders.',
  feel: 'You should feel a mild pull along the side or back of your neck, and nothing down your arm.',
  cues: ['Keep your shoulders down.', 'Let the weight of your head do the work.', 'Stay tall.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You pull hard on your head.',
      fix: 'Only rest your hand there, or leave it off. The neck needs very little force.',
      words: ['pulling head', 'neck hurts', 'too hard'],
    },
    SHOULDERS_CREEP_UP,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME, { topic: 'safety', text: 'Stop if you feel dizzy.' }],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['neck', 'traps'],
    position: 'standing',
    loads: ['neck'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Neck Side Stretch',
      aliases: ['neck stretch', 'upper trap stretch', 'ear to shoulder stretch'],
      staple: 3,
      steps: [
        STAND_TALL,
        'Tip one ear toward that shoulder and rest the hand on that side lightly on your head.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold({}, [{}, merge(HAND_ON_HEAD, { neckSide: 34 })], [-14, 8], {
        tint: 'R',
        seconds: 5.6,
        closeUp: 'upper',
      }),
    },
    {
      name: 'Chair Levator Scapulae Stretch',
      aliases: ['levator scapulae stretch', 'nose to armpit stretch'],
      position: 'seated',
      steps: [
        SIT_ON_CHAIR,
        'Turn your head halfway to one side and look down toward that armpit.',
        'Rest the hand on that side lightly on the back of your head.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        ON_CHAIR,
        [
          {},
          merge(HAND_ON_HEAD, {
            neckTurn: 42,
            neck: 38,
            neckSide: 8,
            armL: { to: [0, 0, -5], pole: [0.6, 0, 1] },
          }),
        ],
        [-42, 16],
        { tint: 'R', seconds: 5.6, props: [{ kind: 'chair' }], closeUp: 'upper' },
      ),
    },
    {
      name: 'Chin-to-Chest Stretch',
      aliases: ['neck flexion stretch', 'back of neck stretch'],
      isOneSided: false,
      steps: [
        STAND_TALL,
        'Nod your chin down toward your chest, keeping your back upright.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold({}, [{}, { neck: 52, curl: 4 }], [106, 10], { closeUp: 'upper' }),
    },
  ],
};
