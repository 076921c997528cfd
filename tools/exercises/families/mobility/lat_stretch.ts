import { ON_ALL_FOURS } from '../../wording/core';
import {
  BREATHE_STRETCHING,
  HOLD_AND_RELEASE,
  HOLD_TIME,
  RIBS_FLARE,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold, palmOnWall, stillHold } from '../../motions/floorWork';
import { ALL_FOURS, merge } from '../../poses';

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
      motion: easedHold(
        {
          y: 93,
          free: ['y', 'z'],
          hold: { kneeL: 16, elbowL: 12 },
          arms: { ...palmOnWall([23, 104, 100]), pole: [1, -0.5, 0.5] },
        },
        [
          { pitch: 68, z: 0 },
          { pitch: 92, bend: -10, z: -8 },
        ],
        [100, 16],
        { props: [{ kind: 'wall', z: 100, height: 160 }] },
      ),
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
      motion: stillHold(
        merge(ALL_FOURS, {
          pitch: 124,
          bend: -14,
          neck: -22,
          arms: { to: [21, 0, 76], pole: [1, 0, 0.1] },
          hold: { 'skull.y': 12 },
          free: ['arms.to.2'],
        }),
        [84, 18],
      ),
    },
  ],
};
