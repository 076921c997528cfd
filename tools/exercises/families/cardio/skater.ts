import type { FamilySource } from '../../family';
import { skaterJump, stepSkater } from '../../motions/cardio/hops';
import { KNEES_CAVE, OUT_OF_BREATH, WOBBLES } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Skater',
  summary: 'Moving from one leg to the other sideways while the free leg sweeps behind, like a speed skater.',
  feel: 'In the side of your hips, your thighs and your breathing.',
  cues: ['Push sideways and settle on a bent leg.', 'Sit your hips back.', 'Swing your arms across.'],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [KNEES_CAVE, WOBBLES, OUT_OF_BREATH],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'standing',
    primaryMuscles: ['glutes', 'quads'],
    secondaryMuscles: ['abductors', 'calves'],
    loads: ['knee', 'ankle', 'hip'],
    impact: 'high',
    isOneSided: true,
  },
  variants: [
    {
      name: 'Skater Jump',
      aliases: ['skater', 'speed skater', 'skater hop', 'lateral bound'],
      level: 2,
      staple: 3,
      traits: ['explosive', 'unsteady'],
      easier: ['Step Skater'],
      harder: ['Jump Lunge'],
      steps: [
        'Stand on one bent leg with the other behind it.',
        'Leap sideways and land softly on the other foot.',
        'Sweep the free leg behind you, and leap back.',
      ],
      motion: skaterJump,
    },
    {
      name: 'Step Skater',
      aliases: ['low-impact skater'],
      impact: 'low',
      loads: ['knee'],
      easier: ['Step Touch'],
      harder: ['Skater Jump'],
      steps: [
        'Stand with your knees soft.',
        'Step wide to one side and tap the other foot behind you, swinging your arms across.',
        'Step back the other way, without jumping.',
      ],
      motion: stepSkater,
    },
  ],
};
