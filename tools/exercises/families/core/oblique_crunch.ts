import { BACK_LIFTS, LIE_KNEES_BENT, LIE_TABLETOP, MOMENTUM, NECK_STRAINS } from '../../wording/core';
import type { FamilySource } from '../../family';
import { alternating, LOW_BACK_DOWN, reps, TABLETOP } from '../../motions/floorWork';
import { HANDS_BEHIND_HEAD, type Key, merge, mirror, SUPINE_KNEES_BENT } from '../../poses';

const TURNED_LEFT: Key = { bend: 14, curl: 34, twist: 36, neck: 12, hold: { 'midBack.y': 2.5 } };
const PEDAL = merge(TURNED_LEFT, { legL: { hip: 108, knee: 105 }, legR: { hip: 24, knee: 6 } });

export const family: FamilySource = {
  name: 'Oblique crunch',
  summary:
    'A crunch on your back with a turn or a side bend, which shifts more of the work to the sides of your waist.',
  feel: 'You should feel your abs and the sides of your waist, and not your neck.',
  cues: ['Move your ribs, not just your arms.', 'Keep your lower back down.', 'Go slowly from side to side.'],
  breathing: 'Breathe out as you move to each side and in as you pass the middle.',
  faults: [
    NECK_STRAINS,
    {
      sign: 'Only your arms move.',
      fix: 'Lead with your shoulder and let your rib cage move. It does not matter whether you touch.',
      words: ['elbows flap', 'cannot reach', 'not feeling obliques'],
    },
    MOMENTUM,
    BACK_LIFTS,
  ],
  tips: [],
  tags: {
    category: 'core',
    pattern: 'crunch',
    primaryMuscles: ['obliques', 'abs'],
    secondaryMuscles: ['hipFlexors'],
    position: 'supine',
    loads: ['neck', 'lowBack'],
    traits: ['roundsSpine', 'twistsSpine'],
    isOneSided: true,
  },
  variants: [
    {
      name: 'Bicycle Crunch',
      aliases: ['bicycle', 'criss-cross', 'air bike crunch'],
      staple: 3,
      steps: [
        LIE_TABLETOP,
        'Rest your fingertips behind your head and lift your shoulders.',
        'Straighten one leg as you turn the shoulder on that side toward the bent knee.',
        'Switch sides in a slow pedaling motion.',
      ],
      easier: ['Cross-Body Crunch', 'Crunch'],
      harder: ['V-Up'],
      substitutes: ['Standing Bicycle Crunch', 'Russian Twist'],
      motion: reps(merge(TABLETOP, HANDS_BEHIND_HEAD, LOW_BACK_DOWN), [PEDAL, mirror(PEDAL)], [66, 32], {
        tempo: 'even',
      }),
    },
    {
      name: 'Cross-Body Crunch',
      aliases: ['twisting crunch', 'oblique crunch'],
      secondaryMuscles: [],
      steps: [
        LIE_KNEES_BENT,
        'Rest your fingertips behind your head.',
        'Curl up and turn one shoulder toward the opposite knee.',
        'Lower and alternate sides.',
      ],
      motion: alternating(
        merge(SUPINE_KNEES_BENT, HANDS_BEHIND_HEAD, LOW_BACK_DOWN),
        [
          { neck: 16, curl: 4 },
          merge(TURNED_LEFT, { bend: 24, curl: 38, twist: 46, hold: { 'midBack.y': 6 } }),
        ],
        [70, 24],
      ),
    },
    {
      name: 'Heel Touch',
      aliases: ['heel tap', 'penguin crunch', 'alternate heel toucher'],
      loads: ['neck'],
      traits: ['roundsSpine'],
      secondaryMuscles: [],
      steps: [
        LIE_KNEES_BENT,
        'Lift your shoulders and hover your arms by your sides.',
        'Bend sideways to reach one hand toward that heel, then alternate sides.',
      ],
      motion: reps(
        merge(SUPINE_KNEES_BENT, LOW_BACK_DOWN, {
          bend: 6,
          curl: 28,
          neck: 14,
          legs: { at: [17, 0, 44] },
          arms: { hand: 'open', axes: 'world', raise: 80, plane: 8, elbow: 4, turn: 0 },
        }),
        [
          { side: 32, armL: { plane: -2 }, armR: { plane: 24 } },
          { side: -32, armR: { plane: -2 }, armL: { plane: 24 } },
        ],
        [52, 48],
        { tempo: 'even', seconds: 2.2 },
      ),
    },
  ],
};
