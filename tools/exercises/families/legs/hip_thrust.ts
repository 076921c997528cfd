import type { FamilySource } from '../../family';
import { hipThrust, oneLegHipThrust } from '../../motions/legs/bridges';
import { THIGH_BAND, withProps } from '../../motions/legs/shared';
import { KNEES_CAVE, SWITCH_SIDES } from '../../wording/legs';

const AGAINST_BENCH =
  'Sit on the floor with your shoulder blades against the long side of a bench, knees bent and feet flat.';
const AGAINST_SEAT =
  'Sit on the floor with your shoulder blades against a sofa or a braced chair, knees bent and feet flat.';
const DRIVE = 'Drive through your heels until your trunk and thighs are level.';
const LOWER = 'Squeeze your glutes, then lower your hips under control.';

export const family: FamilySource = {
  name: 'Hip thrust',
  summary:
    'With your upper back on a raised support and your feet on the floor, you drive your hips up until your trunk is level. The range is longer than in a glute bridge, and it is hardest at the top.',
  feel: 'In your glutes, above all at the top. You should not feel it in your lower back.',
  cues: [
    'Chin tucked, ribs down, squeeze at the top.',
    'Drive through your heels.',
    'Finish with your shins upright.',
    'Pivot on your shoulder blades.',
  ],
  breathing: 'Breathe in and brace at the bottom, and breathe out as you drive up.',
  faults: [
    {
      sign: 'You feel it in your lower back.',
      fix: 'Look forward, keep your ribs down and tuck your tailbone at the top. Stop when your trunk is level, and go lighter if you have to arch to get there.',
      words: ['lower back hurts', 'back arches', 'back pain', 'overextend', 'banana', 'ribs flare'],
    },
    {
      sign: 'Your thighs or hamstrings take over.',
      fix: 'Set your feet so that your shins are upright at the top. Too close works your quads; too far works your hamstrings.',
      words: ['feel it in my quads', 'feel it in my hamstrings', "can't feel glutes", 'cramp'],
    },
    {
      sign: "You can't reach the top.",
      fix: 'Make it lighter and hold each rep for a second with your hips fully open.',
      words: ['lockout', 'half rep', 'short range'],
    },
    {
      sign: 'The weight digs into your hips.',
      fix: 'Put a thick pad or folded mat under it, in the crease of your hips.',
      words: ['hip bones hurt', 'bruise', 'bar hurts'],
      only: ['barbell', 'dumbbell', 'smith'],
    },
    {
      sign: 'You slide along the bench, or it moves.',
      fix: 'Brace it against a wall, keep its edge just under your shoulder blades and push up instead of back.',
      words: ['bench slides', 'slipping', 'bench tips'],
    },
    KNEES_CAVE,
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Use a support about 14 to 16 inches high that cannot slide, with its edge just below your shoulder blades.',
    },
    {
      topic: 'stance',
      text: 'Set your feet about shoulder-width apart, so that your knees make a right angle at the top.',
    },
    {
      topic: 'grip',
      text: 'Hold the bar overhand on both sides of your hips, only to keep it from rolling.',
      only: ['barbell', 'smith'],
    },
    {
      topic: 'range',
      text: 'Lower until your hips are near the floor, and rise until you are level from shoulders to knees.',
    },
    {
      topic: 'path',
      text: 'Your head and ribs move as one piece: look forward at the top, not at the ceiling.',
    },
    { topic: 'tempo', text: 'Drive up in about a second, squeeze for one and lower in two.' },
  ],
  tags: {
    category: 'legs',
    pattern: 'bridge',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings', 'quads'],
    position: 'floorSeated',
    loads: [],
  },
  variants: [
    {
      name: 'Barbell Hip Thrust',
      aliases: ['hip thrust', 'bb hip thrust', 'glute thrust', 'hip thruster'],
      implement: 'barbell',
      needsBench: true,
      staple: 3,
      level: 2,
      loads: ['hip'],
      steps: [AGAINST_BENCH, 'Hold a padded bar in the crease of your hips.', DRIVE, LOWER],
      easier: ['Dumbbell Hip Thrust', 'Bodyweight Hip Thrust', 'Glute Bridge'],
      substitutes: [
        'Smith Machine Hip Thrust',
        'Dumbbell Hip Thrust',
        'Barbell Glute Bridge',
        'Single-Leg Hip Thrust',
      ],
      motion: hipThrust('barbell'),
    },
    {
      name: 'Dumbbell Hip Thrust',
      aliases: ['db hip thrust'],
      implement: 'dumbbell',
      needsBench: true,
      staple: 3,
      steps: [AGAINST_BENCH, 'Hold a dumbbell across the crease of your hips with both hands.', DRIVE, LOWER],
      easier: ['Bodyweight Hip Thrust', 'Dumbbell Glute Bridge'],
      harder: ['Barbell Hip Thrust'],
      substitutes: ['Barbell Hip Thrust', 'Dumbbell Glute Bridge', 'Band Hip Thrust'],
      motion: hipThrust('dumbbell'),
    },
    {
      name: 'Smith Machine Hip Thrust',
      aliases: ['smith hip thrust'],
      implement: 'smith',
      needsBench: true,
      staple: 3,
      level: 2,
      loads: ['hip'],
      steps: [
        AGAINST_BENCH,
        'Position the padded Smith bar over the crease of your hips and unhook it.',
        DRIVE,
        LOWER,
      ],
      easier: ['Dumbbell Hip Thrust'],
      harder: ['Barbell Hip Thrust'],
      substitutes: ['Barbell Hip Thrust', 'Dumbbell Hip Thrust'],
      motion: hipThrust('smith'),
    },
    {
      name: 'Bodyweight Hip Thrust',
      aliases: ['couch hip thrust', 'shoulder-elevated bridge'],
      steps: [AGAINST_SEAT, 'Fold your arms across your chest.', DRIVE, LOWER],
      easier: ['Glute Bridge'],
      harder: ['Single-Leg Hip Thrust', 'Dumbbell Hip Thrust'],
      motion: hipThrust('none'),
    },
    {
      name: 'Single-Leg Hip Thrust',
      aliases: ['one-leg hip thrust'],
      isOneSided: true,
      level: 2,
      steps: [
        AGAINST_SEAT,
        'Lift one foot and keep that knee bent above your hip.',
        'Drive through the planted heel until your trunk is level.',
        LOWER,
        SWITCH_SIDES,
      ],
      motion: oneLegHipThrust,
    },
    {
      name: 'Band Hip Thrust',
      aliases: ['banded hip thrust', 'mini-band hip thrust'],
      implement: 'band',
      secondaryMuscles: ['abductors', 'hamstrings'],
      steps: [
        'Put a loop band around your thighs, just above your knees.',
        AGAINST_SEAT,
        'Press your knees out against the band and lift until your trunk and thighs are level.',
        LOWER,
      ],
      motion: withProps(hipThrust('none'), THIGH_BAND),
    },
  ],
};
