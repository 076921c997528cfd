// Work for the back of the shoulder and the rotator cuff.
import {
  type Arm,
  chestOnBench,
  HALF_KNEELING,
  hinged,
  type Key,
  merge,
  type Motion,
  ON_CHAIR,
  OVERHAND,
  type Prop,
  SIDE_LYING,
  type Triple,
} from '../poses';
import { CHAIR, DUMBBELLS, STANDING, type Station } from './armWork';
import { oneArm } from './oneArm';

const BENT_OVER = merge(STANDING.key, hinged(82, 38), { neck: -6 });
const FLY_STATIONS = {
  bentOver: { key: BENT_OVER, props: [] },
  seated: {
    key: merge(ON_CHAIR, { z: 10, pitch: 56, bend: 0, legs: { at: [10, 0, 64] } }),
    props: CHAIR.props,
  },
  chestSupported: { key: chestOnBench(30), props: [{ kind: 'bench', angle: 30, turn: 180 }] },
} satisfies Record<string, Station>;

export const HAND_BRACED_ON_THIGH: Partial<Arm> = {
  hand: 'open',
  from: 'knee',
  to: [-1, 10, 1],
  pole: [1, -0.6, -0.3],
  palm: [0, -0.6, -1],
  fingers: [-1, -0.4, 0.3],
};

export function reverseFly(load?: Prop, stationName: keyof typeof FLY_STATIONS = 'bentOver'): Motion {
  const { key, props } = FLY_STATIONS[stationName];
  return {
    base: merge(key, {
      arms: { hand: 'fist', axes: 'world', plane: 88, roll: -70, elbow: 16, thumb: [0, 0, 1] },
    }),
    keys: [
      { protract: 6, arms: { raise: stationName === 'bentOver' ? 7 : 16 } },
      { protract: -10, arms: { raise: 92 } },
    ],
    tempo: 'liftFirst',
    seconds: 2.8,
    props: load ? [...props, load] : props,
    view: [42, 18],
  };
}

const HAND_TO_HAND: Prop = { kind: 'band', through: ['gripL', 'gripR'] };

function openArms({ key, props }: Station, band: Prop, [closed, open]: Key[], view: Motion['view']): Motion {
  return {
    base: merge(key, { arms: { hand: 'fist', elbow: 8, turn: 0 } }),
    keys: [
      { protract: 4, ...closed },
      { protract: -10, ...open },
    ],
    seconds: 2.8,
    props: [...props, band],
    view,
  };
}

const AHEAD: Key = { arms: { raise: 88, plane: 4, roll: -35, turn: 50 } };
const WIDE: Key = { arms: { raise: 85, plane: 74, roll: -10 } };

export const pullApart = (station = STANDING): Motion =>
  openArms(station, HAND_TO_HAND, [AHEAD, WIDE], [36, 14]);
export const DIAGONAL_PULL_APART: Motion = {
  ...openArms(
    STANDING,
    HAND_TO_HAND,
    [AHEAD, { armL: { raise: 124, plane: 66, roll: 10 }, armR: { raise: 48, plane: 66, roll: -25 } }],
    [34, 16],
  ),
  alternate: true,
  seconds: 5,
};
export const OVERHEAD_PULL_APART = openArms(
  STANDING,
  HAND_TO_HAND,
  [
    { arms: { raise: 152, plane: 35, roll: -10, turn: 30 } },
    { arms: { raise: 90, plane: 72, roll: 20, turn: 30 } },
  ],
  [148, 28],
);
export const BAND_REVERSE_FLY = openArms(
  STANDING,
  { kind: 'band', anchor: [0, 138, 125] },
  [
    { arms: { raise: 85, plane: 0, roll: -70, turn: -70 } },
    { arms: { raise: 86, plane: 86, roll: 0, elbow: 16, turn: -70 } },
  ],
  [135, 16],
);

