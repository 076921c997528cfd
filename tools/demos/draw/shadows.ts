import type { Vector3 } from 'three';
import { DOWN, FORWARD, X_AXIS } from '../math';
import { type Axes, axesLookingFrom, type Camera } from './camera';
import type { Mesh } from './mesh';
import { fillTriangles, inAxes } from './raster';

const SHADOW_SIZE = 256;
const CONTACT_SIZE = 160;
const NOTHING = -1e4;

/** An orthographic map of how near the shadow casters are. */
function castersSeenFrom(
  meshes: Mesh[],
  origin: Vector3,
  radius: number,
  axes: Axes,
  size: number,
): Float32Array {
  const map = { size, nearness: new Float32Array(size * size).fill(NOTHING) };
  const scale = size / (2 * radius);
  for (const mesh of meshes.filter(each => each.castsShadow)) {
    const corners = inAxes(mesh.positions, origin, axes);
    for (let at = 0; at < corners.length; at += 3) {
      corners[at] = size / 2 + scale * corners[at];
      corners[at + 1] = size / 2 - scale * corners[at + 1];
    }
    fillTriangles(map, corners, mesh.triangles);
  }
  return map.nearness;
}

/** Two box blurs each way, in place. Every pass transposes. */
function blur(map: Float32Array, reach: number): void {
  const spare = new Float32Array(map.length);
  for (let pass = 0; pass < 4; pass++) {
    const [from, to] = pass % 2 ? [spare, map] : [map, spare];
    for (let row = 0; row < CONTACT_SIZE; row++) {
      let sum = 0;
      for (let column = -reach; column < CONTACT_SIZE; column++) {
        if (column + reach < CONTACT_SIZE) sum += from[row * CONTACT_SIZE + column + reach];
        if (column > reach) sum -= from[row * CONTACT_SIZE + column - reach - 1];
        if (column >= 0) to[column * CONTACT_SIZE + row] = sum / (2 * reach + 1);
      }
    }
  }
}

/** The shadows of one frame. Points are measured from the camera's centre. */
export class Shadows {
  private readonly light: Axes;
  private readonly radius: number;
  private readonly cast: Float32Array;
  private readonly contact = new Float32Array(CONTACT_SIZE ** 2);

  constructor(meshes: Mesh[], { centre, radius }: Camera, toLight: Vector3) {
    this.radius = radius;
    this.light = axesLookingFrom(toLight);
    this.cast = castersSeenFrom(meshes, centre, radius, this.light, SHADOW_SIZE);
    // Seen from under the floor, the lower a thing is the darker it prints.
    const depths = castersSeenFrom(
      meshes,
      centre.clone().setY(0),
      radius,
      { right: X_AXIS, up: FORWARD, back: DOWN },
      CONTACT_SIZE,
    );
    const [tight, wide] = [this.contact, new Float32Array(depths.length)];
    for (let at = 0; at < depths.length; at++) {
      if (depths[at] === NOTHING) continue;
      tight[at] = Math.exp(Math.min(0, depths[at]) / 6);
      wide[at] = Math.exp(Math.min(0, depths[at]) / 110);
    }
    blur(tight, 1);
    blur(wide, 5);
    for (let at = 0; at < depths.length; at++)
      this.contact[at] = 1 - (1 - 0.6 * tight[at]) * (1 - 0.62 * wide[at]);
  }

  /** How dark the floor is here, from 0 to 1. */
  onFloor(x: number, z: number): number {
    const column = (CONTACT_SIZE / 2) * (1 + x / this.radius),
      row = (CONTACT_SIZE / 2) * (1 - z / this.radius);
    if (!(column >= 0 && row >= 0 && column < CONTACT_SIZE - 1 && row < CONTACT_SIZE - 1)) return 0;
    const across = column - (column | 0),
      down = row - (row | 0),
      at = (row | 0) * CONTACT_SIZE + (column | 0);
    const map = this.contact;
    return (
      (map[at] * (1 - across) + map[at + 1] * across) * (1 - down) +
      (map[at + CONTACT_SIZE] * (1 - across) + map[at + CONTACT_SIZE + 1] * across) * down
    );
  }

  /** The share of a small patch round this point that is hidden from the light. */
  occlusion(x: number, y: number, z: number): number {
    const { right, up, back } = this.light;
    const column = (SHADOW_SIZE / 2) * (1 + (x * right.x + y * right.y + z * right.z) / this.radius);
    const row = (SHADOW_SIZE / 2) * (1 - (x * up.x + y * up.y + z * up.z) / this.radius);
    if (!(column >= 1 && row >= 1 && column < SHADOW_SIZE - 2 && row < SHADOW_SIZE - 2)) return 0;
    const near = x * back.x + y * back.y + z * back.z;
    const across = column - (column | 0),
      down = row - (row | 0),
      at = (row | 0) * SHADOW_SIZE + (column | 0);
    let sum = 0;
    for (let rowStep = -1; rowStep < 3; rowStep++) {
      for (let step = -1; step < 3; step++) {
        const gap = this.cast[at + rowStep * SHADOW_SIZE + step] - near;
        if (gap <= 0) continue;
        sum +=
          Math.min(1, gap / 4) *
          (step < 0 ? 1 - across : step > 1 ? across : 1) *
          (rowStep < 0 ? 1 - down : rowStep > 1 ? down : 1);
      }
    }
    return sum / 9;
  }
}
