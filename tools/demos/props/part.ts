// Every prop is made of boxes, rods and balls.
import type { Quaternion, Vector3 } from 'three';
import { between, direction, DOWN, FORWARD, plus, rotate, swing, UP, UPRIGHT, vector } from '../math';
import type { Side } from '../motion';
import { HAND_FINGERS, HAND_PALM, HAND_THUMB } from '../rig/rest';
import { flip } from '../rig/limb';
import type { Skeleton } from '../rig/skeleton';
import type { Colour, Heading, Sides, Spot } from './prop';

export const COLOURS: Record<Colour | 'ironFace' | 'stripe' | 'mat' | 'floorMark', string> = {
  iron: '#2A2A2B',
  ironFace: '#3A3A3C',
  steel: '#B4B7BA',
  frame: '#8E9092',
  pad: '#333235',
  wood: '#A58C6C',
  wall: '#8A8680',
  band: '#4FB0A5',
  cloth: '#7FA6C9',
  stripe: '#F2F4F6',
  mat: '#3F5553',
  floorMark: '#5B5B5B',
};

/**
 * A `handle` may pass through hands, and a `fixedHandle` also bears weight. A `support` bears weight and gives a little,
 * as does a weight that is `cradled` in the hands or against the body.
 * A `solid` must stay clear of the skin, and a `line` bends round it. `soft` things may sink into it,
 * a `backdrop` casts no shadow, and `ground` lies flat.
 */
export type Role =
  'solid' | 'handle' | 'fixedHandle' | 'support' | 'cradled' | 'line' | 'soft' | 'backdrop' | 'ground';
export type Part = {
  shape: 'box' | 'rod' | 'ball';
  size: Vector3;
  at: Vector3;
  rotation: Quaternion;
  colour: keyof typeof COLOURS;
  role: Role;
};

export function rod(
  from: Vector3,
  to: Vector3,
  radius: number,
  colour: Part['colour'],
  role: Role = 'solid',
): Part {
  const size = vector(2 * radius, from.distanceTo(to), 2 * radius);
  return {
    shape: 'rod',
    size,
    at: between(from, to),
    rotation: swing(UP, size.y ? direction(from, to) : UP),
    colour,
    role,
  };
}

export function box(
  size: Vector3,
  at: Vector3,
  colour: Part['colour'],
  role: Role = 'solid',
  rotation = UPRIGHT,
): Part {
  return { shape: 'box', size, at, rotation, colour, role };
}

export function ball(at: Vector3, radius: number, colour: Part['colour'], role: Role = 'solid'): Part {
  return { shape: 'ball', size: vector().setScalar(2 * radius), at, rotation: UPRIGHT, colour, role };
}

export function polyline(corners: Vector3[], radius: number, colour: Part['colour'], role: Role): Part[] {
  return corners.slice(1).map((corner, index) => rod(corners[index], corner, radius, colour, role));
}

/** A polyline with round corners. */
export function cord(corners: Vector3[], radius: number, colour: Part['colour'], role: Role): Part[] {
  return [
    ...polyline(corners, radius, colour, role),
    ...corners.map(corner => ball(corner, radius, colour, 'soft')),
  ];
}

export function endsOf({ at, size, rotation }: Part): Vector3[] {
  return [-0.5, 0.5].map(share => plus(at, rotate(rotation, UP), share * size.y));
}

/** A rod along an axis, between two distances from a centre. */
export function along(
  centre: Vector3,
  axis: Vector3,
  [from, to]: number[],
  radius: number,
  colour: Part['colour'],
  role?: Role,
): Part {
  return rod(plus(centre, axis, from), plus(centre, axis, to), radius, colour, role);
}

export const bothWays = (make: (sign: number) => Part[]): Part[] => [1, -1].flatMap(make);
export const eachSide = (sides: Sides | undefined): Side[] => [...(sides ?? 'LR')] as Side[];

export function locate(spot: Spot, skeleton: Skeleton): Vector3 {
  if (Array.isArray(spot)) return vector(...spot);
  if (typeof spot === 'string') {
    if (!skeleton.points[spot]) throw new Error(`a prop names "${spot}", which is no landmark`);
    return skeleton.points[spot].clone();
  }
  const point = between(locate(spot.at, skeleton), locate(spot.towards ?? spot.at, skeleton), spot.share).add(
    vector(...(spot.offset ?? [])),
  );
  return vector(spot.x ?? point.x, spot.y ?? point.y, spot.z ?? point.z);
}

export function handAxes(
  { bones }: Skeleton,
  side: Side,
): { fingers: Vector3; thumb: Vector3; palm: Vector3 } {
  const [fingers, thumb, palm] = [HAND_FINGERS, HAND_THUMB, HAND_PALM].map(axis =>
    rotate(bones[`wrist.${side}`].rotation, side === 'L' ? axis : flip(axis)),
  );
  return { fingers, thumb, palm };
}

export function headingOf(heading: Heading, skeleton: Skeleton, sides: Sides = 'LR'): Vector3 {
  if (Array.isArray(heading)) return vector(...heading).normalize();
  if (heading !== 'knuckles')
    return rotate(skeleton.bones.spine01.rotation, heading === 'spine' ? DOWN : FORWARD);
  return eachSide(sides)
    .reduce((sum, side) => sum.add(handAxes(skeleton, side).fingers), vector())
    .normalize();
}

/** The signed distance from a point to the part, negative inside. */
export function distanceTo({ shape, size, at, rotation }: Part): (point: Vector3) => number {
  const undo = rotation.clone().invert();
  const local = vector();
  return point => {
    const { x, y, z } = local.copy(point).sub(at).applyQuaternion(undo);
    if (shape === 'ball') return local.length() - size.x / 2;
    const across =
      shape === 'rod'
        ? Math.sqrt(x * x + z * z) - size.x / 2
        : Math.max(Math.abs(x) - size.x / 2, Math.abs(z) - size.z / 2);
    return Math.max(Math.abs(y) - size.y / 2, across);
  };
}
