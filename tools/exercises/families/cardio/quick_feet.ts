import type { FamilySource } from '../../family';
import { fastFeet, lateralShuffle, seatedFastFeet, stepToeTap } from '../../motions/cardio/steps';
import { OUT_OF_BREATH, SHINS_ACHE } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Quick feet',
  summary: 'Short, rapid steps that train foot speed and raise your pulse fast.',
  feel: 'In your calves, thighs and breathing.',
  cues: [
    'Keep your steps short and quick.',
    'Stay on the balls of your feet.',
    'Keep your upper body quiet.',
  ],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [
    {
      sign: 'Your steps turn slow and heavy.',
      fix: 'Work in shorter bursts, and lift your feet no more than you need to.',
      words: ['flat-footed', 'stomping', 'slowing down'],
    },
    {
      sign: 'You trip over your own feet.',
      fix: 'Slow down, and keep a gap between your feet.',
      words: ['trip', 'coordination', 'feet cross'],
    },
    SHINS_ACHE,
    OUT_OF_BREATH,
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'standing',
    primaryMuscles: ['calves', 'quads'],
    secondaryMuscles: ['glutes'],
    loads: ['knee', 'ankle'],
    impact: 'high',
  },
  variants: [
    {
      name: 'Fast Feet',
      aliases: ['football run', 'quick feet', 'foot fire'],
      easier: ['Seated Fast Feet', 'March in Place'],
      steps: [
        'Stand with your feet wide, your knees bent and your hands up.',
        'Rise onto the balls of your feet.',
        'Patter them on the spot as fast as you can.',
      ],
      motion: fastFeet,
    },
    {
      name: 'Lateral Shuffle',
      aliases: ['side shuffle', 'defensive slide'],
      level: 2,
      traits: ['travels'],
      primaryMuscles: ['quads', 'abductors'],
      secondaryMuscles: ['calves', 'adductors'],
      loads: ['knee', 'ankle', 'hip'],
      easier: ['Step Touch'],
      steps: [
        'Sink into a quarter squat with your hands up.',
        'Push off one foot and shuffle sideways without crossing your feet.',
        'Go a few steps one way, then back.',
      ],
      motion: lateralShuffle,
    },
    {
      name: 'Step Toe Tap',
      aliases: ['box toe tap', 'soccer toe tap'],
      level: 2,
      isOneSided: true,
      primaryMuscles: ['calves', 'hipFlexors'],
      secondaryMuscles: ['quads'],
      loads: ['knee', 'ankle', 'hip'],
      steps: [
        'Face a low, stable step and rest the toes of one foot on it.',
        'Hop and switch feet, tapping the step lightly.',
        'Keep switching, with your arms swinging.',
      ],
      motion: stepToeTap,
    },
    {
      name: 'Seated Fast Feet',
      aliases: ['chair sprint', 'chair run', 'seated run'],
      position: 'seated',
      impact: 'none',
      loads: [],
      traits: [],
      level: 1,
      secondaryMuscles: ['hipFlexors'],
      steps: [
        'Sit tall near the front of a sturdy chair, with your feet wide.',
        'Lift your heels, lean forward and hold your hands up.',
        'Patter your feet as fast as you can and keep them close to the floor.',
      ],
      motion: seatedFastFeet,
    },
  ],
};
