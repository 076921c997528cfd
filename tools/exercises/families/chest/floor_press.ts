import type { FamilySource } from '../../family';
import { ARM_ON_FLOOR, lyingPress } from '../../motions/lyingPress';
import { BENT_WRISTS, CHECK_BAND, LOPSIDED_PRESS, PRESS_BREATHING } from '../../wording/pressing';
import { oneArm } from '../../motions/oneArm';

const LIE_DOWN = 'Lie on the floor with your knees bent and your feet flat.';
const LOWER = 'Lower until your upper arms rest lightly on the floor, about 45 degrees from your sides.';
const PRESS = 'Pause, then press back up until your arms are straight.';
const LOWER_ONE = 'Lower until that upper arm rests lightly on the floor, keeping both shoulders down.';
const PRESS_ONE = 'Press back up. Finish your reps, then change arms.';

export const family: FamilySource = {
  name: 'Floor press',
  summary:
    'A chest press done lying on the floor. The floor stops your elbows at body level, so it needs no bench and asks less of your shoulders than a bench press.',
  feel: 'In your chest and triceps, with little stretch at the front of the shoulder.',
  cues: [
    'Touch your upper arms down softly, then press.',
    'Keep your forearms upright.',
    'Keep your shoulder blades back against the floor.',
  ],
  breathing: PRESS_BREATHING,
  faults: [
    {
      sign: 'Your elbows bang or bounce on the floor.',
      fix: 'Take two seconds to lower, land softly and pause for a moment without relaxing.',
      words: ['elbows hurt', 'bounce', 'slam', 'elbows hit the floor'],
    },
    {
      sign: 'Your elbows flare out level with your shoulders.',
      fix: 'Bring them to about 45 degrees from your sides, so your hands come down over your lower chest.',
      words: ['elbows flare', 'shoulders hurt', 'feel it in my shoulders', 'elbows out'],
    },
    BENT_WRISTS,
    LOPSIDED_PRESS,
  ],
  tips: [
    {
      topic: 'range',
      text: 'Each rep runs from upper arms on the floor to straight arms. The weight need not touch your chest.',
    },
    {
      topic: 'setup',
      text: 'Roll to your side and use both hands to pick up or put down each weight.',
      only: ['dumbbell', 'kettlebell'],
    },
    {
      topic: 'safety',
      text: 'Set low safety arms or stops so the bar cannot pin you.',
      only: ['barbell', 'smith'],
    },
    CHECK_BAND,
  ],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts'],
    position: 'supine',
    loads: [],
  },
  variants: [
    {
      name: 'Dumbbell Floor Press',
      aliases: ['floor press', 'db floor press', 'floor chest press', 'lying dumbbell chest press'],
      implement: 'dumbbell',
      staple: 3,
      steps: [LIE_DOWN, 'Hold a dumbbell over each shoulder on straight arms.', LOWER, PRESS],
      easier: ['Dumbbell Floor Squeeze Press', 'Wall Push-Up'],
      harder: ['Dumbbell Bench Press', 'One-Arm Dumbbell Floor Press'],
      substitutes: ['Dumbbell Bench Press', 'Push-Up', 'Band Floor Press', 'One-Arm Kettlebell Floor Press'],
      motion: lyingPress('floor', 'dumbbells'),
    },
    {
      name: 'Barbell Floor Press',
      aliases: ['bb floor press'],
      implement: 'barbell',
      level: 2,
      loads: ['wrist'],
      steps: [
        'Lie on the floor under a bar racked low, with your knees bent and feet flat.',
        'Grip it a little wider than your shoulders and lift it out over them.',
        LOWER,
        PRESS,
      ],
      motion: lyingPress('floor', 'barbell'),
    },
    {
      name: 'One-Arm Dumbbell Floor Press',
      aliases: ['single-arm floor press'],
      implement: 'dumbbell',
      isOneSided: true,
      steps: [
        LIE_DOWN,
        'Hold one dumbbell over your shoulder, with your free arm out on the floor.',
        LOWER_ONE,
        PRESS_ONE,
      ],
      motion: oneArm(lyingPress('floor', 'dumbbells'), ARM_ON_FLOOR),
    },
    {
      name: 'One-Arm Kettlebell Floor Press',
      aliases: ['kettlebell floor press', 'kb floor press', 'single-arm kettlebell floor press'],
      implement: 'kettlebell',
      staple: 3,
      isOneSided: true,
      steps: [
        LIE_DOWN,
        'Hold a kettlebell over your shoulder with the bell on the back of your forearm, and your free arm out on the floor.',
        LOWER_ONE,
        PRESS_ONE,
      ],
      easier: ['Two-Hand Kettlebell Floor Press'],
      harder: ['Double Kettlebell Floor Press'],
      substitutes: ['Dumbbell Floor Press', 'Push-Up', 'Band Floor Press'],
      motion: oneArm(lyingPress('floor', 'kettlebells'), ARM_ON_FLOOR),
    },
    {
      name: 'Double Kettlebell Floor Press',
      aliases: ['two-arm kettlebell floor press'],
      implement: 'kettlebell',
      level: 2,
      steps: [
        LIE_DOWN,
        'Hold a kettlebell over each shoulder, the bells resting on the backs of your forearms.',
        LOWER,
        PRESS,
      ],
      motion: lyingPress('floor', 'kettlebells'),
    },
    {
      name: 'Band Floor Press',
      aliases: ['lying band chest press', 'resistance band floor press'],
      implement: 'band',
      steps: [
        'Pass a band behind your upper back and lie on it with your knees bent.',
        'Hold an end in each hand with your upper arms on the floor and forearms upright.',
        'Press up until your arms are straight.',
        LOWER,
      ],
      motion: lyingPress('floor', 'floorBand'),
    },
    {
      name: 'Smith Machine Floor Press',
      aliases: ['smith floor press'],
      implement: 'smith',
      staple: 1,
      loads: ['wrist'],
      steps: [
        'Set the stops low and lie on the floor with the bar over your lower chest, knees bent.',
        'Grip the bar a little wider than your shoulders and unhook it.',
        LOWER,
        PRESS,
      ],
      motion: lyingPress('floor', 'smith'),
    },
    {
      name: 'Dumbbell Glute Bridge Floor Press',
      aliases: ['bridge press', 'glute bridge chest press'],
      implement: 'dumbbell',
      level: 2,
      secondaryMuscles: ['glutes', 'frontDelts'],
      note: 'Keep your hips high for the whole set.',
      steps: [
        LIE_DOWN,
        'Hold a dumbbell over each shoulder and lift your hips into a line from knees to shoulders.',
        LOWER,
        'Press back up, keeping your hips high.',
      ],
      motion: lyingPress('bridge', 'dumbbells'),
    },
  ],
};
