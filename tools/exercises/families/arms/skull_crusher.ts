import type { FamilySource } from '../../family';
import { skullCrusher } from '../../motions/tricepsExtensions';

const EXTEND = 'Straighten your elbows without moving your upper arms.';
const LOWER_BAR = 'Bend your elbows to lower the bar to just above the top of your forehead.';
const LOWER_DUMBBELLS = 'Bend your elbows to lower the dumbbells beside your head.';

export const family: FamilySource = {
  name: 'Skull crusher',
  summary:
    'You lie back with your upper arms pointing up, and bend and straighten only your elbows. It isolates the triceps with your back supported, unlike an overhead extension.',
  feel: 'You should feel it along the back of your upper arms, not in the point of the elbow.',
  cues: [
    'Keep your upper arms still and bend only your elbows.',
    'Keep your elbows about shoulder-width apart.',
    'Lower slowly.',
  ],
  breathing: 'Breathe in as you bend your elbows and out as you straighten them.',
  faults: [
    {
      sign: 'Your elbows hurt.',
      fix: 'Go lighter, tilt your upper arms a little toward your head, and try palms facing each other. Change to band pushdowns if it goes on.',
      words: ['elbow pain', 'clicking', 'tendon'],
    },
    {
      sign: 'Your elbows flare out.',
      fix: 'Point them toward your knees and use less weight. A slight flare is fine.',
      words: ['elbows out', 'wide elbows', 'chicken wing'],
    },
    {
      sign: 'It turns into a press or a pullover.',
      fix: 'Fix your upper arms in place and move only your forearms.',
      words: ['shoulders move', 'feel it in my chest', "can't feel my triceps"],
    },
    {
      sign: 'Your wrists bend back.',
      fix: 'Grip firmly with your knuckles in line with your forearms.',
      words: ['wrists hurt', 'wrist pain'],
    },
    {
      sign: 'Your back arches.',
      fix: 'Plant your feet and keep your ribs down.',
      words: ['ribs flare', 'lower back hurts'],
    },
  ],
  tips: [
    {
      topic: 'range',
      text: 'Lower until your hands are just above your forehead or beside your head, then straighten fully without snapping.',
    },
    {
      topic: 'grip',
      text: 'Hold the bar overhand, at or just inside shoulder width, with your thumbs around it.',
      only: ['barbell'],
    },
    { topic: 'safety', text: 'The load is over your face, so stop a rep or two before failure.' },
  ],
  tags: {
    category: 'arms',
    pattern: 'tricepsExtension',
    primaryMuscles: ['triceps'],
    position: 'benchSupine',
    loads: ['elbow'],
    level: 2,
  },
  variants: [
    {
      name: 'Barbell Skull Crusher',
      aliases: ['skull crusher', 'lying triceps extension', 'french press', 'nose breaker'],
      implement: 'barbell',
      needsBench: true,
      staple: 3,
      loads: ['elbow', 'wrist'],
      steps: [
        'Lie on a flat bench with a barbell over your shoulders, hands shoulder-width apart.',
        LOWER_BAR,
        EXTEND,
      ],
      easier: ['Dumbbell Skull Crusher', 'Band Triceps Pushdown'],
      harder: ['Barbell JM Press'],
      substitutes: [
        'EZ-Bar Skull Crusher',
        'Dumbbell Skull Crusher',
        'Dumbbell Overhead Triceps Extension',
        'Band Triceps Pushdown',
      ],
      motion: skullCrusher('barbell', 0),
    },
    {
      name: 'EZ-Bar Skull Crusher',
      implement: 'barbell',
      needsBench: true,
      alsoNeeds: ['ezBar'],
      steps: [
        'Lie on a flat bench with an EZ bar over your shoulders, held overhand on its angled grips.',
        LOWER_BAR,
        EXTEND,
      ],
      motion: skullCrusher('ezBar', 0),
    },
    {
      name: 'Dumbbell Skull Crusher',
      aliases: ['lying dumbbell triceps extension', 'db skull crusher'],
      implement: 'dumbbell',
      needsBench: true,
      staple: 3,
      level: 1,
      steps: [
        'Lie on a flat bench with a dumbbell over each shoulder, palms facing each other.',
        LOWER_DUMBBELLS,
        EXTEND,
      ],
      easier: ['Band Triceps Pushdown', 'Dumbbell Floor Skull Crusher'],
      harder: ['Barbell Skull Crusher', 'Incline Dumbbell Skull Crusher'],
      substitutes: [
        'Dumbbell Floor Skull Crusher',
        'Dumbbell Overhead Triceps Extension',
        'Band Triceps Pushdown',
      ],
      motion: skullCrusher('dumbbell', 0),
    },
    {
      name: 'Dumbbell Floor Skull Crusher',
      aliases: ['floor skull crusher', 'floor triceps extension'],
      implement: 'dumbbell',
      position: 'supine',
      level: 1,
      steps: [
        'Lie on the floor with your knees bent and a dumbbell over each shoulder, palms facing each other.',
        LOWER_DUMBBELLS,
        EXTEND,
      ],
      motion: skullCrusher('dumbbell', 'floor'),
    },
    {
      name: 'Incline Dumbbell Skull Crusher',
      aliases: ['incline triceps extension'],
      implement: 'dumbbell',
      needsBench: true,
      position: 'reclined',
      staple: 1,
      loads: ['elbow', 'shoulder'],
      traits: ['overhead'],
      steps: [
        'Lie on a bench set at about 30 degrees with a dumbbell over each shoulder, palms facing each other.',
        LOWER_DUMBBELLS,
        EXTEND,
      ],
      motion: skullCrusher('dumbbell', 30),
    },
    {
      name: 'Kettlebell Floor Skull Crusher',
      aliases: ['kettlebell skull crusher'],
      implement: 'kettlebell',
      position: 'supine',
      steps: [
        'Lie on the floor with your knees bent, holding a kettlebell over your shoulders by the sides of its handle.',
        'Bend your elbows to lower the bell just past the top of your head.',
        EXTEND,
      ],
      motion: skullCrusher('kettlebell', 'floor'),
    },
    {
      name: 'Band Skull Crusher',
      aliases: ['lying band triceps extension'],
      implement: 'band',
      position: 'supine',
      level: 1,
      steps: [
        'Anchor a band low, and lie on your back with your head toward it and your knees bent.',
        'Hold an end in each hand, with your elbows pointing up and your hands above your forehead.',
        EXTEND,
        'Bend them again slowly.',
      ],
      motion: skullCrusher('band', 'floor'),
    },
  ],
};
