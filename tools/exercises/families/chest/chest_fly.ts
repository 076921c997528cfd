import type { FamilySource } from '../../family';
import { KETTLEBELLS } from '../../motions/armWork';
import { lyingFly } from '../../motions/lyingPress';

const HOLD = 'Hold the weights over your chest with your palms facing and your elbows slightly bent.';
const OPEN = 'Open your arms in a wide arc until your elbows are level with your body.';
const OPEN_TO_FLOOR = 'Open your arms in a wide arc until your upper arms touch the floor.';
const CLOSE = 'Sweep them back together along the same arc.';
const LIE_DOWN = 'Lie on the floor with your knees bent and your feet flat.';

export const family: FamilySource = {
  name: 'Chest fly',
  summary:
    'Lying back, you open your arms wide and bring them together again with a fixed, slight bend in the elbows. Only the shoulders move, so it singles out the chest and needs far less weight than a press.',
  feel: 'As a stretch and then a squeeze across your chest, not a pull deep in the shoulder or at the elbow.',
  cues: [
    'Hug a big tree with soft, fixed elbows.',
    'Keep your shoulder blades back.',
    'Open slowly and stop at a mild stretch.',
  ],
  breathing: 'Breathe in as your arms open and out as they close.',
  faults: [
    {
      sign: 'Your elbows bend more and more, turning it into a press.',
      fix: 'Go lighter, set a slight bend at the top and keep that angle for the whole rep.',
      words: ['turns into a press', 'elbows bend', 'too heavy', 'feel it in my triceps'],
    },
    {
      sign: 'The front of your shoulder hurts at the bottom.',
      fix: 'Stop when your elbows are level with your body, and keep your hands in line with your chest. Do it on the floor to limit the depth, and stop if it still hurts.',
      words: ['shoulders hurt', 'shoulder pain', 'too deep', 'pinch', 'feel it in my shoulders'],
    },
    {
      sign: 'You feel it in your biceps or elbows.',
      fix: 'Unlock your elbows a little more and use a lighter weight.',
      words: ['feel it in my biceps', 'elbows hurt', 'locked elbows', 'straight arms'],
    },
    {
      sign: 'Your lower back arches as your arms open.',
      fix: 'Keep your ribs down and your stomach braced, and shorten the range.',
      words: ['arching', 'lower back hurts', 'ribs flare'],
    },
  ],
  tips: [
    { topic: 'range', text: 'Lower until your elbows are about level with your body. Deeper is not better.' },
    { topic: 'setup', text: 'Start with a third to a half of the weight that you press.' },
    {
      topic: 'path',
      text: 'Keep your hands in line with your chest, and stop just before the weights touch at the top.',
    },
  ],
  tags: {
    category: 'chest',
    pattern: 'chestFly',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['frontDelts'],
    position: 'benchSupine',
    loads: ['shoulder'],
    implement: 'dumbbell',
  },
  variants: [
    {
      name: 'Dumbbell Chest Fly',
      aliases: ['fly', 'chest fly', 'dumbbell fly', 'pec fly', 'db fly', 'dumbbell flye', 'flat fly'],
      needsBench: true,
      staple: 3,
      steps: ['Lie on a flat bench with your feet planted.', HOLD, OPEN, CLOSE],
      easier: ['Dumbbell Floor Fly'],
      harder: ['Incline Dumbbell Fly'],
      substitutes: ['Dumbbell Floor Fly', 'Standing Band Chest Fly', 'Dumbbell Squeeze Press'],
      motion: lyingFly('flat'),
    },
    {
      name: 'Incline Dumbbell Fly',
      aliases: ['incline fly', 'incline chest fly', 'incline flye'],
      needsBench: true,
      position: 'reclined',
      level: 2,
      steps: ['Lie back on a bench set to about 30 degrees.', HOLD, OPEN, CLOSE],
      motion: lyingFly('incline'),
    },
    {
      name: 'Decline Dumbbell Fly',
      aliases: ['decline fly', 'decline chest fly'],
      needsBench: true,
      level: 2,
      staple: 1,
      steps: ['Hook your legs into a decline bench and lie back.', HOLD, OPEN, CLOSE],
      motion: lyingFly('decline'),
    },
    {
      name: 'Dumbbell Floor Fly',
      aliases: ['floor fly', 'floor chest fly', 'floor flye'],
      position: 'supine',
      staple: 3,
      steps: [LIE_DOWN, HOLD, OPEN_TO_FLOOR, CLOSE],
      easier: ['Standing Elbow Squeeze'],
      harder: ['Dumbbell Chest Fly'],
      substitutes: ['Dumbbell Chest Fly', 'Standing Band Chest Fly', 'Dumbbell Floor Squeeze Press'],
      motion: lyingFly('floor'),
    },
    {
      name: 'Kettlebell Floor Fly',
      aliases: ['kettlebell fly', 'kettlebell chest fly'],
      implement: 'kettlebell',
      position: 'supine',
      level: 2,
      steps: [
        LIE_DOWN,
        'Hold two light kettlebells over your chest, palms facing, with the bells on the backs of your forearms.',
        OPEN_TO_FLOOR,
        CLOSE,
      ],
      motion: lyingFly('floor', KETTLEBELLS),
    },
  ],
};
