import type { Quaternion, Vector3 } from 'three';
import {
  about,
  align,
  asinDegrees,
  between,
  compose,
  cross,
  degreesBetween,
  direction,
  DOWN,
  FORWARD,
  minus,
  plus,
  ramp,
  rotate,
  signedDegrees,
  slerp,
  squareTo,
  swing,
  unrotate,
  UP,
  UPRIGHT,
  vector,
} from '../math';
import type { Arm, Trunk } from '../motion';
import {
  ARM,
  bendLimb,
  type Blend,
  blendLimbs,
  type LimbShape,
  type Origins,
  type PosedLimb,
  type Reach,
  reachFor,
} from './limb';
import { type Bone, carry, childBone, HAND_FINGERS, HAND_THUMB, inHand, REST } from './rest';

const GRIP_OFFSET = inHand(10.2, -0.6, 3.2);
const PALM_OFFSET = inHand(5, 0, 2.6);
const INWARD = vector(-1, 0, 0);
const LOWEST_WRIST = 2.6;
const REST_TURN = signedDegrees(cross(ARM.hinge, ARM.lower), squareTo(HAND_THUMB, ARM.lower), ARM.lower);

type Setting = { chest: Bone; trunk: Trunk; origins: Origins };
type Aim = Reach & { hand: Quaternion; offset: Vector3; target?: Vector3 };

/** The shoulder girdle rises and comes forward with the upper arm. */
function poseGirdle({ chest, trunk }: Setting, upper: Vector3) {
  const local = unrotate(chest.rotation, upper);
  const raise = degreesBetween(local, DOWN);
  const lift = ramp(50, 175, raise) - 0.16 * ramp(45, 0, raise);
  const forward = trunk.protract + 9 * local.z;
  const clavicle = childBone(
    chest,
    REST.clavicle,
    compose(chest.rotation, about(UP, -forward), about(FORWARD, 13 * lift + trunk.shrug)),
  );
  const blade = childBone(
    clavicle,
    REST.shoulder01,
    compose(chest.rotation, about(UP, -forward * 1.5), about(FORWARD, 36 * lift + trunk.shrug)),
  );
  return { clavicle, blade, shoulder: carry(blade, REST.upperarm01) };
}

function turnHand(arm: Arm, chest: Bone, { lower, hinge }: LimbShape): Quaternion {
  const inAxes = (triple: number[]) =>
    rotate(arm.handAxes === 'chest' ? chest.rotation : UPRIGHT, vector(...triple).normalize());
  if (arm.palm || arm.hand === 'flat') {
    const palm = inAxes(arm.palm ?? [0, -1, 0]);
    const fingers = squareTo(inAxes(arm.fingers), palm);
    if (!fingers.lengthSq()) throw new Error('palm and fingers point the same way; give fingers too');
    return align(HAND_FINGERS, HAND_THUMB, fingers, cross(palm, fingers));
  }
  const thumb = arm.thumb ? inAxes(arm.thumb) : rotate(about(lower, arm.turn), cross(hinge, lower));
  const fingers = rotate(about(thumb, arm.wrist), squareTo(lower, thumb));
  return compose(
    about(cross(fingers, thumb), arm.wristSide),
    align(HAND_FINGERS, HAND_THUMB, fingers, thumb),
  );
}

