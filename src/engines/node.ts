import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { Template } from '@huggingface/jinja';
import type { Llama, LlamaContextSequence, LlamaModel, Token } from 'node-llama-cpp';
import { createEngine, type Engine } from './createEngine';
import { BATCH_SIZE, CONTEXT_SIZE, type Prompt, type Runtime, SAMPLING } from './runtime';
import { ModelUnavailable } from './status';

export type NodeEngineOptions = {
  modelPath: string;
  contextSize?: number;
  threads?: number;
  /** Told why a load or a call failed. Defaults to a line on stderr. */
  onError?: (error: unknown) => void;
};

type Loaded = { llama: Llama; model: LlamaModel; sequence: LlamaContextSequence; template: Template };

/** An 8-bit attention cache, as on the phone. */
const SMALL_CACHE = {
  flashAttention: true,
  experimentalKvCacheKeyType: 'Q8_0',
  experimentalKvCacheValueType: 'Q8_0',
} as const;

/** More threads than free cores slow llama.cpp manyfold, so from three cores up one is left for the browser. */
function defaultThreads(llama: Llama): number {
  const cores = availableParallelism();
  return Number(process.env.CHALKLINE_THREADS) || Math.min(llama.cpuMathCores, cores > 2 ? cores - 1 : cores);
}

async function loadModel({
  modelPath,
  contextSize = CONTEXT_SIZE,
  threads,
}: NodeEngineOptions): Promise<Loaded> {
  if (!existsSync(modelPath)) throw new ModelUnavailable('missing', new Error(`No file at ${modelPath}`));
  const { getLlama, InsufficientMemoryError, LlamaLogLevel } = await import('node-llama-cpp');
  const llama = await getLlama({
    gpu: false,
    build: 'never',
    maxThreads: 0,
    logLevel: LlamaLogLevel.error,
    logger: (_level, message) => console.error(message),
  }).catch((error: unknown) => {
    throw new ModelUnavailable('unsupported', error);
  });

  try {
    // llama.cpp repacks 4-bit weights for the CPU, and a mapped file would stay resident beside the copy.
    const model = await llama.loadModel({ modelPath, useMmap: false });
    const chatTemplate = model.fileInfo.metadata.tokenizer.chat_template;
    if (!chatTemplate) throw new Error('It has no chat template; choose an instruction-tuned model');
    const template = new Template(chatTemplate);
    const context = await model.createContext({
      contextSize,
      batchSize: BATCH_SIZE,
      threads: threads ?? defaultThreads(llama),
      failedCreationRemedy: false,
      // A larger context is for comparisons, which should not pay for the small cache's slower prompts.
      ...(contextSize <= CONTEXT_SIZE && SMALL_CACHE),
    });
    return { llama, model, template, sequence: context.getSequence() };
  } catch (error) {
    await llama.dispose();
    throw new ModelUnavailable(error instanceof InsufficientMemoryError ? 'memory' : 'corrupt', error);
  }
}

/** Renders the model's own chat template, as llama.rn does. */
function tokenize({ model, template }: Loaded, prompt: Prompt): Token[] {
  const { bos, bosString, eosString, shouldPrependBosToken } = model.tokens;
  const text = template.render({
    messages: prompt,
    add_generation_prompt: true,
    enable_thinking: false,
    bos_token: bosString ?? '',
    eos_token: eosString ?? '',
  });
  const tokens = model.tokenize(text, true);
  return shouldPrependBosToken && bos !== null && tokens[0] !== bos ? [bos, ...tokens] : tokens;
}

/** The tokens that every prompt with this system prompt starts with. */
function tokenizeOpening(loaded: Loaded, systemPrompt: string): Token[] {
  const [one, other] = ['a', 'b'].map(content =>
    tokenize(loaded, [
      { role: 'system', content: systemPrompt },
      { role: 'user', content },
    ]),
  );
  return one.slice(
    0,
    one.findIndex((token, position) => token !== other[position]),
  );
}

/** Makes `tokens` the start of the sequence, and returns how many of them had to be computed. */
async function read(sequence: LlamaContextSequence, tokens: Token[], signal: AbortSignal): Promise<number> {
  if (tokens.length >= sequence.contextSize - 1) {
    throw new Error(`A prompt of ${tokens.length} tokens does not fit a context of ${sequence.contextSize}`);
  }
  await sequence.adaptStateToTokens(tokens, false);
  const reused = sequence.nextTokenIndex;
  for (let start = reused; start < tokens.length && !signal.aborted; start += BATCH_SIZE) {
    await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(start, start + BATCH_SIZE));
  }
  return sequence.nextTokenIndex - reused;
}

async function readOpening(loaded: Loaded, systemPrompt: string, signal: AbortSignal): Promise<number> {
  const { sequence } = loaded;
  const opening = tokenizeOpening(loaded, systemPrompt);
  if (sequence.compareContextTokens(opening).firstDifferentIndex === opening.length) return 0;
  const computed = await read(sequence, opening, signal);
  // A hybrid model such as LFM2 can rewind only to a checkpoint. For other models this does nothing.
  await sequence.takeCheckpoint();
  return computed;
}

function createNodeRuntime(options: NodeEngineOptions): Runtime {
  let loaded: Loaded;

  return {
    async load() {
      loaded = await loadModel(options);
    },

    async complete({ prompt, grammar, temperature, seed }, signal, report) {
      const { llama, model, sequence } = loaded;
      const { LlamaGrammarEvaluationState } = await import('node-llama-cpp');
      const grammarEvaluationState = grammar
        ? new LlamaGrammarEvaluationState({ model, grammar: await llama.createGrammar({ grammar }) })
        : undefined;

      const tokens = tokenize(loaded, prompt);
      const openingTokens = sequence.needsCheckpoints
        ? await readOpening(loaded, prompt[0].content, signal)
        : 0;
      // The last token is always computed, since the first choice is made from its logits.
      const promptTokens = openingTokens + (await read(sequence, tokens.slice(0, -1), signal)) + 1;
      if (signal.aborted) return 'done';
      report({ text: '', promptTokens, outputTokens: 0 });

      const output: Token[] = [];
      const sampling = { ...SAMPLING, temperature, seed, grammarEvaluationState };
      for await (const token of sequence.evaluate(tokens.slice(-1), sampling)) {
        output.push(token);
        // A character can span tokens; its first bytes are held back until it is whole.
        const text = model.detokenize(output).replace(/\uFFFD+$/, '');
        report({ text, promptTokens, outputTokens: output.length });
        if (signal.aborted) break;
        if (sequence.nextTokenIndex >= sequence.contextSize - 1) return 'tokenLimit';
      }
      return 'done';
    },

    async readAhead(systemPrompt, signal) {
      await readOpening(loaded, systemPrompt, signal);
    },

    release: () => loaded.llama.dispose(),
  };
}

function printError(error: unknown): void {
  const { message, cause } = error as Error;
  console.error(cause instanceof Error ? `${message} (${cause.message})` : message);
}

/** llama.cpp on the CPU, for the terminal, the evaluation and the host behind the web build. */
export function createNodeEngine(options: NodeEngineOptions): Engine {
  return createEngine(createNodeRuntime(options), options.onError ?? printError);
}
