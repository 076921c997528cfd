import { STAND_TALL } from '../../advice/core';
import { BALANCE_GOES, RANGE_FORCED } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Standing leg warm-up',
  summary:
    'You move one leg at a time into a brief stretch and straight back out, so your legs loosen as they warm up.',
  feel: 'You should feel a light stretch for a second on each rep.',
  cues: ['Move smoothly.', 'Pause for only a moment.', 'Go a little farther as you warm up.'],
  breathing: 'Breathe out as you move into each stretch.',
  faults: [
    {
      sign: 'Your back rounds to reach the leg.',
      fix: 'Keep your chest up and accept a smaller range.',
      words: ['back rounds', 'hunching', 'cannot reach'],
    },
    BALANCE_GOES,
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hamstrings'],
    position: 'standing',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Knee Hug',
      aliases: ['knee hug', 'knee pull'],
      primaryMuscles: ['glutes'],
      secondaryMuscles: ['hamstrings'],
      loads: ['hip'],
      traits: ['unsteady', 'deepHipBend'],
      steps: [
        STAND_TALL,
        'Lift one knee and pull it toward your chest with both hands.',
        'Set it down and alternate legs.',
      ],
    },
    {
      name: 'Toy Soldier Kick',
      aliases: ['toy soldier', 'frankenstein kick', 'straight-leg kick'],
      secondaryMuscles: ['hipFlexors'],
      loads: ['hip'],
      traits: ['unsteady'],
      steps: [
        'Stand tall with your arms by your sides.',
        'Swing one straight leg up in front and reach the opposite hand toward it.',
        'Set it down and alternate legs.',
      ],
    },
    {
      name: 'Hamstring Scoop',
      aliases: ['hamstring sweep'],
      secondaryMuscles: ['calves'],
      loads: ['lowBack'],
      traits: ['deepHipBend'],
      steps: [
        'Put one heel on the floor in front of you with that leg straight.',
        'Push your hips back and sweep both hands down past the foot and forward.',
        'Stand up and alternate legs.',
      ],
    },
  ],
};
