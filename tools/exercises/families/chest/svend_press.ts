import type { FamilySource } from '../../family';
import { svendPress } from '../../motions/uprightChest';
import { LEANING_BACK, SHRUGGING } from '../../wording/pressing';

const REACH = 'Keep squeezing as you push your hands straight out at chest height.';
const RETURN = 'Draw them slowly back to your chest without easing off.';

export const family: FamilySource = {
  name: 'Svend press',
  summary:
    'Standing tall, you press your palms toward each other and push them straight out from your chest. The effort comes from the squeeze, so it needs little or no weight.',
  feel: 'In the middle of your chest, with some work in the front of your shoulders.',
  cues: [
    'Squeeze your palms inward the whole time.',
    'Push out level with your chest.',
    'Keep your shoulders down.',
  ],
  breathing: 'Breathe out as you push away and in as you return.',
  faults: [
    {
      sign: 'Your shoulders tire before your chest does.',
      fix: 'Use less weight, or none, and squeeze harder. Keep your hands no higher than your chest.',
      words: ['feel it in my shoulders', "can't feel my chest", 'arms drop'],
    },
    SHRUGGING,
    LEANING_BACK,
  ],
  tips: [{ topic: 'tempo', text: 'Take two to three seconds each way.' }],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['frontDelts', 'triceps'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Plate Svend Press',
      aliases: ['svend press', 'plate pinch press', 'plate squeeze press'],
      implement: 'plate',
      staple: 1,
      steps: [
        'Stand tall and pinch a light plate between your flat palms at your chest, fingers forward.',
        REACH,
        RETURN,
      ],
      motion: svendPress('plate'),
    },
    {
      name: 'Standing Dumbbell Svend Press',
      aliases: ['standing dumbbell chest press', 'dumbbell press-out'],
      implement: 'dumbbell',
      steps: ['Stand tall and clasp one light dumbbell upright in both hands at your chest.', REACH, RETURN],
      motion: svendPress('dumbbell'),
    },
    {
      name: 'Standing Prayer Press',
      aliases: ['prayer press', 'palm press-out', 'bodyweight svend press'],
      steps: [
        'Stand tall and press your palms together in front of your chest, fingers forward.',
        REACH,
        RETURN,
      ],
      motion: svendPress('none'),
    },
  ],
};
