import { toByteArray } from 'base64-js';
import { layer, matrixOf, type StoredMatrix } from './matrix';

/** A sparse matrix with a row for each bucket of phrases and a column for each label, as tools/reader/fitPhrases.py writes it. */
export type StoredTable = {
  rowLengths: string;
  columns: string;
  weights: StoredMatrix;
  context: StoredMatrix;
};

/** A raw score for each label. */
export type PhraseTable = (buckets: readonly number[], context: Float32Array) => Float32Array;

export function phraseTableOf(stored: StoredTable): PhraseTable {
  const lengths = toByteArray(stored.rowLengths);
  const starts = new Uint32Array(lengths.length + 1);
  for (let row = 0; row < lengths.length; row++) starts[row + 1] = starts[row] + lengths[row];
  const columns = toByteArray(stored.columns);
  const [weights, byContext] = [matrixOf(stored.weights), matrixOf(stored.context)];

  return (buckets, context) => {
    const scores = layer(byContext, context);
    const factor = weights.scale / Math.sqrt(buckets.length);
    for (const bucket of buckets) {
      for (let at = starts[bucket]; at < starts[bucket + 1]; at++)
        scores[columns[at]] += factor * weights.values[at];
    }
    return scores;
  };
}
