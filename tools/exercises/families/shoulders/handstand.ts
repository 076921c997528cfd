import type { FamilySource } from '../../family';
import { HANDSTAND_HOLD, HANDSTAND_PUSH_UP } from '../../motions/invertedPress';
import { SORE_WRISTS_ON_PALMS } from '../../wording/pressing';

const KICK_UP =
  'Put your hands on the floor a short way from a wall and kick up until your heels rest on it.';

export const family: FamilySource = {
  name: 'Wall handstand',
  summary:
    'You support your whole weight upside down on your hands, with your feet on a wall for balance. Holding it builds overhead endurance, and bending your arms makes it a very heavy press.',
  feel: 'In your shoulders, triceps and upper back, with no weight on your head or neck.',
  cues: [
    'Push the floor away.',
    'Keep your ribs in and your glutes tight.',
    'Grip the floor with spread fingers.',
  ],
  breathing: 'Keep breathing steadily, out on any push.',
  faults: [
    {
      sign: 'Your back arches like a banana.',
      fix: 'Squeeze your glutes, pull your ribs in and reach your heels up the wall.',
      words: ['banana back', 'arching', 'lower back hurts'],
    },
    {
      sign: 'Your arms buckle or you sink onto your head.',
      fix: 'Come down at once, and build strength with feet-elevated pike push-ups first.',
      words: ['collapse', 'neck hurts', "can't do one", 'too hard', 'scared'],
    },
    SORE_WRISTS_ON_PALMS,
  ],
  tips: [
    {
      topic: 'safety',
      text: 'Clear the space, pad the floor and come down before you tire. Skip it if you are pregnant or have been told to avoid being upside down.',
    },
  ],
  tags: {
    category: 'shoulders',
    pattern: 'overheadPress',
    primaryMuscles: ['frontDelts', 'triceps'],
    secondaryMuscles: ['sideDelts', 'traps'],
    position: 'plank',
    loads: ['shoulder', 'wrist', 'neck', 'elbow'],
    traits: ['overhead', 'unsteady'],
    level: 3,
    staple: 1,
  },
  variants: [
    {
      name: 'Wall Handstand Hold',
      aliases: ['handstand', 'handstand hold', 'wall handstand'],
      isTimed: true,
      steps: [
        KICK_UP,
        'Lock your elbows and push tall through your shoulders.',
        'Hold, then lower one leg at a time.',
      ],
      easier: ['Pike Push-Up'],
      harder: ['Wall Handstand Push-Up'],
      motion: HANDSTAND_HOLD,
    },
    {
      name: 'Wall Handstand Push-Up',
      aliases: ['handstand push-up', 'hspu', 'handstand press-up'],
      steps: [
        KICK_UP,
        'Bend your elbows and lower slowly until your head is just above the floor.',
        'Press back up to straight arms.',
      ],
      easier: ['Feet-Elevated Pike Push-Up', 'Wall Handstand Hold'],
      motion: HANDSTAND_PUSH_UP,
    },
  ],
};
