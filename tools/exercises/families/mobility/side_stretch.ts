import { SIT_ON_CHAIR } from '../../wording/core';
import { HOLD_AND_SWITCH, HOLD_TIME, STRETCH_HURTS } from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold } from '../../motions/floorWork';
import { HANDS_ON_HIPS, type Key, merge, ON_CHAIR } from '../../poses';

const REACHING: Key = { armL: { hand: 'open', raise: 168, plane: 90, roll: 80, elbow: 12, turn: 10 } };
const LEANING: Key = { side: -34, armL: { raise: 178, elbow: 24 } };

export const family: FamilySource = {
  name: 'Side stretch',
  summary: 'You reach one arm overhead and lean away from it to lengthen the side of your trunk.',
  feel: 'You should feel it from your hip along your ribs to your armpit.',
  cues: ['Reach up before you lean over.', 'Keep your chest facing forward.', 'Keep your weight even.'],
  breathing: 'Breathe slowly into the ribs on the stretched side.',
  faults: [
    {
      sign: 'You tip forward or twist.',
      fix: 'Lean less far and keep your top arm beside your ear.',
      words: ['leaning forward', 'twisting'],
    },
    {
      sign: 'You crunch into the lower side.',
      fix: 'Grow taller first and keep both sides of your waist long.',
      words: ['pinch', 'lower back hurts', 'collapsing'],
    },
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['lats', 'obliques'],
    position: 'standing',
    loads: ['shoulder'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Side Stretch',
      aliases: ['side stretch', 'overhead side reach', 'standing lat stretch'],
      staple: 3,
      steps: [
        'Stand tall with one hand on your hip and reach the other arm overhead.',
        'Lean toward the hand on your hip.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(merge(HANDS_ON_HIPS, REACHING, { y: 96 }), [{}, merge(LEANING, { x: 5 })], [22, 6], {
        tint: 'L',
      }),
    },
    {
      name: 'Chair Side Stretch',
      aliases: ['seated side stretch'],
      position: 'seated',
      steps: [
        SIT_ON_CHAIR,
        'Reach one arm overhead and lean away from it, keeping both hips on the seat.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(ON_CHAIR, REACHING, { armR: { axes: 'world', raise: 12, plane: 90 } }),
        [{}, LEANING],
        [22, 8],
        { tint: 'L', props: [{ kind: 'chair' }] },
      ),
    },
  ],
};
