// The figure's measurements in its rest pose, for the left side. With these, motions are posed and checked without the mesh.
import type { Quaternion, Vector3 } from 'three';
import { cross, direction, minus, plus, rotate, squareTo, vector } from '../math';

export const REST = {
  root: vector(0, 96.1, -5.7),
  spine05: vector(0, 97.2, 0.3),
  spine04: vector(0, 106.1, -3),
  spine03: vector(0, 112.6, -2.1),
  spine02: vector(0, 118.7, -3),
  spine01: vector(0, 132.8, -5.2),
  neck01: vector(0, 154.4, 1.2),
  neck02: vector(0, 157, 1.4),
  neck03: vector(0, 160.7, 2.6),
  head: vector(0, 164.4, 5),
  clavicle: vector(2.4, 146.6, 2.3),
  shoulder01: vector(12.1, 148.1, 2.3),
  upperarm01: vector(20.9, 143.6, 1.9),
  upperarm02: vector(26.4, 138.3, 1.3),
  lowerarm01: vector(38.6, 123.9, 1.6),
  lowerarm02: vector(45.6, 117.2, 11.6),
  wrist: vector(52.6, 110.5, 21.6),
  upperleg01: vector(11.3, 96.6, -0.8),
  upperleg02: vector(10.2, 88.3, 2.3),
  lowerleg01: vector(15.3, 53.2, 2.8),
  lowerleg02: vector(17.9, 30.3, 2.2),
  foot: vector(20.6, 7.4, 1.6),
  'toe3-1': vector(22.1, 2.8, 16.2),
};
export type BoneName = keyof typeof REST;

/** A bone's posed head, and its rotation away from the rest pose. */
export type Bone = { at: Vector3; rotation: Quaternion; rest: Vector3 };

/** Where a point of the rest pose goes when it moves with a bone. */
export const carry = (bone: Bone, restPoint: Vector3): Vector3 =>
  plus(bone.at, rotate(bone.rotation, minus(restPoint, bone.rest)));
export const childBone = (parent: Bone, rest: Vector3, rotation: Quaternion): Bone => ({
  at: carry(parent, rest),
  rotation,
  rest,
});

const KNUCKLES = {
  index: vector(55.74, 106.31, 32.55),
  middle: vector(57.61, 104.98, 30.59),
  little: vector(58.64, 102.97, 26.47),
};
export const HAND_FINGERS = direction(REST.wrist, KNUCKLES.middle);
export const HAND_THUMB = squareTo(minus(KNUCKLES.index, KNUCKLES.little), HAND_FINGERS);
export const HAND_PALM = cross(HAND_FINGERS, HAND_THUMB);

export function inHand(alongFingers: number, towardsThumb: number, outOfPalm: number): Vector3 {
  return vector()
    .addScaledVector(HAND_FINGERS, alongFingers)
    .addScaledVector(HAND_THUMB, towardsThumb)
    .addScaledVector(HAND_PALM, outOfPalm);
}
