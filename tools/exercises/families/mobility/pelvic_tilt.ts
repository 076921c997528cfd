import { LIE_KNEES_BENT } from '../../wording/core';
import { RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { reps, SHOULDERS_DOWN } from '../../motions/floorWork';
import { ARMS_CROSSED, merge, SUPINE_KNEES_BENT } from '../../poses';

export const family: FamilySource = {
  name: 'Pelvic tilt',
  summary:
    'A small rock of your pelvis that flattens and releases your lower back while the floor supports you.',
  feel: 'You should feel your lower abs tighten and your lower back move gently.',
  cues: ['Flatten your back into the floor.', 'Keep your hips down.', 'Keep it small and smooth.'],
  breathing: 'Breathe out as you flatten and in as you release.',
  faults: [
    {
      sign: 'Your hips lift into a bridge.',
      fix: 'Leave your seat on the floor and only roll your pelvis.',
      words: ['hips lift', 'bridge'],
    },
    {
      sign: 'You push with your legs.',
      fix: 'Relax your feet and draw your belt buckle toward your ribs with your abs.',
      words: ['legs working', 'not feeling abs'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['lowerBack', 'abs'],
    secondaryMuscles: ['obliques'],
    position: 'supine',
    loads: [],
  },
  variants: [
    {
      name: 'Pelvic Tilt',
      aliases: ['posterior pelvic tilt', 'pelvic rock'],
      steps: [
        LIE_KNEES_BENT,
        'Tighten your stomach and roll your pelvis back until your lower back presses down.',
        'Release until a small gap returns under your back.',
      ],
      motion: reps(
        merge(SUPINE_KNEES_BENT, SHOULDERS_DOWN, ARMS_CROSSED),
        [
          { bend: -50, curl: 12, y: 9.2 },
          { bend: 24, curl: -4, y: 10.8 },
        ],
        [90, 0],
        { tempo: 'even', seconds: 3, closeUp: 'trunk' },
      ),
    },
  ],
};
