// Raises, upright rows and halos.
import { type Arm, type Key, merge, mirror, type Motion, OVERHAND, type Prop, type Triple } from '../poses';
import { arcKeys, BAND_UNDER_FEET, DUMBBELLS, LIGHT_BARBELL, STANDING, type Station } from './armWork';
import { oneArm } from './oneArm';
import { sine, cosine } from '../../demos/math';

function raise(
  station: Station,
  load: Prop | undefined,
  [low, high]: Partial<Arm>[],
  view: Motion['view'],
): Motion {
  return {
    base: merge(station.key, { arms: { hand: load ? 'fist' : 'open', elbow: 12, turn: 0 } }),
    keys: [{ arms: low }, { arms: high }],
    seconds: 2.8,
    props: load ? [...station.props, load] : station.props,
    view,
  };
}

export function lateralRaise(load?: Prop, station = STANDING): Motion {
  return raise(
    station,
    load,
    [
      { raise: station === STANDING && load?.kind !== 'kettlebell' ? 13 : 17, plane: 85 },
      { raise: 88, plane: 80, turn: 5 },
    ],
    [18, 6],
  );
}

export const BENT_ARM_LATERAL_RAISE = raise(
  STANDING,
  DUMBBELLS,
  [
    { raise: 12, plane: 88, elbow: 90 },
    { raise: 87, plane: 88, elbow: 90 },
  ],
  [34, 12],
);

const POST_X = -42;
export const LEANING_LATERAL_RAISE = oneArm(
  raise(
    {
      key: {
        roll: 15,
        x: 4,
        y: 93.5,
        legL: { at: [-10, 0, 0] },
        legR: { at: [27, 0, 0] },
        free: ['y'],
        hold: { kneeR: 6 },
      },
      props: [{ kind: 'wall', x: POST_X, width: 6, centre: -2 }],
    },
    DUMBBELLS,
    [
      { axes: 'world', raise: 3, plane: 85 },
      { axes: 'world', raise: 88, plane: 80 },
    ],
    [14, 6],
  ),
  { hand: 'fist', to: [-POST_X, 132, 1], thumb: [0, 1, 0], pole: [0, -1, -0.5] },
);

export function scaption(load?: Prop): Motion {
  return raise(
    STANDING,
    load,
    [
      { raise: 15, plane: 60, roll: 25, elbow: 6 },
      { raise: 88, plane: 48, roll: 45, elbow: 6 },
    ],
    [14, 22],
  );
}

export function frontRaise(load?: Prop, palms: 'down' | 'in' = 'down', station = STANDING): Motion {
  const isDown = palms === 'down';
  const low = isDown ? { raise: 14, plane: 5, turn: 85 } : { raise: 15, plane: 80 };
  return raise(station, load, [low, { raise: 86, plane: 3, elbow: 8, turn: isDown ? 85 : 0 }], [52, 6]);
}

const TWO_HAND_LOADS = {
  barbell: { prop: LIGHT_BARBELL, width: 24, from: 15, hand: { thumb: OVERHAND } },
  plate: { prop: { kind: 'plate', heading: 'knuckles' }, width: 16, from: 29, hand: { turn: -35 } },
  kettlebell: {
    prop: { kind: 'oneKettlebell', heading: [0, -1, 0] },
    width: 4.8,
    from: 23,
    hand: { thumb: OVERHAND },
  },
} satisfies Record<string, { prop: Prop; width: number; from: number; hand: Partial<Arm> }>;

export function twoHandFrontRaise(load: keyof typeof TWO_HAND_LOADS): Motion {
  const { prop, width, from, hand } = TWO_HAND_LOADS[load];
  const reach = Math.sqrt(63.3 ** 2 - (21 - width) ** 2);
  return {
    base: merge(STANDING.key, {
      free: ['arms.to.0'],
      hold: { 'gripL.x': width },
      arms: { hand: 'fist', from: 'shoulder', ...hand },
    }),
    ...arcKeys(from, 90, angle => ({
      z: -4 - angle / 30,
      y: 96.7,
      arms: {
        to: [width - 21, -reach * cosine(angle), reach * sine(angle)],
        pole: [0.8, -sine(angle), -cosine(angle)],
      },
    })),
    seconds: 2.8,
    props: [prop],
    view: [load === 'barbell' ? 40 : 52, 6],
  };
}

export const T_ARM_HOLD: Motion = {
  base: merge(STANDING.key, { arms: { hand: 'open', raise: 89, plane: 86, elbow: 3, turn: 0 } }),
  keys: [{}],
  tempo: 'hold',
  seconds: 3,
  view: [16, 6],
};

