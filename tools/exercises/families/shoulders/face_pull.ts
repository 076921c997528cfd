import type { FamilySource } from '../../family';
import { facePull } from '../../motions/rearShoulder';
import { BAND_SNAPS_BACK, CHECK_BAND, LEANING_BACK, SHRUGGING } from '../../wording/pressing';

const PULL = 'Pull toward your face, spreading your hands until they are beside your ears.';
const RETURN = 'Pause, then straighten your arms slowly.';

export const family: FamilySource = {
  name: 'Face pull',
  summary:
    'You pull toward your face with high elbows and finish with your hands beside your ears. It joins a high row with an outward turn of the shoulders.',
  feel: 'In the back of your shoulders and between your shoulder blades, not in your neck or biceps.',
  cues: [
    'Pull your hands apart, beside your ears.',
    'Keep your elbows high and wide.',
    'Keep your head still.',
  ],
  breathing: 'Breathe out as you pull and in as you return.',
  faults: [
    {
      sign: 'Your elbows drop and it becomes a row.',
      fix: 'Use less resistance, keep your elbows at shoulder height and finish as if flexing both biceps.',
      words: ['elbows drop', 'turns into a row', 'feel it in my biceps', "can't feel my rear delts"],
    },
    {
      sign: 'Your head pokes forward to meet your hands.',
      fix: 'Tuck your chin gently and bring your hands to your head instead.',
      words: ['head forward', 'chin pokes', 'neck strain'],
    },
    SHRUGGING,
    LEANING_BACK,
    BAND_SNAPS_BACK,
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Anchor the band between eye and forehead height. It points at your face, so be sure the anchor cannot slip.',
      only: ['band'],
    },
    {
      topic: 'range',
      text: 'Finish with your hands level with your ears and your elbows in line with your shoulders.',
    },
    CHECK_BAND,
  ],
  tags: {
    category: 'shoulders',
    pattern: 'rearDelt',
    primaryMuscles: ['rearDelts'],
    secondaryMuscles: ['upperBack', 'rotatorCuff'],
    position: 'standing',
    loads: [],
    implement: 'band',
  },
  variants: [
    {
      name: 'Band Face Pull',
      aliases: ['face pull', 'facepull', 'resistance band face pull', 'banded face pull'],
      staple: 3,
      steps: [
        'Anchor a band at eye height and face it with an end in each hand.',
        'Step back until it is taut, with your arms straight.',
        PULL,
        RETURN,
      ],
      easier: ['Band Pull-Apart'],
      harder: ['Dumbbell Face Pull'],
      substitutes: ['Band Pull-Apart', 'Dumbbell Reverse Fly', 'Dumbbell Face Pull'],
      motion: facePull('standing'),
    },
    {
      name: 'Half-Kneeling Band Face Pull',
      aliases: ['kneeling face pull'],
      position: 'kneeling',
      traits: ['kneels'],
      loads: ['knee'],
      staple: 1,
      steps: [
        'Kneel on one knee, facing a band anchored just above your head height.',
        'Hold an end in each hand with straight arms.',
        PULL,
        RETURN,
      ],
      motion: facePull('halfKneeling'),
    },
    {
      name: 'Dumbbell Face Pull',
      aliases: ['bent-over face pull'],
      implement: 'dumbbell',
      level: 2,
      loads: ['lowBack', 'shoulder'],
      steps: [
        'Hold light dumbbells and hinge forward with a flat back, letting your arms hang.',
        PULL,
        RETURN,
      ],
      motion: facePull('bentOver'),
    },
  ],
};
