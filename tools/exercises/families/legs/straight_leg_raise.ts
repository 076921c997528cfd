import type { FamilySource } from '../../family';
import { frontLegRaise, seatedStraightLegRaise, straightLegRaise } from '../../motions/legs/knees';
import { LEG_SWINGS, SWITCH_SIDES } from '../../wording/legs';

const LOWER = 'Pause, then lower it slowly.';

export const family: FamilySource = {
  name: 'Straight-leg raise',
  summary:
    'You lock one knee straight and lift the whole leg from the hip. Your thigh works while the knee does not move, so sore knees usually tolerate it well.',
  feel: 'In the front of your thigh and hip, not your lower back.',
  cues: [
    'Tighten your thigh first, then lift the straight leg.',
    'Pull your toes toward you.',
    'Lower slowly.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    {
      sign: 'Your knee bends as you lift.',
      fix: 'Tighten your thigh fully before each rep, and lift less high.',
      words: ['knee bends', "can't keep leg straight", 'lag'],
    },
    {
      sign: 'Your back arches or slumps.',
      fix: 'Brace your stomach gently and lift only as far as your trunk can stay still.',
      words: ['lower back hurts', 'back arches', 'lean back'],
    },
    LEG_SWINGS,
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'legExtension',
    primaryMuscles: ['quads', 'hipFlexors'],
    position: 'supine',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Straight-Leg Raise',
      aliases: ['slr', 'supine straight-leg raise', 'lying single-leg raise'],
      staple: 3,
      steps: [
        'Lie on your back with one knee bent and the other leg straight.',
        'Tighten the straight thigh and lift that leg to the height of the other knee.',
        LOWER,
        SWITCH_SIDES,
      ],
      easier: ['Seated Leg Extension'],
      harder: ['Seated Straight-Leg Raise', 'Wall Mini Squat'],
      substitutes: ['Seated Leg Extension', 'Standing Front Leg Raise'],
      motion: straightLegRaise,
    },
    {
      name: 'Seated Straight-Leg Raise',
      aliases: ['chair straight-leg raise'],
      position: 'seated',
      loads: ['hip'],
      steps: [
        'Sit near the front of a sturdy chair, holding the seat, with one leg straight and its heel on the floor.',
        'Tighten that thigh and lift the leg until it is nearly level.',
        LOWER,
        SWITCH_SIDES,
      ],
      motion: seatedStraightLegRaise,
    },
    {
      name: 'Standing Front Leg Raise',
      aliases: ['standing straight-leg raise', 'standing hip flexion', 'forward leg raise'],
      position: 'standing',
      steps: [
        'Stand beside a sturdy chair with one hand on its back.',
        'Lift one straight leg in front of you without leaning back.',
        LOWER,
        SWITCH_SIDES,
      ],
      motion: frontLegRaise,
    },
  ],
};
