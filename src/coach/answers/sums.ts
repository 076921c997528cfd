import { shownWeight, toKg, type WeightUnit } from '@/training/units';
import { MOST_REPS_FOR_MAX, oneRepMax } from './progression';

const WEIGHT = '(\\d+(?:\\.\\d+)?)';
const SET = new RegExp(
  `${WEIGHT}(?: kg| lb)?(?: [a-z,]+){0,3} (\\d\\d?)\\b(?! rm| rep max| kg| lb|\\.)|\\b(\\d\\d?)(?: reps)?(?: [a-z]+){0,3} (?:at|with|of|@|x) ${WEIGHT}`,
);

const unitIn = (text: string): WeightUnit | undefined =>
  /\d (kg|lb)\b/.exec(text)?.[1] as WeightUnit | undefined;

/** "What is my max if I bench 80 kg for 8?" */
export function estimatedMax(text: string, usualUnit: WeightUnit): string | undefined {
  const numbers = SET.exec(text.replace(/\b1 (rm|rep)\b/g, ''))
    ?.slice(1)
    .filter(Boolean)
    .map(Number);
  if (!numbers) return undefined;
  const [weight, reps] = [Math.max(...numbers), Math.min(...numbers)];
  if (reps < 1 || !Number.isInteger(reps)) return undefined;
  if (reps > MOST_REPS_FOR_MAX)
    return `A set of over ${MOST_REPS_FOR_MAX} reps says little about a one-rep max. Give me a heavier set of 3 to 10.`;
  const unit = unitIn(text) ?? usualUnit;
  return `${weight} ${unit} for ${reps} puts your one-rep max near ${Math.round(oneRepMax(weight, reps))} ${unit}. That is an estimate, and supposes that the set was close to your limit.`;
}

/** "225 lb in kg" */
export function converted(text: string): string | undefined {
  const [, amount, unit] = new RegExp(`${WEIGHT} (kg|lb)\\b`).exec(text) ?? [];
  if (!amount) return undefined;
  const other = unit === 'kg' ? 'lb' : 'kg';
  return `${amount} ${unit} is about ${Number(shownWeight(toKg(Number(amount), unit as WeightUnit), other).toFixed(1))} ${other}.`;
}
