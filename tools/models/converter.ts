import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { run } from '../project';

/** llama.cpp's Python package. It brings NumPy and needs Python 3.10. */
const GGUF_PACKAGE = 'gguf==0.19.0';

/** What convert.py reads beside the weights. */
export const CHECKPOINT_FILES = ['config.json', 'tokenizer.json', 'tokenizer_config.json'];

export type Converter = (folder: string, output: string, quantization: string, name: string) => void;

function runPython(python: string, args: string[], failure: string): void {
  // Callers keep stdout for their own results.
  run(python, args, failure, { stdio: ['ignore', 2, 2] });
}

/** Installs the converter into a Python environment of its own, once. */
export function installConverter(cacheFolder: string): Converter {
  const isWindows = process.platform === 'win32';
  const environment = join(cacheFolder, 'converter');
  const python = join(environment, isWindows ? 'Scripts/python.exe' : 'bin/python');
  const installed = join(environment, GGUF_PACKAGE);

  if (!existsSync(installed) || !existsSync(python)) {
    console.error(`Installing the converter (${GGUF_PACKAGE})`);
    runPython(
      process.env.PYTHON ?? (isWindows ? 'python' : 'python3'),
      ['-m', 'venv', '--clear', environment],
      'converting it needs Python 3.10 or later with its venv module, on PATH or named by PYTHON',
    );
    runPython(
      python,
      ['-m', 'pip', 'install', '--quiet', GGUF_PACKAGE],
      `pip could not install ${GGUF_PACKAGE}, which needs Python 3.10 or later`,
    );
    writeFileSync(installed, '');
  }
  return (...args) =>
    runPython(python, [join(__dirname, 'convert.py'), ...args], 'the conversion to GGUF failed');
}
