import {
  BALANCE_GOES,
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  KNEELING_HURTS,
  RIBS_FLARE,
} from '../../advice/mobility';
import type { FamilySource } from '../../family';

const TUCK = 'Tuck your tailbone and squeeze the glute of the back leg.';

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
    },
  ],
};
