import type { FamilySource } from '../../family';
import { bandYRaise, bentOverYRaise, inclineYRaise, proneRaise } from '../../motions/backRaises';

const LIE_DOWN = 'Lie face down with your forehead just off the floor.';
const LOWER = 'Pause, then lower slowly.';

export const family: FamilySource = {
  name: 'Y, T and W raise',
  summary:
    'You raise your arms in the shape of a letter against little or no load. It trains the small muscles that steer the shoulder blades, so control matters more than weight.',
  feel: 'You should feel it between and below your shoulder blades and behind your shoulders, not in your neck or lower back.',
  cues: ['Move from your shoulder blades.', 'Keep your neck long.', 'Pause at the top and lower slowly.'],
  breathing: 'Breathe out as you raise your arms and in as you lower them.',
  faults: [
    {
      sign: 'You feel it in your neck.',
      fix: 'Draw your shoulders away from your ears first, keep your chin tucked and lift less high.',
      words: ['shrugging', 'neck hurts', 'traps take over'],
    },
    {
      sign: 'Your lower back arches.',
      fix: 'Tighten your belly and keep your ribs still, so that only your arms move.',
      words: ['back hurts', 'ribs flare', 'chest lifts'],
    },
    {
      sign: 'Your shoulder pinches.',
      fix: 'Turn your thumbs the way you are lifting, drop any load and stay in a painless range.',
      words: ['shoulder hurts', 'clicking', "can't lift my arms"],
    },
  ],
  tips: [{ topic: 'range', text: 'A small lift is enough. Stop where your shoulder blades stop moving.' }],
  tags: {
    category: 'back',
    pattern: 'scapular',
    primaryMuscles: ['upperBack'],
    secondaryMuscles: ['rearDelts', 'rotatorCuff'],
    position: 'prone',
    loads: [],
  },
  variants: [
    {
      name: 'Prone Y Raise',
      aliases: ['y raise', 'floor y raise', 'lower trap raise', 'ytw'],
      staple: 3,
      loads: ['shoulder'],
      steps: [
        LIE_DOWN,
        'Reach your arms past your head in a Y, thumbs up.',
        'Lift them a few inches by drawing your shoulder blades back and down.',
        LOWER,
      ],
      easier: ['Prone W Raise', 'Prone T Raise'],
      harder: ['Reverse Snow Angel', 'Incline Dumbbell Y Raise'],
      substitutes: ['Wall Angel', 'Standing Band Y Raise'],
      motion: proneRaise('Y'),
    },
    {
      name: 'Prone T Raise',
      aliases: ['t raise', 'floor t raise'],
      primaryMuscles: ['upperBack', 'rearDelts'],
      secondaryMuscles: ['rotatorCuff'],
      steps: [
        LIE_DOWN,
        'Reach your arms straight out to the sides, thumbs up.',
        'Squeeze your shoulder blades together to lift your arms.',
        LOWER,
      ],
      motion: proneRaise('T'),
    },
    {
      name: 'Prone W Raise',
      aliases: ['w raise', 'floor w raise'],
      steps: [
        LIE_DOWN,
        'Bend your elbows into a W, with your hands level with your shoulders.',
        'Lift your hands and elbows together, squeezing your shoulder blades.',
        LOWER,
      ],
      motion: proneRaise('W'),
    },
    {
      name: 'Bent-Over Y Raise',
      aliases: ['standing y raise'],
      position: 'standing',
      loads: ['lowBack', 'shoulder'],
      steps: [
        'Soften your knees and hinge forward with a flat back, arms hanging.',
        'Raise your arms into a Y, thumbs up, until they are in line with your trunk.',
        LOWER,
      ],
      motion: bentOverYRaise(),
    },
    {
      name: 'Incline Dumbbell Y Raise',
      aliases: ['dumbbell y raise', 'trap 3 raise'],
      implement: 'dumbbell',
      needsBench: true,
      position: 'benchProne',
      level: 2,
      loads: ['shoulder'],
      traits: ['overhead'],
      steps: [
        'Lie chest down on an incline bench with a very light dumbbell hanging from each hand.',
        'Raise your arms into a Y, thumbs up, until they are in line with your trunk.',
        LOWER,
      ],
      motion: inclineYRaise(),
    },
    {
      name: 'Standing Band Y Raise',
      aliases: ['band y raise'],
      implement: 'band',
      position: 'standing',
      loads: ['shoulder'],
      traits: ['overhead'],
      steps: [
        'Anchor a light band at waist height and face it with an end in each hand.',
        'With long arms, raise your hands up and apart into a Y.',
        LOWER,
      ],
      motion: bandYRaise(),
    },
  ],
};
