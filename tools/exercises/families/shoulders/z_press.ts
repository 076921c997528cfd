import type { FamilySource } from '../../family';
import { shoulderPress } from '../../motions/shoulderPress';
import { OVERHEAD_PINCH, PRESS_BREATHING, PRESSING_FORWARD } from '../../wording/pressing';

const SIT = 'Sit tall on the floor with your legs straight and a little apart.';
const PRESS = 'Brace and press overhead without leaning back.';
const LOWER = 'Lower to your shoulders under control.';

export const family: FamilySource = {
  name: 'Z press',
  summary:
    'An overhead press done sitting on the floor with straight legs and no backrest. Your trunk and hips have to keep you upright, so it takes less weight than other presses.',
  feel: 'In your shoulders and triceps, with your stomach and upper back working to keep you tall.',
  cues: ['Sit tall and dig your heels in.', 'Press straight up over your hips.', 'Lower slowly.'],
  breathing: PRESS_BREATHING,
  faults: [
    {
      sign: 'Your back rounds or you tip backward.',
      fix: 'Spread your legs wider or sit on a low step, and use less weight.',
      words: ['back rounds', 'fall backward', 'lose balance', 'tight hamstrings', 'slouch'],
    },
    PRESSING_FORWARD,
    OVERHEAD_PINCH,
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Take the bar from low safety arms in a rack, so you can set it down if you tip.',
      only: ['barbell'],
    },
  ],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['triceps', 'abs'],
    position: 'floorSeated',
    loads: ['shoulder', 'neck', 'lowBack', 'hip'],
    traits: ['overhead', 'deepHipBend'],
    staple: 1,
  },
  variants: [
    {
      name: 'Barbell Z Press',
      aliases: ['z press'],
      implement: 'barbell',
      level: 3,
      loads: ['shoulder', 'neck', 'lowBack', 'hip', 'wrist'],
      steps: [
        SIT,
        'Hold the bar at your collarbones with your hands just outside your shoulders.',
        PRESS,
        LOWER,
      ],
      motion: shoulderPress('floor', 'barbell'),
    },
    {
      name: 'Dumbbell Z Press',
      aliases: ['floor-seated shoulder press'],
      implement: 'dumbbell',
      level: 2,
      steps: [SIT, 'Hold a dumbbell beside each shoulder.', PRESS, LOWER],
      motion: shoulderPress('floor', 'dumbbells'),
    },
  ],
};
