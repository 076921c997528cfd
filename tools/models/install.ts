import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import licences from '@assets/models/licences.json';
import type { ModelCard } from '@/engines/status';
import { CHECKPOINT_FILES, installConverter } from './converter';
import { hashFile, HUB, type HubFile, openRepository, type Repository } from './hub';
import type { ManifestEntry } from './manifest';

export type Model = ModelCard & { path: string; bytes: number; sha256?: string };

const STANDARD_LICENCES: Partial<Record<string, string>> = licences;

export function modelFolder(cacheFolder: string, entry: ManifestEntry): string {
  return join(cacheFolder, 'models', `${entry.name}-${entry.quantization}`);
}

/** The record is written last, so an interrupted set-up leaves none. */
export function findInstalled(cacheFolder: string, entry: ManifestEntry): Model | undefined {
  const folder = modelFolder(cacheFolder, entry);
  const record = join(folder, 'model.json');
  if (!existsSync(record)) return undefined;
  const model: Model = { ...JSON.parse(readFileSync(record, 'utf8')), path: join(folder, 'model.gguf') };
  return statSync(model.path, { throwIfNoEntry: false })?.size === model.bytes ? model : undefined;
}

function progressPrinter(name: string, total: number): (bytes: number) => void {
  const [step, lineEnd] = process.stderr.isTTY ? [1, '\r'] : [25, '\n'];
  let shown = -1;
  return bytes => {
    const percent = Math.floor((100 * bytes) / total / step) * step;
    if (percent === shown) return;
    shown = percent;
    const line = `Downloading ${name}: ${percent}% of ${Math.round(total / 1e6)} MB`;
    process.stderr.write(line + (percent === 100 ? '\n' : lineEnd));
  };
}

function requireFile(repository: Repository, path: string): HubFile {
  const file = repository.files.find(candidate => candidate.path === path);
  if (!file) throw new Error(`its repository has no ${path}`);
  return file;
}

/** The publisher's own licence file where there is one, else the standard text that its card names. */
async function readLicence(repository: Repository, entry: ManifestEntry, folder: string): Promise<string> {
  const file = repository.files.find(({ path }) => /^licen[sc]e(\.\w+)?$/i.test(path));
  return file
    ? readFileSync(await repository.download(file, folder), 'utf8')
    : (STANDARD_LICENCES[entry.licence] ?? '');
}

export async function install(cacheFolder: string, entry: ManifestEntry): Promise<Model> {
  const folder = modelFolder(cacheFolder, entry);
  const downloads = join(folder, 'downloads');
  mkdirSync(downloads, { recursive: true });

  const repository = await openRepository(entry.repository);
  const weights = requireFile(repository, entry.weights);
  if (entry.sha256 && entry.sha256 !== weights.lfs?.oid) {
    throw new Error(`the published ${entry.weights} no longer has the hash in the manifest`);
  }
  // Before the download, so that a missing Python costs no gigabytes.
  const convert = entry.weights.endsWith('.gguf') ? undefined : installConverter(cacheFolder);
  const licenceText = await readLicence(repository, entry, downloads);
  let gguf = await repository.download(weights, downloads, progressPrinter(entry.name, weights.size));

  if (convert) {
    for (const name of CHECKPOINT_FILES) await repository.download(requireFile(repository, name), downloads);
    console.error(`Converting ${entry.name} to ${entry.quantization}`);
    gguf = join(downloads, 'converted.gguf');
    convert(downloads, gguf, entry.quantization, entry.name);
  }

  const record: Omit<Model, 'path'> = {
    name: entry.name,
    // Settings shows this, so it is never the builder's mirror.
    source: `${HUB}/${entry.repository}`,
    licenceName: entry.licence,
    licenceText,
    bytes: statSync(gguf).size,
    sha256: await hashFile(gguf, 'sha256'),
  };
  const path = join(folder, 'model.gguf');
  writeFileSync(join(downloads, 'model.json'), JSON.stringify(record));
  renameSync(gguf, path);
  renameSync(join(downloads, 'model.json'), join(folder, 'model.json'));
  rmSync(downloads, { recursive: true });
  return { ...record, path };
}
