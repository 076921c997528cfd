import type { FamilySource } from '../../family';
import {
  bridgeMarch,
  feetRaisedBridge,
  frogPump,
  gluteBridge,
  oneLegBridge,
} from '../../motions/legs/bridges';
import { THIGH_BAND, held, withProps } from '../../motions/legs/shared';
import { ALTERNATE_LEGS, SWITCH_SIDES } from '../../wording/legs';

const LIE_DOWN = 'Lie on your back with your knees bent and your feet flat, hip-width apart.';
const LIFT = 'Press through your heels and lift your hips until you are straight from shoulders to knees.';
const LOWER = 'Squeeze your glutes for a moment, then lower slowly.';

export const family: FamilySource = {
  name: 'Glute bridge',
  summary:
    'Lying on your back with bent knees, you lift your hips off the floor. Your shoulders stay on the ground, so the range is shorter than in a hip thrust.',
  feel: 'In your glutes, with some help from your hamstrings. You should not feel it in your lower back or neck.',
  cues: [
    'Squeeze your glutes and lift your hips, ribs down.',
    'Tuck your tailbone before you lift.',
    'Stop when knees, hips and shoulders line up.',
  ],
  breathing: 'Breathe out as you lift and in as you lower. In a hold, keep breathing steadily.',
  faults: [
    {
      sign: 'You feel it in your lower back.',
      fix: 'Flatten your lower back toward the floor before you lift, and stop lower. The height should come from your hips, not an arch.',
      words: ['lower back hurts', 'back arches', 'back pain', "can't feel glutes", 'banana', 'ribs flare'],
    },
    {
      sign: 'Your hamstrings cramp or take over.',
      fix: 'Bring your heels closer to your hips and squeeze your glutes before you lift.',
      words: ['cramp', 'feel it in my hamstrings', 'back of thigh', 'charley horse'],
    },
    {
      sign: 'You feel it in your thighs or knees.',
      fix: 'Move your feet a little farther away and press through your heels.',
      words: ['feel it in my quads', 'knees hurt', 'heels lift'],
    },
    {
      sign: 'Your hips tilt or one side sags.',
      fix: 'Brace your stomach and lift only as high as you can keep both hip bones level.',
      words: ['lopsided', 'hips drop', 'uneven', 'twist'],
    },
    {
      sign: 'You feel pressure in your neck.',
      fix: "Rest on your shoulder blades, look at the ceiling and don't lift so high.",
      words: ['neck hurts', 'feel it in my neck'],
    },
  ],
  tips: [
    {
      topic: 'stance',
      text: 'In the basic bridge your feet are hip-width apart and close enough that your shins are upright at the top.',
    },
    { topic: 'range', text: 'Lift until your body is straight from shoulders to knees, and no higher.' },
    { topic: 'tempo', text: 'Lift in about a second, squeeze for one or two and lower slowly.' },
    {
      topic: 'setup',
      text: 'Rest your head and shoulder blades on the floor, and press through your heels.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'bridge',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings'],
    position: 'supine',
    loads: [],
  },
  variants: [
    {
      name: 'Glute Bridge',
      aliases: ['bridge', 'hip bridge', 'hip raise', 'hip lift', 'butt lift', 'floor bridge'],
      staple: 3,
      steps: [LIE_DOWN, LIFT, LOWER],
      harder: ['Glute Bridge March', 'Single-Leg Glute Bridge', 'Dumbbell Glute Bridge'],
      substitutes: ['Bodyweight Hip Thrust', 'Standing Glute Kickback', 'Frog Pump'],
      motion: gluteBridge(),
    },
    {
      name: 'Glute Bridge Hold',
      aliases: ['bridge hold', 'isometric glute bridge'],
      isTimed: true,
      steps: [LIE_DOWN, LIFT, 'Hold there with your glutes tight, then lower slowly.'],
      motion: held(gluteBridge()),
    },
    {
      name: 'Single-Leg Glute Bridge',
      aliases: ['one-leg bridge', 'single-leg bridge'],
      isOneSided: true,
      level: 2,
      staple: 3,
      note: 'Keep your hips level as you lift on one leg.',
      steps: [
        LIE_DOWN,
        'Straighten one leg, keeping your thighs side by side.',
        'Press through the planted heel and lift your hips level.',
        LOWER,
        SWITCH_SIDES,
      ],
      easier: ['Glute Bridge March', 'Glute Bridge'],
      harder: ['Single-Leg Hip Thrust'],
      substitutes: ['Dumbbell Glute Bridge', 'Feet-Elevated Glute Bridge'],
      motion: oneLegBridge,
    },
    {
      name: 'Glute Bridge March',
      aliases: ['marching bridge', 'bridge march'],
      isOneSided: true,
      secondaryMuscles: ['hamstrings', 'abs'],
      note: 'Keep your hips high and level as you change legs.',
      steps: [
        LIE_DOWN,
        LIFT,
        'Keeping your hips up, lift one knee above your hip and put the foot back down.',
        ALTERNATE_LEGS,
      ],
      motion: bridgeMarch,
    },
    {
      name: 'Feet-Elevated Glute Bridge',
      aliases: ['elevated bridge', 'hamstring bridge', 'chair bridge'],
      primaryMuscles: ['glutes', 'hamstrings'],
      secondaryMuscles: [],
      steps: [
        'Lie on your back with your heels on the seat of a sturdy chair and your knees bent.',
        LIFT,
        LOWER,
      ],
      motion: feetRaisedBridge,
    },
    {
      name: 'Frog Pump',
      aliases: ['frog bridge', 'butterfly bridge'],
      secondaryMuscles: ['abductors'],
      loads: ['hip'],
      steps: [
        'Lie on your back with the soles of your feet together and your knees dropped wide.',
        'Press the outer edges of your feet down and lift your hips.',
        LOWER,
      ],
      motion: frogPump,
    },
    {
      name: 'Dumbbell Glute Bridge',
      aliases: ['weighted glute bridge', 'db glute bridge'],
      implement: 'dumbbell',
      staple: 3,
      steps: [LIE_DOWN, 'Hold a dumbbell across the crease of your hips with both hands.', LIFT, LOWER],
      easier: ['Glute Bridge'],
      harder: ['Dumbbell Hip Thrust'],
      substitutes: ['Kettlebell Glute Bridge', 'Barbell Glute Bridge', 'Single-Leg Glute Bridge'],
      motion: gluteBridge('dumbbell'),
    },
    {
      name: 'Kettlebell Glute Bridge',
      aliases: ['kb glute bridge'],
      implement: 'kettlebell',
      staple: 3,
      steps: [
        LIE_DOWN,
        'Rest a kettlebell on the front of your hips and steady it with both hands.',
        LIFT,
        LOWER,
      ],
      easier: ['Glute Bridge'],
      harder: ['Single-Leg Glute Bridge'],
      substitutes: ['Dumbbell Glute Bridge', 'Mini-Band Glute Bridge'],
      motion: gluteBridge('kettlebell'),
    },
    {
      name: 'Barbell Glute Bridge',
      implement: 'barbell',
      level: 2,
      steps: [
        'Sit on the floor and roll a padded bar over your legs to the crease of your hips.',
        'Lie back, bend your knees and hold the bar in place.',
        LIFT,
        LOWER,
      ],
      motion: gluteBridge('barbell'),
    },
    {
      name: 'Mini-Band Glute Bridge',
      aliases: ['band glute bridge', 'banded glute bridge', 'banded bridge'],
      implement: 'band',
      staple: 3,
      secondaryMuscles: ['abductors', 'hamstrings'],
      note: 'Press your knees out against the band as you lift.',
      steps: [
        'Put a loop band around your thighs, just above your knees.',
        LIE_DOWN,
        'Press your knees out against the band and lift your hips in line with your shoulders and knees.',
        LOWER,
      ],
      easier: ['Glute Bridge'],
      harder: ['Band Hip Thrust'],
      substitutes: ['Glute Bridge', 'Dumbbell Glute Bridge'],
      motion: withProps(gluteBridge(), THIGH_BAND),
    },
  ],
};
