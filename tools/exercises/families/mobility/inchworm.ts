import { HIPS_SAG, WRISTS_ACHE } from '../../wording/core';
import { BREATHE_MOVING } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { type Arm, type Key } from '../../poses';

const FIRST_HANDS = 44;
const PLANK_HANDS = 138;
/** Both hands on the floor, or one on its way, with the shoulders over the middle of the two. */
function handsAt(left: number, right: number, lifted?: 'armL' | 'armR'): Key {
  const middle = (left + right) / 2;
  const share = (middle - FIRST_HANDS) / (PLANK_HANDS - FIRST_HANDS);
  const palm = (name: string, z: number): Partial<Arm> => ({
    hand: 'flat',
    to: [22, name === lifted ? 11 : 0, z],
    pole: [0.5, -1, 0],
  });
  return {
    y: 92 - 46 * share ** 2,
    z: 88 * share,
    pitch: 110 - 35 * share,
    bend: 36 * (1 - share),
    legs: { heel: 6 + 66 * share },
    armL: palm('armL', left),
    armR: palm('armR', right),
    hold: {
      'shoulderL.y': left === right ? 56.5 : 55,
      'shoulderL.z': middle - (middle === PLANK_HANDS ? 0 : 7),
    },
    free: ['z', 'pitch'],
  };
}
const HAND_WALK: Key[] = [
  handsAt(44, 44),
  handsAt(57, 44, 'armL'),
  handsAt(70, 44),
  handsAt(70, 69, 'armR'),
  handsAt(70, 94),
  handsAt(93, 94, 'armL'),
  handsAt(116, 94),
  handsAt(116, 116, 'armR'),
  handsAt(116, 138),
  handsAt(127, 138, 'armL'),
  handsAt(138, 138),
];

export const family: FamilySource = {
  name: 'Inchworm',
  summary:
    'You fold forward, walk your hands out to a plank and walk them back, warming up your hamstrings, shoulders and trunk together.',
  feel: 'You should feel a stretch down the backs of your legs, and your abs and shoulders working in the plank.',
  cues: [
    'Take small steps with your hands.',
    'Keep your legs as straight as is comfortable.',
    'Brace in the plank.',
  ],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'You cannot reach the floor.',
      fix: 'Bend your knees as much as you need.',
      words: ['cannot touch floor', 'tight hamstrings'],
    },
    HIPS_SAG,
    WRISTS_ACHE,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hamstrings', 'abs'],
    secondaryMuscles: ['frontDelts', 'calves'],
    position: 'plank',
    loads: ['wrist', 'shoulder', 'lowBack'],
    traits: ['roundsSpine', 'deepHipBend'],
  },
  variants: [
    {
      name: 'Inchworm',
      aliases: ['walkout', 'plank walkout', 'hand walkout'],
      steps: [
        'Stand tall, fold forward and put your hands on the floor.',
        'Walk your hands out to a high plank.',
        'Walk them back to your feet and stand up.',
      ],
      motion: reps(
        { hold: { kneeL: 10 }, free: ['y'], legs: { at: [10, 0, 0], out: 0 } },
        [
          {},
          { z: -14, pitch: 70, bend: 24, arms: { axes: 'world', raise: 14, plane: 10, turn: 70 } },
          ...HAND_WALK,
        ],
        [80, 8],
        {
          tempo: 'even',
          seconds: 10,
          peak: 10,
          times: [0, 0.2, 0.34, 0.41, 0.48, 0.55, 0.62, 0.69, 0.76, 0.82, 0.88, 0.94, 1],
        },
      ),
    },
  ],
};
