import { createEngine, type Engine } from './createEngine';
import { type GenerateLine, HOST_ROUTES, type LoadAnswer, type ModelAnswer } from './hostProtocol';
import { ModelUnavailable } from './status';

async function* readLines(body: ReadableStream<BufferSource>): AsyncGenerator<string> {
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (unfinished + chunk.value).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

/** Streams from the Node engine in the process that serves the page. */
export function createBrowserEngine(origin: string): Engine {
  async function post(route: string, body: object, signal?: AbortSignal): Promise<Response> {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(origin + route, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
      signal,
    });
    if (!response.ok) throw new Error(`${route} answered ${response.status}`);
    return response;
  }

  return createEngine({
    async load() {
      const { unavailable }: LoadAnswer = await post(HOST_ROUTES.load, {})
        .then(response => response.json())
        .catch(() => ({ unavailable: 'unreachable' }));
      if (unavailable) throw new ModelUnavailable(unavailable);
    },

    async complete(request, signal, report) {
      const { body } = await post(HOST_ROUTES.generate, request, signal);
      let text = '';
      for await (const json of readLines(body!)) {
        const line: GenerateLine = JSON.parse(json);
        if ('added' in line) {
          text += line.added;
          // The host counts the tokens and applies the cap; its last line has the figures.
          report({ text, promptTokens: 0, outputTokens: 0 });
          continue;
        }
        const { ending, ...progress } = line;
        report(progress);
        if (ending === 'done' || ending === 'tokenLimit') return ending;
      }
      throw new Error('The host did not finish the reply');
    },

    async readAhead(systemPrompt, signal) {
      await post(HOST_ROUTES.readAhead, { systemPrompt }, signal);
    },

    async describeModel() {
      const { model }: ModelAnswer = await (await post(HOST_ROUTES.model, {})).json();
      return model;
    },
  });
}
