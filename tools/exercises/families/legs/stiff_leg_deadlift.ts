import type { FamilySource } from '../../family';
import { stiffLegDeadlift } from '../../motions/legs/hinges';
import { GRIP_GIVES_OUT, HINGE_BACK_ROUNDS, LEANS_BACK_AT_TOP } from '../../wording/legs';

const FOLD = 'With your knees almost straight, hinge until your flat back is about level with the floor.';
const STAND = 'Pull with your hamstrings and glutes to stand tall.';

export const family: FamilySource = {
  name: 'Stiff-leg deadlift',
  summary:
    'A hinge with your knees almost straight, taking the load close to the floor. Your hips stay higher and the range is longer than in a Romanian deadlift, so it needs more flexibility.',
  feel: 'A deep stretch in your hamstrings, with your glutes and back muscles working. It should not be a sharp pull.',
  cues: ['Keep your hips high and your back flat.', 'Unlock your knees, but only just.', 'Lower slowly.'],
  breathing: 'Breathe in and brace before you lower, and breathe out as you stand.',
  faults: [
    HINGE_BACK_ROUNDS,
    {
      sign: 'It pulls sharply behind your knees.',
      fix: 'Soften your knees a little more and stop higher.',
      words: ['behind the knee', 'knees locked', 'hamstring pain', 'tight hamstrings'],
    },
    LEANS_BACK_AT_TOP,
    GRIP_GIVES_OUT,
  ],
  tips: [
    {
      topic: 'range',
      text: 'Go only as low as you can with a flat back, even if that is well short of the floor.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'hinge',
    primaryMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['lowerBack', 'forearms'],
    position: 'standing',
    loads: ['lowBack', 'hip'],
    traits: ['deepHipBend'],
    level: 2,
  },
  variants: [
    {
      name: 'Barbell Stiff-Leg Deadlift',
      aliases: ['stiff-leg deadlift', 'sldl', 'straight-leg deadlift', 'stiff-legged deadlift'],
      implement: 'barbell',
      steps: [
        'Stand with your feet hip-width apart, holding the bar overhand at your thighs.',
        FOLD,
        'Keep the bar close to your shins until the plates are near the floor.',
        STAND,
      ],
      motion: stiffLegDeadlift('barbell'),
    },
    {
      name: 'Dumbbell Stiff-Leg Deadlift',
      aliases: ['dumbbell straight-leg deadlift', 'db sldl'],
      implement: 'dumbbell',
      steps: [
        'Stand with your feet hip-width apart and a dumbbell in each hand in front of your thighs.',
        FOLD,
        'Keep the weights close to your legs, down to your lower shins.',
        STAND,
      ],
      motion: stiffLegDeadlift('dumbbells'),
    },
    {
      name: 'Smith Machine Stiff-Leg Deadlift',
      aliases: ['smith stiff-leg deadlift'],
      implement: 'smith',
      staple: 1,
      steps: ['Stand close to the Smith bar, grip it overhand at thigh height and unhook it.', FOLD, STAND],
      motion: stiffLegDeadlift('smith'),
    },
  ],
};
