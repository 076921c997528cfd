import type { FamilySource } from '../../family';
import { cycling } from '../../motions/cardio/machines';
import { OUT_OF_BREATH } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Cycling',
  summary:
    'Pedaling a bike, indoors or out. The saddle carries your weight, so it builds stamina with no impact.',
  feel: 'In your thighs and your breathing, not in your knees or hands.',
  cues: [
    'Pedal in smooth, quick circles.',
    'Keep your hips still on the saddle.',
    'Relax your shoulders and your grip.',
  ],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [
    {
      sign: 'The front of your knees aches.',
      fix: 'Raise the saddle until your knee is only slightly bent at the bottom, and use an easier gear.',
      words: ['knees hurt', 'saddle too low', 'grinding'],
    },
    {
      sign: 'Your hips rock from side to side.',
      fix: 'Lower the saddle a little, or add resistance if you are bouncing.',
      words: ['bouncing', 'saddle too high', 'saddle sore'],
    },
    {
      sign: 'Your hands go numb or your neck aches.',
      fix: 'Raise the handlebar, soften your elbows and change your hand position often.',
      words: ['numb hands', 'neck hurts', 'wrists hurt', 'back hurts'],
    },
    OUT_OF_BREATH,
  ],
  tips: [
    { topic: 'setup', text: 'Start with the saddle level with your hip when you stand beside it.' },
    { topic: 'safety', text: 'Outdoors, wear a helmet and use lights.' },
  ],
  tags: {
    category: 'cardio',
    pattern: 'steadyCardio',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['glutes', 'calves', 'hamstrings'],
    position: 'seated',
    loads: [],
    alsoNeeds: ['bike'],
  },
  variants: [
    {
      name: 'Cycling',
      aliases: ['bike', 'biking', 'stationary bike', 'exercise bike', 'spinning', 'bike ride'],
      staple: 3,
      substitutes: ['Walking', 'Indoor Rowing', 'Running'],
      steps: [
        'Set the saddle so that your knee is slightly bent at the bottom of the stroke.',
        'Put the balls of your feet on the pedals and hold the handlebar lightly.',
        'Pedal easily for a few minutes, then add resistance until your breathing deepens.',
        'Spin easily to finish.',
      ],
      motion: cycling,
    },
  ],
};
