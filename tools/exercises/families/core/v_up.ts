import { BACK_LIFTS, BREATHE_CURLING, NECK_STRAINS } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, reps } from '../../motions/floorWork';
import { type Key, merge, SUPINE } from '../../poses';

const LIE_LONG = 'Lie on your back with your legs straight and your arms overhead.';

const LONG = merge(SUPINE, {
  legs: { axes: 'world', hip: 91, knee: 3, point: 35, hipOut: -2 },
  arms: { hand: 'open', raise: 172, plane: 5, elbow: 5, turn: 50 },
});
const FOLDED: Key = { pitch: -56, y: 9.3, bend: 22, curl: 14, neck: 8, arms: { raise: 108, plane: -5 } };

export const family: FamilySource = {
  name: 'V-up',
  summary:
    'Your trunk and legs lift at the same time and meet above your hips. It is a sit-up and a leg raise in one.',
  feel: 'You should feel the whole front of your trunk and the fronts of your hips.',
  cues: ['Lift your chest and legs together.', 'Balance for a moment at the top.', 'Lower without flopping.'],
  breathing: BREATHE_CURLING,
  faults: [
    {
      sign: 'Your legs rise but your shoulders barely do.',
      fix: 'Start the curl from your ribs, and use a bent-knee or one-leg version until both halves meet.',
      words: ['cannot reach toes', 'timing', 'cannot do one'],
    },
    BACK_LIFTS,
    NECK_STRAINS,
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'crunch',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['hipFlexors', 'obliques'],
    position: 'supine',
    loads: ['lowBack', 'neck', 'hip'],
    traits: ['roundsSpine', 'deepHipBend'],
    level: 2,
  },
  variants: [
    {
      name: 'V-Up',
      aliases: ['jackknife', 'jackknife sit-up', 'pike crunch', 'v sit-up'],
      level: 3,
      steps: [
        LIE_LONG,
        'Lift your legs and trunk together and reach for your feet.',
        'Lower both with control.',
      ],
      easier: ['Tuck-Up', 'Single-Leg V-Up'],
      motion: reps(LONG, [{}, merge(FOLDED, { legs: { hip: 154 } })], [76, 18], {
        dynamic: true,
        seconds: 2.4,
      }),
    },
    {
      name: 'Single-Leg V-Up',
      aliases: ['alternating v-up'],
      isOneSided: true,
      steps: [
        LIE_LONG,
        'Lift one straight leg and your trunk together and reach for that foot.',
        'Lower and alternate legs.',
      ],
      motion: alternating(LONG, [{}, merge(FOLDED, { legL: { hip: 158 }, legR: { hip: 91 } })], [76, 18], {
        seconds: 4.6,
        dynamic: true,
      }),
    },
    {
      name: 'Tuck-Up',
      aliases: ['tuck crunch', 'bent-knee v-up'],
      steps: [
        'Lie on your back with your legs straight and your arms by your sides.',
        'Sit up as you pull your knees to your chest, reaching past your shins.',
        'Stretch back out with control.',
      ],
      motion: reps(
        merge(LONG, { arms: { axes: 'world', raise: 86, plane: 10, turn: 0 } }),
        [{}, { pitch: -52, y: 9.3, bend: 20, curl: 12, neck: 10, legs: { hip: 162, knee: 104 } }],
        [76, 18],
        { tempo: 'even', seconds: 2.4 },
      ),
    },
  ],
};
