import { groupBy } from '@laneworth/core/collections';
import { formatPatternPositions } from '@laneworth/core/vin';
import { mergePositions, parsePositions, POSITION_COUNT } from './positions';

type Row<Fields extends string[]> = [key: string, ...fields: Fields];

function mergeAtIndex<Fields extends string[]>(
  rows: readonly Row<Fields>[],
  index: number,
): Row<Fields>[] {
  const groups = groupBy(rows, ([key, ...fields]) =>
    [parsePositions(key).toSpliced(index, 1), fields].join(),
  );
  return Array.from(groups.values(), (group): Row<Fields> => {
    const [, ...fields] = group[0];
    return [
      formatPatternPositions(mergePositions(group.map(([key]) => parsePositions(key)))),
      ...fields,
    ];
  });
}

/** Merges rows that say the same and whose keys differ in one position, and sorts the result. */
export function mergeRows<Fields extends string[]>(rows: Row<Fields>[]): Row<Fields>[] {
  let merged = rows;
  for (let index = POSITION_COUNT - 1; index >= 0; index--) merged = mergeAtIndex(merged, index);
  return merged.sort();
}
