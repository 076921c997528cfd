export type Bounds = { readonly min: number; readonly max: number };

export const PLAN_LIMITS = {
  nameLength: { min: 1, max: 60 },
  sets: { min: 1, max: 20 },
  reps: { min: 1, max: 100 },
  seconds: { min: 1, max: 36_000 },
  restSec: { min: 0, max: 600 },
} as const satisfies Record<string, Bounds>;

export const SET_LIMITS = {
  weightKg: { min: 0, max: 1000 },
  reps: { min: 0, max: 500 },
  durationSec: { min: 1, max: 36_000 },
  distanceM: { min: 0, max: 1_000_000 },
} as const satisfies Record<string, Bounds>;

export const MESSAGE_LENGTH: Bounds = { min: 1, max: 1000 };

export function clamp(value: number, { min, max }: Bounds): number {
  return Math.min(max, Math.max(min, value));
}
