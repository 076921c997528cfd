import type { FamilySource } from '../../family';
import { behindBodyBandCurl, inclineCurl } from '../../motions/curls';

const SIT_BACK = 'Sit back on a bench set at 45 to 60 degrees, with a dumbbell hanging from each hand.';
const LOWER = 'Lower slowly until your arms are straight.';

export const family: FamilySource = {
  name: 'Incline curl',
  summary:
    'A curl with your upper arms held behind your trunk, by an incline bench or a band from behind. It works the biceps at a longer length than a standing curl, so it needs less weight.',
  feel: 'You should feel a stretch along the biceps at the bottom, not a pull in the front of the shoulder.',
  cues: ['Keep your elbows behind you.', 'Keep your shoulders back.', 'Ease into the stretch at the bottom.'],
  breathing: 'Breathe out as you curl and in as you lower.',
  faults: [
    {
      sign: 'Your elbows swing forward.',
      fix: 'Go lighter and keep your upper arms still.',
      words: ['elbows move', 'momentum', 'feel it in my shoulders'],
    },
    {
      sign: 'The front of your shoulder pulls.',
      fix: 'Bring your arms less far behind you: raise the bench, or stand closer to the anchor.',
      words: ['shoulder hurts', 'shoulder pain', 'too much stretch'],
    },
    {
      sign: 'You drop into the bottom.',
      fix: "Take three seconds to lower, and don't bounce out of the stretch.",
      words: ['bouncing', 'elbow hurts', 'too fast'],
    },
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Set the bench at 45 to 60 degrees and keep your back on the pad.',
      only: ['dumbbell'],
    },
  ],
  tags: {
    category: 'arms',
    pattern: 'curl',
    primaryMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    position: 'reclined',
    loads: ['elbow', 'shoulder'],
    level: 2,
  },
  variants: [
    {
      name: 'Incline Dumbbell Curl',
      aliases: ['incline curl', 'incline bicep curl'],
      implement: 'dumbbell',
      needsBench: true,
      steps: [SIT_BACK, 'With your palms forward, curl without letting your elbows move.', LOWER],
      motion: inclineCurl('underhand'),
    },
    {
      name: 'Incline Dumbbell Hammer Curl',
      aliases: ['incline hammer curl'],
      implement: 'dumbbell',
      needsBench: true,
      staple: 1,
      primaryMuscles: ['biceps', 'forearms'],
      secondaryMuscles: [],
      steps: [SIT_BACK, 'With your palms facing in, curl without letting your elbows move.', LOWER],
      motion: inclineCurl('neutral'),
    },
    {
      name: 'Behind-the-Body Band Curl',
      aliases: ['bayesian curl', 'face away curl'],
      implement: 'band',
      position: 'standing',
      steps: [
        'Anchor a band low and face away from it with an end in each hand.',
        'Step forward into a split stance until the band draws your arms behind you.',
        'Curl with your palms up, keeping your elbows back.',
        LOWER,
      ],
      motion: behindBodyBandCurl(),
    },
  ],
};
