import { LIE_KNEES_BENT } from '../../wording/core';
import { BREATHE_STRETCHING, HOLD_AND_SWITCH, HOLD_TIME, STRETCH_HURTS } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { type Arm, HALF_KNEELING, type Key, merge, ON_CHAIR, SUPINE, SUPINE_KNEES_BENT } from '../../poses';

const RESTING: Partial<Arm> = { hand: 'open', pole: [1, -0.3, -0.6], turn: 70, wrist: 20 };
const handsOnRightThigh = (y: number, z: number): Key => ({
  armR: { ...RESTING, from: 'thigh', to: [4, y, z] },
  armL: { ...RESTING, from: 'otherThigh', to: [4, y, z] },
});
const HEEL_OUT = merge(handsOnRightThigh(10, 8), {
  y: 86,
  legL: { at: [12, 0, 36], heel: -38 },
  legR: { at: [12, 0, -8] },
  hold: { kneeL: 5 },
  free: ['y'],
});
const ON_SEAT_EDGE = merge(ON_CHAIR, handsOnRightThigh(9, 15), {
  z: 17,
  legR: { at: [14, 0, 62] },
  legL: { at: [13, 0, 106], heel: -48 },
  hold: { kneeL: 6 },
  free: ['legL.at.2'],
});
const BEHIND_THIGH: Partial<Arm> = {
  hand: 'relaxed',
  to: [6, 7, 6],
  pole: [1, 0, -0.6],
  turn: 10,
  wrist: -25,
};
const HOLDING_STRAP = merge(SUPINE, { arms: { hand: 'fist', pole: [0.6, -0.6, -1], turn: 0 } });
const strapHands = (y: number, z: number): Key => ({ armL: { to: [19, y, z] }, armR: { to: [-1, y, z] } });
const HALF_SPLIT = merge(HALF_KNEELING, {
  z: -20,
  legL: { at: [12, 0, 72], heel: -55 },
  hold: { kneeL: 6 },
  free: ['legL.at.2'],
  armL: { ...RESTING, from: 'knee', to: [5, 9, -4] },
  armR: { ...RESTING, from: 'otherKnee', to: [5, 9, -4] },
});

export const family: FamilySource = {
  name: 'Hamstring stretch',
  summary:
    'A held stretch that bends one hip while that knee stays nearly straight, lengthening the back of your thigh without folding your spine.',
  feel: 'You should feel it in the middle of the back of your thigh, and not behind the knee or in your back.',
  cues: ['Keep your back long.', 'Fold at the hip.', 'Keep the knee straight but not locked.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your back rounds.',
      fix: 'Stick your tailbone out and go less far. Reaching your toes is not the goal.',
      words: ['back rounds', 'lower back hurts', 'cannot touch toes'],
    },
    {
      sign: 'It pulls behind your knee.',
      fix: 'Soften the knee and relax your foot.',
      words: ['behind knee', 'knee hurts', 'calf pulls'],
    },
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['hamstrings'],
    secondaryMuscles: ['calves'],
    position: 'standing',
    loads: [],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Hamstring Stretch',
      aliases: ['hamstring stretch'],
      staple: 3,
      steps: [
        'Put one heel on the floor in front of you with that leg straight and the toes up.',
        'Bend the other knee, rest your hands on that thigh and push your hips back.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        HEEL_OUT,
        [
          { z: -14, pitch: 18 },
          { z: -27, pitch: 56, bend: -8, neck: -10 },
        ],
        [100, 6],
        { tint: 'L' },
      ),
    },
    {
      name: 'Chair Hamstring Stretch',
      position: 'seated',
      traits: ['deepHipBend'],
      steps: [
        'Sit near the front of a sturdy chair with one leg straight and its heel on the floor.',
        'Rest your hands on the bent leg and lean forward with a long back.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(ON_SEAT_EDGE, [{}, { pitch: 34, bend: -4, neck: -8 }], [92, 4], {
        tint: 'L',
        props: [{ kind: 'chair' }],
      }),
    },
    {
      name: 'Lying Hamstring Stretch',
      aliases: ['supine hamstring stretch'],
      position: 'supine',
      traits: ['deepHipBend'],
      steps: [
        LIE_KNEES_BENT,
        'Lift one leg and hold it behind the thigh.',
        'Straighten the knee toward the ceiling.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(SUPINE_KNEES_BENT, {
          armL: { ...BEHIND_THIGH, from: 'thigh' },
          armR: { ...BEHIND_THIGH, from: 'otherThigh' },
        }),
        [{ legL: { hip: 100, knee: 90 } }, { legL: { hip: 97, knee: 8 } }],
        [62, 14],
        { tint: 'L' },
      ),
    },
    {
      name: 'Strap Hamstring Stretch',
      position: 'supine',
      implement: 'strap',
      traits: ['deepHipBend'],
      steps: [
        'Lie on your back with a strap around one foot and the other leg long.',
        'Use the strap to raise the straight leg.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        HOLDING_STRAP,
        [
          merge(strapHands(44, -8), { legL: { hip: 56, knee: 4, point: 0 } }),
          merge(strapHands(48, -34), { legL: { hip: 86, knee: 4, point: 0 } }),
        ],
        [62, 14],
        {
          tint: 'L',
          props: [
            {
              kind: 'strap',
              through: [
                'gripL',
                { at: 'archL', offset: [5, 0, 0] },
                { at: 'archL', offset: [-5, 0, 0] },
                'gripR',
              ],
            },
          ],
        },
      ),
    },
    {
      name: 'Half Split Stretch',
      aliases: ['half split', 'kneeling hamstring stretch'],
      position: 'kneeling',
      traits: ['kneels', 'deepHipBend'],
      staple: 1,
      steps: [
        'Kneel on one knee and straighten the other leg in front, heel down.',
        'With your hips over the kneeling knee, lean forward and rest your hands on the front leg.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(HALF_SPLIT, [{ pitch: 36 }, { pitch: 62, neck: -8 }], [98, 6], { tint: 'L' }),
    },
  ],
};
