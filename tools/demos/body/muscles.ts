// Muscles and shorts as signed fields on the left half of the rest mesh: positive inside, roughly in centimetres.
import type { Vector3 } from 'three';
import type { Muscle } from '@/catalog/tags';
import type { Demo } from '../demo';
import { PAINT_STRIDE } from '../draw/mesh';
import { clamp, cross, direction, FORWARD, minus, plus, signedDegrees, squareTo, vector } from '../math';
import { once } from '../once';
import { REST } from '../rig/rest';
import { loadBody, shareOfBones } from './mesh';

type Field = (point: Vector3, vertex: number) => number;
const OUTSIDE = -9;
const armShare = once(() => shareOfBones(/arm|wrist|finger/));
const legShare = once(() => shareOfBones(/leg/));

/** A polygon of x, y corners drawn on the front or back of the trunk. */
function outline(face: 'front' | 'back', corners: string): Field {
  const polygon = corners.split(' ').map(corner => corner.split(',').map(Number));
  return ({ x, y, z }, vertex) => {
    let nearest = Infinity;
    let isInside = false;
    polygon.forEach(([startX, startY], index) => {
      const [endX, endY] = polygon[(index + 1) % polygon.length];
      const [runX, runY] = [endX - startX, endY - startY];
      const along = clamp(((x - startX) * runX + (y - startY) * runY) / (runX ** 2 + runY ** 2), 0, 1);
      nearest = Math.min(nearest, Math.hypot(x - startX - along * runX, y - startY - along * runY));
      if (startY > y !== endY > y && x < startX + ((y - startY) * runX) / runY) isInside = !isInside;
    });
    return Math.min(
      (isInside ? nearest : -nearest) + 1,
      face === 'front' ? z - 1 : 1 - z,
      (0.6 - armShare()[vertex]) * 10,
    );
  };
}

const SEGMENTS = {
  upperArm: [REST.upperarm01, REST.lowerarm01, armShare],
  forearm: [REST.lowerarm01, REST.wrist, armShare],
  thigh: [REST.upperleg01, REST.lowerleg01, legShare],
  shin: [REST.lowerleg01, REST.foot, legShare],
} as const;

/** An oval over a stretch of a limb, `halfWidth` degrees either side of `facing` (0 front, 180 back, -90 outside). */
function oval(
  segment: keyof typeof SEGMENTS,
  [start, end]: number[],
  facing: number,
  halfWidth: number,
): Field {
  const [root, tip, ownShare] = SEGMENTS[segment];
  const axis = direction(root, tip);
  const front = squareTo(FORWARD, axis);
  return (point, vertex) => {
    const offset = minus(point, root);
    const along = ((2 * offset.dot(axis)) / root.distanceTo(tip) - start - end) / (end - start);
    const around = ((signedDegrees(front, squareTo(offset, axis), axis) - facing + 540) % 360) - 180;
    const radius = (Math.abs(along) ** 2.6 + Math.abs(around / halfWidth) ** 2.6) ** (1 / 2.6);
    return Math.min(7 * (1 - radius), (ownShare()[vertex] - 0.3) * 10, 14 - cross(offset, axis).length());
  };
}

const SHOULDER_CAP = plus(REST.upperarm01, direction(REST.upperarm01, REST.lowerarm01), 3).add(
  vector(2, 3, 0),
);
const deltoid =
  (part: Field): Field =>
  (point, vertex) =>
    Math.min(10.8 - point.distanceTo(SHOULDER_CAP), part(point, vertex));

const SHOULDER_BLADE = outline('back', '9,143 18,145 20,139 16,135 11,133');
/** Where the cuff crosses the top of the joint, which is all of it that shows from the front. */
const SHOULDER_TOP = vector(17, 148, -1.5);

const FIELDS: Record<Muscle, Field> = {
  chest: outline('front', '2,142.5 10,144 16,142 18.5,138 15.5,131 10,128.5 2,130'),
  frontDelts: deltoid(({ z }) => z - 2.5),
  sideDelts: deltoid(({ x, y, z }) => Math.min(5.4 - Math.abs(z - 1.8), x + 0.6 * y - 107)),
  rearDelts: deltoid(({ z }) => 1 - z),
  rotatorCuff: (point, vertex) =>
    Math.max(SHOULDER_BLADE(point, vertex), 6.5 - point.distanceTo(SHOULDER_TOP)),
  biceps: oval('upperArm', [0.35, 0.97], 0, 62),
  triceps: oval('upperArm', [0.3, 0.95], -165, 75),
  forearms: oval('forearm', [0.06, 0.76], 0, Infinity),
  lats: outline('back', '4,124 11,130 19,134 21,130 15,117 5,110'),
  upperBack: outline('back', '1.5,149 6,148 13,145 11,139 6,131 1.5,127'),
  traps: ({ x, y, z }) =>
    Math.min(
      y - 141 - 0.42 * x - 0.5 * Math.max(0, z + 4),
      158 - y - 0.9 * Math.max(0, z),
      16 - x,
      5 - z,
      x - 0.5,
    ),
  lowerBack: outline('back', '1.6,129 5.5,126 7.5,109 1.6,106'),
  neck: ({ x, y, z }) => Math.min(y + 0.45 * z - 154, 162 - y - 0.6 * z, 8.5 - x),
  abs: outline('front', '0,125 6,124 6.5,112 4.5,105 0,104'),
  obliques: outline('front', '9.5,123 20,126 20,106 8.5,106'),
  glutes: outline('back', '-5,101 9,102.5 17,100 22,93 16,86 -5,86'),
  abductors: point => 8.5 - point.distanceTo(vector(17.5, 96, -0.5)),
  adductors: oval('thigh', [0.33, 0.92], 70, 55),
  hipFlexors: outline('front', '7,100 13,103 16,97 14,87 9,88'),
  quads: oval('thigh', [0.2, 0.93], -15, 82),
  hamstrings: oval('thigh', [0.12, 0.93], 190, 78),
  calves: oval('shin', [0.06, 0.62], 180, 88),
  shins: oval('shin', [0.12, 0.82], -28, 50),
};

const sampled = new Map<Muscle, Float32Array>();
function fieldOf(muscle: Muscle): Float32Array {
  if (!sampled.has(muscle)) {
    sampled.set(
      muscle,
      Float32Array.from(loadBody().rest, ({ x, y, z }, vertex) =>
        FIELDS[muscle](vector(Math.abs(x), y, z), vertex),
      ),
    );
  }
  return sampled.get(muscle)!;
}

/** The figure's `paint`, as a Mesh describes it. */
export function paintOf({ primaryMuscles, secondaryMuscles, motion: { tint } }: Demo): Float32Array {
  const { rest, openness } = loadBody();
  const paint = new Float32Array(rest.length * PAINT_STRIDE);
  rest.forEach(({ x, y, z }, vertex) => {
    paint.set(
      [Math.min(104.5 - 0.12 * z - y, y - 76, 30 - Math.abs(x)), OUTSIDE, OUTSIDE, openness[vertex]],
      vertex * PAINT_STRIDE,
    );
  });
  [primaryMuscles, secondaryMuscles].forEach((muscles, rank) => {
    for (const muscle of muscles) {
      const side = typeof tint === 'object' ? tint[muscle] : tint;
      fieldOf(muscle).forEach((value, vertex) => {
        const onSide = side ? rest[vertex].x * (side === 'L' ? 1 : -1) : Infinity;
        const slot = vertex * PAINT_STRIDE + 1 + rank;
        paint[slot] = Math.max(paint[slot], Math.min(value, onSide));
      });
    }
  });
  return paint;
}
