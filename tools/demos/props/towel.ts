// A towel is drawn as pleats that gather in the hands and at each corner, and fan out between them.
import type { Vector3 } from 'three';
import { between, cross, direction, DOWN, FORWARD, plus, RADIANS, ramp, range, squareTo, UP } from '../math';
import { SIDES } from '../pose/pose';
import type { Skeleton } from '../rig/skeleton';
import { cord, type Part, rod } from './part';

/** Each pleat's place across the cloth, from -1 to 1. */
const PLEATS = range(9).map(pleat => pleat / 4 - 1);
const PLEAT_RADIUS = 1.1;
const GATHERED = 1.4;
const SPREAD = 5;
const END_LENGTH = 20;
/** The shares of a loose end's length at which the colour changes. */
const STRIPES = [0, 0.6, 0.7, 0.78, 0.88, 1];

function span(from: Vector3, to: Vector3): Part[] {
  const axis = direction(from, to);
  const across = squareTo(plus(UP, FORWARD, -0.4), axis);
  // A short span lies round a foot or a post, and stays gathered.
  const spread = GATHERED + (SPREAD - GATHERED) * ramp(15, 45, from.distanceTo(to));
  return PLEATS.flatMap(place => {
    const corners = range(7).map(step => {
      const halfWidth = GATHERED + (spread - GATHERED) * Math.sin(30 * step * RADIANS);
      return plus(between(from, to, step / 6), across, place * halfWidth);
    });
    return cord(corners, PLEAT_RADIUS, 'cloth', place ? 'soft' : 'line');
  });
}

/** The striped end that leaves a fist and hangs. */
function looseEnd(grip: Vector3, outward: Vector3): Part[] {
  const top = plus(grip, outward, 6);
  const sideways = squareTo(plus(outward, cross(UP, FORWARD), Math.sign(grip.x) * 0.8), UP);
  return PLEATS.flatMap((place, pleat) => {
    const hem = plus(top, DOWN, END_LENGTH)
      .addScaledVector(sideways, 4 + place * SPREAD)
      .addScaledVector(cross(sideways, UP), 2.5 * Math.sin(pleat));
    const start = plus(top, sideways, place * GATHERED).addScaledVector(UP, place * GATHERED);
    return [
      ...cord([grip, start], PLEAT_RADIUS, 'cloth', 'soft'),
      ...STRIPES.slice(1).map((share, index) =>
        rod(
          between(start, hem, STRIPES[index]),
          between(start, hem, share),
          PLEAT_RADIUS,
          index % 2 ? 'stripe' : 'cloth',
          'soft',
        ),
      ),
    ];
  });
}

export function towelParts(corners: Vector3[], { points }: Skeleton): Part[] {
  const isHeld = (corner: Vector3) => SIDES.some(side => points[`grip${side}`].equals(corner));
  return [
    ...corners.slice(1).flatMap((corner, index) => span(corners[index], corner)),
    ...[corners, [...corners].reverse()].flatMap(([end, next]) =>
      isHeld(end) ? looseEnd(end, direction(next, end)) : [],
    ),
  ];
}
