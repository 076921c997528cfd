import { GENERATION_LIMITS } from '@/coach/engine';
import { createPhoneEngine } from './phone';
import { fakeContext, fakePhone } from './testing/fakePhone';

function setUp(overrides = {}) {
  const context = fakeContext(() => 'set'.repeat(500));
  const phone = fakePhone({ initLlama: jest.fn(async () => context), ...overrides });
  return { context, phone, engine: createPhoneEngine(phone) };
}

const ask = (engine, options = {}) =>
  engine.generate([{ role: 'user', content: 'Leg day' }], 'Coach', {
    ...GENERATION_LIMITS,
    maxTokens: 3,
    ...options,
  });

const fails = async () => Promise.reject(new Error('Failed to load model'));

describe('loading', () => {
  it.each([
    ['missing', { readModelRecord: async () => undefined }],
    ['memory', { totalMemory: 2e9 }],
    ['unsupported', { installJsi: fails }],
    ['storage', { locateModel: async () => ({ problem: 'storage' }) }],
    ['corrupt', { locateModel: async () => ({ problem: 'corrupt' }) }],
  ])('says "%s" without trying the model', async (reason, overrides) => {
    const { engine, phone } = setUp(overrides);
    expect(await engine.isAvailable()).toBe(false);
    expect(engine.getStatus()).toEqual({ phase: 'unavailable', reason });
    expect(phone.initLlama).not.toHaveBeenCalled();
  });

  it('fits a 1.4 GB model into a 3 GB Android phone, on the CPU, with a bounded context', async () => {
    const { engine, phone } = setUp({ totalMemory: 2.8e9 });
    expect(await engine.isAvailable()).toBe(true);
    expect(phone.initLlama.mock.calls).toEqual([
      [expect.objectContaining({ n_ctx: 1792, n_gpu_layers: 0, no_gpu_devices: true, ctx_shift: false })],
    ]);
  });

  it('tries Metal on an iPhone, then the CPU', async () => {
    const { engine, phone } = setUp({ hasMetal: true });
    phone.initLlama.mockImplementationOnce(fails);
    expect(await engine.isAvailable()).toBe(true);
    expect(phone.initLlama.mock.calls.map(([params]) => params.n_gpu_layers)).toEqual([99, 0]);
  });

  it('reports the first-launch copy as it goes', async () => {
    const { engine } = setUp({
      async locateModel(_record, onProgress) {
        [0, 0.5, 1].forEach(progress => onProgress(progress));
        return { path: 'file:///copy.gguf', isBundleResource: false };
      },
    });
    const seen = [];
    engine.subscribe(() => seen.push(engine.getStatus().progress ?? engine.getStatus().phase));
    await engine.isAvailable();
    expect(seen).toEqual(['loading', 0, 0.5, 'loading', 'ready']);
  });

  it('does not repeat a load that killed the app, until the trainee tries again', async () => {
    const killed = setUp({ initLlama: () => new Promise(() => {}) });
    void killed.engine.isAvailable();
    await new Promise(setImmediate);

    const { engine, phone } = setUp({ crashMarker: killed.phone.crashMarker });
    expect(await engine.isAvailable()).toBe(false);
    expect(engine.getStatus()).toEqual({ phase: 'unavailable', reason: 'crashed' });
    expect(phone.initLlama).not.toHaveBeenCalled();
    expect(await engine.tryAgain()).toBe(true);
    expect(phone.crashMarker.isSet()).toBe(false);
  });

  it('does not take a refused load for a crash', async () => {
    const { engine, phone } = setUp({ initLlama: fails });
    expect(await engine.isAvailable()).toBe(false);
    expect(phone.crashMarker.isSet()).toBe(false);
  });
});

describe('a completion', () => {
  it('names the same options every time, with thinking off', async () => {
    const { engine, context } = setUp();
    await ask(engine, { temperature: 0.7, seed: 5 });
    await ask(engine);
    expect(Object.keys(context.calls[1])).toEqual(Object.keys(context.calls[0]));
    expect(context.calls[1]).toMatchObject({ enable_thinking: false, temperature: 0, seed: 0, n_predict: 3 });
  });

  it('is stopped even when llama.rn loses the first stop', async () => {
    const { engine, context } = setUp();
    const call = ask(engine, { maxTokens: 800 });
    await new Promise(setImmediate);
    expect(context.calls).toHaveLength(1);
    await engine.release();
    expect((await call).ending).toBe('stopped');
    expect(context.tokensSent).toBeLessThan(500);
  });

  it.each([
    [{ context_full: true }, 'tokenLimit'],
    [{}, 'error'],
  ])('that ends with the flags %j is a %s', async (flags, ending) => {
    const { engine, context } = setUp();
    context.completion = async () => ({ text: '', timings: { prompt_n: 9 }, ...flags });
    expect((await ask(engine)).ending).toBe(ending);
  });
});

it('reads a system prompt ahead once for each load', async () => {
  const contexts = [fakeContext(() => 'Hi'), fakeContext(() => 'Hi')];
  const { engine, phone } = setUp();
  contexts.forEach(context => phone.initLlama.mockResolvedValueOnce(context));
  await engine.readAhead('Coach');
  await engine.readAhead('Coach');
  await engine.release();
  await engine.readAhead('Coach');
  expect(contexts.map(context => context.calls.length)).toEqual([1, 1]);
});
