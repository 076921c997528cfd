import type { Vector3 } from 'three';
import {
  about,
  between,
  compose,
  direction,
  FORWARD,
  ramp,
  rotate,
  signedDegrees,
  UP,
  UPRIGHT,
  vector,
  X_AXIS,
} from '../math';
import type { Arm, Landmark, Leg, Side, TrunkLandmark } from '../motion';
import { modeOf, otherSide, type Pose, SIDES } from '../pose/pose';
import { poseArm } from './arm';
import { poseLeg } from './leg';
import { type Blend, flip, flipBone, type Origins, type PosedLimb } from './limb';
import { type Bone, type BoneName, carry, childBone, REST } from './rest';

export type Skeleton = {
  /** By MakeHuman's names, such as `spine01` and `wrist.L`. */
  bones: Record<string, Bone>;
  points: Record<Landmark, Vector3>;
  /** Joint angles and other measures, for holds and checks. */
  readings: Record<string, number>;
};

const HIPS = vector(0, REST.upperleg01.y, REST.upperleg01.z);
/** Each vertebra's share of the whole bend. */
const SPINE: [BoneName, number][] = [
  ['spine05', 0.14],
  ['spine04', 0.34],
  ['spine03', 0.56],
  ['spine02', 0.8],
  ['spine01', 1],
];
/** Each neck bone's lean at rest (the mesh stands with its head forward), and for each degree of chin tuck. */
const NECK: [BoneName, number, number][] = [
  ['neck01', -14, -1],
  ['neck02', -12, -1],
  ['neck03', -6, -0.5],
  ['head', 0, 0.25],
];
const TRUNK_LANDMARKS: Record<TrunkLandmark, [BoneName, Vector3]> = {
  lap: ['root', vector(0, 95, 11)],
  sacrum: ['root', vector(0, 99, -9.5)],
  belly: ['spine03', vector(0, 112, 13.4)],
  lowBack: ['spine04', vector(0, 110, -5.6)],
  midBack: ['spine02', vector(0, 122, -8.6)],
  sternum: ['spine01', vector(0, 134, 15.5)],
  collar: ['spine01', vector(0, 147, 10)],
  upperBack: ['spine01', vector(0, 142, -10)],
  traps: ['spine01', vector(0, 149.5, -7)],
  skull: ['head', vector(0, 170, 5.5)],
  crown: ['head', vector(0, 180, 5.5)],
  forehead: ['head', vector(0, 173, 15.8)],
  chin: ['head', vector(0, 157, 15)],
  nape: ['head', vector(0, 170, -5.2)],
};
const LIMB_MASSES = [
  ['hip', 'knee', 0.1],
  ['knee', 'ankle', 0.045],
  ['ankle', 'ball', 0.015],
  ['shoulder', 'elbow', 0.028],
  ['elbow', 'grip', 0.022],
] as const;
/** How far each landmark lies under the skin that would meet the floor. */
const DEPTHS = Object.entries({
  sacrum: 0,
  midBack: 0,
  upperBack: 0,
  sternum: 0,
  belly: 0,
  lap: 0,
  skull: 10.3,
  hipL: 8.5,
  hipR: 8.5,
  kneeL: 5.5,
  kneeR: 5.5,
  shoulderL: 6,
  shoulderR: 6,
  elbowL: 4,
  elbowR: 4,
  gripL: 0,
  gripR: 0,
}) as [Landmark, number][];

function poseTrunk(pose: Pose): Skeleton {
  const pelvis = compose(
    about(UP, pose.yaw),
    about(X_AXIS, pose.pitch),
    about(FORWARD, -pose.roll),
    about(UP, pose.spin),
  );
  const hips = vector(pose.x, pose.y, pose.z);
  let parent = childBone({ at: hips, rotation: pelvis, rest: HIPS }, REST.root, pelvis);
  const bones: Skeleton['bones'] = { root: parent };
  for (const [name, share] of SPINE) {
    const bend = about(X_AXIS, pose.bend * share + pose.curl * ramp(0.3, 1, share));
    parent = bones[name] = childBone(
      parent,
      REST[name],
      compose(pelvis, bend, about(FORWARD, -pose.side * share), about(UP, pose.twist * share)),
    );
  }
  NECK.forEach(([name, lean, tuck], index) => {
    const share = (index + 1) / NECK.length;
    const nod = about(X_AXIS, pose.neck * share + lean + tuck * pose.chinTuck);
    const rotation = compose(
      bones.spine01.rotation,
      about(FORWARD, -pose.neckSide * share),
      about(UP, pose.neckTurn * share),
      nod,
    );
    parent = bones[name] = childBone(parent, REST[name], rotation);
  });
  const points = { hips } as Skeleton['points'];
  for (const [name, [bone, rest]] of Object.entries(TRUNK_LANDMARKS))
    points[name as TrunkLandmark] = carry(bones[bone], rest);
  const { neck, neckTurn, neckSide, twist, side } = pose;
  return { bones, points, readings: { spine: pose.bend + pose.curl, twist, side, neck, neckTurn, neckSide } };
}

