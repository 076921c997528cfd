import type { FamilySource } from '../../family';
import { straightArmPulldown } from '../../motions/verticalPulls';
import { HANDS_ON_HIPS } from '../../poses';
import { leftArmOnly } from '../../motions/oneArm';

export const family: FamilySource = {
  name: 'Straight-arm pulldown',
  summary:
    'You sweep nearly straight arms from head height down to your thighs. The elbows do not bend, so the lats work without help from the biceps.',
  feel: 'You should feel it under your armpits and down the sides of your back, with a little in the triceps and abs.',
  cues: [
    'Keep your arms long and sweep down to your thighs.',
    'Keep your ribs down.',
    'Let the band lift your arms slowly.',
  ],
  breathing: 'Breathe out as you sweep down and in as you return.',
  faults: [
    {
      sign: 'Your elbows bend and it becomes a pushdown.',
      fix: 'Fix a slight bend in your elbows and use a lighter band.',
      words: ['feel it in my triceps', 'arms bend', "can't feel my lats"],
    },
    {
      sign: 'Your trunk bobs.',
      fix: 'Hold one slight forward lean and move only at the shoulders.',
      words: ['rocking', 'momentum', 'arching'],
    },
    {
      sign: 'Your shoulders roll forward at the bottom.',
      fix: 'Keep your chest wide and stop when your hands reach your thighs.',
      words: ['hunching', 'shrugging', 'neck hurts'],
    },
  ],
  tips: [{ topic: 'setup', text: 'Stand far enough back that the band is taut at the top.' }],
  tags: {
    category: 'back',
    pattern: 'pullover',
    primaryMuscles: ['lats'],
    secondaryMuscles: ['triceps', 'rearDelts', 'abs'],
    position: 'standing',
    loads: ['shoulder'],
    implement: 'band',
  },
  variants: [
    {
      name: 'Band Straight-Arm Pulldown',
      aliases: ['straight arm pulldown', 'lat prayer', 'lat pushdown', 'stiff arm pulldown'],
      staple: 3,
      steps: [
        'Anchor a band above your head and face it with an end in each hand.',
        'Step back and lean forward slightly, with your arms reaching toward the anchor.',
        'Sweep your straight arms down to your thighs.',
        'Let them rise slowly.',
      ],
      easier: ['Standing Band Row'],
      harder: ['One-Arm Band Straight-Arm Pulldown'],
      substitutes: ['Lying Band Lat Pullover', 'Dumbbell Floor Lat Pullover'],
      motion: straightArmPulldown(),
    },
    {
      name: 'One-Arm Band Straight-Arm Pulldown',
      aliases: ['single arm straight arm pulldown'],
      isOneSided: true,
      staple: 1,
      steps: [
        'Anchor a band above your head and face it, holding it in one hand.',
        'Lean forward slightly with your other hand on your hip.',
        'Sweep your straight arm down to your thigh without twisting.',
        'Let it rise slowly. Finish your reps, then change sides.',
      ],
      motion: leftArmOnly(straightArmPulldown(), HANDS_ON_HIPS.arms),
    },
  ],
};
