// Presses from the shoulders to overhead.
import {
  type Arm,
  FLOOR_SEATED,
  HALF_KNEELING,
  type Key,
  merge,
  mirror,
  type Motion,
  onBench,
  OVERHAND,
  type Prop,
  type Triple,
} from '../poses';
import {
  BAND_UNDER_FEET,
  BARBELL,
  CHAIR,
  DUMBBELLS,
  KETTLEBELLS,
  STAGGERED,
  STANDING,
  type Station,
} from './armWork';
import { oneArm } from './oneArm';

const PRESS_STATIONS = {
  standing: STANDING,
  chair: CHAIR,
  bench: { key: onBench(83), props: [{ kind: 'bench', angle: 83 }] },
  floor: {
    key: merge(
      { ...FLOOR_SEATED, arms: undefined },
      { pitch: -6, bend: 7, legs: { at: [24, 0, 101.7], out: 6 } },
    ),
    props: [],
  },
  halfKneeling: { key: mirror(HALF_KNEELING), props: [] },
} satisfies Record<string, Station>;
type StationName = keyof typeof PRESS_STATIONS;

/** Hands are placed from the collar. `passing` takes the load round the face, or keeps it over the elbows. */
type Load = { props: Prop[]; rack: Partial<Arm>; passing?: Triple; top: Partial<Arm> };
const PALMS_FORWARD = {
  rack: { to: [41, 17, 3], pole: [1, -1, 0.4], thumb: [-1, 0, -0.35] },
  passing: [42, 43, 1],
  top: { to: [22, 68, -4], pole: [1, -0.2, 0.4], thumb: [-1, 0, -0.1] },
} satisfies Omit<Load, 'props'>;
const PALMS_IN = {
  rack: { to: [24, 12, 16], pole: [0.2, -1, 0.5], thumb: [0, 0.15, -1] },
  top: { to: [22, 68, -3], pole: [0.4, -0.2, 1], thumb: [0, 0, -1] },
} satisfies Omit<Load, 'props'>;
/** The hands stay a little ahead of the elbows, so that a band from below runs clear of the arms. */
const BAND_IN_FRONT = {
  rack: { ...PALMS_FORWARD.rack, to: [41, 15, 11], pole: [1, -1, -0.1] },
  passing: [43, 42, 12],
  top: { ...PALMS_FORWARD.top, to: [34, 66, 5], pole: [1, -0.2, 0] },
} satisfies Omit<Load, 'props'>;
const BAND_UNDER_SEAT: Prop = { kind: 'band', through: ['gripL', [23, 46, 14], [-23, 46, 14], 'gripR'] };
const LOADS = {
  barbell: {
    props: [BARBELL],
    rack: { to: [31, 5, 8], pole: [0.5, -1, 0.5], thumb: OVERHAND, wrist: 22 },
    passing: [31, 28, 8],
    top: { to: [31, 68, -6], pole: [1, -0.2, 0.5], thumb: OVERHAND, wrist: 8 },
  },
  dumbbells: { props: [DUMBBELLS], ...PALMS_FORWARD },
  neutralDumbbells: { props: [DUMBBELLS], ...PALMS_IN },
  band: { props: [BAND_UNDER_FEET], ...BAND_IN_FRONT },
  seatBand: { props: [BAND_UNDER_SEAT], ...BAND_IN_FRONT },
  none: { props: [], ...PALMS_FORWARD },
  kettlebells: {
    props: [KETTLEBELLS],
    rack: { to: [11, 3, 14], pole: [0.25, -1, 0.2], turn: 25 },
    passing: [31, 32, 9],
    top: { to: [24, 68, -4], pole: [1, -0.2, 0.6], turn: 30 },
  },
  bottomsUp: {
    props: [{ kind: 'kettlebell', heading: [0, 1, 0] }],
    ...PALMS_IN,
    rack: { ...PALMS_IN.rack, to: [23, 16, 18] },
  },
  oneKettlebell: {
    props: [{ kind: 'oneKettlebell', grip: 'horns' }],
    rack: { to: [9.5, -4, 22], pole: [0.35, -1, 0.1], turn: 0 },
    passing: [9.5, 30, 22],
    top: { to: [9.5, 66, 2], pole: [0.7, -0.2, 1], turn: 0 },
  },
} satisfies Record<string, Load>;
type LoadName = keyof typeof LOADS;

