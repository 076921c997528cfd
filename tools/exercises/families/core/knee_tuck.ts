import { HIP_FLEXORS_TAKE_OVER, MOMENTUM, SIT_ON_CHAIR } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, reps } from '../../motions/floorWork';
import { CHAIR_SEAT, type Key, merge, ON_CHAIR } from '../../poses';

const LEANING_ON_HANDS: Key = {
  y: 9.3,
  z: 0,
  bend: 14,
  neck: 16,
  legs: { axes: 'world', point: 30, hipOut: -2 },
  arms: { hand: 'flat', to: [27, 0, -26], pole: [0.3, 0.2, -1] },
};
const HOLDING_SEAT = merge(ON_CHAIR, {
  z: 12,
  pitch: -20,
  bend: 10,
  neck: 8,
  legs: { at: [10, 0, 60] },
  arms: { hand: 'relaxed', to: [24, CHAIR_SEAT - 1, 0], pole: [0.3, 0, -1], turn: 0 },
});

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
      motion: reps(
        LEANING_ON_HANDS,
        [
          { pitch: -58, legs: { hip: 102, knee: 8 } },
          { pitch: -44, bend: 20, legs: { hip: 158, knee: 112 } },
        ],
        [72, 18],
        { tempo: 'even', seconds: 2.4 },
      ),
    },
    {
      name: 'Chair Knee Tuck',
      aliases: ['chair knee raise', 'chair leg raise'],
      steps: [
        'Sit near the front of a sturdy chair, hold the sides of the seat and lean back a little.',
        'Lift both knees toward your chest.',
        'Lower your feet until they just touch the floor.',
      ],
      motion: reps(
        HOLDING_SEAT,
        [{}, { pitch: -30, bend: 18, legs: { hip: 104, knee: 108, point: 25, hipOut: -1 } }],
        [66, 14],
        { props: [{ kind: 'chair' }] },
      ),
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
      motion: alternating(
        merge(ON_CHAIR, { z: 10, legs: { at: [14, 0, 58] }, arms: { raise: 16, plane: 95 } }),
        [{}, { pitch: -4, bend: 4, legL: { hip: 116, knee: 112, point: 15 } }],
        [48, 12],
        { seconds: 4, props: [{ kind: 'chair' }] },
      ),
    },
  ],
};
