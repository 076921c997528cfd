import type { FamilySource } from '../../family';
import { T_ARM_HOLD, WALL_LATERAL_PRESS } from '../../motions/shoulderRaise';
import { SHRUGGING } from '../../wording/pressing';

export const family: FamilySource = {
  name: 'Isometric lateral raise',
  summary:
    'A still hold in which the side of your shoulder works without the joint moving, against gravity or a wall. It builds endurance with no equipment.',
  feel: 'As a slowly building effort on the outside of your shoulder.',
  cues: ['Stand tall and keep your neck relaxed.', 'Keep the effort steady.', 'Keep breathing.'],
  breathing: 'Breathe slowly and evenly for the whole hold.',
  faults: [
    SHRUGGING,
    {
      sign: 'You lean or arch as you tire.',
      fix: 'End the hold when you can no longer stand tall, and add a few seconds next time.',
      words: ['leaning', 'arching', 'arms drop', 'shaking'],
    },
    {
      sign: 'You hold your breath.',
      fix: 'Ease off and count aloud.',
      words: ['holding breath', 'dizzy', 'lightheaded'],
    },
  ],
  tips: [],
  tags: {
    category: 'shoulders',
    pattern: 'lateralRaise',
    primaryMuscles: ['sideDelts'],
    secondaryMuscles: ['traps'],
    position: 'standing',
    loads: [],
    isTimed: true,
  },
  variants: [
    {
      name: 'Standing T Arm Hold',
      aliases: ['arm hold', 'lateral raise hold', 'airplane arms', 'crucifix hold'],
      loads: ['shoulder'],
      steps: [
        'Stand tall and lift your arms out to shoulder height, palms down.',
        'Reach through your fingertips.',
        'Hold still, with your shoulders away from your ears.',
      ],
      motion: T_ARM_HOLD,
    },
    {
      name: 'Wall Isometric Lateral Raise',
      aliases: ['isometric shoulder abduction', 'wall lateral press'],
      isOneSided: true,
      secondaryMuscles: ['rotatorCuff'],
      steps: [
        'Stand side-on to a wall, about a foot away.',
        'Lift your nearer arm until the back of your hand meets the wall.',
        'Press into it at about half effort and hold, then change sides.',
      ],
      motion: WALL_LATERAL_PRESS,
    },
  ],
};
