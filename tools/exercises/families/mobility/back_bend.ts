import { BREATHE_STRETCHING, HOLD_AND_RELEASE, HOLD_TIME, SHOULDERS_CREEP_UP } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold, FOREARMS_DOWN, stillHold } from '../../motions/floorWork';
import { type Key, merge, PRONE } from '../../poses';

const HIPS_DOWN = merge(PRONE, {
  hold: { 'lap.y': 2.2 },
  free: ['y'],
  legs: { axes: 'world', hip: -82, knee: 9 },
});
const HANDS_ON_BACK: Key = {
  y: 95.5,
  arms: { hand: 'open', from: 'sacrum', to: [12, 2, -1], pole: [0.6, 0, -1], turn: -20, wrist: 25 },
};

export const family: FamilySource = {
  name: 'Gentle back bend',
  summary: 'A supported backward curve of your spine that stretches the front of your trunk.',
  feel: 'You should feel length down your stomach, and no pinch in your lower back.',
  cues: ['Lift your chest.', 'Keep your shoulders away from your ears.', 'Keep your neck long.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your lower back pinches.',
      fix: 'Bend less and think of growing longer. Stop if pain travels into a leg.',
      words: ['lower back hurts', 'pinch', 'back pain'],
    },
    {
      sign: 'You throw your head back.',
      fix: 'Look ahead or only slightly up.',
      words: ['neck hurts', 'head back'],
    },
    SHOULDERS_CREEP_UP,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['hipFlexors', 'chest'],
    position: 'prone',
    loads: ['lowBack'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Cobra Stretch',
      aliases: ['cobra', 'cobra pose', 'ab stretch', 'prone press-up'],
      staple: 3,
      loads: ['lowBack', 'wrist'],
      steps: [
        'Lie face down with your hands under your shoulders.',
        'Press your chest up, keeping your hips on the floor and your elbows soft.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        merge(HIPS_DOWN, { arms: { hand: 'flat', to: [27, 0, 44], pole: [0.35, -1, -0.9] } }),
        [
          { pitch: 86, bend: -12 },
          { pitch: 66, bend: -46, neck: 2, shrug: -4 },
        ],
        [58, 6],
      ),
    },
    {
      name: 'Sphinx Pose',
      aliases: ['sphinx stretch', 'prone on elbows'],
      steps: [
        'Lie face down and set your elbows under your shoulders with your forearms flat.',
        'Press into your forearms and lift your chest, keeping your hips down.',
        HOLD_AND_RELEASE,
      ],
      motion: stillHold(
        merge(HIPS_DOWN, FOREARMS_DOWN, { pitch: 84, bend: -30, neck: -22, free: ['bend'] }),
        [46, 5],
      ),
    },
    {
      name: 'Standing Back Bend',
      aliases: ['standing ab stretch', 'standing backbend'],
      position: 'standing',
      steps: [
        'Stand with your hands on the backs of your hips.',
        'Lift your chest and lean back gently over your hands.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(HANDS_ON_BACK, [{}, { z: 5, pitch: -8, bend: -24, neck: 4, protract: -10 }], [68, 6]),
    },
  ],
};
