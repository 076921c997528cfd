import {
  BREATHE_CURLING,
  HIP_FLEXORS_TAKE_OVER,
  LIE_KNEES_BENT,
  MOMENTUM,
  NECK_STRAINS,
} from '../../wording/core';
import type { FamilySource } from '../../family';
import { handsAround, LOW_BACK_DOWN, reps } from '../../motions/floorWork';
import { ARMS_CROSSED, type Key, merge, type Motion, SUPINE, SUPINE_KNEES_BENT } from '../../poses';

const RISE = 'Curl your head, shoulders and then your lower back off the floor until you are sitting up.';
const LOWER = 'Roll back down slowly.';

const CURLING = merge(LOW_BACK_DOWN, { bend: 14, curl: 34, neck: 18 });
const SITTING: Key = { pitch: -32, y: 8.2, bend: 24, curl: 12, neck: 4 };
const sitUp = (start: Key, settings: Partial<Motion> = {}): Motion =>
  reps(
    merge(SUPINE_KNEES_BENT, { legs: { at: [13, 0, 62] } }, start),
    [LOW_BACK_DOWN, CURLING, SITTING],
    [76, 20],
    { times: [0, 0.35, 1], seconds: 3.2, ...settings },
  );
/** The arms start overhead and lead the way up. */
const reachUp = (legs: Key, top: Key, seconds: number, view: Motion['view']): Motion =>
  reps(
    merge(SUPINE, legs, { arms: { hand: 'open', raise: 172, plane: 5, elbow: 6, turn: 40 } }),
    [LOW_BACK_DOWN, merge(CURLING, { arms: { raise: 80 } }), merge(SITTING, top)],
    view,
    { times: [0, 0.45, 1], seconds, tempo: 'even' },
  );

export const family: FamilySource = {
  name: 'Sit-up',
  summary:
    'You rise from lying to sitting. Your abs start the curl and your hip flexors finish it, so it has more range and more load on the lower back than a crunch.',
  feel: 'You should feel your abs and the fronts of your hips, and no pain in your back or neck.',
  cues: [
    'Peel your back off the floor a little at a time.',
    'Keep your feet down.',
    'Lower as slowly as you rose.',
  ],
  breathing: BREATHE_CURLING,
  faults: [
    {
      sign: 'You cannot get up, or your feet fly off the floor.',
      fix: 'Move your feet farther away and reach your arms forward. Build up with crunches and slow lowerings from the top.',
      words: ['cannot do one', 'feet lift', 'stuck', 'too hard'],
    },
    {
      sign: 'Your lower back or tailbone hurts.',
      fix: 'Use a mat and roll up instead of lifting a stiff back. If it still hurts, swap to a dead bug or a plank.',
      words: ['lower back hurts', 'tailbone', 'back pain'],
    },
    NECK_STRAINS,
    MOMENTUM,
    HIP_FLEXORS_TAKE_OVER,
  ],
  tips: [
    { topic: 'setup', text: 'Hooking your feet makes it easier, but moves work from your abs to your hips.' },
  ],
  tags: {
    category: 'core',
    pattern: 'crunch',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['hipFlexors', 'obliques'],
    position: 'supine',
    loads: ['lowBack', 'neck'],
    traits: ['roundsSpine', 'deepHipBend'],
  },
  variants: [
    {
      name: 'Sit-Up',
      aliases: ['full sit-up'],
      steps: [LIE_KNEES_BENT, 'Cross your arms over your chest.', RISE, LOWER],
      easier: ['Crunch'],
      harder: ['Dumbbell Sit-Up', 'V-Up'],
      motion: sitUp(ARMS_CROSSED),
    },
    {
      name: 'Butterfly Sit-Up',
      aliases: ['frog sit-up'],
      staple: 1,
      loads: ['lowBack', 'neck', 'hip'],
      steps: [
        'Lie on your back with your soles together, your knees apart and your arms overhead.',
        'Sit up and reach toward your feet.',
        LOWER,
      ],
      motion: reachUp(
        { legs: { ankle: [8, 6, 48], pole: [1, 0.45, 0], point: 10 } },
        { pitch: -16, bend: 30, arms: { raise: 82, plane: -10 } },
        3.4,
        [48, 28],
      ),
    },
    {
      name: 'Dumbbell Sit-Up',
      aliases: ['weighted sit-up'],
      implement: 'dumbbell',
      level: 2,
      steps: [LIE_KNEES_BENT, 'Hold one dumbbell against your chest with both hands.', RISE, LOWER],
      motion: sitUp(
        merge({ arms: { pole: [0.6, -1, 0.1], hand: 'fist', turn: 0 } }, handsAround([0, 9, 7], 14)),
        { props: [{ kind: 'oneDumbbell', grip: 'ends' }], view: [52, 26] },
      ),
    },
    {
      name: 'Pilates Roll-Up',
      aliases: ['roll-up', 'straight-leg sit-up'],
      level: 2,
      staple: 1,
      steps: [
        'Lie on your back with your legs straight and your arms overhead.',
        'Bring your arms forward and peel your spine off the floor.',
        'Reach toward your toes.',
        LOWER,
      ],
      motion: reachUp(
        { legs: { at: [11, 0.6, 102] } },
        { pitch: -4, bend: 40, curl: 18, arms: { raise: 135 } },
        5,
        [76, 20],
      ),
    },
  ],
};
