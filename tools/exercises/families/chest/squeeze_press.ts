import type { FamilySource } from '../../family';
import { squeezePress } from '../../motions/lyingPress';
import { PRESS_BREATHING, SHRUGGING } from '../../wording/pressing';

const HOLD_PAIR = 'Press two dumbbells against each other over your chest, palms facing.';
const LOWER = 'Keep squeezing as you lower toward your breastbone, elbows close to your sides.';
const PRESS = 'Press back up to straight arms without easing the squeeze.';

export const family: FamilySource = {
  name: 'Squeeze press',
  summary:
    'A lying press in which your hands push in toward each other the whole time. The squeeze works your chest hard with a light weight, and the tucked elbows are easy on the shoulders.',
  feel: 'In the middle of your chest and in your triceps.',
  cues: [
    'Squeeze inward through the whole rep.',
    'Keep your elbows close to your sides.',
    'Move slowly and stay over your chest.',
  ],
  breathing: PRESS_BREATHING,
  faults: [
    {
      sign: 'You feel it only in your triceps.',
      fix: 'Go lighter and push your hands toward each other harder than you push up.',
      words: ["can't feel my chest", 'only triceps', 'arms tire first', 'dumbbells separate'],
    },
    {
      sign: 'The weight slips or drifts toward your face.',
      fix: 'Dry your hands and keep the weight over your breastbone. Flat-sided dumbbells are easier to hold together than round ones.',
      words: ['slips', 'slides', 'drifts', 'wobbles'],
    },
    SHRUGGING,
  ],
  tips: [{ topic: 'setup', text: 'Start with about half of what you would use for an ordinary press.' }],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'frontDelts'],
    position: 'supine',
    loads: [],
    implement: 'dumbbell',
  },
  variants: [
    {
      name: 'Dumbbell Squeeze Press',
      aliases: ['squeeze press', 'hex press', 'crush press'],
      position: 'benchSupine',
      needsBench: true,
      steps: ['Lie on a flat bench with your feet planted.', HOLD_PAIR, LOWER, PRESS],
      motion: squeezePress('flat'),
    },
    {
      name: 'Incline Dumbbell Squeeze Press',
      aliases: ['incline hex press', 'incline crush press'],
      pattern: 'inclinePress',
      position: 'reclined',
      needsBench: true,
      steps: ['Lie back on a bench set to 30 to 45 degrees.', HOLD_PAIR, LOWER, PRESS],
      motion: squeezePress('incline'),
    },
    {
      name: 'Dumbbell Floor Squeeze Press',
      aliases: ['floor hex press', 'floor crush press'],
      steps: ['Lie on the floor with your knees bent.', HOLD_PAIR, LOWER, PRESS],
      motion: squeezePress('floor'),
    },
    {
      name: 'Two-Hand Kettlebell Floor Press',
      aliases: ['kettlebell crush press', 'kettlebell squeeze press'],
      implement: 'kettlebell',
      steps: [
        'Lie on the floor with your knees bent.',
        'Hold one kettlebell over your chest by the sides of its handle, pushing your hands toward each other.',
        LOWER,
        PRESS,
      ],
      motion: squeezePress('floor', 'kettlebell'),
    },
  ],
};
