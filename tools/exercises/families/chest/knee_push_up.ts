import type { FamilySource } from '../../family';
import { BOX_PUSH_UP, kneePushUp } from '../../motions/easedPushUp';
import { PUSH_UP_BREATHING, PUSH_UP_FAULTS } from '../../wording/pressing';

const LINE = 'Walk your knees back until you make one line from head to knees.';
const PUSH = 'Push back up until your arms are straight.';

export const family: FamilySource = {
  name: 'Knee push-up',
  summary:
    'A push-up from your knees instead of your toes. You lift less of your body weight, so you can build strength through the full range.',
  feel: 'In your chest and triceps, with your stomach gently braced.',
  cues: [
    'Brace your stomach and keep your back flat.',
    'Lower your chest between your hands.',
    'Aim your elbows diagonally back.',
  ],
  breathing: PUSH_UP_BREATHING,
  faults: [
    ...PUSH_UP_FAULTS,
    {
      sign: 'Your knees hurt on the floor.',
      fix: 'Kneel on a folded mat or towel, or do standing push-ups against a counter instead.',
      words: ['knees hurt', 'sore knees', 'kneecaps', "can't kneel"],
    },
  ],
  tips: [
    { topic: 'range', text: 'Lower until your chest is about a fist from the surface under your hands.' },
    {
      topic: 'setup',
      text: 'The farther back your knees are, the harder it is. Try a harder version once you can do about 15 good reps.',
    },
  ],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts'],
    position: 'plank',
    loads: ['wrist'],
    traits: ['kneels'],
  },
  variants: [
    {
      name: 'Knee Push-Up',
      aliases: ['kneeling push-up', 'modified push-up', 'knee press-up', 'push-up on knees', 'half push-up'],
      staple: 3,
      note: 'Keep one straight line from head to knees.',
      steps: [
        'Kneel and put your hands on the floor a little wider than your shoulders.',
        LINE,
        'Bend your elbows until your chest is just above the floor.',
        PUSH,
      ],
      easier: ['Box Push-Up', 'Countertop Incline Push-Up', 'Wall Push-Up'],
      harder: ['Push-Up'],
      substitutes: ['Incline Push-Up', 'Dumbbell Floor Press', 'Standing Band Chest Press'],
      motion: kneePushUp(),
    },
    {
      name: 'Wide Knee Push-Up',
      aliases: ['wide kneeling push-up'],
      loads: ['wrist', 'shoulder'],
      steps: [
        'Kneel and put your hands on the floor about twice shoulder-width apart.',
        LINE,
        'Lower your chest between your hands.',
        PUSH,
      ],
      easier: ['Knee Push-Up'],
      harder: ['Wide Push-Up'],
      motion: kneePushUp({ isWide: true }),
    },
    {
      name: 'Incline Knee Push-Up',
      aliases: ['kneeling incline push-up', 'hands-elevated knee push-up'],
      position: 'kneeling',
      steps: [
        'Kneel facing a sturdy step and put your hands on it, a little wider than your shoulders.',
        LINE,
        'Lower your chest toward the edge of the step.',
        PUSH,
      ],
      easier: ['Wall Push-Up'],
      harder: ['Knee Push-Up'],
      motion: kneePushUp({ height: 25 }),
    },
    {
      name: 'Box Push-Up',
      aliases: ['box press-up', 'all-fours push-up', 'tabletop push-up', 'quadruped push-up'],
      position: 'allFours',
      steps: [
        'Start on all fours with your knees under your hips and your hands a little wider than your shoulders.',
        'Bend your elbows and lower your chest toward the floor, leaving your hips up.',
        PUSH,
      ],
      easier: ['Wall Push-Up'],
      harder: ['Knee Push-Up'],
      motion: BOX_PUSH_UP,
    },
  ],
};
