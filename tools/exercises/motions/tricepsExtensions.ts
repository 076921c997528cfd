// Triceps work in which only the elbows move.
import {
  HANDS_ON_HIPS,
  hinged,
  type Key,
  merge,
  type Motion,
  ON_CHAIR,
  onBench,
  type Prop,
  SUPINE_KNEES_BENT,
} from '../poses';
import { ARM_LOADS, BELL_BY_HORNS, type Grip, GRIPS } from './armLoads';
import { LEANING_ON_CHAIR } from './rows';
import { leftArmOnly } from './oneArm';

const SECONDS = 2.8;
type Hold = { arms: Key['arms']; gripX?: number; prop: Prop };
/** How far the upper arms tip towards the head, and how far the elbows then bend. */
type LyingHold = Hold & { raise: number; elbow: number };

/** Keeps both hands on one weight while the elbows bend. */
const keepGrip = (gripX?: number): Key =>
  gripX ? { hold: { 'gripL.x': gripX }, free: ['arms.roll', 'arms.plane'] } : {};

const LYING_HOLDS = {
  barbell: { arms: GRIPS.overhand, gripX: 20, raise: 92, elbow: 108, prop: ARM_LOADS.barbell },
  ezBar: { arms: GRIPS.overhand, gripX: 17, raise: 92, elbow: 108, prop: ARM_LOADS.ezBar },
  dumbbell: { arms: GRIPS.neutral, raise: 96, elbow: 116, prop: ARM_LOADS.dumbbell },
  kettlebell: {
    arms: { ...GRIPS.neutral, plane: -10 },
    gripX: 9.5,
    raise: 108,
    elbow: 88,
    prop: BELL_BY_HORNS,
  },
  band: {
    arms: { hand: 'fist', turn: 45 },
    raise: 88,
    elbow: 104,
    prop: { kind: 'band', anchor: [0, 22, -150] },
  },
} satisfies Record<string, LyingHold>;

export function skullCrusher(load: keyof typeof LYING_HOLDS, surface: number | 'floor'): Motion {
  const { arms, gripX, prop, raise, elbow }: LyingHold = LYING_HOLDS[load];
  const isOnFloor = surface === 'floor';
  return {
    base: merge(
      isOnFloor ? SUPINE_KNEES_BENT : onBench(surface),
      { arms: { raise: raise + (isOnFloor ? 0 : surface), plane: 0, ...arms } },
      keepGrip(gripX),
    ),
    keys: [{ arms: { elbow: 6 } }, { arms: { elbow } }],
    seconds: SECONDS,
    tempo: 'lowerFirst',
    props: isOnFloor ? [prop] : [{ kind: 'bench', angle: surface }, prop],
    view: load === 'barbell' || load === 'ezBar' ? [54, 18] : [load === 'kettlebell' ? 120 : 68, 16],
  };
}

const OVERHEAD_HOLDS = {
  dumbbell: { arms: GRIPS.neutral, gripX: 5, prop: { kind: 'oneDumbbell', grip: 'cupped' } },
  ezBar: { arms: GRIPS.overhand, gripX: 15, prop: ARM_LOADS.ezBar },
  kettlebell: {
    arms: GRIPS.neutral,
    gripX: 9.5,
    prop: BELL_BY_HORNS,
  },
} satisfies Record<string, Hold>;
const OVERHEAD = {
  keys: [{ arms: { raise: 168, elbow: 10 } }, { arms: { raise: 166, elbow: 126 } }],
  seconds: SECONDS,
  tempo: 'lowerFirst',
  view: [66, 6],
} satisfies Partial<Motion>;

export function overheadExtension(load: keyof typeof OVERHEAD_HOLDS, isSeated = false): Motion {
  const { arms, gripX, prop }: Hold = OVERHEAD_HOLDS[load];
  return {
    ...OVERHEAD,
    base: merge(isSeated ? ON_CHAIR : {}, {
      neck: 6,
      arms: { ...arms, pole: [0.45, 0.6, 1], from: 'traps' },
    }),
    keys: [
      [60, 8],
      [46, -19],
      [11, -19],
    ].map(([y, z]): Key => ({ arms: { to: [gripX!, y, z] } })),
    thereAndBack: true,
    props: isSeated ? [prop, { kind: 'chair' }] : [prop],
    view: load === 'ezBar' ? [48, 6] : OVERHEAD.view,
  };
}

export const oneArmOverheadExtension = (): Motion =>
  leftArmOnly(
    {
      ...OVERHEAD,
      base: { neck: 6, arms: { ...GRIPS.neutral, plane: 12, roll: -12 } },
      props: [ARM_LOADS.dumbbell],
    },
    HANDS_ON_HIPS.arms,
  );

export const bandOverheadExtension = (): Motion => ({
  ...OVERHEAD,
  base: {
    y: 93,
    z: -8,
    neck: 4,
    legL: { at: [12, 0, 12] },
    legR: { at: [7, 0, -28] },
    arms: { hand: 'fist', plane: 0, roll: -12, turn: 30 },
  },
  keys: [{ arms: { raise: 178, elbow: 10 } }, { arms: { raise: 172, elbow: 134 } }],
  props: [
    {
      kind: 'band',
      through: [
        'gripL',
        { at: 'heelR', offset: [4, -2, -2] },
        { at: 'heelR', offset: [-4, -2, -2] },
        'gripR',
      ],
    },
  ],
  view: [76, 6],
});

const PUSHDOWN_TURNS: Record<Grip, number> = { overhand: 75, neutral: 10, underhand: -80 };

export const pushdown = (grip: Grip): Motion => ({
  base: {
    ...hinged(12, 16),
    bend: -4,
    arms: { hand: 'fist', axes: 'world', raise: 8, plane: 50, turn: PUSHDOWN_TURNS[grip] },
  },
  keys: [{ arms: { elbow: 108, roll: -10 } }, { arms: { elbow: 6 } }],
  seconds: 2.6,
  tempo: 'liftFirst',
  props: [{ kind: 'band', anchor: [0, 205, 58] }],
  view: [104, 6],
});

export const selfResistedPushdown = (): Motion => ({
  base: {
    protract: 8,
    armL: { hand: 'fist', raise: 18, plane: -25, roll: -32, turn: 0 },
    armR: { hand: 'cupped', from: 'otherWrist', pole: [1, -0.8, 0] },
  },
  keys: [
    { armL: { elbow: 112 }, armR: { to: [-1, 0, 2], palm: [0, 0.77, -0.64], fingers: [-0.8, 0.38, 0.46] } },
    {
      armL: { elbow: 34 },
      armR: { to: [0, 0, -3.5], palm: [-0.75, 0.55, 0.35], fingers: [-0.5, -0.75, 0.35] },
    },
  ],
  seconds: 4,
  tempo: 'even',
  tint: 'L',
  view: [62, 8],
  closeUp: 'upper',
});

export const kickback = (load: 'dumbbell' | 'band'): Motion => ({
  base: { ...hinged(74, 46), protract: -8, arms: { ...GRIPS.neutral, raise: 25, plane: 154 } },
  keys: [{ arms: { elbow: 92 } }, { arms: { elbow: 4 } }],
  seconds: 2.6,
  props: [ARM_LOADS[load]],
  view: [98, 12],
});

export function supportedKickback(): Motion {
  const motion = kickback('dumbbell');
  const { body, arm, chair } = LEANING_ON_CHAIR;
  return leftArmOnly(
    {
      ...motion,
      base: { ...body, arms: { ...GRIPS.neutral, raise: 17, plane: 135 } },
      props: [ARM_LOADS.dumbbell, chair],
    },
    arm,
  );
}
