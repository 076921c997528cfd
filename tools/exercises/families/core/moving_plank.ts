import { BREATHE_BRACED, HIPS_ROCK, HIPS_SAG, WRISTS_ACHE } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, reps } from '../../motions/floorWork';
import { FOREARM_PLANK, HIGH_PLANK, merge } from '../../poses';

const HIGH =
  'Start in a high plank with your hands under your shoulders and your feet a little wider than your hips.';
const LOW = 'Start in a forearm plank with your elbows under your shoulders and your body straight.';

/** The hips keep their height while the left limbs leave the floor. */
const HIGH_ON_RIGHT = merge(HIGH_PLANK, {
  legs: { at: [17, 0, -95] },
  arms: { to: [19, 0, 42] },
  hold: { sag: undefined, kneeL: undefined, elbowL: undefined, 'hips.y': 44, kneeR: 4, elbowR: 10 },
});
const LOW_ON_RIGHT = merge(FOREARM_PLANK, {
  hold: { sag: undefined, kneeL: undefined, 'hips.y': 26, kneeR: 4 },
});

export const family: FamilySource = {
  name: 'Moving plank',
  summary:
    'A plank in which a limb lifts or your body shifts, so your trunk has to resist both sagging and twisting.',
  feel: 'You should feel your abs and the sides of your waist holding you still, and nothing in your lower back.',
  cues: [
    'Keep your hips level and quiet.',
    'Move slowly.',
    'Press the floor away.',
    'Keep your glutes tight.',
  ],
  breathing: BREATHE_BRACED,
  faults: [HIPS_ROCK, HIPS_SAG, WRISTS_ACHE],
  tips: [{ topic: 'setup', text: 'Build up to a steady 30-second plank before you add movement.' }],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['abs', 'obliques'],
    secondaryMuscles: ['frontDelts', 'glutes'],
    position: 'plank',
    loads: [],
    level: 2,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Plank Shoulder Tap',
      aliases: ['shoulder tap', 'plank tap'],
      loads: ['wrist', 'shoulder'],
      steps: [
        HIGH,
        'Lift one hand and tap the opposite shoulder without letting your hips turn.',
        'Put it back down and alternate hands.',
      ],
      motion: alternating(
        HIGH_ON_RIGHT,
        [
          {},
          {
            x: -2,
            armL: {
              hand: 'open',
              from: 'collar',
              to: [-14, -3, 4],
              pole: [0.3, -1, 1],
              palm: [0, 0, -1],
              fingers: [-1, 0.5, -0.3],
              handAxes: 'chest',
            },
          },
        ],
        [42, 6],
        { seconds: 3.2 },
      ),
    },
    {
      name: 'Plank Leg Lift',
      aliases: ['plank leg raise', 'single-leg plank'],
      steps: [
        LOW,
        'Lift one straight leg a few inches without arching your back.',
        'Lower it and alternate legs.',
      ],
      motion: alternating(LOW_ON_RIGHT, [{}, { legL: { hip: -18, knee: 3, point: 10 } }], [76, 6], {
        seconds: 4,
      }),
    },
    {
      name: 'Plank Reach',
      aliases: ['plank arm raise', 'plank arm lift'],
      loads: ['wrist', 'shoulder'],
      staple: 1,
      steps: [
        HIGH,
        'Reach one arm straight ahead until it is level with your shoulder.',
        'Put it back down and alternate arms.',
      ],
      motion: alternating(
        HIGH_ON_RIGHT,
        [{}, { x: -4, armL: { hand: 'open', raise: 163, plane: 8, elbow: 5, turn: 20 } }],
        [66, 6],
        { seconds: 5.2 },
      ),
    },
    {
      name: 'Plank Knee-to-Elbow',
      aliases: ['spiderman plank', 'spider plank'],
      loads: ['wrist', 'hip'],
      traits: ['deepHipBend'],
      secondaryMuscles: ['hipFlexors', 'frontDelts'],
      steps: [
        HIGH,
        'Draw one knee out to the side and up toward the elbow on that side.',
        'Step it back and alternate legs.',
      ],
      motion: alternating(
        HIGH_ON_RIGHT,
        [{}, { side: 10, legL: { hip: 115, hipOut: 52, roll: -25, knee: 125, point: 25 } }],
        [66, 14],
        { seconds: 4 },
      ),
    },
    {
      name: 'Body Saw',
      aliases: ['plank saw', 'rocking plank'],
      isOneSided: false,
      loads: ['shoulder'],
      staple: 1,
      steps: [
        LOW,
        'Rock forward on your toes until your shoulders pass your elbows.',
        'Push back until your shoulders are behind your elbows, staying in one line.',
      ],
      motion: reps(
        merge(FOREARM_PLANK, { arms: { to: [13, 4.8, 80], pole: [0.1, -0.6, 1] } }),
        [
          { z: 5, legs: { heel: 108 } },
          { z: -12, legs: { heel: 42 } },
        ],
        [80, 5],
        { tempo: 'even' },
      ),
    },
  ],
};
