import type { GuideEntry } from '@laneworth/core/valuation';
import type { VehicleStyle } from '@laneworth/core/vehicles';

/** Each field outweighs all later ones together. */
const FIELD_WEIGHTS = [
  ['series', 800],
  ['bodyStyle', 400],
  ['drive', 200],
  ['engine', 100],
] as const;
const ENGINE_WORD_WEIGHT = 10;

function getSimilarity(first: VehicleStyle, second: VehicleStyle): number {
  const secondEngineWords = second.engine.split(' ');
  const sharedEngineWords = first.engine
    .split(' ')
    .filter((word) => secondEngineWords.includes(word));
  const fieldScore = FIELD_WEIGHTS.reduce(
    (sum, [field, weight]) => sum + (first[field] === second[field] ? weight : 0),
    0,
  );
  return (
    fieldScore +
    sharedEngineWords.length * ENGINE_WORD_WEIGHT -
    Math.abs(first.seriesRank - second.seriesRank)
  );
}

/** The counterpart of `style` among another model year's `candidates`. */
export function findClosestEntry(
  candidates: readonly GuideEntry[],
  style: VehicleStyle,
): GuideEntry | undefined {
  return candidates
    .map((entry) => ({ entry, similarity: getSimilarity(entry.style, style) }))
    .sort((first, second) => second.similarity - first.similarity)[0]?.entry;
}
