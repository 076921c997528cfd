import { BACK_LIFTS, BREATHE_BRACED, BREATH_HELD, LIE_TABLETOP, NECK_STRAINS } from '../../advice/core';
import type { FamilySource } from '../../family';

const FLATTEN = 'Lie on your back and press your lower back into the floor.';
const OPEN =
  'Lift your shoulders and straight legs a little off the floor and reach your arms past your ears.';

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
    },
    {
      name: 'Hollow Rock',
      aliases: ['hollow body rock'],
      level: 3,
      staple: 1,
      steps: [FLATTEN, OPEN, 'Rock toward your shoulders and then toward your hips without changing shape.'],
    },
  ],
};
