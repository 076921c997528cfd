// Builds the figure from MakeHuman's CC0 base mesh, shape targets, skeleton and skin weights.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Vector3 } from 'three';
import { vertexNormals } from '../draw/mesh';
import { minus, ramp, range, vector } from '../math';
import { once } from '../once';

export type Body = {
  rest: Vector3[];
  triangles: Uint32Array;
  neighbours: number[][];
  boneNames: string[];
  weights: [bone: number, weight: number][][];
  /** Darkens the grooves between muscles: 1 on open skin. */
  openness: Float32Array;
  jointOf: (bone: string, end: 'head' | 'tail') => Vector3;
};
type SkeletonFile = {
  bones: Record<string, { head: string; tail: string; parent: string }>;
  joints: Record<string, number[]>;
};

const HEIGHT = 180;
const MOST_BONES_A_VERTEX = 6;
/** Face, breast, palm and minor toe bones are folded into their parents. */
const DRIVEN_BONE =
  /^(root|spine|neck|head|clavicle|shoulder|upperarm|lowerarm|wrist|finger|upperleg|lowerleg|foot|toe3-1)/;
const LIMB_PARTS = ['lowerarm', 'lowerleg', 'upperarm', 'upperarm-shoulder', 'upperleg'];
const SHAPE: Record<string, number> = {
  'african-male-young': 0.33,
  'asian-male-young': 0.33,
  'caucasian-male-young': 0.34,
  'universal-male-young-maxmuscle-averageweight': 0.9,
  'universal-male-young-maxmuscle-maxweight': 0.1,
  'male-young-maxmuscle-averageweight-idealproportions': 0.7,
  'stomach-tone-incr': 0.8,
  'torso-muscle-dorsi-incr': 0.25,
  'torso-muscle-pectoral-incr': 0.25,
  ...Object.fromEntries(
    LIMB_PARTS.flatMap(part => ['l', 'r'].map(side => [`${side}-${part}-muscle-incr`, 0.3])),
  ),
};

function read(name: string): string {
  const path = join(process.env.BODY_DATA ?? '', name);
  if (!existsSync(path))
    throw new Error(`Set BODY_DATA to a folder that holds MakeHuman's ${name}; see docs/exercises.md`);
  return readFileSync(path, 'utf8');
}

function readShapedMesh() {
  const points: Vector3[] = [];
  const corners: number[] = [];
  let isSkin = false;
  for (const line of read('base.obj').split('\n')) {
    if (line.startsWith('vt')) continue;
    const [tag, ...words] = line.trim().split(/\s+/);
    if (tag === 'v') points.push(vector(...words.map(Number)));
    if (tag === 'g') isSkin = /^(body|helper-[lr]-eye)$/.test(words[0]);
    if (tag === 'f' && isSkin) corners.push(...[0, 1, 2, 0, 2, 3].map(corner => parseInt(words[corner]) - 1));
  }
  for (const [name, amount] of Object.entries(SHAPE)) {
    for (const line of read(`${name}.target`).split('\n')) {
      if (!/^\d/.test(line)) continue;
      const [index, x, y, z] = line.split(' ');
      points[+index].addScaledVector(vector(+x, +y, +z), amount);
    }
  }
  const used = [...new Set(corners)].sort((first, second) => first - second);
  const heights = used.map(index => points[index].y);
  const floor = Math.min(...heights);
  const scale = HEIGHT / (Math.max(...heights) - floor);
  for (const point of points) point.setY(point.y - floor).multiplyScalar(scale);
  return { points, corners, used };
}

function readWeights(
  skeleton: SkeletonFile,
  boneNames: string[],
  renumbered: Map<number, number>,
): Body['weights'] {
  const driverOf = (bone: string): string => {
    if (bone.startsWith('toe')) return `toe3-1${bone.slice(-2)}`;
    return DRIVEN_BONE.test(bone) ? bone : driverOf(skeleton.bones[bone].parent);
  };
  const sums = range(renumbered.size).map(() => new Map<number, number>());
  const file: { weights: Record<string, [vertex: number, weight: number][]> } = JSON.parse(
    read('default_weights.mhw'),
  );
  for (const [name, list] of Object.entries(file.weights)) {
    const bone = boneNames.indexOf(driverOf(name));
    for (const [vertex, weight] of list) {
      const sum = sums[renumbered.get(vertex) ?? -1];
      sum?.set(bone, (sum.get(bone) ?? 0) + weight);
    }
  }
  return sums.map(sum => {
    const strongest = [...sum].sort((first, second) => second[1] - first[1]).slice(0, MOST_BONES_A_VERTEX);
    const total = strongest.reduce((all, [, weight]) => all + weight, 0);
    return strongest.map(([bone, weight]) => [bone, weight / total]);
  });
}

