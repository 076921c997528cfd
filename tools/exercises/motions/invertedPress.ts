// Pike push-ups and handstands.
import type { Key, Motion, Prop } from '../poses';

/** `feet` and `hands` are a height and a z; the head comes down `ahead` of the hands. */
const PIKES = {
  floor: {
    feet: [0, -44],
    hands: [0, 48],
    top: { y: 103, z: -14, pitch: 148 },
    bottom: { y: 86, z: 14, pitch: 146 },
    heels: [28, 58],
    ahead: 17,
  },
  handsRaised: {
    feet: [0, -32],
    hands: [45, 54],
    top: { y: 99, z: -32, pitch: 122 },
    bottom: { y: 102, z: -8, pitch: 122 },
    heels: [14, 48],
    ahead: 22,
  },
  feetRaised: {
    feet: [45, -50],
    hands: [0, 40],
    top: { y: 110, z: 18, pitch: 168 },
    bottom: { y: 88, z: 34, pitch: 163 },
    heels: [66, 82],
    ahead: 16,
  },
};

export function pikePushUp(name: keyof typeof PIKES): Motion {
  const { feet, hands, top, bottom, heels, ahead } = PIKES[name];
  const boxes = [feet, hands]
    .filter(([height]) => height)
    .map(([height, z]): Prop => ({ kind: 'box', size: [76, height, 44], at: [0, z + (z > 0 ? 12 : 0)] }));
  return {
    base: {
      free: ['y', 'z', 'pitch'],
      hold: { kneeL: 8 },
      legs: { at: [12, feet[0], feet[1]], out: 0 },
      arms: { hand: 'flat', to: [28, hands[0], hands[1]] },
    },
    keys: [
      {
        ...top,
        legs: { heel: heels[0] },
        arms: { pole: [1, -0.3, 0.8] },
        hold: { elbowL: 10, raiseL: hands[0] ? 145 : 160 },
      },
      {
        ...bottom,
        neck: -10,
        legs: { heel: heels[1] },
        arms: { pole: [0.7, -1, 0.3] },
        hold: { 'skull.y': hands[0] + 15, 'skull.z': hands[1] + ahead },
      },
    ],
    seconds: 2.8,
    props: boxes,
    view: [68, 8],
  };
}

const WALL_Z = 32;
const HANDSTAND: Key = {
  y: 112,
  z: 10,
  pitch: 187,
  neck: -10,
  free: ['y', 'z', 'pitch'],
  hold: { 'heelL.z': WALL_Z - 3.2, elbowL: 8, 'shoulderL.z': 1 },
  legs: { hip: 0, hipOut: -2, knee: 3, point: 35 },
  arms: { hand: 'flat', to: [29, 0, 0], pole: [0.8, -0.3, 0.8] },
};
const AT_THE_WALL = {
  base: HANDSTAND,
  props: [{ kind: 'wall', z: WALL_Z, height: 225 }],
  view: [132, 6],
} satisfies Partial<Motion>;

export const HANDSTAND_HOLD: Motion = { ...AT_THE_WALL, keys: [{}], tempo: 'hold', seconds: 3 };
export const HANDSTAND_PUSH_UP: Motion = {
  ...AT_THE_WALL,
  keys: [{}, { y: 88, hold: { elbowL: undefined, 'crown.y': 3, 'shoulderL.z': 11 } }],
  seconds: 3,
};
