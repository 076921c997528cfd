import { ON_ALL_FOURS } from '../../wording/core';
import { BREATHE_MOVING, RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { circleKeys, FEET_CLOSE, OVER_RIGHT_FOOT } from '../../motions/floorWork';
import { ALL_FOURS, HANDS_ON_HIPS, type Key, merge } from '../../poses';

const WIDE = merge(HANDS_ON_HIPS, { legs: { at: [20, 0, 0], out: 8 }, y: 88.5 });
const kneeUp = (hip: number, hipOut: number, knee: number): Key =>
  merge(OVER_RIGHT_FOOT, { legL: { hip, hipOut, knee, point: 15 } });
const KNEE_CIRCLE: Key[] = [
  { legL: { hip: 112, hipOut: 10, knee: 138 } },
  { legL: { hip: 92, hipOut: 54, knee: 115 } },
  { legL: { hip: 12, hipOut: 30 } },
  { legL: { hip: 45, hipOut: 8 } },
];

export const family: FamilySource = {
  name: 'Hip circle',
  summary: 'Slow circles at your hips that take them through their range in several directions.',
  feel: 'You should feel easy movement around your hips, with no pinch in the groin.',
  cues: ['Draw smooth circles.', 'Keep your shoulders quiet.', 'Go both ways.'],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'Your hip pinches or clicks.',
      fix: 'Painless clicks are common. If it pinches, make the circle smaller.',
      words: ['pinch', 'clicking', 'popping', 'hip hurts'],
    },
    {
      sign: 'Your whole trunk sways.',
      fix: 'Tighten your stomach lightly and keep your head in one place.',
      words: ['leaning', 'swaying', 'lose balance'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hipFlexors', 'glutes'],
    secondaryMuscles: ['adductors', 'abductors'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Standing Hip Circle',
      aliases: ['hip circle', 'hip rotation', 'hula circle'],
      staple: 3,
      isTimed: true,
      steps: [
        'Stand with your feet shoulder-width apart and your hands on your hips.',
        'Circle your hips forward, to one side, back and to the other side.',
        'Reverse direction halfway through.',
      ],
      motion: {
        base: WIDE,
        keys: circleKeys((cosine, sine) => ({
          x: 19 * cosine,
          z: -7 + 15 * sine,
          roll: -15 * cosine,
          side: -2 * cosine,
          pitch: 7 - 19 * sine,
        })),
        seconds: 2.4,
        view: [32, 12],
      },
    },
    {
      name: 'Standing Hip Opener',
      aliases: ['open the gate', 'hip opener', 'standing hip car'],
      isOneSided: true,
      loads: ['hip'],
      traits: ['unsteady', 'deepHipBend'],
      steps: [
        'Stand tall with your hands on your hips.',
        'Lift one knee to hip height, circle it out to the side and set the foot down.',
        'Alternate legs, and circle from outside to inside for half of the reps.',
      ],
      motion: {
        base: merge(FEET_CLOSE, HANDS_ON_HIPS),
        keys: [{}, kneeUp(88, 0, 95), kneeUp(88, 62, 95), kneeUp(36, 22, 55)],
        times: [0, 0.3, 0.58, 0.8],
        alternate: true,
        seconds: 5.6,
        peak: 2,
        view: [10, 8],
      },
    },
    {
      name: 'Quadruped Hip Circle',
      aliases: ['fire hydrant circle', 'hip car'],
      isOneSided: true,
      position: 'allFours',
      loads: ['hip', 'wrist'],
      traits: ['kneels', 'deepHipBend'],
      steps: [
        ON_ALL_FOURS,
        'Draw one knee forward, out to the side and around behind you.',
        'Go both ways, then switch legs.',
      ],
      motion: {
        base: merge(ALL_FOURS, { spin: 9, twist: -9, legL: { hip: 90, knee: 108, point: 35 } }),
        keys: KNEE_CIRCLE,
        seconds: 3.2,
        peak: 1,
        tint: 'L',
        view: [122, 22],
      },
    },
  ],
};
