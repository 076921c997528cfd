import { FINISH_THEN_SWITCH, ON_ALL_FOURS } from '../../wording/core';
import { RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { alternating, ARMS_WIDE, reps, SHOULDERS_DOWN } from '../../motions/floorWork';
import { ALL_FOURS, HANDS_BEHIND_HEAD, type Key, merge, SIDE_LYING, SUPINE_KNEES_BENT } from '../../poses';

const FISTS_UP: Key = {
  y: 94.5,
  legs: { at: [20, 0, 0], out: 8 },
  arms: { hand: 'fist', from: 'sternum', to: [8, 4, 18], pole: [1, -0.4, 0], turn: 60 },
};
const HAND_BEHIND_HEAD = merge(ALL_FOURS, { armL: HANDS_BEHIND_HEAD.arms, armR: { to: [12, 0, 24] } });
const BOOK_CLOSED = merge(SIDE_LYING, {
  neckSide: -26,
  hold: { 'shoulderR.y': 6.5, 'shoulderR.z': 3, 'ankleR.y': 5.5 },
  free: ['roll', 'yaw', 'side'],
  legR: { hip: 78, knee: 88, hipOut: -6, roll: 4 },
  legL: { hip: 78, knee: 88, hipOut: -10, roll: -4 },
  armR: { axes: 'world', raise: 88, plane: 0, roll: 90, elbow: 4, turn: 0 },
  armL: { hand: 'open', raise: 90, plane: -28, elbow: 6, turn: 0 },
});
const THREADING = merge(ALL_FOURS, {
  armR: { to: [19, 0, 32], pole: [0.8, -1, -0.3] },
  armL: { hand: 'open', turn: 0, pole: [0.4, -1, -0.2] },
});
const shoulderAt = (height: number): Key => ({ hold: { elbowR: undefined, 'shoulderL.y': height } });
const KNEES_TOGETHER = merge(SUPINE_KNEES_BENT, ARMS_WIDE, SHOULDERS_DOWN, {
  legs: { at: [6.5, 0, 52], pole: [-0.04, 1, 0] },
});

export const family: FamilySource = {
  name: 'Trunk rotation drill',
  summary: 'A moving twist that loosens your mid-back and waist before training.',
  feel: 'You should feel easy turning through your ribs and waist, with no wrench in your lower back.',
  cues: ['Turn smoothly.', 'Keep your spine long.', 'Let the range grow gradually.'],
  breathing: 'Breathe out as you turn and in as you come back.',
  faults: [
    {
      sign: 'Your arm or head moves but your ribs do not.',
      fix: 'Think of turning your breastbone, and let the rest follow.',
      words: ['only arms', 'stiff', 'not turning'],
    },
    {
      sign: 'Your lower back pinches.',
      fix: 'Turn less far and tighten your stomach lightly so the turn comes from higher up.',
      words: ['lower back hurts', 'pinch'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['upperBack', 'obliques'],
    secondaryMuscles: ['lowerBack'],
    position: 'standing',
    loads: [],
    traits: ['twistsSpine'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Torso Twist',
      aliases: ['torso twist', 'trunk twist', 'standing twist'],
      staple: 3,
      primaryMuscles: ['obliques', 'upperBack'],
      steps: [
        'Stand with your feet shoulder-width apart and your arms bent in front of your chest.',
        'Turn your chest to one side, letting your hips follow a little.',
        'Turn to the other side in an easy rhythm.',
      ],
      motion: reps(
        FISTS_UP,
        [
          { yaw: -18, twist: -44 },
          { yaw: 18, twist: 44 },
        ],
        [4, 8],
        { tempo: 'even', seconds: 2.4 },
      ),
    },
    {
      name: 'Quadruped Thoracic Rotation',
      aliases: ['thoracic rotation', 't-spine rotation'],
      position: 'allFours',
      loads: ['wrist'],
      traits: ['twistsSpine', 'kneels'],
      steps: [
        ON_ALL_FOURS,
        'Put one hand behind your head and point that elbow at the floor.',
        'Turn your chest to lift the elbow toward the ceiling.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(
        HAND_BEHIND_HEAD,
        [
          { twist: -32, hold: { elbowR: 30 } },
          { twist: 56, neckTurn: 20 },
        ],
        [62, 18],
        { tempo: 'even', seconds: 3.4 },
      ),
    },
    {
      name: 'Open Book',
      aliases: ['open book stretch', 'side-lying thoracic rotation'],
      position: 'sideLying',
      secondaryMuscles: ['chest'],
      steps: [
        'Lie on your side with your knees bent and your arms straight out in front, palms together.',
        'Sweep the top arm up and over behind you, following it with your eyes and keeping your knees down.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(
        BOOK_CLOSED,
        [
          {},
          {
            twist: 68,
            neckTurn: 40,
            neckSide: -8,
            neck: 20,
            armL: { plane: 116, roll: 80 },
            hold: { 'skull.y': 10.5 },
            free: ['neck'],
          },
        ],
        [-48, 38],
        { tempo: 'even', seconds: 4.4 },
      ),
    },
    {
      name: 'Thread the Needle',
      position: 'allFours',
      loads: ['wrist', 'shoulder'],
      traits: ['twistsSpine', 'kneels'],
      secondaryMuscles: ['rearDelts'],
      steps: [
        ON_ALL_FOURS,
        'Reach one arm up toward the ceiling.',
        'Slide it under your other arm, lowering that shoulder toward the floor.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(
        THREADING,
        [
          { twist: 56, neckTurn: 30, armL: { to: [16, 146, 16] }, hold: { elbowL: 10 }, free: ['armL.to.1'] },
          { twist: 20, armL: { to: [62, 60, 20] }, hold: { elbowR: 14 } },
          merge(shoulderAt(44), { twist: -16, pitch: 92, armL: { to: [8, 12, 12] } }),
          merge(shoulderAt(9), {
            twist: -66,
            pitch: 114,
            neckTurn: -20,
            neckSide: -14,
            armL: { to: [-54, 6, 14] },
          }),
        ],
        [-32, 20],
        { tempo: 'even', seconds: 5 },
      ),
    },
    {
      name: 'Lying Knee Roll',
      aliases: ['lower trunk rotation', 'knee rock', 'lumbar rotation'],
      position: 'supine',
      primaryMuscles: ['lowerBack', 'obliques'],
      secondaryMuscles: [],
      steps: [
        'Lie on your back with your knees bent and together, your feet down and your arms out wide.',
        'Let your knees roll partway to one side.',
        'Bring them back and roll to the other side.',
      ],
      motion: alternating(
        KNEES_TOGETHER,
        [{}, { y: 12, spin: 30, twist: -30, legL: { pole: [1.1, 1, 0] }, legR: { pole: [-1.1, 1, 0] } }],
        [8, 40],
        { seconds: 4.8 },
      ),
    },
  ],
};
