import { BREATHE_BRACED } from '../../advice/core';
import type { FamilySource } from '../../family';

const WALK = 'Walk with short, even steps, keeping your shoulders level.';
const SET_DOWN = 'Bend your hips and knees to set the load down.';
const SWITCH = 'Set it down halfway through the time and switch hands.';

export const family: FamilySource = {
  name: 'Loaded carry',
  summary:
    'You walk or march while holding a load, so your trunk, shoulders and grip have to keep you upright with every step.',
  feel: 'You should feel your waist bracing and your forearms and upper back working.',
  cues: [
    'Walk tall with level shoulders.',
    'Keep your ribs over your hips.',
    'Take short, quiet steps.',
    'Grip hard.',
  ],
  breathing: BREATHE_BRACED,
  faults: [
    {
      sign: 'You lean to one side or backward.',
      fix: 'Use a lighter load and stack your shoulders over your hips.',
      words: ['leaning', 'lopsided', 'lower back hurts', 'back arches'],
    },
    {
      sign: 'Your grip gives out.',
      fix: 'Hold the middle of the handle, use shorter rounds and set the weight down before it slips.',
      words: ['grip', 'forearms burn', 'dropping', 'hands hurt'],
    },
    {
      sign: 'The load swings or bumps you.',
      fix: 'Slow down, shorten your steps and keep your arms firm.',
      words: ['swinging', 'hits legs', 'wobble'],
    },
  ],
  tips: [
    { topic: 'safety', text: 'Clear your path first, and lift and lower the load with a flat back.' },
    { topic: 'setup', text: 'With little room, march on the spot instead of walking.' },
  ],
  tags: {
    category: 'core',
    pattern: 'carry',
    primaryMuscles: ['obliques', 'forearms'],
    secondaryMuscles: ['abs', 'traps'],
    position: 'standing',
    loads: ['elbow', 'lowBack'],
    traits: ['travels'],
    isTimed: true,
  },
  variants: [
    {
      name: "Dumbbell Farmer's Carry",
      aliases: ["farmer's carry", "farmer's walk", 'farmer carry', 'farmer walk', 'loaded carry'],
      implement: 'dumbbell',
      staple: 3,
      primaryMuscles: ['abs', 'forearms', 'traps'],
      secondaryMuscles: ['obliques'],
      steps: ['Stand tall with a heavy dumbbell in each hand at your sides.', WALK, SET_DOWN],
      substitutes: ["Kettlebell Farmer's Carry", 'Dumbbell Suitcase Carry', 'Plank'],
    },
    {
      name: "Kettlebell Farmer's Carry",
      aliases: ["kettlebell farmer's walk"],
      implement: 'kettlebell',
      primaryMuscles: ['abs', 'forearms', 'traps'],
      secondaryMuscles: ['obliques'],
      steps: ['Stand tall with a heavy kettlebell in each hand at your sides.', WALK, SET_DOWN],
    },
    {
      name: 'Dumbbell Suitcase Carry',
      aliases: ['suitcase carry', 'suitcase walk', "one-arm farmer's carry"],
      implement: 'dumbbell',
      isOneSided: true,
      steps: ['Stand tall with a dumbbell in one hand at your side.', WALK, SWITCH],
    },
    {
      name: 'Kettlebell Suitcase Carry',
      implement: 'kettlebell',
      isOneSided: true,
      steps: ['Stand tall with a kettlebell in one hand at your side.', WALK, SWITCH],
    },
    {
      name: 'Kettlebell Front Rack Carry',
      aliases: ['rack carry', 'front rack carry'],
      implement: 'kettlebell',
      level: 2,
      primaryMuscles: ['abs', 'obliques'],
      secondaryMuscles: ['upperBack', 'frontDelts'],
      loads: ['elbow', 'lowBack', 'wrist'],
      steps: [
        'Hold two kettlebells at your shoulders, resting on your forearms, with your elbows tucked.',
        WALK,
        SET_DOWN,
      ],
    },
    {
      name: 'Dumbbell Overhead Carry',
      aliases: ['overhead carry', "waiter's walk", 'waiter carry'],
      implement: 'dumbbell',
      isOneSided: true,
      level: 2,
      primaryMuscles: ['obliques', 'frontDelts'],
      loads: ['shoulder', 'lowBack', 'neck'],
      traits: ['travels', 'overhead'],
      steps: ['Press one dumbbell overhead and hold it there with your arm straight.', WALK, SWITCH],
    },
    {
      name: 'Dumbbell Suitcase March',
      aliases: ['suitcase march'],
      implement: 'dumbbell',
      isOneSided: true,
      traits: ['unsteady'],
      secondaryMuscles: ['abs', 'hipFlexors'],
      steps: [
        'Stand tall with a dumbbell in one hand at your side.',
        'March slowly on the spot, lifting each knee to hip height without leaning.',
        SWITCH,
      ],
    },
  ],
};
