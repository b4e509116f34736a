import { getOrCreate } from '../collections';
import type { JsonPartKind } from './manifest';

export interface JsonPart<Row> {
  kind: JsonPartKind;
  rows: readonly Row[];
}

/** Collects the distinct items of a part, so that its rows can refer to them by index. */
interface Interner<Item> {
  items: Item[];
  getIndex: (item: Item) => number;
}

export function createInterner<Item>(): Interner<Item> {
  const items: Item[] = [];
  const indexes = new Map<string, number>();
  return {
    items,
    getIndex: (item) => getOrCreate(indexes, JSON.stringify(item), () => items.push(item) - 1),
  };
}
