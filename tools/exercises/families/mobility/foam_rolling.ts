import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import {
  ELBOW_HEIGHT,
  HANDS_BEHIND_HEAD,
  HANDS_ON_HIPS,
  type Key,
  merge,
  type Motion,
  type Prop,
} from '../../poses';

const ROLL_SLOWLY = 'Pause on tender spots for a breath or two.';

/** A roller travels half as far as the body on it, so it is placed midway between the hips and a pinned landmark. */
const rollerBetween = (pinned: 'gripL' | 'ankleL', shift: number): Prop[] => [
  { kind: 'roller', at: { at: 'hips', towards: pinned, offset: [0, 0, shift], x: 0, y: 7.5 } },
];
const roll = (base: Key, keys: Key[], props: Prop[], view: Motion['view']): Motion =>
  reps(base, keys, view, { tempo: 'even', seconds: 3.6, props });
const ON_FOREARMS: Key = {
  y: 25,
  pitch: 84,
  neck: -8,
  hold: { 'thighL.y': 24.5, 'elbowL.y': ELBOW_HEIGHT },
  free: ['y', 'pitch'],
  legs: { axes: 'world', hip: -85, knee: 6, point: 40, hipOut: -1 },
  arms: { hand: 'fist', to: [13, 4.8, 84], pole: [0.1, -0.6, 1], turn: 0 },
};
const ON_HANDS: Key = {
  pitch: -30,
  bend: 14,
  neck: 12,
  hold: { elbowL: 14 },
  free: ['pitch'],
  arms: { hand: 'flat', to: [27, 0, -28], fingers: [0.7, 0, 0.7], pole: [0.2, 0, -1] },
};
const legsOut = (hip: number): Key => ({ legs: { axes: 'world', hip, knee: 4, point: 15, hipOut: -2 } });
const ON_SIDE: Key = {
  roll: 76,
  y: 31,
  z: 0,
  hold: { 'thighL.y': 22, 'elbowL.y': ELBOW_HEIGHT },
  free: ['y', 'roll'],
  legL: { hip: 0, hipOut: -8, point: 10 },
  legR: { at: [50, 0, 34], out: 30, pole: [0, 1, 0.6] },
  armL: { hand: 'fist', to: [48, 4.8, 39], pole: [1, 0, -0.3], turn: 0 },
  armR: HANDS_ON_HIPS.arms,
};

