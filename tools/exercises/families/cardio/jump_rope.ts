import type { FamilySource } from '../../family';
import { alternateFootRope, doubleUnder, jumpRope, shadowRope } from '../../motions/cardio/hops';
import { LANDS_HARD, SHINS_ACHE } from '../../wording/cardio';

export const family: FamilySource = {
  name: 'Jump rope',
  summary:
    'Small, quick hops in time with circles of the wrists. It trains stamina, rhythm and springy calves in very little space.',
  feel: 'In your calves and your breathing, and a little in your forearms.',
  cues: [
    'Hop low, on the balls of your feet.',
    'Turn from your wrists.',
    'Keep your elbows close to your sides.',
  ],
  breathing: 'Breathe steadily, and never hold your breath.',
  faults: [
    {
      sign: 'You keep tripping or losing the rhythm.',
      fix: 'Keep your hands by your hips and hop only an inch or two. Practice the rhythm without a rope first.',
      words: ['trip', 'rope catches', 'timing', 'double bounce'],
    },
    {
      sign: 'Your shoulders burn.',
      fix: 'Tuck your elbows in and draw small circles with your wrists.',
      words: ['arms tire', 'arms wide'],
    },
    SHINS_ACHE,
    LANDS_HARD,
  ],
  tips: [
    {
      topic: 'setup',
      text: 'Stand on the middle of the rope: the handles should reach about to your armpits.',
    },
  ],
  tags: {
    category: 'cardio',
    pattern: 'steadyCardio',
    primaryMuscles: ['calves'],
    secondaryMuscles: ['quads', 'forearms'],
    position: 'standing',
    loads: ['knee', 'ankle', 'hip'],
    impact: 'high',
    alsoNeeds: ['jumpRope'],
  },
  variants: [
    {
      name: 'Jump Rope',
      aliases: ['skipping', 'skipping rope', 'rope jumping', 'single under'],
      staple: 3,
      easier: ['Shadow Jump Rope', 'March in Place'],
      harder: ['Double-Under'],
      substitutes: ['Shadow Jump Rope', 'Jumping Jack', 'Running'],
      steps: [
        'Hold the handles at hip height with the rope behind your heels.',
        'Swing it overhead with your wrists.',
        'Hop with both feet just high enough to clear it, once a turn.',
      ],
      motion: jumpRope,
    },
    {
      name: 'Alternate-Foot Jump Rope',
      aliases: ['running step jump rope'],
      level: 2,
      pattern: 'cardioDrill',
      steps: [
        'Hold the handles at hip height with the rope behind your heels.',
        'Turn it with your wrists.',
        'Step over it with one foot a turn, as if jogging on the spot.',
      ],
      motion: alternateFootRope,
    },
    {
      name: 'Double-Under',
      aliases: ['dubs'],
      level: 3,
      staple: 1,
      pattern: 'cardioDrill',
      traits: ['explosive'],
      note: 'Jump tall and flick your wrists twice.',
      steps: [
        'Hold the handles at hip height with the rope behind your heels.',
        'Find a rhythm with a few single hops.',
        'Jump higher with long legs, and flick the rope under you twice before you land.',
      ],
      motion: doubleUnder,
    },
    {
      name: 'Shadow Jump Rope',
      aliases: ['invisible jump rope', 'ropeless skipping', 'imaginary jump rope'],
      alsoNeeds: [],
      pattern: 'cardioDrill',
      steps: [
        'Stand with your feet together and your hands out by your hips.',
        'Hop lightly on the balls of your feet.',
        'Circle your wrists once a hop, as if turning a rope.',
      ],
      motion: shadowRope,
    },
  ],
};
