// Rows with the trunk leaning forward.
import {
  BENCH_TOP,
  CHAIR_SEAT,
  chestOnBench,
  hinged,
  type Key,
  merge,
  type Motion,
  type Prop,
  type Triple,
} from '../poses';
import { ARM_LOADS, type ArmLoad, type Grip, GRIPS, loadProp, TOWEL_BETWEEN_HANDS } from './armLoads';
import { leftArmOnly } from './oneArm';

const ROW = { seconds: 2.6, tempo: 'liftFirst', view: [116, 16] } satisfies Partial<Motion>;
const ELBOWS_IN: Triple = [0.25, -0.5, -1];
const PROUD_CHEST: Key = { curl: -6, neck: -4 };
const SMITH_Z = 13;

export function barRow(load: 'barbell' | 'smith' | 'towel', grip: Grip = 'overhand'): Motion {
  const isUnderhand = grip === 'underhand';
  const onRails = load === 'smith' ? { 'gripL.z': SMITH_Z } : {};
  return {
    ...ROW,
    base: merge(hinged(isUnderhand ? 58 : 66, 45), PROUD_CHEST, {
      arms: { ...GRIPS[grip], from: 'shoulder', pole: isUnderhand ? ELBOWS_IN : [0.6, -0.5, -1] },
      hold: { 'gripL.x': isUnderhand ? 26 : 29, ...onRails },
    }),
    free: load === 'smith' ? ['arms.to.0', 'arms.to.2'] : ['arms.to.0'],
    keys: [
      { protract: 4, arms: { to: [8, -62, -6] } },
      { protract: -14, arms: { to: [8, isUnderhand ? -36 : -34.5, -10] } },
    ],
    props: [load === 'towel' ? TOWEL_BETWEEN_HANDS : loadProp(load, SMITH_Z)],
    view: load === 'towel' ? [62, 14] : [isUnderhand ? 46 : 126, 18],
  };
}

/** From hanging arms to the hands beside the waist, for a trunk that leans well forward. */
const rowToWaist = (outward: number): Key[] => [
  { protract: 8, arms: { to: [2, -63, -2] } },
  { protract: -14, arms: { to: [outward, -29, -18] } },
];
const rowingArms = (grip: Grip = 'neutral'): Key['arms'] => ({
  ...GRIPS[grip],
  from: 'shoulder',
  pole: ELBOWS_IN,
});

export function bentOverRow(load: ArmLoad, grip: Grip = 'neutral'): Motion {
  const liesAcrossThighs = load === 'dumbbell' && grip === 'underhand';
  const outward = liesAcrossThighs ? 16 : load === 'kettlebell' ? 11 : 7;
  return {
    ...ROW,
    base: merge(hinged(64, liesAcrossThighs ? 39 : 46), PROUD_CHEST, {
      arms: grip === 'underhand' ? { ...rowingArms(), turn: -85 } : rowingArms(grip),
    }),
    keys: rowToWaist(outward),
    props: [ARM_LOADS[load]],
    view: grip === 'underhand' ? [56, 18] : ROW.view,
  };
}

export function pendlayRow(): Motion {
  return {
    ...ROW,
    base: {
      pitch: 90,
      bend: -10,
      y: 82,
      z: -28,
      neck: -8,
      legs: { at: [16, 0, 0], out: 8 },
      arms: { ...GRIPS.overhand, pole: [0.9, -0.4, -1] },
      free: ['y', 'z'],
      hold: { 'hips.y': 81, 'com.z': -1 },
    },
    keys: [
      { protract: 8, arms: { to: [33, 22.5, 13] } },
      { protract: -14, arms: { to: [33, 63, 10] } },
    ],
    props: [{ kind: 'barbell', plateRadius: 22.5 }],
    view: [128, 16],
  };
}

export function tBarRow(): Motion {
  const pivot: Triple = [0, 4, -150];
  return {
    ...ROW,
    base: merge(hinged(60, 46), PROUD_CHEST, {
      legs: { at: [27, 0, 0], out: 14 },
      arms: { ...GRIPS.neutral, pole: [0.7, -0.5, -1] },
      hold: { [`hands~${pivot.join()}`]: 172 },
    }),
    free: ['arms.to.2'],
    keys: [
      { protract: 8, arms: { to: [3.5, 54, 14] } },
      { protract: -12, arms: { to: [3.5, 81, 4] } },
    ],
    props: [{ kind: 'landmine', pivot, plateBeyond: true }],
    view: [98, 14],
  };
}

export function gorillaRow(): Motion {
  return {
    base: {
      y: 74,
      z: -30,
      pitch: 78,
      bend: -10,
      neck: -8,
      legs: { at: [34, 0, 0], out: 20 },
      arms: { ...GRIPS.neutral, to: [13, 25.5, 15], pole: ELBOWS_IN },
      free: ['y', 'z'],
      hold: { elbowR: 10, 'com.z': -1 },
    },
    keys: [{}, { twist: 12, armL: { to: [26, 78, 13] } }],
    alternate: true,
    seconds: 4.4,
    props: [{ kind: 'kettlebell', heading: [0, -1, 0] }],
    view: [58, 22],
  };
}

