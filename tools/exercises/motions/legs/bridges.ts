import { ARMS_CROSSED, type Key, merge, type Motion, OVERHAND, type Prop, SUPINE } from '../../poses';
import { type Rig, withBase } from './shared';

const onLap = (width: number, height: number): Key => ({
  arms: {
    hand: 'fist',
    from: 'lap',
    to: [width, 8, height],
    thumb: OVERHAND,
    pole: [1, 0, -0.6],
    handAxes: 'chest',
  },
});
const steadying = (width: number, height: number): Key =>
  merge(onLap(width, height), { arms: { hand: 'relaxed', turn: 30 } });

const HIP_LOADS = {
  none: { key: {}, props: [] },
  barbell: { key: onLap(32, 5), props: [{ kind: 'barbell' }] },
  smith: { key: onLap(32, 5.5), props: [{ kind: 'smith', z: 2 }] },
  dumbbell: { key: steadying(15, 9), props: [{ kind: 'oneDumbbell', grip: 'ends' }] },
  kettlebell: {
    key: { arms: { hand: 'fist', from: 'lap', to: [9.5, 21, 13], turn: 10, pole: [1, 0, -0.6] } },
    props: [{ kind: 'oneKettlebell', grip: 'horns', heading: 'spine' }],
  },
} satisfies Record<string, Rig>;

/** Once the thighs are out of the way, the load settles from the waist onto the hips. */
function overHips(key: Key): Key {
  const arms = merge(key).armL;
  return arms?.to ? { arms: { to: [arms.to[0], arms.to[1] - 6, arms.to[2] - 0.5] } } : {};
}

/** The shoulders and head stay where they lie while the hips rise. */
const ON_SHOULDERS = merge(SUPINE, {
  free: ['y', 'z', 'neck'],
  hold: { 'upperBack.y': 0.5, 'upperBack.z': -45, 'skull.y': 10.5 },
  legs: { at: [14, 0, 47], heel: 0 },
  arms: { to: [30, 0, 6] },
});
const lifted = (pitch: number): Key => ({ pitch, y: 35, curl: 8, neck: 40 });
const HIPS_UP = lifted(-121);
const FROM_SIDE: Motion['view'] = [82, 12];

export function gluteBridge(load: Exclude<keyof typeof HIP_LOADS, 'smith'> = 'none'): Motion {
  const { key, props } = HIP_LOADS[load];
  return {
    base: merge(ON_SHOULDERS, key),
    keys: [{}, merge(HIPS_UP, overHips(key))],
    seconds: 2.8,
    props,
    view: load === 'barbell' ? [48, 20] : load === 'dumbbell' ? [58, 26] : FROM_SIDE,
  };
}

export const oneLegBridge: Motion = {
  ...gluteBridge(),
  keys: [{ legR: { hip: 52, knee: 4 } }, merge(HIPS_UP, { legR: { hip: -4, knee: 4 } })],
  tint: 'L',
};

export const bridgeMarch: Motion = {
  base: merge(ON_SHOULDERS, HIPS_UP),
  keys: [{ legL: { at: [14, 0, 47] } }, { legL: { hip: 70, knee: 92 } }],
  alternate: true,
  tempo: 'even',
  seconds: 4.4,
  view: FROM_SIDE,
};

export const feetRaisedBridge: Motion = {
  base: merge(ON_SHOULDERS, { legs: { at: [12, 45, 74], heel: -55 } }),
  keys: [{}, lifted(-125)],
  seconds: 2.8,
  props: [{ kind: 'chair', at: [0, 76], turn: 180 }],
  view: [92, 12],
};

export const frogPump: Motion = {
  base: merge(ON_SHOULDERS, {
    legs: { ankle: [7, 7, 40], pole: [1, 0.75, 0], sole: [-0.8, -0.45, 0.4] },
    arms: { to: [36, 0, 2] },
  }),
  keys: [{}, lifted(-114)],
  seconds: 2.2,
  view: [44, 20],
};

const heelsAt = (z: number, heel: number, y = 0): Key['legs'] => ({ at: [11, y, z], heel });

/** Wherever the heels go, the hips stay on the line from the shoulders to the knees. */
const HIPS_IN_LINE = merge(ON_SHOULDERS, { free: ['pitch'], hold: { kneeSag: 0 } });

