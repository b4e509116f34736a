import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

/** The first element of the key of every query on the device's guide. */
export const GUIDE_QUERY_SCOPE = 'guide';

export function createQueryClient(onError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // Local queries must run offline, and remote ones must fail at once rather than pause.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches visible guide queries and drops the rest, so that no screen opens on old values. */
export function refreshGuideQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ queryKey: [GUIDE_QUERY_SCOPE], type: 'inactive' });
  void queryClient.invalidateQueries({ queryKey: [GUIDE_QUERY_SCOPE] });
}