const GRIPPING: Key = { arms: { hand: 'fist', from: 'collar' } };
const LOCKED_OUT: Key = { free: ['arms.to.1'], hold: { elbowL: 8 } };
const CHIN_BACK: Key = { chinTuck: 8, neck: -6 };

function pressKeys(loadName: LoadName): { rack: Key; passing?: Key; top: Key } {
  const { rack, passing, top }: Load = LOADS[loadName];
  const crossesFace = loadName === 'barbell' || loadName === 'oneKettlebell';
  const head = crossesFace ? CHIN_BACK : {};
  return {
    rack: { ...head, arms: rack },
    passing: passing && {
      ...head,
      arms: { ...rack, to: passing, pole: crossesFace ? [0.7, -0.7, 0.7] : [1, -0.7, 0.4] },
    },
    top: { ...LOCKED_OUT, arms: top },
  };
}

export function shoulderPress(stationName: StationName, loadName: LoadName): Motion {
  const station = PRESS_STATIONS[stationName];
  const { rack, passing, top } = pressKeys(loadName);
  // Against a backrest the trunk leans, so upright is forward of its line.
  if (stationName === 'bench') top.arms = { ...top.arms, to: [top.arms!.to![0], 68, 3] };
  return {
    base: merge(station.key, GRIPPING),
    keys: passing ? [rack, passing, top] : [rack, top],
    ...(passing && { thereAndBack: true, times: [0, 0.46, 1] }),
    seconds: 2.8,
    props: [...station.props, ...LOADS[loadName].props],
    view: [stationName === 'floor' || stationName === 'halfKneeling' ? 48 : 32, 6],
  };
}

export function smithShoulderPress(stationName: 'standing' | 'bench'): Motion {
  const { key, props } = PRESS_STATIONS[stationName];
  const isStanding = stationName === 'standing';
  const [railZ, chinHeight] = isStanding ? [11, 155] : [18, 112];
  const barAt = (y: number): Partial<Arm> => ({ to: [34, y, railZ] });
  const clear: Key = isStanding ? { ...CHIN_BACK, pitch: -3 } : { chinTuck: 4 };
  return {
    base: merge(key, { arms: { hand: 'fist', pole: [0.8, -0.8, 0.5], thumb: OVERHAND, wrist: 14 } }),
    keys: [
      { ...clear, arms: barAt(chinHeight) },
      { ...clear, arms: barAt(chinHeight + 24) },
      { ...LOCKED_OUT, ...(isStanding && { pitch: 4 }), arms: barAt(chinHeight + 57) },
    ],
    thereAndBack: true,
    times: [0, 0.45, 1],
    seconds: 2.8,
    props: [...props, { kind: 'smith', z: railZ }],
    view: [30, 6],
  };
}

export function arnoldPress(stationName: 'standing' | 'bench'): Motion {
  const { key, props } = PRESS_STATIONS[stationName];
  return {
    base: merge(key, GRIPPING),
    keys: [
      { arms: { to: [17, 10, 21], pole: [0, -1, 0.6], thumb: [1, 0, -0.1] } },
      { arms: { to: [37, 27, 12], pole: [0.9, -0.8, 0.6], thumb: [-0.4, 0, -1] } },
      { ...LOCKED_OUT, arms: { ...PALMS_FORWARD.top, to: [22, 68, stationName === 'bench' ? 3 : -4] } },
    ],
    thereAndBack: true,
    seconds: 3.4,
    props: [...props, DUMBBELLS],
    view: [24, 6],
  };
}

export const BEHIND_NECK_PRESS: Motion = {
  base: merge(STANDING.key, GRIPPING, {
    protract: -10,
    neck: 8,
    arms: { pole: [1, -0.7, 0], thumb: OVERHAND, wrist: 10 },
  }),
  keys: [{ ...LOCKED_OUT, arms: { to: [42, 64, -13] } }, { arms: { to: [42, 17, -18] } }],
  seconds: 3,
  props: [BARBELL],
  view: [142, 6],
};

export const SMITH_BEHIND_NECK_PRESS: Motion = {
  ...BEHIND_NECK_PRESS,
  base: merge(BEHIND_NECK_PRESS.base!, { arms: { from: 'world' } }),
  keys: [{ ...LOCKED_OUT, arms: { to: [42, 211, -11] } }, { arms: { to: [42, 164, -11] } }],
  props: [{ kind: 'smith', z: -11 }],
};

