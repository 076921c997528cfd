import manifest from '@assets/models/manifest.json';

export type ManifestEntry = {
  name: string;
  /** On huggingface.co. */
  repository: string;
  licence: string;
  /** A GGUF to use as it is, or safetensors to convert. */
  weights: string;
  /** Of the weights. Without it, the hash that the hub lists is the one checked. */
  sha256?: string;
  quantization: string;
};

/** In order of preference. */
export const MODELS: readonly ManifestEntry[] = manifest;

/** The smallest model: good for mechanics, not for answers. */
export const TEST_MODEL = 'SmolLM2-135M-Instruct';
