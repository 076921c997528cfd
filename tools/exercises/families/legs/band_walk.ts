import type { FamilySource } from '../../family';
import { lateralBandWalk, monsterWalk } from '../../motions/legs/hips';
import { LOOP_ABOVE_KNEES, LOOP_AT_ANKLES } from '../../wording/legs';

const CROUCH = 'Stand hip-width apart and sink into a shallow squat.';

export const family: FamilySource = {
  name: 'Band walk',
  summary:
    'You take short steps in a shallow squat with a loop band around your legs. Your outer hips work the whole time to keep your knees apart.',
  feel: 'A building burn on the sides of both hips.',
  cues: ['Stay low and keep the band taut.', 'Point your toes forward.', 'Keep your shoulders level.'],
  breathing: 'Breathe steadily as you step.',
  faults: [
    {
      sign: 'The band pulls your knees in.',
      fix: 'Use a lighter band or move it higher up your legs, and keep your knees over your feet.',
      words: ['knees cave', 'valgus', 'knees hurt'],
    },
    {
      sign: 'You rock from side to side.',
      fix: 'Take smaller steps and keep your head at one height.',
      words: ['waddle', 'sway', 'lean'],
    },
    {
      sign: 'Your feet snap together or drag.',
      fix: 'Lift each foot and put it down slowly, never closer than hip-width.',
      words: ['band goes slack', 'drag', 'shuffle'],
    },
  ],
  tips: [{ topic: 'setup', text: 'A band above your knees is easiest; at your ankles it is harder.' }],
  tags: {
    category: 'legs',
    pattern: 'hipAbduction',
    primaryMuscles: ['abductors', 'glutes'],
    secondaryMuscles: ['quads'],
    position: 'standing',
    loads: [],
    isOneSided: true,
    implement: 'band',
    traits: ['travels'],
  },
  variants: [
    {
      name: 'Band Lateral Walk',
      aliases: ['lateral band walk', 'band walk', 'band side step', 'banded crab walk'],
      staple: 3,
      steps: [
        LOOP_ABOVE_KNEES,
        CROUCH,
        'Step sideways with one foot, then follow with the other, keeping the band taut.',
        'Take the same number of steps back the other way.',
      ],
      easier: ['Standing Side Leg Raise'],
      harder: ['Band Monster Walk'],
      substitutes: ['Band Standing Hip Abduction', 'Band Clamshell', 'Side-Lying Leg Raise'],
      motion: lateralBandWalk,
    },
    {
      name: 'Band Monster Walk',
      aliases: ['monster walk'],
      steps: [
        LOOP_AT_ANKLES,
        CROUCH,
        'Walk forward in short, wide steps, keeping the band taut.',
        'Walk backward the same way.',
      ],
      motion: monsterWalk,
    },
  ],
};
