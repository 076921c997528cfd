import type { FamilySource } from '../../family';
import { cleanAndPress, hangClean, powerClean } from '../../motions/cardio/barbellLifts';
import { dumbbellClean, dumbbellCleanAndPress, kettlebellClean } from '../../motions/cardio/bellLifts';
import { BACK_ROUNDS, PULLS_WITH_ARMS, WEIGHT_SWINGS_OUT } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Clean',
  summary:
    'One fast pull that takes a weight from below the hips to the shoulders. The hips supply the power, and the arms only steer.',
  feel: 'In your glutes, hamstrings and upper back, not in your biceps.',
  cues: [
    'Drive with your hips before you bend your arms.',
    'Keep the weight close.',
    'Catch it softly at your shoulders.',
  ],
  breathing: 'Breathe in and brace before each pull, and breathe out once you are standing.',
  faults: [
    PULLS_WITH_ARMS,
    BACK_ROUNDS,
    WEIGHT_SWINGS_OUT,
    {
      sign: 'The weight crashes onto your shoulders or wrists.',
      fix: 'Pull only as high as you need, loosen your grip and bring your elbows around quickly to meet it.',
      words: ['bangs', 'bruises', 'wrists hurt', 'forearm hurts', 'collarbone'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Learn it with a very light weight, ideally with a coach, and stop the set when the reps slow down.',
    },
    { topic: 'stance', text: 'Start with your feet about hip-width apart and your weight over mid-foot.' },
  ],
  tags: {
    category: 'cardio',
    pattern: 'olympicLift',
    position: 'standing',
    impact: 'low',
    primaryMuscles: ['glutes', 'hamstrings', 'traps'],
    secondaryMuscles: ['quads', 'frontDelts', 'lowerBack'],
    loads: ['lowBack', 'knee', 'hip', 'wrist', 'shoulder', 'elbow'],
    traits: ['explosive'],
    level: 3,
  },
  variants: [
    {
      name: 'Barbell Power Clean',
      aliases: ['clean', 'power clean'],
      implement: 'barbell',
      easier: ['Barbell Hang Clean', 'Dumbbell Hang Clean'],
      substitutes: ['Dumbbell Hang Clean', 'Kettlebell Clean', 'Kettlebell Swing'],
      steps: [
        'Stand with the bar over mid-foot, and grip it just outside your legs with a flat back.',
        'Lift it past your knees.',
        'Straighten your hips and knees fast, and shrug.',
        'Whip your elbows forward and catch it on your shoulders in a quarter squat.',
        'Stand, then lower it to your thighs and to the floor.',
      ],
      motion: powerClean,
    },
    {
      name: 'Barbell Hang Clean',
      aliases: ['hang clean', 'hang power clean'],
      implement: 'barbell',
      steps: [
        'Hold the bar at your thighs, then hinge until it is just above your knees.',
        'Straighten your hips and knees fast, and shrug.',
        'Whip your elbows forward and catch it on your shoulders in a quarter squat.',
        'Stand, then lower it to your thighs.',
      ],
      motion: hangClean,
    },
    {
      name: 'Barbell Clean and Press',
      aliases: ['clean and press'],
      implement: 'barbell',
      traits: ['explosive', 'overhead'],
      primaryMuscles: ['glutes', 'frontDelts', 'traps'],
      secondaryMuscles: ['quads', 'hamstrings', 'triceps'],
      loads: ['lowBack', 'knee', 'hip', 'wrist', 'shoulder', 'elbow', 'neck'],
      steps: [
        'Grip the bar on the floor just outside your legs, with a flat back.',
        'Pull it up fast and catch it on your shoulders.',
        'Stand tall and press it overhead.',
        'Lower it to your shoulders, then to the floor.',
      ],
      motion: cleanAndPress,
    },
    {
      name: 'Dumbbell Hang Clean',
      aliases: ['dumbbell clean', 'dumbbell power clean'],
      implement: 'dumbbell',
      level: 2,
      loads: ['lowBack', 'knee', 'hip', 'shoulder', 'elbow'],
      steps: [
        'Hold a dumbbell at each side, and hinge until they are by your knees.',
        'Straighten your hips and knees fast, and shrug.',
        'Dip under and catch them at your shoulders.',
        'Stand, then lower them to your sides.',
      ],
      motion: dumbbellClean,
    },
    {
      name: 'Dumbbell Clean and Press',
      implement: 'dumbbell',
      level: 2,
      pattern: 'conditioning',
      traits: ['explosive', 'overhead'],
      primaryMuscles: ['glutes', 'frontDelts'],
      secondaryMuscles: ['quads', 'hamstrings', 'triceps', 'traps'],
      loads: ['lowBack', 'knee', 'hip', 'shoulder', 'elbow', 'neck'],
      steps: [
        'Hold a dumbbell at each side, and hinge until they are by your knees.',
        'Drive your hips and catch the dumbbells at your shoulders.',
        'Stand tall and press them overhead.',
        'Lower them to your shoulders, then to your sides.',
      ],
      motion: dumbbellCleanAndPress,
    },
    {
      name: 'Kettlebell Clean',
      aliases: ['one-arm kettlebell clean'],
      implement: 'kettlebell',
      level: 2,
      isOneSided: true,
      impact: 'none',
      loads: ['lowBack', 'hip', 'wrist', 'elbow'],
      steps: [
        'Hold a kettlebell in one hand and hike it back between your legs.',
        'Snap your hips forward, keeping your elbow by your ribs.',
        'Let the bell roll around your wrist to rest on your forearm at your chest.',
        'Drop it into the next backswing. Change sides halfway.',
      ],
      motion: kettlebellClean,
    },
  ],
};
