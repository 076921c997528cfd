import { HIPS_SAG, WRISTS_ACHE } from '../../advice/core';
import { BREATHE_MOVING } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Inchworm',
  summary:
    'You fold forward, walk your hands out to a plank and walk them back, warming up your hamstrings, shoulders and trunk together.',
  feel: 'You should feel a stretch down the backs of your legs, and your abs and shoulders working in the plank.',
  cues: [
    'Take small steps with your hands.',
    'Keep your legs as straight as is comfortable.',
    'Brace in the plank.',
  ],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'You cannot reach the floor.',
      fix: 'Bend your knees as much as you need.',
      words: ['cannot touch floor', 'tight hamstrings'],
    },
    HIPS_SAG,
    WRISTS_ACHE,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hamstrings', 'abs'],
    secondaryMuscles: ['frontDelts', 'calves'],
    position: 'plank',
    loads: ['wrist', 'shoulder', 'lowBack'],
    traits: ['roundsSpine', 'deepHipBend'],
  },
  variants: [
    {
      name: 'Inchworm',
      aliases: ['walkout', 'plank walkout', 'hand walkout'],
      steps: [
        'Stand tall, fold forward and put your hands on the floor.',
        'Walk your hands out to a high plank.',
        'Walk them back to your feet and stand up.',
      ],
    },
  ],
};
