// Pull-ups, hangs, pulldowns and pullovers.
import {
  HALF_KNEELING,
  HANDS_ON_HIPS,
  hanging,
  hinged,
  type Key,
  KNEELING,
  merge,
  type Motion,
  ON_CHAIR,
  OVERHAND,
  type Prop,
  PULL_UP_BAR_HEIGHT,
  SUPINE_KNEES_BENT,
  type Triple,
  UNDERHAND,
} from '../poses';
import { BELL_BY_HORNS, type Grip, GRIPS, TOWEL_BETWEEN_HANDS } from './armLoads';
import { leftArmOnly } from './oneArm';

const BAR: Prop = { kind: 'pullUpBar' };
const BAR_GRIPS = {
  overhand: hanging(31),
  wide: hanging(45),
  underhand: merge(hanging(21, UNDERHAND), { arms: { pole: [0.2, -0.5, 1] } }),
  neutral: merge(hanging(23, [0, 0, -1]), { arms: { pole: [0.3, -0.5, 1] } }),
} satisfies Record<string, Key>;
type BarGrip = keyof typeof BAR_GRIPS;
const BAR_VIEWS: Record<BarGrip, Motion['view']> = {
  overhand: [148, 6],
  wide: [154, 6],
  underhand: [34, 6],
  neutral: [148, 20],
};

const STRETCHED: Key = { z: -3 };
const CHIN_OVER_BAR: Key = {
  y: 170,
  z: -8,
  pitch: -12,
  bend: -8,
  protract: -10,
  hold: { elbowL: undefined, 'chin.y': PULL_UP_BAR_HEIGHT + 5 },
};

export function pullUp(grip: BarGrip, legs: Key['legs'] = {}, props: Prop[] = []): Motion {
  return {
    base: merge(BAR_GRIPS[grip], { legs }),
    keys: [
      STRETCHED,
      grip === 'underhand' || grip === 'neutral' ? { ...CHIN_OVER_BAR, z: -13 } : CHIN_OVER_BAR,
    ],
    seconds: 3,
    props: [grip === 'neutral' ? { kind: 'pullUpBar', neutralGripsAt: 23 } : BAR, ...props],
    view: BAR_VIEWS[grip],
  };
}

export const assistedPullUp = (grip: BarGrip): Motion => ({
  ...pullUp(grip, { hip: 14, knee: 4, point: 0, hipOut: -4 }, [
    {
      kind: 'band',
      through: [
        [2, PULL_UP_BAR_HEIGHT, 2],
        { at: 'sternum', offset: [5, 0, 4] },
        { at: 'archL', offset: [6, 0, 0] },
        { at: 'archR', offset: [-6, 0, 0] },
        { at: 'sternum', offset: [-5, 0, 4] },
        [-2, PULL_UP_BAR_HEIGHT, 2],
      ],
    },
  ]),
  view: [42, 6],
});
export const weightedPullUp = (): Motion => ({
  ...pullUp('overhand', { hip: 12, knee: 14, point: -5, hipOut: -3 }, [
    {
      kind: 'oneDumbbell',
      heading: [0, -1, 0],
      grip: 'handle',
      on: { at: 'archL', offset: [0, 1, 3], x: 0 },
    },
  ]),
  view: [36, 6],
});
export const lSitPullUp = (): Motion => ({
  ...pullUp('overhand', { hip: 90, knee: 3, axes: 'world' }),
  view: [52, 6],
});

export function negativePullUp(): Motion {
  const stepHeight = 40;
  const onStep: Key = {
    y: 128,
    z: -14,
    legs: { ankle: [11, stepHeight + 7.4, -14], sole: [0, -1, 0] },
    hold: { elbowL: undefined },
  };
  const kneesBent = (y: number): Key['legs'] => ({ ankle: [9, y, -46], sole: [0, -0.5, -1] });
  return {
    base: BAR_GRIPS.overhand,
    keys: [
      merge(CHIN_OVER_BAR, { legs: kneesBent(112) }),
      merge(STRETCHED, { legs: kneesBent(66) }),
      onStep,
      { ...onStep, y: 121 },
    ],
    times: [0, 0.64, 0.78, 0.86],
    peak: 1,
    seconds: 5.6,
    dynamic: true,
    props: [BAR, { kind: 'box', size: [50, stepHeight, 36], at: [0, -8] }],
    view: [138, 6],
  };
}

