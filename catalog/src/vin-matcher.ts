import { getOrCreate, memoize } from '@laneworth/core/collections';
import {
  getPatternIndexKeys,
  getVinIndexKey,
  matchVinStyleIds,
  YEAR_CODE_INDEX,
  type VinPattern,
} from '@laneworth/core/vin';
import { createCatalogReader, type CatalogReader } from './load-catalog';

export type VinMatcher = (vin: string) => string[];

function indexPatterns(patterns: readonly VinPattern[]): Map<string, VinPattern[]> {
  const patternsByIndexKey = new Map<string, VinPattern[]>();
  for (const pattern of patterns) {
    for (const indexKey of getPatternIndexKeys(pattern.key)) {
      getOrCreate(patternsByIndexKey, indexKey, (): VinPattern[] => []).push(pattern);
    }
  }
  return patternsByIndexKey;
}

/** Returns a function from a VIN to its style ids. It indexes patterns as a device does. */
export function createVinMatcher(reader: CatalogReader = createCatalogReader()): VinMatcher {
  const getIndex = memoize((yearCode: string) => indexPatterns(reader.readVinPatterns(yearCode)));
  return (vin) =>
    matchVinStyleIds(vin, getIndex(vin.charAt(YEAR_CODE_INDEX)).get(getVinIndexKey(vin)) ?? []);
}
