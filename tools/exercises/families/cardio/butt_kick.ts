import type { FamilySource } from '../../family';
import { buttKick, stepButtKick } from '../../motions/cardio/steps';
import { OUT_OF_BREATH, SLUMPS } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Butt kick',
  summary:
    'Flicking one heel after the other toward your seat. It warms the backs of the thighs and loosens the fronts.',
  feel: 'In your hamstrings and your breathing.',
  cues: ['Bring your heel toward your seat.', 'Keep your knees pointing down.', 'Stay tall.'],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [
    SLUMPS,
    {
      sign: 'Your lower back arches.',
      fix: 'Brace your stomach and keep your thigh in line with your body.',
      words: ['back hurts', 'arching'],
    },
    {
      sign: 'Your hamstrings cramp.',
      fix: 'Lift your heels less until you are warm.',
      words: ['cramp', 'back of thigh'],
    },
    OUT_OF_BREATH,
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'standing',
    primaryMuscles: ['hamstrings'],
    secondaryMuscles: ['calves', 'glutes'],
    loads: ['knee', 'ankle', 'hip'],
    impact: 'high',
    isOneSided: true,
  },
  variants: [
    {
      name: 'Butt Kick',
      aliases: ['heel flick', 'butt kicker', 'bum kick'],
      staple: 3,
      easier: ['Low-Impact Butt Kick'],
      harder: ['High Knees'],
      steps: [
        'Stand tall with your feet hip-width apart.',
        'Jog on the spot, flicking each heel up toward your seat.',
        'Keep your arms swinging and your landings light.',
      ],
      motion: buttKick,
    },
    {
      name: 'Low-Impact Butt Kick',
      aliases: ['step hamstring curl', 'walking butt kick', 'step butt kick'],
      impact: 'low',
      loads: [],
      harder: ['Butt Kick'],
      steps: [
        'Stand with your feet wide and your arms forward.',
        'Shift onto one leg and curl the other heel toward your seat as you pull your elbows back.',
        'Step down and change sides.',
      ],
      motion: stepButtKick,
    },
  ],
};
