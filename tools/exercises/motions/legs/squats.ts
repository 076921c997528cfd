import { type Key, merge, type Motion, STANCES } from '../../poses';
import { ARMS_DOWN, ARMS_FORWARD, type RigName, RIGS, withBase, withProps } from './shared';

type SquatOptions = { stance?: Key; lean?: number; knee?: number; top?: Key; bottom?: Key };
const BAR_RIGS: RigName[] = ['barbell', 'smith', 'smithFront', 'frontRack', 'overheadBar'];

/** A bar stays over mid-foot; without one, the body's own weight does. */
export function squat(
  rig: RigName,
  { stance = STANCES.shoulder, lean = 30, knee = 122, top = {}, bottom = {} }: SquatOptions = {},
): Motion {
  const isBar = BAR_RIGS.includes(rig);
  const isInFront = rig === 'frontRack' || rig === 'smithFront';
  return {
    base: merge(RIGS[rig].key, isInFront ? {} : { hold: isBar ? { 'gripL.z': 0 } : { 'com.z': -3 } }, stance),
    free: ['y', 'z'],
    keys: [
      merge({ pitch: isInFront ? 0 : isBar ? 5 : 1, hold: { kneeL: 6 } }, top),
      merge({ y: 50, z: -25, pitch: lean, neck: -lean / 2, hold: { kneeL: knee } }, bottom),
    ],
    seconds: 3,
    props: RIGS[rig].props,
    view: [isBar ? 40 : 48, 8],
  };
}

export const airSquat = (stance?: Key): Motion =>
  squat('loose', { stance, top: ARMS_DOWN, bottom: ARMS_FORWARD });

export const narrowSquat = airSquat({ legs: { at: [10, 0, 0], out: 3 } });
export const dumbbellSquat = squat('dumbbells', {
  stance: { legs: { at: [15, 0, 0], out: 6 } },
  lean: 34,
  knee: 114,
});
export const smithSquat = squat('smith', { stance: { legs: { at: [22, 0, 12], out: 18 } }, knee: 114 });
export const dumbbellFrontSquat = squat('shoulderDumbbells', { lean: 18, bottom: { arms: { raise: 60 } } });

export const lowBarSquat = withBase(
  squat('barbell', {
    stance: { legs: { at: [26, 0, 0], out: 22 } },
    lean: 50,
    knee: 108,
    top: { pitch: 14, neck: -8 },
  }),
  { arms: { to: [41, -5, -4], pole: [1, -1, 0] } },
);

export const overheadSquat = squat('overheadBar', {
  stance: merge(STANCES.shoulder, { arms: { raise: 145 } }),
  lean: 28,
  bottom: { bend: -10 },
});

export function boxSquat(rig: 'barbell' | 'smith'): Motion {
  const stance: Key = { legs: { at: [26, 0, rig === 'smith' ? 8 : 0], out: 18 } };
  const motion = squat(rig, { stance, lean: 38, knee: rig === 'smith' ? 104 : 109 });
  return withProps(motion, { kind: 'bench', at: [0, -54] });
}

export function squatToToes(): Motion {
  const motion = airSquat();
  const [standing, bottom] = motion.keys;
  const onToes = merge(standing, { y: 104, legs: { heel: 34 }, hold: { 'com.z': 6 } });
  return {
    ...motion,
    keys: [bottom, standing, onToes],
    thereAndBack: true,
    times: [0, 0.66, 1],
    tempo: 'even',
    seconds: 3.8,
  };
}

export const heelsRaisedSquat = withProps(
  squat('goblet', {
    stance: { legs: { at: [14, 0, 0], out: 8, heel: 17 }, hold: { 'com.z': 1 } },
    lean: 16,
    knee: 132,
  }),
  { kind: 'box', size: [56, 5, 10], at: [0, -12] },
);

export const smithHackSquat: Motion = {
  ...squat('smith', {
    stance: { legs: { at: [16, 0, 44], out: 8 } },
    lean: 4,
    knee: 94,
    top: { pitch: -4 },
    bottom: { z: 4 },
  }),
  view: [55, 8],
};

const HANGING_HANDS = {
  dumbbell: {
    key: { arms: { hand: 'fist', turn: 20 } },
    props: [{ kind: 'oneDumbbell', grip: 'cupped' }],
  },
  kettlebell: {
    key: { arms: { hand: 'fist', thumb: [-1, 0, 0] } },
    props: [{ kind: 'oneKettlebell', heading: [0, -1, 0] }],
  },
} satisfies Record<string, { key: Key; props: Motion['props'] }>;

export function sumoSquat(rig: 'none' | 'smith' | keyof typeof HANGING_HANDS): Motion {
  const options = {
    stance: { legs: { at: [40, 0, rig === 'smith' ? 7 : 0], out: 38, kneeOut: 6 } } satisfies Key,
    lean: 22,
    knee: 102,
  };
  if (rig === 'none' || rig === 'smith') return { ...squat(rig, options), view: [22, 8] };
  const { key, props } = HANGING_HANDS[rig];
  const hanging: Key = {
    protract: 6,
    free: ['arms.to.1'],
    hold: { elbowL: 10 },
    arms: { from: 'shoulder', to: [-15, -58, 18], pole: [1, 0, -0.5] },
  };
  const motion = squat('loose', { ...options, top: { pitch: 5 }, bottom: { arms: { to: [-15, -60, 4] } } });
  return { ...withBase(motion, merge(key, hanging)), props, view: [22, 8] };
}

