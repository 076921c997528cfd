// Marching, stepping and running on the spot.
import { HANDS_AT_CHEST, type Key, type Leg, merge, mirror, type Motion, type Prop } from '../../poses';
import { CHAIR, eachSide, midStep, PERCHED, pumping, tapOut } from './footwork';

const FEET_UNDER_HIPS: Key = { y: 95.5, legs: { at: [10, 0, 0], out: 2 } };
const HANDS_AT_SHOULDERS: Key = {
  arms: { hand: 'open', from: 'shoulder', to: [6, 10, 22], pole: [0.5, -1, 0.3], turn: 60 },
};

type Lift = { y: number; z: number; heel: number };

/** Springs off the right foot while the left one goes through `lift`, then changes over. */
export function runOnSpot(
  { y, z, heel }: Lift,
  arms: (share: number) => Key,
  seconds: number,
  props?: Prop[],
): Motion {
  // A heel on its way up swings back first, which keeps the knee pointing down.
  const lifted = (share: number): Partial<Leg> => ({
    at: [10, y * share, z * (z < 0 ? share ** 0.3 : share)],
    heel: 28 + (heel - 28) * share,
    toes: 1 - share,
  });
  return {
    base: { ...FEET_UNDER_HIPS, z: -1, pitch: 3 },
    keys: [
      merge(arms(1), { y: 96, legL: lifted(1), legR: { heel: 12 } }),
      merge(arms(0.6), { y: 100, legL: lifted(0.62), legR: { heel: 28 } }),
      merge(arms(0), { air: true, y: 103, legs: lifted(0.2) }),
      mirror(merge(arms(0.6), { y: 98, legL: lifted(0.62), legR: { heel: 22 } })),
    ],
    times: [0, 0.3, 0.5, 0.7],
    alternate: true,
    dynamic: true,
    peak: 0,
    seconds,
    props,
    view: [62, 6],
  };
}

export const jogInPlace = runOnSpot({ y: 15, z: -8, heel: 48 }, share => pumping(26 * share), 0.84);
export const highKnees = runOnSpot({ y: 46, z: 34, heel: 26 }, share => pumping(44 * share), 0.92);
export const buttKick: Motion = {
  ...runOnSpot({ y: 89, z: -49, heel: 192 }, share => pumping(26 * share), 1.25),
  view: [100, 6],
};

const KNEE_UP: Key = { x: -4, y: 96.4, legL: { at: [10, 38, 36], heel: 14 } };

export const march = eachSide(FEET_UNDER_HIPS, [pumping(0), merge(pumping(38), KNEE_UP)], 1.4, [58, 6]);
export const seatedMarch = eachSide(
  PERCHED,
  [
    merge(pumping(0), { arms: { elbow: 100 } }),
    merge(pumping(36, 100), { pitch: -4, legL: { at: [15, 20, 60], heel: 8 } }),
  ],
  1.4,
  [58, 8],
  CHAIR,
);
export const standingClimber = eachSide(
  merge(FEET_UNDER_HIPS, HANDS_AT_SHOULDERS),
  [
    {},
    merge(KNEE_UP, { side: 5, armR: { to: [2, 61, 12], pole: [1, -0.3, 0.6] }, armL: { to: [8, -2, 26] } }),
  ],
  1.6,
  [42, 6],
);

export const kneeDrive: Motion = {
  base: {
    x: -6,
    legR: { at: [10, 0, 0] },
    arms: { hand: 'fist', from: 'shoulder', pole: [0.7, -1, 0], turn: 10 },
  },
  keys: [
    { y: 86, z: -16, pitch: 22, legL: { at: [10, 0, -66], heel: 48 }, arms: { to: [-8, 48, 38] } },
    { y: 92, z: -10, pitch: 14, legL: { at: [10, 14, -18], heel: 40 }, arms: { to: [-5, 6, 48] } },
    { y: 95, z: -8, pitch: 2, bend: 14, legL: { at: [10, 46, 26], heel: 30 }, arms: { to: [0, -20, 36] } },
  ],
  thereAndBack: true,
  dynamic: true,
  seconds: 1.25,
  view: [68, 6],
};

export const stepButtKick = eachSide(
  {
    y: 92,
    legs: { at: [26, 0, 0], out: 8 },
    arms: { hand: 'fist', from: 'shoulder', pole: [0.4, -0.6, -1], turn: 0 },
  },
  [
    { arms: { to: [0, -12, 56] } },
    { x: -13, y: 94, pitch: 4, legL: { at: [16, 24, -54], heel: 92, toes: 0.3 }, arms: { to: [4, -20, 38] } },
    { x: -18, y: 95, pitch: 6, legL: { at: [8, 86, -48], heel: 188, toes: 0 }, arms: { to: [8, -28, 18] } },
  ],
  1.9,
  [118, 6],
);

