import type { GuideEntry } from '@laneworth/core/valuation';
import type { Nameplate } from '@laneworth/core/vehicles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DailyFigures, GuideReader, ModelSummary } from '../services/guide/guide-types';
import {
  createEntryQuery,
  createGuideQuery,
  createModelEntriesQuery,
  createModelsQuery,
  createNameplatesQuery,
} from '../services/guide-queries';
import { useAppServices } from './use-services';

/** Reads the device's guide, and reads again after each sync that changes it. */
export function useGuideQuery<Data>(
  key: readonly unknown[],
  read: (guide: GuideReader) => Promise<Data>,
): UseQueryResult<Data> {
  const { guide } = useAppServices();
  return useQuery(createGuideQuery(key, () => read(guide)));
}

export function useNameplates(): UseQueryResult<readonly Nameplate[]> {
  return useQuery(createNameplatesQuery(useAppServices().guide));
}

export function useModels(year: number, make: string): UseQueryResult<ModelSummary[]> {
  return useQuery(createModelsQuery(useAppServices().guide, year, make));
}

export function useModelEntries(
  year: number,
  make: string,
  model: string,
): UseQueryResult<GuideEntry[]> {
  return useQuery(createModelEntriesQuery(useAppServices().guide, year, make, model));
}

/** The data is null for an unknown `styleId`. */
export function useGuideEntry(styleId: string): UseQueryResult<GuideEntry | null> {
  return useQuery(createEntryQuery(useAppServices().guide, styleId));
}

export function useValueHistory(styleId: string): UseQueryResult<DailyFigures[]> {
  return useGuideQuery(['valueHistory', styleId], (guide) => guide.getValueHistory(styleId));
}
