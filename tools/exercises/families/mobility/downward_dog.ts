import type { FamilySource } from '../../family';
import { easedHold, reps } from '../../motions/floorWork';
import { HIGH_PLANK, type Key, merge } from '../../poses';

const PLANK = merge(HIGH_PLANK, { arms: { pole: [0.6, -1, 0.5] } });
const DOG: Key = {
  y: 84,
  z: -42,
  pitch: 140,
  bend: -6,
  neck: 0,
  legs: { heel: 14 },
  hold: { sag: undefined, raiseL: 172 },
};

export const family: FamilySource = {
  name: 'Downward dog',
  summary:
    'An upside-down V on your hands and feet that stretches the backs of your legs and opens your shoulders.',
  feel: 'You should feel your calves, hamstrings and the sides of your back lengthen.',
  cues: ['Push your hips up and back.', 'Keep your back long.', 'Press through your whole hand.'],
  breathing: 'Breathe slowly and evenly.',
  faults: [
    {
      sign: 'Your back rounds.',
      fix: 'Bend your knees and push your chest toward your thighs. A long back matters more than straight legs.',
      words: ['back rounds', 'tight hamstrings'],
    },
    {
      sign: 'Your heels do not reach the floor.',
      fix: 'They do not have to. Let them sink as far as they go.',
      words: ['heels up', 'tight calves'],
    },
    {
      sign: 'Your wrists hurt or your hands slip.',
      fix: 'Spread your fingers and shift weight back toward your feet, or use the wall lat stretch instead.',
      words: ['wrists hurt', 'slipping', 'shoulders tire'],
    },
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['hamstrings', 'calves'],
    secondaryMuscles: ['lats'],
    position: 'plank',
    loads: ['wrist', 'shoulder'],
    traits: ['overhead', 'deepHipBend'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Downward Dog',
      aliases: ['downward-facing dog', 'down dog'],
      staple: 3,
      steps: [
        'Start on all fours with your hands a little ahead of your shoulders and your toes tucked.',
        'Lift your knees and push your hips up and back until your arms and back make one line.',
        'Straighten your legs as far as is comfortable, let your heels sink and hold.',
      ],
      motion: easedHold(merge(PLANK, DOG), [{ legs: { heel: 40 }, hold: { kneeL: 52 } }, {}], [98, 8]),
    },
    {
      name: 'Plank to Downward Dog',
      aliases: ['downward dog to plank'],
      pattern: 'dynamicMobility',
      isTimed: false,
      secondaryMuscles: ['lats', 'abs'],
      steps: [
        'Start in a high plank with your hands shoulder-width apart.',
        'Push your hips up and back and let your heels sink.',
        'Glide forward to the plank again and repeat.',
      ],
      motion: reps(PLANK, [{}, DOG], [98, 8], { tempo: 'even', seconds: 3.6 }),
    },
  ],
};
