import type { FamilySource } from '../../family';
import {
  BAND_PUSH_UP,
  DECLINE_PUSH_UP,
  DUMBBELL_PUSH_UP,
  HAND_RELEASE_PUSH_UP,
  PSEUDO_PLANCHE_PUSH_UP,
  pushUp,
  SHOULDER_TAP_PUSH_UP,
  SINGLE_LEG_PUSH_UP,
  SPIDERMAN_PUSH_UP,
  STAGGERED_PUSH_UP,
  WIDE_PUSH_UP,
} from '../../motions/chestPushUp';
import { PUSH_UP_BREATHING, PUSH_UP_FAULTS } from '../../wording/pressing';

const PLANK = 'Start in a high plank with your hands a little wider than your shoulders.';
const BRACE = 'Squeeze your glutes and brace, making one line from head to heels.';
const LOWER = 'Bend your elbows diagonally back until your chest is just above the floor.';
const PUSH = 'Push back up until your arms are straight.';

export const family: FamilySource = {
  name: 'Push-up',
  summary:
    'From a plank on your hands and toes, you lower your chest toward the floor and push back up. It trains the same muscles as a bench press while your trunk holds you straight.',
  feel: 'In your chest, triceps and front shoulders, with your stomach braced. Not in your lower back.',
  cues: [
    'Keep one straight line from head to heels.',
    'Aim your elbows diagonally back.',
    'Lead with your chest, not your chin.',
    'Push the floor away.',
  ],
  breathing: PUSH_UP_BREATHING,
  faults: [
    ...PUSH_UP_FAULTS,
    {
      sign: 'You cannot do a full push-up yet.',
      fix: 'Start with your hands on a wall or counter. Move to a lower surface, or your knees, each time you can do about 12 good reps.',
      words: ["can't do one", 'too hard', 'too weak', 'first push-up', "can't push back up", 'collapse'],
    },
    {
      sign: 'Your hips stick up in the air.',
      fix: 'Bring your shoulders forward over your hands and squeeze your glutes until your body is straight.',
      words: ['butt in the air', 'hips too high', 'piking', 'bum up', 'tent', 'triangle'],
    },
  ],
  tips: [
    {
      topic: 'grip',
      text: 'For the standard version, put your hands a little wider than your shoulders and level with your chest. Narrower works the triceps more.',
    },
    { topic: 'stance', text: 'Feet about hip-width apart is steady; wider is easier to balance.' },
    {
      topic: 'range',
      text: 'Lower until your chest is about a fist from the floor, and finish with straight arms.',
    },
    {
      topic: 'path',
      text: 'Your elbows travel back at about 45 degrees from your sides, and your chest and hips rise together.',
    },
    { topic: 'setup', text: 'Raise your hands to make it easier, or your feet to make it harder.' },
    { topic: 'safety', text: 'Use flat-sided dumbbells that cannot roll.', only: ['dumbbell'] },
    {
      topic: 'tempo',
      text: 'Lower in about two seconds and press up in one. Look at the floor just ahead of your hands.',
    },
  ],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts', 'abs'],
    position: 'plank',
    loads: ['wrist', 'shoulder'],
    level: 2,
  },
  variants: [
    {
      name: 'Push-Up',
      aliases: ['press-up', 'pushup', 'standard push-up', 'full push-up', 'regular push-up'],
      level: 1,
      staple: 3,
      steps: [PLANK, BRACE, LOWER, PUSH],
      easier: ['Incline Push-Up', 'Knee Push-Up', 'Wall Push-Up'],
      harder: ['Decline Push-Up', 'Band Push-Up', 'Archer Push-Up'],
      substitutes: [
        'Dumbbell Floor Press',
        'Dumbbell Bench Press',
        'Standing Band Chest Press',
        'Barbell Bench Press',
      ],
      motion: pushUp(),
    },
    {
      name: 'Wide Push-Up',
      aliases: ['wide-grip push-up', 'wide press-up', 'wide-arm push-up'],
      primaryMuscles: ['chest'],
      secondaryMuscles: ['frontDelts', 'triceps', 'abs'],
      steps: [
        'Start in a high plank with your hands about twice shoulder-width apart.',
        BRACE,
        'Lower your chest between your hands, keeping your elbows below shoulder level.',
        PUSH,
      ],
      easier: ['Wide Knee Push-Up', 'Push-Up'],
      harder: ['Archer Push-Up'],
      motion: WIDE_PUSH_UP,
    },
    {
      name: 'Decline Push-Up',
      aliases: ['feet-elevated push-up', 'decline press-up', 'feet-raised push-up'],
      pattern: 'inclinePress',
      staple: 3,
      primaryMuscles: ['chest', 'frontDelts'],
      secondaryMuscles: ['triceps', 'abs'],
      steps: [
        'Put your toes on a sturdy step or chair and your hands on the floor, a little wider than your shoulders.',
        BRACE,
        'Bend your elbows until your face is just above the floor.',
        PUSH,
      ],
      easier: ['Push-Up'],
      harder: ['Archer Push-Up', 'Pseudo Planche Push-Up'],
      substitutes: ['Incline Dumbbell Bench Press', 'Standing Band Incline Press'],
      motion: DECLINE_PUSH_UP,
    },
    {
      name: 'Staggered Push-Up',
      aliases: ['staggered-hand push-up', 'offset push-up'],
      staple: 1,
      isOneSided: true,
      steps: [
        'Start in a high plank with one hand ahead of your shoulder and the other back beside your ribs.',
        BRACE,
        LOWER,
        'Push back up. Swap your hands halfway through the set.',
      ],
      motion: STAGGERED_PUSH_UP,
    },
    {
      name: 'Single-Leg Push-Up',
      aliases: ['one-leg push-up', 'leg-raised push-up'],
      staple: 1,
      isOneSided: true,
      steps: [
        PLANK,
        'Lift one straight leg a little, keeping your hips level.',
        LOWER,
        'Push back up. Change legs halfway through the set.',
      ],
      motion: SINGLE_LEG_PUSH_UP,
    },
    {
      name: 'Spiderman Push-Up',
      aliases: ['spider push-up', 'knee-to-elbow push-up'],
      level: 3,
      isOneSided: true,
      loads: ['wrist', 'shoulder', 'hip'],
      secondaryMuscles: ['obliques', 'frontDelts', 'abs'],
      steps: [
        PLANK,
        'As you lower your chest, draw one knee out to the side toward that elbow.',
        'Push up and put the foot back.',
        'Change sides with each rep.',
      ],
      motion: SPIDERMAN_PUSH_UP,
    },
    {
      name: 'Shoulder-Tap Push-Up',
      aliases: ['push-up with shoulder tap', 'push-up to shoulder tap'],
      isOneSided: true,
      steps: [
        PLANK,
        LOWER,
        'Push up, then tap one hand to the opposite shoulder without rocking your hips.',
        'Put the hand down, and tap with the other after the next rep.',
      ],
      motion: SHOULDER_TAP_PUSH_UP,
    },
    {
      name: 'Hand-Release Push-Up',
      aliases: ['dead-stop push-up', 'hrpu'],
      steps: [
        PLANK,
        'Lower all the way until your chest and thighs rest on the floor.',
        'Lift your hands off the floor for a moment.',
        'Plant them, brace and push up in one piece.',
      ],
      motion: HAND_RELEASE_PUSH_UP,
    },
    {
      name: 'Pseudo Planche Push-Up',
      aliases: ['planche lean push-up', 'lean-forward push-up'],
      level: 3,
      staple: 1,
      primaryMuscles: ['chest', 'frontDelts'],
      secondaryMuscles: ['triceps', 'abs'],
      loads: ['wrist', 'shoulder', 'elbow'],
      steps: [
        'Start in a high plank with your fingers turned out to the sides.',
        'Lean forward until your hands are under your lower ribs.',
        'Keep the lean as you lower with your elbows close.',
        PUSH,
      ],
      motion: PSEUDO_PLANCHE_PUSH_UP,
    },
    {
      name: 'Band Push-Up',
      aliases: ['banded push-up', 'resistance band push-up', 'band-resisted push-up'],
      implement: 'band',
      steps: [
        'Pass a band across your upper back and pin an end under each palm.',
        PLANK,
        LOWER,
        'Push up against the band until your arms are straight.',
      ],
      easier: ['Push-Up'],
      motion: BAND_PUSH_UP,
    },
    {
      name: 'Dumbbell Push-Up',
      aliases: ['neutral-grip push-up', 'deficit push-up', 'push-up on dumbbells'],
      implement: 'dumbbell',
      note: 'Grip the handles with straight wrists.',
      steps: [
        'Set two flat-sided dumbbells just outside shoulder width and grip them in a high plank, palms facing.',
        BRACE,
        'Lower until your chest is just above your hands.',
        PUSH,
      ],
      motion: DUMBBELL_PUSH_UP,
    },
  ],
};
