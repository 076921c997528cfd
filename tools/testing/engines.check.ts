import assert from 'node:assert/strict';
import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { createBrowserEngine } from '@/engines/browser';
import { createNodeEngine } from '@/engines/node';
import { createPhoneEngine } from '@/engines/phone';
import { createScriptedEngine } from '@/engines/scripted';
import { describeEngineContract, forcedText } from '@/engines/testing/contract';
import { fakeContext, fakePhone } from '@/engines/testing/fakePhone';
import { TEST_MODEL } from '../models/manifest';
import { obtainModel } from '../models/obtain';
import { startHost } from '../preview/host';

const folder = mkdtempSync(join(tmpdir(), 'chalkline-engines-'));
after(() => rmSync(folder, { recursive: true }));

const openNode = modelPath => createNodeEngine({ modelPath, threads: 1, onError() {} });
const openTestModel = async () => openNode((await obtainModel(TEST_MODEL)).path);

describeEngineContract('scripted', {
  open: async () => ({
    engine: createScriptedEngine(({ grammar }) => ({ text: forcedText(grammar), tokenDelayMs: 2 })),
  }),
  reusesPrompts: false,
});

describeEngineContract('phone (on a stand-in for llama.rn)', {
  async open() {
    const initLlama = async () => fakeContext(({ grammar }) => forcedText(grammar));
    return { engine: createPhoneEngine(fakePhone({ initLlama })) };
  },
  reusesPrompts: false,
});

describeEngineContract('Node', {
  open: async () => ({ engine: await openTestModel() }),
  reusesPrompts: true,
});

describeEngineContract('browser', {
  async open() {
    const behind = await openTestModel();
    const host = await startHost({ port: 0, folder, engine: behind });
    return { engine: createBrowserEngine(host.url), close: () => host.close().then(behind.release) };
  },
  reusesPrompts: true,
});

describe('Node engine with bad input', () => {
  async function statusFor(bytes) {
    const path = join(folder, bytes ? 'model.gguf' : 'absent.gguf');
    if (bytes) writeFileSync(path, bytes);
    const engine = openNode(path);
    assert.equal(await engine.isAvailable(), false);
    return engine.getStatus();
  }

  it('calls an absent file missing', async () => {
    assert.deepEqual(await statusFor(undefined), { phase: 'unavailable', reason: 'missing' });
  });

  it('calls a text file and a cut-off model corrupt', async () => {
    const start = Buffer.alloc(5e6);
    const file = openSync((await obtainModel(TEST_MODEL)).path, 'r');
    readSync(file, start);
    closeSync(file);
    for (const bytes of ['Not a model', start]) {
      assert.deepEqual(await statusFor(bytes), { phase: 'unavailable', reason: 'corrupt' });
    }
  });

  it('fails a grammar that does not parse, and goes on', async () => {
    const engine = await openTestModel();
    const ask = grammar =>
      engine.generate([{ role: 'user', content: 'Hi' }], 'Be brief.', {
        maxTokens: 9,
        timeoutMs: 90_000,
        grammar,
      });
    assert.equal((await ask('root ::= "open')).ending, 'error');
    assert.equal((await ask('root ::= "Yes"')).text, 'Yes');
    await engine.release();
  });
});
