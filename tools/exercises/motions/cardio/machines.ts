import { range } from '../../../demos/math';
import { BIKE, ROWER_SEAT } from '../../../demos/props/machines';
import { type Key, type Leg, type Motion, OVERHAND } from '../../poses';

function onPedal(turns: number): Partial<Leg> {
  const angle = 2 * Math.PI * turns;
  const { crank, crankLength } = BIKE;
  return {
    at: [10, crank.y + crankLength * Math.cos(angle) + 1.4, crank.z + crankLength * Math.sin(angle) - 7.5],
    out: 0,
    heel: 18 - 12 * Math.sin(angle),
  };
}

export const cycling: Motion = {
  base: {
    y: BIKE.saddle.y + 8.5,
    z: BIKE.saddle.z + 1,
    pitch: 24,
    bend: 16,
    neck: -22,
    arms: {
      hand: 'fist',
      to: [23, BIKE.handlebar.y, BIKE.handlebar.z],
      thumb: OVERHAND,
      pole: [0.6, -1, -0.4],
    },
  },
  keys: range(6).map(step => ({ legL: onPedal(step / 12), legR: onPedal(step / 12 + 0.5) })),
  alternate: true,
  dynamic: true,
  peak: 2,
  seconds: 1,
  props: [{ kind: 'bike' }],
  view: [68, 8],
};

const ARMS_LONG: Key['arms'] = { to: [1, -17, 60] };
export const rowing: Motion = {
  base: {
    y: ROWER_SEAT + 8.5,
    legs: { at: [11, 14.5, 6], heel: -42, out: 2 },
    arms: { hand: 'fist', from: 'shoulder', thumb: OVERHAND, pole: [0.6, -0.5, -1] },
  },
  keys: [
    { z: -50, pitch: 8, bend: 16, neck: -16, arms: ARMS_LONG },
    { z: -84, pitch: 4, bend: 12, neck: -10, arms: ARMS_LONG },
    { z: -91, pitch: -24, bend: 6, neck: 12, protract: -10, arms: { to: [3, -12, 25] } },
  ],
  times: [0, 0.55, 1],
  thereAndBack: true,
  tempo: 'liftFirst',
  dynamic: true,
  seconds: 2.8,
  props: [{ kind: 'rower' }],
  view: [100, 12],
};
