import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import type { Engine } from '../createEngine';

const SYSTEM = 'You are a strength coach. Answer in one short line, with no greeting and no list.';
const LONG = 'squat, lunge, bridge, '.repeat(12);
const GRAMMAR_START = 'root ::= ';

/** The text that a grammar of this contract forces, for engines that have no grammars. */
export const forcedText = grammar => JSON.parse(grammar.slice(GRAMMAR_START.length));

type Subject = {
  open(): Promise<{ engine: Engine; close?(): Promise<void> }>;
  reusesPrompts: boolean;
};

/** What every engine must do. A grammar of one string makes a real model as predictable as a script. */
export function describeEngineContract(name: string, { open, reusesPrompts }: Subject) {
  describe(`${name} engine`, () => {
    let engine, close;
    before(async () => void ({ engine, close } = await open()));
    after(async () => {
      await engine.release();
      await close?.();
    });

    const say = (text, { question = 'Name a lift.', system = SYSTEM, ...options } = {}) =>
      engine.generate([{ role: 'user', content: question }], system, {
        maxTokens: 800,
        timeoutMs: 600_000,
        grammar: GRAMMAR_START + JSON.stringify(text),
        ...options,
      });
    async function assertUsable() {
      const { text, ending } = await say('Next');
      assert.deepEqual([text, ending], ['Next', 'done']);
    }

    it('loads', async () => {
      assert.equal(await engine.isAvailable(), true);
      assert.deepEqual(engine.getStatus(), { phase: 'ready' });
    });

    it('streams growing text of whole characters, and counts tokens', async () => {
      const text = '{"name":"Café 3 × 10 💪"}';
      const seen = [];
      const result = await say(text, { onText: soFar => seen.push(soFar) });
      assert.deepEqual([result.text, result.ending], [text, 'done']);
      assert.ok(result.promptTokens > 10 && result.outputTokens > 3);
      assert.ok(seen.length > 3 && seen.every(soFar => text.startsWith(soFar)), seen.join('\n'));
      assert.equal(seen.at(-1), text);
    });

    it('ends at the token cap, which does not stick', async () => {
      const result = await say(LONG, { maxTokens: 5 });
      assert.deepEqual([result.ending, result.outputTokens], ['tokenLimit', 5]);
      assert.ok(result.text && LONG.startsWith(result.text));
      assert.equal((await say(LONG.slice(0, 44))).ending, 'done');
    });

    it('ends at the timeout', async () => {
      assert.equal((await say(LONG, { timeoutMs: 1 })).ending, 'timeout');
      await assertUsable();
    });

    it('keeps the text so far at Stop, and sends no more', async () => {
      const seen = [];
      const result = await say(LONG, { onText: soFar => seen.push(soFar) === 2 && engine.stop() });
      assert.deepEqual([result.ending, result.text], ['stopped', seen[1]]);
      await assertUsable();
      assert.equal(seen.length, 2);
    });

    it('obeys a Stop before the first token, for queued calls too', async () => {
      const calls = [say(LONG), say(LONG)];
      engine.stop();
      for (const { ending, text } of await Promise.all(calls))
        assert.deepEqual([ending, text], ['stopped', '']);
      await assertUsable();
    });

    it('runs overlapping calls one at a time, in order', async () => {
      const writers = [];
      const names = ['First of all', 'Second of all', 'Third of all'];
      const results = await Promise.all(
        names.map((text, call) => say(text, { onText: () => writers.push(call) })),
      );
      assert.deepEqual(
        results.map(result => result.text),
        names,
      );
      assert.deepEqual(writers, [...writers].sort());
    });

    it('loads again after a release in mid-reply', async () => {
      const result = await say(LONG, { onText: () => void engine.release() });
      assert.equal(result.ending, 'stopped');
      await assertUsable();
    });

    if (!reusesPrompts) return;

    it('computes only the messages after reading ahead', async () => {
      const cold = await say('Row', { system: `Cold. ${SYSTEM}` });
      await engine.readAhead(`Warm. ${SYSTEM}`);
      const warm = await say('Row', { system: `Warm. ${SYSTEM}` });
      assert.ok(
        warm.promptTokens < cold.promptTokens / 2,
        `${warm.promptTokens} against ${cold.promptTokens}`,
      );
    });

    it('fails a prompt that is larger than the context', async () => {
      assert.equal((await say('Row', { question: 'leg day '.repeat(1500) })).ending, 'error');
      await assertUsable();
    });

    it('answers by its chat template when there is no grammar', async () => {
      const question = 'What is the capital of France?';
      const result = await say('', { question, grammar: undefined, maxTokens: 60 });
      assert.match(result.text, /Paris/);
      assert.equal(result.ending, 'done');
    });
  });
}
