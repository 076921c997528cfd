import type { Triple } from '../motion';

export const PAINT_STRIDE = 4;

export type Mesh = {
  positions: Float32Array;
  normals: Float32Array;
  triangles: Uint32Array;
  colour: Triple;
  gloss: number;
  castsShadow: boolean;
  /** Lies on the floor, so it takes the contact shadow. */
  isGround?: boolean;
  /** The figure only, for each vertex: signed fields for shorts, primary and secondary muscles, then openness. */
  paint?: Float32Array;
};

export function linearColour(hex: string): Triple {
  return [1, 3, 5].map(start => (parseInt(hex.slice(start, start + 2), 16) / 255) ** 2.2) as Triple;
}

export function vertexNormals(positions: Float32Array, triangles: Uint32Array): Float32Array {
  const normals = new Float32Array(positions.length);
  for (let corner = 0; corner < triangles.length; corner += 3) {
    const first = triangles[corner] * 3,
      second = triangles[corner + 1] * 3,
      third = triangles[corner + 2] * 3;
    const edgeX = positions[second] - positions[first],
      edgeY = positions[second + 1] - positions[first + 1],
      edgeZ = positions[second + 2] - positions[first + 2];
    const otherX = positions[third] - positions[first],
      otherY = positions[third + 1] - positions[first + 1],
      otherZ = positions[third + 2] - positions[first + 2];
    const x = edgeY * otherZ - edgeZ * otherY,
      y = edgeZ * otherX - edgeX * otherZ,
      z = edgeX * otherY - edgeY * otherX;
    for (let offset = 0; offset < 3; offset++) {
      const at = triangles[corner + offset] * 3;
      normals[at] += x;
      normals[at + 1] += y;
      normals[at + 2] += z;
    }
  }
  for (let at = 0; at < normals.length; at += 3) {
    const scale = 1 / (Math.sqrt(normals[at] ** 2 + normals[at + 1] ** 2 + normals[at + 2] ** 2) || 1);
    for (let axis = 0; axis < 3; axis++) normals[at + axis] *= scale;
  }
  return normals;
}
