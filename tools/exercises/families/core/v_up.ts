import { BACK_LIFTS, BREATHE_CURLING, NECK_STRAINS } from '../../advice/core';
import type { FamilySource } from '../../family';

const LIE_LONG = 'Lie on your back with your legs straight and your arms overhead.';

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
    },
    {
      name: 'Tuck-Up',
      aliases: ['tuck crunch', 'bent-knee v-up'],
      steps: [
        'Lie on your back with your legs straight and your arms by your sides.',
        'Sit up as you pull your knees to your chest, reaching past your shins.',
        'Stretch back out with control.',
      ],
    },
  ],
};
