import type { FamilySource } from '../../family';
import { closeUp } from '../../motions/armLoads';
import {
  bandOverheadExtension,
  oneArmOverheadExtension,
  overheadExtension,
} from '../../motions/tricepsExtensions';

const LOWER = 'Bend your elbows to lower it behind your head.';
const EXTEND = 'Straighten your arms overhead without moving your elbows.';

export const family: FamilySource = {
  name: 'Overhead triceps extension',
  summary:
    'With your upper arms beside your head, you lower your hands behind it and straighten your elbows. The overhead position stretches the long head of the triceps more than a pushdown or skull crusher.',
  feel: 'You should feel a stretch and then work along the back of your upper arms, with no pinch in the shoulders.',
  cues: ['Point your elbows up and keep them there.', 'Keep your ribs down.', 'Lower into a gentle stretch.'],
  breathing: 'Breathe in as you lower and out as you straighten.',
  faults: [
    {
      sign: 'Your lower back arches.',
      fix: 'Tighten your belly and glutes, or sit down, and go lighter.',
      words: ['ribs flare', 'leaning back', 'back hurts'],
    },
    {
      sign: 'Your elbows flare wide.',
      fix: 'Aim them forward and up as far as is comfortable. Some flare is normal.',
      words: ['elbows out', 'chicken wing'],
    },
    {
      sign: 'Your shoulders or elbows hurt.',
      fix: 'Shorten the range and cut the load. If reaching overhead is the trouble, do pushdowns instead.',
      words: ['shoulder pain', 'elbow pain', 'pinching', 'clicking'],
    },
    {
      sign: 'Your head gets pushed forward.',
      fix: 'Look straight ahead and take your hands back before you take them down.',
      words: ['neck hurts', 'hits my head'],
    },
  ],
  tips: [
    {
      topic: 'range',
      text: 'Lower until your forearms are at least level with the floor, and finish with straight arms.',
    },
    {
      topic: 'grip',
      text: 'For one dumbbell in both hands, cup its top end with your thumbs around the handle. Check the collars on an adjustable one.',
      only: ['dumbbell'],
    },
  ],
  tags: {
    category: 'arms',
    pattern: 'tricepsExtension',
    primaryMuscles: ['triceps'],
    position: 'standing',
    loads: ['elbow', 'shoulder'],
    traits: ['overhead'],
  },
  variants: [
    {
      name: 'Dumbbell Overhead Triceps Extension',
      aliases: [
        'triceps extension',
        'overhead extension',
        'overhead triceps extension',
        'dumbbell triceps extension',
      ],
      implement: 'dumbbell',
      staple: 3,
      steps: [
        'Stand holding one dumbbell overhead, with both hands cupped under its top end.',
        LOWER,
        EXTEND,
      ],
      easier: ['Band Triceps Pushdown', 'Seated Dumbbell Overhead Triceps Extension'],
      harder: ['One-Arm Dumbbell Overhead Triceps Extension'],
      substitutes: [
        'Dumbbell Skull Crusher',
        'Band Overhead Triceps Extension',
        'Kettlebell Overhead Triceps Extension',
      ],
      motion: overheadExtension('dumbbell'),
    },
    {
      name: 'Seated Dumbbell Overhead Triceps Extension',
      aliases: ['seated triceps extension', 'seated triceps press'],
      implement: 'dumbbell',
      position: 'seated',
      steps: [
        'Sit tall on a chair holding one dumbbell overhead, with both hands cupped under its top end.',
        LOWER,
        EXTEND,
      ],
      motion: overheadExtension('dumbbell', true),
    },
    {
      name: 'One-Arm Dumbbell Overhead Triceps Extension',
      aliases: ['single arm triceps extension'],
      implement: 'dumbbell',
      isOneSided: true,
      level: 2,
      steps: [
        'Stand with a light dumbbell overhead in one hand and your other hand on your hip.',
        'Bend your elbow to lower it behind your head.',
        'Straighten your arm. Finish your reps, then change sides.',
      ],
      motion: oneArmOverheadExtension(),
    },
    {
      name: 'EZ-Bar Overhead Triceps Extension',
      aliases: ['standing french press', 'barbell overhead triceps extension'],
      implement: 'barbell',
      alsoNeeds: ['ezBar'],
      level: 2,
      steps: ['Stand holding an EZ bar overhead with a narrow overhand grip.', LOWER, EXTEND],
      motion: overheadExtension('ezBar'),
    },
    {
      name: 'Kettlebell Overhead Triceps Extension',
      aliases: ['kettlebell triceps extension'],
      implement: 'kettlebell',
      staple: 3,
      steps: ['Stand holding a kettlebell overhead by the sides of its handle.', LOWER, EXTEND],
      easier: ['Wall Triceps Extension'],
      substitutes: ['Kettlebell Floor Skull Crusher', 'Dumbbell Overhead Triceps Extension'],
      motion: closeUp(overheadExtension('kettlebell'), [112, 6]),
    },
    {
      name: 'Band Overhead Triceps Extension',
      aliases: ['band triceps extension'],
      implement: 'band',
      steps: [
        'Stand in a short split stance with the middle of a band under your back foot.',
        'Bring the ends up behind your back and hold them behind your head, elbows up.',
        EXTEND,
        'Bend them again slowly.',
      ],
      motion: bandOverheadExtension(),
    },
  ],
};
