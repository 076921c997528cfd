import { BREATHE_BRACED } from '../../wording/core';
import type { FamilySource } from '../../family';
import { FEET_CLOSE, OVER_RIGHT_FOOT } from '../../motions/floorWork';
import {
  AT_SIDES,
  CARRIES,
  KETTLEBELL_RACK,
  type Key,
  merge,
  mirror,
  type Motion,
  type Prop,
} from '../../poses';

const WALK = 'Walk with short, even steps, keeping your shoulders level.';
const SET_DOWN = 'Bend your hips and knees to set the load down.';
const SWITCH = 'Set it down halfway through the time and switch hands.';

const STEP_LENGTH = 55;
const LOADED_SIDE: Motion['tint'] = { forearms: 'L', frontDelts: 'L', traps: 'L' };
/** One step with the left foot, starting `along` the path. */
const step = (along: number): Key[] => [
  {
    y: 94,
    z: along,
    legL: { at: [10, 0, along + 30], heel: -14 },
    legR: { at: [10, 0, along - 25], heel: 14 },
  },
  { y: 95, z: along + 12, legL: { at: [10, 0, along + 30] }, legR: { at: [10, 0, along - 25], heel: 48 } },
  { y: 96.6, z: along + 33, legL: { at: [10, 0, along + 30] }, legR: { at: [10, 6, along + 28], heel: 14 } },
];
// Both steps are written out, since `alternate` would swap a one-sided load as well.
const walk = (arms: Key, prop: Prop, view: Motion['view'] = [48, 8]): Motion => ({
  base: arms,
  keys: [...step(0), ...step(STEP_LENGTH).map(mirror)],
  times: [0, 0.11, 0.3, 0.5, 0.61, 0.8],
  travel: [0, 2 * STEP_LENGTH],
  seconds: 1.4,
  dynamic: true,
  props: [prop],
  view,
  peak: 0,
  tint: 'sides' in prop ? LOADED_SIDE : undefined,
});
const SUITCASE: Key = { armL: { ...AT_SIDES.arms, raise: 15 }, armR: { raise: 18 } };
const KNEE_UP = merge(OVER_RIGHT_FOOT, { legL: { hip: 88, knee: 92, point: 10 } });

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
      motion: walk(AT_SIDES, { kind: 'dumbbell' }),
    },
    {
      name: "Kettlebell Farmer's Carry",
      aliases: ["kettlebell farmer's walk"],
      implement: 'kettlebell',
      primaryMuscles: ['abs', 'forearms', 'traps'],
      secondaryMuscles: ['obliques'],
      steps: ['Stand tall with a heavy kettlebell in each hand at your sides.', WALK, SET_DOWN],
      motion: walk(CARRIES.kettlebells.key, { kind: 'kettlebell' }),
    },
    {
      name: 'Dumbbell Suitcase Carry',
      aliases: ['suitcase carry', 'suitcase walk', "one-arm farmer's carry"],
      implement: 'dumbbell',
      isOneSided: true,
      steps: ['Stand tall with a dumbbell in one hand at your side.', WALK, SWITCH],
      motion: walk(SUITCASE, { kind: 'dumbbell', sides: 'L' }, [36, 8]),
    },
    {
      name: 'Kettlebell Suitcase Carry',
      implement: 'kettlebell',
      isOneSided: true,
      steps: ['Stand tall with a kettlebell in one hand at your side.', WALK, SWITCH],
      motion: walk(SUITCASE, { kind: 'kettlebell', sides: 'L' }, [36, 8]),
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
      motion: walk(KETTLEBELL_RACK, { kind: 'kettlebell' }),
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
      motion: walk(
        { armL: { hand: 'fist', raise: 176, plane: 40, elbow: 4, turn: 20 }, armR: { raise: 18 } },
        { kind: 'dumbbell', sides: 'L' },
        [36, 6],
      ),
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
      motion: {
        base: merge(FEET_CLOSE, SUITCASE),
        keys: [{}, KNEE_UP, {}, mirror(KNEE_UP)],
        seconds: 3.2,
        tint: LOADED_SIDE,
        props: [{ kind: 'dumbbell', sides: 'L' }],
        view: [42, 8],
      },
    },
  ],
};
