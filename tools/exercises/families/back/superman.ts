import type { FamilySource } from '../../family';
import {
  alternatingSuperman,
  proneBackExtension,
  proneCobra,
  superman,
  supermanHold,
  supermanPulldown,
} from '../../motions/backRaises';

const LIE_LONG = 'Lie face down with your legs straight and your arms stretched past your head.';
const LIFT_ALL = 'Lift your arms, chest and legs a few inches off the floor.';

export const family: FamilySource = {
  name: 'Back extension',
  summary:
    'You lie face down and lift against gravity with the muscles along your spine. The lift is small, and the farther your arms reach forward, the harder it is.',
  feel: 'You should feel even work along both sides of your spine and in your glutes, never a pinch in one spot.',
  cues: ['Reach long instead of lifting high.', 'Look at the floor.', 'Squeeze your glutes as you lift.'],
  breathing: 'Breathe out as you lift and in as you lower. Keep breathing during any hold.',
  faults: [
    {
      sign: 'Your lower back pinches.',
      fix: 'Lift only an inch or two and squeeze your glutes first. If it still hurts, stop and do bird dogs instead.',
      words: ['back hurts', 'back pain', 'crunching', 'overarching'],
    },
    {
      sign: 'Your neck aches.',
      fix: 'Keep your chin tucked and your eyes on the floor, so that your head follows your spine.',
      words: ['neck hurts', 'looking up', 'craning'],
    },
    {
      sign: 'You jerk up and flop down.',
      fix: 'Take two seconds each way and pause at the top.',
      words: ['momentum', 'bouncing', 'too fast'],
    },
  ],
  tips: [
    { topic: 'setup', text: 'Put a folded towel under your hips if the floor presses on them.' },
    { topic: 'range', text: 'A few inches off the floor is a full rep.' },
  ],
  tags: {
    category: 'back',
    pattern: 'backExtension',
    primaryMuscles: ['lowerBack'],
    secondaryMuscles: ['glutes', 'upperBack', 'hamstrings'],
    position: 'prone',
    loads: ['lowBack', 'shoulder'],
  },
  variants: [
    {
      name: 'Superman',
      aliases: ['superman raise', 'superwoman'],
      staple: 3,
      steps: [LIE_LONG, LIFT_ALL, 'Pause, then lower slowly.'],
      easier: ['Alternating Superman', 'Prone Back Extension'],
      harder: ['Superman Hold', 'Superman Pulldown'],
      substitutes: ['Prone Back Extension', 'Bench Reverse Hyperextension'],
      motion: superman(),
    },
    {
      name: 'Superman Hold',
      aliases: ['arch hold', 'arch body hold'],
      isTimed: true,
      level: 2,
      steps: [LIE_LONG, LIFT_ALL, 'Hold there, breathing steadily, then lower.'],
      motion: supermanHold(),
    },
    {
      name: 'Alternating Superman',
      aliases: ['aquaman', 'pilates swimming', 'prone opposite arm and leg raise'],
      isOneSided: true,
      steps: [
        LIE_LONG,
        'Lift one arm and the opposite leg, keeping your hips on the floor.',
        'Lower them and lift the other pair.',
      ],
      harder: ['Superman'],
      motion: alternatingSuperman(),
    },
    {
      name: 'Prone Back Extension',
      aliases: ['back extension', 'dorsal raise', 'floor hyperextension', 'hyperextension'],
      loads: ['lowBack'],
      steps: [
        'Lie face down with your fingertips by your temples and your elbows wide.',
        'Keep your feet down and lift your chest a few inches.',
        'Pause, then lower slowly.',
      ],
      easier: ['Alternating Superman'],
      harder: ['Superman'],
      motion: proneBackExtension(),
    },
    {
      name: 'Prone Cobra Hold',
      aliases: ['prone cobra'],
      isTimed: true,
      loads: ['lowBack'],
      primaryMuscles: ['lowerBack', 'upperBack'],
      secondaryMuscles: ['rearDelts', 'glutes'],
      steps: [
        'Lie face down with your arms by your sides and your palms down.',
        'Lift your chest and hands, turning your thumbs out and drawing your shoulder blades together.',
        'Hold with your feet on the floor, then lower.',
      ],
      motion: proneCobra(),
    },
    {
      name: 'Superman Pulldown',
      aliases: ['superman pull', 'superman row', 'prone lat pulldown', 'prone pulldown'],
      level: 2,
      primaryMuscles: ['lowerBack', 'lats', 'upperBack'],
      secondaryMuscles: ['glutes', 'rearDelts'],
      steps: [
        LIE_LONG,
        LIFT_ALL,
        'Stay up and pull your elbows down toward your ribs.',
        'Reach forward again for the next rep.',
      ],
      motion: supermanPulldown(),
    },
  ],
};
