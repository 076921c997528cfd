import { BACK_LIFTS, LIE_KNEES_BENT, LIE_TABLETOP, MOMENTUM, NECK_STRAINS } from '../../advice/core';
import type { FamilySource } from '../../family';

export const family: FamilySource = {
  name: 'Oblique crunch',
  summary:
    'A crunch on your back with a turn or a side bend, which shifts more of the work to the sides of your waist.',
  feel: 'You should feel your abs and the sides of your waist, and not your neck.',
  cues: ['Move your ribs, not just your arms.', 'Keep your lower back down.', 'Go slowly from side to side.'],
  breathing: 'Breathe out as you move to each side and in as you pass the middle.',
  faults: [
    NECK_STRAINS,
    {
      sign: 'Only your arms move.',
      fix: 'Lead with your shoulder and let your rib cage move. It does not matter whether you touch.',
      words: ['elbows flap', 'cannot reach', 'not feeling obliques'],
    },
    MOMENTUM,
    BACK_LIFTS,
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'crunch',
    primaryMuscles: ['obliques', 'abs'],
    secondaryMuscles: ['hipFlexors'],
    position: 'supine',
    loads: ['neck', 'lowBack'],
    traits: ['roundsSpine', 'twistsSpine'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Bicycle Crunch',
      aliases: ['bicycle', 'criss-cross', 'air bike crunch'],
      staple: 3,
      steps: [
        LIE_TABLETOP,
        'Rest your fingertips behind your head and lift your shoulders.',
        'Straighten one leg as you turn the shoulder on that side toward the bent knee.',
        'Switch sides in a slow pedaling motion.',
      ],
      easier: ['Cross-Body Crunch', 'Crunch'],
      harder: ['V-Up'],
      substitutes: ['Standing Bicycle Crunch', 'Russian Twist'],
    },
    {
      name: 'Cross-Body Crunch',
      aliases: ['twisting crunch', 'oblique crunch'],
      secondaryMuscles: [],
      steps: [
        LIE_KNEES_BENT,
        'Rest your fingertips behind your head.',
        'Curl up and turn one shoulder toward the opposite knee.',
        'Lower and alternate sides.',
      ],
    },
    {
      name: 'Heel Touch',
      aliases: ['heel tap', 'penguin crunch', 'alternate heel toucher'],
      loads: ['neck'],
      traits: ['roundsSpine'],
      secondaryMuscles: [],
      steps: [
        LIE_KNEES_BENT,
        'Lift your shoulders and hover your arms by your sides.',
        'Bend sideways to reach one hand toward that heel, then alternate sides.',
      ],
    },
  ],
};
