import type { FamilySource } from '../../family';
import { sumoDeadlift } from '../../motions/legs/hinges';
import { GRIP_GIVES_OUT, KNEES_CAVE, LEANS_BACK_AT_TOP } from '../../wording/legs';

const PULL = 'Brace, push the floor apart and stand tall.';
const LOWER = 'Send your hips back and bend your knees to lower it under control.';

export const family: FamilySource = {
  name: 'Sumo deadlift',
  summary:
    'A deadlift with your feet wide and your hands inside your knees. Your trunk stays more upright than in a conventional deadlift, and your hips and thighs do more.',
  feel: 'In your glutes, inner thighs and the front and back of your thighs, with your back braced.',
  cues: [
    'Push your knees out and drive the floor apart.',
    'Keep your chest up and your arms long.',
    'Take up the slack before you pull.',
  ],
  breathing: 'Breathe in and brace before each pull, and breathe out at the top.',
  faults: [
    KNEES_CAVE,
    {
      sign: 'Your hips shoot up first.',
      fix: 'Start with your hips close to the load and push with your legs so that chest and hips rise together.',
      words: ['hips rise first', 'stiff-legging', 'chest drops'],
    },
    {
      sign: 'Your lower back rounds or aches.',
      fix: 'Lift your chest and brace before you pull. Go lighter, or start from a higher point.',
      words: ['back rounds', 'lower back hurts', 'back pain'],
    },
    {
      sign: 'Your hips pinch at the start.',
      fix: 'Narrow your stance until your knees can sit over your feet.',
      words: ['hip pain', 'groin', 'tight hips'],
    },
    LEANS_BACK_AT_TOP,
    GRIP_GIVES_OUT,
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Stand wide enough that your shins are upright at the start, with your toes out 30 to 45 degrees.',
    },
    {
      topic: 'grip',
      text: 'Let your arms hang straight down inside your knees. Use an overhand grip until it limits you, then a mixed grip or straps.',
      only: ['barbell'],
    },
    { topic: 'path', text: 'Pull straight up over the middle of your feet, with the load close to you.' },
    { topic: 'safety', text: "Set your back before every rep, and don't jerk the load or bounce it." },
  ],
  tags: {
    category: 'legs',
    pattern: 'hinge',
    primaryMuscles: ['glutes', 'hamstrings', 'quads'],
    secondaryMuscles: ['adductors', 'lowerBack', 'forearms'],
    position: 'standing',
    loads: ['lowBack', 'hip', 'knee'],
    traits: ['deepHipBend'],
  },
  variants: [
    {
      name: 'Barbell Sumo Deadlift',
      aliases: ['sumo deadlift', 'sumo', 'wide-stance deadlift'],
      implement: 'barbell',
      level: 2,
      steps: [
        'Stand wide with your toes out and your shins close to the bar.',
        'Lower your hips and grip the bar inside your knees with a flat back.',
        PULL,
        LOWER,
      ],
      motion: sumoDeadlift('barbell'),
    },
    {
      name: 'Kettlebell Sumo Deadlift',
      aliases: ['kb sumo deadlift'],
      implement: 'kettlebell',
      steps: [
        'Stand wide with your toes out and a kettlebell between your feet.',
        'Lower your hips and take the handle in both hands with a flat back.',
        PULL,
        LOWER,
      ],
      motion: sumoDeadlift('kettlebell'),
    },
    {
      name: 'Band Sumo Deadlift',
      aliases: ['banded sumo deadlift'],
      implement: 'band',
      steps: [
        'Stand wide on a long band with your toes out.',
        'Lower your hips and hold the band between your knees with a flat back.',
        PULL,
        LOWER,
      ],
      motion: sumoDeadlift('band'),
    },
    {
      name: 'Smith Machine Sumo Deadlift',
      aliases: ['smith sumo deadlift'],
      implement: 'smith',
      level: 2,
      staple: 1,
      steps: [
        'Set the Smith bar low and stand wide, toes out, with your shins close to it.',
        'Lower your hips and grip the bar inside your knees with a flat back.',
        PULL,
        LOWER,
      ],
      motion: sumoDeadlift('smith'),
    },
  ],
};
