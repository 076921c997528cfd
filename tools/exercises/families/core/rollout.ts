import { HIPS_SAG } from '../../wording/core';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { KNEE_HEIGHT, KNEELING, merge, type Motion, OVERHAND, type Prop } from '../../poses';

const ROLL =
  'Tuck your tailbone and roll forward, letting your hips follow, as far as you can without arching.';
const RETURN = 'Pull back to the start with your abs.';

const rollout = (gripX: number, gripY: number, prop: Prop, view: Motion['view']): Motion =>
  reps(
    merge(KNEELING, {
      free: ['y', 'z', 'pitch'],
      hold: { 'kneeL.y': KNEE_HEIGHT, elbowL: 10 },
      arms: { hand: 'fist', thumb: OVERHAND, pole: [0.7, -1, -0.2] },
    }),
    [
      { y: 48, z: 6, pitch: 52, bend: 16, arms: { to: [gripX, gripY, 50] }, hold: { 'hipL-kneeL.z': 6 } },
      { y: 26, z: 38, pitch: 72, bend: 8, arms: { to: [gripX, gripY, 141] }, hold: { 'hipL-kneeL.z': 38 } },
    ],
    view,
    { seconds: 3.6, props: [prop] },
  );

export const family: FamilySource = {
  name: 'Rollout',
  summary:
    'From your knees you roll your hands away and back. It is a plank that gets longer and harder as you go.',
  feel: 'You should feel a strong pull through your abs and some work in your lats, and nothing in your lower back.',
  cues: [
    'Tuck your tailbone before you roll.',
    'Move your hips and arms together.',
    'Stop before your back arches.',
  ],
  breathing: 'Breathe in as you roll out and out as you pull back.',
  faults: [
    HIPS_SAG,
    {
      sign: 'You collapse or cannot get back.',
      fix: 'Roll toward a wall that stops you early, and move farther from it over the weeks.',
      words: ['cannot do one', 'fall on face', 'stuck', 'too hard'],
    },
    {
      sign: 'Your hips stay behind or lead the return.',
      fix: 'Keep a line from knees to shoulders as you go out, and start the return by pulling your ribs down.',
      words: ['butt back', 'hips first', 'only arms'],
    },
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['abs', 'obliques'],
    secondaryMuscles: ['lats'],
    position: 'kneeling',
    loads: ['lowBack', 'shoulder', 'wrist'],
    traits: ['kneels', 'overhead'],
    level: 3,
  },
  variants: [
    {
      name: 'Ab Wheel Rollout',
      aliases: ['ab wheel', 'ab roller', 'rollout', 'ab rollout'],
      alsoNeeds: ['abWheel'],
      level: 2,
      steps: ['Kneel on a mat and hold the wheel under your shoulders with straight arms.', ROLL, RETURN],
      motion: rollout(10, 9, { kind: 'abWheel' }, [70, 6]),
    },
    {
      name: 'Barbell Rollout',
      aliases: ['barbell ab rollout'],
      implement: 'barbell',
      staple: 1,
      steps: [
        'Kneel behind a barbell with round plates and grip it shoulder-width apart, under your shoulders.',
        ROLL,
        RETURN,
      ],
      motion: rollout(22, 19, { kind: 'barbell' }, [62, 10]),
    },
  ],
};
