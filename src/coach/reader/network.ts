import type { Token } from './features';
import { addRow, layer, type Matrix, matrixOf, rectified, sigmoid, type StoredMatrix } from './matrix';
import { vectorOf } from './wordVectors';

type LayerName = 'clues' | 'word' | `${'forth' | 'back'}${'Take' | 'Keep'}` | 'gist' | 'labels' | 'roles';

/** As tools/reader/fitNetwork.py writes it. */
export type StoredNetwork = { clues: string[]; layers: Record<LayerName, StoredMatrix> };

/** Raw scores: one for each label of the message, and one for each role of each word. */
export type Scores = { labels: Float32Array; rolesAt: (word: number) => Float32Array };

export type Network = (tokens: readonly Token[], context: Float32Array) => Scores;

/** A gated recurrent unit: what is remembered after each word. */
function recur(take: Matrix, keep: Matrix, words: readonly Float32Array[]): Float32Array[] {
  const size = take.columns / 3;
  let memory = new Float32Array(size);
  return words.map(word => {
    const [taken, kept] = [layer(take, word), layer(keep, memory)];
    memory = memory.map((old, index) => {
      const reset = sigmoid(taken[index] + kept[index]);
      const update = sigmoid(taken[size + index] + kept[size + index]);
      return (
        update * old + (1 - update) * Math.tanh(taken[2 * size + index] + reset * kept[2 * size + index])
      );
    });
    return memory;
  });
}

const strongestOf = (rows: readonly Float32Array[]): Float32Array =>
  rows.reduce((top, row) => top.map((value, index) => Math.max(value, row[index])));

const meanOf = (rows: readonly Float32Array[]): Float32Array =>
  rows.reduce((sum, row) => sum.map((value, index) => value + row[index])).map(sum => sum / rows.length);

export function networkOf({ clues, layers: stored }: StoredNetwork): Network {
  const clueRows = new Map(clues.map((clue, row) => [clue, row]));
  const layers = Object.fromEntries(
    Object.entries(stored).map(([name, matrix]) => [name, matrixOf(matrix)]),
  ) as Record<LayerName, Matrix>;

  function wordOf(token: Token): Float32Array {
    const clued = new Float32Array(layers.clues.columns);
    for (const row of token.clues.flatMap(clue => clueRows.get(clue) ?? [])) addRow(clued, layers.clues, row);
    return rectified(layer(layers.word, vectorOf(token.word), clued));
  }

  return (tokens, context) => {
    const words = tokens.map(wordOf);
    const forth = recur(layers.forthTake, layers.forthKeep, words);
    const back = recur(layers.backTake, layers.backKeep, words.toReversed()).reverse();
    const parts = [forth, back, words];
    const strongest = parts.map(strongestOf);
    const gist = rectified(layer(layers.gist, ...strongest, ...parts.map(meanOf), context));
    return {
      labels: layer(layers.labels, gist, ...strongest),
      rolesAt: word => layer(layers.roles, forth[word], back[word], words[word]),
    };
  };
}
