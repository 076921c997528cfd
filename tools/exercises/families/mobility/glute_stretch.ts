import { LIE_KNEES_BENT, SIT_ON_CHAIR } from '../../advice/core';
import { BREATHE_STRETCHING, HOLD_AND_SWITCH, HOLD_TIME, STRETCH_HURTS } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Glute stretch',
  summary:
    'A held stretch with your hip bent and turned outward, which reaches the muscles deep in your buttock.',
  feel: 'You should feel it in the buttock and outer hip of the turned-out leg, and never in the knee.',
  cues: ['Let the turn come from your hip.', 'Keep your back long.', 'Ease in slowly.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You feel it in your knee.',
      fix: 'Back off, and never press on the knee. Try the lying figure-four with your legs farther from your chest.',
      words: ['knee hurts', 'knee pain', 'twisting knee'],
    },
    {
      sign: 'You round your back and feel little.',
      fix: 'Lengthen your spine and fold at the hip instead.',
      words: ['back rounds', 'feel nothing'],
    },
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['abductors'],
    position: 'supine',
    loads: ['hip'],
    traits: ['deepHipBend'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Figure-Four Stretch',
      aliases: ['glute stretch', 'piriformis stretch', 'figure 4 stretch', 'reclined pigeon'],
      staple: 3,
      steps: [
        LIE_KNEES_BENT,
        'Cross one ankle over the other thigh, just above the knee.',
        'Hold the lower thigh and draw it toward you.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Chair Figure-Four Stretch',
      aliases: ['seated glute stretch', 'seated figure four', 'chair pigeon'],
      position: 'seated',
      steps: [
        SIT_ON_CHAIR,
        'Cross one ankle over the other thigh and lean forward with a long back.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Pigeon Pose',
      aliases: ['pigeon stretch', 'pigeon'],
      position: 'floorSeated',
      level: 2,
      loads: ['hip', 'knee', 'wrist'],
      traits: ['deepHipBend', 'kneels'],
      secondaryMuscles: ['abductors', 'hipFlexors'],
      steps: [
        'From all fours, bring one knee forward and lay that shin at an angle in front of you.',
        'Slide the other leg straight back and lower your hips.',
        'Lean forward over the front leg on your hands.',
        HOLD_AND_SWITCH,
      ],
    },
  ],
};
