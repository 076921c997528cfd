// Loads, supports and edits that the leg motions share.
import {
  ARMS_CROSSED,
  AT_SHOULDERS,
  CARRIES,
  HANDS_BEHIND_HEAD,
  type Key,
  merge,
  type Motion,
  ON_CHAIR,
  OVERHAND,
  PRONE,
  type Prop,
  type Side,
  type Spot,
} from '../../poses';

/** What the arms do while the legs work, and the props that go with it. */
export type Rig = { key: Key; props: Prop[] };

export const THIGH_BAND: Prop = { kind: 'loopBand', around: 'thighs' };
export const ANKLE_BAND: Prop = { kind: 'loopBand', around: 'ankles' };

export function bandUnderFoot(side: Side): Prop {
  const edge = (x: number): Spot => ({ at: `arch${side}`, offset: [x, 1, 0] });
  return { kind: 'band', through: ['gripL', edge(6), edge(-6), 'gripR'] };
}

/** The crossed-arm front rack, with the bar over mid-foot. */
const HIGH_ELBOWS: Key = {
  hold: { 'collar.z': -3 },
  arms: { hand: 'relaxed', from: 'collar', pole: [0.25, 0.16, 1], turn: 35 },
  armL: { to: [-11, 11, 7] },
  armR: { to: [-11, 8, 9] },
};
/** The palms lie under the dumbbell's top end. */
const CUPPED: Key = {
  arms: {
    hand: 'relaxed',
    to: [6.5, 8, 11],
    palm: [-0.8, 0.6, 0],
    fingers: [0.5, 0.67, 0.55],
    handAxes: 'chest',
    pole: [0.25, -1, 0.2],
  },
};
const ON_SHOULDERS: Spot = { at: 'collar', offset: [0, 6, 3] };

export const RIGS = {
  ...CARRIES,
  smith: { ...CARRIES.smith, key: merge(CARRIES.smith.key, { free: ['z'], hold: { 'gripL.z': 0 } }) },
  frontRack: { key: HIGH_ELBOWS, props: [{ kind: 'barbell', on: ON_SHOULDERS }] },
  smithFront: { key: HIGH_ELBOWS, props: [{ kind: 'smith', z: 0, on: ON_SHOULDERS }] },
  goblet: { ...CARRIES.goblet, key: merge(CARRIES.goblet.key, CUPPED) },
  shoulderDumbbells: {
    key: {
      arms: {
        hand: 'fist',
        axes: 'world',
        raise: 66,
        plane: 20,
        elbow: 151,
        roll: 20,
        turn: 0,
        wristSide: 12,
      },
    },
    props: [{ kind: 'dumbbell' }],
  },
  huggedDumbbell: {
    key: {
      arms: { hand: 'fist', from: 'sternum', thumb: [0, 1, 0], handAxes: 'chest', pole: [1, -0.8, 0] },
      armL: { to: [0, 5, 8] },
      armR: { to: [0, -3, 8] },
    },
    props: [{ kind: 'oneDumbbell', grip: 'handle', heading: 'spine' }],
  },
  kettlebellGoblet: {
    ...CARRIES.kettlebellGoblet,
    key: merge(CARRIES.kettlebellGoblet.key, { arms: { to: [9.5, 7, 15] } }),
  },
  zercher: {
    key: { arms: { hand: 'fist', axes: 'world', raise: 30, plane: 8, elbow: 120, roll: -22, turn: -50 } },
    props: [{ kind: 'barbell', on: { at: 'elbowL', towards: 'elbowR', offset: [0, 9.5, 0] } }],
  },
  bandUnderLeft: { key: AT_SHOULDERS, props: [bandUnderFoot('L')] },
  prisoner: { key: HANDS_BEHIND_HEAD, props: [] },
  crossed: { key: ARMS_CROSSED, props: [] },
  loose: { key: { arms: { axes: 'world', raise: 10, plane: 70, elbow: 10 } }, props: [] },
  behindChair: {
    key: { pitch: 5, arms: { hand: 'fist', to: [16, 89, 28], thumb: OVERHAND, pole: [0.6, 0, -1] } },
    props: [{ kind: 'chair', at: [0, 51] }],
  },
  besideChair: {
    key: {
      armL: { axes: 'world', raise: 12, plane: 80 },
      armR: { hand: 'fist', to: [36, 89, 8], thumb: [0, 0, 1], pole: [0.5, 0, -1] },
    },
    props: [{ kind: 'chair', at: [-58.5, 6], turn: -90 }],
  },
} satisfies Record<string, Rig>;
export type RigName = keyof typeof RIGS;

export const ARMS_FORWARD: Key = {
  arms: { hand: 'open', axes: 'world', raise: 86, plane: 4, elbow: 6, turn: 75 },
};
export const ARMS_DOWN: Key = {
  arms: { hand: 'open', axes: 'world', raise: 10, plane: 50, elbow: 8, turn: 20 },
};

export const HOLDING_SEAT: Key = merge(ON_CHAIR, {
  arms: { hand: 'fist', to: [24, 46, 2], thumb: [0, 0, 1], pole: [0.5, 0, -1] },
});

export const PRONE_ON_HANDS: Key = merge(PRONE, {
  bend: -10,
  neck: 4,
  arms: { hand: 'flat', to: [5, 0, 76], fingers: [-1, 0, 0.6], pole: [1, 0, 0] },
});

/** Plates hide the figure from the side. */
export function viewFor(rig: RigName, azimuth: number): Motion['view'] {
  const hasPlates = RIGS[rig].props.some(prop => prop.kind === 'barbell' || prop.kind === 'smith');
  return [hasPlates ? 46 : azimuth, 8];
}

export const withProps = (motion: Motion, ...props: Prop[]): Motion => ({
  ...motion,
  props: [...(motion.props ?? []), ...props],
});
export const withBase = (motion: Motion, key: Key): Motion => ({
  ...motion,
  base: merge(motion.base ?? {}, key),
});
/** Only the last key is shown, since a way into it would read as a rep. */
export const held = (motion: Motion): Motion => ({
  ...motion,
  keys: motion.keys.slice(-1),
  tempo: 'hold',
  seconds: 3,
});
