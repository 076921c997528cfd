import type { FamilySource } from '../../family';
import { miniSquat, wallMiniSquat } from '../../motions/legs/squats';
import { BEHIND_CHAIR, KNEES_CAVE, SQUAT_KNEES_ACHE } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Mini squat',
  summary:
    'A shallow squat with a chair or wall for support. Your knees bend only about halfway to a right angle, which is easier on them than a full squat.',
  feel: 'Light work in the front of your thighs and your glutes, with no knee pain.',
  cues: [
    'Bend only as far as is comfortable.',
    'Point your knees the same way as your toes.',
    'Keep your heels down.',
  ],
  breathing: 'Breathe in as you lower and out as you rise.',
  faults: [
    KNEES_CAVE,
    SQUAT_KNEES_ACHE,
    {
      sign: 'Only your knees move and your heels get light.',
      fix: 'Lower your hips as if toward a high stool, and keep your weight on your whole foot.',
      words: ['heels lift', 'knees forward', 'on my toes'],
    },
  ],
  tips: [
    { topic: 'range', text: 'A dip of six to eight inches is enough. Stay in the range that does not hurt.' },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['glutes'],
    position: 'standing',
    loads: [],
  },
  variants: [
    {
      name: 'Chair-Supported Mini Squat',
      aliases: [
        'mini squat',
        'supported squat',
        'quarter squat',
        'partial squat',
        'shallow squat',
        'half squat',
      ],
      steps: [
        BEHIND_CHAIR,
        'Set your feet hip-width apart.',
        'Push your hips back and bend your knees a little, keeping your back long.',
        'Squeeze your glutes and stand up.',
      ],
      harder: ['Chair Sit-to-Stand', 'Chair Squat'],
      motion: miniSquat,
    },
    {
      name: 'Wall Mini Squat',
      aliases: ['wall squat', 'wall slide squat'],
      steps: [
        'Lean your back on a smooth wall with your feet hip-width apart, about a foot in front of you.',
        'Slide down until your knees are bent about halfway to a right angle.',
        'Press through your heels and slide back up.',
      ],
      motion: wallMiniSquat,
    },
  ],
};
