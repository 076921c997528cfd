import type { FamilySource } from '../../family';
import { shoulderPress } from '../../motions/shoulderPress';
import { LEANING_BACK, OVERHEAD_PINCH, PRESS_BREATHING } from '../../wording/pressing';
import { oneArm } from '../../motions/oneArm';

const KNEEL = 'Kneel on one knee with the other foot flat in front.';
const PRESS = 'Squeeze the glute on that side and press until your arm is beside your ear.';
const LOWER = 'Lower to your shoulder. Finish your reps, then change sides.';

export const family: FamilySource = {
  name: 'Half-kneeling press',
  summary:
    'A one-arm overhead press done on one knee. The position makes it hard to arch your back or help with your legs.',
  feel: 'In the pressing shoulder, with your waist and the glute of the kneeling leg holding you steady.',
  cues: [
    'Stack your shoulder over your hip and knee.',
    'Squeeze the glute of the kneeling leg.',
    'Press straight up without leaning.',
  ],
  breathing: PRESS_BREATHING,
  faults: [
    {
      sign: 'You wobble or tip to one side.',
      fix: 'Move your front foot out to the side a little, dig your back toes in and go lighter.',
      words: ['lose balance', 'wobble', 'lean sideways', 'tipping'],
    },
    LEANING_BACK,
    OVERHEAD_PINCH,
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Pad your knee, and press with the arm on the same side as the knee that is down.',
    },
  ],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['triceps', 'obliques'],
    position: 'kneeling',
    loads: ['shoulder', 'neck', 'knee'],
    traits: ['overhead', 'kneels'],
    isOneSided: true,
    level: 2,
  },
  variants: [
    {
      name: 'Half-Kneeling Dumbbell Shoulder Press',
      aliases: ['half-kneeling press', 'kneeling shoulder press'],
      implement: 'dumbbell',
      steps: [KNEEL, 'Hold a dumbbell at the shoulder on the kneeling side, palm facing in.', PRESS, LOWER],
      motion: oneArm(shoulderPress('halfKneeling', 'neutralDumbbells')),
    },
    {
      name: 'Half-Kneeling Kettlebell Press',
      aliases: ['kneeling kettlebell press'],
      implement: 'kettlebell',
      steps: [
        KNEEL,
        'Hold a kettlebell at the shoulder on the kneeling side, the bell on the back of your forearm.',
        PRESS,
        LOWER,
      ],
      motion: oneArm(shoulderPress('halfKneeling', 'kettlebells')),
    },
  ],
};