/** The right side is to a wall at `wallX`, and the back of that hand presses into it. */
function pressIntoWall(wallX: number, arms: Partial<Arm>[], view: Motion['view']): Motion {
  return {
    base: merge(STANDING.key, { armR: { hand: 'fist', turn: 0 } }),
    // The way to the wall shows which way the hand presses.
    keys: arms.map(armR => ({ armR })),
    tempo: 'hold',
    seconds: 4.5,
    closeUp: 'upper',
    props: [{ kind: 'wall', x: wallX, width: 80, centre: 15 }],
    tint: 'R',
    view,
  };
}

export const WALL_LATERAL_PRESS = pressIntoWall(
  -57,
  [9, 34].map(raise => ({ raise, plane: 90, elbow: 4 })),
  [6, 6],
);
export const WALL_EXTERNAL_ROTATION = pressIntoWall(
  -46,
  [-20, 33].map(roll => ({ raise: 8, elbow: 88, roll })),
  [8, 28],
);

const ROW_LOADS = {
  barbell: { prop: { kind: 'barbell', plateRadius: 16 }, widths: [30, 30], hand: { thumb: [-1, 0.2, 0] } },
  smith: { prop: { kind: 'smith', z: 16 }, widths: [30, 30], hand: { thumb: [-1, 0.2, 0] } },
  dumbbells: { prop: DUMBBELLS, widths: [19, 25], hand: { thumb: [-1, 0.28, 0] } },
  band: { prop: BAND_UNDER_FEET, widths: [17, 19], hand: { turn: 25 } },
  kettlebell: {
    prop: { kind: 'oneKettlebell', heading: [0, -1, 0] },
    widths: [5, 5],
    hand: { turn: 45, wristSide: -15 },
  },
} satisfies Record<string, { prop: Prop; widths: number[]; hand: Partial<Arm> }>;

export function uprightRow(load: keyof typeof ROW_LOADS): Motion {
  const { prop, widths, hand } = ROW_LOADS[load];
  const [lowZ, highZ] = {
    barbell: [11, 17],
    smith: [16, 16],
    dumbbells: [15, 20],
    band: [13, 19],
    kettlebell: [21, 22],
  }[load];
  // The wider the grip, the sooner the elbows reach shoulder height.
  const topY = 132 - widths[1] * 0.45;
  return {
    base: merge(STANDING.key, { arms: { hand: 'fist', pole: [1, 0.5, -0.2], ...hand } }),
    keys: [
      { arms: { to: [widths[0], load === 'kettlebell' ? 87 : 82.5, lowZ], pole: [1, 0, -0.6] } },
      { arms: { to: [widths[1], topY, highZ] } },
    ],
    tempo: 'liftFirst',
    seconds: 2.6,
    props: [prop],
    view: [28, 6],
  };
}

export function halo(load: 'kettlebell' | 'dumbbell'): Motion {
  const half = load === 'kettlebell' ? 9.5 : 12.5;
  const hands = ([x, y, z]: Triple, tilt: number, pole: Triple, farPole = pole): Key => ({
    armL: { to: [x + half * cosine(tilt), y - half * sine(tilt), z], pole },
    armR: { to: [half * cosine(tilt) - x, y + half * sine(tilt), z], pole: farPole },
  });
  const byTheEar = hands([21, 7, 0], 50, [0.6, -0.7, 0.8], [0.3, 0.6, 1]);
  const byTheTemple = hands([16, -2, 20], 28, [0.5, -1, 0.3], [0.5, -0.3, 1]);
  const behindTheEar = hands([14, 5, -16], 28, [0.7, 0, 1], [0.5, 1, 0.7]);
  const side = [byTheTemple, byTheEar, behindTheEar];
  return {
    base: merge(STANDING.key, {
      free: ['armL.to.0', 'armL.to.1'],
      hold: { 'gripL~gripR': 2 * half },
      arms: { hand: load === 'kettlebell' ? 'fist' : 'relaxed', from: 'skull', turn: 0 },
    }),
    keys: [
      hands([0, -13, 28], 0, [0.4, -1, 0.2]),
      ...side,
      hands([0, 0, -21], 0, [0.6, 0.6, 1]),
      ...side.map(mirror).reverse(),
    ],
    peak: 2,
    seconds: 3.6,
    props: [
      load === 'kettlebell'
        ? { kind: 'oneKettlebell', grip: 'horns', heading: 'knuckles' }
        : { kind: 'oneDumbbell', grip: 'ends' },
    ],
    view: [32, 8],
  };
}
