import { type Key, merge, type Motion, OVERHAND, type Prop, STANCES } from '../../poses';
import { bandUnderFoot, type Rig, type RigName, RIGS, withBase, withProps } from './shared';

const PLATE_RADIUS = 22.5;
const BEHIND: Motion['view'] = [112, 10];
const BEHIND_PLATES: Motion['view'] = [128, 10];

/** Straight arms that hang in front, with the hands `width` from the midline. */
function hangingArms(width: number): Key {
  return {
    protract: -8,
    arms: { hand: 'fist', from: 'shoulder', to: [width - 20, -62, 6], thumb: OVERHAND, pole: [1, 0, -0.6] },
    free: ['arms.to.0', 'arms.to.1', 'arms.to.2'],
    hold: { elbowL: 6, 'gripL.x': width },
  };
}

/** `clear` is how far in front of mid-foot the hands must be for the load to miss the thighs. */
const HANGING = {
  barbell: { key: hangingArms(26), props: [{ kind: 'barbell' }], clear: 12 },
  smith: { key: hangingArms(26), props: [{ kind: 'smith', z: 6 }], clear: 6 },
  dumbbells: { key: hangingArms(19), props: [{ kind: 'dumbbell' }], clear: 16 },
  kettlebell: { key: hangingArms(4.5), props: [{ kind: 'oneKettlebell', heading: [0, -1, 0] }], clear: 16 },
  band: { key: hangingArms(22), props: [{ kind: 'band', anchor: 'feet' }], clear: 13 },
} satisfies Record<string, Rig & { clear: number }>;
type Load = keyof typeof HANGING;

const viewOf = (load: Load) => (load === 'barbell' || load === 'smith' ? BEHIND_PLATES : BEHIND);

function standingHinge(load: Load, bottom: Key, drift: number): Motion {
  const { key, props, clear } = HANGING[load];
  const balance = load === 'smith' ? -6 : -2;
  return {
    base: merge(key, { hold: { 'com.z': balance } }),
    free: ['y', 'z'],
    keys: [
      { hold: { kneeL: 8, 'gripL.z': clear } },
      merge(
        {
          y: 92,
          z: -24,
          bend: -10,
          curl: -8,
          hold: {
            'gripL.z': load === 'smith' ? clear : clear + drift,
            'com.z': load === 'smith' ? 1 : balance,
          },
        },
        bottom,
      ),
    ],
    seconds: 3.2,
    props,
    view: viewOf(load),
  };
}

export const romanianDeadlift = (load: Load): Motion =>
  standingHinge(load, { pitch: 82, hold: { kneeL: 32 } }, -11);
export const stiffLegDeadlift = (load: Load): Motion =>
  standingHinge(load, { pitch: 94, hold: { kneeL: 20 } }, -13);

export function kickstandDeadlift(): Motion {
  const motion = withBase(romanianDeadlift('dumbbells'), {
    legR: { at: [13, 0, -30], heel: 40 },
    hold: { 'com.z': -4 },
  });
  motion.keys[1] = merge(motion.keys[1], { pitch: 72, hold: { 'gripL.z': 8 } });
  return { ...motion, tint: 'L', view: [100, 10] };
}

const DANGLING: Key = { arms: { axes: 'world', raise: 12, plane: 25, elbow: 5, turn: 60 } };
const ONE_LEG_RIGS = {
  none: { key: DANGLING, props: [] },
  chair: {
    key: merge(DANGLING, {
      armR: { ...RIGS.besideChair.key.armR, to: [36, 89, 24], turn: 50, thumb: undefined },
    }),
    props: [{ kind: 'chair', at: [-58.5, 24], turn: -90 }],
  },
  dumbbells: {
    key: merge(DANGLING, { arms: { hand: 'fist', raise: 13, plane: 10, thumb: OVERHAND } }),
    props: [{ kind: 'dumbbell' }],
  },
  kettlebell: {
    key: merge(DANGLING, {
      armL: { raise: 35, plane: 90 },
      armR: { hand: 'fist', raise: 18, plane: 5, thumb: OVERHAND },
    }),
    props: [{ kind: 'kettlebell', sides: 'R', heading: [0, -1, 0] }],
  },
  band: {
    key: merge(DANGLING, { arms: { hand: 'fist', raise: 15, plane: -20 } }),
    props: [bandUnderFoot('L')],
  },
} satisfies Record<string, Rig>;

