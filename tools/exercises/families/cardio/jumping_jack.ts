import type { FamilySource } from '../../family';
import { KNEES_CAVE, OUT_OF_BREATH } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Jack',
  summary:
    'The legs go out and in while the arms open and close, by jumping, stepping or sitting. It warms the whole body quickly.',
  feel: 'In your breathing, legs and shoulders.',
  cues: [
    'Keep your arms and legs in time.',
    'Stay light on your feet.',
    'Keep your knees soft and your chest up.',
  ],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [
    KNEES_CAVE,
    {
      sign: 'Your feet slap the floor.',
      fix: 'Come down on the balls of your feet with soft knees, or step out one foot at a time.',
      words: ['loud', 'heavy landing', 'knees hurt', 'shins hurt'],
    },
    {
      sign: 'Your shoulders pinch.',
      fix: 'Lift your arms only to shoulder height, a little in front of you.',
      words: ['shoulders hurt', 'shoulder clicks'],
    },
    OUT_OF_BREATH,
  ],
  tips: [],
  tags: {
    category: 'cardio',
    pattern: 'cardioDrill',
    position: 'standing',
    primaryMuscles: ['calves', 'sideDelts'],
    secondaryMuscles: ['quads', 'abductors'],
    loads: ['knee', 'ankle', 'hip', 'shoulder'],
    impact: 'high',
  },
  variants: [
    {
      name: 'Jumping Jack',
      aliases: ['star jump', 'jack', 'side-straddle hop'],
      staple: 3,
      easier: ['Step Jack', 'Seated Jack'],
      harder: ['Squat Jack', 'Burpee'],
      substitutes: ['Step Jack', 'Seal Jack', 'Jog in Place'],
      steps: [
        'Stand with your feet together and your arms by your sides.',
        'Jump your feet wide as you swing your arms out and overhead.',
        'Jump back to the start, and keep a steady rhythm.',
      ],
    },
    {
      name: 'Step Jack',
      aliases: ['low-impact jumping jack', 'low-impact jack', 'half jack', 'no-jump jack'],
      staple: 3,
      impact: 'low',
      loads: ['shoulder'],
      isOneSided: true,
      primaryMuscles: ['abductors', 'sideDelts'],
      secondaryMuscles: ['quads', 'calves'],
      easier: ['Seated Jack', 'Step Touch'],
      harder: ['Jumping Jack'],
      substitutes: ['Step Touch', 'March in Place'],
      steps: [
        'Stand with your feet together and your arms by your sides.',
        'Tap one foot out to the side as you sweep both arms overhead.',
        'Bring it back as your arms come down, then change sides.',
      ],
    },
    {
      name: 'Seal Jack',
      aliases: ['clap jack'],
      loads: ['knee', 'ankle', 'hip'],
      primaryMuscles: ['calves', 'frontDelts'],
      secondaryMuscles: ['chest', 'quads'],
      steps: [
        'Stand with your feet together and your hands meeting in front of your chest.',
        'Jump your feet wide as you open your arms to the sides.',
        'Jump your feet in and clap, keeping your arms at shoulder height.',
      ],
    },
    {
      name: 'Squat Jack',
      aliases: ['pop squat', 'in-and-out squat'],
      level: 2,
      loads: ['knee', 'ankle', 'hip'],
      primaryMuscles: ['quads', 'glutes'],
      secondaryMuscles: ['calves'],
      traits: ['explosive'],
      steps: [
        'Stand with your feet together and your hands at your chest.',
        'Jump your feet wide and sink into a squat.',
        'Spring up and land with your feet together.',
      ],
    },
    {
      name: 'Seated Jack',
      aliases: ['chair jack', 'seated jumping jack'],
      position: 'seated',
      impact: 'none',
      loads: ['shoulder'],
      traits: [],
      level: 1,
      primaryMuscles: ['sideDelts', 'hipFlexors'],
      secondaryMuscles: ['abs', 'quads'],
      steps: [
        'Sit tall near the front of a sturdy chair, with your feet flat.',
        'Step both feet wide as you sweep your arms overhead.',
        'Bring your feet together as your arms come down.',
      ],
    },
  ],
};
