import { ON_ALL_FOURS } from '../../advice/core';
import { RANGE_FORCED } from '../../advice/mobility';
import type { FamilySource } from '../../family';

const CAT = 'Breathe out, tuck your tailbone and round your back, letting your head follow.';
const COW = 'Breathe in, lift your chest and let your back arch gently.';

export const family: FamilySource = {
  name: 'Cat-cow',
  summary: 'You slowly round and arch your whole spine in turn. It is an easy way to loosen a stiff back.',
  feel: 'You should feel gentle movement all along your spine, with no strain at either end.',
  cues: ['Start each move from your pelvis.', 'Move with your breath.', 'Keep the range easy.'],
  breathing: 'Breathe out as you round and in as you arch.',
  faults: [
    {
      sign: 'Only your neck or lower back moves.',
      fix: 'Slow down and spread the curve, moving your breastbone back and forward too.',
      words: ['stiff upper back', 'only head moves'],
    },
    {
      sign: 'You throw your head back.',
      fix: 'Let your gaze rise only a little, so your neck continues the curve of your back.',
      words: ['neck hurts', 'looking up'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['lowerBack', 'upperBack'],
    secondaryMuscles: ['abs'],
    position: 'allFours',
    loads: [],
  },
  variants: [
    {
      name: 'Cat-Cow',
      aliases: ['cat-camel', 'cat stretch', 'cat and cow'],
      staple: 3,
      loads: ['wrist'],
      traits: ['kneels'],
      steps: [ON_ALL_FOURS, CAT, COW],
    },
    {
      name: 'Chair Cat-Cow',
      aliases: ['seated cat-cow'],
      position: 'seated',
      steps: ['Sit near the front of a sturdy chair with your hands on your thighs.', CAT, COW],
    },
    {
      name: 'Standing Cat-Cow',
      position: 'standing',
      steps: ['Stand with your knees bent and lean forward with your hands on your thighs.', CAT, COW],
    },
  ],
};
