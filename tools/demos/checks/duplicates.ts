import type { Vector3 } from 'three';
import type { Demo } from '../demo';
import { range } from '../math';
import type { Animation } from '../pose/animation';
import { SIDES } from '../pose/pose';
import { handAxes } from '../props/part';

export type Trace = { id: string; props: string; path: Vector3[] };
const ALIKE_WITHIN = 3;

export function traceOf({ id, motion }: Demo, { frameAt }: Animation): Trace {
  const path = range(8).flatMap(step => {
    const { skeleton } = frameAt(step / 8);
    return [
      ...Object.values(skeleton.points),
      ...SIDES.map(side => handAxes(skeleton, side).thumb.multiplyScalar(10)),
    ];
  });
  return { id, path, props: JSON.stringify([motion.props ?? [], motion.tempo === 'hold', motion.travel]) };
}

/** Pairs with the same props whose landmarks never part. */
export function findDuplicates(traces: Trace[]): string[] {
  const areAlike = (first: Trace, second: Trace) =>
    first.props === second.props &&
    first.path.every((point, index) => point.distanceTo(second.path[index]) < ALIKE_WITHIN);
  return traces.flatMap((first, index) =>
    traces
      .slice(index + 1)
      .filter(second => areAlike(first, second))
      .map(second => `duplicate: ${first.id} and ${second.id} show the same motion`),
  );
}
