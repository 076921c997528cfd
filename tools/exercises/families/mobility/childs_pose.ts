import { ON_ALL_FOURS } from '../../advice/core';
import { HOLD_TIME, KNEELING_HURTS } from '../../advice/mobility';
import type { FamilySource } from '../../family';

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
    },
  ],
};
