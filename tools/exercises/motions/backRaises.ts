// Back extensions and shoulder-blade work.
import {
  BENCH_TOP,
  chestOnBench,
  hinged,
  type Key,
  merge,
  type Motion,
  ON_CHAIR,
  PRONE,
  SUPINE_KNEES_BENT,
} from '../poses';

const RAISE = { seconds: 2.8, tempo: 'liftFirst' } satisfies Partial<Motion>;
const FACE_DOWN = merge(PRONE, { neck: -6, free: ['y'], hold: { 'lap.y': 1 } });
/** Lying face down, world angles are the plain ones: 90 is level, and the plane turns from the head to the feet. */
const REACHING: Key['arms'] = { hand: 'open', axes: 'world', raise: 80, plane: 12, elbow: 4, turn: 75 };
const ARM_UP: Key['arms'] = { raise: 104 };
const LEG_UP: Key['legs'] = { hip: -15 };
const CHEST_UP: Key = { bend: -26, neck: 2 };
const FLYING: Key = { ...CHEST_UP, arms: ARM_UP, legs: LEG_UP };

export const superman = (): Motion => ({
  ...RAISE,
  base: merge(FACE_DOWN, { arms: REACHING }),
  keys: [{}, FLYING],
  view: [84, 20],
});
export const supermanHold = (): Motion => ({ ...superman(), keys: [FLYING], tempo: 'hold', seconds: 3 });
export const alternatingSuperman = (): Motion => ({
  ...superman(),
  keys: [{}, { bend: -10, armL: { raise: 112 }, legR: { hip: -17 } }],
  alternate: true,
  seconds: 4.4,
  view: [92, 16],
});
export const supermanPulldown = (): Motion => ({
  ...RAISE,
  base: merge(FACE_DOWN, CHEST_UP, {
    legs: LEG_UP,
    arms: { hand: 'fist', raise: 160, plane: 92, roll: 90, turn: 0 },
  }),
  keys: [{ arms: { elbow: 12 } }, { protract: -14, arms: { raise: 45, plane: 104, elbow: 122 } }],
  view: [66, 34],
});
export const proneBackExtension = (): Motion => ({
  ...RAISE,
  base: merge(FACE_DOWN, {
    arms: { hand: 'open', from: 'skull', to: [15, -3, -1], pole: [1, -0.2, -0.25], turn: 0 },
  }),
  keys: [{ bend: -4 }, { bend: -32, neck: 2 }],
  view: [80, 20],
});
export const proneCobra = (): Motion => ({
  base: merge(FACE_DOWN, { arms: { raise: 22, plane: 84, roll: 70, turn: -15 } }),
  keys: [{ ...CHEST_UP, protract: -14, arms: { raise: 30, plane: 135, turn: -50 } }],
  tempo: 'hold',
  seconds: 3,
  view: [76, 22],
});

export const reverseHyperextension = (): Motion => ({
  ...RAISE,
  base: {
    pitch: 86,
    y: BENCH_TOP + 13.5,
    z: -4,
    neck: -14,
    arms: { hand: 'fist', to: [17, BENCH_TOP - 4, 72], turn: 0, pole: [1, -1, 0.6] },
    legs: { point: 30, hipOut: -2 },
  },
  keys: [{ legs: { hip: 62, knee: 72 } }, { legs: { hip: -6, knee: 4 } }],
  props: [{ kind: 'bench', at: [0, 36], turn: 180 }],
  view: [100, 16],
});

const LETTERS = {
  Y: [{ raise: 80, plane: 38, turn: -25 }, { raise: 103 }],
  T: [{ raise: 80, plane: 90, roll: 45, turn: -40 }, { raise: 108 }],
  W: [
    { axes: 'chest', raise: 52, plane: 78, roll: 85, elbow: 112, turn: 0 },
    { plane: 110, roll: 104 },
  ],
} satisfies Record<string, Key['arms'][]>;

