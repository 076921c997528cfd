import { BACK_LIFTS, HIP_FLEXORS_TAKE_OVER, MOMENTUM } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, LEGS_UP, reps } from '../../motions/floorWork';
import { type Key, merge, SUPINE } from '../../poses';

const LIE_LONG = 'Lie on your back with your legs straight and your arms by your sides, palms down.';
const HOVER = 'Press your lower back down and lift both legs about a foot off the floor.';

const LONG_LEGS = merge(SUPINE, { legs: { hip: 20, knee: 4, point: 35, hipOut: -2 } });
const CROSSED: Key = { legL: { hip: 29, hipOut: -13 }, legR: { hip: 15, hipOut: -13 } };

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
      motion: reps(LONG_LEGS, [{ legs: { hip: 8 } }, { legs: { hip: 88 } }], [76, 26], { seconds: 3.2 }),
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
      motion: alternating(LEGS_UP, [{}, { legL: { hip: 8 } }], [76, 24], { seconds: 5 }),
    },
    {
      name: 'Flutter Kick',
      isTimed: true,
      steps: [LIE_LONG, HOVER, 'Kick them up and down past each other in small, quick strokes.'],
      motion: reps(
        LONG_LEGS,
        [
          { legL: { hip: 30 }, legR: { hip: 10 } },
          { legL: { hip: 10 }, legR: { hip: 30 } },
        ],
        [76, 22],
        { seconds: 0.9 },
      ),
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
      motion: alternating(
        LONG_LEGS,
        [
          { legs: { hip: 22, hipOut: 20 } },
          { legL: { hip: 28, hipOut: 0 }, legR: { hip: 16, hipOut: 0 } },
          CROSSED,
        ],
        [34, 42],
        { seconds: 2.8, times: [0, 0.6, 1] },
      ),
    },
  ],
};
