// Presses, flyes and pullovers, on a bench or on the floor.
import {
  type Arm,
  ELBOW_HEIGHT,
  type Key,
  merge,
  type Motion,
  onBench,
  OVERHAND,
  type Prop,
  SUPINE_KNEES_BENT,
  type Triple,
} from '../poses';
import {
  arcKeys,
  BARBELL,
  DUMBBELLS,
  KETTLEBELLS,
  LIGHT_BARBELL,
  onTrunk,
  pitched,
  type Station,
} from './armWork';
import { sine, cosine } from '../../demos/math';

const bench = (angle: number): Station => ({ key: onBench(angle), props: [{ kind: 'bench', angle }] });
const FLOOR_KEY: Key = { ...SUPINE_KNEES_BENT, armL: {}, armR: {} };

/** `touch` is where a bar meets the chest: up the spine from the hips, and out of the chest. */
const SURFACES = {
  flat: { ...bench(0), touch: [35, 19], view: [29, 25] },
  legsUp: {
    ...bench(0),
    key: merge(onBench(0), { legs: { hip: 3, hipOut: 1, knee: 3, point: 25 } }),
    touch: [35, 19],
    view: [48, 22],
  },
  incline: { ...bench(35), touch: [43, 18.5], view: [38, 14] },
  decline: { ...bench(-21), touch: [32, 19], view: [151, 12] },
  floor: { key: FLOOR_KEY, props: [], touch: [31, 30], view: [76, 13] },
  bridge: {
    key: merge(FLOOR_KEY, { pitch: -115, y: 28.5, z: -3, neck: 42, legs: { at: [13, 0, 46] } }),
    props: [],
    touch: [21, 30],
    view: [76, 13],
  },
} satisfies Record<string, Station & { touch: number[]; view: Motion['view'] }>;
type Surface = keyof typeof SURFACES;

const NEUTRAL: Triple = [0, 0, -1];
const ANGLED: Triple = [-1, 0, -0.6];
const BAND_UNDER_BENCH: Prop = {
  kind: 'band',
  through: [
    'gripL',
    { at: 'midBack', offset: [16, -7, -6] },
    { at: 'midBack', offset: [-16, -7, -6] },
    'gripR',
  ],
};
const BAND_UNDER_BACK: Prop = {
  kind: 'band',
  through: [
    'gripL',
    { at: 'midBack', offset: [19, 0, -5], y: 2 },
    { at: 'midBack', offset: [-19, 0, -5], y: 2 },
    'gripR',
  ],
};

/** `widths` are each hand's distance from the midline at the top and at the bottom; the bottom is `gap` above
 * where a bar would touch, and `lower` nearer the waist. */
type Load = { prop: Prop; widths: number[]; gap: number; hand: Partial<Arm>; lower?: number };
const bar = (width: number): Load => ({
  prop: BARBELL,
  widths: [width, width],
  gap: 0,
  hand: { thumb: OVERHAND, wrist: 10 },
});
const LOADS = {
  barbell: bar(37),
  wideBarbell: bar(47),
  underhandBarbell: { ...bar(35), hand: { thumb: [1, 0, -0.3], pole: [0.1, -1, -0.6] }, lower: 5 },
  smith: { ...bar(37), prop: { kind: 'smith', z: 0 } },
  dumbbells: { prop: DUMBBELLS, widths: [19, 40], gap: 4, hand: { thumb: [-1, 0, -0.2], wrist: 8 } },
  neutralDumbbells: { prop: DUMBBELLS, widths: [19, 30], gap: 5, hand: { thumb: NEUTRAL }, lower: 6 },
  kettlebells: { prop: KETTLEBELLS, widths: [22, 38], gap: 6, hand: { thumb: ANGLED } },
  benchBand: { prop: BAND_UNDER_BENCH, widths: [22, 38], gap: 5, hand: { thumb: ANGLED } },
  floorBand: { prop: BAND_UNDER_BACK, widths: [22, 39], gap: 5, hand: { thumb: ANGLED } },
} satisfies Record<string, Load>;

export const HAND_ON_STOMACH: Partial<Arm> = {
  hand: 'open',
  from: 'belly',
  to: [3, 0, 1],
  pole: [1, -0.2, -0.1],
  palm: [0, 0, -1],
  fingers: [-1, -0.3, 0],
  handAxes: 'chest',
};
export const ARM_ON_FLOOR: Partial<Arm> = {
  hand: 'flat',
  to: [58, 0, -5],
  pole: [1, 0.5, 0],
  fingers: [0.7, 0, 0.7],
};

const SHOULDER: Triple = [21, 46.5, 2];

