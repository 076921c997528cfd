// Checks that need only the skeleton, and so run without the mesh.
import type { Vector3 } from 'three';
import type { Muscle } from '@/catalog/tags';
import type { Demo } from '../demo';
import { between, clamp, degreesBetween, direction, minus, plus, spread, unrotate, vector } from '../math';
import type { Landmark } from '../motion';
import type { Animation, Frame } from '../pose/animation';
import { modeOf, otherSide, SIDES } from '../pose/pose';
import { holdErrors } from '../pose/solve';
import { handAxes, locate } from '../props/part';
import { carry } from '../rig/rest';
import type { Findings } from './findings';

const JOINT_LIMITS: Record<string, [number, number]> = {
  knee: [0, 160],
  hip: [-42, 148],
  hipOut: [-42, 88],
  ankle: [-78, 46],
  elbow: [0, 153],
  wrist: [0, 102],
  wristSide: [-42, 42],
  turn: [-110, 120],
  spine: [-65, 90],
  twist: [-75, 75],
  side: [-50, 50],
  neck: [-55, 62],
  neckTurn: [-80, 80],
  neckSide: [-45, 45],
};
const WATCHED: Landmark[] = ['hips', 'skull', 'kneeL', 'kneeR', 'elbowL', 'elbowR', 'gripL', 'gripR'];
const TRUNK = ['spine', 'twist', 'side', 'hip', 'hipOut', 'shoulder'];
const SHOULDER = ['shoulder', 'girdle', 'armRoll'];
const HIP = ['hip', 'hipOut', 'legRoll'];
/** The joints of which one must move when the muscle is worked. */
const MOVED_BY: Record<Muscle, string[]> = {
  chest: SHOULDER,
  frontDelts: SHOULDER,
  sideDelts: SHOULDER,
  rearDelts: SHOULDER,
  rotatorCuff: SHOULDER,
  lats: SHOULDER,
  upperBack: [...SHOULDER, 'spine'],
  traps: [...SHOULDER, 'neck'],
  biceps: ['elbow', 'turn'],
  triceps: ['elbow', 'shoulder'],
  forearms: ['wrist', 'wristSide', 'turn', 'elbow'],
  neck: ['neck', 'neckTurn', 'neckSide', 'chinTuck'],
  abs: TRUNK,
  obliques: TRUNK,
  lowerBack: TRUNK,
  glutes: HIP,
  abductors: HIP,
  adductors: HIP,
  hipFlexors: HIP,
  quads: ['knee', 'hip'],
  hamstrings: ['knee', 'hip'],
  calves: ['ankle'],
  shins: ['ankle'],
};

function distanceToSegment(point: Vector3, start: Vector3, end: Vector3): number {
  const share = minus(point, start).dot(minus(end, start)) / start.distanceToSquared(end);
  return point.distanceTo(between(start, end, clamp(share, 0, 1)));
}

function checkJoints({ pose, skeleton, where }: Frame, findings: Findings): void {
  const holds = Object.keys(pose.hold);
  holdErrors(pose, skeleton).forEach((error, index) =>
    findings.limit('hold-unmet', holds[index], Math.abs(error), 0.6, where),
  );
  for (const [name, value] of Object.entries(skeleton.readings)) {
    const joint = name.replace(/[LR]$/, '');
    if (joint === 'armMiss' || (joint === 'legMiss' && !pose.air))
      findings.limit('unreachable', name.replace('Miss', ''), value, 0.8, where);
    // A thigh that points sideways has no meaningful flexion.
    if (!JOINT_LIMITS[joint] || (joint === 'hip' && skeleton.readings[name.replace('hip', 'hipOut')] > 50))
      continue;
    const [least, most] = JOINT_LIMITS[joint];
    findings.limit(
      'joint-limit',
      name,
      Math.max(least - value, value - most),
      0,
      `at ${value.toFixed(0)} degrees, ${where}`,
    );
  }
}

function checkCollisions({ skeleton: { points, bones }, where }: Frame, findings: Findings): void {
  const waist = carry(bones.spine02, vector(0, 119, 3));
  const chest = carry(bones.spine01, vector(0, 142, 2));
  const keepOut = (name: Landmark, what: string, start: Vector3, end: Vector3, radius: number) =>
    findings.limit(
      'self-collision',
      `${what} with ${name}`,
      radius - distanceToSegment(points[name], start, end),
      0,
      where,
    );
  for (const side of SIDES) {
    const other = otherSide(side);
    for (const name of [`elbow${side}`, `wrist${side}`, `grip${side}`] as const) {
      keepOut(name, 'trunk', points.hips, waist, 9.5);
      keepOut(name, 'trunk', waist, chest, 10.5);
      keepOut(name, 'head', bones.head.at, points.skull, 7.5);
      for (const leg of SIDES) keepOut(name, 'thigh', points[`hip${leg}`], points[`knee${leg}`], 5.5);
    }
    for (const name of [`knee${side}`, `shin${side}`, `ankle${side}`] as const) {
      keepOut(name, 'leg', points[`hip${other}`], points[`knee${other}`], 7);
      keepOut(name, 'leg', points[`knee${other}`], points[`ankle${other}`], 6);
    }
  }
}

