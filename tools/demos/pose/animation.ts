// Turns a motion into its frames.
import { maxBy, range } from '../math';
import type { Landmark, Motion } from '../motion';
import { buildSkeleton, type Skeleton } from '../rig/skeleton';
import { interpolate } from './interpolate';
import { type Pose, toPose } from './pose';
import { solve } from './solve';
import { type Beat, cycleBeats, holdBeats, repBeats } from './tempo';
import { mirrorPose, shiftPose } from './transform';

/** `phase` is the place in the loop of keys, from 0 to 1; `where` says it in the author's terms. */
export type Frame = { pose: Pose; skeleton: Skeleton; phase: number; where: string };
export type Animation = {
  motion: Motion;
  /** One for each picture of the video. Equal beats show the same picture. */
  beats: Beat[];
  /** The phase of each written key, and of the one that shows the exercise best. */
  keyPhases: number[];
  peakPhase: number;
  isCycle: boolean;
  frameAt: (phase: number) => Frame;
};
type Stop = { pose: Pose; phase: number; label: string };

const EXTREMITIES: Landmark[] = [
  'hips',
  'skull',
  'gripL',
  'gripR',
  'elbowL',
  'elbowR',
  'kneeL',
  'kneeR',
  'toeL',
  'toeR',
];

function distanceBetween(first: Skeleton, second: Skeleton): number {
  return EXTREMITIES.reduce((sum, name) => sum + first.points[name].distanceTo(second.points[name]), 0);
}

function keyTimes({ keys, times }: Motion, isCycle: boolean): number[] {
  if (!times) return keys.map((_, index) => index / (isCycle ? keys.length : Math.max(1, keys.length - 1)));
  const rises = times[0] === 0 && times.every((time, index) => !index || time > times[index - 1]);
  if (times.length !== keys.length || !rises || (isCycle ? times.at(-1)! >= 1 : times.at(-1) !== 1)) {
    throw new Error(
      `times needs one rising number for each key, from 0 to ${isCycle ? 'under 1' : 'exactly 1'}`,
    );
  }
  return times;
}

function loopOfStops(motion: Motion, poses: Pose[], isCycle: boolean): Stop[] {
  const times = keyTimes(motion, isCycle);
  let stops = poses.map((pose, index) => ({
    pose,
    phase: times[index] / (isCycle ? 1 : 2),
    label: `${index}`,
  }));
  if (!isCycle)
    stops = [
      ...stops,
      ...stops
        .slice(1, -1)
        .reverse()
        .map(stop => ({ ...stop, phase: 1 - stop.phase })),
    ];
  if (!motion.alternate) return stops;
  const halfway = (motion.travel?.[1] ?? 0) / 2;
  return [
    ...stops.map(stop => ({ ...stop, phase: stop.phase / 2 })),
    ...stops.map(({ pose, phase, label }) => ({
      pose: shiftPose(mirrorPose(pose), 0, halfway),
      phase: 0.5 + phase / 2,
      label: `${label} mirrored`,
    })),
  ];
}

/** A band pulls its own way, so with one only a sinking body counts as lowering. */
function lowersFirst(motion: Motion, start: Skeleton, end: Skeleton): boolean {
  const drop = (name: Landmark) => start.points[name].y - end.points[name].y;
  return motion.props?.some(prop => prop.kind === 'band')
    ? drop('com') > 7
    : drop('com') + drop('hands') / 4 > 1.5;
}

export function animate(motion: Motion): Animation {
  const { keys, travel, tempo } = motion;
  const poses = keys.map(key => solve(toPose({ free: motion.free }, motion.base ?? {}, key)));
  const skeletons = poses.map(pose => buildSkeleton(pose));
  const switchesSides =
    motion.alternate && distanceBetween(skeletons[0], buildSkeleton(mirrorPose(poses[0]))) > 3;
  const goesBack =
    motion.thereAndBack ??
    (tempo === 'hold' || (keys.length <= 2 && !motion.times && !travel && !switchesSides && keys.length > 1));
  const isCycle = !goesBack;
  const stops = loopOfStops(motion, poses, isCycle);
  const [travelX, travelZ] = travel ?? [0, 0];

  const stopAt = (index: number): Stop => {
    const laps = Math.floor(index / stops.length);
    const stop = stops[index - laps * stops.length];
    return { ...stop, phase: stop.phase + laps, pose: shiftPose(stop.pose, laps * travelX, laps * travelZ) };
  };
  const computeFrame = (phase: number): Frame => {
    const index = stops.filter(stop => stop.phase <= phase + 1e-9).length - 1;
    const four = range(4).map(offset => stopAt(index + offset - 1));
    const durations = range(3).map(offset => four[offset + 1].phase - four[offset].phase);
    const [, start, end] = four;
    const share = (phase - start.phase) / durations[1];
    const isAtKey = share < 1e-6;
    const onGround = isAtKey
      ? start.pose
      : solve(interpolate({ keys: four.map(stop => stop.pose), durations }, share));
    const pose = shiftPose(onGround, -travelX * phase, -travelZ * phase);
    const where = isAtKey
      ? `at key ${start.label}`
      : `${Math.round(share * 100)}% from key ${start.label} to ${end.label}`;
    return { pose, skeleton: buildSkeleton(pose), phase, where };
  };
  const frames = new Map<number, Frame>();
  const frameAt = (phase: number) => frames.get(phase) ?? frames.set(phase, computeFrame(phase)).get(phase)!;

  const keyPhases = stops.slice(0, keys.length).map(stop => stop.phase);
  const furthest = maxBy(range(keys.length), index =>
    distanceBetween(frameAt(0).skeleton, frameAt(keyPhases[index]).skeleton),
  );
  const peakPhase = keyPhases[motion.peak ?? (isCycle ? furthest : keys.length - 1)];

  const sides = motion.alternate ? 2 : 1;
  const chooseBeats = () => {
    if (isCycle) return cycleBeats(motion.seconds);
    if (tempo === 'hold') return holdBeats(motion.seconds, sides, keys.length > 1);
    const isBrisk = motion.dynamic || motion.seconds / sides < 1.8 || poses.some(pose => pose.air);
    const natural = isBrisk
      ? 'even'
      : lowersFirst(motion, skeletons[0], skeletons.at(-1)!)
        ? 'lowerFirst'
        : 'liftFirst';
    return repBeats(motion.seconds, sides, tempo ?? natural);
  };
  return { motion, beats: chooseBeats(), keyPhases, peakPhase, isCycle, frameAt };
}
