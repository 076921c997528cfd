import { LIE_KNEES_BENT, SIT_ON_CHAIR } from '../../wording/core';
import { BREATHE_STRETCHING, HOLD_AND_SWITCH, HOLD_TIME, STRETCH_HURTS } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { type Arm, type Key, merge, ON_CHAIR, SUPINE } from '../../poses';

const BEHIND_THIGH: Partial<Arm> = {
  hand: 'relaxed',
  to: [6, 5, 8],
  pole: [1, 0, -0.6],
  turn: 10,
  wrist: -25,
};
const CROSSED_LYING = merge(SUPINE, {
  y: 8.5,
  legL: { from: 'otherKnee', ankle: [0, -6, -11], pole: [1, 0.6, 0.7], point: 0 },
  armR: { ...BEHIND_THIGH, from: 'thigh' },
  armL: { ...BEHIND_THIGH, from: 'otherThigh' },
});
const CROSSED_SEATED = merge(ON_CHAIR, {
  legR: { at: [10, 0, 52] },
  legL: { from: 'otherKnee', ankle: [0, 11, -6], pole: [1, 0.15, 0.4], point: 0 },
  arms: { hand: 'open', pole: [1, -0.5, -0.5], turn: 70 },
  armL: { from: 'shin', to: [10, 6, 0] },
  armR: { from: 'otherAnkle', to: [0, 5, 0] },
});
const PIGEON: Key = {
  y: 19,
  z: 0,
  hold: { 'kneeL.y': 6.5 },
  free: ['legL.pole.1'],
  legL: { ankle: [-10, 7.5, 22], pole: [0.7, -0.2, 1], point: 35 },
  legR: { axes: 'world', hip: -73, knee: 20, point: 62 },
  arms: { hand: 'flat', to: [28, 0, 48], pole: [0.5, -1, -0.3] },
};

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
    primaryMuscles: ['glutes', 'abductors'],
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
      motion: easedHold(
        CROSSED_LYING,
        [
          {
            legR: { at: [8, 0, 52], heel: 0 },
            legL: { ankle: [0, 5, -10] },
            arms: { raise: 22, plane: 55, elbow: 20 },
          },
          { legR: { hip: 102, knee: 100 } },
        ],
        [20, 34],
        { tint: 'L', seconds: 5.6 },
      ),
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
      motion: easedHold(CROSSED_SEATED, [{}, { pitch: 24, neck: -6 }], [72, 14], {
        tint: 'L',
        props: [{ kind: 'chair' }],
      }),
    },
    {
      name: 'Pigeon Pose',
      aliases: ['pigeon stretch', 'pigeon'],
      position: 'floorSeated',
      level: 2,
      loads: ['hip', 'knee', 'wrist'],
      traits: ['deepHipBend', 'kneels'],
      secondaryMuscles: ['hipFlexors'],
      steps: [
        'From all fours, bring one knee forward and lay that shin at an angle in front of you.',
        'Slide the other leg straight back and lower your hips.',
        'Lean forward over the front leg on your hands.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        PIGEON,
        [
          { pitch: 54, bend: -22 },
          { pitch: 62, bend: -16 },
        ],
        [64, 26],
        { tint: { glutes: 'L', abductors: 'L', hipFlexors: 'R' } },
      ),
    },
  ],
};
