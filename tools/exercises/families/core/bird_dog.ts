import { HIPS_ROCK, ON_ALL_FOURS, WRISTS_ACHE } from '../../advice/core';
import type { FamilySource } from '../../family';

const REACH = 'Reach one arm forward and the opposite leg back until both are in line with your trunk.';

export const family: FamilySource = {
  name: 'Bird dog',
  summary:
    'You reach one arm and the opposite leg away while your trunk stays level. It trains your back and abs together with very little load on the spine.',
  feel: 'You should feel your abs, the muscles beside your spine and the glute of the lifted leg, with no pinch in your back.',
  cues: ['Reach long instead of high.', 'Keep your hips level.', 'Keep your neck in line with your back.'],
  breathing: 'Breathe out as you reach and in as you return.',
  faults: [
    HIPS_ROCK,
    {
      sign: 'Your lower back arches as the leg lifts.',
      fix: 'Stop the leg in line with your trunk and push your heel away from you.',
      words: ['back arches', 'lower back hurts', 'leg too high'],
    },
    WRISTS_ACHE,
  ],
  tips: [{ topic: 'tempo', text: 'Pause for a second or two at full reach.' }],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['lowerBack', 'abs'],
    secondaryMuscles: ['glutes', 'obliques'],
    position: 'allFours',
    loads: ['wrist'],
    traits: ['kneels'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Bird Dog',
      aliases: ['quadruped reach', 'opposite arm and leg raise', 'pointer'],
      staple: 3,
      steps: [ON_ALL_FOURS, REACH, 'Pause, return and alternate sides.'],
      easier: ['Standing Bird Dog'],
      harder: ['Bird Dog Crunch', 'Bear Plank'],
      substitutes: ['Dead Bug', 'Plank'],
    },
    {
      name: 'Bird Dog Crunch',
      aliases: ['bird dog elbow to knee'],
      level: 2,
      staple: 1,
      steps: [
        ON_ALL_FOURS,
        REACH,
        'Draw that elbow and knee toward each other under your body, then reach out again.',
        'Finish your reps, then switch sides.',
      ],
    },
    {
      name: 'Standing Bird Dog',
      aliases: ['chair bird dog', 'incline bird dog'],
      position: 'standing',
      traits: [],
      steps: [
        'Face a sturdy chair, hinge forward and put both hands on the seat, with your knees soft.',
        REACH,
        'Pause, return and alternate sides.',
      ],
    },
  ],
};
