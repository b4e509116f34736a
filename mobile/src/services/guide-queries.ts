import type { GuideEntry } from '@laneworth/core/valuation';
import type { Nameplate } from '@laneworth/core/vehicles';
import type { GuideReader, ModelSummary } from './guide/guide-types';
import { GUIDE_QUERY_SCOPE } from './query-client';

/** TanStack Query options for a read of the device's guide, which only a sync makes stale. */
export interface GuideQuery<Data> {
  queryKey: readonly unknown[];
  queryFn: () => Promise<Data>;
  staleTime: number;
  structuralSharing: boolean;
}

export function createGuideQuery<Data>(
  key: readonly unknown[],
  queryFn: () => Promise<Data>,
): GuideQuery<Data> {
  return {
    queryKey: [GUIDE_QUERY_SCOPE, ...key],
    queryFn,
    staleTime: Infinity,
    structuralSharing: false,
  };
}

export function createNameplatesQuery(guide: GuideReader): GuideQuery<readonly Nameplate[]> {
  return createGuideQuery(['nameplates'], () => guide.listNameplates());
}

export function createModelsQuery(
  guide: GuideReader,
  year: number,
  make: string,
): GuideQuery<ModelSummary[]> {
  return createGuideQuery(['models', year, make], () => guide.listModels(year, make));
}

export function createModelEntriesQuery(
  guide: GuideReader,
  year: number,
  make: string,
  model: string,
): GuideQuery<GuideEntry[]> {
  return createGuideQuery(['modelEntries', year, make, model], () =>
    guide.listEntries(year, make, model),
  );
}

export function createEntryQuery(
  guide: GuideReader,
  styleId: string,
): GuideQuery<GuideEntry | null> {
  return createGuideQuery(
    ['entry', styleId],
    async () => (await guide.getEntries([styleId]))[0] ?? null,
  );
}
