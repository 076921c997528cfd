import type { FamilySource } from '../../family';
import { inclinePushUp, wallPushUp } from '../../motions/easedPushUp';
import { PUSH_UP_BREATHING, PUSH_UP_FAULTS } from '../../wording/pressing';

const LINE = 'Walk your feet back until you make one line from head to heels.';
const PUSH = 'Push away until your arms are straight.';
const LEAN_IN = 'Bend your elbows until your face is close to the wall.';

export const family: FamilySource = {
  name: 'Incline push-up',
  summary:
    'A push-up with your hands raised on a wall or another firm surface. The higher your hands, the less weight you press, and you never have to get down on the floor.',
  feel: 'In your chest and triceps, with your stomach gently braced.',
  cues: [
    'Move as one straight line from head to heels.',
    'Bring your chest toward your hands.',
    'Aim your elbows diagonally down and back.',
  ],
  breathing: PUSH_UP_BREATHING,
  faults: PUSH_UP_FAULTS,
  tips: [
    {
      topic: 'setup',
      text: 'Choose a height at which you can do 8 to 12 good reps, and move lower as that gets easy.',
    },
    { topic: 'safety', text: 'Use a surface that cannot slide or tip, and a floor that your feet grip.' },
    { topic: 'grip', text: 'Place your hands so they are level with your chest at the bottom.' },
  ],
  tags: {
    category: 'chest',
    pattern: 'chestPress',
    primaryMuscles: ['chest', 'triceps'],
    secondaryMuscles: ['frontDelts'],
    position: 'standing',
    loads: ['wrist'],
  },
  variants: [
    {
      name: 'Incline Push-Up',
      traits: ['leansLow'],
      aliases: [
        'hands-elevated push-up',
        'incline press-up',
        'chair push-up',
        'bench push-up',
        'elevated push-up',
      ],
      staple: 3,
      steps: [
        'Put your hands on a sturdy seat-high surface, a little wider than your shoulders.',
        LINE,
        'Lower your chest to its edge.',
        PUSH,
      ],
      easier: ['Countertop Incline Push-Up', 'Wall Push-Up'],
      harder: ['Push-Up'],
      substitutes: ['Knee Push-Up', 'Standing Band Chest Press', 'Dumbbell Floor Press'],
      motion: inclinePushUp(45),
    },
    {
      name: 'Countertop Incline Push-Up',
      aliases: [
        'counter push-up',
        'countertop push-up',
        'desk push-up',
        'table push-up',
        'kitchen counter push-up',
      ],
      steps: [
        'Put your hands on the edge of a fixed counter, a little wider than your shoulders.',
        LINE,
        'Lower your chest toward the edge.',
        PUSH,
      ],
      easier: ['Wall Push-Up'],
      harder: ['Incline Push-Up', 'Knee Push-Up'],
      motion: inclinePushUp(90),
    },
    {
      name: 'Wall Push-Up',
      aliases: ['wall press-up', 'standing push-up', 'wall press'],
      staple: 3,
      steps: [
        'Put your palms on a wall at chest height, a little wider than your shoulders.',
        LINE,
        LEAN_IN,
        PUSH,
      ],
      easier: ['Standing Prayer Press'],
      harder: ['Countertop Incline Push-Up', 'Incline Push-Up', 'Knee Push-Up'],
      substitutes: ['Seated Band Chest Press', 'Standing Band Chest Press', 'Standing Prayer Press'],
      motion: wallPushUp(),
    },
    {
      name: 'Wide Wall Push-Up',
      aliases: ['wide wall press-up'],
      loads: ['wrist', 'shoulder'],
      steps: [
        'Put your palms on a wall at chest height, about twice shoulder-width apart.',
        LINE,
        LEAN_IN,
        PUSH,
      ],
      easier: ['Wall Push-Up'],
      harder: ['Wide Knee Push-Up'],
      motion: wallPushUp('wide'),
    },
    {
      name: 'One-Arm Wall Push-Up',
      aliases: ['single-arm wall push-up'],
      level: 2,
      isOneSided: true,
      loads: ['wrist', 'shoulder', 'elbow'],
      steps: [
        'Put one palm on a wall in front of your chest and your other hand on your hip.',
        'Step back with your feet wide and your body straight.',
        'Bend your elbow and lean in without twisting.',
        'Push away. Finish your reps, then change arms.',
      ],
      easier: ['Wall Push-Up'],
      motion: wallPushUp('one'),
    },
    {
      name: 'Smith Machine Incline Push-Up',
      traits: ['leansLow'],
      aliases: ['smith machine push-up', 'bar push-up'],
      implement: 'smith',
      steps: [
        'Lock the bar at about hip height and grip it a little wider than your shoulders.',
        LINE,
        'Lower your chest to the bar.',
        PUSH,
      ],
      harder: ['Push-Up', 'Smith Machine Bench Press'],
      motion: inclinePushUp(80, 'smith'),
    },
  ],
};
