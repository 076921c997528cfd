import {
  BENCH_TOP,
  HANDS_ON_THIGHS,
  type Key,
  merge,
  type Motion,
  ON_CHAIR,
  OVERHAND,
  type Prop,
} from '../../poses';
import { type Rig, type RigName, RIGS, withBase, withProps } from './shared';
import { AGAINST_WALL } from './squats';

const HEEL_TOP = 42;
const STEP = 14;

const handsOnWall = (y: number): Key['arms'] => ({
  hand: 'flat',
  to: [23, y, 46],
  palm: [0, 0, 1],
  fingers: [0, 1, 0],
  pole: [0.4, -1, -0.2],
});
const WALL: Prop = { kind: 'wall', z: 46, height: 215 };
const ON_LEFT_LEG: Key = { x: 7, legL: { at: [9, 0, 0] }, legR: { hip: 6, knee: 75, point: 25 } };

function raise({ key, props }: Rig, azimuth = 116): Motion {
  return {
    base: merge({ hold: { kneeL: 5 } }, key),
    free: ['y'],
    keys: [{ z: -3 }, { y: 104, z: 5, legs: { heel: HEEL_TOP } }],
    seconds: 2.4,
    tempo: 'liftFirst',
    props,
    view: [azimuth, 6],
  };
}

export const calfRaise = (rig: RigName): Motion =>
  raise(RIGS[rig], rig === 'barbell' ? 132 : rig === 'kettlebellGoblet' ? 100 : 116);
export const chairCalfRaise = withBase(calfRaise('behindChair'), { pitch: 9 });
export const bandCalfRaise = raise({ key: RIGS.dumbbells.key, props: RIGS.band.props });
export const oneLegCalfRaise: Motion = {
  ...raise({ key: merge(ON_LEFT_LEG, { arms: handsOnWall(138) }), props: [WALL] }),
  tint: 'L',
};
export const dumbbellOneLegCalfRaise: Motion = {
  ...raise({
    key: merge(RIGS.dumbbells.key, ON_LEFT_LEG, { armR: { ...handsOnWall(138), to: [14, 138, 46] } }),
    props: [WALL, { kind: 'dumbbell', sides: 'L' }],
  }),
  tint: 'L',
};

export const donkeyCalfRaise: Motion = {
  ...raise({
    key: {
      pitch: 74,
      bend: -10,
      arms: { hand: 'fist', to: [17, 89, 72], thumb: OVERHAND, pole: [0.6, -1, -0.3] },
    },
    props: [{ kind: 'chair', at: [0, 95] }],
  }),
  keys: [{ z: -14 }, { y: 104, z: -9, legs: { heel: HEEL_TOP } }],
};

/** A negative heel lift pivots on the heel, so the foot is lowered by as much as keeps the ball on the step. */
function offStep(rig: Rig, azimuth: number): Motion {
  const ballOnStep = (heel: number): Key => ({
    legs: { heel, at: [12, heel < 0 ? STEP + 0.305 * heel : STEP, 0] },
  });
  const motion = raise(rig, azimuth);
  const keys = [
    merge({ y: 106, z: -3 }, ballOnStep(-16)),
    merge({ y: 111, z: -2 }, ballOnStep(0)),
    merge({ y: 118, z: 3 }, ballOnStep(HEEL_TOP)),
  ];
  return {
    ...withProps(motion, { kind: 'box', size: [64, STEP, 30], at: [0, 19] }),
    keys,
    thereAndBack: true,
    times: [0, 0.36, 1],
    seconds: 2.8,
  };
}

export const stepCalfRaise = offStep({ key: { arms: handsOnWall(148) }, props: [WALL] }, 108);
/** The rails stand over the ankles, so that the body is upright under the bar. */
const CALF_RAILS = -7;
export const smithCalfRaise = offStep(
  {
    key: merge(RIGS.smith.key, { pitch: 5, hold: { 'gripL.z': CALF_RAILS } }),
    props: [{ kind: 'smith', z: CALF_RAILS }],
  },
  132,
);

function seated({ key, props }: Rig, legs: Key['legs'], azimuth = 76): Motion {
  return {
    base: merge(ON_CHAIR, { z: 8, legs: { at: [14, 0, 56] } }, key),
    keys: [{}, { legs }],
    seconds: 2.4,
    tempo: 'liftFirst',
    props,
    // A close-up would crop a load.
    closeUp: props.length > 1 ? undefined : 'lower',
    view: [azimuth, 8],
  };
}

const RESTING: Rig = { key: HANDS_ON_THIGHS, props: [{ kind: 'chair' }] };
export const seatedCalfRaise = seated(RESTING, { heel: HEEL_TOP }, 88);
export const seatedToeRaise = seated(
  { ...RESTING, key: merge(RESTING.key, { legs: { at: [14, 0, 62] } }) },
  { heel: -28 },
  62,
);

export const dumbbellSeatedCalfRaise = seated(
  {
    key: {
      pitch: 8,
      arms: { hand: 'fist', from: 'knee', to: [0, 23, -9], thumb: [0, 1, 0], pole: [0.4, -1, -0.5] },
    },
    props: [{ kind: 'chair' }, { kind: 'dumbbell' }],
  },
  { heel: HEEL_TOP },
  88,
);

export const smithSeatedCalfRaise = seated(
  {
    key: {
      y: BENCH_TOP + 8.5,
      z: 18,
      pitch: 10,
      legs: { at: [14, 0, 66] },
      free: ['arms.to.2'],
      hold: { 'gripL.z': 52 },
      arms: { hand: 'fist', from: 'knee', to: [15, 7.5, -9], thumb: OVERHAND, pole: [0.6, -0.5, -1] },
    },
    props: [{ kind: 'bench' }, { kind: 'smith', z: 52 }],
  },
  { heel: HEEL_TOP },
  52,
);

export const tibialisRaise: Motion = {
  base: merge(AGAINST_WALL, { legs: { at: [12, 0, 46] }, hold: { kneeL: 5 } }),
  free: ['y'],
  keys: [{}, { legs: { heel: -36 } }],
  seconds: 2.4,
  tempo: 'liftFirst',
  props: [{ kind: 'wall', z: 0 }],
  closeUp: 'lower',
  view: [66, 8],
};
