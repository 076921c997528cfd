import { SIT_ON_CHAIR } from '../../advice/core';
import {
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  SHOULDERS_CREEP_UP,
  STRETCH_HURTS,
} from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Spinal twist',
  summary: 'A held turn of your shoulders against your hips that stretches your waist and back.',
  feel: 'You should feel a broad, mild stretch through your waist, back or outer hip.',
  cues: ['Lengthen your spine before you turn.', 'Turn gently.', 'Keep your shoulders relaxed.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You crank yourself around with your arms.',
      fix: 'Turn as far as your trunk goes by itself, and use your hands only to stay there.',
      words: ['forcing', 'cracking back', 'lower back hurts'],
    },
    SHOULDERS_CREEP_UP,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['obliques', 'lowerBack'],
    secondaryMuscles: ['glutes'],
    position: 'supine',
    loads: ['lowBack'],
    traits: ['twistsSpine'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Supine Spinal Twist',
      aliases: ['supine twist', 'lying twist', 'spinal twist', 'reclined twist'],
      staple: 3,
      traits: ['twistsSpine', 'deepHipBend'],
      steps: [
        'Lie on your back with your arms out wide and your knees bent over your hips.',
        'Lower both knees to one side, keeping your shoulders down.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Chair Spinal Twist',
      aliases: ['chair twist', 'seated spinal twist'],
      position: 'seated',
      secondaryMuscles: ['upperBack'],
      steps: [
        SIT_ON_CHAIR,
        'Turn to one side, with the far hand on the outside of your thigh and the other beside your hip.',
        HOLD_AND_SWITCH,
      ],
    },
  ],
};
