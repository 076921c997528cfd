/** The names of the two files that a phone build bundles. */
export const MODEL_FILE = 'coach-model.gguf';
export const MODEL_RECORD_FILE = 'coach-model.json';

/** What a phone build says of the model that it bundles. */
export type ModelRecord = {
  name: string;
  source: string;
  licenceName: string;
  licenceText: string;
  bytes: number;
  /** MD5 is the one hash that the phone can take of a large file off the JavaScript thread. */
  md5: string;
  /** The estimate for weights, attention cache and working buffers together. */
  memoryBytes: number;
};

export type ModelLocation = { path: string; isBundleResource: boolean } | { problem: 'corrupt' | 'storage' };
