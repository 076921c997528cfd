import { toByteArray } from 'base64-js';

/** Rows of signed bytes, in base64. Each is multiplied by `scale`. */
export type StoredMatrix = { columns: number; scale: number; bytes: string };

export type Matrix = { columns: number; scale: number; values: Int8Array };

const BIAS = Float32Array.of(1);

export function matrixOf({ columns, scale, bytes }: StoredMatrix): Matrix {
  return { columns, scale, values: new Int8Array(toByteArray(bytes).buffer) };
}

export function addRow(sum: Float32Array, { columns, scale, values }: Matrix, row: number): void {
  const first = row * columns;
  for (let column = 0; column < columns; column++) sum[column] += scale * values[first + column];
}

/** The input times the matrix, whose last row is the bias. Zeros cost nothing. */
export function layer(matrix: Matrix, ...inputs: readonly Float32Array[]): Float32Array {
  const { columns, scale, values } = matrix;
  const [starts, factors]: number[][] = [[], []];
  let row = 0;
  for (const input of [...inputs, BIAS]) {
    for (let index = 0; index < input.length; index++, row++) {
      if (input[index] === 0) continue;
      starts.push(row * columns);
      factors.push(input[index] * scale);
    }
  }
  const sum = new Float32Array(columns);
  // Four rows a pass: without a JIT, as on Hermes, the loop and the store cost more than the arithmetic.
  for (let next = 0; next < starts.length; next += 4) {
    const [first, second = 0, third = 0, fourth = 0] = starts.slice(next, next + 4);
    const [a, b = 0, c = 0, d = 0] = factors.slice(next, next + 4);
    for (let column = 0; column < columns; column++)
      sum[column] +=
        a * values[first + column] +
        b * values[second + column] +
        c * values[third + column] +
        d * values[fourth + column];
  }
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