export function proneRaise(letter: keyof typeof LETTERS): Motion {
  const [down, up] = LETTERS[letter];
  return {
    ...RAISE,
    base: merge(
      FACE_DOWN,
      { bend: -5, arms: { hand: letter === 'W' ? 'open' : 'fist', axes: 'world', raise: 80, elbow: 4 } },
      { arms: down },
    ),
    keys: [{ protract: 4 }, { protract: -14, arms: up }],
    view: [42, 34],
  };
}

function yRaise(body: Key, [from, to]: number[], props: Motion['props'] = []): Motion {
  return {
    ...RAISE,
    base: merge(body, { arms: { hand: 'fist', axes: 'world', plane: 34, elbow: 6, turn: -10 } }),
    keys: [
      { protract: 4, arms: { raise: from } },
      { protract: -10, arms: { raise: to } },
    ],
    props,
    view: [132, 22],
  };
}
export const bentOverYRaise = (): Motion => yRaise(hinged(60, 44), [8, 118]);
export const inclineYRaise = (): Motion =>
  yRaise(chestOnBench(35), [12, 122], [{ kind: 'bench', angle: 35, turn: 180 }, { kind: 'dumbbell' }]);
export const bandYRaise = (): Motion => ({
  ...yRaise({ y: 95.5 }, [55, 152], [{ kind: 'band', anchor: [0, 100, 125] }]),
  view: [140, 8],
});

const ANGEL_KEYS: Key[] = [
  { protract: -14, arms: { raise: 58, plane: 104, elbow: 112 } },
  { protract: -10, arms: { raise: 140, plane: 106, elbow: 30 } },
];
const ANGEL_ARMS: Key['arms'] = { hand: 'open', raise: 58, roll: 92, turn: 0 };
const ANGEL = { keys: ANGEL_KEYS, seconds: 3.6, tempo: 'even' } satisfies Partial<Motion>;

export const wallAngel = (): Motion => ({
  ...ANGEL,
  base: {
    y: 94,
    z: -14,
    legs: { at: [14, 0, 4] },
    arms: ANGEL_ARMS,
    free: ['z', 'arms.plane', 'arms.roll'],
    hold: { 'upperBack.z': -25, 'elbowL.z': -19.5, 'wristL.z': -20.5 },
  },
  props: [{ kind: 'wall', z: -25, width: 150, height: 232 }],
  view: [28, 12],
  closeUp: 'upper',
});
export const floorAngel = (): Motion => ({
  ...ANGEL,
  base: merge(SUPINE_KNEES_BENT, {
    arms: ANGEL_ARMS,
    free: ['arms.plane', 'arms.roll'],
    hold: { 'elbowL.y': 5, 'wristL.y': 4.5 },
  }),
  view: [138, 42],
});
export const reverseSnowAngel = (): Motion => ({
  ...ANGEL,
  base: merge(FACE_DOWN, {
    bend: -12,
    protract: -8,
    arms: { raise: 18, plane: 96, elbow: 4, roll: 85, turn: 0 },
  }),
  keys: [{}, { arms: { raise: 160 } }],
  view: [56, 42],
});

export const standingBladeSqueeze = (): Motion => ({
  ...RAISE,
  base: { arms: { hand: 'relaxed', elbow: 90, turn: 0 } },
  keys: [
    { protract: 12, arms: { raise: 14, plane: 45 } },
    { protract: -20, bend: -4, arms: { raise: 30, plane: 155, elbow: 105 } },
  ],
  view: [142, 14],
  closeUp: 'upper',
});
export const seatedWSqueeze = (): Motion => ({
  ...RAISE,
  base: merge(ON_CHAIR, { z: 12, legs: { at: [15, 0, 58] }, arms: { hand: 'open', elbow: 120, turn: 0 } }),
  keys: [
    { protract: 10, arms: { raise: 42, plane: 15 } },
    { protract: -18, arms: { raise: 48, plane: 102, roll: 85 } },
  ],
  props: [{ kind: 'chair' }],
  view: [140, 22],
});
