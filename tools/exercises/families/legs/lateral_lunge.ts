import type { FamilySource } from '../../family';
import { cossackSquat, lateralLunge } from '../../motions/legs/lunges';
import { ALTERNATE_LEGS, HANDS_AT_CHEST, KETTLEBELL_AT_CHEST } from '../../wording/legs';

const STEP_OUT = 'Take a wide step to one side and sit back over that foot, keeping the other leg straight.';
const PUSH_IN = 'Push off the bent leg to bring your feet together.';

export const family: FamilySource = {
  name: 'Lateral lunge',
  summary:
    'You sit into one hip out to the side while the other leg stays straight. It trains side-to-side strength and stretches your inner thigh.',
  feel: 'In the glute and thigh of the bent leg, with a stretch along the inside of the straight one.',
  cues: [
    'Sit back into one hip and keep the other leg straight.',
    'Keep the heel of your bent leg down.',
    'Point your knee the same way as your toes.',
  ],
  breathing: 'Breathe in as you lower and out as you push back up.',
  faults: [
    {
      sign: 'Your knee shoots forward and your heel lifts.',
      fix: 'Go wider and push your hips back as if to a chair behind that foot.',
      words: ['heel lifts', 'knee hurts', 'on my toes'],
    },
    {
      sign: 'Your chest collapses.',
      fix: 'Lean from your hips with a long back, and stop higher.',
      words: ['back rounds', 'lean forward', 'hunch'],
    },
    {
      sign: 'Your inner thigh pulls sharply.',
      fix: 'Use a narrower stance and less depth, and build the range over weeks.',
      words: ['groin hurts', 'inner thigh', 'tight adductors'],
    },
  ],
  tips: [{ topic: 'stance', text: 'Your feet should end about twice shoulder-width apart.' }],
  tags: {
    category: 'legs',
    pattern: 'lunge',
    primaryMuscles: ['quads', 'glutes', 'adductors'],
    position: 'standing',
    loads: ['knee', 'hip', 'ankle'],
    traits: ['deepHipBend'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Lateral Lunge',
      aliases: ['side lunge'],
      steps: [HANDS_AT_CHEST, STEP_OUT, PUSH_IN, ALTERNATE_LEGS],
      motion: lateralLunge('none'),
    },
    {
      name: 'Dumbbell Lateral Lunge',
      aliases: ['dumbbell side lunge', 'goblet side lunge'],
      implement: 'dumbbell',
      level: 2,
      steps: ['Stand tall holding one dumbbell upright at your chest.', STEP_OUT, PUSH_IN, ALTERNATE_LEGS],
      motion: lateralLunge('goblet'),
    },
    {
      name: 'Kettlebell Lateral Lunge',
      aliases: ['kettlebell side lunge'],
      implement: 'kettlebell',
      level: 2,
      steps: [KETTLEBELL_AT_CHEST, STEP_OUT, PUSH_IN, ALTERNATE_LEGS],
      motion: lateralLunge('kettlebellGoblet'),
    },
    {
      name: 'Cossack Squat',
      aliases: ['cossack', 'side-to-side squat', 'cossack lunge'],
      level: 2,
      steps: [
        'Stand with your feet very wide and your toes turned out a little.',
        'Squat deeply over one foot while the other leg stays straight and its toes turn up.',
        'Push back to the middle.',
        ALTERNATE_LEGS,
      ],
      motion: cossackSquat,
    },
  ],
};