export function lyingPress(surface: Surface, loadName: keyof typeof LOADS): Motion {
  const { key, props, touch, view } = SURFACES[surface];
  const { prop, widths, gap, hand, lower = 0 }: Load = LOADS[loadName];
  const isOnFloor = !props.length;
  const shoulder = onTrunk(key, SHOULDER);
  const bottom = onTrunk(key, [widths[1], touch[0] - lower, touch[1]]);
  bottom[1] += gap;
  const top: Triple = [widths[0], shoulder[1] + 58, prop.kind === 'smith' ? bottom[2] : shoulder[2] + 3];
  const isBar = widths[0] === widths[1];
  // Free hands open early, so that they stay over the elbows.
  const halfway: Triple = [widths[1] - 2, shoulder[1] + (isOnFloor ? 47 : 43), (top[2] + 2 * bottom[2]) / 3];
  // An elbow that points the way the hand has moved from the shoulder stays under the hand.
  const pole = pitched([bottom[0] - shoulder[0], -12, bottom[2] - shoulder[2]], -key.pitch!);
  return {
    base: merge(key, { protract: isOnFloor ? -2 : -8, arms: { hand: 'fist', from: 'world', pole, ...hand } }),
    keys: [
      { arms: { to: top }, free: ['arms.to.1'], hold: { elbowL: 12 } },
      ...(isBar ? [] : [{ arms: { to: halfway } }]),
      { arms: { to: bottom }, ...(isOnFloor && { free: ['arms.to.1'], hold: { 'elbowL.y': ELBOW_HEIGHT } }) },
    ],
    thereAndBack: true,
    seconds: 2.8,
    props: [...props, prop.kind === 'smith' ? { ...prop, z: bottom[2] } : prop],
    // From the side, the plates would hide the arms.
    view: isOnFloor && isBar ? [40, 18] : view,
  };
}

export function squeezePress(surface: Surface, load: 'dumbbells' | 'kettlebell' = 'dumbbells'): Motion {
  const { key, props, touch, view } = SURFACES[surface];
  const isBell = load === 'kettlebell';
  const width = isBell ? 9.5 : 6.3;
  const shoulder = onTrunk(key, SHOULDER);
  const hand: Partial<Arm> = isBell ? { turn: 0 } : { thumb: NEUTRAL };
  return {
    base: merge(key, { arms: { hand: 'fist', from: 'world', pole: [0.8, -1, -0.3], ...hand } }),
    keys: [
      { arms: { to: [width, shoulder[1] + 58, shoulder[2] + 7] }, free: ['arms.to.1'], hold: { elbowL: 14 } },
      { arms: { to: onTrunk(key, [width, Math.max(touch[0], 35), isBell ? 39 : 27]) } },
    ],
    seconds: 2.8,
    props: [...props, isBell ? { kind: 'oneKettlebell', grip: 'horns' } : DUMBBELLS],
    view: props.length ? [view[0] + 8, view[1]] : [52, 30],
  };
}

export function lyingFly(surface: Surface, load: Prop = DUMBBELLS): Motion {
  const { key, props } = SURFACES[surface];
  // A bell stays on the back of the forearm only while that slopes upward.
  const elbow = load.kind === 'kettlebell' ? 54 : 30;
  return {
    base: merge(key, {
      protract: -4,
      arms: { hand: 'fist', axes: 'world', raise: 0, plane: 84, roll: 84, thumb: NEUTRAL },
    }),
    keys: [{ arms: { raise: 174, elbow: 16 } }, { arms: { raise: props.length ? 84 : 78, elbow } }],
    seconds: 3.2,
    props: [...props, load],
    view: surface === 'flat' || surface === 'incline' ? [26, 28] : [150, 26],
  };
}

const PULLOVER_LOADS = {
  dumbbell: {
    prop: { kind: 'oneDumbbell', grip: 'cupped' },
    width: 3.5,
    reach: 54,
    hand: { hand: 'relaxed', palm: [-0.3, 1, 0.25], fingers: [-0.7, 0, -1] },
  },
  barbell: { prop: LIGHT_BARBELL, width: 23, reach: 60, hand: { thumb: OVERHAND } },
  kettlebell: { prop: { kind: 'oneKettlebell', grip: 'horns' }, width: 9.5, reach: 60, hand: { turn: 10 } },
} satisfies Record<string, { prop: Prop; width: number; reach: number; hand: Partial<Arm> }>;

export function pullover(load: keyof typeof PULLOVER_LOADS): Motion {
  const { prop, width, reach, hand } = PULLOVER_LOADS[load];
  return {
    base: merge(onBench(0), {
      z: -8,
      legs: { at: [29, 0, 40] },
      free: ['arms.to.0'],
      hold: { 'gripL.x': width },
      arms: { hand: 'fist', from: 'shoulder', ...hand },
    }),
    ...arcKeys(-4, 84, angle => ({
      arms: {
        to: [width - 21, reach * cosine(angle), -reach * sine(angle)],
        pole: [0.8, -cosine(angle), sine(angle)],
      },
    })),
    seconds: 3.4,
    props: [{ kind: 'bench' }, prop],
    view: [load === 'barbell' ? 55 : 68, 20],
  };
}
