// Changes a pose's free numbers until its holds are true, by damped Gauss-Newton steps.
import { vector } from '../math';
import type { Landmark } from '../motion';
import { ARM, LEG, spanOf } from '../rig/limb';
import { buildSkeleton, type Skeleton } from '../rig/skeleton';
import type { Pose } from './pose';

const MOST_STEPS = 40;
const LONGEST_STEP = 8;
const TOLERANCE = 4e-3;
const PROBE = 0.02;
const DAMPING = 1e-3;

function measure(name: string, { points, readings }: Skeleton): number {
  const point = (text: string) => {
    const found = text.includes(',') ? vector(...text.split(',').map(Number)) : points[text as Landmark];
    if (!found)
      throw new Error(`hold "${name}" names no landmark; they are ${Object.keys(points).join(', ')}`);
    return found;
  };
  if (name.includes('~')) {
    const [from, to] = name.split('~').map(point);
    return from.distanceTo(to);
  }
  const [landmarks, axis] = name.split('.');
  if (axis === 'x' || axis === 'y' || axis === 'z') {
    const [first, second] = landmarks.split('-').map(point);
    return first[axis] - (second?.[axis] ?? 0);
  }
  if (!(name in readings))
    throw new Error(`hold "${name}" is no reading; they are ${Object.keys(readings).join(', ')}`);
  return readings[name];
}

/** How far each hold is from being true. */
export function holdErrors(pose: Pose, skeleton: Skeleton): number[] {
  return Object.entries(pose.hold).map(([name, wanted]) => {
    // A bend is held as a distance, which still has a slope when the limb is straight.
    const [, joint, side] = /^(knee|elbow)([LR])$/.exec(name) ?? [];
    if (joint === 'knee') return skeleton.readings[`legReach${side}`] - spanOf(LEG, wanted);
    if (joint === 'elbow') return skeleton.readings[`armReach${side}`] - spanOf(ARM, wanted);
    return measure(name, skeleton) - wanted;
  });
}

function nudgeField<Holder>(holder: Holder, [field, ...rest]: string[], by: number, path: string): Holder {
  const value = (holder as Record<string, unknown> | undefined)?.[field];
  if (!rest.length && typeof value !== 'number')
    throw new Error(`free "${path}" is not a number of this key`);
  const copy = Array.isArray(holder) ? [...holder] : { ...holder };
  return Object.assign(copy as object, {
    [field]: rest.length ? nudgeField(value, rest, by, path) : (value as number) + by,
  }) as Holder;
}

function nudge(pose: Pose, path: string, by: number): Pose {
  const paths = /^(arm|leg)s\./.test(path) ? [path.replace('s.', 'L.'), path.replace('s.', 'R.')] : [path];
  return paths.reduce((nudged, each) => nudgeField(nudged, each.split('.'), by, path), pose);
}

const dot = (first: number[], second: number[]) =>
  first.reduce((sum, value, index) => sum + value * second[index], 0);

/** Gauss-Jordan elimination of an augmented matrix. Damping keeps its pivots positive. */
function solveLinear(rows: number[][]): number[] {
  rows.forEach((pivot, column) => {
    for (const row of rows.filter(other => other !== pivot)) {
      const factor = row[column] / pivot[column];
      pivot.forEach((value, index) => (row[index] -= factor * value));
    }
  });
  return rows.map((row, index) => row[rows.length] / row[index]);
}

export function solve(guess: Pose): Pose {
  const holds = Object.keys(guess.hold);
  if (!holds.length || !guess.free.length) return guess;
  const needsArms = holds.some(name => /shoulder|elbow|wrist|grip|hands|turn|com|clearance|arm/.test(name));
  const errorsOf = (pose: Pose) => holdErrors(pose, buildSkeleton(pose, needsArms));
  let pose = guess;
  for (let step = 0; step < MOST_STEPS; step++) {
    const errors = errorsOf(pose);
    if (Math.hypot(...errors) < TOLERANCE) break;
    const slopes = pose.free.map(path =>
      errorsOf(nudge(pose, path, PROBE)).map((error, index) => (error - errors[index]) / PROBE),
    );
    const move = solveLinear(
      slopes.map(slope => [
        ...slopes.map(other => dot(slope, other) + (slope === other ? DAMPING : 0)),
        -dot(slope, errors),
      ]),
    );
    const length = Math.hypot(...move);
    if (length < TOLERANCE) break;
    pose = pose.free.reduce(
      (moved, path, index) => nudge(moved, path, Math.min(1, LONGEST_STEP / length) * move[index]),
      pose,
    );
  }
  return pose;
}
