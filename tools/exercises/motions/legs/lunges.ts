import { type Key, merge, type Motion, type Prop } from '../../poses';
import { type RigName, RIGS, viewFor, withBase } from './shared';

const STRIDE = 96;
const FEET: Key = { legs: { at: [12, 0, 0], out: 0 } };

/** Stepping moves are carried by momentum between their keys. */
function stepping(rig: RigName, keys: Key[], times: number[]): Motion {
  return {
    base: merge(RIGS[rig].key, FEET),
    free: ['y'],
    keys,
    times,
    thereAndBack: true,
    alternate: true,
    dynamic: true,
    seconds: 5.6,
    props: RIGS[rig].props,
    view: viewFor(rig, 68),
  };
}

const oneSided = (motion: Motion, seconds = 3.2): Motion => ({
  ...motion,
  alternate: false,
  tint: 'L',
  seconds,
});

const STEP_FORWARD: Key[] = [
  { z: 16, pitch: 3, legL: { at: [12, 14, 46] }, legR: { heel: 6 }, hold: { kneeR: 20 } },
  { y: 80, z: 44, pitch: 5, legL: { at: [12, 0, STRIDE] }, legR: { heel: 42 }, hold: { kneeL: 42 } },
  { y: 52, z: 53, pitch: 7, legL: { at: [12, 0, STRIDE] }, legR: { heel: 76 }, hold: { kneeL: 96 } },
];

export const forwardLunge = (rig: RigName): Motion =>
  stepping(rig, [{ hold: { kneeR: 8 } }, ...STEP_FORWARD], [0, 0.34, 0.62, 1]);

export function walkingLunge(rig: RigName): Motion {
  const passing: Key = { z: -4, pitch: 4, legL: { at: [12, 11, -6], heel: 22 }, hold: { kneeR: 14 } };
  const rising: Key = {
    y: 74,
    z: 69,
    pitch: 14,
    legL: { at: [12, 0, STRIDE] },
    legR: { heel: 70 },
    hold: { kneeL: 74 },
  };
  const motion = stepping(rig, [passing, ...STEP_FORWARD, rising], [0, 0.15, 0.3, 0.55, 0.78]);
  return { ...motion, thereAndBack: false, travel: [0, 2 * STRIDE], seconds: 4.4, peak: 3 };
}

const STEP_BACK: Key[] = [
  { hold: { kneeL: 8 } },
  { z: -15, pitch: 9, hold: { kneeL: 38 }, legR: { at: [12, 13, -48], heel: 35 } },
  { y: 78, z: -34, pitch: 10, hold: { kneeL: 64 }, legR: { at: [12, 0, -STRIDE], heel: 48 } },
  { y: 52, z: -43, pitch: 10, hold: { kneeL: 96 }, legR: { at: [12, 0, -STRIDE], heel: 76 } },
];
const STEP_TIMES = [0, 0.36, 0.64, 1];

export const reverseLunge = (rig: RigName): Motion => stepping(rig, STEP_BACK, STEP_TIMES);
export const bandReverseLunge = oneSided(reverseLunge('bandUnderLeft'));

/** The rails fix the hips, so the feet start ahead of the bar. */
export const smithReverseLunge = withBase(
  stepping(
    'smith',
    [
      { hold: { kneeL: 8 } },
      { pitch: 8, hold: { kneeL: 30 }, legR: { at: [12, 13, -16], heel: 30 } },
      { y: 80, pitch: 12, hold: { kneeL: 56 }, legR: { at: [12, 0, -62], heel: 48 } },
      { y: 52, pitch: 14, hold: { kneeL: 98 }, legR: { at: [12, 0, -62], heel: 76 } },
    ],
    STEP_TIMES,
  ),
  { legs: { at: [12, 0, 30] } },
);

export const lungeToKneeDrive: Motion = {
  ...oneSided(
    stepping(
      'none',
      [
        ...STEP_BACK.slice(1).reverse(),
        { x: 5, z: -6, pitch: 5, hold: { kneeL: 20 }, legR: { at: [11, 14, -4], heel: 25 } },
        { x: 6, hold: { kneeL: 8 }, legR: { at: [10, 44, 42], heel: 20 } },
      ],
      [0, 0.3, 0.52, 0.74, 1],
    ),
    3.4,
  ),
  tempo: 'even',
};