export function landminePress(stance: 'standing' | 'halfKneeling'): Motion {
  const isStanding = stance === 'standing';
  const pivot: Triple = [18, 4, isStanding ? 177 : 182];
  return oneArm({
    base: merge(isStanding ? mirror(STAGGERED.key) : PRESS_STATIONS.halfKneeling.key, {
      free: ['arms.to.1'],
      hold: { [`gripL~${pivot}`]: 204 },
      arms: { hand: 'fist', from: 'shoulder', turn: 0, pole: [0.2, -1, 0] },
    }),
    keys: [
      { arms: { to: [0, 4, 22] } },
      {
        pitch: isStanding ? 12 : 7,
        protract: 8,
        arms: { to: [-2, 36, 50] },
        free: ['arms.to.2'],
        hold: { elbowL: 12 },
      },
    ],
    seconds: 2.8,
    props: [{ kind: 'landmine', pivot, sides: 'L' }],
    view: [68, 8],
  });
}

const LEGS: Key = { free: ['y'], legs: { at: [16, 0, 0], out: 10 } };
const TALL: Key = { hold: { kneeL: 7 } };
const DIPPED: Key = { y: 83, z: -9, hold: { kneeL: 63 } };

function driven(
  loadName: LoadName,
  sequence: (
    keys: Record<'rack' | 'dip' | 'drive' | 'top' | 'passing', Key>,
  ) => Pick<Motion, 'keys' | 'times' | 'seconds' | 'peak'> & Partial<Motion>,
): Motion {
  const { rack, passing, top } = pressKeys(loadName);
  const [width, height, forward] = rack.arms!.to!;
  // The legs straighten before the arms press.
  const drive = merge(rack, TALL, { legs: { heel: 10 }, arms: { to: [width, height + 6, forward] } });
  return {
    base: merge(LEGS, GRIPPING),
    view: [44, 6],
    ...sequence({
      rack: merge(rack, TALL),
      dip: merge(rack, DIPPED),
      drive,
      top: merge(top, TALL),
      passing: merge(passing ?? merge(rack, { arms: { to: [width + 7, 32, forward - 5] } }), TALL),
    }),
    dynamic: true,
    props: LOADS[loadName].props,
  };
}

export function pushPress(loadName: LoadName): Motion {
  return driven(loadName, ({ rack, dip, drive, top, passing }) => ({
    keys: [rack, dip, drive, merge(passing, { legs: { heel: 10 } }), top, top, passing],
    times: [0, 0.18, 0.3, 0.37, 0.49, 0.58, 0.8],
    peak: 4,
    seconds: 3,
  }));
}

export function pushJerk(loadName: LoadName): Motion {
  return driven(loadName, ({ rack, dip, drive, top, passing }) => {
    const dropping = merge(passing, { y: 93, z: -6, hold: { kneeL: 32 } });
    const caught = merge(top, { y: 80, z: -12, pitch: 4, hold: { kneeL: 70 } });
    return {
      keys: [rack, dip, drive, dropping, caught, caught, top, passing],
      times: [0, 0.16, 0.26, 0.32, 0.41, 0.51, 0.67, 0.84],
      peak: 4,
      seconds: 3.6,
    };
  });
}

export const SPLIT_JERK = driven('barbell', ({ rack, dip, drive, top, passing }) => {
  const overhead = (y: number, z: number, legL: Key['legL'], legR: Key['legR']) =>
    merge(top, { y, z, legL, legR, hold: { kneeL: undefined } });
  const back: Key['legR'] = { at: [16, 0, -52], heel: 48 };
  const flying = merge(passing, {
    air: true,
    y: 94,
    hold: { kneeL: undefined },
    arms: { to: [31, 36, 8] },
    legL: { at: [16, 7, 18] },
    legR: { at: [16, 7, -24], heel: 30 },
  });
  const split = overhead(77, -4, { at: [16, 0, 40] }, back);
  return {
    keys: [
      rack,
      dip,
      drive,
      flying,
      split,
      split,
      overhead(85, -18, { at: [16, 7, 20] }, back),
      overhead(87, -16, { at: [16, 0, 0] }, back),
      overhead(94, -7, { at: [16, 0, 0] }, { at: [16, 7, -26], heel: 25 }),
      top,
      passing,
    ],
    times: [0, 0.15, 0.23, 0.275, 0.32, 0.42, 0.51, 0.58, 0.67, 0.76, 0.88],
    peak: 4,
    view: [56, 6],
    seconds: 5,
  };
});
