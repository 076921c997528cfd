import type { FamilySource } from '../../family';
import { dumbbellSeatedCalfRaise, seatedCalfRaise, smithSeatedCalfRaise } from '../../motions/legs/calves';
import { ANKLES_ROLL, CALF_BOUNCE, CALF_CRAMP, SIT_TALL } from '../../wording/legs';

const LIFT = 'Press through the balls of your feet and lift your heels as high as you can.';
const LOWER = 'Pause, then lower them slowly.';

export const family: FamilySource = {
  name: 'Seated calf raise',
  summary:
    'You lift your heels while sitting with bent knees. The bend shifts the work to the soleus, the deeper calf muscle that you use most in walking.',
  feel: 'In your lower calves.',
  cues: [
    'Lift your heels high, pause and lower slowly.',
    'Keep your knees over your ankles.',
    'Press through your big toes.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [CALF_BOUNCE, ANKLES_ROLL, CALF_CRAMP],
  tips: [
    {
      topic: 'setup',
      text: 'Rest the load on your thighs just behind your kneecaps, on a folded towel.',
      only: ['dumbbell', 'smith'],
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'calfRaise',
    primaryMuscles: ['calves'],
    position: 'seated',
    loads: ['ankle'],
  },
  variants: [
    {
      name: 'Seated Calf Raise',
      aliases: ['seated heel raise', 'chair heel raise', 'soleus raise'],
      loads: [],
      steps: [SIT_TALL, LIFT, LOWER],
      motion: seatedCalfRaise,
    },
    {
      name: 'Dumbbell Seated Calf Raise',
      aliases: ['db seated calf raise', 'weighted seated calf raise'],
      implement: 'dumbbell',
      steps: [
        SIT_TALL,
        'Stand a dumbbell on each thigh, just behind your knee, and hold it steady.',
        LIFT,
        LOWER,
      ],
      motion: dumbbellSeatedCalfRaise,
    },
    {
      name: 'Smith Machine Seated Calf Raise',
      aliases: ['smith seated calf raise'],
      implement: 'smith',
      needsBench: true,
      staple: 1,
      steps: [
        'Sit on a bench with the padded Smith bar across your thighs, just behind your knees.',
        'Hold the bar and unhook it.',
        LIFT,
        LOWER,
      ],
      motion: smithSeatedCalfRaise,
    },
  ],
};
