import type { FamilySource } from '../../family';
import { smithBodyExtension, sphinxPushUp, wallTricepsExtension } from '../../motions/tricepsPresses';

const PRESS_UP = 'Press through your palms to lift both elbows until your arms are straight.';
const LOWER = 'Lower your forearms softly to the floor together.';

export const family: FamilySource = {
  name: 'Bodyweight triceps extension',
  summary:
    'You lean on your hands, set ahead of your shoulders, and bend and straighten only your elbows. It is a skull crusher with your body as the weight.',
  feel: 'You should feel it along the back of your upper arms, with your abs holding you straight.',
  cues: ['Bend only your elbows and keep them narrow.', 'Hold your body in one line.', 'Lower slowly.'],
  breathing: 'Breathe in as you bend your elbows and out as you straighten them.',
  faults: [
    {
      sign: 'Your elbows flare.',
      fix: 'Keep them shoulder-width apart and pointing toward your feet or the floor.',
      words: ['elbows out', 'turns into a push up'],
    },
    {
      sign: 'Your hips sag.',
      fix: 'Tighten your belly and glutes, or work more upright.',
      words: ['arching', 'lower back hurts'],
    },
    {
      sign: 'Your elbows ache.',
      fix: 'Shorten the range and use a more upright version. Stop if it goes on.',
      words: ['elbow pain', 'too hard', "can't do one"],
    },
  ],
  tips: [],
  tags: {
    category: 'arms',
    pattern: 'tricepsExtension',
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['abs', 'frontDelts'],
    position: 'standing',
    loads: ['elbow', 'wrist'],
  },
  variants: [
    {
      name: 'Wall Triceps Extension',
      aliases: ['wall skull crusher'],
      staple: 3,
      steps: [
        'Stand a long step from a wall and put your hands on it at head height, shoulder-width apart.',
        'Bend your elbows until your forearms nearly touch the wall.',
        'Press through your palms until your arms are straight.',
      ],
      easier: ['Wall Close-Grip Push-Up'],
      harder: ['Kneeling Sphinx Push-Up', 'Sphinx Push-Up'],
      substitutes: ['Band Triceps Pushdown', 'Chair Dip'],
      motion: wallTricepsExtension(),
    },
    {
      name: 'Sphinx Push-Up',
      aliases: ['plank triceps extension', 'bodyweight skull crusher'],
      position: 'plank',
      level: 3,
      loads: ['elbow', 'wrist', 'shoulder'],
      steps: [
        'Take a forearm plank with your palms flat and your elbows just ahead of your shoulders.',
        PRESS_UP,
        LOWER,
      ],
      easier: ['Kneeling Sphinx Push-Up', 'Wall Triceps Extension'],
      motion: sphinxPushUp(),
    },
    {
      name: 'Kneeling Sphinx Push-Up',
      aliases: ['kneeling triceps extension'],
      position: 'plank',
      level: 2,
      traits: ['kneels'],
      loads: ['elbow', 'wrist', 'shoulder', 'knee'],
      steps: [
        'Rest on your knees and forearms, with your palms flat and your body straight from knees to head.',
        PRESS_UP,
        LOWER,
      ],
      easier: ['Wall Triceps Extension'],
      harder: ['Sphinx Push-Up'],
      motion: sphinxPushUp(true),
    },
    {
      name: 'Smith Machine Bodyweight Triceps Extension',
      aliases: ['smith machine triceps extension', 'bar triceps extension'],
      implement: 'smith',
      level: 2,
      loads: ['elbow', 'wrist', 'shoulder'],
      steps: [
        'Lock the bar at waist height and grip it overhand at shoulder width.',
        'Walk your feet back until your body and arms are straight.',
        'Bend your elbows to bring your forehead toward the bar.',
        'Push the bar away until your arms are straight.',
      ],
      motion: smithBodyExtension(),
    },
  ],
};
