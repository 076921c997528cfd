import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { GENERATION_LIMITS } from '@/coach/engine';
import { createBrowserEngine } from '@/engines/browser';
import { createScriptedEngine } from '@/engines/scripted';
import { startHost } from './host';

const scratch = mkdtempSync(join(tmpdir(), 'chalkline-host-'));
const folder = join(scratch, 'dist');
const JSON_TYPE = { 'Content-Type': 'application/json' };
let host;

async function send(path, { body, ...options } = {}) {
  const [response] = await once(request(host.url, { path, agent: false, ...options }).end(body), 'response');
  return { status: response.statusCode, body: await text(response) };
}

const start = async engine => (host = await startHost({ port: 0, folder, engine }));
const ask = (engine, options) =>
  engine.generate([{ role: 'user', content: 'Hi' }], 'Coach', { ...GENERATION_LIMITS, ...options });

beforeAll(() => {
  mkdirSync(folder);
  writeFileSync(join(folder, 'index.html'), 'Chalkline');
  writeFileSync(join(folder, 'squat.mp4'), '0123456789');
  writeFileSync(join(scratch, 'outside.txt'), 'private');
});
afterEach(() => host?.close());
afterAll(() => rmSync(scratch, { recursive: true }));

it('serves the app on loopback, videos by range, and nothing outside the export', async () => {
  await start();
  expect(host.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(await send('/')).toEqual({ status: 200, body: 'Chalkline' });
  expect(await send('/squat.mp4', { headers: { Range: 'bytes=2-4' } })).toEqual({ status: 206, body: '234' });
  expect((await send('/../outside.txt')).status).toBe(404);
});

it.each([{ Host: 'other.test' }, { Origin: 'http://other.test' }, { Origin: 'null' }])(
  'refuses a request with %j',
  async headers => {
    await start(createScriptedEngine(['Hi']));
    expect((await send('/coach/load', { method: 'POST', headers })).status).toBe(403);
    expect((await send('/coach/load', { method: 'POST', headers: { Origin: host.url } })).status).toBe(200);
  },
);

it.each([
  [400, 'not JSON'],
  [400, '{"prompt":[]}'],
  [413, JSON.stringify({ grammar: 'x'.repeat(300_000) })],
])('answers %i to a bad body, which the engine never sees', async (status, body) => {
  const engine = createScriptedEngine(['Hi']);
  await start(engine);
  expect((await send('/coach/generate', { method: 'POST', headers: JSON_TYPE, body })).status).toBe(status);
  expect(engine.requests).toEqual([]);
});

it('names a port that is taken', async () => {
  await start();
  await expect(startHost({ port: Number(new URL(host.url).port), folder })).rejects.toThrow(/in use.*--port/);
});

it.each([
  ['missing', undefined],
  ['memory', createScriptedEngine([], { unavailable: 'memory' })],
])('tells the page that the model is unavailable: %s', async (reason, engine) => {
  const page = createBrowserEngine((await start(engine)).url);
  expect(await page.isAvailable()).toBe(false);
  expect(page.getStatus()).toEqual({ phase: 'unavailable', reason });
});

it("lets one tab's Stop leave another tab's reply alone", async () => {
  await start(createScriptedEngine([{ text: 'slow'.repeat(700), tokenDelayMs: 1000 }, 'Quick']));
  const [first, second] = [createBrowserEngine(host.url), createBrowserEngine(host.url)];
  await new Promise(onText => ask(first, { onText }));
  const waiting = ask(second);
  first.stop();
  expect(await waiting).toMatchObject({ ending: 'done', text: 'Quick' });
});

it('ends a reply as an error when the host goes away, and then calls it unreachable', async () => {
  const { url, close } = await start(
    createScriptedEngine([{ text: 'slow'.repeat(700), tokenDelayMs: 1000 }]),
  );
  host = undefined;
  expect((await ask(createBrowserEngine(url), { onText: close })).ending).toBe('error');
  const reloaded = createBrowserEngine(url);
  await reloaded.isAvailable();
  expect(reloaded.getStatus()).toEqual({ phase: 'unavailable', reason: 'unreachable' });
});