export const stepTouch: Motion = (() => {
  const base: Key = {
    y: 94,
    pitch: 3,
    arms: { hand: 'open', plane: 15, raise: 22, elbow: 85, roll: -38, turn: 0 },
  };
  const together: Key = { x: -24, legR: { at: [29, 0, 0] }, legL: { at: [-12, 0, -2], heel: 30 } };
  const wide: Key = {
    x: 0,
    y: 89,
    z: -8,
    pitch: 8,
    legs: { at: [29, 0, 0] },
    arms: { plane: 75, raise: 45, elbow: 35, roll: 30 },
  };
  const firstHalf = [together, midStep(base, together, wide, ['L'], 6)];
  return {
    base,
    keys: [...firstHalf, wide, ...firstHalf.map(mirror).reverse()],
    thereAndBack: true,
    dynamic: true,
    peak: 2,
    seconds: 2.2,
    view: [14, 6],
  };
})();

const CURLING: Key = { arms: { hand: 'fist', raise: 12, plane: 50, elbow: 20, turn: -70 } };
export const heelDig = tapOut(
  merge(FEET_UNDER_HIPS, CURLING),
  {},
  { x: -4, y: 91, z: -9, pitch: 8, legL: { at: [10, 0, 32], heel: -38 }, arms: { elbow: 128 } },
  { seconds: 1.8, view: [62, 6] },
);
export const seatedHeelDig = tapOut(
  merge(PERCHED, CURLING, { y: 55, z: 16, arms: { elbow: 55, raise: 18 } }),
  {},
  { legL: { at: [15, 0, 100], heel: -46 }, arms: { elbow: 130 } },
  { seconds: 1.8, view: [62, 8], props: CHAIR },
);
export const stepBackReach = tapOut(
  merge(FEET_UNDER_HIPS, {
    arms: { hand: 'open', from: 'shoulder', to: [4, -12, 26], pole: [0.6, -1, -0.4], turn: 70 },
  }),
  {},
  { x: -4, y: 90, z: -12, pitch: 16, legL: { at: [10, 0, -62], heel: 50 }, arms: { to: [0, 4, 61] } },
  { seconds: 2, view: [72, 6] },
);
export const sideTapReach = tapOut(
  merge(FEET_UNDER_HIPS, HANDS_AT_SHOULDERS),
  {},
  {
    x: -4,
    y: 91,
    side: -20,
    legL: { at: [46, 0, 0], heel: 32, out: 14 },
    armL: { to: [-22, 56, 10], pole: [1, 0, 0.3] },
    armR: { to: [6, -6, 26] },
  },
  { seconds: 2.2, view: [14, 6] },
);

const READY: Key = merge(HANDS_AT_CHEST, { y: 84, z: -16, pitch: 26, neck: -18, arms: { to: [20, -4, 26] } });
export const fastFeet = eachSide(
  merge(READY, { legs: { at: [28, 0, 0], heel: 16, out: 10 } }),
  [{}, { x: -1, y: 85, legL: { at: [28, 17, 2], heel: 24 } }],
  0.6,
  [35, 6],
);
// Low, quick and with the arms still, or it looks like a seated march.
export const seatedFastFeet = eachSide(
  merge(READY, PERCHED, {
    pitch: 18,
    neck: -14,
    arms: { to: [18, 10, 26] },
    legs: { at: [25, 0, 48], heel: 34, out: 12 },
  }),
  [{}, { legL: { at: [25, 6, 48] } }],
  0.34,
  [48, 6],
  CHAIR,
);

export const lateralShuffle: Motion = {
  base: merge(READY, { legs: { heel: 8, out: 6 } }),
  keys: [
    { x: 0, y: 86, legL: { at: [14, 0, 0] }, legR: { at: [14, 0, 0] } },
    { x: 15, y: 85, legL: { at: [44, 7, 0] }, legR: { at: [14, 0, 0] } },
    { x: 30, y: 79, legL: { at: [70, 0, 0] }, legR: { at: [14, 0, 0] } },
    { x: 44, y: 85, legL: { at: [70, 0, 0] }, legR: { at: [-16, 7, 0] } },
  ],
  travel: [56, 0],
  dynamic: true,
  peak: 2,
  seconds: 0.75,
  view: [16, 12],
};

export const stepToeTap: Motion = {
  base: { z: -2, pitch: 4, legs: { out: 2 } },
  keys: [
    merge(pumping(30), { y: 95, legL: { at: [10, 20, 32], heel: 14 }, legR: { at: [10, 0, -4], heel: 10 } }),
    merge(pumping(20), { y: 99, legL: { at: [10, 23, 29], heel: 16 }, legR: { at: [10, 0, -4], heel: 26 } }),
    merge(pumping(0), { air: true, y: 103, legs: { at: [10, 15, 10], heel: 26 } }),
    merge(pumping(-20), { y: 99, legR: { at: [10, 23, 29], heel: 16 }, legL: { at: [10, 0, -4], heel: 26 } }),
  ],
  alternate: true,
  dynamic: true,
  peak: 0,
  seconds: 1,
  props: [{ kind: 'box', size: [70, 20, 36], at: [0, 54] }],
  view: [75, 8],
};
