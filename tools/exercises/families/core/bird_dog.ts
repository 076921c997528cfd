import { HIPS_ROCK, ON_ALL_FOURS, WRISTS_ACHE } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, ON_LEFT_HAND, reps } from '../../motions/floorWork';
import { ALL_FOURS, CHAIR_SEAT, type Key, merge } from '../../poses';

const REACH = 'Reach one arm forward and the opposite leg back until both are in line with your trunk.';

const REACHING: Key = {
  neck: -4,
  armR: { hand: 'open', raise: 168, plane: 8, elbow: 4, turn: 10 },
  legL: { hip: -9, knee: 3, point: 10 },
};
const TUCKED: Key = {
  pitch: 64,
  bend: 32,
  neck: 18,
  armR: { hand: 'fist', raise: 48, plane: -15, elbow: 125, turn: 10 },
  spin: 7,
  twist: -7,
  legL: { hip: 108, knee: 135, point: 50 },
};
const AT_CHAIR: Key = {
  pitch: 80,
  y: 93,
  z: -8,
  free: ['y', 'pitch'],
  hold: { kneeR: 22, elbowL: 10 },
  legs: { at: [10, 0, 0] },
  arms: { hand: 'flat', to: [16, CHAIR_SEAT, 42], pole: [0.3, -1, 0] },
};

export const family: FamilySource = {
  name: 'Bird dog',
  summary:
    'You reach one arm and the opposite leg away while your trunk stays level. It trains your back and abs together with very little load on the spine.',
  feel: 'You should feel your abs, the muscles beside your spine and the glute of the lifted leg, with no pinch in your back.',
  cues: ['Reach long instead of high.', 'Keep your hips level.', 'Keep your neck in line with your back.'],
  breathing: 'Breathe out as you reach and in as you return.',
  faults: [
    HIPS_ROCK,
    {
      sign: 'Your lower back arches as the leg lifts.',
      fix: 'Stop the leg in line with your trunk and push your heel away from you.',
      words: ['back arches', 'lower back hurts', 'leg too high', 'banana', 'hammock'],
    },
    WRISTS_ACHE,
  ],
  tips: [
    { topic: 'tempo', text: 'Pause for a second or two at full reach.' },
    {
      topic: 'setup',
      text: 'On all fours, put your hands under your shoulders and your knees under your hips, and look at the floor.',
    },
    { topic: 'range', text: 'Lift your arm or leg only until it is in line with your trunk.' },
    {
      topic: 'path',
      text: 'When an arm and a leg lift together, they are from opposite sides. Reach straight ahead and straight back.',
    },
  ],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['lowerBack', 'abs'],
    secondaryMuscles: ['glutes', 'obliques'],
    position: 'allFours',
    loads: ['wrist'],
    traits: ['kneels'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Bird Dog',
      aliases: ['quadruped reach', 'opposite arm and leg raise', 'pointer'],
      staple: 3,
      steps: [ON_ALL_FOURS, REACH, 'Pause, return and alternate sides.'],
      easier: ['Standing Bird Dog'],
      harder: ['Bird Dog Crunch', 'Bear Plank'],
      substitutes: ['Dead Bug', 'Plank'],
      motion: alternating(
        merge(ALL_FOURS, ON_LEFT_HAND),
        [
          {},
          { spin: 3.5, twist: -3.5, legL: { hip: 78, knee: 98, point: 55 }, armR: { to: [21, 6, 29] } },
          merge(REACHING, { spin: 2, twist: -2 }),
        ],
        [78, 22],
        { seconds: 6.8, times: [0, 0.22, 1] },
      ),
    },
    {
      name: 'Bird Dog Crunch',
      aliases: ['bird dog elbow to knee'],
      level: 2,
      staple: 1,
      steps: [
        ON_ALL_FOURS,
        REACH,
        'Draw that elbow and knee toward each other under your body, then reach out again.',
        'Finish your reps, then switch sides.',
      ],
      motion: reps(
        merge(ALL_FOURS, ON_LEFT_HAND),
        [
          REACHING,
          {
            armR: { hand: 'open', raise: 105, plane: 0, elbow: 80, turn: 10 },
            y: 49,
            spin: 7,
            twist: -7,
            legL: { hip: 72, knee: 120, point: 45, hipOut: 6 },
          },
          TUCKED,
        ],
        [84, 20],
        { tempo: 'even', seconds: 3.2 },
      ),
    },
    {
      name: 'Standing Bird Dog',
      aliases: ['chair bird dog', 'incline bird dog'],
      position: 'standing',
      traits: [],
      steps: [
        'Face a sturdy chair, hinge forward and put both hands on the seat, with your knees soft.',
        REACH,
        'Pause, return and alternate sides.',
      ],
      motion: alternating(AT_CHAIR, [{}, merge(REACHING, { x: -2, armR: { plane: 50 } })], [84, 20], {
        seconds: 5.2,
        props: [{ kind: 'chair', at: [0, 50], turn: 180 }],
      }),
    },
  ],
};
