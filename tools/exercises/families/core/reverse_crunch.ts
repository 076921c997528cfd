import { BREATHE_CURLING, LIE_TABLETOP, MOMENTUM } from '../../wording/core';
import type { FamilySource } from '../../family';
import { LEGS_UP, reps, SHOULDERS_DOWN, TABLETOP } from '../../motions/floorWork';
import { type Key, merge } from '../../poses';

const LOW: Key = { hold: { 'hips.y': 9.5 }, free: ['y'] };

export const family: FamilySource = {
  name: 'Reverse crunch',
  summary:
    'You curl your hips toward your ribs while your head and shoulders stay down. Unlike a leg raise, the point is to roll your pelvis up.',
  feel: 'You should feel the lower part of your abs, and nothing in your neck.',
  cues: ['Peel your tailbone up.', 'Keep your legs from swinging.', 'Roll down slowly.'],
  breathing: BREATHE_CURLING,
  faults: [
    MOMENTUM,
    {
      sign: 'Your legs move but your hips stay down.',
      fix: 'Think of tipping your belt buckle toward your chin. An inch or two of lift is enough.',
      words: ['hips do not lift', 'not feeling abs', 'hip flexors'],
    },
    {
      sign: 'You roll onto your neck.',
      fix: 'Stop while your shoulder blades are still down, and keep your head relaxed.',
      words: ['neck hurts', 'rolling too far'],
    },
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'legRaise',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['obliques', 'hipFlexors'],
    position: 'supine',
    loads: ['lowBack'],
    traits: ['roundsSpine', 'deepHipBend'],
  },
  variants: [
    {
      name: 'Reverse Crunch',
      aliases: ['lower ab crunch', 'reverse curl-up'],
      staple: 3,
      steps: [
        LIE_TABLETOP,
        'Rest your arms by your sides, palms down.',
        'Curl your hips off the floor, bringing your knees toward your chest.',
        'Roll down until your knees are over your hips again.',
      ],
      easier: ['Supine Toe Tap'],
      harder: ['Lying Leg Raise', 'Hanging Knee Raise'],
      substitutes: ['Crunch', 'Chair Knee Tuck'],
      motion: reps(
        merge(TABLETOP, SHOULDERS_DOWN, LOW, { legs: { knee: 100 } }),
        [
          {},
          {
            pitch: -140,
            y: 28,
            z: -8,
            bend: 42,
            curl: 8,
            legs: { hip: 100, knee: 112 },
            hold: { 'hips.y': 28 },
          },
        ],
        [84, 20],
      ),
    },
    {
      name: 'Lying Hip Lift',
      aliases: ['pulse-up', 'heels to heaven', 'candlestick crunch'],
      level: 2,
      staple: 1,
      steps: [
        'Lie on your back with your legs pointing at the ceiling and your arms by your sides.',
        'Push your feet straight up by lifting your hips off the floor.',
        'Lower your hips softly.',
      ],
      motion: reps(
        merge(LEGS_UP, SHOULDERS_DOWN, LOW, { legs: { axes: 'world', hip: 180 } }),
        [{}, { pitch: -130, y: 26, z: -6, bend: 30, curl: 8, legs: { hip: 188 }, hold: { 'hips.y': 26 } }],
        [84, 20],
        { seconds: 2.4 },
      ),
    },
  ],
};
