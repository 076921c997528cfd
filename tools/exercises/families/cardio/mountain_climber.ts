import type { FamilySource } from '../../family';
import {
  crossClimber,
  inclineClimber,
  mountainClimber,
  plankJack,
  stepPlankJack,
} from '../../motions/cardio/floorDrills';
import { HIPS_SAG, OUT_OF_BREATH, WRISTS_HURT } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Mountain climber',
  summary:
    'Fast footwork from a plank, with the hands planted. Your trunk holds still while your legs raise your pulse.',
  feel: 'In your stomach, shoulders and breathing.',
  cues: ['Keep your shoulders over your hands.', 'Keep your hips level.', 'Push the floor away.'],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [
    {
      sign: 'Your hips bounce or rise high.',
      fix: 'Slow down and keep your hips about level with your shoulders.',
      words: ['butt in the air', 'piking', 'bouncing'],
    },
    HIPS_SAG,
    WRISTS_HURT,
    OUT_OF_BREATH,
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'plank',
    primaryMuscles: ['abs', 'hipFlexors', 'frontDelts'],
    secondaryMuscles: ['quads'],
    loads: ['wrist', 'shoulder', 'hip', 'ankle'],
    impact: 'high',
    isOneSided: true,
    level: 2,
  },
  variants: [
    {
      name: 'Mountain Climber',
      aliases: ['climber', 'running plank'],
      staple: 3,
      easier: ['Incline Mountain Climber', 'Standing Mountain Climber'],
      harder: ['Burpee'],
      substitutes: ['High Knees', 'Plank Jack', 'Standing Mountain Climber'],
      steps: [
        'Start in a high plank with your hands under your shoulders.',
        'Drive one knee toward your chest.',
        'Switch legs with a small hop, as if running.',
      ],
      motion: mountainClimber,
    },
    {
      name: 'Cross-Body Mountain Climber',
      aliases: ['twisting mountain climber'],
      primaryMuscles: ['obliques', 'abs'],
      secondaryMuscles: ['hipFlexors', 'frontDelts'],
      impact: 'low',
      loads: ['wrist', 'shoulder', 'hip'],
      traits: ['twistsSpine', 'deepHipBend'],
      steps: [
        'Start in a high plank with your hands under your shoulders.',
        'Drive one knee toward the opposite elbow.',
        'Step it back and change sides briskly.',
      ],
      motion: crossClimber,
    },
    {
      name: 'Incline Mountain Climber',
      aliases: ['chair mountain climber'],
      level: 1,
      impact: 'low',
      position: 'standing',
      loads: ['wrist'],
      steps: [
        'Put your hands on a sturdy chair that cannot slide, and step back until your body is straight.',
        'Bring one knee toward your chest.',
        'Step it back and change sides briskly.',
      ],
      motion: inclineClimber,
    },
    {
      name: 'Plank Jack',
      isOneSided: false,
      primaryMuscles: ['abs', 'abductors'],
      secondaryMuscles: ['frontDelts', 'calves'],
      loads: ['wrist', 'shoulder', 'ankle', 'lowBack'],
      easier: ['Step Plank Jack'],
      steps: [
        'Start in a high plank with your hands under your shoulders.',
        'Jump both feet wide.',
        'Jump them together again, keeping your hips low.',
      ],
      motion: plankJack,
    },
    {
      name: 'Step Plank Jack',
      aliases: ['plank toe tap', 'low-impact plank jack'],
      level: 1,
      impact: 'low',
      primaryMuscles: ['abs', 'abductors'],
      secondaryMuscles: ['frontDelts'],
      loads: ['wrist', 'shoulder'],
      steps: [
        'Start in a high plank with your hands under your shoulders.',
        'Tap one foot out to the side.',
        'Bring it back and change sides, keeping your hips still.',
      ],
      motion: stepPlankJack,
    },
  ],
};
