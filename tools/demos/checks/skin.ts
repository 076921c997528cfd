// Checks against the very skin that is drawn.
import type { Vector3 } from 'three';
import type { Muscle } from '@/catalog/tags';
import { loadBody, once, shareOfBones } from '../body/mesh';
import { skinOf } from '../body/skin';
import type { Demo } from '../demo';
import { vertexNormals } from '../draw/mesh';
import { Renderer } from '../draw/renderer';
import { stage } from '../draw/scene';
import { between, minus, plus, range, rotate, UP, vector } from '../math';
import type { Motion } from '../motion';
import type { Animation, Frame } from '../pose/animation';
import { SIDES } from '../pose/pose';
import { distanceTo, type Part, type Role } from '../props/part';
import { partsOf } from '../props/parts';
import type { Prop } from '../props/prop';
import type { Findings } from './findings';
import { framesOf } from './skeleton';

const TOUCH = 1.6;
const DEEPEST: Partial<Record<Role, number>> = { solid: 2, support: 3.5, cradled: 3.5 };
/** These push or pull on the body from outside, so its weight need not lie over its contacts. */
const BRACES: Prop['kind'][] = ['smith', 'landmine', 'wall', 'doorFrame', 'pullUpBar', 'lowBar', 'dipBars'];
const HAND_WEIGHTS: Prop['kind'][] = [
  'barbell',
  'ezBar',
  'trapBar',
  'dumbbell',
  'oneDumbbell',
  'kettlebell',
  'oneKettlebell',
];
const BACK_MUSCLES: Muscle[] = [
  'upperBack',
  'lowerBack',
  'traps',
  'rearDelts',
  'rotatorCuff',
  'lats',
  'glutes',
];
const handShare = once(() => shareOfBones(/wrist|finger/));
const smallRenderer = once(() => new Renderer(96));

function boneAt(vertex: number): string {
  const { boneNames, weights } = loadBody();
  return boneNames[weights[vertex][0][0]];
}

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

/** The vertices that may lie within `margin` of a part. */
function verticesNear(skin: Float32Array, { at, size, rotation }: Part, margin: number): number[] {
  const reach = vector().setScalar(margin);
  for (const edge of [vector(size.x, 0, 0), vector(0, size.y, 0), vector(0, 0, size.z)]) {
    const { x, y, z } = rotate(rotation, edge);
    reach.addScaledVector(vector(Math.abs(x), Math.abs(y), Math.abs(z)), 0.5);
  }
  const near: number[] = [];
  for (let offset = 0; offset < skin.length; offset += 3) {
    if (
      Math.abs(skin[offset + 1] - at.y) < reach.y &&
      Math.abs(skin[offset] - at.x) < reach.x &&
      Math.abs(skin[offset + 2] - at.z) < reach.z
    )
      near.push(offset / 3);
  }
  return near;
}

/** A thin bar slips between vertices, so this walks along it and asks which side of the nearest skin it is on. */
function checkBar(
  part: Part,
  name: string,
  skin: Float32Array,
  normals: Float32Array,
  where: string,
  findings: Findings,
): void {
  const vertices = verticesNear(skin, part, 10);
  const point = vector();
  for (let offset = -part.size.y / 2; offset < part.size.y / 2; offset += 4) {
    const probe = plus(part.at, rotate(part.rotation, UP), offset);
    let [nearest, least] = [-1, 100];
    for (const vertex of vertices) {
      const squared = point.fromArray(skin, vertex * 3).distanceToSquared(probe);
      if (squared < least) [nearest, least] = [vertex, squared];
    }
    if (nearest < 0 || handShare()[nearest] > 0.3) continue;
    const depth = minus(point.fromArray(skin, nearest * 3), probe).dot(
      vector().fromArray(normals, nearest * 3),
    );
    findings.limit('inside-prop', name, depth, 1.5, `in ${boneAt(nearest)} ${where}`);
  }
}

const bearsWeight = ({ role }: Part) => role === 'support' || role === 'fixedHandle';

