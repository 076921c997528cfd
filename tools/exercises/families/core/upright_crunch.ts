import { SIT_ON_CHAIR, STAND_TALL } from '../../advice/core';
import type { FamilySource } from '../../family';

const HANDS = 'Rest your fingertips behind your head with your elbows wide.';

export const family: FamilySource = {
  name: 'Upright crunch',
  summary:
    'You draw a knee and your ribs toward each other while standing or sitting. It is lighter than a floor crunch and needs no getting down.',
  feel: 'You should feel your abs or the side of your waist tighten as the knee rises.',
  cues: ['Bring your ribs and knee toward each other.', 'Squeeze for a moment.', 'Grow tall between reps.'],
  breathing: 'Breathe out as the knee rises and in as it lowers.',
  faults: [
    {
      sign: 'You lose your balance.',
      fix: 'Slow down, lift the knee less and keep one hand on a wall or chair.',
      words: ['wobble', 'balance', 'fall over', 'unsteady'],
    },
    {
      sign: 'You pull your head down.',
      fix: 'Keep your hands light and make the bend at your waist.',
      words: ['neck hurts', 'pulling head', 'hunching'],
    },
    {
      sign: 'It feels like marching and nothing more.',
      fix: 'Breathe out hard and tighten your stomach at the top of each rep.',
      words: ['not feeling abs', 'too easy', 'only legs'],
    },
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'crunch',
    primaryMuscles: ['obliques', 'abs'],
    secondaryMuscles: ['hipFlexors'],
    position: 'standing',
    loads: [],
    traits: ['unsteady', 'deepHipBend'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Bicycle Crunch',
      aliases: ['standing cross crunch', 'standing elbow to knee'],
      traits: ['unsteady', 'twistsSpine', 'deepHipBend'],
      steps: [
        STAND_TALL,
        HANDS,
        'Lift one knee and turn the opposite elbow toward it.',
        'Stand tall again and alternate sides.',
      ],
    },
    {
      name: 'Standing Side Crunch',
      aliases: ['standing oblique crunch'],
      primaryMuscles: ['obliques'],
      steps: [
        STAND_TALL,
        HANDS,
        'Lift one knee out to the side and bend that elbow down toward it.',
        'Stand tall again and alternate sides.',
      ],
    },
    {
      name: 'Standing Knee Crunch',
      aliases: ['standing crunch', 'standing knee tuck'],
      primaryMuscles: ['abs'],
      steps: [
        'Stand tall with your arms reaching overhead.',
        'Lift one knee as you pull your elbows down beside it and curl your ribs toward it.',
        'Reach tall again and alternate legs.',
      ],
    },
    {
      name: 'Chair Bicycle Crunch',
      aliases: ['seated bicycle crunch', 'seated elbow to knee'],
      position: 'seated',
      traits: ['twistsSpine', 'deepHipBend'],
      steps: [
        SIT_ON_CHAIR,
        HANDS,
        'Lift one knee and turn the opposite elbow toward it.',
        'Sit tall again and alternate sides.',
      ],
    },
  ],
};
