import { STAND_TALL } from '../../wording/core';
import { BALANCE_GOES, RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { alternating, FEET_CLOSE, OVER_RIGHT_FOOT } from '../../motions/floorWork';
import { type Arm, type Key, merge } from '../../poses';

const ON_SHIN: Partial<Arm> = { to: [5, -5, 5], pole: [1, -0.6, -0.3], turn: 10, wrist: -25 };
const HEEL_OUT: Key = { legL: { at: [11, 0, 38], heel: -38 }, hold: { kneeL: 6 }, free: ['y'], y: 84, x: -4 };
const STEPPING: Key = { x: -6, y: 94, z: -6, legL: { at: [11, 6, 20], heel: -12 } };

export const family: FamilySource = {
  name: 'Standing leg warm-up',
  summary:
    'You move one leg at a time into a brief stretch and straight back out, so your legs loosen as they warm up.',
  feel: 'You should feel a light stretch for a second on each rep.',
  cues: ['Move smoothly.', 'Pause for only a moment.', 'Go a little farther as you warm up.'],
  breathing: 'Breathe out as you move into each stretch.',
  faults: [
    {
      sign: 'Your back rounds to reach the leg.',
      fix: 'Keep your chest up and accept a smaller range.',
      words: ['back rounds', 'hunching', 'cannot reach'],
    },
    BALANCE_GOES,
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hamstrings'],
    position: 'standing',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Knee Hug',
      aliases: ['knee hug', 'knee pull'],
      primaryMuscles: ['glutes'],
      secondaryMuscles: ['hamstrings'],
      loads: ['hip'],
      traits: ['unsteady', 'deepHipBend'],
      steps: [
        STAND_TALL,
        'Lift one knee and pull it toward your chest with both hands.',
        'Set it down and alternate legs.',
      ],
      motion: alternating(
        FEET_CLOSE,
        [
          {},
          merge(OVER_RIGHT_FOOT, {
            legL: { hip: 80, knee: 100, point: 20 },
            arms: { raise: 34, plane: 25, elbow: 45, roll: -25 },
          }),
          merge(OVER_RIGHT_FOOT, {
            pitch: -6,
            bend: 8,
            legL: { hip: 120, knee: 130, point: 20 },
            armL: { ...ON_SHIN, from: 'knee' },
            armR: { ...ON_SHIN, from: 'otherKnee' },
          }),
        ],
        [68, 6],
        { seconds: 5.6 },
      ),
    },
    {
      name: 'Toy Soldier Kick',
      aliases: ['toy soldier', 'frankenstein kick', 'straight-leg kick'],
      secondaryMuscles: ['hipFlexors'],
      loads: ['hip'],
      traits: ['unsteady'],
      steps: [
        'Stand tall with your arms by your sides.',
        'Swing one straight leg up in front and reach the opposite hand toward it.',
        'Set it down and alternate legs.',
      ],
      motion: alternating(
        FEET_CLOSE,
        [
          {},
          {
            x: -7,
            y: 96,
            z: -8,
            pitch: -8,
            bend: 14,
            twist: 14,
            legL: { hip: 76, knee: 6, point: 0 },
            armR: { hand: 'open', raise: 78, plane: -6, elbow: 4, turn: 80 },
          },
        ],
        [84, 6],
        { seconds: 3.2, dynamic: true },
      ),
    },
    {
      name: 'Hamstring Scoop',
      aliases: ['hamstring sweep'],
      secondaryMuscles: ['calves'],
      loads: ['lowBack'],
      traits: ['deepHipBend'],
      steps: [
        'Put one heel on the floor in front of you with that leg straight.',
        'Push your hips back and sweep both hands down past the foot and forward.',
        'Stand up and alternate legs.',
      ],
      motion: {
        base: merge(FEET_CLOSE, { arms: { hand: 'open', axes: 'world', raise: 12, plane: 60, turn: -30 } }),
        keys: [
          {},
          STEPPING,
          merge(HEEL_OUT, { z: -20, pitch: 46, arms: { raise: 30, plane: 150 } }),
          merge(HEEL_OUT, { z: -27, pitch: 76, bend: 12, arms: { raise: 10, plane: 30 } }),
          merge(HEEL_OUT, { z: -20, pitch: 36, arms: { raise: 74, plane: 8 } }),
          merge(STEPPING, { arms: { raise: 45, plane: 14 } }),
        ],
        times: [0, 0.12, 0.3, 0.5, 0.7, 0.87],
        alternate: true,
        seconds: 6,
        peak: 3,
        view: [96, 6],
      },
    },
  ],
};
