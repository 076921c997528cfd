/** Defers costly set-up, so that whatever needs no mesh runs without one. */
export function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}
