import { ON_ALL_FOURS } from '../../wording/core';
import { RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { ALL_FOURS, HANDS_ON_THIGHS, type Key, merge, type Motion, ON_CHAIR } from '../../poses';

const CAT = 'Breathe out, tuck your tailbone and round your back, letting your head follow.';
const COW = 'Breathe in, lift your chest and let your back arch gently.';

const SETTINGS: Partial<Motion> = { tempo: 'even', seconds: 4.4 };
const HANDS_ABOVE_KNEES: Key = {
  arms: { hand: 'open', from: 'knee', to: [2, 12, 1], pole: [1, -0.3, -0.6], turn: 70, wrist: 25 },
};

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
      motion: reps(
        merge(ALL_FOURS, { arms: { to: [21, 0, 27] } }),
        [
          { pitch: 110, bend: -48, neck: -30, protract: -4 },
          { pitch: 55, bend: 50, neck: 35, protract: 12 },
        ],
        [84, 24],
        SETTINGS,
      ),
    },
    {
      name: 'Chair Cat-Cow',
      aliases: ['seated cat-cow'],
      position: 'seated',
      steps: ['Sit near the front of a sturdy chair with your hands on your thighs.', CAT, COW],
      motion: reps(
        merge(ON_CHAIR, HANDS_ON_THIGHS, { z: 12, legs: { at: [15, 0, 60] } }),
        [
          { pitch: 18, bend: -30, neck: -4, protract: -10 },
          { pitch: -20, bend: 42, curl: 10, neck: 26, protract: 12 },
        ],
        [104, 10],
        { ...SETTINGS, props: [{ kind: 'chair' }] },
      ),
    },
    {
      name: 'Standing Cat-Cow',
      position: 'standing',
      steps: ['Stand with your knees bent and lean forward with your hands on your thighs.', CAT, COW],
      motion: reps(
        merge(HANDS_ABOVE_KNEES, { y: 83, z: -24, legs: { at: [16, 0, 0] } }),
        [
          { pitch: 74, bend: -40, neck: -22, protract: -6 },
          { pitch: 26, bend: 50, neck: 30, protract: 12 },
        ],
        [104, 14],
        SETTINGS,
      ),
    },
  ],
};
