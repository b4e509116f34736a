import { getOrCreate, groupBy, listDistinct, memoize } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { isFallbackKey, type VinPattern } from '@laneworth/core/vin';

const COMPARED_FIELDS = ['series', 'bodyStyle', 'drive', 'engine'] as const;

function findClosestStyles(
  style: VehicleStyle,
  candidates: readonly VehicleStyle[],
): VehicleStyle[] {
  const scores = candidates.map(
    (candidate) => COMPARED_FIELDS.filter((field) => candidate[field] === style[field]).length,
  );
  const bestScore = Math.max(...scores);
  return candidates.filter((_, index) => scores[index] === bestScore);
}

/**
 * A style that no key selects points to a mistake in vPIC, and its VINs then select a similar style.
 * This offers it wherever the closest styles of its model are offered. `styles` are of one year.
 */
export function addUnreachedStyles(
  patterns: readonly VinPattern[],
  styles: readonly VehicleStyle[],
): VinPattern[] {
  const styleIdLists = listDistinct(
    patterns.filter(({ key }) => !isFallbackKey(key)).map(({ styleIds }) => styleIds),
  );
  const reachedIds = new Set(styleIdLists.flat());
  const additionsById = new Map<string, string[]>();

  for (const modelStyles of groupBy(styles, ({ make, model }) => `${make}/${model}`).values()) {
    const reachedStyles = modelStyles.filter(({ id }) => reachedIds.has(id));
    for (const style of modelStyles.filter(({ id }) => !reachedIds.has(id))) {
      for (const { id } of findClosestStyles(style, reachedStyles)) {
        getOrCreate(additionsById, id, (): string[] => []).push(style.id);
      }
    }
  }

  const extendList = memoize((styleIds: string[]) =>
    styleIds.some((id) => additionsById.has(id))
      ? listDistinct([...styleIds, ...styleIds.flatMap((id) => additionsById.get(id) ?? [])])
      : styleIds,
  );
  return patterns.map(({ key, styleIds }) => ({ key, styleIds: extendList(styleIds) }));
}
