import { parseArgs, type ParseArgsConfig } from 'node:util';

type Options = NonNullable<ParseArgsConfig['options']>;

type Arguments<Given extends Options> = ReturnType<
  typeof parseArgs<{ options: Given; allowPositionals: true }>
>;

/** Runs a command-line tool: `--help`, then `main`, with any failure as one message and exit status 1. */
export function runCommand<const Given extends Options>(
  help: string,
  options: Given,
  main: (args: Arguments<Given>) => Promise<void> | void,
): void {
  async function run(): Promise<void> {
    if (process.argv.includes('--help')) console.log(help);
    else await main(parseArgs({ options, allowPositionals: true }));
  }
  run().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
