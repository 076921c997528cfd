import type { FamilySource } from '../../family';
import { bearCrawl, crabWalk } from '../../motions/cardio/floorDrills';
import { WRISTS_HURT } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Crawl',
  summary:
    'Traveling on hands and feet with the hips off the floor, moving the opposite hand and foot together.',
  feel: 'In your shoulders, stomach, thighs and breathing.',
  cues: ['Move the opposite hand and foot together.', 'Take small steps.', 'Keep your hips steady.'],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [
    {
      sign: 'Your hips sway from side to side.',
      fix: 'Shorten your steps and brace your stomach.',
      words: ['rocking', 'waddling', 'hips high'],
    },
    WRISTS_HURT,
    {
      sign: 'Your hands and feet get out of step.',
      fix: 'Go one slow step at a time until the pattern feels natural.',
      words: ['coordination', 'same side', 'confusing'],
    },
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'allFours',
    primaryMuscles: ['frontDelts', 'quads'],
    secondaryMuscles: ['abs', 'triceps'],
    loads: ['wrist', 'shoulder', 'knee'],
    impact: 'low',
    level: 2,
    traits: ['travels'],
  },
  variants: [
    {
      name: 'Bear Crawl',
      aliases: ['bear walk'],
      steps: [
        'Start on all fours and lift your knees just off the floor.',
        'Step one hand and the opposite foot forward.',
        'Keep crawling with a flat back and low knees.',
      ],
      motion: bearCrawl,
    },
    {
      name: 'Crab Walk',
      aliases: ['crab crawl'],
      staple: 1,
      primaryMuscles: ['triceps', 'glutes'],
      secondaryMuscles: ['hamstrings', 'rearDelts'],
      position: 'floorSeated',
      steps: [
        'Sit with your feet flat and your hands behind you, and lift your hips.',
        'Step one foot and the opposite hand forward.',
        'Keep walking with your hips off the floor.',
      ],
      motion: crabWalk,
    },
  ],
};
