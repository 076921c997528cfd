import { ON_ALL_FOURS } from '../../advice/core';
import {
  BREATHE_STRETCHING,
  HOLD_AND_RELEASE,
  HOLD_TIME,
  RIBS_FLARE,
  STRETCH_HURTS,
} from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Lat stretch',
  summary:
    'With your hands fixed ahead of you, you move your hips back and let your chest sink to lengthen your lats and open your upper back.',
  feel: 'You should feel it under your arms and along the sides of your back.',
  cues: [
    'Reach your hips away from your hands.',
    'Let your chest sink.',
    'Keep your ears between your arms.',
  ],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'The tops of your shoulders pinch.',
      fix: 'Take your hands wider and sink less.',
      words: ['pinch', 'shoulder hurts'],
    },
    RIBS_FLARE,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['lats'],
    secondaryMuscles: ['upperBack', 'chest'],
    position: 'standing',
    loads: ['shoulder'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Wall Lat Stretch',
      aliases: ['lat stretch', 'wall downward dog', 'l stretch'],
      secondaryMuscles: ['upperBack', 'hamstrings'],
      steps: [
        'Put your hands on a wall at about waist height and walk your feet back.',
        'Push your hips back until your arms and back make one line.',
        HOLD_AND_RELEASE,
      ],
    },
    {
      name: 'Puppy Pose',
      aliases: ['extended puppy pose', 'melting heart pose'],
      position: 'kneeling',
      traits: ['kneels'],
      steps: [
        ON_ALL_FOURS,
        'Walk your hands forward and lower your chest, keeping your hips over your knees.',
        HOLD_AND_RELEASE,
      ],
    },
  ],
};
