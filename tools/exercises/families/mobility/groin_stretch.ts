import {
  BREATHE_STRETCHING,
  HOLD_AND_RELEASE,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold, FOREARMS_DOWN, stillHold } from '../../motions/floorWork';
import { HANDS_ON_HIPS, type Key, merge } from '../../poses';

const SOLES_TOGETHER: Key = {
  y: 8.6,
  z: 0,
  legs: { ankle: [8, 6.5, 30], point: 12 },
  arms: { from: 'ankle', to: [2, 7, 2], pole: [1, -0.3, 0.25], turn: 50 },
};
const STRADDLE: Key = {
  y: 8.6,
  z: 0,
  pitch: 30,
  bend: 16,
  neck: -8,
  legs: { axes: 'world', hip: 91, hipOut: 46, knee: 3, point: 5 },
  arms: { hand: 'flat', to: [17, 0, 70], pole: [1, -0.5, 0] },
  hold: { elbowL: 14 },
  free: ['arms.to.2'],
};
const FROG = merge(FOREARMS_DOWN, {
  y: 33,
  z: 0,
  pitch: 94,
  neck: -8,
  legs: { axes: 'world', hip: 10, hipOut: 52, knee: 110, point: 45 },
  hold: { 'kneeL.y': 6 },
  free: ['y', 'pitch'],
});

export const family: FamilySource = {
  name: 'Inner thigh stretch',
  summary: 'A held stretch that takes your thighs apart to lengthen the muscles along their inner side.',
  feel: 'You should feel it along your inner thigh, and not in your knee or deep in the hip joint.',
  cues: ['Keep your back long.', 'Let your legs open without forcing.', 'Ease in slowly.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your back rounds.',
      fix: 'Lift your chest and go less far. On the floor, sit on a folded towel.',
      words: ['slump', 'back rounds', 'falling backward'],
    },
    {
      sign: 'You feel it on the inside of your knee.',
      fix: 'Narrow the position and bend the knee a little. Never push down on your knees.',
      words: ['knee hurts', 'inner knee', 'knees high'],
    },
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['adductors'],
    position: 'floorSeated',
    loads: ['hip'],
    traits: ['deepHipBend'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Butterfly Stretch',
      aliases: ['groin stretch', 'bound angle pose', "cobbler's pose"],
      staple: 3,
      steps: [
        'Sit with your soles together and your knees falling out to the sides.',
        'Hold your ankles, sit tall and lean forward a little.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        SOLES_TOGETHER,
        [
          { bend: 8, legs: { pole: [1, 0.6, 0] } },
          { pitch: 14, bend: 6, legs: { pole: [1, 0.25, 0] } },
        ],
        [22, 20],
      ),
    },
    {
      name: 'Standing Inner Thigh Stretch',
      aliases: ['adductor stretch', 'inner thigh stretch', 'side lunge stretch'],
      position: 'standing',
      isOneSided: true,
      loads: ['knee'],
      traits: [],
      steps: [
        'Stand with your feet very wide and your hands on your hips.',
        'Bend one knee and shift your hips that way, keeping the other leg straight and both feet flat.',
        HOLD_AND_SWITCH,
      ],
      motion: stillHold(
        merge(HANDS_ON_HIPS, {
          x: -26,
          y: 70,
          z: -18,
          pitch: 24,
          neck: -12,
          legs: { at: [50, 0, 0], out: 16 },
          hold: { kneeL: 6 },
          free: ['y'],
        }),
        [-8, 6],
        { tint: 'L' },
      ),
    },
    {
      name: 'Seated Straddle Stretch',
      aliases: ['straddle stretch', 'pancake stretch'],
      primaryMuscles: ['adductors', 'hamstrings'],
      loads: ['hip', 'lowBack'],
      steps: [
        'Sit on the floor with your legs straight and wide apart.',
        'Walk your hands forward and lean from your hips.',
        HOLD_AND_RELEASE,
      ],
      motion: stillHold(STRADDLE, [30, 20]),
    },
    {
      name: 'Frog Stretch',
      aliases: ['frog pose'],
      position: 'allFours',
      loads: ['hip', 'knee'],
      traits: ['deepHipBend', 'kneels'],
      level: 2,
      steps: [
        'From all fours, lower onto your forearms and slide your knees wide, with your ankles behind them.',
        'Ease your hips back.',
        HOLD_AND_RELEASE,
      ],
      motion: stillHold(FROG, [166, 26]),
    },
  ],
};
