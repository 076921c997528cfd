import { ON_ALL_FOURS } from '../../wording/core';
import { BREATHE_MOVING, RANGE_FORCED, SHOULDERS_CREEP_UP } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { circleKeys, reps } from '../../motions/floorWork';
import { ALL_FOURS } from '../../poses';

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
      motion: {
        base: { arms: { hand: 'fist', raise: 22, plane: 35, elbow: 95, turn: 55 } },
        keys: circleKeys((cosine, sine) => ({ arms: { wrist: 52 * cosine, wristSide: 28 * sine } })),
        seconds: 1.6,
        view: [40, 10],
        closeUp: 'upper',
      },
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
      motion: reps(
        ALL_FOURS,
        [{ hold: { 'hipR-kneeR.z': -14 } }, { hold: { 'hipR-kneeR.z': 8 } }],
        [78, 10],
        { tempo: 'even', seconds: 2.4 },
      ),
    },
  ],
};
