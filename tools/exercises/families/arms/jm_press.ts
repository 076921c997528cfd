import type { FamilySource } from '../../family';
import { closeUp } from '../../motions/armLoads';
import { jmPress } from '../../motions/tricepsPresses';

const LOWER = 'Fold your elbows toward your feet and lower the bar to a few inches above your chin.';
const PRESS = 'Press straight up until your arms are straight.';

export const family: FamilySource = {
  name: 'JM press',
  summary:
    'A cross between a close-grip bench press and a skull crusher: your elbows fold forward as the bar comes down toward your chin. It loads the triceps heavily and suits experienced lifters.',
  feel: 'You should feel it in the triceps just above the elbows, not in the joint itself.',
  cues: [
    'Fold your elbows forward and keep them up.',
    'Lower slowly toward your chin.',
    'Punch straight up.',
  ],
  breathing: 'Breathe in as you lower and out as you press.',
  faults: [
    {
      sign: 'Your elbows hurt.',
      fix: 'Warm up with pushdowns, cut the load and shorten the range. Stop if it goes on.',
      words: ['elbow pain', 'tendon'],
    },
    {
      sign: 'It becomes a bench press.',
      fix: 'Keep your elbows high and pointing toward your feet.',
      words: ['elbows drop', 'feel it in my chest'],
    },
    {
      sign: 'The bar comes down too fast.',
      fix: 'Use about half of your close-grip weight and take three seconds to lower.',
      words: ['losing control', 'bouncing'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'The bar travels above your throat. Always set safety arms or stops above neck height.',
    },
  ],
  tags: {
    category: 'arms',
    pattern: 'tricepsPress',
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['chest', 'frontDelts'],
    position: 'benchSupine',
    loads: ['elbow', 'wrist', 'shoulder'],
    needsBench: true,
    level: 3,
    staple: 1,
  },
  variants: [
    {
      name: 'Barbell JM Press',
      aliases: ['jm press'],
      implement: 'barbell',
      steps: [
        'Set the safety arms above neck height, lie on a flat bench and unrack the bar at shoulder width.',
        LOWER,
        PRESS,
      ],
      motion: jmPress('barbell'),
    },
    {
      name: 'Smith Machine JM Press',
      implement: 'smith',
      steps: [
        'Set the stops above neck height, lie with the bar over your collarbones and grip it at shoulder width.',
        LOWER,
        PRESS,
      ],
      motion: closeUp(jmPress('smith')),
    },
  ],
};
