import type { FamilySource } from '../../family';
import { DUMBBELLS } from '../../motions/armWork';
import { raisedRotation } from '../../motions/rearShoulder';
import { CHECK_BAND, LEANING_BACK, SHRUGGING } from '../../wording/pressing';
import { TURN_HURTS } from '../../wording/rotatorCuff';
import { oneArm } from '../../motions/oneArm';

const TURN = 'Keeping your elbows still, turn your forearms up until they point at the ceiling.';
const RETURN = 'Turn them slowly back to level.';

export const family: FamilySource = {
  name: '90-90 external rotation',
  summary:
    'With your upper arm out at shoulder height and your elbow at a right angle, you turn your forearm from level to upright. It trains the rotator cuff in the position used for throwing and pressing.',
  feel: 'At the back of your shoulder, not as a pinch on top of it.',
  cues: [
    'Keep your elbow at shoulder height.',
    'Turn around your upper arm like a spit.',
    'Go light and slow.',
  ],
  breathing: 'Breathe out as you turn up and in as you return.',
  faults: [
    {
      sign: 'Your elbow sinks as you turn.',
      fix: 'Use less resistance, and picture your upper arm resting on a shelf.',
      words: ['elbows drop', 'elbow moves', 'arms tire'],
    },
    TURN_HURTS,
    LEANING_BACK,
    SHRUGGING,
  ],
  tips: [
    { topic: 'range', text: 'Work between forearm level and forearm upright, without forcing either end.' },
    CHECK_BAND,
  ],
  tags: {
    category: 'shoulders',
    pattern: 'rotatorCuff',
    primaryMuscles: ['rotatorCuff'],
    secondaryMuscles: ['rearDelts', 'sideDelts'],
    position: 'standing',
    loads: ['shoulder'],
    level: 2,
  },
  variants: [
    {
      name: 'Dumbbell Cuban Rotation',
      aliases: ['cuban rotation', 'dumbbell scarecrow'],
      implement: 'dumbbell',
      steps: [
        'Hold very light dumbbells with your elbows out at shoulder height and forearms pointing forward.',
        TURN,
        RETURN,
      ],
      motion: raisedRotation(DUMBBELLS),
    },
    {
      name: 'Band 90-90 External Rotation',
      aliases: ['band external rotation at 90 degrees', 'high external rotation'],
      implement: 'band',
      isOneSided: true,
      steps: [
        'Face a light band anchored at chest height and hold it in one hand.',
        'Lift that elbow out to shoulder height with your forearm pointing forward.',
        'Turn your forearm up until it points at the ceiling.',
        'Return slowly. Finish your reps, then change sides.',
      ],
      motion: oneArm(raisedRotation({ kind: 'band', anchor: [45, 135, 115] })),
    },
    {
      name: 'Standing Goalpost Rotation',
      aliases: ['scarecrow', 'goalpost rotation', 'cactus arm rotation'],
      level: 1,
      steps: [
        'Stand with your elbows out at shoulder height and your forearms pointing forward.',
        TURN,
        RETURN,
      ],
      motion: raisedRotation(),
    },
  ],
};
