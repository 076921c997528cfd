import type { FamilySource } from '../../family';
import { sumoSquat } from '../../motions/legs/squats';
import { KNEES_CAVE, SMITH_BAR_ON_BACK, SQUAT_UP } from '../../wording/legs';

const WIDE_STANCE = 'Set your feet well wider than your shoulders with your toes turned out.';
const SINK = 'Bend your knees out over your toes and lower until your thighs are nearly level.';

export const family: FamilySource = {
  name: 'Sumo squat',
  summary:
    'A squat with a wide stance and your toes turned well out. You stay more upright than in a regular squat, and your inner thighs do more.',
  feel: 'In your inner thighs, glutes and the front of your thighs, with no pinch in your hips or knees.',
  cues: [
    'Push your knees out over your toes and stay tall.',
    'Drop your hips straight down.',
    'Squeeze your glutes to stand.',
  ],
  breathing: 'Breathe in on the way down and out on the way up.',
  faults: [
    KNEES_CAVE,
    {
      sign: 'You tip forward.',
      fix: 'Think of sliding down a wall, and stop at the depth where your chest starts to drop.',
      words: ['lean forward', 'chest drops', 'back rounds', 'lower back hurts'],
    },
    {
      sign: 'Your hips or groin pinch.',
      fix: 'Bring your feet in and turn your toes out less. Use only the width that your knees can follow.',
      words: ['hip pinch', 'groin hurts', 'inner thigh pulls', 'tight hips'],
    },
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Stand about one and a half times shoulder-width, with your toes out 30 to 45 degrees.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes', 'adductors'],
    position: 'standing',
    loads: ['knee', 'hip'],
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Sumo Squat',
      aliases: ['plie squat', 'wide squat', 'wide-stance squat', 'bodyweight sumo squat'],
      steps: [WIDE_STANCE, 'Hold your hands together in front of your chest.', SINK, SQUAT_UP],
      motion: sumoSquat('none'),
    },
    {
      name: 'Dumbbell Sumo Squat',
      aliases: ['db sumo squat', 'dumbbell plie squat'],
      implement: 'dumbbell',
      steps: [
        WIDE_STANCE,
        'Hold one dumbbell by its top end and let it hang between your legs.',
        SINK,
        SQUAT_UP,
      ],
      motion: sumoSquat('dumbbell'),
    },
    {
      name: 'Kettlebell Sumo Squat',
      aliases: ['kb sumo squat'],
      implement: 'kettlebell',
      steps: [
        WIDE_STANCE,
        'Hold a kettlebell by its handle with both hands, arms hanging straight.',
        SINK,
        SQUAT_UP,
      ],
      motion: sumoSquat('kettlebell'),
    },
    {
      name: 'Smith Machine Sumo Squat',
      aliases: ['smith sumo squat'],
      implement: 'smith',
      level: 2,
      loads: ['knee', 'hip', 'lowBack', 'neck'],
      steps: [SMITH_BAR_ON_BACK, WIDE_STANCE, SINK, SQUAT_UP],
      motion: sumoSquat('smith'),
    },
  ],
};
