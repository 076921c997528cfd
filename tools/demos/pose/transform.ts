import type { Key, Triple } from '../motion';
import { merge, type Pose, SIDES } from './pose';

const HANDED = ['x', 'yaw', 'roll', 'spin', 'side', 'twist', 'neckTurn', 'neckSide'] as const;
const swapSides = (name: string) =>
  name.replace(/(?<=[a-z])[LR](?=[.~-]|$)/g, side => (side === 'L' ? 'R' : 'L'));

/** The same key on the other side. */
export function mirror(key: Key): Key {
  const source = merge(key);
  const holds = Object.entries(source.hold ?? {}).map(([name, value]) => [
    swapSides(name).replace(/~(-?[\d.]+),/, (_, x) => `~${-x},`),
    value && name.endsWith('.x') ? -value : value,
  ]);
  const mirrored: Key = {
    ...source,
    armL: source.armR,
    armR: source.armL,
    legL: source.legR,
    legR: source.legL,
    hold: Object.fromEntries(holds),
    free: source.free?.map(swapSides),
  };
  for (const field of HANDED) if (source[field]) mirrored[field] = -source[field];
  return mirrored;
}

export const mirrorPose = (pose: Pose): Pose => mirror(pose) as Pose;

/** The same pose elsewhere on the floor. */
export function shiftPose(pose: Pose, x: number, z: number): Pose {
  if (!x && !z) return pose;
  const shifted: Pose = { ...pose, x: pose.x + x, z: pose.z + z, hold: { ...pose.hold } };
  for (const side of SIDES) {
    const move = (point: Triple): Triple => [point[0] + (side === 'L' ? x : -x), point[1], point[2] + z];
    const arm = pose[`arm${side}`];
    const leg = pose[`leg${side}`];
    if (arm.to && arm.from === 'world') shifted[`arm${side}`] = { ...arm, to: move(arm.to) };
    shifted[`leg${side}`] = {
      ...leg,
      at: move(leg.at),
      ankle: leg.ankle && leg.from === 'world' ? move(leg.ankle) : leg.ankle,
    };
  }
  for (const name of Object.keys(pose.hold)) {
    if (/^\w+\.[xz]$/.test(name)) shifted.hold[name] += name.endsWith('x') ? x : z;
  }
  if (pose.towards) shifted.towards = { ...pose.towards, pose: shiftPose(pose.towards.pose, x, z) };
  return shifted;
}
