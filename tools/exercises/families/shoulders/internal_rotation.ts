import type { FamilySource } from '../../family';
import { BAND_INTERNAL_ROTATION } from '../../motions/rearShoulder';
import { CHECK_BAND } from '../../wording/pressing';
import { ELBOW_DRIFTS, TRUNK_TURNS, TURN_HURTS } from '../../wording/rotatorCuff';

export const family: FamilySource = {
  name: 'Shoulder internal rotation',
  summary:
    'With your elbow bent and held at your side, you turn your forearm in across your stomach. It trains the front of the rotator cuff and pairs with external rotation.',
  feel: 'As a mild, deep effort at the front of your shoulder and armpit.',
  cues: ['Keep your elbow against your side.', 'Close your forearm like a gate.', 'Return slowly.'],
  breathing: 'Breathe out as you turn in and breathe in as you return.',
  faults: [ELBOW_DRIFTS, TRUNK_TURNS, TURN_HURTS],
  tips: [CHECK_BAND],
  tags: {
    category: 'shoulders',
    pattern: 'rotatorCuff',
    primaryMuscles: ['rotatorCuff', 'frontDelts'],
    secondaryMuscles: ['chest'],
    position: 'standing',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Band Internal Rotation',
      aliases: ['internal rotation', 'shoulder internal rotation'],
      implement: 'band',
      steps: [
        'Anchor a light band at elbow height and stand side-on to it.',
        'Hold it in your nearer hand, with that elbow bent at your side and your forearm turned out.',
        'Turn your forearm in across your stomach.',
        'Return slowly. Finish your reps, then change sides.',
      ],
      motion: BAND_INTERNAL_ROTATION,
    },
  ],
};
