import { vertexNormals } from '../draw/mesh';
import { FORWARD, minus, Quaternion, ramp, range, rotate, UP, vector, X_AXIS } from '../math';
import { once } from '../once';
import type { Frame } from '../pose/animation';
import { SIDES } from '../pose/pose';
import type { Bone } from '../rig/rest';
import { fingerBones } from './fingers';
import { loadBody } from './mesh';

export type Surface = { positions: Float32Array; normals: Float32Array };

/** A bone as a dual quaternion (8 numbers), then as a matrix (12). */
const STRIDE = 20;
const SHOULDER_SMOOTHING_PASSES = 4;

const tables = once(() => {
  const { rest, weights } = loadBody();
  const starts = new Uint32Array(rest.length + 1);
  weights.forEach((list, vertex) => (starts[vertex + 1] = starts[vertex] + list.length));
  const shoulders = SIDES.map(side => {
    const top = vector(side === 'L' ? 17 : -17, 146, 0);
    const amounts = rest.map(point => 0.6 * ramp(15, 8, point.distanceTo(top)));
    return { side, amounts, vertices: range(rest.length).filter(vertex => amounts[vertex] > 0) };
  });
  return {
    starts,
    shoulders,
    positions: Float32Array.from(rest.flatMap(point => point.toArray())),
    boneOffsets: Uint32Array.from(weights.flat(), ([bone]) => bone * STRIDE),
    amounts: Float32Array.from(weights.flat(), ([, weight]) => weight),
    swell: Float32Array.from(
      rest,
      ({ x, y, z }) => ramp(100, 112, y) * ramp(148, 120, y) * ramp(19, 8, Math.abs(x)) * ramp(0, 10, z),
    ),
  };
});

function boneNumbers({ at, rotation, rest }: Bone): number[] {
  const shift = minus(at, rotate(rotation, rest));
  const dual = new Quaternion(shift.x / 2, shift.y / 2, shift.z / 2, 0).multiply(rotation);
  return [
    ...rotation.toArray(),
    ...dual.toArray(),
    ...[X_AXIS, UP, FORWARD].flatMap(axis => rotate(rotation, axis).toArray()),
    ...shift.toArray(),
  ];
}

/** Raised arms crumple the skin on top of the shoulders; this irons it. */
function smoothShoulders(skin: Float32Array, frame: Frame): void {
  const { neighbours } = loadBody();
  for (const { side, amounts, vertices } of tables().shoulders) {
    const strength = ramp(70, 150, frame.skeleton.readings[`raise${side}`]);
    for (let pass = 0; strength && pass < SHOULDER_SMOOTHING_PASSES; pass++) {
      for (const vertex of vertices) {
        for (let axis = 0; axis < 3; axis++) {
          let sum = 0;
          for (const other of neighbours[vertex]) sum += skin[other * 3 + axis];
          skin[vertex * 3 + axis] +=
            (sum / neighbours[vertex].length - skin[vertex * 3 + axis]) * amounts[vertex] * strength;
        }
      }
    }
  }
}

/** The mean of linear and dual-quaternion skinning: the first alone collapses knees and hips, the second balloons them. */
export function skinOf(frame: Frame, extraBreath = 0): Float32Array {
  const { starts, positions, boneOffsets, amounts, swell } = tables();
  const posed = { ...frame.skeleton.bones, ...fingerBones(frame) };
  const bones = Float64Array.from(loadBody().boneNames.flatMap(name => boneNumbers(posed[name])));
  const breath = frame.pose.breath + extraBreath;
  const skin = new Float32Array(positions.length);
  const mix = new Float64Array(STRIDE);
  for (let vertex = 0; vertex < swell.length; vertex++) {
    const first = boneOffsets[starts[vertex]];
    for (let slot = 0; slot < STRIDE; slot++) mix[slot] = bones[first + slot] * amounts[starts[vertex]];
    for (let entry = starts[vertex] + 1; entry < starts[vertex + 1]; entry++) {
      const bone = boneOffsets[entry];
      const weight = amounts[entry];
      let agreement = 0;
      for (let slot = 0; slot < 4; slot++) agreement += bones[bone + slot] * bones[first + slot];
      for (let slot = 0; slot < 8; slot++)
        mix[slot] += bones[bone + slot] * (agreement < 0 ? -weight : weight);
      for (let slot = 8; slot < STRIDE; slot++) mix[slot] += bones[bone + slot] * weight;
    }
    const at = vertex * 3;
    const x = positions[at],
      y = positions[at + 1],
      z = positions[at + 2] + swell[vertex] * breath;
    const realX = mix[0],
      realY = mix[1],
      realZ = mix[2],
      realW = mix[3];
    const scale = 2 / (realX * realX + realY * realY + realZ * realZ + realW * realW);
    const crossX = realY * z - realZ * y + realW * x + mix[4];
    const crossY = realZ * x - realX * z + realW * y + mix[5];
    const crossZ = realX * y - realY * x + realW * z + mix[6];
    const dualX = x + scale * (realY * crossZ - realZ * crossY + realW * mix[4] - mix[7] * realX);
    const dualY = y + scale * (realZ * crossX - realX * crossZ + realW * mix[5] - mix[7] * realY);
    const dualZ = z + scale * (realX * crossY - realY * crossX + realW * mix[6] - mix[7] * realZ);
    skin[at] = (dualX + mix[8] * x + mix[11] * y + mix[14] * z + mix[17]) / 2;
    skin[at + 1] = (dualY + mix[9] * x + mix[12] * y + mix[15] * z + mix[18]) / 2;
    skin[at + 2] = (dualZ + mix[10] * x + mix[13] * y + mix[16] * z + mix[19]) / 2;
  }
  smoothShoulders(skin, frame);
  return skin;
}

export function surfaceOf(frame: Frame, extraBreath = 0): Surface {
  const positions = skinOf(frame, extraBreath);
  return { positions, normals: vertexNormals(positions, loadBody().triangles) };
}
