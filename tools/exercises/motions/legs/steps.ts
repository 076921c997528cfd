import { type Key, merge, type Motion } from '../../poses';
import { type RigName, RIGS, viewFor, withBase, withProps } from './shared';

const STEP_HEIGHT = 36;
const LOW_STEP = 18;

function climbing(rig: RigName, height: number, finish?: Key[]): Motion {
  const keys: Key[] = [
    { y: 95.5, z: 4, pitch: 10, neck: -4 },
    { y: 101, z: 19, pitch: 20, neck: -10, legR: { heel: 36 } },
    { y: height + 86, z: 32, pitch: 13, neck: -6, legR: { at: [12, height - 3, 6], heel: 26 } },
    ...(finish ?? [
      { y: height + 95, z: 38, pitch: 4, legR: { at: [12, height + 6, 27], heel: 10 } },
      { y: height + 96.6, z: 40, pitch: 2, legR: { at: [12, height, 44] } },
    ]),
  ];
  return {
    base: merge(RIGS[rig].key, { legL: { at: [12, height, 44] }, legR: { at: [12, 0, 0] } }),
    keys,
    thereAndBack: true,
    times: [0, 0.26, 0.58, 0.8, 1],
    tempo: 'even',
    dynamic: true,
    seconds: 3.6,
    tint: 'L',
    peak: 2,
    props: [...RIGS[rig].props, { kind: 'box', size: [60, height, 40], at: [0, 48] }],
    view: viewFor(rig, 70),
  };
}

export const stepUp = (rig: RigName): Motion => climbing(rig, STEP_HEIGHT);

export const lowStepUp = withProps(
  withBase(climbing('loose', LOW_STEP), {
    armR: { hand: 'flat', to: [54, 140, 30], palm: [1, 0, 0], fingers: [0, 1, 0], pole: [0.2, -1, -0.3] },
  }),
  { kind: 'wall', x: -54, centre: 30, height: 210 },
);

export const stepUpToKneeDrive: Motion = {
  ...climbing('none', STEP_HEIGHT, [
    { x: 4, y: STEP_HEIGHT + 95, z: 38, pitch: 4, legR: { at: [12, STEP_HEIGHT + 16, 40], heel: 20 } },
    { x: 6, y: STEP_HEIGHT + 96.4, z: 40, legR: { at: [10, STEP_HEIGHT + 44, 86], heel: 18 } },
  ]),
  peak: 4,
};

export const lateralStepUp: Motion = {
  base: merge(RIGS.none.key, { legL: { at: [42, 30, 0], out: 12, kneeOut: 14 }, legR: { at: [-2, 0, 0] } }),
  keys: [
    { x: 18, y: 95, z: -10, pitch: 12 },
    { x: 27, y: 100, z: -12, pitch: 22, neck: -10, legR: { heel: 32 } },
    { x: 32, y: 121, z: -9, pitch: 12, legR: { at: [-5, 32, 0], heel: 14 } },
    { x: 32, y: 125.5, z: -5, pitch: 4, legR: { at: [-16, 35, 0] } },
    { x: 32, y: 126.6, z: -4, legR: { at: [-22, 30, 0] } },
  ],
  thereAndBack: true,
  times: [0, 0.26, 0.62, 0.82, 1],
  tempo: 'even',
  dynamic: true,
  seconds: 3.6,
  tint: 'L',
  peak: 2,
  props: [{ kind: 'box', size: [50, 30, 44], at: [38, 0] }],
  view: [14, 8],
};

export const lateralStepDown: Motion = {
  base: merge(RIGS.hips.key, { x: 7, legL: { at: [11, LOW_STEP, 0] } }),
  keys: [
    { y: LOW_STEP + 96.5, legR: { at: [12, LOW_STEP + 1, 4], heel: -6 } },
    { y: 95.5, z: -17, pitch: 26, neck: -12, legR: { at: [12, 0, 8], heel: -14 } },
  ],
  seconds: 3.2,
  tint: 'L',
  props: [{ kind: 'box', size: [44, LOW_STEP, 40], at: [23, 0] }],
  view: [-28, 10],
};
