import {
  BALANCE_GOES,
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  KNEELING_HURTS,
  RIBS_FLARE,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { HALF_KNEELING, HANDS_ON_HIPS, type Key, KNEE_HEIGHT, merge } from '../../poses';

const TUCK = 'Tuck your tailbone and squeeze the glute of the back leg.';

const ON_RIGHT_KNEE = merge(HALF_KNEELING, HANDS_ON_HIPS, {
  legL: { at: [13, 0, 38] },
  hold: { 'kneeR.y': KNEE_HEIGHT },
  free: ['y'],
});
const ARMS_UP: Key = { arms: { hand: 'open', raise: 166, plane: 10, elbow: 6, turn: 0 } };
const LONG_STANCE = merge(HANDS_ON_HIPS, {
  legL: { at: [12, 0, 40] },
  legR: { at: [12, 0, -54], heel: 30 },
  hold: { kneeR: 10 },
  free: ['y'],
});
const SHIN_ON_WALL = merge(ON_RIGHT_KNEE, {
  y: 44,
  legL: { at: [13, 0, 46] },
  legR: { ankle: [11, 51, -25], pole: [0, -1, 0.2], point: 66 },
});

export const family: FamilySource = {
  name: 'Hip flexor stretch',
  summary: 'A held split stance that takes one thigh behind you to lengthen the front of that hip.',
  feel: 'You should feel it at the front of the hip and thigh of the back leg, and not in your lower back.',
  cues: ['Tuck your tailbone.', 'Squeeze the glute of the back leg.', 'Keep your hips square.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You lunge a long way and feel little.',
      fix: 'Come back, tuck your pelvis first and then shift forward only an inch or two.',
      words: ['feel nothing', 'not stretching'],
    },
    RIBS_FLARE,
    KNEELING_HURTS,
    BALANCE_GOES,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['hipFlexors'],
    secondaryMuscles: ['quads'],
    position: 'kneeling',
    loads: ['knee'],
    traits: ['kneels'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Kneeling Hip Flexor Stretch',
      aliases: ['hip flexor stretch', 'half-kneeling stretch', 'psoas stretch'],
      staple: 3,
      steps: [
        'Kneel on one knee with the other foot flat in front and your hands on your hips.',
        TUCK,
        'Shift your hips forward, staying tall.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(ON_RIGHT_KNEE, [{ pitch: 4 }, { z: -4, pitch: -7, bend: 6 }], [-62, 8], {
        tint: 'R',
      }),
    },
    {
      name: 'Standing Hip Flexor Stretch',
      position: 'standing',
      loads: [],
      traits: [],
      steps: [
        'Take a long step forward and let your back heel lift, with your hands on your hips.',
        TUCK,
        'Bend your front knee a little, staying tall.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        LONG_STANCE,
        [
          { y: 88, z: -1, pitch: 8 },
          { y: 84, z: 9, pitch: -1, bend: 2, legR: { heel: 38 } },
        ],
        [-62, 6],
        { tint: 'R' },
      ),
    },
    {
      name: 'Low Lunge Stretch',
      aliases: ['low lunge', 'crescent lunge stretch', 'anjaneyasana'],
      loads: ['knee', 'shoulder'],
      secondaryMuscles: ['quads', 'abs'],
      steps: [
        'Kneel on one knee with the other foot well in front.',
        TUCK,
        'Sink your hips forward and reach both arms overhead.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(ON_RIGHT_KNEE, ARMS_UP, { legL: { at: [13, 0, 48] } }),
        [
          { z: -12, pitch: 4, arms: { raise: 20, plane: 40 } },
          { y: 41, z: 5, pitch: 3, bend: -12 },
        ],
        [-66, 6],
        { tint: 'R' },
      ),
    },
    {
      name: 'Couch Stretch',
      aliases: ['wall quad stretch'],
      level: 2,
      primaryMuscles: ['quads', 'hipFlexors'],
      secondaryMuscles: [],
      loads: ['knee', 'ankle'],
      steps: [
        'Kneel with your back to a wall and rest one shin up against it.',
        'Step the other foot flat in front.',
        'Tuck your tailbone and bring your trunk upright.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        SHIN_ON_WALL,
        [
          { z: 6, pitch: 32 },
          { z: -1, pitch: 6, bend: -2 },
        ],
        [-68, 6],
        { tint: 'R', props: [{ kind: 'wall', z: -31.5, height: 150 }] },
      ),
    },
  ],
};
