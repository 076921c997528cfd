import { STAND_TALL } from '../../wording/core';
import { BREATHE_STRETCHING, HOLD_AND_RELEASE, HOLD_TIME, STRETCH_HURTS } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { FLOOR_SEATED, type Key, merge } from '../../poses';

const HANGING_ARMS: Key = {
  free: ['y', 'z'],
  hold: { kneeL: 12, 'com.z': -1 },
  arms: { axes: 'world', raise: 10, plane: 25 },
};
const folded = (pitch: number, bend: number, handHeight: number): Key => ({
  z: -18,
  pitch,
  bend,
  neck: 14,
  arms: { raise: -10, plane: 0 },
  hold: { 'gripL.y': handHeight },
  free: ['pitch'],
});
const ALONG_LEGS = merge(FLOOR_SEATED, {
  arms: { hand: 'open', from: 'shin', pole: [1, -0.3, -0.3], turn: 40 },
});

export const family: FamilySource = {
  name: 'Forward fold',
  summary: 'You fold your trunk toward your legs to stretch your hamstrings and back together.',
  feel: 'You should feel a broad pull down the backs of your legs and a mild one in your back.',
  cues: ['Fold from your hips first.', 'Keep your knees soft.', 'Relax your neck.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You cannot reach your toes.',
      fix: 'You do not need to. Bend your knees and rest your hands on your shins.',
      words: ['cannot touch toes', 'not flexible', 'tight hamstrings'],
    },
    {
      sign: 'Your lower back hurts.',
      fix: 'Come out slowly and use the lying hamstring stretch, which keeps your back supported.',
      words: ['lower back hurts', 'back pain'],
    },
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME, { topic: 'safety', text: 'Come up slowly, especially if you get lightheaded.' }],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['hamstrings', 'lowerBack'],
    secondaryMuscles: ['calves', 'glutes'],
    position: 'standing',
    loads: ['lowBack'],
    traits: ['roundsSpine', 'deepHipBend'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Standing Forward Fold',
      aliases: ['forward fold', 'toe touch', 'standing toe touch', 'forward bend'],
      steps: [STAND_TALL, 'Fold forward and let your head and arms hang toward your feet.', HOLD_AND_RELEASE],
      motion: easedHold(HANGING_ARMS, [{}, folded(86, 42, 13)], [100, 6], { seconds: 6 }),
    },
    {
      name: 'Seated Forward Fold',
      aliases: ['seated hamstring stretch', 'sit and reach', 'seated toe touch'],
      position: 'floorSeated',
      steps: [
        'Sit on the floor with your legs straight in front of you.',
        'Fold forward and reach toward your feet.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        ALONG_LEGS,
        [
          { arms: { to: [7, 12, -28] } },
          { pitch: 18, bend: 42, neck: 6, protract: 10, arms: { to: [7, 8, 24] } },
        ],
        [96, 20],
      ),
    },
    {
      name: 'Wide-Leg Forward Fold',
      aliases: ['standing straddle stretch'],
      primaryMuscles: ['hamstrings', 'adductors'],
      secondaryMuscles: ['lowerBack'],
      steps: [
        'Stand with your feet very wide and your toes forward.',
        'Fold forward and reach your hands toward the floor.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        merge(HANGING_ARMS, { y: 86, legs: { at: [52, 0, 0], out: 2 } }),
        [{}, folded(88, 22, 11)],
        [128, 10],
        { seconds: 6 },
      ),
    },
  ],
};
