import type { FamilySource } from '../../family';

const SET_UP =
  'Lie on your back with a kettlebell pressed over one shoulder, that knee bent and the other arm and leg angled out.';
const TO_HAND = 'Push through the planted foot and roll up onto your free elbow, then onto your hand.';

export const family: FamilySource = {
  name: 'Get-up',
  summary:
    'You rise from lying in slow stages while one arm holds a weight straight up. It trains your trunk and shoulder to stay steady as your body moves under the load.',
  feel: 'You should feel your abs and waist on the way up, and your shoulder working to stay steady.',
  cues: ['Keep the loaded arm vertical.', 'Watch the weight.', 'Pause at each stage.'],
  breathing: 'Breathe out as you move to each stage and take a breath there.',
  faults: [
    {
      sign: 'The loaded arm bends or drifts.',
      fix: 'Lock your elbow and keep your knuckles pointing at the ceiling. Practice with a shoe balanced on your fist.',
      words: ['arm wobbles', 'elbow bends', 'wrist hurts'],
    },
    {
      sign: 'You cannot get off the floor.',
      fix: 'Roll toward your free elbow by pushing with the planted foot instead of sitting straight up.',
      words: ['stuck', 'leg lifts', 'cannot sit up'],
    },
    {
      sign: 'The supporting shoulder hunches.',
      fix: 'Push the floor away and keep that shoulder far from your ear.',
      words: ['shoulder hurts', 'shrugging', 'slump'],
    },
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Learn it with no weight, and use both hands to bring the kettlebell to and from the floor.',
    },
  ],
  tags: {
    category: 'core',
    pattern: 'rotation',
    primaryMuscles: ['obliques', 'abs'],
    secondaryMuscles: ['frontDelts', 'glutes', 'triceps'],
    position: 'supine',
    loads: ['shoulder', 'wrist', 'lowBack'],
    traits: ['overhead', 'twistsSpine'],
    implement: 'kettlebell',
    isOneSided: true,
  },
  variants: [
    {
      name: 'Kettlebell Turkish Get-Up',
      aliases: ['turkish get-up', 'tgu', 'get-up'],
      level: 3,
      loads: ['shoulder', 'wrist', 'lowBack', 'knee'],
      traits: ['overhead', 'twistsSpine', 'kneels', 'unsteady'],
      steps: [
        SET_UP,
        TO_HAND,
        'Lift your hips and sweep the straight leg back to kneel under you.',
        'Take your hand off the floor, come upright and stand.',
        'Reverse each stage to lie down. Finish your reps, then switch sides.',
      ],
    },
    {
      name: 'Kettlebell Half Get-Up',
      aliases: ['half get-up', 'half turkish get-up'],
      level: 2,
      staple: 1,
      steps: [SET_UP, TO_HAND, 'Reverse the stages to lie down. Finish your reps, then switch sides.'],
    },
  ],
};
