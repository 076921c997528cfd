import type { FamilySource } from '../../family';
import { BAND_UNDER_FEET, DUMBBELLS } from '../../motions/armWork';
import { scaption } from '../../motions/shoulderRaise';
import { CHECK_BAND, SHRUGGING, SWINGING } from '../../wording/pressing';

const RAISE = 'With your thumbs up, lift your arms in a wide V to shoulder height.';
const LOWER = 'Lower them slowly along the same line.';

export const family: FamilySource = {
  name: 'Scaption',
  summary:
    'A thumbs-up raise on the diagonal between a front and a lateral raise. It follows the line of your shoulder blades, which many shoulders find more comfortable.',
  feel: 'On the top and front of your shoulders, without pinching.',
  cues: ['Thumbs up, arms in a wide V.', 'Stop at shoulder height or lower.', 'Keep your neck relaxed.'],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    SHRUGGING,
    SWINGING,
    {
      sign: 'Your shoulder pinches near the top.',
      fix: 'Keep your thumbs pointing up and stop below the sore spot. Leave it out if it still hurts.',
      words: ['shoulder hurts', 'shoulder pain', 'pinch', 'clicking'],
    },
  ],
  tips: [
    { topic: 'path', text: 'Aim your arms about 30 to 45 degrees forward of straight out to the side.' },
    CHECK_BAND,
  ],
  tags: {
    category: 'shoulders',
    pattern: 'lateralRaise',
    primaryMuscles: ['sideDelts', 'frontDelts'],
    secondaryMuscles: ['rotatorCuff'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Dumbbell Scaption',
      aliases: ['scaption', 'full can raise', 'dumbbell v raise', 'scapular plane raise'],
      implement: 'dumbbell',
      steps: ['Stand with a very light dumbbell at each side.', RAISE, LOWER],
      motion: scaption(DUMBBELLS),
    },
    {
      name: 'Band Scaption',
      aliases: ['band full can raise'],
      implement: 'band',
      steps: ['Stand on the middle of a light band with an end in each hand.', RAISE, LOWER],
      motion: scaption(BAND_UNDER_FEET),
    },
    {
      name: 'Standing Scaption Raise',
      aliases: ['bodyweight scaption', 'thumbs-up arm raise'],
      steps: ['Stand tall with your arms at your sides.', RAISE, LOWER],
      motion: scaption(),
    },
  ],
};
