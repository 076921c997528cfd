import type { FamilySource } from '../../family';
import { plankRow } from '../../motions/bodyRows';

const ROW = 'Row one dumbbell to your ribs while your hips stay level.';
const SWITCH = 'Set it down gently and row the other.';

export const family: FamilySource = {
  name: 'Renegade row',
  summary:
    'You hold a plank on your hands and row one arm at a time. It is as much about stopping your trunk from twisting as about pulling, so it uses less weight than other rows.',
  feel: 'You should feel your abs and sides holding you still, and your upper back on the rowing side.',
  cues: [
    'Keep your hips level as you row.',
    'Push the floor away with your other arm.',
    'Pull your elbow toward your hip.',
  ],
  breathing: 'Breathe out as you row and in as you lower.',
  faults: [
    {
      sign: 'Your hips twist or sway.',
      fix: 'Widen your base, slow down and go lighter.',
      words: ['rocking', 'rotating', 'lose balance', 'wobble'],
    },
    {
      sign: 'Your lower back sags.',
      fix: 'Squeeze your glutes and tighten your belly, or work from your knees.',
      words: ['hips drop', 'back hurts', 'arching'],
    },
    {
      sign: 'Your wrists hurt.',
      fix: 'Keep each hand right under its shoulder, with straight wrists if you hold handles. Change to a supported row if it goes on.',
      words: ['wrist pain', 'hands hurt'],
    },
  ],
  tips: [{ topic: 'safety', text: 'Use flat-sided dumbbells that cannot roll.', only: ['dumbbell'] }],
  tags: {
    category: 'back',
    pattern: 'row',
    primaryMuscles: ['lats', 'upperBack', 'abs'],
    secondaryMuscles: ['obliques', 'biceps', 'frontDelts'],
    position: 'plank',
    loads: ['wrist', 'shoulder'],
    isOneSided: true,
    level: 2,
  },
  variants: [
    {
      name: 'Dumbbell Renegade Row',
      aliases: ['renegade row', 'dumbbell plank row'],
      implement: 'dumbbell',
      loads: ['wrist', 'shoulder', 'lowBack'],
      steps: ['Take a high plank with your hands on two dumbbells and your feet wide.', ROW, SWITCH],
      easier: ['Kneeling Dumbbell Renegade Row', 'Plank Row'],
      motion: plankRow('dumbbell'),
    },
    {
      name: 'Kneeling Dumbbell Renegade Row',
      aliases: ['modified renegade row'],
      implement: 'dumbbell',
      level: 1,
      staple: 1,
      traits: ['kneels'],
      loads: ['wrist', 'knee'],
      steps: [
        'Kneel with your hands on two dumbbells and your body straight from knees to head.',
        ROW,
        SWITCH,
      ],
      motion: plankRow('dumbbell', true),
    },
    {
      name: 'Plank Row',
      aliases: ['bodyweight renegade row'],
      steps: [
        'Take a high plank with your feet wide.',
        'Lift one hand to your ribs, squeezing that shoulder blade back.',
        'Put it down and repeat on the other side.',
      ],
      motion: plankRow('none'),
    },
  ],
};
