// The posed skin as convex pieces, one for each bone, for things that must stay outside it.
import type { Vector3 } from 'three';
import { FORWARD, range, UP, vector, X_AXIS } from '../math';
import { once } from '../once';
import { loadBody } from './mesh';
import type { Surface } from './skin';

/** A hull's face, and how far a point lies beyond it. */
export type Exit = { normal: Vector3; gap: number };
export type Hull = {
  /** The nearest way out for a point that is inside, or less than `margin` outside. */
  exitFor: (point: Vector3, margin: number) => Exit | undefined;
};

const MOST_FACES = 160;
/** Hands hold a line, so they never push it away. */
export const HAND_BONES = /wrist|finger/;

/** Each piece overlaps its neighbours by a ring of vertices, which closes the seams. */
const pieces = once(() => {
  const { boneNames, weights, neighbours } = loadBody();
  return boneNames.flatMap((name, bone) => {
    const own = range(weights.length).filter(vertex => weights[vertex][0][0] === bone);
    if (!own.length || HAND_BONES.test(name)) return [];
    const stride = Math.ceil(own.length / MOST_FACES);
    return {
      vertices: [...new Set([...own, ...own.flatMap(vertex => neighbours[vertex])])],
      facing: own.filter((_, index) => index % stride === 0),
    };
  });
});

export function hullsOf({ positions, normals }: Surface): Hull[] {
  return pieces().map(({ vertices, facing }) => {
    const points = vertices.map(vertex => vector().fromArray(positions, vertex * 3));
    const faceTowards = (normal: Vector3) => ({
      normal,
      reach: points.reduce((most, point) => Math.max(most, point.dot(normal)), -Infinity),
    });
    // A piece of a limb is an open tube. These bound its ends, but are no way out of the body.
    const bounds = [X_AXIS, UP, FORWARD].flatMap(axis => [axis, axis.clone().negate()]).map(faceTowards);
    const faces = once(() => facing.map(vertex => faceTowards(vector().fromArray(normals, vertex * 3))));
    return {
      exitFor(point, margin) {
        for (const { normal, reach } of bounds) if (point.dot(normal) - reach >= margin) return undefined;
        const exit = { normal: UP, gap: -Infinity };
        for (const { normal, reach } of faces()) {
          const gap = point.dot(normal) - reach;
          if (gap >= margin) return undefined;
          if (gap > exit.gap) Object.assign(exit, { normal, gap });
        }
        return exit;
      },
    };
  });
}
