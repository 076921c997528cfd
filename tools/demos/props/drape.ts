// Bends taut lines round the body. A line is followed through the loop, so it stays on its side of a limb.
import type { Vector3 } from 'three';
import { type Hull, hullsOf } from '../body/hulls';
import { surfaceOf } from '../body/skin';
import { between, direction, minus, plus, range, vector } from '../math';
import type { Animation, Frame } from '../pose/animation';
import { cord, endsOf, type Part } from './part';
import { partsOf } from './parts';
import type { Prop } from './prop';

/** How far each of a line's evenly spaced beads lies off the straight. */
type Offsets = Vector3[];

const STEPS_A_LOOP = 48;
const BEADS = 64;
const PASSES = 120;
/** Above 1, each pass overshoots, which pulls a long line straight far sooner. */
const OVERSHOOT = 1.7;
const CALMING_PASSES = 20;
const SETTLED = 0.005;
const STRAIGHT_WITHIN = 0.15;

function settle(line: Part, hulls: Hull[], start?: Offsets): Offsets {
  const [from, to] = endsOf(line);
  const axis = direction(from, to);
  // A line is tied to the part of the body that it ends in.
  const obstacles = hulls.filter(hull => !hull.exitFor(from, -0.5) && !hull.exitFor(to, -0.5));
  const radius = line.size.x / 2;
  const straight = range(BEADS + 1).map(bead => between(from, to, bead / BEADS));
  const offsets = straight.map((_, bead) => start?.[bead].clone().projectOnPlane(axis) ?? vector());
  const [point, before, pull] = [vector(), vector(), vector()];
  for (let pass = 0, moved = Infinity; pass < PASSES && moved > SETTLED; pass++) {
    const rate = pass < PASSES - CALMING_PASSES ? OVERSHOOT : 1;
    moved = 0;
    for (let bead = 1; bead < BEADS; bead++) {
      const offset = offsets[bead];
      before.copy(offset);
      // The first pass only lets the body push, from where the line last lay.
      if (pass) offset.lerp(pull.lerpVectors(offsets[bead - 1], offsets[bead + 1], 0.5), rate);
      for (const hull of obstacles) {
        const exit = hull.exitFor(point.addVectors(straight[bead], offset), radius);
        if (exit) offset.addScaledVector(exit.normal, radius - exit.gap).projectOnPlane(axis);
      }
      moved = Math.max(moved, pass ? offset.distanceTo(before) : Infinity);
    }
  }
  return offsets;
}

/** Keeps only the points at which a path turns. */
function cornersOf(path: Vector3[]): Vector3[] {
  const [first, last] = [path[0], path.at(-1)!];
  const axis = direction(first, last);
  const gaps = path.map(point => minus(point, first).projectOnPlane(axis).length());
  const widest = gaps.indexOf(Math.max(...gaps));
  if (gaps[widest] < STRAIGHT_WITHIN) return [first, last];
  return [...cornersOf(path.slice(0, widest + 1)), ...cornersOf(path.slice(widest)).slice(1)];
}

function bent(line: Part, offsets: Offsets): Part[] {
  const [from, to] = endsOf(line);
  const corners = cornersOf(offsets.map((offset, bead) => plus(between(from, to, bead / BEADS), offset)));
  return corners.length > 2 ? cord(corners, line.size.x / 2, line.colour, line.role) : [line];
}

const isLine = ({ shape, role }: Part) => shape === 'rod' && role === 'line';

/** For each animation and prop, how its lines lay at each step so far. */
const memory = new WeakMap<Animation, Map<Prop, Offsets[][]>>();

/** Like `partsOf`, for one animation's frames, with every line draped. */
export function drapedPartsOf(animation: Animation): (prop: Prop, frame: Frame) => Part[] {
  const { frameAt } = animation;
  const histories = memory.get(animation) ?? memory.set(animation, new Map()).get(animation)!;
  const follow = (prop: Prop, frame: Frame, last?: Offsets[]) => {
    const hulls = hullsOf(surfaceOf(frame));
    return partsOf(prop, frame)
      .filter(isLine)
      .map((line, index) => settle(line, hulls, last?.[index]));
  };
  return (prop, frame) => {
    const parts = partsOf(prop, frame);
    // A turning rope flies free.
    if (prop.kind === 'jumpRope' || !parts.some(isLine)) return parts;
    const history = histories.get(prop) ?? histories.set(prop, []).get(prop)!;
    const step = Math.floor(frame.phase * STEPS_A_LOOP);
    while (history.length <= step)
      history.push(follow(prop, frameAt(history.length / STEPS_A_LOOP), history.at(-1)));
    const offsets = follow(prop, frame, history[step]);
    return parts.flatMap(part => (isLine(part) ? bent(part, offsets.shift()!) : part));
  };
}
