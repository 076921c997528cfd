import type { Vector3 } from 'three';
import { between, direction, FORWARD, minus, plus, ramp, rotate, squareTo, vector, X_AXIS } from '../math';
import type { Side } from '../motion';
import type { Skeleton } from '../rig/skeleton';
import {
  along,
  ball,
  bothWays,
  box,
  eachSide,
  handAxes,
  headingOf,
  locate,
  type Part,
  polyline,
  rod,
} from './part';
import type { Catch, Weight } from './prop';

function plate(centre: Vector3, axis: Vector3, radius: number, role?: Part['role']): Part[] {
  return [
    along(centre, axis, [-2, 2], radius, 'iron', role),
    along(centre, axis, [-2.2, 2.2], radius - 3, 'ironFace', role),
    along(centre, axis, [-2.4, 2.4], 3.2, 'steel', role),
  ];
}

/** The sleeves and plates of a bar whose shaft reaches `reach` each way. */
function loadedEnds(centre: Vector3, axis: Vector3, reach: number, plateRadius: number): Part[] {
  return bothWays(sign => [
    along(centre, axis, [sign * reach, sign * (reach + 22)], 2.5, 'steel'),
    along(centre, axis, [sign * (reach + 2), sign * (reach + 11)], 4.2, 'steel'),
    ...plate(plus(centre, axis, sign * (reach + 5.3)), axis, plateRadius),
  ]);
}

const barbell = (centre: Vector3, axis: Vector3, plateRadius: number) => [
  along(centre, axis, [-66, 66], 1.5, 'steel', 'handle'),
  ...loadedEnds(centre, axis, 66, plateRadius),
];

function dumbbell(centre: Vector3, axis: Vector3, headRole: Part['role'] = 'solid'): Part[] {
  return [
    along(centre, axis, [-14.8, 14.8], 1.6, 'steel', 'handle'),
    ...bothWays(sign => [
      along(centre, axis, [sign * 7, sign * 12.5], 6.2, 'iron', headRole),
      along(centre, axis, [sign * 12.5, sign * 14.4], 5, 'ironFace', headRole),
    ]),
  ];
}

function kettlebell(handle: Vector3, across: Vector3, heading: Vector3): Part[] {
  const at = ([sideways, down]: number[]) => plus(handle, across, sideways).addScaledVector(heading, down);
  const loop = [
    [-6, 11],
    [-10, 4],
    [-8.5, 0],
    [8.5, 0],
    [10, 4],
    [6, 11],
  ].map(at);
  return [
    ball(at([0, 16]), 9.5, 'iron', 'cradled'),
    ...polyline(loop, 1.7, 'iron', 'soft'),
    ...loop.slice(1, -1).map(corner => ball(corner, 1.7, 'iron', 'soft')),
  ];
}

/** The heights of the grip above the shoulder between which a swung bell rolls round the wrist. */
const TURNOVER: Record<Catch, [from: number, to: number]> = { shoulder: [-20, 2], overhead: [44, 61] };

/**
 * A bell swings out along the fingers until the forearm rises. Then its handle slips to the heel of the palm, and it
 * rests on the back of the forearm, or on the outside of one that is folded against the chest.
 */
function freeBell(skeleton: Skeleton, side: Side, caught?: Catch): { handle: Vector3; heading: Vector3 } {
  const { points, bones, readings } = skeleton;
  const { fingers, palm } = handAxes(skeleton, side);
  const forearm = direction(points[`elbow${side}`], points[`wrist${side}`]);
  const outward = rotate(bones.spine01.rotation, vector(side === 'L' ? 1 : -1, 0, -0.15));
  const restingSide = squareTo(
    between(palm.clone().negate(), outward, 0.75 * ramp(85, 125, readings[`elbow${side}`])),
    forearm,
  );
  const resting = plus(restingSide, forearm, -0.9).normalize();
  const reach = minus(points[`grip${side}`], points[`shoulder${side}`]);
  const share = caught ? ramp(...TURNOVER[caught], reach.y) : ramp(0.1, 0.7, forearm.y);
  // A swung bell pulls away from the shoulder, and lags once the hand is above that.
  const flying = caught
    ? reach
        .clone()
        .setY(Math.min(reach.y, reach.y / 5))
        .normalize()
    : fingers;
  return {
    handle: plus(points[`grip${side}`], plus(fingers, palm, 0.8), -2.6 * share),
    heading: between(flying, resting, share).normalize(),
  };
}

function smithMachine(centre: Vector3, z: number): Part[] {
  const height = 225;
  return [
    ...barbell(centre, X_AXIS, 16),
    ...bothWays(sign => [
      rod(vector(sign * 60, 0, z), vector(sign * 60, height, z), 1.5, 'steel', 'backdrop'),
      box(vector(7, 5, 80), vector(sign * 60, 2.5, z), 'iron'),
      box(vector(6, 14, 6), vector(sign * 60, centre.y, z), 'iron', 'soft'),
    ]),
    box(vector(127, 5, 6), vector(0, height, z), 'iron', 'backdrop'),
  ];
}

type Bar = Extract<Weight, { kind: 'barbell' | 'ezBar' | 'trapBar' | 'smith' | 'landmine' }>;

/** Where a weight lies: at its resting spot if it has one, else between the hands. */
function placeOf(prop: Weight, skeleton: Skeleton) {
  const { points, bones } = skeleton;
  const rest = 'on' in prop && prop.on ? locate(prop.on, skeleton) : undefined;
  const handToHand = direction(points.gripR, points.gripL);
  return {
    rest,
    handToHand,
    centre: rest ?? points.hands,
    across: rest ? rotate(bones.root.rotation, X_AXIS) : handToHand,
  };
}

