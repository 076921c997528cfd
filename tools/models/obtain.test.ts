import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { obtainModel } from './obtain';

const WEIGHTS = Buffer.from('GGUF'.padEnd(200_000, 'weights'));
const LICENCE = 'Use it well.';
const hash = (algorithm, content) => createHash(algorithm).update(content).digest('hex');
const LISTING = [
  { path: 'weights.gguf', size: WEIGHTS.length, lfs: { oid: hash('sha256', WEIGHTS) } },
  { path: 'LICENSE', size: LICENCE.length, oid: hash('sha1', `blob ${LICENCE.length}\0${LICENCE}`) },
];

const entry = (name, more) => ({
  name,
  repository: `maker/${name}`,
  licence: 'Own',
  weights: 'weights.gguf',
  quantization: 'Q4_0',
  ...more,
});
const MODELS = [entry('Refused'), entry('Good'), entry('Small')];

let folder, hub, requests, sendWeights;

function sendRange(request, response) {
  const start = Number(request.headers.range?.match(/\d+/)[0] ?? 0);
  response.writeHead(start ? 206 : 200).end(WEIGHTS.subarray(start));
}

function breakOff(_request, response) {
  response.writeHead(200, { 'Content-Length': WEIGHTS.length }).write(WEIGHTS.subarray(0, 50_000));
  setTimeout(() => response.destroy(), 300);
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'chalkline-models-'));
  requests = [];
  sendWeights = sendRange;
  hub = createServer((request, response) => {
    requests.push(request);
    if (request.url.includes('Refused')) response.writeHead(403).end();
    else if (request.url.endsWith('/tree/main')) response.end(JSON.stringify(LISTING));
    else if (request.url.endsWith('/LICENSE')) response.end(LICENCE);
    else sendWeights(request, response);
  }).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  const HF_ENDPOINT = `http://127.0.0.1:${hub.address().port}`;
  jest.replaceProperty(process, 'env', { CHALKLINE_CACHE: folder, HF_ENDPOINT });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(process.stderr, 'write').mockImplementation(() => true);
});

afterEach(() => {
  jest.restoreAllMocks();
  hub.close().closeAllConnections();
  rmSync(folder, { recursive: true });
});

it('takes the first model that can be had, says why not the one before, and then needs no network', async () => {
  const model = await obtainModel(undefined, MODELS);
  expect(model).toMatchObject({ name: 'Good', licenceText: LICENCE, bytes: WEIGHTS.length });
  expect(readFileSync(model.path).equals(WEIGHTS)).toBe(true);
  expect(console.error).toHaveBeenCalledWith(expect.stringMatching(/^Refused cannot be had: .* 403/));
  requests = [];
  expect(await obtainModel(undefined, MODELS)).toEqual(model);
  expect(requests).toEqual([]);
});

it('names the hub as the source, not the mirror, whose address may end in a slash', async () => {
  process.env.HF_ENDPOINT += '/';
  expect((await obtainModel('Good', MODELS)).source).toBe('https://huggingface.co/maker/Good');
  expect(requests[0].url).toBe('/api/models/maker/Good/tree/main');
});

it('does not settle for a small model that the tests left in the cache', async () => {
  await obtainModel('small', MODELS);
  expect((await obtainModel(undefined, MODELS)).name).toBe('Good');
});

it('never falls back from a model that was named', async () => {
  await expect(obtainModel('Refused', MODELS)).rejects.toThrow(/403/);
});

it.each([
  ['resumes a download that broke off', sendRange],
  ['starts again where the server cannot resume', (_request, response) => response.end(WEIGHTS)],
])('%s', async (_name, secondAnswer) => {
  sendWeights = breakOff;
  await expect(obtainModel('Good', MODELS)).rejects.toThrow(/broke off/);
  sendWeights = secondAnswer;
  const model = await obtainModel('Good', MODELS);
  expect(requests.at(-1).headers.range).toMatch(/^bytes=[1-9]\d*-$/);
  expect(readFileSync(model.path).equals(WEIGHTS)).toBe(true);
});

it('throws away a download of the right size and the wrong hash', async () => {
  sendWeights = (_request, response) => response.end(Buffer.alloc(WEIGHTS.length));
  await expect(obtainModel('Good', MODELS)).rejects.toThrow(/damaged/);
  sendWeights = sendRange;
  expect((await obtainModel('Good', MODELS)).sha256).toBe(hash('sha256', WEIGHTS));
});

it('refuses weights that changed since the manifest pinned them', async () => {
  await expect(obtainModel('Good', [entry('Good', { sha256: 'f00d' })])).rejects.toThrow(
    /hash in the manifest/,
  );
});

it('fetches a cached file again if it was cut short', async () => {
  truncateSync((await obtainModel('Good', MODELS)).path, 10);
  expect(readFileSync((await obtainModel('Good', MODELS)).path).length).toBe(WEIGHTS.length);
});

it('names Python before it downloads weights that it could not convert', async () => {
  process.env.PYTHON = join(folder, 'no-python');
  LISTING.push({ path: 'model.safetensors', size: 1 });
  await expect(obtainModel('Raw', [entry('Raw', { weights: 'model.safetensors' })])).rejects.toThrow(
    /Python 3.10/,
  );
  expect(requests).toHaveLength(1);
});

it("takes a file of the user's own, with the licence beside it", async () => {
  const path = join(folder, 'My coach.gguf');
  writeFileSync(path, WEIGHTS);
  writeFileSync(join(folder, 'My coach.LICENSE'), LICENCE);
  expect(await obtainModel(path, MODELS)).toMatchObject({ name: 'My coach', path, licenceText: LICENCE });
  await expect(obtainModel('Goood', MODELS)).rejects.toThrow(
    'neither a GGUF file nor one of Refused, Good, Small',
  );
});

it('says what to do when the hub is out of reach', async () => {
  hub.close();
  await expect(obtainModel(undefined, MODELS)).rejects.toThrow(/--model/);
  expect(console.error).toHaveBeenCalledWith(expect.stringContaining('cannot be reached'));
});
