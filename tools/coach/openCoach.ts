import { randomUUID } from 'node:crypto';
import { createCoach } from '@/coach/coach';
import { createNodeEngine } from '@/engines/node';
import { obtainModel } from '../models/obtain';
import { BASELINE_CONTEXT_SIZE, createBaseline, type Replier } from './baseline';
import { noModelEngine } from './noModel';

export const COACH_FLAGS = {
  model: { type: 'string' },
  'no-model': { type: 'boolean' },
  baseline: { type: 'boolean' },
} as const;

export const COACH_FLAGS_HELP = `  --model NAME_OR_PATH  A model of the manifest, or a GGUF file. Default: the first that can be had.
  --no-model            Take code's top-ranked choice wherever the model would choose.
  --baseline            The plain-prompt design, for comparison.`;

export type CoachFlags = { model?: string; 'no-model'?: boolean; baseline?: boolean };

/** Loads the model once, runs `use`, and releases it. */
export async function withCoach<Result>(
  flags: CoachFlags,
  use: (coach: Replier) => Promise<Result>,
): Promise<Result> {
  const setup = { now: () => new Date(), newId: randomUUID };
  if (flags['no-model'] && flags.baseline)
    throw new Error('The baseline needs a model: leave out --no-model.');
  if (flags['no-model']) return use(createCoach({ ...setup, engine: noModelEngine }));

  const { name, path } = await obtainModel(flags.model);
  const engine = createNodeEngine({
    modelPath: path,
    contextSize: flags.baseline ? BASELINE_CONTEXT_SIZE : undefined,
  });
  try {
    if (!(await engine.isAvailable()))
      throw new Error(`Coach unavailable on this device: ${name} did not load.`);
    console.error(`Model: ${name}`);
    return await use((flags.baseline ? createBaseline : createCoach)({ ...setup, engine }));
  } finally {
    await engine.release();
  }
}
