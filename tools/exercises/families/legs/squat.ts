import type { FamilySource } from '../../family';
import { THIGH_BAND, held, withProps } from '../../motions/legs/shared';
import { airSquat, dumbbellSquat, narrowSquat, squat, squatToToes } from '../../motions/legs/squats';
import {
  BUTT_WINK,
  DUMBBELLS_AT_SIDES,
  HEELS_LIFT,
  KNEES_CAVE,
  SQUAT_DOWN,
  SQUAT_KNEES_ACHE,
  SQUAT_STANCE,
  SQUAT_UP,
} from '../../wording/legs';

export const family: FamilySource = {
  name: 'Squat',
  summary:
    'From standing, you bend your hips and knees together with both feet planted, as if sitting down between your heels. Nothing rests on your spine, so it is the simplest squat to learn.',
  feel: 'In the front of your thighs and your glutes, not inside your knees or in your lower back.',
  cues: [
    'Sit down between your hips with your heels planted.',
    'Point your knees the same way as your toes.',
    'Keep your chest up and your back long.',
  ],
  breathing: 'Breathe in as you go down and out as you come up. In a hold, keep breathing steadily.',
  faults: [
    KNEES_CAVE,
    HEELS_LIFT,
    BUTT_WINK,
    SQUAT_KNEES_ACHE,
    {
      sign: "You fall backward or can't get low.",
      fix: 'Let your knees travel forward as your hips go back. Practice to a chair, or reach your arms ahead as a counterweight, and go a little lower each week.',
      words: ['lose balance', 'fall backward', "can't go deep", "can't get low", 'depth'],
    },
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Feet about shoulder-width apart with the toes out a little suits most people. Use the width that lets you go lowest with your heels down.',
    },
    {
      topic: 'range',
      text: 'Aim for thighs level with the floor, or as low as you can go comfortably. It is fine for your knees to pass your toes.',
    },
    {
      topic: 'path',
      text: 'Some forward lean is normal, and more with long thighs. Keep your back flat and your weight over the middle of your feet.',
    },
    { topic: 'grip', text: 'Reach your arms ahead for balance, or clasp your hands at your chest.' },
    { topic: 'tempo', text: 'Take about two seconds to go down and one to stand, without bouncing.' },
    {
      topic: 'setup',
      text: 'Look at a spot on the floor a few steps ahead, so that your neck stays in line with your back.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['adductors'],
    position: 'standing',
    loads: ['knee', 'hip'],
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Bodyweight Squat',
      aliases: ['air squat', 'bw squat', 'free squat'],
      staple: 3,
      steps: [SQUAT_STANCE, 'Reach your arms forward for balance as you start down.', SQUAT_DOWN, SQUAT_UP],
      easier: ['Chair Squat', 'Chair Sit-to-Stand'],
      harder: ['Split Squat', 'Goblet Squat', 'Bulgarian Split Squat'],
      substitutes: ['Goblet Squat', 'Band Squat', 'Sumo Squat', 'Wall Sit'],
      motion: airSquat(),
    },
    {
      name: 'Prisoner Squat',
      aliases: ['hands-behind-head squat'],
      secondaryMuscles: ['adductors', 'upperBack'],
      note: 'Keep your elbows wide and your chest tall.',
      steps: [
        SQUAT_STANCE,
        'Rest your fingers behind your head and pull your elbows wide.',
        SQUAT_DOWN,
        SQUAT_UP,
      ],
      motion: squat('prisoner'),
    },
    {
      name: 'Narrow-Stance Squat',
      aliases: ['narrow squat', 'close-stance squat'],
      level: 2,
      staple: 1,
      steps: [
        'Stand with your feet no wider than your hips, toes forward.',
        'Reach your arms forward and let your knees travel over your toes.',
        SQUAT_DOWN,
        SQUAT_UP,
      ],
      motion: narrowSquat,
    },
    {
      name: 'Squat Hold',
      aliases: ['isometric squat', 'static squat'],
      isTimed: true,
      note: 'Hold your thighs level and keep breathing.',
      steps: [
        SQUAT_STANCE,
        'Sit down until your thighs are about level, hands together in front of your chest.',
        'Hold still with your heels down and your chest up.',
        'Stand up when the time is over.',
      ],
      motion: held(squat('none', { knee: 110, lean: 34 })),
    },
    {
      name: 'Squat to Calf Raise',
      aliases: ['squat to toes', 'squat with heel raise'],
      secondaryMuscles: ['calves'],
      loads: ['knee', 'hip', 'ankle'],
      note: 'Stand up fully, then rise onto your toes.',
      steps: [
        SQUAT_STANCE,
        SQUAT_DOWN,
        'Stand up and carry on rising onto the balls of your feet.',
        'Lower your heels before the next squat.',
      ],
      motion: squatToToes(),
    },
    {
      name: 'Dumbbell Squat',
      aliases: ['db squat', 'suitcase squat'],
      implement: 'dumbbell',
      secondaryMuscles: ['adductors', 'forearms'],
      steps: [
        DUMBBELLS_AT_SIDES,
        'Set your feet hip-width apart so that the weights pass outside your legs.',
        SQUAT_DOWN,
        SQUAT_UP,
      ],
      motion: dumbbellSquat,
    },
    {
      name: 'Band Squat',
      aliases: ['resistance band squat', 'banded squat', 'band front squat'],
      implement: 'band',
      staple: 3,
      steps: [
        'Stand on the middle of a long band with your feet shoulder-width apart.',
        'Bring an end to each shoulder and keep your hands there.',
        SQUAT_DOWN,
        SQUAT_UP,
      ],
      easier: ['Bodyweight Squat'],
      harder: ['Band Split Squat'],
      substitutes: ['Goblet Squat', 'Bodyweight Squat', 'Mini-Band Squat'],
      motion: squat('band'),
    },
    {
      name: 'Mini-Band Squat',
      aliases: ['loop band squat', 'booty band squat'],
      implement: 'band',
      secondaryMuscles: ['abductors'],
      note: 'Press your knees out against the band throughout.',
      steps: [
        'Put a loop band around your thighs, just above your knees.',
        SQUAT_STANCE,
        'Squat until your thighs are about level, pressing your knees out against the band.',
        SQUAT_UP,
      ],
      motion: withProps(squat('none', { knee: 114 }), THIGH_BAND),
    },
  ],
};
