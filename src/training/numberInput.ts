import { type Bounds, SET_LIMITS } from './limits';
import type { SetField } from './setFields';
import { shownWeight, toKg, type WeightUnit } from './units';

export type NumberRule = {
  /** In stored units. */
  bounds: Bounds;
  /** Seconds may also be typed as 10:30. */
  kind: 'whole' | 'decimal' | 'seconds';
  /** For a weight, the unit that it is typed in. */
  unit?: WeightUnit;
  isRequired?: boolean;
};

export type NumberFault = 'required' | 'negative' | 'notNumber' | 'notWhole' | 'ambiguous' | 'outOfRange';
export type NumberReading = { value?: number; fault?: NumberFault };

const DECIMAL = /^(\d*)(?:[.,](\d*))?$/;
const CLOCK = /^\d+(:([0-5]?\d)?){1,2}$/;

function readDigits(text: string, kind: NumberRule['kind']): NumberReading {
  if (kind === 'seconds' && CLOCK.test(text)) {
    return { value: text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) };
  }
  if (/^[-−–]/.test(text)) return { fault: 'negative' };
  const match = DECIMAL.exec(text);
  if (!match) return { fault: 'notNumber' };
  const [, whole, fraction] = match;
  if (fraction !== undefined && kind !== 'decimal') return { fault: 'notWhole' };
  // "2,000" is two thousand to some and two to others.
  if (fraction !== undefined && fraction.length > 2) return { fault: 'ambiguous' };
  return { value: Number(`0${whole}.${fraction ?? ''}`) };
}

/** Reads what is in a field after any keystroke. A comma is a decimal point; nothing is clamped or guessed. */
export function readNumber(typed: string, { bounds, kind, unit, isRequired }: NumberRule): NumberReading {
  const text = typed.trim();
  if (text === '' || (kind === 'decimal' && /^[.,]$/.test(text)))
    return isRequired ? { fault: 'required' } : {};
  const { value, fault } = readDigits(text, kind);
  if (value === undefined) return { fault };
  const stored = unit ? toKg(value, unit) : value;
  return stored >= bounds.min && stored <= bounds.max ? { value: stored } : { fault: 'outOfRange' };
}

/** A stored value as it would be typed. */
export function numberText(value: number | undefined, { unit }: Pick<NumberRule, 'unit'>): string {
  return value === undefined ? '' : String(shownWeight(value, unit ?? 'kg'));
}

export function setRules(unit: WeightUnit): Record<SetField, NumberRule> {
  return {
    weightKg: { bounds: SET_LIMITS.weightKg, kind: 'decimal', unit },
    reps: { bounds: SET_LIMITS.reps, kind: 'whole' },
    durationSec: { bounds: SET_LIMITS.durationSec, kind: 'seconds' },
    distanceM: { bounds: SET_LIMITS.distanceM, kind: 'decimal' },
  };
}
