import type { FamilySource } from '../../family';
import {
  burpee,
  chairBurpee,
  pushUpBurpee,
  squatThrust,
  stepBackBurpee,
} from '../../motions/cardio/floorDrills';
import { HIPS_SAG, OUT_OF_BREATH, WRISTS_HURT } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Burpee',
  summary:
    'Going from standing to a plank and back up, over and over. It is one of the quickest ways to get out of breath with no equipment.',
  feel: 'In your breathing first, then in your thighs, chest and shoulders.',
  cues: [
    'Plant your hands before your feet go back.',
    'Keep your body straight in the plank.',
    'Bring your feet in flat, then stand.',
  ],
  breathing: 'Breathe in on the way down and out as you stand. Pick a pace that lets you keep breathing.',
  faults: [
    HIPS_SAG,
    WRISTS_HURT,
    OUT_OF_BREATH,
    {
      sign: 'Your knees hurt as your feet come in.',
      fix: 'Bring your feet in wide and flat instead of onto your toes, or step them in one at a time.',
      words: ['knees hurt', 'land on toes', 'heels up'],
    },
    {
      sign: 'You feel dizzy as you stand.',
      fix: 'Stop and rest. Next time rise more slowly, or use a chair so that your head stays up.',
      words: ['lightheaded', 'head rush', 'nausea'],
    },
  ],
  tips: [{ topic: 'tempo', text: 'A steady pace that you can hold beats a fast start and long stops.' }],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'plank',
    primaryMuscles: ['quads', 'chest'],
    secondaryMuscles: ['glutes', 'abs', 'frontDelts'],
    loads: ['knee', 'ankle', 'hip', 'wrist', 'shoulder', 'lowBack'],
    impact: 'high',
    level: 2,
    traits: ['explosive', 'deepHipBend'],
  },
  variants: [
    {
      name: 'Burpee',
      staple: 3,
      easier: ['Squat Thrust', 'Step-Back Burpee', 'Chair Burpee'],
      harder: ['Push-Up Burpee'],
      substitutes: ['Step-Back Burpee', 'Mountain Climber', 'Jump Squat'],
      steps: [
        'From standing, squat and put your hands on the floor.',
        'Jump your feet back into a plank.',
        'Jump them forward again.',
        'Jump up with your arms overhead, and land softly.',
      ],
      motion: burpee,
    },
    {
      name: 'Push-Up Burpee',
      aliases: ['chest-to-floor burpee', 'full burpee', 'burpee with push-up'],
      level: 3,
      secondaryMuscles: ['triceps', 'glutes', 'abs'],
      steps: [
        'From standing, squat and put your hands on the floor.',
        'Jump your feet back and do a push-up.',
        'Jump your feet forward.',
        'Jump up with your arms overhead, and land softly.',
      ],
      motion: pushUpBurpee,
    },
    {
      name: 'Squat Thrust',
      aliases: ['half burpee', 'up-down', 'sprawl'],
      steps: [
        'From standing, squat and put your hands on the floor.',
        'Jump your feet back into a plank.',
        'Jump them forward again and stand up tall.',
      ],
      motion: squatThrust,
    },
    {
      name: 'Step-Back Burpee',
      aliases: ['low-impact burpee', 'no-jump burpee', 'walking burpee', 'modified burpee'],
      level: 1,
      impact: 'low',
      loads: ['knee', 'hip', 'wrist', 'shoulder'],
      traits: ['deepHipBend'],
      easier: ['Chair Burpee'],
      harder: ['Squat Thrust', 'Burpee'],
      steps: [
        'From standing, squat and put your hands on the floor.',
        'Step back into a plank, one foot at a time.',
        'Step your feet forward again.',
        'Stand and reach overhead.',
      ],
      motion: stepBackBurpee,
    },
    {
      name: 'Chair Burpee',
      aliases: ['incline burpee'],
      level: 1,
      impact: 'low',
      position: 'standing',
      loads: ['wrist', 'shoulder'],
      traits: ['leansLow'],
      harder: ['Step-Back Burpee'],
      steps: [
        'Face a sturdy chair that cannot slide, and put your hands on its seat.',
        'Step back one foot at a time until your body is straight.',
        'Step in again.',
        'Stand and reach overhead.',
      ],
      motion: chairBurpee,
    },
  ],
};
