import type { FamilySource } from '../../family';
import { bandLegExtension, dumbbellLegExtension, seatedLegExtension } from '../../motions/legs/knees';
import { LEG_SWINGS, SIT_TALL, SWITCH_SIDES } from '../../wording/legs';

const STRAIGHTEN = 'Straighten one knee until your leg is about level, toes up.';
const LOWER = 'Squeeze your thigh for a moment, then lower slowly.';

export const family: FamilySource = {
  name: 'Leg extension',
  summary:
    'Seated, you straighten your knee until your leg is level. It works the front of your thigh alone, with no weight through your feet.',
  feel: 'In the front of your thigh, above all just over the knee. It should not hurt behind the kneecap.',
  cues: ['Straighten your knee and squeeze your thigh.', 'Keep your thigh on the seat.', 'Lower slowly.'],
  breathing: 'Breathe out as you straighten and in as you lower.',
  faults: [
    LEG_SWINGS,
    {
      sign: 'You slump or lean back to get the leg up.',
      fix: 'Sit tall, hold the seat and straighten only as far as you can without moving your trunk.',
      words: ['slouch', 'lean back', 'tight hamstrings'],
    },
    {
      sign: 'Your kneecap aches.',
      fix: 'Use less resistance and work only in the part of the range that is comfortable. Stop if the pain is sharp.',
      words: ['knee hurts', 'knee pain', 'clicking'],
    },
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'legExtension',
    primaryMuscles: ['quads'],
    position: 'seated',
    loads: ['knee'],
  },
  variants: [
    {
      name: 'Seated Leg Extension',
      aliases: ['seated knee extension', 'chair leg extension', 'long-arc quad', 'knee extension'],
      isOneSided: true,
      staple: 3,
      loads: [],
      steps: [SIT_TALL, STRAIGHTEN, LOWER, SWITCH_SIDES],
      harder: ['Band Leg Extension', 'Chair Sit-to-Stand'],
      substitutes: ['Straight-Leg Raise', 'Seated Straight-Leg Raise'],
      motion: seatedLegExtension,
    },
    {
      name: 'Band Leg Extension',
      aliases: ['leg extension', 'banded leg extension', 'band knee extension', 'quad extension'],
      implement: 'band',
      isOneSided: true,
      staple: 3,
      steps: [
        'Tie a band low to a back leg of a sturdy chair and loop it around one ankle.',
        SIT_TALL,
        STRAIGHTEN,
        LOWER,
        SWITCH_SIDES,
      ],
      easier: ['Seated Leg Extension'],
      harder: ['Reverse Nordic Curl'],
      substitutes: ['Dumbbell Leg Extension', 'Seated Leg Extension'],
      motion: bandLegExtension,
    },
    {
      name: 'Dumbbell Leg Extension',
      aliases: ['db leg extension'],
      implement: 'dumbbell',
      needsBench: true,
      level: 2,
      steps: [
        'Sit at the end of a bench, holding its sides, with a light dumbbell clamped between your feet.',
        'Straighten both knees until your legs are nearly level.',
        LOWER,
      ],
      motion: dumbbellLegExtension,
    },
  ],
};
