import type { FamilySource } from '../../family';
import { pushJerk, SPLIT_JERK } from '../../motions/shoulderPress';
import { LEANING_BACK, PRESSING_FORWARD } from '../../wording/pressing';
import { oneArm } from '../../motions/oneArm';

const RACK = 'Stand with the bar at the front of your shoulders and your hands just outside them.';
const DRIVE = 'Dip a few inches with an upright chest, then drive up hard with your legs.';
const DROP = 'Bend your knees again and punch under the weight, catching it with the elbow locked.';

export const family: FamilySource = {
  name: 'Jerk',
  summary:
    'You launch a weight from your shoulders with your legs, then drop under it and catch it on locked elbows. That second bend of the knees sets it apart from a push press.',
  feel: 'As a sharp drive from your legs and a solid catch through your shoulders, with very little pressing.',
  cues: ['Dip, drive, drop, stand.', 'Punch yourself under the weight.', 'Stand fully before you lower it.'],
  breathing: 'Breathe in and brace before the dip, and breathe out once you are standing.',
  faults: [
    {
      sign: 'You catch on bent arms and press the rest.',
      fix: 'Go lighter and drop faster, so your elbows lock at the moment your knees bend for the catch.',
      words: ['press out', 'soft elbows', 'slow', 'timing'],
    },
    PRESSING_FORWARD,
    LEANING_BACK,
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Learn it very light, ideally with a coach watching, and only where you can safely drop the weight.',
    },
  ],
  tags: {
    category: 'shoulders',
    pattern: 'olympicLift',
    primaryMuscles: ['frontDelts', 'quads'],
    secondaryMuscles: ['triceps', 'glutes', 'sideDelts'],
    position: 'standing',
    loads: ['shoulder', 'neck', 'lowBack', 'knee', 'wrist', 'elbow', 'ankle'],
    traits: ['overhead', 'explosive'],
    level: 3,
    staple: 1,
    impact: 'low',
  },
  variants: [
    {
      name: 'Barbell Push Jerk',
      aliases: ['push jerk', 'power jerk'],
      implement: 'barbell',
      steps: [
        RACK,
        DRIVE,
        'Bend your knees again and punch under the bar, catching it on straight arms.',
        'Stand tall, then lower the bar to your shoulders.',
      ],
      easier: ['Barbell Push Press'],
      harder: ['Barbell Split Jerk'],
      motion: pushJerk('barbell'),
    },
    {
      name: 'Barbell Split Jerk',
      aliases: ['split jerk', 'jerk'],
      implement: 'barbell',
      impact: 'high',
      steps: [
        RACK,
        DRIVE,
        'Jump one foot forward and one back, catching the bar on straight arms.',
        'Step your front foot in, then your back foot, and lower the bar.',
      ],
      easier: ['Barbell Push Jerk'],
      motion: SPLIT_JERK,
    },
    {
      name: 'One-Arm Kettlebell Jerk',
      aliases: ['kettlebell jerk'],
      implement: 'kettlebell',
      isOneSided: true,
      steps: [
        'Stand with a kettlebell at one shoulder, the bell on the back of your forearm.',
        DRIVE,
        DROP,
        'Stand tall and lower it. Finish your reps, then change arms.',
      ],
      easier: ['One-Arm Kettlebell Push Press'],
      motion: oneArm(pushJerk('kettlebells')),
    },
  ],
};
