import type { FamilySource } from '../../family';
import { swing } from '../../motions/legs/hinges';
import { HINGE_BECOMES_SQUAT, LEANS_BACK_AT_TOP, SWITCH_SIDES } from '../../wording/legs';

const HIKE = 'With a flat back, hike it back high between your thighs.';
const SNAP = 'Snap your hips forward so that it floats to chest height.';
const FALL = 'Let it fall, hinge as your arms reach your body, and swing again.';

export const family: FamilySource = {
  name: 'Swing',
  summary:
    'A fast hip hinge that throws a weight forward from between your legs. Your hips supply the power and your arms only guide it; it is not a squat with a front raise.',
  feel: 'In your glutes and hamstrings, and in your breathing. Your shoulders and lower back should not do the lifting.',
  cues: [
    'Snap your hips forward and let the weight float.',
    'Hinge late, when your arms reach your body.',
    'Keep the weight high between your thighs.',
    'Stand tall at the top.',
  ],
  breathing: 'Breathe in on the backswing and out sharply as your hips snap forward.',
  faults: [
    HINGE_BECOMES_SQUAT,
    {
      sign: 'You lift the weight with your arms.',
      fix: 'Keep your arms loose and snap your hips harder. Let the weight rise only as high as your hips send it.',
      words: ['shoulders tire', 'feel it in my arms', 'front raise', 'feel it in my shoulders'],
    },
    {
      sign: 'Your lower back aches.',
      fix: 'Keep your back flat and the handle above your knees on the backswing, and wait for your arms to touch your body before you hinge. Stop the set when your form fades.',
      words: ['lower back hurts', 'back rounds', 'back pain', 'swings too low'],
    },
    LEANS_BACK_AT_TOP,
    {
      sign: 'The weight pulls you onto your toes.',
      fix: 'Keep your heels down and your shoulders drawn back, and brace your stomach at the top.',
      words: ['lose balance', 'heels lift', 'pulled forward'],
    },
    {
      sign: 'Your grip tires or your palms rub.',
      fix: 'Hook the handle in your fingers instead of crushing it in your palms, and do shorter sets.',
      words: ['grip gives out', 'blisters', 'calluses', 'forearms'],
    },
  ],
  tips: [
    { topic: 'stance', text: 'Stand a little wider than your shoulders, with your toes slightly out.' },
    {
      topic: 'setup',
      text: 'Start with the weight a foot in front of you and hike it back between your legs. Finish by setting it down in the same place.',
    },
    { topic: 'path', text: 'The weight travels in an arc, passing close under your hips on the way back.' },
    {
      topic: 'safety',
      text: 'Learn the Romanian deadlift first, and keep the space in front of you and behind you clear.',
    },
    {
      topic: 'range',
      text: 'The weight floats to about chest height. At the bottom your hips are well back and your knees only a little bent.',
    },
  ],
  tags: {
    category: 'legs',
    pattern: 'hinge',
    primaryMuscles: ['glutes', 'hamstrings'],
    secondaryMuscles: ['lowerBack', 'abs', 'forearms'],
    position: 'standing',
    loads: ['lowBack', 'elbow', 'hip'],
    traits: ['explosive'],
    level: 2,
    implement: 'kettlebell',
  },
  variants: [
    {
      name: 'Kettlebell Swing',
      aliases: ['swing', 'kb swing', 'russian swing', 'russian kettlebell swing', 'two-hand swing'],
      staple: 3,
      steps: [
        'Stand a little wider than your shoulders and take the kettlebell in both hands.',
        HIKE,
        SNAP,
        FALL,
      ],
      easier: ['Kettlebell Romanian Deadlift', 'Kettlebell Sumo Deadlift'],
      harder: ['One-Arm Kettlebell Swing'],
      substitutes: ['Dumbbell Swing', 'Band Pull-Through', 'Kettlebell Romanian Deadlift'],
      motion: swing('russian'),
    },
    {
      name: 'One-Arm Kettlebell Swing',
      aliases: ['single-arm kettlebell swing', 'one-hand swing'],
      isOneSided: true,
      secondaryMuscles: ['obliques', 'lowerBack', 'forearms'],
      steps: [
        'Stand a little wider than your shoulders and take the kettlebell in one hand, shoulders square.',
        HIKE,
        SNAP,
        FALL,
        SWITCH_SIDES,
      ],
      motion: swing('oneArm'),
    },
    {
      name: 'American Kettlebell Swing',
      aliases: ['american swing', 'overhead kettlebell swing'],
      level: 3,
      staple: 1,
      secondaryMuscles: ['frontDelts', 'lowerBack', 'abs'],
      loads: ['lowBack', 'elbow', 'hip', 'shoulder', 'neck'],
      traits: ['explosive', 'overhead'],
      steps: [
        'Stand a little wider than your shoulders and take the kettlebell in both hands.',
        HIKE,
        'Snap your hips forward and guide it overhead, keeping your ribs down.',
        FALL,
      ],
      motion: swing('american'),
    },
    {
      name: 'Dumbbell Swing',
      aliases: ['db swing'],
      implement: 'dumbbell',
      steps: [
        'Stand a little wider than your shoulders and hold one dumbbell firmly by its top end with both hands.',
        HIKE,
        SNAP,
        FALL,
      ],
      motion: swing('dumbbell'),
    },
  ],
};
