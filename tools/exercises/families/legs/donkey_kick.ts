import type { FamilySource } from '../../family';
import { donkeyKick, forearmDonkeyKick, straightDonkeyKick } from '../../motions/legs/hips';
import { THIGH_BAND, withProps } from '../../motions/legs/shared';
import {
  ALL_FOURS_ACHE,
  KICK_ARCHES_BACK,
  LEG_SWINGS,
  LOOP_ABOVE_KNEES,
  ON_ALL_FOURS,
  SWITCH_SIDES,
} from '../../wording/legs';

const KICK =
  'Keeping the knee bent, press one heel toward the ceiling until your thigh is in line with your trunk.';
const RETURN = 'Lower the knee slowly without resting it.';

export const family: FamilySource = {
  name: 'Donkey kick',
  summary:
    'From your hands or forearms and knees, you lift one leg behind you. It works one glute at a time with little load on your spine.',
  feel: 'In the glute of the lifting leg, not your lower back.',
  cues: [
    'Lift with your glute and keep your back still.',
    'Keep both hip bones facing the floor.',
    'Pause at the top.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    KICK_ARCHES_BACK,
    {
      sign: 'Your hips roll to one side.',
      fix: 'Press evenly through both arms and keep the lifting knee pointing down.',
      words: ['hips twist', 'lean', 'hip opens'],
    },
    LEG_SWINGS,
    ALL_FOURS_ACHE,
  ],
  tips: [{ topic: 'range', text: 'Lift until your thigh is in line with your trunk.' }],
  tags: {
    category: 'legs',
    pattern: 'kickback',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings'],
    position: 'allFours',
    loads: ['wrist'],
    traits: ['kneels'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Donkey Kick',
      aliases: ['glute kickback', 'quadruped hip extension', 'bent-knee kickback'],
      staple: 3,
      steps: [ON_ALL_FOURS, KICK, RETURN, SWITCH_SIDES],
      easier: ['Standing Glute Kickback'],
      harder: ['Band Donkey Kick', 'Single-Leg Glute Bridge'],
      substitutes: ['Standing Glute Kickback', 'Forearm Donkey Kick', 'Glute Bridge'],
      motion: donkeyKick(),
    },
    {
      name: 'Forearm Donkey Kick',
      aliases: ['elbow donkey kick'],
      loads: [],
      steps: ['Rest on your forearms and knees, elbows under your shoulders.', KICK, RETURN, SWITCH_SIDES],
      motion: forearmDonkeyKick,
    },
    {
      name: 'Straight-Leg Donkey Kick',
      aliases: ['straight-leg kickback', 'quadruped leg lift'],
      steps: [
        ON_ALL_FOURS,
        'Straighten one leg behind you with your toes near the floor.',
        'Lift it until it is in line with your trunk, then lower it slowly.',
        SWITCH_SIDES,
      ],
      motion: straightDonkeyKick,
    },
    {
      name: 'Band Donkey Kick',
      aliases: ['banded donkey kick', 'mini-band donkey kick'],
      implement: 'band',
      steps: [LOOP_ABOVE_KNEES, ON_ALL_FOURS, KICK, RETURN, SWITCH_SIDES],
      motion: withProps(donkeyKick(-76), THIGH_BAND),
    },
  ],
};
