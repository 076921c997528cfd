import type { FamilySource } from '../../family';
import { bandAdduction, innerThighLift, standingAdduction } from '../../motions/legs/hips';
import { LEG_SWINGS, SWITCH_SIDES } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Hip adduction',
  summary:
    'You draw one straight leg in toward and past the middle of your body. It works your inner thigh directly.',
  feel: 'Along the inside of the moving thigh, with no sharp pull in your groin.',
  cues: ['Lead with your inner heel and keep your hips still.', 'Keep your knee straight.', 'Return slowly.'],
  breathing: 'Breathe out as you draw the leg in, and in as it returns.',
  faults: [
    {
      sign: 'Your hips twist or roll.',
      fix: 'Keep both hip bones facing forward and make the movement smaller.',
      words: ['hips roll', 'twist', 'lean'],
    },
    {
      sign: 'You feel it in the front of your thigh.',
      fix: 'Keep your kneecap and toes facing the same way as your chest.',
      words: ['feel it in my quads', 'hip flexor', "can't feel inner thigh"],
    },
    LEG_SWINGS,
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'hipAdduction',
    primaryMuscles: ['adductors'],
    position: 'standing',
    loads: ['hip'],
    traits: ['deepHipBend'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Side-Lying Inner Thigh Lift',
      aliases: ['side-lying hip adduction', 'inner thigh lift', 'inner thigh raise', 'hip adduction'],
      position: 'sideLying',
      staple: 3,
      steps: [
        'Lie on your side with your bottom leg straight, and plant your top foot on the floor in front of it.',
        'Lift the bottom leg several inches.',
        'Pause, then lower it slowly.',
        SWITCH_SIDES,
      ],
      easier: ['Standing Hip Adduction'],
      harder: ['Band Standing Hip Adduction'],
      substitutes: ['Standing Hip Adduction', 'Sumo Squat'],
      motion: innerThighLift,
    },
    {
      name: 'Standing Hip Adduction',
      aliases: ['standing inner thigh lift', 'standing leg crossover'],
      steps: [
        'Stand beside a sturdy chair with one hand on its back.',
        'Lift one straight leg a little out to the side.',
        'Sweep it across in front of your standing leg, then return slowly.',
        SWITCH_SIDES,
      ],
      motion: standingAdduction,
    },
    {
      name: 'Band Standing Hip Adduction',
      aliases: ['band hip adduction', 'band adduction'],
      implement: 'band',
      staple: 3,
      traits: ['deepHipBend', 'unsteady'],
      steps: [
        'Anchor a band low, stand side-on to it and loop it around your nearer ankle.',
        'Step away until it draws that leg out to the side.',
        'Pull the leg in and just across your standing leg, then return slowly.',
        SWITCH_SIDES,
      ],
      easier: ['Standing Hip Adduction'],
      substitutes: ['Side-Lying Inner Thigh Lift'],
      motion: bandAdduction,
    },
  ],
};
