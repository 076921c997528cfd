/** Numbers the records 0, 1, 2… as they stand. */
export function renumbered<Key extends string, Item extends Record<Key, number>>(
  items: readonly Item[],
  key: Key,
): Item[] {
  return items.map((item, position) => (item[key] === position ? item : { ...item, [key]: position }));
}

/** Sorts the records by their own numbers, then renumbers them. */
export function inOrder<Key extends string, Item extends Record<Key, number>>(
  items: readonly Item[],
  key: Key,
): Item[] {
  return renumbered(
    [...items].sort((first, second) => first[key] - second[key]),
    key,
  );
}
