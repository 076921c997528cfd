import { MOMENTUM } from '../../wording/core';
import type { FamilySource } from '../../family';
import { handsAround, reps } from '../../motions/floorWork';
import { type Key, merge, type Motion, type Prop } from '../../poses';

const LEAN = 'Sit with your knees bent and your heels on the floor, and lean back with a long spine.';
const TURN = 'Turn your ribs to bring it beside one hip, then the other.';

const LEANING: Key = {
  y: 8.2,
  z: 0,
  pitch: -40,
  bend: 10,
  neck: 16,
  legs: { at: [10, 0, 76], heel: -24 },
  arms: { hand: 'fist', pole: [1, -1, -0.2], turn: 0 },
};
const twist = (gap: number, props?: Prop[], rise = 0): Motion =>
  reps(
    LEANING,
    [-1, 0, 1].map(side =>
      merge(
        { twist: 56 * side, neckTurn: 12 * side },
        handsAround([10 * side, rise - 8 - 8 * Math.abs(side), 22], gap),
      ),
    ),
    [30, 26],
    { tempo: 'even', props },
  );

export const family: FamilySource = {
  name: 'Russian twist',
  summary:
    'You sit leaning back and turn your trunk from side to side, so your abs hold the lean while your obliques turn you.',
  feel: 'You should feel the sides of your waist and your abs, and not your lower back.',
  cues: ['Turn your chest, not just your arms.', 'Keep your back long.', 'Keep your knees still.'],
  breathing: 'Breathe out as you turn to each side.',
  faults: [
    {
      sign: 'Only your arms swing across.',
      fix: 'Keep your hands in front of your breastbone and follow them with your eyes.',
      words: ['just arms', 'not twisting', 'not feeling obliques'],
    },
    {
      sign: 'Your lower back rounds or hurts.',
      fix: 'Sit taller, lean back less and turn less far. If it still hurts, use a side plank or a Pallof press.',
      words: ['lower back hurts', 'slump', 'tailbone', 'back rounds'],
    },
    MOMENTUM,
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Heels down is the place to start. Lift your feet only if your back stays long.',
    },
  ],
  tags: {
    category: 'core',
    pattern: 'rotation',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'hipFlexors'],
    position: 'floorSeated',
    loads: ['lowBack'],
    traits: ['twistsSpine'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Russian Twist',
      aliases: ['seated twist', 'mason twist'],
      staple: 3,
      steps: [
        LEAN,
        'Hold your hands together in front of your chest.',
        'Turn your ribs to bring your hands beside one hip, then the other.',
      ],
      easier: ['Standing Woodchop', 'Heel Touch'],
      harder: ['Dumbbell Russian Twist'],
      substitutes: ['Bicycle Crunch', 'Band Pallof Press'],
      motion: twist(3.5),
    },
    {
      name: 'Dumbbell Russian Twist',
      aliases: ['weighted russian twist'],
      implement: 'dumbbell',
      level: 2,
      steps: [LEAN, 'Hold one dumbbell in both hands in front of your chest.', TURN],
      motion: twist(14, [{ kind: 'oneDumbbell', grip: 'ends' }]),
    },
    {
      name: 'Kettlebell Russian Twist',
      implement: 'kettlebell',
      level: 2,
      steps: [LEAN, 'Hold a kettlebell by the sides of its handle in front of your chest.', TURN],
      motion: twist(9.5, [{ kind: 'oneKettlebell', grip: 'horns', heading: 'spine' }], 9),
    },
  ],
};