function oneArmRow(load: ArmLoad, base: Key, support: Key['arms'], furniture: Prop[]): Motion {
  // Both shoulder blades would move together, which would rock the trunk on its supporting arm.
  const keys = rowToWaist(load === 'kettlebell' ? 10 : 7).map((key, index) => ({
    ...key,
    protract: 0,
    twist: index ? 4 : -3,
  }));
  const row: Motion = {
    ...ROW,
    base: { ...base, ...PROUD_CHEST, arms: rowingArms() },
    keys,
    props: [ARM_LOADS[load], ...furniture],
    view: [104, 18],
  };
  return leftArmOnly(row, support);
}

export function benchRow(): Motion {
  const kneeling: Key = {
    y: 90,
    z: -22,
    pitch: 80,
    bend: -8,
    legL: { at: [22, 0, -28], out: 10 },
    legR: { hip: 10, knee: 100, axes: 'world', point: 50 },
    free: ['y', 'pitch'],
    hold: { 'kneeR.y': BENCH_TOP + 5, elbowR: 10 },
  };
  return oneArmRow('dumbbell', kneeling, { hand: 'flat', to: [16, BENCH_TOP, 40], pole: [0.4, -1, -0.3] }, [
    { kind: 'bench', at: [-13, 28] },
  ]);
}

/** Leaning on the right hand, on the seat of a chair that faces the figure. */
export const LEANING_ON_CHAIR = {
  body: {
    y: 91,
    z: -16,
    pitch: 76,
    bend: -8,
    legs: { at: [17, 0, -12] },
    free: ['y', 'pitch'],
    hold: { kneeL: 38, elbowR: 10 },
  },
  arm: { hand: 'flat', to: [20, CHAIR_SEAT, 42], pole: [0.4, -1, -0.3] },
  chair: { kind: 'chair', at: [-20, 54], turn: 180 },
} satisfies { body: Key; arm: Key['arms']; chair: Prop };

export const chairSupportedRow = (load: ArmLoad): Motion =>
  oneArmRow(load, LEANING_ON_CHAIR.body, LEANING_ON_CHAIR.arm, [LEANING_ON_CHAIR.chair]);

export function splitStanceRow(load: ArmLoad): Motion {
  const stance: Key = {
    y: 82,
    z: -16,
    pitch: 58,
    bend: -8,
    legR: { at: [14, 0, 20] },
    legL: { at: [14, 0, -52], heel: 18 },
  };
  const motion = oneArmRow(
    load,
    stance,
    {
      hand: 'flat',
      from: 'thigh',
      to: [1, 5, 8.5],
      palm: [0, -0.75, -0.65],
      fingers: [-0.25, -0.65, 0.72],
      pole: [1, -0.3, -0.6],
    },
    [],
  );
  return load === 'band' ? { ...motion, props: [{ kind: 'band', through: ['archR', 'gripL'] }] } : motion;
}

export function chestSupportedRow(load: ArmLoad, isWide = false): Motion {
  return {
    ...ROW,
    base: merge(chestOnBench(35), {
      arms: isWide ? { ...rowingArms('overhand'), pole: [1, -0.2, -0.6] } : rowingArms(),
    }),
    keys: [
      { protract: 8, arms: { to: [isWide ? 10 : 6, -62.5, 0] } },
      { protract: -14, arms: { to: isWide ? [26, -30, 2] : [load === 'kettlebell' ? 11 : 8, -30, -12] } },
    ],
    props: [{ kind: 'bench', angle: 35, turn: 180 }, ARM_LOADS[load]],
    view: [isWide ? 132 : 112, 20],
  };
}

export function sealRow(): Motion {
  const lift = 28;
  return {
    ...ROW,
    base: {
      pitch: 87,
      y: BENCH_TOP + lift + 13,
      z: 0,
      neck: -6,
      legs: { hip: 1, knee: 3, point: 45, hipOut: -2 },
      arms: rowingArms(),
    },
    keys: rowToWaist(8),
    props: [
      { kind: 'bench', at: [0, 22], lift },
      ...[44, -48].map((z): Prop => ({
        kind: 'block',
        at: [0, lift / 2, z],
        size: [z > 0 ? 28 : 52, lift, 26],
        colour: 'wood',
      })),
      ARM_LOADS.dumbbell,
    ],
    view: [104, 22],
  };
}

/** The bar runs out to the left, and the hand takes the end of its sleeve. */
export function meadowsRow(): Motion {
  const pivot: Triple = [205, 4, 14];
  const row = splitStanceRow('dumbbell');
  return {
    ...row,
    base: merge(row.base ?? {}, {
      armL: { ...GRIPS.overhand, pole: [0.9, -0.3, -1] },
      hold: { [`gripL~${pivot.join()}`]: 188 },
    }),
    free: ['armL.to.0'],
    keys: [
      { twist: -3, armL: { to: [3, -62, -2] } },
      { twist: 4, armL: { to: [12, -30, -8] } },
    ],
    props: [{ kind: 'landmine', pivot, sides: 'L' }],
    view: [112, 18],
  };
}