function originsFor({ bones, points }: Skeleton, side: Side): Origins {
  return name => {
    if (name === 'world') return { at: vector(), rotation: UPRIGHT };
    const onTrunk = TRUNK_LANDMARKS[name as TrunkLandmark];
    const sided = name.startsWith('other') ? name.slice(5).toLowerCase() + otherSide(side) : name + side;
    const at = points[(onTrunk ? name : sided) as Landmark];
    if (!at) throw new Error(`from "${name}" is no landmark, or both limbs are placed from each other`);
    const origin = { at, rotation: onTrunk ? bones[onTrunk[0]].rotation : UPRIGHT, rest: at };
    return side === 'L' ? origin : flipBone(origin);
  };
}

function attach(skeleton: Skeleton, side: Side, limb: PosedLimb): void {
  for (const name in limb.bones)
    skeleton.bones[`${name}.${side}`] = side === 'L' ? limb.bones[name] : flipBone(limb.bones[name]);
  for (const name in limb.points)
    skeleton.points[(name + side) as Landmark] = side === 'L' ? limb.points[name] : flip(limb.points[name]);
  for (const name in limb.readings) skeleton.readings[name + side] = limb.readings[name];
}

function blendOf<Limb extends Arm | Leg>(limb: Limb, next: Limb | undefined, share = 0): Blend<Limb> {
  return next && modeOf(limb) !== modeOf(next) ? { limb: next, share } : undefined;
}

/** A limb that is placed from its twin goes second. */
const inOrder = (...left: (Arm | Leg | undefined)[]): Side[] =>
  left.some(limb => limb && ('hand' in limb ? /^other(Shoulder|Elbow|Wrist|Grip)/ : /^other/).test(limb.from))
    ? ['R', 'L']
    : SIDES;

/** The solver leaves out the arms, the costly part, when no hold depends on them. */
export function buildSkeleton(pose: Pose, withArms = true): Skeleton {
  const skeleton = poseTrunk(pose);
  const { bones, points, readings } = skeleton;
  const { pose: next, share } = pose.towards ?? {};
  const seenFrom = (side: Side, bone: Bone) => (side === 'L' ? bone : flipBone(bone));
  for (const side of inOrder(pose.legL, next?.legL)) {
    const leg = pose[`leg${side}`];
    attach(
      skeleton,
      side,
      poseLeg(
        leg,
        blendOf(leg, next?.[`leg${side}`], share),
        seenFrom(side, bones.root),
        originsFor(skeleton, side),
      ),
    );
  }
  // The trunk against the line from the ankles, or the knees, to the hips: positive when the hips sag.
  const trunkLine = direction(points.hips, carry(bones.spine01, vector(0, 146, 0)));
  const sagFrom = (support: Vector3) =>
    -signedDegrees(direction(support, points.hips), trunkLine, rotate(bones.root.rotation, X_AXIS));
  readings.sag = sagFrom(between(points.ankleL, points.ankleR));
  readings.kneeSag = sagFrom(between(points.kneeL, points.kneeR));
  if (!withArms) return skeleton;

  for (const side of inOrder(pose.armL, next?.armL)) {
    const arm = pose[`arm${side}`];
    const setting = {
      chest: seenFrom(side, bones.spine01),
      trunk: pose,
      origins: originsFor(skeleton, side),
    };
    attach(skeleton, side, poseArm(arm, blendOf(arm, next?.[`arm${side}`], share), setting));
  }
  points.hands = between(points.gripL, points.gripR);
  points.com = between(points.hips, bones.neck01.at).multiplyScalar(0.5).addScaledVector(points.skull, 0.08);
  for (const side of SIDES) {
    for (const [from, to, mass] of LIMB_MASSES)
      points.com.addScaledVector(between(points[`${from}${side}`], points[`${to}${side}`]), mass);
  }
  readings.clearance = Math.min(
    readings.soleL,
    readings.soleR,
    ...DEPTHS.map(([name, depth]) => points[name].y - depth),
  );
  return skeleton;
}
