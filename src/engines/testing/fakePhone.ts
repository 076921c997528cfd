import { setTimeout as sleep } from 'node:timers/promises';

const RECORD = {
  name: 'Test model',
  source: 'tests',
  licenceName: 'None',
  licenceText: 'None',
  bytes: 1000,
  md5: 'abc',
  memoryBytes: 1.4e9,
};

/** Behaves as llama.rn 0.12.9 does by its source, traps included: see `completion` in cpp/jsi/RNLlamaJSI.cpp. */
export function fakeContext(reply) {
  let isBusy = false;
  let isInterrupted = false;
  let isReleased = false;
  const context = {
    calls: [],
    tokensSent: 0,
    async completion(params, onToken) {
      if (isReleased) throw new Error('Context not found');
      if (isBusy) throw new Error('Context is busy');
      isBusy = true;
      context.calls.push(params);
      await sleep(2);
      // A stop during the template step is lost.
      isInterrupted = false;
      const tokens = reply(params).match(/.{1,3}/gsu) ?? [];
      let sent = 0;
      while (sent < Math.min(tokens.length, params.n_predict) && !isInterrupted) {
        onToken?.({ token: tokens[sent] });
        sent += 1;
        context.tokensSent += 1;
        await sleep(2);
      }
      isBusy = false;
      return {
        text: tokens.slice(0, sent).join(''),
        interrupted: isInterrupted,
        stopped_limit: sent === params.n_predict,
        stopped_eos: sent === tokens.length && !isInterrupted,
        timings: { prompt_n: 20 },
      };
    },
    stopCompletion() {
      if (isReleased) throw new Error('Context not found');
      isInterrupted = true;
    },
    async release() {
      if (isBusy) throw new Error('Released in mid-completion');
      isReleased = true;
    },
  };
  return context;
}

/** An Android phone with 6 GB and a sound model. */
export function fakePhone(overrides) {
  let isMarked = false;
  return {
    installJsi: async () => {},
    hasMetal: false,
    totalMemory: 6e9,
    readModelRecord: async () => RECORD,
    locateModel: async () => ({ path: 'file:///model.gguf', isBundleResource: false }),
    untilForeground: async () => {},
    crashMarker: { isSet: () => isMarked, set: () => (isMarked = true), clear: () => (isMarked = false) },
    ...overrides,
  };
}
