import type { FamilySource } from '../../family';
import { sissySquat } from '../../motions/legs/squats';
import { SQUAT_KNEES_ACHE } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Sissy squat',
  summary:
    'You rise onto your toes and lean back as your knees travel forward, with your hips kept straight. Nearly all of the work goes to your quads.',
  feel: 'A strong stretch and burn along the front of your thighs, not pain in your kneecaps.',
  cues: [
    'Keep one line from your knees to your shoulders.',
    'Send your knees forward and down.',
    'Move slowly.',
  ],
  breathing: 'Breathe in as you lower and out as you rise.',
  faults: [
    {
      sign: 'You bend at the hips.',
      fix: 'Squeeze your glutes and use a shorter range that lets your hips stay straight.',
      words: ['hips bend', 'sit back', "can't feel quads"],
    },
    SQUAT_KNEES_ACHE,
    {
      sign: 'You lose your balance.',
      fix: 'Keep a hand on something solid and spread your weight across the balls of both feet.',
      words: ['lose balance', 'fall back', 'wobble'],
    },
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'legExtension',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['calves', 'abs'],
    position: 'standing',
    loads: ['knee', 'ankle'],
    traits: ['unsteady'],
    level: 3,
    staple: 1,
  },
  variants: [
    {
      name: 'Sissy Squat',
      aliases: ['supported sissy squat'],
      steps: [
        'Stand beside a wall with one hand on it, feet hip-width apart.',
        'Lift your heels, push your knees forward and lean back in one line from knees to shoulders.',
        'Lower as far as you can control.',
        'Straighten your knees to come back up.',
      ],
      motion: sissySquat,
    },
  ],
};
