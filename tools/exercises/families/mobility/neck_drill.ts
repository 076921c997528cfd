import { STAND_TALL } from '../../wording/core';
import { BREATHE_MOVING, RANGE_FORCED, SHOULDERS_CREEP_UP } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { alternating, reps } from '../../motions/floorWork';
import { HANDS_ON_HIPS, merge } from '../../poses';

export const family: FamilySource = {
  name: 'Neck mobility drill',
  summary: 'Slow, unloaded head movements that take your neck through a comfortable range.',
  feel: 'You should feel easy movement and a light pull, never pain or dizziness.',
  cues: ['Move slowly.', 'Keep your shoulders still.', 'Stay in a comfortable range.'],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'Your trunk moves with your head.',
      fix: 'Sit or stand tall and keep your chest facing forward.',
      words: ['shoulders turn', 'body moves'],
    },
    SHOULDERS_CREEP_UP,
    RANGE_FORCED,
  ],
  tips: [
    { topic: 'safety', text: 'Do not roll your head backward in full circles, and stop if you feel dizzy.' },
  ],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['neck'],
    secondaryMuscles: ['traps'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Neck Rotation',
      aliases: ['head turn', 'neck turn'],
      isOneSided: true,
      steps: [
        STAND_TALL,
        'Turn your head slowly to look over one shoulder.',
        'Come back through the middle and turn to the other side.',
      ],
      motion: alternating({}, [{}, { neckTurn: 68 }], [0, 5], { seconds: 4.8, closeUp: 'upper' }),
    },
    {
      name: 'Neck Half Circle',
      aliases: ['neck roll', 'neck circle'],
      loads: ['neck'],
      steps: [
        'Stand tall and tip one ear toward that shoulder.',
        'Roll your chin slowly down across your chest to the other side.',
        'Roll back the same way.',
      ],
      motion: reps(
        {},
        [
          { neckSide: 34 },
          { neckSide: 25, neck: 28, neckTurn: 10 },
          { neck: 46 },
          { neckSide: -25, neck: 28, neckTurn: -10 },
          { neckSide: -34 },
        ],
        [10, 5],
        { tempo: 'even', seconds: 5, closeUp: 'upper' },
      ),
    },
    {
      name: 'Chin Tuck',
      aliases: ['neck retraction', 'cervical retraction'],
      steps: [
        'Stand tall, look straight ahead and rest your fingertips on your chin.',
        'Glide your head straight back, as if making a double chin.',
        'Pause for a moment and release.',
      ],
      motion: reps(
        merge(HANDS_ON_HIPS, {
          armR: {
            hand: 'relaxed',
            from: 'chin',
            to: [1, -8.5, 4.8],
            pole: [0.3, -1, 0.3],
            palm: [0, 0, -1],
            fingers: [-0.2, 1, -0.2],
          },
        }),
        [
          { chinTuck: -26, neck: 2, curl: 4 },
          { chinTuck: 20, neck: 4, curl: -2 },
        ],
        [84, 4],
        { tempo: 'liftFirst', closeUp: 'upper' },
      ),
    },
  ],
};
