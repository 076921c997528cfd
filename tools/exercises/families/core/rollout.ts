import { HIPS_SAG } from '../../advice/core';
import type { FamilySource } from '../../family';

const ROLL =
  'Tuck your tailbone and roll forward, letting your hips follow, as far as you can without arching.';
const RETURN = 'Pull back to the start with your abs.';

export const family: FamilySource = {
  name: 'Rollout',
  summary:
    'From your knees you roll your hands away and back. It is a plank that gets longer and harder as you go.',
  feel: 'You should feel a strong pull through your abs and some work in your lats, and nothing in your lower back.',
  cues: [
    'Tuck your tailbone before you roll.',
    'Move your hips and arms together.',
    'Stop before your back arches.',
  ],
  breathing: 'Breathe in as you roll out and out as you pull back.',
  faults: [
    HIPS_SAG,
    {
      sign: 'You collapse or cannot get back.',
      fix: 'Roll toward a wall that stops you early, and move farther from it over the weeks.',
      words: ['cannot do one', 'fall on face', 'stuck', 'too hard'],
    },
    {
      sign: 'Your hips stay behind or lead the return.',
      fix: 'Keep a line from knees to shoulders as you go out, and start the return by pulling your ribs down.',
      words: ['butt back', 'hips first', 'only arms'],
    },
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'plank',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['lats', 'obliques'],
    position: 'kneeling',
    loads: ['lowBack', 'shoulder', 'wrist'],
    traits: ['kneels', 'overhead'],
    level: 3,
  },
  variants: [
    {
      name: 'Ab Wheel Rollout',
      aliases: ['ab wheel', 'ab roller', 'rollout', 'ab rollout'],
      alsoNeeds: ['abWheel'],
      level: 2,
      steps: ['Kneel on a mat and hold the wheel under your shoulders with straight arms.', ROLL, RETURN],
    },
    {
      name: 'Barbell Rollout',
      aliases: ['barbell ab rollout'],
      implement: 'barbell',
      staple: 1,
      steps: [
        'Kneel behind a barbell with round plates and grip it shoulder-width apart, under your shoulders.',
        ROLL,
        RETURN,
      ],
    },
  ],
};
