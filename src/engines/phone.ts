import type { CompletionParams, ContextParams, NativeCompletionResult } from 'llama.rn';
import type { CrashMarker } from '@/device/crashMarker';
import type { ModelLocation, ModelRecord } from '@/device/modelRecord';
import { createEngine, type Engine } from './createEngine';
import { BATCH_SIZE, type CompletionRequest, CONTEXT_SIZE, type Runtime, SAMPLING } from './runtime';
import { ModelUnavailable } from './status';

/** The part of llama.rn's `LlamaContext` that the engine uses. */
export type PhoneContext = {
  completion(
    params: CompletionParams,
    onToken?: (data: { token: string }) => void,
  ): Promise<NativeCompletionResult>;
  stopCompletion(): unknown;
  release(): Promise<void>;
};

/** All that is native, passed in so that this very engine also runs where there is no phone. */
export type Phone = {
  installJsi(): Promise<void>;
  initLlama(params: ContextParams): Promise<PhoneContext>;
  hasMetal: boolean;
  totalMemory: number | null;
  readModelRecord(): Promise<ModelRecord | undefined>;
  locateModel(record: ModelRecord, onProgress: (progress: number) => void): Promise<ModelLocation>;
  untilForeground(): Promise<void>;
  crashMarker: CrashMarker;
};

const CONTEXT = {
  n_ctx: CONTEXT_SIZE,
  n_batch: BATCH_SIZE,
  n_ubatch: BATCH_SIZE,
  n_parallel: 1,
  ctx_shift: false,
  use_mlock: false,
  // An 8-bit attention cache is half the size, and needs flash attention.
  flash_attn_type: 'on',
  cache_type_k: 'q8_0',
  cache_type_v: 'q8_0',
} as const;

const METAL = { n_gpu_layers: 99, use_mmap: true };
// The CPU repacks 4-bit weights, and a mapped file would stay resident beside that copy.
const CPU = { n_gpu_layers: 0, no_gpu_devices: true, use_mmap: false };

/** The share of memory that an app can take before the system starts to kill it. */
function allowedMemory(totalMemory: number): number {
  return Math.min(0.6 * totalMemory, totalMemory - 1.2e9);
}

async function findModel(phone: Phone, onPreparing: (progress: number) => void): Promise<ContextParams> {
  if (phone.crashMarker.isSet()) throw new ModelUnavailable('crashed');
  const record = await phone.readModelRecord();
  if (!record) throw new ModelUnavailable('missing');
  if (phone.totalMemory !== null && record.memoryBytes > allowedMemory(phone.totalMemory)) {
    throw new ModelUnavailable('memory');
  }
  await phone.installJsi().catch((error: unknown) => {
    throw new ModelUnavailable('unsupported', error);
  });
  const location = await phone.locateModel(record, onPreparing);
  if ('problem' in location) throw new ModelUnavailable(location.problem);
  return { ...CONTEXT, model: location.path, is_model_asset: location.isBundleResource };
}

async function openContext(phone: Phone, params: ContextParams): Promise<PhoneContext> {
  const onCpu = (): Promise<PhoneContext> => phone.initLlama({ ...params, ...CPU });
  // A load in the background would undo the release. iOS also refuses Metal there, and a kill would look like a crash.
  await phone.untilForeground();
  phone.crashMarker.set();
  try {
    // Android stays on the CPU, since llama.rn crashes at load on some Adreno GPUs.
    return await (phone.hasMetal ? phone.initLlama({ ...params, ...METAL }).catch(onCpu) : onCpu());
  } catch (error) {
    // llama.rn gives one message for every cause, and the file has passed its checks.
    throw new ModelUnavailable('memory', error);
  } finally {
    phone.crashMarker.clear();
  }
}

/** An option that is left out keeps its value from the call before, so every call names them all. */
function toParams(request: Omit<CompletionRequest, 'timeoutMs'>): CompletionParams {
  return {
    messages: [...request.prompt],
    enable_thinking: false,
    n_predict: request.maxTokens,
    temperature: request.temperature,
    seed: request.seed,
    top_k: SAMPLING.topK,
    top_p: SAMPLING.topP,
    min_p: SAMPLING.minP,
    penalty_repeat: 1,
    penalty_freq: 0,
    penalty_present: 0,
    n_probs: 0,
    ...(request.grammar && { grammar: request.grammar }),
  };
}

const STOP_RETRY_MS = 50;

async function completeUntilAborted(
  context: PhoneContext,
  params: CompletionParams,
  signal: AbortSignal,
  onToken?: (data: { token: string }) => void,
): Promise<NativeCompletionResult> {
  let timer: ReturnType<typeof setInterval> | undefined;
  // llama.rn forgets a stop that comes while it applies the chat template, so it is told until it listens.
  function stop(): void {
    context.stopCompletion();
    timer = setInterval(() => context.stopCompletion(), STOP_RETRY_MS);
  }
  signal.addEventListener('abort', stop);
  try {
    return await context.completion(params, onToken);
  } finally {
    signal.removeEventListener('abort', stop);
    clearInterval(timer);
  }
}

function createPhoneRuntime(phone: Phone): Runtime {
  let context: PhoneContext;
  let cachedSystemPrompt: string | undefined;

  return {
    async load(onPreparing) {
      context = await openContext(phone, await findModel(phone, onPreparing));
      cachedSystemPrompt = undefined;
    },

    async complete(request, signal, report) {
      let text = '';
      let outputTokens = 0;
      cachedSystemPrompt = undefined;
      const result = await completeUntilAborted(context, toParams(request), signal, ({ token }) => {
        text += token;
        outputTokens += 1;
        report({ text, promptTokens: 0, outputTokens });
      });
      if (outputTokens > 0) cachedSystemPrompt = request.prompt[0].content;
      // The tokens are counted here because `tokens_predicted` leaves out the first.
      report({ text: result.text, promptTokens: result.timings.prompt_n, outputTokens });

      if (result.stopped_limit || result.context_full) return 'tokenLimit';
      if (result.stopped_eos || result.stopped_word || signal.aborted) return 'done';
      throw new Error('llama.rn could not decode the prompt');
    },

    async readAhead(systemPrompt, signal) {
      if (systemPrompt === cachedSystemPrompt) return;
      // The empty message marks the boundary that a hybrid model such as LFM2 can rewind to.
      const prompt = [
        { role: 'system', content: systemPrompt },
        { role: 'user', content: '' },
      ] as const;
      cachedSystemPrompt = undefined;
      await completeUntilAborted(
        context,
        toParams({ prompt, maxTokens: 1, temperature: 0, seed: 0 }),
        signal,
      );
      if (!signal.aborted) cachedSystemPrompt = systemPrompt;
    },

    release: () => context.release(),
    forgetFailure: () => phone.crashMarker.clear(),
    describeModel: () => phone.readModelRecord(),
  };
}

export function createPhoneEngine(phone: Phone): Engine {
  return createEngine(createPhoneRuntime(phone));
}
