import type { EngineMessage, GenerateOptions, Generation } from '@/coach/engine';
import type { Progress, Prompt, Runtime } from './runtime';
import { type AppEngine, type EngineStatus, ModelUnavailable } from './status';

/** `signal` stops one call and leaves the others queued. */
type CallOptions = GenerateOptions & { signal?: AbortSignal };

export type Engine = Omit<AppEngine, 'generate' | 'readAhead'> & {
  generate(
    messages: readonly EngineMessage[],
    systemPrompt: string,
    options: CallOptions,
  ): Promise<Generation>;
  readAhead(systemPrompt: string): Promise<void>;
  /** Stops, waits for the runtime and frees the model. The next call loads it again. */
  release(): Promise<void>;
};

/** Runtimes read `<|im_end|>` and its kin as control tokens wherever they stand, even in a trainee's words. */
function asPlainText(text: string): string {
  return text.replaceAll('<|', '< |');
}

function toPrompt(messages: readonly EngineMessage[], systemPrompt: string): Prompt {
  const turns = [{ role: 'system' as const, content: systemPrompt }, ...messages];
  return turns.map(({ role, content }) => ({ role, content: asPlainText(content) }));
}

/** Gives any runtime the queue, timeout, token cap, Stop and status that every engine shares. */
export function createEngine(runtime: Runtime, onError?: (error: unknown) => void): Engine {
  const listeners = new Set<() => void>();
  const stoppers = new Set<() => void>();
  let status: EngineStatus = { phase: 'idle' };
  let queue: Promise<unknown> = Promise.resolve();

  function setStatus(next: EngineStatus): void {
    status = next;
    listeners.forEach(listener => listener());
  }

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  function fail(error: unknown): void {
    onError?.(error);
    if (error instanceof ModelUnavailable) setStatus({ phase: 'unavailable', reason: error.reason });
  }

  async function ensureLoaded(): Promise<boolean> {
    if (status.phase === 'idle') {
      setStatus({ phase: 'loading' });
      try {
        await runtime.load(progress =>
          setStatus(progress < 1 ? { phase: 'preparing', progress } : { phase: 'loading' }),
        );
        setStatus({ phase: 'ready' });
      } catch (error) {
        fail(error instanceof ModelUnavailable ? error : new ModelUnavailable('corrupt', error));
      }
    }
    return status.phase === 'ready';
  }

  function generate(
    messages: readonly EngineMessage[],
    systemPrompt: string,
    options: CallOptions,
  ): Promise<Generation> {
    const { maxTokens, timeoutMs, grammar, temperature = 0, seed = 0, onText, signal } = options;
    const request = {
      prompt: toPrompt(messages, systemPrompt),
      maxTokens,
      timeoutMs,
      grammar,
      temperature,
      seed,
    };
    const controller = new AbortController();
    let latest: Progress = { text: '', promptTokens: 0, outputTokens: 0 };

    return new Promise(resolve => {
      // The caller gets its answer at once, while the queue waits until the runtime has really stopped.
      function end(ending: Generation['ending']): void {
        clearTimeout(timer);
        stoppers.delete(stop);
        signal?.removeEventListener('abort', stop);
        controller.abort();
        resolve({ ...latest, ending });
      }

      function report(progress: Progress): void {
        const hasNewText = progress.text !== latest.text;
        latest = progress;
        if (hasNewText && !controller.signal.aborted) onText?.(progress.text);
        if (progress.outputTokens >= maxTokens) controller.abort();
      }

      async function run(): Promise<Generation['ending']> {
        if (controller.signal.aborted) return 'stopped';
        if (!(await ensureLoaded())) return 'error';
        if (controller.signal.aborted) return 'stopped';
        const ending = await runtime.complete(request, controller.signal, report);
        return latest.outputTokens >= maxTokens ? 'tokenLimit' : ending;
      }

      const stop = (): void => end('stopped');
      const timer = setTimeout(() => end('timeout'), timeoutMs);
      stoppers.add(stop);
      signal?.addEventListener('abort', stop);
      if (signal?.aborted) stop();
      void enqueue(() =>
        run().then(end, (error: unknown) => {
          fail(error);
          end('error');
        }),
      );
    });
  }

  async function readAhead(systemPrompt: string): Promise<void> {
    const controller = new AbortController();
    const stop = (): void => controller.abort();
    stoppers.add(stop);
    await enqueue(async () => {
      try {
        if (controller.signal.aborted || !(await ensureLoaded())) return;
        if (!controller.signal.aborted)
          await runtime.readAhead?.(asPlainText(systemPrompt), controller.signal);
      } catch (error) {
        fail(error);
      }
    });
    stoppers.delete(stop);
  }

  function stopAll(): void {
    [...stoppers].forEach(stop => stop());
  }

  return {
    generate,
    readAhead,
    stop: stopAll,
    // A loaded model answers without waiting behind a reply in progress.
    isAvailable: async () => status.phase === 'ready' || enqueue(ensureLoaded),
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tryAgain: () =>
      enqueue(async () => {
        if (status.phase === 'unavailable') {
          runtime.forgetFailure?.();
          status = { phase: 'idle' };
        }
        return ensureLoaded();
      }),
    describeModel: async () => runtime.describeModel?.().catch(() => undefined),
    release() {
      stopAll();
      return enqueue(async () => {
        if (status.phase !== 'ready') return;
        setStatus({ phase: 'idle' });
        await runtime.release?.().catch(fail);
      });
    },
  };
}
