// Rows with an upright trunk, against a band or a towel.
import {
  FLOOR_SEATED,
  HALF_KNEELING,
  HANDS_ON_HIPS,
  type Key,
  type Motion,
  ON_CHAIR,
  type Prop,
  STANCES,
} from '../poses';
import { GRIPS } from './armLoads';
import { leftArmOnly } from './oneArm';

const ROW_KEYS: Key[] = [
  { protract: 10, arms: { to: [15, -7, 52.5] } },
  { protract: -14, arms: { to: [22, -16, 0] } },
];
const ROW_ARMS: Key['arms'] = { ...GRIPS.neutral, from: 'sternum', pole: [0.25, -0.6, -1] };
const BRACED: Key = { y: 94, z: -8, pitch: 4, legs: { at: [16, 0, 0] } };

function uprightBandRow(body: Key, props: Prop[], keys = ROW_KEYS): Motion {
  return {
    seconds: 2.6,
    tempo: 'liftFirst',
    base: { ...body, arms: { ...ROW_ARMS, ...body.arms } },
    keys,
    props,
    view: [118, 12],
  };
}

export const standingBandRow = (): Motion =>
  uprightBandRow(BRACED, [{ kind: 'band', anchor: [0, 118, 115] }]);
export const chairBandRow = (): Motion =>
  uprightBandRow({ ...ON_CHAIR, z: 10 }, [{ kind: 'chair' }, { kind: 'band', anchor: [0, 78, 125] }]);
export const oneArmBandRow = (): Motion =>
  leftArmOnly(
    uprightBandRow({ y: 92, z: -6, legR: STANCES.split.legL, legL: STANCES.split.legR }, [
      { kind: 'band', anchor: [14, 116, 115] },
    ]),
    HANDS_ON_HIPS.arms,
  );
export const wideBandRow = (): Motion => ({
  ...uprightBandRow(
    { ...BRACED, arms: { turn: 20, pole: [1, -0.35, -0.6] } },
    [{ kind: 'band', anchor: [0, 132, 115] }],
    [
      { protract: 10, arms: { to: [18, 4, 51], turn: 25 } },
      { protract: -14, arms: { to: [38, 1, 8] } },
    ],
  ),
  view: [138, 18],
});
export const highBandRow = (): Motion =>
  uprightBandRow(
    { ...HALF_KNEELING, pitch: 4 },
    [{ kind: 'band', anchor: [0, 185, 105] }],
    [
      { protract: 10, arms: { to: [15, 44, 42] } },
      { protract: -14, arms: { to: [23, -6, 4] } },
    ],
  );
export const floorBandRow = (): Motion =>
  uprightBandRow(
    { ...FLOOR_SEATED, pitch: -6, bend: 6, legs: { at: [10, 0, 99], heel: -66, out: 0 }, arms: {} },
    [
      {
        kind: 'band',
        through: ['gripL', { at: 'archL', offset: [6, 0, 0] }, { at: 'archR', offset: [-6, 0, 0] }, 'gripR'],
      },
    ],
    [
      { protract: 10, arms: { to: [16, -16, 46] } },
      { protract: -14, arms: { to: [22, -18, 0] } },
    ],
  );

export function seatedTowelRow(): Motion {
  return {
    ...uprightBandRow(
      { ...FLOOR_SEATED, pitch: -18, bend: 14, arms: {} },
      [
        {
          kind: 'towel',
          through: [
            'gripL',
            { at: 'archL', offset: [6, 0, 0] },
            { at: 'archL', offset: [-6, 0, 0] },
            'gripR',
          ],
        },
      ],
      [
        { protract: 10, legL: { ankle: [9, 14, 88], point: 0 }, arms: { to: [15, -12, 46] } },
        { protract: -14, legL: { ankle: [9, 16, 54], point: 0 }, arms: { to: [22, -14, 6] } },
      ],
    ),
    tempo: 'even',
    seconds: 3.6,
  };
}
