export const CATEGORIES = [
  'chest',
  'back',
  'legs',
  'shoulders',
  'arms',
  'core',
  'cardio',
  'mobility',
] as const;
export type Category = (typeof CATEGORIES)[number];
