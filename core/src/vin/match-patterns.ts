import { VIN_REGEX } from './alphabet';
import { YEAR_CODE_INDEX } from './model-year';
import type { VinPattern } from './pattern-key';

const PLANT_INDEX = 10;
const KEYED_VIN_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, YEAR_CODE_INDEX, PLANT_INDEX];

/** Returns the index of the first VIN character that `key` rejects. Allocates nothing, for speed. */
function findMismatchIndex(vin: string, key: string): number | null {
  let start = 0;
  for (const vinIndex of KEYED_VIN_INDEXES) {
    const end = key[start] === '[' ? key.indexOf(']', start) : start;
    if (key[start] !== '*') {
      const offset = key.indexOf(vin.charAt(vinIndex), start);
      if (offset < 0 || offset > end) return vinIndex;
    }
    start = end + 1;
  }
  return null;
}

/**
 * Returns the candidates whose normalized key matches `vin`. If there is none, returns those that
 * differ only in the plant (position 11).
 */
export function matchVinPatterns<P extends { key: string }>(
  vin: string,
  candidates: readonly P[],
): P[] {
  if (!VIN_REGEX.test(vin)) return [];
  const exactMatches: P[] = [];
  const otherPlantMatches: P[] = [];
  for (const candidate of candidates) {
    const mismatchIndex = findMismatchIndex(vin, candidate.key);
    if (mismatchIndex === null) exactMatches.push(candidate);
    else if (mismatchIndex === PLANT_INDEX) otherPlantMatches.push(candidate);
  }
  return exactMatches.length > 0 ? exactMatches : otherPlantMatches;
}

/** Returns the distinct style ids of the patterns that `matchVinPatterns` selects. */
export function matchVinStyleIds(vin: string, candidates: readonly VinPattern[]): string[] {
  return [...new Set(matchVinPatterns(vin, candidates).flatMap(({ styleIds }) => styleIds))];
}
