import type { Vector3 } from 'three';
import { align, compose, direction, RADIANS, slerp, swing } from '../math';
import type { HandShape } from '../motion';
import type { Frame } from '../pose/animation';
import { SIDES } from '../pose/pose';
import { flipBone } from '../rig/limb';
import { type Bone, childBone, HAND_THUMB, inHand } from '../rig/rest';
import { once } from '../once';
import { loadBody } from './mesh';

/** `curl` is each finger segment's angle towards the palm; `thumb` is each thumb segment's direction. */
const SHAPES: Record<HandShape, { curl: number[]; fan: number; thumb: Vector3[] }> = {
  relaxed: {
    curl: [18, 45, 62],
    fan: 0,
    thumb: [inHand(0.7, 0.5, 0.5), inHand(0.9, 0.25, 0.4), inHand(1, 0, 0.4)],
  },
  open: {
    curl: [3, 8, 12],
    fan: 0,
    thumb: [inHand(0.7, 0.65, 0.3), inHand(0.9, 0.45, 0.1), inHand(1, 0.35, 0)],
  },
  flat: {
    curl: [6, 3, 0],
    fan: 0.13,
    thumb: [inHand(0.6, 0.8, 0.2), inHand(0.8, 0.6, 0.15), inHand(0.85, 0.5, 0.1)],
  },
  cupped: {
    curl: [36, 82, 112],
    fan: 0,
    thumb: [inHand(0.6, 0.65, 0.4), inHand(0.8, 0.45, 0.45), inHand(0.8, 0.2, 0.6)],
  },
  fist: {
    curl: [58, 142, 195],
    fan: 0,
    thumb: [inHand(0.55, 0.35, 0.75), inHand(0.75, -0.1, 0.65), inHand(0.7, -0.65, 0.2)],
  },
};

const fingerSegments = once(() =>
  [1, 2, 3, 4, 5].flatMap(finger =>
    [0, 1, 2].map(segment => {
      const name = `finger${finger}-${segment + 1}`;
      const rest = loadBody().jointOf(`${name}.L`, 'head');
      const along = direction(rest, loadBody().jointOf(`${name}.L`, 'tail'));
      const rotationIn = (shape: HandShape) => {
        const { curl, fan, thumb } = SHAPES[shape];
        if (finger === 1) return swing(along, thumb[segment].clone().normalize());
        const angle = curl[segment] * RADIANS;
        return align(
          along,
          HAND_THUMB,
          inHand(Math.cos(angle), (3.3 - finger) * fan, Math.sin(angle)).normalize(),
          HAND_THUMB,
        );
      };
      return { name, rest, startsAtWrist: segment === 0, rotationIn };
    }),
  ),
);

export function fingerBones({ pose, skeleton }: Frame): Record<string, Bone> {
  const bones: Record<string, Bone> = {};
  for (const side of SIDES) {
    const asLeft = (bone: Bone) => (side === 'L' ? bone : flipBone(bone));
    const wrist = asLeft(skeleton.bones[`wrist.${side}`]);
    const [shape, nextShape] = [pose, pose.towards?.pose ?? pose].map(each => each[`arm${side}`].hand);
    let parent = wrist;
    for (const { name, rest, startsAtWrist, rotationIn } of fingerSegments()) {
      const curl = slerp(rotationIn(shape), rotationIn(nextShape), pose.towards?.share ?? 0);
      parent = childBone(startsAtWrist ? wrist : parent, rest, compose(wrist.rotation, curl));
      bones[`${name}.${side}`] = asLeft(parent);
    }
  }
  return bones;
}
