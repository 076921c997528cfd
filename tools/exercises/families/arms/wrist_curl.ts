import type { FamilySource } from '../../family';
import { behindBackWristCurl, wristCurl } from '../../motions/forearms';

const REST = 'Rest your forearms on your thighs, palms up, with your wrists just past your knees.';
const CURL = 'Let your wrists bend back, then curl them up as far as you can.';

export const family: FamilySource = {
  name: 'Wrist curl',
  summary:
    'Your forearms stay still while your wrists curl toward the palm side. It trains the inner forearm muscles that also close your grip.',
  feel: 'You should feel it along the palm side of your forearms, not in the wrist joints.',
  cues: ['Move only your wrists.', 'Squeeze at the top.', 'Lower slowly.'],
  breathing: 'Breathe out as you curl and in as you lower.',
  faults: [
    {
      sign: 'Your wrists hurt.',
      fix: "Go lighter and don't let them bend back as far. Stop if you feel tingling or sharp pain.",
      words: ['wrist pain', 'clicking', 'tingling'],
    },
    {
      sign: 'Your elbows bend to help.',
      fix: 'Keep your forearms still and use less load.',
      words: ['forearms lift', 'biceps take over'],
    },
    {
      sign: 'You bounce through the reps.',
      fix: 'Take two seconds each way and aim for 12 to 20 reps.',
      words: ['too fast', 'momentum', 'cramp'],
    },
  ],
  tips: [],
  tags: {
    category: 'arms',
    pattern: 'forearm',
    primaryMuscles: ['forearms'],
    position: 'seated',
    loads: ['wrist', 'elbow'],
  },
  variants: [
    {
      name: 'Dumbbell Wrist Curl',
      aliases: ['wrist curl', 'forearm curl'],
      implement: 'dumbbell',
      staple: 3,
      steps: ['Sit on a chair with a light dumbbell in each hand.', REST, CURL],
      easier: ['Band Wrist Curl'],
      harder: ['Barbell Wrist Curl'],
      substitutes: ['Barbell Wrist Curl', 'Band Wrist Curl', 'Dumbbell Hammer Curl'],
      motion: wristCurl('dumbbell'),
    },
    {
      name: 'Barbell Wrist Curl',
      implement: 'barbell',
      steps: ['Sit on a chair holding a barbell underhand.', REST, CURL],
      motion: wristCurl('barbell'),
    },
    {
      name: 'Band Wrist Curl',
      implement: 'band',
      steps: ['Sit on a chair with a band under your feet, and grip it short on each side.', REST, CURL],
      motion: wristCurl('band'),
    },
    {
      name: 'Behind-the-Back Barbell Wrist Curl',
      aliases: ['standing wrist curl'],
      implement: 'barbell',
      position: 'standing',
      staple: 1,
      level: 2,
      steps: [
        'Stand holding a barbell behind your thighs, palms facing back.',
        'Keep your arms straight and curl your wrists back and up.',
        'Lower slowly.',
      ],
      motion: behindBackWristCurl(),
    },
  ],
};
