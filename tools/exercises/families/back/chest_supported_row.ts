import type { FamilySource } from '../../family';
import { chestSupportedRow, sealRow } from '../../motions/rows';

const LIE_DOWN = 'Set a bench to 30 to 45 degrees and lie chest down on it, with your toes on the floor.';
const ROW = 'Pull your elbows back until your hands are beside your lower ribs.';
const LOWER = 'Lower slowly until your arms are straight.';

export const family: FamilySource = {
  name: 'Chest-supported row',
  summary:
    'You row while lying face down on a bench. The pad holds your trunk, so your lower back rests and you cannot swing the weight.',
  feel: 'You should feel it between your shoulder blades and in your lats, with almost nothing in your lower back.',
  cues: ['Keep your chest on the pad.', 'Drive your elbows back and squeeze.', 'Lower to a full stretch.'],
  breathing: 'Breathe out as you pull, and in as you lower.',
  faults: [
    {
      sign: 'Your chest lifts off the pad.',
      fix: 'Go lighter and keep your breastbone pressed down for the whole rep.',
      words: ['arching', 'heaving', 'cheating', 'lower back hurts'],
    },
    {
      sign: 'You feel it in your neck.',
      fix: 'Look at the floor with your chin tucked, and pull toward your lower ribs instead of your shoulders.',
      words: ['shrugging', 'neck hurts', 'traps take over', 'craning'],
    },
    {
      sign: 'The pad makes it hard to breathe.',
      fix: 'Slide up until the top of the pad is at your breastbone, or fold a towel under your ribs.',
      words: ['chest hurts', 'uncomfortable', 'squashed'],
    },
  ],
  tips: [
    {
      topic: 'range',
      text: 'Let your shoulder blades spread at the bottom, and pull until your elbows pass your back.',
    },
  ],
  tags: {
    category: 'back',
    pattern: 'row',
    primaryMuscles: ['upperBack', 'lats'],
    secondaryMuscles: ['biceps', 'rearDelts'],
    position: 'benchProne',
    loads: [],
    needsBench: true,
  },
  variants: [
    {
      name: 'Chest-Supported Dumbbell Row',
      aliases: ['chest supported row', 'incline dumbbell row', 'incline row', 'prone row'],
      implement: 'dumbbell',
      staple: 3,
      steps: [LIE_DOWN, 'Let a dumbbell hang from each hand, palms facing each other.', ROW, LOWER],
      easier: ['Standing Band Row'],
      harder: ['One-Arm Dumbbell Row', 'Barbell Bent-Over Row'],
      substitutes: ['One-Arm Dumbbell Row', 'Chair-Supported Dumbbell Row', 'Seated Band Row'],
      motion: chestSupportedRow('dumbbell'),
    },
    {
      name: 'Chest-Supported Kettlebell Row',
      aliases: ['incline kettlebell row'],
      implement: 'kettlebell',
      steps: [LIE_DOWN, 'Let a kettlebell hang from each hand, palms facing each other.', ROW, LOWER],
      motion: chestSupportedRow('kettlebell'),
    },
    {
      name: 'Wide Chest-Supported Dumbbell Row',
      aliases: ['elbows out row', 'upper back row'],
      implement: 'dumbbell',
      level: 2,
      primaryMuscles: ['upperBack', 'rearDelts'],
      secondaryMuscles: ['lats', 'biceps'],
      steps: [
        LIE_DOWN,
        'Let a dumbbell hang from each hand, palms facing your feet.',
        'Pull your elbows up and out wide until they are level with your back.',
        LOWER,
      ],
      motion: chestSupportedRow('dumbbell', true),
    },
    {
      name: 'Dumbbell Seal Row',
      aliases: ['seal row', 'bench pull'],
      implement: 'dumbbell',
      level: 2,
      staple: 1,
      steps: [
        'Raise a flat bench on firm blocks so that your arms can hang without reaching the floor.',
        'Lie face down along it with a dumbbell in each hand.',
        ROW,
        LOWER,
      ],
      motion: sealRow(),
    },
  ],
};
