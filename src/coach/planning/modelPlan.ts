import { z } from 'zod';
import type { Exercise } from '@/catalog/exercise';
import type { Equipment } from '@/training/equipment';
import type { Scheme } from '../brief';
import { matchName } from './matchName';

const LONGEST_NOTE = 200;

const text = z.string().optional().catch(undefined);
const amount = z.union([z.number(), z.string()]).optional().catch(undefined);
const itemSchema = z.object({
  exerciseName: z.string(),
  sets: amount,
  reps: amount,
  seconds: amount,
  restSec: amount,
  note: text,
});
const planSchema = z.object({ name: text, items: z.array(itemSchema.optional().catch(undefined)) });

export type Pick = { exercise: Exercise; scheme: Scheme; note?: string };
export type ModelPlan = { name?: string; picks: Pick[]; removed: number };

/** "8-12" gives its low end; "AMRAP" gives nothing, and so takes the default. */
function numberIn(value: number | string | undefined): number | undefined {
  const number = typeof value === 'string' ? Number.parseFloat(value) : value;
  return number === undefined || Number.isNaN(number) ? undefined : Math.round(number);
}

const prose = (value: string | undefined): string | undefined =>
  value && !/[{}[\]]|":/.test(value)
    ? value.replace(/\s+/g, ' ').trim().slice(0, LONGEST_NOTE) || undefined
    : undefined;

function pickOf(item: z.infer<typeof itemSchema>, exercise: Exercise): Pick {
  const range = typeof item.reps === 'string' ? /^\d+ ?[-–] ?\d+$/.exec(item.reps.trim())?.[0] : undefined;
  const note = [range && `Aim for ${range} reps.`, prose(item.note)].filter(Boolean).join(' ');
  return {
    exercise,
    scheme: {
      sets: numberIn(item.sets),
      reps: numberIn(item.reps),
      seconds: numberIn(item.seconds),
      restSec: numberIn(item.restSec),
    },
    note: note || undefined,
  };
}

function parseJson(output: string): unknown {
  try {
    return JSON.parse(output.slice(output.indexOf('{'), output.lastIndexOf('}') + 1));
  } catch {
    return undefined;
  }
}

/** Reads any engine's output. What matches no exercise or is not allowed is dropped and counted; a repeat is just dropped. */
export function readModelPlan(
  output: string,
  equipment: readonly Equipment[],
  isAllowed: (exercise: Exercise) => boolean,
): ModelPlan {
  const { name, items = [] } = planSchema.safeParse(parseJson(output)).data ?? {};
  const picks: Pick[] = [];
  let removed = 0;
  for (const item of items) {
    const exercise = item && matchName(item.exerciseName, equipment);
    if (!exercise || !isAllowed(exercise)) removed++;
    else if (picks.every(pick => pick.exercise !== exercise)) picks.push(pickOf(item, exercise));
  }
  return { name: prose(name), picks, removed };
}

/** The names that unfinished output has completed so far. */
export function namesSoFar(output: string): string[] {
  return [...output.matchAll(/"exerciseName"\s*:\s*"([^"]*)"/g)].map(match => match[1]);
}
