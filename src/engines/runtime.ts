import type { EngineMessage, Generation } from '@/coach/engine';
import type { ModelCard } from './status';

/** Tokens of prompt and reply together: room for the longest plan. The model's own default would take gigabytes. */
export const CONTEXT_SIZE = 1792;

/** Prompt tokens read between two checks for Stop. */
export const BATCH_SIZE = 128;

/** With a temperature above 0, every runtime draws from the same candidates. */
export const SAMPLING = { topK: 40, topP: 0.95, minP: 0.05 } as const;

export type Prompt = readonly (EngineMessage | { role: 'system'; content: string })[];

export type Progress = Omit<Generation, 'ending'>;

export type CompletionRequest = {
  prompt: Prompt;
  maxTokens: number;
  timeoutMs: number;
  grammar?: string;
  temperature: number;
  seed: number;
};

/** One inference library. `createEngine` calls one method at a time, and only on a loaded model. */
export type Runtime = {
  /** Rejects with `ModelUnavailable`. */
  load(onPreparing: (progress: number) => void): Promise<void>;
  /** Settles soon after `signal` aborts. A context that fills up is a `tokenLimit`. */
  complete(
    request: CompletionRequest,
    signal: AbortSignal,
    report: (progress: Progress) => void,
  ): Promise<'done' | 'tokenLimit'>;
  readAhead?(systemPrompt: string, signal: AbortSignal): Promise<void>;
  release?(): Promise<void>;
  /** Clears what made `load` refuse without trying. Needs no loaded model. */
  forgetFailure?(): void;
  /** Needs no loaded model. */
  describeModel?(): Promise<ModelCard | undefined>;
};
