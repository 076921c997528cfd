import type { FamilySource } from '../../family';
import { sideLyingLegRaise, standingAbduction } from '../../motions/legs/hips';
import { ANKLE_BAND, THIGH_BAND, withProps } from '../../motions/legs/shared';
import { BEHIND_CHAIR, LEG_SWINGS, LOOP_ABOVE_KNEES, LOOP_AT_ANKLES, SWITCH_SIDES } from '../../wording/legs';

const ON_SIDE = 'Lie on your side with your hips stacked, your head on your arm and your top leg straight.';
const LIFT_TOP = 'Lift your top leg about a foot and a half, toes pointing forward.';
const LIFT_OUT = 'Lift one straight leg out to the side without leaning.';
const LOWER = 'Pause, then lower it slowly.';

export const family: FamilySource = {
  name: 'Side leg raise',
  summary:
    'You lift one straight leg out to the side. It works the muscles on the outside of your hip that keep your pelvis level when you walk.',
  feel: 'On the side of your hip and upper glute, not the front of your hip or your waist.',
  cues: ['Lead with your heel and keep your toes forward.', 'Keep your trunk still.', 'Lower slowly.'],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    {
      sign: 'You feel it in the front of your hip.',
      fix: "Keep the leg in line with your body or slightly behind it, and don't let your toes turn out.",
      words: ['hip flexor', 'feel it in my thigh', "can't feel glutes", 'leg drifts forward'],
    },
    {
      sign: 'Your trunk leans or your waist crunches.',
      fix: 'Lift less high and think of making the leg longer.',
      words: ['lean', 'hip hikes', 'roll back', 'lower back hurts'],
    },
    LEG_SWINGS,
  ],
  tips: [
    {
      topic: 'range',
      text: 'About 30 to 40 degrees is all that the hip has. Any more comes from tilting your pelvis.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'hipAbduction',
    primaryMuscles: ['abductors'],
    secondaryMuscles: ['glutes'],
    position: 'sideLying',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Side-Lying Leg Raise',
      aliases: [
        'side leg raise',
        'side-lying hip abduction',
        'side leg lift',
        'hip abduction',
        'outer thigh lift',
      ],
      staple: 3,
      steps: [ON_SIDE, LIFT_TOP, LOWER, SWITCH_SIDES],
      easier: ['Clamshell', 'Standing Side Leg Raise'],
      harder: ['Band Side-Lying Leg Raise'],
      substitutes: ['Standing Side Leg Raise', 'Clamshell', 'Band Lateral Walk'],
      motion: sideLyingLegRaise,
    },
    {
      name: 'Band Side-Lying Leg Raise',
      aliases: ['banded side leg raise'],
      implement: 'band',
      steps: [LOOP_ABOVE_KNEES, ON_SIDE, LIFT_TOP, LOWER, SWITCH_SIDES],
      motion: withProps(sideLyingLegRaise, THIGH_BAND),
    },
    {
      name: 'Standing Side Leg Raise',
      aliases: ['standing hip abduction', 'standing side leg lift', 'standing lateral leg raise'],
      position: 'standing',
      staple: 3,
      steps: [BEHIND_CHAIR, LIFT_OUT, LOWER, SWITCH_SIDES],
      harder: ['Band Standing Hip Abduction', 'Side-Lying Leg Raise'],
      substitutes: ['Side-Lying Leg Raise', 'Clamshell'],
      motion: standingAbduction,
    },
    {
      name: 'Band Standing Hip Abduction',
      aliases: ['band hip abduction', 'band standing side leg raise'],
      implement: 'band',
      position: 'standing',
      steps: [LOOP_AT_ANKLES, BEHIND_CHAIR, LIFT_OUT, LOWER, SWITCH_SIDES],
      motion: withProps(standingAbduction, ANKLE_BAND),
    },
  ],
};
