import { about, direction, plus, UP, vector, X_AXIS } from '../math';
import { SIDES } from '../pose/pose';
import type { Skeleton } from '../rig/skeleton';
import { along, bothWays, box, type Part, polyline, rod } from './part';
import type { Machine } from './prop';

export const TREADMILL_DECK = 14;
export const BIKE = {
  crank: vector(0, 30, 18),
  crankLength: 16,
  saddle: vector(0, 102, -8),
  handlebar: vector(0, 118, 58),
};
export const ROWER_SEAT = 36;

function bike({ points }: Skeleton): Part[] {
  const { crank, saddle, handlebar } = BIKE;
  const wheel = vector(0, 34, 68);
  const pedals = SIDES.flatMap(side => {
    const pedal = plus(points[`ball${side}`], UP, -4.2);
    const inner = pedal.clone().setX(Math.sign(pedal.x) * 5);
    return [
      box(vector(12, 2.4, 8), pedal, 'iron', 'support'),
      rod(inner, crank.clone().setX(inner.x), 1.3, 'steel', 'soft'),
    ];
  });
  return [
    ...pedals,
    box(vector(13, 5, 22), plus(saddle, UP, -2.5), 'pad', 'support'),
    ...polyline(
      [plus(saddle, UP, -4), crank, vector(0, 4, -20), vector(0, 4, 82), wheel, handlebar],
      2.6,
      'frame',
      'soft',
    ),
    rod(crank, vector(0, 76, 62), 2.6, 'frame', 'soft'),
    along(crank, X_AXIS, [-3.5, 3.5], 10, 'iron', 'soft'),
    along(wheel, X_AXIS, [-2, 2], 24, 'iron', 'soft'),
    along(handlebar, X_AXIS, [-28, 28], 1.6, 'iron', 'fixedHandle'),
    ...[-20, 82].map(z => box(vector(52, 4, 7), vector(0, 2, z), 'iron')),
  ];
}

function rower({ points }: Skeleton): Part[] {
  const wheel = vector(0, 44, 62);
  return [
    box(vector(8, 6, 170), vector(0, ROWER_SEAT - 10, -40), 'frame', 'soft'),
    box(vector(30, 6, 26), vector(0, ROWER_SEAT - 3, points.hips.z), 'pad', 'support'),
    ...SIDES.map(side =>
      box(vector(12, 2, 30), vector(points[`ball${side}`].x, 22, 7), 'iron', 'soft', about(X_AXIS, -42)),
    ),
    along(wheel, X_AXIS, [-8, 8], 24, 'iron'),
    along(points.hands, X_AXIS, [-27, 27], 1.6, 'iron', 'handle'),
    rod(points.hands, plus(wheel, UP, 18), 0.6, 'steel', 'soft'),
    ...[-120, 56].flatMap(z => [
      box(vector(6, 24, 6), vector(0, 12, z), 'frame'),
      box(vector(48, 4, 7), vector(0, 2, z), 'iron'),
    ]),
  ];
}

function treadmill(): Part[] {
  return [
    box(vector(56, TREADMILL_DECK, 170), vector(0, TREADMILL_DECK / 2, -8), 'pad', 'support'),
    box(vector(76, 20, 6), vector(0, 128, 80), 'iron'),
    ...bothWays(sign => [
      box(vector(9, TREADMILL_DECK + 1, 176), vector(sign * 32, TREADMILL_DECK / 2 + 0.5, -8), 'frame'),
      ...polyline(
        [vector(sign * 36, 8, 72), vector(sign * 36, 120, 80), vector(sign * 36, 112, 44)],
        2.4,
        'frame',
        'backdrop',
      ),
    ]),
  ];
}

export function machineParts({ kind }: Machine, skeleton: Skeleton): Part[] {
  const { hands, gripL, gripR } = skeleton.points;
  const across = direction(gripR, gripL);
  switch (kind) {
    case 'abWheel':
      return [
        along(hands, across, [-17, 17], 1.6, 'steel', 'fixedHandle'),
        along(hands, across, [-2.5, 2.5], 9, 'iron'),
        along(hands, across, [-2.8, 2.8], 6, 'band'),
      ];
    case 'bike':
      return bike(skeleton);
    case 'rower':
      return rower(skeleton);
    case 'treadmill':
      return treadmill();
  }
}
