import type { FamilySource } from '../../family';
import { heelDig, seatedHeelDig, sideTapReach, stepBackReach, stepTouch } from '../../motions/cardio/steps';
import { SLUMPS, WOBBLES } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Step and tap',
  summary:
    'Simple aerobic footwork in which a foot is always on the floor. It raises your pulse quietly and is kind to the joints.',
  feel: 'As warmth in your legs and quicker breathing.',
  cues: ['Keep a brisk, even rhythm.', 'Keep your knees soft.', 'Move your arms to raise the effort.'],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [
    SLUMPS,
    WOBBLES,
    {
      sign: 'It feels too easy.',
      fix: 'Make the steps bigger and quicker, and put more into your arms.',
      words: ['too easy', 'not sweating', 'heart rate'],
    },
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'standing',
    primaryMuscles: ['quads', 'calves'],
    secondaryMuscles: ['glutes'],
    loads: [],
    impact: 'low',
    isOneSided: true,
  },
  variants: [
    {
      name: 'Step Touch',
      aliases: ['side step', 'side-to-side step'],
      staple: 3,
      primaryMuscles: ['abductors', 'quads'],
      secondaryMuscles: ['calves'],
      easier: ['Seated Heel Dig'],
      harder: ['Step Skater', 'Step Jack'],
      steps: [
        'Stand with your feet together and your knees soft.',
        'Step wide to one side as your arms open.',
        'Tap the other foot beside it as your hands come together, then step back the other way.',
      ],
      motion: stepTouch,
    },
    {
      name: 'Heel Dig',
      aliases: ['standing heel tap', 'front heel tap'],
      primaryMuscles: ['quads', 'shins'],
      secondaryMuscles: ['biceps'],
      steps: [
        'Stand tall with your arms down and your knees soft.',
        'Tap one heel in front of you with the toes up as you curl both arms.',
        'Step back and change sides.',
      ],
      motion: heelDig,
    },
    {
      name: 'Step-Back and Reach',
      aliases: ['tap back', 'back tap'],
      primaryMuscles: ['glutes', 'quads'],
      secondaryMuscles: ['frontDelts', 'calves'],
      steps: [
        'Stand tall with your hands at your chest.',
        'Tap one foot well behind you as you push both arms forward.',
        'Step in as you pull your hands back, then change sides.',
      ],
      motion: stepBackReach,
    },
    {
      name: 'Side Tap and Reach',
      aliases: ['side reach step'],
      primaryMuscles: ['obliques', 'abductors'],
      secondaryMuscles: ['sideDelts', 'quads'],
      loads: ['shoulder'],
      steps: [
        'Stand with your feet together and your hands at your shoulders.',
        'Tap one foot out to the side as the same arm reaches up and over.',
        'Come back to the middle and change sides.',
      ],
      motion: sideTapReach,
    },
    {
      name: 'Seated Heel Dig',
      aliases: ['chair heel tap', 'seated heel tap'],
      position: 'seated',
      impact: 'none',
      loads: [],
      traits: [],
      level: 1,
      primaryMuscles: ['quads', 'shins'],
      secondaryMuscles: ['biceps'],
      steps: [
        'Sit tall near the front of a sturdy chair, with your feet flat.',
        'Stretch one leg out and tap the heel as you curl both arms.',
        'Bring it back and change sides briskly.',
      ],
      motion: seatedHeelDig,
    },
  ],
};
