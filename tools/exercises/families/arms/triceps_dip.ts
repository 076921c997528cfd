import type { FamilySource } from '../../family';
import { barDip } from '../../motions/tricepsPresses';

const LOWER = 'Stay upright and bend your elbows back to about a right angle.';
const PRESS = 'Press up until your arms are straight.';

export const family: FamilySource = {
  name: 'Triceps dip',
  summary:
    'You support yourself on parallel bars and lower and press your whole body. Staying upright with the elbows back favors the triceps, where a forward lean favors the chest.',
  feel: 'You should feel it in the back of your upper arms, with help from your chest and shoulders.',
  cues: [
    'Stay tall and point your elbows back.',
    'Keep your shoulders down.',
    'Press until your arms are straight.',
  ],
  breathing: 'Breathe in as you lower and out as you press.',
  faults: [
    {
      sign: 'Your shoulders or breastbone hurt.',
      fix: 'Go less deep and lower more slowly. Stop if the pain is sharp or stays.',
      words: ['shoulder pain', 'sternum', 'pinching', 'too deep'],
    },
    {
      sign: 'You cannot do one.',
      fix: 'Use a band for help, and build up with close-grip push-ups and slow lowerings.',
      words: ['too hard', "can't do one", 'not strong enough'],
    },
    {
      sign: 'You swing.',
      fix: 'Squeeze your legs together and pause at the top of each rep.',
      words: ['kicking', 'momentum', 'wobble'],
    },
    {
      sign: 'You sink between your shoulders.',
      fix: 'Push the bars down and keep your neck long.',
      words: ['shrugging', 'neck hurts'],
    },
  ],
  tips: [
    { topic: 'range', text: 'Lower until your upper arms are about level with the floor, and no farther.' },
    { topic: 'grip', text: 'Choose bars just wider than your shoulders, and keep your wrists straight.' },
  ],
  tags: {
    category: 'arms',
    pattern: 'tricepsPress',
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['chest', 'frontDelts'],
    position: 'hanging',
    loads: ['shoulder', 'wrist', 'elbow'],
    alsoNeeds: ['dipBars'],
    level: 2,
  },
  variants: [
    {
      name: 'Triceps Dip',
      aliases: ['dip', 'parallel bar dip', 'bar dip'],
      staple: 3,
      steps: ['Support yourself on parallel bars with straight arms.', LOWER, PRESS],
      easier: ['Band-Assisted Triceps Dip', 'Bench Dip'],
      substitutes: ['Close-Grip Barbell Bench Press', 'Diamond Push-Up', 'Bench Dip'],
      motion: barDip(),
    },
    {
      name: 'Band-Assisted Triceps Dip',
      aliases: ['assisted dip'],
      implement: 'band',
      steps: [
        'Hold a loop band across parallel bars under your hands, and kneel in it with straight arms.',
        LOWER,
        PRESS,
      ],
      motion: barDip(true),
    },
  ],
};
