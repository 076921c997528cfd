import type { FamilySource } from '../../family';
import { proneHipExtension } from '../../motions/legs/hips';
import { KICK_ARCHES_BACK, LEG_SWINGS, SWITCH_SIDES } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Prone hip extension',
  summary:
    'Lying face down, you lift one straight leg a few inches. The floor keeps your hips square and nothing rests on your knees or wrists.',
  feel: 'In the glute and upper hamstring of the lifting leg.',
  cues: [
    'Tighten your glute first, then lift the leg.',
    'Keep both hip bones on the floor.',
    'Keep your head down.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    KICK_ARCHES_BACK,
    LEG_SWINGS,
    {
      sign: 'Your hip lifts off the floor.',
      fix: 'Press the front of that hip down and think of making the leg longer instead of higher.',
      words: ['hips roll', 'twist'],
    },
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'kickback',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings', 'lowerBack'],
    position: 'prone',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Prone Hip Extension',
      aliases: ['prone leg lift', 'prone leg raise', 'prone straight-leg raise'],
      steps: [
        'Lie face down with your legs straight and your head resting over your hands.',
        'Tighten one glute and lift that straight leg a few inches.',
        'Pause, then lower it slowly.',
        SWITCH_SIDES,
      ],
      motion: proneHipExtension,
    },
  ],
};
