import { STAND_TALL } from '../../advice/core';
import { BREATHE_MOVING, RANGE_FORCED, RIBS_FLARE, SHOULDERS_CREEP_UP } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Arm swing',
  summary: 'Loose, rhythmic swings of your arms that warm up your chest, shoulders and upper back.',
  feel: 'You should feel a brief, light stretch at each end of the swing.',
  cues: ['Keep your arms loose.', 'Stand tall.', 'Let the swing grow gradually.'],
  breathing: BREATHE_MOVING,
  faults: [RANGE_FORCED, RIBS_FLARE, SHOULDERS_CREEP_UP],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['chest', 'rearDelts'],
    secondaryMuscles: ['frontDelts', 'upperBack'],
    position: 'standing',
    loads: [],
    isTimed: true,
  },
  variants: [
    {
      name: 'Cross-Body Arm Swing',
      aliases: ['arm swing', 'arm hug', 'horizontal arm swing'],
      staple: 3,
      steps: [
        'Stand tall with your arms out wide, just below shoulder height.',
        'Swing them across your chest, one above the other.',
        'Swing them open again and change the top arm each time.',
      ],
    },
    {
      name: 'Vertical Arm Swing',
      aliases: ['alternating arm swing', 'overhead arm swing'],
      primaryMuscles: ['frontDelts', 'lats'],
      secondaryMuscles: ['chest'],
      loads: ['shoulder'],
      steps: [
        STAND_TALL,
        'Swing one straight arm overhead as the other swings down and behind you.',
        'Keep swapping in an easy rhythm.',
      ],
    },
  ],
};
