import { runCommand } from '../command';
import { buildWeb } from './webBuild';

const HELP = `Usage: npm run build:web [-- --out FOLDER]

Exports the web app to dist/, or to another folder of the project, if its sources have changed.`;

runCommand(HELP, { out: { type: 'string' } }, ({ values }) => buildWeb(values.out));
