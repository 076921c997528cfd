// Bands, straps, towels and ropes.
import type { Vector3 } from 'three';
import {
  between,
  cross,
  direction,
  FORWARD,
  orientation,
  plus,
  range,
  rotate,
  squareTo,
  vector,
  X_AXIS,
} from '../math';
import type { Landmark, Side } from '../motion';
import type { Frame } from '../pose/animation';
import { SIDES } from '../pose/pose';
import type { Skeleton } from '../rig/skeleton';
import { along, ball, box, cord, eachSide, handAxes, locate, type Part, polyline, rod } from './part';
import type { Colour, Line, Spot } from './prop';
import { towelParts } from './towel';

const LINE_RADIUS = 1.2;
const LOOPS = {
  thighs: { from: 'hip', to: 'knee', share: 0.8, radius: 7.6 },
  ankles: { from: 'knee', to: 'ankle', share: 0.87, radius: 4.6 },
};

function loopBand(around: keyof typeof LOOPS, { points }: Skeleton): Part[] {
  const { from, to, share, radius } = LOOPS[around];
  const [left, right] = SIDES.map(side => {
    const [start, end] = [from, to].map(name => points[(name + side) as Landmark]);
    return { centre: between(start, end, share), axis: direction(start, end) };
  });
  const span = direction(right.centre, left.centre);
  const width = squareTo(plus(left.axis, right.axis), span);
  const strands = [1, -1].map(sign => {
    const [start, end] = [left, right].map(({ centre, axis }) =>
      plus(centre, cross(span, axis).normalize(), sign * (radius - 0.4)),
    );
    return box(
      vector(start.distanceTo(end), 4.4, 0.7),
      between(start, end),
      'band',
      'soft',
      orientation(direction(start, end), width),
    );
  });
  return [
    ...strands,
    ...[left, right].map(({ centre, axis }) => along(centre, axis, [-2.3, 2.3], radius, 'band', 'soft')),
  ];
}

/** A turn round each ankle that a line is tied to. */
function cuffs(spots: Spot[], { points }: Skeleton, colour: Colour): Part[] {
  return SIDES.filter(side => spots.includes(`ankle${side}`)).map(side => {
    const ankle = points[`ankle${side}`];
    return along(
      ankle,
      direction(ankle, points[`knee${side}`]),
      [1, 5.5],
      LOOPS.ankles.radius + 0.3,
      colour,
      'soft',
    );
  });
}

/** A post stands just behind the anchor, seen from the middle of the floor. */
function anchorPost(anchor: Vector3): Part[] {
  const away = anchor.clone().setY(0);
  const foot = plus(away, away.clone().normalize(), 3.5);
  return [
    rod(foot, foot.clone().setY(Math.max(anchor.y + 12, 60)), 3, 'iron', 'backdrop'),
    box(vector(26, 2, 26), foot.clone().setY(1), 'iron', 'backdrop'),
    ball(anchor, 2.6, 'steel', 'soft'),
  ];
}

function anchoredBand(prop: Extract<Line, { anchor: unknown }>, skeleton: Skeleton): Part[] {
  const { points, bones } = skeleton;
  const underFoot = (side: Side) =>
    plus(
      points[`arch${side}`],
      rotate(bones[`foot.${side}`].rotation, vector(side === 'L' ? 5.5 : -5.5, 1, 0)),
    );
  const anchorOf = (side: Side) => (prop.anchor === 'feet' ? underFoot(side) : vector(...prop.anchor));
  const sides = eachSide(prop.sides);
  const fixing =
    prop.anchor !== 'feet'
      ? anchorPost(vector(...prop.anchor))
      : sides.length > 1
        ? [rod(underFoot('L'), underFoot('R'), LINE_RADIUS, 'band', 'soft')]
        : [];
  const ends = prop.to?.map(spot => locate(spot, skeleton)) ?? sides.map(side => points[`grip${side}`]);
  const strands = ends.map((end, index) =>
    rod(anchorOf(sides[index % sides.length]), end, LINE_RADIUS, 'band', 'line'),
  );
  const handles = prop.to
    ? []
    : sides.map(side =>
        along(points[`grip${side}`], handAxes(skeleton, side).thumb, [-6.5, 6.5], 1.7, 'iron', 'soft'),
      );
  return [...fixing, ...strands, ...handles, ...cuffs(prop.to ?? [], skeleton, 'band')];
}

function jumpRope(
  { turns = 1, underAt = 0.5 }: Extract<Line, { kind: 'jumpRope' }>,
  { skeleton, phase }: Frame,
): Part[] {
  const { points } = skeleton;
  const angle = 2 * Math.PI * turns * (phase - underAt);
  const swing = plus(vector(0, -Math.cos(angle), 0), FORWARD, -Math.sin(angle));
  const length = 117 + 14 * Math.cos(angle);
  const rope = range(25).map(step => {
    const arc = (Math.PI * step) / 24;
    const point = between(points.gripL, points.gripR, (1 - Math.cos(arc)) / 2).addScaledVector(
      swing,
      length * Math.sin(arc) ** 0.8,
    );
    return point.addScaledVector(X_AXIS, 5 * Math.sin(2 * arc)).setY(Math.max(0.8, point.y));
  });
  return [
    ...polyline(rope, 0.7, 'band', 'line'),
    ...SIDES.map(side =>
      along(points[`grip${side}`], handAxes(skeleton, side).thumb, [-6, 9], 1.5, 'iron', 'soft'),
    ),
  ];
}

export function lineParts(prop: Line, frame: Frame): Part[] {
  if (prop.kind === 'loopBand') return loopBand(prop.around, frame.skeleton);
  if (prop.kind === 'jumpRope') return jumpRope(prop, frame);
  if ('anchor' in prop) return anchoredBand(prop, frame.skeleton);
  const corners = prop.through.map(spot => locate(spot, frame.skeleton));
  if (prop.kind === 'towel') return towelParts(corners, frame.skeleton);
  const colour = prop.kind === 'band' ? 'band' : 'cloth';
  return [...cord(corners, LINE_RADIUS, colour, 'line'), ...cuffs(prop.through, frame.skeleton, colour)];
}
