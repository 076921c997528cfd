// Installs the packages that are missing. It is plain JavaScript because it runs before there are any.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const readJson = path => JSON.parse(readFileSync(new URL(path, root), 'utf8'));

function fail(message) {
  console.error(message);
  process.exit(1);
}

const oldestNode = readJson('package.json').engines.node.replace('>=', '');
if (process.versions.node.localeCompare(oldestNode, 'en', { numeric: true }) < 0) {
  fail(`Chalkline needs Node ${oldestNode} or later, and this is ${process.versions.node}.`);
}

// npm writes this record last, so an interrupted install has none.
const INSTALLED = 'node_modules/.package-lock.json';
const installed = existsSync(new URL(INSTALLED, root)) ? readJson(INSTALLED).packages : undefined;
const isComplete = Object.entries(readJson('package-lock.json').packages).every(
  ([path, { version, optional, devOptional }]) =>
    path === '' || optional || devOptional || installed?.[path]?.version === version,
);

if (!isComplete) {
  console.log('Installing packages');
  const command = `npm ${installed ? 'install --no-save' : 'ci'} --include=dev --loglevel=error`;
  if (spawnSync(command, { cwd: root, shell: true, stdio: 'inherit' }).status !== 0)
    fail(`"${command}" failed.`);
}
