// Jacks, rope work and other low, quick jumps.
import { HANDS_AT_CHEST, HANDS_ON_HIPS, type Key, merge, mirror, type Motion, type Prop } from '../../poses';
import { CHAIR, midStep, PERCHED, tapOut } from './footwork';
import { runOnSpot } from './steps';

const TOGETHER: Key = { z: -2, legs: { at: [8, 0, 0], out: 3 } };

function bounce(base: Key, height: number, seconds: number, view: Motion['view'], props?: Prop[]): Motion {
  const top: Key = { air: true, y: 100 + height, legs: { at: [8, height - 2, 0], heel: 36, toes: 0.3 } };
  const keys = [{ y: 93, z: -4, pitch: 4, legs: { heel: 8 } }, { y: 100, legs: { heel: 26 } }, top];
  return {
    base: merge(TOGETHER, base),
    keys,
    times: [0, 0.45, 1],
    thereAndBack: true,
    dynamic: true,
    seconds,
    view,
    props,
  };
}

const turningRope = (lift: number): Key => ({
  arms: { hand: 'fist', raise: 14, plane: 95, elbow: 62 + lift, roll: 48, turn: -55, wristSide: lift },
});
function skipping(height: number, seconds: number, props?: Prop[]): Motion {
  const motion = bounce({}, height, seconds, [38, 6], props);
  const [down, leaving, top] = motion.keys.map((key, index) => merge(key, turningRope(12 - 12 * index)));
  const takeOff = height > 10 ? 0.16 : 0.24;
  // A cycle, since the rope never turns back.
  return {
    ...motion,
    keys: [down, leaving, top, leaving],
    times: [0, takeOff, 0.5, 1 - takeOff],
    thereAndBack: false,
    peak: 2,
  };
}
export const jumpRope = skipping(8, 0.67, [{ kind: 'jumpRope' }]);
export const doubleUnder = skipping(20, 0.84, [{ kind: 'jumpRope', turns: 2, underAt: 0.25 }]);
export const shadowRope = skipping(8, 0.58);
export const alternateFootRope: Motion = {
  ...runOnSpot({ y: 18, z: 4, heel: 36 }, share => turningRope(20 * share - 10), 1.17, [
    { kind: 'jumpRope', turns: 2, underAt: 0.25 },
  ]),
  view: [42, 6],
};

const ELBOWS_BENT: Key = { arms: { hand: 'fist', raise: 10, plane: 60, elbow: 85 } };
export const pogo = bounce(HANDS_ON_HIPS, 13, 0.58, [70, 6]);
export const singleLegHop: Motion = (() => {
  const motion = bounce(merge(ELBOWS_BENT, { x: 6 }), 11, 0.67, [62, 6]);
  return {
    ...motion,
    tint: 'L',
    keys: motion.keys.map(key => merge(key, { legR: { hip: 18, knee: 85, point: 25, hipOut: 2 } })),
  };
})();

/** A hop from one landing to another and back. */
function hopBetween(
  base: Key,
  [first, second]: Key[],
  settings: Pick<Motion, 'seconds' | 'view' | 'props'>,
  height = 5,
): Motion {
  const feetOf = (key: Key) => ({ legL: merge(key).legL, legR: merge(key).legR, x: key.x ?? 0 });
  const middle = midStep(base, first, second, ['L', 'R'], height + 1);
  const pushingOff = (key: Key, other: Key) => {
    const onTheWay = midStep(base, key, midStep(base, key, other, []), []);
    return merge(onTheWay, feetOf(key), { y: 97, free: ['y'], hold: { kneeL: 26 }, legs: { heel: 30 } });
  };
  const top = merge(middle, { air: true, y: 98 + height, legs: { heel: 30 } });
  return {
    base,
    keys: [first, pushingOff(first, second), top, pushingOff(second, first), second],
    times: [0, 0.28, 0.5, 0.72, 1],
    thereAndBack: true,
    dynamic: true,
    ...settings,
  };
}

const FEET_IN: Key = { y: 93, legs: { at: [9, 0, 0], heel: 4, out: 4 } };
const FEET_OUT: Key = { y: 86, z: -6, legs: { at: [40, 0, 0], heel: 4, out: 16 } };
const ARMS_DOWN: Key = { arms: { hand: 'open', plane: 85, raise: 11, elbow: 14, roll: 0 } };
const ARMS_UP: Key = { arms: { hand: 'open', plane: 85, raise: 166, elbow: 36, roll: 85 } };

