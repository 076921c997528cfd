import { RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { alternating } from '../../motions/floorWork';
import { type Key } from '../../poses';

const LEANING_BACK: Key = {
  y: 8.8,
  z: 0,
  pitch: -32,
  bend: 14,
  neck: 14,
  legs: { ankle: [32, 9, 52], pole: [0.1, 1, 0], point: 28 },
  arms: { hand: 'flat', to: [30, 0, -30], fingers: [1, 0, -0.2], pole: [0.2, 0, -1] },
};

export const family: FamilySource = {
  name: 'Hip switch',
  summary:
    'You sit with bent knees and drop them from side to side, turning one hip in while the other turns out.',
  feel: 'You should feel movement deep in both hips, and nothing in your knees.',
  cues: ['Keep your chest up.', 'Let your feet roll on their edges.', 'Lower your knees slowly.'],
  breathing: 'Breathe out as your knees lower.',
  faults: [
    {
      sign: 'Your knees do not reach the floor.',
      fix: 'Lean back on your hands more and let them stop where they stop.',
      words: ['knees high', 'stiff hips', 'falling backward'],
    },
    {
      sign: 'Your knee or groin pinches.',
      fix: 'Widen your feet and use a smaller range.',
      words: ['knee hurts', 'hip pinch'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['glutes', 'adductors'],
    secondaryMuscles: ['abductors'],
    position: 'floorSeated',
    loads: ['hip', 'knee', 'wrist'],
    traits: ['deepHipBend'],
    isOneSided: true,
  },
  variants: [
    {
      name: '90/90 Hip Switch',
      aliases: ['90/90', 'shin box', 'hip switch', 'seated windshield wiper'],
      steps: [
        'Sit with your knees bent, your feet wide and your hands on the floor behind you.',
        'Lower both knees to one side.',
        'Lift them and lower them to the other side.',
      ],
      motion: alternating(
        LEANING_BACK,
        [
          {},
          {
            y: 10,
            yaw: 16,
            spin: 12,
            twist: -18,
            legs: { ankle: [32, 7, 52] },
            legL: { pole: [1, 0.12, 0] },
            legR: { pole: [-1, 0.16, 0] },
          },
        ],
        [6, 30],
        { seconds: 5.2 },
      ),
    },
  ],
};
