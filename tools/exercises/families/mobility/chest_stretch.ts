import { SIT_ON_CHAIR } from '../../advice/core';
import {
  BREATHE_STRETCHING,
  HOLD_AND_RELEASE,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  RIBS_FLARE,
  STRETCH_HURTS,
} from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Chest stretch',
  summary:
    'A held stretch that takes your arm behind your trunk to lengthen your chest and the front of your shoulder and arm.',
  feel: 'You should feel a broad pull across your chest or upper arm, and no pinch inside the shoulder.',
  cues: ['Keep your shoulders down and back.', 'Lift your breastbone.', 'Ease into it.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You feel it in the shoulder joint instead of the muscle.',
      fix: 'Lower your arm a little and draw your shoulder blade back before you stretch.',
      words: ['shoulder hurts', 'pinch', 'shoulder rolls forward'],
    },
    RIBS_FLARE,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['frontDelts'],
    position: 'standing',
    loads: ['shoulder'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Wall Chest Stretch',
      aliases: ['chest stretch', 'pec stretch', 'doorway stretch'],
      staple: 3,
      isOneSided: true,
      steps: [
        'Stand beside a wall or door frame and put your forearm on it, with your elbow at shoulder height.',
        'Turn your chest away from that arm.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Standing Chest Opener',
      aliases: ['chest opener', 'hands-behind-back stretch'],
      secondaryMuscles: ['frontDelts', 'biceps'],
      steps: [
        'Stand tall and bring your hands together behind your back.',
        'Straighten your arms, squeeze your shoulder blades and lift your hands a little.',
        HOLD_AND_RELEASE,
      ],
    },
    {
      name: 'Chair Chest Stretch',
      aliases: ['seated chest stretch'],
      position: 'seated',
      loads: [],
      steps: [
        SIT_ON_CHAIR,
        'Open your arms out and back, below shoulder height, with your palms forward.',
        'Lift your chest.',
        HOLD_AND_RELEASE,
      ],
    },
    {
      name: 'Wall Biceps Stretch',
      aliases: ['biceps stretch', 'bicep stretch'],
      isOneSided: true,
      primaryMuscles: ['biceps'],
      secondaryMuscles: ['chest', 'frontDelts'],
      steps: [
        'Stand beside a wall and put your palm on it behind you, with your arm straight and just below shoulder height.',
        'Turn your chest away from the wall.',
        HOLD_AND_SWITCH,
      ],
    },
  ],
};