export function chairSquat(rig: 'loose' | 'goblet'): Motion {
  const arms = rig === 'loose' ? { top: ARMS_DOWN, bottom: ARMS_FORWARD } : {};
  const motion = squat(rig, {
    stance: { legs: { at: [19, 0, 0], out: 12 } },
    lean: 34,
    knee: rig === 'goblet' ? 111 : 109,
    ...arms,
  });
  return { ...withProps(motion, { kind: 'chair', at: [0, -42] }), view: [62, 8] };
}

export function sitToStand(hands: 'crossed' | 'onThighs'): Motion {
  const onThighs: Key = {
    arms: { hand: 'open', from: 'thigh', to: [2, 11, 2], turn: 80, pole: [0.7, 0, -1] },
  };
  const pushes = hands === 'onThighs';
  return {
    base: merge(pushes ? onThighs : RIGS.crossed.key, { legs: { at: [15, 0, 46], out: 6 } }),
    keys: [
      { y: 53.5, z: 9 },
      { y: 54.5, z: 10, pitch: 38, neck: -14 },
      merge({ y: 72, z: 21, pitch: 40, neck: -16 }, pushes ? { arms: { to: [2, 9, 9] } } : {}),
      merge({ y: 96.6, z: 42, pitch: 1 }, pushes ? { arms: { to: [4, 7, 11] } } : {}),
    ],
    thereAndBack: true,
    times: [0, 0.28, 0.6, 1],
    tempo: 'even',
    seconds: 4.2,
    peak: 2,
    props: [{ kind: 'chair' }],
    view: [66, 8],
  };
}

export const miniSquat: Motion = {
  base: RIGS.behindChair.key,
  free: ['y'],
  keys: [{ hold: { kneeL: 6 } }, { z: -18, pitch: 22, neck: -10, hold: { kneeL: 54 } }],
  seconds: 3,
  props: RIGS.behindChair.props,
  view: [78, 8],
};

/** The wall's face is at z 0. */
export const AGAINST_WALL: Key = { z: 11, pitch: -1, arms: { raise: 10, plane: 60 } };

export const wallMiniSquat: Motion = {
  base: merge(AGAINST_WALL, { legs: { at: [14, 0, 42] } }),
  free: ['y'],
  keys: [{ hold: { kneeL: 8 } }, { hold: { kneeL: 55 } }],
  seconds: 3.2,
  props: [{ kind: 'wall', z: 0 }],
  view: [62, 8],
};

export function wallSit(variation: 'plain' | 'oneLeg' | 'goblet'): Motion {
  const extra: Record<typeof variation, Key> = {
    plain: {},
    oneLeg: { legL: { hip: 88, knee: 4, point: 0 } },
    goblet: RIGS.goblet.key,
  };
  return {
    base: merge(AGAINST_WALL, { y: 54, legs: { at: [14, 0, 62] } }, extra[variation]),
    keys: [{}],
    tempo: 'hold',
    seconds: 3,
    props: [{ kind: 'wall', z: 0 }, ...(variation === 'goblet' ? RIGS.goblet.props : [])],
    view: [58, 10],
  };
}

function oneLegSquat(top: Key, bottom: Key): Motion {
  return {
    base: merge(ARMS_FORWARD, {
      x: 8,
      legL: { at: [10, 0, 0] },
      legR: { axes: 'world' },
      hold: { 'com.z': -1 },
    }),
    free: ['y', 'z'],
    keys: [merge({ hold: { kneeL: 8 } }, top), merge({ y: 50, z: -25 }, bottom)],
    seconds: 3.4,
    tint: 'L',
    view: [68, 8],
  };
}

const LEG_AHEAD: Key = { legR: { hip: 32, knee: 4 } };
export const pistolSquat = oneLegSquat(LEG_AHEAD, {
  pitch: 8,
  bend: 34,
  neck: -24,
  legR: { hip: 92, knee: 4 },
  hold: { kneeL: 138 },
});
export const oneLegChairSquat = withProps(
  oneLegSquat(LEG_AHEAD, { pitch: 34, bend: 6, neck: -18, legR: { hip: 66, knee: 4 }, hold: { kneeL: 104 } }),
  { kind: 'chair', at: [4, -44] },
);
export const skaterSquat = oneLegSquat(
  { pitch: 4, legR: { hip: 0, knee: 75, point: 30 } },
  { pitch: 52, neck: -24, legR: { hip: -10, knee: 104, point: 30 }, hold: { kneeL: 108 } },
);

export const sissySquat: Motion = {
  base: {
    legs: { at: [12, 0, 0], out: 2 },
    armL: { axes: 'world', raise: 55, plane: 5 },
    armR: { hand: 'flat', to: [58, 126, 4], palm: [1, 0, 0], fingers: [0, 1, 0], pole: [0.2, -1, -0.5] },
    free: ['y', 'z'],
  },
  keys: [
    { y: 99, legs: { heel: 12 }, hold: { kneeL: 8, 'com.z': 5 } },
    { y: 70, z: 22, pitch: -34, neck: 24, legs: { heel: 52 }, hold: { kneeL: 104, hipL: 2 } },
  ],
  seconds: 3.2,
  props: [{ kind: 'wall', x: -58 }],
  view: [72, 8],
};
