import { listDistinct } from '@laneworth/core/collections';
import { matchNames, tokenizeQuery } from './name-matching';

/** Keeps the items in which every word of `query` matches one of the item's names. */
export function filterByText<Item>(
  items: readonly Item[],
  query: string,
  getNames: (item: Item) => readonly string[],
): readonly Item[] {
  let remaining = items;
  for (const token of tokenizeQuery(query)) {
    const matches = matchNames(listDistinct(items.flatMap(getNames)), token);
    remaining = remaining.filter((item) => getNames(item).some((name) => matches.has(name)));
  }
  return remaining;
}
