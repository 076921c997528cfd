import type { FamilySource } from '../../family';
import { rearDeltRow } from '../../motions/rearShoulder';
import { SHRUGGING } from '../../wording/pressing';

const HINGE = 'Push your hips back and lean until your flat back is nearly level with the floor.';
const PULL = 'Pull toward your chest with your elbows out wide, in line with your shoulders.';
const LOWER = 'Lower slowly to straight arms.';

export const family: FamilySource = {
  name: 'Rear delt row',
  summary:
    'A bent-over row with your elbows out wide, pulled toward your chest instead of your waist. That moves the work from the lats to the back of the shoulders.',
  feel: 'In the back of your shoulders and your upper back.',
  cues: [
    'Drive your elbows out wide.',
    'Pull to your chest, not your waist.',
    'Keep your back flat and still.',
  ],
  breathing: 'Breathe out as you pull and in as you lower.',
  faults: [
    {
      sign: 'Your elbows drift in toward your ribs.',
      fix: 'Go lighter and make a T with your upper arms at the top.',
      words: ['feel it in my lats', 'elbows tuck', "can't feel my rear delts", 'feel it in my biceps'],
    },
    {
      sign: 'Your lower back rounds or aches.',
      fix: 'Bend your knees more, brace and stay a little higher.',
      words: ['lower back hurts', 'back rounds', 'back pain'],
    },
    SHRUGGING,
  ],
  tips: [{ topic: 'setup', text: 'Use about half of the weight of your ordinary row.' }],
  tags: {
    category: 'shoulders',
    pattern: 'rearDelt',
    primaryMuscles: ['rearDelts'],
    secondaryMuscles: ['upperBack', 'biceps'],
    position: 'standing',
    loads: ['lowBack'],
    level: 2,
  },
  variants: [
    {
      name: 'Dumbbell Rear Delt Row',
      aliases: ['rear delt row'],
      implement: 'dumbbell',
      steps: ['Hold a dumbbell in each hand, palms facing your legs.', HINGE, PULL, LOWER],
      motion: rearDeltRow('dumbbells'),
    },
    {
      name: 'Barbell Rear Delt Row',
      aliases: ['barbell row to chest'],
      implement: 'barbell',
      staple: 1,
      steps: ['Hold a light bar with a wide overhand grip.', HINGE, PULL, LOWER],
      motion: rearDeltRow('barbell'),
    },
    {
      name: 'Smith Machine Rear Delt Row',
      aliases: ['smith rear delt row'],
      implement: 'smith',
      steps: [
        'Take a wide overhand grip and unhook the bar.',
        'Hinge forward with a flat back until your chest is over the bar.',
        PULL,
        LOWER,
      ],
      motion: rearDeltRow('smith'),
    },
  ],
};
