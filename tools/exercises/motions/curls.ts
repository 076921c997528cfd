// Curls with a weight, a band or the trainee's own resistance.
import {
  chestOnBench,
  HANDS_ON_HIPS,
  type Key,
  merge,
  type Motion,
  ON_CHAIR,
  onBench,
  type Prop,
  STANCES,
  type Triple,
} from '../poses';
import { ARM_LOADS, type ArmLoad, type Grip, GRIPS, loadProp } from './armLoads';
import { leftArmOnly } from './oneArm';

const CURL = { seconds: 2.6, tempo: 'liftFirst', view: [44, 6] } satisfies Partial<Motion>;
const TURNS: Record<Grip, number> = { underhand: -85, neutral: 0, overhand: 85 };
/** A forearm cannot turn far enough to lie square under a wide bar, which crosses the palm at an angle. */
const DIAGONAL_GRIP: Triple = [1, 0.2, -0.26];
const CHAIR: Prop = { kind: 'chair' };

/** Handles that lie across the body need the hands ahead of the thighs, or outside the seat. */
function armDown(grip: Grip, isSeated = false): Key['arms'] {
  if (isSeated)
    return {
      hand: 'fist',
      raise: grip === 'neutral' ? 15 : 20,
      plane: 90,
      elbow: 8,
      roll: 14,
      turn: TURNS[grip],
    };
  if (grip === 'neutral') return { hand: 'fist', raise: 12, plane: 85, elbow: 8, roll: 4, turn: 0 };
  return { hand: 'fist', raise: 11, plane: 55, elbow: 14, roll: 10, turn: TURNS[grip] };
}
const armUp = (grip: Grip, isSeated = false): Key['arms'] => ({
  ...armDown(grip, isSeated),
  raise: 14,
  plane: 40,
  elbow: 130,
  roll: isSeated ? 14 : 8,
});

export function handCurl(load: ArmLoad, grip: Grip, isSeated = false): Motion {
  return {
    ...CURL,
    base: isSeated ? { ...ON_CHAIR, legs: { at: [12, 0, 52] } } : {},
    keys: [{ arms: armDown(grip, isSeated) }, { arms: armUp(grip, isSeated) }],
    props: isSeated ? [ARM_LOADS[load], CHAIR] : [ARM_LOADS[load]],
  };
}

export function barCurl(load: 'barbell' | 'ezBar', grip: Grip, gripX = load === 'ezBar' ? 19 : 25): Motion {
  const isWide = gripX > 30;
  return {
    ...CURL,
    base: { arms: { ...GRIPS[grip], plane: isWide ? 55 : 30 }, hold: { 'gripL.x': gripX } },
    free: ['arms.roll', 'arms.plane'],
    keys: [
      { arms: { raise: isWide ? 15 : 10, elbow: 16 } },
      { arms: { raise: 16, elbow: isWide ? 120 : 130, ...(isWide && { thumb: DIAGONAL_GRIP }) } },
    ],
    props: [ARM_LOADS[load]],
    view: [32, 6],
  };
}

function alternating(up: Key['arms']): Motion {
  return {
    ...CURL,
    base: { arms: armDown('neutral') },
    keys: [{}, { armL: up }],
    alternate: true,
    seconds: 4.6,
    props: [ARM_LOADS.dumbbell],
    view: [30, 6],
  };
}
export const alternatingCurl = (grip: Grip): Motion => alternating(armUp(grip));
export const crossBodyCurl = (): Motion => alternating({ raise: 30, plane: 15, elbow: 112, roll: -48 });

export const zottmanCurl = (): Motion => ({
  keys: [armDown('underhand'), armUp('underhand'), armUp('overhand'), armDown('overhand')].map(arms => ({
    arms: { ...arms, plane: 35, raise: 17 },
  })),
  times: [0, 0.26, 0.42, 0.84],
  peak: 2,
  seconds: 4.4,
  props: [ARM_LOADS.dumbbell],
  view: [36, 6],
  closeUp: 'upper',
});

export const kettlebellCurl = (): Motion => ({
  ...leftArmOnly(
    {
      ...CURL,
      keys: [
        { arms: { ...armDown('underhand'), raise: 19 } },
        { arms: { ...armUp('underhand'), elbow: 118 } },
      ],
    },
    HANDS_ON_HIPS.arms,
  ),
  props: [{ kind: 'kettlebell', sides: 'L', heading: [0, -1, 0.06] }],
});

export const hornCurl = (): Motion => ({
  ...CURL,
  base: { arms: { ...GRIPS.neutral, plane: 10, roll: -20 }, hold: { 'gripL.x': 9.5 } },
  free: ['arms.roll', 'arms.plane'],
  keys: [{ arms: { raise: 14, elbow: 22 } }, { arms: { raise: 18, elbow: 122 } }],
  props: [{ kind: 'oneKettlebell', grip: 'horns' }],
});

export const dragCurl = (load: 'barbell' | 'smith'): Motion => ({
  ...CURL,
  base: { arms: { ...GRIPS.underhand, pole: [0.15, -0.3, -1] } },
  keys: [{ arms: { to: [25, 82, 14] } }, { protract: -8, arms: { to: [25, 118, 14] } }],
  props: [loadProp(load, 14)],
  view: [40, 6],
});

const hangingCurl = (grip: Grip, raise: number, plane: number): Key['arms'] => ({
  hand: 'fist',
  axes: 'world',
  raise,
  plane,
  roll: 10,
  turn: TURNS[grip],
});