function aimArm(arm: Arm, setting: Setting): Aim {
  const { chest, origins } = setting;
  const offset = arm.hand === 'flat' ? PALM_OFFSET : GRIP_OFFSET;
  if (!arm.to) {
    const lift = about(rotate(about(UP, arm.plane), INWARD), arm.raise);
    const rotation = compose(arm.axes === 'chest' ? chest.rotation : UPRIGHT, lift, about(UP, arm.roll));
    const shape = bendLimb(ARM, rotate(rotation, DOWN), rotate(rotation, INWARD), arm.elbow);
    return { ...shape, hand: turnHand(arm, chest, shape), offset };
  }
  const to = vector(...arm.to);
  const pole = rotate(chest.rotation, vector(...arm.pole));
  const origin = arm.from === 'shoulder' ? undefined : origins(arm.from);
  // The girdle follows the arm and the wrist depends on the hand, so go round until they agree.
  let aim: Aim | undefined;
  for (let pass = 0; pass < 14; pass++) {
    const { shoulder } = poseGirdle(setting, aim?.upper ?? rotate(chest.rotation, ARM.upper));
    const target = origin ? plus(origin.at, rotate(origin.rotation, to)) : plus(shoulder, to);
    const wrist = aim
      ? minus(target, rotate(aim.hand, offset))
      : plus(target, direction(target, shoulder), 8);
    const shape = reachFor(ARM, shoulder, wrist, pole);
    const hand = turnHand(arm, chest, shape);
    const hasSettled = aim && aim.upper.distanceTo(shape.upper) + aim.hand.angleTo(hand) < 1e-5;
    // Undamped, the hand oscillates when it is near the shoulder.
    aim = { ...shape, hand: aim ? slerp(aim.hand, hand, 0.6) : hand, offset, target };
    if (hasSettled) break;
  }
  return aim!;
}

function blendAims(from: Aim, to: Aim, share: number, setting: Setting): Aim {
  const { shoulder } = poseGirdle(setting, between(from.upper, to.upper, share).normalize());
  const lowest = LOWEST_WRIST + 12 * Math.sin(Math.PI * share);
  const shape = blendLimbs(ARM, shoulder, [from, to], share, lowest);
  // Hands are blended as the forearm sees them, so that the wrist stays within the two bends.
  const [fromHand, toHand] = [from, to].map(aim =>
    compose(align(aim.lower, aim.hinge, shape.lower, shape.hinge), aim.hand),
  );
  return { ...shape, hand: slerp(fromHand, toHand, share), offset: between(from.offset, to.offset, share) };
}

export function poseArm(arm: Arm, blend: Blend<Arm>, setting: Setting): PosedLimb {
  const own = aimArm(arm, setting);
  const { upper, lower, hinge, reach, hand, offset, target } = blend
    ? blendAims(own, aimArm(blend.limb, setting), blend.share, setting)
    : own;
  const { clavicle, blade, shoulder } = poseGirdle(setting, upper);
  const elbow = plus(shoulder, upper, ARM.upperLength);
  const wrist = plus(elbow, lower, ARM.lowerLength);
  const grip = plus(wrist, rotate(hand, offset));
  const fingers = rotate(hand, HAND_FINGERS);
  const thumb = rotate(hand, HAND_THUMB);
  const unwrapped = signedDegrees(cross(hinge, lower), rotate(swing(fingers, lower), thumb), lower);

  // Twist is spread over two bones a segment, or the skin wrings.
  const upperRotation = align(ARM.upper, ARM.hinge, upper, hinge);
  const lowerRotation = align(ARM.lower, ARM.hinge, lower, hinge);
  const untwisted = compose(swing(rotate(blade.rotation, ARM.upper), upper), blade.rotation);
  const forearm = (share: number) => compose(about(lower, (unwrapped - REST_TURN) * share), lowerRotation);
  const wholeUpper: Bone = { at: shoulder, rotation: upperRotation, rest: REST.upperarm01 };
  const lowerarm01: Bone = { at: elbow, rotation: forearm(0.2), rest: REST.lowerarm01 };
  return {
    bones: {
      clavicle,
      shoulder01: blade,
      upperarm01: { ...wholeUpper, rotation: slerp(untwisted, upperRotation, 0.45) },
      upperarm02: childBone(wholeUpper, REST.upperarm02, slerp(untwisted, upperRotation, 0.9)),
      lowerarm01,
      lowerarm02: childBone(lowerarm01, REST.lowerarm02, forearm(0.7)),
      wrist: { at: wrist, rotation: hand, rest: REST.wrist },
    },
    points: { shoulder, elbow, wrist, grip },
    readings: {
      raise: degreesBetween(unrotate(setting.chest.rotation, upper), DOWN),
      elbow: degreesBetween(upper, lower),
      wrist: degreesBetween(fingers, lower),
      wristSide: -asinDegrees(lower.dot(thumb)),
      turn: unwrapped,
      armReach: reach,
      armMiss: target ? grip.distanceTo(target) : 0,
    },
  };
}
