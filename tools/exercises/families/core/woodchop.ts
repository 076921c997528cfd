import { FINISH_THEN_SWITCH, MOMENTUM } from '../../wording/core';
import type { FamilySource } from '../../family';
import { handsAround, reps } from '../../motions/floorWork';
import { pivoted } from '../../motions/pivot';
import { type Key, merge, type Motion, type Triple } from '../../poses';

const FOOT = { at: [24, 0, 0] as Triple, out: 12 };
const WIDE: Key = {
  y: 93,
  z: -6,
  legs: FOOT,
  arms: { hand: 'fist', pole: [0.6, -1, -0.3], turn: 0 },
};
const LOW: Triple = [0, -32, 24];
const LEVEL: Triple = [0, 2, 47];
const HIGH: Triple = [0, 51, 29];
/** Tall and turned to the left, with the trailing foot pivoting. */
const TURNED: Key = { x: 4, y: 94.5, z: -3, yaw: 26, twist: 34, legR: pivoted(FOOT, 52, 26) };
/** Both feet stay flat and the knees stay over them, so the turn to the right is mostly the trunk's. */
const DIPPED: Key = {
  y: 85,
  z: -17,
  yaw: -14,
  pitch: 22,
  bend: 6,
  twist: -46,
  legL: { kneeOut: 14 },
  legR: { kneeOut: 6 },
};
const chopKeys = (gap: number): Key[] => [
  merge(DIPPED, handsAround(LOW, gap)),
  merge({ y: 92, z: -9, pitch: 6, legs: { kneeOut: 8 } }, handsAround(LEVEL, gap)),
  merge(TURNED, handsAround(HIGH, gap)),
];
const bandFrom = (anchor: Triple): Partial<Motion> => ({ props: [{ kind: 'band', anchor, to: ['hands'] }] });

export const family: FamilySource = {
  name: 'Woodchop',
  summary:
    'You sweep both hands across your body, turning your trunk and hips together. It trains the turn used in throwing and swinging.',
  feel: 'You should feel the sides of your waist, with help from your hips and shoulders.',
  cues: [
    'Turn your chest to follow your hands.',
    'Keep your arms long.',
    'Let your hips turn too.',
    'Control the return.',
  ],
  breathing: 'Breathe out on the sweep and in on the return.',
  faults: [
    {
      sign: 'Your arms do all the work.',
      fix: 'Keep your hands in front of your breastbone and turn your ribs to move them.',
      words: ['shoulders tire', 'just arms', 'not feeling obliques'],
    },
    {
      sign: 'You feel a wrench in your lower back or knee.',
      fix: 'Let the trailing heel lift and the foot pivot so your hips share the turn, and use less resistance.',
      words: ['lower back hurts', 'knee hurts', 'twisting knee'],
    },
    MOMENTUM,
  ],
  tips: [{ topic: 'stance', text: 'Stand a little wider than your shoulders with your knees soft.' }],
  tags: {
    category: 'core',
    pattern: 'rotation',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'frontDelts', 'glutes'],
    position: 'standing',
    loads: ['lowBack'],
    traits: ['twistsSpine'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Dumbbell Woodchop',
      aliases: ['woodchop', 'wood chopper', 'dumbbell chop'],
      implement: 'dumbbell',
      loads: ['lowBack', 'shoulder', 'knee'],
      traits: ['twistsSpine', 'overhead'],
      steps: [
        'Stand with your feet wide and hold one dumbbell in both hands.',
        'Bend your knees and turn to lower it outside one thigh.',
        'Stand and sweep it up across your body to above the opposite shoulder.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(WIDE, chopKeys(14), [6, 6], { props: [{ kind: 'oneDumbbell', grip: 'ends' }] }),
    },
    {
      name: 'Standing Woodchop',
      aliases: ['bodyweight woodchop'],
      loads: [],
      steps: [
        'Stand with your feet wide and your hands together.',
        'Bend your knees a little and turn to reach outside one thigh.',
        'Stand and sweep your hands up across your body to above the opposite shoulder.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(WIDE, chopKeys(3.5), [6, 6], { tempo: 'even', seconds: 2.4 }),
    },
    {
      name: 'Band Woodchop',
      aliases: ['band chop', 'high-to-low chop'],
      implement: 'band',
      steps: [
        'Anchor a band high, stand side-on to it and hold it in both hands above the near shoulder.',
        'Pull it down across your body to the far hip, turning as you go.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(WIDE, chopKeys(3.5).reverse(), [0, 6], {
        ...bandFrom([100, 205, 95]),
        tempo: 'liftFirst',
      }),
    },
    {
      name: 'Band Reverse Woodchop',
      aliases: ['band lift', 'low-to-high chop'],
      implement: 'band',
      loads: ['lowBack', 'shoulder'],
      steps: [
        'Anchor a band low, stand side-on to it and hold it in both hands by the near thigh.',
        'Pull it up across your body to above the far shoulder, turning as you go.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(WIDE, chopKeys(3.5), [0, 6], bandFrom([-100, 18, 95])),
    },
    {
      name: 'Band Trunk Rotation',
      aliases: ['band twist', 'band torso rotation'],
      implement: 'band',
      steps: [
        'Anchor a band at chest height, stand side-on to it and hold it in both hands with your arms long.',
        'Turn away from the anchor, keeping your hands at chest height.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(
        merge(WIDE, handsAround(LEVEL)),
        [{ yaw: -10, twist: -34, legL: { kneeOut: 10 } }, merge(TURNED, { twist: 22 })],
        [0, 22],
        bandFrom([-105, 126, 85]),
      ),
    },
  ],
};
