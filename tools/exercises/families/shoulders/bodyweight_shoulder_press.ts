import type { FamilySource } from '../../family';
import { shoulderPress } from '../../motions/shoulderPress';
import { LEANING_BACK, OVERHEAD_PINCH } from '../../wording/pressing';

const START = 'Make loose fists beside your shoulders, with your elbows bent and palms forward.';
const PRESS = 'Push your hands overhead as if moving something heavy.';
const LOWER = 'Pull your elbows slowly back down.';

export const family: FamilySource = {
  name: 'Bodyweight shoulder press',
  summary:
    'The overhead press with empty hands. It builds the range and endurance to reach overhead before you add any load.',
  feel: 'As a gradual warmth in your shoulders and upper back.',
  cues: [
    'Reach tall, then pull your elbows down.',
    'Keep your ribs down.',
    'Move slowly, with tension in your arms.',
  ],
  breathing: 'Breathe out as you reach up and in as you lower.',
  faults: [
    LEANING_BACK,
    OVERHEAD_PINCH,
    {
      sign: 'It feels too easy.',
      fix: 'Take three seconds each way and tense your arms, or hold a water bottle in each hand.',
      words: ['too easy', 'feel nothing', 'no burn'],
    },
  ],
  tips: [{ topic: 'range', text: 'Reach only as high as is comfortable without arching your back.' }],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['triceps', 'traps'],
    position: 'standing',
    loads: ['shoulder'],
  },
  variants: [
    {
      name: 'Standing Bodyweight Shoulder Press',
      aliases: ['air shoulder press', 'bodyweight shoulder press', 'no-weight shoulder press'],
      steps: ['Stand tall with your feet hip-width apart.', START, PRESS, LOWER],
      harder: ['Band Overhead Press', 'Incline Pike Push-Up'],
      motion: shoulderPress('standing', 'none'),
    },
    {
      name: 'Seated Bodyweight Shoulder Press',
      aliases: ['chair arm press', 'seated air press'],
      position: 'seated',
      steps: ['Sit tall on a chair with your feet flat.', START, PRESS, LOWER],
      harder: ['Seated Band Shoulder Press', 'Chair Dumbbell Shoulder Press'],
      motion: shoulderPress('chair', 'none'),
    },
  ],
};
