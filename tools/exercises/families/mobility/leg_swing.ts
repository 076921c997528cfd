import { BALANCE_GOES, BREATHE_MOVING, RANGE_FORCED } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Leg swing',
  summary:
    'A loose swing of one leg from the hip that warms up your hips and thighs before running or leg training.',
  feel: 'You should feel a brief, light stretch at each end of the swing.',
  cues: ['Stand tall.', 'Swing from the hip.', 'Build the height gradually.'],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'Your trunk rocks or twists with the leg.',
      fix: 'Tighten your stomach and swing lower.',
      words: ['back arches', 'leaning', 'twisting', 'lower back hurts'],
    },
    BALANCE_GOES,
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hamstrings', 'hipFlexors'],
    secondaryMuscles: ['glutes'],
    position: 'standing',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Forward Leg Swing',
      aliases: ['leg swing', 'front-to-back leg swing'],
      staple: 3,
      steps: [
        'Stand side-on to a wall with one hand on it.',
        'Swing the outside leg forward and back, keeping it long.',
        'Finish your reps, then turn around and switch legs.',
      ],
    },
    {
      name: 'Lateral Leg Swing',
      aliases: ['side leg swing', 'side-to-side leg swing'],
      primaryMuscles: ['adductors', 'abductors'],
      loads: ['hip'],
      traits: ['deepHipBend'],
      steps: [
        'Face a wall with both hands on it.',
        'Swing one leg out to the side and then across in front of the other.',
        'Finish your reps, then switch legs.',
      ],
    },
  ],
};
