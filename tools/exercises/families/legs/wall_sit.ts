import type { FamilySource } from '../../family';
import { wallSit } from '../../motions/legs/squats';

const BACK_ON_WALL = 'Lean your back on a wall and walk your feet out about two feet, hip-width apart.';
const SLIDE_DOWN = 'Slide down until your thighs are level and your knees are over your ankles.';

export const family: FamilySource = {
  name: 'Wall sit',
  summary:
    'You hold a seated position with your back against a wall and no chair under you. Your thighs work hard while nothing moves.',
  feel: 'A steady burn in the front of your thighs, not pain behind your kneecaps.',
  cues: [
    'Press your back to the wall and keep breathing.',
    'Keep your shins upright.',
    'Put your weight through your heels.',
  ],
  breathing: 'Breathe slowly and evenly for the whole hold.',
  faults: [
    {
      sign: 'Your knees ache.',
      fix: 'Slide higher up the wall and step your feet out until your shins are upright. Stop if the pain is sharp.',
      words: ['knees hurt', 'knee pain', 'kneecap'],
    },
    {
      sign: 'Your feet slide or you sink.',
      fix: "Wear shoes that grip and end the hold when you can't keep your height.",
      words: ['sliding', 'slip', "can't hold", 'legs shake', 'jelly legs'],
    },
    {
      sign: 'You prop yourself up on your thighs.',
      fix: 'Keep your back on the wall and sit higher, so that your legs can hold you unaided.',
      words: ['hands on knees', 'lean forward', 'cheat', 'cheating'],
    },
  ],
  tips: [
    {
      topic: 'range',
      text: 'Level thighs, with your knees bent to 90 degrees, are the full version. A higher seat is easier and gentler on your knees.',
    },
    {
      topic: 'stance',
      text: 'Set your feet hip-width apart and about two feet from the wall, with your toes forward and your knees over your ankles.',
    },
    {
      topic: 'setup',
      text: 'Keep your hips, back and shoulders against the wall, and your hands off your thighs.',
    },
    { topic: 'tempo', text: 'Start with holds of 20 to 30 seconds and build toward a minute.' },
  ],
  tags: {
    category: 'legs',
    pattern: 'squat',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['glutes'],
    position: 'standing',
    loads: ['knee'],
    isTimed: true,
  },
  variants: [
    {
      name: 'Wall Sit',
      aliases: ['wall squat hold', 'wall chair', 'ski sit'],
      steps: [BACK_ON_WALL, SLIDE_DOWN, 'Hold with your arms at your sides, then slide back up.'],
      easier: ['Wall Mini Squat'],
      harder: ['Dumbbell Wall Sit', 'Single-Leg Wall Sit'],
      substitutes: ['Squat Hold', 'Bodyweight Squat'],
      motion: wallSit('plain'),
    },
    {
      name: 'Single-Leg Wall Sit',
      aliases: ['one-leg wall sit'],
      level: 3,
      staple: 1,
      isOneSided: true,
      traits: ['unsteady'],
      steps: [
        BACK_ON_WALL,
        SLIDE_DOWN,
        'Straighten one leg in front of you and hold, hips level.',
        'Change legs halfway through the time.',
      ],
      motion: wallSit('oneLeg'),
    },
    {
      name: 'Dumbbell Wall Sit',
      aliases: ['weighted wall sit'],
      implement: 'dumbbell',
      level: 2,
      staple: 1,
      steps: [
        'Hold one dumbbell upright at your chest.',
        BACK_ON_WALL,
        SLIDE_DOWN,
        'Hold still, then slide back up.',
      ],
      motion: wallSit('goblet'),
    },
  ],
};
