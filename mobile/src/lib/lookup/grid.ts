import { chunkItems } from '@laneworth/core/collections';

export interface GridSection<Value> {
  title: string;
  caption?: string;
  values: readonly Value[];
}

export interface GridRow<Value> {
  key: string;
  /** Set on the first row of each section. */
  section?: GridSection<Value>;
  values: readonly Value[];
}

export function listGridRows<Value>(
  sections: readonly GridSection<Value>[],
  columnCount: number,
): GridRow<Value>[] {
  return sections.flatMap((section) =>
    chunkItems(section.values, columnCount).map((values, rowIndex) => ({
      key: `${section.title}:${rowIndex}`,
      section: rowIndex === 0 ? section : undefined,
      values,
    })),
  );
}
