import { interpolate } from '../../../demos/pose/interpolate';
import { toPose } from '../../../demos/pose/pose';
import { type Key, merge, type Motion, type Prop, type Side } from '../../poses';

/** The key halfway between two others, with the stepping feet lifted clear of the floor. */
export function midStep(base: Key, from: Key, to: Key, feet: Side[], lift = 7): Key {
  const [start, end] = [from, to].map(key => toPose(base, key));
  const { towards, ...middle } = interpolate({ keys: [start, start, end, end], durations: [1, 1, 1] }, 0.5);
  const lifted = feet.map((side): Key => {
    const [x, y, z] = middle[`leg${side}`].at;
    return { [`leg${side}`]: { at: [x, y + lift, z] } };
  });
  return merge(middle, ...lifted);
}

/** Briskly there and back on the left, then on the right. */
export const eachSide = (
  base: Key,
  keys: Key[],
  seconds: number,
  view: Motion['view'],
  props?: Prop[],
): Motion => ({
  base,
  keys,
  seconds,
  view,
  props,
  thereAndBack: true,
  alternate: true,
  dynamic: true,
});

/** The left foot steps out and back, then the right. */
export function tapOut(
  base: Key,
  rest: Key,
  out: Key,
  { seconds, view, props }: Pick<Motion, 'seconds' | 'view' | 'props'>,
): Motion {
  return eachSide(base, [rest, midStep(base, rest, out, ['L']), out], seconds, view, props);
}

/** Bent arms swinging against the legs: the right one is forward when `swing` is positive. */
export function pumping(swing: number, elbow = 88): Key {
  const arm = (raise: number) =>
    ({
      hand: 'fist',
      plane: -12 + Math.min(0, raise) / 3,
      raise: raise - 4,
      elbow: elbow + raise / 4,
      roll: 8,
    }) as const;
  return { armL: arm(-swing), armR: arm(swing), twist: swing / 7, neckTurn: -swing / 7 };
}

export const CHAIR: Motion['props'] = [{ kind: 'chair' }];
/** Near the front of the chair, which leaves the legs room to move. */
export const PERCHED: Key = { y: 54, z: 12, legs: { at: [15, 0, 58] } };
