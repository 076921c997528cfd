import type { FamilySource } from '../../family';
import { gripHold } from '../../motions/forearms';

const HOLD = 'Stand tall with your arms at your sides and hold for the time.';
const FINISH = 'Bend your knees to set the weights down.';

export const family: FamilySource = {
  name: 'Grip hold',
  summary:
    'You stand still and hold on to a weight for time. It builds the grip that deadlifts, rows and carrying need.',
  feel: 'You should feel your hands and forearms tiring, while your posture stays easy.',
  cues: ['Squeeze hard and stand tall.', 'Keep the weight off your legs.', 'Set it down before it slips.'],
  breathing: 'Breathe slowly and evenly throughout.',
  faults: [
    {
      sign: 'The weight slips within seconds.',
      fix: 'Dry your hands and choose a load that you can hold for 20 to 40 seconds.',
      words: ['grip gives out', 'dropping', 'sweaty'],
    },
    {
      sign: 'Your shoulders slump.',
      fix: 'Lift your chest and keep your arms long at your sides.',
      words: ['hunching', 'neck hurts', 'leaning'],
    },
    {
      sign: 'Your hands cramp.',
      fix: 'End the set, open and close your fingers, and rest longer.',
      words: ['cramp', 'fingers hurt', 'thumb hurts'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Keep your feet clear of where the weight would land, and bend your knees to set it down.',
    },
  ],
  tags: {
    category: 'arms',
    pattern: 'forearm',
    primaryMuscles: ['forearms'],
    secondaryMuscles: ['traps'],
    position: 'standing',
    loads: ['elbow', 'wrist'],
    isTimed: true,
  },
  variants: [
    {
      name: "Dumbbell Farmer's Hold",
      aliases: ['farmer hold', 'static hold'],
      implement: 'dumbbell',
      steps: ['Pick up a heavy dumbbell in each hand with a flat back.', HOLD, FINISH],
      motion: gripHold({ kind: 'dumbbell' }),
    },
    {
      name: 'Plate Pinch',
      aliases: ['pinch grip hold'],
      implement: 'plate',
      staple: 1,
      steps: [
        'Pinch a weight plate in each hand, with your fingers on one face and your thumb on the other.',
        HOLD,
        FINISH,
      ],
      motion: gripHold({ kind: 'plate', grip: 'pinch' }),
    },
  ],
};
