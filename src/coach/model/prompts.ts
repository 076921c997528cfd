import { CATEGORIES } from '@/training/categories';
import type { Equipment } from '@/training/equipment';
import { EQUIPMENT_NAMES } from '../words';

export const PLAN_SCHEMA =
  '{"name":string,"estimatedMinutes":number,"items":[{"exerciseName":string,"sets":number,"reps" or "seconds":number,"restSec":number,"note":string}]}';

/** The same for every call, so that the engine reads it once. All that varies goes in the last message. */
export function systemPrompt(equipment: readonly Equipment[]): string {
  return [
    'You are a fitness coach.',
    `Equipment: ${equipment.map(kind => EQUIPMENT_NAMES[kind]).join(', ')}.`,
    `Categories: ${CATEGORIES.join(', ')}.`,
    `Write a workout as JSON: ${PLAN_SCHEMA}`,
  ].join('\n');
}

const LONGEST_QUOTE = 240;

export function oneLine(message: string): string {
  return [...message.replace(/\s+/g, ' ').trim()].slice(0, LONGEST_QUOTE).join('');
}

/** The trainee's words as one quoted line, so that they cannot pose as part of the prompt. */
export function quoted(message: string): string {
  return JSON.stringify(oneLine(message));
}
