import { about, compose, plus, rotate, UP, vector, X_AXIS } from '../math';
import type { Skeleton } from '../rig/skeleton';
import { along, ball, bothWays, box, locate, type Part, rod } from './part';
import type { Furniture, Placement } from './prop';

export const BENCH_TOP = 44;
/** The height of a decline bench at its origin, which leaves room for its low end. */
export const DECLINE_TOP = 62;
export const CHAIR_SEAT = 45;
export const PULL_UP_BAR_HEIGHT = 228;

function place({ at: [x, z] = [0, 0], turn = 0, lift = 0 }: Placement, parts: Part[]): Part[] {
  const rotation = about(UP, turn);
  return parts.map(part => ({
    ...part,
    at: rotate(rotation, part.at).add(vector(x, lift, z)),
    rotation: compose(rotation, part.rotation),
  }));
}

function bench(angle: number): Part[] {
  const top = angle < 0 ? DECLINE_TOP : BENCH_TOP;
  const tilt = about(X_AXIS, angle);
  const onBack = (distance: number, depth: number) =>
    plus(vector(0, top, 0), rotate(tilt, vector(0, -depth, -distance)));
  const leg = (z: number, height: number) => [
    box(vector(6, height, 5), vector(0, height / 2, z), 'frame'),
    box(vector(z > 0 ? 26 : 46, 4, 6), vector(0, 2, z), 'frame'),
  ];
  if (angle < 0) {
    const roller = (y: number, z: number) => [
      rod(vector(-23.5, y, z), vector(23.5, y, z), 1.6, 'frame', 'soft'),
      ...bothWays(sign => [rod(vector(sign * 3, y, z), vector(sign * 22, y, z), 5, 'pad', 'support')]),
    ];
    return [
      box(vector(28, 6, 112), onBack(36, 3), 'pad', 'support', tilt),
      ...leg(10, top - 4),
      box(vector(6, onBack(60, 5).y, 5), onBack(60, 5).setY(onBack(60, 5).y / 2), 'frame'),
      box(vector(30, 4, 6), onBack(60, 5).setY(2), 'frame'),
      box(vector(6, 4, 142), vector(0, 2, 13), 'frame'),
      ...leg(81.5, top - 3),
      rod(vector(0, top - 6, 10), vector(0, top + 9, 39), 2, 'frame'),
      rod(vector(0, top + 9, 39), vector(0, top - 3, 81.5), 2, 'frame'),
      ...roller(top + 9, 39),
      ...roller(top - 3, 81.5),
    ];
  }
  const frame = [
    box(vector(6, 5, 100), vector(0, 33, -24), 'frame'),
    ...leg(22, 38),
    ...leg(-70, angle ? 35 : 38),
  ];
  if (!angle) return [box(vector(28, 6, 124), vector(0, top - 3, -30), 'pad', 'support'), ...frame];
  return [
    box(vector(28, 6, 32), vector(0, top - 3, 16), 'pad', 'support'),
    box(vector(28, 6, 92), onBack(46, 3), 'pad', 'support', tilt),
    rod(vector(0, 33, -45), onBack(55, 5), 2, 'frame'),
    ...frame,
  ];
}

function fourLegs(halfWidth: number, halfDepth: number, height: number): Part[] {
  return bothWays(x =>
    bothWays(z => [box(vector(3.5, height, 3.5), vector(x * halfWidth, height / 2, z * halfDepth), 'wood')]),
  );
}

function chair(): Part[] {
  return [
    box(vector(42, 4, 44), vector(0, CHAIR_SEAT - 2, -1), 'wood', 'support'),
    box(vector(42, 20, 3), vector(0, 78, -22.5), 'wood', 'support'),
    ...bothWays(sign => [box(vector(3.5, 28, 3), vector(sign * 19, 57, -22.5), 'wood', 'support')]),
    ...fourLegs(19, 19, CHAIR_SEAT - 3),
  ];
}

function barOnPosts(y: number, z: number): Part[] {
  return [
    rod(vector(-62, y, z), vector(62, y, z), 1.6, 'steel', 'fixedHandle'),
    ...bothWays(sign => [
      box(vector(5, y + 6, 5), vector(sign * 62, y / 2 + 3, z), 'iron', 'backdrop'),
      box(vector(6, 4, 60), vector(sign * 62, 2, z), 'iron'),
    ]),
  ];
}

export function furnitureParts(prop: Furniture, skeleton: Skeleton): Part[] {
  switch (prop.kind) {
    case 'bench':
      return place(prop, bench(prop.angle ?? 0));
    case 'chair':
      return place(prop, chair());
    case 'box':
      return place(prop, [box(vector(...prop.size), vector(0, prop.size[1] / 2, 0), 'wood', 'support')]);
    case 'wall': {
      const { x, z = 0, centre = 0, width = 110, height = 200 } = prop;
      const isBeside = x !== undefined;
      const face = x ?? z;
      const middle = face + 3 * Math.sign(face - skeleton.points.hips[isBeside ? 'x' : 'z']);
      const [size, at] = isBeside
        ? [vector(6, height, width), vector(middle, height / 2, centre)]
        : [vector(width, height, 6), vector(centre, height / 2, middle)];
      return [box(size, at, 'wall', 'support')];
    }
    case 'doorFrame': {
      const half = (prop.width ?? 84) / 2 + 5;
      const posts = bothWays(sign => [
        box(vector(10, 205, 10), vector(sign * half, 102.5, 0), 'wall', 'support'),
      ]);
      return place(prop, [
        ...posts,
        box(vector(2 * half + 10, 10, 10), vector(0, 208, 0), 'wall', 'support'),
      ]);
    }
    case 'pullUpBar': {
      const { y = PULL_UP_BAR_HEIGHT, z = 0, neutralGripsAt: x } = prop;
      if (!x) return barOnPosts(y, z);
      return [
        ...barOnPosts(y, z + 22),
        ...bothWays(sign => [
          rod(vector(sign * x, y, z - 9), vector(sign * x, y, z + 22), 1.6, 'steel', 'fixedHandle'),
        ]),
      ];
    }
    case 'lowBar':
      return barOnPosts(prop.y, prop.z);
    case 'dipBars': {
      const { x = 28, y = 120 } = prop;
      return bothWays(sign => [
        rod(vector(sign * x, y, -45), vector(sign * x, y, 45), 1.9, 'steel', 'fixedHandle'),
        ...bothWays(end => [
          rod(vector(sign * x, 0, end * 43), vector(sign * x, y, end * 43), 2, 'iron'),
          box(vector(24, 3, 6), vector(sign * x, 1.5, end * 43), 'iron'),
        ]),
      ]);
    }
    case 'stabilityBall':
      return [ball(locate(prop.at, skeleton), prop.radius ?? 30, 'cloth', 'support')];
    case 'roller':
      return [
        along(
          locate(prop.at, skeleton),
          vector(...(prop.axis ?? [1, 0, 0])).normalize(),
          [-26, 26],
          7.5,
          'cloth',
          'support',
        ),
      ];
  }
}
