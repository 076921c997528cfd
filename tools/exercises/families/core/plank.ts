import { BREATHE_BRACED, BREATH_HELD, HIPS_SAG, WRISTS_ACHE } from '../../wording/core';
import type { FamilySource } from '../../family';
import { stillHold } from '../../motions/floorWork';
import {
  CHAIR_SEAT,
  FOREARM_PLANK,
  HIGH_PLANK,
  type Key,
  KNEE_HEIGHT,
  merge,
  TOES_POINTED,
} from '../../poses';

const HOLD = 'Tighten your stomach, squeeze your glutes and hold, breathing steadily.';

const ON_KNEES: Key = {
  pitch: 74,
  y: 20,
  z: 41,
  legs: { ...TOES_POINTED, at: [10, 0, -65] },
  hold: { sag: undefined, kneeL: undefined, kneeSag: -17, 'kneeL.y': KNEE_HEIGHT },
};
const ON_SEAT: Key = { pitch: 50, y: 70, z: -20, legs: { heel: 42 }, arms: { to: [16, CHAIR_SEAT, 26] } };
const ON_WALL: Key = {
  pitch: 20,
  y: 92,
  z: 24,
  free: ['y', 'z', 'pitch'],
  hold: { sag: 0, kneeL: 4, 'elbowL.z': 72 },
  legs: { heel: 6 },
  arms: { hand: 'fist', axes: 'world', raise: 72, plane: 0, elbow: 108, turn: 0 },
};

export const family: FamilySource = {
  name: 'Plank',
  summary:
    'A still hold in which your abs keep your body in one straight line against gravity. Unlike a crunch, your spine does not bend.',
  feel: 'You should feel it across your abs, with some work in your shoulders and glutes, and not in your lower back.',
  cues: [
    'Keep your head, hips and legs in one line.',
    'Squeeze your glutes and pull your ribs down.',
    'Press away through your arms.',
    'Keep your neck long.',
  ],
  breathing: BREATHE_BRACED,
  faults: [
    HIPS_SAG,
    {
      sign: 'Your hips ride up high.',
      fix: 'Lower them until they line up with your shoulders and legs. If that is too hard, take an easier version instead of piking.',
      words: ['butt up', 'hips too high', 'pike', 'bum in the air', 'tent', 'mountain', 'triangle'],
    },
    {
      sign: 'Your shoulders tire or ache first.',
      fix: 'Set your arms straight below your shoulders and press away, so your chest does not sink between your shoulder blades.',
      words: ['shoulders hurt', 'shoulders burn', 'arms give out', 'elbows hurt'],
    },
    {
      sign: 'You shake or can only hold for a few seconds.',
      fix: 'Shaking is normal. Do several tidy holds of 10 to 15 seconds, or plank from your knees or against a wall.',
      words: ['shaking', 'cannot hold', 'too hard', 'trembling', 'collapse', 'jelly', 'like a leaf'],
    },
    {
      sign: 'Your head drops or cranes up.',
      fix: 'Look at a spot between your hands and keep the back of your neck long.',
      words: ['neck hurts', 'head hangs', 'looking up', 'where to look'],
    },
    WRISTS_ACHE,
    BREATH_HELD,
  ],
  tips: [
    {
      topic: 'tempo',
      text: 'Holds of 20 to 60 seconds are plenty. Once a minute is easy, move to a harder version instead of a longer hold.',
    },
    {
      topic: 'stance',
      text: 'Keep your legs about hip-width apart. Wider is steadier, and together is harder.',
    },
    {
      topic: 'setup',
      text: 'Your upper arms should be at right angles to your body, about shoulder-width apart.',
    },
    {
      topic: 'range',
      text: 'Hold your hips in line with your shoulders and legs, neither sagging nor raised.',
    },
    {
      topic: 'grip',
      text: 'On your forearms, put your elbows under your shoulders, with your hands flat or in loose fists. On straight arms, put your wrists under your shoulders.',
    },
  ],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['abs', 'obliques'],
    secondaryMuscles: ['frontDelts', 'glutes'],
    position: 'plank',
    loads: [],
    isTimed: true,
  },
  variants: [
    {
      name: 'Plank',
      aliases: ['forearm plank', 'front plank', 'elbow plank', 'low plank', 'plank hold'],
      staple: 3,
      steps: [
        'Set your forearms on the floor with your elbows under your shoulders.',
        'Step your feet back onto your toes so your body is straight from head to heels.',
        HOLD,
        'Lower your knees to finish.',
      ],
      easier: ['Knee Plank', 'Incline Plank', 'Wall Plank'],
      harder: ['Plank Leg Lift', 'Body Saw', 'Plank Shoulder Tap'],
      substitutes: ['Dead Bug', 'High Plank', 'Bird Dog'],
      motion: stillHold(FOREARM_PLANK, [68, 5]),
    },
    {
      name: 'High Plank',
      aliases: ['straight-arm plank', 'full plank', 'push-up hold'],
      loads: ['wrist'],
      steps: [
        'Place your hands on the floor under your shoulders with your arms straight.',
        'Step your feet back so your body is straight from head to heels.',
        HOLD,
      ],
      motion: stillHold(HIGH_PLANK, [76, 5]),
    },
    {
      name: 'Knee Plank',
      aliases: ['kneeling plank', 'modified plank', 'half plank'],
      traits: ['kneels'],
      steps: [
        'Kneel and set your forearms on the floor with your elbows under your shoulders.',
        'Walk your knees back until your body is straight from head to knees.',
        HOLD,
      ],
      easier: ['Incline Plank', 'Wall Plank'],
      harder: ['Plank'],
      motion: stillHold(merge(FOREARM_PLANK, ON_KNEES), [72, 5]),
    },
    {
      name: 'Incline Plank',
      traits: ['leansLow'],
      aliases: ['chair plank', 'elevated plank'],
      position: 'standing',
      loads: ['wrist'],
      steps: [
        'Set a sturdy chair where it cannot slide and put your hands on the seat.',
        'Walk your feet back until your arms are straight and your body is one line from head to heels.',
        HOLD,
      ],
      easier: ['Wall Plank'],
      harder: ['High Plank', 'Plank'],
      motion: stillHold(merge(HIGH_PLANK, ON_SEAT), [76, 4], {
        props: [{ kind: 'chair', at: [0, 36], turn: 180 }],
      }),
    },
    {
      name: 'Wall Plank',
      aliases: ['standing plank'],
      position: 'standing',
      steps: [
        'Face a wall and rest your forearms on it, with your elbows just below shoulder height.',
        'Walk your feet back until you lean in one straight line from head to heels.',
        HOLD,
      ],
      harder: ['Incline Plank', 'Knee Plank'],
      motion: stillHold(ON_WALL, [91, 2], { props: [{ kind: 'wall', z: 76.3, width: 80 }] }),
    },
  ],
};
