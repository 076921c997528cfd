import { SIT_ON_CHAIR } from '../../wording/core';
import {
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  SHOULDERS_CREEP_UP,
  STRETCH_HURTS,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { ARMS_WIDE, easedHold, SHOULDERS_DOWN } from '../../motions/floorWork';
import { type Key, merge, ON_CHAIR, SUPINE } from '../../poses';

const KNEE_IN_HAND = merge(SUPINE, ARMS_WIDE, SHOULDERS_DOWN, {
  legL: { ankle: [8, 8, 88], point: 25 },
  legR: { hip: 88, knee: 95, point: 25 },
  armL: { hand: 'open', from: 'otherKnee', to: [-3, 8, -6], pole: [1, -0.5, -0.2], turn: 70 },
});
const KNEE_ON_ITS_WAY: Key = { y: 13, spin: 42, twist: -42, neckTurn: -25, legR: { hipOut: -16 } };
const KNEE_ACROSS: Key = { y: 15.5, spin: 70, twist: -68, neckTurn: -55, legR: { hipOut: -28, roll: 22 } };
const TURNED: Key = {
  twist: 54,
  neckTurn: 30,
  armR: { hand: 'open', from: 'otherThigh', to: [-10, 5, 8], pole: [0.6, -1, 0], turn: 40 },
  armL: { hand: 'relaxed', from: 'world', to: [20, 52, -12], pole: [0.5, 0, -1], turn: 10 },
};

export const family: FamilySource = {
  name: 'Spinal twist',
  summary: 'A held turn of your shoulders against your hips that stretches your waist and back.',
  feel: 'You should feel a broad, mild stretch through your waist, back or outer hip.',
  cues: ['Lengthen your spine before you turn.', 'Turn gently.', 'Keep your shoulders relaxed.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You crank yourself around with your arms.',
      fix: 'Turn as far as your trunk goes by itself, and use your hands only to stay there.',
      words: ['forcing', 'cracking back', 'lower back hurts'],
    },
    SHOULDERS_CREEP_UP,
    STRETCH_HURTS,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['obliques', 'lowerBack'],
    secondaryMuscles: ['glutes'],
    position: 'supine',
    loads: ['lowBack'],
    traits: ['twistsSpine'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Supine Spinal Twist',
      aliases: ['supine twist', 'lying twist', 'spinal twist', 'reclined twist'],
      staple: 3,
      traits: ['twistsSpine', 'deepHipBend'],
      steps: [
        'Lie on your back with one leg long and the other knee bent over your hip.',
        'Guide that knee across your body with the opposite hand.',
        'Reach the other arm out wide and look toward it, keeping both shoulders down.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(KNEE_IN_HAND, [KNEE_ON_ITS_WAY, KNEE_ACROSS], [62, 52]),
    },
    {
      name: 'Chair Spinal Twist',
      aliases: ['chair twist', 'seated spinal twist'],
      position: 'seated',
      secondaryMuscles: ['upperBack'],
      steps: [
        SIT_ON_CHAIR,
        'Turn to one side, with the far hand on the outside of your thigh and the other beside your hip.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(ON_CHAIR, TURNED, { z: 8, legs: { at: [13, 0, 56] } }),
        [{ twist: 14, neckTurn: 0 }, {}],
        [14, 10],
        { props: [{ kind: 'chair' }] },
      ),
    },
  ],
};
