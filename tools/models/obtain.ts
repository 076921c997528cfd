import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { HubRefusal } from './hub';
import { findInstalled, install, type Model, modelFolder } from './install';
import { type ManifestEntry, MODELS } from './manifest';

export function cacheFolder(): string {
  const { CHALKLINE_CACHE, XDG_CACHE_HOME } = process.env;
  return resolve(CHALKLINE_CACHE || join(XDG_CACHE_HOME || join(homedir(), '.cache'), 'chalkline'));
}

function refusalNote(entry: ManifestEntry): string {
  return join(modelFolder(cacheFolder(), entry), 'refused');
}

/** A file of the user's own. Its licence is the text file of the same name beside it, if any. */
function ownModel(given: string, models: readonly ManifestEntry[]): Model {
  // npm runs scripts in the project's root, and INIT_CWD is where the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', given);
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) {
    const names = models.map(entry => entry.name).join(', ');
    throw new Error(`"${given}" is neither a GGUF file nor one of ${names}.`);
  }
  const stem = path.replace(/\.gguf$/i, '');
  const licence = `${stem}.LICENSE`;
  return {
    name: basename(stem),
    source: basename(path),
    licenceName: basename(licence),
    licenceText: existsSync(licence) ? readFileSync(licence, 'utf8') : '',
    path,
    bytes: file.size,
  };
}

async function obtainEntry(entry: ManifestEntry): Promise<Model> {
  try {
    return findInstalled(cacheFolder(), entry) ?? (await install(cacheFolder(), entry));
  } catch (error) {
    const message = `${entry.name} cannot be had: ${(error as Error).message}.`;
    if (error instanceof HubRefusal) writeFileSync(refusalNote(entry), message);
    throw new Error(message, { cause: error });
  }
}

/**
 * Gives the named model or GGUF path, downloading and converting it if need be. With no name it gives the
 * first of the manifest that can be had. Progress goes to stderr.
 */
export async function obtainModel(
  nameOrPath = process.env.CHALKLINE_MODEL,
  models: readonly ManifestEntry[] = MODELS,
): Promise<Model> {
  if (nameOrPath) {
    const entry = models.find(({ name }) => name.toLowerCase() === nameOrPath.toLowerCase());
    return entry ? obtainEntry(entry) : ownModel(nameOrPath, models);
  }

  const hasFallback = (from: number): boolean =>
    models.slice(from).some(entry => findInstalled(cacheFolder(), entry));
  for (const [position, entry] of models.entries()) {
    // A model that the hub once refused is asked for again only by name, so a second start needs no network.
    const wasRefused = existsSync(refusalNote(entry)) && !findInstalled(cacheFolder(), entry);
    if (wasRefused && hasFallback(position)) continue;
    try {
      return await obtainEntry(entry);
    } catch (error) {
      console.error((error as Error).message);
    }
  }
  throw new Error('No model could be had. Name a GGUF file of your own with --model or CHALKLINE_MODEL.');
}
