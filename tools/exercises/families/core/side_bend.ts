import { MOMENTUM, SIT_ON_CHAIR, STAND_TALL } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, reps } from '../../motions/floorWork';
import {
  AT_SIDES,
  HANDS_BEHIND_HEAD,
  HANDS_ON_HIPS,
  type Key,
  merge,
  type Motion,
  ON_CHAIR,
  type Prop,
} from '../../poses';

const BEND = 'Bend sideways toward that hand, letting it travel down your thigh.';
const RISE = 'Use the other side of your waist to stand tall. Finish your reps, then switch sides.';

const ONE_SIDE_LOADED: Key = {
  y: 96.5,
  legs: { at: [14, 0, 0] },
  armL: AT_SIDES.arms,
  armR: HANDS_ON_HIPS.arms,
};
const loadedBend = (prop: Prop): Motion =>
  reps(
    ONE_SIDE_LOADED,
    [
      { side: -3, armL: { raise: 14 } },
      { side: 36, x: -2, armL: { raise: 1 } },
    ],
    [-12, 6],
    { props: [prop], tint: 'R', tempo: 'lowerFirst' },
  );

export const family: FamilySource = {
  name: 'Side bend',
  summary:
    'You bend straight to the side and pull yourself upright again, which works the side of your waist through a range.',
  feel: 'You should feel the side of your waist that lengthens as you bend.',
  cues: ['Bend straight sideways.', 'Keep your hips still.', 'Come up slowly.'],
  breathing: 'Breathe in as you bend and out as you come up.',
  faults: [
    {
      sign: 'You tip forward or twist.',
      fix: 'Imagine you are between two panes of glass, and bend less far.',
      words: ['leaning forward', 'twisting', 'lower back hurts'],
    },
    {
      sign: 'Your hips slide out to the side.',
      fix: 'Keep your weight even on both sides and move only from the waist up.',
      words: ['hips shift', 'hips sway'],
    },
    MOMENTUM,
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Load one side only. A weight in each hand cancels itself out.',
      only: ['dumbbell', 'kettlebell'],
    },
  ],
  tags: {
    category: 'core',
    pattern: 'sideCore',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['lowerBack'],
    position: 'standing',
    loads: ['lowBack'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Dumbbell Side Bend',
      aliases: ['side bend', 'weighted side bend'],
      implement: 'dumbbell',
      steps: ['Stand tall with a dumbbell in one hand and the other hand on your hip.', BEND, RISE],
      motion: loadedBend({ kind: 'dumbbell', sides: 'L' }),
    },
    {
      name: 'Kettlebell Side Bend',
      implement: 'kettlebell',
      staple: 1,
      steps: ['Stand tall with a kettlebell in one hand and the other hand on your hip.', BEND, RISE],
      motion: loadedBend({ kind: 'kettlebell', sides: 'L' }),
    },
    {
      name: 'Band Side Bend',
      implement: 'band',
      steps: [
        'Stand on a band and hold it taut in one hand at your side, with the other hand on your hip.',
        BEND,
        RISE,
      ],
      motion: loadedBend({ kind: 'band', anchor: 'feet', sides: 'L' }),
    },
    {
      name: 'Standing Side Bend',
      aliases: ['bodyweight side bend'],
      loads: [],
      steps: [
        STAND_TALL,
        'Rest your fingertips behind your head.',
        'Bend to one side, come back up and alternate sides.',
      ],
      motion: alternating(HANDS_BEHIND_HEAD, [{}, { side: 34 }], [6, 6]),
    },
    {
      name: 'Chair Side Bend',
      aliases: ['seated side bend'],
      loads: [],
      position: 'seated',
      steps: [
        SIT_ON_CHAIR,
        'Let your arms hang and reach one hand toward the floor beside the chair.',
        'Sit tall again and alternate sides.',
      ],
      motion: alternating(
        merge(ON_CHAIR, { arms: { axes: 'world', raise: 14, plane: 90 } }),
        [{}, { side: 36, armL: { raise: 3 }, armR: { raise: 34 } }],
        [8, 10],
        { props: [{ kind: 'chair' }] },
      ),
    },
  ],
};
