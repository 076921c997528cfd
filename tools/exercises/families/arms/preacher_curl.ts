import type { FamilySource } from '../../family';
import { preacherCurl, spiderCurl } from '../../motions/curls';

const LIE_DOWN = 'Lie chest down on an incline bench with your shoulders past its top.';
const CURL = 'Curl toward your shoulders while your elbows keep pointing at the floor.';
const LOWER = 'Lower slowly until your arms are almost straight.';

export const family: FamilySource = {
  name: 'Preacher and spider curl',
  summary:
    'A curl with your upper arms in front of you and your body braced on a bench. A preacher curl rests the arm on the pad and is hardest low down; a spider curl lets the arms hang and is hardest at the top.',
  feel: 'You should feel it in the biceps alone, with no strain in the crease of the elbow.',
  cues: ['Keep your upper arms still.', 'Squeeze at the top.', 'Lower slowly and never bounce.'],
  breathing: 'Breathe out as you curl and in as you lower.',
  faults: [
    {
      sign: 'You drop into a locked elbow.',
      fix: 'Go lighter, take three seconds to lower and stop just short of straight.',
      words: ['elbow hurts', 'bouncing', 'hyperextend', 'tendon'],
    },
    {
      sign: 'Your body lifts off the bench.',
      fix: 'Stay pressed against the pad and use a weight that your arm can move alone.',
      words: ['rocking', 'cheating', 'shoulders move'],
    },
    {
      sign: 'Your wrists curl in.',
      fix: 'Keep your knuckles in line with your forearms.',
      words: ['wrists hurt', 'feel it in my forearms'],
    },
  ],
  tips: [
    { topic: 'safety', text: "Use less weight than for a standing curl, and don't test a maximum here." },
  ],
  tags: {
    category: 'arms',
    pattern: 'curl',
    primaryMuscles: ['biceps'],
    secondaryMuscles: ['forearms'],
    position: 'benchProne',
    loads: ['elbow'],
    needsBench: true,
    level: 2,
  },
  variants: [
    {
      name: 'Dumbbell Preacher Curl',
      aliases: ['preacher curl', 'scott curl', 'one arm preacher curl'],
      implement: 'dumbbell',
      position: 'standing',
      isOneSided: true,
      steps: [
        'Stand behind an incline bench and lay the back of one arm down the pad, with a dumbbell in that hand.',
        'Curl until your forearm is upright, keeping your arm on the pad.',
        'Lower slowly until your arm is almost straight. Finish your reps, then change sides.',
      ],
      motion: preacherCurl(),
    },
    {
      name: 'Dumbbell Spider Curl',
      aliases: ['spider curl', 'prone incline curl'],
      implement: 'dumbbell',
      steps: [LIE_DOWN, 'Let a dumbbell hang from each hand, palms forward.', CURL, LOWER],
      motion: spiderCurl('dumbbell'),
    },
    {
      name: 'EZ-Bar Spider Curl',
      implement: 'barbell',
      alsoNeeds: ['ezBar'],
      staple: 1,
      steps: [LIE_DOWN, 'Let an EZ bar hang from an underhand grip.', CURL, LOWER],
      motion: spiderCurl('ezBar'),
    },
  ],
};
