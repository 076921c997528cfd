import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './project';

export type Python = (args: string[], failure: string) => void;

function pythonAt(program: string): Python {
  // Callers keep stdout for their own results, and the project's folders free of caches.
  const env = { ...process.env, PYTHONDONTWRITEBYTECODE: '1' };
  return (args, failure) => run(program, args, failure, { stdio: ['ignore', 2, 2], env });
}

/** A Python environment of its own in `folder`, with these packages installed once. */
export function pythonWith(packages: readonly string[], folder: string, version: string): Python {
  const isWindows = process.platform === 'win32';
  const program = join(folder, isWindows ? 'Scripts/python.exe' : 'bin/python');
  const installed = join(folder, packages.join());

  if (!existsSync(installed) || !existsSync(program)) {
    console.error(`Installing ${packages.join(', ')}`);
    pythonAt(process.env.PYTHON || (isWindows ? 'python' : 'python3'))(
      ['-m', 'venv', '--clear', folder],
      `this needs Python ${version} or later with its venv module, on PATH or named by PYTHON`,
    );
    pythonAt(program)(
      ['-m', 'pip', 'install', '--quiet', ...packages],
      `pip could not install ${packages.join(', ')}, which needs Python ${version} or later`,
    );
    writeFileSync(installed, '');
  }
  return pythonAt(program);
}
