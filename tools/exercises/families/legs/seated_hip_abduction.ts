import type { FamilySource } from '../../family';
import { seatedAbduction } from '../../motions/legs/hips';
import { LOOP_ABOVE_KNEES, SIT_TALL } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Seated hip abduction',
  summary:
    'Sitting down, you press your knees apart against a loop band. It works your outer hips with no demand on balance.',
  feel: 'On the sides of your hips and your upper glutes.',
  cues: ['Press your knees apart and return slowly.', 'Keep your feet planted.', 'Sit tall.'],
  breathing: 'Breathe out as you open and in as you close.',
  faults: [
    {
      sign: 'The band snaps your knees together.',
      fix: 'Take three seconds to return, and stop before it goes slack.',
      words: ['too fast', 'snaps back'],
    },
    {
      sign: 'You rock your trunk.',
      fix: 'Hold the seat and use a lighter band.',
      words: ['lean', 'momentum', 'lower back'],
    },
    {
      sign: 'The band rolls or pinches.',
      fix: 'Lay it flat over clothing, a little above your knees.',
      words: ['band rolls', 'band hurts'],
    },
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'hipAbduction',
    primaryMuscles: ['abductors', 'glutes'],
    position: 'seated',
    loads: [],
    implement: 'band',
  },
  variants: [
    {
      name: 'Band Seated Hip Abduction',
      aliases: ['seated hip abduction', 'seated abduction', 'seated clamshell'],
      steps: [
        SIT_TALL,
        LOOP_ABOVE_KNEES,
        'Press your knees apart as far as you can with your feet planted.',
        'Pause, then bring them back slowly.',
      ],
      motion: seatedAbduction,
    },
  ],
};
