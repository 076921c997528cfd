// What stands before the camera in each frame of a demo.
import { loadBody } from '../body/mesh';
import { paintOf } from '../body/muscles';
import { skinOf, surfaceOf } from '../body/skin';
import { type Demo, hasMat } from '../demo';
import { about, between, RADIANS, ramp, range, spread, UP, vector } from '../math';
import type { Animation, Frame } from '../pose/animation';
import { drapedPartsOf } from '../props/drape';
import { box, type Part } from '../props/part';
import { type Camera, fitCamera } from './camera';
import { linearColour, type Mesh } from './mesh';
import { partMesh } from './partMesh';

export type Scene = {
  meshesAt: (phase: number, breath?: number) => Mesh[];
  cameraAt: (view: number[]) => Camera;
};

const SKIN_COLOUR = linearColour('#D6D3CE');
/** The stretch of the standing figure's height that each close-up shows. */
const CLOSE_UPS = { upper: [98, Infinity], lower: [-Infinity, 104], trunk: [76, Infinity] };

function skinWithin(frame: Frame, [lowest, highest]: number[]): Float32Array {
  const { rest } = loadBody();
  return skinOf(frame).filter((_, at) => {
    const { y } = rest[Math.floor(at / 3)];
    return y > lowest && y < highest;
  });
}

/** A mat along the body, under all that comes near the floor. */
function matUnder(frames: Frame[]): Part {
  const low = frames.flatMap(frame => Object.values(frame.skeleton.points).filter(point => point.y < 24));
  const [min, max] = [
    low.reduce((all, point) => all.min(point), low[0].clone()),
    low.reduce((all, point) => all.max(point), low[0].clone()),
  ];
  const size = max.clone().sub(min).addScalar(26);
  const { skull, hips, ankleL, ankleR } = frames[0].skeleton.points;
  const lengthAlong = (axis: 'x' | 'z') =>
    spread([skull, hips, between(ankleL, ankleR)].map(point => point[axis]));
  const least = lengthAlong('x') > lengthAlong('z') ? vector(176, 0, 70) : vector(70, 0, 176);
  return box(size.max(least).setY(1.2), min.lerp(max, 0.5).setY(-0.6), 'mat', 'ground');
}

/** Lines that slide past on the floor, so that a figure which the camera follows is seen to travel. */
function floorMarks([x, z]: number[], phase: number): Part[] {
  const distance = Math.hypot(x, z);
  const spacing = distance / Math.max(1, Math.round(distance / 45));
  const heading = vector(x, 0, z).normalize();
  return range(9).flatMap(index => {
    const offset = (index - 4) * spacing - ((phase * distance) % spacing);
    const width = 90 * ramp(100, 45, Math.abs(offset));
    const rotation = about(UP, Math.atan2(x, z) / RADIANS);
    return width < 1
      ? []
      : [
          box(
            vector(width, 0.2, 3),
            heading.clone().multiplyScalar(offset).setY(-0.1),
            'floorMark',
            'ground',
            rotation,
          ),
        ];
  });
}

export function stage(demo: Demo, animation: Animation): Scene {
  const { motion, frameAt, keyPhases, isCycle } = animation;
  const partsOf = drapedPartsOf(animation);
  const { triangles } = loadBody();
  const paint = paintOf(demo);
  const steps = range(8)
    .map(step => step / 8)
    .filter(phase => isCycle || motion.alternate || phase <= 0.5);
  const mirrored = motion.alternate ? keyPhases.map(phase => phase + 0.5) : [];
  const samples = [...new Set([...keyPhases, ...mirrored, ...steps])].map(frameAt);
  const mat = hasMat(demo) ? [partMesh(matUnder(samples))] : [];
  const props = motion.props ?? [];
  const propMeshes = (frame: Frame) => props.flatMap(prop => partsOf(prop, frame)).map(partMesh);
  // A Smith machine's rails may leave the picture, or the figure would be small under them.
  const framedMeshes = (frame: Frame) =>
    props
      .flatMap(prop =>
        partsOf(prop, frame).filter(({ role }) => prop.kind !== 'smith' || role !== 'backdrop'),
      )
      .map(partMesh);
  const { closeUp } = motion;
  const clouds = closeUp
    ? samples.map(frame => skinWithin(frame, CLOSE_UPS[closeUp]))
    : [
        ...samples.map(frame => skinOf(frame)),
        ...[...mat, ...samples.flatMap(framedMeshes)].map(mesh => mesh.positions),
      ];
  const hasMarks = motion.travel && !motion.props?.some(prop => prop.kind === 'treadmill');
  return {
    cameraAt: view => fitCamera(clouds, view),
    meshesAt(phase, breath) {
      const frame = frameAt(phase);
      const figure = {
        ...surfaceOf(frame, breath),
        triangles,
        colour: SKIN_COLOUR,
        gloss: 0.06,
        castsShadow: true,
        paint,
      };
      return [
        figure,
        ...propMeshes(frame),
        ...mat,
        ...(hasMarks ? floorMarks(motion.travel!, phase).map(partMesh) : []),
      ];
    },
  };
}
