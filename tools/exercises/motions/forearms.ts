// Wrist and grip work.
import { AT_SIDES, type Key, merge, type Motion, ON_CHAIR, type Prop } from '../poses';
import { ARM_LOADS, type ArmLoad, closeUp, GRIPS } from './armLoads';
import { LIGHT_BARBELL } from './armWork';

/** Leaning forward on a chair, with the forearms along the thighs and the wrists past the knees. */
const FOREARMS_ON_THIGHS = merge(ON_CHAIR, {
  pitch: 34,
  bend: 10,
  legs: { at: [21, 0, 48], out: 8 },
  arms: { hand: 'fist', axes: 'world', raise: 4, plane: -60, elbow: 84, roll: 5 },
  free: ['pitch'],
  hold: { 'elbowL.y': 66 },
});

function onThighs(load: ArmLoad, keys: Key['arms'][], grip: Key['arms']): Motion {
  return {
    base: merge(FOREARMS_ON_THIGHS, { arms: grip }),
    keys: keys.map(arms => ({ arms })),
    seconds: 2.4,
    props: [{ kind: 'chair' }, load === 'barbell' ? LIGHT_BARBELL : ARM_LOADS[load]],
    view: [50, 14],
  };
}

/** A band is shown whole, down to the feet that hold it. */
function wristBend(load: ArmLoad, keys: Key['arms'][], grip: Key['arms']): Motion {
  const motion = onThighs(load, keys, grip);
  return load === 'band' ? motion : closeUp(motion, [load === 'barbell' ? 40 : 56, 20]);
}

export const wristCurl = (load: ArmLoad): Motion =>
  wristBend(load, [{ wrist: 48 }, { wrist: -55 }], GRIPS.underhand);
export const reverseWristCurl = (load: ArmLoad): Motion =>
  wristBend(load, [{ wrist: -52 }, { wrist: 48 }], GRIPS.overhand);
export const forearmRotation = (): Motion => ({
  ...onThighs('dumbbell', [{ turn: -80 }, { turn: 80 }], {}),
  tempo: 'even',
  seconds: 3.2,
  view: [36, 16],
});

export const behindBackWristCurl = (): Motion => ({
  base: { protract: -12, arms: { ...GRIPS.overhand, raise: 19, plane: 165, elbow: 4 } },
  keys: [{ arms: { wrist: 0 } }, { arms: { wrist: -60 } }],
  seconds: 2.2,
  props: [LIGHT_BARBELL],
  view: [132, 8],
  closeUp: 'upper',
});

export const gripHold = (prop: Prop): Motion => ({
  base: AT_SIDES,
  keys: [{}],
  tempo: 'hold',
  seconds: 3,
  props: [prop],
  view: [42, 6],
});
