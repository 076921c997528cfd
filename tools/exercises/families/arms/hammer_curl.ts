import type { FamilySource } from '../../family';
import { alternatingCurl, crossBodyCurl, handCurl, hornCurl } from '../../motions/curls';

const CURL = 'Curl your hands toward your shoulders with your thumbs up.';
const LOWER = 'Lower slowly until your arms are straight.';

export const family: FamilySource = {
  name: 'Hammer curl',
  summary:
    'A curl with your thumbs up, as if holding a hammer. It shares the work between the biceps, the muscle beneath them and the forearms, and is often kinder to the wrists than a palms-up curl.',
  feel: 'You should feel it along the front and outside of your upper arm and the thumb side of your forearm.',
  cues: [
    'Keep your thumbs up and your elbows still.',
    'Hold your wrists straight.',
    'Lower slowly all the way.',
  ],
  breathing: 'Breathe out as you curl and in as you lower.',
  faults: [
    {
      sign: 'You swing the weight up.',
      fix: 'Go lighter and pause for a moment at the bottom of each rep.',
      words: ['swinging', 'momentum', 'leaning back', 'cheating'],
    },
    {
      sign: 'Your elbows drift forward or out.',
      fix: 'Keep them near your ribs, so that only your forearms move.',
      words: ['elbows flare', 'feel it in my shoulders'],
    },
    {
      sign: 'Your wrists tip down.',
      fix: 'Grip firmly and keep your knuckles in line with your forearms.',
      words: ['wrists hurt', 'wrists bend', 'grip gives out'],
    },
    {
      sign: 'Your elbows ache.',
      fix: 'Use less load and a slower lowering. Stop if the ache is sharp or lasts.',
      words: ['elbow pain', 'tendon', 'forearm pain'],
    },
  ],
  tips: [
    { topic: 'grip', text: 'Keep your palms facing each other from bottom to top.' },
    { topic: 'range', text: 'Go from straight arms until your thumbs are near shoulder height.' },
  ],
  tags: {
    category: 'arms',
    pattern: 'curl',
    primaryMuscles: ['biceps', 'forearms'],
    position: 'standing',
    loads: ['elbow'],
  },
  variants: [
    {
      name: 'Dumbbell Hammer Curl',
      aliases: ['hammer curl', 'neutral grip curl', 'db hammer curl'],
      implement: 'dumbbell',
      staple: 3,
      steps: ['Stand with a dumbbell at each side, palms facing in.', CURL, LOWER],
      easier: ['Band Hammer Curl', 'Seated Dumbbell Hammer Curl'],
      harder: ['Incline Dumbbell Hammer Curl', 'Dumbbell Zottman Curl'],
      substitutes: ['Band Hammer Curl', 'Kettlebell Horn Curl', 'Dumbbell Biceps Curl'],
      motion: handCurl('dumbbell', 'neutral'),
    },
    {
      name: 'Alternating Dumbbell Hammer Curl',
      aliases: ['alternating hammer curl'],
      implement: 'dumbbell',
      isOneSided: true,
      staple: 1,
      steps: [
        'Stand with a dumbbell at each side, palms facing in.',
        'Curl one toward your shoulder with your thumb up.',
        'Lower it slowly, then curl the other.',
      ],
      motion: alternatingCurl('neutral'),
    },
    {
      name: 'Seated Dumbbell Hammer Curl',
      aliases: ['seated hammer curl'],
      implement: 'dumbbell',
      position: 'seated',
      steps: ['Sit tall on a chair with a dumbbell hanging at each side, palms facing in.', CURL, LOWER],
      motion: handCurl('dumbbell', 'neutral', true),
    },
    {
      name: 'Cross-Body Dumbbell Hammer Curl',
      aliases: ['cross body curl', 'pinwheel curl'],
      implement: 'dumbbell',
      isOneSided: true,
      steps: [
        'Stand with a dumbbell at each side, palms facing in.',
        'Curl one across your body toward the opposite side of your chest.',
        'Lower it slowly, then curl the other.',
      ],
      motion: crossBodyCurl(),
    },
    {
      name: 'Band Hammer Curl',
      implement: 'band',
      steps: ['Stand on the middle of a band with an end in each hand, palms facing in.', CURL, LOWER],
      motion: handCurl('band', 'neutral'),
    },
    {
      name: 'Kettlebell Horn Curl',
      aliases: ['kettlebell hammer curl', 'goblet curl', 'two hand kettlebell curl'],
      implement: 'kettlebell',
      staple: 3,
      steps: [
        'Stand holding one kettlebell by the sides of its handle, in front of your thighs.',
        'Curl it to your chest with your elbows by your ribs.',
        LOWER,
      ],
      easier: ['Towel Curl'],
      harder: ['Kettlebell Curl'],
      substitutes: ['Dumbbell Hammer Curl', 'Band Hammer Curl'],
      motion: hornCurl(),
    },
  ],
};
