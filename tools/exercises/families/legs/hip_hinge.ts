import type { FamilySource } from '../../family';
import { hipHinge, wallHipHinge } from '../../motions/legs/hinges';
import { HINGE_BACK_ROUNDS, HINGE_BECOMES_SQUAT, LEANS_BACK_AT_TOP } from '../../wording/legs';

const STAND = 'Squeeze your glutes and stand tall.';

export const family: FamilySource = {
  name: 'Hip hinge',
  summary:
    'You fold a short way at your hips with a long back and no load. It teaches the pattern behind every deadlift, and behind picking things up.',
  feel: 'A mild stretch in the backs of your thighs, and your glutes as you stand.',
  cues: [
    'Send your hips back and keep your back long.',
    'Keep your knees soft.',
    'Keep your whole foot on the floor.',
  ],
  breathing: 'Breathe in as you fold and out as you stand.',
  faults: [HINGE_BACK_ROUNDS, HINGE_BECOMES_SQUAT, LEANS_BACK_AT_TOP],
  tips: [{ topic: 'range', text: 'Tipping about halfway to level is plenty while you learn.' }],
  tags: {
    category: 'legs',
    pattern: 'hinge',
    primaryMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['lowerBack'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Standing Hip Hinge',
      aliases: [
        'hip hinge',
        'hinge',
        'bodyweight rdl',
        'bodyweight romanian deadlift',
        'bodyweight deadlift',
      ],
      staple: 3,
      steps: [
        'Stand with your feet hip-width apart and your hands on the front of your thighs.',
        'Soften your knees and push your hips back, sliding your hands toward your knees.',
        STAND,
      ],
      easier: ['Wall Hip Hinge'],
      harder: ['Bodyweight Good Morning', 'Single-Leg Romanian Deadlift', 'Dumbbell Romanian Deadlift'],
      substitutes: ['Glute Bridge', 'Wall Hip Hinge'],
      motion: hipHinge(),
    },
    {
      name: 'Wall Hip Hinge',
      aliases: ['wall tap hinge', 'wall hinge'],
      note: 'Reach your hips back until they touch the wall.',
      steps: [
        'Stand with your back to a wall, heels about six inches from it, arms folded across your chest.',
        'Soften your knees and push your hips back until they touch the wall.',
        STAND,
      ],
      motion: wallHipHinge,
    },
  ],
};
