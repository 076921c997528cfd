import type { FamilySource } from '../../family';
import { BAND_UNDER_FEET, CHAIR, DUMBBELLS } from '../../motions/armWork';
import { frontRaise, twoHandFrontRaise } from '../../motions/shoulderRaise';
import { CHECK_BAND, LEANING_BACK, SHRUGGING, SWINGING } from '../../wording/pressing';
import { alternating } from '../../motions/oneArm';

const RAISE = 'With soft elbows, lift your arms forward to shoulder height.';
const LOWER = 'Lower them slowly.';

export const family: FamilySource = {
  name: 'Front raise',
  summary:
    'You lift nearly straight arms forward to shoulder height. It singles out the front of the shoulder, which presses also train, so a little goes a long way.',
  feel: 'In the front of your shoulders, not in your neck or lower back.',
  cues: [
    'Lift to shoulder height without leaning back.',
    'Keep your elbows soft and fixed.',
    'Lower slowly.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    SWINGING,
    LEANING_BACK,
    SHRUGGING,
    {
      sign: 'The front of your shoulder pinches.',
      fix: 'Use a thumbs-up version, go lighter and stop below shoulder height. Leave it out if it still hurts.',
      words: ['shoulder hurts', 'shoulder pain', 'pinch', 'clicking'],
    },
  ],
  tips: [{ topic: 'range', text: 'Stop with your arms level with the floor.' }, CHECK_BAND],
  tags: {
    category: 'shoulders',
    pattern: 'frontRaise',
    primaryMuscles: ['frontDelts'],
    secondaryMuscles: ['sideDelts', 'chest'],
    position: 'standing',
    loads: ['shoulder'],
  },
  variants: [
    {
      name: 'Dumbbell Front Raise',
      aliases: ['front raise', 'db front raise', 'front delt raise', 'forward raise'],
      implement: 'dumbbell',
      staple: 3,
      steps: ['Stand with dumbbells in front of your thighs, palms facing you.', RAISE, LOWER],
      easier: ['Alternating Dumbbell Front Raise', 'Standing Front Arm Raise'],
      harder: ['Barbell Front Raise'],
      substitutes: [
        'Band Front Raise',
        'Plate Front Raise',
        'Kettlebell Front Raise',
        'Standing Front Arm Raise',
      ],
      motion: frontRaise(DUMBBELLS),
    },
    {
      name: 'Alternating Dumbbell Front Raise',
      aliases: ['alternating front raise', 'single-arm front raise'],
      implement: 'dumbbell',
      isOneSided: true,
      steps: [
        'Stand with dumbbells in front of your thighs, palms facing you.',
        'Lift one arm forward to shoulder height.',
        'Lower it slowly, then lift the other.',
      ],
      motion: alternating(frontRaise(DUMBBELLS)),
    },
    {
      name: 'Seated Dumbbell Front Raise',
      aliases: ['seated front raise', 'seated hammer front raise'],
      implement: 'dumbbell',
      position: 'seated',
      steps: [
        'Sit tall on a chair or bench with a dumbbell at each side, palms facing in.',
        'Keeping your thumbs up, lift your arms forward to shoulder height.',
        LOWER,
      ],
      motion: frontRaise(DUMBBELLS, 'in', CHAIR),
    },
    {
      name: 'Barbell Front Raise',
      aliases: ['bb front raise'],
      implement: 'barbell',
      level: 2,
      staple: 1,
      loads: ['shoulder', 'lowBack'],
      steps: [
        'Stand with a light bar at your thighs, hands overhand and shoulder-width apart.',
        RAISE,
        LOWER,
      ],
      motion: twoHandFrontRaise('barbell'),
    },
    {
      name: 'Plate Front Raise',
      aliases: ['plate raise', 'front plate raise'],
      implement: 'plate',
      steps: ['Stand holding a plate by its sides in front of your hips.', RAISE, LOWER],
      motion: twoHandFrontRaise('plate'),
    },
    {
      name: 'Kettlebell Front Raise',
      aliases: ['kb front raise'],
      implement: 'kettlebell',
      steps: [
        'Stand holding a light kettlebell by the handle in both hands, in front of your thighs.',
        RAISE,
        LOWER,
      ],
      motion: twoHandFrontRaise('kettlebell'),
    },
    {
      name: 'Band Front Raise',
      aliases: ['resistance band front raise', 'banded front raise'],
      implement: 'band',
      staple: 3,
      steps: [
        'Stand on the middle of a band with an end in each hand, palms facing your thighs.',
        RAISE,
        LOWER,
      ],
      easier: ['Standing Front Arm Raise'],
      substitutes: ['Dumbbell Front Raise', 'Standing Front Arm Raise'],
      motion: frontRaise(BAND_UNDER_FEET),
    },
    {
      name: 'Standing Front Arm Raise',
      aliases: ['bodyweight front raise', 'front arm raise', 'forward arm raise'],
      loads: [],
      steps: [
        'Stand tall with your arms at your sides and your thumbs forward.',
        RAISE,
        'Pause for a second, then lower them slowly.',
      ],
      harder: ['Band Front Raise', 'Dumbbell Front Raise'],
      motion: frontRaise(undefined, 'in'),
    },
  ],
};
