import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expo, ROOT } from '../project';

export const WEB_FOLDER = join(ROOT, 'dist');

const SOURCE_FOLDERS = ['src', 'assets'];
const SOURCE_FILES = ['index.ts', 'global.css', 'app.json', 'metro.config.js', 'package-lock.json'];
// The build itself rewrites a declaration file.
const NOT_BUNDLED = /\.(d|test)\.tsx?$/;

function fingerprintSources(): string {
  const nested = SOURCE_FOLDERS.flatMap(folder =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map(path => join(folder, path)),
  );
  const hash = createHash('sha256');
  for (const path of [...SOURCE_FILES, ...nested].filter(path => !NOT_BUNDLED.test(path)).sort()) {
    const file = statSync(join(ROOT, path));
    if (file.isFile()) hash.update(`${path} ${file.size} ${file.mtimeMs}\n`);
  }
  return hash.digest('hex');
}

/** Exports the web app, unless the folder holds an export of the same sources. */
export function buildWeb(folder = WEB_FOLDER): void {
  const stamp = resolve(ROOT, folder, '.sources');
  const fingerprint = fingerprintSources();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  console.log('Building the web app');
  // On stdout the export lists every demo file.
  expo(['export', '--platform', 'web', '--output-dir', folder], { stdio: ['ignore', 'ignore', 'inherit'] });
  writeFileSync(stamp, fingerprint);
}
