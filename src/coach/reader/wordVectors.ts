import table from '@assets/reader/wordVectors.json';
import { singular } from '@/catalog/nameTokens';
import { lazy } from '../lists';
import { addRow, matrixOf } from './matrix';

const { columns } = table.vectors;
const ROW_LENGTH_IN_BASE64 = (4 * columns) / 3;

const rows = lazy(() => new Map(table.words.split(' ').map((word, row) => [word, row])));

export function vectorRowOf(word: string): number | undefined {
  return rows().get(word) ?? rows().get(singular(word));
}

/** Words of like meaning have like vectors; an unknown word has zeros. Only its own row is decoded. */
export function vectorOf(word: string): Float32Array {
  const vector = new Float32Array(columns);
  const row = vectorRowOf(word);
  if (row === undefined) return vector;
  const bytes = table.vectors.bytes.slice(row * ROW_LENGTH_IN_BASE64, (row + 1) * ROW_LENGTH_IN_BASE64);
  addRow(vector, matrixOf({ ...table.vectors, bytes }), 0);
  return vector;
}
