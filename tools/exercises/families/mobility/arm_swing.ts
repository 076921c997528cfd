import { STAND_TALL } from '../../wording/core';
import { BREATHE_MOVING, RANGE_FORCED, RIBS_FLARE, SHOULDERS_CREEP_UP } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { alternating, reps } from '../../motions/floorWork';
import { type Arm } from '../../poses';

/** The places that an arm passes from behind the hip to overhead. */
const SWING: Partial<Arm>[] = [
  { raise: 42, plane: 166 },
  { raise: 16, plane: 55 },
  { raise: 65, plane: 10 },
  { raise: 120, plane: 8 },
  { raise: 170, plane: 8 },
];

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
      motion: alternating(
        {},
        [
          { protract: -10, arms: { raise: 80, plane: 106, roll: 15 } },
          {
            protract: 12,
            arms: { plane: -28, elbow: 48, roll: -95 },
            armL: { raise: 96 },
            armR: { raise: 64 },
          },
        ],
        [16, 12],
        { seconds: 3, dynamic: true },
      ),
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
      motion: reps(
        {},
        SWING.map((armL, index) => ({ armL, armR: SWING[SWING.length - 1 - index] })),
        [58, 6],
        { seconds: 2, dynamic: true },
      ),
    },
  ],
};
