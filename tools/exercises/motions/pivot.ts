import { cosine, sine } from '../../demos/math';
import type { Leg } from '../../demos/motion';

const MID_FOOT_TO_BALL = 7.5;

/** A planted foot, turned inward about its ball with the heel up, so that knee and toes follow the hips together. */
export function pivoted(
  { at: [x, y, z], out }: Pick<Leg, 'at' | 'out'>,
  degrees: number,
  heel: number,
): Partial<Leg> {
  const turnedOut = out - degrees;
  return {
    at: [
      x + MID_FOOT_TO_BALL * (sine(out) - sine(turnedOut)),
      y,
      z + MID_FOOT_TO_BALL * (cosine(out) - cosine(turnedOut)),
    ],
    out: turnedOut,
    heel,
  };
}
