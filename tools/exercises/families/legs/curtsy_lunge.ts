import type { FamilySource } from '../../family';
import { curtsyLunge } from '../../motions/legs/lunges';
import { ALTERNATE_LEGS, BACK_KNEE_BANGS, HANDS_AT_CHEST } from '../../wording/legs';

const CROSS_BEHIND = 'Step one foot back and across behind the other, and lower that knee toward the floor.';
const RETURN = 'Push through your front foot to stand with your feet side by side.';

export const family: FamilySource = {
  name: 'Curtsy lunge',
  summary:
    'A reverse lunge in which the back leg crosses behind the front one. The angle asks more of the side of your front hip.',
  feel: 'In the glute and outer hip of your front leg, with no twist in the knee.',
  cues: [
    'Step back and across with your hips facing forward.',
    'Keep your front knee over your toes.',
    'Keep your front foot flat.',
  ],
  breathing: 'Breathe in as you lower and out as you stand.',
  faults: [
    {
      sign: 'Your hips and front knee twist.',
      fix: 'Cross less far. A few inches past your front heel is enough.',
      words: ['knee twists', 'knee hurts', 'hips turn'],
    },
    {
      sign: 'You lose your balance.',
      fix: 'Take a smaller, slower step and keep a hand on a wall.',
      words: ['wobble', 'fall over', 'unsteady'],
    },
    BACK_KNEE_BANGS,
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'lunge',
    primaryMuscles: ['glutes', 'quads'],
    secondaryMuscles: ['abductors', 'adductors'],
    position: 'standing',
    loads: ['knee', 'hip', 'ankle'],
    traits: ['deepHipBend', 'unsteady'],
    isOneSided: true,
    level: 2,
  },
  variants: [
    {
      name: 'Curtsy Lunge',
      aliases: ['curtsey lunge', 'crossover lunge', 'curtsy squat'],
      steps: [HANDS_AT_CHEST, CROSS_BEHIND, RETURN, ALTERNATE_LEGS],
      motion: curtsyLunge('none'),
    },
    {
      name: 'Dumbbell Curtsy Lunge',
      aliases: ['weighted curtsy lunge'],
      implement: 'dumbbell',
      steps: ['Stand tall holding one dumbbell upright at your chest.', CROSS_BEHIND, RETURN, ALTERNATE_LEGS],
      motion: curtsyLunge('goblet'),
    },
  ],
};
