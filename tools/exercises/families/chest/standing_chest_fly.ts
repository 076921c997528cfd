import type { FamilySource } from '../../family';
import { bandFly, ONE_ARM_BAND_FLY, UPWARD_FLY } from '../../motions/uprightChest';
import { BAND_SNAPS_BACK, CHECK_BAND, LEANING_BACK, SHRUGGING } from '../../wording/pressing';

const STEP_OUT = 'Face away with one in each hand and step into a staggered stance until they are taut.';
const RETURN = 'Let your arms open slowly along the same arc.';

export const family: FamilySource = {
  name: 'Standing chest fly',
  summary:
    'On your feet, you sweep nearly straight arms in toward your midline against resistance. Unlike a lying fly, it is hardest where your hands come together.',
  feel: 'As a squeeze across your chest, with some help from the front of your shoulders.',
  cues: [
    'Sweep in an arc with soft, fixed elbows.',
    'Squeeze your chest at the finish.',
    'Keep your chest up and your body still.',
  ],
  breathing: 'Breathe out as you sweep in and breathe in as you open.',
  faults: [
    {
      sign: 'Your elbows bend and straighten like a press.',
      fix: 'Use less resistance and keep the same slight bend from start to finish.',
      words: ['turns into a press', 'elbows bend', 'feel it in my arms', "can't feel my chest"],
    },
    SHRUGGING,
    LEANING_BACK,
    BAND_SNAPS_BACK,
  ],
  tips: [
    { topic: 'range', text: 'Open only until your arms are in line with your body, not behind it.' },
    CHECK_BAND,
  ],
  tags: {
    category: 'chest',
    pattern: 'chestFly',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['frontDelts'],
    position: 'standing',
    loads: ['shoulder'],
    implement: 'band',
  },
  variants: [
    {
      name: 'Standing Band Chest Fly',
      aliases: ['band fly', 'band chest fly', 'resistance band fly', 'band crossover'],
      staple: 3,
      steps: [
        'Anchor two bands at chest height, wide apart if you can.',
        STEP_OUT,
        'With your arms wide and elbows soft, sweep your hands together in front of your chest.',
        RETURN,
      ],
      easier: ['Standing Elbow Squeeze'],
      harder: ['One-Arm Band Chest Fly'],
      substitutes: ['Dumbbell Chest Fly', 'Dumbbell Floor Fly', 'Standing Elbow Squeeze'],
      motion: bandFly('level'),
    },
    {
      name: 'Low-to-High Band Fly',
      aliases: ['incline band fly', 'low band fly'],
      steps: [
        'Anchor two bands near the floor, wide apart if you can.',
        STEP_OUT,
        'From low and wide, sweep your hands up and together at upper-chest height.',
        RETURN,
      ],
      motion: bandFly('rising'),
    },
    {
      name: 'High-to-Low Band Fly',
      aliases: ['decline band fly', 'high band fly'],
      steps: [
        'Anchor two bands above head height, wide apart if you can.',
        STEP_OUT,
        'From wide at shoulder height, sweep your hands down and together in front of your waist.',
        RETURN,
      ],
      motion: bandFly('falling'),
    },
    {
      name: 'One-Arm Band Chest Fly',
      aliases: ['single-arm band fly'],
      isOneSided: true,
      steps: [
        'Anchor a band at chest height and stand side-on, a little ahead of the anchor.',
        'Hold it in the nearer hand with that arm out wide and your elbow soft.',
        'Sweep your hand to the middle of your chest without turning.',
        'Return slowly. Finish your reps, then change sides.',
      ],
      motion: ONE_ARM_BAND_FLY,
    },
    {
      name: 'Standing Dumbbell Upward Fly',
      aliases: ['upward chest fly', 'low-to-high dumbbell fly', 'standing dumbbell fly', 'dumbbell scoop'],
      implement: 'dumbbell',
      primaryMuscles: ['chest', 'frontDelts'],
      secondaryMuscles: ['biceps'],
      steps: [
        'Stand with light dumbbells a little out from your thighs, palms forward.',
        'With soft elbows, scoop them up and in until they nearly meet at chest height.',
        'Lower them slowly along the same arc.',
      ],
      motion: UPWARD_FLY,
    },
  ],
};