export const curtsyLunge = (rig: RigName): Motion => ({
  ...stepping(
    rig,
    [
      { hold: { kneeL: 8 } },
      { x: 8, z: -12, pitch: 10, hold: { kneeL: 38 }, legR: { at: [-2, 11, -42], heel: 35 } },
      { x: 15, z: -22, pitch: 14, hold: { kneeL: 60 }, legR: { at: [-44, 0, -68], heel: 50, out: 14 } },
      {
        x: 17,
        y: 56,
        z: -31,
        pitch: 18,
        hold: { kneeL: 100 },
        legR: { at: [-44, 0, -68], heel: 76, out: 14 },
      },
    ],
    STEP_TIMES,
  ),
  view: [12, 10],
});

export function lateralLunge(rig: RigName): Motion {
  const landed: Key = { legL: { at: [98, 0, 0], out: 14, kneeOut: 4 } };
  const motion = stepping(
    rig,
    [
      { hold: { kneeR: 8 } },
      { x: 12, z: -6, pitch: 6, legL: { at: [54, 11, 0], out: 8 }, hold: { kneeR: 10 } },
      merge(landed, { x: 46, y: 82, z: -12, pitch: 16, neck: -6, hold: { kneeR: 6 } }),
      merge(landed, { x: 72, y: 56, z: -27, pitch: 38, neck: -20, hold: { kneeR: 6 } }),
    ],
    STEP_TIMES,
  );
  return { ...motion, view: [14, 8] };
}

export const cossackSquat: Motion = {
  base: merge(RIGS.none.key, { legs: { at: [52, 0, 0], out: 24 }, hold: { kneeR: 6 } }),
  free: ['y'],
  keys: [
    { y: 87, z: -6, pitch: 4 },
    {
      x: 34,
      y: 42,
      z: -23,
      pitch: 32,
      bend: 8,
      neck: -20,
      legR: { heel: -55, out: 62, at: [56, 0, -4] },
      free: ['x'],
      hold: { kneeL: 128 },
    },
  ],
  alternate: true,
  slides: true,
  seconds: 5.6,
  view: [8, 10],
};

export function splitSquat(rig: RigName, frontStep = 0): Motion {
  const step: Prop[] = frontStep ? [{ kind: 'box', size: [50, frontStep, 36], at: [8, 40] }] : [];
  return {
    base: merge(RIGS[rig].key, rig === 'besideChair' ? { armR: { to: [36, 89, 22], turn: 60 } } : {}, {
      legs: { out: 0 },
      legL: { at: [12, frontStep, 40] },
      legR: { at: [12, 0, -52] },
    }),
    keys: [
      { y: 87, z: -2, pitch: 5, legR: { heel: 46 } },
      merge(
        { y: 52, z: -2, pitch: 8, legR: { heel: 76 } },
        rig === 'besideChair' ? { y: 64, armR: { pole: [0.3, -1, -0.6] } } : {},
      ),
    ],
    seconds: 3,
    tint: 'L',
    props: [...RIGS[rig].props, ...step],
    view: viewFor(rig, 68),
  };
}

export function bulgarianSplitSquat(rig: RigName): Motion {
  const hasBar = rig === 'barbell' || rig === 'smith';
  const support: Prop = hasBar
    ? { kind: 'bench', at: [30, -78], turn: 90 }
    : { kind: 'chair', at: [-10, -86] };
  return {
    base: merge(RIGS[rig].key, {
      legL: { at: [10, 0, 28] },
      legR: { ankle: [11, 52, -63], point: 48, pole: [0, -1, 0.6] },
    }),
    free: ['y'],
    keys: [
      { z: -2, pitch: 12, neck: -6, hold: { kneeL: 16 } },
      { y: 54, z: -13, pitch: 22, neck: -12, legR: { ankle: [11, 50, -63], point: 6 }, hold: { kneeL: 104 } },
    ],
    seconds: 3.2,
    tint: 'L',
    props: [...RIGS[rig].props, support],
    view: viewFor(rig, 72),
  };
}
