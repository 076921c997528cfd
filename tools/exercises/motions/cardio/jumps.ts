import { AT_SIDES, type Key, merge, mirror, type Motion, type Triple } from '../../poses';

const JUMPER: Key = {
  legs: { at: [15, 0, 0], out: 6 },
  arms: { hand: 'open', axes: 'world', plane: 25, elbow: 20, roll: 10, raise: 10 },
};
const ARMS_BACK: Key['arms'] = { raise: 46, plane: 148, roll: 10 };
const ARMS_PASSING: Key['arms'] = { raise: 22, plane: 62, roll: 10 };
const DIP: Key = { y: 68, z: -25, pitch: 42, neck: -22, arms: ARMS_BACK };
const RISING: Key = { y: 82, z: -16, pitch: 26, neck: -12, arms: ARMS_PASSING };
const TAKE_OFF: Key = { y: 102, z: 0, legs: { heel: 32 }, arms: { raise: 95 } };
const flying = (height: number): Key => ({
  air: true,
  y: 103 + height,
  z: 0,
  legs: { at: [15, height - 1, 0], heel: 42, toes: 0 },
});

function upAndDown(base: Key, keys: Key[], seconds: number): Motion {
  return {
    base: merge(JUMPER, base),
    keys,
    times: [0, 0.46, 0.7, 1],
    thereAndBack: true,
    dynamic: true,
    seconds,
    view: [55, 6],
  };
}

export const jumpSquat = upAndDown(
  {},
  [{ ...DIP, y: 55, z: -27, pitch: 38 }, RISING, TAKE_OFF, merge(flying(27), { arms: { raise: 160 } })],
  1.6,
);
export const tuckJump = upAndDown(
  {},
  [
    DIP,
    RISING,
    merge(TAKE_OFF, { arms: { raise: 55, elbow: 50 } }),
    {
      air: true,
      y: 136,
      z: -8,
      pitch: 6,
      bend: 14,
      legs: { at: [15, 94, 16], heel: 34, toes: 0 },
      arms: { raise: 62, elbow: 50, turn: 80 },
    },
  ],
  1.8,
);
export const dumbbellJumpSquat: Motion = {
  ...upAndDown(
    merge(AT_SIDES, { arms: { roll: 0, raise: 16 } }),
    [
      { y: 64, z: -25, pitch: 34, neck: -18 },
      { y: 83, z: -15, pitch: 20 },
      { y: 102, z: 0, legs: { heel: 32 } },
      flying(20),
    ],
    1.5,
  ),
  props: [{ kind: 'dumbbell' }],
};

const feetAt = (y: number, z: number): Triple => [15, y, z];
const ARMS_BY_SIDES: Key['arms'] = { raise: 12, plane: 70, roll: 10 };
const standingAt = (y: number, z: number): Key => ({
  y: 96.5 + y,
  z: z - 4,
  legs: { at: feetAt(y, z) },
  arms: ARMS_BY_SIDES,
});
const landingAt = (y: number, z: number): Key => ({
  y: 62 + y,
  z: z - 25,
  pitch: 38,
  neck: -20,
  legs: { at: feetAt(y, z) },
  arms: { raise: 70 },
});

/** Keys with the second at which each is reached. */
function cycle(seconds: number, keys: [number, Key][]): Motion {
  return {
    base: JUMPER,
    keys: keys.map(([, key]) => key),
    times: keys.map(([time]) => time / seconds),
    dynamic: true,
    seconds,
    view: [78, 8],
  };
}

export const broadJump: Motion = {
  ...cycle(2.5, [
    [0, standingAt(0, 0)],
    [0.55, DIP],
    [0.76, { y: 76, z: 0, pitch: 44, neck: -22, legs: { heel: 12 }, arms: ARMS_PASSING }],
    [0.98, { y: 92, z: 42, pitch: 28, neck: -14, legs: { heel: 52 }, arms: { raise: 85 } }],
    [
      1.2,
      {
        air: true,
        y: 112,
        z: 80,
        pitch: 20,
        legs: { at: feetAt(42, 64), heel: 40, toes: 0 },
        arms: { raise: 120 },
      },
    ],
    [1.44, { y: 82, z: 114, pitch: 28, legs: { at: feetAt(0, 150), heel: -6 }, arms: { raise: 70 } }],
    [1.72, landingAt(0, 150)],
  ]),
  travel: [0, 150],
  peak: 4,
};

const BOX_HEIGHT = 45;
const BOX_Z = 66;
export const boxJump: Motion = {
  ...cycle(4.4, [
    [0, standingAt(0, 0)],
    [0.55, DIP],
    [0.74, { ...RISING, z: -8 }],
    [0.93, { y: 101, z: 12, pitch: 10, legs: { heel: 36 }, arms: { raise: 70 } }],
    [
      1.18,
      {
        air: true,
        y: 134,
        z: 28,
        pitch: 22,
        legs: { at: feetAt(66, 38), heel: 20, toes: 0 },
        arms: { raise: 100 },
      },
    ],
    [1.36, { ...landingAt(BOX_HEIGHT, BOX_Z - 4), y: 120, z: 38, pitch: 30 }],
    [1.6, landingAt(BOX_HEIGHT, BOX_Z - 4)],
    [2.25, standingAt(BOX_HEIGHT, BOX_Z - 4)],
    [
      2.7,
      merge(standingAt(BOX_HEIGHT, BOX_Z - 4), {
        y: 128,
        z: 42,
        pitch: 18,
        legL: { at: feetAt(50, 18), heel: 26 },
      }),
    ],
    [
      3.3,
      merge(standingAt(BOX_HEIGHT, BOX_Z - 4), {
        y: 97,
        z: 14,
        pitch: 20,
        legL: { at: feetAt(0, 0), heel: 14 },
        arms: { raise: 26 },
      }),
    ],
    [3.8, merge(standingAt(0, 0), { z: 0, pitch: 8, legR: { at: feetAt(46, 22), heel: 24 } })],
  ]),
  props: [{ kind: 'box', size: [60, BOX_HEIGHT, 46], at: [0, BOX_Z] }],
  peak: 4,
};

const lunging: Key = {
  y: 56,
  z: -4,
  pitch: 8,
  legL: { at: [12, 0, 40] },
  legR: { at: [12, 0, -54], heel: 72 },
  armL: { raise: -35, plane: -25 },
  armR: { raise: 50 },
};
const leaving = merge(lunging, {
  y: 91,
  z: -3,
  pitch: 5,
  legL: { heel: 26 },
  legR: { heel: 52 },
  armL: { raise: -16 },
  armR: { raise: 28 },
});
export const jumpLunge: Motion = {
  base: { legs: { out: 0 }, arms: { hand: 'fist', plane: 0, elbow: 85, roll: 12 } },
  keys: [
    lunging,
    leaving,
    { air: true, y: 121, legs: { at: [12, 24, -4], heel: 38 }, arms: { raise: 4 } },
    mirror(leaving),
    mirror(lunging),
  ],
  times: [0, 0.27, 0.5, 0.73, 1],
  thereAndBack: true,
  dynamic: true,
  peak: 0,
  seconds: 2.2,
  view: [68, 6],
};
