import type { FamilySource } from '../../family';
import { chestDip } from '../../motions/chestPushUp';
import { CHECK_BAND, PUSH_UP_BREATHING, SHRUGGING } from '../../wording/pressing';

const LOWER = 'Lean your chest forward and bend your elbows until your upper arms are about level.';
const PRESS = 'Press back up to straight arms, keeping the lean.';

export const family: FamilySource = {
  name: 'Chest dip',
  summary:
    'Supported on parallel bars, you lower and raise your body with your trunk tipped forward. The lean gives your chest more of the work than an upright triceps dip does.',
  feel: 'In your lower chest, triceps and front shoulders, not as pain in the shoulder or breastbone.',
  cues: [
    'Lean forward and keep your shoulders down.',
    'Stop when your upper arms are level.',
    'Keep your legs quiet.',
  ],
  breathing: PUSH_UP_BREATHING,
  faults: [
    {
      sign: 'Your shoulders or breastbone hurt at the bottom.',
      fix: 'Go less deep and lower slowly. If it still hurts, stop and use push-ups or a floor press instead.',
      words: ['shoulders hurt', 'shoulder pain', 'sternum', 'too deep', 'collarbone'],
    },
    {
      sign: 'You cannot do a full rep.',
      fix: 'Build up with push-ups and band-assisted dips, moving to a thinner band once you can do ten.',
      words: ["can't do one", 'too hard', 'too weak', 'stuck'],
    },
    {
      sign: 'Your body swings.',
      fix: 'Squeeze your legs together, brace your stomach and pause at the top of each rep.',
      words: ['swinging', 'kicking', 'kipping', 'shaky'],
    },
    SHRUGGING,
  ],
  tips: [
    { topic: 'grip', text: 'Use bars a little wider than your shoulders and keep your wrists straight.' },
    { topic: 'range', text: 'Lower until your shoulders are about level with your elbows.' },
    CHECK_BAND,
  ],
  tags: {
    category: 'chest',
    pattern: 'dip',
    primaryMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts'],
    position: 'hanging',
    loads: ['shoulder', 'elbow', 'wrist'],
    alsoNeeds: ['dipBars'],
    level: 2,
  },
  variants: [
    {
      name: 'Chest Dip',
      aliases: ['chest-focused dip', 'forward-lean dip'],
      staple: 3,
      steps: [
        'Support yourself on parallel bars with straight arms and your knees bent behind you.',
        LOWER,
        PRESS,
      ],
      easier: ['Band-Assisted Chest Dip', 'Push-Up'],
      substitutes: ['Push-Up', 'Decline Dumbbell Bench Press', 'Standing Band Decline Press'],
      motion: chestDip(),
    },
    {
      name: 'Band-Assisted Chest Dip',
      aliases: ['assisted chest dip', 'band-assisted dip', 'banded dip'],
      implement: 'band',
      steps: [
        'Stretch a band across parallel bars and trap an end under each hand.',
        'Support yourself on straight arms and put your knees on the band.',
        LOWER,
        PRESS,
      ],
      harder: ['Chest Dip'],
      motion: chestDip(true),
    },
  ],
};
