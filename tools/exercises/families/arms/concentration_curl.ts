import type { FamilySource } from '../../family';
import { concentrationCurl } from '../../motions/curls';

const SIT = 'Sit on a chair with your knees wide and lean forward.';
const CURL = 'Brace that arm against your inner thigh and curl toward your chest.';
const LOWER = 'Lower slowly. Finish your reps, then change sides.';

export const family: FamilySource = {
  name: 'Concentration curl',
  summary:
    'A seated one-arm curl with your elbow braced against your inner thigh. The brace removes any swing, so a light load goes a long way.',
  feel: 'You should feel a strong squeeze in the biceps at the top.',
  cues: ['Press your elbow into your thigh.', 'Squeeze at the top.', 'Lower until your arm is straight.'],
  breathing: 'Breathe out as you curl and in as you lower.',
  faults: [
    {
      sign: 'Your trunk or leg helps.',
      fix: 'Keep both still and go lighter.',
      words: ['rocking', 'swinging', 'cheating'],
    },
    {
      sign: 'Your elbow slides on top of your thigh.',
      fix: 'Set the back of your upper arm against the inside of the thigh, near the knee.',
      words: ['elbow slips', 'digs in'],
    },
    {
      sign: 'Your back aches.',
      fix: 'Lean from your hips and put some weight on your free hand.',
      words: ['hunching', 'rounding', 'lower back hurts'],
    },
  ],
  tips: [],
  tags: {
    category: 'arms',
    pattern: 'curl',
    primaryMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    position: 'seated',
    loads: ['elbow'],
    isOneSided: true,
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Dumbbell Concentration Curl',
      aliases: ['concentration curl'],
      implement: 'dumbbell',
      steps: [SIT, 'Let a dumbbell hang between your legs from one hand.', CURL, LOWER],
      motion: concentrationCurl('dumbbell'),
    },
    {
      name: 'Band Concentration Curl',
      implement: 'band',
      staple: 1,
      steps: [SIT, 'Hold a band short in one hand, with its other end under the opposite foot.', CURL, LOWER],
      motion: concentrationCurl('band'),
    },
  ],
};
