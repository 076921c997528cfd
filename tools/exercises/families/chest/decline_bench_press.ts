import type { FamilySource } from '../../family';
import { lyingPress } from '../../motions/lyingPress';
import { BENCH_FAULTS, BENCH_SAFETY, PRESS_BREATHING } from '../../wording/pressing';

const LIE_BACK = 'Hook your legs into a bench declined by 15 to 30 degrees and lie back.';

export const family: FamilySource = {
  name: 'Decline bench press',
  summary:
    'A bench press with your head lower than your hips. The range is a little shorter than on a flat bench, and the lower chest does more of the work.',
  feel: 'In your lower chest and triceps, not as pressure in your head.',
  cues: [
    'Lock your legs in and pin your shoulder blades.',
    'Lower to the bottom of your chest.',
    'Press toward the ceiling, not over your face.',
  ],
  breathing: PRESS_BREATHING,
  faults: BENCH_FAULTS,
  tips: [
    {
      topic: 'setup',
      text: 'A decline of 15 to 30 degrees is plenty. Sit up slowly between sets, and choose a flat press if lying head-down makes you dizzy.',
    },
    {
      topic: 'range',
      text: 'Lower to the bottom edge of your chest and finish with straight arms over your shoulders.',
    },
    ...BENCH_SAFETY,
  ],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'frontDelts'],
    position: 'benchSupine',
    loads: ['shoulder', 'wrist'],
    needsBench: true,
    level: 2,
    staple: 1,
  },
  variants: [
    {
      name: 'Decline Barbell Bench Press',
      aliases: ['decline bench', 'decline bench press', 'decline press'],
      implement: 'barbell',
      staple: 2,
      steps: [
        LIE_BACK,
        'Grip the bar a little wider than your shoulders and have a spotter help you lift it out.',
        'Lower it to the bottom of your chest.',
        'Press it back up over your shoulders.',
      ],
      motion: lyingPress('decline', 'barbell'),
    },
    {
      name: 'Decline Dumbbell Bench Press',
      aliases: ['decline dumbbell press', 'decline db press'],
      implement: 'dumbbell',
      loads: ['shoulder'],
      steps: [
        LIE_BACK,
        'Press two dumbbells over your shoulders, palms toward your feet.',
        'Lower them to the sides of your lower chest.',
        'Press them back up until your arms are straight.',
      ],
      motion: lyingPress('decline', 'dumbbells'),
    },
    {
      name: 'Decline Smith Machine Bench Press',
      aliases: ['smith decline press'],
      implement: 'smith',
      steps: [
        'Center a decline bench so the bar comes down to your lower chest, and set the stops.',
        'Hook your legs in, lie back and unhook the bar with a grip a little wider than your shoulders.',
        'Lower it to the bottom of your chest.',
        'Press to straight arms, and hook the bar back on after the last rep.',
      ],
      motion: lyingPress('decline', 'smith'),
    },
  ],
};
