import type { GuideEntry } from '@laneworth/core/valuation';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { UseQueryResult } from '@tanstack/react-query';
import { findClosestEntry } from '../lib/lookup/closest-style';
import { useGuideQuery } from './use-guide';

interface Alternatives {
  /** Every style of the same model year. */
  sameYear: GuideEntry[];
  /** The closest style of the year before and of the year after, where the model was sold. */
  adjacentYears: GuideEntry[];
}

export function useAlternatives(style: VehicleStyle): UseQueryResult<Alternatives> {
  return useGuideQuery(['alternatives', style.id], async (guide) => {
    const listEntries = (year: number): Promise<GuideEntry[]> =>
      guide.listEntries(year, style.make, style.model);
    const adjacent = await Promise.all([listEntries(style.year - 1), listEntries(style.year + 1)]);
    return {
      sameYear: await listEntries(style.year),
      adjacentYears: adjacent.flatMap((entries) => findClosestEntry(entries, style) ?? []),
    };
  });
}
