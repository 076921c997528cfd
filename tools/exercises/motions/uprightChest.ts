// Chest work done standing or sitting.
import { SIDES } from '../../demos/pose/pose';
import { type Arm, merge, type Motion, type Prop, type Side, type Spot, type Triple } from '../poses';
import { DUMBBELLS, STAGGERED, STANDING, type Station } from './armWork';
import { oneArm } from './oneArm';

const outward = (side: Side, [x, y, z]: Triple): Triple => [side === 'L' ? x : -x, y, z];

const PRESS_LINES = {
  level: { anchor: 126, start: 0, end: [15, 12, 47] },
  incline: { anchor: 50, start: 3, end: [15, 42, 38] },
  decline: { anchor: 195, start: 0, end: [15, -22, 36] },
} satisfies Record<string, { anchor: number; start: number; end: Triple }>;

function pressForward(station: Station, line: keyof typeof PRESS_LINES, bands: Prop[]): Motion {
  const { start, end } = PRESS_LINES[line];
  return {
    base: merge(station.key, {
      arms: { hand: 'fist', from: 'sternum', pole: [1, line === 'decline' ? -0.1 : -0.8, -0.6], turn: 45 },
    }),
    keys: [
      { protract: -6, arms: { to: [33, start, 9] } },
      { protract: 5, arms: { to: end }, free: ['arms.to.2'], hold: { elbowL: 12 } },
    ],
    seconds: 2.6,
    props: [...station.props, ...bands],
    view: [56, 8],
  };
}

export const anchoredPress = (line: keyof typeof PRESS_LINES): Motion =>
  pressForward(STAGGERED, line, [{ kind: 'band', anchor: [0, PRESS_LINES[line].anchor, -95] }]);

export function wrapAroundPress(station: Station): Motion {
  const round = (side: Side): Spot[] => [
    { at: 'midBack', offset: outward(side, [12, 8, -1]) },
    { at: 'midBack', offset: outward(side, [20, 8, 7]) },
    `grip${side}`,
  ];
  return pressForward(station, 'level', [
    { kind: 'band', through: [...round('R').reverse(), ...round('L')] },
  ]);
}

const FLY_LINES = {
  level: { anchor: 130, open: 78, closed: 84 },
  rising: { anchor: 15, open: 38, closed: 98 },
  falling: { anchor: 195, open: 88, closed: 48 },
};

function sweep(open: number, closed: number, turn = 0): Motion['keys'] {
  return [
    { protract: -6, arms: { raise: open, plane: 84, roll: 0, elbow: 22, turn } },
    { protract: 6, arms: { raise: closed, plane: 3, roll: -70, elbow: 18, turn: turn - 70 } },
  ];
}

export function bandFly(line: keyof typeof FLY_LINES): Motion {
  const { anchor, open, closed } = FLY_LINES[line];
  const bands = SIDES.map((side): Prop => ({
    kind: 'band',
    anchor: outward(side, [72, anchor, -75]),
    sides: side,
  }));
  return {
    base: merge(STAGGERED.key, { arms: { hand: 'fist' } }),
    keys: sweep(open, closed),
    seconds: 3,
    props: bands,
    view: [11, 18],
  };
}

export const ONE_ARM_BAND_FLY = oneArm({
  base: merge(STANDING.key, { arms: { hand: 'fist' } }),
  keys: sweep(76, 82),
  seconds: 3,
  props: [{ kind: 'band', anchor: [125, 132, -35] }],
  view: [8, 16],
});

export const UPWARD_FLY: Motion = {
  base: merge(STANDING.key, { arms: { hand: 'fist', elbow: 16, turn: -80 } }),
  keys: [{ arms: { raise: 20, plane: 75 } }, { protract: 5, arms: { raise: 74, plane: 0, roll: -10 } }],
  seconds: 2.8,
  props: [DUMBBELLS],
  view: [28, 8],
};

const PALMS_IN: Partial<Arm> = { hand: 'flat', palm: [-1, 0, 0], fingers: [0, 0.25, 1] };
const SVEND_HANDS = {
  plate: { width: 2.3, hand: PALMS_IN, props: [{ kind: 'plate', grip: 'palms' }] },
  dumbbell: {
    width: 2.5,
    hand: { hand: 'fist', thumb: [0, 1, 0] },
    props: [{ kind: 'oneDumbbell', grip: 'handle' }],
  },
  none: { width: 0.8, hand: PALMS_IN, props: [] },
} satisfies Record<string, { width: number; hand: Partial<Arm>; props: Prop[] }>;

export function svendPress(load: keyof typeof SVEND_HANDS): Motion {
  const { width, hand, props } = SVEND_HANDS[load];
  return {
    base: merge(STANDING.key, { arms: { from: 'sternum', pole: [1, -0.8, -0.2], ...hand } }),
    keys: [
      { arms: { to: [width, 1, 17] } },
      { protract: 6, arms: { to: [width, 6, 44] }, free: ['arms.to.2'], hold: { elbowL: 14 } },
    ],
    tempo: 'even',
    seconds: 3,
    props,
    view: [48, 8],
  };
}

export function palmSqueeze({ key, props }: Station): Motion {
  return {
    base: merge(key, { arms: { hand: 'flat', from: 'sternum', palm: [-1, 0, 0], fingers: [0, 1, 0.8] } }),
    keys: [
      { arms: { to: [0.8, 5, 15], pole: [0.7, -1, 0] } },
      { arms: { to: [0.7, 4, 17], pole: [1, -0.3, 0] } },
    ],
    tempo: 'hold',
    seconds: 4,
    props,
    view: [24, 8],
  };
}

export function elbowSqueeze({ key, props }: Station): Motion {
  return {
    base: merge(key, { arms: { hand: 'fist', raise: 82, elbow: 92, turn: 0 } }),
    keys: [
      { protract: -5, arms: { plane: 84, roll: 80 } },
      { protract: 12, arms: { plane: -24, roll: -22 } },
    ],
    tempo: 'even',
    seconds: 2.8,
    props,
    view: [22, 6],
  };
}
