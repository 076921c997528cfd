import type { FamilySource } from '../../family';
import { powerWalking, treadmillWalking, walking } from '../../motions/cardio/gait';
import { SHINS_ACHE, SLUMPS } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Walking',
  summary:
    'Covering ground with one foot always down. It is the gentlest way to build stamina, and it counts as exercise once the pace is brisk.',
  feel: 'As warmth in your legs and slightly quicker breathing.',
  cues: ['Walk tall and look ahead.', 'Roll from heel to toe.', 'Let your arms swing.'],
  breathing: 'Breathe naturally. At a brisk pace you can talk but not sing.',
  faults: [
    SLUMPS,
    {
      sign: 'You reach for longer steps to go faster.',
      fix: 'Take quicker steps instead, and push off with your back foot.',
      words: ['overstriding', 'hips hurt', 'long stride'],
    },
    SHINS_ACHE,
    {
      sign: 'It feels too easy to count.',
      fix: 'Speed up until talking takes a little effort, or add a hill.',
      words: ['too easy', 'not sweating', 'heart rate'],
    },
  ],
  tips: [
    { topic: 'tempo', text: 'Start and finish with a few easy minutes, and keep a brisk pace between them.' },
  ],
  tags: {
    category: 'cardio',
    pattern: 'steadyCardio',
    primaryMuscles: ['calves', 'quads'],
    secondaryMuscles: ['glutes', 'hamstrings'],
    position: 'standing',
    loads: [],
    impact: 'low',
    traits: ['travels'],
  },
  variants: [
    {
      name: 'Walking',
      aliases: ['walk', 'hiking', 'hike', 'stroll'],
      staple: 3,
      harder: ['Power Walking', 'Running'],
      substitutes: ['Treadmill Walking', 'March in Place', 'Cycling'],
      steps: [
        'Set off at an easy pace, standing tall.',
        'Land on your heel and roll through to your toes.',
        'Let your arms swing, and settle into a pace that deepens your breathing.',
      ],
      motion: walking,
    },
    {
      name: 'Power Walking',
      aliases: ['brisk walk', 'brisk walking', 'speed walking', 'power walk'],
      easier: ['Walking'],
      harder: ['Running'],
      steps: [
        'Walk easily for a few minutes.',
        'Bend your elbows to a right angle and pump your arms.',
        'Take quick steps and push off hard with your back foot, always keeping one foot down.',
      ],
      motion: powerWalking,
    },
    {
      name: 'Treadmill Walking',
      aliases: ['treadmill walk', 'incline walk', 'incline walking'],
      alsoNeeds: ['treadmill'],
      traits: [],
      steps: [
        'Clip on the safety key and start the belt slowly.',
        'Raise the speed or the slope until you are walking briskly.',
        'Stand tall in the middle of the belt, and let go of the rails once you feel steady.',
      ],
      motion: treadmillWalking,
    },
  ],
};
