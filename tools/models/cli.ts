import { runCommand } from '../command';
import { MODELS } from './manifest';
import { obtainModel } from './obtain';

const HELP = `Usage: npm run model [-- NAME]

Downloads a model into the cache, converts it if need be, and prints its path.
Without a name it takes the first of these that can be had:
${MODELS.map(model => `  ${model.name} (${model.quantization}, ${model.licence})`).join('\n')}`;

runCommand(HELP, {}, async ({ positionals }) => {
  console.log((await obtainModel(positionals[0])).path);
});
