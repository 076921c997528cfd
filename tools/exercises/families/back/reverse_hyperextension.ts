import type { FamilySource } from '../../family';
import { reverseHyperextension } from '../../motions/backRaises';

export const family: FamilySource = {
  name: 'Reverse hyperextension',
  summary:
    'Your trunk lies still on a bench while your legs lift behind you. It works the lower back and glutes with no load pressing down on the spine.',
  feel: 'You should feel your glutes, hamstrings and the muscles beside your lower spine.',
  cues: [
    'Lift with your glutes until your legs are level.',
    'Keep your chest on the bench.',
    'Lower without swinging.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    {
      sign: 'Your lower back pinches at the top.',
      fix: 'Stop when your legs are in line with your trunk.',
      words: ['overarching', 'back hurts', 'too high'],
    },
    {
      sign: 'Your legs swing.',
      fix: 'Pause at the top and take two seconds to lower.',
      words: ['momentum', 'kicking'],
    },
    {
      sign: 'The bench digs in or tips.',
      fix: 'Pad the edge with a towel, keep your hip bones on the pad, and use a heavy, stable bench.',
      words: ['hips hurt', 'sliding', 'unstable'],
    },
  ],
  tips: [],
  tags: {
    category: 'back',
    pattern: 'backExtension',
    primaryMuscles: ['lowerBack', 'glutes'],
    secondaryMuscles: ['hamstrings'],
    position: 'benchProne',
    loads: ['lowBack'],
    needsBench: true,
    level: 2,
  },
  variants: [
    {
      name: 'Bench Reverse Hyperextension',
      aliases: ['reverse hyper', 'reverse back extension'],
      steps: [
        'Lie face down on a flat bench with your hips at its end, and hold its sides.',
        'Start with your knees bent below the edge.',
        'Lift and straighten your legs until they are in line with your trunk.',
        'Lower them slowly.',
      ],
      motion: reverseHyperextension(),
    },
  ],
};
