import type { FamilySource } from '../../family';
import { heelToToeWalk, tandemStand, weightShift } from '../../motions/legs/balance';
import { BEHIND_CHAIR } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Standing balance',
  summary:
    'Balance practice with your feet on or close to the floor. Narrowing your base or moving your weight over it builds steadiness with less risk than standing on one leg.',
  feel: 'Gentle, constant work in your feet, ankles and hips.',
  cues: [
    'Stand tall and look ahead, not at your feet.',
    'Take your time.',
    'Use the support as much as you need.',
  ],
  breathing: 'Breathe slowly and evenly.',
  faults: [
    {
      sign: 'You sway and have to step out.',
      fix: 'Set your feet a little wider and keep a hand on the support.',
      words: ['lose balance', 'wobble', 'unsteady'],
    },
    {
      sign: 'You look down.',
      fix: 'Pick a spot at eye level and feel the floor through your feet.',
      words: ['head down', 'stoop'],
    },
    {
      sign: 'You stiffen and hold your breath.',
      fix: 'Soften your knees, drop your shoulders and count aloud.',
      words: ['tense', 'stiff', 'nervous'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Practice on a clear, firm floor beside something solid, and sit down if you feel dizzy.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'balance',
    primaryMuscles: ['abductors', 'calves'],
    secondaryMuscles: ['shins'],
    position: 'standing',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Chair-Supported Tandem Stand',
      aliases: ['tandem stance', 'tandem stand', 'heel-to-toe stand'],
      isTimed: true,
      steps: [
        'Stand beside a sturdy chair with one hand on its back.',
        'Place one foot directly in front of the other, heel to toe.',
        'Hold steady, and swap feet halfway through the time.',
      ],
      motion: tandemStand,
    },
    {
      name: 'Heel-to-Toe Walk',
      aliases: ['tandem walk', 'tightrope walk'],
      isTimed: true,
      traits: ['unsteady', 'travels'],
      steps: [
        'Stand near a wall or counter with your arms out for balance.',
        'Step forward, placing your heel right in front of your other toes.',
        'Keep walking slowly along a straight line.',
      ],
      motion: heelToToeWalk,
    },
    {
      name: 'Standing Weight Shift',
      aliases: ['weight shift', 'side-to-side weight shift', 'rock the boat'],
      steps: [
        BEHIND_CHAIR,
        'Set your feet a little wider than your hips.',
        'Move your weight over one foot until the other heel lifts.',
        'Return to the middle and shift to the other side.',
      ],
      motion: weightShift,
    },
  ],
};
