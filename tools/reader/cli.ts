import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Reader, readerOf } from '@/coach/reader/gist';
import { runCommand } from '../command';
import { cacheFolder } from '../models/obtain';
import { ROOT } from '../project';
import { pythonWith } from '../python';
import { trainingData } from './encode';
import { type Example, exampleLines, parseExample } from './examples';
import { withJoined } from './joined';
import { patternExamples } from './patterns';
import { scoresOf } from './score';
import { wordsToEmbed } from './vocabulary';

const HELP = `Builds the coach's trained reader from tools/reader/examples. Needs Python 3.11.

  npm run reader -- train      Fits assets/reader to all examples.
  npm run reader -- score      Fits a scratch copy to nine in ten, and scores it on the rest.
  npm run reader -- vectors    Rebuilds the word vectors. Train afterwards.`;

const PACKAGES = [
  'jax==0.10.2',
  'optax==0.2.9',
  'scikit-learn==1.9.1',
  'onnxruntime==1.32.0',
  'tokenizers==0.22.1',
  'huggingface_hub==0.36.0',
];
const ASSETS = join(ROOT, 'assets/reader');
const VECTORS = join(ASSETS, 'wordVectors.json');
const HELD_OUT_ONE_IN = 10;

runCommand(HELP, {}, ({ positionals: [command] }) => {
  if (!['train', 'score', 'vectors'].includes(command)) throw new Error(HELP);
  const scratch = join(cacheFolder(), 'reader');
  mkdirSync(scratch, { recursive: true });
  const python = pythonWith(PACKAGES, join(scratch, 'python'), '3.11');
  const input = join(scratch, `${command}.json`);
  const runScript = (script: string, ...files: string[]): void =>
    python([join(__dirname, script), input, ...files], `${script} failed.`);

  function fit(examples: readonly Example[], folder: string): Reader {
    const [table, network] = ['phrases.json', 'network.json'].map(file => join(folder, file));
    writeFileSync(input, JSON.stringify(trainingData([...withJoined(examples), ...patternExamples()])));
    runScript('fitNetwork.py', VECTORS, network);
    runScript('fitPhrases.py', table);
    return readerOf({
      table: JSON.parse(readFileSync(table, 'utf8')),
      network: JSON.parse(readFileSync(network, 'utf8')),
    });
  }

  const examples = exampleLines().map(parseExample);
  if (command === 'vectors') {
    writeFileSync(input, JSON.stringify(wordsToEmbed(examples)));
    runScript('wordVectors.py', VECTORS);
  } else if (command === 'train') {
    fit(examples, ASSETS);
  } else {
    const reader = fit(
      examples.filter((_, index) => index % HELD_OUT_ONE_IN !== 0),
      scratch,
    );
    console.log(
      scoresOf(
        reader,
        examples.filter((_, index) => index % HELD_OUT_ONE_IN === 0),
      ).join('\n'),
    );
  }
});
