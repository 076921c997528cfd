import type { FamilySource } from '../../family';
import { benchRow, chairSupportedRow, meadowsRow, splitStanceRow } from '../../motions/rows';

const ROW = 'Pull your elbow up and back until your hand reaches your waist.';
const LOWER = 'Lower to a straight arm. Finish your reps, then change sides.';
const LEAN_ON_CHAIR = 'Face a sturdy chair, hinge with a flat back and put one hand on the seat.';
const LEAN_ON_THIGH =
  'Take a long step back with one foot, hinge forward and brace your hand on your front thigh.';

export const family: FamilySource = {
  name: 'One-arm row',
  summary:
    'You lean forward, prop yourself on your free arm and row with the other. The support takes strain off the lower back, and each side gets a long range of its own.',
  feel: 'You should feel it down the side of your back and around the shoulder blade of the working arm, not in your neck.',
  cues: [
    'Pull your elbow toward your hip.',
    'Keep your shoulders level.',
    'Let your shoulder blade stretch at the bottom.',
  ],
  breathing: 'Breathe out as you pull and in as you lower.',
  faults: [
    {
      sign: 'Your trunk twists as you pull.',
      fix: 'Go lighter and keep your chest facing the floor. Press firmly through your supporting arm.',
      words: ['rotating', 'twisting', 'lawnmower', 'momentum', 'jerking', 'cheating', 'rocking', 'yanking'],
    },
    {
      sign: 'You feel it mostly in your biceps.',
      fix: 'Pull in an arc toward your hip instead of straight up to your chest, and keep your forearm hanging down.',
      words: ['arm takes over', "can't feel my lats", "can't feel my back"],
    },
    {
      sign: 'Your back rounds.',
      fix: 'Move your hips farther from your supporting hand and lengthen your spine. Use a higher support if you need to.',
      words: ['hunch', 'rounding', 'lower back hurts'],
    },
    {
      sign: 'Your shoulder hikes toward your ear.',
      fix: 'Draw the shoulder blade back and down before you bend your elbow, and keep looking at the floor.',
      words: ['shrugging', 'neck hurts', 'traps take over'],
    },
    {
      sign: 'Your grip tires first.',
      fix: 'Hold the middle of the handle with your thumb wrapped around it, and rest between sides.',
      words: ['grip gives out', 'forearm burns', 'slipping'],
    },
  ],
  tips: [
    {
      topic: 'range',
      text: 'Lower to a straight arm, then pull until your elbow is just past your back. Going higher only tips the shoulder forward.',
    },
    { topic: 'setup', text: 'Start with your weaker side, and match its reps on the other.' },
    {
      topic: 'grip',
      text: 'Keep your palm facing your body and your wrist straight.',
      only: ['dumbbell', 'kettlebell', 'band'],
    },
    {
      topic: 'stance',
      text: 'Keep your torso close to level with the floor, with a base wide enough that your hips stay square.',
    },
    {
      topic: 'path',
      text: 'Keep your elbow close to your side, and bring your hand toward your lower ribs or hip.',
    },
    { topic: 'tempo', text: 'Pull in about a second, pause briefly and lower in two.' },
  ],
  tags: {
    category: 'back',
    pattern: 'row',
    primaryMuscles: ['lats', 'upperBack'],
    secondaryMuscles: ['biceps', 'rearDelts'],
    position: 'standing',
    loads: [],
    isOneSided: true,
  },
  variants: [
    {
      name: 'One-Arm Dumbbell Row',
      aliases: [
        'dumbbell row',
        'db row',
        'single arm dumbbell row',
        'single arm row',
        'one arm row',
        'kroc row',
      ],
      implement: 'dumbbell',
      staple: 3,
      needsBench: true,
      traits: ['kneels'],
      loads: ['wrist'],
      steps: [
        'Put one knee and the same hand on a flat bench, with your other foot on the floor.',
        'Flatten your back and let a dumbbell hang from your free hand.',
        ROW,
        LOWER,
      ],
      easier: ['Chest-Supported Dumbbell Row', 'Standing Band Row'],
      harder: ['Dumbbell Bent-Over Row', 'Barbell Bent-Over Row'],
      substitutes: [
        'Chair-Supported Dumbbell Row',
        'Chest-Supported Dumbbell Row',
        'One-Arm Kettlebell Row',
        'Standing One-Arm Band Row',
      ],
      motion: benchRow(),
    },
    {
      name: 'Chair-Supported Dumbbell Row',
      aliases: ['three point row', 'tripod row', 'supported dumbbell row'],
      implement: 'dumbbell',
      staple: 3,
      loads: ['wrist'],
      steps: [LEAN_ON_CHAIR, 'Let a dumbbell hang from your other hand, with both knees soft.', ROW, LOWER],
      easier: ['Standing Band Row', 'Doorway Row'],
      harder: ['Dumbbell Bent-Over Row'],
      substitutes: ['One-Arm Dumbbell Row', 'Chair-Supported Kettlebell Row', 'Seated Band Row'],
      motion: chairSupportedRow('dumbbell'),
    },
    {
      name: 'Chair-Supported Kettlebell Row',
      aliases: ['supported kettlebell row'],
      implement: 'kettlebell',
      loads: ['wrist'],
      steps: [LEAN_ON_CHAIR, 'Let a kettlebell hang from your other hand, with both knees soft.', ROW, LOWER],
      motion: chairSupportedRow('kettlebell'),
    },
    {
      name: 'Split-Stance Dumbbell Row',
      aliases: ['staggered stance row'],
      implement: 'dumbbell',
      loads: ['lowBack'],
      steps: [LEAN_ON_THIGH, 'Let a dumbbell hang from the hand on the side of your back leg.', ROW, LOWER],
      motion: splitStanceRow('dumbbell'),
    },
    {
      name: 'One-Arm Kettlebell Row',
      aliases: ['kettlebell row', 'kb row', 'single arm kettlebell row'],
      implement: 'kettlebell',
      staple: 3,
      loads: ['lowBack'],
      steps: [LEAN_ON_THIGH, 'Let a kettlebell hang from the hand on the side of your back leg.', ROW, LOWER],
      easier: ['Chair-Supported Kettlebell Row'],
      harder: ['Kettlebell Gorilla Row', 'Kettlebell Bent-Over Row'],
      substitutes: ['One-Arm Dumbbell Row', 'Split-Stance Dumbbell Row', 'Split-Stance Band Row'],
      motion: splitStanceRow('kettlebell'),
    },
    {
      name: 'Split-Stance Band Row',
      aliases: ['one arm bent over band row'],
      implement: 'band',
      loads: ['lowBack'],
      steps: [
        LEAN_ON_THIGH,
        'Trap a band under your front foot and grip it short with your free hand.',
        ROW,
        LOWER,
      ],
      motion: splitStanceRow('band'),
    },
    {
      name: 'Landmine Meadows Row',
      aliases: ['meadows row'],
      implement: 'barbell',
      alsoNeeds: ['landmine'],
      level: 2,
      loads: ['lowBack'],
      steps: [
        'Stand side-on to the loaded end of a landmine bar, with the nearer foot a long step back.',
        'Hinge forward, brace your far hand on your front thigh, and grip the end of the sleeve overhand.',
        'Pull your elbow up and out until your hand is beside your ribs.',
        LOWER,
      ],
      motion: meadowsRow(),
    },
  ],
};
