import type { FamilySource } from '../../family';
import { pullThrough } from '../../motions/legs/hinges';
import { HINGE_BACK_ROUNDS, HINGE_BECOMES_SQUAT } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Pull-through',
  summary:
    'A hip hinge against a band that pulls from behind you, between your legs. The pull is backward instead of down, so your glutes work hardest at the top.',
  feel: 'In your glutes and hamstrings, not your arms.',
  cues: [
    'Let the band draw your hips back, then drive them forward.',
    'Keep your arms long.',
    'Finish tall with your ribs down.',
  ],
  breathing: 'Breathe in as you hinge and out as you stand.',
  faults: [
    {
      sign: 'You pull with your arms.',
      fix: 'Keep your elbows straight and your hands by your thighs, and let your hips move the band.',
      words: ['feel it in my arms', 'shoulders'],
    },
    HINGE_BECOMES_SQUAT,
    HINGE_BACK_ROUNDS,
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'hinge',
    primaryMuscles: ['glutes', 'hamstrings'],
    secondaryMuscles: ['lowerBack'],
    position: 'standing',
    loads: ['lowBack'],
    implement: 'band',
  },
  variants: [
    {
      name: 'Band Pull-Through',
      aliases: ['pull-through', 'banded pull-through'],
      steps: [
        'Anchor a band low and stand facing away, holding it between your legs with both hands.',
        'Walk forward until it is taut and set your feet a little wider than your shoulders.',
        'Push your hips back and let your hands pass between your thighs.',
        'Drive your hips forward and squeeze your glutes.',
      ],
      motion: pullThrough,
    },
  ],
};
