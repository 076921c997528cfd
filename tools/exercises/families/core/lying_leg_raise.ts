import { BACK_LIFTS, HIP_FLEXORS_TAKE_OVER, MOMENTUM } from '../../advice/core';
import type { FamilySource } from '../../family';

const LIE_LONG = 'Lie on your back with your legs straight and your arms by your sides, palms down.';
const HOVER = 'Press your lower back down and lift both legs about a foot off the floor.';

export const family: FamilySource = {
  name: 'Lying leg raise',
  summary:
    'You move your straight legs while lying on your back. Your hip flexors move them and your abs stop your back from arching.',
  feel: 'You should feel the lower part of your abs and the fronts of your hips, and not your lower back.',
  cues: ['Keep your lower back pressed down.', 'Keep your legs long.', 'Rest your head and shoulders.'],
  breathing: 'Breathe steadily, and breathe out through the hardest part, when your legs are low.',
  faults: [
    BACK_LIFTS,
    HIP_FLEXORS_TAKE_OVER,
    MOMENTUM,
    {
      sign: 'You cannot keep your legs straight.',
      fix: 'A soft bend in your knees is fine and takes tight hamstrings out of it.',
      words: ['knees bend', 'tight hamstrings', 'legs shake'],
    },
  ],
  tips: [
    {
      topic: 'range',
      text: 'The closer your legs are to the floor, the harder it is. Stay above the point where your back lifts.',
    },
  ],
  tags: {
    category: 'core',
    pattern: 'legRaise',
    primaryMuscles: ['abs', 'hipFlexors'],
    secondaryMuscles: ['obliques', 'quads'],
    position: 'supine',
    loads: ['lowBack', 'hip'],
    level: 2,
  },
  variants: [
    {
      name: 'Lying Leg Raise',
      aliases: ['leg raise', 'double leg lift', 'double leg lower', 'floor leg raise'],
      staple: 3,
      steps: [
        LIE_LONG,
        'Press your lower back down and lift both legs until they point at the ceiling.',
        'Lower them slowly, stopping just above the floor.',
      ],
      easier: ['Single-Leg Lower', 'Reverse Crunch'],
      harder: ['Hanging Knee Raise', 'V-Up'],
      substitutes: ['Reverse Crunch', 'Dead Bug'],
    },
    {
      name: 'Single-Leg Lower',
      aliases: ['alternating leg lower', 'leg lowering'],
      level: 1,
      isOneSided: true,
      steps: [
        'Lie on your back with both legs pointing at the ceiling and your arms by your sides.',
        'Lower one leg until it hovers above the floor.',
        'Raise it again and alternate legs.',
      ],
    },
    {
      name: 'Flutter Kick',
      isTimed: true,
      steps: [LIE_LONG, HOVER, 'Kick them up and down past each other in small, quick strokes.'],
    },
    {
      name: 'Scissor Kick',
      aliases: ['scissors', 'horizontal scissors'],
      isTimed: true,
      secondaryMuscles: ['adductors', 'obliques'],
      steps: [
        LIE_LONG,
        HOVER,
        'Open your legs wide, then cross one over the other, changing the top leg each time.',
      ],
    },
  ],
};
