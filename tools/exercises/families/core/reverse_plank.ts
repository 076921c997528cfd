import { BREATHE_BRACED, WRISTS_ACHE } from '../../wording/core';
import type { FamilySource } from '../../family';
import { stillHold } from '../../motions/floorWork';
import { type Key, merge } from '../../poses';

const ON_HANDS: Key = {
  free: ['y', 'z', 'pitch'],
  arms: { hand: 'flat', to: [25, 0, -36], fingers: [0.45, 0, 1], pole: [0.3, 0.4, -1] },
};

export const family: FamilySource = {
  name: 'Reverse plank',
  summary:
    'A face-up hold on your hands and feet that works the back of your trunk and hips while it opens the front of your shoulders.',
  feel: 'You should feel your glutes, back and abs holding you up, with a mild stretch across your chest.',
  cues: [
    'Lift your hips in line with your shoulders and knees.',
    'Press down through your hands.',
    'Keep your chest open.',
  ],
  breathing: BREATHE_BRACED,
  faults: [
    {
      sign: 'Your hips sink.',
      fix: 'Drive your heels down and squeeze your glutes. Shorten the hold before the line breaks.',
      words: ['hips drop', 'sag', 'cannot lift hips'],
    },
    {
      sign: 'Your head falls back.',
      fix: 'Keep it in line with your trunk and look at the ceiling.',
      words: ['neck hurts', 'head hangs'],
    },
    WRISTS_ACHE,
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['lowerBack', 'glutes', 'abs'],
    secondaryMuscles: ['hamstrings', 'triceps', 'rearDelts'],
    position: 'plank',
    loads: ['wrist', 'shoulder'],
    isTimed: true,
    staple: 1,
  },
  variants: [
    {
      name: 'Reverse Plank',
      aliases: ['upward plank', 'back plank'],
      level: 2,
      steps: [
        'Sit with your legs straight and your hands on the floor behind your hips.',
        'Press through your hands and heels to lift your hips until your body is straight.',
        'Hold, then lower with control.',
      ],
      motion: stillHold(
        merge(ON_HANDS, {
          y: 41,
          z: 5,
          pitch: -69,
          neck: 14,
          legs: { at: [9, 0, 101], heel: -22 },
          hold: { kneeL: 4, elbowL: 12, 'hips.y': 39 },
        }),
        [76, 14],
      ),
    },
    {
      name: 'Reverse Tabletop',
      aliases: ['crab hold', 'tabletop bridge'],
      steps: [
        'Sit with your knees bent, your feet flat and your hands on the floor behind your hips.',
        'Lift your hips until your trunk and thighs are level.',
        'Hold, then lower with control.',
      ],
      motion: stillHold(
        merge(ON_HANDS, {
          y: 48,
          z: 9,
          pitch: -82,
          neck: 24,
          legs: { at: [13, 0, 56] },
          hold: { elbowL: 12, 'hips.y': 48, 'hips.z': 9 },
        }),
        [76, 14],
      ),
    },
  ],
};
