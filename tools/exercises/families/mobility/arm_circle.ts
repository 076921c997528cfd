import { SIT_ON_CHAIR, STAND_TALL } from '../../wording/core';
import { BREATHE_MOVING, RANGE_FORCED, RIBS_FLARE } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { circleKeys } from '../../motions/floorWork';
import { merge, ON_CHAIR } from '../../poses';

export const family: FamilySource = {
  name: 'Arm circle',
  summary: 'You circle your arms or shoulders to warm up the shoulder joints before upper-body work.',
  feel: 'You should feel warmth and easy movement around your shoulders.',
  cues: ['Draw smooth circles.', 'Keep your trunk still.', 'Go both ways.'],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'Your shoulder pinches or clicks.',
      fix: 'Painless clicks are common. If it pinches, make the circles smaller and lower.',
      words: ['pinch', 'clicking', 'popping', 'shoulder hurts'],
    },
    RIBS_FLARE,
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['sideDelts', 'frontDelts', 'rearDelts'],
    secondaryMuscles: ['traps'],
    position: 'standing',
    loads: [],
    isTimed: true,
  },
  variants: [
    {
      name: 'Arm Circle',
      aliases: ['small arm circle'],
      staple: 3,
      steps: [
        'Stand tall with your arms straight out to the sides at shoulder height.',
        'Draw circles about the size of a dinner plate.',
        'Reverse direction halfway through.',
      ],
      motion: {
        base: { arms: { hand: 'open', elbow: 4, turn: 10 } },
        keys: circleKeys((cosine, sine) => ({ arms: { raise: 88 + 14 * sine, plane: 86 - 14 * cosine } })),
        seconds: 1.1,
        view: [34, 8],
      },
    },
    {
      name: 'Big Arm Circle',
      aliases: ['large arm circle', 'arm windmill'],
      loads: ['shoulder'],
      steps: [
        STAND_TALL,
        'Sweep both straight arms forward, overhead, out and down in the biggest circle that is comfortable.',
        'Reverse direction halfway through.',
      ],
      motion: {
        base: { arms: { hand: 'open', elbow: 6 } },
        keys: [
          { arms: { raise: 16, plane: 65 } },
          { arms: { raise: 90, plane: 12 } },
          { arms: { raise: 166, plane: 45, roll: 40 } },
          { arms: { raise: 95, plane: 110, roll: 55 } },
        ],
        seconds: 2.4,
        dynamic: true,
        view: [40, 6],
      },
    },
    {
      name: 'Shoulder Roll',
      aliases: ['shoulder circle'],
      primaryMuscles: ['traps', 'upperBack'],
      secondaryMuscles: [],
      steps: [
        'Stand tall with your arms hanging loose.',
        'Roll your shoulders forward, up, back and down.',
        'Reverse direction halfway through.',
      ],
      motion: {
        keys: circleKeys((cosine, sine) => ({
          shrug: 14 + 21 * sine,
          protract: 24 * cosine,
          curl: 6 * cosine,
          neck: -6 * cosine,
        })),
        seconds: 2.2,
        view: [146, 8],
        peak: 2,
        closeUp: 'upper',
      },
    },
    {
      name: 'Chair Elbow Circle',
      aliases: ['elbow circle', 'seated shoulder circle'],
      position: 'seated',
      steps: [
        SIT_ON_CHAIR,
        'Rest your fingertips on your shoulders.',
        'Draw big circles with your elbows, reversing halfway through.',
      ],
      motion: {
        base: merge(ON_CHAIR, { arms: { elbow: 151, wrist: -72, turn: -70 } }),
        keys: circleKeys((cosine, sine) => ({
          arms: { raise: 80 + 46 * sine, plane: 55 - 44 * cosine, roll: 48 - 38 * cosine },
        })),
        seconds: 2.6,
        view: [28, 8],
        props: [{ kind: 'chair' }],
        peak: 3,
      },
    },
  ],
};
