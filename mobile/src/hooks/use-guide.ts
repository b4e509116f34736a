import type { GuideEntry } from '@laneworth/core/valuation';
import type { Nameplate } from '@laneworth/core/vehicles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DailyFigures, GuideReader, ModelSummary } from '../services/guide/guide-types';
import { GUIDE_QUERY_SCOPE } from '../services/query-client';
import { useAppServices } from './use-services';

/** Reads the device's guide, and reads again after each sync that changes it. */
export function useGuideQuery<Data>(
  key: readonly unknown[],
  read: (guide: GuideReader) => Promise<Data>,
): UseQueryResult<Data> {
  const { guide } = useAppServices();
  return useQuery({
    queryKey: [GUIDE_QUERY_SCOPE, ...key],
    queryFn: () => read(guide),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

export function useNameplates(): UseQueryResult<readonly Nameplate[]> {
  return useGuideQuery(['nameplates'], (guide) => guide.listNameplates());
}

export function useModels(year: number, make: string): UseQueryResult<ModelSummary[]> {
  return useGuideQuery(['models', year, make], (guide) => guide.listModels(year, make));
}

export function useModelEntries(
  year: number,
  make: string,
  model: string,
): UseQueryResult<GuideEntry[]> {
  return useGuideQuery(['modelEntries', year, make, model], (guide) =>
    guide.listEntries(year, make, model),
  );
}

/** The data is null for an unknown `styleId`. */
export function useGuideEntry(styleId: string): UseQueryResult<GuideEntry | null> {
  return useGuideQuery(
    ['entry', styleId],
    async (guide) => (await guide.getEntries([styleId]))[0] ?? null,
  );
}

export function useValueHistory(styleId: string): UseQueryResult<DailyFigures[]> {
  return useGuideQuery(['valueHistory', styleId], (guide) => guide.getValueHistory(styleId));
}