export function oneLegDeadlift(rig: keyof typeof ONE_LEG_RIGS): Motion {
  const { key, props } = ONE_LEG_RIGS[rig];
  const plumb: Key =
    rig === 'chair'
      ? { armL: { raise: 3 }, armR: { pole: [0.4, -1, -0.3] } }
      : rig === 'kettlebell'
        ? { armR: { raise: -16 } }
        : { arms: { raise: -16, plane: -10 } };
  return {
    base: merge(key, { x: 7, legL: { at: [9, 0, 0] }, hold: { 'com.z': -1 } }),
    free: ['y', 'z'],
    keys: [
      { pitch: 3, legR: { hip: -4, knee: 34, point: 10 }, hold: { kneeL: 10 } },
      merge(plumb, {
        pitch: rig === 'chair' ? 66 : 80,
        z: -12,
        bend: -8,
        legR: { hip: 0, knee: 5, point: 5 },
        hold: { kneeL: 24 },
      }),
    ],
    seconds: 3.6,
    tint: 'L',
    props,
    view: [104, 10],
  };
}

/** From the floor: the legs start the load, and the trunk rises once it has passed the knees. */
function floorPull(rig: Rig, [floor, knees, lockout]: Key[], view: Motion['view']): Motion {
  return {
    base: merge(rig.key, { bend: -8 }),
    free: ['y'],
    keys: [lockout, knees, floor],
    thereAndBack: true,
    times: [0, 0.52, 1],
    seconds: 3.2,
    props: rig.props,
    view,
  };
}

export function sumoDeadlift(load: Exclude<Load, 'dumbbells'>): Motion {
  const isBell = load === 'kettlebell';
  const start = { barbell: PLATE_RADIUS, smith: 30, kettlebell: 25.6, band: 34 }[load];
  const line = isBell ? 4 : load === 'smith' ? 6 : 8;
  const props: Prop[] =
    load === 'barbell' ? [{ kind: 'barbell', plateRadius: PLATE_RADIUS }] : HANGING[load].props;
  const key = merge(hangingArms(isBell ? 4.5 : 16), { legs: { at: [41, 0, 0], out: 36, kneeOut: 8 } });
  return floorPull(
    { key, props },
    [
      { y: 58, z: -31, pitch: 58, neck: -18, hold: { 'gripL.y': start, 'gripL.z': line } },
      { y: 77, z: -24, pitch: 44, neck: -12, hold: { 'gripL.y': 52, 'gripL.z': line } },
      {
        y: 92,
        z: load === 'smith' ? -9 : -6,
        pitch: 1,
        bend: 0,
        hold: { kneeL: 6, 'gripL.z': isBell ? 13 : load === 'smith' ? line : 10 },
      },
    ],
    [32, 10],
  );
}

export const trapBarDeadlift = floorPull(
  {
    key: merge(hangingArms(33), STANCES.narrow, { arms: { thumb: [0, 0, 1], pole: [0.3, 0, -1] } }),
    props: [{ kind: 'trapBar' }],
  },
  [
    { y: 55, z: -31, pitch: 58, neck: -18, hold: { 'gripL.y': PLATE_RADIUS, 'gripL.z': 1 } },
    { y: 78, z: -24, pitch: 42, neck: -12, hold: { 'gripL.y': 52, 'gripL.z': 1 } },
    { z: -4, pitch: 1, bend: 0, hold: { kneeL: 6, 'gripL.z': 1 } },
  ],
  [42, 16],
);

export const barbellHackSquat = floorPull(
  {
    key: merge(hangingArms(31), STANCES.narrow, { protract: -10 }),
    props: [{ kind: 'barbell', plateRadius: PLATE_RADIUS }],
  },
  [
    { y: 50, z: -27, pitch: 44, neck: -18, hold: { 'gripL.y': 23.5, 'gripL.z': -16 } },
    { y: 76, z: -14, pitch: 28, neck: -12, hold: { 'gripL.y': 54, 'gripL.z': -16 } },
    { z: 0, pitch: 0, bend: -4, hold: { kneeL: 6, 'gripL.z': -15 } },
  ],
  [48, 10],
);

