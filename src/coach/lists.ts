export function unique<Value>(values: Iterable<Value>): Value[] {
  return [...new Set(values)];
}

export function without<Value>(values: readonly Value[], unwanted: readonly NoInfer<Value>[]): Value[] {
  return values.filter(value => !unwanted.includes(value));
}

export function overlaps<Value>(first: readonly Value[], second: readonly Value[]): boolean {
  return first.some(value => second.includes(value));
}

/** Highest score first; equal scores keep their order. */
export function bestFirst<Value>(values: readonly Value[], score: (value: Value) => number): Value[] {
  return values
    .map(value => ({ value, score: score(value) }))
    .sort((a, b) => b.score - a.score)
    .map(({ value }) => value);
}

/** The first of each list, then the second of each, and so on. */
export function interleave<Value>(lists: readonly (readonly Value[])[]): Value[] {
  const longest = Math.max(0, ...lists.map(list => list.length));
  return Array.from({ length: longest }, (_, index) =>
    lists.flatMap(list => list.slice(index, index + 1)),
  ).flat();
}

export function take<Value>(
  values: Iterable<Value>,
  keepGoing: (value: Value, taken: number) => boolean,
): Value[] {
  const taken: Value[] = [];
  for (const value of values) {
    if (!keepGoing(value, taken.length)) break;
    taken.push(value);
  }
  return taken;
}

/** Builds an index on first use, so that start-up does not pay for it. */
export function lazy<Value>(build: () => Value): () => Value {
  let built: Value | undefined;
  return () => (built ??= build());
}

export function inGroupsOf<Value>(size: number, values: readonly Value[]): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}
