import type { FamilySource } from '../../family';
import { terminalKneeExtension } from '../../motions/legs/knees';
import { SWITCH_SIDES } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Terminal knee extension',
  summary:
    'Standing, you straighten a slightly bent knee against a band that pulls it forward. It trains the last few degrees of straightening with little stress on the joint.',
  feel: 'In the front of your thigh, just above the knee.',
  cues: ['Press your heel down and tighten your thigh.', 'Keep your hips still.', 'Straighten smoothly.'],
  breathing: 'Breathe out as you straighten and in as you bend.',
  faults: [
    {
      sign: 'Your hips move back instead of your knee.',
      fix: 'Stay tall with your hands on your hips, and move only at the knee.',
      words: ['hips move', 'lean', "can't feel quad"],
    },
    {
      sign: 'Your knee snaps back.',
      fix: 'Slow down and stop at straight. Use a lighter band if you need to.',
      words: ['hyperextend', 'lock', 'knee hurts'],
    },
    {
      sign: 'The band digs in or slides.',
      fix: 'Use a wide band just above the crease of your knee, over clothing or a towel.',
      words: ['band hurts', 'band slips', 'pinch'],
    },
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'legExtension',
    primaryMuscles: ['quads'],
    position: 'standing',
    loads: [],
    isOneSided: true,
    implement: 'band',
  },
  variants: [
    {
      name: 'Band Terminal Knee Extension',
      aliases: ['tke', 'terminal knee extension'],
      steps: [
        'Anchor a band at knee height, loop it behind one knee and face the anchor.',
        'Step back until the band pulls that knee into a slight bend.',
        'Press your heel down and straighten the knee fully.',
        'Let it bend again slowly.',
        SWITCH_SIDES,
      ],
      motion: terminalKneeExtension,
    },
  ],
};
