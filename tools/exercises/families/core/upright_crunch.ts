import { SIT_ON_CHAIR, STAND_TALL } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, FEET_CLOSE, OVER_RIGHT_FOOT } from '../../motions/floorWork';
import { HANDS_BEHIND_HEAD, type Key, merge, ON_CHAIR } from '../../poses';

const HANDS = 'Rest your fingertips behind your head with your elbows wide.';

const KNEE_UP = merge(OVER_RIGHT_FOOT, { pitch: -4, legL: { hip: 104, knee: 108, point: 25 } });
const ACROSS: Key = { bend: 32, curl: 16, twist: 54, side: -8, armR: { pole: [0.35, -0.1, 1], wrist: -35 } };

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
      motion: alternating(
        merge(FEET_CLOSE, HANDS_BEHIND_HEAD),
        [{}, merge(KNEE_UP, ACROSS, { legL: { hip: 116, knee: 116, hipOut: -12 } })],
        [4, 6],
        { seconds: 4 },
      ),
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
      motion: alternating(
        merge(FEET_CLOSE, HANDS_BEHIND_HEAD),
        [{}, merge(KNEE_UP, { side: 36, roll: -6, legL: { hip: 105, hipOut: 52, roll: -8 } })],
        [8, 6],
        { seconds: 4 },
      ),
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
      motion: alternating(
        merge(FEET_CLOSE, { arms: { hand: 'fist', raise: 165, plane: 15, elbow: 15, turn: 0 } }),
        [{}, merge(KNEE_UP, { bend: 20, curl: 18, arms: { raise: 42, elbow: 115 } })],
        [42, 6],
        { seconds: 4 },
      ),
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
      motion: alternating(
        merge(ON_CHAIR, HANDS_BEHIND_HEAD),
        [{}, merge(ACROSS, { pitch: -8, legL: { hip: 118, knee: 114, hipOut: -8, point: 20 } })],
        [6, 8],
        { seconds: 4, props: [{ kind: 'chair' }] },
      ),
    },
  ],
};
