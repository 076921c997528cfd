import type { Vector3 } from 'three';
import type { Axes } from './camera';

/** A square picture of how near the nearest surface is, and of which triangle that is. */
export type DepthMap = { size: number; nearness: Float32Array; owners?: Int32Array };

/** Positions in the given axes, measured from `origin`. */
export function inAxes(positions: Float32Array, origin: Vector3, { right, up, back }: Axes): Float32Array {
  const result = new Float32Array(positions.length);
  for (let at = 0; at < positions.length; at += 3) {
    const x = positions[at] - origin.x,
      y = positions[at + 1] - origin.y,
      z = positions[at + 2] - origin.z;
    result[at] = x * right.x + y * right.y + z * right.z;
    result[at + 1] = x * up.x + y * up.y + z * up.z;
    result[at + 2] = x * back.x + y * back.y + z * back.z;
  }
  return result;
}

/** Fills the front-facing triangles, whose corners are given as column, row and nearness. */
export function fillTriangles(
  { size, nearness, owners }: DepthMap,
  corners: Float32Array,
  triangles: Uint32Array,
  tag = 0,
): void {
  for (let triangle = 0; triangle < triangles.length; triangle += 3) {
    const first = triangles[triangle] * 3,
      second = triangles[triangle + 1] * 3,
      third = triangles[triangle + 2] * 3;
    const x1 = corners[first],
      y1 = corners[first + 1],
      x2 = corners[second],
      y2 = corners[second + 1],
      x3 = corners[third],
      y3 = corners[third + 1];
    const area = (x2 - x1) * (y3 - y1) - (y2 - y1) * (x3 - x1);
    if (!(area < 0)) continue;
    const left = Math.max(0, Math.ceil(Math.min(x1, x2, x3))) | 0,
      right = Math.min(size - 1, Math.floor(Math.max(x1, x2, x3))) | 0;
    if (left > right) continue;
    const top = Math.max(0, Math.ceil(Math.min(y1, y2, y3))) | 0,
      bottom = Math.min(size - 1, Math.floor(Math.max(y1, y2, y3))) | 0;
    const secondPerX = (y3 - y1) / area,
      secondPerY = (x1 - x3) / area,
      thirdPerX = (y1 - y2) / area,
      thirdPerY = (x2 - x1) / area;
    const near1 = corners[first + 2],
      toSecond = corners[second + 2] - near1,
      toThird = corners[third + 2] - near1;
    for (let row = top; row <= bottom; row++) {
      let secondShare = (left - x1) * secondPerX + (row - y1) * secondPerY;
      let thirdShare = (left - x1) * thirdPerX + (row - y1) * thirdPerY;
      let hasEntered = false;
      for (
        let pixel = row * size + left, end = row * size + right;
        pixel <= end;
        pixel++, secondShare += secondPerX, thirdShare += thirdPerX
      ) {
        if (secondShare < -1e-6 || thirdShare < -1e-6 || secondShare + thirdShare > 1.000001) {
          if (hasEntered) break;
          continue;
        }
        hasEntered = true;
        const near = near1 + secondShare * toSecond + thirdShare * toThird;
        if (near <= nearness[pixel]) continue;
        nearness[pixel] = near;
        if (owners) owners[pixel] = tag | triangle;
      }
    }
  }
}
