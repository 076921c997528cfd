import { runCommand } from './command';
import { TEST_MODEL } from './models/manifest';
import { obtainModel } from './models/obtain';
import { installChromium } from './preview/installChromium';
import { buildWeb } from './preview/webBuild';
import { run } from './project';

function shell(command: string): void {
  run(command, [], `"${command}" failed.`, { shell: true });
}

const nodeTest = (name: string): void =>
  shell(`tsx --test --test-reporter spec tools/testing/${name}.check.ts`);

const STEPS: Record<string, () => unknown> = {
  format: () => shell('prettier --check .'),
  lint: () => shell('eslint .'),
  types: () => shell('tsc --noEmit'),
  // On two cores Jest's default is a single worker.
  jest: () => shell('jest --maxWorkers=2'),
  model: () => obtainModel(TEST_MODEL),
  engines: () => nodeTest('engines'),
  native: () => nodeTest('native'),
  bundles: () => nodeTest('bundles'),
  browser() {
    installChromium();
    buildWeb();
    shell('npm run -s e2e');
  },
  coach: () => shell('npm run -s eval -- --quick'),
};

const NAMES = Object.keys(STEPS);

const HELP = `Usage: npm test [-- STEP...]

Installs what is missing and runs every step, or those named: ${NAMES.join(', ')}.`;

async function passes(name: string): Promise<boolean> {
  try {
    await STEPS[name]();
    return true;
  } catch (error) {
    console.error((error as Error).message);
    return false;
  }
}

runCommand(HELP, {}, async ({ positionals }) => {
  if (positionals.some(name => !NAMES.includes(name))) throw new Error(HELP);
  // The test model is small, and shares the cores with browsers.
  process.env.CHALKLINE_THREADS ??= '1';
  const summary: string[] = [];
  for (const name of positionals.length > 0 ? positionals : NAMES) {
    console.log(`\n=== ${name}`);
    const start = Date.now();
    const isPassed = await passes(name);
    summary.push(`${isPassed ? 'passed' : 'FAILED'}  ${name} (${Math.round((Date.now() - start) / 1000)} s)`);
    if (!isPassed) process.exitCode = 1;
  }
  console.log(['\n=== summary', ...summary].join('\n'));
});
