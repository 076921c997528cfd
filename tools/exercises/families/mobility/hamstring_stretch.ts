import { LIE_KNEES_BENT } from '../../advice/core';
import { BREATHE_STRETCHING, HOLD_AND_SWITCH, HOLD_TIME, STRETCH_HURTS } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Hamstring stretch',
  summary:
    'A held stretch that bends one hip while that knee stays nearly straight, lengthening the back of your thigh without folding your spine.',
  feel: 'You should feel it in the middle of the back of your thigh, and not behind the knee or in your back.',
  cues: ['Keep your back long.', 'Fold at the hip.', 'Keep the knee straight but not locked.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your back rounds.',
      fix: 'Stick your tailbone out and go less far. Reaching your toes is not the goal.',
      words: ['back rounds', 'lower back hurts', 'cannot touch toes'],
    },
    {
      sign: 'It pulls behind your knee.',
      fix: 'Soften the knee and relax your foot.',
      words: ['behind knee', 'knee hurts', 'calf pulls'],
    },
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['hamstrings'],
    secondaryMuscles: ['calves'],
    position: 'standing',
    loads: [],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Hamstring Stretch',
      aliases: ['hamstring stretch'],
      staple: 3,
      steps: [
        'Put one heel on the floor in front of you with that leg straight and the toes up.',
        'Bend the other knee, rest your hands on that thigh and push your hips back.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Chair Hamstring Stretch',
      position: 'seated',
      traits: ['deepHipBend'],
      steps: [
        'Sit near the front of a sturdy chair with one leg straight and its heel on the floor.',
        'Rest your hands on the bent leg and lean forward with a long back.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Lying Hamstring Stretch',
      aliases: ['supine hamstring stretch'],
      position: 'supine',
      traits: ['deepHipBend'],
      steps: [
        LIE_KNEES_BENT,
        'Lift one leg and hold it behind the thigh.',
        'Straighten the knee toward the ceiling.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Strap Hamstring Stretch',
      position: 'supine',
      implement: 'strap',
      traits: ['deepHipBend'],
      steps: [
        'Lie on your back with a strap around one foot and the other leg long.',
        'Use the strap to raise the straight leg.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Half Split Stretch',
      aliases: ['half split', 'kneeling hamstring stretch'],
      position: 'kneeling',
      traits: ['kneels', 'deepHipBend'],
      staple: 1,
      steps: [
        'Kneel on one knee and straighten the other leg in front, heel down.',
        'With your hips over the kneeling knee, lean forward and rest your hands on the front leg.',
        HOLD_AND_SWITCH,
      ],
    },
  ],
};
