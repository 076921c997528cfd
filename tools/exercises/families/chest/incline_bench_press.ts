import type { FamilySource } from '../../family';
import { HAND_ON_STOMACH, lyingPress } from '../../motions/lyingPress';
import { BENCH_FAULTS, BENCH_SAFETY, LIFTING_HIPS, PRESS_BREATHING } from '../../wording/pressing';
import { oneArm } from '../../motions/oneArm';

const SET_BENCH =
  'Set a bench to 30 to 45 degrees and lie back with your feet planted and shoulder blades pulled back.';
const LOWER_PAIR = 'Lower them to the sides of your upper chest with your forearms upright.';
const PRESS_PAIR = 'Press them straight up until your arms are long.';

export const family: FamilySource = {
  name: 'Incline bench press',
  summary:
    'A bench press with the backrest raised. The angle moves more of the work to your upper chest and front shoulders, so you lift a little less than on a flat bench.',
  feel: 'In your upper chest, below the collarbones, with help from your front shoulders and triceps.',
  cues: [
    'Keep your chest high and your shoulder blades back.',
    'Press toward the ceiling, not away from you.',
    'Keep your elbows under your wrists.',
  ],
  breathing: PRESS_BREATHING,
  faults: [...BENCH_FAULTS, LIFTING_HIPS],
  tips: [
    {
      topic: 'setup',
      text: 'About 30 degrees suits most people. Past 45 degrees it becomes mostly a shoulder press.',
    },
    {
      topic: 'grip',
      text: 'Hold the bar a little wider than your shoulders, so your forearms are upright at the bottom.',
      only: ['barbell', 'smith'],
    },
    {
      topic: 'range',
      text: 'Lower to the level of your upper chest, a few finger widths below the collarbones. Stop a little short if your shoulders roll forward.',
    },
    { topic: 'path', text: 'The weight moves almost straight up and down and finishes over your shoulders.' },
    { topic: 'stance', text: 'Keep both feet flat and your hips at the back of the seat.' },
    ...BENCH_SAFETY,
  ],
  tags: {
    category: 'chest',
    pattern: 'inclinePress',
    primaryMuscles: ['chest', 'frontDelts'],
    secondaryMuscles: ['triceps'],
    position: 'reclined',
    loads: ['shoulder'],
    needsBench: true,
  },
  variants: [
    {
      name: 'Incline Barbell Bench Press',
      aliases: ['incline bench', 'incline bench press', 'incline press', 'incline barbell press'],
      implement: 'barbell',
      staple: 3,
      level: 2,
      loads: ['shoulder', 'wrist'],
      steps: [
        SET_BENCH,
        'Grip the bar a little wider than your shoulders and lift it out over them.',
        'Lower it to your upper chest with your elbows under the bar.',
        'Press it back up until your arms are straight.',
      ],
      easier: ['Incline Dumbbell Bench Press', 'Incline Smith Machine Bench Press'],
      substitutes: [
        'Incline Dumbbell Bench Press',
        'Incline Smith Machine Bench Press',
        'Decline Push-Up',
        'Standing Band Incline Press',
      ],
      motion: lyingPress('incline', 'barbell'),
    },
    {
      name: 'Incline Dumbbell Bench Press',
      aliases: ['incline dumbbell press', 'incline db press', 'incline chest press', 'incline db bench'],
      implement: 'dumbbell',
      staple: 3,
      steps: [
        SET_BENCH,
        'Bring the dumbbells up from your thighs and hold them over your shoulders, palms forward.',
        LOWER_PAIR,
        PRESS_PAIR,
      ],
      easier: ['Dumbbell Bench Press', 'Incline Dumbbell Squeeze Press'],
      harder: ['Incline Barbell Bench Press', 'One-Arm Incline Dumbbell Bench Press'],
      substitutes: [
        'Incline Barbell Bench Press',
        'Incline Smith Machine Bench Press',
        'Standing Band Incline Press',
        'Decline Push-Up',
      ],
      motion: lyingPress('incline', 'dumbbells'),
    },
    {
      name: 'Incline Smith Machine Bench Press',
      aliases: ['smith incline press', 'incline smith press', 'smith machine incline bench'],
      implement: 'smith',
      staple: 3,
      loads: ['shoulder', 'wrist'],
      steps: [
        'Set a bench to 30 to 45 degrees so the bar comes down to your upper chest, and set the stops.',
        'Lie back, grip the bar a little wider than your shoulders and unhook it.',
        'Lower it to your upper chest.',
        'Press to straight arms, and hook the bar back on after the last rep.',
      ],
      harder: ['Incline Barbell Bench Press'],
      substitutes: [
        'Incline Dumbbell Bench Press',
        'Incline Barbell Bench Press',
        'Standing Band Incline Press',
      ],
      motion: lyingPress('incline', 'smith'),
    },
    {
      name: 'Neutral-Grip Incline Dumbbell Bench Press',
      aliases: ['incline hammer press', 'palms-in incline press'],
      implement: 'dumbbell',
      steps: [
        SET_BENCH,
        'Hold the dumbbells over your shoulders with your palms facing each other.',
        'Lower them beside your chest with your elbows close to your ribs.',
        PRESS_PAIR,
      ],
      motion: lyingPress('incline', 'neutralDumbbells'),
    },
    {
      name: 'One-Arm Incline Dumbbell Bench Press',
      aliases: ['single-arm incline press'],
      implement: 'dumbbell',
      level: 2,
      staple: 1,
      isOneSided: true,
      steps: [
        SET_BENCH,
        'Hold one dumbbell over your shoulder and rest your free hand on your stomach.',
        'Lower it to the side of your upper chest without twisting.',
        'Press it back up. Finish your reps, then change arms.',
      ],
      motion: oneArm(lyingPress('incline', 'dumbbells'), HAND_ON_STOMACH),
    },
    {
      name: 'Incline Kettlebell Bench Press',
      aliases: ['incline kettlebell press'],
      implement: 'kettlebell',
      level: 2,
      steps: [
        SET_BENCH,
        'Hold two kettlebells over your shoulders, each resting on the back of your forearm.',
        LOWER_PAIR,
        PRESS_PAIR,
      ],
      motion: lyingPress('incline', 'kettlebells'),
    },
  ],
};
