// Checks against the very skin that is drawn.
import type { Vector3 } from 'three';
import { boneAt } from '../body/mesh';
import { surfaceOf } from '../body/skin';
import type { Demo } from '../demo';
import { between, range, vector } from '../math';
import type { Motion } from '../motion';
import type { Animation, Frame } from '../pose/animation';
import { SIDES } from '../pose/pose';
import { drapedPartsOf } from '../props/drape';
import { partsOf } from '../props/parts';
import type { Prop } from '../props/prop';
import { bearsWeight, checkPart, checkThinRod, HAND_WEIGHTS, TOUCH } from './contact';
import type { Findings } from './findings';
import { framesOf } from './skeleton';
import { checkTint } from './tint';

/** These push or pull on the body from outside, so its weight need not lie over its contacts. */
const BRACES: Prop['kind'][] = ['smith', 'landmine', 'wall', 'doorFrame', 'pullUpBar', 'lowBar', 'dipBars'];

/** How far a point lies outside the contacts' convex hull, seen from above. */
function overhang(point: Vector3, contacts: Vector3[]): number {
  const headings = range(24).map(step =>
    vector(Math.cos((step * Math.PI) / 12), 0, Math.sin((step * Math.PI) / 12)),
  );
  return Math.max(
    ...headings.map(
      heading =>
        point.dot(heading) -
        contacts.reduce((most, contact) => Math.max(most, contact.dot(heading)), -Infinity),
    ),
  );
}

function checkBalance(
  motion: Motion,
  { pose, skeleton: { points }, where }: Frame,
  contacts: Vector3[],
  findings: Findings,
): void {
  const props = motion.props ?? [];
  const isBraced = props.some(
    prop => BRACES.includes(prop.kind) || ('anchor' in prop && prop.anchor !== 'feet'),
  );
  if (isBraced || motion.dynamic || motion.travel || motion.keys.some(key => key.air)) return;
  const load = props.some(prop => HAND_WEIGHTS.includes(prop.kind)) ? 0.15 : 0;
  // Between keys, the weight may be on its way from one foot to the other.
  const allowed = pose.towards ? 9 : 2;
  findings.limit(
    'off-balance',
    'weight',
    overhang(between(points.com, points.hands, load), contacts),
    allowed,
    where,
  );
}

/** Returns the props that the body rests on. */
function checkFrame(animation: Animation, frame: Frame, findings: Findings): Prop[] {
  const { motion } = animation;
  const { where, pose, skeleton } = frame;
  const props = motion.props ?? [];
  const surface = surfaceOf(frame);
  const skin = surface.positions;
  const contacts: Vector3[] = [];
  let lowest = 0;
  for (let vertex = 0; vertex < skin.length / 3; vertex++) {
    if (skin[vertex * 3 + 1] < skin[lowest * 3 + 1]) lowest = vertex;
    if (skin[vertex * 3 + 1] < TOUCH) contacts.push(vector().fromArray(skin, vertex * 3));
  }
  findings.limit('through-floor', 'skin', -skin[lowest * 3 + 1], 2, `at ${boneAt(lowest)} ${where}`);

  const touched = props.filter(prop => {
    const parts = drapedPartsOf(animation)(prop, frame);
    for (const part of parts) checkThinRod(part, prop, surface, where, findings);
    const onProp = parts.flatMap(part => checkPart(part, prop, skin, where, findings));
    contacts.push(...onProp);
    return onProp.length > 0;
  });
  if (pose.air) return touched;
  // Weights that stand on the floor can be leant on.
  if (props.some(prop => HAND_WEIGHTS.includes(prop.kind))) {
    contacts.push(...SIDES.map(side => skeleton.points[`grip${side}`]).filter(grip => grip.y < 30));
  }
  if (contacts.length) checkBalance(motion, frame, contacts, findings);
  else findings.limit('floating', 'body', skin[lowest * 3 + 1], TOUCH, where);
  return touched;
}

export function checkSkin(demo: Demo, animation: Animation, findings: Findings): void {
  const frames = framesOf(animation);
  const stride = Math.max(3, Math.round(frames.length / (animation.isCycle ? 16 : 6)));
  const samples = new Set([
    ...animation.keyPhases.map(animation.frameAt),
    ...frames.filter((_, index) => index % stride === 0),
  ]);
  const touched = [...samples].flatMap(frame => checkFrame(animation, frame, findings));
  for (const prop of demo.motion.props ?? []) {
    if (partsOf(prop, frames[0]).some(bearsWeight) && !touched.includes(prop))
      findings.add('prop-untouched', prop.kind);
  }
  checkTint(demo, animation, findings);
}
