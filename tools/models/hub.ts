import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

/** An entry of the hub's file listing. Large files have a SHA-256 under `lfs`, and the rest a git blob id. */
export type HubFile = { path: string; size: number; oid: string; lfs?: { oid: string } };

export type Repository = {
  files: HubFile[];
  /** Resumes an earlier attempt, checks size and hash, and only then gives the file its name. */
  download(file: HubFile, folder: string, onProgress?: (bytes: number) => void): Promise<string>;
};

/** The hub answered that it will not serve this repository, so asking again is of no use. */
export class HubRefusal extends Error {}

export const HUB = 'https://huggingface.co';

function hubAddress(): string {
  return (process.env.HF_ENDPOINT || HUB).replace(/\/+$/, '');
}

export async function hashFile(path: string, algorithm: string, prefix = ''): Promise<string> {
  const hash = createHash(algorithm).update(prefix);
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

async function get(url: string, headers?: Record<string, string>): Promise<Response> {
  const response = await fetch(url, { headers }).catch((error: Error) => {
    throw new Error(`${new URL(url).host} cannot be reached`, { cause: error });
  });
  if (response.ok) return response;
  const Failure = [401, 403, 404].includes(response.status) ? HubRefusal : Error;
  throw new Failure(`${url} answered ${response.status}`);
}

async function isIntact(path: string, file: HubFile): Promise<boolean> {
  if (statSync(path).size !== file.size) return false;
  return file.lfs
    ? (await hashFile(path, 'sha256')) === file.lfs.oid
    : (await hashFile(path, 'sha1', `blob ${file.size}\0`)) === file.oid;
}

async function fetchRest(url: string, part: string, have: number, onProgress?: (bytes: number) => void) {
  const response = await get(url, have ? { Range: `bytes=${have}-` } : undefined);
  const isResumed = response.status === 206;
  let bytes = isResumed ? have : 0;
  async function* counted(): AsyncGenerator<Uint8Array> {
    for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
      bytes += chunk.length;
      onProgress?.(bytes);
      yield chunk;
    }
  }
  await pipeline(counted, createWriteStream(part, { flags: isResumed ? 'a' : 'w' })).catch((error: Error) => {
    throw new Error(`the download broke off (${error.message}); run the command again to resume it`);
  });
}

export async function openRepository(id: string): Promise<Repository> {
  const listing = await get(`${hubAddress()}/api/models/${id}/tree/main`);
  return {
    files: await listing.json(),
    async download(file, folder, onProgress) {
      const path = join(folder, file.path);
      if (existsSync(path) && (await isIntact(path, file))) return path;

      const part = `${path}.part`;
      const have = statSync(part, { throwIfNoEntry: false })?.size ?? 0;
      if (have < file.size) {
        await fetchRest(`${hubAddress()}/${id}/resolve/main/${file.path}`, part, have, onProgress);
      }
      if (!(await isIntact(part, file))) {
        rmSync(part);
        throw new Error(`${file.path} arrived damaged and was deleted; run the command again`);
      }
      renameSync(part, path);
      return path;
    },
  };
}
