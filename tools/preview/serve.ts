import type { Engine } from '@/engines/createEngine';
import { createNodeEngine } from '@/engines/node';
import { runCommand } from '../command';
import { obtainModel } from '../models/obtain';
import { startHost } from './host';
import { buildWeb, WEB_FOLDER } from './webBuild';

const DEFAULT_PORT = '8088';
const HIGHEST_PORT = 65535;

const HELP = `Usage: npm start [-- OPTIONS]

Gets the model, builds the web app and serves both on 127.0.0.1.

  --port NUMBER         default PORT, else ${DEFAULT_PORT}; the browser keeps separate data for each port
  --model NAME_OR_PATH  a model of the manifest (npm run model -- --help), a GGUF file, or "none"
  --dir FOLDER          serve this export as it is, without building`;

async function openEngine(nameOrPath: string | undefined): Promise<Engine | undefined> {
  if (nameOrPath === 'none') return undefined;
  try {
    const { path, name, source, licenceName, licenceText } = await obtainModel(nameOrPath);
    console.log(`Coach model: ${name}`);
    const describeModel: Engine['describeModel'] = async () => ({ name, source, licenceName, licenceText });
    return { ...createNodeEngine({ modelPath: path }), describeModel };
  } catch (error) {
    console.error(`${(error as Error).message}\nThe app will open without its coach.`);
    return undefined;
  }
}

const OPTIONS = {
  port: { type: 'string', default: process.env.PORT || DEFAULT_PORT },
  model: { type: 'string', default: process.env.CHALKLINE_MODEL },
  dir: { type: 'string' },
} as const;

runCommand(HELP, OPTIONS, async ({ values, positionals }) => {
  if (positionals.length > 0) throw new Error(`"${positionals[0]}" is not an option.\n\n${HELP}`);
  if (!/^\d+$/.test(values.port) || Number(values.port) > HIGHEST_PORT)
    throw new Error(`--port needs a number up to ${HIGHEST_PORT}, not "${values.port}".`);
  const engine = await openEngine(values.model);
  if (!values.dir) buildWeb();
  const { url } = await startHost({ port: Number(values.port), folder: values.dir ?? WEB_FOLDER, engine });
  console.log(`\nChalkline is at ${url}\nPress Ctrl+C to stop.`);
});