/** Laplacian smoothing, in place, by an amount from 0 to 1 for each point. */
function relax(
  points: Vector3[],
  neighbours: number[][],
  passes: number,
  amountOf: (point: Vector3, index: number) => number,
): void {
  const amounts = points.map(amountOf);
  const active = range(points.length).filter(index => amounts[index] > 0);
  for (let pass = 0; pass < passes; pass++) {
    const means = active.map(index =>
      neighbours[index]
        .reduce((sum, other) => sum.add(points[other]), vector())
        .divideScalar(neighbours[index].length),
    );
    active.forEach((index, place) => points[index].lerp(means[place], amounts[index]));
  }
}

/** A dressed mannequin, not a nude: flattens the nipples and lets the shorts bridge the cleft. */
function dress(rest: Vector3[], neighbours: number[][]): void {
  const isOnChest = ({ x, y, z }: Vector3) =>
    z > 8 && y > 122 && y < 142 && Math.abs(x) > 5 && Math.abs(x) < 16;
  relax(rest, neighbours, 40, (point, index) =>
    isOnChest(point) && neighbours[index].some(other => rest[other].distanceTo(point) < 0.55) ? 0.8 : 0,
  );
  for (const point of rest) {
    const cloth = -10.6 + ((point.y - 93.5) / 7) ** 2;
    const cleft = ramp(7, 2, Math.abs(point.x)) * ramp(84, 89, point.y) * ramp(106, 101, point.y);
    if (point.z < -2 && point.z > cloth) point.z += (cloth - point.z) * cleft * ramp(-2, -5, point.z);
  }
  relax(rest, neighbours, 12, ({ x, y, z }) =>
    z < 0 ? 0.6 * ramp(7, 3, Math.abs(x)) * ramp(83, 87, y) * ramp(107, 102, y) : 0,
  );
}

function measureOpenness(rest: Vector3[], triangles: Uint32Array, neighbours: number[][]): Float32Array {
  const normals = vertexNormals(Float32Array.from(rest.flatMap(point => point.toArray())), triangles);
  const smoothed = rest.map(point => point.clone());
  relax(smoothed, neighbours, 5, () => 0.6);
  return Float32Array.from(
    rest,
    (point, index) =>
      1 - 0.3 * ramp(-0.12, 0.3, minus(smoothed[index], point).dot(vector().fromArray(normals, index * 3))),
  );
}

function readBody(): Body {
  const { points, corners, used } = readShapedMesh();
  const renumbered = new Map(used.map((original, index) => [original, index]));
  const rest = used.map(index => points[index]);
  const triangles = Uint32Array.from(corners, corner => renumbered.get(corner)!);
  const neighbours = rest.map((): number[] => []);
  triangles.forEach((vertex, corner) =>
    neighbours[vertex].push(triangles[corner - (corner % 3) + ((corner + 1) % 3)]),
  );
  dress(rest, neighbours);
  const skeleton: SkeletonFile = JSON.parse(read('default.mhskel'));
  const boneNames = Object.keys(skeleton.bones).filter(name => DRIVEN_BONE.test(name));
  return {
    rest,
    triangles,
    neighbours,
    boneNames,
    weights: readWeights(skeleton, boneNames, renumbered),
    openness: measureOpenness(rest, triangles, neighbours),
    jointOf(bone, end) {
      const ring = skeleton.joints[skeleton.bones[bone][end]];
      return ring.reduce((sum, index) => sum.add(points[index]), vector()).divideScalar(ring.length);
    },
  };
}

export const loadBody = once(readBody);

/** For each vertex, how much of it belongs to the bones that match. */
export function shareOfBones(pattern: RegExp): Float32Array {
  const { boneNames, weights } = loadBody();
  const matches = boneNames.map(name => pattern.test(name));
  return Float32Array.from(weights, list =>
    list.reduce((sum, [bone, weight]) => sum + (matches[bone] ? weight : 0), 0),
  );
}

/** The bone that moves a vertex most. */
export function boneAt(vertex: number): string {
  const { boneNames, weights } = loadBody();
  return boneNames[weights[vertex][0][0]];
}
