import { HANDS_ON_HIPS, type Key, merge, type Motion } from '../../poses';
import { RIGS } from './shared';

const ARMS_OUT: Key = { arms: { hand: 'open', raise: 42, plane: 85, elbow: 8 } };

function oneLegStand(base: Key, raised: Key): Motion {
  return {
    base,
    keys: [merge({ x: -8, legR: { at: [10, 0, 0] } }, raised)],
    tempo: 'hold',
    seconds: 3,
    tint: 'R',
    view: [-58, 8],
  };
}

export const singleLegStand = oneLegStand(ARMS_OUT, { legL: { at: [7, 28, 22], heel: 25 } });
export const supportedSingleLegStand: Motion = {
  ...oneLegStand(RIGS.behindChair.key, { legL: { at: [7, 20, -34], heel: 60 } }),
  props: RIGS.behindChair.props,
  view: [-106, 8],
};

const CENTRE: Key = { y: 95, z: -6, pitch: 5, legR: { at: [10, 8, 0], heel: 15 } };

export const clockReach: Motion = {
  base: merge(HANDS_ON_HIPS, { x: 8, legL: { at: [9, 0, 0], kneeOut: 8 } }),
  keys: [
    CENTRE,
    { y: 87, z: -13, pitch: 8, legR: { at: [5, 3, 44], heel: 12 } },
    CENTRE,
    { x: 11, y: 85, z: -16, pitch: 24, legR: { at: [46, 3, -4], heel: 20 } },
    CENTRE,
    { y: 86, z: -14, pitch: 36, neck: -12, legR: { at: [6, 3, -68], heel: 50 } },
  ],
  seconds: 6,
  tint: 'L',
  peak: 3,
  view: [46, 14],
};

export const tandemStand: Motion = {
  base: merge(RIGS.besideChair.key, {
    y: 95.4,
    z: -5,
    legL: { at: [1, 0, 14], out: 2 },
    legR: { at: [1, 0, -14], out: 2 },
  }),
  keys: [{}],
  tempo: 'hold',
  seconds: 3,
  props: RIGS.besideChair.props,
  view: [68, 16],
};

export const heelToToeWalk: Motion = {
  base: merge(ARMS_OUT, { y: 95, arms: { raise: 70 }, legs: { out: 2 } }),
  keys: [
    { z: -7, legL: { at: [1, 0, 14] }, legR: { at: [1, 0, -14] } },
    { z: 2, legL: { at: [1, 0, 14] }, legR: { at: [1, 0, -14], heel: 20 } },
    { z: 6, legL: { at: [1, 0, 14] }, legR: { at: [7, 6, -12], heel: 24 } },
    { y: 96, z: 10, legL: { at: [1, 0, 14] }, legR: { at: [15, 10, 12], heel: 10 } },
    { z: 16, legL: { at: [1, 0, 14] }, legR: { at: [4, 3, 41], heel: -8 } },
  ],
  alternate: true,
  travel: [0, 56],
  seconds: 3.6,
  peak: 0,
  view: [52, 16],
};

export const weightShift: Motion = {
  base: merge(RIGS.behindChair.key, { pitch: 9, legs: { at: [28, 0, 0], out: 6 } }),
  keys: [{ y: 94.8 }, { x: 21, y: 93, legR: { heel: 18 } }],
  alternate: true,
  tempo: 'even',
  seconds: 4.8,
  props: RIGS.behindChair.props,
  view: [180, 4],
};
