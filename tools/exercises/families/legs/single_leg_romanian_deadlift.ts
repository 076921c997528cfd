import type { FamilySource } from '../../family';
import { oneLegDeadlift } from '../../motions/legs/hinges';
import { HINGE_BACK_ROUNDS, SWITCH_SIDES } from '../../wording/legs';

const TIP = 'Hinge forward on one slightly bent leg as the other lifts straight behind you.';
const STAND = 'Squeeze the glute of your standing leg to come upright.';

export const family: FamilySource = {
  name: 'Single-leg Romanian deadlift',
  summary:
    'You hinge on one leg while the other reaches behind you. It trains the hamstrings and glute of one side, and your balance, with little load.',
  feel: 'In the hamstrings and glute of your standing leg. Your foot and ankle will work to balance you.',
  cues: [
    'Reach your heel back and keep your hips level.',
    'Make one line from head to heel.',
    'Keep your standing knee soft.',
  ],
  breathing: 'Breathe in as you tip forward and out as you stand.',
  faults: [
    {
      sign: 'You lose your balance.',
      fix: 'Look at a spot on the floor ahead, spread your toes and slow down. Hold a chair or keep your back toes on the floor until you are steady.',
      words: ['wobble', 'fall over', 'unsteady', 'lose balance'],
    },
    {
      sign: 'Your raised hip rolls open.',
      fix: 'Point your back toes at the floor and keep both hip bones facing down.',
      words: ['hips open', 'twist', 'hip rotates'],
    },
    HINGE_BACK_ROUNDS,
  ],
  tips: [
    {
      topic: 'range',
      text: "Tip until your trunk is nearly level or your hamstrings stop you. Your hands don't need to reach the floor.",
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'hinge',
    primaryMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['abductors', 'lowerBack'],
    position: 'standing',
    loads: ['lowBack', 'ankle'],
    traits: ['unsteady', 'deepHipBend'],
    isOneSided: true,
    level: 2,
  },
  variants: [
    {
      name: 'Single-Leg Romanian Deadlift',
      aliases: ['single-leg rdl', 'single-leg deadlift', 'one-leg deadlift', 'sl rdl'],
      staple: 3,
      steps: ['Stand tall with your arms hanging loosely.', TIP, STAND, SWITCH_SIDES],
      easier: ['Chair-Supported Single-Leg Deadlift', 'Standing Hip Hinge'],
      harder: ['Dumbbell Single-Leg Romanian Deadlift'],
      substitutes: ['Single-Leg Glute Bridge', 'Bodyweight Good Morning', 'Dumbbell Romanian Deadlift'],
      motion: oneLegDeadlift('none'),
    },
    {
      name: 'Chair-Supported Single-Leg Deadlift',
      aliases: ['supported single-leg rdl', 'assisted single-leg deadlift'],
      level: 1,
      traits: [],
      loads: ['lowBack'],
      steps: ['Stand beside a sturdy chair with one hand on its back.', TIP, STAND, SWITCH_SIDES],
      motion: oneLegDeadlift('chair'),
    },
    {
      name: 'Dumbbell Single-Leg Romanian Deadlift',
      aliases: ['dumbbell single-leg rdl', 'dumbbell single-leg deadlift'],
      implement: 'dumbbell',
      steps: [
        'Stand tall with a dumbbell in each hand.',
        TIP,
        'Lower the weights close to your standing leg until they pass your knee.',
        STAND,
        SWITCH_SIDES,
      ],
      motion: oneLegDeadlift('dumbbells'),
    },
    {
      name: 'Kettlebell Single-Leg Romanian Deadlift',
      aliases: ['kettlebell single-leg rdl', 'kettlebell single-leg deadlift'],
      implement: 'kettlebell',
      steps: [
        'Hold a kettlebell on the side of the leg that will lift.',
        TIP,
        'Lower the bell close to your standing leg until it reaches your shin.',
        STAND,
        SWITCH_SIDES,
      ],
      motion: oneLegDeadlift('kettlebell'),
    },
    {
      name: 'Band Single-Leg Romanian Deadlift',
      aliases: ['band single-leg rdl'],
      implement: 'band',
      staple: 1,
      steps: [
        'Stand with one foot on the middle of a long band and hold it short in both hands.',
        TIP,
        STAND,
        SWITCH_SIDES,
      ],
      motion: oneLegDeadlift('band'),
    },
  ],
};