export const slidingLegCurl: Motion = {
  base: HIPS_IN_LINE,
  keys: [
    merge(lifted(-101), { legs: heelsAt(99, -62, 1) }),
    merge(lifted(-119), { legs: heelsAt(52, -22, 1) }),
  ],
  seconds: 3.4,
  slides: true,
  mat: false,
  props: [
    { kind: 'block', at: { at: 'heelL', towards: 'heelR', y: 0.6 }, size: [46, 1.2, 24], colour: 'cloth' },
  ],
  view: [80, 14],
};

export function hamstringWalkout(): Motion {
  const stops = [
    [48, 48],
    [66, 48],
    [66, 82],
    [96, 82],
    [96, 96],
  ];
  const place = ([left, right]: number[], raised?: 'L' | 'R'): Key => {
    const foot = (z: number, side: string) => heelsAt(z, -(z - 30) * 0.85, raised === side ? 6 : 0);
    return merge(lifted(-120 + ((left + right) / 2 - 48) * 0.35), {
      legL: foot(left, 'L'),
      legR: foot(right, 'R'),
    });
  };
  const keys = stops.flatMap((stop, index) => {
    const next = stops[index + 1];
    if (!next) return [place(stop)];
    return [
      place(stop),
      place(
        stop.map((z, side) => (z + next[side]) / 2),
        index % 2 ? 'R' : 'L',
      ),
    ];
  });
  return {
    base: HIPS_IN_LINE,
    keys,
    thereAndBack: true,
    tempo: 'even',
    dynamic: true,
    seconds: 5,
    view: FROM_SIDE,
  };
}

export const ballLegCurl: Motion = {
  base: HIPS_IN_LINE,
  keys: [
    merge(lifted(-116), { legs: heelsAt(91, -80, 44) }),
    // The upper back peels off the floor, which spares the neck.
    merge(lifted(-140), {
      y: 48,
      curl: 25,
      hold: { 'upperBack.y': 6 },
      legs: heelsAt(53, -28, 44),
    }),
  ],
  seconds: 3.4,
  mat: false,
  props: [
    {
      kind: 'stabilityBall',
      at: { at: 'heelL', towards: 'heelR', offset: [0, 0, 4], y: 23.5 },
      radius: 23.5,
    },
  ],
  view: [86, 10],
};

const BENCH: Prop[] = [{ kind: 'bench', at: [30, -50], turn: 90 }];
const SOFA: Prop[] = [
  { kind: 'block', at: [0, 22, -66], size: [110, 44, 60], colour: 'wall', bearsWeight: true },
  { kind: 'block', at: [0, 40, -104], size: [110, 80, 16], colour: 'wall' },
];

/** The back pivots on an edge 44 high at z -36. */
export function hipThrust(load: Exclude<keyof typeof HIP_LOADS, 'kettlebell'>): Motion {
  const { key, props } = HIP_LOADS[load];
  const place = (y: number, z: number): Key => ({
    hold: { 'upperBack.y': y, ...(load === 'smith' ? { 'gripL.z': 2 } : { 'upperBack.z': z }) },
  });
  // The thighs push the load up the pelvis as the hips sink.
  const inHipCrease: Key =
    load === 'none' ? {} : { arms: { to: load === 'dumbbell' ? [15, 18, 10] : [32, 15, 5.5] } };
  return {
    base: merge(load === 'none' ? ARMS_CROSSED : key, { legs: { at: [17, 0, 48], out: 8 } }),
    free: ['y', 'z'],
    keys: [
      merge({ y: 20, z: -8, pitch: -38, neck: 6 }, place(53, -42), inHipCrease),
      merge({ y: 38, z: -2, pitch: -64, neck: 18 }, place(48, -44.5)),
      merge({ y: 53, z: -2, pitch: -91, curl: 4, neck: 42 }, place(43.5, -45), overHips(key)),
    ],
    thereAndBack: true,
    seconds: 2.8,
    mat: false,
    props: [...props, ...(load === 'none' ? SOFA : BENCH)],
    view: load === 'barbell' || load === 'smith' ? [42, 14] : load === 'dumbbell' ? [60, 26] : [74, 10],
  };
}

export const oneLegHipThrust: Motion = {
  ...withBase(hipThrust('none'), { legL: { at: [11, 0, 48] }, legR: { hip: 104, knee: 90 } }),
  tint: 'L',
};
