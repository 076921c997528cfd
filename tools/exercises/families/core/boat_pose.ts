import { BREATHE_BRACED, HIP_FLEXORS_TAKE_OVER } from '../../wording/core';
import type { FamilySource } from '../../family';
import { stillHold } from '../../motions/floorWork';
import { type Key, merge } from '../../poses';

const LEAN = 'Sit with your knees bent and lean back a little with a long spine.';

const BALANCED: Key = {
  y: 9.3,
  z: 0,
  pitch: -42,
  bend: 6,
  neck: 22,
  arms: { hand: 'open', axes: 'world', raise: 88, plane: 4, elbow: 4, turn: 0 },
};

export const family: FamilySource = {
  name: 'Boat pose',
  summary:
    'A seated balance with your feet off the floor and your trunk and thighs in a V. Your back stays long instead of rounding as it does in a hollow hold.',
  feel: 'You should feel your abs and the fronts of your hips.',
  cues: ['Lift your chest.', 'Balance just behind your sit bones.', 'Reach your arms forward.'],
  breathing: BREATHE_BRACED,
  faults: [
    {
      sign: 'Your back rounds or aches.',
      fix: 'Bend your knees more and hold the backs of your thighs until you can keep your chest up.',
      words: ['back rounds', 'slump', 'lower back hurts'],
    },
    {
      sign: 'Your tailbone hurts.',
      fix: 'Sit on a folded mat and lean back less.',
      words: ['tailbone', 'coccyx', 'sore seat'],
    },
    HIP_FLEXORS_TAKE_OVER,
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['abs', 'hipFlexors'],
    secondaryMuscles: ['quads'],
    position: 'floorSeated',
    loads: ['lowBack', 'hip'],
    isTimed: true,
    traits: ['deepHipBend'],
    staple: 1,
  },
  variants: [
    {
      name: 'Boat Pose',
      aliases: ['v-sit', 'v-sit hold', 'navasana', 'v hold'],
      level: 2,
      steps: [
        LEAN,
        'Lift your feet and straighten your legs to make a V.',
        'Reach your arms forward and hold.',
      ],
      motion: stillHold(
        merge(BALANCED, { legs: { axes: 'world', hip: 138, knee: 4, point: 40, hipOut: -3 } }),
        [72, 16],
      ),
    },
    {
      name: 'Half Boat Pose',
      aliases: ['bent-knee boat pose'],
      steps: [
        LEAN,
        'Lift your feet until your shins are level with the floor.',
        'Reach your arms forward and hold.',
      ],
      motion: stillHold(
        merge(BALANCED, { legs: { axes: 'world', hip: 146, knee: 56, point: 35, hipOut: -3 } }),
        [78, 16],
      ),
    },
  ],
};
