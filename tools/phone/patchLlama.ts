import { run } from '../project';

/** Install scripts are off in this project, so the patch is a step of its own. Applying it twice is safe. */
export function patchLlama(): void {
  run(
    process.execPath,
    [require.resolve('patch-package/index.js'), '--error-on-fail'],
    'llama.rn could not be patched. If it holds an earlier patch, run "npm ci" and try again.',
  );
}