export const inclineCurl = (grip: Grip): Motion => ({
  ...CURL,
  base: merge(onBench(55), { protract: -8, legs: { at: [18, 0, 54] }, arms: hangingCurl(grip, 15, 90) }),
  keys: [{ arms: { elbow: 8 } }, { arms: { elbow: 125 } }],
  props: [{ kind: 'bench', angle: 55 }, ARM_LOADS.dumbbell],
  view: [62, 10],
});

export const behindBodyBandCurl = (): Motion => ({
  ...CURL,
  base: merge(STANCES.split, { pitch: 8, protract: -8, arms: hangingCurl('underhand', 30, 155) }),
  keys: [{ arms: { elbow: 8 } }, { arms: { elbow: 122 } }],
  props: [{ kind: 'band', anchor: [0, 30, -115] }],
  view: [68, 8],
});

export function spiderCurl(load: 'dumbbell' | 'ezBar'): Motion {
  const lying = chestOnBench(45);
  return {
    ...CURL,
    base: merge(lying, {
      y: lying.y! + 9,
      z: lying.z! + 9,
      pitch: 48,
      legs: { at: [24, 0, -6], heel: 40 },
      arms: { ...GRIPS.underhand, axes: 'world', raise: 5, plane: 10 },
      hold: { 'gripL.x': load === 'ezBar' ? 20 : 24 },
    }),
    free: ['arms.roll', 'arms.plane'],
    keys: [{ arms: { elbow: 14 } }, { arms: { elbow: 125 } }],
    props: [{ kind: 'bench', angle: 45, turn: 180 }, ARM_LOADS[load]],
    view: [62, 8],
  };
}

export const preacherCurl = (): Motion => ({
  ...CURL,
  base: {
    y: 86,
    z: -104,
    pitch: 32,
    legL: { at: [16, 0, -92] },
    legR: { at: [14, 0, -128], heel: 20 },
    armL: { hand: 'fist', axes: 'world', raise: 38, plane: 0, turn: -85 },
    armR: HANDS_ON_HIPS.arms,
    free: ['y', 'z'],
    hold: { 'elbowL.y': 101, 'elbowL.z': -34.5 },
  },
  keys: [{ armL: { elbow: 16 } }, { armL: { elbow: 114 } }],
  tint: 'L',
  props: [
    { kind: 'bench', angle: 55, at: [19, 0] },
    { kind: 'dumbbell', sides: 'L' },
  ],
  view: [66, 10],
});

export const concentrationCurl = (load: 'dumbbell' | 'band'): Motion => ({
  ...CURL,
  base: merge(ON_CHAIR, {
    z: 10,
    pitch: 42,
    bend: 4,
    neck: -8,
    legs: { at: [36, 0, 48], out: 30 },
    armL: { hand: 'fist', axes: 'world', raise: 4, plane: 0, roll: -55, turn: -80 },
    armR: { hand: 'flat', from: 'knee', to: [-1, 7.5, -6], fingers: [-0.7, 0, 0.7], pole: [1, 0, -0.6] },
  }),
  keys: [{ armL: { elbow: 10 } }, { armL: { elbow: 114 } }],
  tint: 'L',
  props: [
    CHAIR,
    load === 'band' ? { kind: 'band', through: ['archR', 'gripL'] } : { kind: 'dumbbell', sides: 'L' },
  ],
  view: [-14, 8],
});

const SELF_RESISTED = { seconds: 4, tempo: 'even' } satisfies Partial<Motion>;

export const towelCurl = (): Motion => ({
  ...SELF_RESISTED,
  base: merge(ON_CHAIR, { arms: { hand: 'fist', raise: 22, plane: 15, turn: -45 }, legL: { point: 0 } }),
  keys: [
    { arms: { elbow: 48 }, legL: { ankle: [9, 12, 48] } },
    { arms: { elbow: 116 }, legL: { ankle: [9, 42, 58] } },
  ],
  props: [
    CHAIR,
    {
      kind: 'towel',
      through: [
        'gripL',
        { at: 'archL', offset: [6.5, 0, 0] },
        { at: 'archL', offset: [-6.5, 0, 0] },
        'gripR',
      ],
    },
  ],
  view: [52, 10],
});

export const isometricTowelCurl = (): Motion => ({
  keys: [{ arms: { hand: 'fist', raise: 10, plane: 50, elbow: 80, turn: -55 } }],
  tempo: 'hold',
  seconds: 3,
  props: [
    {
      kind: 'towel',
      through: [
        'gripL',
        { at: 'archL', offset: [6, 1.5, 0] },
        { at: 'archR', offset: [-6, 1.5, 0] },
        'gripR',
      ],
    },
  ],
  view: [48, 6],
});

export const selfResistedCurl = (): Motion => ({
  ...SELF_RESISTED,
  base: {
    protract: 8,
    armL: { hand: 'fist', raise: 16, plane: 10, roll: -28, turn: -80 },
    armR: { hand: 'cupped', from: 'otherWrist', pole: [1, -0.6, 0] },
  },
  keys: [
    { armL: { elbow: 40 }, armR: { to: [0, 2, 1.5], palm: [0.3, -0.6, -0.75], fingers: [-0.7, -0.6, 0.3] } },
    { armL: { elbow: 120 }, armR: { to: [0, 2, -2], palm: [0, -0.85, 0.5], fingers: [-0.85, 0.25, 0.45] } },
  ],
  tint: 'L',
  view: [48, 8],
  closeUp: 'upper',
});
