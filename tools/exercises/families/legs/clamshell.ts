import type { FamilySource } from '../../family';
import { clamshell } from '../../motions/legs/hips';
import { THIGH_BAND, withProps } from '../../motions/legs/shared';
import { LEG_SWINGS, LOOP_ABOVE_KNEES, SWITCH_SIDES } from '../../wording/legs';

const ON_SIDE = 'Lie on your side with your head on your arm, your knees bent and your feet stacked.';
const OPEN = 'Keeping your feet together, lift your top knee as far as your hips stay still.';
const CLOSE = 'Pause, then lower it slowly.';

export const family: FamilySource = {
  name: 'Clamshell',
  summary:
    'Lying on your side with bent knees, you open the top knee while your feet stay together. It works the muscles that turn your thigh outward.',
  feel: 'Deep in the side and back of your top hip.',
  cues: ['Open your knee without rolling your hips back.', 'Keep your heels together.', 'Close slowly.'],
  breathing: 'Breathe out as you open and in as you close.',
  faults: [
    {
      sign: 'Your top hip rolls backward.',
      fix: 'Open less far, or lie with your back against a wall.',
      words: ['hips roll', 'rock back', 'twist'],
    },
    {
      sign: 'You feel it in the front of your hip or thigh.',
      fix: 'Tip your top hip slightly forward and press your heels together.',
      words: ['hip flexor', "can't feel glutes", 'feel it in my thigh'],
    },
    LEG_SWINGS,
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'hipAbduction',
    primaryMuscles: ['abductors', 'glutes'],
    position: 'sideLying',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Clamshell',
      aliases: ['clam', 'side-lying clam'],
      staple: 3,
      steps: [ON_SIDE, OPEN, CLOSE, SWITCH_SIDES],
      harder: ['Band Clamshell', 'Side-Lying Leg Raise'],
      substitutes: ['Side-Lying Leg Raise', 'Fire Hydrant'],
      motion: clamshell,
    },
    {
      name: 'Band Clamshell',
      aliases: ['banded clamshell', 'banded clam', 'mini-band clamshell'],
      implement: 'band',
      steps: [LOOP_ABOVE_KNEES, ON_SIDE, OPEN, CLOSE, SWITCH_SIDES],
      motion: withProps(clamshell, THIGH_BAND),
    },
  ],
};
