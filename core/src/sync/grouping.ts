/** `Map.groupBy`, which neither Node 20 nor Hermes has. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The distinct keys, commonest first. Ties keep the order of first occurrence. */
export function rankByFrequency<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Key[] {
  return [...groupItems(items, getKey)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([key]) => key);
}
