import { BREATHE_BRACED } from '../../wording/core';
import type { FamilySource } from '../../family';
import { reps, stillHold } from '../../motions/floorWork';
import { HANDS_ON_HIPS, type Key, merge, type Motion, SIDE_PLANK } from '../../poses';

const SET_UP =
  'Lie on your side with your elbow under your shoulder and your legs straight, one on top of the other.';
const LIFT = 'Lift your hips until your body is straight from head to feet.';
const HOLD = 'Hold, breathing steadily, then switch sides.';

const TOP_HAND_ON_HIP: Key = { armR: HANDS_ON_HIPS.arms };
const VIEW: Motion['view'] = [-6, 8];
const ON_KNEES: Key = {
  roll: 68,
  y: 27,
  legs: { knee: 88, point: 25 },
  legL: { roll: 4 },
  hold: { 'ankleL.y': undefined, 'ankleL.x': undefined, 'kneeL.y': 6.5, 'kneeL.x': -45 },
};
const ON_HAND: Key = {
  roll: 62,
  y: 48,
  hold: { 'elbowL.y': undefined, elbowL: 8 },
  armL: { hand: 'flat', to: [46, 0, 4], fingers: [1, 0, 0.5], pole: [0, -0.6, -1] },
  armR: { raise: 112 },
};
const AGAINST_WALL: Key = {
  x: 24,
  y: 93,
  roll: 15,
  free: ['x', 'y'],
  hold: { kneeR: 6, 'hips.x': 24 },
  legL: { at: [1, 0, 14] },
  legR: { at: [-1, 0, -14] },
  armL: { hand: 'fist', axes: 'world', raise: 74, plane: 90, elbow: 90, turn: 0 },
};

export const family: FamilySource = {
  name: 'Side plank',
  summary:
    'You support yourself sideways on one arm, so the side of your waist and your outer hip have to stop your hips from dropping.',
  feel: 'You should feel it along the side of your waist and hip on the supporting side.',
  cues: [
    'Press your hips up into one straight line.',
    'Keep your chest and hips facing forward.',
    'Push away through the supporting arm.',
  ],
  breathing: BREATHE_BRACED,
  faults: [
    {
      sign: 'Your hips sag toward the supporting side.',
      fix: 'Push away through your arm and lift your waist. Use shorter sets or work from your knees until you can keep the line.',
      words: ['hips drop', 'sag', 'cannot hold', 'too hard', 'banana', 'hammock'],
    },
    {
      sign: 'Your supporting shoulder hurts.',
      fix: 'Line your arm up with your shoulder and press away so the shoulder stays far from your ear. Try the wall version if it still hurts.',
      words: ['shoulder hurts', 'shoulder pain', 'elbow hurts', 'sinking'],
    },
    {
      sign: 'You roll forward or fold at the hips.',
      fix: 'Squeeze your glutes and imagine your back is against a pane of glass.',
      words: ['roll forward', 'butt sticks out', 'twisting', 'rocking'],
    },
    {
      sign: 'You lose your balance.',
      fix: 'Put your top foot on the floor in front of the bottom one for a wider base.',
      words: ['wobble', 'fall over', 'balance', 'feet hurt'],
    },
  ],
  tips: [
    {
      topic: 'tempo',
      text: 'Start with 15 to 30 seconds a side, and match your stronger side to your weaker one.',
    },
    { topic: 'setup', text: 'On the floor, put your supporting elbow or hand straight under your shoulder.' },
    { topic: 'stance', text: 'Stack your feet, or put the top one in front for a steadier base.' },
    { topic: 'range', text: 'Lift your hips until they line up with your shoulders and legs.' },
  ],
  tags: {
    category: 'core',
    pattern: 'sideCore',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'abductors', 'sideDelts'],
    position: 'sideLying',
    loads: ['shoulder'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Side Plank',
      aliases: ['side bridge', 'forearm side plank', 'lateral plank'],
      staple: 3,
      steps: [SET_UP, LIFT, HOLD],
      easier: ['Knee Side Plank', 'Wall Side Plank'],
      harder: ['Side Plank Hip Dip', 'Star Side Plank'],
      substitutes: ['Dumbbell Suitcase Carry', 'Band Pallof Press', 'Heel Touch'],
      motion: stillHold(merge(SIDE_PLANK, TOP_HAND_ON_HIP), VIEW, { tint: 'L' }),
    },
    {
      name: 'Knee Side Plank',
      aliases: ['modified side plank', 'kneeling side plank'],
      traits: ['kneels'],
      steps: [
        'Lie on your side with your elbow under your shoulder and your knees bent and stacked.',
        'Lift your hips until your body is straight from head to knees.',
        HOLD,
      ],
      easier: ['Wall Side Plank'],
      harder: ['Side Plank'],
      motion: stillHold(merge(SIDE_PLANK, TOP_HAND_ON_HIP, ON_KNEES), [-22, 22], { tint: 'L' }),
    },
    {
      name: 'Wall Side Plank',
      aliases: ['standing side plank'],
      position: 'standing',
      loads: [],
      steps: [
        'Stand side-on to a wall and rest your forearm on it just below shoulder height.',
        'Step your feet away from the wall, one in front of the other, so you lean in a straight line.',
        HOLD,
      ],
      motion: stillHold(merge(AGAINST_WALL, TOP_HAND_ON_HIP), [-14, 5], {
        tint: 'L',
        props: [{ kind: 'wall', x: 86, width: 90 }],
      }),
    },
    {
      name: 'High Side Plank',
      aliases: ['straight-arm side plank', 'side plank pose'],
      level: 2,
      loads: ['shoulder', 'wrist'],
      position: 'plank',
      steps: [
        'Sit on one hip with your legs straight and stacked and your hand under your shoulder.',
        LIFT,
        'Reach your top arm to the ceiling.',
        HOLD,
      ],
      motion: stillHold(merge(SIDE_PLANK, ON_HAND), VIEW, { tint: 'L' }),
    },
    {
      name: 'Side Plank Hip Dip',
      aliases: ['side plank hip lift', 'side plank raise'],
      level: 2,
      isTimed: false,
      steps: [
        SET_UP,
        LIFT,
        'Lower your hips until they almost touch the floor, then lift them again.',
        'Finish your reps, then switch sides.',
      ],
      motion: reps(
        merge(SIDE_PLANK, TOP_HAND_ON_HIP),
        [
          { legL: { hipOut: 0 }, legR: { hipOut: -8 }, side: 3 },
          { legL: { hipOut: -19 }, legR: { hipOut: 11 }, side: -15 },
        ],
        VIEW,
        { tint: 'L', seconds: 2.4 },
      ),
    },
    {
      name: 'Star Side Plank',
      aliases: ['star plank', 'side plank leg lift'],
      level: 3,
      staple: 1,
      primaryMuscles: ['obliques', 'abductors'],
      secondaryMuscles: ['abs', 'sideDelts'],
      loads: ['shoulder', 'hip'],
      steps: [SET_UP, LIFT, 'Raise your top leg and reach your top arm to the ceiling.', HOLD],
      motion: stillHold(merge(SIDE_PLANK, { legR: { hipOut: 34 }, armR: { raise: 104 } }), VIEW, {
        tint: { obliques: 'L', sideDelts: 'L' },
      }),
    },
  ],
};
