// Ways to hold a load, or the empty hands, while the legs or trunk do the work.
import type { Key, Triple } from '../../demos/motion';
import type { Prop } from '../../demos/props/prop';

/** Thumb directions for a bar that runs from side to side. */
export const OVERHAND: Triple = [-1, 0, 0];
export const UNDERHAND: Triple = [1, 0, 0];

export const HANDS_ON_HIPS: Key = {
  arms: {
    hand: 'open',
    from: 'lap',
    to: [17.5, 9, -3],
    pole: [1, 0, -0.5],
    palm: [-1, -0.3, -0.3],
    fingers: [-0.35, -0.5, 1],
    handAxes: 'chest',
  },
};
export const HANDS_AT_CHEST: Key = {
  arms: { hand: 'fist', from: 'sternum', to: [4, 4, 20], pole: [0.5, -1, 0], turn: 0 },
};
export const HANDS_BEHIND_HEAD: Key = {
  arms: { hand: 'open', from: 'nape', to: [6, -1, -1], pole: [1, 0.3, 0.35], turn: 0 },
};
export const ARMS_CROSSED: Key = {
  arms: {
    hand: 'open',
    from: 'sternum',
    pole: [0.2, -1, 0.8],
    palm: [0, 0, -1],
    fingers: [-1, 0.8, 0],
    handAxes: 'chest',
  },
  armL: { to: [-12, 9, -3] },
  armR: { to: [-12, 9, 1] },
};
const BACK_RACK: Key = {
  protract: -8,
  arms: {
    hand: 'fist',
    from: 'traps',
    to: [37, 0.5, -1],
    pole: [1, -1, -0.45],
    thumb: OVERHAND,
    handAxes: 'chest',
    wrist: 20,
  },
};
/** Arms that hang by gravity, clear of the thighs. */
export const AT_SIDES: Key = {
  arms: { hand: 'fist', axes: 'world', raise: 13, plane: 90, elbow: 5, turn: 0 },
};
const GOBLET: Key = {
  arms: { hand: 'open', from: 'sternum', to: [6, 4, 13], pole: [0.35, -1, 0.1], turn: 0, wrist: 35 },
};
const BY_THE_HORNS: Key = {
  arms: { hand: 'fist', from: 'sternum', to: [9.5, 2, 15], pole: [0.35, -1, 0], turn: 0 },
};
/** Fists at the shoulders, palms facing each other. */
export const AT_SHOULDERS: Key = {
  arms: { hand: 'fist', from: 'collar', to: [23, 8, 12], pole: [0.2, -1, 0.5], turn: 0 },
};
export const KETTLEBELL_RACK: Key = {
  arms: { hand: 'fist', from: 'collar', to: [9, 3, 14], pole: [0.2, -1, 0.2], turn: 25 },
};
const BAR_OVERHEAD: Key = {
  arms: { hand: 'fist', axes: 'world', raise: 158, plane: 95, elbow: 4, roll: 90, thumb: OVERHAND },
};

export const CARRIES = {
  none: { key: HANDS_AT_CHEST, props: [] },
  hips: { key: HANDS_ON_HIPS, props: [] },
  barbell: { key: BACK_RACK, props: [{ kind: 'barbell' }] },
  smith: { key: BACK_RACK, props: [{ kind: 'smith', z: 0 }] },
  overheadBar: { key: BAR_OVERHEAD, props: [{ kind: 'barbell' }] },
  dumbbells: { key: AT_SIDES, props: [{ kind: 'dumbbell' }] },
  goblet: { key: GOBLET, props: [{ kind: 'oneDumbbell', grip: 'cupped', heading: 'spine' }] },
  kettlebells: { key: { arms: { ...AT_SIDES.arms, raise: 15 } }, props: [{ kind: 'kettlebell' }] },
  kettlebellGoblet: {
    key: BY_THE_HORNS,
    props: [{ kind: 'oneKettlebell', grip: 'horns', heading: 'spine' }],
  },
  kettlebellRack: { key: KETTLEBELL_RACK, props: [{ kind: 'kettlebell' }] },
  band: { key: AT_SHOULDERS, props: [{ kind: 'band', anchor: 'feet' }] },
} satisfies Record<string, { key: Key; props: Prop[] }>;
export type Carry = keyof typeof CARRIES;
