import type { UseQueryResult } from '@tanstack/react-query';
import { buildSearchIndex, type SearchIndex } from '../lib/search/search-index';
import { useGuideQuery } from './use-guide';

export function useSearchIndex(): UseQueryResult<SearchIndex> {
  return useGuideQuery(['searchIndex'], async (guide) =>
    buildSearchIndex(await guide.listNameplates()),
  );
}
