import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { buildSearchIndex, type SearchIndex } from '../lib/search/search-index';
import { createNameplatesQuery } from '../services/guide-queries';
import { useAppServices } from './use-services';

/** Shares the drilldown's query, so that Browse opens with its years already loaded. */
export function useSearchIndex(): UseQueryResult<SearchIndex> {
  return useQuery({ ...createNameplatesQuery(useAppServices().guide), select: buildSearchIndex });
}
