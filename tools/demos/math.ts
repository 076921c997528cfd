// Vector helpers that never change their arguments. Angles are degrees.
// Only three's small maths modules are loaded, which keeps start-up quick.
import { clamp, lerp, smoothstep } from 'three/src/math/MathUtils.js';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Quaternion } from 'three/src/math/Quaternion.js';
import { Vector3 } from 'three/src/math/Vector3.js';

export const RADIANS = Math.PI / 180;
export const sine = (degrees: number): number => Math.sin(degrees * RADIANS);
export const cosine = (degrees: number): number => Math.cos(degrees * RADIANS);
export const vector = (x = 0, y = 0, z = 0): Vector3 => new Vector3(x, y, z);
export const X_AXIS = vector(1, 0, 0);
export const UP = vector(0, 1, 0);
export const DOWN = vector(0, -1, 0);
export const FORWARD = vector(0, 0, 1);
export const UPRIGHT = new Quaternion();

export { clamp, lerp, Quaternion };
/** Eases from 0 at `start` to 1 at `end`, which may be the smaller. */
export const ramp = (start: number, end: number, value: number): number =>
  smoothstep((value - start) / (end - start), 0, 1);

export const plus = (point: Vector3, step: Vector3, times = 1): Vector3 =>
  point.clone().addScaledVector(step, times);
export const minus = (point: Vector3, origin: Vector3): Vector3 => point.clone().sub(origin);
export const direction = (from: Vector3, to: Vector3): Vector3 => minus(to, from).normalize();
export const between = (from: Vector3, to: Vector3, share = 0.5): Vector3 => from.clone().lerp(to, share);
export const cross = (first: Vector3, second: Vector3): Vector3 => first.clone().cross(second);
/** The unit part of `value` that is square to the unit vector `axis`. */
export const squareTo = (value: Vector3, axis: Vector3): Vector3 =>
  plus(value, axis, -value.dot(axis)).normalize();
export const degreesBetween = (first: Vector3, second: Vector3): number => first.angleTo(second) / RADIANS;
export const signedDegrees = (from: Vector3, to: Vector3, axis: Vector3): number =>
  Math.atan2(cross(from, to).dot(axis), from.dot(to)) / RADIANS;
export const asinDegrees = (sine: number): number => Math.asin(clamp(sine, -1, 1)) / RADIANS;

export const rotate = (rotation: Quaternion, value: Vector3): Vector3 =>
  value.clone().applyQuaternion(rotation);
export const unrotate = (rotation: Quaternion, value: Vector3): Vector3 =>
  rotate(rotation.clone().invert(), value);
export const about = (axis: Vector3, degrees: number): Quaternion =>
  new Quaternion().setFromAxisAngle(axis, degrees * RADIANS);
export const compose = (...rotations: Quaternion[]): Quaternion =>
  rotations.reduce((all, next) => all.multiply(next), new Quaternion());
export const swing = (from: Vector3, to: Vector3): Quaternion =>
  new Quaternion().setFromUnitVectors(from, to);
export const slerp = (from: Quaternion, to: Quaternion, share: number): Quaternion =>
  from.clone().slerp(to, share);

/** The rotation that takes X to `main`, and Y as near to `side` as it can. */
export function orientation(main: Vector3, side: Vector3): Quaternion {
  const square = squareTo(side, main);
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(main, square, cross(main, square)));
}

/** The rotation that takes one pair of directions to another. */
export function align(fromMain: Vector3, fromSide: Vector3, toMain: Vector3, toSide: Vector3): Quaternion {
  return orientation(toMain, toSide).multiply(orientation(fromMain, fromSide).invert());
}

export const range = (count: number): number[] => Array.from({ length: count }, (_, index) => index);
export const spread = (values: number[]): number => Math.max(...values) - Math.min(...values);

export function maxBy<Item>(items: Item[], score: (item: Item) => number): Item {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}
