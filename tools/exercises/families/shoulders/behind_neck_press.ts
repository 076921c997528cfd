import type { FamilySource } from '../../family';
import { BEHIND_NECK_PRESS, SMITH_BEHIND_NECK_PRESS } from '../../motions/shoulderPress';
import { LEANING_BACK, PRESS_BREATHING } from '../../wording/pressing';

export const family: FamilySource = {
  name: 'Behind-the-neck press',
  summary:
    'An overhead press with the bar lowered behind your head. It needs very mobile shoulders, and a press from the front suits most people better.',
  feel: 'In the sides of your shoulders and your triceps, never as a pinch in the joint or strain in the neck.',
  cues: ['Use a wide grip and a light bar.', 'Keep your elbows under the bar.', 'Keep your head tall.'],
  breathing: PRESS_BREATHING,
  faults: [
    {
      sign: 'Your head pokes forward to make room.',
      fix: 'Widen your grip and stop at ear height. If you still have to duck, press from the front instead.',
      words: ['neck hurts', 'head forward', 'hits my head'],
    },
    {
      sign: 'Your shoulders pinch or feel unstable.',
      fix: 'Stop, and use a dumbbell or landmine press instead.',
      words: ['shoulder hurts', 'shoulder pain', 'pinch', 'tight shoulders'],
    },
    LEANING_BACK,
  ],
  tips: [{ topic: 'range', text: 'Lowering to about ear height is enough.' }],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['sideDelts', 'frontDelts'],
    secondaryMuscles: ['triceps', 'traps'],
    position: 'standing',
    loads: ['shoulder', 'neck', 'wrist', 'lowBack'],
    traits: ['overhead'],
    level: 3,
    staple: 1,
  },
  variants: [
    {
      name: 'Barbell Behind-the-Neck Press',
      aliases: ['behind-the-neck press', 'btn press'],
      implement: 'barbell',
      steps: [
        'Stand holding a light bar overhead with a wide grip.',
        'Brace, then lower it behind your head to about ear height.',
        'Press it straight back up.',
      ],
      easier: ['Barbell Overhead Press'],
      motion: BEHIND_NECK_PRESS,
    },
    {
      name: 'Smith Machine Behind-the-Neck Press',
      aliases: ['smith behind-the-neck press'],
      implement: 'smith',
      steps: [
        'Set the stops at neck height and stand so the bar will pass just behind your head.',
        'Take a wide grip, unhook the bar and press it overhead.',
        'Brace, then lower it behind your head to about ear height.',
        'Press back up, and hook the bar on after the last rep.',
      ],
      easier: ['Standing Smith Machine Overhead Press'],
      motion: SMITH_BEHIND_NECK_PRESS,
    },
  ],
};
