import type { Quaternion, Vector3 } from 'three';
import {
  about,
  align,
  asinDegrees,
  between,
  clamp,
  compose,
  cross,
  degreesBetween,
  direction,
  DOWN,
  FORWARD,
  minus,
  plus,
  RADIANS,
  rotate,
  signedDegrees,
  slerp,
  squareTo,
  swing,
  unrotate,
  UP,
  UPRIGHT,
  vector,
  X_AXIS,
} from '../math';
import type { Leg } from '../motion';
import {
  bendLimb,
  type Blend,
  blendLimbs,
  LEG,
  type LimbShape,
  type Origins,
  type PosedLimb,
  type Reach,
  reachFor,
} from './limb';
import { type Bone, carry, childBone, REST } from './rest';

/** The heel, ball and toe landmarks are the centres of spheres that touch the sole. */
const BALL = REST['toe3-1'];
const HEEL = vector(20.8, 3.2, -1.6);
const TOE = vector(22.1, 1.2, 20.8);
const MID_FOOT = vector(BALL.x, 0, BALL.z - 7.5);

type Aim = Reach & { foot: Quaternion; toes: Quaternion; target?: Vector3 };

function withFreeFoot(leg: Leg, shape: Reach): Aim {
  const level = align(DOWN, X_AXIS, shape.lower, shape.hinge);
  const foot = leg.sole
    ? compose(swing(shape.lower, vector(...leg.sole).normalize()), level)
    : compose(level, about(X_AXIS, leg.point));
  return { ...shape, foot, toes: foot };
}

function aimLeg(leg: Leg, pelvis: Bone, hip: Vector3, origins: Origins): Aim {
  if (leg.hip !== undefined) {
    const axes = leg.axes === 'pelvis' ? pelvis.rotation : UPRIGHT;
    const thigh = compose(axes, about(X_AXIS, -leg.hip), about(FORWARD, leg.hipOut), about(UP, leg.roll));
    return withFreeFoot(leg, bendLimb(LEG, rotate(thigh, DOWN), rotate(thigh, X_AXIS), leg.knee));
  }
  const reachWithHinge = (target: Vector3, hinge: Vector3) =>
    reachFor(LEG, hip, target, leg.pole ? vector(...leg.pole) : cross(direction(hip, target), hinge));
  if (leg.ankle) {
    const target = plus(leg.from === 'hip' ? hip : origins(leg.from).at, vector(...leg.ankle));
    return {
      ...withFreeFoot(
        leg,
        reachWithHinge(target, rotate(compose(pelvis.rotation, about(UP, leg.kneeOut)), X_AXIS)),
      ),
      target,
    };
  }
  const flat = about(UP, leg.out);
  const foot = compose(flat, about(X_AXIS, leg.heel));
  const toes = compose(flat, about(X_AXIS, leg.heel - leg.toes * clamp(leg.heel, 0, 80)));
  const pivot = leg.heel < 0 ? HEEL : BALL;
  const target = vector(...leg.at)
    .add(rotate(flat, minus(pivot, MID_FOOT)))
    .add(rotate(foot, minus(REST.foot, pivot)));
  // The knee tracks over the foot.
  return { ...reachWithHinge(target, rotate(about(UP, leg.out + leg.kneeOut), X_AXIS)), foot, toes, target };
}

function blendAims(from: Aim, to: Aim, share: number, hip: Vector3): Aim {
  // Feet are blended as the shin sees them, so that the ankle stays within the two bends.
  const free = blendLimbs(LEG, hip, [from, to], share, -Infinity);
  const [foot, toes] = (['foot', 'toes'] as const).map(bone => {
    const [start, end] = [from, to].map(aim =>
      compose(align(aim.lower, aim.hinge, free.lower, free.hinge), aim[bone]),
    );
    return slerp(start, end, share);
  });
  const underAnkle = Math.max(
    ...[HEEL, BALL, TOE].map(point => point.y - rotate(foot, minus(point, REST.foot)).y),
  );
  const lowest =
    Math.min(underAnkle, 40 * Math.min(share, 1 - share) * underAnkle) + 4 * Math.sin(Math.PI * share);
  return { ...blendLimbs(LEG, hip, [from, to], share, lowest), foot, toes };
}

function hipAngles(pelvis: Bone, { upper }: LimbShape) {
  const local = unrotate(pelvis.rotation, upper);
  return { hip: Math.atan2(local.z, -local.y) / RADIANS, hipOut: asinDegrees(local.x) };
}

export function poseLeg(leg: Leg, blend: Blend<Leg>, pelvis: Bone, origins: Origins): PosedLimb {
  const hip = carry(pelvis, REST.upperleg01);
  const own = aimLeg(leg, pelvis, hip, origins);
  const aim = blend ? blendAims(own, aimLeg(blend.limb, pelvis, hip, origins), blend.share, hip) : own;
  const { upper, lower, hinge } = aim;
  const thigh: Bone = { at: hip, rotation: align(LEG.upper, LEG.hinge, upper, hinge), rest: REST.upperleg01 };
  const untwisted = compose(swing(rotate(pelvis.rotation, LEG.upper), upper), pelvis.rotation);
  const shin = childBone(thigh, REST.lowerleg01, align(LEG.lower, LEG.hinge, lower, hinge));
  const foot = childBone(shin, REST.foot, aim.foot);
  const toes = childBone(foot, BALL, aim.toes);
  const heel = carry(foot, HEEL);
  const toe = carry(toes, TOE);
  return {
    bones: {
      upperleg01: { ...thigh, rotation: slerp(untwisted, thigh.rotation, 0.6) },
      upperleg02: childBone(thigh, REST.upperleg02, thigh.rotation),
      lowerleg01: shin,
      lowerleg02: childBone(shin, REST.lowerleg02, shin.rotation),
      foot,
      'toe3-1': toes,
    },
    points: {
      hip,
      thigh: between(hip, shin.at),
      knee: shin.at,
      shin: between(shin.at, foot.at),
      ankle: foot.at,
      heel,
      arch: carry(foot, MID_FOOT),
      ball: toes.at,
      toe,
    },
    readings: {
      ...hipAngles(pelvis, aim),
      knee: degreesBetween(upper, lower),
      ankle: signedDegrees(squareTo(rotate(aim.foot, DOWN), hinge), lower, hinge),
      sole: Math.min(heel.y - HEEL.y, toes.at.y - BALL.y, toe.y - TOE.y),
      legReach: aim.reach,
      legMiss: aim.target ? foot.at.distanceTo(aim.target) : 0,
    },
  };
}
