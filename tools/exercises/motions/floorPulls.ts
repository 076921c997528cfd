// Deadlifts, rack pulls and shrugs: the arms only hang.
import { AT_SIDES, type Key, merge, type Motion, ON_CHAIR, type Prop } from '../poses';
import { type ArmLoad, GRIPS, loadProp } from './armLoads';

const SMITH_Z = 7;
const KNEE_LEVEL = 50;

type Pull = { props: Prop[]; gripX?: number; startY?: number; platform?: number; isOnRails?: boolean };

/** The bar stays against the legs, with the shoulders just ahead of it until it has passed the knees. */
export function barDeadlift({
  props,
  gripX = 27,
  startY = 22.5,
  platform = 0,
  isOnRails = false,
}: Pull): Motion {
  const barAt = (y: number, z: number): Key['arms'] => ({ to: [gripX, y, isOnRails ? SMITH_Z : z] });
  const floor: Key = {
    y: 72,
    z: -32,
    pitch: 68,
    neck: -10,
    arms: barAt(startY, 4.5),
    free: ['z', 'pitch'],
    hold: { 'kneeL.z': 5, 'shoulderL.z': 11 },
  };
  const knees: Key = {
    y: 88 + platform,
    z: -28,
    pitch: 58,
    neck: -6,
    arms: barAt(KNEE_LEVEL + platform, 5),
    free: ['z', 'pitch'],
    hold: { 'kneeL.z': -3, 'shoulderL.z': 11 },
  };
  const tall: Key = {
    y: 96.6 + platform,
    z: isOnRails ? -8 : -5,
    bend: 0,
    protract: -6,
    arms: barAt(82 + platform, 10),
    free: ['arms.to.1'],
    hold: { kneeL: 6 },
  };
  const startsAtKnees = startY >= KNEE_LEVEL;
  return {
    base: {
      bend: -10,
      legs: { at: [13, platform, 0], out: 7 },
      arms: { ...GRIPS.overhand, pole: [0.6, 0, -1] },
      free: ['y'],
      hold: { elbowL: 5 },
    },
    keys: startsAtKnees ? [tall, knees] : [tall, knees, floor],
    thereAndBack: true,
    times: startsAtKnees ? [0, 1] : [0, 0.55, 1],
    seconds: startsAtKnees ? 2.8 : 3.4,
    props,
    view: [isOnRails ? 132 : 124, 10],
  };
}

const FULL_SIZE_BAR: Prop = { kind: 'barbell', plateRadius: 22.5 };
const SMITH_BAR = loadProp('smith', SMITH_Z);
const RACK = [-52, 52].flatMap((x): Prop[] => [
  { kind: 'rod', from: [x, KNEE_LEVEL - 3, -36], to: [x, KNEE_LEVEL - 3, 42], radius: 1.6, colour: 'steel' },
  ...[-36, 42].map((z): Prop => ({
    kind: 'rod',
    from: [x, 0, z],
    to: [x, 72, z],
    radius: 2.4,
    colour: 'iron',
  })),
]);

const SMITH_STOPS = [-60, 60].map((x): Prop => ({
  kind: 'block',
  at: [x, KNEE_LEVEL - 10, SMITH_Z],
  size: [10, 6, 44],
  colour: 'steel',
}));

export const barbellDeadlift = (): Motion => barDeadlift({ props: [FULL_SIZE_BAR] });
export const snatchGripDeadlift = (): Motion => ({
  ...barDeadlift({ props: [FULL_SIZE_BAR], gripX: 46 }),
  view: [154, 14],
});
export const deficitDeadlift = (): Motion =>
  barDeadlift({ props: [FULL_SIZE_BAR, { kind: 'box', size: [64, 7, 48] }], platform: 7 });
export const smithDeadlift = (): Motion => barDeadlift({ props: [SMITH_BAR], startY: 27, isOnRails: true });
export const rackPull = (load: 'barbell' | 'smith'): Motion =>
  barDeadlift({
    props: load === 'smith' ? [SMITH_BAR, ...SMITH_STOPS] : [FULL_SIZE_BAR, ...RACK],
    startY: KNEE_LEVEL,
    isOnRails: load === 'smith',
  });

export function deadliftAtSides(load: 'dumbbell' | 'band'): Motion {
  return {
    base: merge(AT_SIDES, { free: ['y', 'z'], hold: { 'com.z': -1 } }),
    keys: [
      { protract: -6, hold: { kneeL: 6 } },
      {
        y: 70,
        z: -28,
        pitch: 62,
        bend: -10,
        neck: -10,
        arms: { raise: 15, plane: 140 },
        free: ['arms.plane'],
        hold: { 'gripL.y': 30, 'gripL.z': 4 },
      },
    ],
    seconds: 3.2,
    props: [loadProp(load, 0)],
    view: [load === 'band' ? 62 : 112, 10],
  };
}

export function kettlebellDeadlift(): Motion {
  return {
    base: {
      legs: { at: [24, 0, 0], out: 14 },
      arms: { ...GRIPS.overhand, pole: [1, 0, -0.6] },
      free: ['y', 'z'],
      hold: { elbowL: 6, 'com.z': -1 },
    },
    keys: [
      { y: 95.5, arms: { to: [5, 83, 17] }, free: ['arms.to.1'], hold: { kneeL: 6 } },
      { y: 72, z: -28, pitch: 66, bend: -10, neck: -10, arms: { to: [5, 25.5, 5] } },
    ],
    seconds: 3.2,
    props: [{ kind: 'oneKettlebell', heading: [0, -1, 0] }],
    view: [72, 10],
  };
}

const SHRUG = {
  keys: [{ shrug: -5 }, { shrug: 27 }],
  seconds: 2.4,
  tempo: 'liftFirst',
} satisfies Partial<Motion>;

export function shrugAtSides(load: ArmLoad, isSeated = false): Motion {
  return {
    ...SHRUG,
    base: merge(AT_SIDES, isSeated ? ON_CHAIR : {}, {
      arms: { raise: load === 'kettlebell' || isSeated ? 16 : 13 },
    }),
    props: isSeated ? [loadProp(load, 0), { kind: 'chair' }] : [loadProp(load, 0)],
    view: [152, 10],
  };
}

export function barShrug(load: 'barbell' | 'smith', barZ = 11): Motion {
  return {
    ...SHRUG,
    base: {
      arms: { ...GRIPS.overhand, to: [28, 82, barZ] },
      free: ['arms.to.1'],
      hold: { elbowL: 6 },
      protract: barZ < 0 ? -12 : 0,
    },
    props: [loadProp(load, barZ)],
    view: [148, 10],
  };
}
