// A small software renderer: a depth buffer with 2 x 2 samples a pixel, a soft shadow map and a contact shadow.
import type { Camera } from './camera';
import { linearColour, type Mesh } from './mesh';
import { type DepthMap, fillTriangles, inAxes } from './raster';
import { Shader } from './shader';

/** A pure grey: a warm one turns pink and green in H.264. */
export const BACKGROUND = '#686868';
const [BACKGROUND_LEVEL] = linearColour(BACKGROUND);
const GAMMA_STEPS = 4096;
const GAMMA = Uint8Array.from({ length: GAMMA_STEPS + 1 }, (_, step) =>
  Math.round(255 * (step / GAMMA_STEPS) ** (1 / 2.2)),
);
const toByte = (level: number) => GAMMA[Math.min(GAMMA_STEPS, (level * GAMMA_STEPS) | 0)];
/** A sample's owner holds its mesh above this bit, and its triangle below. */
const MESH_SHIFT = 20;
const TRIANGLE_MASK = (1 << MESH_SHIFT) - 1;
const EMPTY = -1;

/** `primaryShare` is how much of the figure shows a primary muscle. */
export type Picture = { rgb: Buffer; primaryShare: number };

export class Renderer {
  private readonly samples: Required<DepthMap>;

  constructor(readonly size: number) {
    const count = (size * 2) ** 2;
    this.samples = { size: size * 2, nearness: new Float32Array(count), owners: new Int32Array(count) };
  }

  /** Fills the samples, and returns each mesh's vertices as column, row and nearness. */
  private project(meshes: Mesh[], camera: Camera): Float32Array[] {
    const { size, nearness, owners } = this.samples;
    nearness.fill(0);
    owners.fill(EMPTY);
    return meshes.map((mesh, index) => {
      const corners = inAxes(mesh.positions, camera.eye, camera);
      for (let at = 0; at < corners.length; at += 3) {
        const near = -1 / corners[at + 2];
        corners[at] = size * (0.5 + camera.zoom * (corners[at] * near - camera.middleX));
        corners[at + 1] = size * (0.5 - camera.zoom * (corners[at + 1] * near - camera.middleY));
        corners[at + 2] = near;
      }
      fillTriangles(this.samples, corners, mesh.triangles, index << MESH_SHIFT);
      return corners;
    });
  }

  render(meshes: Mesh[], camera: Camera): Picture {
    const { size } = this;
    const { size: stride, nearness, owners } = this.samples;
    const { eye, centre, right, up, back, zoom } = camera;
    const projected = this.project(meshes, camera);
    const shader = new Shader(meshes, camera);
    const { colour, shadows } = shader;
    const rgb = Buffer.alloc(size * size * 3, toByte(BACKGROUND_LEVEL));
    const shade = (owner: number, column: number, row: number, weight: number) =>
      shader.add(
        meshes[owner >> MESH_SHIFT],
        projected[owner >> MESH_SHIFT],
        owner & TRIANGLE_MASK,
        column,
        row,
        weight,
      );

    for (let row = 0; row < size; row++) {
      // Where this row's rays meet the floor.
      const slopeY = camera.middleY - ((row + 0.25) / size - 0.5) / zoom;
      const descent = back.y - up.y * slopeY;
      const distance = descent > 0 ? eye.y / descent : 1e6;
      const floorX = eye.x - centre.x + distance * (up.x * slopeY - back.x);
      const floorZ = eye.z - centre.z + distance * (up.z * slopeY - back.z);
      const hasShadow = Math.hypot(floorX, floorZ) < 1.5 * camera.radius;

      for (let column = 0; column < size; column++) {
        const at = row * 2 * stride + column * 2;
        const owner1 = owners[at],
          owner2 = owners[at + 1],
          owner3 = owners[at + stride],
          owner4 = owners[at + stride + 1];
        let empty = (owner1 & owner2 & owner3 & owner4) === EMPTY ? 1 : 0;
        if (empty && !hasShadow) continue;
        colour[0] = colour[1] = colour[2] = 0;
        if (!empty) {
          const isOneMesh = ((owner1 ^ owner2) | (owner1 ^ owner3) | (owner1 ^ owner4)) >> MESH_SHIFT === 0;
          const step =
            Math.abs(nearness[at] - nearness[at + stride + 1]) +
            Math.abs(nearness[at + 1] - nearness[at + stride]);
          // One smooth surface is shaded once.
          if (isOneMesh && step < 3e-6) shade(owner1, column * 2, row * 2, 1);
          else {
            for (let sample = 0; sample < 4; sample++) {
              const owner = owners[at + (sample >> 1) * stride + (sample & 1)];
              if (owner === EMPTY) empty += 0.25;
              else shade(owner, column * 2 + (sample & 1), row * 2 + (sample >> 1), 0.25);
            }
          }
        }
        const sideways = distance * (camera.middleX + ((column + 0.25) / size - 0.5) / zoom);
        const floor =
          empty &&
          empty *
            BACKGROUND_LEVEL *
            (1 - shadows.onFloor(floorX + sideways * right.x, floorZ + sideways * right.z));
        for (let channel = 0; channel < 3; channel++)
          rgb[(row * size + column) * 3 + channel] = toByte(colour[channel] + floor);
      }
    }
    return { rgb, primaryShare: shader.primaryPixels / shader.figurePixels };
  }
}
