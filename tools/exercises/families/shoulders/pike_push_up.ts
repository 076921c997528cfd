import type { FamilySource } from '../../family';
import { pikePushUp } from '../../motions/invertedPress';
import { PUSH_UP_BREATHING, SORE_WRISTS_ON_PALMS } from '../../wording/pressing';

const LOWER = 'Bend your elbows and lower the top of your head toward the floor, just ahead of your hands.';
const PUSH = 'Push up and back until your arms are straight beside your ears.';

export const family: FamilySource = {
  name: 'Pike push-up',
  summary:
    'A push-up with your hips bent and high, so that you press in line with your trunk. That makes it the bodyweight version of an overhead press.',
  feel: 'In your shoulders and triceps more than your chest, and never in your neck.',
  cues: [
    'Keep your hips high the whole time.',
    'Lower your head just ahead of your hands.',
    'Aim your elbows back, not out.',
  ],
  breathing: PUSH_UP_BREATHING,
  faults: [
    {
      sign: 'Your hips drop and it becomes an ordinary push-up.',
      fix: 'Walk your feet closer to your hands and bend your knees a little if your hamstrings are tight.',
      words: ['hips drop', 'feel it in my chest', 'tight hamstrings', 'back rounds'],
    },
    {
      sign: 'Your elbows flare and your shoulders pinch.',
      fix: 'Let your head travel forward so it makes a triangle with your hands, and keep your elbows at about 45 degrees.',
      words: ['elbows flare', 'shoulders hurt', 'shoulder pain', 'pinch'],
    },
    {
      sign: 'You cannot lower all the way and get back up.',
      fix: 'Put your hands on a raised surface or use a shorter range. Never rest weight on your head.',
      words: ["can't do one", 'too hard', 'head hits the floor', 'neck hurts'],
    },
    SORE_WRISTS_ON_PALMS,
  ],
  tips: [
    { topic: 'setup', text: 'The more your hips are over your hands, the harder it is.' },
    {
      topic: 'safety',
      text: 'Your head goes below your heart, so come up slowly and stop if you feel dizzy.',
    },
  ],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts', 'triceps'],
    secondaryMuscles: ['sideDelts', 'traps'],
    position: 'plank',
    loads: ['shoulder', 'wrist', 'neck'],
    traits: ['overhead', 'deepHipBend'],
    level: 2,
  },
  variants: [
    {
      name: 'Pike Push-Up',
      aliases: ['pike press', 'pike press-up', 'shoulder push-up', 'v push-up'],
      staple: 3,
      steps: ['From a high plank, walk your feet in and lift your hips into an upside-down V.', LOWER, PUSH],
      easier: ['Incline Pike Push-Up', 'Standing Bodyweight Shoulder Press'],
      harder: ['Feet-Elevated Pike Push-Up', 'Wall Handstand Push-Up'],
      substitutes: ['Standing Dumbbell Shoulder Press', 'Band Overhead Press', 'Decline Push-Up'],
      motion: pikePushUp('floor'),
    },
    {
      name: 'Incline Pike Push-Up',
      traits: ['overhead', 'deepHipBend', 'leansLow'],
      aliases: ['hands-elevated pike push-up', 'chair pike push-up'],
      position: 'standing',
      level: 1,
      steps: [
        'Put your hands on a sturdy seat-high surface and push your hips back until your arms are beside your ears.',
        'Bend your elbows and lower your forehead toward the surface, just ahead of your hands.',
        PUSH,
      ],
      easier: ['Standing Bodyweight Shoulder Press', 'Wall Push-Up'],
      harder: ['Pike Push-Up'],
      motion: pikePushUp('handsRaised'),
    },
    {
      name: 'Feet-Elevated Pike Push-Up',
      aliases: ['decline pike push-up', 'box pike push-up', 'elevated pike push-up'],
      level: 3,
      traits: ['overhead', 'deepHipBend', 'unsteady'],
      steps: [
        'Put your toes on a sturdy seat-high surface and walk your hands in until your hips are nearly over them.',
        LOWER,
        PUSH,
      ],
      easier: ['Pike Push-Up'],
      harder: ['Wall Handstand Push-Up'],
      motion: pikePushUp('feetRaised'),
    },
  ],
};
