import { FINISH_THEN_SWITCH } from '../../wording/core';
import type { FamilySource } from '../../family';
import { reps } from '../../motions/floorWork';
import { type Key } from '../../poses';

const HINGE =
  'Push your hips toward the loaded side and slide your free hand down the other leg, watching the weight.';

const STANCE: Key = {
  y: 93,
  z: -8,
  yaw: -20,
  legL: { at: [26, 0, -14], out: -25 },
  legR: { at: [22, 0, 0], out: 50 },
  hold: { kneeL: 6 },
  free: ['y'],
  armL: { hand: 'fist', axes: 'world', raise: 178, plane: 90, roll: 70, elbow: 3, turn: 20 },
  armR: { hand: 'open', axes: 'world', raise: 10, plane: 20, turn: -40 },
};

export const family: FamilySource = {
  name: 'Windmill',
  summary:
    'With a weight held overhead, you hinge sideways and turn your chest up toward it. It works your waist and shoulder while stretching your hips.',
  feel: 'You should feel the side of your waist and your shoulder, with a stretch behind the hip on the loaded side.',
  cues: [
    'Keep the loaded arm vertical.',
    'Push your hip out and back.',
    'Turn your chest toward the weight.',
  ],
  breathing: 'Breathe in as you lower and out as you stand.',
  faults: [
    {
      sign: 'You bend at the waist instead of the hips.',
      fix: 'Push the hip back first and go only as low as your back stays long.',
      words: ['lower back hurts', 'back rounds', 'side bending'],
    },
    {
      sign: 'The weight drifts forward.',
      fix: 'Watch it all the way, keep turning your chest up and use a lighter load.',
      words: ['arm drifts', 'shoulder hurts', 'wobble'],
    },
    {
      sign: 'You cannot reach the floor.',
      fix: 'You do not need to. Stop at your knee or shin, and let that knee bend a little.',
      words: ['tight hamstrings', 'not flexible', 'how low'],
    },
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'sideCore',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['frontDelts', 'glutes', 'hamstrings'],
    position: 'standing',
    loads: ['shoulder', 'lowBack', 'hip'],
    traits: ['overhead', 'twistsSpine'],
    isOneSided: true,
    level: 3,
    staple: 1,
  },
  variants: [
    {
      name: 'Kettlebell Windmill',
      aliases: ['windmill'],
      implement: 'kettlebell',
      steps: [
        'Stand wide with a kettlebell pressed overhead and your toes turned away from it.',
        HINGE,
        FINISH_THEN_SWITCH,
      ],
      motion: reps(
        STANCE,
        [
          { twist: 14, neck: -10 },
          { x: 12, z: -24, yaw: -58, pitch: 72, spin: 18, twist: 58, neckTurn: 55, armR: { raise: 2 } },
        ],
        [10, 8],
        { seconds: 4, tint: { frontDelts: 'L' }, props: [{ kind: 'kettlebell', sides: 'L' }] },
      ),
    },
  ],
};
