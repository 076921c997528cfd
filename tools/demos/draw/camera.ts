import type { Vector3 } from 'three';
import { between, cross, plus, RADIANS, UP, vector } from '../math';

export type Axes = { right: Vector3; up: Vector3; back: Vector3 };
export type Camera = Axes & {
  eye: Vector3;
  /** A sphere round the scene, which the shadow maps cover. */
  centre: Vector3;
  radius: number;
  /** Picture widths for each unit of slope from the eye, and the slopes at the middle of the picture. */
  zoom: number;
  middleX: number;
  middleY: number;
};

const DISTANCE = 650;
const FILL = 0.88;

export function axesLookingFrom(back: Vector3): Axes {
  const right = cross(UP, back).normalize();
  return { right, up: cross(back, right), back };
}

/** One fixed long-lens camera that holds every given point, with a margin. */
export function fitCamera(clouds: Float32Array[], [azimuth, elevation]: number[]): Camera {
  const boundsOf = (transform: (point: Vector3) => Vector3) => {
    const [low, high, point] = [vector().setScalar(Infinity), vector().setScalar(-Infinity), vector()];
    for (const cloud of clouds) {
      // A dense mesh needs only a sample of its points.
      const stride = cloud.length > 9000 ? 12 : 3;
      for (let at = 0; at < cloud.length; at += stride) {
        transform(point.fromArray(cloud, at));
        low.min(point);
        high.max(point);
      }
    }
    return { middle: between(low, high), size: high.sub(low) };
  };
  const world = boundsOf(point => point);
  const axes = axesLookingFrom(
    vector().setFromSphericalCoords(1, (90 - elevation) * RADIANS, azimuth * RADIANS),
  );
  const eye = plus(world.middle, axes.back, DISTANCE);
  const seen = boundsOf(point => {
    const depth = -point.sub(eye).dot(axes.back);
    return point.set(point.dot(axes.right) / depth, point.dot(axes.up) / depth, 0);
  });
  return {
    ...axes,
    eye,
    centre: world.middle,
    radius: world.size.length() / 2 + 25,
    zoom: FILL / Math.max(seen.size.x, seen.size.y),
    middleX: seen.middle.x,
    middleY: seen.middle.y,
  };
}
