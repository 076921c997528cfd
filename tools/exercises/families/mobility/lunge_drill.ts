import { FINISH_THEN_SWITCH } from '../../advice/core';
import { RANGE_FORCED } from '../../advice/mobility';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Lunge stretch drill',
  summary: 'A long lunge with a turn or reach, which opens your hips and mid-back in one warm-up move.',
  feel: 'You should feel the front of the back hip, the front leg and your mid-back loosen.',
  cues: [
    'Keep your front heel down.',
    'Reach long through the back leg.',
    'Follow your hand with your eyes.',
  ],
  breathing: 'Breathe out as you turn or reach.',
  faults: [
    {
      sign: 'Your front knee hurts or falls inward.',
      fix: 'Lengthen your stance and keep the knee pointing over your toes.',
      words: ['knee hurts', 'knee caves'],
    },
    {
      sign: 'You feel cramped or unsteady.',
      fix: 'Set your feet wider apart and put your back knee down.',
      words: ['cannot reach floor', 'wobble', 'balance', 'too tight'],
    },
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['hipFlexors', 'upperBack'],
    secondaryMuscles: ['glutes', 'hamstrings', 'adductors'],
    position: 'plank',
    loads: ['knee', 'hip', 'wrist'],
    traits: ['deepHipBend', 'twistsSpine'],
    isOneSided: true,
  },
  variants: [
    {
      name: "World's Greatest Stretch",
      aliases: ['spiderman lunge with rotation', 'lunge with reach', 'wgs'],
      staple: 3,
      steps: [
        'From a high plank, step one foot up beside the hand on that side.',
        'Lower that elbow toward your instep.',
        'Turn your chest and reach the same arm to the ceiling.',
        FINISH_THEN_SWITCH,
      ],
    },
    {
      name: 'Standing Lunge with Twist',
      aliases: ['lunge with twist', 'lunge and rotate'],
      position: 'standing',
      loads: ['knee'],
      traits: ['twistsSpine'],
      primaryMuscles: ['hipFlexors', 'obliques'],
      secondaryMuscles: ['upperBack', 'quads'],
      steps: [
        'Stand in a long split stance with your hands together in front of your chest.',
        'Lower into a lunge and turn your chest toward the front leg.',
        FINISH_THEN_SWITCH,
      ],
    },
  ],
};
