import { CylinderGeometry } from 'three/src/geometries/CylinderGeometry.js';
import { SphereGeometry } from 'three/src/geometries/SphereGeometry.js';
import { BoxGeometry } from 'three/src/geometries/BoxGeometry.js';
import { vector } from '../math';
import { COLOURS, type Part } from '../props/part';
import { linearColour, type Mesh } from './mesh';

const EDGE_RADIUS = 1.2;
const SHAPES = {
  box: new BoxGeometry(1, 1, 1, 3, 3, 3),
  rod: new CylinderGeometry(0.5, 0.5, 1, 40),
  thinRod: new CylinderGeometry(0.5, 0.5, 1, 12),
  ball: new SphereGeometry(0.5, 40, 24),
  smallBall: new SphereGeometry(0.5, 12, 8),
};

export function partMesh({ shape, size, at, rotation, colour, role }: Part): Mesh {
  const isThin = size.x < 6;
  const { attributes, index } =
    SHAPES[shape === 'rod' && isThin ? 'thinRod' : shape === 'ball' && isThin ? 'smallBall' : shape];
  const positions = Float32Array.from(attributes.position.array);
  const normals = Float32Array.from(attributes.normal.array);
  const radius = Math.min(EDGE_RADIUS, size.x / 2, size.y / 2, size.z / 2);
  const core = size.clone().multiplyScalar(0.5).subScalar(radius);
  const [point, normal] = [vector(), vector()];
  for (let offset = 0; offset < positions.length; offset += 3) {
    point.fromArray(positions, offset);
    if (shape === 'box') {
      // The inner rows of each face go to the corners of a smaller core, and the outer rows round its edges.
      normal.copy(point).multiplyScalar(2.01).roundToZero().normalize();
      point
        .set(Math.sign(point.x), Math.sign(point.y), Math.sign(point.z))
        .multiply(core)
        .addScaledVector(normal, radius);
    } else {
      normal.fromArray(normals, offset);
      point.multiply(size);
    }
    point.applyQuaternion(rotation).add(at).toArray(positions, offset);
    normal.applyQuaternion(rotation).toArray(normals, offset);
  }
  const isGround = role === 'ground';
  return {
    positions,
    normals,
    triangles: Uint32Array.from(index!.array),
    colour: linearColour(COLOURS[colour]),
    gloss: colour === 'steel' ? 0.5 : isGround ? 0 : 0.05,
    castsShadow: !isGround && role !== 'backdrop',
    isGround,
  };
}
