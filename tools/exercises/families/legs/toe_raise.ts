import type { FamilySource } from '../../family';
import { seatedToeRaise, tibialisRaise } from '../../motions/legs/calves';
import { SIT_TALL } from '../../wording/legs';

const LIFT = 'Lift the fronts of both feet as high as you can, heels down.';
const LOWER = 'Pause, then lower them slowly.';

export const family: FamilySource = {
  name: 'Toe raise',
  summary:
    'You lift the fronts of your feet while your heels stay down, the opposite of a calf raise. It strengthens the shin muscles that clear your toes as you walk.',
  feel: 'In the muscle along the front and outside of your shins, not on the bone.',
  cues: ['Pull your toes up toward your shins.', 'Keep your heels planted.', 'Lower quietly.'],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    {
      sign: 'Your feet slap down.',
      fix: 'Take two seconds to lower them.',
      words: ['too fast', 'slap', 'drop'],
    },
    {
      sign: 'Only your toes move.',
      fix: 'Lift the whole front of each foot from the ankle.',
      words: ['toes curl', 'small range', "can't feel shins"],
    },
    {
      sign: 'Your shins cramp or burn early.',
      fix: 'Do fewer reps and rest longer. Stop if the bone itself is sore.',
      words: ['cramp', 'shin hurts', 'shin splints'],
    },
  ],
  tips: [],
  tags: {
    category: 'legs',
    pattern: 'calfRaise',
    primaryMuscles: ['shins'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Wall Tibialis Raise',
      aliases: ['tibialis raise', 'tib raise', 'shin raise', 'toe raise'],
      loads: ['ankle'],
      steps: [
        'Lean your back on a wall with your legs straight and your heels about a foot from it.',
        LIFT,
        LOWER,
      ],
      motion: tibialisRaise,
    },
    {
      name: 'Seated Toe Raise',
      aliases: ['seated toe lift', 'seated tibialis raise'],
      position: 'seated',
      steps: [SIT_TALL, LIFT, LOWER],
      motion: seatedToeRaise,
    },
  ],
};
