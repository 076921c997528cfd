import { ON_ALL_FOURS } from '../../wording/core';
import { HOLD_TIME, KNEELING_HURTS } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { type Key, KNEE_HEIGHT, TOES_POINTED } from '../../poses';

const KNEELING_LONG: Key = {
  legs: { ...TOES_POINTED, at: [8, 0, -75], kneeOut: 14 },
  hold: { 'kneeL.y': KNEE_HEIGHT, elbowL: 14 },
  free: ['y', 'z', 'pitch'],
  arms: { hand: 'flat', to: [20, 0, 64.5], pole: [1, 0, -0.3] },
};

export const family: FamilySource = {
  name: "Child's pose",
  summary:
    'A resting kneel with your hips on your heels and your arms stretched ahead, which gently lengthens your back.',
  feel: 'You should feel an easy stretch through your lower back, hips and the sides of your trunk.',
  cues: ['Sink your hips toward your heels.', 'Reach your hands forward.', 'Let your head rest.'],
  breathing: 'Breathe slowly into the back of your ribs.',
  faults: [
    {
      sign: 'Your hips do not reach your heels.',
      fix: 'That is fine. Widen your knees or put a cushion behind your thighs.',
      words: ['hips high', 'not flexible', 'cannot sit back'],
    },
    KNEELING_HURTS,
    {
      sign: 'Your shoulders pinch.',
      fix: 'Take your hands wider or rest your arms by your legs.',
      words: ['shoulder hurts', 'pinch'],
    },
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['lowerBack', 'lats'],
    secondaryMuscles: ['glutes'],
    position: 'kneeling',
    loads: ['knee', 'hip'],
    traits: ['kneels', 'deepHipBend'],
    isTimed: true,
  },
  variants: [
    {
      name: "Child's Pose",
      aliases: ['balasana', 'shell stretch'],
      staple: 3,
      steps: [
        ON_ALL_FOURS,
        'Sit your hips back toward your heels and lower your forehead, with your arms long.',
        'Rest there, then come up slowly.',
      ],
      motion: easedHold(
        KNEELING_LONG,
        [
          { y: 47, z: -8, pitch: 78, bend: 6, hold: { kneeL: 92 } },
          { y: 28, z: -46, pitch: 72, bend: 40, neck: 8, shrug: 10, hold: { kneeL: 152 } },
        ],
        [80, 20],
      ),
    },
  ],
};
