export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`Index ${index} is outside an array of length ${elements.length}`);
  }
  return element;
}

export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: (key: Key) => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = create(key);
    map.set(key, value);
  }
  return value;
}

/** `Map.groupBy`, which neither Node 20 nor Hermes has. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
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

export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => getOrCreate(values, key, compute);
}

export function computeOnce<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/** The distinct keys, commonest first. Ties keep the order of first occurrence. */
export function rankByFrequency<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Key[] {
  return [...groupBy(items, getKey)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([key]) => key);
}

export function listDistinct<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

/** Orders names without regard to case, and numbers by value: "90" precedes "100". */
export const compareNames = new Intl.Collator('en-US', { numeric: true }).compare;

export function chunkItems<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
