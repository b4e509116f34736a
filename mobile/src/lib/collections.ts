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
