// All that a motion needs, from one import.
export type { Arm, Key, Leg, Motion, Side, Triple } from '../../demos/motion';
export { merge } from '../../demos/pose/pose';
export { mirror } from '../../demos/pose/transform';
export { BENCH_TOP, CHAIR_SEAT, DECLINE_TOP, PULL_UP_BAR_HEIGHT } from '../../demos/props/furniture';
export type { Prop, Spot } from '../../demos/props/prop';
export * from './carries';
export * from './floor';
export * from './upright';
