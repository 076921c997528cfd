import {
  BALANCE_GOES,
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  RIBS_FLARE,
} from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Quad stretch',
  summary: 'A held stretch that draws your heel toward your buttock to lengthen the front of your thigh.',
  feel: 'You should feel it along the front of your thigh, and not inside the knee.',
  cues: ['Keep your knees close together.', 'Tuck your tailbone.', 'Draw the heel in gently.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You cannot reach your foot, or the knee hurts.',
      fix: 'Loop a strap or towel around your ankle and bend the knee less.',
      words: ['cannot reach', 'knee hurts', 'hamstring cramp'],
    },
    {
      sign: 'Your knee drifts forward or out.',
      fix: 'Keep the thigh in line with your trunk and beside the other one.',
      words: ['knee flares', 'feel nothing'],
    },
    RIBS_FLARE,
    BALANCE_GOES,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['hipFlexors'],
    position: 'standing',
    loads: ['knee'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Quad Stretch',
      aliases: ['quad stretch', 'thigh stretch', 'quadriceps stretch'],
      staple: 3,
      steps: [
        'Stand with one hand on a wall.',
        'Bend the opposite knee and hold that ankle behind you.',
        'Point the knee at the floor and draw the heel in.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Side-Lying Quad Stretch',
      aliases: ['lying quad stretch'],
      position: 'sideLying',
      steps: [
        'Lie on your side with your head on your lower arm.',
        'Bend your top knee, hold that ankle and draw it behind you.',
        HOLD_AND_SWITCH,
      ],
    },
    {
      name: 'Prone Strap Quad Stretch',
      aliases: ['prone quad stretch', 'strap quad stretch'],
      position: 'prone',
      implement: 'strap',
      steps: [
        'Loop a strap around one ankle and lie face down, holding the end over that shoulder.',
        'Pull the heel toward your buttock, keeping your hips down.',
        HOLD_AND_SWITCH,
      ],
    },
  ],
};
