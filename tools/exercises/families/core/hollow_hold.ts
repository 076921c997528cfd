import { BACK_LIFTS, BREATHE_BRACED, BREATH_HELD, LIE_TABLETOP, NECK_STRAINS } from '../../wording/core';
import type { FamilySource } from '../../family';
import { LOW_BACK_DOWN, reps, stillHold, TABLETOP } from '../../motions/floorWork';
import { type Key, merge, SUPINE } from '../../poses';

const FLATTEN = 'Lie on your back and press your lower back into the floor.';
const OPEN =
  'Lift your shoulders and straight legs a little off the floor and reach your arms past your ears.';

const CURLED: Key = { bend: 8, curl: 26, neck: 14 };
const DISH = merge(CURLED, {
  legs: { hip: 18, knee: 3, point: 45, hipOut: -3 },
  arms: { hand: 'open', raise: 165, plane: 10, elbow: 5, turn: 0 },
});

export const family: FamilySource = {
  name: 'Hollow hold',
  summary:
    'A gymnastics position on your back in which your shoulders and legs hover while your lower back stays pressed down.',
  feel: 'You should feel your whole abdominal wall, and nothing in your lower back.',
  cues: [
    'Press your lower back into the floor.',
    'Keep your shoulder blades lifted.',
    'Squeeze your legs together.',
  ],
  breathing: BREATHE_BRACED,
  faults: [BACK_LIFTS, NECK_STRAINS, BREATH_HELD],
  tips: [
    { topic: 'range', text: 'The farther your arms and legs reach from your middle, the harder it is.' },
  ],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['hipFlexors', 'obliques'],
    position: 'supine',
    loads: ['lowBack', 'neck'],
    isTimed: true,
    level: 2,
    traits: ['roundsSpine'],
  },
  variants: [
    {
      name: 'Hollow Hold',
      aliases: ['hollow body hold', 'hollow body', 'dish hold'],
      steps: [FLATTEN, OPEN, 'Hold the shallow banana shape, breathing steadily.'],
      easier: ['Tuck Hollow Hold', 'Dead Bug'],
      harder: ['Hollow Rock'],
      motion: stillHold(merge(SUPINE, LOW_BACK_DOWN, DISH), [76, 18]),
    },
    {
      name: 'Tuck Hollow Hold',
      aliases: ['bent-knee hollow hold'],
      level: 1,
      loads: ['neck'],
      steps: [
        LIE_TABLETOP,
        'Press your lower back down, lift your shoulders and reach your hands past your hips.',
        'Hold, breathing steadily.',
      ],
      motion: stillHold(
        merge(TABLETOP, LOW_BACK_DOWN, CURLED, {
          legs: { hip: 98, knee: 104 },
          arms: { hand: 'open', axes: 'world', raise: 92, plane: 8, elbow: 4, turn: 0 },
        }),
        [84, 30],
      ),
    },
    {
      name: 'Hollow Rock',
      aliases: ['hollow body rock'],
      level: 3,
      staple: 1,
      steps: [FLATTEN, OPEN, 'Rock toward your shoulders and then toward your hips without changing shape.'],
      motion: reps(
        merge(SUPINE, DISH),
        [
          { pitch: -108, y: 12.2, z: -3 },
          { pitch: -92, y: 8.8, z: 0 },
          { pitch: -80, y: 9, z: 2 },
        ],
        [80, 16],
        { seconds: 1.6, dynamic: true },
      ),
    },
  ],
};
