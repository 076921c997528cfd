import { MOMENTUM, SIT_ON_CHAIR, STAND_TALL } from '../../advice/core';
import type { FamilySource } from '../../family';

const BEND = 'Bend sideways toward that hand, letting it travel down your thigh.';
const RISE = 'Use the other side of your waist to stand tall. Finish your reps, then switch sides.';

export const family: FamilySource = {
  name: 'Side bend',
  summary:
    'You bend straight to the side and pull yourself upright again, which works the side of your waist through a range.',
  feel: 'You should feel the side of your waist that lengthens as you bend.',
  cues: ['Bend straight sideways.', 'Keep your hips still.', 'Come up slowly.'],
  breathing: 'Breathe in as you bend and out as you come up.',
  faults: [
    {
      sign: 'You tip forward or twist.',
      fix: 'Imagine you are between two panes of glass, and bend less far.',
      words: ['leaning forward', 'twisting', 'lower back hurts'],
    },
    {
      sign: 'Your hips slide out to the side.',
      fix: 'Keep your weight even on both sides and move only from the waist up.',
      words: ['hips shift', 'hips sway'],
    },
    MOMENTUM,
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Load one side only. A weight in each hand cancels itself out.',
      only: ['dumbbell', 'kettlebell'],
    },
  ],
  tags: {
    category: 'core',
    pattern: 'sideCore',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['lowerBack'],
    position: 'standing',
    loads: ['lowBack'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Dumbbell Side Bend',
      aliases: ['side bend', 'weighted side bend'],
      implement: 'dumbbell',
      steps: ['Stand tall with a dumbbell in one hand and the other hand on your hip.', BEND, RISE],
    },
    {
      name: 'Kettlebell Side Bend',
      implement: 'kettlebell',
      staple: 1,
      steps: ['Stand tall with a kettlebell in one hand and the other hand on your hip.', BEND, RISE],
    },
    {
      name: 'Band Side Bend',
      implement: 'band',
      steps: [
        'Stand on a band and hold it taut in one hand at your side, with the other hand on your hip.',
        BEND,
        RISE,
      ],
    },
    {
      name: 'Standing Side Bend',
      aliases: ['bodyweight side bend'],
      loads: [],
      steps: [
        STAND_TALL,
        'Rest your fingertips behind your head.',
        'Bend to one side, come back up and alternate sides.',
      ],
    },
    {
      name: 'Chair Side Bend',
      aliases: ['seated side bend'],
      loads: [],
      position: 'seated',
      steps: [
        SIT_ON_CHAIR,
        'Let your arms hang and reach one hand toward the floor beside the chair.',
        'Sit tall again and alternate sides.',
      ],
    },
  ],
};
