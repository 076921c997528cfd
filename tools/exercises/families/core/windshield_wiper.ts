import { LIE_TABLETOP, MOMENTUM } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, ARMS_WIDE, LEGS_UP, SHOULDERS_DOWN, TABLETOP } from '../../motions/floorWork';
import { type Key, merge, type Motion } from '../../poses';

const SWEEP = 'Lower your legs to one side, stopping before the opposite shoulder lifts.';
const RETURN = 'Pull them back to the middle and alternate sides.';

const sweep = (legs: Key, angle: number): Motion =>
  alternating(
    merge(legs, ARMS_WIDE, SHOULDERS_DOWN, { legs: { hipOut: -4 } }),
    [{}, { y: 15, spin: angle, twist: -angle }],
    [6, 36],
    { seconds: 5.2 },
  );

export const family: FamilySource = {
  name: 'Windshield wiper',
  summary:
    'You lie on your back and lower your raised legs from side to side while your shoulders stay down.',
  feel: 'You should feel the sides of your waist braking and lifting your legs.',
  cues: ['Keep both shoulders on the floor.', 'Keep your legs together.', 'Move slowly.'],
  breathing: 'Breathe in as your legs lower and out as you pull them back.',
  faults: [
    {
      sign: 'A shoulder comes off the floor.',
      fix: 'Press your arms down and lower your legs less far.',
      words: ['shoulder lifts', 'rolling over'],
    },
    {
      sign: 'Your lower back hurts.',
      fix: 'Bend your knees, keep them over your hips and halve the range.',
      words: ['lower back hurts', 'back arches'],
    },
    MOMENTUM,
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'rotation',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'hipFlexors'],
    position: 'supine',
    loads: ['lowBack'],
    traits: ['twistsSpine'],
    isOneSided: true,
    staple: 1,
  },
  variants: [
    {
      name: 'Windshield Wiper',
      aliases: ['lying windshield wiper', 'windscreen wiper'],
      level: 3,
      steps: [
        'Lie on your back with your arms out wide and your legs pointing at the ceiling.',
        SWEEP,
        RETURN,
      ],
      motion: sweep(LEGS_UP, 58),
    },
    {
      name: 'Bent-Knee Windshield Wiper',
      aliases: ['knee drop', 'tabletop twist'],
      steps: [LIE_TABLETOP, 'Spread your arms out wide.', SWEEP, RETURN],
      motion: sweep(TABLETOP, 54),
    },
  ],
};
