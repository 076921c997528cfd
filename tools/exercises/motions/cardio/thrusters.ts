import { type Arm, type Key, merge, type Motion, type Prop, STANCES } from '../../poses';
import { barPressing, barRacked, barOverhead, holdingBar } from './barbellLifts';

const BOTTOM: Key = { y: 52, z: -24, pitch: 27, neck: -14, hold: { kneeL: 114 } };
const NEARLY_UP: Key = { y: 94, z: -8, pitch: 4, hold: { kneeL: 26 } };
const TALL: Key = { hold: { kneeL: 6 } };

function thruster(base: Key, [low, rising, top]: Key[], props?: Prop[]): Motion {
  return {
    base: merge(STANCES.shoulder, base, { free: ['y'] }),
    keys: [merge(BOTTOM, low), merge(NEARLY_UP, rising), merge(TALL, top)],
    times: [0, 0.55, 1],
    thereAndBack: true,
    tempo: 'even',
    seconds: 2.6,
    view: [34, 6],
    props,
  };
}

const RACKED: Partial<Arm> = {
  hand: 'fist',
  axes: 'chest',
  raise: 22,
  plane: 42,
  elbow: 149,
  roll: 0,
  turn: 0,
};
/** One end of a dumbbell rests on the shoulder, with the elbow ahead of it. */
export const ON_SHOULDERS: Partial<Arm> = {
  ...RACKED,
  raise: 52,
  plane: 26,
  elbow: 151,
  roll: 14,
  wristSide: 15,
};
export const PRESSED: Partial<Arm> = {
  hand: 'fist',
  axes: 'chest',
  raise: 172,
  plane: 40,
  elbow: 8,
  roll: 30,
  turn: 0,
};
const NEUTRAL_PRESS: Key[] = [
  { arms: { ...RACKED, raise: 38 } },
  { arms: { ...RACKED, raise: 34, elbow: 140 } },
  { arms: PRESSED },
];
const BELL_RACK: Key = { arms: { ...RACKED, raise: 34, plane: 15, elbow: 134, roll: -14 } };

export const dumbbellThruster = thruster(
  {},
  [{ arms: { ...ON_SHOULDERS, raise: 68 } }, { arms: ON_SHOULDERS }, { arms: PRESSED }],
  [{ kind: 'dumbbell' }],
);
/** The hands stay wide of the shoulders and a little ahead, so that the band runs clear of the arms. */
export const bandThruster = thruster(
  { arms: { hand: 'fist', from: 'shoulder', pole: [0.6, -1, -0.1], thumb: [-1, 0, -0.4] } },
  [
    { arms: { to: [17, 6, 22] } },
    { arms: { to: [17, 14, 19] } },
    { arms: { to: [14, 60, 10], pole: [1, -0.3, -0.2] } },
  ],
  [{ kind: 'band', anchor: 'feet' }],
);
export const kettlebellThruster = thruster(
  {},
  [
    merge(BELL_RACK, { arms: { raise: 54 } }),
    merge(BELL_RACK, { arms: { raise: 44 } }),
    { arms: { ...PRESSED, turn: 50 } },
  ],
  [{ kind: 'kettlebell' }],
);
export const squatToReach = thruster(
  {},
  NEUTRAL_PRESS.map((key, index) =>
    merge(key, { arms: { hand: 'open' } }, index === 2 ? { z: 3, legs: { heel: 26 } } : {}),
  ),
);
export const barbellThruster: Motion = {
  ...thruster(holdingBar(), [{}, {}, {}], [{ kind: 'barbell' }]),
  keys: [
    merge(BOTTOM, barRacked(18), { pitch: 18, z: -20 }),
    merge(NEARLY_UP, barRacked(4)),
    merge(TALL, barPressing),
    merge(TALL, barOverhead),
  ],
  times: [0, 0.5, 0.74, 1],
  seconds: 3,
  view: [44, 6],
};

export const ballSlam: Motion = {
  base: merge(STANCES.shoulder, {
    free: ['arms.to.0'],
    hold: { 'gripL.x': 11.5 },
    legs: { kneeOut: 12 },
    arms: { hand: 'open', from: 'shoulder', palm: [-1, 0, 0], pole: [0.5, -1, -0.3] },
  }),
  keys: [
    { y: 100, z: 0, legs: { heel: 22 }, arms: { to: [-8, 60, 6], fingers: [0, 1, 0], pole: [1, 0, 0.6] } },
    { y: 92, z: -10, pitch: 14, arms: { to: [-8, 12, 58], fingers: [0, 0.3, 1] } },
    { y: 70, z: -24, pitch: 40, bend: 8, arms: { to: [-8, -44, 41], fingers: [0, -1, 1] } },
    { y: 47, z: -26, pitch: 42, bend: 22, neck: -14, arms: { to: [-8, -59, 20], fingers: [0, -1, 0.4] } },
  ],
  thereAndBack: true,
  tempo: 'liftFirst',
  dynamic: true,
  seconds: 2,
  props: [{ kind: 'medicineBall' }],
  view: [58, 6],
};

export const bandSkiPull: Motion = {
  base: { legs: { at: [14, 0, 0] }, arms: { hand: 'fist', axes: 'world', turn: 0 } },
  keys: [
    { arms: { raise: 135, plane: 5, elbow: 25 } },
    { y: 90, z: -16, pitch: 28, arms: { raise: 45, plane: 14, elbow: 40 } },
    { y: 80, z: -27, pitch: 56, neck: -14, arms: { raise: -28, plane: -22, elbow: 10 } },
  ],
  thereAndBack: true,
  dynamic: true,
  seconds: 1.7,
  props: [{ kind: 'band', anchor: [0, 205, 115] }],
  view: [104, 8],
};
