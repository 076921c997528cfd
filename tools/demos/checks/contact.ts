// How one part of a prop meets the skin.
import type { Vector3 } from 'three';
import { HAND_BONES } from '../body/hulls';
import { boneAt, loadBody, shareOfBones } from '../body/mesh';
import type { Surface } from '../body/skin';
import { minus, plus, rotate, UP, vector } from '../math';
import { once } from '../once';
import { distanceTo, type Part, type Role } from '../props/part';
import type { Prop } from '../props/prop';
import type { Findings } from './findings';

export const TOUCH = 1.6;
const DEEPEST: Partial<Record<Role, number>> = { solid: 2, support: 3.5, cradled: 3.5 };
export const HAND_WEIGHTS: Prop['kind'][] = [
  'barbell',
  'ezBar',
  'trapBar',
  'dumbbell',
  'oneDumbbell',
  'kettlebell',
  'oneKettlebell',
];
/** Lines are tied round the feet and ankles, which end at this height on the standing figure. */
const ANKLE_TOP = 16;
const handShare = once(() => shareOfBones(HAND_BONES));

/** The vertices that may lie within `margin` of a part. */
function verticesNear(skin: Float32Array, { at, size, rotation }: Part, margin: number): number[] {
  const reach = vector().setScalar(margin);
  for (const edge of [vector(size.x, 0, 0), vector(0, size.y, 0), vector(0, 0, size.z)]) {
    const { x, y, z } = rotate(rotation, edge);
    reach.addScaledVector(vector(Math.abs(x), Math.abs(y), Math.abs(z)), 0.5);
  }
  const near: number[] = [];
  for (let offset = 0; offset < skin.length; offset += 3) {
    if (
      Math.abs(skin[offset + 1] - at.y) < reach.y &&
      Math.abs(skin[offset] - at.x) < reach.x &&
      Math.abs(skin[offset + 2] - at.z) < reach.z
    )
      near.push(offset / 3);
  }
  return near;
}

/** A thin rod slips between vertices, so this walks along it and asks which side of the nearest skin it is on. */
export function checkThinRod(
  part: Part,
  { kind }: Prop,
  { positions, normals }: Surface,
  where: string,
  findings: Findings,
): void {
  const isLine = part.role === 'line';
  if (!isLine && part.role !== 'handle' && part.role !== 'fixedHandle') return;
  const vertices = verticesNear(positions, part, 10);
  const point = vector();
  for (let offset = -part.size.y / 2; offset < part.size.y / 2; offset += 4) {
    const probe = plus(part.at, rotate(part.rotation, UP), offset);
    let [nearest, least] = [-1, 100];
    for (const vertex of vertices) {
      const squared = point.fromArray(positions, vertex * 3).distanceToSquared(probe);
      if (squared < least) [nearest, least] = [vertex, squared];
    }
    if (nearest < 0 || handShare()[nearest] > 0.3) continue;
    if (isLine && loadBody().rest[nearest].y < ANKLE_TOP) continue;
    const depth = minus(point.fromArray(positions, nearest * 3), probe).dot(
      vector().fromArray(normals, nearest * 3),
    );
    findings.limit(
      isLine ? 'line-through-body' : 'inside-prop',
      kind,
      depth,
      1.5,
      `in ${boneAt(nearest)} ${where}`,
    );
  }
}

export const bearsWeight = ({ role }: Part): boolean => role === 'support' || role === 'fixedHandle';

function lowestPointOf({ shape, size, at, rotation }: Part): number {
  const tilt = Math.min(1, Math.abs(rotate(rotation, UP).y));
  return at.y - (shape === 'ball' ? size.x : tilt * size.y + Math.sqrt(1 - tilt ** 2) * size.x) / 2;
}

/** Returns the points at which the body rests on the part. */
export function checkPart(
  part: Part,
  { kind }: Prop,
  skin: Float32Array,
  where: string,
  findings: Findings,
): Vector3[] {
  if (HAND_WEIGHTS.includes(kind)) findings.limit('through-floor', kind, -lowestPointOf(part), 2, where);
  const deepest = DEEPEST[part.role];
  if (!deepest && !bearsWeight(part)) return [];
  const distance = distanceTo(part);
  const contacts: Vector3[] = [];
  for (const vertex of verticesNear(skin, part, TOUCH)) {
    const point = vector().fromArray(skin, vertex * 3);
    const gap = distance(point);
    if (gap < TOUCH && bearsWeight(part)) contacts.push(point);
    // Fingers close round whatever is held, and a big ball sinks under what lies on it.
    const give = (handShare()[vertex] > 0.3 && part.role !== 'solid') || kind === 'stabilityBall' ? 3 : 0;
    if (deepest && -gap > deepest + give)
      findings.limit('inside-prop', kind, -gap, 0, `in ${boneAt(vertex)} ${where}`);
  }
  return contacts;
}
