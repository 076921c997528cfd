import {
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  RIBS_FLARE,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { type Key, merge } from '../../poses';

const ELBOW_UP: Key = { neck: 6, armL: { raise: 160, plane: 14, elbow: 140, roll: -26, turn: -40 } };

export const family: FamilySource = {
  name: 'Triceps stretch',
  summary:
    'A held stretch with one elbow pointing up and the hand behind your neck, which lengthens the back of your upper arm.',
  feel: 'You should feel it along the back of the raised arm and into your armpit.',
  cues: ['Point your elbow at the ceiling.', 'Keep your head up.', 'Keep your ribs down.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your arm pushes your head forward.',
      fix: 'Look straight ahead and let the elbow sit a little wider.',
      words: ['head forward', 'neck hurts', 'cannot reach'],
    },
    RIBS_FLARE,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['lats'],
    position: 'standing',
    loads: ['shoulder'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Overhead Triceps Stretch',
      aliases: ['triceps stretch', 'tricep stretch'],
      staple: 3,
      steps: [
        'Stand tall, raise one arm and bend it so your hand drops behind your neck.',
        'Use your other hand to ease the elbow back.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(ELBOW_UP, {
          armR: {
            hand: 'cupped',
            from: 'otherElbow',
            to: [-3, 2.5, 0],
            pole: [0.6, 1, 0.3],
            palm: [0, -1, 0],
            fingers: [-1, 0, 0],
          },
        }),
        [{}, { side: -5, armL: { raise: 184, plane: 50, roll: 20, elbow: 128 } }],
        [30, 8],
        { tint: 'L' },
      ),
    },
    {
      name: 'Strap Shoulder Stretch',
      aliases: ['cow face arms', 'towel shoulder stretch'],
      implement: 'strap',
      primaryMuscles: ['triceps', 'frontDelts'],
      secondaryMuscles: ['rotatorCuff'],
      steps: [
        'Hold a strap in one hand and drop it behind your back, with that elbow pointing up.',
        'Reach your other hand up your back and take the low end.',
        'Draw your hands gently toward each other.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(ELBOW_UP, {
          arms: { hand: 'fist' },
          armL: { raise: 176 },
          armR: { from: 'lowBack', pole: [1, -0.3, 0], turn: 60 },
        }),
        [{ armR: { to: [2, -3, -10] }, armL: { elbow: 122 } }, { armR: { to: [-2, 12, -11] } }],
        [138, 8],
        { props: [{ kind: 'strap', through: ['gripL', 'gripR', { at: 'gripR', offset: [0, -22, -2] }] }] },
      ),
    },
  ],
};
