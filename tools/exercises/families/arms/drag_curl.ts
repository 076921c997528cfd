import type { FamilySource } from '../../family';
import { dragCurl } from '../../motions/curls';

const DRAG = 'Draw your elbows back and slide the bar up to your lower chest.';
const LOWER = 'Lower slowly until your arms are straight.';

export const family: FamilySource = {
  name: 'Drag curl',
  summary:
    'A curl in which your elbows travel back so that the load slides straight up your trunk. The range is short, and the front of the shoulders cannot help.',
  feel: 'You should feel a hard squeeze in the biceps at the top.',
  cues: [
    'Pull your elbows back and keep the load close.',
    'Keep your shoulders down.',
    'Lower along the same line.',
  ],
  breathing: 'Breathe out as you lift and in as you lower.',
  faults: [
    {
      sign: 'You shrug to get higher.',
      fix: 'Stop at your lower chest with your shoulders down.',
      words: ['shrugging', 'neck hurts', 'traps take over'],
    },
    {
      sign: 'The load swings away from you.',
      fix: 'Go lighter and let it brush your shirt all the way.',
      words: ['arcs out', 'drifts forward'],
    },
    {
      sign: 'Your wrists bend.',
      fix: 'Keep them straight and shorten the range a little.',
      words: ['wrists hurt', 'feel it in my forearms'],
    },
  ],
  tips: [],
  tags: {
    category: 'arms',
    pattern: 'curl',
    primaryMuscles: ['biceps'],
    secondaryMuscles: ['forearms', 'rearDelts'],
    position: 'standing',
    loads: ['elbow', 'wrist'],
    level: 2,
    staple: 1,
  },
  variants: [
    {
      name: 'Barbell Drag Curl',
      aliases: ['drag curl'],
      implement: 'barbell',
      steps: ['Stand holding a barbell underhand against your thighs.', DRAG, LOWER],
      motion: dragCurl('barbell'),
    },
    {
      name: 'Smith Machine Drag Curl',
      aliases: ['smith machine curl'],
      implement: 'smith',
      staple: 2,
      level: 1,
      steps: ['Stand close to the bar, grip it underhand at thigh height and unhook it.', DRAG, LOWER],
      motion: dragCurl('smith'),
    },
  ],
};
