import {
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  RIBS_FLARE,
  STRETCH_HURTS,
} from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Triceps stretch',
  summary:
    'A held stretch with one elbow pointing up and the hand behind your neck, which lengthens the back of your upper arm.',
  feel: 'You should feel it along the back of the raised arm and into your armpit.',
  cues: ['Point your elbow at the ceiling.', 'Keep your head up.', 'Keep your ribs down.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'Your arm pushes your head forward.',
      fix: 'Look straight ahead and let the elbow sit a little wider.',
      words: ['head forward', 'neck hurts', 'cannot reach'],
    },
    RIBS_FLARE,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['lats'],
    position: 'standing',
    loads: ['shoulder'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Overhead Triceps Stretch',
      aliases: ['triceps stretch', 'tricep stretch'],
      staple: 3,
      steps: [
        'Stand tall, raise one arm and bend it so your hand drops behind your neck.',
        'Use your other hand to ease the elbow back.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Strap Shoulder Stretch',
      aliases: ['cow face arms', 'towel shoulder stretch'],
      implement: 'strap',
      primaryMuscles: ['triceps', 'frontDelts'],
      secondaryMuscles: ['rotatorCuff'],
      steps: [
        'Hold a strap in one hand and drop it behind your back, with that elbow pointing up.',
        'Reach your other hand up your back and take the low end.',
        'Draw your hands gently toward each other.',
        HOLD_AND_SWITCH,
      ],
    },
  ],
};
