// Runs the phone's engine on llama.rn's C++ completion core, which @fugood/llama.node shares.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { findExercise } from '@/catalog/catalog';
import { createCoach } from '@/coach/coach';
import { createPhoneEngine } from '@/engines/phone';
import { CONTEXT_SIZE } from '@/engines/runtime';
import { describeEngineContract } from '@/engines/testing/contract';
import { fakePhone } from '@/engines/testing/fakePhone';
import { DEFAULT_SETTINGS } from '@/training/records';
import { converse } from '../coach/conversation';
import { TEST_MODEL } from '../models/manifest';
import { cacheFolder, obtainModel } from '../models/obtain';
import { run } from '../project';

/** Built on llama.cpp b10257; llama.rn 0.12.9 has b10256. */
const CORE_VERSION = '1.7.15';
const THREADS = Number(process.env.CHALKLINE_THREADS) || 2;

/** Kept out of package.json, where its optional GPU builds would add 255 MB to every install. */
function installCore() {
  const folder = join(cacheFolder(), `llama-node-${CORE_VERSION}`);
  if (!existsSync(join(folder, 'node_modules/.package-lock.json'))) {
    const packages = ['llama.node', `node-llama-${process.platform}-${process.arch}`].map(
      name => `@fugood/${name}@${CORE_VERSION}`,
    );
    const args = ['install', '--prefix', folder, '--ignore-scripts', '--omit=optional', ...packages];
    run(process.execPath, [process.env.npm_execpath, ...args], 'llama.node could not be installed.');
  }
  return createRequire(join(folder, 'package.json'))('@fugood/llama.node');
}

/** Gives llama.node's context the names and errors of llama.rn's. */
function asLlamaRn(context) {
  return {
    async completion(params, onToken) {
      // llama.rn rejects such a prompt itself; llama.node's binding would stay busy for good.
      const { tokens } = await context.tokenize(params.messages.map(message => message.content).join());
      if (tokens.length >= CONTEXT_SIZE) throw new Error('Context is full');
      const result = await context.completion(params, onToken);
      // llama.rn delivers every token before the result; here the last can come after it.
      await sleep(50);
      return { ...result, stopped_limit: result.stopped_limited, stopped_word: result.stopped_words };
    },
    stopCompletion: () => context.stopCompletion(),
    release: () => context.release(),
  };
}

async function openEngine() {
  const core = installCore();
  const { path } = await obtainModel(TEST_MODEL);
  return createPhoneEngine(
    fakePhone({
      initLlama: async params => asLlamaRn(await core.loadModel({ ...params, n_threads: THREADS })),
      locateModel: async () => ({ path, isBundleResource: false }),
    }),
  );
}

describeEngineContract("phone (on llama.rn's C++ core)", {
  open: async () => ({ engine: await openEngine() }),
  reusesPrompts: true,
});

it("makes a plan on llama.rn's C++ core", async context => {
  const engine = await openEngine();
  context.after(engine.release);
  const coach = createCoach({ engine, now: () => new Date(), newId: randomUUID });
  await coach.prepare(DEFAULT_SETTINGS);
  const data = { settings: DEFAULT_SETTINGS, plans: [], sessions: [], chat: [] };
  const [{ status, plan, outputTokens }] = await converse(coach, data, ['30-minute leg day, easy on knees']);

  assert.equal(status, 'done');
  assert.ok(outputTokens > 20, 'the model wrote the plan');
  assert.ok(plan.items.length >= 3 && plan.removed === 0 && plan.estimatedMinutes <= 33);
  for (const { exerciseId } of plan.items) assert.equal(findExercise(exerciseId).category, 'legs');
});
