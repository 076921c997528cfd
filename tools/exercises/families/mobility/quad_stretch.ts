import {
  BALANCE_GOES,
  BREATHE_STRETCHING,
  HOLD_AND_SWITCH,
  HOLD_TIME,
  RIBS_FLARE,
} from '../../wording/mobility';
import type { FamilySource } from '../../family';
import { easedHold, palmOnSideWall } from '../../motions/floorWork';
import { type Key, merge, PRONE, SIDE_LYING } from '../../poses';

const HOLDING_ANKLE: Key = {
  armL: { hand: 'cupped', from: 'ankle', to: [3.5, 1.5, -3], pole: [1, 0, -0.6], turn: 10 },
};
const BY_WALL = merge(HOLDING_ANKLE, {
  x: -8,
  y: 96.2,
  z: -2,
  legR: { at: [10, 0, 0] },
  armR: palmOnSideWall([66, 132, 14]),
});
const FACE_DOWN = merge(PRONE, {
  arms: { hand: 'fist', from: 'world', pole: [1, -0.3, 0.1], turn: 20 },
  armR: { to: [10, 5, 84], turn: 70 },
});

export const family: FamilySource = {
  name: 'Quad stretch',
  summary: 'A held stretch that draws your heel toward your buttock to lengthen the front of your thigh.',
  feel: 'You should feel it along the front of your thigh, and not inside the knee.',
  cues: ['Keep your knees close together.', 'Tuck your tailbone.', 'Draw the heel in gently.'],
  breathing: BREATHE_STRETCHING,
  faults: [
    {
      sign: 'You cannot reach your foot, or the knee hurts.',
      fix: 'Loop a strap or towel around your ankle and bend the knee less.',
      words: ['cannot reach', 'knee hurts', 'hamstring cramp'],
    },
    {
      sign: 'Your knee drifts forward or out.',
      fix: 'Keep the thigh in line with your trunk and beside the other one.',
      words: ['knee flares', 'feel nothing'],
    },
    RIBS_FLARE,
    BALANCE_GOES,
  ],
  tips: [HOLD_TIME],
  tags: {
    category: 'mobility',
    pattern: 'stretch',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['hipFlexors'],
    position: 'standing',
    loads: ['knee'],
    isTimed: true,
    isOneSided: true,
  },
  variants: [
    {
      name: 'Standing Quad Stretch',
      aliases: ['quad stretch', 'thigh stretch', 'quadriceps stretch'],
      staple: 3,
      steps: [
        'Stand with one hand on a wall.',
        'Bend the opposite knee and hold that ankle behind you.',
        'Point the knee at the floor and draw the heel in.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        BY_WALL,
        [
          { pitch: 5, legL: { hip: 7, knee: 143, point: 40 } },
          { pitch: 1, legL: { hip: -8, knee: 155, point: 45 } },
        ],
        [76, 6],
        { tint: 'L', props: [{ kind: 'wall', x: -66 }] },
      ),
    },
    {
      name: 'Side-Lying Quad Stretch',
      aliases: ['lying quad stretch'],
      position: 'sideLying',
      steps: [
        'Lie on your side with your head on your lower arm.',
        'Bend your top knee, hold that ankle and draw it behind you.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        merge(SIDE_LYING, HOLDING_ANKLE, { armL: { to: [-2, 4.5, -2] } }),
        [
          { legL: { hip: 9, knee: 140, point: 40, hipOut: 2 } },
          { legL: { hip: -14, knee: 153, point: 45, hipOut: 2 } },
        ],
        [4, 52],
        { tint: 'L' },
      ),
    },
    {
      name: 'Prone Strap Quad Stretch',
      aliases: ['prone quad stretch', 'strap quad stretch'],
      position: 'prone',
      implement: 'strap',
      steps: [
        'Loop a strap around one ankle and lie face down, holding the end over that shoulder.',
        'Pull the heel toward your buttock, keeping your hips down.',
        HOLD_AND_SWITCH,
      ],
      motion: easedHold(
        FACE_DOWN,
        [
          { legL: { knee: 85, point: 35 }, armL: { to: [24, 34, 62] } },
          { legL: { knee: 145, point: 35 }, armL: { to: [24, 28, 88] } },
        ],
        [84, 10],
        { tint: 'L', props: [{ kind: 'strap', through: ['ankleL', 'gripL'] }] },
      ),
    },
  ],
};
