import type { FamilySource } from '../../family';
import { dumbbellFrontSquat, squat } from '../../motions/legs/squats';
import { BUTT_WINK, HEELS_LIFT, KNEES_CAVE, SQUAT_DOWN, SQUAT_STANCE, SQUAT_UP } from '../../wording/legs';

export const family: FamilySource = {
  name: 'Front squat',
  summary:
    'You squat with the load carried on the front of your body. It keeps your trunk more upright than a back squat and asks more of your quads and upper back, so you use less weight.',
  feel: 'In the front of your thighs, with your upper back and stomach working hard to keep you tall.',
  cues: [
    'Stay tall and sit straight down.',
    'Keep the load tight against your body.',
    'Lead with your chest as you stand.',
  ],
  breathing: 'Breathe in and brace at the top, and breathe out as you pass the hardest part of the way up.',
  faults: [
    {
      sign: 'Your elbows drop and the load pulls you forward.',
      fix: "Lift your chest first as you leave the bottom and keep your upper back tight. Go lighter if you can't hold the position.",
      words: ['elbows drop', 'lean forward', 'bar rolls', 'upper back rounds', 'fall forward'],
    },
    {
      sign: 'Your wrists hurt.',
      fix: 'Let your body carry the bar rather than your hands. With the bar on your shoulders, open your grip to two fingers or cross your arms over it.',
      words: ['wrists hurt', 'wrist pain', 'front rack', 'wrist mobility'],
      only: ['barbell', 'smith'],
    },
    KNEES_CAVE,
    HEELS_LIFT,
    BUTT_WINK,
  ],
  tips: [
    {
      topic: 'stance',
      text: 'Stand about shoulder-width with your toes out a little, and let your knees travel forward.',
    },
    { topic: 'range', text: 'Go to level thighs or lower, as far as you can while staying upright.' },
    {
      topic: 'safety',
      text: 'Set the safety arms or stops just below your lowest position, and lower the bar onto them if you get stuck.',
      only: ['barbell', 'smith'],
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['abs', 'upperBack'],
    position: 'standing',
    loads: ['knee', 'hip', 'lowBack', 'wrist'],
    traits: ['deepHipBend'],
    level: 2,
  },
  variants: [
    {
      name: 'Barbell Front Squat',
      aliases: ['front squat', 'cross-arm front squat', 'clean-grip front squat'],
      implement: 'barbell',
      note: 'Keep your elbows high and sit straight down.',
      steps: [
        'Take the bar from a rack on the front of your shoulders, elbows high, with your arms crossed over it or your fingertips under it.',
        SQUAT_STANCE,
        SQUAT_DOWN,
        'Drive your elbows up as you stand.',
      ],
      easier: ['Goblet Squat', 'Dumbbell Front Squat'],
      harder: ['Barbell Overhead Squat'],
      substitutes: ['Barbell Back Squat', 'Smith Machine Front Squat', 'Dumbbell Front Squat'],
      motion: squat('frontRack', { lean: 22 }),
    },
    {
      name: 'Dumbbell Front Squat',
      aliases: ['db front squat'],
      implement: 'dumbbell',
      steps: [
        'Rest one end of a dumbbell on each shoulder, palms facing in and elbows forward.',
        SQUAT_STANCE,
        SQUAT_DOWN,
        SQUAT_UP,
      ],
      motion: dumbbellFrontSquat,
    },
    {
      name: 'Double Kettlebell Front Squat',
      aliases: ['kettlebell front squat', 'kb front squat', 'kettlebell rack squat'],
      implement: 'kettlebell',
      steps: [
        'Hold two kettlebells at your collarbones, each resting on the outside of a forearm, elbows down.',
        SQUAT_STANCE,
        SQUAT_DOWN,
        SQUAT_UP,
      ],
      motion: squat('kettlebellRack', { lean: 24 }),
    },
    {
      name: 'Smith Machine Front Squat',
      aliases: ['smith front squat'],
      implement: 'smith',
      note: 'Keep your elbows high and sit straight down.',
      steps: [
        'Take the Smith bar on the front of your shoulders, unhook it, then cross your arms over it with your elbows high.',
        'Set your feet shoulder-width apart under the bar.',
        SQUAT_DOWN,
        'Drive your elbows up as you stand.',
      ],
      motion: squat('smithFront', { lean: 20 }),
    },
    {
      name: 'Barbell Zercher Squat',
      aliases: ['zercher squat', 'zercher'],
      implement: 'barbell',
      level: 3,
      staple: 1,
      loads: ['knee', 'hip', 'lowBack', 'elbow'],
      steps: [
        'Take the bar from a waist-high rack in the crooks of your elbows, fists up.',
        'Set your feet a little wider than your shoulders.',
        'Squat with the bar close to your stomach until your thighs are about level.',
        SQUAT_UP,
      ],
      motion: squat('zercher', { lean: 24, knee: 112 }),
    },
  ],
};
