import { BREATHE_BRACED, ON_ALL_FOURS, WRISTS_ACHE } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, stillHold } from '../../motions/floorWork';
import { ALL_FOURS, type Key, merge } from '../../poses';

const HOVER = 'Tuck your toes, brace your stomach and lift your knees an inch or two off the floor.';

const TOES_TUCKED = merge(ALL_FOURS, {
  legs: { at: [12, 0, -80], heel: 78, toes: 1 },
  arms: { to: [19, 0, 23] },
});
const HOVERING: Key = { y: 55, pitch: 86, hold: { 'kneeR.y': 11.5 } };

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
    primaryMuscles: ['abs', 'obliques'],
    secondaryMuscles: ['quads', 'frontDelts'],
    position: 'allFours',
    loads: ['wrist'],
  },
  variants: [
    {
      name: 'Bear Plank',
      aliases: ['bear hold', 'quadruped hover', 'beast hold'],
      isTimed: true,
      steps: [ON_ALL_FOURS, HOVER, 'Hold with a flat back, then lower your knees gently.'],
      motion: stillHold(merge(TOES_TUCKED, HOVERING), [74, 4]),
    },
    {
      name: 'Bear Plank Shoulder Tap',
      aliases: ['bear tap'],
      isOneSided: true,
      level: 2,
      staple: 1,
      loads: ['wrist', 'shoulder'],
      steps: [ON_ALL_FOURS, HOVER, 'Tap one hand to the opposite shoulder, put it back and alternate hands.'],
      motion: alternating(
        merge(TOES_TUCKED, HOVERING),
        [
          {},
          {
            x: -2,
            armL: {
              hand: 'open',
              from: 'collar',
              to: [-14, -3, 4],
              pole: [0.3, -1, 1],
              palm: [0, 0, -1],
              fingers: [-1, 0.5, -0.3],
              handAxes: 'chest',
            },
          },
        ],
        [52, 4],
        { seconds: 3.2 },
      ),
    },
  ],
};
