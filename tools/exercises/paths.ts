import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const FAMILIES_FOLDER = join(__dirname, 'families');
export const ASSETS_FOLDER = join(__dirname, '..', '..', 'assets');
export const DEMOS_FOLDER = join(ASSETS_FOLDER, 'demos');

/** A reader, such as a running bundler, never sees half a file. */
export function writeAtomically(path: string, content: string | Buffer): void {
  const draft = `${path}.${process.pid}.tmp`;
  writeFileSync(draft, content);
  renameSync(draft, path);
}
