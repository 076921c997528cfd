import { BREATHE_CURLING, LIE_KNEES_BENT, LIE_TABLETOP, MOMENTUM, NECK_STRAINS } from '../../wording/core';
import type { FamilySource } from '../../family';
import { LEGS_UP, LOW_BACK_DOWN, reps, TABLETOP } from '../../motions/floorWork';
import { HANDS_BEHIND_HEAD, type Key, merge, type Motion, SUPINE, SUPINE_KNEES_BENT } from '../../poses';

const CURL = 'Curl your ribs toward your hips until your shoulder blades leave the floor.';
const LOWER = 'Pause, then lower slowly.';
const CRADLE = 'Rest your fingertips behind your head with your elbows wide.';

const DOWN: Key = { neck: 16, curl: 4 };
const UP: Key = { bend: 7, curl: 33, neck: 12 };
const crunch = (start: Key, top: Key = {}, settings: Partial<Motion> = {}): Motion =>
  reps(merge(LOW_BACK_DOWN, start), [DOWN, merge(UP, top)], [78, 28], { seconds: 2.4, ...settings });
const ARMS_UP: Key = { arms: { hand: 'open', axes: 'world', raise: 178, plane: 0, elbow: 4, turn: 80 } };
const HANDS_UNDER_BACK: Key = {
  legR: { ...SUPINE.legs, at: [11, 0.6, 102] },
  arms: { to: [12, 0, -13], fingers: [-1, 0, 0.4], pole: [1, 0.3, 0] },
};

export const family: FamilySource = {
  name: 'Crunch',
  summary:
    'A short curl of your upper trunk while lying on your back. Only your head and shoulder blades lift; in a sit-up your whole back does.',
  feel: 'You should feel it down the front of your stomach, and not in your neck or lower back.',
  cues: [
    'Curl your ribs toward your hips.',
    'Keep a gap under your chin.',
    'Leave your lower back down.',
    'Lower slowly.',
  ],
  breathing: BREATHE_CURLING,
  faults: [
    NECK_STRAINS,
    MOMENTUM,
    {
      sign: 'You do not feel your abs.',
      fix: 'Breathe all the way out as you curl and pause for a second at the top. Think of shortening the distance from ribs to hips.',
      words: ['not feeling abs', 'feel nothing', 'too easy'],
    },
    {
      sign: 'Your lower back hurts.',
      fix: 'Lift only your shoulder blades and try a smaller curl. If it still hurts, use a dead bug or a plank instead.',
      words: ['lower back hurts', 'back pain', 'coming up too far'],
    },
    {
      sign: 'Your feet move or your hips do the work.',
      fix: 'Stop once your shoulder blades clear the floor, and do not hook your feet under anything.',
      words: ['feet lift', 'hip flexors', 'legs move'],
    },
  ],
  tips: [
    {
      topic: 'range',
      text: 'Lifting your shoulder blades just clear of the floor, about 30 degrees, is the full range.',
    },
    { topic: 'grip', text: 'If your hands are behind your head, they only cradle it. They never pull.' },
    { topic: 'tempo', text: 'Take about two seconds each way, with a short pause at the top.' },
  ],
  tags: {
    category: 'core',
    pattern: 'crunch',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['obliques'],
    position: 'supine',
    loads: ['neck'],
    traits: ['roundsSpine'],
  },
  variants: [
    {
      name: 'Crunch',
      aliases: ['ab crunch', 'abdominal crunch', 'floor crunch', 'stomach crunch'],
      staple: 3,
      steps: [LIE_KNEES_BENT, CRADLE, CURL, LOWER],
      easier: ['McGill Curl-Up', 'Supine March'],
      harder: ['Bicycle Crunch', 'Dumbbell Crunch', 'Long-Arm Crunch'],
      substitutes: ['Reverse Crunch', 'Dead Bug', 'Standing Knee Crunch'],
      motion: crunch(merge(SUPINE_KNEES_BENT, HANDS_BEHIND_HEAD)),
    },
    {
      name: 'Tabletop Crunch',
      aliases: ['legs-up crunch', '90/90 crunch'],
      steps: [LIE_TABLETOP, CRADLE, CURL, LOWER],
      motion: crunch(merge(TABLETOP, HANDS_BEHIND_HEAD)),
    },
    {
      name: 'Toe-Touch Crunch',
      aliases: ['lying toe touch', 'toe reach', 'vertical leg crunch'],
      loads: ['neck', 'lowBack'],
      steps: [
        'Lie on your back with your legs and arms pointing at the ceiling.',
        'Curl up and reach your hands toward your toes.',
        LOWER,
      ],
      motion: crunch(merge(LEGS_UP, ARMS_UP), {
        curl: 38,
        bend: 8,
        protract: 12,
        arms: { raise: 162, plane: 0 },
      }),
    },
    {
      name: 'Long-Arm Crunch',
      aliases: ['overhead crunch'],
      level: 2,
      staple: 1,
      steps: [LIE_KNEES_BENT, 'Reach your arms straight past your ears and keep them there.', CURL, LOWER],
      motion: crunch(
        merge(SUPINE_KNEES_BENT, { arms: { hand: 'open', raise: 168, plane: 5, elbow: 6, turn: 30 } }),
      ),
    },
    {
      name: 'Dumbbell Crunch',
      aliases: ['weighted crunch'],
      implement: 'dumbbell',
      level: 2,
      loads: ['neck', 'lowBack'],
      steps: [
        LIE_KNEES_BENT,
        'Hold a dumbbell in each hand with your arms straight over your chest.',
        'Curl up, pushing the weights toward the ceiling.',
        LOWER,
      ],
      motion: crunch(
        merge(SUPINE_KNEES_BENT, ARMS_UP, { arms: { hand: 'fist', turn: 0 } }),
        {},
        { props: [{ kind: 'dumbbell' }] },
      ),
    },
    {
      name: 'McGill Curl-Up',
      aliases: ['curl-up', 'modified curl-up'],
      traits: [],
      isOneSided: true,
      note: 'Lift your head and shoulders as one piece.',
      steps: [
        'Lie on your back with one knee bent, the other leg straight and your hands under the small of your back.',
        'Brace and lift your head and shoulders an inch or two as one piece.',
        'Hold for a few seconds and lower. Swap legs halfway through the set.',
      ],
      motion: reps(merge(SUPINE_KNEES_BENT, LOW_BACK_DOWN, HANDS_UNDER_BACK), [{}, { curl: 20 }], [-76, 24], {
        seconds: 3.2,
      }),
    },
  ],
};
