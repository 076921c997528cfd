import type { FamilySource } from '../../family';
import { seatedTowelRow } from '../../motions/bandRows';

export const family: FamilySource = {
  name: 'Self-resisted row',
  summary:
    'You row a towel while your own leg pushes back against it. You choose the resistance, and need nothing to hang from.',
  feel: 'You should feel it between your shoulder blades and in your lats and biceps.',
  cues: ['Push with your foot and pull with your elbows.', 'Sit tall.', 'Keep the towel tight both ways.'],
  breathing: "Breathe out as you pull and in as you return. Don't hold your breath.",
  faults: [
    {
      sign: 'It feels like nothing.',
      fix: 'Push harder with your leg, so that each pull takes about three seconds.',
      words: ['too easy', 'no resistance', "can't feel it"],
    },
    {
      sign: 'Your back rounds.',
      fix: 'Use a longer towel and lift your chest.',
      words: ['slouching', 'hunch', 'lower back hurts'],
    },
    {
      sign: 'Your shoulders rise.',
      fix: 'Keep your elbows low and close, and pull toward your waist.',
      words: ['shrugging', 'neck hurts'],
    },
  ],
  tips: [],
  tags: {
    category: 'back',
    pattern: 'row',
    primaryMuscles: ['upperBack', 'lats'],
    secondaryMuscles: ['biceps', 'rearDelts'],
    position: 'floorSeated',
    loads: [],
    traits: ['deepHipBend'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Seated Towel Row',
      aliases: ['self resisted row'],
      steps: [
        'Sit on the floor, loop a towel around the arch of one foot and hold an end in each hand.',
        'Row your hands to your ribs while that leg resists, letting its knee bend.',
        'Push the leg out again while your arms resist.',
        'Change legs halfway through your reps.',
      ],
      motion: seatedTowelRow(),
    },
  ],
};
