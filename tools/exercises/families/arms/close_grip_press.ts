import type { FamilySource } from '../../family';
import { closeGripPress } from '../../motions/tricepsPresses';

const PRESS = 'Press up until your arms are straight.';
const LOWER_BAR = 'Lower the bar to your lower chest with your elbows tucked.';
const LOWER_TO_FLOOR = 'Lower with your elbows by your ribs until your upper arms touch the floor.';

export const family: FamilySource = {
  name: 'Close-grip press',
  summary:
    'A lying press with your hands about shoulder-width apart and your elbows tucked. It shifts work from the chest to the triceps, and lets you load them more heavily than an extension does.',
  feel: 'You should feel it mostly in the back of your upper arms, with help from your chest and the front of your shoulders.',
  cues: [
    'Tuck your elbows close to your ribs.',
    'Keep your wrists over your elbows.',
    'Press until your arms are straight.',
  ],
  breathing: 'Breathe in as you lower and out as you press.',
  faults: [
    {
      sign: 'Your wrists hurt.',
      fix: 'Your hands are probably too close. Set them shoulder-width apart, with the load low in your palms.',
      words: ['wrist pain', 'wrists bend', 'grip too narrow'],
    },
    {
      sign: 'Your elbows flare.',
      fix: 'Keep them within about 30 degrees of your sides, and lower toward your lower chest.',
      words: ['elbows out', 'feel it in my chest', "can't feel my triceps"],
    },
    {
      sign: 'The front of your shoulder hurts.',
      fix: 'Pull your shoulder blades back and down and stop a little higher, or press from the floor.',
      words: ['shoulder pain', 'pinching'],
    },
    {
      sign: 'You bounce at the bottom.',
      fix: 'Take two seconds to lower, and touch softly before you press.',
      words: ['bouncing', 'too fast', 'hips lift'],
    },
  ],
  tips: [
    {
      topic: 'grip',
      text: 'Close means about shoulder width, not hands touching. Wrap your thumbs around the bar.',
      only: ['barbell', 'smith'],
    },
    { topic: 'path', text: 'Lower toward the bottom of your breastbone, with your forearms upright.' },
    {
      topic: 'safety',
      text: "Set the safety arms or stops just below the bar's lowest point, or use a spotter.",
      only: ['barbell', 'smith'],
    },
  ],
  tags: {
    category: 'arms',
    pattern: 'tricepsPress',
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['chest', 'frontDelts'],
    position: 'benchSupine',
    loads: ['elbow', 'shoulder'],
  },
  variants: [
    {
      name: 'Close-Grip Barbell Bench Press',
      aliases: ['close grip bench', 'close grip bench press', 'cgbp', 'narrow grip bench press'],
      implement: 'barbell',
      needsBench: true,
      level: 2,
      staple: 3,
      loads: ['elbow', 'shoulder', 'wrist'],
      steps: ['Lie on a flat bench, grip the bar at shoulder width and unrack it.', LOWER_BAR, PRESS],
      easier: ['Close-Grip Dumbbell Bench Press', 'Close-Grip Push-Up'],
      harder: ['Barbell JM Press', 'Triceps Dip'],
      substitutes: [
        'Close-Grip Smith Machine Bench Press',
        'Close-Grip Dumbbell Bench Press',
        'Diamond Push-Up',
      ],
      motion: closeGripPress('barbell'),
    },
    {
      name: 'Close-Grip Dumbbell Bench Press',
      aliases: ['close grip dumbbell press'],
      implement: 'dumbbell',
      needsBench: true,
      steps: [
        'Lie on a flat bench with a dumbbell over each shoulder, palms facing each other.',
        'Lower them to your lower chest with your elbows brushing your ribs.',
        PRESS,
      ],
      motion: closeGripPress('dumbbell'),
    },
    {
      name: 'Close-Grip Smith Machine Bench Press',
      implement: 'smith',
      needsBench: true,
      loads: ['elbow', 'shoulder', 'wrist'],
      steps: [
        'Lie on a flat bench with the bar above your lower chest, grip it at shoulder width and unhook it.',
        LOWER_BAR,
        PRESS,
      ],
      motion: closeGripPress('smith'),
    },
    {
      name: 'Close-Grip Dumbbell Floor Press',
      implement: 'dumbbell',
      position: 'supine',
      loads: ['elbow'],
      steps: [
        'Lie on the floor with your knees bent and a dumbbell over each shoulder, palms facing each other.',
        LOWER_TO_FLOOR,
        PRESS,
      ],
      motion: closeGripPress('dumbbell', true),
    },
    {
      name: 'Close-Grip Barbell Floor Press',
      implement: 'barbell',
      position: 'supine',
      level: 2,
      staple: 1,
      loads: ['elbow', 'wrist'],
      steps: [
        'Lie on the floor under a low rack with your knees bent, and unrack the bar with a shoulder-width grip.',
        LOWER_TO_FLOOR,
        PRESS,
      ],
      motion: closeGripPress('barbell', true),
    },
  ],
};
