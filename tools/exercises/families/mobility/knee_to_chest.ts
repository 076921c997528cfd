import {
  BREATHE_STRETCHING,
  HOLD_AND_RELEASE,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold, SHOULDERS_DOWN, stillHold, TABLETOP } from '../../motions/floorWork';
import { type Arm, type Leg, merge, SUPINE } from '../../poses';

const ON_KNEE: Partial<Arm> = {
  hand: 'relaxed',
  from: 'knee',
  to: [5, 5, 8],
  pole: [1, -0.5, -0.3],
  turn: 20,
  wrist: -25,
};
const HUGGED: Partial<Leg> = { hip: 130, knee: 132, point: 25 };

export const family: FamilySource = {
  name: 'Knee-to-chest stretch',
  summary:
    'You lie on your back and draw your knees in, which eases your lower back and stretches your hips.',
  feel: 'You should feel a mild stretch in your buttocks and lower back.',
  cues: ['Rest your head and shoulders.', 'Draw in gently.', 'Let your back relax.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your head and shoulders lift.',
      fix: 'Hold behind your thighs or loop a towel around your legs, and rest your head on a cushion.',
      words: ['neck hurts', 'cannot reach'],
    },
    {
      sign: 'The front of your hip or your knee pinches.',
      fix: 'Aim the knee a little wider, pull less and hold behind the thigh.',
      words: ['hip pinch', 'knee hurts', 'groin pinch'],
    },
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['glutes', 'lowerBack'],
    position: 'supine',
    loads: ['hip'],
    traits: ['deepHipBend'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Knee-to-Chest Stretch',
      aliases: ['single knee to chest', 'lower back stretch'],
      staple: 3,
      isOneSided: true,
      steps: [
        'Lie on your back with your legs long.',
        'Hold one knee with both hands and draw it toward your chest.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(SUPINE, { armL: ON_KNEE, armR: { ...ON_KNEE, from: 'otherKnee' } }),
        [{ legL: { hip: 112, knee: 120, point: 25 } }, { legL: HUGGED }],
        [72, 18],
        { tint: { glutes: 'L' } },
      ),
    },
    {
      name: 'Double Knee-to-Chest Stretch',
      aliases: ['knees to chest', 'lying knee hug'],
      primaryMuscles: ['lowerBack', 'glutes'],
      steps: [
        'Lie on your back and lift both knees.',
        'Put a hand on each knee and draw them toward your chest.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        merge(TABLETOP, SHOULDERS_DOWN, { arms: { ...ON_KNEE, to: [3, 7, 6] } }),
        [
          { y: 8.4, legs: { hip: 106, knee: 118 } },
          { y: 12.5, bend: 16, legs: { ...HUGGED, hip: 122 } },
        ],
        [72, 18],
      ),
    },
    {
      name: 'Happy Baby Pose',
      aliases: ['happy baby'],
      primaryMuscles: ['adductors', 'glutes'],
      secondaryMuscles: ['lowerBack', 'hamstrings'],
      steps: [
        'Lie on your back and draw your knees wide toward your armpits, with your soles facing up.',
        'Hold your shins or ankles and ease your knees down.',
        HOLD_AND_RELEASE,
      ],
      motion: stillHold(
        merge(SUPINE, {
          y: 8.3,
          protract: 12,
          legs: { hip: 144, hipOut: 30, knee: 68, point: 0 },
          arms: { ...ON_KNEE, hand: 'cupped', from: 'ankle', to: [3, -9, 1], wrist: -20 },
        }),
        [56, 26],
      ),
    },
  ],
};
