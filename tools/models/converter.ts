import { join } from 'node:path';
import { pythonWith } from '../python';

/** llama.cpp's Python package. It brings NumPy and needs Python 3.10. */
const GGUF_PACKAGE = 'gguf==0.19.0';

/** What convert.py reads beside the weights. */
export const CHECKPOINT_FILES = ['config.json', 'tokenizer.json', 'tokenizer_config.json'];

type Converter = (folder: string, output: string, quantization: string, name: string) => void;

export function installConverter(cacheFolder: string): Converter {
  const python = pythonWith([GGUF_PACKAGE], join(cacheFolder, 'converter'), '3.10');
  return (...args) => python([join(__dirname, 'convert.py'), ...args], 'the conversion to GGUF failed');
}
