import type { FamilySource } from '../../family';
import {
  bandCalfRaise,
  calfRaise,
  chairCalfRaise,
  donkeyCalfRaise,
  dumbbellOneLegCalfRaise,
  oneLegCalfRaise,
  smithCalfRaise,
  stepCalfRaise,
} from '../../motions/legs/calves';
import {
  ANKLES_ROLL,
  BAR_ON_BACK,
  BEHIND_CHAIR,
  CALF_BOUNCE,
  CALF_CRAMP,
  DUMBBELLS_AT_SIDES,
  KETTLEBELL_AT_CHEST,
  SWITCH_SIDES,
} from '../../wording/legs';

const RISE = 'Rise onto the balls of your feet as high as you can.';
const LOWER = 'Pause, then lower your heels slowly.';
const RISE_ON_ONE = 'Rise onto the ball of your standing foot as high as you can, pause and lower slowly.';
const SINK = 'Pause, then lower your heels slowly below the step.';

export const family: FamilySource = {
  name: 'Calf raise',
  summary:
    'With straight knees, you rise onto the balls of your feet and lower again. Straight knees put the large outer calf muscle to work, which a seated raise mostly skips.',
  feel: 'In your calves, not as pain in the tendon above your heel.',
  cues: [
    'Rise as high as you can, pause and lower slowly.',
    'Press through your big toes.',
    'Keep your knees straight but not locked.',
  ],
  breathing: 'Breathe out as you rise and in as you lower.',
  faults: [
    CALF_BOUNCE,
    ANKLES_ROLL,
    {
      sign: 'Your knees bend to help.',
      fix: "Tighten your thighs and move only at your ankles. Go lighter if you can't.",
      words: ['knees bend', 'feel it in my thighs', 'dip'],
    },
    {
      sign: 'You lose your balance.',
      fix: 'Look at one spot ahead and rise straight up. Use a version with a hand on a wall or chair.',
      words: ['wobble', 'tip forward', 'lose balance'],
    },
    CALF_CRAMP,
    {
      sign: 'The tendon above your heel aches.',
      fix: 'Work on flat ground, on both feet, slowly and with less load. Stop if the pain is sharp or keeps building.',
      words: ['achilles', 'heel hurts', 'tendon pain'],
    },
  ],
  tips: [
    { topic: 'stance', text: 'Point your toes forward, with your feet no wider than your hips.' },
    {
      topic: 'range',
      text: 'Go as high as you can on every rep. On a step, let your heels sink into a gentle stretch as well.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'calfRaise',
    primaryMuscles: ['calves'],
    position: 'standing',
    loads: ['ankle'],
  },
  variants: [
    {
      name: 'Standing Calf Raise',
      aliases: ['calf raise', 'heel raise', 'bodyweight calf raise', 'heel lift', 'tiptoe raise'],
      staple: 3,
      steps: ['Stand tall with your feet hip-width apart.', RISE, LOWER],
      easier: ['Chair-Supported Calf Raise', 'Seated Calf Raise'],
      harder: ['Single-Leg Calf Raise', 'Step Calf Raise', 'Dumbbell Calf Raise'],
      substitutes: ['Dumbbell Calf Raise', 'Smith Machine Calf Raise', 'Seated Calf Raise'],
      motion: calfRaise('hips'),
    },
    {
      name: 'Chair-Supported Calf Raise',
      aliases: ['supported calf raise', 'supported heel raise'],
      loads: [],
      steps: [BEHIND_CHAIR, RISE, LOWER],
      motion: chairCalfRaise,
    },
    {
      name: 'Single-Leg Calf Raise',
      aliases: ['one-leg calf raise', 'single-leg heel raise'],
      isOneSided: true,
      level: 2,
      steps: ['Face a wall with your hands on it and lift one foot behind you.', RISE_ON_ONE, SWITCH_SIDES],
      motion: oneLegCalfRaise,
    },
    {
      name: 'Step Calf Raise',
      aliases: ['stair calf raise', 'deficit calf raise', 'heel drop'],
      steps: [
        'Stand with the balls of your feet on the edge of a step, hands on a wall or rail.',
        RISE,
        SINK,
      ],
      motion: stepCalfRaise,
    },
    {
      name: 'Donkey Calf Raise',
      aliases: ['bent-over calf raise'],
      staple: 1,
      steps: [
        'Hinge forward with a flat back and rest your hands on the back of a sturdy chair, legs straight.',
        RISE,
        LOWER,
      ],
      motion: donkeyCalfRaise,
    },
    {
      name: 'Dumbbell Calf Raise',
      aliases: ['dumbbell standing calf raise', 'db calf raise', 'weighted calf raise'],
      implement: 'dumbbell',
      staple: 3,
      steps: [DUMBBELLS_AT_SIDES, RISE, LOWER],
      easier: ['Standing Calf Raise'],
      harder: ['Dumbbell Single-Leg Calf Raise'],
      substitutes: ['Smith Machine Calf Raise', 'Single-Leg Calf Raise', 'Kettlebell Calf Raise'],
      motion: calfRaise('dumbbells'),
    },
    {
      name: 'Dumbbell Single-Leg Calf Raise',
      aliases: ['weighted single-leg calf raise'],
      implement: 'dumbbell',
      isOneSided: true,
      level: 2,
      steps: [
        "Hold a dumbbell in one hand, put the other hand on a wall and stand on the leg on the dumbbell's side.",
        RISE_ON_ONE,
        SWITCH_SIDES,
      ],
      motion: dumbbellOneLegCalfRaise,
    },
    {
      name: 'Kettlebell Calf Raise',
      aliases: ['kb calf raise'],
      implement: 'kettlebell',
      steps: [KETTLEBELL_AT_CHEST, RISE, LOWER],
      motion: calfRaise('kettlebellGoblet'),
    },
    {
      name: 'Barbell Calf Raise',
      aliases: ['barbell standing calf raise'],
      implement: 'barbell',
      level: 2,
      loads: ['ankle', 'lowBack', 'neck'],
      steps: [BAR_ON_BACK, RISE, LOWER],
      motion: calfRaise('barbell'),
    },
    {
      name: 'Smith Machine Calf Raise',
      aliases: ['smith calf raise'],
      implement: 'smith',
      staple: 3,
      loads: ['ankle', 'lowBack', 'neck'],
      steps: [
        'Place a low, solid step under the Smith bar.',
        'Take the bar on your upper back, stand with the balls of your feet on the step and unhook it.',
        RISE,
        SINK,
      ],
      easier: ['Standing Calf Raise'],
      substitutes: ['Dumbbell Calf Raise', 'Barbell Calf Raise', 'Single-Leg Calf Raise'],
      motion: smithCalfRaise,
    },
    {
      name: 'Band Calf Raise',
      aliases: ['banded calf raise'],
      implement: 'band',
      steps: [
        'Stand with the balls of your feet on the middle of a long band and hold its ends taut at your sides.',
        RISE,
        LOWER,
      ],
      motion: bandCalfRaise,
    },
  ],
};
