import type { FamilySource } from '../../family';

const ROLL_SLOWLY = 'Pause on tender spots for a breath or two.';

export const family: FamilySource = {
  name: 'Foam rolling',
  summary:
    'You roll a muscle slowly over a foam roller with part of your weight on it. It can ease stiffness for a short while before or after training.',
  feel: 'You should feel firm pressure on muscle that you can breathe through, and never pressure on a joint or bone.',
  cues: ['Roll slowly.', 'Stay on the muscle.', 'Take weight off if you tense up.'],
  breathing: 'Breathe slowly and keep the rolled muscle relaxed.',
  faults: [
    {
      sign: 'It hurts so much that you tense up.',
      fix: 'Take more of your weight on your arms or feet, or use a softer roller. More pain does not mean more benefit.',
      words: ['too painful', 'bruise', 'hurts'],
    },
    {
      sign: 'You roll quickly back and forth.',
      fix: 'Move about an inch a second and spend 30 to 60 seconds on each area.',
      words: ['too fast', 'how long'],
    },
    {
      sign: 'You roll over a joint or your lower back.',
      fix: 'Stop short of your knees and other bony spots, and leave your lower back and neck out.',
      words: ['knee hurts', 'lower back', 'spine', 'bone'],
    },
  ],
  tips: [{ topic: 'safety', text: 'Do not roll over a swollen, hot, bruised or numb area.' }],
  tags: {
    category: 'mobility',
    pattern: 'release',
    primaryMuscles: ['quads'],
    position: 'floorSeated',
    loads: [],
    implement: 'roller',
    isTimed: true,
  },
  variants: [
    {
      name: 'Foam Roller Quad Roll',
      aliases: ['foam roll quads', 'quad roll'],
      position: 'prone',
      loads: ['shoulder'],
      staple: 3,
      steps: [
        'Lie face down on your forearms with the roller under your thighs.',
        'Use your arms to roll between your hips and just above your knees.',
        ROLL_SLOWLY,
      ],
    },
    {
      name: 'Foam Roller Hamstring Roll',
      aliases: ['foam roll hamstrings', 'hamstring roll'],
      primaryMuscles: ['hamstrings'],
      loads: ['wrist', 'shoulder'],
      steps: [
        'Sit with the roller under your thighs and your hands on the floor behind you.',
        'Lift your hips and roll between your seat and just above your knees.',
        ROLL_SLOWLY,
      ],
    },
    {
      name: 'Foam Roller Calf Roll',
      aliases: ['foam roll calves', 'calf roll'],
      primaryMuscles: ['calves'],
      loads: ['wrist', 'shoulder'],
      steps: [
        'Sit with the roller under your calves and your hands on the floor behind you.',
        'Lift your hips and roll between your ankles and just below your knees.',
        ROLL_SLOWLY,
      ],
    },
    {
      name: 'Foam Roller Glute Roll',
      aliases: ['foam roll glutes', 'glute roll'],
      primaryMuscles: ['glutes'],
      loads: ['wrist'],
      steps: [
        'Sit on the roller with your knees bent, your feet flat and your hands on the floor behind you.',
        'Roll a few inches forward and back.',
        ROLL_SLOWLY,
      ],
    },
    {
      name: 'Foam Roller Upper Back Roll',
      aliases: ['foam roll upper back', 'upper back roll', 'foam rolling'],
      primaryMuscles: ['upperBack'],
      secondaryMuscles: ['traps'],
      position: 'supine',
      staple: 3,
      steps: [
        'Lie back with the roller under your shoulder blades, your knees bent and your hands behind your head.',
        'Lift your hips and roll between your mid-back and the tops of your shoulder blades.',
        ROLL_SLOWLY,
      ],
    },
    {
      name: 'Foam Roller Outer Thigh Roll',
      aliases: ['foam roll it band', 'it band roll'],
      primaryMuscles: ['abductors', 'quads'],
      position: 'sideLying',
      loads: ['shoulder', 'hip'],
      isOneSided: true,
      steps: [
        'Lie on your side on one forearm with the roller under your outer thigh and your top foot on the floor in front.',
        'Roll between just below your hip and just above your knee.',
        'Switch sides halfway through.',
      ],
    },
  ],
};