function checkFlow({ motion, isCycle }: Animation, frames: Frame[], findings: Findings): void {
  const isBrisk = motion.dynamic || motion.seconds < 2 || motion.keys.some(key => key.air);
  const travel = vector(motion.travel?.[0], 0, motion.travel?.[1]).divideScalar(frames.length);
  frames.forEach(({ skeleton: { points }, pose, where }, index) => {
    // A cycle wraps round, which covers its seam; a there-and-back motion has none.
    if (!isCycle && (index === 0 || index === frames.length - 1)) return;
    const [before, after] = [index - 1, (index + 1) % frames.length].map(
      place => frames.at(place)!.skeleton.points,
    );
    for (const name of WATCHED)
      findings.limit(
        'jerk',
        name,
        between(before[name], after[name]).distanceTo(points[name]),
        isBrisk ? 8 : motion.tempo === 'hold' ? 4 : 2.5,
        where,
      );
    if (motion.slides) return;
    const checkContact = (name: Landmark, height: number) => {
      if (points[name].y > height || after[name].y > height) return;
      findings.limit(
        'slide',
        name,
        plus(minus(after[name], points[name]), travel).setY(0).length(),
        isBrisk ? 2 : 0.7,
        where,
      );
    };
    for (const side of SIDES) {
      // A foot on its way from one mode to another is peeling off the floor.
      const nextLeg = (pose.towards?.pose ?? pose)[`leg${side}`];
      if (modeOf(nextLeg) === modeOf(pose[`leg${side}`])) checkContact(`ball${side}`, 3.1);
      checkContact(`knee${side}`, 6.2);
      if (pose[`arm${side}`].hand === 'flat') checkContact(`grip${side}`, 0.6);
    }
  });
}

function checkBars({ motion }: Animation, frames: Frame[], findings: Findings): void {
  const varies = (measure: (points: Frame['skeleton']['points']) => number) =>
    spread(frames.map(frame => measure(frame.skeleton.points)));
  for (const prop of motion.props ?? []) {
    const isHeld = !('on' in prop && prop.on);
    if (prop.kind === 'landmine') {
      const grip = prop.sides && prop.sides !== 'LR' ? (`grip${prop.sides}` as const) : 'hands';
      findings.limit(
        'bar-stretches',
        prop.kind,
        varies(points => points[grip].distanceTo(vector(...prop.pivot))),
        4,
      );
    }
    if (
      isHeld &&
      ['barbell', 'ezBar', 'trapBar', 'smith', 'oneDumbbell', 'oneKettlebell', 'abWheel'].includes(prop.kind)
    ) {
      findings.limit(
        'grip-changes',
        prop.kind,
        varies(points => points.gripL.distanceTo(points.gripR)),
        2,
      );
    }
    for (const { skeleton, where } of frames) {
      if (prop.kind === 'smith')
        findings.limit(
          'bar-off-rails',
          prop.kind,
          Math.abs(locate(prop.on ?? 'hands', skeleton).z - prop.z),
          1,
          where,
        );
      if (!isHeld || (prop.kind !== 'barbell' && prop.kind !== 'smith')) continue;
      const angle = degreesBetween(
        handAxes(skeleton, 'L').thumb,
        direction(skeleton.points.gripL, skeleton.points.gripR),
      );
      findings.limit('hand-across-bar', prop.kind, Math.min(angle, 180 - angle), 25, where);
    }
  }
}

function rangeOfJoint(joint: string, frames: Frame[]): number {
  const swing = (axisOf: (frame: Frame) => Vector3) =>
    Math.max(...frames.map(frame => degreesBetween(axisOf(frame), axisOf(frames[0]))));
  const rangeOnSide = (side: 'L' | 'R') => {
    const inTrunk = (bone: string, from: Landmark, to: Landmark) =>
      swing(({ skeleton: { bones, points } }) =>
        unrotate(bones[bone].rotation, direction(points[from], points[to])),
      );
    if (joint === 'shoulder') return inTrunk('spine01', `shoulder${side}`, `elbow${side}`);
    if (joint === 'armRoll')
      return inTrunk('spine01', `elbow${side}`, `wrist${side}`) - rangeOfJoint('elbow', frames);
    if (joint === 'legRoll')
      return inTrunk('root', `knee${side}`, `ankle${side}`) - rangeOfJoint('knee', frames);
    if (joint === 'girdle')
      return spread(frames.map(({ pose }) => pose.shrug)) + spread(frames.map(({ pose }) => pose.protract));
    if (joint === 'chinTuck') return spread(frames.map(({ pose }) => pose.chinTuck));
    return spread(frames.map(({ skeleton: { readings } }) => readings[joint + side] ?? readings[joint]));
  };
  return Math.max(...SIDES.map(rangeOnSide));
}

/** The frames in order, each once: the whole of a cycle, or the way there. */
export function framesOf({ beats, isCycle, motion, frameAt }: Animation): Frame[] {
  const end = isCycle ? 1 : motion.alternate ? 0.25 : 0.5;
  return [...new Set(beats.map(beat => beat.phase))]
    .filter(phase => phase <= end)
    .sort((first, second) => first - second)
    .map(frameAt);
}

export function checkSkeleton(demo: Demo, animation: Animation, findings: Findings): void {
  const frames = framesOf(animation);
  for (const frame of [...animation.keyPhases.map(animation.frameAt), ...frames]) {
    checkJoints(frame, findings);
    checkCollisions(frame, findings);
  }
  checkFlow(animation, frames, findings);
  checkBars(animation, frames, findings);
  if (demo.isTimed || demo.motion.tempo === 'hold') return;
  const moves = demo.primaryMuscles.some(muscle =>
    MOVED_BY[muscle].some(joint => rangeOfJoint(joint, frames) >= 10),
  );
  if (!moves) findings.add('muscle-idle', `no joint of ${demo.primaryMuscles.join(', ')} moves 10 degrees`);
}
