import type { FamilySource } from '../../family';
import {
  BAND_EXTERNAL_ROTATION,
  OPEN_HAND_EXTERNAL_ROTATION,
  SIDE_LYING_EXTERNAL_ROTATION,
  TWO_ARM_EXTERNAL_ROTATION,
} from '../../motions/rearShoulder';
import { WALL_EXTERNAL_ROTATION } from '../../motions/shoulderRaise';
import { CHECK_BAND, SHRUGGING } from '../../wording/pressing';
import { ELBOW_DRIFTS, TRUNK_TURNS, TURN_HURTS } from '../../wording/rotatorCuff';

const RETURN_ONE = 'Return slowly. Finish your reps, then change sides.';

export const family: FamilySource = {
  name: 'Shoulder external rotation',
  summary:
    'With your elbow bent and held at your side, you work to turn your forearm outward like a gate. It trains the small rotator cuff muscles that steady the shoulder.',
  feel: 'As a mild, deep effort at the back of your shoulder.',
  cues: [
    'Keep your elbow against your side.',
    'Hold a right angle at the elbow.',
    'Keep the effort light and smooth.',
  ],
  breathing: 'Breathe steadily, out on the effort.',
  faults: [ELBOW_DRIFTS, TRUNK_TURNS, TURN_HURTS, SHRUGGING],
  tips: [
    { topic: 'setup', text: 'These muscles are small, so use the lightest resistance that you can feel.' },
    CHECK_BAND,
  ],
  tags: {
    category: 'shoulders',
    pattern: 'rotatorCuff',
    primaryMuscles: ['rotatorCuff'],
    secondaryMuscles: ['rearDelts'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Band External Rotation',
      aliases: [
        'external rotation',
        'shoulder external rotation',
        'rotator cuff exercise',
        'banded external rotation',
      ],
      implement: 'band',
      staple: 3,
      isOneSided: true,
      steps: [
        'Anchor a light band at elbow height and stand side-on to it.',
        'Hold it in your far hand, with that elbow bent at your side and your forearm across your stomach.',
        'Turn your forearm outward, away from the anchor.',
        RETURN_ONE,
      ],
      easier: ['Wall Isometric External Rotation', 'Standing Shoulder External Rotation'],
      harder: ['Band 90-90 External Rotation'],
      substitutes: [
        'Side-Lying Dumbbell External Rotation',
        'Two-Arm Band External Rotation',
        'Standing Shoulder External Rotation',
      ],
      motion: BAND_EXTERNAL_ROTATION,
    },
    {
      name: 'Two-Arm Band External Rotation',
      aliases: ['no money drill', 'band no money', 'bilateral external rotation'],
      implement: 'band',
      steps: [
        'Stand holding a light band between your hands, palms up and elbows bent at your sides.',
        'Turn both forearms outward to stretch the band.',
        'Return slowly.',
      ],
      motion: TWO_ARM_EXTERNAL_ROTATION,
    },
    {
      name: 'Side-Lying Dumbbell External Rotation',
      aliases: ['dumbbell external rotation', 'side-lying external rotation'],
      implement: 'dumbbell',
      staple: 3,
      position: 'sideLying',
      isOneSided: true,
      steps: [
        'Lie on your side with your knees bent and your head on your lower arm.',
        'Hold a very light dumbbell in your top hand, with that elbow bent on your ribs.',
        'Turn your forearm up toward the ceiling.',
        RETURN_ONE,
      ],
      easier: ['Standing Shoulder External Rotation'],
      harder: ['Dumbbell Cuban Rotation'],
      substitutes: ['Band External Rotation', 'Wall Isometric External Rotation'],
      motion: SIDE_LYING_EXTERNAL_ROTATION,
    },
    {
      name: 'Standing Shoulder External Rotation',
      aliases: ['bodyweight external rotation', 'open the gates'],
      steps: [
        'Stand with your elbows bent at your sides, forearms forward and palms up.',
        'Turn both forearms outward as far as is comfortable.',
        'Squeeze for a second, then return.',
      ],
      harder: ['Two-Arm Band External Rotation', 'Band External Rotation'],
      motion: OPEN_HAND_EXTERNAL_ROTATION,
    },
    {
      name: 'Wall Isometric External Rotation',
      aliases: ['isometric external rotation'],
      isTimed: true,
      isOneSided: true,
      steps: [
        'Stand side-on to a wall with your nearer elbow bent at your side.',
        'Put the back of that hand against the wall.',
        'Press outward gently and hold, then change sides.',
      ],
      motion: WALL_EXTERNAL_ROTATION,
    },
  ],
};
