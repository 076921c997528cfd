import { HIP_FLEXORS_TAKE_OVER, MOMENTUM, SIT_ON_CHAIR } from '../../advice/core';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Seated knee tuck',
  summary: 'You sit and draw your knees toward your chest while your abs hold your trunk steady.',
  feel: 'You should feel the lower part of your abs and the fronts of your hips.',
  cues: ['Tighten your stomach before you lift.', 'Keep your chest up.', 'Lower slowly.'],
  breathing: 'Breathe out as you draw in and in as you lower.',
  faults: [
    {
      sign: 'Your lower back aches.',
      fix: 'Sit more upright and move one leg at a time through a smaller range.',
      words: ['lower back hurts', 'back arches', 'slump'],
    },
    HIP_FLEXORS_TAKE_OVER,
    MOMENTUM,
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'legRaise',
    primaryMuscles: ['abs', 'hipFlexors'],
    secondaryMuscles: ['obliques'],
    position: 'seated',
    loads: ['lowBack', 'hip'],
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Seated Knee Tuck',
      aliases: ['in and out', 'knee tuck', 'leg pull-in'],
      position: 'floorSeated',
      loads: ['lowBack', 'hip', 'wrist'],
      steps: [
        'Sit on the floor, lean back on your hands and lift your feet.',
        'Stretch your legs out without touching down.',
        'Pull your knees to your chest as you sit up a little.',
      ],
    },
    {
      name: 'Chair Knee Tuck',
      aliases: ['chair knee raise', 'chair leg raise'],
      steps: [
        'Sit near the front of a sturdy chair, hold the sides of the seat and lean back a little.',
        'Lift both knees toward your chest.',
        'Lower your feet until they just touch the floor.',
      ],
    },
    {
      name: 'Chair Knee Lift',
      aliases: ['seated knee lift', 'seated knee raise'],
      isOneSided: true,
      loads: [],
      steps: [
        SIT_ON_CHAIR,
        'Brace your stomach and lift one knee without leaning back.',
        'Lower it slowly and alternate legs.',
      ],
    },
  ],
};
