export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER_LB = 0.45359237;

/** Unrounded, so that pounds come back exactly as they were typed. */
export function toKg(weight: number, unit: WeightUnit): number {
  return unit === 'lb' ? weight * KG_PER_LB : weight;
}

/** For display only: at most two decimals. */
export function shownWeight(weightKg: number, unit: WeightUnit): number {
  return Math.round((unit === 'lb' ? weightKg / KG_PER_LB : weightKg) * 100) / 100;
}
