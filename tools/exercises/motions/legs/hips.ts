// One thigh moving at the hip: back, out or in.
import {
  ALL_FOURS,
  ELBOW_HEIGHT,
  HANDS_ON_HIPS,
  type Key,
  type Leg,
  merge,
  type Motion,
  SIDE_LYING,
} from '../../poses';
import { ANKLE_BAND, HOLDING_SEAT, PRONE_ON_HANDS, RIGS, THIGH_BAND } from './shared';

/** The left leg goes from one set of angles to another and back. */
export function legMove(base: Key, from: Partial<Leg>, to: Partial<Leg>, view: Motion['view']): Motion {
  return {
    base,
    keys: [{ legL: from }, { legL: { ...from, ...to } }],
    seconds: 2.6,
    tempo: 'liftFirst',
    tint: 'L',
    view,
  };
}

export const ON_RIGHT_LEG: Key = {
  x: -7,
  y: 97.5,
  roll: -5,
  side: 6,
  legR: { at: [10, 0, 0] },
  legL: { axes: 'world' },
};

export function atChair(
  rig: 'behindChair' | 'besideChair',
  from: Partial<Leg>,
  to: Partial<Leg>,
  view: Motion['view'],
): Motion {
  return { ...legMove(merge(RIGS[rig].key, ON_RIGHT_LEG), from, to, view), props: RIGS[rig].props };
}

/** The pelvis tips a little, so that the working knee clears the floor. */
const ON_RIGHT_KNEE = merge(ALL_FOURS, { spin: 6, twist: -6 });
const KNEE_HOVERING: Partial<Leg> = { axes: 'world', hip: 14, knee: 116, point: 45 };
const ON_FOREARMS = merge(ON_RIGHT_KNEE, {
  pitch: 102,
  neck: -14,
  hold: { elbowR: undefined, 'elbowR.y': ELBOW_HEIGHT },
  arms: { hand: 'fist', axes: 'world', raise: 0, plane: 0, elbow: 91, roll: -14, turn: 0 },
});

export const donkeyKick = (top = -84): Motion =>
  legMove(ON_RIGHT_KNEE, KNEE_HOVERING, { hip: top, knee: 90, point: 0 }, [104, 14]);
export const forearmDonkeyKick = legMove(
  ON_FOREARMS,
  KNEE_HOVERING,
  { hip: -102, knee: 88, point: 0 },
  [104, 14],
);
export const straightDonkeyKick = legMove(
  ON_RIGHT_KNEE,
  { axes: 'world', hip: -70, knee: 4, point: 25 },
  { hip: -94 },
  [104, 14],
);
export const fireHydrant = (out = 68): Motion =>
  legMove(ON_RIGHT_KNEE, { ...KNEE_HOVERING, hipOut: 5 }, { hipOut: out, knee: 100 }, [168, 18]);

export const standingKickback = atChair(
  'behindChair',
  { hip: -4, knee: 10, point: -14 },
  { hip: -31, knee: 4, point: -4 },
  [112, 8],
);
export const proneHipExtension = legMove(
  PRONE_ON_HANDS,
  { hip: 3, knee: 3, point: 62 },
  { hip: -17, point: 45 },
  [100, 18],
);

export const standingAbduction = atChair(
  'behindChair',
  { hip: 0, hipOut: 5, knee: 6, point: 0 },
  { hipOut: 36 },
  [158, 8],
);
export const sideLyingLegRaise = legMove(
  SIDE_LYING,
  { hip: 0, knee: 3, hipOut: -2, point: 0 },
  { hipOut: 38 },
  [12, 26],
);

export const clamshell: Motion = {
  base: merge(SIDE_LYING, {
    legR: { hip: 45, knee: 90, hipOut: -8, roll: 4 },
    legL: { from: 'otherAnkle', ankle: [0, 9, 0] },
  }),
  keys: [{ legL: { pole: [0, -0.08, 1] } }, { legL: { pole: [0, 1, 0.6] } }],
  seconds: 2.6,
  tempo: 'liftFirst',
  tint: 'L',
  view: [42, 24],
};

export const seatedAbduction: Motion = {
  base: merge(HOLDING_SEAT, { z: 12, legs: { at: [18, 0, 57], out: 14 }, arms: { to: [24, 46, 4] } }),
  keys: [{ legs: { kneeOut: -16 } }, { legs: { kneeOut: 26 } }],
  seconds: 2.6,
  props: [{ kind: 'chair' }, THIGH_BAND],
  view: [52, 22],
};

const CROUCH = merge(RIGS.none.key, { y: 85, z: -20, pitch: 28, neck: -14, legs: { out: 2, kneeOut: 12 } });
const feetAt = (left: number, right: number, liftLeft = 0, liftRight = 0): Key => ({
  x: (left + right) / 2,
  legL: { at: [left, liftLeft, 0] },
  legR: { at: [-right, liftRight, 0] },
});

export const lateralBandWalk: Motion = {
  base: CROUCH,
  keys: [0, 38]
    .flatMap(x => [
      feetAt(x + 15, x - 15),
      feetAt(x + 34, x - 15, 6),
      feetAt(x + 53, x - 15),
      feetAt(x + 53, x + 4, 0, 6),
    ])
    .concat(feetAt(91, 61)),
  thereAndBack: true,
  tempo: 'even',
  dynamic: true,
  seconds: 5.2,
  peak: 2,
  props: [THIGH_BAND],
  view: [152, 8],
};

export const monsterWalk: Motion = {
  base: CROUCH,
  keys: [
    { z: -20, legL: { at: [25, 0, 22] }, legR: { at: [25, 0, -22] } },
    { x: 7, z: 2, legL: { at: [25, 0, 22] }, legR: { at: [17, 10, 22] } },
  ],
  alternate: true,
  travel: [0, 88],
  dynamic: true,
  seconds: 2,
  peak: 0,
  props: [ANKLE_BAND],
  view: [104, 14],
};

export const innerThighLift: Motion = {
  base: merge(SIDE_LYING, {
    y: 16.8,
    roll: -79,
    legL: { ankle: [40, 7.4, 28], sole: [0.2, -1, 0], pole: [0, 1, 0.5] },
  }),
  keys: [
    { legR: { hip: 0, knee: 3, hipOut: -12, point: 0 } },
    { legR: { hip: 0, knee: 3, hipOut: -32, point: 0 } },
  ],
  seconds: 2.6,
  tempo: 'liftFirst',
  tint: 'R',
  view: [24, 26],
};

const LEG_OUT: Partial<Leg> = { hip: 12, hipOut: 24, knee: 4, point: 0 };
const LEG_ACROSS: Partial<Leg> = { hip: 17, hipOut: -22 };

export const standingAdduction = atChair('besideChair', LEG_OUT, LEG_ACROSS, [-6, 8]);
export const bandAdduction: Motion = {
  ...legMove(merge(HANDS_ON_HIPS, ON_RIGHT_LEG), LEG_OUT, LEG_ACROSS, [-8, 8]),
  props: [{ kind: 'band', anchor: [105, 14, 14], to: ['ankleL'] }],
};
