import { HOLD_AND_RELEASE, HOLD_TIME, SHOULDERS_CREEP_UP, STRETCH_HURTS } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';

export const family: FamilySource = {
  name: 'Upper back stretch',
  summary: 'You reach forward and round your upper back to spread your shoulder blades apart.',
  feel: 'You should feel it between your shoulder blades.',
  cues: ['Reach your hands away.', 'Let your upper back round.', 'Drop your chin a little.'],
  breathing: 'Breathe slowly into the space between your shoulder blades.',
  faults: [
    {
      sign: 'You lean forward from your hips.',
      fix: 'Keep your hips under you and draw your breastbone back as your hands reach.',
      words: ['leaning', 'feel nothing'],
    },
    SHOULDERS_CREEP_UP,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['upperBack'],
    secondaryMuscles: ['rearDelts', 'traps'],
    position: 'standing',
    loads: [],
    isTimed: true,
  },
  variants: [
    {
      name: 'Standing Upper Back Stretch',
      aliases: ['upper back stretch', 'rhomboid stretch'],
      staple: 3,
      steps: [
        'Stand with soft knees and bring your hands together in front of your chest.',
        'Push them forward and round your upper back.',
        HOLD_AND_RELEASE,
      ],
      motion: easedHold(
        { y: 95, arms: { hand: 'fist', from: 'sternum', pole: [1, -0.5, 0], turn: 20 } },
        [
          { arms: { to: [3.5, 4, 22] } },
          { pitch: -8, bend: 14, curl: 24, neck: 22, protract: 18, arms: { to: [3.5, 36, 46] } },
        ],
        [116, 10],
      ),
    },
  ],
};