export function rearDeltRow(load: 'dumbbells' | 'barbell' | 'smith'): Motion {
  const barZ = 19;
  const props: Record<typeof load, Prop> = {
    dumbbells: DUMBBELLS,
    barbell: { kind: 'barbell', plateRadius: 14 },
    smith: { kind: 'smith', z: barZ },
  };
  const [lowWidth, highWidth] = load === 'dumbbells' ? [22, 44] : [42, 42];
  return {
    base: merge(BENT_OVER, hinged(79, 48), {
      arms: { hand: 'fist', pole: [1, -0.1, -0.6], thumb: OVERHAND },
    }),
    keys: [
      { protract: 6, arms: { to: [lowWidth, 48, barZ] }, free: ['arms.to.1'], hold: { elbowL: 10 } },
      { protract: -12, arms: { to: [highWidth, 77, barZ] } },
    ],
    tempo: 'liftFirst',
    seconds: 2.6,
    props: [props[load]],
    view: [36, 22],
  };
}

export function facePull(stance: 'standing' | 'halfKneeling' | 'bentOver'): Motion {
  const key = {
    standing: STANDING.key,
    halfKneeling: HALF_KNEELING,
    bentOver: merge(STANDING.key, hinged(58, 44)),
  }[stance];
  const isBentOver = stance === 'bentOver';
  const anchor: Triple = stance === 'standing' ? [0, 172, 125] : [0, 140, 112];
  return {
    base: merge(key, { arms: { hand: 'fist', from: 'collar', turn: 20 } }),
    keys: [
      {
        protract: 6,
        arms: { to: isBentOver ? [19, -38, 40] : [10, 13, 55], pole: [1, -0.3, 0] },
        free: ['arms.to.2'],
        hold: { elbowL: 12 },
      },
      { protract: -12, arms: { to: [37, 26, isBentOver ? 6 : -3], pole: [1, -0.3, -0.3], turn: 0 } },
    ],
    tempo: 'liftFirst',
    seconds: 2.8,
    props: [isBentOver ? DUMBBELLS : { kind: 'band', anchor }],
    view: isBentOver ? [48, 22] : [138, 12],
  };
}

const ELBOWS_TUCKED: Key = { arms: { hand: 'fist', raise: 9, plane: 55, elbow: 86, turn: 0 } };

function rotation(base: Key, [from, to]: number[], props: Prop[], view: Motion['view']): Motion {
  return {
    base,
    keys: [{ arms: { roll: from } }, { arms: { roll: to } }],
    tempo: 'liftFirst',
    seconds: 2.8,
    props,
    view,
  };
}

/** The forearms swing in front of the body, and the cuff shows on top of the shoulder. */
const FRONT_ABOVE: Motion['view'] = [4, 26];
const UPRIGHT_TUCKED = merge(STANDING.key, ELBOWS_TUCKED);
const PALMS_UP = merge(UPRIGHT_TUCKED, { arms: { turn: -80 } });
const HANGING_ARM: Partial<Arm> = { raise: 7, plane: 110 };
export const BAND_EXTERNAL_ROTATION = oneArm(
  rotation(UPRIGHT_TUCKED, [-48, 52], [{ kind: 'band', anchor: [-85, 114, 30] }], FRONT_ABOVE),
  HANGING_ARM,
);
export const BAND_INTERNAL_ROTATION = oneArm(
  rotation(UPRIGHT_TUCKED, [45, -52], [{ kind: 'band', anchor: [115, 114, 8] }], [8, 20]),
  HANGING_ARM,
);
export const TWO_ARM_EXTERNAL_ROTATION = rotation(PALMS_UP, [-10, 58], [HAND_TO_HAND], FRONT_ABOVE);
export const OPEN_HAND_EXTERNAL_ROTATION = rotation(
  merge(PALMS_UP, { arms: { hand: 'open' } }),
  [-4, 65],
  [],
  FRONT_ABOVE,
);

const KNEES_BENT: Key = { legR: { hip: 35, knee: 65 }, legL: { hip: 35, knee: 65, hipOut: -6 } };
export const SIDE_LYING_EXTERNAL_ROTATION = oneArm(
  rotation(merge(SIDE_LYING, KNEES_BENT, ELBOWS_TUCKED), [-40, 62], [DUMBBELLS], [-38, 26]),
  SIDE_LYING.armR,
);

export function raisedRotation(load?: Prop): Motion {
  const base = merge(STANDING.key, {
    arms: { hand: load ? 'fist' : 'open', raise: 87, plane: 84, elbow: 90, turn: 0 },
  });
  return rotation(base, [-4, 86], load ? [load] : [], load?.kind === 'band' ? [112, 10] : [48, 12]);
}