export const deadHang = (): Motion => ({
  base: BAR_GRIPS.overhand,
  keys: [{ ...STRETCHED, shrug: 6 }],
  tempo: 'hold',
  seconds: 3,
  props: [BAR],
  view: [148, 6],
});
export const flexedArmHang = (): Motion => ({
  ...pullUp('underhand'),
  keys: [{ ...CHIN_OVER_BAR, z: -13 }],
  tempo: 'hold',
});
export const scapularPullUp = (): Motion => ({
  ...pullUp('overhand'),
  keys: [
    { ...STRETCHED, shrug: 12 },
    { ...STRETCHED, shrug: -24, protract: -10, pitch: -8, bend: -6 },
  ],
  seconds: 2.6,
  view: [164, 6],
  closeUp: 'upper',
});

const PULLDOWN = { seconds: 2.8, tempo: 'liftFirst' } satisfies Partial<Motion>;

function anchoredPulldown(
  body: Key,
  grip: Grip,
  furniture: Prop[] = [],
  anchor: Triple = [0, 205, 52],
): Motion {
  const isWide = grip === 'overhand';
  return {
    ...PULLDOWN,
    base: {
      ...body,
      arms: { ...GRIPS[grip], from: 'shoulder', pole: isWide ? [1, -0.8, 0.1] : [0.2, -1, 0.3] },
    },
    keys: [
      { shrug: 4, arms: { to: [isWide ? 9 : 2, 56, 27] } },
      { protract: -12, arms: { to: isWide ? [20, 6, 16] : [4, -3, 24] } },
    ],
    props: [{ kind: 'band', anchor }, ...furniture],
    view: [isWide ? 138 : 118, 8],
  };
}

export const kneelingPulldown = (grip: Grip): Motion => anchoredPulldown(KNEELING, grip);
export const seatedPulldown = (): Motion =>
  anchoredPulldown(ON_CHAIR, 'overhand', [{ kind: 'chair' }], [0, 205, 72]);
export const oneArmPulldown = (): Motion =>
  leftArmOnly(
    anchoredPulldown(
      { ...HALF_KNEELING, legL: HALF_KNEELING.legR, legR: HALF_KNEELING.legL },
      'neutral',
      [],
      [14, 205, 54],
    ),
    HANDS_ON_HIPS.arms,
  );

export function standingPulldown(load: 'band' | 'towel'): Motion {
  const [topX, bottomX] = load === 'band' ? [29, 50] : [41, 41];
  return {
    ...PULLDOWN,
    base: { arms: { hand: 'fist', thumb: OVERHAND, pole: [1, -0.9, 0] } },
    keys: [
      { arms: { to: [topX, 202, 14] }, free: ['arms.to.1'], hold: { elbowL: 14 } },
      { protract: -12, arms: { to: [bottomX, 146, 17] } },
    ],
    props: [load === 'band' ? { kind: 'band', through: ['gripL', 'gripR'] } : TOWEL_BETWEEN_HANDS],
    view: [38, 4],
  };
}

export function straightArmPulldown(): Motion {
  return {
    ...PULLDOWN,
    base: { ...hinged(26, 24), arms: { hand: 'fist', axes: 'world', plane: 4, elbow: 10, turn: 70 } },
    keys: [{ arms: { raise: 116 } }, { protract: -8, arms: { raise: -10, plane: -40 } }],
    props: [{ kind: 'band', anchor: [0, 200, 125] }],
    view: [108, 8],
  };
}

export function latPullover(load: 'dumbbell' | 'kettlebell'): Motion {
  const isDumbbell = load === 'dumbbell';
  const hands = (y: number, z: number): Key => ({ arms: { to: [isDumbbell ? 5 : 9.5, y, z] } });
  return {
    base: merge(SUPINE_KNEES_BENT, { arms: { ...GRIPS.neutral, pole: [1, -0.3, 0.4] } }),
    keys: [hands(71, -44), hands(58, -88), hands(24, -107)],
    thereAndBack: true,
    seconds: 3.4,
    props: [isDumbbell ? { kind: 'oneDumbbell', grip: 'cupped' } : BELL_BY_HORNS],
    view: isDumbbell ? [76, 20] : [124, 20],
  };
}

export function bandLatPullover(): Motion {
  return {
    ...PULLDOWN,
    base: merge(SUPINE_KNEES_BENT, { arms: { hand: 'fist', raise: 160, plane: 4, elbow: 10, turn: 70 } }),
    keys: [{}, { arms: { raise: 38 } }],
    props: [{ kind: 'band', anchor: [0, 42, -160] }],
    view: [78, 18],
  };
}
