import { BREATHE_BRACED } from '../../advice/core';
import type { FamilySource } from '../../family';

const SET_UP =
  'Lie on your side with your elbow under your shoulder and your legs straight, one on top of the other.';
const LIFT = 'Lift your hips until your body is straight from head to feet.';
const HOLD = 'Hold, breathing steadily, then switch sides.';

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
      words: ['hips drop', 'sag', 'cannot hold', 'too hard'],
    },
    {
      sign: 'Your supporting shoulder hurts.',
      fix: 'Line your arm up with your shoulder and press away so the shoulder stays far from your ear. Try the wall version if it still hurts.',
      words: ['shoulder hurts', 'shoulder pain', 'elbow hurts', 'sinking'],
    },
    {
      sign: 'You roll forward or fold at the hips.',
      fix: 'Squeeze your glutes and imagine your back is against a pane of glass.',
      words: ['roll forward', 'butt sticks out', 'twisting'],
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
    },
    {
      name: 'Wall Side Plank',
      aliases: ['standing side plank'],
      position: 'standing',
      loads: [],
      steps: [
        'Stand side-on to a wall and rest your forearm on it just below shoulder height.',
        'Step your feet away from the wall and together, so you lean in one straight line.',
        HOLD,
      ],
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
    },
  ],
};