function lowestPointOf({ shape, size, at, rotation }: Part): number {
  const tilt = Math.min(1, Math.abs(rotate(rotation, UP).y));
  return at.y - (shape === 'ball' ? size.x : tilt * size.y + Math.sqrt(1 - tilt ** 2) * size.x) / 2;
}

/** Returns the points at which the body rests on the part. */
function checkPart(
  part: Part,
  { kind }: Prop,
  skin: Float32Array,
  where: string,
  findings: Findings,
): Vector3[] {
  if (HAND_WEIGHTS.includes(kind)) findings.limit('through-floor', kind, -lowestPointOf(part), 2, where);
  const deepest = DEEPEST[part.role];
  if (!deepest && !bearsWeight(part)) return [];
  const distance = distanceTo(part);
  const contacts: Vector3[] = [];
  for (const vertex of verticesNear(skin, part, TOUCH)) {
    const point = vector().fromArray(skin, vertex * 3);
    const gap = distance(point);
    if (gap < TOUCH && bearsWeight(part)) contacts.push(point);
    // Fingers close round whatever is held, and a big ball sinks under what lies on it.
    const give = (handShare()[vertex] > 0.3 && part.role !== 'solid') || kind === 'stabilityBall' ? 3 : 0;
    if (deepest && -gap > deepest + give)
      findings.limit('inside-prop', kind, -gap, 0, `in ${boneAt(vertex)} ${where}`);
  }
  return contacts;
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
function checkFrame({ motion }: Demo, frame: Frame, findings: Findings): Prop[] {
  const { where, pose, skeleton } = frame;
  const props = motion.props ?? [];
  const skin = skinOf(frame);
  const normals = once(() => vertexNormals(skin, loadBody().triangles));
  const contacts: Vector3[] = [];
  let lowest = 0;
  for (let vertex = 0; vertex < skin.length / 3; vertex++) {
    if (skin[vertex * 3 + 1] < skin[lowest * 3 + 1]) lowest = vertex;
    if (skin[vertex * 3 + 1] < TOUCH) contacts.push(vector().fromArray(skin, vertex * 3));
  }
  findings.limit('through-floor', 'skin', -skin[lowest * 3 + 1], 2, `at ${boneAt(lowest)} ${where}`);

  const touched = props.filter(prop => {
    const parts = partsOf(prop, frame);
    for (const bar of parts.filter(({ role }) => role === 'handle' || role === 'fixedHandle')) {
      checkBar(bar, prop.kind, skin, normals(), where, findings);
    }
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

function checkTint(demo: Demo, animation: Animation, findings: Findings): void {
  // No camera sees the back of someone who lies or leans on it.
  const isBackCovered =
    ['supine', 'benchSupine', 'reclined'].includes(demo.position) ||
    demo.motion.props?.some(prop => prop.kind === 'wall');
  if (isBackCovered && demo.primaryMuscles.every(muscle => BACK_MUSCLES.includes(muscle))) return;
  const { meshesAt, cameraAt } = stage(demo, animation);
  const camera = cameraAt(demo.motion.view);
  const isSeen = [animation.peakPhase, 0].some(
    phase => smallRenderer().render(meshesAt(phase), camera).primaryShare > 0.005,
  );
  if (!isSeen) findings.add('muscle-hidden', `${demo.primaryMuscles.join(', ')} cannot be seen`);
}

export function checkSkin(demo: Demo, animation: Animation, findings: Findings): void {
  const frames = framesOf(animation);
  const stride = Math.max(3, Math.round(frames.length / (animation.isCycle ? 16 : 6)));
  const samples = new Set([
    ...animation.keyPhases.map(animation.frameAt),
    ...frames.filter((_, index) => index % stride === 0),
  ]);
  const touched = [...samples].flatMap(frame => checkFrame(demo, frame, findings));
  for (const prop of demo.motion.props ?? []) {
    if (partsOf(prop, frames[0]).some(bearsWeight) && !touched.includes(prop))
      findings.add('prop-untouched', prop.kind);
  }
  checkTint(demo, animation, findings);
}