export function barParts(prop: Bar, skeleton: Skeleton): Part[] {
  const { points } = skeleton;
  const { centre, across } = placeOf(prop, skeleton);
  switch (prop.kind) {
    case 'barbell':
      return barbell(centre, across, prop.plateRadius ?? 19);
    case 'ezBar': {
      const kink = squareTo(headingOf('knuckles', skeleton), across);
      const corners = [
        [-44, 0],
        [-30, 0],
        [-23, 2.5],
        [-12, -2.5],
        [-5, 1.5],
        [5, 1.5],
        [12, -2.5],
        [23, 2.5],
        [30, 0],
        [44, 0],
      ];
      const shaft = corners.map(([sideways, out]) =>
        plus(centre, across, sideways).addScaledVector(kink, out),
      );
      return [
        ...polyline(shaft, 1.4, 'steel', 'handle'),
        ...loadedEnds(centre, across, 44, prop.plateRadius ?? 13),
      ];
    }
    case 'trapBar': {
      const half = points.gripL.distanceTo(points.gripR) / 2;
      const at = (sideways: number, forward: number) =>
        plus(centre, across, sideways).addScaledVector(FORWARD, forward);
      return [
        ...bothWays(sign => [
          ...polyline(
            [
              at(-56, 0),
              at(-half, sign * 20),
              at(-16, sign * 40),
              at(16, sign * 40),
              at(half, sign * 20),
              at(56, 0),
            ],
            1.7,
            'iron',
            'handle',
          ),
          rod(at(sign * half, -20), at(sign * half, 20), 1.5, 'steel', 'handle'),
        ]),
        ...loadedEnds(centre, across, 55, prop.plateRadius ?? 22.5),
      ];
    }
    case 'smith':
      return smithMachine(centre, prop.z);
    case 'landmine': {
      const pivot = vector(...prop.pivot);
      const grip = prop.sides && prop.sides !== 'LR' ? points[`grip${prop.sides}`] : points.hands;
      const inward = direction(grip, pivot);
      const end = plus(grip, inward, prop.plateBeyond ? -46 : 0);
      return [
        rod(plus(end, inward, 36), pivot, 1.5, 'steel', 'handle'),
        along(end, inward, [-5, 36], 2.3, 'steel', 'handle'),
        ...plate(plus(end, inward, 32), inward, 14),
        along(pivot, inward, [-22, 0], 3.4, 'iron'),
        box(vector(26, 3, 26), pivot.clone().setY(1.5), 'iron'),
      ];
    }
  }
}

function heldPlate(prop: Extract<Weight, { kind: 'plate' }>, skeleton: Skeleton): Part[] {
  const { points } = skeleton;
  const { rest, centre, handToHand } = placeOf(prop, skeleton);
  const radius = prop.radius ?? 16;
  if (prop.grip === 'pinch') {
    return eachSide(prop.sides).flatMap(side => {
      const { fingers, palm } = handAxes(skeleton, side);
      return plate(plus(points[`grip${side}`], fingers, radius - 4), palm, radius, 'cradled');
    });
  }
  if (prop.grip === 'palms') return plate(centre, handToHand, prop.radius ?? 12, 'cradled');
  const facing = headingOf(prop.heading ?? 'chest', skeleton);
  if (rest) return plate(rest, facing, radius, 'cradled');
  return plate(
    centre,
    squareTo(facing, handToHand),
    prop.radius ?? points.gripL.distanceTo(points.gripR) / 2 + 1.5,
    'cradled',
  );
}

export function weightParts(prop: Exclude<Weight, Bar>, skeleton: Skeleton): Part[] {
  const { points } = skeleton;
  const { rest, centre, across, handToHand } = placeOf(prop, skeleton);
  switch (prop.kind) {
    case 'dumbbell':
      return eachSide(prop.sides).flatMap(side =>
        dumbbell(points[`grip${side}`], handAxes(skeleton, side).thumb),
      );
    case 'oneDumbbell': {
      const grip = prop.grip ?? (rest ? 'ends' : 'cupped');
      if (grip === 'ends' && !prop.heading) return dumbbell(centre, across, 'cradled');
      const heading = headingOf(prop.heading ?? [0, -1, 0], skeleton);
      return dumbbell(plus(centre, heading, grip === 'cupped' && !rest ? 7 : 0), heading, 'cradled');
    }
    case 'kettlebell':
      return eachSide(prop.sides).flatMap(side => {
        const { handle, heading } = prop.heading
          ? { handle: points[`grip${side}`], heading: headingOf(prop.heading, skeleton, side) }
          : freeBell(skeleton, side, prop.caught);
        return kettlebell(handle, squareTo(handAxes(skeleton, side).thumb, heading), heading);
      });
    case 'oneKettlebell': {
      const byHorns = prop.grip === 'horns';
      const heading = squareTo(
        headingOf(prop.heading ?? (byHorns ? [0, -1, 0] : 'knuckles'), skeleton),
        handToHand,
      );
      return kettlebell(plus(centre, heading, byHorns ? -5 : 0), handToHand, heading);
    }
    case 'plate':
      return heldPlate(prop, skeleton);
    case 'medicineBall':
      return [ball(centre, 12, 'pad', 'cradled'), along(centre, across, [-1.5, 1.5], 12.1, 'band', 'soft')];
  }
}
