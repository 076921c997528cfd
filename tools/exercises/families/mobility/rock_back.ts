import { FINISH_THEN_SWITCH, ON_ALL_FOURS } from '../../wording/core';
import { KNEELING_HURTS, RANGE_FORCED } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { ALL_FOURS, type Key, merge } from '../../poses';

const HANDS_AHEAD = merge(ALL_FOURS, { arms: { to: [21, 0, 30] } });
const backBy = (distance: number): Key => ({ hold: { 'hipR-kneeR.z': -distance } });

export const family: FamilySource = {
  name: 'Rock-back',
  summary:
    'From all fours you glide your hips toward your heels with a flat back, which loosens your hips without loading them.',
  feel: 'You should feel a gentle moving stretch around your hips.',
  cues: ['Keep your back flat.', 'Push your hips straight back.', 'Move slowly.'],
  breathing: 'Breathe out as you rock back and in as you come forward.',
  faults: [
    {
      sign: 'Your lower back rounds.',
      fix: 'Stop just before your tailbone tucks under.',
      words: ['back rounds', 'butt wink'],
    },
    KNEELING_HURTS,
    RANGE_FORCED,
  ],
  tips: [],
  tags: {
    category: 'mobility',
    pattern: 'dynamicMobility',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['adductors', 'lowerBack'],
    position: 'allFours',
    loads: ['wrist', 'knee', 'hip'],
    traits: ['kneels', 'deepHipBend'],
  },
  variants: [
    {
      name: 'Quadruped Rock-Back',
      aliases: ['rock-back', 'quadruped rocking'],
      steps: [
        ON_ALL_FOURS,
        'Push your hips back toward your heels with a flat back.',
        'Glide forward again.',
      ],
      motion: reps(HANDS_AHEAD, [backBy(0), merge(backBy(32), { y: 35, z: -57 })], [96, 14], {
        tempo: 'even',
        seconds: 3.2,
      }),
    },
    {
      name: 'Adductor Rock-Back',
      aliases: ['adductor rock', 'groin rock'],
      isOneSided: true,
      primaryMuscles: ['adductors'],
      secondaryMuscles: ['hamstrings'],
      steps: [
        'From all fours, straighten one leg out to the side with that foot flat.',
        'Push your hips back toward the kneeling heel.',
        FINISH_THEN_SWITCH,
      ],
      motion: reps(
        merge(HANDS_AHEAD, { legL: { at: [91, 0, -24], heel: 0, toes: 1, out: 10, pole: [0, 0.4, 1] } }),
        [backBy(0), merge(backBy(28), { y: 39, z: -53 })],
        [48, 14],
        { tempo: 'even', seconds: 3.2, tint: 'L' },
      ),
    },
  ],
};
