import { createEngine, type Engine } from './createEngine';
import type { CompletionRequest, Runtime } from './runtime';
import { ModelUnavailable, type UnavailableReason } from './status';

export type ScriptedReply =
  | string
  | {
      text?: string;
      /** Sent as JSON text. */
      json?: unknown;
      /** The wait before the first token. */
      delayMs?: number;
      tokenDelayMs?: number;
      /** Thrown after the text, if there is any. */
      throws?: Error;
    };

/** A list is played in order, and its last reply repeats. */
export type Script = readonly ScriptedReply[] | ((request: CompletionRequest) => ScriptedReply);

export type ScriptedEngine = Engine & { requests: CompletionRequest[] };

const CHARACTERS_PER_TOKEN = 4;

const CARD = {
  name: 'Scripted engine',
  source: 'tests',
  licenceName: 'None',
  licenceText: 'No model is used.',
};

function wait(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finish, milliseconds);
    function finish(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    }
    signal.addEventListener('abort', finish);
  });
}

/** The stand-in for tests: streams canned text or JSON, ignores grammars, and can delay and throw. */
export function createScriptedEngine(
  script: Script,
  { unavailable }: { unavailable?: UnavailableReason } = {},
): ScriptedEngine {
  const requests: CompletionRequest[] = [];

  const runtime: Runtime = {
    async load() {
      if (unavailable) throw new ModelUnavailable(unavailable);
    },
    async complete(request, signal, report) {
      const reply =
        typeof script === 'function' ? script(request) : script[Math.min(requests.length, script.length - 1)];
      requests.push(request);
      const { json, delayMs, tokenDelayMs, throws, ...rest } =
        typeof reply === 'string' ? { text: reply } : reply;
      const text = rest.text ?? JSON.stringify(json) ?? '';
      const promptLength = request.prompt.reduce((length, message) => length + message.content.length, 0);
      const promptTokens = Math.ceil(promptLength / CHARACTERS_PER_TOKEN);

      if (delayMs) await wait(delayMs, signal);
      for (let sent = 0; sent * CHARACTERS_PER_TOKEN < text.length && !signal.aborted;) {
        sent += 1;
        report({ text: text.slice(0, sent * CHARACTERS_PER_TOKEN), promptTokens, outputTokens: sent });
        if (tokenDelayMs && !signal.aborted) await wait(tokenDelayMs, signal);
      }
      if (throws && !signal.aborted) throw throws;
      return 'done';
    },
    describeModel: async () => (unavailable === 'missing' ? undefined : CARD),
  };

  return { ...createEngine(runtime), requests };
}