export function goodMorning(rig: RigName, lean = 76): Motion {
  const isOnRails = rig === 'smith';
  const hasBar = isOnRails || rig === 'barbell';
  const balance = (z: number) => (isOnRails ? {} : { 'com.z': z });
  return {
    base: merge(RIGS[rig].key, { legs: { at: [14, 0, isOnRails ? 4 : 0], out: 5 } }),
    free: ['y', 'z'],
    keys: [
      { pitch: 3, hold: { kneeL: 8, ...balance(-2) } },
      {
        y: 92,
        z: -24,
        pitch: isOnRails ? 62 : lean,
        bend: -12,
        hold: { kneeL: 26, ...balance(hasBar ? -6 : -2) },
      },
    ],
    seconds: 3.2,
    props: RIGS[rig].props,
    view: hasBar ? BEHIND_PLATES : [rig === 'huggedDumbbell' ? 68 : 104, 8],
  };
}

export function hipHinge(): Motion {
  const motion = withBase(goodMorning('loose', 56), {
    arms: { hand: 'open', from: 'thigh', to: [3, 10, 11], turn: 80, pole: [0.7, 0, -1] },
  });
  motion.keys[1] = merge(motion.keys[1], { arms: { to: [2, -10, 14] } });
  return motion;
}

export const wallHipHinge: Motion = {
  ...withProps(goodMorning('crossed', 56), { kind: 'wall', z: -33, width: 70, centre: -15 }),
  view: [88, 8],
};

export const pullThrough: Motion = {
  base: merge(hangingArms(4.5), { legs: { at: [26, 0, 0], out: 12 }, protract: 8 }),
  free: ['y'],
  keys: [
    { z: -2, pitch: 5, hold: { kneeL: 8, 'gripL.z': 12 } },
    {
      y: 86,
      z: -24,
      pitch: 74,
      bend: -10,
      arms: { to: [-15, -48, -38] },
      hold: { kneeL: 38, 'gripL.z': -20 },
    },
  ],
  seconds: 3,
  tempo: 'lowerFirst',
  props: [{ kind: 'band', anchor: [0, 22, -115], to: ['hands'] }],
  view: [108, 10],
};

export function swing(style: 'russian' | 'oneArm' | 'american' | 'dumbbell'): Motion {
  const isOneArm = style === 'oneArm';
  const reach = (y: number, z: number, freeArmPlane: number): Key =>
    isOneArm
      ? { armL: { to: [2, y, z] }, armR: { raise: 32, plane: freeArmPlane } }
      : { arms: { to: [style === 'dumbbell' ? 5.5 : 4.5, y, z] } };
  const float = merge({ y: 95.5, z: -6, pitch: -2 }, reach(2, 48, 50));
  // The hinge waits until the arms are nearly down.
  const pass = merge({ y: 95, z: -9, pitch: 10 }, reach(-40, 24, 85));
  const hike = merge({ y: 85, z: -28, pitch: 68, bend: -10, neck: -8 }, reach(-40, 19, 130));
  const overhead = merge({ y: 95.5, z: -4, pitch: 0 }, reach(70, 4, 0));
  const isAmerican = style === 'american';
  const arm = isOneArm ? 'armL' : 'arms';
  const weight: Prop = isOneArm
    ? { kind: 'kettlebell', sides: 'L', heading: 'knuckles' }
    : style === 'dumbbell'
      ? { kind: 'oneDumbbell', grip: 'cupped', heading: 'knuckles' }
      : { kind: 'oneKettlebell' };
  return {
    base: merge(
      {
        legs: { at: [25, 0, 0], out: 14 },
        hold: { elbowL: 8 },
        arms: { hand: 'fist', from: 'sternum', thumb: OVERHAND, pole: [1, -0.4, -0.4] },
      },
      isOneArm ? { armR: { hand: 'relaxed', turn: 10, elbow: 20 } } : {},
    ),
    free: [`${arm}.to.1`, `${arm}.to.2`],
    keys: isAmerican ? [hike, pass, float, overhead] : [hike, pass, float],
    thereAndBack: true,
    times: isAmerican ? [0, 0.32, 0.58, 1] : [0, 0.46, 1],
    seconds: isAmerican ? 2.4 : 1.7,
    dynamic: true,
    props: [weight],
    view: [isOneArm ? 62 : 76, 8],
  };
}
