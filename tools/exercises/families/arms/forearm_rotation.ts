import type { FamilySource } from '../../family';
import { forearmRotation } from '../../motions/forearms';

export const family: FamilySource = {
  name: 'Forearm rotation',
  summary:
    'With your elbows bent and still, you turn your palms up and down against a light weight. It trains the muscles that you use to turn a key or a screwdriver.',
  feel: 'You should feel it deep in your forearms, near the elbows.',
  cues: ['Turn slowly from palm up to palm down.', 'Keep your elbows still.', 'Keep your wrists straight.'],
  breathing: 'Breathe steadily throughout.',
  faults: [
    {
      sign: 'Your elbows swing out.',
      fix: 'Keep your forearms on your thighs and turn only as far as they allow.',
      words: ['shoulders move', 'cheating'],
    },
    {
      sign: 'The weight flops over.',
      fix: 'Go lighter and take two seconds each way.',
      words: ['too fast', 'momentum'],
    },
    {
      sign: 'Your wrist or elbow hurts.',
      fix: 'Shorten the turn, or practice with no weight.',
      words: ['wrist pain', 'elbow pain', 'clicking'],
    },
  ],
  tips: [],
  tags: {
    category: 'arms',
    pattern: 'forearm',
    primaryMuscles: ['forearms'],
    secondaryMuscles: ['biceps'],
    position: 'seated',
    loads: ['wrist', 'elbow'],
    staple: 1,
  },
  variants: [
    {
      name: 'Dumbbell Forearm Rotation',
      aliases: ['pronation and supination', 'dumbbell wrist twist'],
      implement: 'dumbbell',
      steps: [
        'Sit with a light dumbbell in each hand and your forearms on your thighs, hands past your knees.',
        'Turn your palms up slowly.',
        'Turn them down slowly.',
      ],
      motion: forearmRotation(),
    },
  ],
};
