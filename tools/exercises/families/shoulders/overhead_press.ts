import type { FamilySource } from '../../family';
import {
  BENT_WRISTS,
  CHECK_BAND,
  LEANING_BACK,
  LOPSIDED_PRESS,
  OVERHEAD_PINCH,
  PRESS_BREATHING,
  PRESSING_FORWARD,
} from '../../phrases/pressing';

const BRACE = 'Squeeze your glutes and brace your stomach.';
const PRESS = 'Press up until your arms are straight and beside your ears.';
const LOWER = 'Lower to your shoulders under control.';
const PRESS_ONE = 'Press up until your arm is straight, without leaning to the side.';
const LOWER_ONE = 'Lower to your shoulder. Finish your reps, then change arms.';

export const family: FamilySource = {
  name: 'Overhead press',
  summary:
    'Standing with your legs still, you press a load from your shoulders to straight arms overhead. Unlike a push press, it gets no drive from your knees, and your trunk has to hold you upright.',
  feel: 'In the front and sides of your shoulders and in your triceps, with your stomach braced. Not in your lower back or neck.',
  cues: [
    'Squeeze your glutes and keep your ribs down.',
    'Keep your forearms upright.',
    'Finish with your arms beside your ears.',
    'Keep your legs still.',
  ],
  breathing: PRESS_BREATHING,
  faults: [
    LEANING_BACK,
    PRESSING_FORWARD,
    OVERHEAD_PINCH,
    BENT_WRISTS,
    LOPSIDED_PRESS,
    {
      sign: 'The bar hits your chin or loops around your face.',
      fix: 'Pull your chin straight back as the bar starts, then bring your head through once it passes your forehead.',
      words: ['hits my chin', 'hits my nose', 'head in the way', 'around my face'],
      only: ['barbell', 'smith'],
    },
    {
      sign: 'Your neck strains.',
      fix: 'Look straight ahead and avoid jutting your chin at the top. Go lighter if you have to crane to finish.',
      words: ['neck hurts', 'feel it in my neck', 'head forward', 'feel it in my traps'],
    },
  ],
  tips: [
    {
      topic: 'grip',
      text: 'Grip just outside your shoulders, with the bar on the heel of your palm and your elbows slightly ahead of it.',
      only: ['barbell', 'smith'],
    },
    {
      topic: 'grip',
      text: 'Palms can face forward or toward each other. Facing in is often easier on the shoulders.',
      only: ['dumbbell', 'band'],
    },
    {
      topic: 'stance',
      text: 'Stand with your feet hip- to shoulder-width apart and your weight over the middle of your feet.',
    },
    {
      topic: 'range',
      text: 'Start with your hands between chin and shoulder height and finish with straight elbows.',
    },
    {
      topic: 'path',
      text: 'Press in a straight line, close to your head, and finish over your shoulders and the middle of your feet.',
    },
    { topic: 'setup', text: 'Take the bar from a rack set at upper-chest height.', only: ['barbell'] },
    {
      topic: 'safety',
      text: 'Check the space above you, and end the set when you have to lean back to finish a rep.',
    },
    CHECK_BAND,
  ],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts', 'sideDelts'],
    secondaryMuscles: ['triceps', 'traps'],
    position: 'standing',
    loads: ['shoulder', 'neck'],
    traits: ['overhead'],
  },
  variants: [
    {
      name: 'Barbell Overhead Press',
      aliases: [
        'overhead press',
        'ohp',
        'military press',
        'strict press',
        'barbell shoulder press',
        'standing barbell press',
      ],
      implement: 'barbell',
      staple: 3,
      level: 2,
      loads: ['shoulder', 'neck', 'wrist', 'lowBack'],
      steps: [
        'Stand with the bar at your collarbones and your hands just outside your shoulders.',
        BRACE,
        'Pull your chin back and press the bar straight up.',
        'Bring your head through and finish with straight arms over your shoulders.',
        'Lower it to your collarbones under control.',
      ],
      easier: ['Seated Dumbbell Shoulder Press', 'Standing Dumbbell Shoulder Press'],
      harder: ['Barbell Push Press', 'Barbell Z Press'],
      substitutes: [
        'Standing Dumbbell Shoulder Press',
        'Seated Smith Machine Shoulder Press',
        'Band Overhead Press',
        'Pike Push-Up',
      ],
    },
    {
      name: 'Standing Dumbbell Shoulder Press',
      aliases: [
        'dumbbell shoulder press',
        'dumbbell overhead press',
        'shoulder press',
        'db shoulder press',
        'db ohp',
      ],
      implement: 'dumbbell',
      staple: 3,
      steps: [
        'Stand with a dumbbell beside each shoulder, palms forward and elbows slightly ahead of you.',
        BRACE,
        PRESS,
        LOWER,
      ],
      easier: ['Seated Dumbbell Shoulder Press', 'Chair Dumbbell Shoulder Press'],
      harder: ['Barbell Overhead Press', 'Standing Dumbbell Arnold Press'],
      substitutes: [
        'Seated Dumbbell Shoulder Press',
        'Barbell Overhead Press',
        'Band Overhead Press',
        'One-Arm Kettlebell Overhead Press',
        'Pike Push-Up',
      ],
    },
    {
      name: 'Neutral-Grip Dumbbell Shoulder Press',
      aliases: ['hammer shoulder press', 'palms-in shoulder press'],
      implement: 'dumbbell',
      steps: [
        'Stand with dumbbells in front of your shoulders, palms facing each other and elbows forward.',
        BRACE,
        PRESS,
        LOWER,
      ],
    },
    {
      name: 'One-Arm Dumbbell Shoulder Press',
      aliases: ['single-arm shoulder press', 'single-arm overhead press'],
      implement: 'dumbbell',
      isOneSided: true,
      steps: [
        'Stand with one dumbbell at your shoulder and your free hand on your hip.',
        BRACE,
        PRESS_ONE,
        LOWER_ONE,
      ],
    },
    {
      name: 'Alternating Dumbbell Shoulder Press',
      aliases: ['alternating overhead press', 'seesaw press'],
      implement: 'dumbbell',
      isOneSided: true,
      steps: [
        'Stand with a dumbbell beside each shoulder.',
        BRACE,
        'Press one overhead while the other waits at your shoulder.',
        'Lower it, then press the other.',
      ],
    },
    {
      name: 'One-Arm Kettlebell Overhead Press',
      aliases: [
        'kettlebell press',
        'kettlebell overhead press',
        'kettlebell shoulder press',
        'kb press',
        'kettlebell military press',
      ],
      implement: 'kettlebell',
      staple: 3,
      isOneSided: true,
      steps: [
        'Stand with a kettlebell at your shoulder, the bell on the back of your forearm and your wrist straight.',
        BRACE,
        PRESS_ONE,
        LOWER_ONE,
      ],
      easier: ['Two-Hand Kettlebell Overhead Press'],
      harder: ['Double Kettlebell Overhead Press', 'Kettlebell Bottoms-Up Press'],
      substitutes: [
        'One-Arm Dumbbell Shoulder Press',
        'Standing Dumbbell Shoulder Press',
        'Band Overhead Press',
      ],
    },
    {
      name: 'Double Kettlebell Overhead Press',
      aliases: ['double kettlebell press'],
      implement: 'kettlebell',
      level: 2,
      steps: [
        'Stand with a kettlebell at each shoulder, the bells on the backs of your forearms.',
        BRACE,
        PRESS,
        LOWER,
      ],
    },
    {
      name: 'Two-Hand Kettlebell Overhead Press',
      aliases: ['goblet press', 'goblet overhead press'],
      implement: 'kettlebell',
      steps: [
        'Stand holding one kettlebell at your upper chest by the sides of its handle.',
        BRACE,
        'Press it past your face until your arms are straight overhead.',
        'Lower it to your chest under control.',
      ],
    },
    {
      name: 'Kettlebell Bottoms-Up Press',
      aliases: ['bottoms-up press', 'upside-down kettlebell press'],
      implement: 'kettlebell',
      level: 3,
      staple: 1,
      isOneSided: true,
      loads: ['shoulder', 'neck', 'wrist', 'elbow'],
      secondaryMuscles: ['triceps', 'forearms', 'rotatorCuff'],
      note: 'Crush the handle and keep the bell balanced above it.',
      steps: [
        'Hold a light kettlebell upside down in front of your shoulder, with the bell above your fist.',
        'Squeeze the handle hard and keep your forearm upright.',
        PRESS_ONE,
        LOWER_ONE,
      ],
    },
    {
      name: 'Band Overhead Press',
      aliases: ['band shoulder press', 'resistance band shoulder press', 'banded overhead press'],
      implement: 'band',
      staple: 3,
      steps: [
        'Stand on the middle of a band with both feet and bring an end to each shoulder.',
        BRACE,
        PRESS,
        LOWER,
      ],
      easier: ['Seated Band Shoulder Press', 'Standing Bodyweight Shoulder Press'],
      harder: ['Standing Dumbbell Shoulder Press'],
      substitutes: ['Standing Dumbbell Shoulder Press', 'Pike Push-Up', 'One-Arm Kettlebell Overhead Press'],
    },
    {
      name: 'Standing Smith Machine Overhead Press',
      aliases: ['smith machine military press', 'standing smith press'],
      implement: 'smith',
      loads: ['shoulder', 'neck', 'wrist', 'lowBack'],
      steps: [
        'Set the bar at collarbone height and stand close behind it.',
        'Grip just outside your shoulders, brace and unhook it.',
        'Pull your chin back and press until your arms are straight.',
        'Lower to chin height, and hook the bar back on after the last rep.',
      ],
    },
  ],
};
