import type { FamilySource } from '../../family';
import { lateralStepDown } from '../../motions/legs/steps';
import { SQUAT_KNEES_ACHE, SWITCH_SIDES } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Step-down',
  summary:
    'Standing on a low step, you bend one knee to tap the other heel on the floor. It trains the control that you use going down stairs.',
  feel: 'In the thigh and outer hip of your standing leg.',
  cues: [
    'Lower slowly and tap your heel without landing on it.',
    'Keep your hips level.',
    'Keep your knee over your toes.',
  ],
  breathing: 'Breathe in as you lower and out as you rise.',
  faults: [
    {
      sign: 'Your standing knee drifts inward.',
      fix: 'Aim your kneecap at your middle toes and use a lower step.',
      words: ['knee caves', 'valgus', 'wobble'],
    },
    {
      sign: 'Your hip drops to reach the floor.',
      fix: 'Keep your belt line level and get lower by bending your standing knee.',
      words: ['hip drops', 'pelvis tilts'],
    },
    SQUAT_KNEES_ACHE,
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'lunge',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['glutes', 'abductors'],
    position: 'standing',
    loads: ['knee', 'ankle'],
    traits: ['unsteady'],
    isOneSided: true,
    level: 2,
  },
  variants: [
    {
      name: 'Lateral Step-Down',
      aliases: ['step-down', 'heel tap step-down', 'eccentric step-down'],
      steps: [
        'Stand on one leg at the side edge of a low step, the other foot hanging off it.',
        'Bend your standing knee and hip until the free heel touches the floor.',
        'Straighten your leg to rise.',
        SWITCH_SIDES,
      ],
      motion: lateralStepDown,
    },
  ],
};
