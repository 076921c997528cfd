import type { FamilySource } from '../../family';
import { kickback, supportedKickback } from '../../motions/tricepsExtensions';

const HINGE = 'Hinge forward with a flat back and lift your elbows to your sides.';
const EXTEND = 'Straighten your arms behind you and pause.';
const RETURN = 'Bend your elbows slowly to a right angle.';

export const family: FamilySource = {
  name: 'Triceps kickback',
  summary:
    'You lean forward with your upper arm held along your trunk, and straighten your elbow behind you. It is hardest with the arm straight, so it needs only a light load.',
  feel: 'You should feel a tight squeeze in the back of your upper arm at the top.',
  cues: ['Keep your elbow high and still.', 'Straighten fully and pause.', 'Keep your back flat.'],
  breathing: 'Breathe out as you straighten and in as you bend.',
  faults: [
    {
      sign: 'Your elbow drops.',
      fix: 'Hold your upper arm against your ribs, in line with your trunk, and go lighter.',
      words: ['elbow sinks', 'arm drops', "can't feel my triceps"],
    },
    {
      sign: 'You swing the weight.',
      fix: 'Stop when your forearm points at the floor, and pause at both ends.',
      words: ['momentum', 'swinging', 'flinging'],
    },
    {
      sign: 'Your back rounds or aches.',
      fix: 'Bend your knees and push your hips back, or lean one hand on a support.',
      words: ['hunch', 'lower back hurts', 'neck hurts'],
    },
  ],
  tips: [{ topic: 'range', text: 'Move from a right angle at the elbow to a straight arm.' }],
  tags: {
    category: 'arms',
    pattern: 'tricepsExtension',
    primaryMuscles: ['triceps'],
    secondaryMuscles: ['rearDelts'],
    position: 'standing',
    loads: ['elbow', 'lowBack'],
  },
  variants: [
    {
      name: 'Dumbbell Triceps Kickback',
      aliases: ['triceps kickback', 'dumbbell kickback'],
      implement: 'dumbbell',
      steps: ['Stand with a light dumbbell in each hand, palms facing in.', HINGE, EXTEND, RETURN],
      motion: kickback('dumbbell'),
    },
    {
      name: 'One-Arm Dumbbell Triceps Kickback',
      aliases: ['single arm triceps kickback', 'supported triceps kickback'],
      implement: 'dumbbell',
      isOneSided: true,
      loads: ['elbow', 'wrist'],
      steps: [
        'Hinge forward with one hand on the seat of a chair and a light dumbbell in the other.',
        'Lift that elbow to your side.',
        'Straighten your arm behind you and pause.',
        'Bend it slowly. Finish your reps, then change sides.',
      ],
      motion: supportedKickback(),
    },
    {
      name: 'Band Triceps Kickback',
      implement: 'band',
      steps: ['Stand on the middle of a band with an end in each hand.', HINGE, EXTEND, RETURN],
      motion: kickback('band'),
    },
  ],
};
