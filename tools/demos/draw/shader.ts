import type { Vector3 } from 'three';
import { plus, UP, vector } from '../math';
import type { Camera } from './camera';
import { linearColour, type Mesh, PAINT_STRIDE } from './mesh';
import { Shadows } from './shadows';

const [PRIMARY, SECONDARY, SHORTS] = ['#E2542C', '#E9A184', '#3A3937'].map(linearColour);
/** How much of a pixel lies inside a signed field. */
const coverage = (field: number) => (field <= -0.5 ? 0 : field >= 0.5 ? 1 : field + 0.5);

/** Lights one frame's surfaces. The lights ride with the camera, so every exercise is lit alike. */
export class Shader {
  /** The linear colour of the pixel in hand; `add` adds to it. */
  readonly colour = new Float64Array(3);
  readonly shadows: Shadows;
  figurePixels = 0;
  primaryPixels = 0;
  private readonly key: Vector3;
  private readonly rim: Vector3;
  private readonly halfway: Vector3;

  constructor(
    meshes: Mesh[],
    private readonly camera: Camera,
  ) {
    const { back, right } = camera;
    this.key = back
      .clone()
      .setY(0)
      .setLength(0.55)
      .addScaledVector(right, -0.5)
      .addScaledVector(UP, 0.85)
      .normalize();
    this.rim = plus(vector(), back, -0.45).addScaledVector(right, 0.9).addScaledVector(UP, 0.25).normalize();
    this.halfway = plus(this.key, back).normalize();
    this.shadows = new Shadows(meshes, camera, this.key);
  }

  /** `corners` holds the mesh's vertices as column, row and nearness. */
  add(
    mesh: Mesh,
    corners: Float32Array,
    triangle: number,
    column: number,
    row: number,
    weight: number,
  ): void {
    const { positions, normals, triangles, paint } = mesh;
    const { key, rim, halfway, colour, shadows } = this;
    const { back, centre } = this.camera;
    const first = triangles[triangle] * 3,
      second = triangles[triangle + 1] * 3,
      third = triangles[triangle + 2] * 3;

    // Each corner's share of this point, corrected for perspective.
    const x2 = corners[second] - corners[first],
      y2 = corners[second + 1] - corners[first + 1];
    const x3 = corners[third] - corners[first],
      y3 = corners[third + 1] - corners[first + 1];
    const across = column - corners[first],
      down = row - corners[first + 1];
    const area2 = across * y3 - down * x3,
      area3 = down * x2 - across * y2;
    const near1 = (x2 * y3 - y2 * x3 - area2 - area3) * corners[first + 2],
      near2 = area2 * corners[second + 2],
      near3 = area3 * corners[third + 2];
    const perTotal = 1 / (near1 + near2 + near3);
    const share1 = near1 * perTotal,
      share2 = near2 * perTotal,
      share3 = near3 * perTotal;

    let normalX = normals[first] * share1 + normals[second] * share2 + normals[third] * share3;
    let normalY = normals[first + 1] * share1 + normals[second + 1] * share2 + normals[third + 1] * share3;
    let normalZ = normals[first + 2] * share1 + normals[second + 2] * share2 + normals[third + 2] * share3;
    const perLength = 1 / Math.sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ);
    normalX *= perLength;
    normalY *= perLength;
    normalZ *= perLength;
    const x = positions[first] * share1 + positions[second] * share2 + positions[third] * share3 - centre.x;
    const y =
      positions[first + 1] * share1 +
      positions[second + 1] * share2 +
      positions[third + 1] * share3 -
      centre.y;
    const z =
      positions[first + 2] * share1 +
      positions[second + 2] * share2 +
      positions[third + 2] * share3 -
      centre.z;

    let shorts = 0,
      primary = 0,
      secondary = 0,
      openness = 1;
    if (paint) {
      const paint1 = triangles[triangle] * PAINT_STRIDE,
        paint2 = triangles[triangle + 1] * PAINT_STRIDE,
        paint3 = triangles[triangle + 2] * PAINT_STRIDE;
      shorts = coverage(3 * (paint[paint1] * share1 + paint[paint2] * share2 + paint[paint3] * share3));
      primary = coverage(
        paint[paint1 + 1] * share1 + paint[paint2 + 1] * share2 + paint[paint3 + 1] * share3,
      );
      secondary =
        coverage(paint[paint1 + 2] * share1 + paint[paint2 + 2] * share2 + paint[paint3 + 2] * share3) *
        (1 - shorts);
      openness = paint[paint1 + 3] * share1 + paint[paint2 + 3] * share2 + paint[paint3 + 3] * share3;
      this.figurePixels += weight;
      this.primaryPixels += weight * primary;
    } else if (mesh.isGround) openness = 1 - shadows.onFloor(x, z);

    const towardsKey = (normalX * key.x + normalY * key.y + normalZ * key.z + 0.1) / 1.1;
    const lit =
      towardsKey > 0 && mesh.castsShadow
        ? 1 - 0.75 * shadows.occlusion(x + normalX * 2.5, y + normalY * 2.5, z + normalZ * 2.5)
        : 1;
    const facing = Math.max(0, normalX * back.x + normalY * back.y + normalZ * back.z);
    const edge = Math.max(0, normalX * rim.x + normalY * rim.y + normalZ * rim.z);
    const light =
      (0.13 + 0.07 * normalY + 0.24 * facing + 0.8 * Math.max(0, towardsKey) * lit + 0.38 * edge * edge) *
      openness;
    let highlight = Math.max(0, normalX * halfway.x + normalY * halfway.y + normalZ * halfway.z);
    for (let squaring = 0; squaring < 5; squaring++) highlight *= highlight;
    const shine = mesh.gloss * (highlight * lit + 0.4 * edge * edge);

    for (let channel = 0; channel < 3; channel++) {
      let surface = mesh.colour[channel];
      surface += (SHORTS[channel] - surface) * shorts;
      surface += (SECONDARY[channel] - surface) * secondary;
      // Darker through the shorts, so that the hem still reads.
      surface += (PRIMARY[channel] * (1 - 0.5 * shorts) - surface) * primary;
      colour[channel] += weight * (surface * light + shine);
    }
  }
}
