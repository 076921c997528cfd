import type { FamilySource } from '../../family';
import { bandLatPullover, latPullover } from '../../motions/verticalPulls';

const REACH = 'Lower it in an arc behind your head until it is just above the floor.';
const PULL = 'Pull it back over your chest with long arms.';

export const family: FamilySource = {
  name: 'Lat pullover',
  summary:
    'You lie on the floor and pull long arms from behind your head to above your trunk. It trains the lats without a bar, and the floor limits the stretch on your shoulders.',
  feel: 'You should feel a stretch and then a pull under your armpits. Your chest and triceps help.',
  cues: [
    'Keep your ribs down as your arms go back.',
    'Hold a slight bend in your elbows.',
    'Pull from your armpits.',
  ],
  breathing: 'Breathe in as your arms go back and out as you pull.',
  faults: [
    {
      sign: 'Your lower back arches.',
      fix: 'Keep your knees bent, tighten your belly, and reach back only as far as your ribs stay down.',
      words: ['ribs flare', 'back lifts', 'lower back hurts'],
    },
    {
      sign: 'You feel it only in your triceps.',
      fix: 'Keep your elbow angle fixed and move from the shoulders.',
      words: ['elbows bend', "can't feel my lats"],
    },
    {
      sign: 'Your shoulders pinch.',
      fix: 'Shorten the reach and go lighter. Stop if it still pinches.',
      words: ['shoulder hurts', 'shoulder pain', 'clicking'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'The weight passes over your face, so start light and keep both hands firmly on it.',
      only: ['dumbbell', 'kettlebell'],
    },
  ],
  tags: {
    category: 'back',
    pattern: 'pullover',
    primaryMuscles: ['lats'],
    secondaryMuscles: ['chest', 'triceps', 'abs'],
    position: 'supine',
    loads: ['shoulder'],
    traits: ['overhead'],
  },
  variants: [
    {
      name: 'Dumbbell Floor Lat Pullover',
      aliases: ['lat pullover', 'dumbbell lat pullover'],
      implement: 'dumbbell',
      staple: 3,
      steps: [
        'Lie on your back with your knees bent, holding one dumbbell over your chest in both hands.',
        REACH,
        PULL,
      ],
      easier: ['Standing Towel Pulldown'],
      harder: ['Pull-Up'],
      substitutes: ['Kettlebell Floor Lat Pullover', 'Band Straight-Arm Pulldown', 'Band Lat Pulldown'],
      motion: latPullover('dumbbell'),
    },
    {
      name: 'Kettlebell Floor Lat Pullover',
      implement: 'kettlebell',
      steps: [
        'Lie on your back with your knees bent, holding a kettlebell over your chest by the sides of its handle.',
        REACH,
        PULL,
      ],
      motion: latPullover('kettlebell'),
    },
    {
      name: 'Lying Band Lat Pullover',
      implement: 'band',
      steps: [
        'Anchor a band low, and lie on your back with your head toward it and your knees bent.',
        'Reach back and hold an end in each hand.',
        'Pull your long arms over your chest and on toward your thighs.',
        'Let them return slowly.',
      ],
      motion: bandLatPullover(),
    },
  ],
};
