import { BREATHE_BRACED, ON_ALL_FOURS, WRISTS_ACHE } from '../../advice/core';
import type { FamilySource } from '../../family';

const HOVER = 'Tuck your toes, brace your stomach and lift your knees an inch or two off the floor.';

export const family: FamilySource = {
  name: 'Bear plank',
  summary:
    'An all-fours position with your knees hovering just off the floor. The bent legs make it easier to keep your back flat than in a full plank.',
  feel: 'You should feel your abs and the fronts of your thighs working.',
  cues: [
    'Keep your knees low and under your hips.',
    'Hold your back flat like a table.',
    'Press the floor away.',
  ],
  breathing: BREATHE_BRACED,
  faults: [
    {
      sign: 'Your hips rise above your shoulders.',
      fix: 'Lower your knees until they almost brush the floor.',
      words: ['hips too high', 'butt up', 'knees too high'],
    },
    {
      sign: 'Your back rounds or dips.',
      fix: 'Find a flat back with your knees down, brace, and then lift them without changing anything else.',
      words: ['back rounds', 'back arches', 'sag', 'lower back hurts'],
    },
    WRISTS_ACHE,
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['obliques', 'quads', 'frontDelts'],
    position: 'allFours',
    loads: ['wrist'],
  },
  variants: [
    {
      name: 'Bear Plank',
      aliases: ['bear hold', 'quadruped hover', 'beast hold'],
      isTimed: true,
      steps: [ON_ALL_FOURS, HOVER, 'Hold with a flat back, then lower your knees gently.'],
    },
    {
      name: 'Bear Plank Shoulder Tap',
      aliases: ['bear tap'],
      isOneSided: true,
      level: 2,
      staple: 1,
      loads: ['wrist', 'shoulder'],
      steps: [ON_ALL_FOURS, HOVER, 'Tap one hand to the opposite shoulder, put it back and alternate hands.'],
    },
  ],
};
