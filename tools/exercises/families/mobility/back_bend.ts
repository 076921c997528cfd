import { BREATHE_STRETCHING, HOLD_AND_RELEASE, HOLD_TIME, SHOULDERS_CREEP_UP } from '../../advice/mobility';
import type { FamilySource } from '../../family';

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
    },
    {
      name: 'Sphinx Pose',
      aliases: ['sphinx stretch', 'prone on elbows'],
      steps: [
        'Lie face down and set your elbows under your shoulders with your forearms flat.',
        'Press into your forearms and lift your chest, keeping your hips down.',
        HOLD_AND_RELEASE,
      ],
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
    },
  ],
};
