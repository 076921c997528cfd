import { toByteArray } from 'base64-js';

/** Rows of signed bytes, in base64. Each is multiplied by `scale`. */
export type StoredMatrix = { columns: number; scale: number; bytes: string };

export type Matrix = { columns: number; scale: number; values: Int8Array };

export function matrixOf({ columns, scale, bytes }: StoredMatrix): Matrix {
  return { columns, scale, values: new Int8Array(toByteArray(bytes).buffer) };
}

/** Adds `amount` times one row to `sum`. */
export function addRow(sum: Float32Array, { columns, scale, values }: Matrix, row: number, amount = 1): void {
  const [first, factor] = [row * columns, amount * scale];
  for (let column = 0; column < columns; column++) sum[column] += factor * values[first + column];
}

/** The input times the matrix, whose last row is the bias. Zeros cost nothing. */
export function layer(matrix: Matrix, ...inputs: readonly Float32Array[]): Float32Array {
  const sum = new Float32Array(matrix.columns);
  let row = 0;
  for (const input of inputs) {
    for (let index = 0; index < input.length; index++, row++) {
      if (input[index] !== 0) addRow(sum, matrix, row, input[index]);
    }
  }
  addRow(sum, matrix, row);
  return sum;
}

export const rectified = (values: Float32Array): Float32Array => values.map(value => Math.max(0, value));

export const sigmoid = (value: number): number => 1 / (1 + Math.exp(-value));

export function softmax(values: Float32Array): Float32Array {
  const top = Math.max(...values);
  const raised = values.map(value => Math.exp(value - top));
  const total = raised.reduce((sum, value) => sum + value, 0);
  return raised.map(value => value / total);
}
