import type { FamilySource } from '../../family';
import { pullover } from '../../motions/lyingPress';

const ON_BENCH = 'Lie along a flat bench with your head supported and your feet planted.';
const HOLD =
  'Cup one dumbbell under its top end and hold it over your chest, with your elbows slightly bent.';
const LOWER = 'Lower it in an arc behind your head until your upper arms are beside your ears.';
const PULL = 'Pull it back over your chest along the same arc.';

export const family: FamilySource = {
  name: 'Pullover',
  summary:
    'Lying on a bench, you lower a weight in an arc behind your head and pull it back over your chest. Your elbows stay slightly bent, so the chest and lats move it from the shoulders.',
  feel: 'As a stretch through your chest and the sides of your back, not a pinch on top of the shoulder.',
  cues: [
    'Keep your ribs down as your arms go back.',
    'Hold the same slight bend in your elbows.',
    'Stop at a comfortable stretch.',
  ],
  breathing: 'Breathe in as the weight goes back and out as you pull it over.',
  faults: [
    {
      sign: 'Your ribs flare and your lower back arches.',
      fix: 'Brace your stomach and stop the weight at the point where your ribs want to lift.',
      words: ['arching', 'lower back hurts', 'ribs flare'],
    },
    {
      sign: 'You feel it mostly in your triceps.',
      fix: 'Your elbows are bending and straightening. Fix their angle, go lighter and move from the shoulders.',
      words: ['feel it in my triceps', 'elbows bend', 'only arms'],
    },
    {
      sign: 'Your shoulders pinch at the bottom.',
      fix: 'Shorten the arc and slow down. Stop if a shorter range still hurts.',
      words: ['shoulders hurt', 'shoulder pain', 'pinch', 'too deep'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'The weight passes over your face, so start light, keep a firm grip and check that any collars are tight.',
    },
    { topic: 'range', text: 'Go back no farther than upper arms beside your ears.' },
  ],
  tags: {
    category: 'chest',
    pattern: 'pullover',
    primaryMuscles: ['chest', 'lats'],
    secondaryMuscles: ['triceps'],
    position: 'benchSupine',
    loads: ['shoulder'],
    traits: ['overhead'],
    implement: 'dumbbell',
  },
  variants: [
    {
      name: 'Dumbbell Pullover',
      aliases: ['pullover', 'db pullover', 'chest pullover'],
      needsBench: true,
      level: 2,
      staple: 3,
      steps: [ON_BENCH, HOLD, LOWER, PULL],
      easier: ['Dumbbell Floor Lat Pullover'],
      harder: ['Barbell Pullover'],
      substitutes: ['Dumbbell Floor Lat Pullover', 'Kettlebell Pullover'],
      motion: pullover('dumbbell'),
    },
    {
      name: 'Barbell Pullover',
      aliases: ['straight-arm barbell pullover'],
      implement: 'barbell',
      needsBench: true,
      level: 3,
      staple: 1,
      loads: ['shoulder', 'elbow'],
      steps: [
        ON_BENCH,
        'Hold a light bar over your chest with a shoulder-width overhand grip and soft elbows.',
        LOWER,
        PULL,
      ],
      motion: pullover('barbell'),
    },
    {
      name: 'Kettlebell Pullover',
      aliases: ['kb pullover'],
      implement: 'kettlebell',
      needsBench: true,
      level: 2,
      steps: [
        ON_BENCH,
        'Hold a kettlebell over your chest by the sides of its handle, with the bell hanging down and your elbows soft.',
        LOWER,
        PULL,
      ],
      motion: pullover('kettlebell'),
    },
  ],
};
