import type { FamilySource } from '../../family';
import { barShrug, shrugAtSides } from '../../motions/floorPulls';

const LIFT = 'Lift your shoulders as high as you can with straight arms, and pause.';
const LOWER = 'Lower them slowly all the way.';

export const family: FamilySource = {
  name: 'Shrug',
  summary:
    'You lift your shoulders straight up against a load while your arms stay long. Only the shoulder blades move, which isolates the upper traps.',
  feel: 'You should feel it in the muscles between your neck and shoulders, not in the neck joints or biceps.',
  cues: [
    'Lift your shoulders straight toward your ears.',
    'Pause for a second at the top.',
    'Keep your arms straight and your head still.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    {
      sign: 'You roll your shoulders.',
      fix: 'Move straight up and down. Rolling adds no work, because the load pulls downward.',
      words: ['rolling', 'circles', 'clicking'],
    },
    {
      sign: 'Your head juts forward.',
      fix: 'Look straight ahead with your chin level, and go lighter if your neck strains.',
      words: ['neck hurts', 'chin pokes', 'headache'],
    },
    {
      sign: 'You bounce or bend your elbows.',
      fix: 'Use a load that you can hold at the top for a full second with straight arms.',
      words: ['short reps', 'momentum', 'biceps take over', "can't feel my traps"],
    },
    {
      sign: 'Your grip fails first.',
      fix: 'Use chalk or straps, or do your shrugs before other gripping work.',
      words: ['grip gives out', 'slipping', 'forearms'],
    },
  ],
  tips: [
    { topic: 'range', text: 'Lift as high as you can, then let your shoulders sink fully under control.' },
  ],
  tags: {
    category: 'back',
    pattern: 'shrug',
    primaryMuscles: ['traps'],
    secondaryMuscles: ['forearms'],
    position: 'standing',
    loads: ['neck'],
  },
  variants: [
    {
      name: 'Dumbbell Shrug',
      aliases: ['shrug', 'shoulder shrug', 'db shrug'],
      implement: 'dumbbell',
      staple: 3,
      steps: ['Stand tall with a dumbbell at each side, palms facing in.', LIFT, LOWER],
      easier: ['Band Shrug'],
      harder: ['Barbell Shrug'],
      substitutes: ['Barbell Shrug', 'Kettlebell Shrug', 'Band Shrug'],
      motion: shrugAtSides('dumbbell'),
    },
    {
      name: 'Barbell Shrug',
      aliases: ['bb shrug'],
      implement: 'barbell',
      staple: 3,
      loads: ['neck', 'lowBack'],
      steps: [
        'Stand holding a barbell overhand in front of your thighs, just wider than your shoulders.',
        LIFT,
        LOWER,
      ],
      easier: ['Dumbbell Shrug'],
      harder: ['Behind-the-Back Barbell Shrug'],
      substitutes: ['Dumbbell Shrug', 'Smith Machine Shrug'],
      motion: barShrug('barbell'),
    },
    {
      name: 'Kettlebell Shrug',
      implement: 'kettlebell',
      steps: ['Stand tall with a kettlebell at each side, palms facing in.', LIFT, LOWER],
      motion: shrugAtSides('kettlebell'),
    },
    {
      name: 'Band Shrug',
      implement: 'band',
      steps: ['Stand on the middle of a band and hold it taut at each side.', LIFT, LOWER],
      motion: shrugAtSides('band'),
    },
    {
      name: 'Smith Machine Shrug',
      implement: 'smith',
      steps: ['Set the bar at mid-thigh, grip it overhand and stand tall to unhook it.', LIFT, LOWER],
      motion: barShrug('smith'),
    },
    {
      name: 'Seated Dumbbell Shrug',
      implement: 'dumbbell',
      position: 'seated',
      staple: 1,
      steps: ['Sit tall on a chair with a dumbbell hanging at each side.', LIFT, LOWER],
      motion: shrugAtSides('dumbbell', true),
    },
    {
      name: 'Behind-the-Back Barbell Shrug',
      aliases: ['haney shrug'],
      implement: 'barbell',
      level: 2,
      staple: 1,
      loads: ['neck', 'shoulder', 'lowBack'],
      steps: [
        'Take a barbell from a rack behind you and hold it below your glutes, palms facing back.',
        LIFT,
        LOWER,
      ],
      motion: barShrug('barbell', -20),
    },
  ],
};
