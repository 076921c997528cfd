import type { FamilySource } from '../../family';
import { overheadSquat } from '../../motions/legs/squats';
import { HEELS_LIFT, KNEES_CAVE, SQUAT_STANCE } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Overhead squat',
  summary:
    'You squat with a bar locked out above your head in a wide grip. It tests shoulder, hip and ankle mobility more than leg strength.',
  feel: 'In your thighs and glutes, with your shoulders, upper back and stomach steadying the bar.',
  cues: [
    'Push up into the bar and keep it over your mid-foot.',
    'Keep your elbows locked.',
    'Sit straight down.',
  ],
  breathing: 'Breathe in and brace at the top, and breathe out as you finish standing.',
  faults: [
    {
      sign: 'The bar drifts forward.',
      fix: 'Widen your grip and keep pressing the bar up over the back of your neck. Practice with a broomstick until it stays there.',
      words: ['bar falls forward', 'arms drop', 'tight shoulders', 'lose balance'],
    },
    HEELS_LIFT,
    KNEES_CAVE,
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Start with a stick or an empty bar, and lift only where you can drop the bar clear of you.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['frontDelts', 'upperBack', 'abs'],
    position: 'standing',
    loads: ['knee', 'hip', 'lowBack', 'shoulder', 'wrist', 'neck'],
    traits: ['deepHipBend', 'overhead'],
    implement: 'barbell',
    level: 3,
    staple: 1,
  },
  variants: [
    {
      name: 'Barbell Overhead Squat',
      aliases: ['overhead squat', 'ohs', 'snatch squat'],
      steps: [
        'Take a very wide grip and lock the bar out overhead.',
        SQUAT_STANCE,
        'Squat until your thighs are level or lower, keeping the bar over the middle of your feet.',
        'Stand up with your arms still locked.',
      ],
      motion: overheadSquat,
    },
  ],
};
