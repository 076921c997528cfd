import { ON_ALL_FOURS } from '../../advice/core';
import { BREATHE_MOVING, RANGE_FORCED } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Hip circle',
  summary: 'Slow circles at your hips that take them through their range in several directions.',
  feel: 'You should feel easy movement around your hips, with no pinch in the groin.',
  cues: ['Draw smooth circles.', 'Keep your shoulders quiet.', 'Go both ways.'],
  breathing: BREATHE_MOVING,
  faults: [
    {
      sign: 'Your hip pinches or clicks.',
      fix: 'Painless clicks are common. If it pinches, make the circle smaller.',
      words: ['pinch', 'clicking', 'popping', 'hip hurts'],
    },
    {
      sign: 'Your whole trunk sways.',
      fix: 'Tighten your stomach lightly and keep your head in one place.',
      words: ['leaning', 'swaying', 'lose balance'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hipFlexors', 'glutes'],
    secondaryMuscles: ['adductors', 'abductors'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Standing Hip Circle',
      aliases: ['hip circle', 'hip rotation', 'hula circle'],
      staple: 3,
      isTimed: true,
      steps: [
        'Stand with your feet shoulder-width apart and your hands on your hips.',
        'Circle your hips forward, to one side, back and to the other side.',
        'Reverse direction halfway through.',
      ],
    },
    {
      name: 'Standing Hip Opener',
      aliases: ['open the gate', 'hip opener', 'standing hip car'],
      isOneSided: true,
      loads: ['hip'],
      traits: ['unsteady', 'deepHipBend'],
      steps: [
        'Stand tall with your hands on your hips.',
        'Lift one knee to hip height, circle it out to the side and set the foot down.',
        'Alternate legs, and circle from outside to inside for half of the reps.',
      ],
    },
    {
      name: 'Quadruped Hip Circle',
      aliases: ['fire hydrant circle', 'hip car'],
      isOneSided: true,
      position: 'allFours',
      loads: ['hip', 'wrist'],
      traits: ['kneels', 'deepHipBend'],
      steps: [
        ON_ALL_FOURS,
        'Draw one knee forward, out to the side and around behind you.',
        'Go both ways, then switch legs.',
      ],
    },
  ],
};
