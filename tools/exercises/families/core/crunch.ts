import { BREATHE_CURLING, LIE_KNEES_BENT, LIE_TABLETOP, MOMENTUM, NECK_STRAINS } from '../../advice/core';
import type { FamilySource } from '../../family';

const CURL = 'Curl your ribs toward your hips until your shoulder blades leave the floor.';
const LOWER = 'Pause, then lower slowly.';
const CRADLE = 'Rest your fingertips behind your head with your elbows wide.';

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
    },
    {
      name: 'Tabletop Crunch',
      aliases: ['legs-up crunch', '90/90 crunch'],
      steps: [LIE_TABLETOP, CRADLE, CURL, LOWER],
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
    },
    {
      name: 'Long-Arm Crunch',
      aliases: ['overhead crunch'],
      level: 2,
      staple: 1,
      steps: [LIE_KNEES_BENT, 'Reach your arms straight past your ears and keep them there.', CURL, LOWER],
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
    },
  ],
};
