import { BREATHE_BRACED, HIPS_ROCK, HIPS_SAG, WRISTS_ACHE } from '../../advice/core';
import type { FamilySource } from '../../family';

const HIGH =
  'Start in a high plank with your hands under your shoulders and your feet a little wider than your hips.';
const LOW = 'Start in a forearm plank with your elbows under your shoulders and your body straight.';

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
    },
    {
      name: 'Plank Leg Lift',
      aliases: ['plank leg raise', 'single-leg plank'],
      steps: [
        LOW,
        'Lift one straight leg a few inches without arching your back.',
        'Lower it and alternate legs.',
      ],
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
    },
    {
      name: 'Body Saw',
      aliases: ['plank saw', 'rocking plank'],
      isOneSided: false,
      loads: ['shoulder'],
      staple: 1,
      primaryMuscles: ['abs'],
      steps: [
        LOW,
        'Rock forward on your toes until your shoulders pass your elbows.',
        'Push back until your shoulders are behind your elbows, staying in one line.',
      ],
    },
  ],
};