export const family: FamilySource = {
  name: 'Foam rolling',
  summary:
    'You roll a muscle slowly over a foam roller with part of your weight on it. It can ease stiffness for a short while before or after training.',
  feel: 'You should feel firm pressure on muscle that you can breathe through, and never pressure on a joint or bone.',
  cues: ['Roll slowly.', 'Stay on the muscle.', 'Take weight off if you tense up.'],
  breathing: 'Breathe slowly and keep the rolled muscle relaxed.',
  faults: [
    {
      sign: 'It hurts so much that you tense up.',
      fix: 'Take more of your weight on your arms or feet, or use a softer roller. More pain does not mean more benefit.',
      words: ['too painful', 'bruise', 'hurts'],
    },
    {
      sign: 'You roll quickly back and forth.',
      fix: 'Move about an inch a second and spend 30 to 60 seconds on each area.',
      words: ['too fast', 'how long'],
    },
    {
      sign: 'You roll over a joint or your lower back.',
      fix: 'Stop short of your knees and other bony spots, and leave your lower back and neck out.',
      words: ['knee hurts', 'lower back', 'spine', 'bone'],
    },
  ],
  tips: [{ topic: 'safety', text: 'Do not roll over a swollen, hot, bruised or numb area.' }],
  tags: {
    category: 'mobility',
    pattern: 'release',
    primaryMuscles: ['quads'],
    position: 'floorSeated',
    loads: [],
    implement: 'roller',
    isTimed: true,
  },
  variants: [
    {
      name: 'Foam Roller Quad Roll',
      aliases: ['foam roll quads', 'quad roll'],
      position: 'prone',
      loads: ['shoulder'],
      staple: 3,
      steps: [
        'Lie face down on your forearms with the roller under your thighs.',
        'Use your arms to roll between your hips and just above your knees.',
        ROLL_SLOWLY,
      ],
      motion: roll(ON_FOREARMS, [{ z: -10 }, { z: 14 }], rollerBetween('gripL', -63), [78, 8]),
    },
    {
      name: 'Foam Roller Hamstring Roll',
      aliases: ['foam roll hamstrings', 'hamstring roll'],
      primaryMuscles: ['hamstrings'],
      loads: ['wrist', 'shoulder'],
      steps: [
        'Sit with the roller under your thighs and your hands on the floor behind you.',
        'Lift your hips and roll between your seat and just above your knees.',
        ROLL_SLOWLY,
      ],
      motion: roll(
        merge(ON_HANDS, legsOut(94), { y: 20, hold: { 'thighL.y': 21.5 }, free: ['y'] }),
        [{ z: 8 }, { z: -14, pitch: -10 }],
        rollerBetween('gripL', 38),
        [80, 6],
      ),
    },
    {
      name: 'Foam Roller Calf Roll',
      aliases: ['foam roll calves', 'calf roll'],
      primaryMuscles: ['calves'],
      loads: ['wrist', 'shoulder'],
      steps: [
        'Sit with the roller under your calves and your hands on the floor behind you.',
        'Lift your hips and roll between your ankles and just below your knees.',
        ROLL_SLOWLY,
      ],
      motion: roll(
        merge(ON_HANDS, legsOut(96), { y: 15, hold: { 'shinL.y': 22.5 }, free: ['y'] }),
        [{ z: 6 }, { z: -12, pitch: -10 }],
        rollerBetween('gripL', 78),
        [80, 8],
      ),
    },
    {
      name: 'Foam Roller Glute Roll',
      aliases: ['foam roll glutes', 'glute roll'],
      primaryMuscles: ['glutes'],
      loads: ['wrist'],
      steps: [
        'Sit on the roller with your knees bent, your feet flat and your hands on the floor behind you.',
        'Roll a few inches forward and back.',
        ROLL_SLOWLY,
      ],
      motion: roll(
        merge(ON_HANDS, { y: 23, pitch: -48, legs: { at: [14, 0, 58] }, arms: { to: [27, 0, -40] } }),
        [{ z: 7 }, { z: -7 }],
        rollerBetween('gripL', 19),
        [88, 8],
      ),
    },
    {
      name: 'Foam Roller Upper Back Roll',
      aliases: ['foam roll upper back', 'upper back roll', 'foam rolling'],
      primaryMuscles: ['upperBack'],
      secondaryMuscles: ['traps', 'lats'],
      position: 'supine',
      staple: 3,
      steps: [
        'Lie back with the roller under your shoulder blades, your knees bent and your hands behind your head.',
        'Lift your hips and roll between your mid-back and the tops of your shoulder blades.',
        ROLL_SLOWLY,
      ],
      motion: roll(
        merge(HANDS_BEHIND_HEAD, {
          y: 21,
          pitch: -92,
          curl: 18,
          neck: 16,
          legs: { at: [14, 0, 52] },
          hold: { 'upperBack.y': 17 },
          free: ['pitch'],
        }),
        [{ z: 10 }, { z: -10 }],
        rollerBetween('ankleL', -61),
        [80, 8],
      ),
    },
    {
      name: 'Foam Roller Outer Thigh Roll',
      aliases: ['foam roll it band', 'it band roll'],
      primaryMuscles: ['abductors', 'quads'],
      position: 'sideLying',
      loads: ['shoulder', 'hip'],
      isOneSided: true,
      steps: [
        'Lie on your side on one forearm with the roller under your outer thigh and your top foot on the floor in front.',
        'Roll between just below your hip and just above your knee.',
        'Switch sides halfway through.',
      ],
      motion: {
        ...roll(
          ON_SIDE,
          [{ x: -8 }, { x: 12 }],
          [
            {
              kind: 'roller',
              axis: [0, 0, 1],
              at: { at: 'hips', towards: 'gripL', offset: [-44, 0, 0], y: 7.5, z: -4 },
            },
          ],
          [14, 10],
        ),
        tint: 'L',
      },
    },
  ],
};
