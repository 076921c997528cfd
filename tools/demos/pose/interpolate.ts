import { clamp, ramp } from '../math';
import type { Arm, Leg, Trunk } from '../motion';
import { LIMBS, modeOf, type Pose, STANDING_TRUNK } from './pose';

/** The stretch between two keys, with the key before and the key after, and the three durations between them. */
export type Segment = { keys: Pose[]; durations: number[] };
type Curve = (values: number[]) => number;

const monotoneSlope = (before: number, after: number) =>
  before * after <= 0 ? 0 : (2 * before * after) / (before + after);
/** Takes up a flight's speed as far as it can without overshooting. */
const launchSlope = (own: number, flight: number) => (own ? own * clamp((2 * flight) / own, 0, 3) : 0);

/** A monotone cubic: it never overshoots, rests at turning points and keeps equal values equal. */
function cubic({ keys, durations }: Segment, share: number, isHeight: boolean): Curve {
  const [airBefore, airStart, airEnd, airAfter] = keys.map(key => isHeight && key.air);
  return values => {
    const [before, own, after] = durations.map(
      (duration, index) => (values[index + 1] - values[index]) / duration,
    );
    let startSlope = airBefore ? launchSlope(own, before) : monotoneSlope(before, own);
    let endSlope = airAfter ? launchSlope(own, after) : monotoneSlope(own, after);
    // These slopes make the cubic an exact parabola.
    if (airEnd && !airStart) [startSlope, endSlope] = [2 * own, 0];
    if (airStart && !airEnd) [startSlope, endSlope] = [0, 2 * own];
    const bend = 3 * own - 2 * startSlope - endSlope + share * (startSlope + endSlope - 2 * own);
    return values[1] + durations[1] * share * (startSlope + share * bend);
  };
}

function interpolateLimb<Limb extends Arm | Leg>(limbs: Limb[], curve: Curve, heightCurve: Curve): Limb {
  const [before, start, end, after] = limbs;
  const mode = modeOf(start);
  if (modeOf(end) !== mode) return start;
  const four = [modeOf(before) === mode ? before : start, start, end, modeOf(after) === mode ? after : end];
  const fields = Object.entries(start).map(([field, value]) => {
    const values = four.map(limb => limb[field as keyof Limb] ?? value);
    if (typeof value === 'number') return [field, curve(values as number[])];
    if (!Array.isArray(value)) return [field, value];
    const along = (axis: number) => (values as number[][]).map(triple => triple[axis]);
    return [field, [curve(along(0)), (field === 'at' ? heightCurve : curve)(along(1)), curve(along(2))]];
  });
  return Object.fromEntries(fields);
}

export function interpolate(segment: Segment, share: number): Pose {
  const { keys } = segment;
  const [, start, end] = keys;
  const curve = cubic(segment, share, false);
  const heightCurve = cubic(segment, share, true);
  const limb = <Name extends (typeof LIMBS)[number]>(name: Name) =>
    interpolateLimb(
      keys.map(key => key[name]),
      curve,
      heightCurve,
    );
  const air = start.air || end.air;

  // A limb on its way from one mode to another is led by the blend, not by the solver.
  const blending = LIMBS.filter(name => modeOf(start[name]) !== modeOf(end[name]));
  const blendedBends = blending.map(name => name.replace('arm', 'elbow').replace('leg', 'knee'));
  const holds = Object.keys(start.hold)
    .filter(name => name in end.hold && !blendedBends.includes(name))
    .map(name => [name, curve(keys.map((key, index) => key.hold[name] ?? (index ? end : start).hold[name]))]);
  const isLed = (path: string) =>
    blending.some(name => path.startsWith(name) || path.startsWith(`${name.slice(0, 3)}s.`));

  const pose: Pose = {
    ...start,
    armL: limb('armL'),
    armR: limb('armR'),
    legL: limb('legL'),
    legR: limb('legR'),
    hold: Object.fromEntries(holds),
    free: [...new Set([...start.free, ...end.free])].filter(path => !isLed(path) && !(air && path === 'y')),
    air,
    towards: { pose: end, share: ramp(0, 1, share) },
  };
  // Nothing holds a body in flight.
  if (air)
    pose.hold = Object.fromEntries(Object.entries(pose.hold).filter(([name]) => /^(elbow|grip)/.test(name)));
  for (const field of Object.keys(STANDING_TRUNK) as (keyof Trunk)[]) {
    pose[field] = (field === 'y' ? heightCurve : curve)(keys.map(key => key[field]));
  }
  return pose;
}
