// What arms and legs share: two bones and a hinge.
import type { Vector3 } from 'three';
import {
  about,
  clamp,
  cross,
  degreesBetween,
  direction,
  lerp,
  orientation,
  plus,
  Quaternion,
  RADIANS,
  rotate,
  slerp,
  squareTo,
  UP,
  vector,
  X_AXIS,
} from '../math';
import { type Bone, REST } from './rest';

/** The directions of a limb's two bones, and the axis about which it bends. */
export type LimbShape = { upper: Vector3; lower: Vector3; hinge: Vector3 };
export type LimbRest = LimbShape & { upperLength: number; lowerLength: number };
/** `reach` is the distance asked of the limb, which may be more than its length. */
export type Reach = LimbShape & { reach: number };

function measureLimb(root: Vector3, joint: Vector3, tip: Vector3, hinge?: Vector3): LimbRest {
  const upper = direction(root, joint);
  const lower = direction(joint, tip);
  return {
    upper,
    lower,
    hinge: hinge ?? cross(upper, lower).normalize(),
    upperLength: root.distanceTo(joint),
    lowerLength: joint.distanceTo(tip),
  };
}
export const ARM = measureLimb(REST.upperarm01, REST.lowerarm01, REST.wrist);
export const LEG = measureLimb(REST.upperleg01, REST.lowerleg01, REST.foot, X_AXIS);

/** The distance from root to tip of a limb bent by so many degrees. */
export function spanOf({ upperLength, lowerLength }: LimbRest, bend: number): number {
  return Math.sqrt(
    upperLength ** 2 + lowerLength ** 2 + 2 * upperLength * lowerLength * Math.cos(bend * RADIANS),
  );
}

function tipOf(limb: LimbRest, root: Vector3, shape: LimbShape): Vector3 {
  return plus(root, shape.upper, limb.upperLength).addScaledVector(shape.lower, limb.lowerLength);
}

export function bendLimb(limb: LimbRest, upper: Vector3, hinge: Vector3, bend: number): Reach {
  return { upper, hinge, lower: rotate(about(hinge, bend), upper), reach: spanOf(limb, bend) };
}

/** Two-bone inverse kinematics: the joint goes towards `pole`. */
export function reachFor(
  { upperLength, lowerLength }: LimbRest,
  root: Vector3,
  target: Vector3,
  pole: Vector3,
): Reach {
  const toTarget = direction(root, target);
  const reach = root.distanceTo(target);
  const span = clamp(reach, 8, upperLength + lowerLength - 1e-3);
  const outward = squareTo(pole, toTarget);
  const along = (span ** 2 + upperLength ** 2 - lowerLength ** 2) / (2 * span);
  const joint = plus(root, toTarget, along).addScaledVector(
    outward,
    Math.sqrt(upperLength ** 2 - along ** 2),
  );
  return {
    upper: direction(root, joint),
    lower: direction(joint, plus(root, toTarget, span)),
    hinge: cross(outward, toTarget),
    reach,
  };
}

/** Blends joint angles, and keeps the tip from dipping under `lowest` on the way. */
export function blendLimbs(
  limb: LimbRest,
  root: Vector3,
  [from, to]: LimbShape[],
  share: number,
  lowest: number,
): Reach {
  const rotation = slerp(orientation(from.upper, from.hinge), orientation(to.upper, to.hinge), share);
  const bend = lerp(degreesBetween(from.upper, from.lower), degreesBetween(to.upper, to.lower), share);
  const blended = bendLimb(limb, rotate(rotation, X_AXIS), rotate(rotation, UP), bend);
  const tip = tipOf(limb, root, blended);
  return tip.y >= lowest
    ? blended
    : reachFor(limb, root, tip.clone().setY(lowest), cross(direction(root, tip), blended.hinge));
}

// Limbs are solved as left limbs. A right one is solved in a mirror, and flipped back.
export const flip = (point: Vector3): Vector3 => vector(-point.x, point.y, point.z);
export function flipBone({ at, rotation, rest }: Bone): Bone {
  return {
    at: flip(at),
    rotation: new Quaternion(rotation.x, -rotation.y, -rotation.z, rotation.w),
    rest: flip(rest),
  };
}

export type PosedLimb = {
  bones: Record<string, Bone>;
  points: Record<string, Vector3>;
  readings: Record<string, number>;
};
/** A landmark named by a limb's `from`, and the axes of an offset from it. */
export type Origins = (name: string) => { at: Vector3; rotation: Quaternion };
export type Blend<Limb> = { limb: Limb; share: number } | undefined;
