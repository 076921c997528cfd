import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { ELBOW_HEIGHT, type Key, merge, type Motion, SUPINE } from '../../poses';

const SET_UP =
  'Lie on your back with a kettlebell pressed over one shoulder, that knee bent and the other arm and leg angled out.';
const TO_HAND = 'Push through the planted foot and roll up onto your free elbow, then onto your hand.';

const LYING = merge(SUPINE, {
  legL: { at: [26, 0, 58], heel: 0, out: 14 },
  legR: { at: [30, 0.6, 97], heel: -62, out: 10 },
  armL: { hand: 'fist', axes: 'world', raise: 179, plane: 0, elbow: 3, turn: 50 },
  armR: { to: [65, 0, -8], fingers: [0.7, 0, 0.7], pole: [0.6, 0.6, -0.15] },
});
const ON_ELBOW: Key = {
  y: 11,
  pitch: -66,
  roll: -8,
  spin: -22,
  twist: -18,
  bend: 14,
  neckTurn: 30,
  armR: { to: [64, 0, -4], pole: [0.3, 0.2, -1] },
  hold: { 'elbowR.y': ELBOW_HEIGHT },
  free: ['pitch'],
};
const ON_HAND: Key = {
  y: 10.5,
  pitch: -36,
  roll: -14,
  spin: -16,
  twist: -22,
  bend: 10,
  neckTurn: 35,
  neck: -20,
  armR: { to: [50, 0, -26], fingers: [1, 0, -0.5], pole: [0.3, 0, -1] },
  hold: { elbowR: 10 },
  free: ['pitch'],
};
const HIPS_UP = merge(ON_HAND, {
  x: -6,
  y: 38,
  z: 7,
  pitch: -62,
  roll: -18,
  spin: -24,
  bend: 2,
  neck: 0,
  legR: { heel: -35 },
});
const SWEEPING = merge(HIPS_UP, {
  x: -8,
  y: 48,
  z: 4,
  pitch: -50,
  roll: -40,
  spin: -10,
  twist: -10,
  legR: { ankle: [8, 20, 22], point: 30 },
});
const KNEE_DOWN = merge(ON_HAND, {
  x: -8,
  y: 55,
  z: 2,
  pitch: 0,
  yaw: -30,
  roll: -48,
  spin: 10,
  side: -22,
  twist: 0,
  bend: 0,
  neck: 0,
  neckTurn: 50,
  legR: { at: [-6, 0, -52], heel: 76, out: 10 },
  free: ['roll'],
});
const ARM_FREE: Key = { armR: { hand: 'relaxed', raise: 28, plane: 85, elbow: 10, turn: 10 } };
const UPRIGHT = merge(ARM_FREE, {
  x: 2,
  y: 49.5,
  z: 2,
  pitch: 2,
  legR: { at: [8, 0, -52], heel: 76, out: 0 },
});
const RISING = merge(ARM_FREE, {
  x: 10,
  y: 66,
  z: 20,
  pitch: 22,
  legR: { at: [8, 0, -52], heel: 66, out: 0 },
});
const STANDING = merge(ARM_FREE, {
  x: 14,
  y: 96.4,
  z: 52,
  pitch: 0,
  legR: { at: [0, 0, 58], heel: 0, out: 4 },
});
const STEPPING = merge(ARM_FREE, {
  x: 22,
  y: 86,
  z: 51,
  pitch: 14,
  legR: { at: [2, 12, 4], heel: 45, out: 0 },
});
// The supporting hand turns on the floor as the trunk rises.
const SETTINGS: Partial<Motion> = {
  tempo: 'even',
  slides: true,
  mat: false,
  tint: { frontDelts: 'L', triceps: 'L' },
  props: [{ kind: 'kettlebell', sides: 'L' }],
};

export const family: FamilySource = {
  name: 'Get-up',
  summary:
    'You rise from lying in slow stages while one arm holds a weight straight up. It trains your trunk and shoulder to stay steady as your body moves under the load.',
  feel: 'You should feel your abs and waist on the way up, and your shoulder working to stay steady.',
  cues: ['Keep the loaded arm vertical.', 'Watch the weight.', 'Pause at each stage.'],
  breathing: 'Breathe out as you move to each stage and take a breath there.',
  faults: [
    {
      sign: 'The loaded arm bends or drifts.',
      fix: 'Lock your elbow and keep your knuckles pointing at the ceiling. Practice with a shoe balanced on your fist.',
      words: ['arm wobbles', 'elbow bends', 'wrist hurts'],
    },
    {
      sign: 'You cannot get off the floor.',
      fix: 'Roll toward your free elbow by pushing with the planted foot instead of sitting straight up.',
      words: ['stuck', 'leg lifts', 'cannot sit up'],
    },
    {
      sign: 'The supporting shoulder hunches.',
      fix: 'Push the floor away and keep that shoulder far from your ear.',
      words: ['shoulder hurts', 'shrugging', 'slump'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Learn it with no weight, and use both hands to bring the kettlebell to and from the floor.',
    },
  ],
  tags: {
    category: 'core',
    pattern: 'rotation',
    primaryMuscles: ['obliques', 'abs'],
    secondaryMuscles: ['frontDelts', 'glutes', 'triceps'],
    position: 'supine',
    loads: ['shoulder', 'wrist', 'lowBack'],
    traits: ['overhead', 'twistsSpine'],
    implement: 'kettlebell',
    isOneSided: true,
  },
  variants: [
    {
      name: 'Kettlebell Turkish Get-Up',
      aliases: ['turkish get-up', 'tgu', 'get-up'],
      level: 3,
      loads: ['shoulder', 'wrist', 'lowBack', 'knee'],
      traits: ['overhead', 'twistsSpine', 'kneels', 'unsteady'],
      steps: [
        SET_UP,
        TO_HAND,
        'Lift your hips and sweep the straight leg back to kneel under you.',
        'Take your hand off the floor, come upright and stand.',
        'Reverse each stage to lie down. Finish your reps, then switch sides.',
      ],
      motion: reps(
        LYING,
        [{}, ON_ELBOW, ON_HAND, HIPS_UP, SWEEPING, KNEE_DOWN, UPRIGHT, RISING, STEPPING, STANDING],
        [-42, 12],
        { ...SETTINGS, seconds: 13, peak: 5, times: [0, 0.12, 0.23, 0.33, 0.42, 0.52, 0.65, 0.76, 0.89, 1] },
      ),
    },
    {
      name: 'Kettlebell Half Get-Up',
      aliases: ['half get-up', 'half turkish get-up'],
      level: 2,
      staple: 1,
      steps: [SET_UP, TO_HAND, 'Reverse the stages to lie down. Finish your reps, then switch sides.'],
      motion: reps(LYING, [{}, ON_ELBOW, ON_HAND], [-42, 16], { ...SETTINGS, seconds: 4.4 }),
    },
  ],
};
