import type { FamilySource } from '../../family';
import { closeUp } from '../../motions/armLoads';
import { pushdown, selfResistedPushdown } from '../../motions/tricepsExtensions';
import { HANDS_ON_HIPS } from '../../poses';
import { leftArmOnly } from '../../motions/oneArm';

const PUSH = 'Keep your elbows by your sides and push down until your arms are straight.';
const RETURN = 'Let your hands rise slowly to your lower chest.';

export const family: FamilySource = {
  name: 'Triceps pushdown',
  summary:
    'With your upper arms by your sides, you straighten your elbows downward against resistance. It is the simplest triceps exercise and asks little of the shoulders.',
  feel: 'You should feel it in the back of your upper arms, most of all when they are straight.',
  cues: ['Pin your elbows to your sides.', 'Straighten fully and squeeze.', 'Come back up slowly.'],
  breathing: 'Breathe out as you push down and in as you return.',
  faults: [
    {
      sign: 'Your elbows drift forward and back.',
      fix: 'Keep them against your ribs and use less resistance.',
      words: ['elbows move', 'feel it in my lats', 'elbows flare'],
    },
    {
      sign: 'You hunch over and press with your body.',
      fix: 'Stand tall with your shoulders down, and move only your forearms.',
      words: ['leaning', 'shrugging', 'feel it in my shoulders'],
    },
    {
      sign: 'Your wrists bend.',
      fix: 'Keep your knuckles in line with your forearms.',
      words: ['wrists hurt', 'feel it in my forearms'],
    },
  ],
  tips: [
    {
      topic: 'range',
      text: 'Let your hands rise to about lower-chest height, and finish with straight arms.',
    },
    {
      topic: 'setup',
      text: 'Test the anchor, and grip the band high enough that it is taut at the top.',
      only: ['band'],
    },
  ],
  tags: {
    category: 'arms',
    pattern: 'tricepsExtension',
    primaryMuscles: ['triceps'],
    position: 'standing',
    loads: ['elbow'],
  },
  variants: [
    {
      name: 'Band Triceps Pushdown',
      aliases: ['pushdown', 'triceps pushdown', 'pressdown', 'triceps pulldown', 'band pushdown'],
      implement: 'band',
      staple: 3,
      steps: [
        'Anchor a band above your head and face it with an end in each hand, elbows bent.',
        PUSH,
        RETURN,
      ],
      easier: ['Self-Resisted Triceps Pushdown'],
      harder: ['Band Overhead Triceps Extension', 'One-Arm Band Triceps Pushdown'],
      substitutes: ['Band Triceps Kickback', 'Dumbbell Skull Crusher', 'Wall Triceps Extension'],
      motion: pushdown('overhand'),
    },
    {
      name: 'One-Arm Band Triceps Pushdown',
      aliases: ['single arm pushdown'],
      implement: 'band',
      isOneSided: true,
      steps: [
        'Anchor a band above your head and face it, holding it in one hand with your elbow bent.',
        'Keep your elbow by your side and push down until your arm is straight.',
        'Return slowly. Finish your reps, then change sides.',
      ],
      motion: leftArmOnly(pushdown('neutral'), HANDS_ON_HIPS.arms),
    },
    {
      name: 'Underhand Band Triceps Pushdown',
      aliases: ['reverse grip pushdown'],
      implement: 'band',
      staple: 1,
      loads: ['elbow', 'wrist'],
      steps: ['Anchor a band above your head and face it with an end in each hand, palms up.', PUSH, RETURN],
      motion: closeUp(pushdown('underhand')),
    },
    {
      name: 'Self-Resisted Triceps Pushdown',
      aliases: ['manual resistance pushdown'],
      isOneSided: true,
      steps: [
        'Stand with one elbow bent at your side, and cup that wrist from below with your other hand.',
        'Push the fist down for three seconds while the lower hand resists.',
        'Let the lower hand lift it back as you resist.',
        'Finish your reps, then change sides.',
      ],
      motion: selfResistedPushdown(),
    },
  ],
};
