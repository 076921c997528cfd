import type { FamilySource } from '../../family';
import { ARCHER_PUSH_UP, ONE_ARM_PUSH_UP } from '../../motions/chestPushUp';
import { PUSH_UP_BREATHING, SORE_WRISTS_ON_PALMS } from '../../wording/pressing';

export const family: FamilySource = {
  name: 'One-arm push-up',
  summary:
    'A push-up in which one arm takes most or all of your weight. Your trunk has to resist twisting as well as sagging.',
  feel: 'In the chest and triceps of the working side, and around your waist.',
  cues: [
    'Keep your hips and shoulders square to the floor.',
    'Keep the working elbow close.',
    'Set your feet wide and brace hard.',
  ],
  breathing: PUSH_UP_BREATHING,
  faults: [
    {
      sign: 'Your body twists or your hips sag.',
      fix: 'Widen your feet and squeeze your glutes. Practice with your hands raised until you can stay square.',
      words: ['twisting', 'hips sag', 'rotate', 'lose balance'],
    },
    {
      sign: 'You cannot push out of the bottom.',
      fix: 'Build to about 20 ordinary push-ups first, then work down from a wall to a counter to the floor.',
      words: ["can't do one", 'too hard', 'stuck', 'collapse'],
    },
    SORE_WRISTS_ON_PALMS,
  ],
  tips: [],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts', 'obliques'],
    position: 'plank',
    loads: ['wrist', 'shoulder', 'elbow'],
    level: 3,
    isOneSided: true,
  },
  variants: [
    {
      name: 'One-Arm Push-Up',
      aliases: ['single-arm push-up', 'one-handed push-up'],
      staple: 1,
      steps: [
        'Start in a high plank with your feet very wide and one hand under your chest.',
        'Hold your other arm along your side.',
        'Lower with your elbow close to your ribs.',
        'Push back up. Finish your reps, then change arms.',
      ],
      easier: ['Archer Push-Up', 'One-Arm Wall Push-Up'],
      motion: ONE_ARM_PUSH_UP,
    },
    {
      name: 'Archer Push-Up',
      aliases: ['side-to-side push-up', 'archer press-up'],
      steps: [
        'Start in a high plank with your hands very wide and your fingers turned out.',
        'Lower toward one hand, bending that elbow while the other arm stays straight.',
        'Push back to the middle.',
        'Repeat to the other side.',
      ],
      easier: ['Wide Push-Up', 'Decline Push-Up'],
      harder: ['One-Arm Push-Up'],
      motion: ARCHER_PUSH_UP,
    },
  ],
};
