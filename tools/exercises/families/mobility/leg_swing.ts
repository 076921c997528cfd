import { BALANCE_GOES, BREATHE_MOVING, RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { palmOnSideWall, palmOnWall, reps } from '../../motions/floorWork';
import { HANDS_ON_HIPS, type Key, merge, type Motion } from '../../poses';

const ON_RIGHT_LEG: Key = { x: -7, y: 96.8, roll: -3, side: 3, legR: { at: [10, 0, 0] } };
const SETTINGS: Partial<Motion> = { dynamic: true, seconds: 1.7, tint: 'L' };

export const family: FamilySource = {
  name: 'Leg swing',
  summary:
    'A loose swing of one leg from the hip that warms up your hips and thighs before running or leg training.',
  feel: 'You should feel a brief, light stretch at each end of the swing.',
  cues: ['Stand tall.', 'Swing from the hip.', 'Build the height gradually.'],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'Your trunk rocks or twists with the leg.',
      fix: 'Tighten your stomach and swing lower.',
      words: ['back arches', 'leaning', 'twisting', 'lower back hurts'],
    },
    BALANCE_GOES,
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hamstrings', 'hipFlexors'],
    secondaryMuscles: ['glutes'],
    position: 'standing',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Forward Leg Swing',
      aliases: ['leg swing', 'front-to-back leg swing'],
      staple: 3,
      steps: [
        'Stand side-on to a wall with one hand on it.',
        'Swing the outside leg forward and back, keeping it long.',
        'Finish your reps, then turn around and switch legs.',
      ],
      motion: reps(
        merge(ON_RIGHT_LEG, { armL: HANDS_ON_HIPS.arms, armR: palmOnSideWall([66, 132, 12]) }),
        [
          { pitch: 10, legL: { hip: -24, knee: 28, point: 0, hipOut: 2 } },
          { pitch: 2, legL: { hip: 22, knee: 40, point: -10, hipOut: 2 } },
          { pitch: -7, bend: 6, legL: { hip: 64, knee: 6, hipOut: 2 } },
        ],
        [74, 6],
        { ...SETTINGS, props: [{ kind: 'wall', x: -66 }] },
      ),
    },
    {
      name: 'Lateral Leg Swing',
      aliases: ['side leg swing', 'side-to-side leg swing'],
      primaryMuscles: ['adductors', 'abductors'],
      loads: ['hip'],
      traits: ['deepHipBend'],
      steps: [
        'Face a wall with both hands on it.',
        'Swing one leg out to the side and then across in front of the other.',
        'Finish your reps, then switch legs.',
      ],
      motion: reps(
        merge(ON_RIGHT_LEG, { pitch: 8, arms: palmOnWall([24, 134, 56]) }),
        [
          { legL: { hip: 30, hipOut: -30, knee: 8, point: 5 } },
          { roll: -10, side: 8, legL: { hip: 22, hipOut: 42, knee: 5, point: 5 } },
        ],
        [160, 8],
        { ...SETTINGS, props: [{ kind: 'wall', z: 56, width: 150 }] },
      ),
    },
  ],
};
