import type { FamilySource } from '../../family';
import { landminePress } from '../../motions/shoulderPress';
import { LEANING_BACK, PRESS_BREATHING, SHRUGGING } from '../../wording/pressing';

const PRESS = 'Press up and forward until your arm is straight.';
const LOWER = 'Lower to your shoulder. Finish your reps, then change sides.';

export const family: FamilySource = {
  name: 'Landmine press',
  summary:
    'You press one end of a barbell whose other end pivots on the floor. The bar travels up and forward, halfway between a chest press and an overhead press, so it needs less overhead mobility.',
  feel: 'In your front shoulder and upper chest, with your waist resisting the twist.',
  cues: [
    'Press up and forward, and reach at the top.',
    'Start with your elbow in front of your ribs.',
    'Keep your hips square.',
  ],
  breathing: PRESS_BREATHING,
  faults: [
    {
      sign: 'Your body twists as you press.',
      fix: 'Brace your stomach, squeeze your glutes and keep your belt line facing the pivot.',
      words: ['twisting', 'rotate', 'lose balance', 'bar drifts'],
    },
    LEANING_BACK,
    SHRUGGING,
  ],
  tips: [
    { topic: 'grip', text: 'Wrap your hand around the very end of the bar with a straight wrist.' },
    { topic: 'setup', text: 'Make sure the far end is locked into the landmine before you lift.' },
  ],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts'],
    secondaryMuscles: ['chest', 'triceps', 'obliques'],
    position: 'standing',
    loads: ['shoulder'],
    implement: 'barbell',
    alsoNeeds: ['landmine'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'One-Arm Landmine Press',
      aliases: ['landmine press', 'landmine shoulder press', 'standing landmine press'],
      steps: [
        'Face the landmine in a staggered stance, with the end of the bar in one hand at your shoulder.',
        PRESS,
        LOWER,
      ],
      motion: landminePress('standing'),
    },
    {
      name: 'Half-Kneeling Landmine Press',
      aliases: ['kneeling landmine press'],
      position: 'kneeling',
      traits: ['kneels'],
      loads: ['shoulder', 'knee'],
      steps: [
        'Kneel on one knee facing the landmine.',
        'Hold the end of the bar at the shoulder on the kneeling side.',
        PRESS,
        LOWER,
      ],
      motion: landminePress('halfKneeling'),
    },
  ],
};
