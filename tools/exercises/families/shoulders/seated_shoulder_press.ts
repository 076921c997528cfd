import type { FamilySource } from '../../family';
import { shoulderPress, smithShoulderPress } from '../../motions/shoulderPress';
import {
  BENT_WRISTS,
  CHECK_BAND,
  LEANING_BACK,
  LOPSIDED_PRESS,
  OVERHEAD_PINCH,
  PRESS_BREATHING,
  PRESSING_FORWARD,
} from '../../wording/pressing';

const SIT = 'Sit on a bench with the backrest nearly upright, your back on the pad and your feet flat.';
const PRESS = 'Press up until your arms are straight overhead.';
const LOWER = 'Lower under control until your hands are level with your chin.';

export const family: FamilySource = {
  name: 'Seated shoulder press',
  summary:
    'An overhead press done sitting on a bench or chair. Sitting takes away leg drive and most of the need to balance, so you can focus on your shoulders.',
  feel: 'In the front and sides of your shoulders and in your triceps, not in your lower back or neck.',
  cues: [
    'Sit tall with your ribs down.',
    'Keep your wrists over your elbows.',
    'Press all the way up and lower slowly.',
  ],
  breathing: PRESS_BREATHING,
  faults: [LEANING_BACK, OVERHEAD_PINCH, PRESSING_FORWARD, BENT_WRISTS, LOPSIDED_PRESS],
  tips: [
    {
      topic: 'setup',
      text: 'If you use a bench, set the backrest one notch short of upright, at about 75 to 85 degrees.',
    },
    {
      topic: 'grip',
      text: 'Keep your hands a little wider than your shoulders, so your forearms are upright at the bottom.',
    },
    { topic: 'range', text: 'Lower to about chin height and finish with straight arms.' },
    { topic: 'stance', text: 'Plant your feet flat and keep your hips from sliding forward.' },
    { topic: 'path', text: 'Press straight up, with your elbows a little in front of your body.' },
    {
      topic: 'safety',
      text: 'Boost each dumbbell up from your thigh to start, and bring them back to your thighs to finish.',
      only: ['dumbbell'],
    },
    CHECK_BAND,
  ],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['triceps', 'traps'],
    position: 'seated',
    loads: ['shoulder', 'neck'],
    traits: ['overhead'],
  },
  variants: [
    {
      name: 'Seated Dumbbell Shoulder Press',
      aliases: ['seated shoulder press', 'seated dumbbell press', 'seated overhead press', 'seated db press'],
      implement: 'dumbbell',
      needsBench: true,
      staple: 3,
      steps: [SIT, 'Bring a dumbbell beside each shoulder, palms forward.', PRESS, LOWER],
      easier: ['Seated Band Shoulder Press'],
      harder: ['Standing Dumbbell Shoulder Press', 'Seated Dumbbell Arnold Press'],
      substitutes: [
        'Standing Dumbbell Shoulder Press',
        'Seated Smith Machine Shoulder Press',
        'Seated Barbell Shoulder Press',
        'Band Overhead Press',
      ],
      motion: shoulderPress('bench', 'dumbbells'),
    },
    {
      name: 'Seated Barbell Shoulder Press',
      aliases: ['seated military press', 'seated barbell overhead press'],
      implement: 'barbell',
      needsBench: true,
      level: 2,
      loads: ['shoulder', 'neck', 'wrist'],
      steps: [
        SIT,
        'Take the bar from the rack with your hands just outside your shoulders.',
        'Lower it in front of your face to just below your chin.',
        PRESS,
      ],
      motion: shoulderPress('bench', 'barbell'),
    },
    {
      name: 'Seated Smith Machine Shoulder Press',
      aliases: ['smith machine shoulder press', 'smith shoulder press', 'smith machine overhead press'],
      implement: 'smith',
      needsBench: true,
      staple: 3,
      loads: ['shoulder', 'neck', 'wrist'],
      steps: [
        'Place an upright bench so the bar passes just in front of your face, and set the stops.',
        'Sit back, grip a little wider than your shoulders and unhook the bar.',
        LOWER,
        'Press to straight arms, and hook the bar back on after the last rep.',
      ],
      harder: ['Seated Barbell Shoulder Press', 'Barbell Overhead Press'],
      substitutes: [
        'Seated Dumbbell Shoulder Press',
        'Standing Smith Machine Overhead Press',
        'Barbell Overhead Press',
      ],
      motion: smithShoulderPress('bench'),
    },
    {
      name: 'Chair Dumbbell Shoulder Press',
      aliases: ['chair overhead press', 'chair shoulder press'],
      implement: 'dumbbell',
      steps: [
        'Sit tall on a sturdy chair with your feet flat.',
        'Hold light dumbbells at your shoulders, palms facing each other.',
        PRESS,
        LOWER,
      ],
      motion: shoulderPress('chair', 'neutralDumbbells'),
    },
    {
      name: 'Seated Band Shoulder Press',
      aliases: ['chair band shoulder press', 'seated band overhead press'],
      implement: 'band',
      steps: [
        'Sit tall on a chair, on the middle of a band.',
        'Bring an end to each shoulder, palms forward.',
        PRESS,
        LOWER,
      ],
      motion: shoulderPress('chair', 'seatBand'),
    },
  ],
};
