import type { FamilySource } from '../../family';
import { closeUp } from '../../motions/armLoads';
import { barCurl, handCurl, zottmanCurl } from '../../motions/curls';

const CURL = 'Curl toward your shoulders with your knuckles leading.';
const LOWER = 'Lower slowly until your arms are straight.';

export const family: FamilySource = {
  name: 'Reverse curl',
  summary:
    "A curl in which your palms face down for all or half of the rep. That weakens the biceps' pull, so the forearms work harder and you need less weight.",
  feel: 'You should feel it along the top of your forearms and the outside of your upper arms.',
  cues: [
    'Keep your wrists straight and your elbows still.',
    'Use less weight than for a regular curl.',
    'Lower slowly with your knuckles up.',
  ],
  breathing: 'Breathe out as you curl and in as you lower.',
  faults: [
    {
      sign: 'Your wrists droop.',
      fix: 'Go lighter, wrap your thumbs and keep your knuckles in line with your forearms.',
      words: ['wrists bend', 'wrists hurt', 'grip gives out'],
    },
    {
      sign: 'Your elbows flare.',
      fix: 'Keep your hands shoulder-width apart and your elbows by your ribs.',
      words: ['elbows out', 'feel it in my shoulders', 'swinging'],
    },
    {
      sign: 'The outside of your elbow aches.',
      fix: 'Stop, and use a light hammer curl until it settles.',
      words: ['elbow pain', 'tendon', 'forearm pain'],
    },
  ],
  tips: [],
  tags: {
    category: 'arms',
    pattern: 'curl',
    primaryMuscles: ['forearms', 'biceps'],
    position: 'standing',
    loads: ['elbow', 'wrist'],
  },
  variants: [
    {
      name: 'Barbell Reverse Curl',
      aliases: ['reverse curl', 'overhand curl', 'pronated curl'],
      implement: 'barbell',
      level: 2,
      steps: ['Stand holding a barbell overhand at shoulder width.', CURL, LOWER],
      motion: barCurl('barbell', 'overhand'),
    },
    {
      name: 'Dumbbell Reverse Curl',
      implement: 'dumbbell',
      steps: ['Stand with a dumbbell in each hand, palms facing your thighs.', CURL, LOWER],
      motion: closeUp(handCurl('dumbbell', 'overhand')),
    },
    {
      name: 'EZ-Bar Reverse Curl',
      implement: 'barbell',
      alsoNeeds: ['ezBar'],
      staple: 1,
      steps: ['Stand holding an EZ bar overhand on its angled grips.', CURL, LOWER],
      motion: barCurl('ezBar', 'overhand'),
    },
    {
      name: 'Band Reverse Curl',
      implement: 'band',
      steps: ['Stand on the middle of a band with an end in each hand, palms facing back.', CURL, LOWER],
      motion: handCurl('band', 'overhand'),
    },
    {
      name: 'Dumbbell Zottman Curl',
      aliases: ['zottman curl'],
      implement: 'dumbbell',
      level: 2,
      primaryMuscles: ['biceps', 'forearms'],
      note: 'Curl with your palms up, and lower with them down.',
      steps: [
        'Stand with a dumbbell in each hand, palms facing forward.',
        'Curl them to your shoulders.',
        'Turn your palms down and lower slowly.',
        'Turn your palms forward again at the bottom.',
      ],
      motion: zottmanCurl(),
    },
  ],
};
