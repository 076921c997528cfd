import { type Arm, type Key, merge, mirror, type Motion, type Prop, STANCES, type Triple } from '../../poses';
import { pivoted } from '../pivot';
import { CHAIR, eachSide, PERCHED, pumping } from './footwork';

const GUARD: Key = {
  neck: 4,
  arms: { hand: 'fist', from: 'shoulder', to: [-7, 12, 27], pole: [0.35, -1, 0.1], turn: 10 },
};
const SQUARE_FOOT = { at: [22, 0, 0] as Triple, out: 10 };
const REAR_FOOT = { at: [17, 0, -32] as Triple, out: 14 };
const SQUARE_STANCE: Key = { y: 92, z: -6, pitch: 6, legs: { ...SQUARE_FOOT, kneeOut: 8 } };
const STRAIGHT: Partial<Arm> = { to: [-8, 6, 62], pole: [1, -0.7, 0], turn: 45 };
/** The left shoulder turned forward, with the eyes still ahead. */
const turned = (degrees: number): Key => ({ twist: -degrees, neckTurn: degrees * 0.8 });
const LEFT_PUNCH = merge(turned(28), { armL: STRAIGHT });

function fromGuard(base: Key, keys: Key[], seconds: number, view: Motion['view'], props?: Prop[]): Motion {
  return eachSide(merge(GUARD, base), [{}, ...keys], seconds, view, props);
}

function fromSplitStance(props?: Prop[]): Motion {
  const cross = merge(mirror(LEFT_PUNCH), { yaw: 8, z: -1, legR: pivoted(REAR_FOOT, 20, 30) });
  return {
    base: merge(GUARD, STANCES.split, {
      y: 90,
      yaw: -14,
      pitch: 6,
      legL: { at: [15, 0, 22] },
      legR: REAR_FOOT,
    }),
    keys: [{}, merge(LEFT_PUNCH, turned(18)), {}, cross],
    dynamic: true,
    peak: 3,
    seconds: 1.5,
    view: [-52, 6],
    props,
  };
}

export const jabCross = fromSplitStance();
export const bandPunch: Motion = {
  ...fromSplitStance([{ kind: 'band', anchor: [0, 62, -80] }]),
  seconds: 2,
  view: [-64, 8],
};
export const seatedPunch = fromGuard(PERCHED, [LEFT_PUNCH], 1.5, [52, 8], CHAIR);
export const dumbbellPunch = fromGuard(
  merge(SQUARE_STANCE, { arms: { to: [-2, 8, 31] } }),
  [LEFT_PUNCH],
  2,
  [52, 6],
  [{ kind: 'dumbbell' }],
);
export const hook = fromGuard(
  SQUARE_STANCE,
  [
    merge(turned(-8), { armL: { to: [16, 4, 38], pole: [1, -0.3, -0.3], turn: 10 } }),
    merge(turned(30), {
      y: 93.5,
      yaw: -16,
      legL: pivoted(SQUARE_FOOT, 32, 18),
      armL: { to: [-26, 6, 36], pole: [1, 0.1, 0.3], turn: 10 },
    }),
  ],
  2,
  [22, 14],
);
export const uppercut = fromGuard(
  SQUARE_STANCE,
  [
    merge(turned(-10), { y: 86, pitch: 14, armL: { to: [0, -24, 32], pole: [0.3, -1, -0.5], turn: -60 } }),
    merge(turned(20), {
      y: 94,
      yaw: -10,
      pitch: 2,
      legL: pivoted(SQUARE_FOOT, 24, 16),
      armL: { to: [-12, 24, 32], pole: [0.3, -1, 0.6], turn: -70 },
    }),
  ],
  2,
  [48, 6],
);

const ON_TWO_FEET: Key = { y: 95, legs: { at: [12, 0, 0] } };
export const frontKick = fromGuard(
  ON_TWO_FEET,
  [
    { x: -7, y: 95.5, pitch: -3, legL: { at: [8, 40, 28], heel: 22 } },
    { x: -8, y: 95.5, z: -2, pitch: -14, neck: 14, legL: { at: [6, 66, 96], heel: -62 } },
  ],
  2.8,
  [66, 6],
);
export const sideKick = fromGuard(
  ON_TWO_FEET,
  [
    { x: -9, y: 95, roll: -12, side: 4, legL: { hip: 78, hipOut: 14, knee: 105, point: 0 } },
    { x: -6, y: 97, roll: -32, side: 8, neckTurn: 40, legL: { hip: 14, hipOut: 44, knee: 8, point: -5 } },
  ],
  3.2,
  [14, 6],
);
export const seatedKick: Motion = {
  ...fromGuard(
    PERCHED,
    [
      merge(pumping(0), {
        pitch: -4,
        twist: 14,
        legL: { at: [14, 46, 112], heel: -66 },
        armR: { raise: 72, plane: -6, elbow: 10 },
        armL: { elbow: 100 },
      }),
    ],
    2,
    [62, 8],
    CHAIR,
  ),
  base: merge(PERCHED, pumping(0, 100)),
};
