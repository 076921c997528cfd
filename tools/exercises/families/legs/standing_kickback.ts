import type { FamilySource } from '../../family';
import { standingKickback } from '../../motions/legs/hips';
import { ANKLE_BAND, withProps } from '../../motions/legs/shared';
import { BEHIND_CHAIR, KICK_ARCHES_BACK, LEG_SWINGS, LOOP_AT_ANKLES, SWITCH_SIDES } from '../../wording/legs';

const KICK = 'Keeping the knee straight, move one leg back without arching your back.';
const RETURN = 'Pause, then bring it back slowly.';

export const family: FamilySource = {
  name: 'Standing kickback',
  summary:
    'Standing with support, you move one straight leg behind you. It works your glutes without getting down on the floor or bending your knees.',
  feel: 'In the glute of the moving leg. The standing hip works to keep you level.',
  cues: [
    'Squeeze your glute to move the leg back, and stay tall.',
    'Keep your toes pointing forward.',
    'Keep the movement small.',
  ],
  breathing: 'Breathe out as the leg goes back and in as it returns.',
  faults: [
    KICK_ARCHES_BACK,
    LEG_SWINGS,
    {
      sign: 'You tip forward to get the leg higher.',
      fix: 'Keep your chest up. Your foot needs to travel only a foot or so.',
      words: ['lean forward', 'bend over'],
    },
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'kickback',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings'],
    position: 'standing',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Glute Kickback',
      aliases: ['standing hip extension', 'standing kickback', 'back leg raise', 'standing rear leg lift'],
      staple: 3,
      steps: [BEHIND_CHAIR, KICK, RETURN, SWITCH_SIDES],
      harder: ['Band Standing Glute Kickback', 'Donkey Kick'],
      substitutes: ['Donkey Kick', 'Glute Bridge'],
      motion: standingKickback,
    },
    {
      name: 'Band Standing Glute Kickback',
      aliases: ['band glute kickback', 'banded kickback', 'band hip extension'],
      implement: 'band',
      staple: 3,
      steps: [LOOP_AT_ANKLES, BEHIND_CHAIR, KICK, RETURN, SWITCH_SIDES],
      easier: ['Standing Glute Kickback'],
      substitutes: ['Band Donkey Kick', 'Standing Glute Kickback'],
      motion: withProps(standingKickback, ANKLE_BAND),
    },
  ],
};
