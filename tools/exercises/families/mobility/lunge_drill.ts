import { FINISH_THEN_SWITCH } from '../../wording/core';
import { RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { HANDS_AT_CHEST, type Key, merge } from '../../poses';

const LONG_LUNGE: Key = {
  y: 46,
  z: -16,
  pitch: 52,
  bend: 30,
  free: ['y', 'pitch'],
  hold: { kneeR: 12, elbowR: 10 },
  legL: { at: [38, 0, 38], out: 16 },
  legR: { at: [10, 0, -100], out: 0, heel: 66 },
  armR: { hand: 'flat', to: [12, 0, 36], pole: [0.5, -1, -0.5] },
  armL: { hand: 'open', axes: 'world', plane: 90, turn: 0 },
};
const SPLIT = merge(HANDS_AT_CHEST, {
  legL: { at: [12, 0, 42], out: 0 },
  legR: { at: [12, 0, -52], out: 0 },
});

export const family: FamilySource = {
  name: 'Lunge stretch drill',
  summary: 'A long lunge with a turn or reach, which opens your hips and mid-back in one warm-up move.',
  feel: 'You should feel the front of the back hip, the front leg and your mid-back loosen.',
  cues: [
    'Keep your front heel down.',
    'Reach long through the back leg.',
    'Follow your hand with your eyes.',
  ],
  breathing: 'Breathe out as you turn or reach.',
  faults: [
    {
      sign: 'Your front knee hurts or falls inward.',
      fix: 'Lengthen your stance and keep the knee pointing over your toes.',
      words: ['knee hurts', 'knee caves'],
    },
    {
      sign: 'You feel cramped or unsteady.',
      fix: 'Set your feet wider apart and put your back knee down.',
      words: ['cannot reach floor', 'wobble', 'balance', 'too tight'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hipFlexors', 'upperBack'],
    secondaryMuscles: ['glutes', 'hamstrings', 'adductors'],
    position: 'plank',
    loads: ['knee', 'hip', 'wrist'],
    traits: ['deepHipBend', 'twistsSpine'],
    isOneSided: true,
  },
  variants: [
    {
      name: "World's Greatest Stretch",
      aliases: ['spiderman lunge with rotation', 'lunge with reach', 'wgs'],
      staple: 3,
      steps: [
        'From a high plank, step one foot up beside the hand on that side.',
        'Lower that elbow toward your instep.',
        'Turn your chest and reach the same arm to the ceiling.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(
        LONG_LUNGE,
        [
          {
            twist: -26,
            pitch: 58,
            bend: 54,
            neck: -26,
            hold: { elbowR: 34 },
            armL: { raise: 4, elbow: 96, roll: -50 },
          },
          { twist: 14, hold: { elbowR: 20 }, armL: { raise: 50, elbow: 115, roll: -30 } },
          { twist: 66, pitch: 70, bend: 12, neckTurn: 40, armL: { raise: 174, elbow: 5, roll: 60 } },
        ],
        [62, 12],
        { tempo: 'even', seconds: 4.4, tint: { hipFlexors: 'R' } },
      ),
    },
    {
      name: 'Standing Lunge with Twist',
      aliases: ['lunge with twist', 'lunge and rotate'],
      position: 'standing',
      loads: ['knee'],
      traits: ['twistsSpine'],
      primaryMuscles: ['hipFlexors', 'obliques'],
      secondaryMuscles: ['upperBack', 'quads'],
      steps: [
        'Stand in a long split stance with your hands together in front of your chest.',
        'Lower into a lunge and turn your chest toward the front leg.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(
        SPLIT,
        [
          { y: 84, z: -6, legR: { heel: 44 } },
          { y: 58, z: -4, legR: { heel: 70 } },
          { y: 55, z: -4, twist: 56, neckTurn: 14, legR: { heel: 72 } },
        ],
        [52, 8],
        { tempo: 'even', seconds: 4, tint: { hipFlexors: 'R' } },
      ),
    },
  ],
};
