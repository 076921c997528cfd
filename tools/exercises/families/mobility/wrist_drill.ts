import { ON_ALL_FOURS } from '../../advice/core';
import { BREATHE_MOVING, RANGE_FORCED, SHOULDERS_CREEP_UP } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Wrist warm-up',
  summary: 'Easy wrist movements that get your hands ready for push-ups, planks and lifting.',
  feel: 'You should feel light movement and warmth in your wrists and forearms.',
  cues: ['Move slowly.', 'Stay in a comfortable range.', 'Keep your shoulders relaxed.'],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'Your wrist pinches.',
      fix: 'Use a smaller range and less pressure, and stop if it keeps hurting.',
      words: ['wrist hurts', 'pinch', 'clicking'],
    },
    SHOULDERS_CREEP_UP,
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['forearms'],
    position: 'standing',
    loads: [],
    isTimed: true,
  },
  variants: [
    {
      name: 'Wrist Circle',
      aliases: ['wrist roll', 'wrist rotation'],
      steps: [
        'Stand with your elbows bent and your hands in loose fists in front of you.',
        'Circle your hands, keeping your forearms still.',
        'Reverse direction halfway through.',
      ],
    },
    {
      name: 'Quadruped Wrist Rock',
      aliases: ['wrist rock'],
      position: 'allFours',
      loads: ['wrist'],
      traits: ['kneels'],
      staple: 1,
      steps: [
        ON_ALL_FOURS,
        'Keeping your palms flat and arms straight, rock your shoulders a little past your hands.',
        'Rock back and repeat.',
      ],
    },
  ],
};
