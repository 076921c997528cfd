import type { FamilySource } from '../../family';
import { BAND_UNDER_FEET, DUMBBELLS, HANGING_KETTLEBELLS } from '../../motions/armWork';
import { BAND_REVERSE_FLY, HAND_BRACED_ON_THIGH, reverseFly } from '../../motions/rearShoulder';
import { CHECK_BAND, SHRUGGING, SWINGING } from '../../wording/pressing';
import { oneArm } from '../../motions/oneArm';

const HINGE = 'Push your hips back and lean until your flat back is nearly level with the floor.';
const OPEN = 'With soft elbows, sweep your arms out to the sides until they are level with your shoulders.';
const LOWER = 'Lower them slowly.';

export const family: FamilySource = {
  name: 'Reverse fly',
  summary:
    'You open nearly straight arms from in front of your chest out to the sides. It works the back of the shoulders, and unlike a row, your elbows do not bend as you pull.',
  feel: 'In the back of your shoulders and between your shoulder blades, not in your neck or lower back.',
  cues: [
    'Reach wide with soft, fixed elbows.',
    'Stop when your arms are in line with your body.',
    'Keep your trunk still and your neck long.',
  ],
  breathing: 'Breathe out as your arms open and in as they return.',
  faults: [
    SHRUGGING,
    SWINGING,
    {
      sign: 'Your elbows bend and it turns into a row.',
      fix: 'Use less resistance and think of pushing your hands out toward the walls instead of pulling them back.',
      words: [
        'turns into a row',
        'elbows bend',
        "can't feel my rear delts",
        'feel it in my arms',
        'feel it in my back',
      ],
    },
    {
      sign: 'Your lower back rounds or aches.',
      fix: 'Soften your knees and keep your back flat, or use a chest-supported or upright band version.',
      words: ['lower back hurts', 'back rounds', 'back pain', 'hunching'],
    },
    {
      sign: 'Your neck aches from looking up.',
      fix: 'Keep your head in line with your spine and your chin gently tucked.',
      words: ['neck strain', 'head up', 'craning'],
    },
  ],
  tips: [
    { topic: 'setup', text: 'Go lighter than you would for a lateral raise, and aim for 12 to 20 reps.' },
    {
      topic: 'path',
      text: 'Move your arms straight out from your shoulders in a T, not back toward your hips.',
    },
    { topic: 'range', text: 'Open until your arms are in line with your body.' },
    CHECK_BAND,
  ],
  tags: {
    category: 'shoulders',
    pattern: 'rearDelt',
    primaryMuscles: ['rearDelts'],
    secondaryMuscles: ['upperBack'],
    position: 'standing',
    loads: ['lowBack'],
  },
  variants: [
    {
      name: 'Dumbbell Reverse Fly',
      aliases: [
        'reverse fly',
        'rear delt fly',
        'rear delt raise',
        'bent-over lateral raise',
        'bent-over reverse fly',
        'rear fly',
        'reverse flye',
      ],
      implement: 'dumbbell',
      staple: 3,
      steps: ['Stand with a light dumbbell in each hand and your knees soft.', HINGE, OPEN, LOWER],
      easier: ['Chest-Supported Dumbbell Reverse Fly', 'Band Pull-Apart', 'Bodyweight Reverse Fly'],
      harder: ['Dumbbell Rear Delt Row'],
      substitutes: [
        'Band Pull-Apart',
        'Band Face Pull',
        'Chest-Supported Dumbbell Reverse Fly',
        'Bodyweight Reverse Fly',
      ],
      motion: reverseFly(DUMBBELLS),
    },
    {
      name: 'Seated Dumbbell Reverse Fly',
      aliases: ['seated rear delt fly', 'seated bent-over raise'],
      implement: 'dumbbell',
      position: 'seated',
      loads: ['lowBack', 'hip'],
      traits: ['deepHipBend'],
      steps: [
        'Sit on the edge of a chair or bench and lean your chest toward your thighs.',
        'Let the dumbbells hang beside your legs, palms facing.',
        OPEN,
        LOWER,
      ],
      motion: reverseFly(DUMBBELLS, 'seated'),
    },
    {
      name: 'Chest-Supported Dumbbell Reverse Fly',
      aliases: ['incline reverse fly', 'incline rear delt fly', 'prone reverse fly'],
      implement: 'dumbbell',
      position: 'benchProne',
      needsBench: true,
      loads: [],
      steps: [
        'Lie face down on a bench set to about 30 degrees, with your toes on the floor.',
        'Let the dumbbells hang under your shoulders, palms facing.',
        OPEN,
        LOWER,
      ],
      motion: reverseFly(DUMBBELLS, 'chestSupported'),
    },
    {
      name: 'One-Arm Kettlebell Reverse Fly',
      aliases: ['kettlebell reverse fly', 'kettlebell rear delt fly'],
      implement: 'kettlebell',
      isOneSided: true,
      level: 2,
      steps: [
        'Hinge forward with a flat back and brace one hand on your thigh.',
        'Let a very light kettlebell hang from your other hand.',
        'With a soft elbow, sweep it out to shoulder level without twisting.',
        'Lower slowly. Finish your reps, then change sides.',
      ],
      motion: oneArm(reverseFly(HANGING_KETTLEBELLS), HAND_BRACED_ON_THIGH),
    },
    {
      name: 'Standing Band Reverse Fly',
      aliases: ['band reverse fly', 'band rear delt fly'],
      implement: 'band',
      loads: [],
      steps: [
        'Anchor a band at chest height and face it with an end in each hand.',
        'Step back until it is taut, with your arms straight ahead.',
        'With soft elbows, sweep your arms out into a T.',
        'Return slowly.',
      ],
      motion: BAND_REVERSE_FLY,
    },
    {
      name: 'Bent-Over Band Reverse Fly',
      aliases: ['bent-over band rear delt raise'],
      implement: 'band',
      steps: ['Stand on the middle of a light band with an end in each hand.', HINGE, OPEN, LOWER],
      motion: reverseFly(BAND_UNDER_FEET),
    },
    {
      name: 'Bodyweight Reverse Fly',
      aliases: ['no-weight reverse fly', 'bent-over arm raise'],
      staple: 3,
      steps: [
        'Stand with your knees soft and your hands empty.',
        HINGE,
        OPEN,
        'Squeeze for a second, then lower slowly.',
      ],
      harder: ['Band Pull-Apart', 'Dumbbell Reverse Fly'],
      substitutes: ['Band Pull-Apart', 'Dumbbell Reverse Fly'],
      motion: reverseFly(),
    },
  ],
};
