import type { FamilySource } from '../../family';
import { CHAIR } from '../../motions/armWork';
import { DIAGONAL_PULL_APART, OVERHEAD_PULL_APART, pullApart } from '../../motions/rearShoulder';
import { BAND_SNAPS_BACK, CHECK_BAND, LEANING_BACK, SHRUGGING } from '../../wording/pressing';

const PULL = 'With long arms, pull your hands apart until the band reaches your chest.';
const RETURN = 'Return slowly, keeping a little tension.';

export const family: FamilySource = {
  name: 'Pull-apart',
  summary:
    'You hold a band in both hands and stretch it by opening nearly straight arms. It works the back of the shoulders and the upper back with no anchor and no bending over.',
  feel: 'In the back of your shoulders and between your shoulder blades.',
  cues: ['Pull wide with long arms.', 'Draw your shoulder blades together.', 'Keep your ribs down.'],
  breathing: 'Breathe out as you pull and in as you return.',
  faults: [
    SHRUGGING,
    {
      sign: 'Your elbows or wrists bend to finish the pull.',
      fix: 'Take a wider grip or a lighter band, so your arms can stay long.',
      words: ['elbows bend', 'feel it in my triceps', 'wrists hurt', "can't pull it apart"],
    },
    LEANING_BACK,
    BAND_SNAPS_BACK,
  ],
  tips: [
    {
      topic: 'grip',
      text: 'Start with your hands about shoulder-width apart. Wider is easier and narrower is harder.',
    },
    CHECK_BAND,
  ],
  tags: {
    category: 'shoulders',
    pattern: 'rearDelt',
    primaryMuscles: ['rearDelts', 'upperBack'],
    secondaryMuscles: ['rotatorCuff'],
    position: 'standing',
    loads: [],
    implement: 'band',
  },
  variants: [
    {
      name: 'Band Pull-Apart',
      aliases: ['pull-apart', 'banded pull-apart', 'resistance band pull-apart'],
      staple: 3,
      steps: ['Stand holding a band out in front at chest height, palms down.', PULL, RETURN],
      easier: ['Bodyweight Reverse Fly'],
      harder: ['Band Face Pull', 'Diagonal Band Pull-Apart'],
      substitutes: ['Band Face Pull', 'Dumbbell Reverse Fly', 'Bodyweight Reverse Fly'],
      motion: pullApart(),
    },
    {
      name: 'Seated Band Pull-Apart',
      aliases: ['chair pull-apart'],
      position: 'seated',
      steps: ['Sit tall on a chair, holding a band out in front at chest height.', PULL, RETURN],
      motion: pullApart(CHAIR),
    },
    {
      name: 'Diagonal Band Pull-Apart',
      aliases: ['diagonal pull-apart', 'x pull-apart'],
      isOneSided: true,
      loads: ['shoulder'],
      steps: [
        'Stand holding a band out in front at chest height.',
        'Pull one hand up and out and the other down and out, until the band crosses your chest.',
        'Return slowly, then pull along the other diagonal.',
      ],
      motion: DIAGONAL_PULL_APART,
    },
    {
      name: 'Overhead Band Pull-Apart',
      aliases: ['overhead pull-apart'],
      loads: ['shoulder'],
      traits: ['overhead'],
      secondaryMuscles: ['lats'],
      steps: [
        'Stand holding a band overhead with your hands a little wider than your shoulders.',
        'Pull your long arms out and down until the band reaches your upper chest.',
        RETURN,
      ],
      motion: OVERHEAD_PULL_APART,
    },
  ],
};
