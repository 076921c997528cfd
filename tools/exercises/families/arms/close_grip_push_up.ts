import type { FamilySource } from '../../family';
import { inclineClosePushUp, narrowPushUp, wallClosePushUp } from '../../motions/tricepsPresses';

const LOWER = 'Lower your chest toward your hands with your elbows close to your ribs.';
const PRESS = 'Press back until your arms are straight.';

export const family: FamilySource = {
  name: 'Close-grip push-up',
  summary:
    'A push-up with your hands at or inside shoulder width and your elbows tucked. The narrow position gives the triceps more of the work than a regular push-up.',
  feel: 'You should feel it in the back of your upper arms and your chest, with your belly holding you straight.',
  cues: [
    'Keep your elbows close to your ribs.',
    'Hold your body in one line.',
    'Press until your arms are straight.',
  ],
  breathing: 'Breathe in as you lower and out as you press.',
  faults: [
    {
      sign: 'Your wrists or elbows hurt.',
      fix: 'Move your hands apart to shoulder width and spread your fingers. Raising your hands lightens the load.',
      words: ['wrist pain', 'elbow pain'],
    },
    {
      sign: 'Your elbows flare.',
      fix: 'Point them back toward your hips, and keep your hands under your chest instead of your face.',
      words: ['elbows out', 'shoulder hurts', 'chicken wing'],
    },
    {
      sign: 'Your hips sag.',
      fix: 'Squeeze your glutes and tighten your belly, or choose an easier version.',
      words: ['sagging', 'lower back hurts', 'arching'],
    },
    {
      sign: 'You cannot do a full rep.',
      fix: 'Start on a wall, then a chair, then your knees. Move on when you can do about twelve.',
      words: ["can't do one", 'too hard', 'half reps'],
    },
  ],
  tips: [
    {
      topic: 'grip',
      text: 'For a diamond, your thumbs and index fingers nearly touch. Hands under the shoulders work the triceps almost as well and are kinder to the wrists.',
    },
    { topic: 'range', text: 'Lower until your chest is about a fist away from your hands.' },
  ],
  tags: {
    category: 'arms',
    pattern: 'tricepsPress',
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['chest', 'frontDelts', 'abs'],
    position: 'plank',
    loads: ['wrist', 'elbow', 'shoulder'],
  },
  variants: [
    {
      name: 'Diamond Push-Up',
      aliases: ['triangle push up', 'diamond press up'],
      level: 2,
      staple: 3,
      steps: [
        'Take a high plank with your hands together under your chest, thumbs and index fingers in a diamond.',
        LOWER,
        PRESS,
      ],
      easier: ['Close-Grip Push-Up', 'Knee Diamond Push-Up', 'Incline Close-Grip Push-Up'],
      harder: ['Sphinx Push-Up', 'Triceps Dip'],
      substitutes: ['Chair Dip', 'Close-Grip Barbell Bench Press', 'Close-Grip Dumbbell Floor Press'],
      motion: narrowPushUp('diamond'),
    },
    {
      name: 'Close-Grip Push-Up',
      aliases: ['triceps push up', 'narrow push up', 'close grip press up'],
      level: 2,
      steps: ['Take a high plank with your hands just inside shoulder width.', LOWER, PRESS],
      easier: ['Incline Close-Grip Push-Up', 'Knee Diamond Push-Up'],
      harder: ['Diamond Push-Up'],
      motion: narrowPushUp('close'),
    },
    {
      name: 'Knee Diamond Push-Up',
      aliases: ['kneeling diamond push up', 'knee triceps push up'],
      traits: ['kneels'],
      loads: ['wrist', 'elbow', 'shoulder', 'knee'],
      steps: [
        'Kneel with your hands in a diamond under your chest and your body straight from knees to head.',
        LOWER,
        PRESS,
      ],
      easier: ['Incline Close-Grip Push-Up', 'Wall Close-Grip Push-Up'],
      harder: ['Close-Grip Push-Up', 'Diamond Push-Up'],
      motion: narrowPushUp('diamond', true),
    },
    {
      name: 'Incline Close-Grip Push-Up',
      traits: ['leansLow'],
      aliases: ['incline triceps push up'],
      position: 'standing',
      steps: [
        'Put your hands just inside shoulder width on the seat of a chair that cannot slide.',
        'Walk your feet back until your body is straight.',
        LOWER,
        PRESS,
      ],
      easier: ['Wall Close-Grip Push-Up'],
      harder: ['Knee Diamond Push-Up', 'Close-Grip Push-Up'],
      motion: inclineClosePushUp(),
    },
    {
      name: 'Wall Close-Grip Push-Up',
      aliases: ['wall triceps push up'],
      position: 'standing',
      loads: ['wrist'],
      steps: [
        'Stand a long step from a wall and put your hands on it at chest height, just inside shoulder width.',
        LOWER,
        PRESS,
      ],
      harder: ['Incline Close-Grip Push-Up', 'Wall Triceps Extension'],
      motion: wallClosePushUp(),
    },
  ],
};