export const jumpingJack = hopBetween({}, [merge(FEET_IN, ARMS_DOWN), merge(FEET_OUT, ARMS_UP)], {
  seconds: 1.25,
  view: [16, 6],
});
export const sealJack = hopBetween(
  { arms: { hand: 'open', raise: 86, elbow: 8, turn: 0 } },
  [merge(FEET_IN, { arms: { plane: -12, roll: -12 } }), merge(FEET_OUT, { arms: { plane: 92, roll: 90 } })],
  { seconds: 1.25, view: [26, 10] },
);
export const squatJack: Motion = {
  ...hopBetween(
    HANDS_AT_CHEST,
    [FEET_IN, { y: 58, z: -24, pitch: 30, neck: -16, legs: { at: [33, 0, 0], heel: 0, out: 24 } }],
    { seconds: 1.6, view: [26, 6] },
  ),
  times: [0, 0.2, 0.37, 0.54, 1],
};
export const stepJack = tapOut(
  { y: 95.5, legs: { at: [10, 0, 0] } },
  ARMS_DOWN,
  merge(ARMS_UP, { x: -3, y: 91, legL: { at: [47, 0, 0], heel: 28, out: 14 } }),
  { seconds: 2.4, view: [16, 6] },
);
export const seatedJack: Motion = (() => {
  const closed = merge(ARMS_DOWN, { arms: { raise: 16 }, legs: { at: [11, 0, 58] } });
  const open = merge(ARMS_UP, { legs: { at: [46, 0, 58], out: 32 } });
  return {
    base: PERCHED,
    keys: [closed, midStep(PERCHED, closed, open, ['L', 'R']), open],
    thereAndBack: true,
    dynamic: true,
    seconds: 1.6,
    props: CHAIR,
    view: [18, 8],
  };
})();

const besideLine: Key = {
  x: -16,
  y: 89,
  z: -9,
  pitch: 14,
  legL: { at: [-12, 0, 0], heel: 8 },
  legR: { at: [28, 0, 0], heel: 8 },
};
export const lateralHop = hopBetween(
  ELBOWS_BENT,
  [besideLine, mirror(besideLine)],
  {
    seconds: 1.17,
    view: [14, 12],
    props: [{ kind: 'block', at: [0, 0.1, 0], size: [3, 0.2, 90], colour: 'band' }],
  },
  9,
);

const scissored: Key = {
  y: 89,
  z: -3,
  pitch: 4,
  legL: { at: [11, 0, 22], heel: 4 },
  legR: { at: [11, 0, -28], heel: 30 },
  armL: { raise: -35, plane: -20 },
  armR: { raise: 70, plane: 0 },
};
export const splitJack = hopBetween(
  { arms: { hand: 'open', elbow: 22, roll: 25 } },
  [scissored, mirror(scissored)],
  { seconds: 1.4, view: [72, 6] },
  13,
);

const SKATING: Key = { pitch: 38, neck: -24, z: -18, arms: { hand: 'open', axes: 'world', elbow: 30 } };
/** Down on the right leg at `x`, with the left one swept behind it. */
function skating(x: number, backFoot: Key['legL']): Key {
  return {
    x: 6 - x,
    y: 78,
    twist: -20,
    legR: { at: [x, 0, 0], out: 8 },
    legL: backFoot,
    armL: { raise: 48, plane: -40 },
    armR: { raise: 55, plane: 130 },
  };
}
function skate(firstHalf: Key[], middle: Key, seconds: number): Motion {
  const keys = [
    ...firstHalf,
    merge(middle, { pitch: 24, z: -12, arms: { raise: 34, plane: 40 } }),
    ...firstHalf.map(mirror).reverse(),
  ];
  return { base: SKATING, keys, thereAndBack: true, dynamic: true, seconds, view: [14, 8] };
}
export const skaterJump: Motion = {
  ...skate(
    [
      skating(52, { at: [-72, 18, -60], heel: 60 }),
      {
        x: -22,
        y: 91,
        pitch: 28,
        z: -12,
        legR: { at: [52, 0, 0], out: 8, heel: 24 },
        legL: { at: [-6, 14, -22], heel: 36 },
        armL: { raise: 36, plane: 5 },
        armR: { raise: 38, plane: 85 },
      },
    ],
    { air: true, y: 107, legs: { at: [26, 22, -10], heel: 30 } },
    1.9,
  ),
  times: [0, 0.28, 0.5, 0.72, 1],
};
const STANDING_FOOT: Key = { legR: { at: [28, 0, 0], out: 8 } };
const TAPPING_BEHIND = merge(skating(28, { at: [-54, 0, -46], heel: 48 }), {
  y: 85,
  z: -14,
  pitch: 20,
  neck: -12,
});
const STEPPING_OUT = merge(STANDING_FOOT, {
  x: -17,
  y: 90,
  z: -10,
  pitch: 14,
  neck: -8,
  legL: { at: [-6, 7, -28], heel: 26 },
  armL: { raise: 38, plane: 5 },
  armR: { raise: 40, plane: 85 },
});
const BOTH_FEET_DOWN: Key = {
  y: 88,
  neck: -8,
  legs: { at: [28, 0, 0], out: 8 },
  arms: { raise: 30, plane: 40 },
};
/** Upright, and lingering on both feet, so that it cannot be taken for a leap. */
export const stepSkater: Motion = {
  base: merge(SKATING, { pitch: 14, z: -12 }),
  keys: [
    TAPPING_BEHIND,
    STEPPING_OUT,
    merge(BOTH_FEET_DOWN, { x: -8 }),
    merge(BOTH_FEET_DOWN, { x: 8 }),
    mirror(STEPPING_OUT),
    mirror(TAPPING_BEHIND),
  ],
  times: [0, 0.17, 0.34, 0.66, 0.83, 1],
  thereAndBack: true,
  dynamic: true,
  seconds: 3.4,
  view: [-8, 18],
};
